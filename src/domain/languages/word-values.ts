import mapValues from 'lodash/mapValues';
import once from 'lodash/once';

import { SECONDS_PER_UNIT } from '@domain/measures/time-units';
import { type Unit, UNITS } from '@domain/measures/unit';
import { toLookupKey } from '@domain/text/lookup-key';
import { createPhraseIndex, type PhraseIndex, type PhraseList, splitPhraseList } from '@domain/text/phrase-index';

import { ALL_WORDS, listTermPhrases } from './word-lists';
import type { LanguageWords } from './word-types/language-words';

export interface UnitSpelling {
  readonly unit: Unit;
  readonly singular: string;
  readonly plural: string;
  /** True if the phrase that this spelling is indexed by is `plural` and not `singular`. */
  readonly isPlural: boolean;
}

export interface NumberWord {
  readonly value: number;
  readonly kind: 'number' | 'multiplier' | 'article';
  /** True for a word of another language than the lexicon's. */
  readonly isForeign: boolean;
}

interface TimeUnitSpelling {
  readonly seconds: number;
  readonly requiresDigits: boolean;
}

type Entry<Value> = [phrase: string, value: Value];

/** Returns each phrase of `table` with the key of its list. */
export function listTableEntries<Key extends string>(table: Partial<Record<Key, PhraseList>> = {}): Entry<Key>[] {
  return (Object.entries(table) as [Key, PhraseList][]).flatMap(([key, phraseList]) =>
    splitPhraseList(phraseList).map((phrase): Entry<Key> => [phrase, key]),
  );
}

/** Like `listTableEntries`, with the lookup key of each phrase. */
export function listKeyEntries(table: Record<string, PhraseList>): Entry<string>[] {
  return listTableEntries(mapValues(table, toLookupKey));
}

/** A neutral phrase has the value null. A later entry has priority. */
export function listQualifierEntries(words: LanguageWords): Entry<string | null>[] {
  const neutralPhrases = [...splitPhraseList(words.neutralWords), ...listTermPhrases(words, 'coordinators')];
  return [
    ...neutralPhrases.map((phrase): Entry<null> => [toLookupKey(phrase), null]),
    ...listKeyEntries(words.qualifiers),
  ];
}

/** The first entry of a spelling applies, so "lb, lb/lbs" turns "1 lbs" into "1 lb" and leaves "2 lb" alone. */
export function listUnitEntries({ units }: Partial<LanguageWords>): Entry<UnitSpelling>[] {
  return listTableEntries(units).flatMap(([pair, unitKey]) => {
    const forms = pair.split('/');
    const [singular = '', plural = singular] = forms;
    const unit = UNITS[unitKey];
    return forms.map((form): Entry<UnitSpelling> => [form, { unit, singular, plural, isPlural: form !== singular }]);
  });
}

export function listNumberEntries(words: Partial<LanguageWords>, isForeign: boolean): Entry<NumberWord>[] {
  const parseEntry = (entry: string, kind: NumberWord['kind']): Entry<NumberWord> => {
    const valueStart = entry.lastIndexOf(' ');
    const [numerator = 1, denominator = 1] = entry.slice(valueStart).split('/').map(Number);
    return [entry.slice(0, valueStart), { value: numerator / denominator, kind, isForeign }];
  };
  return [
    ...splitPhraseList(words.numbers).map((entry) => parseEntry(entry, 'number')),
    ...splitPhraseList(words.multipliers).map((entry) => parseEntry(entry, 'multiplier')),
    ...splitPhraseList(words.articles).map((article) => parseEntry(`${article} 1`, 'article')),
  ];
}

function listTimeUnitEntries(tableName: 'timeUnits' | 'timeUnitsAfterDigits'): Entry<TimeUnitSpelling>[] {
  const requiresDigits = tableName === 'timeUnitsAfterDigits';
  const entries = ALL_WORDS.flatMap((words) => listTableEntries(words[tableName]));
  return entries.map(([spelling, unit]) => [spelling, { seconds: SECONDS_PER_UNIT[unit], requiresDigits }]);
}

/** Returns the time units of every language. */
export const getTimeUnits = once((): PhraseIndex<TimeUnitSpelling> =>
  createPhraseIndex([...listTimeUnitEntries('timeUnits'), ...listTimeUnitEntries('timeUnitsAfterDigits')]),
);
