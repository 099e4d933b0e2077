/** `inexact` means that notifications are allowed but Android's exact alarms are not, so an alert may be late. */
export type AlertPermissionStatus = 'undetermined' | 'granted' | 'inexact' | 'denied';

export interface TimerAlert {
  readonly timerId: string;
  readonly recipeId: string;
  /** Milliseconds since the Unix epoch. */
  readonly endsAt: number;
  readonly title: string;
  readonly body: string;
}

export interface TimerAlerts {
  /**
   * Schedules a notification, replacing any for the same `timerId`, and returns its id.
   * It also succeeds while permission is denied, in which case nothing is shown.
   */
  readonly scheduleAlert: (alert: TimerAlert) => Promise<string>;
  /** Cancels a scheduled notification, or dismisses a delivered one. */
  readonly cancelAlert: (notificationId: string) => Promise<void>;
  readonly listScheduledAlertIds: () => Promise<string[]>;
  readonly getPermissionStatus: () => Promise<AlertPermissionStatus>;
  /** Shows the system prompt if the system still allows one, and resolves after the answer. */
  readonly requestPermission: () => Promise<void>;
  /** Opens Android's setting for exact alarms. */
  readonly requestExactAlarmPermission: () => Promise<void>;
  /**
   * Calls `listener` for each tapped notification, including one that started the app.
   * Returns a function that unsubscribes.
   */
  readonly subscribeToTaps: (listener: (recipeId: string) => void) => () => void;
}

/** The sound and vibration of a timer that ends in the foreground. Both repeat until `stopRinging`. */
export interface Alarm {
  readonly startRinging: () => Promise<void>;
  readonly stopRinging: () => void;
}
