import type { Aisle, FoodMention } from '@domain/foods/food';
import { inflectFoodName } from '@domain/foods/inflect-food-name';
import type { TextEdit } from '@domain/text/text-edits';

import { skipSize } from './sizes';
import { splitNote } from './split-note';
import { isProductWord, listWordSpans, type WordRole } from './word-spans';
import { type CountedWord, inflectWords, readWordPair } from '../tokens/counted-word';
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
    if (isProductWord(word) || (endIndex > 0 && word.role === 'qualifier')) endIndex = word.endIndex;
    else if (endIndex > 0 && word.role === 'conjunction' && phrase.isWord(word.endIndex)) {
      // "Serrano or jalapeño pepper" has one noun.
      if (!isProductWord(words[wordIndex + 1]) || !isProductWord(words[wordIndex + 2])) return phrase.slice(0, 0);
    } else if (word.role === 'connector' || (endIndex > 0 && PHRASE_END_ROLES.has(word.role))) {
      // The "of" of "leg of lamb" does not end the phrase.
      if (word.role !== 'connector' || !phrase.findFoodAcross(word.startIndex)) break;
    }
  }
  return phrase.slice(0, endIndex);
}

/** Returns the food that is the head of `phrase`. A final one must be countable, unlike that of "2 pâtes brisées". */
function findHeadFood(phrase: TokenLine): FoodMention | undefined {
  const mentions = phrase.listFoods();
  const isFinalHead = ({ food, endIndex }: FoodMention): boolean => food.isCountable && endIndex === phrase.length;
  if (phrase.lexicon.foods.headPosition === 'last') return mentions.find(isFinalHead);
  return mentions
    .slice(0, 1)
    .find((first) => first.startIndex === phrase.skip(0, 'unitModifiers') || isFinalHead(first));
}

/** Reads a noun that counts pieces of a food: "wedge", "batch". */
function readPieceNoun(phrase: TokenLine, index: number): CountedWord | null {
  if (readCountUnit(phrase, index) === null) return readWordPair(phrase, index, 'nounPairs');
  const [singular = '', plural = ''] = [1, 2].map((count) =>
    inflectUnit(phrase.getText(index, index + 1), count, phrase.lexicon),
  );
  return { ...phrase.getSpan(index, index + 1), singular, plural };
}

/** Returns the food or the piece that a count before `index` counts: "onions", "lemon wedges", "racks pork ribs". */
export function findCountedNoun(line: TokenLine, index: number): CountedWord | null {
  const phrase = sliceNounPhrase(line, index);
  const firstIndex = phrase.skip(0, 'unitModifiers');
  const firstNoun = readWordPair(phrase, firstIndex, 'nounPairs');
  if (firstNoun !== null && !phrase.findFoodAcross(firstIndex + 1)) return firstNoun;

  const mention = findHeadFood(phrase);
  const startIndex = mention?.startIndex ?? phrase.length - 1;
  // "2 x 400 g tomatoes" counts packs.
  const isPacked =
    line.isMultiplicationSign(index) && line.isNumber(index + 1) && PACKED_AISLES.has(mention?.food.aisle);
  if (isPacked || phrase.includes('partitives', 0, startIndex)) return null;
  if (mention === undefined) return readPieceNoun(phrase, startIndex);
  const text = phrase.getText(startIndex, mention.endIndex);
  const [singular, plural] = [inflectFoodName(text, mention, 'singular'), inflectFoodName(text, mention, 'plural')];
  return { ...phrase.getSpan(startIndex, mention.endIndex), singular, plural };
}

/** Returns the edits that make the noun that a count before `index` counts, and its adjectives, agree with `quantity`. */
export function inflectCountedWords(line: TokenLine, index: number, quantity: number): TextEdit[] {
  const noun = findCountedNoun(line, index);
  const adjectives: CountedWord[] = [];
  for (let wordIndex = index; noun !== null && line.isWord(wordIndex); wordIndex++) {
    const adjective = readWordPair(line, wordIndex, 'adjectivePairs');
    const { start, end } = adjective ?? line.getSpan(wordIndex, wordIndex + 1);
    if (start >= noun.start && end <= noun.end) continue;
    if (adjective === null) break;
    adjectives.push(adjective);
  }
  // A pair that includes its noun, such as "uovo intero/uova intere", comes first and so has priority.
  return inflectWords([...adjectives, noun], quantity);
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
