import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import type { Photo } from '@domain/photos/photo';

import type { CardStyle } from './card-style';
import type { ChangeCounts } from './change-counts';
import type { CookingHistory } from './cooking-log';
import type { CustomStepLength } from './custom-step-lengths';
import type { IngredientSectionContent, RecipeContent, StepContent, StepSectionContent } from './recipe-content';
import type { RecipeIdentity } from './recipe-identity';

export interface Step extends StepContent {
  readonly id: string;
  readonly photos: readonly Photo[];
}

export interface IngredientSection extends IngredientSectionContent {
  readonly id: string;
  readonly ingredients: readonly Ingredient[];
}

export interface StepSection extends StepSectionContent {
  readonly id: string;
  readonly steps: readonly Step[];
}

/** Text that an edit replaced. */
export interface RecipeVersion {
  readonly savedAt: string;
  readonly content: RecipeContent;
}

/** A stored recipe. Array order is position, and timestamps are ISO 8601 in UTC. */
export interface Recipe extends RecipeContent, CardStyle, RecipeIdentity, CookingHistory {
  readonly id: string;
  readonly isFavourite: boolean;
  /** Whole stars within `RECIPE_LIMITS.rating`, or null if the recipe is not rated. */
  readonly rating: number | null;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly tagIds: readonly string[];
  readonly changeCounts: ChangeCounts;
  readonly coverPhotos: readonly Photo[];
  readonly ingredientSections: readonly IngredientSection[];
  readonly stepSections: readonly StepSection[];
  readonly stepLengths: readonly CustomStepLength[];
  /** The most recent first. The repository adds one whenever it replaces the recipe's text. */
  readonly earlierVersions: readonly RecipeVersion[];
}

/** The part of a recipe that the editor changes. */
export type RecipeInput = Omit<
  Recipe,
  | keyof CardStyle
  | keyof RecipeIdentity
  | 'isFavourite'
  | 'rating'
  | 'changeCounts'
  | 'createdAt'
  | 'updatedAt'
  | keyof CookingHistory
  | 'stepLengths'
  | 'earlierVersions'
>;

/** Returns `prepMinutes + cookMinutes`, or null when neither is set. */
export function getTotalMinutes(recipe: Pick<RecipeContent, 'prepMinutes' | 'cookMinutes'>): number | null {
  if (recipe.prepMinutes === null && recipe.cookMinutes === null) return null;
  return (recipe.prepMinutes ?? 0) + (recipe.cookMinutes ?? 0);
}

export function listIngredients(recipe: Recipe): Ingredient[] {
  return recipe.ingredientSections.flatMap((section) => section.ingredients);
}

/** Returns the steps of all sections in order. A step's number is its index here plus one. */
export function listSteps(recipe: Pick<Recipe, 'stepSections'>): Step[] {
  return recipe.stepSections.flatMap((section) => section.steps);
}

export function listPhotos(recipe: Recipe): Photo[] {
  return [...recipe.coverPhotos, ...listSteps(recipe).flatMap((step) => step.photos)];
}
