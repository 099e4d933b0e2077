import type { Term } from '@domain/languages/word-lists';
import type { TokenSpan } from '@domain/text/tokenize';

import { skipApproximationBackward } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** Bounds the context that is searched on each side of a span, which keeps a scan linear. */
export const MAX_CONTEXT_TOKEN_COUNT = 24;

const SENTENCE_MARKS = new Set('.!?');
const CAPITAL_LETTER = /^[A-ZÀ-Þ]/;

/** The point of an abbreviation, as in "ca. 20 Min. backen", precedes no capital letter. */
export function startsSentence({ tokens }: TokenLine, index: number): boolean {
  const previousKey = tokens[tokens[index - 1]?.key === ')' ? index - 2 : index - 1]?.key ?? '';
  return previousKey === ';' || (SENTENCE_MARKS.has(previousKey) && CAPITAL_LETTER.test(tokens[index]?.text ?? ''));
}

export function findSentenceStart(step: TokenLine, { startIndex }: TokenSpan): number {
  const minIndex = Math.max(0, startIndex - MAX_CONTEXT_TOKEN_COUNT);
  let index = startIndex;
  while (index > minIndex && !startsSentence(step, index)) index--;
  return index;
}

export function findSentenceEnd(step: TokenLine, { endIndex }: TokenSpan): number {
  const maxIndex = Math.min(step.length, endIndex + MAX_CONTEXT_TOKEN_COUNT);
  let index = endIndex;
  while (index < maxIndex && !startsSentence(step, index)) index++;
  return index;
}

export function hasEarlierInSentence(step: TokenLine, span: TokenSpan, term: Term): boolean {
  return step.includes(term, findSentenceStart(step, span), span.startIndex);
}

export function hasInSentence(step: TokenLine, span: TokenSpan, term: Term): boolean {
  return step.includes(term, findSentenceStart(step, span), findSentenceEnd(step, span));
}

/** Returns whether any of `terms` ends before `index`, directly or with an "about" between them. */
export function followsTerm(step: TokenLine, index: number, ...terms: Term[]): boolean {
  if (step.hasBefore(index, ...terms)) return true;
  const endIndex = skipApproximationBackward(step, index);
  return endIndex < index && step.hasBefore(endIndex, ...terms);
}

/** Returns whether the token at `index` is a comma, an "and" or an "or". */
export function isListSeparator(step: TokenLine, index: number): boolean {
  return step.hasAt(index, ',', 'conjunctions', 'alternativeWords');
}

/** Returns whether a noun phrase ends before the token at `index`. */
export function endsNounPhrase(step: TokenLine, index: number): boolean {
  if (step.isJoiningHyphen(index) || step.isJoiningHyphen(index - 1)) return false;
  return !step.isWord(index) || step.hasAt(index, 'phraseBoundaries') || isListSeparator(step, index);
}
