import { foldText } from './fold-text';
import type { TextSpan } from './text-span';

export interface Token extends TextSpan {
  /** A `number` is digits with their decimal or grouping marks, or one fraction character such as "½". */
  readonly kind: 'number' | 'word' | 'symbol';
  readonly text: string;
  /** The result of `foldText` for `text`. Word sets and phrase indexes hold keys. */
  readonly key: string;
  /** True if no white space separates the token from the previous one. */
  readonly isAttached: boolean;
}

/** A run of tokens. `start` and `end` are offsets into the text, `startIndex` and `endIndex` into its tokens. */
export interface TokenSpan extends TextSpan {
  readonly startIndex: number;
  /** The index after the last token. */
  readonly endIndex: number;
}

/** Latin, Greek and Cyrillic letters, ligatures and combining accents. */
const LETTER = '[A-Za-zÀ-ÖØ-öø-ɏ\\u0300-ӿḀ-ỿﬀ-ﬆ]';
const WORD = `${LETTER}+(?:(?<![sS])['’](?:[stST]\\b)?)?|[ぁ-鿿가-힣]`;
const NUMBER = `(?:[0-9０-９]+|(?<![\\w.])\\.\\d+)(?:[.,]\\d+)*|[¼-¾⅐-⅞¹²³⁴-⁹]|[₀-₉]+`;
const TOKEN = new RegExp(`${WORD}|${NUMBER}|\\S[\\udc00-\\udfff]?`, 'g');
const WORD_TOKEN = new RegExp(WORD);
const NUMBER_TOKEN = new RegExp(NUMBER);

/** Recipes use the same few thousand words over and over. */
const MAX_CACHE_SIZE = 10_000;
const classesByText = new Map<string, Pick<Token, 'kind' | 'key'>>();

function classifyToken(text: string): Pick<Token, 'kind' | 'key'> {
  const kind = WORD_TOKEN.test(text) ? 'word' : NUMBER_TOKEN.test(text) ? 'number' : 'symbol';
  const tokenClass = { kind, key: foldText(text) } as const;
  if (classesByText.size >= MAX_CACHE_SIZE) classesByText.clear();
  classesByText.set(text, tokenClass);
  return tokenClass;
}

/**
 * Splits `text` into words, numbers and single symbols. A hyphen is a symbol, an elision such as the "d'" of "d'ail" is
 * a word, and so is each Chinese, Japanese or Korean character.
 */
export function tokenize(text: string): Token[] {
  const tokenTexts = text.match(TOKEN) ?? [];
  const tokens = new Array<Token>(tokenTexts.length);
  // Every reader starts here, and without a JIT an indexed loop is faster than `map`.
  for (let index = 0, end = -1; index < tokenTexts.length; index++) {
    const tokenText = tokenTexts[index] ?? '';
    const { kind, key } = classesByText.get(tokenText) ?? classifyToken(tokenText);
    const start = text.indexOf(tokenText, end);
    const isAttached = start === end;
    end = start + tokenText.length;
    tokens[index] = { kind, text: tokenText, key, start, end, isAttached };
  }
  return tokens;
}

/** Returns whether the token at `index` is a hyphen with no space on either side, as in "T-bone" and "15-ounce". */
export function isJoiningHyphen(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return token?.key === '-' && token.text !== '—' && token.isAttached && tokens[index + 1]?.isAttached === true;
}
