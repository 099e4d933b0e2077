import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Aisle, Food } from '@domain/foods/food';
import { getFood, getFoodNames } from '@domain/foods/food-catalogue';
import { isPerishable } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findIngredientFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { foldText } from '@domain/text/fold-text';
import { listMinimalSubstrings } from '@domain/text/word-pattern';

/** Meat and fish are bought in the amount that a recipe needs, so none is left over. */
const EXCLUDED_AISLES: readonly Aisle[] = ['meat', 'fish'];

/** Herbs are sold by the bunch and used by the sprig, so they are the likeliest food to be left over. */
const HERB_WEIGHT = 2;

/** Subtracted for each fresh food that a recipe adds to the week's shopping. */
const EXTRA_FOOD_PENALTY = 0.75;

/** A perishable food as it is bought: a lemon for lemon juice. */
export interface FreshFood {
  readonly food: Food;
  /** In the recipe's own wording, and plural if the food is countable. */
  readonly name: string;
  readonly language: Language;
}

export interface FreshFoodMatch {
  readonly recipeId: string;
  /** The shared foods as the planned recipes name them, the highest weight first. */
  readonly foodNames: readonly string[];
}

function findFreshFood(ingredient: IngredientContent, language: Language): FreshFood | null {
  const match = findIngredientFood(ingredient, language);
  if (match === null) return null;
  const food = getFood(match.food.purchaseFoodId ?? match.food.id);
  if (food === null || EXCLUDED_AISLES.includes(food.aisle) || !isPerishable({ food, state: match.state })) return null;
  const name = food === match.food ? match.name : (getFoodNames(food.id, language)[0] ?? match.name);
  return { food, name: food.isCountable ? name.plural : name.singular, language };
}

function getFoodWeight({ food }: FreshFood): number {
  return food.category === 'herb' ? HERB_WEIGHT : 1;
}

/** Returns each fresh food of `recipes` once, the highest weight first. */
export function listFreshFoods(recipes: readonly Recipe[]): FreshFood[] {
  const freshFoods = recipes.flatMap((recipe) => {
    const { language } = getRecipeLocale(recipe);
    return listIngredients(recipe).flatMap((ingredient) => findFreshFood(ingredient, language) ?? []);
  });
  const distinctFoods = uniqBy(freshFoods, ({ food }) => food.id);
  return sortBy(distinctFoods, (freshFood) => -getFoodWeight(freshFood));
}

/** Returns the food's names in lower case, with and without accents. A name that contains another is redundant. */
export function listFoodTerms({ food, name, language }: FreshFood): string[] {
  const synonyms = getFoodNames(food.id, language).filter(
    ({ requiredMeasureKind }) => requiredMeasureKind === undefined,
  );
  const names = [name, ...synonyms.flatMap(({ singular, plural }) => [singular, plural])];
  return listMinimalSubstrings(names.flatMap((foodName) => [foodName.toLowerCase(), foldText(foodName)]));
}

/** Returns the `candidates` that use any of `weekFoods`. Those that use many and need few others come first. */
export function rankByFreshFoods(candidates: readonly Recipe[], weekFoods: readonly FreshFood[]): FreshFoodMatch[] {
  const matches = candidates.flatMap((recipe) => {
    const foodIds = new Set(listFreshFoods([recipe]).map(({ food }) => food.id));
    const sharedFoods = weekFoods.filter(({ food }) => foodIds.has(food.id));
    const score = sumBy(sharedFoods, getFoodWeight) - EXTRA_FOOD_PENALTY * (foodIds.size - sharedFoods.length);
    return sharedFoods.length === 0
      ? []
      : { recipeId: recipe.id, foodNames: sharedFoods.map(({ name }) => name), score };
  });
  return sortBy(matches, ({ score }) => -score);
}
