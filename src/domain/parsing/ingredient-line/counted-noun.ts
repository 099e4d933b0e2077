import type { FoodName } from '@domain/foods/food';
import { inflectFoodName } from '@domain/foods/inflect-food-name';
import { isCountUnit } from '@domain/measures/unit';
import { hasPhraseAt, hasPhraseBetween } from '@domain/text/phrase-index';
import type { TextSpan } from '@domain/text/scan-text';
import { createTokenSpan } from '@domain/text/tokenize';

import { skipSize } from './sizes';
import { splitNote } from './split-note';
import { isProductWord, listWordSpans, type WordRole } from './word-spans';
import { isMultiplicationSign } from '../tokens/find-amounts';
import type { AmountSpan } from '../tokens/read-amount';
import { readUnit } from '../tokens/read-unit';
import { getLineText, listLineFoods, sliceLine, type TokenLine } from '../tokens/token-line';
import { inflectUnit } from '../tokens/unit-text';

/** The words that agree in number with a count. */
export interface CountedNoun extends TextSpan {
  readonly singular: string;
  readonly plural: string;
}

const MAX_PHRASE_TOKEN_COUNT = 16;
const PHRASE_END_ROLES = new Set<WordRole>(['separator', 'brackets', 'conjunction', 'noteStart', 'symbol']);
/** "24 cheese ravioli" are counted. */
const MAX_NUMBER_IN_NAME = 10;

/** Returns the noun phrase that starts at `index`, after any size. It is empty for "lemon or lime", which has two nouns. */
function sliceNounPhrase(line: TokenLine, index: number): TokenLine {
  const startIndex = skipSize(line, isMultiplicationSign(line.tokens[index]) ? index + 1 : index);
  const phrase = sliceLine(line, startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT);
  let endIndex = 0;
  for (const word of listWordSpans(phrase)) {
    if (isProductWord(word) || (endIndex > 0 && word.role === 'qualifier')) endIndex = word.endIndex;
    else if (endIndex > 0 && word.role === 'conjunction' && phrase.tokens[word.endIndex]?.kind === 'word')
      return sliceLine(phrase, 0, 0);
    else if (word.role === 'connector' || (endIndex > 0 && PHRASE_END_ROLES.has(word.role))) break;
  }
  return sliceLine(phrase, 0, endIndex);
}

/** Returns the countable food or the piece that a count before `tokens[index]` counts: "onions", "lemon wedges". */
export function findCountedNoun(line: TokenLine, index: number): CountedNoun | null {
  const phrase = sliceNounPhrase(line, index);
  const { tokens, lexicon } = phrase;
  const lastMention = listLineFoods(phrase).at(-1);
  const mention = lastMention?.endIndex === tokens.length && lastMention.food.isCountable ? lastMention : null;
  const nounIndex = mention?.startIndex ?? tokens.length - 1;
  if (mention === null && !isCountUnit(readUnit(tokens, nounIndex, lexicon)?.unit)) return null;
  if (hasPhraseBetween(tokens, 0, nounIndex, lexicon.measures.partitives)) return null;

  const text = getLineText(phrase, nounIndex);
  const { start, end } = createTokenSpan(tokens, nounIndex, tokens.length);
  const inflectName = (form: keyof FoodName): string =>
    mention === null ? inflectUnit(text, form === 'plural' ? 2 : 1, lexicon) : inflectFoodName(text, mention, form);
  return { start, end, singular: inflectName('singular'), plural: inflectName('plural') };
}

/** Returns false in a language whose plurals have no regular ending. */
export function isSingular({ tokens, lexicon }: TokenLine): boolean {
  const { plural } = lexicon.ingredients.endings;
  return plural !== undefined && !tokens.some(({ key }) => plural.test(key));
}

/** Returns whether `number` counts `rest`. One in words needs evidence: "four eggs", not "two percent milk". */
export function isCountOf(number: AmountSpan, rest: TokenLine): boolean {
  if (number.notation === 'digits') return true;
  const { name } = splitNote(rest);
  const { tokens, lexicon } = name;
  const mentions = listLineFoods(name);
  if (number.notation === 'article') {
    return !hasPhraseAt(tokens, 0, lexicon.ingredients.vagueAmounts) && mentions.some(({ food }) => food.isCountable);
  }
  const [mention] = mentions;
  if (number.quantity < 2 || mention === undefined || tokens.length === 1 || !isSingular(name)) return true;
  return mention.food.isCountable && mention.endIndex === tokens.length;
}

/** Returns true for the numbers of "7 up", "4 cheese ravioli" and "2 minute noodles", and false in "4 cheese scones". */
export function startsProductName(line: TokenLine, { quantity, unit, startIndex, endIndex }: AmountSpan): boolean {
  const { amountLikeProducts, numberedModifiers } = line.lexicon.ingredients;
  if (hasPhraseAt(line.tokens, startIndex, amountLikeProducts)) return true;
  if (unit !== null || !hasPhraseAt(line.tokens, endIndex, numberedModifiers)) return false;
  const { name } = splitNote(sliceLine(line, endIndex, endIndex + MAX_PHRASE_TOKEN_COUNT));
  const hasUncountableHead = listLineFoods(sliceLine(name, 1)).at(-1)?.food.isCountable === false;
  const isCounted = name.tokens.length === 1 || !(isSingular(name) || hasUncountableHead);
  return quantity >= 2 && quantity <= MAX_NUMBER_IN_NAME && !isCounted;
}
