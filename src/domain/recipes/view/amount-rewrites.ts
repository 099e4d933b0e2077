import { convertFoodMeasure, isConvertible } from '@domain/foods/convert-food-measure';
import { isInSystem } from '@domain/measures/convert-measure';
import { areEquivalent, type QuantityBounds, scaleMeasure, scaleRange } from '@domain/measures/measure';
import { normalizeSum } from '@domain/measures/normalize-sum';
import { getRegionalUnit, isWeightOrVolume } from '@domain/measures/unit';
import { type IngredientAmount, isScalable } from '@domain/parsing/ingredient-line/ingredient-spans';
import { type AmountSpan, getUnitText, hasUnit, type MeasureSpan } from '@domain/parsing/tokens/read-amount';
import type { TokenLine } from '@domain/parsing/tokens/token-line';
import { formatWrittenAmount } from '@domain/parsing/tokens/unit-text';

import type { RecipeView } from './recipe-view';

/** An amount as it is shown. */
export interface ShownAmount extends QuantityBounds {
  readonly unit: string | null;
  /** The rest of a sum, with the text that joins it to the first term, such as " plus ". */
  readonly remainder?: ShownAmount & { readonly separator: string };
  /** Set if the amount rests on a density: the written amount that it stands for. */
  readonly estimateOf?: ShownAmount;
  /** The words before a converted unit, such as "scant", which the new unit lacks. */
  readonly droppedModifier?: string;
}

export interface AmountRewrite {
  readonly span: AmountSpan;
  readonly amount: ShownAmount;
}

/** Returns " 4 oz" or " plus 2 tbsp", or an empty string for an amount that is no sum. */
export function formatRemainder(line: TokenLine, { remainder }: ShownAmount, view: RecipeView): string {
  return remainder === undefined ? '' : remainder.separator + formatShownAmount(line, remainder, view);
}

export function formatShownAmount(line: TokenLine, amount: ShownAmount, view: RecipeView): string {
  return formatWrittenAmount(amount, view.decimalMark, line.lexicon) + formatRemainder(line, amount, view);
}

export function scaleSpan(line: TokenLine, span: AmountSpan, scaleFactor: number): ShownAmount {
  if (span.terms === null) return { ...scaleRange(span, scaleFactor), unit: getUnitText(line, span) };

  const [firstTerm, secondTerm] = span.terms;
  const separator = line.text.slice(firstTerm.end, secondTerm.start);
  const [first, second] = [scaleSpan(line, firstTerm, scaleFactor), scaleSpan(line, secondTerm, scaleFactor)];
  // Volumes keep their terms, because the size of a pint or a cup depends on the author's country.
  if (firstTerm.unit.kind === 'volume') return { ...first, remainder: { ...second, separator } };
  const [quantity, rest] = normalizeSum(scaleMeasure(firstTerm, scaleFactor), scaleMeasure(secondTerm, scaleFactor));
  const remainder = { quantity: rest, quantityMax: null, unit: getUnitText(line, secondTerm), separator };
  return quantity === 0 ? remainder : { ...first, quantity, ...(rest > 0 && { remainder }) };
}

/**
 * Returns the form of `amount` in the view's units, with the span that it comes from. The author's own figure has priority over
 * a computed one, and an exact conversion over an estimate. In metric, any weight has priority over a volume.
 */
export function findTargetForm(
  line: TokenLine,
  { spans, getProduct }: Pick<IngredientAmount, 'spans' | 'getProduct'>,
  { scaleFactor, unitSystem: system, region }: RecipeView,
): (AmountRewrite & { readonly span: MeasureSpan; readonly isWritten: boolean }) | null {
  if (system === 'asWritten') return null;
  const measures = spans.filter(hasUnit);
  const writtenForms = measures.filter(
    ({ unit }) => isWeightOrVolume(unit) && isInSystem(getRegionalUnit(unit, region), system),
  );
  const conversions = measures.flatMap((span) => {
    if (!isConvertible(span.unit, system, region)) return [];
    const conversion = convertFoodMeasure(scaleMeasure(span, scaleFactor), getProduct(), system, region);
    return conversion === null ? [] : [{ span, ...conversion }];
  });
  const conversion = conversions.find(({ isApproximate }) => !isApproximate) ?? conversions[0];
  // The ounces of "19 oz/540 ml" are fluid ounces.
  const isFluidOunces = conversion?.span.unit.key === 'oz' && spans.length === 2;
  const isWeight = conversion?.measure.unit.kind === 'mass' && !isFluidOunces;
  const needsWeight = system === 'metric' && isWeight && writtenForms[0] !== spans[0];
  const written = needsWeight ? writtenForms.find(({ unit }) => unit.kind === 'mass') : writtenForms[0];
  if (written !== undefined) return { span: written, amount: scaleSpan(line, written, scaleFactor), isWritten: true };
  if (conversion === undefined) return null;

  const { span, measure, isApproximate } = conversion;
  const origin = isApproximate
    ? { estimateOf: scaleSpan(line, span, scaleFactor) }
    : { droppedModifier: span.unitMatch.modifiers };
  return { span, amount: { ...measure, unit: measure.unit.key, ...origin }, isWritten: false };
}

/** A spoon, a length or a count stays first, and so does the first of a pair that disagrees, such as "20 g/2 oz". */
function canSwap(first: AmountSpan, other: MeasureSpan): boolean {
  if (!hasUnit(first) || first === other || (first.unit.system === null && first.unit.key !== 'stick')) return false;
  return first.unit.kind === other.unit.kind ? areEquivalent(first, other) : first.unit.kind !== 'length';
}

/** Returns the changes to `amount` under `view`. Scaling precedes conversion, so that it does not multiply the rounding. */
export function listAmountRewrites(line: TokenLine, amount: IngredientAmount, view: RecipeView): AmountRewrite[] {
  const { role, spans } = amount;
  if (role === 'fixed' || role === 'unknown') return [];
  const scaleFactor = isScalable(role) ? view.scaleFactor : 1;
  // A pack that is sold by weight stays a weight for every food.
  const isPackWeight = role === 'size' && view.unitSystem === 'us';
  const getProduct = isPackWeight ? (): null => null : amount.getProduct;
  const target = findTargetForm(line, { spans, getProduct }, { ...view, scaleFactor });
  const isSwapped = target !== null && role === 'main' && canSwap(spans[0], target.span);

  const rewriteSpan = (span: AmountSpan): AmountRewrite | null => {
    if (isSwapped && span === spans[0]) return { span, amount: target.amount };
    if (isSwapped && span === target.span) return { span, amount: scaleSpan(line, spans[0], scaleFactor) };
    if (span === target?.span && !target.isWritten) return { span, amount: target.amount };
    return scaleFactor === 1 ? null : { span, amount: scaleSpan(line, span, scaleFactor) };
  };
  return spans.map(rewriteSpan).filter((rewrite) => rewrite !== null);
}
