import type { QuantityRange } from '@domain/measures/measure';

/** Longer text cannot be an ingredient, and is not read. */
export const MAX_INGREDIENT_LINE_LENGTH = 3000;

export interface IngredientContent extends QuantityRange {
  /** The unit as the cook wrote it. */
  readonly unit: string | null;
  readonly name: string;
  readonly note: string | null;
}

export interface Ingredient extends IngredientContent {
  readonly id: string;
}

/** What scaling and conversion say about their result. A stored ingredient has no marks. */
export interface AmountMarks {
  readonly isScaled?: boolean;
  /** The quantity rests on the density of the food. */
  readonly isApproximate?: boolean;
  /** Set if the recipe is scaled, but the number in this line could not be read as an amount. */
  readonly unscaledMark?: string;
}

/** Returns an ingredient that shows `line` as it is. */
export function createUnparsedIngredient(line: string): IngredientContent {
  return { quantity: null, quantityMax: null, unit: null, name: line, note: null };
}
