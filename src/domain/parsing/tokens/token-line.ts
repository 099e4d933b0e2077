import range from 'lodash/range';

import { findFood } from '@domain/foods/find-food';
import { findFoodMentions } from '@domain/foods/find-food-mentions';
import type { FoodMatch, FoodMention } from '@domain/foods/food';
import { detectTokenLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';
import { getLexicon, type Lexicon } from '@domain/languages/lexicon';
import type { Term } from '@domain/languages/word-lists';
import { matchPhrase, type PhraseMatch } from '@domain/text/phrase-index';
import { isJoiningHyphen, type Token, tokenize, type TokenSpan } from '@domain/text/tokenize';

/** Bounds the search for a closing bracket, which would otherwise make reading quadratic. */
const MAX_BRACKETED_TOKEN_COUNT = 100;
/** The longest phrase that is matched backwards. */
const MAX_PHRASE_TOKEN_COUNT = 4;

/**
 * Some or all tokens of `text`, with the lexicon that they are read in. It is immutable. An index outside the line is
 * valid, and has no token. Where several phrases of a term match, the longest applies.
 */
export class TokenLine {
  readonly length: number;
  private foods: readonly FoodMention[] | undefined;

  constructor(
    readonly text: string,
    readonly tokens: readonly Token[],
    readonly lexicon: Lexicon,
  ) {
    this.length = tokens.length;
  }

  getKey(index: number): string {
    return this.tokens[index]?.key ?? '';
  }

  listKeys(startIndex?: number, endIndex?: number): string[] {
    return this.tokens.slice(startIndex, endIndex).map(({ key }) => key);
  }

  /** Returns the text that the tokens from `startIndex` up to `endIndex` cover. */
  getText(startIndex = 0, endIndex = this.length): string {
    return startIndex < endIndex ? this.text.slice(this.tokens[startIndex]?.start, this.tokens[endIndex - 1]?.end) : '';
  }

  /** Like `getText` for the whole line, without the text of tokens that were removed from it. */
  joinTokens(): string {
    return this.tokens.map(({ text, isAttached }, index) => (isAttached || index === 0 ? text : ` ${text}`)).join('');
  }

  getSpan(startIndex: number, endIndex: number): TokenSpan {
    return {
      startIndex,
      endIndex,
      start: this.tokens[startIndex]?.start ?? 0,
      end: this.tokens[endIndex - 1]?.end ?? 0,
    };
  }

  isWord(index: number): boolean {
    return this.tokens[index]?.kind === 'word';
  }

  isNumber(index: number): boolean {
    return this.tokens[index]?.kind === 'number';
  }

  isSymbol(index: number): boolean {
    return this.tokens[index]?.kind === 'symbol';
  }

  isAttached(index: number): boolean {
    return this.tokens[index]?.isAttached === true;
  }

  isJoiningHyphen(index: number): boolean {
    return isJoiningHyphen(this.tokens, index);
  }

  isMultiplicationSign(index: number): boolean {
    return this.getKey(index) === 'x' || this.getKey(index) === '×';
  }

  skipMultiplicationSign(index: number): number {
    return this.isMultiplicationSign(index) ? index + 1 : index;
  }

  slice(startIndex: number, endIndex?: number): TokenLine {
    return this.withTokens(this.tokens.slice(startIndex, endIndex));
  }

  withTokens(tokens: readonly Token[]): TokenLine {
    return new TokenLine(this.text, tokens, this.lexicon);
  }

  /** Returns the non-empty runs of tokens between those for which `isSeparator` holds. */
  split(isSeparator: (index: number) => boolean): TokenLine[] {
    const indexes = range(this.length).filter(isSeparator);
    return [-1, ...indexes]
      .map((index, runIndex) => this.slice(index + 1, indexes[runIndex]))
      .filter(({ length }) => length > 0);
  }

  /** Returns the line without its brackets and their content. The "(s)" of "lime(s)" stays. */
  removeBrackets(): TokenLine {
    let endIndex = 0;
    const tokens = this.tokens.filter((_, index) => {
      if (index >= endIndex && !this.hasAt(index, 'pluralMarkers')) endIndex = this.skipBrackets(index);
      return index >= endIndex;
    });
    return this.withTokens(tokens);
  }

  /** Returns the index after `terms`, which follow each other from `index` on. Each may be missing. */
  skip(index: number, ...terms: Term[]): number {
    let endIndex = index;
    // The readers spend most of their time here and in `hasAt`, and without a JIT an indexed loop is the fastest.
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      endIndex = this.match(endIndex, terms[termIndex] as Term)?.endIndex ?? endIndex;
    }
    return endIndex;
  }

  /** Returns the index of the `term` that ends before `endIndex`, or `endIndex` if none does. */
  skipBack(endIndex: number, term: Term): number {
    for (let index = Math.max(endIndex - MAX_PHRASE_TOKEN_COUNT, 0); index < endIndex; index++) {
      if (this.match(index, term)?.endIndex === endIndex) return index;
    }
    return endIndex;
  }

  /** Returns the index after the brackets that open at `index`, or `index`. Unclosed brackets reach to the end. */
  skipBrackets(index: number): number {
    let depth = 0;
    for (let endIndex = index; endIndex < Math.min(this.length, index + MAX_BRACKETED_TOKEN_COUNT); endIndex++) {
      if (this.hasAt(endIndex, '([')) depth++;
      else if (depth === 0) return index;
      else if (this.hasAt(endIndex, ')]') && --depth === 0) return endIndex + 1;
    }
    return Math.max(index, this.length);
  }

  /** Returns whether any of `terms` starts at `index`. */
  hasAt(index: number, ...terms: Term[]): boolean {
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      if (this.match(index, terms[termIndex] as Term) !== null) return true;
    }
    return false;
  }

  /** Returns whether any of `terms` ends before `index`. */
  hasBefore(index: number, ...terms: Term[]): boolean {
    return terms.some((term) => this.skipBack(index, term) < index);
  }

  /** Returns the first index from `startIndex` up to `endIndex` at which `term` starts, or -1. */
  indexOf(term: Term, startIndex = 0, endIndex = this.length): number {
    for (let index = Math.max(startIndex, 0); index < endIndex; index++) {
      if (this.match(index, term) !== null) return index;
    }
    return -1;
  }

  includes(term: Term, startIndex?: number, endIndex?: number): boolean {
    return this.indexOf(term, startIndex, endIndex) !== -1;
  }

  /** Returns the spans that `readSpan` reads, from left to right and without overlaps. */
  scanSpans<Span extends { readonly endIndex: number }>(
    readSpan: (line: TokenLine, index: number) => Span | null,
    startIndex = 0,
  ): Span[] {
    const spans: Span[] = [];
    for (let index = startIndex; index < this.length;) {
      const span = readSpan(this, index);
      if (span !== null) spans.push(span);
      index = span?.endIndex ?? index + 1;
    }
    return spans;
  }

  listFoods(): readonly FoodMention[] {
    return (this.foods ??= findFoodMentions(this.listKeys(), this.lexicon.language));
  }

  /** Returns whether the name of a food ends before `index`. */
  hasFoodBefore(index: number): boolean {
    return this.listFoods().some(({ endIndex }) => endIndex === index);
  }

  /** Returns the food whose name starts before `index` and continues there. */
  findFoodAcross(index: number): FoodMention | undefined {
    return this.listFoods().find(({ startIndex, endIndex }) => startIndex < index && index < endIndex);
  }

  findFood(startIndex?: number, endIndex?: number): FoodMatch | null {
    return findFood(this.listKeys(startIndex, endIndex), this.lexicon.language);
  }

  private match(index: number, term: Term): PhraseMatch<string> | null {
    return matchPhrase(this.tokens, index, this.lexicon.getPhrases(term));
  }
}

/** Without `language`, it is detected from `text`. */
export function createTokenLine(text: string, language?: Language): TokenLine {
  const tokens = tokenize(text);
  return new TokenLine(text, tokens, getLexicon(language ?? detectTokenLanguage(tokens)));
}
