import lowerFirst from 'lodash/lowerFirst';

import type { Language } from '@domain/languages/language';
import type { UnitKey } from '@domain/measures/unit';

import { formatIngredientLine } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { parseIngredientLine } from './parse-ingredient-line';
import { readCountUnit } from '../tokens/read-unit';
import { createTokenLine } from '../tokens/token-line';

/** Without a number, these units mean "to taste". */
const SEASONING_UNIT_KEYS = new Set<UnitKey>(['dash', 'drizzle', 'drop', 'glug', 'pinch', 'splash', 'squeeze']);

/** Gives "can of beans" the quantity 1, and "a couple of carrots" the quantity 2. Returns other ingredients unchanged. */
export function addImpliedCount(ingredient: IngredientContent, language: Language): IngredientContent {
  if (ingredient.quantity !== null) return ingredient;
  const line = createTokenLine(formatIngredientLine(ingredient), language);
  if (line.hasAt(0, 'pairWords')) return parseIngredientLine(`2 ${line.getText(line.skip(0, 'pairWords'))}`, language);

  const match = readCountUnit(line, 0);
  if (match === null || match.spelling.isPlural || SEASONING_UNIT_KEYS.has(match.unit.key)) return ingredient;
  // The "St." of "St. Agur" is no piece.
  const isUnit = ingredient.unit !== null && !ingredient.unit.endsWith('.');
  if (!isUnit && !line.hasAt(match.endIndex, 'partitives')) return ingredient;
  // Only a German noun keeps its capital letter after a number.
  const text = language === 'de' && match.spellingIndex === 0 ? line.text : lowerFirst(line.text);
  const counted = parseIngredientLine(`1 ${text}`, language);
  return counted.quantity === null ? ingredient : counted;
}
