import mapValues from 'lodash/mapValues';

import { createPhraseIndex, createPhraseSet, type PhraseIndex, splitPhraseList } from '@domain/text/phrase-index';

import type { ClauseWords } from './word-types/clause-words';
import type { DocumentWords } from './word-types/document-words';

export interface ClauseLexicon extends Readonly<
  Record<Exclude<keyof ClauseWords, 'finalVerbEndings' | 'timedActions'>, PhraseIndex>
> {
  /** The value of each form is its title. */
  readonly timedActions: PhraseIndex<string>;
  readonly finalVerbEndings: readonly string[];
}

function listActionForms(entry: string): [form: string, title: string][] {
  const forms = entry.split('/');
  return forms.map((form) => [form, forms[0] ?? form]);
}

export function buildClauseLexicon(words: ClauseWords, documentWords: DocumentWords): ClauseLexicon {
  const { verbs, finalVerbs, finalVerbEndings, timedActions, adverbs, ...otherWords } = words;
  return {
    ...mapValues(otherWords, (phraseList) => createPhraseSet(phraseList)),
    verbs: createPhraseSet(verbs, documentWords.cookingVerbs),
    finalVerbs: createPhraseSet(finalVerbs, documentWords.finalVerbs ?? ''),
    finalVerbEndings: splitPhraseList(finalVerbEndings),
    timedActions: createPhraseIndex(splitPhraseList(timedActions).flatMap(listActionForms)),
    adverbs: createPhraseSet(adverbs, documentWords.instructionOpeners),
  };
}
