/** `inexact` means that notifications are allowed but Android's exact alarms are not, so an alert may be late. */
export type AlertPermissionStatus = 'undetermined' | 'granted' | 'inexact' | 'denied';

export interface TimerAlert {
  /** For the kind `timer`, the id of the timer. */
  readonly id: string;
  /** A `timer` alert has the buttons of `AlertAction`. A `step` alert says when to start a step, and has none. */
  readonly kind: 'timer' | 'step';
  readonly recipeId: string | null;
  /** Milliseconds since the Unix epoch. */
  readonly endsAt: number;
  readonly title: string;
  readonly body: string;
}

export type StepAlert = Omit<TimerAlert, 'kind' | 'recipeId'>;

export const ALERT_ACTIONS = ['extend', 'stop'] as const;

export type AlertAction = (typeof ALERT_ACTIONS)[number];

/** What a delivered notification retains of its alert. */
export type AlertReference = Omit<TimerAlert, 'title' | 'body'>;

/** The text that the system shows for all alerts: the buttons' titles, and Android's notification channel. */
export type AlertLabels = Readonly<Record<AlertAction | 'channelName' | 'channelDescription', string>>;

export interface TimerAlerts {
  /** Must precede `scheduleAlert` and `requestPermission`, which pass `labels` to the system. */
  readonly setLabels: (labels: AlertLabels) => void;
  /**
   * Schedules a notification whose id is `alert.id`, replacing any with that id, and returns the id.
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
  readonly subscribeToTaps: (listener: (alert: AlertReference) => void) => () => void;
  /** Like `subscribeToTaps`, for the buttons of a notification. A press also dismisses the notification. */
  readonly subscribeToActions: (listener: (alert: AlertReference, action: AlertAction) => void) => () => void;
}

/** The sound and vibration of a timer that ends in the foreground. Both repeat until `stopRinging`. */
export interface Alarm {
  /** The platform may show `alert` as a notification while it rings. */
  readonly startRinging: (alert: TimerAlert) => Promise<void>;
  readonly stopRinging: () => void;
  /** For an alarm that suppresses the notifications of timers, which it may do only while it would ring for them. */
  readonly setEnabled?: (isEnabled: boolean) => void;
}
