import { formatQuantityRange } from '@domain/quantities/format-quantity';
import { scaleRange } from '@domain/quantities/scale-range';
import { inflectUnit } from '@domain/quantities/units';
import { skipPattern } from '@domain/text/scan-text';

import { inflectName } from './inflect-name';
import type { IngredientContent } from './ingredient';
import { findSecondAmounts } from './second-amounts';

const COUNTED_NAME = /(?: [a-z-]+)+/iy;

function scaleSecondAmounts(ingredient: IngredientContent, field: 'name' | 'note', scaleFactor: number): string {
  const text = ingredient[field] ?? '';
  let scaledText = '';
  let index = 0;
  for (const amount of findSecondAmounts(ingredient, field)) {
    const { quantity, quantityMax } = scaleRange(amount, scaleFactor);
    scaledText += text.slice(index, amount.start) + formatQuantityRange({ quantity, quantityMax });
    if (amount.unit === null) {
      index = skipPattern(COUNTED_NAME, text, amount.end);
      scaledText += inflectName(text.slice(amount.end, index), quantityMax ?? quantity);
    } else {
      index = amount.end;
      scaledText += ` ${inflectUnit(amount.unit, quantityMax ?? quantity)}`;
    }
  }
  return scaledText + text.slice(index);
}

/**
 * Returns `ingredient` with its quantity, its range and the second amounts in its name and note multiplied by
 * `scaleFactor`. The size of a can or of one piece stays, and so does an ingredient without a quantity.
 */
export function scaleIngredient<T extends IngredientContent>(ingredient: T, scaleFactor: number): T {
  if (scaleFactor === 1 || ingredient.quantity === null) return ingredient;
  const range = { quantity: ingredient.quantity, quantityMax: ingredient.quantityMax };
  const { quantity, quantityMax } = scaleRange(range, scaleFactor);
  const name = scaleSecondAmounts(ingredient, 'name', scaleFactor);
  return {
    ...ingredient,
    quantity,
    quantityMax,
    name: ingredient.unit === null ? inflectName(name, quantityMax ?? quantity) : name,
    note: ingredient.note === null ? null : scaleSecondAmounts(ingredient, 'note', scaleFactor),
  };
}
