import { getRemainingSeconds } from '@domain/timers/step-timer';
import { flushPromises } from '@test/support/test-core-services';

import { launchTimers, MINUTE_MS, relaunchTimers, SECOND_MS } from './launch-timers';

const HOUR_MS = 60 * MINUTE_MS;

async function launchWithFinishedTimer() {
  const app = await launchTimers();
  const { timerId } = await app.addTimer(10);
  app.device.clock.advanceTime(10 * SECOND_MS);
  await flushPromises();
  return { ...app, timerId };
}

it.each([
  ['forward 2 minutes', 2 * MINUTE_MS, 8 * MINUTE_MS],
  ['forward past the end', HOUR_MS, SECOND_MS],
  ['back 2 minutes', -2 * MINUTE_MS, 12 * MINUTE_MS],
])('rings as a 10-minute countdown ends after the clock moves %s', async (_change, offsetMs, remainingMs) => {
  const { device, addTimer } = await launchTimers();
  await addTimer(600);

  device.clock.shiftWallClock(offsetMs);

  device.clock.advanceTime(remainingMs - 1);
  expect(device.alarm.isRinging).toBe(false);
  device.clock.advanceTime(1);
  expect(device.alarm.isRinging).toBe(true);
});

it.each([-HOUR_MS, HOUR_MS])('rings for a timer that starts after the clock has moved by %i ms', async (offsetMs) => {
  const { device, addTimer } = await launchTimers();
  device.clock.shiftWallClock(offsetMs);
  await addTimer(600);

  device.clock.advanceTime(10 * MINUTE_MS);

  expect(device.alarm.isRinging).toBe(true);
});

it('rings on return from the settings if the clock has passed an alert that counts elapsed time, as on iOS', async () => {
  const { device, addTimer } = await launchTimers();
  await addTimer(600);

  device.appLifecycle.setInForeground(false);
  device.timerAlerts.deliveryDelayMs = HOUR_MS;
  device.clock.shiftWallClock(HOUR_MS);
  device.appLifecycle.setInForeground(true);
  await flushPromises();

  expect(device.alarm.isRinging).toBe(true);
  expect(device.timerAlerts.getScheduledAlerts()).toEqual([]);
});

it.each([-HOUR_MS, HOUR_MS])('rings for one minute although the clock moves by %i ms meanwhile', async (offsetMs) => {
  const { device, addTimer } = await launchWithFinishedTimer();

  device.clock.shiftWallClock(offsetMs);
  await addTimer(600);

  device.clock.advanceTime(MINUTE_MS - 1);
  expect(device.alarm.isRinging).toBe(true);
  device.clock.advanceTime(1);
  expect(device.alarm.isRinging).toBe(false);
});

describe('after the clock is set back, a finished timer', () => {
  it('stays finished through a relaunch', async () => {
    const firstApp = await launchWithFinishedTimer();
    firstApp.device.clock.shiftWallClock(-HOUR_MS);

    const app = await relaunchTimers(firstApp);

    expect(app.getTimers()).toMatchObject([{ state: 'finished' }]);
    expect(app.device.alarm.isRinging).toBe(false);
  });

  it('is extended to one minute', async () => {
    const app = await launchWithFinishedTimer();
    app.device.clock.shiftWallClock(-HOUR_MS);

    await app.extendTimer(app.timerId);

    expect(getRemainingSeconds(app.getTimers()[0], app.clock.getNow())).toBe(60);
  });
});
