import type { Language } from '@domain/languages/language';
import { isCountUnit, isWeightOrVolume } from '@domain/measures/unit';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { skipMeasures } from '@domain/parsing/ingredient-line/sizes';
import { readAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';

import { createSizedUnit, splitUnit } from '../shopping-amount';
import { SHOPPING_LIMITS } from '../shopping-limits';

/**
 * Moves the size of one pack or piece into the unit, because it decides what to buy and which amounts can be summed.
 * It starts the name of a bare count ("x 150 g steaks"), and otherwise the note ("(400 g), drained").
 */
export function moveSizeToUnit(ingredient: IngredientContent, language: Language): IngredientContent {
  if (ingredient.quantity === null || !isCountUnit(splitUnit(ingredient.unit).knownUnit)) return ingredient;
  const field = ingredient.unit === null ? 'name' : 'note';
  const line = createTokenLine(ingredient[field] ?? '', language);
  const startIndex = line.skip(line.skipMultiplicationSign(0), '(');
  if (!isWeightOrVolume(readAmount(line, startIndex)?.unit)) return ingredient;
  const endIndex = skipMeasures(line, startIndex);
  const closeIndex = line.getKey(endIndex) === line.lexicon.words.remarks.each ? endIndex + 1 : endIndex;
  if (endIndex === startIndex || line.hasBefore(startIndex, '(') !== line.hasAt(closeIndex, ')')) return ingredient;
  // In "2 tbsp liquid reserved" the amount belongs to the words after it.
  if (field === 'note' && line.isWord(closeIndex)) return ingredient;
  if (!readIngredientSpans(ingredient, language).amounts.some(({ role }) => role === 'size')) return ingredient;

  const unit = createSizedUnit(line.getText(startIndex, endIndex), ingredient.unit);
  const sizedIngredient = { ...ingredient, unit, [field]: line.getText(line.skip(closeIndex, ')', ',')) };
  return sizedIngredient.name === '' || unit.length > SHOPPING_LIMITS.unitLength ? ingredient : sizedIngredient;
}
