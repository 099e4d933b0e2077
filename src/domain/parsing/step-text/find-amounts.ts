import sortBy from 'lodash/sortBy';

import { areEquivalent } from '@domain/measures/measure';
import { isWeightOrVolume } from '@domain/measures/unit';
import type { TokenSpan } from '@domain/text/tokenize';

import { isTotalAmount } from './amount-role';
import { readStepAmount, type MeasurableFood, type StepAmount } from './amount-subject';
import { findTinSpans } from './find-tins';
import { readDuration } from './read-duration';
import { type AmountGroup, findAmountGroups, skipApproximationBackward } from '../tokens/find-amounts';
import { hasUnit } from '../tokens/read-amount';
import { readWrittenNumber } from '../tokens/read-number';
import { readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

export interface StepAmountSpan extends StepAmount {
  /** Only a total grows with the recipe. Any other amount is only converted. */
  readonly isTotal: boolean;
}

/** Returns the span of `spans` that covers each token. */
function indexSpans<Span extends TokenSpan>(step: TokenLine, spans: readonly Span[]): (Span | undefined)[] {
  const spansByIndex = new Array<Span | undefined>(step.length).fill(undefined);
  for (const span of spans) spansByIndex.fill(span, span.startIndex, span.endIndex);
  return spansByIndex;
}

/** The weight in "2 cans (400 g)" is the size of one can, and no equivalent of the count. */
function splitContainerSize(step: TokenLine, group: AmountGroup): AmountGroup[] {
  const [count, size, ...equivalents] = group.amounts;
  if (count.unit?.kind !== 'container' || size === undefined) return [group];
  return [
    { ...count, amounts: [count] },
    { ...step.getSpan(size.startIndex, (equivalents.at(-1) ?? size).endIndex), amounts: [size, ...equivalents] },
  ];
}

/** Reads the unit of "the remaining tablespoon of oil" as one tablespoon, and "litro y medio" as 1½ litres. */
function readImpliedAmount(step: TokenLine, startIndex: number): AmountGroup | null {
  const hasHalf = step.hasAt(startIndex + 1, 'halfSuffixes') && readWrittenNumber(step, startIndex - 1) === null;
  const unitMatch = hasHalf || step.hasAt(startIndex - 1, 'remainderWords') ? readUnit(step, startIndex) : null;
  if (unitMatch === null || unitMatch.spelling.isPlural || !isWeightOrVolume(unitMatch.unit)) return null;
  if (readWrittenNumber(step, startIndex - 2) !== null) return null;
  const span = step.getSpan(startIndex, hasHalf ? step.skip(startIndex + 1, 'halfSuffixes') : unitMatch.endIndex);
  const number = { quantity: hasHalf ? 1.5 : 1, quantityMax: null, notation: 'article', terms: null } as const;
  return { ...span, amounts: [{ ...span, ...number, unit: unitMatch.unit, unitMatch }] };
}

/** Returns the key of the one token between the food of `previous` and `amount`, or an empty string. */
function getLinkKey(step: TokenLine, amount: StepAmount, previous: StepAmount): string {
  const index = skipApproximationBackward(step, amount.startIndex) - 1;
  return index === previous.phrase.endIndex ? step.getKey(index) : '';
}

/** Returns whether `amount` is the size of each container that `previous` counts: "2 cans of beans (400 g)". */
function isContainerSize(step: TokenLine, amount: StepAmount, previous: StepAmount | undefined): boolean {
  if (previous?.amounts[0].unit?.kind !== 'container') return false;
  return getLinkKey(step, amount, previous) === '(' && !step.hasAt(amount.endIndex, 'totals');
}

/** Returns whether `amount` gives `previous` again, after its food: "1 cup of milk (250 ml)". */
function isRestatement(step: TokenLine, amount: StepAmount, previous: StepAmount): boolean {
  const [measure] = amount.amounts;
  if (!hasUnit(measure) || !isWeightOrVolume(measure.unit)) return false;
  const linkKey = getLinkKey(step, amount, previous);
  const isInBrackets = linkKey === '(' && step.hasAt(amount.endIndex, ')');
  if (!isInBrackets && !(linkKey === ',' && amount.phrase.startIndex === amount.phrase.endIndex)) return false;
  return previous.amounts
    .filter(hasUnit)
    .filter(({ unit }) => isWeightOrVolume(unit))
    .some((other) => areEquivalent(other, measure) || (isInBrackets && other.unit.kind !== measure.unit.kind));
}

/** The size of equipment is nominal. Without a food, "a cup" is a vessel and "4 C" a temperature. */
function isPlausibleAmount(step: TokenLine, { isTotal, amounts: [amount], subjectKind }: StepAmountSpan): boolean {
  if (subjectKind === 'equipment') return false;
  if (isTotal || (hasUnit(amount) && subjectKind !== undefined)) return true;
  const isNumber = amount.notation === 'digits' || amount.notation === 'words';
  return isNumber && hasUnit(amount) && step.getKey(amount.unitMatch.spellingIndex) !== 'c';
}

/** Returns the weights, volumes and counts of food in `step`. */
export function findAmountSpans(
  step: TokenLine,
  foods: readonly MeasurableFood[],
  temperatures: readonly TokenSpan[],
): StepAmountSpan[] {
  const foodsByIndex = indexSpans(step, foods);
  const settings = [...temperatures, ...step.scanSpans(readDuration), ...findTinSpans(step)];
  const otherSpansByIndex = indexSpans(step, [...settings, ...foods.filter(({ food }) => food !== null)]);
  const groups = sortBy([...findAmountGroups(step), ...step.scanSpans(readImpliedAmount)], 'startIndex')
    .filter(({ startIndex }) => !otherSpansByIndex[startIndex])
    .flatMap((group) => splitContainerSize(step, group));

  const spans: StepAmountSpan[] = [];
  for (const group of groups) {
    const previous = spans.at(-1);
    const amount = readStepAmount(step, foodsByIndex, group);
    if (previous !== undefined && isRestatement(step, amount, previous)) {
      const span = step.getSpan(previous.startIndex, step.skip(amount.endIndex, ')'));
      spans[spans.length - 1] = { ...previous, ...span, amounts: [...previous.amounts, ...amount.amounts] };
    } else {
      const isTotal = !isContainerSize(step, amount, previous) && isTotalAmount(step, foodsByIndex, amount);
      spans.push({ ...amount, isTotal });
    }
  }
  return spans.filter((span) => isPlausibleAmount(step, span));
}
