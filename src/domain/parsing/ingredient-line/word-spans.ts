import type { WordRoles } from '@domain/languages/word-types/ingredient-words';
import { hasPhraseAt, matchPhrase, skipPhrase } from '@domain/text/phrase-index';
import { isJoiningHyphen } from '@domain/text/tokenize';

import { readWrittenNumber } from '../tokens/read-number';
import { scanSpans, skipBrackets, type TokenLine } from '../tokens/token-line';

/** A `participle` is known only by its ending. A `name` is any word that the lexicon lacks. */
export type WordRole = keyof WordRoles | 'participle' | 'name' | 'number' | 'brackets' | 'separator' | 'symbol';

/** A word with its hyphens and its "(s)", a phrase of the lexicon, a pair of brackets with their content, or a symbol. */
export interface WordSpan {
  readonly role: WordRole;
  readonly startIndex: number;
  readonly endIndex: number;
}

const SEPARATORS = new Set(',;:');
const PRODUCT_ROLES = new Set<WordRole | undefined>(['name', 'foodPart', 'number']);
const VERB_ROLES = new Set<WordRole | undefined>(['preparation', 'processing', 'participle', 'adverb']);
const MAX_FRUIT_PREFIX_TOKEN_COUNT = 10;

/** Returns whether `word` can be all that names a product, as opposed to describing one. */
export function isProductWord(word: WordSpan | undefined): boolean {
  return PRODUCT_ROLES.has(word?.role);
}

export function isVerbForm(word: WordSpan | undefined): boolean {
  return VERB_ROLES.has(word?.role);
}

/** "Taco-size" is a size and "finely-chopped" preparation, but "steel-cut" is part of a product. */
function getUnlistedWordRole({ tokens, lexicon }: TokenLine, startIndex: number, endIndex: number): WordRole {
  if (endIndex > startIndex + 1) {
    const firstRole = matchPhrase(tokens, startIndex, lexicon.ingredients.roles)?.value;
    const lastRole = matchPhrase(tokens, endIndex - 1, lexicon.ingredients.roles)?.value;
    if (lastRole === 'size') return 'size';
    if (firstRole === 'adverb' && VERB_ROLES.has(lastRole)) return 'preparation';
  }
  if (tokens[startIndex]?.kind === 'number') return 'number';
  return lexicon.ingredients.endings.participle?.test(tokens[endIndex - 1]?.key ?? '') ? 'participle' : 'name';
}

function readSymbol(line: TokenLine, startIndex: number): WordSpan {
  const { tokens } = line;
  const bracketsEndIndex = skipBrackets(line, startIndex);
  if (bracketsEndIndex > startIndex) return { role: 'brackets', startIndex, endIndex: bracketsEndIndex };

  const { key = '', isAttached = false } = tokens[startIndex] ?? {};
  const endIndex = key === '-' && tokens[startIndex + 1]?.key === '-' ? startIndex + 2 : startIndex + 1;
  const nextToken = tokens[endIndex];
  const isDash = key === '-' && !isAttached && !nextToken?.isAttached;
  const isRatio = key === ':' && nextToken?.kind === 'number' && nextToken.isAttached;
  return { role: isDash || (SEPARATORS.has(key) && !isRatio) ? 'separator' : 'symbol', startIndex, endIndex };
}

export function readWordSpan(line: TokenLine, startIndex: number): WordSpan {
  const { tokens, lexicon } = line;
  const match = matchPhrase(tokens, startIndex, lexicon.ingredients.roles);
  if (match !== null && !isJoiningHyphen(tokens, match.endIndex))
    return { role: match.value, startIndex, endIndex: match.endIndex };
  if (tokens[startIndex]?.kind === 'symbol') return readSymbol(line, startIndex);

  let endIndex = startIndex + 1;
  while (isJoiningHyphen(tokens, endIndex) && tokens[endIndex + 1]?.kind !== 'symbol') endIndex += 2;
  const role = getUnlistedWordRole(line, startIndex, endIndex);
  if (tokens[endIndex]?.isAttached) endIndex = skipPhrase(tokens, endIndex, lexicon.ingredients.pluralMarkers);
  return { role, startIndex, endIndex };
}

/** Returns the spans that cover `line`, in order. */
export function listWordSpans(line: TokenLine): WordSpan[] {
  return scanSpans(line, readWordSpan);
}

/** Returns the index after a leading "grated zest and juice of", or 0. */
export function skipFruitParts({ tokens, lexicon }: TokenLine): number {
  const { fruitParts, fruitPartLinks, roles } = lexicon.ingredients;
  for (let index = 0; index < MAX_FRUIT_PREFIX_TOKEN_COUNT;) {
    const partEndIndex = skipPhrase(tokens, index, fruitParts);
    if (
      partEndIndex > index &&
      (hasPhraseAt(tokens, partEndIndex, fruitPartLinks) || readWrittenNumber(tokens, partEndIndex, lexicon) !== null)
    ) {
      return skipPhrase(tokens, partEndIndex, fruitPartLinks);
    }
    const endIndex = Math.max(partEndIndex, skipPhrase(tokens, index, roles));
    if (endIndex === index) break;
    index = endIndex;
  }
  return 0;
}
