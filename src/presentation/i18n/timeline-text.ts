import { countDaysBetween } from '@domain/planning/plain-date';
import type { StepPart } from '@domain/timeline/alerted-parts';
import type { TimelineRow } from '@domain/timeline/build-timeline';
import { getRowTitle } from '@domain/timeline/row-title';
import { type EpochMinute, getLocalHour, toEpochMilliseconds } from '@domain/timeline/scheduling/epoch-minute';
import { getMinuteDate } from '@domain/timeline/serving-time';
import type { StepPlan } from '@domain/timeline/step-plans';
import type { StepAlert } from '@domain/timers/timer-ports';

import { formatClockMinute } from './formatting/neutral-formats';
import type { Strings } from './strings';

export interface TimeFormat {
  /** Returns "19:00" or "7:00 pm". */
  readonly formatTime: (minute: EpochMinute) => string;
  readonly formatHour: (minute: EpochMinute) => string;
  /** Returns ":05". */
  readonly formatMinute: (minute: EpochMinute) => string;
  /** Returns "Today" or "Monday 4 January". */
  readonly formatDay: (minute: EpochMinute) => string;
  /** Returns the time, with its day unless that is today. */
  readonly formatDayAndTime: (minute: EpochMinute) => string;
}

export function createTimeFormat(strings: Strings, now: EpochMinute, uses24HourClock: boolean): TimeFormat {
  const { yesterday, today, tomorrow, formatClockTime, formatDayAndTime } = strings.timeline;
  const getDayOffset = (minute: EpochMinute): number => countDaysBetween(getMinuteDate(now), getMinuteDate(minute));

  function formatTime(minute: EpochMinute): string {
    const date = new Date(toEpochMilliseconds(minute));
    return formatClockTime(date.getHours(), date.getMinutes(), uses24HourClock);
  }

  function formatDay(minute: EpochMinute): string {
    return [yesterday, today, tomorrow][getDayOffset(minute) + 1] ?? strings.plan.formatDay(getMinuteDate(minute));
  }

  return {
    formatTime,
    formatHour: (minute) => formatClockTime(getLocalHour(minute), null, uses24HourClock),
    formatMinute: (minute) => formatClockMinute(new Date(toEpochMilliseconds(minute)).getMinutes()),
    formatDay,
    formatDayAndTime: (minute) =>
      getDayOffset(minute) === 0 ? formatTime(minute) : formatDayAndTime(formatDay(minute), formatTime(minute)),
  };
}

export function formatStepLength(
  { minutes, lengthSource, isOvernight, isAlternative }: StepPlan,
  strings: Strings,
): string {
  if (isAlternative) return strings.timeline.otherMethod;
  if (isOvernight) return strings.timeline.overnight;
  const duration = strings.time.formatMinutes(minutes);
  return lengthSource === 'estimated' ? strings.timeline.formatEstimate(duration) : duration;
}

/** Returns "50 min + about 4 min" for a step with work after its last time. */
export function formatLengthWithFollowUp(plan: StepPlan, strings: Strings): string {
  const lengthText = formatStepLength(plan, strings);
  if (plan.followUpMinutes === 0) return lengthText;
  return `${lengthText} + ${strings.timeline.formatEstimate(strings.time.formatMinutes(plan.followUpMinutes))}`;
}

/** Returns "Roast chicken · step 2". */
export function formatStepSource({ dish, stepIndex }: TimelineRow, strings: Strings): string {
  return strings.timers.formatSource(dish.recipe.title, stepIndex + 1);
}

export function formatStepAlert({ row, partIndex }: StepPart, strings: Strings): Pick<StepAlert, 'title' | 'body'> {
  const formatTitle = partIndex === 0 ? strings.timeline.formatAlertTitle : strings.timeline.formatResumeTitle;
  return { title: formatTitle(getRowTitle(row)), body: formatStepSource(row, strings) };
}
