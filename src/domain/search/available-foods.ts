import uniqBy from 'lodash/uniqBy';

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
import { getWordPattern, listLongestWords } from '@domain/text/word-pattern';

import { type FilterFood, listIncludedFoodIds, listIncludedNames, parseFilterFoods } from './filter-food';
import { joinIngredientWords } from './search-content';

/** A recipe names the same food on several lines, but rarely has fewer foods than this fraction of its lines. */
const MIN_DISTINCT_FOOD_RATIO = 0.6;

interface RecipeFood {
  /** Null if the catalogue lacks the food. */
  readonly foodId: string | null;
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
  readonly coveredFoodIds: ReadonlySet<string | null>;
}

interface FoodCoverage {
  /** How many of `availableFoods` the recipe uses. */
  readonly usedFoodCount: number;
  readonly missingFoods: readonly RecipeFood[];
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
      foodId: findIngredientFood(ingredient, language)?.food.id ?? null,
      ingredient,
      language,
    })),
  ({ quantity, unit, name, note }, language) => JSON.stringify([language, quantity === null, unit, name, note]),
);

/** Memoised, because each keystroke and each page asks about the same recipes. */
const listRecipeFoods = memoizeRecent(
  (ingredients: readonly IngredientContent[]): RecipeFood[] => {
    const language = detectLanguage(ingredients.map(joinIngredientWords).join('\n'));
    const foods = ingredients.flatMap((line) => listLineFoods(line, language));
    return uniqBy(foods, ({ foodId, ingredient }) => foodId ?? foldText(ingredient.name));
  },
  (ingredients) => JSON.stringify(ingredients),
);

function isIncludedIn({ foodId, ingredient }: RecipeFood, food: FilterFood): boolean {
  if (food.foodId !== null) return foodId !== null && listIncludedFoodIds(food.foodId).includes(foodId);
  return getWordPattern(listIncludedNames(food, food.language)).test(foldText(ingredient.name));
}

export function computeCoverage(
  ingredients: readonly IngredientContent[],
  { availableFoods, foods, coveredFoodIds }: Pantry,
): FoodCoverage {
  const recipeFoods = listRecipeFoods(ingredients);
  const unknownFoods = foods.filter(({ foodId }) => foodId === null);
  return {
    usedFoodCount: availableFoods.filter((food) => recipeFoods.some((recipeFood) => isIncludedIn(recipeFood, food)))
      .length,
    missingFoods: recipeFoods.filter(
      (recipeFood) =>
        !coveredFoodIds.has(recipeFood.foodId) && !unknownFoods.some((food) => isIncludedIn(recipeFood, food)),
    ),
  };
}

/** Returns what `pantry` lacks, in the recipe's own words. */
export function listMissingNames(ingredients: readonly IngredientContent[], pantry: Pantry): string[] {
  return computeCoverage(ingredients, pantry).missingFoods.map(({ ingredient, language }) =>
    getShoppingName(ingredient, language),
  );
}

export interface CoverageCounts {
  readonly missingCount: number;
  readonly usedFoodCount: number;
}

/** Returns a function that estimates the best coverage that an `ingredientText` can have, without parsing it. */
export function createCoverageEstimator({ availableFoods, foods }: Pantry): (ingredientText: string) => CoverageCounts {
  const pattern = getWordPattern(foods.flatMap((food) => listIncludedNames(food, food.language)));
  const isMissingLine = memoizeRecent((line: string) => !pattern.test(line), String);
  const wordLists = availableFoods.map((food) => listLongestWords(listIncludedNames(food, food.language)));
  return (ingredientText) => ({
    missingCount: Math.floor(
      new Set(ingredientText.split('\n').filter((line) => isMissingLine(line))).size * MIN_DISTINCT_FOOD_RATIO,
    ),
    usedFoodCount: wordLists.filter((words) => words.some((word) => ingredientText.includes(word))).length,
  });
}
