import { memoizeWeak } from '@domain/text/memoize-weak';
import { type Token, tokenize } from '@domain/text/tokenize';

import { removeSymbols } from './phrases';
import type { TextLine } from './text-line';

/** The wording of a line shows in its start, so no more than this is read. */
export const MAX_SAMPLE_LENGTH = 300;

export const getTokens = memoizeWeak(({ text }: TextLine): readonly Token[] =>
  tokenize(text.slice(0, MAX_SAMPLE_LENGTH)),
);

export const getWords = memoizeWeak((line: TextLine): readonly Token[] => removeSymbols(getTokens(line)));
