import { splitPhraseList } from '@domain/text/phrase-index';

import type { LanguageWords } from './word-types/language-words';
import { PARTIAL_WORDS } from './words/partial';
import { WORDS_BY_LANGUAGE } from './words-by-language';

type TableName = 'units' | 'timeUnits' | 'timeUnitsAfterDigits' | 'roles' | 'endings' | 'remarks' | 'elision' | 'foods';
export type ListName = Exclude<keyof LanguageWords, TableName | 'capitalisesNouns'>;

const LIST_UNIONS = {
  adverbs: ['instructionOpeners', 'otherAdverbs'],
  allFinalVerbs: ['finalVerbs', 'otherFinalVerbs'],
  allMixtureWords: ['mixtureWords', 'liquidWords', 'portionedWords'],
  equipmentAndTinWords: ['equipmentWords', 'tinWords'],
  phraseBoundaries: ['boundaryWords', 'sequenceWords'],
  sumLinks: ['additionWords', 'conjunctions'],
  verbs: ['cookingVerbs', 'otherVerbs'],
  waitWords: ['shortWaitWords', 'longWaitWords'],
} satisfies Record<string, ListName[]>;

/** A time field such as "20 Minuten" is too short for language detection, and a heading is often in another language. */
const MULTILINGUAL_LISTS: readonly ListName[] = [
  'timeFillers',
  'timeRangeWords',
  'timeConjunctions',
  'halfSuffixes',
  'nonTimeSuffixes',
  'sectionNouns',
  'asideHeadings',
];

/** What a reader looks for: any phrase of the named list, or any character of a string of symbols such as ",;". */
export type Term =
  | ListName
  | keyof typeof LIST_UNIONS
  | `${'(' | ')' | ',' | '.' | ':' | ';' | '-' | '+' | '*' | '/' | '%' | '~' | "'"}${string}`;

export const ALL_WORDS: readonly Partial<LanguageWords>[] = [...Object.values(WORDS_BY_LANGUAGE), ...PARTIAL_WORDS];

/** Returns the phrases that the list `listName` has in any language. */
export function listMultilingualPhrases(listName: ListName): string[] {
  return ALL_WORDS.flatMap((words) => splitPhraseList(words[listName]));
}

/** Returns the phrases that `term` stands for in the language of `words`. */
export function listTermPhrases(words: LanguageWords, term: Term): string[] {
  if (/^\W/.test(term)) return [...term];
  const listNames = term in LIST_UNIONS ? LIST_UNIONS[term as keyof typeof LIST_UNIONS] : [term as ListName];
  return listNames.flatMap((listName) =>
    MULTILINGUAL_LISTS.includes(listName) ? listMultilingualPhrases(listName) : splitPhraseList(words[listName]),
  );
}
