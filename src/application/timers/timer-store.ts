import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { IdGenerator } from '@domain/ids/id-generator';
import { getEndTime, sortTimers, type StepTimer, type StoredTimer, type TimerRequest } from '@domain/timers/step-timer';
import type { AlertPermissionStatus } from '@domain/timers/timer-ports';
import type { TimerRepository } from '@domain/timers/timer-repository';
import {
  extendTimer,
  finishTimerIfDue,
  pauseTimer,
  restoreTimer,
  resumeTimer,
  startTimer,
} from '@domain/timers/timer-transitions';

import { type AlarmControllerDependencies, createAlarmController } from './alarm-controller';
import { type AlertPermissionDependencies, type AlertProblem, createAlertPermission } from './alert-permission';
import { type AlertSynchroniserDependencies, createAlertSynchroniser } from './alert-synchroniser';

/**
 * An action on a timer resolves when its change is stored and in `timers`, and does not wait for the notification
 * system. If the write fails, the action rejects and the timer is unchanged.
 */
export interface TimerState {
  /** Finished timers, then running timers by end time, then paused timers. An unchanged timer keeps its identity. */
  readonly timers: readonly StepTimer[];
  readonly permissionStatus: AlertPermissionStatus;
  /** Null while there is no timer. Also `denied` if an alert could not be scheduled. */
  readonly alertProblem: AlertProblem | null;
  /** Called once at launch, before any other action. */
  readonly loadTimers: () => Promise<void>;
  /** Rejects with `TimerLimitError` at `MAX_TIMER_COUNT`. A repeated request reuses the existing timer. */
  readonly startTimer: (request: TimerRequest) => Promise<void>;
  readonly pauseTimer: (timerId: string) => Promise<void>;
  readonly resumeTimer: (timerId: string) => Promise<void>;
  readonly extendTimer: (timerId: string) => Promise<void>;
  /** Also dismisses a finished timer. */
  readonly cancelTimer: (timerId: string) => Promise<void>;
  /** Undoes `cancelTimer`. A running timer keeps its `endsAt`. */
  readonly restoreTimer: (cancelledTimer: StoredTimer) => Promise<void>;
  /** Opens the system prompt while undetermined, the exact-alarm setting when inexact, and otherwise the settings. */
  readonly allowAlerts: () => Promise<void>;
}

export type TimerStore = StoreApi<TimerState>;

interface Dependencies extends AlarmControllerDependencies, AlertPermissionDependencies, AlertSynchroniserDependencies {
  readonly timerRepository: TimerRepository;
  readonly notebookEvents: NotebookEvents;
  readonly generateId: IdGenerator;
}

type Transition = (timer: StoredTimer, now: number) => StoredTimer;

export function createTimerStore(dependencies: Dependencies): TimerStore {
  const { timerRepository, notebookEvents, appLifecycle, clock, generateId, reportError } = dependencies;
  const mutex = new Mutex();
  let cancelEndTimeout: (() => void) | undefined;

  const alarmController = createAlarmController(dependencies, getTimers);
  const alertSynchroniser = createAlertSynchroniser(dependencies, {
    getTimers,
    onNotificationIdChange(timerId, notificationId) {
      applyTransition(timerId, (timer) => ({ ...timer, notificationId })).catch(reportError);
    },
    onPassEnd: updateAlertState,
  });
  const alertPermission = createAlertPermission(dependencies, () => {
    updateAlertState();
    alertSynchroniser.rescheduleAlerts();
  });

  function getTimers(): readonly StepTimer[] {
    return store.getState().timers;
  }

  function getAlertProblem(): AlertProblem | null {
    if (getTimers().length === 0) return null;
    if (getTimers().some(({ id }) => alertSynchroniser.hasSchedulingFailed(id))) return 'denied';
    return alertPermission.getProblem();
  }

  function updateAlertState(): void {
    store.setState({ permissionStatus: alertPermission.getStatus(), alertProblem: getAlertProblem() });
  }

  /** Finishing derives from `endsAt` and needs no write, so a busy database or a full disk cannot delay the alarm. */
  function setTimers(storedTimers: readonly StepTimer[]): void {
    const now = clock.getNow();
    const timers = sortTimers(storedTimers.map((timer) => finishTimerIfDue(timer, now)));
    const nextTimer = timers.find(({ state }) => state === 'running');
    cancelEndTimeout?.();
    cancelEndTimeout = nextTimer && clock.startTimeout(finishDueTimers, getEndTime(nextTimer) - now);
    store.setState({ timers: reuseUnchangedItems(timers, getTimers(), 'id') });
  }

  function finishDueTimers(): void {
    setTimers(getTimers());
  }

  /** The caller holds `mutex`. */
  async function readTimers(): Promise<void> {
    setTimers(await timerRepository.listTimers());
  }

  function applyTransition(timerId: string, transition: Transition): Promise<void> {
    const now = clock.getNow();
    return mutex.runExclusive(async () => {
      const timer = getTimers().find(({ id }) => id === timerId);
      if (timer === undefined) return;
      const changedTimer = transition(timer, now);
      if (isEqual(changedTimer, timer)) return;
      await timerRepository.saveTimer(changedTimer);
      await readTimers();
    });
  }

  /** Timeouts do not run while the app is suspended, and the user may return from the system settings. */
  function handleLifecycleChange(isInForeground: boolean): void {
    if (!isInForeground) return;
    finishDueTimers();
    alertPermission.refreshStatus().catch(reportError);
  }

  const store = createStore<TimerState>(() => ({
    timers: [],
    permissionStatus: alertPermission.getStatus(),
    alertProblem: null,

    async loadTimers() {
      await mutex.runExclusive(async () => {
        const storedTimers = await timerRepository.listTimers();
        alertSynchroniser.registerStoredAlerts(storedTimers);
        setTimers(storedTimers);
      });
      // Subscribed only now, because a pass before the timers are loaded would cancel their alerts as orphans.
      appLifecycle.subscribe(handleLifecycleChange);
      alertPermission.refreshStatus().catch(reportError);
    },

    startTimer(request) {
      const now = clock.getNow();
      return mutex.runExclusive(async () => {
        await timerRepository.saveTimer(startTimer(request, { timers: getTimers(), now, generateId }));
        alertPermission.showPromptOnce().catch(reportError);
        await readTimers();
      });
    },

    pauseTimer: (timerId) => applyTransition(timerId, pauseTimer),

    resumeTimer: (timerId) => applyTransition(timerId, resumeTimer),

    extendTimer: (timerId) => applyTransition(timerId, extendTimer),

    cancelTimer: (timerId) =>
      mutex.runExclusive(async () => {
        await timerRepository.deleteTimer(timerId);
        await readTimers();
      }),

    restoreTimer: (cancelledTimer) =>
      mutex.runExclusive(async () => {
        await timerRepository.saveTimer(restoreTimer(cancelledTimer, getTimers()));
        await readTimers();
      }),

    allowAlerts: alertPermission.allowAlerts,
  }));

  store.subscribe(({ timers }, { timers: previousTimers }) => {
    if (timers === previousTimers) return;
    alarmController.updateAlarm();
    alertSynchroniser.synchroniseAlerts();
    updateAlertState();
  });
  notebookEvents.subscribe(['recipeSaved', 'recipeDeleted', 'notebookImported'], () => mutex.runExclusive(readTimers));
  return store;
}
