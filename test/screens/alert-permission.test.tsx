import { screen, within } from '@testing-library/react-native';

import { launchApp, launchWithRecipes } from '@test/support/render-app';
import { openTab, pressButtons, runAndFlush } from '@test/support/screen-actions';
import type { TestDevice } from '@test/support/test-device';
import { advanceTime, EGGS, getTimerBanner, listAlertMinutes, MINUTE_MS } from '@test/support/timer-actions';

const PERMISSION_MESSAGE = /Timer alerts need permission/;

async function returnFromSettings({ appLifecycle, timerAlerts }: TestDevice): Promise<void> {
  await runAndFlush(() => appLifecycle.setInForeground(false));
  timerAlerts.permissionStatus = 'granted';
  await runAndFlush(() => appLifecycle.setInForeground(true));
}

async function startDeniedTimer() {
  const { device } = await launchWithRecipes(EGGS);
  device.timerAlerts.promptAnswer = 'denied';
  await pressButtons('Eggs', 'Start 6 min timer');
  await screen.findByText(PERMISSION_MESSAGE);
  return device;
}

it('links to the system settings when denied', async () => {
  const device = await startDeniedTimer();

  await pressButtons('Open settings');

  expect(device.system.openSettingsCount).toBe(1);
});

it('reschedules on return from granting it in the system settings', async () => {
  const device = await startDeniedTimer();
  const scheduleSpy = jest.spyOn(device.timerAlerts, 'beforeSchedule');

  await returnFromSettings(device);

  expect(getTimerBanner()).not.toHaveTextContent(PERMISSION_MESSAGE);
  expect(scheduleSpy).toHaveBeenCalled();
});

it('keeps counting when scheduling throws, and schedules on return', async () => {
  const { device } = await launchWithRecipes(EGGS);
  const scheduleSpy = jest.spyOn(device.timerAlerts, 'beforeSchedule').mockRejectedValue(new Error('Injected failure'));
  await pressButtons('Eggs', 'Start 6 min timer');
  await advanceTime(device, MINUTE_MS);
  expect(getTimerBanner()).toHaveTextContent(PERMISSION_MESSAGE);
  expect(within(getTimerBanner()).getByRole('timer')).toHaveTextContent('5:00');

  scheduleSpy.mockRestore();
  await returnFromSettings(device);

  expect(getTimerBanner()).not.toHaveTextContent(PERMISSION_MESSAGE);
  expect(listAlertMinutes(device)).toEqual([5]);
});

it('warns of late alerts until exact alarms are allowed', async () => {
  const { device } = await launchWithRecipes(EGGS);
  device.timerAlerts.promptAnswer = 'inexact';
  await pressButtons('Eggs', 'Start 6 min timer');
  expect(getTimerBanner()).toHaveTextContent(/may be late/);

  await pressButtons('Allow');

  expect(getTimerBanner()).not.toHaveTextContent(/may be late/);
});

it('prompts first from its row in Settings, and then opens the system settings', async () => {
  const { device } = await launchApp();
  device.timerAlerts.promptAnswer = 'denied';
  await openTab('Settings');
  expect(device.timerAlerts.promptCount).toBe(0);

  await pressButtons('Timer alerts, Not set up', 'Timer alerts, Not allowed');

  expect([device.timerAlerts.promptCount, device.system.openSettingsCount]).toEqual([1, 1]);
});

it('updates its row in Settings on return from the system settings', async () => {
  const { device } = await launchApp();
  await openTab('Settings');
  await screen.findByRole('button', { name: 'Timer alerts, Not set up' });

  await returnFromSettings(device);

  expect(screen.getByRole('button', { name: 'Timer alerts, Allowed' })).toBeOnTheScreen();
});
