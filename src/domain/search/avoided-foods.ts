import findKey from 'lodash/findKey';
import memoize from 'lodash/memoize';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { DERIVED_FOOD_IDS, FOOD_GROUP_WORDS } from '@domain/foods/catalogue/derived-foods';
import type { Aisle } from '@domain/foods/food';
import { getFoodNames, isKindOf, listFoods } from '@domain/foods/food-catalogue';
import { getFoodIndex } from '@domain/foods/food-index';
import { detectLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { findIngredientFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { foldText } from '@domain/text/fold-text';
import { removeSeparators } from '@domain/text/lookup-key';
import { memoizeRecent } from '@domain/text/memoize-recent';
import { getWordPattern, listMinimalPhrases } from '@domain/text/word-pattern';

import { type FilterFood, listIncludedFoodIds, listIncludedNames, parseFilterFoods } from './filter-food';
import { joinIngredientWords, type SearchContent } from './search-content';
import { listFoodForms } from './word-forms';

/** Both elements of a compound have at least this many letters, so "pear" is no compound of "pea". */
const MIN_ELEMENT_LENGTH = 3;

const UNPROCESSED_AISLES: readonly Aisle[] = ['produce', 'spices'];
const UNPROCESSED_FOOD_IDS = ['nut', 'bean', 'fish'];

const LANGUAGE_SAMPLE_LENGTH = 400;

/** Like `parseFilterFoods`, but also reads the words for a whole group, such as "dairy". */
export function parseAvoidedFoods(text: string, language: Language): FilterFood[] {
  return parseFilterFoods(text, language).map((food) => {
    const foodId = findKey(FOOD_GROUP_WORDS, (words) => words.includes(foldText(food.name)));
    return foodId === undefined ? food : { ...food, foodId, language };
  });
}

/** Returns the ids of the foods whose usual English name has that of one of `foodIds` in it: "peanut butter". */
function listIdsContainingName(foodIds: readonly string[]): string[] {
  const pattern = getWordPattern(foodIds.flatMap((foodId) => listFoodForms({ foodId, language: 'en' })));
  return listFoods()
    .map(({ id }) => id)
    .filter((id) => pattern.test(foldText(getFoodNames(id, 'en')[0]?.singular ?? '')));
}

/** Returns the ids of the foods that include `foodId` or are made from it. */
const listAvoidedIds = memoize((foodId: string): readonly string[] => {
  const foodIds = new Set(listIncludedFoodIds(foodId));
  // The loop also visits the ids that it adds.
  for (const sourceId of foodIds) {
    const derivedIds = DERIVED_FOOD_IDS[sourceId];
    if (derivedIds === undefined) continue;
    for (const id of derivedIds.split(/\s+/).flatMap((derivedId) => listIncludedFoodIds(derivedId))) foodIds.add(id);
  }
  return union([...foodIds], listIdsContainingName([...foodIds]));
});

function replaceSeparators(foldedText: string): string {
  return foldedText.replace(/['-]/g, ' ');
}

/** Each name is also listed as one word: "pinenuts". */
const listAvoidedNames = memoizeRecent(
  (food: FilterFood, language: Language): string[] => {
    const foodIds = food.foodId === null ? [] : listAvoidedIds(food.foodId);
    const names = [
      ...listIncludedNames(food, language),
      ...foodIds.flatMap((foodId) => listFoodForms({ foodId, language })),
    ];
    return uniq(listMinimalPhrases(names.map(replaceSeparators)).flatMap((name) => [name, removeSeparators(name)]));
  },
  (food, language) => JSON.stringify([food, language]),
);

/** Returns whether `word` is `name` joined to another word, as "buttermilk" and "Erdnusssoße" are. */
function isCompoundOf(word: string, name: string): boolean {
  const shorterLength = Math.min(name.length, word.length - name.length);
  return shorterLength >= MIN_ELEMENT_LENGTH && (word.startsWith(name) || word.endsWith(name));
}

/** Returns whether `word` names a food that is grown or caught, and so contains no other: "eggplant", "nutmeg". */
function isUnprocessedFood(word: string, language: Language): boolean {
  const food = getFoodIndex(language).get(word)?.food;
  return (
    food !== undefined &&
    (UNPROCESSED_AISLES.includes(food.aisle) || UNPROCESSED_FOOD_IDS.some((id) => isKindOf(food, id)))
  );
}

/**
 * Returns whether a recipe may contain one of `avoidedFoods`. It errs towards true: any mention counts, also in a note,
 * in a step, within another food's name and in the recipe's own language.
 */
export function hasAvoidedFood({ ingredients, steps }: SearchContent, avoidedFoods: readonly FilterFood[]): boolean {
  if (avoidedFoods.length === 0) return false;
  const ingredientText = replaceSeparators(foldText(ingredients.map(joinIngredientWords).join('\n')));
  const recipeText = `${ingredientText}\n${replaceSeparators(foldText(steps.join('\n')))}`;
  const recipeLanguage = detectLanguage(recipeText.slice(0, LANGUAGE_SAMPLE_LENGTH));
  const ingredientWords = ingredientText.split(/[^a-z]+/);

  function hasName(name: string, language: Language): boolean {
    if (!recipeText.includes(name)) return false;
    // In a step, "toast" and "mince" are not foods.
    const isVerb = !name.includes(' ') && createTokenLine(name, language).hasAt(0, 'verbs');
    return (
      getWordPattern([name]).test(isVerb ? ingredientText : recipeText) ||
      ingredientWords.some((word) => isCompoundOf(word, name) && !isUnprocessedFood(word, language))
    );
  }

  /** Only the count shows that "1 pepper" is the vegetable. */
  function hasCountedFood(foodId: string): boolean {
    return ingredients
      .filter(({ quantity, unit }) => quantity !== null && unit === null)
      .map((ingredient) => findIngredientFood(ingredient, recipeLanguage))
      .some((match) => match !== null && listAvoidedIds(foodId).includes(match.food.id));
  }

  return avoidedFoods.some(
    (food) =>
      uniq([food.language, recipeLanguage]).some((language) =>
        listAvoidedNames(food, language).some((name) => hasName(name, language)),
      ) ||
      (food.foodId !== null && hasCountedFood(food.foodId)),
  );
}
