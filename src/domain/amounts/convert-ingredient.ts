import uniqBy from 'lodash/uniqBy';

import { formatAmount, formatNote } from '@domain/ingredients/format-ingredient';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { getShoppingName } from '@domain/ingredients/shopping-name';
import { readUnit } from '@domain/quantities/read-amount';

import { areEquivalent, convertMeasure, isInSystem, type Measure, type TargetSystem } from './convert-measure';
import { findMeasureGroups } from './find-measures';
import { resolveFluidOunces } from './fluid-ounces';
import { isEquipmentSize } from './measure-role';
import type { WrittenMeasure } from './read-measure';
import { getSentenceContext, type TextSpan } from './sentence-context';

interface Replacement {
  readonly span: TextSpan;
  readonly measure: Measure;
}

const DIGIT = /[\d¼-¾⅐-⅞]/;

/** Returns the amount without the rounding of `formatAmount`, followed by a space, or "" if there is no quantity. */
function formatExactAmount({ quantity, quantityMax, unit }: IngredientContent): string {
  if (quantity === null) return '';
  // A count in digits would join the size that follows it, as in "2 1/2-pound steaks".
  if (unit === null) return 'x ';
  return `${quantity.toFixed(8)}${quantityMax === null ? '' : `-${quantityMax.toFixed(8)}`} ${unit} `;
}

/** Returns the changes to one group of equivalent `measures`. The author's own equivalent beats a computed one. */
function convertGroup(measures: readonly WrittenMeasure[], system: TargetSystem): Replacement[] {
  const targetMeasures = measures.filter((measure) => isInSystem(measure, system));
  const conversions = measures.flatMap((span) => {
    const measure = convertMeasure(span, system);
    return measure === null ? [] : [{ span, measure }];
  });
  if (targetMeasures.length === 0) return uniqBy(conversions, ({ measure }) => measure.unitDefinition.dimension);

  const mainConversion = conversions.find(({ span }) => span.start === 0);
  if (mainConversion === undefined) return [];
  const mainMeasure = mainConversion.span;
  const { dimension } = mainMeasure.unitDefinition;
  const equivalent = targetMeasures.find(({ unitDefinition }) => unitDefinition.dimension === dimension);
  if (equivalent === undefined) return [mainConversion];
  // A pair that disagrees, such as "20 g/2 oz", stays as written.
  if (!areEquivalent(equivalent, mainMeasure)) return [];
  return [
    { span: mainMeasure, measure: equivalent },
    { span: equivalent, measure: mainMeasure },
  ];
}

/** Applies the `replacements` within `field`, which starts at `fieldStart` in the line that the spans refer to. */
function applyReplacements(field: string, fieldStart: number, replacements: readonly Replacement[]): string {
  let text = '';
  let index = 0;
  for (const { span, measure } of replacements) {
    if (span.end <= fieldStart || span.start >= fieldStart + field.length) continue;
    // The "2 oz" of "1 lb 2 oz" starts the name, and the converted main amount includes it.
    if (span.start >= fieldStart) text += field.slice(index, span.start - fieldStart) + formatAmount(measure);
    index = span.end - fieldStart;
  }
  return (text + field.slice(index)).trimStart();
}

/** Puts a measure that directly follows the main amount in brackets, as in "1 (1.8 kg) chicken". */
function bracketLeadingMeasure(name: string): string {
  const bareName = name.replace(/^\/ ?/, '');
  const [group] = findMeasureGroups(bareName);
  return group?.start === 0 ? `(${bareName.slice(0, group.end)})${bareName.slice(group.end)}` : name;
}

/** Returns `note` with the modifier of `unit`, such as the "packed" of "packed cup", which a converted unit lacks. */
function addUnitModifier(note: string | null, unit: string): string | null {
  const modifier = unit.slice(0, readUnit(unit, 0)?.spellingStart ?? 0).trim();
  return modifier === '' ? note : modifier + formatNote(note);
}

/** Returns `ingredient` with its amount, and the weights and volumes in its name and note, in `system`. */
export function convertIngredient<T extends IngredientContent>(ingredient: T, system: TargetSystem): T {
  const isCount = !readUnit(ingredient.unit ?? '', 0)?.unit.dimension;
  if (isCount && !DIGIT.test(ingredient.name + (ingredient.note ?? ''))) return ingredient;

  // The fields are read as one line, because a sum or an equivalent of the main amount continues in the next field.
  const amountText = formatExactAmount(ingredient);
  const line = amountText + ingredient.name + formatNote(ingredient.note);
  const productName = /oz|ounce/i.test(line) ? getShoppingName(ingredient) : '';
  const replacements = findMeasureGroups(line)
    .filter((group) => group.start === 0 || !isEquipmentSize(getSentenceContext(line, group)))
    .flatMap(({ measures }) => convertGroup(resolveFluidOunces(measures, productName), system));
  const [firstReplacement] = replacements;
  if (firstReplacement === undefined) return ingredient;

  const convertedName = applyReplacements(ingredient.name, amountText.length, replacements);
  const name = amountText === '' ? convertedName : bracketLeadingMeasure(convertedName);
  const note =
    ingredient.note && applyReplacements(ingredient.note, line.length - ingredient.note.length, replacements);
  if (firstReplacement.span.start >= amountText.length) return { ...ingredient, name, note };

  const { quantity, quantityMax, unit } = firstReplacement.measure;
  return { ...ingredient, quantity, quantityMax, unit, name, note: addUnitModifier(note, ingredient.unit ?? '') };
}
