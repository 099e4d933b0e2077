import type { StepTimer } from '@domain/timers/step-timer';
import { createTimerRepository } from '@infrastructure/sqlite/timer-repository';
import { buildTimerRequest } from '@test/builders/timer-builders';
import { createTestCoreServices, flushPromises } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

import { createTimerStore } from '../timer-store';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

const ALERT_WORDING = {
  labels: { extend: '+1 min', stop: 'Stop', channelName: 'Timers', channelDescription: 'Rings.' },
  formatText: ({ recipeTitle, stepNumber }: StepTimer) => ({ title: recipeTitle, body: `Step ${stepNumber}` }),
};

/** Launches a timer store on `device`, and waits for its alerts to settle. */
export async function launchTimers(device = createTestDevice()) {
  const services = await createTestCoreServices(device);
  const timerRepository = createTimerRepository(services.database);
  const timerStore = createTimerStore({ ...services, timerRepository, getAlertWording: () => ALERT_WORDING });
  const { timers, permissionStatus, alertProblem, ...actions } = timerStore.getState();
  await actions.loadTimers();
  await flushPromises();

  const getTimers = () => timerStore.getState().timers;

  /** Stores a recipe, and returns it with a request for its second step. */
  async function addTimerRequest(durationSeconds = 360) {
    const recipe = await services.addRecipe({ steps: [{ text: 'Chop.' }, { text: 'Simmer.' }] });
    const stepId = recipe.stepSections[0].steps[1].id;
    return { recipe, request: buildTimerRequest({ recipeId: recipe.id, stepId, durationSeconds }) };
  }

  async function addTimer(durationSeconds?: number) {
    const { recipe, request } = await addTimerRequest(durationSeconds);
    await actions.startTimer(request);
    await flushPromises();
    return { recipe, request, timerId: getTimers().find(({ recipeId }) => recipeId === recipe.id).id };
  }

  return { ...services, ...actions, timerStore, timerRepository, getTimers, addTimerRequest, addTimer };
}

/** Ends the process of `app`, lets `elapsedMs` pass, and launches again. */
export function relaunchTimers(app: Awaited<ReturnType<typeof launchTimers>>, elapsedMs = 0) {
  app.terminateProcess();
  app.device.clock.skipTime(elapsedMs);
  return launchTimers(app.device);
}
