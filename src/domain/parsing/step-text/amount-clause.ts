import { hasPhraseAt, hasPhraseBetween, skipPhrase } from '@domain/text/phrase-index';
import type { TokenSpan } from '@domain/text/tokenize';

import { findAmountSubject, type StepWithFoods } from './amount-subject';
import { findSentenceEnd, findSentenceStart, isListSeparator } from './span-context';
import { readAmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** A list of foods continues past "and": "top each with 1 tbsp jam and 2 tbsp cream". */
function isClauseBoundary(step: StepWithFoods, index: number): boolean {
  const { tokens, lexicon, foodsByIndex } = step;
  if (hasPhraseAt(tokens, index, lexicon.steps.sequenceWords)) return true;
  if (!isListSeparator(step, index) || isListSeparator(step, index + 1)) return false;
  const group = readAmountGroup(tokens, skipPhrase(tokens, index + 1, lexicon.measures.approximations), lexicon);
  if (group === null) return foodsByIndex[index + 1]?.role !== 'ingredient';
  return group.amounts[0].notation !== 'digits' && findAmountSubject(step, group).food === null;
}

/** A remark in brackets before `amount` is about an earlier amount, and so ends the search too. */
function findClauseStart(step: StepWithFoods, amount: TokenSpan): number {
  const minIndex = findSentenceStart(step, amount);
  let index = amount.startIndex;
  while (index > minIndex && step.tokens[index - 1]?.key !== ')' && !isClauseBoundary(step, index - 1)) index--;
  return index;
}

/** The clause of a total ends before its own portion: "add 3 cups of flour 1 cup at a time". */
function findClauseEnd(step: StepWithFoods, phrase: TokenSpan): number {
  const maxIndex = findSentenceEnd(step, phrase);
  for (let index = phrase.startIndex; index < maxIndex; index++) {
    if (startsPortion(step, index) || (index >= phrase.endIndex && isClauseBoundary(step, index))) return index;
  }
  return maxIndex;
}

function startsPortion({ tokens, lexicon }: TokenLine, index: number): boolean {
  const group = readAmountGroup(tokens, index, lexicon);
  return group !== null && hasPhraseAt(tokens, group.endIndex, lexicon.steps.distributiveWords);
}

function hasDistributiveBetween({ tokens, lexicon }: TokenLine, startIndex: number, endIndex: number): boolean {
  const { distributiveWords, nonDistributivePhrases } = lexicon.steps;
  for (let index = startIndex; index < endIndex;) {
    const phraseEndIndex = skipPhrase(tokens, index, nonDistributivePhrases);
    if (phraseEndIndex === index && hasPhraseAt(tokens, index, distributiveWords)) return true;
    index = Math.max(phraseEndIndex, index + 1);
  }
  return false;
}

/** Returns whether `amount`, with the noun `phrase` after it, applies to each of several pieces or additions. */
export function isDistributed(step: StepWithFoods, amount: TokenSpan, phrase: TokenSpan): boolean {
  const { tokens, lexicon } = step;
  const sentenceStartIndex = findSentenceStart(step, amount);
  const openerEndIndex = Math.min(sentenceStartIndex + 2, amount.startIndex);
  let startIndex = findClauseStart(step, amount);
  // The "each" of an earlier "½ tsp each salt and pepper" belongs to that amount.
  for (let index = startIndex; index < amount.startIndex; index++) {
    if (startsPortion(step, index)) startIndex = (readAmountGroup(tokens, index, lexicon)?.endIndex ?? index) + 1;
  }
  return (
    hasPhraseBetween(tokens, sentenceStartIndex, openerEndIndex, lexicon.steps.distributiveOpeners) ||
    hasDistributiveBetween(step, startIndex, amount.startIndex) ||
    hasDistributiveBetween(step, phrase.startIndex, findClauseEnd(step, phrase))
  );
}
