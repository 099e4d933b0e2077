import { LimitExceededError } from '@domain/errors/errors';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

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

/** Throws `LimitExceededError` unless `value` is from `min` to `max`. `label` names the value in the message. */
export function assertWithinLimit(label: string, value: number, max: number, min = 0): void {
  if (!isInRange(value, { min, max })) throw new LimitExceededError(`${label} is ${value}, expected ${min} to ${max}`);
}

export function assertQuantityLimit(quantity: number | null): void {
  const { min, max } = SHOPPING_LIMITS.quantity;
  if (quantity !== null) assertWithinLimit('Item quantity', quantity, max, min);
}

export function assertItemLimits({ name, quantity, unit, note, sourceRecipeIds }: ShoppingItem): void {
  assertQuantityLimit(quantity);
  assertWithinLimit('Item name length', name.length, SHOPPING_LIMITS.nameLength, 1);
  assertWithinLimit('Item unit length', unit?.length ?? 0, SHOPPING_LIMITS.unitLength);
  assertWithinLimit('Item note length', note?.length ?? 0, SHOPPING_LIMITS.noteLength);
  assertWithinLimit('Item source count', sourceRecipeIds.length, SHOPPING_LIMITS.sourceRecipeCount);
}
