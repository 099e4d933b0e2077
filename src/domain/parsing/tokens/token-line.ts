import { findFoodMentions } from '@domain/foods/find-food-mentions';
import type { FoodMention } from '@domain/foods/food';
import { detectTokenLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { getLexicon, type Lexicon } from '@domain/languages/lexicon';
import { skipPhraseBackward } from '@domain/text/phrase-index';
import { type Token, tokenize, type TokenSpan } from '@domain/text/tokenize';

/** Some or all tokens of `text`, with the lexicon that they are read in. */
export interface TokenLine {
  readonly text: string;
  readonly tokens: readonly Token[];
  readonly lexicon: Lexicon;
}

/** Bounds the search for a closing bracket, which would otherwise make reading quadratic. */
const MAX_BRACKETED_TOKEN_COUNT = 100;

/** Without `language`, it is detected from `text`. */
export function createTokenLine(text: string, language?: Language): TokenLine {
  const tokens = tokenize(text);
  return { text, tokens, lexicon: getLexicon(language ?? detectTokenLanguage(tokens)) };
}

export function sliceLine({ text, tokens, lexicon }: TokenLine, startIndex: number, endIndex?: number): TokenLine {
  return { text, tokens: tokens.slice(startIndex, endIndex), lexicon };
}

/** Returns the text that the tokens from `startIndex` up to `endIndex` cover. */
export function getLineText({ text, tokens }: TokenLine, startIndex = 0, endIndex = tokens.length): string {
  return startIndex < endIndex ? text.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end) : '';
}

export function listKeys({ tokens }: TokenLine, startIndex?: number, endIndex?: number): string[] {
  return tokens.slice(startIndex, endIndex).map(({ key }) => key);
}

export function listLineFoods(line: TokenLine): FoodMention[] {
  return findFoodMentions(listKeys(line), line.lexicon.language);
}

/** Returns the spans that `readSpan` reads, from left to right and without overlaps. */
export function scanSpans<Span extends Pick<TokenSpan, 'endIndex'>>(
  line: TokenLine,
  readSpan: (line: TokenLine, startIndex: number) => Span | null,
): Span[] {
  const spans: Span[] = [];
  for (let index = 0; index < line.tokens.length;) {
    const span = readSpan(line, index);
    if (span !== null) spans.push(span);
    index = span?.endIndex ?? index + 1;
  }
  return spans;
}

/** Returns the index of the "about" or "ca." that ends before `index`, or `index`. */
export function skipApproximationBackward({ tokens, lexicon }: TokenLine, index: number): number {
  const wordEndIndex = tokens[index - 1]?.key === '.' ? index - 1 : index;
  const startIndex = skipPhraseBackward(tokens, wordEndIndex, lexicon.measures.approximations);
  return startIndex < wordEndIndex ? startIndex : index;
}

/** Returns the index after the brackets that open at `index`, or `index`. Unclosed brackets reach to the end. */
export function skipBrackets({ tokens }: TokenLine, index: number): number {
  let depth = 0;
  for (let endIndex = index; endIndex < Math.min(tokens.length, index + MAX_BRACKETED_TOKEN_COUNT); endIndex++) {
    const key = tokens[endIndex]?.key;
    if (key === '(' || key === '[') depth++;
    else if (depth === 0) return index;
    else if ((key === ')' || key === ']') && --depth === 0) return endIndex + 1;
  }
  return Math.max(index, tokens.length);
}
