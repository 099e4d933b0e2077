import once from 'lodash/once';

import { SECONDS_PER_UNIT, type TimeUnit } from '@domain/measures/time-units';
import { createPhraseIndex, createPhraseSet, type PhraseIndex, splitPhraseList } from '@domain/text/phrase-index';

import type { TimeWords } from './word-types/step-words';
import { PARTIAL_TIME_WORDS } from './words/partial';
import { WORDS_BY_LANGUAGE } from './words-by-language';

interface TimeUnitSpelling {
  readonly seconds: number;
  readonly requiresDigits: boolean;
}

type PhraseListName = Exclude<keyof TimeWords, 'units' | 'unitsAfterDigits'>;

export interface TimeLexicon extends Readonly<Record<PhraseListName, PhraseIndex>> {
  readonly units: PhraseIndex<TimeUnitSpelling>;
}

const TIME_WORDS: readonly TimeWords[] = [
  ...Object.values(WORDS_BY_LANGUAGE).map(({ times }) => times),
  ...PARTIAL_TIME_WORDS,
];

function listUnitEntries(units: TimeWords['units'], requiresDigits: boolean): [string, TimeUnitSpelling][] {
  return Object.entries(units).flatMap(([unit, spellings]) => {
    const value = { seconds: SECONDS_PER_UNIT[unit as TimeUnit], requiresDigits };
    return splitPhraseList(spellings).map((spelling): [string, TimeUnitSpelling] => [spelling, value]);
  });
}

function mergePhraseLists(name: PhraseListName): PhraseIndex {
  return createPhraseSet(...TIME_WORDS.map((words) => words[name] ?? ''));
}

/** Holds every language, because a time field such as "20 Minuten" is too short for language detection. */
export const getTimeLexicon = once((): TimeLexicon => ({
  units: createPhraseIndex([
    ...TIME_WORDS.flatMap(({ units }) => listUnitEntries(units, false)),
    ...TIME_WORDS.flatMap(({ unitsAfterDigits }) => listUnitEntries(unitsAfterDigits, true)),
  ]),
  fillers: mergePhraseLists('fillers'),
  rangeSeparators: mergePhraseLists('rangeSeparators'),
  termSeparators: mergePhraseLists('termSeparators'),
  halfSuffixes: mergePhraseLists('halfSuffixes'),
  nonTimeSuffixes: mergePhraseLists('nonTimeSuffixes'),
}));
