import memoize from 'lodash/memoize';

import { type Token, tokenize } from '@domain/text/tokenize';

import { removeSymbols } from './phrases';
import type { TextLine } from './text-line';

/** The wording of a line shows in its start, so no more than this is read. */
export const MAX_SAMPLE_LENGTH = 300;

/** Memoises `compute` for the lifetime of each line, so that the passes over a text share its results. */
export function memoizeByLine<Result>(compute: (line: TextLine) => Result): (line: TextLine) => Result {
  const memoizedCompute = memoize(compute);
  memoizedCompute.cache = new WeakMap();
  return memoizedCompute;
}

export const getTokens = memoizeByLine(({ text }): readonly Token[] => tokenize(text.slice(0, MAX_SAMPLE_LENGTH)));

export const getWords = memoizeByLine((line): readonly Token[] => removeSymbols(getTokens(line)));
