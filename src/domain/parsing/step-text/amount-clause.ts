import type { TokenSpan } from '@domain/text/tokenize';

import { findAmountSubject, type FoodsByIndex } from './amount-subject';
import { findSentenceEnd, findSentenceStart, isListSeparator } from './span-context';
import { readAmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** A list of foods continues past "and": "top each with 1 tbsp jam and 2 tbsp cream". */
function isClauseBoundary(step: TokenLine, foods: FoodsByIndex, index: number): boolean {
  if (step.hasAt(index, 'sequenceWords')) return true;
  if (!isListSeparator(step, index) || isListSeparator(step, index + 1)) return false;
  const group = readAmountGroup(step, step.skip(index + 1, 'approximations'));
  if (group === null) return foods[index + 1]?.role !== 'ingredient';
  return group.amounts[0].notation !== 'digits' && findAmountSubject(step, foods, group).food === null;
}

/** Returns the index of the "each" or "at a time" after the amount at `index`, or null if there is none. */
function findPortionEnd(step: TokenLine, index: number): number | null {
  const group = readAmountGroup(step, index);
  return group !== null && step.hasAt(group.endIndex, 'distributiveWords') ? group.endIndex : null;
}

function findClauseStart(step: TokenLine, foods: FoodsByIndex, amount: TokenSpan): number {
  const minIndex = findSentenceStart(step, amount);
  // A remark in brackets is about an earlier amount.
  const isBoundary = (index: number): boolean => step.hasAt(index, ')') || isClauseBoundary(step, foods, index);
  let { startIndex } = amount;
  while (startIndex > minIndex && !isBoundary(startIndex - 1)) startIndex--;
  // The "each" of an earlier "½ tsp each salt and pepper" belongs to that amount.
  for (let index = startIndex; index < amount.startIndex; index++) {
    const portionEndIndex = findPortionEnd(step, index);
    if (portionEndIndex !== null) startIndex = portionEndIndex + 1;
  }
  return startIndex;
}

/** The clause of a total ends before its own portion: "3 cups of flour 1 cup at a time", "2 Dosen Mais (à 400 g)". */
function findClauseEnd(step: TokenLine, foods: FoodsByIndex, phrase: TokenSpan): number {
  const maxIndex = findSentenceEnd(step, phrase);
  for (let index = phrase.startIndex; index < maxIndex; index++) {
    const isBoundary = index >= phrase.endIndex && isClauseBoundary(step, foods, index);
    const opensSize =
      step.hasAt(index, '(') && step.isNumber(step.skip(index + 1, 'distributiveWords', 'approximations'));
    if (isBoundary || opensSize || findPortionEnd(step, index) !== null) return index;
  }
  return maxIndex;
}

function hasDistributiveBetween(step: TokenLine, startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex;) {
    const phraseEndIndex = step.skip(index, 'nonDistributivePhrases');
    if (phraseEndIndex === index && step.hasAt(index, 'distributiveWords')) return true;
    index = Math.max(phraseEndIndex, index + 1);
  }
  return false;
}

/** Returns whether `amount`, with the noun `phrase` after it, applies to each of several pieces or additions. */
export function isDistributed(step: TokenLine, foods: FoodsByIndex, amount: TokenSpan, phrase: TokenSpan): boolean {
  // The "je" of "je 1 TL Salz und Pfeffer" refers to the foods.
  const isSeasoningList = foods[phrase.startIndex]?.food?.aisle === 'spices' && isListSeparator(step, phrase.endIndex);
  if (isSeasoningList && step.hasBefore(amount.startIndex, 'foodDistributives')) return false;
  const sentenceIndex = findSentenceStart(step, amount);
  return (
    step.includes('distributiveOpeners', sentenceIndex, Math.min(sentenceIndex + 2, amount.startIndex)) ||
    hasDistributiveBetween(step, findClauseStart(step, foods, amount), amount.startIndex) ||
    hasDistributiveBetween(step, phrase.startIndex, findClauseEnd(step, foods, phrase))
  );
}
