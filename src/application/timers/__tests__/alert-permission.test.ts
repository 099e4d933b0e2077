import { flushPromises } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

import { launchTimers, SECOND_MS } from './launch-timers';

function launchWithAlerts(alertFields) {
  const device = createTestDevice();
  Object.assign(device.timerAlerts, alertFields);
  return launchTimers(device);
}

async function returnToForeground({ device }) {
  device.appLifecycle.setInForeground(false);
  device.appLifecycle.setInForeground(true);
  await flushPromises();
}

const rejectScheduling = () => Promise.reject(new Error('Injected scheduleAlert failure'));

describe('the system prompt', () => {
  it('opens at the first timer, not at launch', async () => {
    const app = await launchTimers();
    expect(app.device.timerAlerts.promptCount).toBe(0);

    await app.addTimer();

    expect(app.device.timerAlerts.promptCount).toBe(1);
    expect(app.timerStore.getState().permissionStatus).toBe('granted');
  });

  it('does not delay the countdown', async () => {
    const app = await launchWithAlerts({ promptAnswer: new Promise(() => {}) });
    await app.addTimer(10);

    app.device.clock.advanceTime(10 * SECOND_MS);

    expect(app.getTimers()).toMatchObject([{ state: 'finished' }]);
  });

  it('causes no transient alertProblem when it is granted', async () => {
    const app = await launchTimers();
    const alertProblems = new Set();
    app.timerStore.subscribe(({ alertProblem }) => alertProblems.add(alertProblem));

    await app.addTimer();

    expect([...alertProblems]).toEqual([null]);
  });

  it('does not open again for the next timer after it is dismissed', async () => {
    const app = await launchWithAlerts({ promptAnswer: 'undetermined' });

    await app.addTimer();
    await app.addTimer();

    expect(app.device.timerAlerts.promptCount).toBe(1);
  });
});

describe('alertProblem', () => {
  it.each([
    ['granted', null],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
    ['inexact', 'inexact'],
  ])('after the answer %s is %s, and the timer runs', async (promptAnswer, alertProblem) => {
    const app = await launchWithAlerts({ promptAnswer });

    await app.addTimer();

    expect(app.timerStore.getState()).toMatchObject({ alertProblem, timers: [{ state: 'running' }] });
  });

  it('is null while there is no timer', async () => {
    const app = await launchWithAlerts({ permissionStatus: 'denied' });

    expect(app.timerStore.getState()).toMatchObject({ permissionStatus: 'denied', alertProblem: null });
  });

  it('is denied while scheduling throws', async () => {
    const app = await launchWithAlerts({ beforeSchedule: rejectScheduling });

    await app.addTimer();

    expect(app.timerStore.getState()).toMatchObject({ alertProblem: 'denied', timers: [{ state: 'running' }] });
  });

  it('is null after a failed alert is scheduled again', async () => {
    const app = await launchWithAlerts({ beforeSchedule: rejectScheduling });
    await app.addTimer();

    app.device.timerAlerts.beforeSchedule = async () => {};
    await returnToForeground(app);

    expect(app.timerStore.getState().alertProblem).toBeNull();
    expect(app.device.timerAlerts.getScheduledAlerts()).toHaveLength(1);
  });

  it('is denied after the permission is revoked in the system settings', async () => {
    const app = await launchTimers();
    await app.addTimer();

    app.device.timerAlerts.permissionStatus = 'denied';
    await returnToForeground(app);

    expect(app.timerStore.getState().alertProblem).toBe('denied');
  });
});

it.each(['denied', 'inexact'])('schedules the running timers again when %s becomes granted', async (promptAnswer) => {
  const app = await launchWithAlerts({ promptAnswer });
  await app.pauseTimer((await app.addTimer()).timerId);
  await app.addTimer();

  Object.assign(app.device.timerAlerts, { permissionStatus: 'granted', beforeSchedule: jest.fn() });
  await returnToForeground(app);

  expect(app.device.timerAlerts.beforeSchedule).toHaveBeenCalledTimes(1);
  expect(app.timerStore.getState()).toMatchObject({ permissionStatus: 'granted', alertProblem: null });
});

it.each([
  ['undetermined', { promptCount: 1, openSettingsCount: 0, permissionStatus: 'granted' }],
  ['inexact', { promptCount: 0, openSettingsCount: 0, permissionStatus: 'granted' }],
  ['denied', { promptCount: 0, openSettingsCount: 1, permissionStatus: 'denied' }],
  ['granted', { promptCount: 0, openSettingsCount: 1, permissionStatus: 'granted' }],
])('allowAlerts while %s results in %j', async (permissionStatus, expected) => {
  const app = await launchWithAlerts({ permissionStatus });

  await app.allowAlerts();

  expect({
    promptCount: app.device.timerAlerts.promptCount,
    openSettingsCount: app.device.system.openSettingsCount,
    permissionStatus: app.timerStore.getState().permissionStatus,
  }).toEqual(expected);
});
