import type { Term } from '@domain/languages/word-lists';
import type { TokenSpan } from '@domain/text/tokenize';

import { skipApproximationBackward } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** Bounds the context that is searched on each side of a span, which keeps a scan linear. */
export const MAX_CONTEXT_TOKEN_COUNT = 24;

const SENTENCE_MARKS = new Set('.!?');
const CAPITAL_LETTER = /^[A-ZÀ-Þ]/;
/** Line breaks, and the punctuation of scripts that have no capital letters. */
const SENTENCE_BREAK = /[\n。，、]/;

/** The point of an abbreviation, as in "ca. 20 Min. backen", precedes no capital letter. */
export function startsSentence(step: TokenLine, index: number): boolean {
  const [previous, token] = [step.tokens[index - 1], step.tokens[index]];
  if (previous === undefined || SENTENCE_BREAK.test(step.text.slice(previous.start, token?.start))) return true;
  const mark = step.getKey(previous.key === ')' ? index - 2 : index - 1);
  const startsAside = previous.key === '.' && token?.key === '(' && !step.isNumber(index + 1);
  return mark === ';' || startsAside || (SENTENCE_MARKS.has(mark) && CAPITAL_LETTER.test(token?.text ?? ''));
}

/** Returns the last index up to `index` that satisfies `isStart`, or else the start of the searched context. */
export function findContextStart(index: number, isStart: (index: number) => boolean): number {
  const minIndex = Math.max(0, index - MAX_CONTEXT_TOKEN_COUNT);
  let startIndex = index;
  while (startIndex > minIndex && !isStart(startIndex)) startIndex--;
  return startIndex;
}

/** Returns the first index from `index` on that satisfies `isEnd`, or else the end of the searched context. */
export function findContextEnd(step: TokenLine, index: number, isEnd: (index: number) => boolean): number {
  const maxIndex = Math.min(step.length, index + MAX_CONTEXT_TOKEN_COUNT);
  let endIndex = index;
  while (endIndex < maxIndex && !isEnd(endIndex)) endIndex++;
  return endIndex;
}

export function findSentenceStart(step: TokenLine, { startIndex }: TokenSpan): number {
  return findContextStart(startIndex, (index) => startsSentence(step, index));
}

export function findSentenceEnd(step: TokenLine, { endIndex }: TokenSpan): number {
  return findContextEnd(step, endIndex, (index) => startsSentence(step, index));
}

/** Returns the index of the comma, "and" or "or" after a span. German and Dutch put the verb before it. */
export function findClauseEnd(step: TokenLine, { endIndex }: TokenSpan): number {
  return findContextEnd(step, endIndex, (index) => isListSeparator(step, index));
}

export function hasEarlierInSentence(step: TokenLine, span: TokenSpan, term: Term): boolean {
  return step.includes(term, findSentenceStart(step, span), span.startIndex);
}

export function hasInSentence(step: TokenLine, span: TokenSpan, term: Term): boolean {
  return step.includes(term, findSentenceStart(step, span), findSentenceEnd(step, span));
}

export function countTokensBetween(first: TokenSpan, second: TokenSpan): number {
  return Math.max(second.startIndex - first.endIndex, first.startIndex - second.endIndex);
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
