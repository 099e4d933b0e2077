import { isCountUnit } from '@domain/measures/unit';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { findLengthEnd, findMeasuresEnd } from '@domain/parsing/ingredient-line/text-queries';
import { skipPattern } from '@domain/text/scan-text';

import { createSizedUnit, splitUnit } from '../shopping-amount';
import { SHOPPING_LIMITS } from '../shopping-limits';

interface SizeParts {
  readonly size: string;
  readonly rest: string;
}

const SIZE_START = /(?:[x×] ?)?\(?/iy;
const SIZE_END = /(?: each)?\)?(?:,? |$)/iy;
/** In a note, a size stands apart. In "2 tbsp liquid reserved" the amount belongs to the words after it. */
const SIZE_NOTE = /^(?:\(|[\d.,]+ ?[a-z]+(?: each)?,)/i;

/** Splits "(400 g), drained" and "x 400 g beans" after the weight or volume. Returns null for other text. */
function splitSize(text: string): SizeParts | null {
  const sizeStart = skipPattern(SIZE_START, text, 0);
  const sizeEnd = sizeStart + findMeasuresEnd(text.slice(sizeStart));
  const restStart = skipPattern(SIZE_END, text, sizeEnd);
  const consumedText = text.slice(0, restStart);
  if (sizeEnd === sizeStart || findLengthEnd(text.slice(sizeStart)) > 0) return null;
  if (consumedText.includes('(') !== consumedText.includes(')')) return null;
  return { size: text.slice(sizeStart, sizeEnd), rest: text.slice(restStart) };
}

/** Returns false for the total weights in "8 (3 pounds) peaches" and "2 sticks butter (225 g)". */
function isSizeOfEach(ingredient: IngredientContent, { size, rest }: SizeParts): boolean {
  const { unit, name, note } = ingredient;
  if (unit === null && !name.startsWith('(')) return true;
  if (unit === null ? size.endsWith('s') : rest !== '' && !SIZE_NOTE.test(note ?? '')) return false;
  return readIngredientSpans(ingredient, 'en').amounts.some(({ role }) => role === 'size');
}

/** Moves the size of one pack or piece into the unit, because it decides what to buy and which amounts can be summed. */
export function moveSizeToUnit(ingredient: IngredientContent): IngredientContent {
  const field = ingredient.unit === null ? 'name' : 'note';
  const isCounted = ingredient.quantity !== null && isCountUnit(splitUnit(ingredient.unit).knownUnit);
  const parts = isCounted ? splitSize(ingredient[field] ?? '') : null;
  if (parts === null || !isSizeOfEach(ingredient, parts)) return ingredient;

  const unit = createSizedUnit(parts.size, ingredient.unit);
  const sizedIngredient = { ...ingredient, unit, [field]: parts.rest };
  return sizedIngredient.name === '' || unit.length > SHOPPING_LIMITS.unitLength ? ingredient : sizedIngredient;
}
