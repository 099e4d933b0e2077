import mapValues from 'lodash/mapValues';

import { type Unit, type UnitKey, UNITS } from '@domain/measures/unit';
import { createPhraseIndex, createPhraseSet, type PhraseIndex, splitPhraseList } from '@domain/text/phrase-index';

import type { MeasureWords, PartialMeasureWords } from './word-types/measure-words';
import { PARTIAL_MEASURE_WORDS } from './words/partial';
import { WORDS_BY_LANGUAGE } from './words-by-language';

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

/** `units` and `numbers` include every language, because recipes mix them. The lexicon's own words have priority. */
export interface MeasureLexicon extends Readonly<
  Record<Exclude<keyof MeasureWords, keyof PartialMeasureWords>, PhraseIndex>
> {
  readonly units: PhraseIndex<UnitSpelling>;
  readonly numbers: PhraseIndex<NumberWord>;
  /** The spellings of units that have no plural in another language: "2 Liter", "250 gram". */
  readonly foreignInvariableUnits: ReadonlySet<string>;
  /** The first key of each number word, and of each word or sign that can join two numbers. */
  readonly numberPartKeys: ReadonlySet<string>;
}

/** The first entry of a spelling applies, so "lb, lb/lbs" turns "1 lbs" into "1 lb" and leaves "2 lb" alone. */
function listUnitEntries({ units }: PartialMeasureWords): [string, UnitSpelling][] {
  return Object.entries(units).flatMap(([unitKey, spellings]) =>
    splitPhraseList(spellings).flatMap((pair) => {
      const forms = pair.split('/');
      const [singular = '', plural = singular] = forms;
      const unit = UNITS[unitKey as UnitKey];
      return forms.map((form): [string, UnitSpelling] => [
        form,
        { unit, singular, plural, isPlural: form !== singular },
      ]);
    }),
  );
}

function listNumberEntries(
  words: PartialMeasureWords & Partial<MeasureWords>,
  isForeign: boolean,
): [string, NumberWord][] {
  const parseEntry = (entry: string, kind: NumberWord['kind']): [string, NumberWord] => {
    const valueStart = entry.lastIndexOf(' ');
    const [numerator = 1, denominator = 1] = entry.slice(valueStart).split('/').map(Number);
    return [entry.slice(0, valueStart), { value: numerator / denominator, kind, isForeign }];
  };
  return [
    ...splitPhraseList(words.numbers).map((entry) => parseEntry(entry, 'number')),
    ...splitPhraseList(words.multipliers).map((entry) => parseEntry(entry, 'multiplier')),
    ...splitPhraseList(words.articles ?? '').map((article) => parseEntry(`${article} 1`, 'article')),
  ];
}

export function buildMeasureLexicon(ownWords: MeasureWords): MeasureLexicon {
  const allWords = Object.values(WORDS_BY_LANGUAGE).map(({ measures }) => measures);
  const foreignWords = [...allWords, ...PARTIAL_MEASURE_WORDS].filter((words) => words !== ownWords);
  const { units, numbers, multipliers, ...phraseLists } = ownWords;
  const phrases = mapValues(phraseLists, (phraseList) => createPhraseSet(phraseList));
  const foreignUnitEntries = foreignWords.flatMap(listUnitEntries);
  const numberIndex = createPhraseIndex(
    [ownWords, ...foreignWords].flatMap((words) => listNumberEntries(words, words !== ownWords)),
  );
  const { partitives, rangeWords, alternativeWords, conjunctions, additionWords } = phrases;
  const numberParts = [numberIndex, partitives, rangeWords, alternativeWords, conjunctions, additionWords];
  return {
    ...phrases,
    units: createPhraseIndex([...listUnitEntries(ownWords), ...foreignUnitEntries]),
    numbers: numberIndex,
    foreignInvariableUnits: new Set(
      foreignUnitEntries.filter(([, { singular, plural }]) => singular === plural).map(([form]) => form),
    ),
    numberPartKeys: new Set(['-', '~', ...numberParts.flatMap((index) => [...index.keys()])]),
  };
}
