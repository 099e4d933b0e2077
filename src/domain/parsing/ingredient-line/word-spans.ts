import type { WordRange } from '@domain/foods/food';
import type { WordRoles } from '@domain/languages/word-types/ingredient-words';
import { matchPhrase } from '@domain/text/phrase-index';

import { readWrittenNumber } from '../tokens/read-number';
import type { TokenLine } from '../tokens/token-line';

/** A `participle` is known only by its ending. A `name` is any word that the lexicon lacks. */
export type WordRole = keyof WordRoles | 'participle' | 'name' | 'number' | 'brackets' | 'separator' | 'symbol';

/** A word with its hyphens and its "(s)", a phrase of the lexicon, a pair of brackets with their content, or a symbol. */
export interface WordSpan extends WordRange {
  readonly role: WordRole;
}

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

export function isAdjective(line: TokenLine, word: WordSpan): boolean {
  const isFoodQualifier = Boolean(line.lexicon.qualifiers.get(line.getKey(word.startIndex)));
  return isFoodQualifier || word.role === 'qualifier' || isVerbForm(word);
}

/** "Taco-size" is a size and "finely-chopped" preparation, but "steel-cut" is part of a product. */
function getUnlistedWordRole(line: TokenLine, startIndex: number, endIndex: number): WordRole {
  if (endIndex > startIndex + 1) {
    const firstRole = matchPhrase(line.tokens, startIndex, line.lexicon.roles)?.value;
    const lastRole = matchPhrase(line.tokens, endIndex - 1, line.lexicon.roles)?.value;
    if (lastRole === 'size') return 'size';
    if (firstRole === 'adverb' && VERB_ROLES.has(lastRole)) return 'preparation';
  }
  if (line.isNumber(startIndex)) return 'number';
  return line.lexicon.words.endings?.participle?.test(line.getKey(endIndex - 1)) ? 'participle' : 'name';
}

function readSymbol(line: TokenLine, startIndex: number): WordSpan {
  const bracketsEndIndex = line.skipBrackets(startIndex);
  if (bracketsEndIndex > startIndex) return { role: 'brackets', startIndex, endIndex: bracketsEndIndex };
  const endIndex = Math.max(line.skip(startIndex, '-', '-'), startIndex + 1);
  const isSpaced = !line.isAttached(startIndex) && !line.isAttached(endIndex);
  const isDash = line.hasAt(startIndex, '-') && (isSpaced || line.tokens[startIndex]?.text === '—');
  // The colons of "1:2" and "https://" separate nothing.
  const isInnerColon = line.hasAt(startIndex, ':') && line.isAttached(endIndex) && !line.isWord(endIndex);
  const isSeparator = isDash || (line.hasAt(startIndex, ',;:') && !isInnerColon);
  return { role: isSeparator ? 'separator' : 'symbol', startIndex, endIndex };
}

export function readWordSpan(line: TokenLine, startIndex: number): WordSpan {
  const match = matchPhrase(line.tokens, startIndex, line.lexicon.roles);
  if (match && !line.isJoiningHyphen(match.endIndex))
    return { role: match.value, startIndex, endIndex: match.endIndex };
  if (line.isSymbol(startIndex)) return readSymbol(line, startIndex);

  let endIndex = startIndex + 1;
  while (line.isJoiningHyphen(endIndex) && !line.isSymbol(endIndex + 1)) endIndex += 2;
  const role = getUnlistedWordRole(line, startIndex, endIndex);
  return { role, startIndex, endIndex: line.isAttached(endIndex) ? line.skip(endIndex, 'pluralMarkers') : endIndex };
}

/** Returns the spans that cover `line`, in order. */
export function listWordSpans(line: TokenLine): WordSpan[] {
  return line.scanSpans(readWordSpan);
}

/** Returns the index after a leading "grated zest and juice of", or 0. */
export function skipFruitParts(line: TokenLine): number {
  for (let index = 0; index < MAX_FRUIT_PREFIX_TOKEN_COUNT;) {
    const linkIndex = line.skip(index, 'fruitParts');
    const countIndex = line.skip(linkIndex, 'fruitPartLinks');
    if (linkIndex > index && (countIndex > linkIndex || readWrittenNumber(line, countIndex) !== null))
      return countIndex;
    const endIndex = Math.max(linkIndex, matchPhrase(line.tokens, index, line.lexicon.roles)?.endIndex ?? index);
    if (endIndex === index) break;
    index = endIndex;
  }
  return 0;
}
