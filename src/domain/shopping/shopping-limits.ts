import { LimitExceededError } from '@domain/errors/errors';
import { isInRange } from '@domain/errors/number-range';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import type { ShoppingEntry } from './shopping-item';

/** The limits that the list rules and the record assertions share. Lengths are in UTF-16 code units. */
export const SHOPPING_LIMITS = {
  itemCount: 10_000,
  quantity: RECIPE_LIMITS.quantity,
  nameLength: RECIPE_LIMITS.ingredientNameLength,
  unitLength: RECIPE_LIMITS.unitLength,
  noteLength: 2_000,
  /** Per item. */
  contributionCount: 2_000,
  /** Products with an aisle or an "Always have" choice of the cook's. */
  productChoiceCount: 5_000,
} as const;

export type ShoppingLimitName = keyof typeof SHOPPING_LIMITS;

export class ShoppingLimitError extends LimitExceededError {
  override readonly name = 'ShoppingLimitError';
  readonly limitName: ShoppingLimitName;
  readonly max: number;

  constructor(limitName: ShoppingLimitName, value: number) {
    super(`${limitName} is ${value}, and its limit is ${JSON.stringify(SHOPPING_LIMITS[limitName])}`);
    this.limitName = limitName;
    this.max = limitName === 'quantity' ? SHOPPING_LIMITS.quantity.max : SHOPPING_LIMITS[limitName];
  }
}

export function assertShoppingLimit(limitName: ShoppingLimitName, value: number): void {
  const limit = SHOPPING_LIMITS[limitName];
  const isValid = typeof limit === 'number' ? value <= limit : isInRange(value, limit);
  if (!isValid) throw new ShoppingLimitError(limitName, value);
}

/** Accepts an empty name, which a backup of format version 1 may hold. */
export function assertEntryLimits({ name, remark, amounts }: ShoppingEntry): void {
  assertShoppingLimit('nameLength', name.length);
  assertShoppingLimit('noteLength', remark.length);
  for (const { quantity, unit } of amounts) {
    if (quantity !== null) assertShoppingLimit('quantity', quantity);
    assertShoppingLimit('unitLength', unit?.length ?? 0);
  }
}
