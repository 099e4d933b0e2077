import type { Clock } from '@domain/device/clock';
import type { AlertPermissionStatus, TimerAlert, TimerAlerts } from '@domain/timers/timer-ports';

import { createListenerSet } from './listener-set';

export interface FakeTimerAlerts extends TimerAlerts {
  permissionStatus: AlertPermissionStatus;
  /** The user's answer to the system prompt. A pending promise keeps the prompt open. */
  promptAnswer: AlertPermissionStatus | Promise<AlertPermissionStatus>;
  promptCount: number;
  /** Runs at the start of `scheduleAlert`, so that a test can delay it or make it throw. */
  beforeSchedule: () => Promise<void>;
  /** Returns the alerts whose time has not come on the clock. */
  readonly getScheduledAlerts: () => TimerAlert[];
  /** Returns the notifications that the system shows. */
  readonly getDeliveredAlerts: () => TimerAlert[];
  /** Taps a notification. If the app is not running, the tap is delivered at its next launch. */
  readonly tapAlert: (alert: TimerAlert) => void;
}

export function createFakeTimerAlerts(clock: Clock): FakeTimerAlerts {
  const alertsById = new Map<string, TimerAlert>();
  const tapListeners = createListenerSet<string>();
  let launchRecipeId: string | null = null;

  const fake: FakeTimerAlerts = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    beforeSchedule: async () => {},

    async scheduleAlert(alert) {
      await fake.beforeSchedule();
      // iOS rejects a date in the past. Android drops it, so neither delivers the alert.
      if (alert.endsAt <= clock.getNow()) throw new Error(`endsAt is ${alert.endsAt}, expected a future time`);
      alertsById.set(alert.timerId, alert);
      return alert.timerId;
    },

    async cancelAlert(notificationId) {
      alertsById.delete(notificationId);
    },

    listScheduledAlertIds: async () => fake.getScheduledAlerts().map(({ timerId }) => timerId),

    getPermissionStatus: async () => fake.permissionStatus,

    async requestPermission() {
      if (fake.permissionStatus !== 'undetermined') return;
      fake.promptCount += 1;
      fake.permissionStatus = await fake.promptAnswer;
    },

    async requestExactAlarmPermission() {
      fake.permissionStatus = 'granted';
    },

    subscribeToTaps(listener) {
      if (launchRecipeId !== null) listener(launchRecipeId);
      launchRecipeId = null;
      return tapListeners.subscribe(listener);
    },

    getScheduledAlerts: () => [...alertsById.values()].filter(({ endsAt }) => endsAt > clock.getNow()),

    getDeliveredAlerts() {
      if (fake.permissionStatus !== 'granted' && fake.permissionStatus !== 'inexact') return [];
      return [...alertsById.values()].filter(({ endsAt }) => endsAt <= clock.getNow());
    },

    tapAlert({ recipeId }) {
      if (tapListeners.hasListeners()) tapListeners.emit(recipeId);
      else launchRecipeId = recipeId;
    },
  };
  return fake;
}
