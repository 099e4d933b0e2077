import { weighMeasure } from '@domain/foods/convert-food-measure';
import type { RecipeLocale } from '@domain/languages/detect-locale';
import { type Measure, scaleMeasure } from '@domain/measures/measure';
import { isWeightOrVolume, UNITS } from '@domain/measures/unit';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { type IngredientAmount, readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { hasUnit, type MeasureSpan } from '@domain/parsing/tokens/read-amount';

/** An addition within this many tokens of the main amount is part of it: "1 stick plus 2 tbsp butter". */
const MAX_LINK_LENGTH = 2;

/**
 * Returns the weight of `ingredient` in grams, or null if it is unknown. A written weight has priority over the size of
 * a pack, and that over the catalogue's figures. A range counts as its lower bound.
 */
export function getIngredientGrams(ingredient: IngredientContent, { language, region }: RecipeLocale): number | null {
  const { mainUnit, nameIndex, amounts, getProduct } = readIngredientSpans(ingredient, language);
  const listMeasures = (...roles: IngredientAmount['role'][]): MeasureSpan[] =>
    amounts.flatMap(({ role, spans }) => (roles.includes(role) ? spans.filter(hasUnit) : []));
  const findBestWeight = (measures: readonly Measure[]): number | undefined =>
    [...measures.filter(({ unit }) => unit.kind === 'mass'), ...measures]
      .map((measure) => weighMeasure(measure, getProduct(), region))
      .find((weight) => weight !== null)?.quantity;

  const { quantity } = ingredient;
  const totals = listMeasures('main', 'equivalent');
  const isCount = quantity !== null && !isWeightOrVolume(mainUnit);
  const sizes = isCount ? listMeasures('size').map((size) => scaleMeasure(size, quantity)) : [];
  const grams =
    findBestWeight(totals.filter(({ unit }) => isWeightOrVolume(unit))) ??
    findBestWeight(sizes.filter(({ unit }) => isWeightOrVolume(unit))) ??
    (isCount ? findBestWeight(ingredient.unit ? totals : [{ quantity, quantityMax: null, unit: UNITS.piece }]) : null);
  if (!grams || totals.some(({ unit }) => unit.kind === 'mass')) return grams ?? null;
  const additions = listMeasures('addition').filter(({ startIndex }) => startIndex <= nameIndex + MAX_LINK_LENGTH);
  return grams + (findBestWeight(additions) ?? 0);
}
