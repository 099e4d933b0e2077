import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { pressButtons, pressControl } from '@test/support/screen-actions';
import {
  advanceTime,
  getTimerBanner,
  launchWithEggTimer,
  listAlertMinutes,
  listCountdowns,
  MINUTE_MS,
  openTimersSheet,
  pressFirstButton,
} from '@test/support/timer-actions';

const RICE = { title: 'Rice', steps: [{ text: 'Boil for 9 minutes.' }, { text: 'Rest for 10 minutes.' }] };

async function pauseAfterTwoMinutes() {
  const { device } = await launchWithEggTimer();
  await openTimersSheet();
  await advanceTime(device, 2 * MINUTE_MS);
  await pressButtons('Pause timer');
  return device;
}

it("shows a timer's duration, recipe and step", async () => {
  await launchWithEggTimer();

  await openTimersSheet();

  expect(screen.getByText('6 min · Eggs · step 1')).toBeOnTheScreen();
});

it('stops the countdown and the alert of a paused timer', async () => {
  const device = await pauseAfterTwoMinutes();

  await advanceTime(device, 10 * MINUTE_MS);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect([listCountdowns(), listAlertMinutes(device)]).toEqual([['4:00'], []]);
});

it('extends a timer both while it is paused and after it resumes', async () => {
  const device = await pauseAfterTwoMinutes();
  await advanceTime(device, 10 * MINUTE_MS);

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

  expect(getTimerBanner()).toHaveTextContent(/5:54/);
  expect(listAlertMinutes(device)).toEqual([5.9]);
});

it('keeps its row order while a timer is extended past another', async () => {
  await launchWithRecipes(RICE);
  await pressButtons('Rice');
  await pressControl('link', '10 minutes');
  await pressControl('link', '9 minutes');
  await openTimersSheet();

  for (let tapCount = 0; tapCount < 3; tapCount++) await pressFirstButton('+1 min');

  expect(listCountdowns()).toEqual(['12:00', '10:00']);
});
