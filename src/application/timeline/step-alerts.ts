import unionBy from 'lodash/unionBy';

import type { LanguageStore } from '@application/settings/language-store';
import type { TimerStore } from '@application/timers/timer-store';
import { listAlertedParts, type StepPart } from '@domain/timeline/alerted-parts';
import { findRow, type Timeline } from '@domain/timeline/build-timeline';
import { toEpochMilliseconds } from '@domain/timeline/scheduling/epoch-minute';
import type { StepAlert } from '@domain/timers/timer-ports';

import type { TimelineStore } from './timeline-store';

interface Dependencies {
  readonly languageStore: LanguageStore;
  readonly timelineStore: TimelineStore;
  readonly timerStore: TimerStore;
}

function getAlertId({ row, partIndex }: StepPart): string {
  return partIndex === 0 ? row.plan.step.id : `${row.plan.step.id}-${partIndex}`;
}

/** Passes the alerts of each new timeline to `timerStore`, which schedules them. */
export function connectStepAlerts(
  { languageStore, timelineStore, timerStore }: Dependencies,
  formatText: (part: StepPart) => Pick<StepAlert, 'title' | 'body'>,
): void {
  let parts: readonly StepPart[] = [];

  /**
   * A due part stays listed until its step starts or, after a wait, finishes, because unlisting it would cancel or
   * dismiss the notification.
   */
  function listParts(timeline: Timeline): StepPart[] {
    const dueParts = parts.filter(
      ({ row, start, partIndex }) =>
        start <= timeline.now &&
        findRow(timeline, row.plan.step.id)?.status === (partIndex === 0 ? 'pending' : 'running'),
    );
    return unionBy(listAlertedParts(timeline), dueParts, getAlertId);
  }

  function publishAlerts(): void {
    const { timeline } = timelineStore.getState();
    parts = timeline?.hasAlerts === true ? listParts(timeline) : [];
    const alerts = parts.map((part) => ({
      id: getAlertId(part),
      endsAt: toEpochMilliseconds(part.start),
      ...formatText(part),
    }));
    timerStore.getState().setStepAlerts(alerts);
  }

  timelineStore.subscribe(publishAlerts);
  languageStore.subscribe(publishAlerts);
}
