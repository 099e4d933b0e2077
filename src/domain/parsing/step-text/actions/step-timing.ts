import type { OvenTemperature } from '@domain/measures/temperature';
import { SECONDS_PER_HOUR } from '@domain/measures/time-units';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { getMainClause, hasInstruction, startsWithTerm } from './instruction-words';
import { listInstructions } from './list-instructions';
import { listStepGroups, type MethodGroup } from './method-labels';
import { findOvenSetting } from './oven-setting';
import { type Activity, readElapsedSeconds, sumActivitySeconds } from './sentence-activities';
import { listActivitiesBySentence } from './step-activities';

export interface StepTiming {
  /** The sum of the times in the text, or null if it has none. */
  readonly statedSeconds: number | null;
  /** How long the sentences without a time usually take, judged by their length and verbs. */
  readonly typicalSeconds: number;
  /** The time that has passed by the start of the step, as in "After 2 hours, drain", or 0. */
  readonly elapsedSeconds: number;
  /** In text order. */
  readonly activities: readonly Activity[];
  /** The last of `activities`, from a "Meanwhile" inside the step on. */
  readonly concurrentActivities: readonly Activity[];
  readonly methodGroups: readonly MethodGroup[];
  /** True if the step runs beside the previous one. */
  readonly isConcurrent: boolean;
  /** True for "marinate for 12 hours". */
  readonly isLongRest: boolean;
  readonly usesOven: boolean;
  /** The setting that applies when the food goes in, and the one that applies after the step. Null if it has none. */
  readonly bakingSetting: OvenTemperature | null;
  readonly finalSetting: OvenTemperature | null;
}

const MIN_LONG_REST_SECONDS = 6 * SECONDS_PER_HOUR;

function isConcurrent(line: TokenLine): boolean {
  return startsWithTerm(line, 'concurrentOpeners') && !startsWithTerm(line, 'nonConcurrentOpeners');
}

/** "Put a tray in the oven and preheat it" bakes nothing, whereas "Preheat, then bake for an hour" does. */
function putsFoodInOven(sentence: TokenLine, activities: readonly Activity[]): boolean {
  const isPreheating = activities.some(({ kind }) => kind === 'preheat');
  return !isPreheating && hasInstruction(getMainClause(sentence), 'bakingWords');
}

function isLongRest(sentence: TokenLine, activities: readonly Activity[]): boolean {
  return sumActivitySeconds(activities, true) >= MIN_LONG_REST_SECONDS && sentence.includes('restingWords');
}

/** Sums the `activities` of each sentence. From `concurrentIndex` on, sentences run beside the earlier ones. */
function sumSeconds(activities: readonly Activity[][], concurrentIndex: number, isStated: boolean): number {
  const branches =
    concurrentIndex < 0 ? [activities] : [activities.slice(0, concurrentIndex), activities.slice(concurrentIndex)];
  return Math.max(...branches.map((branch) => sumActivitySeconds(branch.flat(), isStated)));
}

export function readStepTiming(step: TokenLine): StepTiming {
  const sentences = listInstructions(step);
  const activities = listActivitiesBySentence(sentences);
  const concurrentIndex = sentences.findIndex((sentence, index) => index > 0 && isConcurrent(sentence));
  const bakingIndex = sentences.findIndex((sentence, index) => putsFoodInOven(sentence, activities[index] ?? []));
  const ovenSettings = sentences.map(findOvenSetting);
  return {
    statedSeconds: sumSeconds(activities, concurrentIndex, true) || null,
    typicalSeconds: sumSeconds(activities, concurrentIndex, false),
    elapsedSeconds: sentences[0] === undefined ? 0 : readElapsedSeconds(sentences[0]),
    activities: activities.flat(),
    concurrentActivities: concurrentIndex < 0 ? [] : activities.slice(concurrentIndex).flat(),
    methodGroups: listStepGroups(step),
    isConcurrent: isConcurrent(step),
    isLongRest: sentences.some((sentence, index) => isLongRest(sentence, activities[index] ?? [])),
    usesOven: bakingIndex >= 0,
    bakingSetting: ovenSettings.slice(0, bakingIndex + 1).findLast(Boolean) ?? null,
    finalSetting: ovenSettings.findLast(Boolean) ?? null,
  };
}
