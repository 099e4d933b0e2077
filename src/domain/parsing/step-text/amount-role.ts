import range from 'lodash/range';

import { isWeightOrVolume } from '@domain/measures/unit';

import { findAmountClauseEnd, isCondition, isDistributed } from './amount-clause';
import type { FoodsByIndex, StepAmount } from './amount-subject';
import { countsFood } from './counted-food';
import {
  findSentenceEnd,
  findSentenceStart,
  endsNounPhrase,
  followsTerm,
  hasEarlierInSentence,
  hasInSentence,
} from './span-context';
import { followsCount, isAttributive } from '../ingredient-line/sizes';
import { readAmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** In grams or millilitres. More batter or dough than this is a share of the whole, and no single piece. */
const MAX_PORTION_BASE_AMOUNT = 250;
/** The most tokens from a count to the "repeat" that makes it one of several rounds. */
const MAX_REPETITION_DISTANCE = 120;
/** A piece that is at most this share of the listed count stands for each of the pieces. */
const MAX_PIECE_SHARE = 1 / 4;

/** "A 4 lb chicken" and "50 g portions" give a size, but "a ½ cup milk" and "a half-cup of milk" do not. */
function isPieceSize(step: TokenLine, amount: StepAmount): boolean {
  const { phrase, isPartitive } = amount;
  if ((isAttributive(step, amount) && !isPartitive) || step.hasAt(phrase.startIndex, 'pieceWords')) return true;
  const isInBrackets = step.hasAt(amount.endIndex, ')');
  return followsCount(step, amount) && amount.amounts[0].quantity >= 1 && (!isPartitive || isInBrackets);
}

/** "Cut into 8 lemon wedges" and "divide into 60 g". */
function isResultOfDividing(step: TokenLine, amount: StepAmount): boolean {
  if (amount.food !== null && isWeightOrVolume(amount.amounts[0].unit)) return false;
  return followsTerm(step, amount.startIndex, 'resultPrepositions') && hasInSentence(step, amount, 'dividingVerbs');
}

/** Returns whether the words at `index` pick out one of many pieces: "the wrapper", or "a pepper" of six listed. */
function isSinglePiece(step: TokenLine, foods: FoodsByIndex, index: number): boolean {
  if (step.hasAt(index, 'wrapperWords'))
    return endsNounPhrase(step, index + 1) || step.hasAt(index + 1, 'allFinalVerbs');
  const count = step.isWord(index) ? readAmountGroup(step, index) : null;
  if (count?.amounts[0].quantity !== 1 || isWeightOrVolume(count.amounts[0].unit)) return false;
  const food = foods[step.skip(count.endIndex, 'partitives')];
  // "Add one onion", "and a carrot" and "beat one egg" happen once.
  if (followsTerm(step, index, 'measuringVerbs', 'conjunctions') || food?.food?.category === 'egg') return false;
  return food?.listShares(count).some((share) => share <= MAX_PIECE_SHARE) === true;
}

/** A larger batch has more pancakes or dumplings, not larger ones: "pour in ¼ cup batter", "put 1 tbsp jam on a crêpe". */
function isAmountPerPiece(step: TokenLine, foods: FoodsByIndex, amount: StepAmount): boolean {
  const { quantity, unit } = amount.amounts[0];
  const { food, phrase } = amount;
  if (amount.isListedAmount || quantity * (unit?.baseAmount ?? 1) > MAX_PORTION_BASE_AMOUNT) return false;
  if (followsTerm(step, amount.startIndex, 'shareWords')) return false;
  const clauseEndIndex = findAmountClauseEnd(step, amount);
  // A German or Dutch verb may end the clause: "mit zwei Teelöffeln Nocken formen".
  const isPortioned =
    hasEarlierInSentence(step, amount, 'portioningVerbs') ||
    step.hasBefore(step.skipBack(clauseEndIndex, '.;'), 'portioningVerbs');
  return (
    step.includes('portionedWords', phrase.startIndex, phrase.endIndex) ||
    (food === null && isPortioned) ||
    range(findSentenceStart(step, amount), clauseEndIndex).some((index) => isSinglePiece(step, foods, index))
  );
}

/** A larger batch has more rounds: "Fill one tortilla with ½ cup cheese. Repeat with the others." */
function isRepeated(step: TokenLine, amount: StepAmount): boolean {
  if (amount.isListedAmount) return false;
  // A weight or a volume further from the "repeat" than one sentence may serve every round.
  return isWeightOrVolume(amount.amounts[0].unit)
    ? step.includes('repetitionWords', amount.endIndex, findSentenceEnd(step, amount) + 1)
    : step.includes('repetitionWords', findSentenceStart(step, amount), amount.endIndex + MAX_REPETITION_DISTANCE);
}

/** A weight or volume measures a food that it names, or one that it leaves out: "reserve 1 cup", "add some (1 cup)". */
function measuresFood(step: TokenLine, amount: StepAmount): boolean {
  const { startIndex, amounts, subjectKind, phrase, isPartitive } = amount;
  if (subjectKind !== undefined) return subjectKind !== 'equipment';
  // "Un cucchiaio di legno" is a utensil.
  if (amounts[0].notation === 'article') return isPartitive && step.hasAt(phrase.startIndex + 1, 'determiners');
  const isSpoon = amounts[0].unit?.system === null;
  const isShare = step.hasAt(phrase.startIndex, 'shareWords') || followsTerm(step, startIndex, 'shareWords');
  const isRemark = followsTerm(step, startIndex, '(') && hasEarlierInSentence(step, amount, 'measuringVerbs');
  return isPartitive || isSpoon || isShare || isRemark || followsTerm(step, startIndex, 'measuringVerbs');
}

/** Returns whether `amount` grows with the recipe: it is an amount of food, and no size, portion or condition. */
export function isTotalAmount(step: TokenLine, foods: FoodsByIndex, amount: StepAmount): boolean {
  const isAmountOfFood = isWeightOrVolume(amount.amounts[0].unit)
    ? measuresFood(step, amount) && !isPieceSize(step, amount) && !isAmountPerPiece(step, foods, amount)
    : countsFood(step, amount);
  const exceptions = [isRepeated, isResultOfDividing, isDistributed, isCondition];
  return isAmountOfFood && !exceptions.some((isException) => isException(step, amount));
}
