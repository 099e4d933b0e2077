import { getEndTime } from '@domain/timers/step-timer';
import { flushPromises } from '@test/support/test-core-services';

import { launchTimers, MINUTE_MS } from './launch-timers';

/** Lets a one-minute timer end with the app in `appState`, presses `action` on its notification, and opens the app. */
async function pressOnEndedTimer(appState, action) {
  let app = await launchTimers();
  const { timerAlerts, appLifecycle, clock } = app.device;
  await app.addTimer(60);
  const [alert] = timerAlerts.getScheduledAlerts();
  if (appState === 'background') appLifecycle.setInForeground(false);
  if (appState === 'killed') app.terminateProcess();
  await (appState === 'foreground' ? clock.advanceTime : clock.skipTime)(1.5 * MINUTE_MS);

  timerAlerts.pressAction(alert, action);
  if (appState === 'background') appLifecycle.setInForeground(true);
  if (appState === 'killed') app = await launchTimers(app.device);
  await flushPromises();
  return { ...app, alert };
}

describe.each(['foreground', 'background', 'killed'])('in the %s state', (appState) => {
  it('"+1 min" runs the timer for one minute, silently', async () => {
    const { device, getTimers } = await pressOnEndedTimer(appState, 'extend');

    const endsAt = device.clock.getNow() + MINUTE_MS;
    expect(getTimers().map(getEndTime)).toEqual([endsAt]);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ endsAt }]);
    expect(device.alarm.isRinging).toBe(false);
  });

  it('"Stop" removes the timer and its notification', async () => {
    const { device, timerRepository } = await pressOnEndedTimer(appState, 'stop');

    expect(await timerRepository.listTimers()).toEqual([]);
    expect([device.timerAlerts.getDeliveredAlerts(), device.alarm.isRinging]).toEqual([[], false]);
  });
});

it.each(['extend', 'stop'])('ignores %s on a notification that has been acted on', async (action) => {
  const { device, alert, getTimers } = await pressOnEndedTimer('background', 'extend');

  device.timerAlerts.pressAction(alert, action);
  await flushPromises();

  expect(getTimers().map(getEndTime)).toEqual([device.clock.getNow() + MINUTE_MS]);
});
