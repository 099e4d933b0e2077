import uniqBy from 'lodash/uniqBy';

import { formatNote } from '@domain/ingredients/format-ingredient';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { getShoppingName } from '@domain/ingredients/shopping-name';
import { readUnit } from '@domain/quantities/read-amount';

import { areEquivalent, convertMeasure, isInSystem, type TargetSystem } from './convert-measure';
import { findMeasureGroups } from './find-measures';
import { resolveFluidOunces } from './fluid-ounces';
import { formatExactLine, hasNumberInText, type Replacement, replaceMeasures } from './ingredient-measures';
import { isEquipmentSize } from './measure-role';
import type { WrittenMeasure } from './read-measure';
import { getSentenceContext } from './sentence-context';

/** Returns the changes to one group of equivalent `measures`. A written equivalent has priority over a computed one. */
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

/** Returns `note` with the modifier of `unit`, such as the "packed" of "packed cup", which a converted unit lacks. */
function addUnitModifier(note: string | null, unit: string): string | null {
  const modifier = unit.slice(0, readUnit(unit, 0)?.spellingStart ?? 0).trim();
  return modifier === '' ? note : modifier + formatNote(note);
}

/** Returns `ingredient` with its amount, and the weights and volumes in its name and note, in `system`. */
export function convertIngredient<T extends IngredientContent>(ingredient: T, system: TargetSystem): T {
  const isCount = !readUnit(ingredient.unit ?? '', 0)?.unit.dimension;
  if (isCount && !hasNumberInText(ingredient)) return ingredient;

  const line = formatExactLine(ingredient);
  // Only ounces depend on the product, whose name is slow to extract.
  const productName = /oz|ounce/i.test(line) ? getShoppingName(ingredient) : '';
  const replacements = findMeasureGroups(line)
    .filter((group) => group.start === 0 || !isEquipmentSize(getSentenceContext(line, group)))
    .flatMap(({ measures }) => convertGroup(resolveFluidOunces(measures, productName), system));
  const converted = replaceMeasures(ingredient, replacements);
  if (converted.unit === ingredient.unit) return converted;
  return { ...converted, note: addUnitModifier(converted.note, ingredient.unit ?? '') };
}
