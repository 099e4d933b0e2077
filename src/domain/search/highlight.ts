import escapeRegExp from 'lodash/escapeRegExp';

import { cleanLine, ELLIPSIS } from '@domain/text/clean-text';
import { type Token, tokenize } from '@domain/text/tokenize';
import { getWordPattern } from '@domain/text/word-pattern';

import type { SearchTerm } from './search-terms';

interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** Returns the tokens that `terms` match. Parts of words count only for a term that matches no whole word. */
function findMatchedTokens(tokens: readonly Token[], terms: readonly SearchTerm[]): Token[] {
  let foldedText = '';
  const foldedSpans = tokens.map((token) => {
    foldedText += token.isAttached ? token.key : ` ${token.key}`;
    return { token, start: foldedText.length - token.key.length, end: foldedText.length };
  });
  const listMatches = (source: string): RegExpExecArray[] => [...foldedText.matchAll(new RegExp(source, 'g'))];
  const matches = terms.flatMap(({ text, forms }) => {
    const wordMatches = listMatches(getWordPattern(forms).source);
    return wordMatches.length > 0 ? wordMatches : listMatches(escapeRegExp(text));
  });
  return foldedSpans
    .filter(({ start, end }) => matches.some((match) => start < match.index + match[0].length && end > match.index))
    .map(({ token }) => token);
}

/** Splits `text` at the words that `terms` match. */
export function highlightText(text: string, terms: readonly SearchTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const token of findMatchedTokens(tokenize(text), terms)) {
    segments.push({ text: text.slice(offset, token.start), isMatch: false }, { text: token.text, isMatch: true });
    offset = token.end;
  }
  return [...segments, { text: text.slice(offset), isMatch: false }].filter((segment) => segment.text !== '');
}

/** Returns the first match of `terms` with the whole words within `contextLength` of it, and an ellipsis for each cut. */
export function extractExcerpt(text: string, terms: readonly SearchTerm[], contextLength: number): string {
  const line = cleanLine(text);
  const tokens = tokenize(line);
  const match = findMatchedTokens(tokens, terms)[0] ?? { start: 0, end: 0 };
  const contextTokens = tokens.filter(
    ({ kind, start, end }) =>
      start >= match.start - contextLength &&
      end <= match.end + contextLength &&
      (kind !== 'symbol' || start === 0 || end === line.length),
  );
  const start = Math.min(match.start, contextTokens.find(({ isAttached }) => !isAttached)?.start ?? match.start);
  const end = Math.max(match.end, contextTokens.at(-1)?.end ?? 0);
  return `${start > 0 ? ELLIPSIS : ''}${line.slice(start, end)}${end < line.length ? ELLIPSIS : ''}`;
}
