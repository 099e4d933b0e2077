import type { TokenSpan } from '@domain/text/tokenize';

import type { StepAmount } from './amount-subject';
import {
  findContextEnd,
  findContextStart,
  findSentenceStart,
  followsTerm,
  isListSeparator,
  startsSentence,
} from './span-context';
import { readAmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** A topping that takes more of the listed amount than this is for all pieces together. */
const MAX_TOPPING_SHARE = 1 / 4;

/** A comma or an "and" ends a clause only beside a verb: "top each with 1 tbsp jam and 2 tbsp cream" is one clause. */
function isClauseBoundary(step: TokenLine, index: number): boolean {
  if (!isListSeparator(step, index)) return step.hasAt(index, 'sequenceWords');
  const verbIndex = step.skip(index + 1, 'adverbs');
  // The words of "and another slice" and ", cream and" are nouns.
  const isNoun = step.hasAt(index + 1, 'articles') || isListSeparator(step, verbIndex + 1);
  return (step.hasAt(verbIndex, 'verbs', 'gerunds') && !isNoun) || step.hasBefore(index, 'allFinalVerbs');
}

/** Returns the index of the "each" or "at a time" after the amount at `index`, or null if there is none. */
function findPortionEnd(step: TokenLine, index: number): number | null {
  const group = readAmountGroup(step, index);
  return group !== null && step.hasAt(group.endIndex, 'distributiveWords') ? group.endIndex : null;
}

function findClauseStart(step: TokenLine, amount: TokenSpan): number {
  const minIndex = findSentenceStart(step, amount);
  for (let index = amount.startIndex - 1; index >= minIndex; index--) {
    // A remark in brackets, and the "each" of "½ tsp each salt and pepper", belong to an earlier amount.
    const boundaryIndex = step.hasAt(index, ')') || isClauseBoundary(step, index) ? index : findPortionEnd(step, index);
    if (boundaryIndex !== null) return boundaryIndex + 1;
  }
  return minIndex;
}

/** The clause of a total ends before its own portion: "3 cups of flour 1 cup at a time", "2 Dosen Mais (à 400 g)". */
export function findAmountClauseEnd(step: TokenLine, { phrase }: StepAmount): number {
  return findContextEnd(step, phrase.startIndex, (index) => {
    if (step.hasAt(index, '(')) return step.isNumber(step.skip(index + 1, 'distributiveWords', 'approximations'));
    return startsSentence(step, index) || isClauseBoundary(step, index) || findPortionEnd(step, index) !== null;
  });
}

function hasDistributiveBetween(step: TokenLine, startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex;) {
    const phraseEndIndex = step.skip(index, 'nonDistributivePhrases');
    if (phraseEndIndex === index && step.hasAt(index, 'distributiveWords')) return true;
    index = Math.max(phraseEndIndex, index + 1);
  }
  return false;
}

/** Returns whether a word such as "each" applies `amount` to each of several pieces or additions. */
export function isDistributed(step: TokenLine, amount: StepAmount): boolean {
  const { food, phrase } = amount;
  // The "je" of "je 1 TL Salz und Pfeffer" refers to the foods.
  const isSeasoningList = food?.food?.aisle === 'spices' && isListSeparator(step, phrase.endIndex);
  if (isSeasoningList && step.hasBefore(amount.startIndex, 'foodDistributives')) return false;
  const [sentenceIndex, clauseIndex] = [findSentenceStart(step, amount), findClauseStart(step, amount)];
  // The "each" of "fill each case and sprinkle with 1 tsp sugar" applies to both clauses.
  const isTopping =
    food?.isListed === true &&
    step.includes('toppingPhrases', clauseIndex - 1, amount.startIndex) &&
    food.listShares(amount).every((share) => share <= MAX_TOPPING_SHARE);
  return (
    step.includes('distributiveOpeners', sentenceIndex, Math.min(sentenceIndex + 2, amount.startIndex)) ||
    hasDistributiveBetween(step, isTopping ? sentenceIndex : clauseIndex, amount.startIndex) ||
    hasDistributiveBetween(step, phrase.startIndex, findAmountClauseEnd(step, amount))
  );
}

/** True in "if your chicken is four pounds" and "it holds 1 kg of dough", and false in "if it is dry add 1 tbsp water". */
export function isCondition(step: TokenLine, { startIndex }: TokenSpan): boolean {
  if (followsTerm(step, startIndex, 'capacityWords')) return true;
  const startsClause = (index: number): boolean => step.hasAt(index - 1, ',:)') || startsSentence(step, index);
  const clause = step.slice(findContextStart(startIndex, startsClause), startIndex);
  return clause.includes('conditionWords') && !clause.includes('measuringVerbs');
}
