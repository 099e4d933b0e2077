import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, launchWithRecipes } from '@test/support/render-app';
import { openTab, pressButtons, runAndFlush, typeText } from '@test/support/screen-actions';
import type { TestDevice } from '@test/support/test-device';

const MINUTE_MS = 60_000;
const PERMISSION_MESSAGE = /Timer alerts need permission/;

const EGGS = { title: 'Eggs', steps: [{ text: 'Boil.', timerSeconds: 360 }] };
const TOAST = { title: 'Toast', steps: [{ text: 'Grill for 6 minutes.' }] };
const RICE = { title: 'Rice', steps: [{ text: 'Boil for 9 minutes.' }, { text: 'Rest for 10 minutes.' }] };
const STEW = {
  title: 'Stew',
  steps: Array.from({ length: 11 }, (_, index) => ({ text: 'Stir.', timerSeconds: (index + 1) * 60 })),
};

const getBanner = () => screen.getByTestId('timer-banner');
const listCountdowns = () => screen.queryAllByRole('timer').map(({ children }) => children.join(''));

const advanceTime = (device: TestDevice, durationMs: number) => runAndFlush(() => device.clock.advanceTime(durationMs));

function listAlertMinutes({ timerAlerts, clock }: TestDevice): number[] {
  return timerAlerts.getScheduledAlerts().map(({ endsAt }) => (endsAt - clock.getNow()) / MINUTE_MS);
}

function openTimersSheet(): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getByHintText('Show timers')));
}

function pressFirstButton(name: string): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}

async function launchWithEggTimer() {
  const app = await launchWithRecipes(EGGS, TOAST);
  await pressButtons('Eggs', 'Start 6 min timer');
  return app;
}

async function launchWithTenTimers() {
  const app = await launchWithRecipes(STEW);
  await pressButtons('Stew', ...Array.from({ length: 10 }, (_, index) => `Start ${index + 1} min timer`));
  return app;
}

async function returnFromSettings({ appLifecycle, timerAlerts }: TestDevice): Promise<void> {
  await runAndFlush(() => appLifecycle.setInForeground(false));
  timerAlerts.permissionStatus = 'granted';
  await runAndFlush(() => appLifecycle.setInForeground(true));
}

describe('running timers', () => {
  it('shows the banner on Recipe detail and on every tab', async () => {
    await launchWithEggTimer();
    expect(getBanner()).toHaveTextContent(/Eggs · step 1.*6:00/);

    await pressButtons('Back');
    for (const tabName of ['Favourites', 'Shopping', 'Settings', 'Recipes']) {
      await openTab(tabName);
      expect(getBanner()).toHaveTextContent(/Eggs · step 1.*6:00/);
    }
  });

  it('starts one timer on a double tap', async () => {
    const { device } = await launchWithRecipes(EGGS);
    await pressButtons('Eggs');
    const startButton = screen.getByRole('button', { name: 'Start 6 min timer' });
    const { promise: sqlGate, resolve: releaseSql } = Promise.withResolvers<void>();
    device.hooks.beforeSql = () => sqlGate;

    await fireEvent.press(startButton);
    await fireEvent.press(startButton);
    await runAndFlush(releaseSql);

    await openTimersSheet();
    expect(listCountdowns()).toEqual(['6:00']);
    expect(listAlertMinutes(device)).toEqual([6]);
  });

  it('refuses an eleventh timer with a message', async () => {
    const { device } = await launchWithTenTimers();

    await pressButtons('Start 11 min timer');

    expect(screen.getByText(/You can have up to 10 timers at once/)).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent(/1:00\+9/);
    expect(listAlertMinutes(device)).toHaveLength(10);
  });

  it('renders only the countdown texts on a tick, and runs no SQL', async () => {
    const { device } = await launchWithTenTimers();
    // An element that renders again receives a new props object.
    const previousProps = new Set(screen.container.queryAll(() => true).map(({ props }) => props));
    device.hooks.beforeSql = jest.fn();

    await advanceTime(device, 1000);

    const renderedElements = screen.container.queryAll(({ props }) => !previousProps.has(props));
    const countdownCount = screen.getAllByRole('timer', { includeHiddenElements: true }).length;
    expect(renderedElements.map(({ props }) => props.role)).toEqual(Array(countdownCount).fill('timer'));
    expect(device.hooks.beforeSql).not.toHaveBeenCalled();
  });

  it('keeps a timer running when its recipe is edited, and renames its alert', async () => {
    const { device } = await launchWithEggTimer();
    await advanceTime(device, MINUTE_MS);

    await pressButtons('Recipe menu', 'Edit');
    await typeText('Title', 'Soft eggs');
    await typeText('Step 1 timer minutes', '4');
    await pressButtons('Save');

    expect(await screen.findByRole('button', { name: 'Start 4 min timer' })).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent(/Soft eggs · step 1.*5:00/);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ title: 'Soft eggs · step 1' }]);
  });

  it('cancels the timers and alerts of a deleted recipe only', async () => {
    const { device } = await launchWithEggTimer();
    await pressButtons('Back', 'Toast', 'Start 6 min timer');

    await pressButtons('Recipe menu', 'Delete', 'Delete recipe');

    await openTimersSheet();
    expect(listCountdowns()).toEqual(['6:00']);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ title: 'Eggs · step 1' }]);
  });
});

describe('the Timers sheet', () => {
  it('pauses, extends and resumes a timer', async () => {
    const { device } = await launchWithEggTimer();
    await openTimersSheet();
    expect(screen.getByText('6 min · Boil.')).toBeOnTheScreen();
    await advanceTime(device, 2 * MINUTE_MS);

    await pressButtons('Pause timer');
    await advanceTime(device, 10 * MINUTE_MS);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect([listCountdowns(), listAlertMinutes(device)]).toEqual([['4:00'], []]);

    await pressButtons('+1 min', 'Resume timer', '+1 min');
    expect([listCountdowns(), listAlertMinutes(device)]).toEqual([['6:00'], [6]]);
  });

  it('closes and stops the tick when the last timer is cancelled', async () => {
    const { device } = await launchWithEggTimer();
    await openTimersSheet();

    await pressButtons('Cancel timer');

    expect(screen.getByRole('button', { name: 'Start 6 min timer' })).toBeOnTheScreen();
    expect(screen.queryByTestId('timer-banner')).toBeNull();
    expect([listAlertMinutes(device), device.clock.getTimeoutCount()]).toEqual([[], 0]);
  });

  it('restores a cancelled timer with its end time on Undo', async () => {
    const { device } = await launchWithEggTimer();
    await openTimersSheet();
    await pressButtons('Cancel timer');
    await advanceTime(device, 6000);

    await pressButtons('Undo');

    expect(getBanner()).toHaveTextContent(/5:54/);
    expect(listAlertMinutes(device)).toEqual([5.9]);
  });

  it('keeps its row order while a timer is extended past another', async () => {
    await launchWithRecipes(RICE);
    await pressButtons('Rice', 'Start 10 min timer', 'Start 9 min timer');
    await openTimersSheet();

    for (let tapCount = 0; tapCount < 3; tapCount++) await pressFirstButton('+1 min');

    expect(listCountdowns()).toEqual(['12:00', '10:00']);
  });
});

describe('finished timers', () => {
  it('shows and announces each of two that end together, and rings until both are dismissed', async () => {
    const { device } = await launchWithEggTimer();
    await pressButtons('Back', 'Toast', 'Start 6 min timer');
    await openTimersSheet();
    const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await advanceTime(device, 6 * MINUTE_MS);
    expect(listCountdowns()).toEqual(['Done', 'Done']);
    expect(announcementSpy.mock.calls.flat()).toEqual(['Timer done: Eggs · step 1', 'Timer done: Toast · step 1']);

    await pressFirstButton('Dismiss timer');
    expect(device.alarm.isRinging).toBe(true);
    await pressFirstButton('Dismiss timer');
    expect(device.alarm.isRinging).toBe(false);
  });

  it('stops ringing and runs for one more minute on "+1 min"', async () => {
    const { device } = await launchWithEggTimer();
    await advanceTime(device, 6.5 * MINUTE_MS);

    await pressButtons('+1 min');

    expect(getBanner()).toHaveTextContent(/1:00/);
    expect([listAlertMinutes(device), device.alarm.isRinging]).toEqual([[1], false]);
  });

  it.each([
    [4, /2:00/],
    [31, /25 min ago.*Done/],
  ])('shows a 6-minute timer %i minutes after the app was killed as %s', async (elapsedMinutes, expectedText) => {
    const { device, killApp } = await launchWithEggTimer();
    await killApp();
    device.clock.skipTime(elapsedMinutes * MINUTE_MS);

    await launchApp(device);

    expect(getBanner()).toHaveTextContent(expectedText);
    expect(device.alarm.isRinging).toBe(false);
  });

  it.each(['warm', 'cold'])('opens the recipe above the tabs from a notification, on a %s start', async (startKind) => {
    const { device, killApp } = await launchWithEggTimer();
    await pressButtons('Back');
    if (startKind === 'cold') await killApp();
    device.clock.skipTime(6 * MINUTE_MS);

    await runAndFlush(() => device.timerAlerts.tapAlert(device.timerAlerts.getDeliveredAlerts()[0]));
    if (startKind === 'cold') await launchApp(device);

    expect(await screen.findByText('Boil.')).toBeOnTheScreen();
    await pressButtons('Back');
    expect(screen.getByRole('tab', { name: 'Recipes' })).toBeOnTheScreen();
  });
});

describe('alert permission', () => {
  it('links to the system settings when denied, and reschedules on return', async () => {
    const { device } = await launchWithRecipes(EGGS);
    device.timerAlerts.promptAnswer = 'denied';
    await pressButtons('Eggs', 'Start 6 min timer');
    expect(getBanner()).toHaveTextContent(PERMISSION_MESSAGE);

    await pressButtons('Open settings');
    expect(device.system.openSettingsCount).toBe(1);
    const scheduleSpy = jest.spyOn(device.timerAlerts, 'beforeSchedule');
    await returnFromSettings(device);

    expect(getBanner()).not.toHaveTextContent(PERMISSION_MESSAGE);
    expect(scheduleSpy).toHaveBeenCalled();
  });

  it('keeps counting when scheduling throws, and schedules on return', async () => {
    const { device } = await launchWithRecipes(EGGS);
    const scheduleSpy = jest
      .spyOn(device.timerAlerts, 'beforeSchedule')
      .mockRejectedValue(new Error('Injected failure'));
    await pressButtons('Eggs', 'Start 6 min timer');
    await advanceTime(device, MINUTE_MS);
    expect(getBanner()).toHaveTextContent(PERMISSION_MESSAGE);
    expect(within(getBanner()).getByRole('timer')).toHaveTextContent('5:00');

    scheduleSpy.mockRestore();
    await returnFromSettings(device);

    expect(getBanner()).not.toHaveTextContent(PERMISSION_MESSAGE);
    expect(listAlertMinutes(device)).toEqual([5]);
  });

  it('warns of late alerts until exact alarms are allowed', async () => {
    const { device } = await launchWithRecipes(EGGS);
    device.timerAlerts.promptAnswer = 'inexact';
    await pressButtons('Eggs', 'Start 6 min timer');
    expect(getBanner()).toHaveTextContent(/may be late/);

    await pressButtons('Allow');

    expect(getBanner()).not.toHaveTextContent(/may be late/);
  });

  it('shows the status in Settings, whose row prompts first and then opens the system settings', async () => {
    const { device } = await launchApp();
    device.timerAlerts.promptAnswer = 'denied';
    await openTab('Settings');
    expect(device.timerAlerts.promptCount).toBe(0);

    await pressButtons('Timer alerts, Not set up', 'Timer alerts, Not allowed');
    expect([device.timerAlerts.promptCount, device.system.openSettingsCount]).toEqual([1, 1]);

    await returnFromSettings(device);
    expect(screen.getByRole('button', { name: 'Timer alerts, Allowed' })).toBeOnTheScreen();
  });
});
