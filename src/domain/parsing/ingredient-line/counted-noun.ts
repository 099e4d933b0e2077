import type { Aisle, FoodMention } from '@domain/foods/food';
import { inflectFoodName } from '@domain/foods/inflect-food-name';
import type { TextEdit } from '@domain/text/text-edits';

import { skipSize } from './sizes';
import { splitNote } from './split-note';
import { isProductWord, listWordSpans, type WordRole } from './word-spans';
import { getGrammaticalNumber, inflectPair } from '../tokens/inflect-words';
import type { AmountSpan } from '../tokens/read-amount';
import { readCountUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';
import { inflectUnit } from '../tokens/unit-text';

const MAX_PHRASE_TOKEN_COUNT = 16;
const PHRASE_END_ROLES = new Set<WordRole>(['separator', 'brackets', 'conjunction', 'noteStart', 'symbol']);
const PACKED_AISLES = new Set<Aisle | undefined>(['produce', 'tins', 'grains']);
/** "24 cheese ravioli" are counted. */
const MAX_NUMBER_IN_NAME = 10;

/** Returns the noun phrase that starts at `index`, after any size. It is empty for "lemon or lime", which has two nouns. */
function sliceNounPhrase(line: TokenLine, index: number): TokenLine {
  const startIndex = skipSize(line, line.skipMultiplicationSign(index));
  const phrase = line.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT);
  const words = listWordSpans(phrase);
  let endIndex = 0;
  for (const [wordIndex, word] of words.entries()) {
    // The "of" of "leg of lamb" does not end the phrase, and nor does the "or" of "plum or beef tomato".
    if (word.role === 'connector' && phrase.findFoodAcross(word.startIndex)) continue;
    if (word.role === 'conjunction' && [1, 2].every((offset) => words[wordIndex + offset]?.role === 'name')) continue;
    if (isProductWord(word) || (endIndex > 0 && word.role === 'qualifier')) endIndex = word.endIndex;
    else if (endIndex > 0 && word.role === 'conjunction' && phrase.isWord(word.endIndex)) return phrase.slice(0, 0);
    else if (word.role === 'connector' || (endIndex > 0 && PHRASE_END_ROLES.has(word.role))) break;
  }
  return phrase.slice(0, endIndex);
}

/** Returns the food that is the head of `phrase`. Only the count of the line makes one countable: "2 pâtes brisées". */
function findHeadFood(phrase: TokenLine, isLineCount: boolean): FoodMention | undefined {
  const isHeadLast = phrase.lexicon.words.headPosition === 'last';
  const mention = phrase.listFoods().at(isHeadLast ? -1 : 0);
  const isFirst = !isHeadLast && mention?.startIndex === phrase.skip(0, 'unitModifiers');
  const isCounted = mention?.food.isCountable ? isFirst || mention.endIndex === phrase.length : isFirst && isLineCount;
  return isCounted ? mention : undefined;
}

/** Inflects a noun that counts pieces of a food: "wedge", "batch". Returns null for any other word. */
function inflectPieceNoun(phrase: TokenLine, index: number, quantity: number): TextEdit | null {
  if (readCountUnit(phrase, index) === null) return inflectPair(phrase, index, 'nounPairs', quantity);
  const text = inflectUnit(phrase.getText(index, index + 1), quantity, phrase.lexicon);
  return { ...phrase.getSpan(index, index + 1), text };
}

/** Returns what a count before `index` counts, in the form for `quantity`: "onions", "lemon wedges", "racks pork ribs". */
export function findCountedNoun(line: TokenLine, index: number, quantity = 1): TextEdit | null {
  const phrase = sliceNounPhrase(line, index);
  const firstIndex = phrase.skip(0, 'unitModifiers');
  const piece = phrase.isWord(firstIndex + 1) ? inflectPieceNoun(phrase, firstIndex, quantity) : null;
  if (piece && !phrase.findFoodAcross(firstIndex + 1) && !phrase.hasAt(firstIndex, 'amountLikeProducts')) return piece;

  const mention = findHeadFood(phrase, index === 0);
  const startIndex = mention?.startIndex ?? phrase.length - 1;
  // "2 x 400 g tomatoes" counts packs.
  const isPacked =
    line.isMultiplicationSign(index) && line.isNumber(index + 1) && PACKED_AISLES.has(mention?.food.aisle);
  if (isPacked || phrase.includes('partitives', 0, startIndex)) return null;
  if (mention === undefined) return inflectPieceNoun(phrase, startIndex, quantity);
  const text = inflectFoodName(phrase.getText(startIndex, mention.endIndex), mention, getGrammaticalNumber(quantity));
  return { ...phrase.getSpan(startIndex, mention.endIndex), text };
}

/** Returns the edits that make the noun that a count before `index` counts, and its adjectives, agree with `quantity`. */
export function inflectCountedWords(line: TokenLine, index: number, quantity: number): TextEdit[] {
  const noun = findCountedNoun(line, index, quantity);
  if (noun === null) return [];
  const adjectives: TextEdit[] = [];
  for (let wordIndex = index; line.isWord(wordIndex); wordIndex++) {
    const adjective = inflectPair(line, wordIndex, 'adjectivePairs', quantity);
    const { start, end } = adjective ?? line.getSpan(wordIndex, wordIndex + 1);
    if (start >= noun.start && end <= noun.end) continue;
    if (adjective === null) break;
    adjectives.push(adjective);
  }
  // A pair that includes its noun, such as "uovo intero/uova intere", comes first and so has priority.
  return [...adjectives, noun];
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
