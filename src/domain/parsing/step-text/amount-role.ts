import type { Aisle } from '@domain/foods/food';
import { getFoodNames } from '@domain/foods/food-catalogue';
import { isWeightOrVolume, type UnitKey } from '@domain/measures/unit';

import { isDistributed } from './amount-clause';
import type { AmountSubject, FoodsByIndex } from './amount-subject';
import { findSentenceEnd, findSentenceStart, followsTerm, hasEarlierInSentence, hasInSentence } from './span-context';
import { followsCount, isAttributive, skipSizedUnit } from '../ingredient-line/sizes';
import type { AmountGroup } from '../tokens/find-amounts';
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
}

/** In grams or millilitres. More batter or dough than this is a share of the whole, and no single piece. */
const MAX_PORTION_BASE_AMOUNT = 250;
/** The most tokens from a count to the "repeat" that makes it one of several rounds. */
const MAX_REPETITION_DISTANCE = 120;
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

/** A larger batch has more pancakes or dumplings, not larger ones: "pour ¼ cup batter into the pan". */
function isPortionOfMixture(step: TokenLine, amount: StepAmount): boolean {
  const { quantity, unit } = amount.amounts[0];
  const { kind, phrase } = amount.subject;
  if (quantity * (unit?.baseAmount ?? 1) > MAX_PORTION_BASE_AMOUNT) return false;
  if (followsTerm(step, amount.startIndex, 'shareWords')) return false;
  return (
    step.includes('portionedWords', phrase.startIndex, phrase.endIndex) ||
    (kind !== 'food' && hasEarlierInSentence(step, amount, 'portioningVerbs'))
  );
}

/** A larger batch has more rounds: "Fill one tortilla with ½ cup cheese. Repeat with the others." */
function isRepeated(step: TokenLine, amount: StepAmount): boolean {
  // A weight or a volume further from the "repeat" than one sentence may serve every round.
  const maxIndex = isWeightOrVolume(amount.amounts[0].unit)
    ? findSentenceEnd(step, amount) + 1
    : amount.endIndex + MAX_REPETITION_DISTANCE;
  return step.includes('repetitionWords', amount.endIndex, maxIndex);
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

/** An article counts in "2 onions and a carrot", and not in "fill a pepper" or "2 eggs and a few olives". */
function isCountingArticle({ amounts: [count], subject: { food, phrase }, continuesList }: StepAmount): boolean {
  const isOnePiece = food?.food?.isCountable === true && !food.isPlural && food.endIndex === phrase.endIndex;
  return (
    continuesList &&
    count.notation === 'article' &&
    count.unit === null &&
    isOnePiece &&
    food.startIndex === count.endIndex
  );
}

/**
 * "One" mostly picks out a piece ("roll out one ball"). It counts in "add one egg" and "beat one egg with 50 g sugar",
 * and before a pack, as an article does: "a stick of butter". A fraction counts in "half a lemon".
 */
function isCountInWords(step: TokenLine, amount: StepAmount): boolean {
  const {
    startIndex,
    amounts: [count],
    subject,
  } = amount;
  if (PACK_UNIT_KEYS.has(count.unit?.key) && subject.isPartitive && subject.food?.isListed) return true;
  if (count.notation !== 'words') return isCountingArticle(amount);
  if (count.quantity < 1) {
    // "Media cebolla" has no article, whereas "quarter onions" is an instruction.
    const isAdjective =
      step.lexicon.foods.headPosition === 'first' &&
      (count.unit !== null || subject.food?.startIndex === count.endIndex);
    return isAdjective || step.includes('articles', startIndex, count.endIndex);
  }
  if (count.quantity > 1 || count.unit !== null) return count.quantity > 1;
  return followsTerm(step, startIndex, 'measuringVerbs') || step.isNumber(subject.phrase.endIndex + 1);
}

/** "2 eggs" and "two 400 g tins of beans" count a food. "Half the butter", "a pinch of salt" and "step 2" do not. */
function countsFood(step: TokenLine, amount: StepAmount): boolean {
  const [count] = amount.amounts;
  const { food, phrase, isPartitive } = amount.subject;
  if (food === null || followsTerm(step, count.startIndex, 'labelWords')) return false;
  if (count.notation !== 'article' && skipSizedUnit(step, count.endIndex) > count.endIndex) return true;
  if (count.notation !== 'digits' && !isCountInWords(step, amount)) return false;
  if (hasUnit(count)) return !step.hasAt(count.unitMatch.spellingIndex, 'equipmentWords');
  // The number of "4 Transfer the potatoes" is that of the step.
  if (count.startIndex === 0 && step.hasAt(count.endIndex, 'verbs')) return false;
  if (!food.isListed && !RAW_FOOD_AISLES.has(food.food?.aisle)) return false;

  const hasUnitAfterFood = readCountUnit(step, food.endIndex) !== null && !step.hasAt(food.endIndex, 'pieceWords');
  const isCountable = food.food?.isCountable !== false || food.food.countUnit !== undefined || hasUnitAfterFood;
  if (!isCountable || (count.quantity < 1 && isPartitive)) return false;
  // Another noun before the food is what is counted: "2 layers of potatoes".
  const hasOtherNoun = step.includes('partitives', phrase.startIndex + 1, food.startIndex);
  const [name] = getFoodNames(food.food?.id ?? '', step.lexicon.language);
  const isInvariable = name !== undefined && name.plural === name.singular;
  const isPlural = food.isPlural || isInvariable || hasUnitAfterFood;
  // Some authors leave out the plural ending: "add 2 tomato".
  const isAdded =
    food.isListed && food.endIndex === phrase.endIndex && followsTerm(step, count.startIndex, 'measuringVerbs');
  const agreesInNumber =
    isPlural || isAdded || (count.quantityMax ?? count.quantity) < 2 || step.lexicon.language !== 'en';
  return !hasOtherNoun && agreesInNumber && !step.hasAt(phrase.startIndex, 'determiners');
}

export function getStepAmountRole(step: TokenLine, foods: FoodsByIndex, amount: StepAmount): StepAmountRole {
  const isMeasure = isWeightOrVolume(amount.amounts[0].unit);
  if (!isMeasure && !countsFood(step, amount)) return 'unknown';
  if (amount.subject.kind === 'equipment') return 'equipment';
  const isPortion =
    isRepeated(step, amount) || (isMeasure && (isPieceSize(step, amount) || isPortionOfMixture(step, amount)));
  if (isPortion || isResultOfDividing(step, amount) || isDistributed(step, foods, amount, amount.subject.phrase))
    return 'portion';
  if (isCondition(step, amount)) return 'condition';
  return !isMeasure || measuresFood(step, amount) ? 'total' : 'unknown';
}
