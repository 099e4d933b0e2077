import { fireEvent, screen } from '@testing-library/react-native';

import { launchWithRecipes } from './render-app';
import { pressButtons, runAndFlush } from './screen-actions';
import type { TestDevice } from './test-device';

export const MINUTE_MS = 60_000;

export const EGGS = { title: 'Eggs', steps: [{ text: 'Boil.', timerSeconds: 360 }] };
const TOAST = { title: 'Toast', steps: [{ text: 'Grill for 6 minutes.' }] };

export const getTimerBanner = () => screen.getByTestId('timer-banner');
export const listCountdowns = () => screen.queryAllByRole('timer').map(({ children }) => children.join(''));

export const advanceTime = (device: TestDevice, durationMs: number) =>
  runAndFlush(() => device.clock.advanceTime(durationMs));

export function listAlertMinutes({ timerAlerts, clock }: TestDevice): number[] {
  return timerAlerts.getScheduledAlerts().map(({ endsAt }) => (endsAt - clock.getNow()) / MINUTE_MS);
}

export function openTimersSheet(): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getByHintText('Show timers')));
}

export function pressFirstButton(name: string): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}

export async function launchWithEggTimer() {
  const app = await launchWithRecipes(EGGS, TOAST);
  await pressButtons('Eggs', 'Start 6 min timer');
  return app;
}
