import isEqual from 'lodash/isEqual';

import type { LanguageStore } from '@application/settings/language-store';
import { getEndTime, type StepTimer } from '@domain/timers/step-timer';
import type { AlertLabels, AlertPermissionStatus, StepAlert, TimerAlert } from '@domain/timers/timer-ports';

import { type AlarmControllerDependencies, createAlarmController } from './alarm-controller';
import { type AlertPermissionDependencies, type AlertProblem, createAlertPermission } from './alert-permission';
import { type AlertSynchroniserDependencies, createAlertSynchroniser } from './alert-synchroniser';

/** The text of notifications in one language. */
export interface AlertWording {
  readonly labels: AlertLabels;
  readonly formatText: (timer: StepTimer) => Pick<TimerAlert, 'title' | 'body'>;
}

export interface AlertState {
  readonly permissionStatus: AlertPermissionStatus;
  /** Null while there is no timer and no step alert. Also `denied` if an alert could not be scheduled. */
  readonly alertProblem: AlertProblem | null;
}

export interface AlertOperations {
  /** Opens the system prompt while undetermined, the exact-alarm setting when inexact, and otherwise the settings. */
  readonly allowAlerts: () => Promise<void>;
  /**
   * Replaces all step alerts. One that is due stays delivered until it leaves the list. At launch, call it before
   * `loadTimers`, which cancels the scheduled alerts that nothing lists.
   */
  readonly setStepAlerts: (stepAlerts: readonly StepAlert[]) => void;
}

/** Keeps the notifications, the alarm and the permission state in line with the timers and the step alerts. */
interface AlertCoordinator {
  readonly operations: AlertOperations;
  /** Called once at launch, before the first `handleTimersChange`. */
  readonly registerStoredTimers: (timers: readonly StepTimer[]) => void;
  readonly handleTimersChange: () => void;
  readonly ringForTimer: (timer: StepTimer) => void;
  readonly setAlarmEnabled: (isEnabled: boolean) => void;
  readonly refreshPermission: () => void;
  readonly showPromptOnce: () => void;
}

export interface AlertCoordinatorDependencies
  extends AlarmControllerDependencies, AlertPermissionDependencies, AlertSynchroniserDependencies {
  readonly languageStore: LanguageStore;
  /** Returns the wording in the current interface language. */
  readonly getAlertWording: () => AlertWording;
}

interface Callbacks {
  readonly getTimers: () => readonly StepTimer[];
  readonly onNotificationIdChange: (alertId: string, notificationId: string | null) => void;
  readonly onStateChange: (state: AlertState) => void;
}

export function createAlertCoordinator(
  dependencies: AlertCoordinatorDependencies,
  { getTimers, onNotificationIdChange, onStateChange }: Callbacks,
): AlertCoordinator {
  const { timerAlerts, languageStore, getAlertWording, reportError } = dependencies;
  let stepAlerts: readonly StepAlert[] = [];
  let isLaunching = true;

  const alarmController = createAlarmController(dependencies);
  const synchroniser = createAlertSynchroniser(dependencies, {
    // A finished timer keeps its notification until it is dismissed, because the system may not have delivered it.
    listAlerts: () => buildAlerts(getTimers().filter(({ state }) => state !== 'paused')),
    isTimerFinished: (alertId) => listFinishedIds().includes(alertId),
    ringForTimer: alarmController.ringForTimer,
    onNotificationIdChange,
    onSynchronised: publishState,
  });
  const permission = createAlertPermission(dependencies, () => {
    publishState();
    synchroniser.rescheduleAlerts();
  });
  timerAlerts.setLabels(getAlertWording().labels);
  languageStore.subscribe(() => {
    timerAlerts.setLabels(getAlertWording().labels);
    synchroniser.rescheduleAlerts();
  });

  function listFinishedIds(): string[] {
    return getTimers()
      .filter(({ state }) => state === 'finished')
      .map(({ id }) => id);
  }

  function buildTimerAlert(timer: StepTimer): TimerAlert {
    const { id, recipeId } = timer;
    return { id, kind: 'timer', recipeId, endsAt: getEndTime(timer), ...getAlertWording().formatText(timer) };
  }

  /** Returns the alerts of `timers`, then the step alerts. */
  function buildAlerts(timers: readonly StepTimer[]): TimerAlert[] {
    return [
      ...timers.map(buildTimerAlert),
      ...stepAlerts.map((alert): TimerAlert => ({ ...alert, kind: 'step', recipeId: null })),
    ];
  }

  function getAlertProblem(): AlertProblem | null {
    const alertIds = [...getTimers(), ...stepAlerts].map(({ id }) => id);
    if (alertIds.length === 0) return null;
    return alertIds.some(synchroniser.hasSchedulingFailed) ? 'denied' : permission.getProblem();
  }

  function publishState(): void {
    onStateChange({ permissionStatus: permission.getStatus(), alertProblem: getAlertProblem() });
  }

  function showPromptOnce(): void {
    permission.showPromptOnce().catch(reportError);
  }

  function setStepAlerts(alerts: readonly StepAlert[]): void {
    if (isEqual(alerts, stepAlerts)) return;
    stepAlerts = alerts;
    if (isLaunching) return;
    if (alerts.length > 0) showPromptOnce();
    synchroniser.synchroniseAlerts();
  }

  return {
    operations: { allowAlerts: permission.allowAlerts, setStepAlerts },

    registerStoredTimers(timers) {
      isLaunching = false;
      synchroniser.registerStoredAlerts(buildAlerts(timers.filter(({ notificationId }) => notificationId !== null)));
    },

    handleTimersChange() {
      alarmController.retainTimers(listFinishedIds());
      synchroniser.synchroniseAlerts();
      publishState();
    },

    ringForTimer: (timer) => alarmController.ringForTimer(buildTimerAlert(timer)),
    setAlarmEnabled: alarmController.setEnabled,
    refreshPermission: () => void permission.refreshStatus().catch(reportError),
    showPromptOnce,
  };
}
