import once from 'lodash/once';

import { getFood, listAncestorIds, listFoods } from '@domain/foods/food-catalogue';
import type { Language } from '@domain/languages/language';
import { cleanLine } from '@domain/text/clean-text';
import { foldText } from '@domain/text/fold-text';
import { memoizeRecent } from '@domain/text/memoize-recent';
import { listLongestWords, listMinimalPhrases } from '@domain/text/word-pattern';

import { findNamedFood, listFoodForms, listInflections } from './word-forms';

/** A food that the cook has or avoids. */
export interface FilterFood {
  /** As typed. */
  readonly name: string;
  /** Null if the catalogue lacks the food, which is then matched by its words alone. */
  readonly foodId: string | null;
  /** The language of `name`. */
  readonly language: Language;
}

/** Returns a food for each name in the comma-separated `text`. */
export function parseFilterFoods(text: string, language: Language): FilterFood[] {
  const names = text.split(/[,;\n]/).map(cleanLine);
  return names
    .filter((name) => foldText(name) !== '')
    .map((name) => ({ name, foodId: null, language, ...findNamedFood(foldText(name), language) }));
}

/** Returns a key that is equal for synonyms. */
export function getFilterFoodKey({ foodId, name }: FilterFood): string {
  return foodId ?? `"${foldText(name)}"`;
}

const getIncludedIdsByFoodId = once((): ReadonlyMap<string, readonly string[]> => {
  const includedIdsByFoodId = new Map(listFoods().map(({ id }) => [id, [id]]));
  for (const food of listFoods()) {
    const { purchaseFoodId } = food;
    const purchaseIds =
      purchaseFoodId === undefined ? [] : [purchaseFoodId, ...listAncestorIds(getFood(purchaseFoodId))];
    for (const foodId of [...listAncestorIds(food), ...purchaseIds]) includedIdsByFoodId.get(foodId)?.push(food.id);
  }
  return includedIdsByFoodId;
});

/** Returns `foodId` with the ids of its kinds and parts: parmesan for cheese, and the yolk for an egg. */
export function listIncludedFoodIds(foodId: string): readonly string[] {
  return getIncludedIdsByFoodId().get(foodId) ?? [];
}

/** Returns the folded names, in `language`, of `food` and of the foods that it includes. */
export const listIncludedNames = memoizeRecent(
  (food: FilterFood, language: Language): readonly string[] => {
    if (food.foodId === null) return listInflections(foldText(food.name), food.language);
    const names = listIncludedFoodIds(food.foodId).flatMap((foodId) => listFoodForms({ foodId, language }));
    return listMinimalPhrases([foldText(food.name), ...names]);
  },
  (food, language) => JSON.stringify([food, language]),
);

/** Returns substrings of which each of `listIncludedNames` has one, in the language of `food`. */
export const listIncludedWords = memoizeRecent(
  (food: FilterFood): readonly string[] => listLongestWords(listIncludedNames(food, food.language)),
  (food) => JSON.stringify(food),
);
