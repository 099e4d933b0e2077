/** A quantity, or the range from `quantity` to `quantityMax`. */
export interface QuantityRange {
  readonly quantity: number | null;
  readonly quantityMax: number | null;
}

export interface IngredientContent extends QuantityRange {
  /** The unit as the cook wrote it. */
  readonly unit: string | null;
  readonly name: string;
  readonly note: string | null;
}

export interface Ingredient extends IngredientContent {
  readonly id: string;
}

/** Returns an ingredient that shows `line` as it is and does not scale. */
export function createUnparsedIngredient(line: string): IngredientContent {
  return { quantity: null, quantityMax: null, unit: null, name: line, note: null };
}
