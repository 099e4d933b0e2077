import { createPhraseSet, type PhraseIndex, type PhraseList } from '@domain/text/phrase-index';

import type { DocumentWords } from './word-types/document-words';
import { PARTIAL_DOCUMENT_WORDS } from './words/partial';
import { WORDS_BY_LANGUAGE } from './words-by-language';

/** The short words that mean something else in another language. */
export type DocumentLexicon = Readonly<Record<'clauseWords' | 'narrativeWords', PhraseIndex>>;

export type PhraseKind = keyof DocumentWords | 'conjunctions' | 'additionWords' | 'approximations';

export function buildDocumentLexicon({ clauseWords, narrativeWords }: DocumentWords): DocumentLexicon {
  return { clauseWords: createPhraseSet(clauseWords), narrativeWords: createPhraseSet(narrativeWords) };
}

function buildPhraseIndex(kind: PhraseKind): PhraseIndex {
  const allWords: Partial<Record<PhraseKind, PhraseList>>[] = [
    ...Object.values(WORDS_BY_LANGUAGE).flatMap((words) => [words.document, words.measures]),
    PARTIAL_DOCUMENT_WORDS,
  ];
  return createPhraseSet(...allWords.map((words) => words[kind] ?? ''));
}

const phraseIndexesByKind: Partial<Record<PhraseKind, PhraseIndex>> = {};

/** Returns the phrases of `kind` in all languages, because a page's labels are often not in that of its recipe. */
export function getDocumentPhrases(kind: PhraseKind): PhraseIndex {
  return (phraseIndexesByKind[kind] ??= buildPhraseIndex(kind));
}
