import lowerFirst from 'lodash/lowerFirst';

import type { Language } from '@domain/languages/language';

import { joinNameAndNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { readBareUnit } from './leading-amount';
import { parseIngredientLine } from './parse-ingredient-line';
import { readCountUnit } from '../tokens/read-unit';
import { createTokenLine } from '../tokens/token-line';

/** Gives "can of beans" the quantity 1, and "a couple of carrots" the quantity 2. Returns other ingredients unchanged. */
export function addImpliedCount(ingredient: IngredientContent, language: Language): IngredientContent {
  const { quantity, unit } = ingredient;
  if (quantity !== null) return ingredient;
  const line = unit ? createTokenLine(unit, language) : joinNameAndNote(ingredient, language);
  if (line.hasAt(0, 'pairWords')) return parseIngredientLine(`2 ${line.getText(line.skip(0, 'pairWords'))}`, language);

  const match = unit ? readCountUnit(line, 0) : readBareUnit(line);
  if (match === null || match.spelling.isPlural) return ingredient;
  const text = line.lexicon.words.capitalisesNouns && match.spellingIndex === 0 ? line.text : lowerFirst(line.text);
  const counted = unit ? { ...ingredient, quantity: 1, unit: text } : parseIngredientLine(`1 ${text}`, language);
  return counted.unit === null ? ingredient : counted;
}
