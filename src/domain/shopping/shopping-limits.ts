import { assertAtMost, assertInRange } from '@domain/errors/limit-assertions';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import type { ShoppingItem } from './shopping-item';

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

export function assertQuantityLimit(quantity: number | null): void {
  if (quantity !== null) assertInRange('Item quantity', quantity, SHOPPING_LIMITS.quantity);
}

export function assertItemLimits({ name, quantity, unit, note, sourceRecipeIds }: ShoppingItem): void {
  assertQuantityLimit(quantity);
  assertInRange('Item name length', name.length, { min: 1, max: SHOPPING_LIMITS.nameLength });
  assertAtMost('Item unit length', unit?.length ?? 0, SHOPPING_LIMITS.unitLength);
  assertAtMost('Item note length', note?.length ?? 0, SHOPPING_LIMITS.noteLength);
  assertAtMost('Item source count', sourceRecipeIds.length, SHOPPING_LIMITS.sourceRecipeCount);
}
