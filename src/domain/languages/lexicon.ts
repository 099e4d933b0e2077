import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { toLookupKey } from '@domain/text/lookup-key';
import { createPhraseIndex, indexPhrases, type PhraseIndex } from '@domain/text/phrase-index';

import type { Language } from './language';
import { ALL_WORDS, listTermPhrases, type Term } from './word-lists';
import type { WordRoles } from './word-types/ingredient-words';
import type { LanguageWords } from './word-types/language-words';
import {
  listKeyEntries,
  listNumberEntries,
  listQualifierEntries,
  listTableEntries,
  listUnitEntries,
  type NumberWord,
  type UnitSpelling,
} from './word-values';
import { WORDS_BY_LANGUAGE } from './words-by-language';

/** The words of one language. Each list and table is indexed on first use. */
export interface Lexicon {
  readonly language: Language;
  readonly words: LanguageWords;
  /** Returns the phrases of `term`, to match against tokens. */
  readonly getPhrases: (term: Term) => PhraseIndex;
  /** Returns the lookup keys of `term`, to match against a word or a part of one. Its lists must have no "*form". */
  readonly getKeys: (term: Term) => ReadonlySet<string>;
  /** `units` and `numbers` include every language, because recipes mix them. The lexicon's own words have priority. */
  readonly units: PhraseIndex<UnitSpelling>;
  readonly numbers: PhraseIndex<NumberWord>;
  readonly roles: PhraseIndex<keyof WordRoles>;
  /** The `QualifierKey` of each lookup key, or null if the phrase is neutral. */
  readonly qualifiers: ReadonlyMap<string, string | null>;
  /** The `MeasuredForm` of each lookup key. */
  readonly measuredForms: ReadonlyMap<string, string>;
}

function createLexicon(language: Language): Lexicon {
  const words = WORDS_BY_LANGUAGE[language];
  const allWords = uniq([words, ...ALL_WORDS]);
  const phrasesByTerm: Partial<Record<Term, PhraseIndex>> = {};
  const keysByTerm: Partial<Record<Term, ReadonlySet<string>>> = {};
  const tables: { -readonly [Name in keyof Lexicon]?: Lexicon[Name] } = {};
  return {
    language,
    words,
    getPhrases: (term) => (phrasesByTerm[term] ??= indexPhrases(listTermPhrases(words, term))),
    getKeys: (term) => (keysByTerm[term] ??= new Set(listTermPhrases(words, term).map(toLookupKey))),
    get units() {
      return (tables.units ??= createPhraseIndex(allWords.flatMap(listUnitEntries)));
    },
    get numbers() {
      return (tables.numbers ??= createPhraseIndex(
        allWords.flatMap((other) => listNumberEntries(other, other !== words)),
      ));
    },
    get roles() {
      return (tables.roles ??= createPhraseIndex(listTableEntries(words.roles)));
    },
    get qualifiers() {
      return (tables.qualifiers ??= new Map(listQualifierEntries(words)));
    },
    get measuredForms() {
      return (tables.measuredForms ??= new Map(listKeyEntries(words.measuredForms)));
    },
  };
}

export const getLexicon: (language: Language) => Lexicon = memoize(createLexicon);
