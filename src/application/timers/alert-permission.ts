import type { SystemServices } from '@domain/device/system-services';
import type { AlertPermissionStatus, TimerAlerts } from '@domain/timers/timer-ports';

/** `denied` means that an alert will not be shown, and `inexact` that it may be late. */
export type AlertProblem = 'denied' | 'inexact';

interface AlertPermission {
  readonly getStatus: () => AlertPermissionStatus;
  readonly getProblem: () => AlertProblem | null;
  readonly refreshStatus: () => Promise<void>;
  /** Shows the system prompt if the status is undetermined and this launch has not shown it yet. */
  readonly showPromptOnce: () => Promise<void>;
  /** Opens the prompt or the system setting that can improve the current status. */
  readonly allowAlerts: () => Promise<void>;
}

export interface AlertPermissionDependencies {
  readonly timerAlerts: TimerAlerts;
  readonly system: SystemServices;
}

/** `onRefresh` is called after each read of the status. */
export function createAlertPermission(
  { timerAlerts, system }: AlertPermissionDependencies,
  onRefresh: () => void,
): AlertPermission {
  /** Null until the first read. */
  let status: AlertPermissionStatus | null = null;
  let promptState: 'notShown' | 'open' | 'closed' = 'notShown';

  function getStatus(): AlertPermissionStatus {
    return status ?? 'undetermined';
  }

  async function refreshStatus(): Promise<void> {
    status = await timerAlerts.getPermissionStatus();
    onRefresh();
  }

  async function showPrompt(): Promise<void> {
    if (promptState === 'open') return;
    promptState = 'open';
    try {
      await timerAlerts.requestPermission();
      status = await timerAlerts.getPermissionStatus();
    } finally {
      promptState = 'closed';
      onRefresh();
    }
  }

  return {
    getStatus,
    refreshStatus,

    getProblem() {
      // Android leaves the status undetermined when the prompt is dismissed, and then shows no notification.
      if (status === 'undetermined') return promptState === 'open' ? null : 'denied';
      return status === 'granted' ? null : status;
    },

    async showPromptOnce() {
      if (promptState === 'notShown' && getStatus() === 'undetermined') await showPrompt();
    },

    async allowAlerts() {
      if (getStatus() === 'undetermined') return showPrompt();
      await (status === 'inexact' ? timerAlerts.requestExactAlarmPermission() : system.openSettings());
      await refreshStatus();
    },
  };
}
