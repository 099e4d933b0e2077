import { readAmount } from '@domain/quantities/read-amount';
import { findUnit } from '@domain/quantities/units';

import type { IngredientContent } from './ingredient';

/** An amount inside a name or a note. `text.slice(start, end)` is its number and its unit. */
export interface SecondAmount {
  readonly start: number;
  readonly end: number;
  readonly quantity: number;
  readonly quantityMax: number | null;
  /** The unit as written; null for a count, as in "(about 2 lemons)". */
  readonly unit: string | null;
}

const NUMBER_START = /(?<=^|[ (/+~])[\d¼-¾⅐-⅞]/g;

/**
 * Returns the amounts in `ingredient[field]` that grow with the recipe, in order: "(200 g)", "/7oz", "plus 1 tbsp".
 * The size of a can or of one piece is not among them.
 */
export function findSecondAmounts(ingredient: IngredientContent, field: 'name' | 'note'): SecondAmount[] {
  const text = ingredient[field] ?? '';
  const amounts: SecondAmount[] = [];
  if (findUnit(ingredient.unit ?? '')?.isContainer === true || /\b(?:each|into)\b/i.test(text)) return amounts;
  NUMBER_START.lastIndex = 0;
  for (let match = NUMBER_START.exec(text); match !== null; match = NUMBER_START.exec(text)) {
    const amount = readAmount(text, match.index);
    if (amount === null) continue;
    NUMBER_START.lastIndex = amount.end;
    const { quantity, quantityMax, unitMatch, end } = amount;
    if (unitMatch === null || (field === 'name' && ingredient.unit === null)) continue;
    amounts.push({ start: match.index, end, quantity, quantityMax, unit: text.slice(unitMatch.start, end) });
  }
  return amounts;
}
