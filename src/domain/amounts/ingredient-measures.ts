import { formatAmount, formatNote } from '@domain/ingredients/format-ingredient';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { hasNumeral } from '@domain/quantities/parse-number';
import type { TextSpan } from '@domain/text/scan-text';

import { getQuantityInUnit, type Measure } from './convert-measure';
import { findMeasureGroups, findMeasures } from './find-measures';
import type { WrittenMeasure } from './read-measure';

/** `span` refers to the result of `formatExactLine`. */
export interface Replacement {
  readonly span: TextSpan;
  readonly measure: Measure;
}

export function hasNumberInText({ name, note }: IngredientContent): boolean {
  return hasNumeral(name + (note ?? ''));
}

/** Returns the amount without the rounding of `formatAmount`, followed by a space, or "" if there is no quantity. */
function formatExactAmount({ quantity, quantityMax, unit }: IngredientContent): string {
  if (quantity === null) return '';
  // A count in digits would join the size that follows it, as in "2 1/2-pound steaks".
  if (unit === null) return 'x ';
  return `${quantity.toFixed(8)}${quantityMax === null ? '' : `-${quantityMax.toFixed(8)}`} ${unit} `;
}

/** Joins the fields of `ingredient`, because a sum, range or equivalent of the main amount continues in the name. */
export function formatExactLine(ingredient: IngredientContent): string {
  return formatExactAmount(ingredient) + ingredient.name + formatNote(ingredient.note);
}

/** Returns the sums in `ingredient`, and the ranges whose bounds each have a unit. */
export function findCompoundMeasures(ingredient: IngredientContent): WrittenMeasure[] {
  if (!hasNumberInText(ingredient)) return [];
  return findMeasures(formatExactLine(ingredient)).filter(
    ({ terms, hasUnitPerBound }) => terms !== undefined || hasUnitPerBound,
  );
}

/** Returns the part of the main amount that starts the name, in `ingredient.unit`: 0.75 for "1 lb 12 oz", else 0. */
export function getRemainderQuantity(ingredient: IngredientContent): number {
  const [measure] = findCompoundMeasures(ingredient);
  if (measure?.start !== 0 || measure.terms === undefined) return 0;
  const [first, remainder] = measure.terms;
  return getQuantityInUnit(remainder.quantity, remainder.unitDefinition, first.unitDefinition);
}

/** Puts a measure that directly follows the main amount in brackets, as in "1 (1.8 kg) chicken". */
function bracketLeadingMeasure(name: string): string {
  const bareName = name.replace(/^\/ ?/, '');
  const [group] = findMeasureGroups(bareName);
  return group?.start === 0 ? `(${bareName.slice(0, group.end)})${bareName.slice(group.end)}` : name;
}

/** Applies the `replacements` within `field`, which starts at `fieldStart` in the line that the spans refer to. */
function replaceInField(field: string, fieldStart: number, replacements: readonly Replacement[]): string {
  let text = '';
  let index = 0;
  for (const { span, measure } of replacements) {
    if (span.end <= fieldStart || span.start >= fieldStart + field.length) continue;
    // The "2 oz" of "1 lb 2 oz" starts the name, and the replaced main amount includes it.
    if (span.start >= fieldStart) text += field.slice(index, span.start - fieldStart) + formatAmount(measure);
    index = span.end - fieldStart;
  }
  return (text + field.slice(index)).trimStart();
}

/** Returns `ingredient` with `replacements`, which are in text order, applied to its main amount, name and note. */
export function replaceMeasures<T extends IngredientContent>(ingredient: T, replacements: readonly Replacement[]): T {
  const [firstReplacement] = replacements;
  if (firstReplacement === undefined) return ingredient;

  const nameStart = formatExactAmount(ingredient).length;
  const lineLength = formatExactLine(ingredient).length;
  const name = replaceInField(ingredient.name, nameStart, replacements);
  const note = ingredient.note && replaceInField(ingredient.note, lineLength - ingredient.note.length, replacements);
  const { quantity, quantityMax, unit } =
    firstReplacement.span.start < nameStart ? firstReplacement.measure : ingredient;
  const replaced = { ...ingredient, quantity, quantityMax, unit, name, note };
  if (quantity === null || getRemainderQuantity(replaced) > 0) return replaced;
  return { ...replaced, name: bracketLeadingMeasure(name) };
}
