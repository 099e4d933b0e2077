import range from 'lodash/range';

import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { startsSentence } from '../span-context';

/** Line breaks, and the punctuation of scripts that have no capital letters. */
const SENTENCE_BREAK = /[\n。，、]/;

export function isSentenceStart(step: TokenLine, index: number): boolean {
  const startsAside = step.getKey(index) === '(' && step.getKey(index - 1) === '.';
  const previousText = step.text.slice(step.tokens[index - 1]?.start, step.tokens[index]?.start);
  return index === 0 || startsSentence(step, index) || startsAside || SENTENCE_BREAK.test(previousText);
}

/** The token indexes of each sentence count from its start, and the offsets from the start of `step`. */
export function splitSentences(step: TokenLine): TokenLine[] {
  const startIndexes = range(step.length).filter((index) => isSentenceStart(step, index));
  return startIndexes.map((startIndex, index) => step.slice(startIndex, startIndexes[index + 1]));
}
