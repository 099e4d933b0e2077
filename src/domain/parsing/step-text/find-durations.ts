import type { Language } from '@domain/languages/language';
import type { Term } from '@domain/languages/word-lists';

import { type Duration, readDuration } from './read-duration';
import { findSentenceEnd, findSentenceStart, followsTerm, hasEarlierInSentence } from './span-context';
import { skipApproximationBackward } from '../tokens/find-amounts';
import { createTokenLine, type TokenLine } from '../tokens/token-line';

/**
 * Only a `wait` adds to the length of its step. An `interval` recurs ("every 10 minutes"), an `offset` counts from
 * another time ("2 hours ahead"), and a `shelfLife` says what is possible ("keeps for 3 days").
 */
type DurationRole = 'wait' | 'interval' | 'offset' | 'shelfLife';

export interface DurationSpan extends Duration {
  readonly role: DurationRole;
  /** True for "3 minutes per side". */
  readonly isPerSide: boolean;
  /** True if it replaces the previous duration, as the second of "4 hours on high or 8 hours on low" does. */
  readonly isAlternative: boolean;
}

/** The most tokens between a duration and a word that qualifies it. */
const MAX_QUALIFIER_DISTANCE = 6;

function getDurationRole(step: TokenLine, duration: Duration): DurationRole {
  const { startIndex, endIndex } = duration;
  // "30 minutes before baking" is an offset at the start of a sentence, but not in "rest 30 minutes before baking".
  const phraseIndex = skipApproximationBackward(step, startIndex);
  const isLeadTime =
    step.hasAt(endIndex, 'leadTimeSuffixes') && (phraseIndex === 0 || step.hasBefore(phraseIndex, '.'));
  if (isLeadTime || step.hasAt(endIndex, 'offsetSuffixes')) return 'offset';

  const isShelfLife =
    followsTerm(step, startIndex, 'deadlineWords') ||
    hasEarlierInSentence(step, duration, 'shelfLifeWords') ||
    (followsTerm(step, startIndex, 'limitWords') && hasEarlierInSentence(step, duration, 'storageVerbs'));
  if (isShelfLife) return 'shelfLife';
  return followsTerm(step, startIndex, 'intervalWords') ? 'interval' : 'wait';
}

export function findDurationSpans(step: TokenLine): DurationSpan[] {
  return step.scanSpans(readDuration).map((duration, index, durations) => {
    const { startIndex, endIndex } = duration;
    const sentenceStartIndex = findSentenceStart(step, duration);
    const previousEndIndex = durations[index - 1]?.endIndex ?? -1;
    const isFirstInSentence = previousEndIndex < sentenceStartIndex;
    const minIndex = Math.max(sentenceStartIndex, previousEndIndex, startIndex - MAX_QUALIFIER_DISTANCE);
    const nextStartIndex = durations[index + 1]?.startIndex ?? Infinity;
    const maxIndex = Math.min(findSentenceEnd(step, duration), nextStartIndex, endIndex + MAX_QUALIFIER_DISTANCE);
    const isAfter = (term: Term): boolean => step.includes(term, minIndex, startIndex);
    return {
      ...duration,
      role: getDurationRole(step, duration),
      isPerSide: step.includes('perSidePhrases', isFirstInSentence ? minIndex : endIndex, maxIndex),
      isAlternative: !isFirstInSentence && isAfter('alternativeWords') && !isAfter('sequenceWords'),
    };
  });
}

/** Returns every duration that `text` writes with a unit. "55", "1:30" and "PT20M" have none. */
export function findDurations(text: string, language?: Language): Duration[] {
  return createTokenLine(text, language).scanSpans(readDuration);
}
