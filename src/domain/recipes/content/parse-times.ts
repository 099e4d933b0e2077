import { isInRange, type NumberRange } from '@domain/errors/number-range';
import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { isPhrase, listWords } from '@domain/parsing/document/lines/phrases';
import { parseDurationField, parseWholeDuration } from '@domain/parsing/step-text/parse-duration';
import { getTotalMinutes } from '@domain/recipes/recipe';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';

import type { RawRecipe } from './raw-recipe';
import { formatLabelledText, type RecipeLabels } from './recipe-labels';

interface RecipeTimes {
  readonly prepMinutes: number | null;
  readonly cookMinutes: number | null;
  readonly waitingMinutes: number | null;
  /** One line for each time that says more than the numbers do. */
  readonly noteLines: readonly string[];
}

interface TimeField {
  /** Null for a time that is missing, unreadable or beyond the limit. */
  readonly minutes: number | null;
  /** Returns the time as a cook reads it. */
  readonly formatText: () => string;
  /** True when `minutes` holds all that the field says. */
  readonly isComplete: boolean;
}

const ISO_LIKE_DURATION = /^P[\dYMWDTHS.,]*$/i;
/** Other apps store a missing time as "0" or "PT0S", whereas "0 min" says that there is nothing to cook. */
const EXPLICIT_ZERO = /^0 ?[a-z]/i;
/** What other apps write in an empty time field, besides the `placeholders` of a language. */
const EMPTY_DURATION = /^(?:P[TDHMS]*|-)$/i;

function parseTimeField(rawText: string | undefined, limit: NumberRange, labels: RecipeLabels): TimeField {
  const line = cleanLine(rawText ?? '');
  const text = EMPTY_DURATION.test(line) || isPhrase(listWords(line), 'placeholders') ? '' : line;
  const seconds = text === '' ? 0 : parseDurationField(text);
  if (seconds === null) return { minutes: null, formatText: () => text, isComplete: false };

  const minutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  const isWithinLimit = isInRange(minutes, limit);
  const isIso = ISO_LIKE_DURATION.test(text);
  const isSingleDuration = isIso || /^[\d:.]*$/.test(text) || parseWholeDuration(text.replace(/\.$/, '')) !== null;
  return {
    minutes: isWithinLimit && (minutes > 0 || EXPLICIT_ZERO.test(text)) ? minutes : null,
    formatText: () => (isIso || /^\d+$/.test(text) ? labels.formatDuration(seconds) : text),
    isComplete: text === '' || (isWithinLimit && seconds % SECONDS_PER_MINUTE === 0 && isSingleDuration),
  };
}

/**
 * Parses the free-text times of `raw`. A total time without a prep or cook time gives the cook time, if it is within
 * that limit. Without a waiting time, what the total has beyond prep and cook is the waiting time.
 */
export function parseTimes(raw: RawRecipe, labels: RecipeLabels): RecipeTimes {
  const prep = parseTimeField(raw.prepTime, RECIPE_LIMITS.minutes, labels);
  const cook = parseTimeField(raw.cookTime, RECIPE_LIMITS.minutes, labels);
  const waiting = parseTimeField(raw.waitingTime, RECIPE_LIMITS.waitingMinutes, labels);
  const total = parseTimeField(raw.totalTime, RECIPE_LIMITS.waitingMinutes, labels);

  function subtractFromTotal(minutes: number | null, limit: NumberRange): number | null {
    const remainingMinutes = (total.minutes ?? 0) - (minutes ?? 0);
    return remainingMinutes > 0 && remainingMinutes <= limit.max ? remainingMinutes : null;
  }

  const hasPartTime = Boolean(prep.minutes) || Boolean(cook.minutes);
  const prepMinutes = hasPartTime ? prep.minutes : null;
  const cookMinutes = hasPartTime ? cook.minutes : subtractFromTotal(waiting.minutes, RECIPE_LIMITS.minutes);
  const activeMinutes = getTotalMinutes({ prepMinutes, cookMinutes }) ?? 0;
  // The difference from an inexact time, such as "20-25 min", is not a waiting time.
  const isActiveTimeExact = prep.isComplete && cook.isComplete;
  const waitingMinutes =
    waiting.minutes || (isActiveTimeExact ? subtractFromTotal(activeMinutes, RECIPE_LIMITS.waitingMinutes) : null);
  const isTotalImplied = [0, activeMinutes, activeMinutes + (waitingMinutes ?? 0)].includes(total.minutes ?? 0);

  const noteLines: string[] = [];
  if (!prep.isComplete) noteLines.push(formatLabelledText(labels.prepTime, prep.formatText()));
  if (!cook.isComplete) noteLines.push(formatLabelledText(labels.cookTime, cook.formatText()));
  if (!waiting.isComplete) noteLines.push(formatLabelledText(labels.waitingTime, waiting.formatText()));
  if (!total.isComplete || !isTotalImplied) noteLines.push(formatLabelledText(labels.totalTime, total.formatText()));
  return { prepMinutes, cookMinutes, waitingMinutes, noteLines };
}
