import type { Language } from '@domain/languages/language';
import { cleanLine } from '@domain/text/clean-text';

import { formatNote } from './format-ingredient';
import { createUnparsedIngredient, type IngredientContent, MAX_INGREDIENT_LINE_LENGTH } from './ingredient';
import { splitLineAmount } from './line-amount';
import { splitNote } from './split-note';
import { splitTrailingUnit } from './trailing-amount';
import { createTokenLine } from '../tokens/token-line';

/**
 * Splits `line` into quantity, range, unit, name and note. Without `language`, it is detected from `line`.
 *
 * Words keep their order, apart from the unit, its size and a label. Only words that spell the amount are consumed,
 * such as "two", the "to" of a range and the "of" after a unit. Text that is not a valid amount stays in the name,
 * which is empty only for a blank line.
 */
export function parseIngredientLine(line: string, language?: Language): IngredientContent {
  const text = cleanLine(line);
  if (text.length > MAX_INGREDIENT_LINE_LENGTH) return createUnparsedIngredient(text);

  const { quantity, quantityMax, unit, rest, namePrefix, notePrefix } = splitLineAmount(
    createTokenLine(text, language),
  );
  const { name, note } = splitNote(rest);
  const trailingUnit = quantity !== null && unit === null ? splitTrailingUnit(name) : null;
  const nameText = trailingUnit?.name ?? name.getText();
  return {
    quantity,
    quantityMax,
    unit: trailingUnit?.unit ?? unit,
    name: namePrefix === undefined ? nameText : `${namePrefix} ${nameText}`,
    note: notePrefix === undefined ? note : notePrefix + formatNote(note),
  };
}
