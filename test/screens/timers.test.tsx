import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, launchWithRecipes } from '@test/support/render-app';
import { openTab, pressButtons, pressControl, runAndFlush, typeText } from '@test/support/screen-actions';
import {
  advanceTime,
  EGGS,
  getTimerBanner,
  launchWithEggTimer,
  listAlertMinutes,
  listCountdowns,
  MINUTE_MS,
  openTimersSheet,
  pressFirstButton,
} from '@test/support/timer-actions';

const MASH = {
  title: 'Mash',
  steps: [{ text: 'Fry the bacon until crisp.' }, { text: 'Fill a pan. Boil the potatoes for 20 to 25 minutes.' }],
};
const STEW = {
  title: 'Stew',
  steps: Array.from({ length: 11 }, (_, index) => ({ text: 'Stir.', timerSeconds: (index + 1) * 60 })),
};

async function launchWithTenTimers() {
  const app = await launchWithRecipes(STEW);
  await pressButtons('Stew', ...Array.from({ length: 10 }, (_, index) => `Start ${index + 1} min timer`));
  return app;
}

describe('running timers', () => {
  it('shows the banner on Recipe detail and on every tab', async () => {
    await launchWithEggTimer();
    expect(getTimerBanner()).toHaveTextContent(/Eggs · step 1.*6:00/);

    await pressButtons('Back');
    for (const tabName of ['Favourites', 'Shopping', 'Settings', 'Recipes']) {
      await openTab(tabName);
      expect(getTimerBanner()).toHaveTextContent(/Eggs · step 1.*6:00/);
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
    expect(getTimerBanner()).toHaveTextContent(/1:00\+9/);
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
    expect(getTimerBanner()).toHaveTextContent(/Soft eggs · step 1.*5:00/);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ title: 'Boil · Soft eggs' }]);
  });

  it('cancels the timers and alerts of a deleted recipe only', async () => {
    const { device } = await launchWithEggTimer();
    await pressButtons('Back', 'Toast');
    await pressControl('link', '6 minutes');

    await pressButtons('Recipe menu', 'Delete', 'Delete recipe');

    await openTimersSheet();
    expect(listCountdowns()).toEqual(['6:00']);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ title: 'Boil · Eggs' }]);
  });
});

describe('finished timers', () => {
  async function startTwoEqualTimers() {
    const { device } = await launchWithEggTimer();
    await pressButtons('Back', 'Toast');
    await pressControl('link', '6 minutes');
    await openTimersSheet();
    return device;
  }

  it('shows and announces each of two that end together', async () => {
    const device = await startTwoEqualTimers();
    const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await advanceTime(device, 6 * MINUTE_MS);

    expect(listCountdowns()).toEqual(['Done', 'Done']);
    expect(announcementSpy.mock.calls.flat()).toEqual(['Timer done: Boil · Eggs', 'Timer done: Grill · Toast']);
  });

  it('rings until both of two that end together are dismissed', async () => {
    const device = await startTwoEqualTimers();
    await advanceTime(device, 6 * MINUTE_MS);

    await pressFirstButton('Dismiss timer');
    expect(device.alarm.isRinging).toBe(true);

    await pressFirstButton('Dismiss timer');
    expect(device.alarm.isRinging).toBe(false);
  });

  it('stops ringing and runs for one more minute on "+1 min"', async () => {
    const { device } = await launchWithEggTimer();
    await advanceTime(device, 6.5 * MINUTE_MS);

    await pressButtons('+1 min');

    expect(getTimerBanner()).toHaveTextContent(/1:00/);
    expect([listAlertMinutes(device), device.alarm.isRinging]).toEqual([[1], false]);
  });

  it.each([
    [4, /2:00/],
    [31, /Done.*25 min ago/],
  ])('shows a 6-minute timer %i minutes after the app was killed as %s', async (elapsedMinutes, expectedText) => {
    const { device, killApp } = await launchWithEggTimer();
    await killApp();
    device.clock.skipTime(elapsedMinutes * MINUTE_MS);

    await launchApp(device);

    expect(getTimerBanner()).toHaveTextContent(expectedText);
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

it('names a range after its clause, rings at its lower bound and then offers the rest', async () => {
  const { device } = await launchWithRecipes(MASH);
  await pressButtons('Mash');
  await pressControl('link', '20 to 25 minutes');
  await pressButtons('Back');
  expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([
    { title: 'Boil the potatoes · Mash', body: expect.stringContaining('It may need up to 5 min more.') },
  ]);

  await advanceTime(device, 20 * MINUTE_MS);
  await pressButtons('Not ready? Add 5 min');

  expect(getTimerBanner()).toHaveTextContent(/Boil the potatoes.*Mash · step 2.*5:00/);
  expect([listAlertMinutes(device), device.alarm.isRinging]).toEqual([[5], false]);
});

describe('New timer', () => {
  it('is named after the step in cook mode, and starts a preset with one tap', async () => {
    const { device } = await launchWithRecipes(MASH);

    await pressButtons('Mash', 'Cook', 'New timer', 'Start 3 min timer');

    expect(listCountdowns()).toEqual(['3:00']);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ title: 'Fry the bacon · Mash' }]);
  });

  it('refuses a time outside the limits, and keeps the name', async () => {
    const { device } = await launchApp();
    await pressButtons('Recipes menu', 'New timer');
    await typeText('Name (optional)', ' Tea ');
    await typeText('Hours', '24');

    await pressButtons('Start timer');
    expect(screen.getByRole('alert')).toHaveTextContent(/5 seconds to 24 hours/);

    await pressButtons('Fewer hours', 'Start for 23 h 5 min');
    expect(getTimerBanner()).toHaveTextContent(/Tea.*23:05:00/);
    expect(device.timerAlerts.getScheduledAlerts()).toMatchObject([{ title: 'Tea', body: 'Your timer is done.' }]);
  });

  it('opens the Timers sheet from its notification on a cold start, which can start another', async () => {
    const { device, killApp } = await launchApp();
    await pressButtons('Recipes menu', 'New timer', 'Start 1 min timer');
    await killApp();
    device.clock.skipTime(MINUTE_MS);

    device.timerAlerts.tapAlert(device.timerAlerts.getDeliveredAlerts()[0]);
    await launchApp(device);
    await pressButtons('New timer', 'Start 1 min timer');

    expect(getTimerBanner()).toHaveTextContent(/1 min timer.*Done.*\+1/);
  });
});
