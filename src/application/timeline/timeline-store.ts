import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import { type NotebookEvents, RECIPE_EVENTS } from '@application/notebook/notebook-events';
import type { TimerStore } from '@application/timers/timer-store';
import type { Clock } from '@domain/device/clock';
import type { DeviceLocale } from '@domain/device/device-locale';
import type { AppLifecycle } from '@domain/device/system-services';
import { buildTimeline, getStartOffsets, isSessionExpired, type Timeline } from '@domain/timeline/build-timeline';
import { type EpochMinute, toEpochMilliseconds, toEpochMinute } from '@domain/timeline/scheduling/epoch-minute';
import { listStepPlans } from '@domain/timeline/step-plans';
import { getTimerEnds, recordTimerStarts, revertTimerStarts } from '@domain/timeline/step-timers';
import type { TimelineRepository } from '@domain/timeline/timeline-repository';
import { EMPTY_SESSION, type TimelineSession } from '@domain/timeline/timeline-session';

interface TimelineState {
  /** Null while the session has no dishes. In the foreground, it is rebuilt at the start of each minute. */
  readonly timeline: Timeline | null;
  readonly uses24HourClock: boolean;
  readonly loadSession: () => Promise<void>;
  /**
   * Applies `change` at once, and resolves when it is stored. If the write fails, it rejects and the change stays in
   * memory, so that a full disk does not prevent cooking.
   */
  readonly changeSession: (change: (session: TimelineSession, now: EpochMinute) => TimelineSession) => Promise<void>;
}

export type TimelineStore = StoreApi<TimelineState>;

interface Dependencies {
  readonly timelineRepository: TimelineRepository;
  readonly timerStore: TimerStore;
  readonly notebookEvents: NotebookEvents;
  readonly appLifecycle: AppLifecycle;
  readonly clock: Clock;
  readonly deviceLocale: DeviceLocale;
  readonly reportError: ErrorReporter;
}

/** Keeps the timeline in line with the stored session, the recipes, the timers and the clock. */
export function createTimelineStore(dependencies: Dependencies): TimelineStore {
  const { timelineRepository, timerStore, notebookEvents, appLifecycle, clock, deviceLocale, reportError } =
    dependencies;
  let session = EMPTY_SESSION;
  let cancelTick: (() => void) | undefined;

  /** An expired session stays stored, so that it returns if a wrong clock is corrected. */
  function rebuildTimeline(): void {
    const time = clock.getNow();
    const now = toEpochMinute(time);
    const isActive = session.dishes.length > 0 && !isSessionExpired(session, now);
    cancelTick?.();
    if (isActive && appLifecycle.isInForeground()) {
      cancelTick = clock.startTimeout(rebuildTimeline, toEpochMilliseconds(now + 1) - time);
    }
    store.setState({
      timeline: isActive ? buildTimeline(session, getTimerEnds(timerStore.getState().timers, time), now) : null,
      uses24HourClock: deviceLocale.uses24HourClock(),
    });
  }

  async function loadSession(): Promise<void> {
    const previousSession = session;
    const storedSession = await timelineRepository.readSession();
    // A change made during the read is missing from storedSession. Its write precedes the next read.
    if (session !== previousSession) return loadSession();
    // The steps of an unchanged recipe object are not parsed again.
    const knownRecipes = session.dishes.map(({ recipe }) => recipe);
    const dishes = storedSession.dishes
      .map((dish) => ({ ...dish, recipe: knownRecipes.find((recipe) => isEqual(recipe, dish.recipe)) ?? dish.recipe }))
      .filter(({ recipe }) => listStepPlans(recipe).length > 0);
    session = { ...storedSession, dishes };
    rebuildTimeline();
  }

  const store = createStore<TimelineState>((_set, get) => ({
    timeline: null,
    uses24HourClock: deviceLocale.uses24HourClock(),
    loadSession,

    async changeSession(change) {
      const now = toEpochMinute(clock.getNow());
      const { timeline } = get();
      const currentSession =
        timeline === null ? EMPTY_SESSION : { ...session, previousOffsets: getStartOffsets(timeline) };
      session = { ...change(currentSession, now), updatedAt: now };
      rebuildTimeline();
      await timelineRepository.saveSession(session);
    },
  }));

  timerStore.subscribe(({ timers }, { timers: previousTimers }) => {
    const { timeline, changeSession } = store.getState();
    if (timers === previousTimers || timeline === null) return;

    function applyTimerChanges(currentSession: TimelineSession): TimelineSession {
      const time = clock.getNow();
      const revertedSession = revertTimerStarts(currentSession, differenceBy(previousTimers, timers, 'id'), time);
      return recordTimerStarts(revertedSession, differenceBy(timers, previousTimers, 'id'), time);
    }

    if (applyTimerChanges(session) === session) rebuildTimeline();
    else changeSession(applyTimerChanges).catch(reportError);
  });
  notebookEvents.subscribe(RECIPE_EVENTS, loadSession);
  appLifecycle.subscribe(rebuildTimeline);
  return store;
}
