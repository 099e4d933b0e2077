import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';

import { createPhraseSet, type PhraseIndex } from '@domain/text/phrase-index';

import { buildClauseLexicon, type ClauseLexicon } from './clause-lexicon';
import { buildDocumentLexicon, type DocumentLexicon } from './document-lexicon';
import { buildFoodLexicon, type FoodLexicon } from './food-lexicon';
import { buildIngredientLexicon, type IngredientLexicon } from './ingredient-lexicon';
import type { Language } from './language';
import { buildMeasureLexicon, type MeasureLexicon } from './measure-lexicon';
import { buildStepLexicon, type StepLexicon } from './step-lexicon';
import { getTimeLexicon, type TimeLexicon } from './time-lexicon';
import type { TimingWords } from './word-types/timing-words';
import { WORDS_BY_LANGUAGE } from './words-by-language';

/** The words of one language, with one part for each reader. A part is indexed on first use. */
export interface Lexicon {
  readonly language: Language;
  readonly clauses: ClauseLexicon;
  readonly document: DocumentLexicon;
  readonly foods: FoodLexicon;
  readonly ingredients: IngredientLexicon;
  readonly measures: MeasureLexicon;
  readonly steps: StepLexicon;
  readonly times: TimeLexicon;
  readonly timing: Readonly<Record<keyof TimingWords, PhraseIndex>>;
}

function createLexicon(language: Language): Lexicon {
  const words = WORDS_BY_LANGUAGE[language];
  const parts: { -readonly [Part in keyof Lexicon]?: Lexicon[Part] } = {};
  return {
    language,
    get clauses() {
      return (parts.clauses ??= buildClauseLexicon(words.clauses, words.document));
    },
    get document() {
      return (parts.document ??= buildDocumentLexicon(words.document));
    },
    get foods() {
      return (parts.foods ??= buildFoodLexicon(words.foods));
    },
    get ingredients() {
      return (parts.ingredients ??= buildIngredientLexicon(words.ingredients));
    },
    get measures() {
      return (parts.measures ??= buildMeasureLexicon(words.measures));
    },
    get steps() {
      return (parts.steps ??= buildStepLexicon(words.steps));
    },
    get times() {
      return getTimeLexicon();
    },
    get timing() {
      return (parts.timing ??= mapValues(words.timing, (phraseList) => createPhraseSet(phraseList)));
    },
  };
}

export const getLexicon: (language: Language) => Lexicon = memoize(createLexicon);
