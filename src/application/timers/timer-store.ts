import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type NotebookEvents, RECIPE_CONTENT_EVENTS } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { AppLifecycle } from '@domain/device/system-services';
import type { IdGenerator } from '@domain/ids/id-generator';
import { getEndTime, sortTimers, type StepTimer, type StoredTimer, type TimerRequest } from '@domain/timers/step-timer';
import type { AlertAction, AlertReference } from '@domain/timers/timer-ports';
import type { TimerRepository } from '@domain/timers/timer-repository';
import {
  addExtraTime,
  extendTimer,
  finishTimerIfDue,
  pauseTimer,
  restoreTimer,
  resumeTimer,
  startTimer,
} from '@domain/timers/timer-transitions';

import {
  type AlertOperations,
  type AlertCoordinatorDependencies,
  type AlertState,
  createAlertCoordinator,
} from './alert-coordinator';

/**
 * An action on a timer resolves when its change is stored and in `timers`, and does not wait for the notification
 * system. If the write fails, the action rejects and the timer is unchanged.
 */
export interface TimerState extends AlertState, AlertOperations {
  /** Finished timers, then running timers by end time, then paused timers. An unchanged timer keeps its identity. */
  readonly timers: readonly StepTimer[];
  /** Called once at launch, before any other action. */
  readonly loadTimers: () => Promise<void>;
  /** Rejects with `TimerLimitError` at `MAX_TIMER_COUNT`. A repeated request reuses the existing timer. */
  readonly startTimer: (request: TimerRequest) => Promise<void>;
  readonly pauseTimer: (timerId: string) => Promise<void>;
  readonly resumeTimer: (timerId: string) => Promise<void>;
  readonly extendTimer: (timerId: string) => Promise<void>;
  /** Adds the rest of the timer's range. */
  readonly addExtraTime: (timerId: string) => Promise<void>;
  /** Also dismisses a finished timer. */
  readonly cancelTimer: (timerId: string) => Promise<void>;
  /** Undoes `cancelTimer`. A running timer keeps its `endsAt`. */
  readonly restoreTimer: (cancelledTimer: StoredTimer) => Promise<void>;
}

export type TimerStore = StoreApi<TimerState>;

interface Dependencies extends AlertCoordinatorDependencies {
  readonly timerRepository: TimerRepository;
  readonly notebookEvents: NotebookEvents;
  readonly appLifecycle: AppLifecycle;
  readonly generateId: IdGenerator;
}

type Transition = (timer: StoredTimer, now: number) => StoredTimer;

/** A timeout counts elapsed time, whereas `endsAt` follows the phone's clock, which can change without an event. */
const MAX_END_CHECK_DELAY_MS = 1000;

export function createTimerStore(dependencies: Dependencies): TimerStore {
  const { timerRepository, timerAlerts, notebookEvents, appLifecycle, clock, generateId, reportError } = dependencies;
  const mutex = new Mutex();
  let cancelEndTimeout: (() => void) | undefined;

  const alertCoordinator = createAlertCoordinator(dependencies, {
    getTimers,
    onNotificationIdChange(alertId, notificationId) {
      applyTransition(alertId, (timer) => ({ ...timer, notificationId })).catch(reportError);
    },
    onStateChange: (alertState) => store.setState(alertState),
  });

  function getTimers(): readonly StepTimer[] {
    return store.getState().timers;
  }

  /** A timer finishes before that state is stored, so a busy database or a full disk cannot delay the alarm. */
  function setTimers(storedTimers: readonly StepTimer[]): void {
    const now = clock.getNow();
    const previouslyFinishedTimers = [...storedTimers, ...getTimers()].filter(({ state }) => state === 'finished');
    const sortedTimers = sortTimers(storedTimers.map((timer) => finishTimerIfDue(timer, now)));
    const timers = reuseUnchangedItems(sortedTimers, getTimers(), 'id');
    const nextTimer = timers.find(({ state }) => state === 'running');
    cancelEndTimeout?.();
    cancelEndTimeout =
      nextTimer && clock.startTimeout(finishDueTimers, Math.min(getEndTime(nextTimer) - now, MAX_END_CHECK_DELAY_MS));
    if (timers === getTimers()) return;

    store.setState({ timers });
    for (const timer of timers) {
      if (timer.state !== 'finished' || previouslyFinishedTimers.some(({ id }) => id === timer.id)) continue;
      alertCoordinator.ringForTimer(timer);
      saveFinishedState(timer.id).catch(reportError);
    }
  }

  /** Keeps the timer finished if the phone's clock is set back. */
  function saveFinishedState(timerId: string): Promise<void> {
    return mutex.runExclusive(async () => {
      const timer = getTimers().find(({ id }) => id === timerId);
      if (timer?.state === 'finished') await timerRepository.saveTimer(timer);
    });
  }

  function finishDueTimers(): void {
    setTimers(getTimers());
  }

  function restoreStoredTimers(storedTimers: readonly StepTimer[]): void {
    alertCoordinator.registerStoredTimers(storedTimers);
    setTimers(storedTimers);
  }

  /** The caller holds `mutex`. */
  function readTimers(): Promise<void> {
    return timerRepository.listTimers().then(setTimers);
  }

  /** Runs `writeTimer` under `mutex`, and reads the timers again unless it returns null. */
  function runWrite(writeTimer: () => Promise<void> | null): Promise<void> {
    return mutex.runExclusive(() => writeTimer()?.then(readTimers));
  }

  function applyTransition(timerId: string, transition: Transition): Promise<void> {
    const now = clock.getNow();
    return runWrite(() => {
      const timer = getTimers().find(({ id }) => id === timerId);
      if (timer === undefined) return null;
      const changedTimer = transition(timer, now);
      return isEqual(changedTimer, timer) ? null : timerRepository.saveTimer(changedTimer);
    });
  }

  /**
   * An action applies only to the end time that its notification announced. Both actions change that, so a repeated
   * press, or one on an outdated notification, does nothing.
   */
  function applyAlertAction({ id, endsAt }: AlertReference, action: AlertAction): Promise<void> {
    const now = clock.getNow();
    return runWrite(() => {
      const timer = getTimers().find((candidate) => candidate.id === id && getEndTime(candidate) === endsAt);
      if (timer === undefined) return null;
      return action === 'stop' ? timerRepository.deleteTimer(id) : timerRepository.saveTimer(extendTimer(timer, now));
    });
  }

  /** Timeouts do not run while the app is suspended, and the user may return from the system settings. */
  function handleLifecycleChange(isInForeground: boolean): void {
    // The alarm is still disabled: a timer that has ended in the background is announced by its notification.
    if (isInForeground) finishDueTimers();
    alertCoordinator.setAlarmEnabled(isInForeground);
    if (isInForeground) alertCoordinator.refreshPermission();
  }

  const store: TimerStore = createStore<TimerState>(() => ({
    ...alertCoordinator.operations,
    timers: [],
    permissionStatus: 'undetermined',
    alertProblem: null,

    async loadTimers() {
      await mutex.runExclusive(() => timerRepository.listTimers().then(restoreStoredTimers));
      alertCoordinator.setAlarmEnabled(appLifecycle.isInForeground());
      appLifecycle.subscribe(handleLifecycleChange);
      timerAlerts.subscribeToActions((alert, action) => void applyAlertAction(alert, action).catch(reportError));
      alertCoordinator.refreshPermission();
    },

    startTimer(request) {
      const now = clock.getNow();
      return runWrite(() =>
        timerRepository
          .saveTimer(startTimer(request, { timers: getTimers(), now, generateId }))
          .then(alertCoordinator.showPromptOnce),
      );
    },

    pauseTimer: (timerId) => applyTransition(timerId, pauseTimer),

    resumeTimer: (timerId) => applyTransition(timerId, resumeTimer),

    extendTimer: (timerId) => applyTransition(timerId, extendTimer),

    addExtraTime: (timerId) => applyTransition(timerId, addExtraTime),

    cancelTimer: (timerId) => runWrite(() => timerRepository.deleteTimer(timerId)),

    restoreTimer: (cancelledTimer) =>
      runWrite(() => timerRepository.saveTimer(restoreTimer(cancelledTimer, getTimers()))),
  }));

  store.subscribe(({ timers }, { timers: previousTimers }) => {
    if (timers !== previousTimers) alertCoordinator.handleTimersChange();
  });
  notebookEvents.subscribe(RECIPE_CONTENT_EVENTS, () => mutex.runExclusive(readTimers));
  return store;
}
