import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import type { DecimalMark } from '@domain/measures/format-quantity';

import type { AmountMarks, IngredientContent } from './ingredient';
import { skipMeasures } from './sizes';
import { matchesInAnyLanguage } from './text-queries';
import { skipFruitParts } from './word-spans';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit, joinQuantityAndUnit } from '../tokens/unit-text';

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

/** Splits "(about) plums", which `parseIngredientLine` makes of "about 6 plums". The first is empty for other names. */
function splitApproximation(name: string): [approximation: string, rest: string] {
  const [brackets = '', words = ''] = /^\(([^()\d]+)\) /.exec(name) ?? [];
  return matchesInAnyLanguage(words, 'approximations', '.') ? [words, name.slice(brackets.length)] : ['', name];
}

function formatAmountAndName(
  ingredient: IngredientContent & AmountMarks,
  decimalMark?: DecimalMark,
): Pick<IngredientParts, 'amount' | 'name'> {
  const { quantity, quantityMax, unit, isScaled, isApproximate } = ingredient;
  if (quantity === null)
    return { amount: unit === null ? '' : formatStandaloneUnit(unit, ingredient.name), name: ingredient.name };
  const [approximation, name] = isApproximate
    ? [APPROXIMATION_SIGN, ingredient.name]
    : splitApproximation(ingredient.name);
  const exactAmount = joinQuantityAndUnit({ quantity, quantityMax, unit, isTyped: !isScaled }, decimalMark);
  const amount = `${approximation} ${exactAmount}`.trimStart();
  if (unit !== null) return { amount, name };

  const line = createTokenLine(name);
  const fruitIndex = skipFruitParts(line);
  if (fruitIndex > 0 && !line.isAttached(fruitIndex))
    return { amount: `${line.getText(0, fruitIndex)} ${amount}`, name: line.getText(fruitIndex) };
  // The sign keeps a new count apart from a size: "1½ × 3 kg hens".
  return { amount: isScaled && line.isNumber(0) && skipMeasures(line, 0) > 0 ? `${amount} ×` : amount, name };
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
