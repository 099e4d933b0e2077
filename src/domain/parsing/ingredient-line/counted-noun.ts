import type { Aisle, FoodMention, FoodName } from '@domain/foods/food';
import { inflectFoodName } from '@domain/foods/inflect-food-name';
import type { TextSpan } from '@domain/text/scan-text';

import { skipSize } from './sizes';
import { splitNote } from './split-note';
import { isProductWord, listWordSpans, type WordRole } from './word-spans';
import type { AmountSpan } from '../tokens/read-amount';
import { readCountUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';
import { inflectUnit } from '../tokens/unit-text';

/** The words that agree in number with a count. */
export interface CountedNoun extends TextSpan {
  readonly singular: string;
  readonly plural: string;
}

const MAX_PHRASE_TOKEN_COUNT = 16;
const PHRASE_END_ROLES = new Set<WordRole>(['separator', 'brackets', 'conjunction', 'noteStart', 'symbol']);
const PACKED_AISLES = new Set<Aisle | undefined>(['produce', 'tins', 'grains']);
/** "24 cheese ravioli" are counted. */
const MAX_NUMBER_IN_NAME = 10;

/** Returns the noun phrase that starts at `index`, after any size. It is empty for "lemon or lime", which has two nouns. */
function sliceNounPhrase(line: TokenLine, index: number): TokenLine {
  const startIndex = skipSize(line, line.isMultiplicationSign(index) ? index + 1 : index);
  const phrase = line.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT);
  let endIndex = 0;
  // The "of" of "leg of lamb" does not end the phrase.
  const isInName = (tokenIndex: number): boolean =>
    phrase.listFoods().some((mention) => mention.startIndex < tokenIndex && tokenIndex < mention.endIndex);
  for (const word of listWordSpans(phrase)) {
    if (word.role === 'connector' && isInName(word.startIndex)) continue;
    if (isProductWord(word) || (endIndex > 0 && word.role === 'qualifier')) endIndex = word.endIndex;
    else if (endIndex > 0 && word.role === 'conjunction' && phrase.isWord(word.endIndex)) return phrase.slice(0, 0);
    else if (word.role === 'connector' || (endIndex > 0 && PHRASE_END_ROLES.has(word.role))) break;
  }
  return phrase.slice(0, endIndex);
}

/** Returns the mention of the head noun of `phrase`, if that is a countable food. */
function findCountableHead(phrase: TokenLine): FoodMention | null {
  const isHeadLast = phrase.lexicon.foods.headPosition === 'last';
  const mention = phrase.listFoods().at(isHeadLast ? -1 : 0);
  if (!mention?.food.isCountable) return null;
  const isHead =
    mention.endIndex === phrase.length || (!isHeadLast && mention.startIndex === phrase.skip(0, 'unitModifiers'));
  return isHead ? mention : null;
}

/** Returns the countable food or the piece that a count before `index` counts: "onions", "lemon wedges". */
export function findCountedNoun(line: TokenLine, index: number): CountedNoun | null {
  const phrase = sliceNounPhrase(line, index);
  const mention = findCountableHead(phrase);
  const { startIndex, endIndex } = mention ?? { startIndex: phrase.length - 1, endIndex: phrase.length };
  if (mention === null && readCountUnit(phrase, startIndex) === null) return null;
  // "2 x 400 g tomatoes" counts packs.
  const isPacked =
    line.isMultiplicationSign(index) && line.isNumber(index + 1) && PACKED_AISLES.has(mention?.food.aisle);
  if (isPacked || phrase.includes('partitives', 0, startIndex)) return null;

  const text = phrase.getText(startIndex, endIndex);
  const { start, end } = phrase.getSpan(startIndex, endIndex);
  const inflectName = (form: keyof FoodName): string =>
    mention ? inflectFoodName(text, mention, form) : inflectUnit(text, form === 'plural' ? 2 : 1, line.lexicon);
  return { start, end, singular: inflectName('singular'), plural: inflectName('plural') };
}

/** Returns false in a language whose plurals have no regular ending. */
export function isSingular({ tokens, lexicon }: TokenLine): boolean {
  const pluralEnding = lexicon.words.endings?.plural;
  return pluralEnding !== undefined && !tokens.some(({ key }) => pluralEnding.test(key));
}

/** Returns whether `number` counts `rest`. One in words needs evidence: "four eggs", not "two percent milk". */
export function isCountOf(number: AmountSpan, rest: TokenLine): boolean {
  if (number.notation === 'digits') return true;
  const { name } = splitNote(rest);
  const mentions = name.listFoods();
  if (number.notation === 'article')
    return !name.hasAt(0, 'vagueAmounts') && mentions.some(({ food }) => food.isCountable);
  const [mention] = mentions;
  if (number.quantity < 2 || mention === undefined || name.length === 1 || !isSingular(name)) return true;
  return mention.food.isCountable && mention.endIndex === name.length;
}

/** Returns true for the numbers of "7 up", "4 cheese ravioli" and "2 minute noodles", and false in "4 cheese scones". */
export function startsProductName(line: TokenLine, { quantity, unit, startIndex, endIndex }: AmountSpan): boolean {
  if (line.hasAt(startIndex, 'amountLikeProducts')) return true;
  if (unit !== null || !line.hasAt(endIndex, 'numberedModifiers')) return false;
  const { name } = splitNote(line.slice(endIndex, endIndex + MAX_PHRASE_TOKEN_COUNT));
  const hasUncountableHead = name.slice(1).listFoods().at(-1)?.food.isCountable === false;
  const isCounted = name.length === 1 || !(isSingular(name) || hasUncountableHead);
  return quantity >= 2 && quantity <= MAX_NUMBER_IN_NAME && !isCounted;
}
