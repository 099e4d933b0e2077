import { weighMeasure } from '@domain/foods/convert-food-measure';
import type { RecipeLocale } from '@domain/languages/detect-locale';
import type { Measure } from '@domain/measures/measure';
import { isWeightOrVolume, UNITS } from '@domain/measures/unit';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { type IngredientAmount, readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { hasUnit } from '@domain/parsing/tokens/read-amount';

/**
 * Returns the weight of `ingredient` in grams, or null if it is unknown. A written weight has priority over the size of
 * a pack, and that over the catalogue's figures. A range counts as its lower bound.
 */
export function getIngredientGrams(ingredient: IngredientContent, { language, region }: RecipeLocale): number | null {
  const { mainUnit, amounts, getProduct } = readIngredientSpans(ingredient, language);
  const listMeasures = (...roles: IngredientAmount['role'][]): Measure[] =>
    amounts.flatMap(({ role, spans }) => (roles.includes(role) ? spans.filter(hasUnit) : []));
  const findBestWeight = (measures: readonly Measure[]): number | null => {
    const weights = [...measures.filter(({ unit }) => unit.kind === 'mass'), ...measures].map((measure) =>
      weighMeasure(measure, getProduct(), region),
    );
    return weights.find((weight) => weight !== null)?.quantity ?? null;
  };

  const totals = listMeasures('main', 'equivalent');
  const measuredGrams = findBestWeight(totals.filter(({ unit }) => isWeightOrVolume(unit)));
  if (measuredGrams !== null || ingredient.quantity === null || isWeightOrVolume(mainUnit)) return measuredGrams;
  const pieceGrams = findBestWeight(listMeasures('size').filter(({ unit }) => isWeightOrVolume(unit)));
  if (pieceGrams !== null) return ingredient.quantity * pieceGrams;
  return findBestWeight(
    ingredient.unit === null ? [{ quantity: ingredient.quantity, quantityMax: null, unit: UNITS.piece }] : totals,
  );
}
