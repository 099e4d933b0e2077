import type { Language } from '@domain/languages/language';
import { hasPhraseAt, hasPhraseBetween } from '@domain/text/phrase-index';

import { type Duration, readDuration } from './read-duration';
import { findSentenceEnd, findSentenceStart, followsPhrase, hasPhraseEarlierInSentence } from './span-context';
import { createTokenLine, scanSpans, skipApproximationBackward, type TokenLine } from '../tokens/token-line';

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
  const { tokens } = step;
  const { startIndex, endIndex } = duration;
  const words = step.lexicon.steps;
  // "30 minutes before baking" is an offset at the start of a sentence, but not in "rest 30 minutes before baking".
  const isLeadTime =
    hasPhraseAt(tokens, endIndex, words.leadTimeSuffixes) &&
    (tokens[skipApproximationBackward(step, startIndex) - 1]?.key ?? '.') === '.';
  if (isLeadTime || hasPhraseAt(tokens, endIndex, words.offsetSuffixes)) return 'offset';

  const isShelfLife =
    followsPhrase(step, startIndex, words.deadlineWords) ||
    hasPhraseEarlierInSentence(step, duration, words.shelfLifeWords) ||
    (followsPhrase(step, startIndex, words.limitWords) &&
      hasPhraseEarlierInSentence(step, duration, words.storageVerbs));
  if (isShelfLife) return 'shelfLife';
  return followsPhrase(step, startIndex, words.intervalWords) ? 'interval' : 'wait';
}

export function findDurationSpans(step: TokenLine): DurationSpan[] {
  const { tokens, lexicon } = step;
  return scanSpans(step, readDuration).map((duration, index, durations) => {
    const { startIndex, endIndex } = duration;
    const sentenceStartIndex = findSentenceStart(step, duration);
    const previousEndIndex = durations[index - 1]?.endIndex ?? -1;
    const isFirstInSentence = previousEndIndex < sentenceStartIndex;
    const minIndex = Math.max(sentenceStartIndex, previousEndIndex, startIndex - MAX_QUALIFIER_DISTANCE);
    const nextStartIndex = durations[index + 1]?.startIndex ?? Infinity;
    const maxIndex = Math.min(findSentenceEnd(step, duration), nextStartIndex, endIndex + MAX_QUALIFIER_DISTANCE);
    return {
      ...duration,
      role: getDurationRole(step, duration),
      isPerSide: hasPhraseBetween(
        tokens,
        isFirstInSentence ? minIndex : endIndex,
        maxIndex,
        lexicon.steps.perSidePhrases,
      ),
      isAlternative:
        !isFirstInSentence &&
        hasPhraseBetween(tokens, minIndex, startIndex, lexicon.measures.alternativeWords) &&
        !hasPhraseBetween(tokens, minIndex, startIndex, lexicon.steps.sequenceWords),
    };
  });
}

/** Returns every duration that `text` writes with a unit. "55", "1:30" and "PT20M" have none. */
export function findDurations(text: string, language?: Language): Duration[] {
  return scanSpans(createTokenLine(text, language), readDuration);
}
