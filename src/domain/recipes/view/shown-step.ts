import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import { CUP_VARIANTS, type Product } from '@domain/foods/food';
import { parseFood } from '@domain/foods/parse-food';
import { convertDegrees } from '@domain/measures/temperature';
import { FIT_RANKS } from '@domain/parsing/step-ingredients/product-fit';
import type { StepAmountSpan } from '@domain/parsing/step-text/find-amounts';
import type { TemperatureSpan } from '@domain/parsing/step-text/find-temperatures';
import { MAX_CONTEXT_TOKEN_COUNT } from '@domain/parsing/step-text/span-context';

import type { RecipeContent, StepContent } from '../recipe-content';
import { findTargetForm, formatShownAmount, scaleSpan } from './amount-rewrites';
import { readRecipeStep, type RecipeStep } from './recipe-steps';
import type { RecipeView } from './recipe-view';

export interface StepTextSegment {
  readonly text: string;
  /** True for text that the view adds, such as " (200 g)". */
  readonly isAnnotation: boolean;
}

/** Text to show in brackets at the offset `end`. It is empty where the step already says what the view asks for. */
interface Annotation {
  readonly end: number;
  readonly text: string;
}

/** The product of a liquid that the catalogue lacks, so that "reduce to 1 cup" converts as a volume. */
const UNNAMED_LIQUID: Product = { food: parseFood('mixture', 'other', 'liquid'), state: null, qualifiers: [] };

/** Returns whether the last food or mixture before `endIndex` is a liquid. "Mixture" alone may be either. */
function followsLiquid({ line, foods }: RecipeStep, endIndex: number): boolean {
  const span = foods.findLast(({ food, startIndex }) => food !== null && startIndex < endIndex);
  for (let index = endIndex - 1; index >= endIndex - MAX_CONTEXT_TOKEN_COUNT; index--) {
    if (line.hasAt(index, 'liquidWords', 'pouringWords')) return true;
    if (index === span?.startIndex) return span.food?.isLiquid === true;
    if (line.hasAt(index, 'allMixtureWords') && !line.hasAt(index, 'genericWords')) return false;
  }
  return false;
}

/** "1 cup of the sugar" weighs what the listed packed brown sugar does, unless the step says "sifted" or the like. */
function findMeasuredProduct(step: RecipeStep, span: StepAmountSpan): Product | null {
  const { food, phrase } = span;
  if (food === null)
    return span.amounts[0].unit?.kind === 'volume' && followsLiquid(step, phrase.endIndex) ? UNNAMED_LIQUID : null;
  const writtenProduct = step.line.findFood(Math.min(phrase.startIndex, food.startIndex), food.endIndex);
  if (writtenProduct?.qualifiers.some(({ key }) => CUP_VARIANTS.some((variant) => variant === key)))
    return writtenProduct;
  const fit = step.foods.find((other) => other === food)?.listFits(span)[0];
  return fit === undefined || fit.rank >= FIT_RANKS.relatedFood ? writtenProduct : fit.product.match;
}

function formatAmountAnnotation(step: RecipeStep, span: StepAmountSpan, view: RecipeView): string {
  const scaleFactor = span.isTotal ? view.scaleFactor : 1;
  const amount = { spans: span.amounts, getProduct: () => findMeasuredProduct(step, span) };
  const target = findTargetForm(step.line, amount, { ...view, scaleFactor });
  if (scaleFactor === 1 && (target === null || target.isWritten)) return '';

  const forms = target === null ? span.amounts.map((form) => scaleSpan(step.line, form, scaleFactor)) : [target.amount];
  const text = forms.map((form) => formatShownAmount(step.line, form, view)).join(' / ');
  return target?.amount.estimateOf === undefined ? text : `${APPROXIMATION_SIGN} ${text}`;
}

function formatTemperatureAnnotation(temperature: TemperatureSpan, { unitSystem }: RecipeView): string {
  const { degrees, scale, role, isRestated, isMark } = temperature;
  const targetScale = unitSystem === 'metric' ? 'C' : 'F';
  if (unitSystem === 'asWritten' || (scale === targetScale && !isMark) || isRestated) return '';
  const values = scale === targetScale ? degrees : new Set(degrees.map((value) => convertDegrees(value, scale, role)));
  const text = `${[...values].join('–')}°${targetScale}`;
  return isMark ? `${APPROXIMATION_SIGN} ${text}` : text;
}

/** The annotation of "un demi-citron" follows the whole word. */
function findAnnotationOffset({ line }: RecipeStep, { end, endIndex, food }: StepAmountSpan): number {
  return line.isJoiningHyphen(endIndex) && food?.startIndex === endIndex + 1 ? food.end : end;
}

function listAnnotations(step: RecipeStep, view: RecipeView): Annotation[] {
  return [
    ...step.amounts.map((span) => ({
      end: findAnnotationOffset(step, span),
      text: formatAmountAnnotation(step, span, view),
    })),
    ...step.temperatures.map((span) => ({ end: span.end, text: formatTemperatureAnnotation(span, view) })),
  ]
    .filter(({ text }) => text !== '')
    .sort((first, second) => first.end - second.end);
}

/**
 * Splits the text of `step` after each amount and temperature that `view` changes, and inserts the changed value there.
 * The segments that are not annotations concatenate to `step.text`.
 */
export function getStepTextSegments(recipe: RecipeContent, step: StepContent, view: RecipeView): StepTextSegment[] {
  const { text } = step;
  const isAsWritten = view.scaleFactor === 1 && view.unitSystem === 'asWritten';
  const segments: StepTextSegment[] = [];
  let offset = 0;
  for (const annotation of isAsWritten ? [] : listAnnotations(readRecipeStep(recipe, step, view.language), view)) {
    segments.push(
      { text: text.slice(offset, annotation.end), isAnnotation: false },
      { text: ` (${annotation.text})`, isAnnotation: true },
    );
    offset = annotation.end;
  }
  if (offset < text.length || segments.length === 0) segments.push({ text: text.slice(offset), isAnnotation: false });
  return segments;
}
