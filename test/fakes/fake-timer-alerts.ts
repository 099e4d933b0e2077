import type { Clock } from '@domain/device/clock';
import type {
  AlertAction,
  AlertLabels,
  AlertPermissionStatus,
  TimerAlert,
  TimerAlerts,
} from '@domain/timers/timer-ports';

import { createListenerSet } from './listener-set';

export interface FakeTimerAlerts extends TimerAlerts {
  permissionStatus: AlertPermissionStatus;
  /** The user's answer to the system prompt. A pending promise keeps the prompt open. */
  promptAnswer: AlertPermissionStatus | Promise<AlertPermissionStatus>;
  promptCount: number;
  labels: AlertLabels | null;
  /** How long after `endsAt` the system delivers an alert. An inexact alarm on Android is minutes late. */
  deliveryDelayMs: number;
  /** Runs at the start of `scheduleAlert`, so that a test can delay it or make it throw. */
  beforeSchedule: () => Promise<void>;
  /** Returns the alerts that the system has not delivered. */
  readonly getScheduledAlerts: () => TimerAlert[];
  /** Returns the notifications that the system shows. */
  readonly getDeliveredAlerts: () => TimerAlert[];
  /** Taps a notification. If the app is not running, the tap is delivered at its next launch. */
  readonly tapAlert: (alert: TimerAlert) => void;
  /** Like `tapAlert`, for a button of the notification. */
  readonly pressAction: (alert: TimerAlert, action: AlertAction) => void;
}

/** Keeps the last response that no listener has received for the next subscriber, as a cold start does. */
function createResponseChannel<Args extends unknown[]>() {
  const listeners = createListenerSet<Args>();
  let launchArgs: Args | null = null;
  return {
    subscribe: (listener: (...args: Args) => void): (() => void) => {
      if (launchArgs !== null) listener(...launchArgs);
      launchArgs = null;
      return listeners.subscribe((args) => listener(...args));
    },
    emit: (...args: Args): void => {
      if (listeners.hasListeners()) listeners.emit(args);
      else launchArgs = args;
    },
  };
}

export function createFakeTimerAlerts(clock: Clock): FakeTimerAlerts {
  const alertsById = new Map<string, TimerAlert>();
  const deliveredAlerts = new WeakSet<TimerAlert>();
  const taps = createResponseChannel<[TimerAlert]>();
  const actions = createResponseChannel<[TimerAlert, AlertAction]>();

  /** An alert that was seen as delivered stays so when the clock is set back. */
  function isDelivered(alert: TimerAlert): boolean {
    if (alert.endsAt + fake.deliveryDelayMs <= clock.getNow()) deliveredAlerts.add(alert);
    return deliveredAlerts.has(alert);
  }

  const fake: FakeTimerAlerts = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    labels: null,
    deliveryDelayMs: 0,
    beforeSchedule: async () => {},

    setLabels(labels) {
      fake.labels = labels;
    },

    async scheduleAlert(alert) {
      await fake.beforeSchedule();
      // iOS rejects a date in the past. Android drops it, so neither delivers the alert.
      if (alert.endsAt <= clock.getNow()) throw new Error(`endsAt is ${alert.endsAt}, expected a future time`);
      alertsById.set(alert.id, alert);
      return alert.id;
    },

    async cancelAlert(notificationId) {
      alertsById.delete(notificationId);
    },

    listScheduledAlertIds: async () => fake.getScheduledAlerts().map(({ id }) => id),

    getPermissionStatus: async () => fake.permissionStatus,

    async requestPermission() {
      if (fake.permissionStatus !== 'undetermined') return;
      fake.promptCount += 1;
      fake.permissionStatus = await fake.promptAnswer;
    },

    async requestExactAlarmPermission() {
      fake.permissionStatus = 'granted';
    },

    subscribeToTaps: taps.subscribe,
    subscribeToActions: actions.subscribe,

    getScheduledAlerts: () => [...alertsById.values()].filter((alert) => !isDelivered(alert)),

    getDeliveredAlerts() {
      if (fake.permissionStatus !== 'granted' && fake.permissionStatus !== 'inexact') return [];
      return [...alertsById.values()].filter(isDelivered);
    },

    tapAlert: taps.emit,
    pressAction: actions.emit,
  };
  return fake;
}
