import { DiskFullError, TimerLimitError } from '@domain/errors/errors';
import { getEndTime, getRemainingSeconds, MAX_TIMER_COUNT } from '@domain/timers/step-timer';
import { buildStep, buildStepSection } from '@test/builders/recipe-builders';
import { buildTimerRequest } from '@test/builders/timer-builders';
import { failSql } from '@test/support/storage-hooks';
import { flushPromises } from '@test/support/test-core-services';

import { launchTimers, MINUTE_MS, relaunchTimers, SECOND_MS } from './launch-timers';

const listRemainingSeconds = (app) => app.getTimers().map((timer) => getRemainingSeconds(timer, app.clock.getNow()));
const listStates = (app) => app.getTimers().map(({ state }) => state);

describe('starting a timer', () => {
  it('names its recipe and step', async () => {
    const app = await launchTimers();

    const { request, timerId } = await app.addTimer(360);

    expect(app.getTimers()).toEqual([
      {
        ...request,
        id: timerId,
        state: 'running',
        endsAt: '2027-01-07T12:06:00.000Z',
        remainingSeconds: 360,
        notificationId: timerId,
        recipeTitle: 'Tomato Soup',
        stepNumber: 2,
        stepText: 'Simmer.',
      },
    ]);
  });

  it('starts one timer for a double tap', async () => {
    const app = await launchTimers();
    const { request } = await app.addTimerRequest();

    await Promise.all([app.startTimer(request), app.startTimer(request)]);

    expect(app.getTimers()).toHaveLength(1);
  });

  it('starts one timer for each duration of a step', async () => {
    const app = await launchTimers();
    const { request } = await app.addTimer(360);

    await app.startTimer({ ...request, durationSeconds: 120 });

    expect(listRemainingSeconds(app)).toEqual([120, 360]);
  });

  it('rejects the eleventh of concurrent requests across recipes', async () => {
    const app = await launchTimers();
    const entries = await Promise.all(Array.from({ length: 11 }, () => app.addTimerRequest()));

    const results = await Promise.allSettled(entries.map(({ request }) => app.startTimer(request)));

    expect(app.getTimers()).toHaveLength(MAX_TIMER_COUNT);
    expect(results[10]).toEqual({ status: 'rejected', reason: expect.any(TimerLimitError) });
  });
});

describe('the list of timers', () => {
  it('holds finished timers, running timers by end time, then paused timers', async () => {
    const app = await launchTimers();
    await app.pauseTimer((await app.addTimer(20)).timerId);
    for (const durationSeconds of [600, 300, 10]) await app.addTimer(durationSeconds);

    app.device.clock.advanceTime(10 * SECOND_MS);

    expect(listStates(app)).toEqual(['finished', 'running', 'running', 'paused']);
    expect(listRemainingSeconds(app)).toEqual([0, 290, 590, 20]);
  });

  it('keeps the identity of a timer when another changes', async () => {
    const app = await launchTimers();
    await app.addTimer(60);
    const [firstTimer] = app.getTimers();

    await app.pauseTimer((await app.addTimer(120)).timerId);

    expect(app.getTimers()[0]).toBe(firstTimer);
  });

  it('keeps its identity when an unrelated recipe is saved', async () => {
    const app = await launchTimers();
    await app.addTimer(10);
    app.device.clock.advanceTime(MINUTE_MS);
    const timers = app.getTimers();

    await app.addRecipe();

    expect(app.getTimers()).toBe(timers);
  });
});

describe('the passage of time', () => {
  it('finishes two timers that end together, and neither early', async () => {
    const app = await launchTimers();
    await app.addTimer(60);
    await app.addTimer(60);

    app.device.clock.advanceTime(MINUTE_MS - 1);
    expect(listStates(app)).toEqual(['running', 'running']);
    app.device.clock.advanceTime(1);
    expect(listStates(app)).toEqual(['finished', 'finished']);
  });

  it('accounts for 4 minutes with the phone locked', async () => {
    const app = await launchTimers();
    await app.addTimer(360);
    await app.addTimer(60);

    app.device.appLifecycle.setInForeground(false);
    app.device.clock.skipTime(4 * MINUTE_MS);
    app.device.appLifecycle.setInForeground(true);

    expect(listStates(app)).toEqual(['finished', 'running']);
    expect(listRemainingSeconds(app)).toEqual([0, 120]);
  });

  it('accounts for 4 minutes with the process ended', async () => {
    const firstApp = await launchTimers();
    await firstApp.addTimer(360);
    await firstApp.addTimer(60);
    await firstApp.pauseTimer((await firstApp.addTimer(30)).timerId);

    const app = await relaunchTimers(firstApp, 4 * MINUTE_MS);

    expect(listStates(app)).toEqual(['finished', 'running', 'paused']);
    expect(listRemainingSeconds(app)).toEqual([0, 120, 30]);
    expect(app.clock.getNow() - getEndTime(app.getTimers()[0])).toBe(3 * MINUTE_MS);
  });

  it('finishes a timer while a write waits for the database', async () => {
    const app = await launchTimers();
    await app.addTimer(10);
    const { timerId } = await app.addTimer(600);
    app.device.hooks.beforeSql = () => new Promise(() => {});
    void app.pauseTimer(timerId);
    await flushPromises();

    app.device.clock.advanceTime(10 * SECOND_MS);

    expect(listStates(app)).toEqual(['finished', 'running']);
  });
});

describe('changes to the recipe', () => {
  it('keeps a timer running through an edit, with the new title and step number', async () => {
    const app = await launchTimers();
    const { recipe } = await app.addTimer();
    const [timer] = app.getTimers();

    const stepSections = [buildStepSection([buildStep()], 'Stock'), ...recipe.stepSections];
    await app.recipeService.saveRecipe({ ...recipe, title: 'Gazpacho', stepSections });

    expect(app.getTimers()).toEqual([{ ...timer, recipeTitle: 'Gazpacho', stepNumber: 3 }]);
  });

  it('keeps a timer running when an edit deletes its step', async () => {
    const app = await launchTimers();
    const { recipe } = await app.addTimer();

    await app.recipeService.saveRecipe({ ...recipe, stepSections: [] });

    expect(app.getTimers()).toMatchObject([{ state: 'running', stepNumber: null, stepText: null }]);
  });

  it('deletes only the timers of a deleted recipe', async () => {
    const app = await launchTimers();
    const { recipe } = await app.addTimer();
    const { timerId } = await app.addTimer();

    await app.recipeService.deleteRecipes([recipe.id]);

    expect(app.getTimers()).toMatchObject([{ id: timerId }]);
  });
});

describe.each(['pauseTimer', 'extendTimer', 'cancelTimer'])('%s', (actionName) => {
  it('rejects and changes nothing if the write fails', async () => {
    const app = await launchTimers();
    const { timerId } = await app.addTimer();
    const timers = app.getTimers();
    failSql(app.device.hooks, /COMMIT/, new DiskFullError());

    await expect(app[actionName](timerId)).rejects.toThrow(DiskFullError);
    await flushPromises();

    expect(app.getTimers()).toBe(timers);
    expect(app.device.timerAlerts.getScheduledAlerts()).toHaveLength(1);
  });

  it('does nothing to a timer that has just been cancelled', async () => {
    const app = await launchTimers();
    const { timerId } = await app.addTimer();

    await Promise.all([app.cancelTimer(timerId), app[actionName](timerId)]);

    expect(await app.timerRepository.listTimers()).toEqual([]);
  });
});

it('keeps a timer without a recipe across a relaunch', async () => {
  const firstApp = await launchTimers();
  const request = buildTimerRequest({ recipeId: null, stepId: null, occurrenceIndex: null, name: "Nan's tea" });
  await firstApp.startTimer(request);

  const app = await relaunchTimers(firstApp);

  expect(app.getTimers()).toMatchObject([{ ...request, state: 'running', recipeTitle: null }]);
});
