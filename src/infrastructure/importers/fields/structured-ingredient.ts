import compact from 'lodash/compact';

import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { cleanLine } from '@domain/text/clean-text';

/** An ingredient that another app holds in fields. A missing number is 0, and a missing text is empty. */
interface StructuredIngredient {
  readonly quantity: number;
  readonly quantityMax?: number;
  readonly unit: string;
  readonly name: string;
  readonly note?: string;
}

/** Returns a line of text if `ingredient` has no quantity, because apps keep an unparsed line in `name`. */
export function convertStructuredIngredient(ingredient: StructuredIngredient): string | IngredientContent {
  const { quantity, quantityMax = 0, unit, name, note = '' } = ingredient;
  const text = cleanLine(`${unit} ${compact([name, note]).join(', ')}`);
  assertTextSize(text);
  if (quantity <= 0 || text === '') return text;

  // `name` may also hold a note, or a unit that the app lacks. A number at its start must not extend the amount.
  const parsed = parseIngredientLine(`1 ${text}`);
  const fields = parsed.quantity === 1 && parsed.quantityMax === null ? parsed : { unit, name, note };
  return { ...fields, quantity, quantityMax: quantityMax > quantity ? quantityMax : null };
}
