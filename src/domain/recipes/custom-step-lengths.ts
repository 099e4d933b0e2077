import { str as computeSignedCrc32 } from 'crc-32';
import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { findDurations } from '@domain/parsing/step-text/find-durations';

import type { StepContent } from './recipe-content';
import { RECIPE_LIMITS } from './recipe-limits';

/** A length that the cook has set for a step. It is outside the recipe's revision, so it never causes a conflict. */
export interface CustomStepLength {
  /** A result of `listStepKeys`. */
  readonly stepKey: string;
  /** Null after a reset, which is kept so that a merge does not restore the earlier value. */
  readonly minutes: number | null;
  readonly changedAt: string;
}

/**
 * Returns a key for each of `steps`, which is equal in every notebook and changes only with that step's text or timer.
 * Equal steps are numbered in order.
 */
export function listStepKeys(steps: readonly StepContent[]): string[] {
  const countsByChecksum = new Map<number, number>();
  return steps.map(({ text, timerSeconds }) => {
    const checksum = computeSignedCrc32(`${timerSeconds ?? 0} ${text}`) >>> 0;
    const count = (countsByChecksum.get(checksum) ?? 0) + 1;
    countsByChecksum.set(checksum, count);
    return `${checksum.toString(16)}-${count}`;
  });
}

/** Returns `lengths` with `minutes` for the step at `stepIndex`, and without the entries of steps that no longer exist. */
export function setCustomStepLength(
  lengths: readonly CustomStepLength[],
  steps: readonly StepContent[],
  { stepIndex, minutes, now }: { readonly stepIndex: number; readonly minutes: number | null; readonly now: number },
): CustomStepLength[] {
  return listStepKeys(steps).flatMap((stepKey, index) => {
    const entry = lengths.find((length) => length.stepKey === stepKey);
    if (index !== stepIndex) return entry ?? [];
    // The change must supersede `entry` even if that was written by a clock that is ahead.
    const changeTime = Math.max(now, entry === undefined ? 0 : Date.parse(entry.changedAt) + 1);
    return { stepKey, minutes, changedAt: new Date(changeTime).toISOString() };
  });
}

/** Keeps the latest change of each step. Returns `local` itself if `remote` has no later change. */
export function mergeCustomStepLengths(
  local: readonly CustomStepLength[],
  remote: readonly CustomStepLength[],
): readonly CustomStepLength[] {
  const sortedLengths = orderBy([...local, ...remote], ['changedAt', 'minutes'], ['desc', 'desc']);
  const lengths = uniqBy(sortedLengths, 'stepKey').slice(0, RECIPE_LIMITS.rowCount);
  return lengths.every((length) => local.includes(length)) ? local : lengths;
}

type IdentifiedStep = StepContent & { readonly id: string };

function listStepSeconds({ text, timerSeconds }: StepContent): (number | null)[] {
  return [timerSeconds, ...findDurations(text).map(({ seconds }) => seconds)];
}

/** Returns `lengths` after an edit. A reworded step keeps its length, unless its timer or a time in it has changed. */
export function keepEditedStepLengths(
  lengths: readonly CustomStepLength[],
  previousSteps: readonly IdentifiedStep[],
  steps: readonly IdentifiedStep[],
): readonly CustomStepLength[] {
  const [previousKeys, keys] = [listStepKeys(previousSteps), listStepKeys(steps)];
  const movedLengths = lengths.flatMap((length) => {
    const previousStep = previousSteps[previousKeys.indexOf(length.stepKey)];
    const index = steps.findIndex(
      (step) => step.id === previousStep?.id && isEqual(listStepSeconds(step), listStepSeconds(previousStep)),
    );
    const stepKey = keys[index];
    return stepKey === undefined ? [] : { ...length, stepKey };
  });
  return mergeCustomStepLengths(lengths, movedLengths);
}
