import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { createPhraseIndex, indexPhrases, type PhraseIndex } from '@domain/text/phrase-index';

import { buildFoodLexicon, type FoodLexicon } from './food-lexicon';
import type { Language } from './language';
import { ALL_WORDS, listTermPhrases, type Term } from './word-lists';
import type { WordRoles } from './word-types/ingredient-words';
import type { LanguageWords } from './word-types/language-words';
import {
  listNumberEntries,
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
  readonly getPhrases: (term: Term) => PhraseIndex;
  /** `units` and `numbers` include every language, because recipes mix them. The lexicon's own words have priority. */
  readonly units: PhraseIndex<UnitSpelling>;
  readonly numbers: PhraseIndex<NumberWord>;
  readonly roles: PhraseIndex<keyof WordRoles>;
  readonly foods: FoodLexicon;
}

function createLexicon(language: Language): Lexicon {
  const words = WORDS_BY_LANGUAGE[language];
  const allWords = uniq([words, ...ALL_WORDS]);
  const phrasesByTerm: Partial<Record<Term, PhraseIndex>> = {};
  const tables: { -readonly [Name in keyof Lexicon]?: Lexicon[Name] } = {};
  return {
    language,
    words,
    getPhrases: (term) => (phrasesByTerm[term] ??= indexPhrases(listTermPhrases(words, term))),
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
    get foods() {
      return (tables.foods ??= buildFoodLexicon(words.foods));
    },
  };
}

export const getLexicon: (language: Language) => Lexicon = memoize(createLexicon);
