import { flushPromises } from '@test/support/test-core-services';

import { launchTimers, MINUTE_MS } from './launch-timers';

async function launchWithStepAlert(promptAnswer = 'granted') {
  const app = await launchTimers();
  app.device.timerAlerts.promptAnswer = promptAnswer;
  const stepAlert = { id: 'step-1', endsAt: app.clock.getNow() + MINUTE_MS, title: 'Rice', body: 'Boil' };
  app.setStepAlerts([stepAlert]);
  await flushPromises();
  return { ...app, stepAlert };
}

describe('a step alert', () => {
  it('stays scheduled when the timers change', async () => {
    const app = await launchWithStepAlert();

    await app.cancelTimer((await app.addTimer()).timerId);
    await flushPromises();

    expect(app.device.timerAlerts.getScheduledAlerts()).toEqual([{ ...app.stepAlert, kind: 'step', recipeId: null }]);
  });

  it('follows a change of its time', async () => {
    const { device, stepAlert, setStepAlerts } = await launchWithStepAlert();
    const endsAt = stepAlert.endsAt + MINUTE_MS;

    setStepAlerts([{ ...stepAlert, endsAt }]);
    await flushPromises();

    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ endsAt }]);
  });

  it('is dismissed when it leaves the list', async () => {
    const { device, setStepAlerts } = await launchWithStepAlert();
    device.clock.skipTime(MINUTE_MS);
    expect(device.timerAlerts.getDeliveredAlerts()).toHaveLength(1);

    setStepAlerts([]);
    await flushPromises();

    expect(device.timerAlerts.getDeliveredAlerts()).toEqual([]);
  });

  it('reports a denied permission without any timer', async () => {
    const { timerStore } = await launchWithStepAlert('denied');

    expect(timerStore.getState()).toMatchObject({ timers: [], alertProblem: 'denied' });
  });
});
