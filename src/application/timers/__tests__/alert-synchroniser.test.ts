import { getEndTime } from '@domain/timers/step-timer';
import { flushPromises } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

import { launchTimers, MINUTE_MS, relaunchTimers, SECOND_MS } from './launch-timers';

async function listSettledAlerts(app) {
  await flushPromises();
  return app.device.timerAlerts.getScheduledAlerts();
}

/** Blocks `scheduleAlert` until the returned function is called. */
function blockScheduling(app) {
  const { promise, resolve } = Promise.withResolvers<void>();
  app.device.timerAlerts.beforeSchedule = () => promise;
  return resolve;
}

describe('the alert of a timer', () => {
  it('is delivered at the end time and names the recipe and step', async () => {
    const app = await launchTimers();
    const { recipe, timerId } = await app.addTimer(10);

    app.device.appLifecycle.setInForeground(false);
    app.device.clock.advanceTime(10 * SECOND_MS);
    await flushPromises();

    expect(app.device.timerAlerts.getDeliveredAlerts()).toEqual([
      {
        id: timerId,
        kind: 'timer',
        recipeId: recipe.id,
        endsAt: app.clock.getNow(),
        title: 'Tomato Soup',
        body: 'Step 2',
      },
    ]);
  });

  it('is cancelled by a pause', async () => {
    const app = await launchTimers();
    const { timerId } = await app.addTimer(360);
    app.device.clock.advanceTime(MINUTE_MS);

    await app.pauseTimer(timerId);

    expect(await listSettledAlerts(app)).toEqual([]);
    expect(await app.timerRepository.listTimers()).toMatchObject([{ remainingSeconds: 300, notificationId: null }]);
  });

  it('is scheduled again on resume', async () => {
    const app = await launchTimers();
    const { timerId } = await app.addTimer(360);
    await app.pauseTimer(timerId);
    app.device.clock.advanceTime(10 * MINUTE_MS);

    await app.resumeTimer(timerId);

    expect(await listSettledAlerts(app)).toMatchObject([{ endsAt: app.clock.getNow() + 6 * MINUTE_MS }]);
  });

  it('takes the new title after an edit', async () => {
    const app = await launchTimers();
    const { recipe } = await app.addTimer();

    await app.recipeService.saveRecipe({ ...recipe, title: 'Gazpacho' });

    expect(await listSettledAlerts(app)).toMatchObject([{ title: 'Gazpacho' }]);
  });

  it('is not scheduled again when another timer starts', async () => {
    const app = await launchTimers();
    await app.addTimer();
    app.device.timerAlerts.beforeSchedule = jest.fn();

    await app.addTimer();

    expect(app.device.timerAlerts.beforeSchedule).toHaveBeenCalledTimes(1);
  });

  it('is cancelled when the recipe is deleted', async () => {
    const app = await launchTimers();
    const { recipe } = await app.addTimer();

    await app.recipeService.deleteRecipes([recipe.id]);

    expect(await listSettledAlerts(app)).toEqual([]);
  });

  it('is cancelled when a restore replaces the notebook', async () => {
    const app = await launchTimers();
    await app.addTimer();

    await app.database.runTransaction((connection) => connection.runScript('DELETE FROM recipes'));
    await app.notebookEvents.publish('notebookImported');

    expect(app.getTimers()).toEqual([]);
    expect(await listSettledAlerts(app)).toEqual([]);
  });

  it('is cancelled by a second attempt if the first fails', async () => {
    const device = createTestDevice();
    const error = new Error('Injected cancelAlert failure');
    jest.spyOn(device.timerAlerts, 'cancelAlert').mockRejectedValueOnce(error);
    const app = await launchTimers(device);

    await app.cancelTimer((await app.addTimer()).timerId);

    expect(await listSettledAlerts(app)).toEqual([]);
    expect(app.errorStore.getState().lastReport).toEqual({ error });
  });

  it.each(['cancelTimer', 'extendTimer'])('is dismissed by %s after delivery and a relaunch', async (actionName) => {
    const firstApp = await launchTimers();
    const { timerId } = await firstApp.addTimer(10);
    const app = await relaunchTimers(firstApp, MINUTE_MS);
    expect(app.device.timerAlerts.getDeliveredAlerts()).toHaveLength(1);
    blockScheduling(app);

    await app[actionName](timerId);
    await flushPromises();

    expect(app.device.timerAlerts.getDeliveredAlerts()).toEqual([]);
  });
});

describe('while scheduling is slow', () => {
  it.each([
    ['a pause', (app, { timerId }) => app.pauseTimer(timerId)],
    ['a cancellation', (app, { timerId }) => app.cancelTimer(timerId)],
    ['deleting the recipe', (app, { recipe }) => app.recipeService.deleteRecipes([recipe.id])],
  ])('%s leaves no alert', async (_name, stopTimer) => {
    const app = await launchTimers();
    const unblockScheduling = blockScheduling(app);

    await stopTimer(app, await app.addTimer());
    unblockScheduling();

    expect(await listSettledAlerts(app)).toEqual([]);
    expect(app.errorStore.getState().lastReport).toBeNull();
  });

  it('several changes leave one alert, at the last end time', async () => {
    const app = await launchTimers();
    const unblockScheduling = blockScheduling(app);
    const { timerId } = await app.addTimer(60);

    await Promise.all([app.pauseTimer(timerId), app.resumeTimer(timerId), app.extendTimer(timerId)]);
    unblockScheduling();

    expect(await listSettledAlerts(app)).toMatchObject([{ endsAt: app.clock.getNow() + 2 * MINUTE_MS }]);
  });

  it('a notification id that arrives between a deletion and its event is discarded', async () => {
    const app = await launchTimers();
    const unblockScheduling = blockScheduling(app);
    const { recipe } = await app.addTimer();

    await app.recipeRepository.deleteRecipes([recipe.id]);
    unblockScheduling();

    expect(await listSettledAlerts(app)).toEqual([]);
    expect(app.errorStore.getState().lastReport).toBeNull();
  });
});

describe('at launch', () => {
  it('schedules an alert that the system has lost', async () => {
    const firstApp = await launchTimers();
    const { timerId } = await firstApp.addTimer();
    await firstApp.device.timerAlerts.cancelAlert(timerId);

    const app = await relaunchTimers(firstApp);

    expect(await listSettledAlerts(app)).toMatchObject([{ id: timerId, endsAt: getEndTime(app.getTimers()[0]) }]);
  });

  it('cancels an alert whose timer was deleted just before the process ended', async () => {
    const firstApp = await launchTimers();
    await firstApp.timerRepository.deleteTimer((await firstApp.addTimer()).timerId);

    expect(await listSettledAlerts(await relaunchTimers(firstApp))).toEqual([]);
  });

  it('cancels an alert whose timer was paused just before the process ended', async () => {
    const firstApp = await launchTimers();
    await firstApp.addTimer();
    await firstApp.timerRepository.saveTimer({ ...firstApp.getTimers()[0], state: 'paused', endsAt: null });

    expect(await listSettledAlerts(await relaunchTimers(firstApp))).toEqual([]);
  });

  it('does not wait for the notification system', async () => {
    const firstApp = await launchTimers();
    await firstApp.addTimer();
    for (const methodName of ['scheduleAlert', 'listScheduledAlertIds', 'getPermissionStatus']) {
      firstApp.device.timerAlerts[methodName] = () => new Promise(() => {});
    }

    const app = await relaunchTimers(firstApp);

    expect(app.timerStore.getState()).toMatchObject({ timers: [{ state: 'running' }], alertProblem: null });
  });
});
