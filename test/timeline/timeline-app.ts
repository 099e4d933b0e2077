import { createAppServices } from '@bootstrap/create-app-services';
import { listSteps, type Recipe } from '@domain/recipes/recipe';
import { toEpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { buildRecipe } from '@test/builders/recipe-builders';
import { flushPromises } from '@test/support/test-core-services';
import { createTestDevice, type TestDevice } from '@test/support/test-device';
import { createTestProcess } from '@test/support/test-process';

export const MINUTE_MS = 60_000;

/** The time at which the fake clock starts. */
export const START = toEpochMinute(Date.parse('2027-01-07T12:00:00.000Z'));

export function getStepId(recipe: Recipe, stepIndex: number): string {
  return listSteps(recipe)[stepIndex]!.id;
}

export async function launchApp(device: TestDevice = createTestDevice()) {
  const { services, terminateProcess } = createTestProcess(device);
  const app = await createAppServices(services);
  const getTimeline = () => app.timelineStore.getState().timeline;

  return {
    ...app,
    device,
    terminateProcess,
    getTimeline,

    /** Returns the minutes from `START` until the meal is ready. */
    getReadyOffset: () => getTimeline()!.readyAt - START,

    listStatuses: (recipe: Recipe) =>
      getTimeline()!
        .rows.filter(({ dish }) => dish.recipe.id === recipe.id)
        .map(({ status }) => status),

    async addRecipe(title: string, ...texts: string[]): Promise<Recipe> {
      const recipe = buildRecipe({ title, steps: texts.map((text) => ({ text })) });
      await app.recipeService.saveRecipe(recipe);
      return recipe;
    },

    async advanceMinutes(minutes: number): Promise<void> {
      device.clock.advanceTime(minutes * MINUTE_MS);
      await flushPromises();
    },
  };
}

export type TimelineApp = Awaited<ReturnType<typeof launchApp>>;

export function relaunchApp(app: TimelineApp, closedMinutes = 0): Promise<TimelineApp> {
  app.terminateProcess();
  app.device.clock.skipTime(closedMinutes * MINUTE_MS);
  return launchApp(app.device);
}

/** Serves 100 minutes after `START`. The chicken's steps start after 30, 35 and 85 minutes, and the beans' after 92. */
export async function launchDinner() {
  const app = await launchApp();
  const chicken = await app.addRecipe(
    'Chicken',
    'Sear for 5 minutes.',
    'Roast at 200°C for 50 minutes.',
    'Rest for 15 minutes.',
  );
  const beans = await app.addRecipe('Beans', 'Fry for 8 minutes.');
  await app.timelineService.addDishes([chicken.id, beans.id]);
  await app.timelineService.setServingTime(START + 100);
  return { app, chicken, beans };
}
