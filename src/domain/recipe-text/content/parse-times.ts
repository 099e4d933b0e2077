import { formatDurationText } from '@domain/durations/duration-text';
import { findDurations } from '@domain/durations/find-durations';
import { parseDurationField } from '@domain/durations/parse-duration';
import { SECONDS_PER_MINUTE } from '@domain/durations/time-units';
import { getTotalMinutes } from '@domain/recipes/recipe';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';

import { FIELD_LABELS, formatLabelledText } from './field-labels';
import type { RawRecipe } from './raw-recipe';

interface RecipeTimes {
  readonly prepMinutes: number | null;
  readonly cookMinutes: number | null;
  /** One line for each time that says more than the two numbers do. */
  readonly noteLines: readonly string[];
}

interface TimeField {
  /** Null for a time that is missing, unreadable or beyond the limit. */
  readonly minutes: number | null;
  /** The time as a cook reads it. */
  readonly text: string;
  /** True when `minutes` holds all that the field says. */
  readonly isComplete: boolean;
}

const ISO_LIKE_DURATION = /^P[\dYMWDTHS.,]*$/i;
const UNITLESS_DURATION = /^[\d:.]+$/;
/** Other apps store a missing time as "0" or "PT0S", whereas "0 min" says that there is nothing to cook. */
const EXPLICIT_ZERO = /^0 ?min/i;
/** What other apps write in an empty time field: "PT", "-" or "n/a". */
const PLACEHOLDER_TIME = /^(?:P[TDHMS]*|-|n\/a)$/i;
const RANGE_SEPARATOR = /[-–—~]|\b(?:to|or|bis|a)\b| à /i;

function isSingleDuration(text: string): boolean {
  if (ISO_LIKE_DURATION.test(text) || UNITLESS_DURATION.test(text)) return true;
  const [duration] = findDurations(text);
  return duration?.start === 0 && /^\.?$/.test(text.slice(duration.end)) && !RANGE_SEPARATOR.test(text);
}

function parseTimeField(rawText = ''): TimeField {
  const text = cleanLine(rawText);
  const seconds = text === '' ? 0 : parseDurationField(text);
  if (seconds === null) return { minutes: null, text, isComplete: PLACEHOLDER_TIME.test(text) };

  const minutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  const isWithinLimit = isInRange(minutes, RECIPE_LIMITS.minutes);
  return {
    minutes: isWithinLimit && (minutes > 0 || EXPLICIT_ZERO.test(text)) ? minutes : null,
    text: ISO_LIKE_DURATION.test(text) || /^\d+$/.test(text) ? formatDurationText(seconds) : text,
    isComplete: text === '' || (isWithinLimit && seconds % SECONDS_PER_MINUTE === 0 && isSingleDuration(text)),
  };
}

/** Parses the free-text times of `raw`. A total time with no other time becomes the cook time. */
export function parseTimes(raw: RawRecipe): RecipeTimes {
  const prep = parseTimeField(raw.prepTime);
  const cook = parseTimeField(raw.cookTime);
  const total = parseTimeField(raw.totalTime);

  const hasPartTime = Boolean(prep.minutes) || Boolean(cook.minutes);
  const prepMinutes = hasPartTime ? prep.minutes : null;
  const cookMinutes = hasPartTime ? cook.minutes : total.minutes || null;
  const isTotalImplied = !total.minutes || total.minutes === getTotalMinutes({ prepMinutes, cookMinutes });

  const noteLines: string[] = [];
  if (!prep.isComplete) noteLines.push(formatLabelledText(FIELD_LABELS.prepTime, prep.text));
  if (!cook.isComplete) noteLines.push(formatLabelledText(FIELD_LABELS.cookTime, cook.text));
  if (!total.isComplete || !isTotalImplied) noteLines.push(formatLabelledText(FIELD_LABELS.totalTime, total.text));
  return { prepMinutes, cookMinutes, noteLines };
}
