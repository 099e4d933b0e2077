import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import type { OvenTemperature } from '@domain/measures/temperature';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@domain/measures/time-units';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { readDuration } from '../read-duration';
import { getMainClause, hasInstruction, startsWithTerm } from './instruction-words';
import { listInstructions } from './list-instructions';
import { listStepGroups, type MethodGroup } from './method-labels';
import { findOvenSetting } from './oven-setting';
import { type Activity, readActivities } from './sentence-activities';
import { splitClauses } from './split-clauses';
import { tagWords } from './tag-words';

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

interface TimedSentence {
  readonly line: TokenLine;
  readonly activities: readonly Activity[];
  /** The sum of the times in `line`. */
  readonly statedSeconds: number;
  readonly typicalSeconds: number;
}

const MIN_LONG_REST_SECONDS = 6 * SECONDS_PER_HOUR;
/** A time longer than this multiple of the previous sentence's describes another wait. */
const MAX_RESTATEMENT_RATIO = 3;

function createTimedSentence(line: TokenLine, activities: readonly Activity[]): TimedSentence {
  const [stated, estimated] = partition(activities, 'isStated');
  return { line, activities, statedSeconds: sumBy(stated, 'seconds'), typicalSeconds: sumBy(estimated, 'seconds') };
}

/** True if a sentence only comments on the `earlier` ones: "Leave for 1 to 2 days. We like 2 days". */
function isComment({ line, statedSeconds }: TimedSentence, earlier: readonly TimedSentence[]): boolean {
  const hasEarlierTime = earlier.some((sentence) => sentence.statedSeconds > 0);
  if ((statedSeconds === 0 && !hasEarlierTime) || startsWithTerm(line, 'verbs')) return false;
  if (!startsWithTerm(line, 'commentOpeners') && splitClauses(line, tagWords(line)).length > 0) return false;
  return line.includes('forecastWords') || hasInstruction(line, 'labourWords', 'waitWords', 'causativeVerbs')
    ? statedSeconds <= (earlier.at(-1)?.statedSeconds ?? 0) * MAX_RESTATEMENT_RATIO
    : statedSeconds > SECONDS_PER_DAY || hasEarlierTime;
}

/** A comment has no activities. */
function listTimedSentences(step: TokenLine): TimedSentence[] {
  const sentences: TimedSentence[] = [];
  for (const line of listInstructions(step)) {
    const sentence = createTimedSentence(line, readActivities(line));
    sentences.push(isComment(sentence, sentences) ? createTimedSentence(line, []) : sentence);
  }
  return sentences;
}

function isConcurrent(line: TokenLine): boolean {
  return startsWithTerm(line, 'concurrentOpeners') && !startsWithTerm(line, 'nonConcurrentOpeners');
}

/** "Put a tray in the oven and preheat it" bakes nothing, whereas "Preheat, then bake for an hour" does. */
function putsFoodInOven({ line, activities }: TimedSentence): boolean {
  return !activities.some(({ kind }) => kind === 'preheat') && hasInstruction(getMainClause(line), 'bakingWords');
}

/** Returns the seconds of an opening "After 2 hours", or 0. */
function readElapsedSeconds(sentence: TokenLine | undefined): number {
  if (!sentence?.hasAt(0, 'elapsedOpeners')) return 0;
  return readDuration(sentence, sentence.skip(0, 'elapsedOpeners', 'approximations'))?.seconds ?? 0;
}

export function readStepTiming(step: TokenLine): StepTiming {
  const sentences = listTimedSentences(step);
  // From a "Meanwhile" on, sentences run beside the earlier ones.
  const leading = takeWhile(sentences, ({ line }, index) => index === 0 || !isConcurrent(line));
  const concurrent = sentences.slice(leading.length);
  const bakingIndex = sentences.findIndex(putsFoodInOven);
  const ovenSettings = sentences.map(({ line }) => findOvenSetting(line));
  return {
    statedSeconds: Math.max(sumBy(leading, 'statedSeconds'), sumBy(concurrent, 'statedSeconds')) || null,
    typicalSeconds: Math.max(sumBy(leading, 'typicalSeconds'), sumBy(concurrent, 'typicalSeconds')),
    elapsedSeconds: readElapsedSeconds(sentences[0]?.line),
    activities: sentences.flatMap(({ activities }) => activities),
    concurrentActivities: concurrent.flatMap(({ activities }) => activities),
    methodGroups: listStepGroups(step),
    isConcurrent: isConcurrent(step),
    isLongRest: sentences.some(
      ({ line, statedSeconds }) => statedSeconds >= MIN_LONG_REST_SECONDS && line.includes('restingWords'),
    ),
    usesOven: bakingIndex >= 0,
    bakingSetting: ovenSettings.slice(0, bakingIndex + 1).findLast(Boolean) ?? null,
    finalSetting: ovenSettings.findLast(Boolean) ?? null,
  };
}
