import { isWeightOrVolume } from '@domain/measures/unit';
import { hasPhraseAt, hasPhraseBetween, skipPhrase, skipPhraseBackward } from '@domain/text/phrase-index';
import { createTokenSpan, skipToken, type TokenSpan } from '@domain/text/tokenize';

import type { FoodSpan } from './find-foods';
import {
  endsNounPhrase,
  followsPhrase,
  isBoundaryWord,
  isListSeparator,
  MAX_CONTEXT_TOKEN_COUNT,
} from './span-context';
import { skipSizedUnit } from '../ingredient-line/sizes';
import { isProductWord, readWordSpan } from '../ingredient-line/word-spans';
import type { AmountGroup } from '../tokens/find-amounts';
import { skipApproximationBackward, type TokenLine } from '../tokens/token-line';

export interface StepWithFoods extends TokenLine {
  /** The food span that covers each token. */
  readonly foodsByIndex: readonly (FoodSpan | undefined)[];
}

/** What an amount is an amount of. */
export interface AmountSubject {
  /** A `mixture` is a food that the steps make. An `other` is any noun that the lexicon and the catalogue lack. */
  readonly kind: 'food' | 'mixture' | 'equipment' | 'other' | 'none';
  /** Set if `kind` is `food`. */
  readonly food: FoodSpan | null;
  /** The words after the amount that belong to it, such as "of the brown sugar". It may be empty. */
  readonly phrase: TokenSpan;
  /** True if `phrase` starts with "of". */
  readonly isPartitive: boolean;
}

type SubjectNoun = FoodSpan | 'mixture' | 'equipment';

const MAX_PHRASE_TOKEN_COUNT = 10;
/** These put an amount after its subject: "the flour (200 g)". */
const APPOSITION_MARKS = new Set('(:');

/** Returns the index after the brackets at `index`, or after the bracket that closes around an amount. */
function skipRemark({ tokens }: TokenLine, index: number): number {
  if (tokens[index]?.key !== '(') return skipToken(tokens, index, ')');
  return index + tokens.slice(index, index + MAX_CONTEXT_TOKEN_COUNT).findIndex(({ key }) => key === ')') + 1;
}

/** In "1 tsp each of salt and pepper", "each" refers to the foods. */
function skipFoodDistributive(step: StepWithFoods, index: number): number {
  const { tokens, lexicon, foodsByIndex } = step;
  const endIndex = skipToken(tokens, skipPhrase(tokens, index, lexicon.steps.foodDistributives), ':');
  const wordIndex = skipPhrase(tokens, endIndex, lexicon.measures.partitives);
  return (foodsByIndex[wordIndex] ?? foodsByIndex[wordIndex + 1]) && !isBoundaryWord(step, wordIndex)
    ? endIndex
    : index;
}

function continuesNounPhrase(step: StepWithFoods, startIndex: number, index: number): boolean {
  const { tokens, foodsByIndex } = step;
  if (foodsByIndex[index] !== undefined || !endsNounPhrase(step, index)) return true;
  if (tokens[index]?.key === '%' || tokens[index + 1]?.key === '%') return true;
  if (index === startIndex) return false;
  // "1 red and 1 yellow onion" and "cooked, shredded chicken".
  if (tokens[index]?.kind === 'number') return isListSeparator(step, index - 1);
  return isListSeparator(step, index) && !foodsByIndex[index - 1] && !isProductWord(readWordSpan(step, index - 1));
}

function readNounPhrase(step: StepWithFoods, amountEndIndex: number): TokenSpan {
  const startIndex = skipFoodDistributive(step, skipRemark(step, skipSizedUnit(step, amountEndIndex)));
  let endIndex = startIndex;
  while (endIndex - startIndex < MAX_PHRASE_TOKEN_COUNT && continuesNounPhrase(step, startIndex, endIndex)) endIndex++;
  return createTokenSpan(step.tokens, startIndex, endIndex);
}

/** Foil and paper are in the catalogue too, but their amounts do not follow the servings. */
function findPhraseFood({ foodsByIndex, lexicon }: StepWithFoods, phrase: TokenSpan): FoodSpan | null {
  let food = foodsByIndex.slice(phrase.startIndex, phrase.endIndex).find((span) => span && span.role !== 'modifier');
  // "Anchovy kelp stock" is stock.
  const maxIndex = lexicon.foods.headPosition === 'last' ? phrase.endIndex : 0;
  while (food && food.endIndex < maxIndex && foodsByIndex[food.endIndex]?.food) food = foodsByIndex[food.endIndex];
  return food === undefined || food.food?.aisle === 'household' ? null : food;
}

/** Returns the subject before `amount`: "the flour (200 g)", "salt 5 g", "une casserole de 2 litres". */
function findPrecedingNoun(step: StepWithFoods, amount: AmountGroup): SubjectNoun | undefined {
  const { tokens, lexicon, foodsByIndex } = step;
  const { capacityWords, equipmentAndTinWords, mixtureWords } = lexicon.steps;
  const index = skipApproximationBackward(step, amount.startIndex);
  const isApposition = APPOSITION_MARKS.has(tokens[index - 1]?.key ?? '');
  const nounEndIndex = isApposition ? index - 1 : skipPhraseBackward(tokens, index, lexicon.measures.partitives);
  const followsEquipment = nounEndIndex < index && followsPhrase(step, nounEndIndex, equipmentAndTinWords);
  if (followsEquipment || followsPhrase(step, index, capacityWords)) return 'equipment';
  if (isApposition)
    return foodsByIndex[index - 2] ?? (followsPhrase(step, index - 1, mixtureWords) ? 'mixture' : undefined);
  // The unit of "3 cloves" is its food.
  if (!isWeightOrVolume(amount.amounts[0].unit)) return foodsByIndex[amount.endIndex - 1];
  return endsNounPhrase(step, amount.endIndex) ? foodsByIndex[amount.startIndex - 1] : undefined;
}

function findFollowingNoun(step: StepWithFoods, phrase: TokenSpan, isPartitive: boolean): SubjectNoun | undefined {
  const { tokens, lexicon } = step;
  const { equipmentWords, equipmentAndTinWords, mixtureWords } = lexicon.steps;
  const { startIndex, endIndex } = phrase;
  const hasEquipment = !isPartitive && hasPhraseBetween(tokens, startIndex, endIndex, equipmentAndTinWords);
  // The last noun decides between "2 litre soup pot" and "1 cup pan juices", unless it fills the first: "pot of water".
  const isFilled = hasPhraseAt(tokens, skipPhrase(tokens, startIndex, equipmentWords), lexicon.measures.partitives);
  if (hasEquipment && (isFilled || followsPhrase(step, endIndex, equipmentAndTinWords))) return 'equipment';
  const food = findPhraseFood(step, phrase);
  if (food !== null) return food;
  if (hasPhraseBetween(tokens, startIndex, endIndex, mixtureWords)) return 'mixture';
  return hasEquipment ? 'equipment' : undefined;
}

export function findAmountSubject(step: StepWithFoods, amount: AmountGroup): AmountSubject {
  const phrase = readNounPhrase(step, amount.endIndex);
  const isPartitive = hasPhraseAt(step.tokens, phrase.startIndex, step.lexicon.measures.partitives);
  const noun = findFollowingNoun(step, phrase, isPartitive) ?? findPrecedingNoun(step, amount);
  if (typeof noun === 'object') return { kind: 'food', food: noun, phrase, isPartitive };
  return { kind: noun ?? (phrase.endIndex > phrase.startIndex ? 'other' : 'none'), food: null, phrase, isPartitive };
}
