import { isWeightOrVolume } from '@domain/measures/unit';
import type { TokenSpan } from '@domain/text/tokenize';

import type { FoodSpan } from './find-foods';
import { endsNounPhrase, findContextStart, findSentenceStart, followsTerm, isListSeparator } from './span-context';
import { skipSizedUnit } from '../ingredient-line/sizes';
import { isProductWord, readWordSpan } from '../ingredient-line/word-spans';
import { type AmountGroup, skipApproximationBackward } from '../tokens/find-amounts';
import { readWrittenNumber } from '../tokens/read-number';
import type { TokenLine } from '../tokens/token-line';

export interface MeasurableFood extends FoodSpan {
  /** Returns `amount` as a fraction of each comparable amount that the ingredients list of this food. */
  readonly listShares: (amount: AmountGroup) => number[];
}

/** The food span that covers each token of a step. */
export type FoodsByIndex = readonly (MeasurableFood | undefined)[];

/** An amount, with what it is an amount of. */
export interface StepAmount extends AmountGroup {
  /** A `mixture` is a food that the steps make. Undefined if the amount has no known noun. */
  readonly subjectKind: 'food' | 'mixture' | 'equipment' | undefined;
  readonly food: MeasurableFood | null;
  /** The words after the amount that belong to it, such as "of the brown sugar". It may be empty. */
  readonly phrase: TokenSpan;
  /** True if `phrase` starts with "of". */
  readonly isPartitive: boolean;
  /** True if the ingredients list exactly this amount of `food`. */
  readonly isListedAmount: boolean;
}

type SubjectNoun = MeasurableFood | 'mixture' | 'equipment' | undefined;

const MAX_PHRASE_TOKEN_COUNT = 10;

/** In "1 tsp each of salt and pepper", "each" refers to the foods. */
function skipFoodDistributive(step: TokenLine, foods: FoodsByIndex, index: number): number {
  const endIndex = step.skip(index, 'foodDistributives', ':');
  const wordIndex = step.skip(endIndex, 'partitives');
  return (foods[wordIndex] ?? foods[wordIndex + 1]) && !step.hasAt(wordIndex, 'phraseBoundaries') ? endIndex : index;
}

function continuesNounPhrase(step: TokenLine, foods: FoodsByIndex, startIndex: number, index: number): boolean {
  if (foods[index]?.food || !endsNounPhrase(step, index) || step.includes('%', index, index + 2)) return true;
  if (index === startIndex) return false;
  // "1 red and 1 yellow onion" and "cooked, shredded chicken".
  if (step.isNumber(index)) return isListSeparator(step, index - 1);
  return isListSeparator(step, index) && !foods[index - 1] && !isProductWord(readWordSpan(step, index - 1));
}

function readNounPhrase(step: TokenLine, foods: FoodsByIndex, amountEndIndex: number): TokenSpan {
  const remarkIndex = step.skip(skipSizedUnit(step, amountEndIndex), 'amountHedges');
  const startIndex = skipFoodDistributive(step, foods, step.skip(step.skipBrackets(remarkIndex), ')'));
  let index = startIndex;
  while (index - startIndex < MAX_PHRASE_TOKEN_COUNT && continuesNounPhrase(step, foods, startIndex, index)) {
    // A remark may stand between an adjective and its food: "warm (110°F) water".
    const foodIndex = step.skipBrackets(index + 1);
    index = !foods[index] && foods[foodIndex] ? foodIndex : index + 1;
  }
  return step.getSpan(startIndex, index);
}

/** Foil and paper are in the catalogue too, but their amounts do not follow the servings. */
function findPhraseFood({ lexicon }: TokenLine, foods: FoodsByIndex, phrase: TokenSpan): SubjectNoun {
  let food = foods.slice(phrase.startIndex, phrase.endIndex).find((span) => span && span.role !== 'modifier');
  // "Anchovy kelp stock" is stock.
  const maxIndex = lexicon.words.headPosition === 'last' ? phrase.endIndex : 0;
  while (food && food.endIndex < maxIndex && foods[food.endIndex]?.food) food = foods[food.endIndex];
  return food?.food?.aisle === 'household' ? undefined : food;
}

/** Returns the subject before `amount`: "the flour (200 g)", "salt 5 g", "une casserole de 2 litres". */
function findPrecedingNoun(step: TokenLine, foods: FoodsByIndex, amount: AmountGroup): SubjectNoun {
  const index = skipApproximationBackward(step, amount.startIndex);
  const isApposition = step.hasBefore(index, '(:');
  const nounEndIndex = isApposition ? index - 1 : step.skipBack(index, 'partitives');
  const followsEquipment = nounEndIndex < index && followsTerm(step, nounEndIndex, 'equipmentAndTinWords');
  if (followsEquipment || followsTerm(step, index, 'capacityWords')) return 'equipment';
  if (isApposition)
    return foods[index - 2] ?? (followsTerm(step, index - 1, 'allMixtureWords') ? 'mixture' : undefined);
  // The unit of "3 cloves" is its food.
  if (!isWeightOrVolume(amount.amounts[0].unit)) return foods[amount.endIndex - 1];
  // "Add the flour, 1 cup at a time".
  if (step.hasAt(amount.endIndex, 'distributiveWords')) return foods[step.skipBack(index, ',') - 1];
  return endsNounPhrase(step, amount.endIndex) ? foods[amount.startIndex - 1] : undefined;
}

function findFollowingNoun(step: TokenLine, foods: FoodsByIndex, phrase: TokenSpan): SubjectNoun {
  const { startIndex, endIndex } = phrase;
  const isVessel = !step.hasAt(startIndex, 'partitives') && step.includes('equipmentAndTinWords', startIndex, endIndex);
  // The last noun decides between "2 litre soup pot" and "1 cup pan juices", unless it fills the first: "pot of water".
  const isFilled = step.hasAt(step.skip(startIndex, 'equipmentWords'), 'partitives');
  if (isVessel && (isFilled || followsTerm(step, endIndex, 'equipmentAndTinWords'))) return 'equipment';
  const food = findPhraseFood(step, foods, phrase);
  if (food !== undefined) return food;
  if (step.includes('allMixtureWords', startIndex, endIndex)) return 'mixture';
  return isVessel ? 'equipment' : undefined;
}

/** Returns whether `count` leaves out its noun, as in "the remaining 6", "les 4 autres" and "the juice of 2". */
function isEllipticCount(step: TokenLine, { startIndex, endIndex }: TokenSpan): boolean {
  const nextIndex = step.skip(endIndex, 'shareWords');
  if (!endsNounPhrase(step, nextIndex) && !step.hasAt(nextIndex, 'allFinalVerbs')) return false;
  const linkIndex = step.skipBack(startIndex, 'fruitPartLinks');
  return nextIndex > endIndex || step.hasBefore(linkIndex, 'shareWords', 'fruitParts');
}

/** Returns the earlier food that `amount` refers to without naming it, if the ingredient list confirms that. */
function findAntecedent(step: TokenLine, foods: FoodsByIndex, amount: AmountGroup): SubjectNoun {
  const [{ unit, notation, quantity }] = amount.amounts;
  if (notation === 'article') return undefined;
  const earlierFoods = foods.slice(findSentenceStart(step, amount), amount.startIndex);
  if (isWeightOrVolume(unit)) return earlierFoods.findLast((food) => food?.listShares(amount).includes(1));
  if (quantity < 2 || !isEllipticCount(step, amount)) return undefined;
  // A number after the last plural food may count something else.
  const isNumber = (index: number): boolean => (readWrittenNumber(step, index)?.notation ?? 'article') !== 'article';
  const food = foods[findContextStart(amount.startIndex - 1, (index) => foods[index]?.isPlural || isNumber(index))];
  return food?.listShares(amount).some((share) => share <= 1) ? food : undefined;
}

export function readStepAmount(step: TokenLine, foods: FoodsByIndex, amount: AmountGroup): StepAmount {
  const phrase = readNounPhrase(step, foods, amount.endIndex);
  const isPartitive = step.hasAt(phrase.startIndex, 'partitives');
  const noun =
    findFollowingNoun(step, foods, phrase) ??
    findPrecedingNoun(step, foods, amount) ??
    (isPartitive ? undefined : findAntecedent(step, foods, amount));
  const [subjectKind, food] = typeof noun === 'object' ? (['food', noun] as const) : [noun, null];
  const isListedAmount = food?.listShares(amount).includes(1) === true;
  return { ...amount, subjectKind, food, phrase, isPartitive, isListedAmount };
}
