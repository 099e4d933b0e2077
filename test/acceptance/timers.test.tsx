import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { pressButtons, runAndFlush } from '@test/support/screen-actions';

const RECIPE = { title: 'Spinach', steps: [{ text: 'Blanch.', timerSeconds: 10 }] };

it('check 9: a 10-second timer delivers a notification after 10 seconds on a locked phone', async () => {
  const { device } = await launchWithRecipes(RECIPE);
  await pressButtons('Spinach', 'Start 10 s timer');
  await runAndFlush(() => device.appLifecycle.setInForeground(false));

  device.clock.skipTime(9_000);
  expect(device.timerAlerts.getDeliveredAlerts()).toEqual([]);

  device.clock.skipTime(1_000);
  expect(device.timerAlerts.getDeliveredAlerts()).toMatchObject([
    { title: 'Blanch · Spinach', body: 'Your timer is done. Blanch.' },
  ]);
});

it('check 9: with permission denied, the timer runs in the app and a banner says that alerts need permission', async () => {
  const { device } = await launchWithRecipes(RECIPE);
  device.timerAlerts.promptAnswer = 'denied';

  await pressButtons('Spinach', 'Start 10 s timer');
  expect(screen.getByText(/Timer alerts need permission/)).toBeOnTheScreen();

  await runAndFlush(() => device.clock.advanceTime(10_000));
  expect(screen.getByTestId('timer-banner')).toHaveTextContent(/Done/);
  expect(device.timerAlerts.getDeliveredAlerts()).toEqual([]);
});
