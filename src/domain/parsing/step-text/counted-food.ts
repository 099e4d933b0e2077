import type { Aisle } from '@domain/foods/food';
import type { UnitKey } from '@domain/measures/unit';

import type { StepAmount } from './amount-subject';
import type { FoodSpan } from './find-foods';
import { followsTerm } from './span-context';
import { skipSizedUnit } from '../ingredient-line/sizes';
import { hasUnit } from '../tokens/read-amount';
import { readCountUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

const PACK_UNIT_KEYS = new Set<UnitKey | undefined>(['bag', 'block', 'bottle', 'can', 'pack', 'sachet', 'stick']);
/** A food of another aisle that the ingredients do not list is what the steps make: "cook 3 pancakes at once". */
const RAW_FOOD_AISLES = new Set<Aisle | undefined>(['produce', 'dairy', 'spices']);

/** "A" and "one" mostly pick out a piece: "fill a pepper". They count if exactly one is listed. */
function isCountOfOne(step: TokenLine, amount: StepAmount, food: FoodSpan): boolean {
  const { startIndex, endIndex, unit, notation } = amount.amounts[0];
  const { phrase, isListedAmount } = amount;
  if (unit !== null) return isListedAmount && (notation === 'words' || unit.key !== 'pinch');
  // "Add one egg" and "beat one egg with 50 g sugar".
  if (notation === 'words' && (followsTerm(step, startIndex, 'measuringVerbs') || step.isNumber(phrase.endIndex + 1)))
    return true;
  // Neither "a little garlic" nor "a lemon wedge" is one piece, and "the size of an egg" uses none.
  const isOnePiece =
    food.food?.isCountable === true &&
    food.startIndex <= step.skip(endIndex, 'unitModifiers') &&
    step.skip(food.endIndex, 'adverbs', 'allFinalVerbs') >= phrase.endIndex;
  return isListedAmount && isOnePiece && !step.hasBefore(startIndex, 'comparisonWords');
}

/** "A stick of butter", "half a lemon" and "media cebolla" count, whereas "quarter onions" is an instruction. */
function isCountInWords(step: TokenLine, amount: StepAmount, food: FoodSpan): boolean {
  const { startIndex, endIndex, quantity, unit, notation } = amount.amounts[0];
  if (PACK_UNIT_KEYS.has(unit?.key) && amount.isPartitive && food.isListed) return true;
  if (notation === 'foreignWords') return false;
  if (quantity >= 1) return quantity > 1 || isCountOfOne(step, amount, food);
  const isAdjective =
    step.lexicon.words.headPosition === 'first' && (unit !== null || food.startIndex === step.skip(endIndex, '-'));
  return isAdjective || step.includes('articles', startIndex, endIndex);
}

/** "Step 2", and the number of the step itself in "(4) Transfer the potatoes". */
function isLabel(step: TokenLine, { startIndex, endIndex }: StepAmount): boolean {
  const isStepNumber = startIndex === step.skip(0, '(') && step.hasAt(endIndex, ')', 'verbs');
  return isStepNumber || followsTerm(step, startIndex, 'labelWords');
}

/** "2 eggs", "two 400 g tins of beans" and "1 inch ginger" count a food. "Half the butter" and "1 part oil" do not. */
export function countsFood(step: TokenLine, amount: StepAmount): boolean {
  const [count] = amount.amounts;
  const { food, phrase, isPartitive } = amount;
  if (food === null) return count.quantity > 1 && step.hasAt(count.endIndex, 'countedPartWords');
  if (isLabel(step, amount) || step.hasAt(count.endIndex, 'ratioWords')) return false;
  if (count.notation !== 'article' && skipSizedUnit(step, count.endIndex) > count.endIndex) return true;
  if (count.notation !== 'digits' && !isCountInWords(step, amount, food)) return false;
  const hasUnitAfterFood = readCountUnit(step, food.endIndex) !== null;
  if (count.unit?.kind === 'length')
    return step.includes('foodsByLength', food.startIndex, food.endIndex) && !hasUnitAfterFood;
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
