import mapValues from 'lodash/mapValues';

import { createPhraseSet, type PhraseIndex } from '@domain/text/phrase-index';

import type { StepWords } from './word-types/step-words';

export type StepLexicon = Readonly<Record<keyof StepWords | 'equipmentAndTinWords', PhraseIndex>>;

export function buildStepLexicon(words: StepWords): StepLexicon {
  const unions = {
    equipmentAndTinWords: `${words.equipmentWords}, ${words.tinWords}`,
    mixtureWords: `${words.mixtureWords}, ${words.portionedWords}`,
  };
  return mapValues({ ...words, ...unions }, (phraseList) => createPhraseSet(phraseList));
}
