import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { type Duration, findDurationTerms, normalizeDurationText, RANGE_SEPARATOR_PATTERN } from './duration-terms';
import { SECONDS_PER_DAY } from './time-units';

/** The text between the terms of one duration, as in "1 hr. 15 min" and "1 hour and 15 minutes". */
const COMPOUND_SEPARATOR = /^\.?,? ?(?:(?:and|&|und|et|y|e|en|och|og|i|и) )?$/;
const RANGE_SEPARATOR = new RegExp(`^\\.?(?:${RANGE_SEPARATOR_PATTERN}|,? \\(?(?:(?:and|or) )?up to )$`);
/** A point after an unabbreviated unit ends a sentence: "Bake for 1 hour. 10 minutes before the end…". */
const SENTENCE_END = /[a-z]{4}\. $/;

/** Metres ("1 m of string") and decades ("the 1980s"). */
const NON_TIME_ABBREVIATION = /^(?:[^a-z]+ m|\d{4}s)$/;
/** "2 hours ahead" and "2 minutes less than the packet says" are offsets from another time. */
const OFFSET_SUFFIX = /^ (?:ahead|in advance|earlier|(?:less|shorter) than|(?:short|shy) of|im voraus|à l'avance)/;
/** So is "30 minutes before baking" at the start of a sentence, but not in "rest for 30 minutes before baking". */
const SENTENCE_START_PREFIX = /(?:^|[.!?] )(?:about |around |at least )?$/;
/** "Keeps for 24 hours" and "serve within an hour" say what is possible, not how long to wait. */
const SHELF_LIFE_PREFIX =
  /\b(?:keeps|(?:will|can) (?:keep|last|be (?:kept|stored))|lasts)\b[^.;]*$|\b(?:(?:store|keep)\b[^.;]* up to|within) $/;
const CONTEXT_LENGTH = 48;

/** Adds up neighbouring terms of descending units, such as "1 hr" and "15 min". */
function mergeCompounds(terms: readonly Duration[], text: string): Duration[] {
  const durations: Duration[] = [];
  terms.forEach((term, index) => {
    const previousTerm = terms[index - 1];
    const isContinuation =
      previousTerm !== undefined &&
      term.unitSeconds < previousTerm.unitSeconds &&
      term.seconds < previousTerm.unitSeconds &&
      COMPOUND_SEPARATOR.test(text.slice(previousTerm.end, term.start)) &&
      !SENTENCE_END.test(text.slice(previousTerm.start, term.start));
    const head = isContinuation ? durations.pop() : undefined;
    durations.push({ ...(head ?? term), seconds: Math.round((head?.seconds ?? 0) + term.seconds), end: term.end });
  });
  return durations;
}

/** Joins ranges whose bounds each have a unit, such as "45 minutes to 1 hour". */
function mergeRanges(bounds: readonly Duration[], text: string): Duration[] {
  const durations: Duration[] = [];
  for (const bound of bounds) {
    const previous = durations.at(-1);
    if (previous && previous.seconds < bound.seconds && RANGE_SEPARATOR.test(text.slice(previous.end, bound.start))) {
      durations[durations.length - 1] = { ...previous, end: bound.end };
    } else {
      durations.push(bound);
    }
  }
  return durations;
}

function scanDurations(normalizedText: string): Duration[] {
  return mergeRanges(mergeCompounds(findDurationTerms(normalizedText), normalizedText), normalizedText);
}

function isTimerDuration({ seconds, unitSeconds, start, end }: Duration, normalizedText: string): boolean {
  const precedingText = normalizedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const followingText = normalizedText.slice(end, end + CONTEXT_LENGTH);
  const isOffset =
    OFFSET_SUFFIX.test(followingText) ||
    (followingText.startsWith(' before ') && SENTENCE_START_PREFIX.test(precedingText));
  return (
    unitSeconds < SECONDS_PER_DAY &&
    isInRange(seconds, RECIPE_LIMITS.timerSeconds) &&
    !NON_TIME_ABBREVIATION.test(normalizedText.slice(start, end)) &&
    !isOffset &&
    !SHELF_LIFE_PREFIX.test(precedingText)
  );
}

/** Returns every duration that `text` writes with a unit, in whole seconds. "55", "1:30" and "PT20M" have none. */
export function findDurations(text: string): Duration[] {
  return scanDurations(normalizeDurationText(text));
}

/** Returns the distinct durations of `stepText` for which a timer can be offered, in seconds and in order. */
export function findTimerDurations(stepText: string): number[] {
  const normalizedText = normalizeDurationText(stepText);
  const durations = scanDurations(normalizedText).filter((duration) => isTimerDuration(duration, normalizedText));
  return [...new Set(durations.map(({ seconds }) => seconds))];
}
