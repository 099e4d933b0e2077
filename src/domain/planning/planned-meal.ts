import differenceBy from 'lodash/differenceBy';

import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { getShownServings } from '@domain/recipes/view/recipe-scaling';

import { type PlainDate, DAYS_PER_WEEK, offsetDate } from './plain-date';

interface MealSize {
  /** Null unless the recipe had a serving count when the size was set. It may be fractional. */
  readonly servings: number | null;
  /** Applies when the meal or its recipe has no serving count. */
  readonly scaleFactor: number;
}

export interface MealContent extends MealSize {
  readonly date: PlainDate;
  /** The free text, or the recipe's latest title, which stays when the recipe is deleted. */
  readonly title: string;
  readonly recipeId: string | null;
}

export interface PlannedMeal extends MealContent {
  /** A restore keeps it, because the shopping list refers to it. */
  readonly id: string;
  /** Orders the meals of one date. It may have gaps. */
  readonly position: number;
}

/** What a row shows of a recipe. */
export type RecipeRowSummary = Pick<
  RecipeSummary,
  'id' | 'title' | 'totalMinutes' | 'coverFileName' | 'cardColor' | 'cardPattern'
>;

type RecipeServings = Pick<Recipe, 'servings' | 'hasServingCount'>;

export interface MealRecipe extends RecipeRowSummary, RecipeServings {
  readonly hasIngredients: boolean;
  readonly hasSteps: boolean;
}

export interface ResolvedMeal extends PlannedMeal {
  /** Null for free text, and after the recipe is deleted. */
  readonly recipe: MealRecipe | null;
}

export interface RecipeMeal extends ResolvedMeal {
  readonly recipe: MealRecipe;
}

export function isRecipeMeal(meal: ResolvedMeal): meal is RecipeMeal {
  return meal.recipe !== null;
}

export function getMealSize(recipe: RecipeServings, scaleFactor: number): MealSize {
  return { servings: recipe.hasServingCount ? getShownServings(recipe, scaleFactor) : null, scaleFactor };
}

/** Returns the factor that gives the planned servings, also after an edit of the recipe's serving count. */
export function getMealScaleFactor({ recipe, servings, scaleFactor }: RecipeMeal): number {
  return recipe.hasServingCount && servings !== null ? servings / recipe.servings : scaleFactor;
}

export function buildTextMeal(date: PlainDate, title: string): MealContent {
  return { date, title, recipeId: null, servings: null, scaleFactor: 1 };
}

export function buildRecipeMeal(date: PlainDate, recipe: MealRecipe, scaleFactor: number): MealContent {
  return { date, title: recipe.title, recipeId: recipe.id, ...getMealSize(recipe, scaleFactor) };
}

/** Returns those of `meals` whose recipe or text `otherMeals` does not have on the same date. */
export function listMissingMeals<Meal extends MealContent>(
  meals: readonly Meal[],
  otherMeals: readonly MealContent[],
): Meal[] {
  return differenceBy(meals, otherMeals, ({ date, recipeId, title }) => `${date} ${recipeId ?? title}`);
}

/** Returns `sourceMeals` a week later, without those whose recipe or text `targetMeals` already has on that date. */
export function copyToNextWeek(
  sourceMeals: readonly MealContent[],
  targetMeals: readonly MealContent[],
): MealContent[] {
  const copies = sourceMeals.map((meal) => ({ ...meal, date: offsetDate(meal.date, DAYS_PER_WEEK) }));
  return listMissingMeals(copies, targetMeals);
}

/** Returns the meals from `today` on that have ingredients and have not been added to the shopping list. */
export function selectUnlistedMeals(
  meals: readonly ResolvedMeal[],
  today: PlainDate,
  listedMealIds: ReadonlySet<string>,
): RecipeMeal[] {
  return meals
    .filter(isRecipeMeal)
    .filter(({ id, date, recipe }) => date >= today && recipe.hasIngredients && !listedMealIds.has(id));
}
