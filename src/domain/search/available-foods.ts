import uniqBy from 'lodash/uniqBy';

import type { Food } from '@domain/foods/food';
import { getFood, listAncestorIds } from '@domain/foods/food-catalogue';
import { detectLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findIngredientFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { getShoppingName } from '@domain/parsing/ingredient-line/shopping-name';
import { splitProducts } from '@domain/parsing/ingredient-line/split-products';
import { isStaple, listStapleCandidates, type ShoppingProfile } from '@domain/shopping/shopping-profile';
import { foldText } from '@domain/text/fold-text';
import { memoizeRecent } from '@domain/text/memoize-recent';
import { getWordPattern } from '@domain/text/word-pattern';

import {
  type FilterFood,
  listIncludedFoodIds,
  listIncludedNames,
  listIncludedWords,
  parseFilterFoods,
} from './filter-food';
import { joinIngredientWords } from './search-content';

interface RecipeFood {
  /** Null if the catalogue lacks the food. */
  readonly food: Food | null;
  /** The part of a line that names this food alone. Its quantity may be that of another line. */
  readonly ingredient: IngredientContent;
  readonly language: Language;
}

/** What the cook can cook with. */
export interface Pantry {
  readonly availableFoods: readonly FilterFood[];
  /** `availableFoods` and the staples. */
  readonly foods: readonly FilterFood[];
  /** The foods that one of `foods` includes, or can serve as: spaghetti will do for "pasta". */
  readonly coveredFoodIds: ReadonlySet<string>;
}

export function buildPantry(availableFoods: readonly FilterFood[], profile: ShoppingProfile): Pantry {
  const staples = uniqBy(availableFoods, 'language').flatMap(({ language }) =>
    listStapleCandidates(profile, language)
      .filter(({ productKey }) => isStaple(profile, productKey))
      .flatMap(({ name }) => parseFilterFoods(name, language)),
  );
  const foods = [...availableFoods, ...staples];
  const coveredFoodIds = foods.flatMap(({ foodId }) =>
    foodId === null ? [] : [...listIncludedFoodIds(foodId), ...listAncestorIds(getFood(foodId))],
  );
  return { availableFoods, foods, coveredFoodIds: new Set(coveredFoodIds) };
}

/** Memoised, because recipes share many lines apart from their quantities. */
const listLineFoods = memoizeRecent(
  (line: IngredientContent, language: Language): RecipeFood[] =>
    splitProducts(line, language).map((ingredient) => ({
      food: findIngredientFood(ingredient, language)?.food ?? null,
      ingredient,
      language,
    })),
  ({ quantity, unit, name, note }, language) => JSON.stringify([language, quantity === null, unit, name, note]),
);

/** Memoised, because each keystroke and each page asks about the same recipes. */
const detectTextLanguage = memoizeRecent(detectLanguage, (text) => text);

/** Parses `lines`, which are some of a recipe's `ingredients`. */
function listFoodsOfLines(
  lines: readonly IngredientContent[],
  ingredients: readonly IngredientContent[],
): RecipeFood[] {
  if (lines.length === 0) return [];
  const language = detectTextLanguage(ingredients.map(joinIngredientWords).join('\n'));
  return lines.flatMap((line) => listLineFoods(line, language));
}

function isIncludedIn({ food, ingredient }: RecipeFood, filterFood: FilterFood): boolean {
  if (filterFood.foodId !== null) return food !== null && listIncludedFoodIds(filterFood.foodId).includes(food.id);
  return getWordPattern(listIncludedNames(filterFood, filterFood.language)).test(foldText(ingredient.name));
}

/** Returns how many of `foods` a recipe uses. It parses only the lines that have a word of their names. */
export function countUsedFoods(ingredients: readonly IngredientContent[], foods: readonly FilterFood[]): number {
  const foldedLines = ingredients.map((line) => foldText(joinIngredientWords(line)));
  return foods.filter((food) => {
    const words = listIncludedWords(food);
    const lines = ingredients.filter((_, index) => words.some((word) => foldedLines[index]?.includes(word)));
    return listFoodsOfLines(lines, ingredients).some((recipeFood) => isIncludedIn(recipeFood, food));
  }).length;
}

/** Returns one food for each purchase that `pantry` lacks, so lemon juice and lemon zest are one. */
export function listMissingFoods(
  ingredients: readonly IngredientContent[],
  { foods, coveredFoodIds }: Pantry,
): RecipeFood[] {
  const unknownFoods = foods.filter(({ foodId }) => foodId === null);
  const missingFoods = listFoodsOfLines(ingredients, ingredients)
    .filter(({ food }) => food === null || !coveredFoodIds.has(food.id))
    .filter((recipeFood) => !unknownFoods.some((food) => isIncludedIn(recipeFood, food)));
  return uniqBy(missingFoods, ({ food, ingredient }) => food?.purchaseFoodId ?? food?.id ?? foldText(ingredient.name));
}

/** Returns what `pantry` lacks, in the recipe's own words. No name has a comma, because commas separate the names. */
export function listMissingNames(ingredients: readonly IngredientContent[], pantry: Pantry): string[] {
  return listMissingFoods(ingredients, pantry).map(({ ingredient, language }) =>
    getShoppingName(ingredient, language).replaceAll(', ', ' '),
  );
}
