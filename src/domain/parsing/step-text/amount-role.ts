import range from 'lodash/range';

import type { Aisle } from '@domain/foods/food';
import { isWeightOrVolume, type UnitKey } from '@domain/measures/unit';

import { isDistributed } from './amount-clause';
import type { AmountSubject, FoodsByIndex } from './amount-subject';
import type { FoodSpan } from './find-foods';
import {
  endsNounPhrase,
  findSentenceEnd,
  findSentenceStart,
  followsTerm,
  hasEarlierInSentence,
  hasInSentence,
} from './span-context';
import { followsCount, isAttributive, skipSizedUnit } from '../ingredient-line/sizes';
import { type AmountGroup, readAmountGroup } from '../tokens/find-amounts';
import { hasUnit } from '../tokens/read-amount';
import { readCountUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

/**
 * Only a `total` grows with the recipe. A `portion` (per piece or per addition), a `condition` and an `unknown` amount
 * are only converted. The nominal size of `equipment` is neither scaled nor converted.
 */
export type StepAmountRole = 'total' | 'portion' | 'condition' | 'equipment' | 'unknown';

export interface StepAmount extends AmountGroup {
  readonly subject: AmountSubject;
  /** True if a comma or an "and" joins the amount to a `total` before it. */
  readonly continuesList: boolean;
  /** True if the ingredients list exactly this amount of the food. */
  readonly isListedAmount: boolean;
}

/** In grams or millilitres. More batter or dough than this is a share of the whole, and no single piece. */
const MAX_PORTION_BASE_AMOUNT = 250;
/** The most tokens from a count to the "repeat" that makes it one of several rounds. */
const MAX_REPETITION_DISTANCE = 120;
/** A piece that is at most this share of the listed count stands for each of the pieces. */
const MAX_PIECE_SHARE = 1 / 4;
const PACK_UNIT_KEYS = new Set<UnitKey | undefined>(['bag', 'block', 'bottle', 'can', 'pack', 'sachet', 'stick']);
/** A food of another aisle that the ingredients do not list is what the steps make: "cook 3 pancakes at once". */
const RAW_FOOD_AISLES = new Set<Aisle | undefined>(['produce', 'dairy', 'spices']);

/** "A 4 lb chicken" and "50 g portions" give a size, but "a ½ cup milk" and "a half-cup of milk" do not. */
function isPieceSize(step: TokenLine, amount: StepAmount): boolean {
  const { phrase, isPartitive } = amount.subject;
  if ((isAttributive(step, amount) && !isPartitive) || step.hasAt(phrase.startIndex, 'pieceWords')) return true;
  const isInBrackets = step.hasAt(amount.endIndex, ')');
  return followsCount(step, amount) && amount.amounts[0].quantity >= 1 && (!isPartitive || isInBrackets);
}

/** "Cut into 8 lemon wedges" and "divide into 60 g". */
function isResultOfDividing(step: TokenLine, amount: StepAmount): boolean {
  if (amount.subject.kind === 'food' && isWeightOrVolume(amount.amounts[0].unit)) return false;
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
  return (food?.getListedShare(count) ?? 1) <= MAX_PIECE_SHARE;
}

/** A larger batch has more pancakes or dumplings, not larger ones: "pour in ¼ cup batter", "put 1 tbsp jam on a crêpe". */
function isAmountPerPiece(step: TokenLine, foods: FoodsByIndex, amount: StepAmount): boolean {
  const { quantity, unit } = amount.amounts[0];
  const { kind, phrase } = amount.subject;
  if (amount.isListedAmount || quantity * (unit?.baseAmount ?? 1) > MAX_PORTION_BASE_AMOUNT) return false;
  if (followsTerm(step, amount.startIndex, 'shareWords')) return false;
  return (
    step.includes('portionedWords', phrase.startIndex, phrase.endIndex) ||
    (kind !== 'food' && hasEarlierInSentence(step, amount, 'portioningVerbs')) ||
    range(findSentenceStart(step, amount), findSentenceEnd(step, amount)).some((index) =>
      isSinglePiece(step, foods, index),
    )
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

function isCondition(step: TokenLine, amount: StepAmount): boolean {
  const minIndex = findSentenceStart(step, amount);
  let index = amount.startIndex;
  while (index > minIndex && !step.hasAt(index - 1, ',:)')) index--;
  const clause = step.slice(index, amount.startIndex);
  return clause.includes('conditionWords') && !clause.includes('measuringVerbs');
}

/** A weight or volume measures a food that it names, or one that the sentence leaves out: "reserve 1 cup". */
function measuresFood(step: TokenLine, { startIndex, amounts: [{ unit, notation }], subject }: StepAmount): boolean {
  if (subject.kind === 'food' || subject.kind === 'mixture') return true;
  // "Un cucchiaio di legno" is a utensil.
  if (notation === 'article') return subject.isPartitive && step.hasAt(subject.phrase.startIndex + 1, 'determiners');
  const isSpoon = unit?.system === null;
  const isShare = step.hasAt(subject.phrase.startIndex, 'shareWords') || followsTerm(step, startIndex, 'shareWords');
  return subject.isPartitive || isSpoon || isShare || followsTerm(step, startIndex, 'measuringVerbs');
}

/** "A" and "one" mostly pick out a piece: "fill a pepper". They count if one is listed, and in "2 onions and a carrot". */
function isCountOfOne(step: TokenLine, amount: StepAmount, food: FoodSpan): boolean {
  const { startIndex, endIndex, unit, notation } = amount.amounts[0];
  const { phrase } = amount.subject;
  if (unit !== null) return amount.isListedAmount && notation === 'words';
  // "Add one egg" and "beat one egg with 50 g sugar".
  if (notation === 'words' && (followsTerm(step, startIndex, 'measuringVerbs') || step.isNumber(phrase.endIndex + 1)))
    return true;
  // Neither "a little garlic" nor "a lemon wedge" is one piece, and "the size of an egg" uses none.
  const isOnePiece =
    food.food?.isCountable === true &&
    food.startIndex <= step.skip(endIndex, 'unitModifiers') &&
    step.skip(food.endIndex, 'adverbs', 'allFinalVerbs') >= phrase.endIndex;
  const isComparison = step.hasBefore(startIndex, 'partitives') && !step.hasAt(startIndex - 2, 'fruitParts');
  return isOnePiece && !isComparison && (amount.isListedAmount || amount.continuesList);
}

/** "A stick of butter", "half a lemon" and "media cebolla" count, whereas "quarter onions" is an instruction. */
function isCountInWords(step: TokenLine, amount: StepAmount, food: FoodSpan): boolean {
  const { startIndex, endIndex, quantity, unit, notation } = amount.amounts[0];
  if (PACK_UNIT_KEYS.has(unit?.key) && amount.subject.isPartitive && food.isListed) return true;
  if (notation === 'foreignWords') return false;
  if (quantity >= 1) return quantity > 1 || isCountOfOne(step, amount, food);
  const isAdjective = step.lexicon.foods.headPosition === 'first' && (unit !== null || food.startIndex === endIndex);
  return isAdjective || step.includes('articles', startIndex, endIndex);
}

/** "Step 2", and the number of the step itself in "(4) Transfer the potatoes". */
function isLabel(step: TokenLine, { startIndex, endIndex }: StepAmount): boolean {
  const isStepNumber = startIndex === step.skip(0, '(') && step.hasAt(endIndex, ')', 'verbs');
  return isStepNumber || followsTerm(step, startIndex, 'labelWords');
}

/** "2 eggs", "two 400 g tins of beans" and "1 inch ginger" count a food. "Half the butter" and "1 part oil" do not. */
function countsFood(step: TokenLine, amount: StepAmount): boolean {
  const [count] = amount.amounts;
  const { food, phrase, isPartitive } = amount.subject;
  if (food === null) return count.quantity > 1 && step.hasAt(count.endIndex, 'countedPartWords');
  if (isLabel(step, amount) || step.hasAt(count.endIndex, 'ratioWords')) return false;
  if (count.notation !== 'article' && skipSizedUnit(step, count.endIndex) > count.endIndex) return true;
  if (count.notation !== 'digits' && !isCountInWords(step, amount, food)) return false;
  const hasUnitAfterFood = readCountUnit(step, food.endIndex) !== null;
  if (count.unit?.kind === 'length')
    return (
      step.includes('foodsByLength', food.startIndex, food.endIndex) && !hasUnitAfterFood && !isPieceSize(step, amount)
    );
  if (hasUnit(count)) return !step.hasAt(count.unitMatch.spellingIndex, 'equipmentWords');
  if (!food.isListed && !RAW_FOOD_AISLES.has(food.food?.aisle)) return false;

  const isCountable =
    food.food?.isCountable !== false ||
    food.food.countUnit !== undefined ||
    amount.isListedAmount ||
    (hasUnitAfterFood && !step.hasAt(food.endIndex, 'pieceWords'));
  // Another noun before the food is what is counted: "2 layers of potatoes".
  const hasOtherNoun = step.includes('partitives', phrase.startIndex + 1, food.startIndex);
  const isShare = (count.quantity < 1 && isPartitive) || step.hasAt(phrase.startIndex, 'determiners');
  return isCountable && !hasOtherNoun && !isShare;
}

export function getStepAmountRole(step: TokenLine, foods: FoodsByIndex, amount: StepAmount): StepAmountRole {
  const isMeasure = isWeightOrVolume(amount.amounts[0].unit);
  if (!isMeasure && !countsFood(step, amount)) return 'unknown';
  if (amount.subject.kind === 'equipment') return 'equipment';
  const isPortion =
    (isMeasure && (isPieceSize(step, amount) || isAmountPerPiece(step, foods, amount))) ||
    isRepeated(step, amount) ||
    isResultOfDividing(step, amount) ||
    isDistributed(step, amount, amount.subject);
  if (isPortion) return 'portion';
  if (isCondition(step, amount)) return 'condition';
  return !isMeasure || measuresFood(step, amount) ? 'total' : 'unknown';
}
