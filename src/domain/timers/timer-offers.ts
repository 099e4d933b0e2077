import { isInRange } from '@domain/errors/number-range';
import type { Language } from '@domain/languages/language';
import { SECONDS_PER_DAY } from '@domain/measures/time-units';
import { findMainClauseTitle, listDurationTitles } from '@domain/parsing/step-text/actions/clause-titles';
import { type DurationSpan, findDurationSpans } from '@domain/parsing/step-text/find-durations';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import type { StepContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { StepTextSegment } from '@domain/recipes/view/shown-step';

import type { TimerOffer } from './step-timer';

interface TimerSegment extends StepTextSegment {
  /** If the segment is a time, its index in the result of `listWrittenOffers`. */
  readonly offerIndex?: number;
}

/** Metres ("1 m of string") and decades ("the 1980s"). */
const NON_TIME_ABBREVIATION = /^(?:[^a-z]+\sm|\d{4}s)$/i;

function isTimerDuration({ role, seconds, unitSeconds, start, end }: DurationSpan, stepText: string): boolean {
  return (
    (role === 'wait' || role === 'interval') &&
    unitSeconds < SECONDS_PER_DAY &&
    isInRange(seconds, RECIPE_LIMITS.timerSeconds) &&
    !NON_TIME_ABBREVIATION.test(stepText.slice(start, end))
  );
}

/** An upper bound beyond a timer's limit, as in "2 hours or up to 3 days", is a shelf life. */
function getExtraSeconds({ seconds, maxSeconds }: DurationSpan): number {
  return maxSeconds !== null && isInRange(maxSeconds, RECIPE_LIMITS.timerSeconds) ? maxSeconds - seconds : 0;
}

function findTimerDurations(step: TokenLine): DurationSpan[] {
  return findDurationSpans(step).filter((duration) => isTimerDuration(duration, step.text));
}

/** Returns an offer for each time in `stepText`. A range starts with its lower bound. */
export function listWrittenOffers(stepText: string, language?: Language): TimerOffer[] {
  const step = createTokenLine(stepText, language);
  const durations = findTimerDurations(step);
  const names = listDurationTitles(step, durations);
  const countsBySeconds = new Map<number, number>();
  return durations.map((duration, index) => {
    const durationSeconds = duration.seconds;
    const occurrenceIndex = countsBySeconds.get(durationSeconds) ?? 0;
    countsBySeconds.set(durationSeconds, occurrenceIndex + 1);
    return { durationSeconds, extraSeconds: getExtraSeconds(duration), occurrenceIndex, name: names[index] ?? null };
  });
}

/** Returns the step's own timer, or else one for each time in its text. */
export function listTimerOffers({ text, timerSeconds }: StepContent, language?: Language): TimerOffer[] {
  const offers = listWrittenOffers(text, language);
  if (timerSeconds === null) return offers;
  const writtenOffer = offers.find(({ durationSeconds }) => durationSeconds === timerSeconds);
  if (writtenOffer !== undefined) return [writtenOffer];
  return [
    { durationSeconds: timerSeconds, extraSeconds: 0, occurrenceIndex: 0, name: findMainClauseTitle(text, language) },
  ];
}

/** Splits the result of `getStepTextSegments` further, so that each time in `stepText` is a segment with its offer. */
export function splitAtTimes(
  segments: readonly StepTextSegment[],
  stepText: string,
  language: Language,
): TimerSegment[] {
  const durations = findTimerDurations(createTokenLine(stepText, language));
  const splitSegments: TimerSegment[] = [];
  let offset = 0;

  function appendTextUpTo(end: number, offerIndex?: number): void {
    if (end > offset) splitSegments.push({ text: stepText.slice(offset, end), isAnnotation: false, offerIndex });
    offset = Math.max(offset, end);
  }

  for (const segment of segments) {
    if (segment.isAnnotation) {
      splitSegments.push(segment);
      continue;
    }
    const segmentEnd = offset + segment.text.length;
    for (const [offerIndex, { start, end }] of durations.entries()) {
      if (start >= segmentEnd) break;
      appendTextUpTo(start);
      appendTextUpTo(Math.min(end, segmentEnd), offerIndex);
    }
    appendTextUpTo(segmentEnd);
  }
  return splitSegments;
}
