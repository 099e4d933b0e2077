import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { getFoodIndex } from '@domain/foods/food-index';

import type { Pantry } from './available-foods';
import { listIncludedNames, listIncludedWords } from './filter-food';
import { splitWords } from './search-terms';

export interface CoverageCounts {
  readonly missingCount: number;
  readonly usedFoodCount: number;
}

/** What a word or a line may name. */
interface Mentions {
  readonly hasPantryFood: boolean;
  /** Indexes into `availableFoods`. */
  readonly usedFoodIndexes: readonly number[];
  /** The ids of the foods that would be bought for it. */
  readonly purchaseIds: readonly string[];
}

const NO_MENTIONS: Mentions = { hasPantryFood: false, usedFoodIndexes: [], purchaseIds: [] };

function mergeMentions(first: Mentions, second: Mentions): Mentions {
  if (first === NO_MENTIONS) return second;
  if (second === NO_MENTIONS) return first;
  return {
    hasPantryFood: first.hasPantryFood || second.hasPantryFood,
    usedFoodIndexes: first.usedFoodIndexes.concat(second.usedFoodIndexes),
    purchaseIds: first.purchaseIds.concat(second.purchaseIds),
  };
}

/** Lodash's `memoize` takes several times as long for a lookup, of which a large notebook needs 100,000. */
function memoizeByText(findMentions: (text: string) => Mentions): (text: string) => Mentions {
  const mentionsByText = new Map<string, Mentions>();
  return (text) => {
    let mentions = mentionsByText.get(text);
    if (mentions === undefined) mentionsByText.set(text, (mentions = findMentions(text)));
    return mentions;
  };
}

function createWordReader({ availableFoods, foods, coveredFoodIds }: Pantry): (word: string) => Mentions {
  const pantryNames = foods.flatMap((food) => listIncludedNames(food, food.language));
  const pantryWords = new Set(pantryNames.map((name) => maxBy(splitWords(name), 'length')));
  const foodIndexes = uniq(availableFoods.map(({ language }) => getFoodIndex(language)));
  const substrings = availableFoods.flatMap((food, index) => listIncludedWords(food).map((text) => ({ text, index })));

  return (word) => {
    const namedFoods = foodIndexes.flatMap((foodIndex) => foodIndex.get(word)?.food ?? []);
    const hasPantryFood = pantryWords.has(word) || namedFoods.some(({ id }) => coveredFoodIds.has(id));
    const usedFoodIndexes = substrings.filter(({ text }) => word.includes(text)).map(({ index }) => index);
    if (!hasPantryFood && usedFoodIndexes.length === 0 && namedFoods.length === 0) return NO_MENTIONS;
    return { hasPantryFood, usedFoodIndexes, purchaseIds: namedFoods.map((food) => food.purchaseFoodId ?? food.id) };
  };
}

/**
 * Returns a function that estimates the best coverage that an `ingredientText` can have, from its single words. A line
 * counts as missing if it names a food, but none of the pantry or of an earlier missing line.
 */
export function createCoverageEstimator(pantry: Pantry): (ingredientText: string) => CoverageCounts {
  const readWord = memoizeByText(createWordReader(pantry));
  const readLine = memoizeByText((line) => line.split(' ').map(readWord).reduce(mergeMentions));

  return (ingredientText) => {
    const usedIndexes: number[] = [];
    const missingIds: string[] = [];
    let missingCount = 0;
    for (const { hasPantryFood, usedFoodIndexes, purchaseIds } of ingredientText.split('\n').map(readLine)) {
      usedIndexes.push(...usedFoodIndexes);
      if (hasPantryFood || purchaseIds.length === 0 || purchaseIds.some((id) => missingIds.includes(id))) continue;
      missingIds.push(...purchaseIds);
      missingCount++;
    }
    return { missingCount, usedFoodCount: new Set(usedIndexes).size };
  };
}
