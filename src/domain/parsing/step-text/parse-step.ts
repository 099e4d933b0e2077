import { findAmountSpans, type StepAmountSpan } from './find-amounts';
import { findFoodSpans, type FoodSpan } from './find-foods';
import { findTemperatureSpans, type TemperatureSpan } from './find-temperatures';
import { findTinSpans } from './find-tins';
import { readDuration } from './read-duration';
import type { TokenLine } from '../tokens/token-line';

/** The spans of one step. Each list is in text order. */
export interface ParsedStep {
  readonly line: TokenLine;
  readonly amounts: readonly StepAmountSpan[];
  readonly temperatures: readonly TemperatureSpan[];
  readonly foods: readonly FoodSpan[];
}

/** `ingredientWords` are the words by which a step may name the recipe's ingredients. */
export function parseStep(line: TokenLine, ingredientWords: ReadonlySet<string>, hasOnlyUsUnits: boolean): ParsedStep {
  const temperatures = findTemperatureSpans(line, hasOnlyUsUnits);
  const foods = findFoodSpans(line, ingredientWords);
  const otherSpans = [...line.scanSpans(readDuration), ...temperatures, ...findTinSpans(line)];
  return { line, amounts: findAmountSpans(line, foods, otherSpans), temperatures, foods };
}
