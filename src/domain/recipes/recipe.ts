import type { Ingredient } from '@domain/ingredients/ingredient';
import type { Photo } from '@domain/photos/photo';

import type { CardStyle } from './card-style';
import type { IngredientSectionContent, RecipeContent, StepContent, StepSectionContent } from './recipe-content';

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

/** A stored recipe. Array order is position, and timestamps are ISO 8601 in UTC. */
export interface Recipe extends RecipeContent, CardStyle {
  readonly id: string;
  readonly isFavourite: boolean;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly lastCookedAt: string | null;
  readonly tagIds: readonly string[];
  readonly coverPhotos: readonly Photo[];
  readonly ingredientSections: readonly IngredientSection[];
  readonly stepSections: readonly StepSection[];
}

/** The part of a recipe that the editor changes. */
export type EditableRecipe = Omit<Recipe, keyof CardStyle | 'isFavourite' | 'createdAt' | 'updatedAt' | 'lastCookedAt'>;

/** Returns `prepMinutes + cookMinutes`, or null when neither is set. */
export function getTotalMinutes(recipe: Pick<RecipeContent, 'prepMinutes' | 'cookMinutes'>): number | null {
  if (recipe.prepMinutes === null && recipe.cookMinutes === null) return null;
  return (recipe.prepMinutes ?? 0) + (recipe.cookMinutes ?? 0);
}

export function listIngredients(recipe: Recipe): Ingredient[] {
  return recipe.ingredientSections.flatMap((section) => section.ingredients);
}

/** Returns the steps of all sections in order. A step's number is its index here plus one. */
export function listSteps(recipe: Recipe): Step[] {
  return recipe.stepSections.flatMap((section) => section.steps);
}

export function listPhotos(recipe: Recipe): Photo[] {
  return [...recipe.coverPhotos, ...listSteps(recipe).flatMap((step) => step.photos)];
}
