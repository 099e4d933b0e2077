import { getRemainingSeconds, MAX_TIMER_COUNT } from '@domain/timers/step-timer';
import { flushPromises } from '@test/support/test-core-services';

import { createTickStore } from '../tick-store';
import { launchTimers, MINUTE_MS, SECOND_MS } from './launch-timers';

async function launchWithTick() {
  const app = await launchTimers();
  return { ...app, tickStore: createTickStore(app) };
}

it('has no timeout while there is no timer', async () => {
  const { device } = await launchWithTick();

  expect(device.clock.getTimeoutCount()).toBe(0);
});

it.each(['pauseTimer', 'cancelTimer'])('has no timeout after %s on the only timer', async (actionName) => {
  const app = await launchWithTick();

  await app[actionName]((await app.addTimer()).timerId);

  expect(app.device.clock.getTimeoutCount()).toBe(0);
});

it('is current when a timer starts after an idle period', async () => {
  const { device, tickStore, addTimer } = await launchWithTick();
  device.clock.advanceTime(90 * MINUTE_MS);

  await addTimer();

  expect(tickStore.getState().now).toBe(device.clock.getNow());
});

it('ticks at each whole second of the next timer to end', async () => {
  const { device, tickStore, addTimer, getTimers } = await launchWithTick();
  await addTimer(5);
  device.clock.advanceTime(400);
  await addTimer(600);
  const shownSeconds = [];
  tickStore.subscribe(({ now }) => shownSeconds.push(getRemainingSeconds(getTimers()[0], now)));

  device.clock.advanceTime(4 * SECOND_MS - 400);

  expect(shownSeconds).toEqual([4, 3, 2, 1]);
});

it('ticks for timers that were loaded before it was created', async () => {
  const app = await launchTimers();
  await app.addTimer();
  const tickStore = createTickStore(app);

  app.device.clock.advanceTime(SECOND_MS);

  expect(tickStore.getState().now).toBe(app.clock.getNow());
});

it('ticks for a finished timer, whose age is shown', async () => {
  const { device, tickStore, addTimer } = await launchWithTick();
  await addTimer(5);

  device.clock.advanceTime(3 * MINUTE_MS);

  expect(tickStore.getState().now).toBe(device.clock.getNow());
});

it('stops in the background and is current on return', async () => {
  const { device, tickStore, addTimer } = await launchWithTick();
  await addTimer();

  device.appLifecycle.setInForeground(false);
  device.clock.advanceTime(MINUTE_MS);
  expect(tickStore.getState().now).toBe(device.clock.getNow() - MINUTE_MS);
  device.appLifecycle.setInForeground(true);
  expect(tickStore.getState().now).toBe(device.clock.getNow());
});

it('runs no SQL and does not notify the timer store while ten timers tick', async () => {
  const { device, tickStore, timerStore, addTimer } = await launchWithTick();
  for (let index = 0; index < MAX_TIMER_COUNT; index++) await addTimer(600);
  const [onTick, onTimerChange, onSql] = [jest.fn(), jest.fn(), jest.fn()];
  tickStore.subscribe(onTick);
  timerStore.subscribe(onTimerChange);
  device.hooks.beforeSql = onSql;

  device.clock.advanceTime(MINUTE_MS);
  await flushPromises();

  expect(onTick).toHaveBeenCalledTimes(60);
  expect(onTimerChange).not.toHaveBeenCalled();
  expect(onSql).not.toHaveBeenCalled();
});
