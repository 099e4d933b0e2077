import sortBy from 'lodash/sortBy';

import { areEquivalent } from '@domain/measures/measure';
import { isWeightOrVolume } from '@domain/measures/unit';
import type { TokenSpan } from '@domain/text/tokenize';

import { getStepAmountRole, type StepAmount, type StepAmountRole } from './amount-role';
import { findAmountSubject, type MeasurableFood } from './amount-subject';
import { findTinSpans } from './find-tins';
import { readDuration } from './read-duration';
import { type AmountGroup, findAmountGroups, skipApproximationBackward } from '../tokens/find-amounts';
import { hasUnit } from '../tokens/read-amount';
import { readWrittenNumber } from '../tokens/read-number';
import { readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

export interface StepAmountSpan extends StepAmount {
  readonly role: StepAmountRole;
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

/** Reads the unit of "the remaining tablespoon of oil" as one tablespoon. */
function readImpliedAmount(step: TokenLine, startIndex: number): AmountGroup | null {
  const unitMatch = step.hasAt(startIndex - 1, 'remainderWords') ? readUnit(step, startIndex) : null;
  if (unitMatch === null || unitMatch.spelling.isPlural || !isWeightOrVolume(unitMatch.unit)) return null;
  if (readWrittenNumber(step, startIndex - 2) !== null) return null;
  const span = step.getSpan(startIndex, unitMatch.endIndex);
  const { unit } = unitMatch;
  return {
    ...span,
    amounts: [{ ...span, quantity: 1, quantityMax: null, notation: 'article', unit, unitMatch, terms: null }],
  };
}

/** Returns whether `amount` is the size of each container that `previous` counts: "2 cans of beans (400 g)". */
function isContainerSize(step: TokenLine, amount: StepAmount, previous: StepAmount | undefined): boolean {
  if (previous?.amounts[0].unit?.kind !== 'container') return false;
  const markIndex = skipApproximationBackward(step, amount.startIndex) - 1;
  return (
    markIndex === previous.subject.phrase.endIndex &&
    step.hasAt(markIndex, '(') &&
    !step.hasAt(amount.endIndex, 'totals')
  );
}

/** Returns whether `amount` gives `previous` again, after its food: "1 cup of milk (250 ml)". */
function isRestatement(step: TokenLine, amount: StepAmount, previous: StepAmount): boolean {
  const [measure] = amount.amounts;
  if (!hasUnit(measure) || !isWeightOrVolume(measure.unit)) return false;
  const markIndex = skipApproximationBackward(step, amount.startIndex) - 1;
  const isInBrackets = step.hasAt(markIndex, '(') && step.hasAt(amount.endIndex, ')');
  const followsComma = step.hasAt(markIndex, ',') && amount.subject.kind === 'none';
  if (markIndex !== previous.subject.phrase.endIndex || !(isInBrackets || followsComma)) return false;
  return previous.amounts
    .filter(hasUnit)
    .filter(({ unit }) => isWeightOrVolume(unit))
    .some((other) => areEquivalent(other, measure) || (isInBrackets && other.unit.kind !== measure.unit.kind));
}

/** Without a food, "a cup" is a vessel and "4 C" a temperature. */
function isPlausibleAmount(step: TokenLine, { role, amounts: [amount], subject }: StepAmountSpan): boolean {
  if (role === 'total' || (hasUnit(amount) && (subject.kind === 'food' || subject.kind === 'mixture'))) return true;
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
  const otherSpansByIndex = indexSpans(step, [
    ...temperatures,
    ...step.scanSpans(readDuration),
    ...findTinSpans(step),
    ...foods.filter(({ food }) => food !== null),
  ]);
  const groups = sortBy([...findAmountGroups(step), ...step.scanSpans(readImpliedAmount)], 'startIndex')
    .filter(({ startIndex }) => !otherSpansByIndex[startIndex])
    .flatMap((group) => splitContainerSize(step, group));

  const spans: StepAmountSpan[] = [];
  for (const group of groups) {
    const previous = spans.at(-1);
    const continuesList =
      previous?.role === 'total' &&
      step.skip(previous.subject.phrase.endIndex, ',', 'conjunctions') === group.startIndex;
    const subject = findAmountSubject(step, foodsByIndex, group);
    const amount = { ...group, subject, continuesList, isListedAmount: subject.food?.getListedShare(group) === 1 };
    if (previous !== undefined && isRestatement(step, amount, previous)) {
      const span = step.getSpan(previous.startIndex, step.skip(amount.endIndex, ')'));
      spans[spans.length - 1] = { ...previous, ...span, amounts: [...previous.amounts, ...amount.amounts] };
    } else {
      const role = isContainerSize(step, amount, previous) ? 'portion' : getStepAmountRole(step, foodsByIndex, amount);
      spans.push({ ...amount, role });
    }
  }
  return spans.filter((span) => isPlausibleAmount(step, span));
}
