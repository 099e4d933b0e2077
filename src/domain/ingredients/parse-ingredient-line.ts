import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';

import { formatNote } from './format-ingredient';
import { createUnparsedIngredient, type IngredientContent } from './ingredient';
import { splitLineAmount, splitTrailingUnit } from './line-amount';
import { splitNote } from './split-note';

/** Longer text cannot be an ingredient. The limit bounds the time that one line takes. */
const MAX_LINE_LENGTH = RECIPE_LIMITS.ingredientNameLength + RECIPE_LIMITS.ingredientNoteLength;

/** Latin-1 words with single spaces. Most lines match, and testing is four times as fast as cleaning. */
const CLEAN_LINE = /^[!-~¡-ÿ]+(?: [!-~¡-ÿ]+)*$/;

/**
 * Splits `line` into quantity, range, unit, name and note.
 *
 * Words keep their order, apart from the unit and its size. Only words that spell the amount are consumed, such as
 * "two", the "to" of a range and the "of" after a unit. Text that is not a valid amount stays in the name, which is
 * empty only for a blank line.
 */
export function parseIngredientLine(line: string): IngredientContent {
  const text = line.length <= MAX_LINE_LENGTH && CLEAN_LINE.test(line) ? line : cleanLine(line);
  if (text.length > MAX_LINE_LENGTH) return createUnparsedIngredient(text);

  const { quantity, quantityMax, unit, size, rest } = splitLineAmount(text);
  const { name, note } = splitNote(rest);
  const trailingUnit = quantity !== null && unit === null ? splitTrailingUnit(name) : null;
  return {
    quantity,
    quantityMax,
    unit: trailingUnit?.unit ?? unit,
    name: trailingUnit?.name ?? name,
    note: size === null ? note : size + formatNote(note),
  };
}
