import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

/** The limits that the list rules and the manifest schema share. Lengths are in UTF-16 code units. */
export const SHOPPING_LIMITS = {
  itemCount: 10_000,
  quantity: RECIPE_LIMITS.quantity,
  nameLength: RECIPE_LIMITS.ingredientNameLength,
  unitLength: RECIPE_LIMITS.unitLength,
  noteLength: 2_000,
  /** Per item. */
  sourceRecipeCount: 1_000,
} as const;
