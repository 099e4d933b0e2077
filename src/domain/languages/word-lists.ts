import { type PhraseList, splitPhraseList } from '@domain/text/phrase-index';

import type { LanguageWords } from './word-types/language-words';
import { PARTIAL_WORDS } from './words/partial';
import { WORDS_BY_LANGUAGE } from './words-by-language';

export type ListName = {
  [Name in keyof LanguageWords]-?: PhraseList extends LanguageWords[Name] ? Name : never;
}[keyof LanguageWords];

type Symbols = `${'(' | ')' | ',' | '.' | ':' | ';' | '-' | '+' | '*' | '/' | '%' | '~' | "'"}${string}`;

const LIST_UNIONS = {
  adverbs: ['instructionOpeners', 'otherAdverbs'],
  allFinalVerbs: ['finalVerbs', 'otherFinalVerbs'],
  allMixtureWords: ['mixtureWords', 'liquidWords', 'portionedWords'],
  coordinators: ['conjunctions', 'alternativeWords', '/'],
  equipmentAndTinWords: ['equipmentWords', 'tinWords'],
  phraseBoundaries: ['boundaryWords', 'sequenceWords'],
  sumLinks: ['additionWords', 'conjunctions'],
  verbs: ['cookingVerbs', 'otherVerbs'],
  waitWords: ['shortWaitWords', 'longWaitWords'],
} satisfies Record<string, (ListName | Symbols)[]>;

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
export type Term = ListName | keyof typeof LIST_UNIONS | Symbols;

export const ALL_WORDS: readonly Partial<LanguageWords>[] = [...Object.values(WORDS_BY_LANGUAGE), ...PARTIAL_WORDS];

/** Returns the phrases that the list `listName` has in any language. */
export function listMultilingualPhrases(listName: ListName): string[] {
  return ALL_WORDS.flatMap((words) => splitPhraseList(words[listName]));
}

function isUnion(term: Term): term is keyof typeof LIST_UNIONS {
  return term in LIST_UNIONS;
}

function isSymbols(term: Term): term is Symbols {
  return /^\W/.test(term);
}

/** Returns the phrases that `term` stands for in the language of `words`. */
export function listTermPhrases(words: LanguageWords, term: Term): string[] {
  if (isSymbols(term)) return [...term];
  if (isUnion(term)) return LIST_UNIONS[term].flatMap((member) => listTermPhrases(words, member));
  return MULTILINGUAL_LISTS.includes(term) ? listMultilingualPhrases(term) : splitPhraseList(words[term]);
}
