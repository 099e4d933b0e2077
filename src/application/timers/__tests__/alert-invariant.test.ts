import * as fc from 'fast-check';

import { TimerLimitError } from '@domain/errors/errors';
import { getEndTime, MAX_TIMER_COUNT } from '@domain/timers/step-timer';
import { runCleanups } from '@test/support/cleanups';
import { flushPromises } from '@test/support/test-core-services';

import { launchTimers, relaunchTimers, SECOND_MS } from './launch-timers';

const RECIPE_COUNT = 4;
const DURATIONS_SECONDS = [5, 45, 90, 600];

const commandArbitrary = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constant('startTimer') },
    {
      weight: 2,
      arbitrary: fc.constantFrom('pauseTimer', 'resumeTimer', 'extendTimer', 'cancelTimer', 'advanceTime', 'relaunch'),
    },
  ),
  index: fc.nat(99),
  durationSeconds: fc.constantFrom(...DURATIONS_SECONDS),
  elapsedMs: fc.nat(70 * SECOND_MS),
  /** How many blocked `scheduleAlert` calls complete before the next command. `Infinity` lets the alerts settle. */
  releaseCount: fc.constantFrom(0, 1, Infinity),
});

function expectOneAlertPerRunningTimer(app) {
  const runningTimers = app.getTimers().filter(({ state }) => state === 'running');
  const expectedAlerts = runningTimers.map((timer) => `${timer.id} ${getEndTime(timer)}`);
  const actualAlerts = app.device.timerAlerts.getScheduledAlerts().map(({ id, endsAt }) => `${id} ${endsAt}`);

  expect(actualAlerts.sort()).toEqual(expectedAlerts.sort());
  expect(runningTimers.filter(({ notificationId }) => notificationId === null)).toEqual([]);
  expect(app.getTimers().length).toBeLessThanOrEqual(MAX_TIMER_COUNT);
  expect(app.errorStore.getState().lastReport).toBeNull();
}

async function runCommands(commands) {
  let app = await launchTimers();
  const entries = await Promise.all(Array.from({ length: RECIPE_COUNT }, () => app.addTimerRequest()));
  let blockedCalls = [];
  app.device.timerAlerts.beforeSchedule = () => new Promise((resolve) => blockedCalls.push(resolve));

  async function releaseCalls(callCount) {
    await flushPromises();
    for (let callIndex = 0; callIndex < callCount && blockedCalls.length > 0; callIndex++) {
      blockedCalls.shift()();
      await flushPromises();
    }
  }

  for (const { name, index, durationSeconds, elapsedMs, releaseCount } of commands) {
    if (name === 'startTimer') {
      const request = { ...entries[index % RECIPE_COUNT].request, durationSeconds };
      await app.startTimer(request).catch((error) => expect(error).toBeInstanceOf(TimerLimitError));
    } else if (name === 'advanceTime') {
      app.device.clock.advanceTime(elapsedMs);
    } else if (name === 'relaunch') {
      blockedCalls = [];
      app = await relaunchTimers(app, elapsedMs);
    } else if (app.getTimers().length > 0) {
      await app[name](app.getTimers()[index % app.getTimers().length].id);
    }
    await releaseCalls(releaseCount);
    if (blockedCalls.length === 0) expectOneAlertPerRunningTimer(app);
  }

  await releaseCalls(Infinity);
  expectOneAlertPerRunningTimer(app);
}

it('keeps exactly one scheduled alert for each running timer and none for any other', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, (commands) => runCommands(commands).finally(runCleanups)),
    { seed: 7, numRuns: 100 },
  );
});
