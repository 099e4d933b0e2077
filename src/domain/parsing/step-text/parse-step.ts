import { findAmountSpans, type StepAmountSpan } from './find-amounts';
import { findDurationSpans } from './find-durations';
import { findFoodSpans, type FoodSpan } from './find-foods';
import { findTemperatureSpans, type TemperatureSpan } from './find-temperatures';
import { findTinSpans } from './find-tins';
import type { TokenLine } from '../tokens/token-line';

/** The spans of one step. Each list is in text order. */
export interface ParsedStep extends TokenLine {
  readonly amounts: readonly StepAmountSpan[];
  readonly temperatures: readonly TemperatureSpan[];
  readonly foods: readonly FoodSpan[];
}

/** `ingredientWords` are the words by which a step may name the recipe's ingredients. */
export function parseStep(step: TokenLine, ingredientWords: ReadonlySet<string>): ParsedStep {
  const temperatures = findTemperatureSpans(step);
  const foods = findFoodSpans(step, ingredientWords);
  const amounts = findAmountSpans(step, foods, [...findDurationSpans(step), ...temperatures, ...findTinSpans(step)]);
  return { ...step, amounts, temperatures, foods };
}
