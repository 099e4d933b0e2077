import type { IngredientContent } from '@domain/ingredients/ingredient';
import { findSecondAmounts } from '@domain/ingredients/second-amounts';
import { readUnit } from '@domain/quantities/read-amount';
import { skipLength, skipMeasures, skipSizePrefix } from '@domain/quantities/skip-measures';
import { skipPattern } from '@domain/text/scan-text';

import { createSizedUnit } from './shopping-amount';
import { SHOPPING_LIMITS } from './shopping-limits';

interface SizeParts {
  readonly size: string;
  readonly rest: string;
}

const SIZE_END = /(?: each)?\)?(?:,? |$)/iy;
/** In a note, a size stands apart. In "2 tbsp liquid reserved" the amount belongs to the words after it. */
const SIZE_NOTE = /^(?:\(|[\d.,]+ ?[a-z]+(?: each)?,)/i;

/** Splits "(400 g), drained" and "x 400 g beans" after the weight or volume. Returns null for other text. */
function splitSize(text: string): SizeParts | null {
  const sizeStart = skipSizePrefix(text);
  const sizeEnd = skipMeasures(text, sizeStart);
  const restStart = skipPattern(SIZE_END, text, sizeEnd);
  const consumedText = text.slice(0, restStart);
  if (sizeEnd === sizeStart || skipLength(text, sizeStart) > sizeStart) return null;
  if (consumedText.includes('(') !== consumedText.includes(')')) return null;
  return { size: text.slice(sizeStart, sizeEnd), rest: text.slice(restStart) };
}

/** Returns false for the total weights in "8 (3 pounds) peaches" and "2 sticks butter (225 g)". */
function isSizeOfEach(ingredient: IngredientContent, { size, rest }: SizeParts): boolean {
  const { unit, name, note } = ingredient;
  if (unit === null) return !(name.startsWith('(') && size.endsWith('s'));
  if (readUnit(unit, 0)?.unit.dimension !== null || (rest !== '' && !SIZE_NOTE.test(note ?? ''))) return false;
  return findSecondAmounts(ingredient, 'note').every(({ start }) => start >= size.length);
}

/** Moves the size of one pack or piece into the unit, because it decides what to buy and which amounts can be summed. */
export function moveSizeToUnit(ingredient: IngredientContent): IngredientContent {
  const field = ingredient.unit === null ? 'name' : 'note';
  const parts = ingredient.quantity === null ? null : splitSize(ingredient[field] ?? '');
  if (parts === null || !isSizeOfEach(ingredient, parts)) return ingredient;

  const unit = createSizedUnit(parts.size, ingredient.unit);
  const sizedIngredient = { ...ingredient, unit, [field]: parts.rest };
  return sizedIngredient.name === '' || unit.length > SHOPPING_LIMITS.unitLength ? ingredient : sizedIngredient;
}
