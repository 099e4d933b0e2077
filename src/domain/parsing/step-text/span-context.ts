import { hasPhraseAt, hasPhraseBetween, type PhraseIndex, skipPhraseBackward } from '@domain/text/phrase-index';
import { isJoiningHyphen, type Token, type TokenSpan } from '@domain/text/tokenize';

import { skipApproximationBackward, type TokenLine } from '../tokens/token-line';

/** Bounds the context that is searched on each side of a span, which keeps a scan linear. */
export const MAX_CONTEXT_TOKEN_COUNT = 24;

const SENTENCE_MARKS = new Set('.!?');
const CAPITAL_LETTER = /^[A-ZÀ-Þ]/;

/** The point of an abbreviation, as in "ca. 20 Min. backen", precedes no capital letter. */
export function startsSentence(tokens: readonly Token[], index: number): boolean {
  const previousKey = tokens[tokens[index - 1]?.key === ')' ? index - 2 : index - 1]?.key ?? '';
  return previousKey === ';' || (SENTENCE_MARKS.has(previousKey) && CAPITAL_LETTER.test(tokens[index]?.text ?? ''));
}

export function findSentenceStart({ tokens }: TokenLine, { startIndex }: TokenSpan): number {
  const minIndex = Math.max(0, startIndex - MAX_CONTEXT_TOKEN_COUNT);
  let index = startIndex;
  while (index > minIndex && !startsSentence(tokens, index)) index--;
  return index;
}

export function findSentenceEnd({ tokens }: TokenLine, { endIndex }: TokenSpan): number {
  const maxIndex = Math.min(tokens.length, endIndex + MAX_CONTEXT_TOKEN_COUNT);
  let index = endIndex;
  while (index < maxIndex && !startsSentence(tokens, index)) index++;
  return index;
}

export function hasPhraseEarlierInSentence(step: TokenLine, span: TokenSpan, phrases: PhraseIndex): boolean {
  return hasPhraseBetween(step.tokens, findSentenceStart(step, span), span.startIndex, phrases);
}

export function hasPhraseInSentence(step: TokenLine, span: TokenSpan, phrases: PhraseIndex): boolean {
  return hasPhraseBetween(step.tokens, findSentenceStart(step, span), findSentenceEnd(step, span), phrases);
}

/** Returns whether one of `phrases` ends before `index`, directly or with an "about" between them. */
export function followsPhrase(step: TokenLine, index: number, phrases: PhraseIndex): boolean {
  if (skipPhraseBackward(step.tokens, index, phrases) < index) return true;
  const endIndex = skipApproximationBackward(step, index);
  return endIndex < index && skipPhraseBackward(step.tokens, endIndex, phrases) < endIndex;
}

/** Returns whether the token at `index` is a preposition or starts a clause. */
export function isBoundaryWord({ tokens, lexicon }: TokenLine, index: number): boolean {
  return (
    hasPhraseAt(tokens, index, lexicon.steps.boundaryWords) || hasPhraseAt(tokens, index, lexicon.steps.sequenceWords)
  );
}

/** Returns whether the token at `index` is a comma, an "and" or an "or". */
export function isListSeparator({ tokens, lexicon }: TokenLine, index: number): boolean {
  const { conjunctions, alternativeWords } = lexicon.measures;
  return (
    tokens[index]?.key === ',' ||
    hasPhraseAt(tokens, index, conjunctions) ||
    hasPhraseAt(tokens, index, alternativeWords)
  );
}

/** Returns whether a noun phrase ends before the token at `index`. */
export function endsNounPhrase(step: TokenLine, index: number): boolean {
  const { tokens } = step;
  if (isJoiningHyphen(tokens, index) || isJoiningHyphen(tokens, index - 1)) return false;
  return tokens[index]?.kind !== 'word' || isBoundaryWord(step, index) || isListSeparator(step, index);
}
