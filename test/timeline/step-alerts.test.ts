import { MAX_TIMER_COUNT } from '@domain/timers/step-timer';
import { flushPromises } from '@test/support/test-core-services';

import { getStepId, launchApp, launchDinner, MINUTE_MS, relaunchApp, START, type TimelineApp } from './timeline-app';

async function launchWithAlerts() {
  const dinner = await launchDinner();
  await dinner.app.timelineService.setAlertsEnabled(true);
  await flushPromises();
  return dinner;
}

async function listAlertOffsets({ device }: TimelineApp) {
  await flushPromises();
  const alerts = device.timerAlerts.getScheduledAlerts().filter(({ kind }) => kind === 'step');
  return alerts.map(({ endsAt }) => endsAt / MINUTE_MS - START).sort((first, second) => first - second);
}

it('schedules none unless they are switched on', async () => {
  expect(await listAlertOffsets((await launchDinner()).app)).toEqual([]);
});

it('schedules one for each step after a wait, and none for a step that follows work', async () => {
  expect(await listAlertOffsets((await launchWithAlerts()).app)).toEqual([30, 85, 92]);
});

it('moves them with the serving time', async () => {
  const { app } = await launchWithAlerts();

  await app.timelineService.setServingTime(START + 110);

  expect(await listAlertOffsets(app)).toEqual([40, 95, 102]);
});

it('cancels those of a deleted recipe', async () => {
  const { app, chicken } = await launchWithAlerts();

  await app.recipeService.deleteRecipes([chicken.id]);

  expect(await listAlertOffsets(app)).toEqual([92]);
});

it('keeps them through a relaunch', async () => {
  const { app } = await launchWithAlerts();

  expect(await listAlertOffsets(await relaunchApp(app))).toEqual([30, 85, 92]);
});

it('alerts once for a late step, and moves the later alerts', async () => {
  const { app } = await launchWithAlerts();

  await app.advanceMinutes(33);

  expect(app.device.timerAlerts.getDeliveredAlerts()).toMatchObject([{ body: 'Chicken · step 1' }]);
  expect(await listAlertOffsets(app)).toEqual([88, 95]);
});

it('dismisses a delivered alert when its step starts', async () => {
  const { app, chicken } = await launchWithAlerts();
  await app.advanceMinutes(30);

  await app.timelineService.startStep(getStepId(chicken, 0));
  await flushPromises();

  expect(app.device.timerAlerts.getDeliveredAlerts()).toEqual([]);
});

it('leaves room for every timer', async () => {
  const { app } = await launchWithAlerts();
  const request = { recipeId: null, stepId: null, durationSeconds: 60, extraSeconds: 0, occurrenceIndex: null };

  for (let index = 0; index < MAX_TIMER_COUNT; index++) {
    await app.timerStore.getState().startTimer({ ...request, name: null });
  }

  expect(app.timerStore.getState().timers).toHaveLength(MAX_TIMER_COUNT);
});

it('reports a denied permission, and keeps the timeline', async () => {
  const { app } = await launchDinner();
  app.device.timerAlerts.promptAnswer = 'denied';

  await app.timelineService.setAlertsEnabled(true);
  await flushPromises();

  expect(app.timerStore.getState().alertProblem).toBe('denied');
  expect(app.getReadyOffset()).toBe(100);
});

describe('work after a wait inside a step', () => {
  async function startRoast() {
    const app = await launchApp();
    const roast = await app.addRecipe('Roast', 'Roast the lamb for 50 minutes, then carve.', 'Fry for 5 minutes.');
    await app.timelineService.addDishes([roast.id]);
    await app.timelineService.setAlertsEnabled(true);
    await app.timelineService.passStep(getStepId(roast, 0));
    await flushPromises();
    return app;
  }

  it('has the alert, and the step after it has none', async () => {
    expect(await listAlertOffsets(await startRoast())).toEqual([50]);
  });

  it('keeps its delivered alert while the step runs', async () => {
    const app = await startRoast();

    await app.advanceMinutes(52);

    expect(app.device.timerAlerts.getDeliveredAlerts()).toMatchObject([{ title: 'Time to carry on: Roast the lamb' }]);
  });
});
