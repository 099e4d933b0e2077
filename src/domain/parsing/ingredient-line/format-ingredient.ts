import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import type { DecimalMark } from '@domain/measures/format-quantity';

import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit, joinQuantityAndUnit } from '../tokens/unit-text';
import type { AmountMarks, IngredientContent } from './ingredient';
import { skipFruitParts } from './word-spans';

export interface IngredientParts {
  /** Quantity and unit, or an empty string when there is neither. */
  readonly amount: string;
  readonly name: string;
  /** Starts with its own separator, ", " or " ", and is empty when there is no note. */
  readonly note: string;
  /** A warning about the amount, such as "not scaled". */
  readonly mark?: string;
}

/** Returns `note` with the separator that joins it to the text before it. */
export function formatNote(note: string | null): string {
  if (note === null || note === '') return '';
  return /^[([]/.test(note) ? ` ${note}` : `, ${note}`;
}

export function joinNameAndNote(
  { name, note }: Pick<IngredientContent, 'name' | 'note'>,
  language: Language,
): TokenLine {
  return createTokenLine(name + formatNote(note), language);
}

/** Restores the "of" of "pinch of salt". Only a unit that is spelt like its key is known to be English. */
function formatStandaloneUnit(unitText: string, name: string): string {
  const unit = findUnit(unitText);
  const partitive = getLexicon('en').words.remarks.of;
  const takesPartitive = unit?.isStandalone && unitText.toLowerCase().endsWith(unit.key);
  return takesPartitive && !name.toLowerCase().startsWith(`${partitive} `) ? `${unitText} ${partitive}` : unitText;
}

function formatAmountAndName(
  ingredient: IngredientContent & AmountMarks,
  decimalMark?: DecimalMark,
): Pick<IngredientParts, 'amount' | 'name'> {
  const { quantity, quantityMax, unit, name, isScaled } = ingredient;
  if (quantity === null) return { amount: unit === null ? '' : formatStandaloneUnit(unit, name), name };

  const amount = joinQuantityAndUnit({ quantity, quantityMax, unit, isTyped: !isScaled }, decimalMark);
  if (unit !== null) return { amount: ingredient.isApproximate ? `${APPROXIMATION_SIGN} ${amount}` : amount, name };
  const line = createTokenLine(name);
  const fruitIndex = skipFruitParts(line);
  return fruitIndex === 0
    ? { amount, name }
    : { amount: `${line.getText(0, fruitIndex)} ${amount}`, name: line.getText(fruitIndex) };
}

/** Returns the parts of `ingredient` for display. Shown in order, with a space after `amount`, they read as a line. */
export function formatIngredientParts(
  ingredient: IngredientContent & AmountMarks,
  decimalMark?: DecimalMark,
): IngredientParts {
  const { amount, name } = formatAmountAndName(ingredient, decimalMark);
  return { amount, name, note: formatNote(ingredient.note), mark: ingredient.unscaledMark };
}

export function joinIngredientParts({ amount, name, note, mark }: IngredientParts): string {
  const text = amount === '' ? name + note : `${amount} ${name}${note}`;
  return mark === undefined ? text : `${text} (${mark})`;
}

/** Returns `ingredient` as one line that `parseIngredientLine` reads back. */
export function formatIngredientLine(ingredient: IngredientContent & AmountMarks, decimalMark?: DecimalMark): string {
  return joinIngredientParts(formatIngredientParts(ingredient, decimalMark));
}
