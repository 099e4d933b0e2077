import { formatNote } from '@domain/ingredients/format-ingredient';
import type { Ingredient } from '@domain/ingredients/ingredient';
import {
  ADVERBS,
  isVerbForm,
  LISTED_ADJECTIVES,
  NOTE_START_WORDS,
  PREPARATION_WORDS,
  SIZE_WORDS,
  STANDALONE_UNIT_KEYS,
} from '@domain/ingredients/ingredient-words';
import { getShoppingName } from '@domain/ingredients/shopping-name';
import { findUnit } from '@domain/quantities/units';

import {
  CATEGORIES,
  COMPOUND_PRODUCTS,
  DERIVED_WORDS,
  DESCRIPTIVE_WORDS,
  FORM_WORDS,
  GENERIC_WORDS,
  NAME_END_WORDS,
  PLANT_PART_WORDS,
  POWDERED_FOODS,
  VARIETY_WORDS,
  VERB_WORDS,
} from './food-words';
import { getWordKey, splitWords } from './split-words';

/** How directly a word names a product. A lower rank has priority. */
export const KEYWORD_RANKS = { noun: 0, shortName: 1, indirect: 2 } as const;

/** One product that an ingredient lists. "Salt and pepper" and "butter or oil" each list two. */
export interface ProductName {
  /** The keys of the product's words. */
  readonly words: readonly string[];
  /** The rank of each word that identifies the product on its own. */
  readonly keywordRanks: ReadonlyMap<string, number>;
}

const PRODUCT_SEPARATOR = /^(?:or|and|und|oder|et|ou|[,/&+])$/;
const REMARK_START = /^[(;:.]$/;
const SHORT_ITEM_LIST = /^\w+(?: \w+)?(?:, | and )/;
const LETTER = /^[a-z\u0250-\u1fff\u3040-\ud7ff]/;
/** In these scripts a word is one character, and only a whole name identifies a product. */
const UNSPACED_SCRIPT = /^[\u0700-\ud7ff]/;
/** In French, Spanish and Italian the noun comes before these words: "huile d'olive". */
const ROMANCE_PARTITIVE = /^d[ei]?$/;

/** These limits bound the work for a paragraph that was pasted as an ingredient. */
const MAX_PRODUCT_COUNT = 8;
const MAX_WORD_COUNT = 10;

const NON_NOUN_WORDS = new Set([
  ...DESCRIPTIVE_WORDS,
  ...LISTED_ADJECTIVES,
  ...PREPARATION_WORDS,
  ...SIZE_WORDS,
  ...ADVERBS,
]);

function isAmountWord(word: string): boolean {
  const unit = findUnit(word);
  return unit !== null && (unit.dimension !== null || STANDALONE_UNIT_KEYS.has(unit.key));
}

function isDescriptive(word: string): boolean {
  return NON_NOUN_WORDS.has(word) || isAmountWord(word);
}

/** Returns `words` up to the noun: without the "fresh" of "basil fresh". */
function trimToNoun(words: readonly string[]): string[] {
  const isNoun = (word: string, index: number): boolean =>
    !isDescriptive(word) || (word === 'white' && words[index - 1] === 'egg');
  return words.slice(0, words.findLastIndex(isNoun) + 1);
}

/** Returns the word keys of each product in `name`. The last key of each is its noun. */
function splitProducts(name: string): string[][] {
  const products: string[][] = [[]];
  let hasNoun = false;
  for (const word of splitWords(name.split(/ [-–—] /, 1)[0] ?? name)) {
    if (hasNoun && (NAME_END_WORDS.has(word) || REMARK_START.test(word))) break;
    if (PRODUCT_SEPARATOR.test(word)) {
      products.push([]);
    } else if (LETTER.test(word) && !NAME_END_WORDS.has(word)) {
      products.at(-1)?.push(getWordKey(word));
      hasNoun ||= !isDescriptive(word);
    }
  }
  return products
    .slice(0, MAX_PRODUCT_COUNT)
    .map((words) => trimToNoun(words.slice(0, MAX_WORD_COUNT)))
    .filter((words) => words.length > 0);
}

/** Returns whether `word`, which precedes a noun, can stand for a food. "Baking" and "fresh" cannot. */
function isFoodWord(word: string): boolean {
  return !isDescriptive(word) && !GENERIC_WORDS.has(word) && !/(?:ing|[^e]ed)$/.test(word) && word.length > 2;
}

/** Returns the words before the noun that name the product on their own. */
function listShortNames(words: readonly string[]): string[] {
  const formStart = words.findLastIndex((word) => !FORM_WORDS.has(word) && word !== 'white');
  return words.slice(0, -1).filter((word, index) => {
    const nextWord = words[index + 1] ?? '';
    if (nextWord === 'powder' && POWDERED_FOODS.has(word)) return false;
    return (index >= formStart || VARIETY_WORDS.has(word) || ROMANCE_PARTITIVE.test(nextWord)) && isFoodWord(word);
  });
}

/** Returns the rank of the last of `words` on its own, or null if it does not identify the product. */
function getNounRank(words: readonly string[], lastProduct: readonly string[]): number | null {
  const noun = words.at(-1) ?? '';
  if (words.length === 1) {
    // The first word of "chicken or vegetable stock" ranks below an ingredient that is chicken.
    const mayShareNoun =
      lastProduct.length > 1 && DERIVED_WORDS.has(lastProduct.at(-1) ?? '') && !DERIVED_WORDS.has(noun);
    return mayShareNoun ? KEYWORD_RANKS.indirect : KEYWORD_RANKS.noun;
  }
  if (GENERIC_WORDS.has(noun) || UNSPACED_SCRIPT.test(noun)) return null;
  if (!COMPOUND_PRODUCTS.has(words.slice(-2).join(' '))) return KEYWORD_RANKS.noun;
  // Steps use water that no ingredient lists, so "water" is never the rose water.
  return noun === 'water' ? null : KEYWORD_RANKS.indirect;
}

function rankKeywords(
  words: readonly string[],
  nounRank: number | null,
  stepKeys: ReadonlySet<string>,
): Map<string, number> {
  const noun = words.at(-1) ?? '';
  const shortNameRank = PLANT_PART_WORDS.has(noun) ? KEYWORD_RANKS.noun : KEYWORD_RANKS.shortName;
  const ranks = new Map<string, number>(listShortNames(words).map((word) => [word, shortNameRank]));
  if (nounRank !== null) ranks.set(noun, nounRank);
  // A step may write "bread crumbs" as one word.
  if (words.length > 1) ranks.set(words.slice(-2).join(''), KEYWORD_RANKS.noun);

  // If no step says "seaweed", the steps call "wakame seaweed" by its other word.
  const usesOtherWord = !DERIVED_WORDS.has(noun) && ![...ranks.keys()].some((word) => stepKeys.has(word));
  const otherWords = usesOtherWord
    ? words.filter((word) => isFoodWord(word) && !DERIVED_WORDS.has(word) && !VERB_WORDS.has(word))
    : [];
  const categories = [...ranks.keys(), ...otherWords].flatMap((word) => CATEGORIES.get(word) ?? []);
  for (const word of [...otherWords, ...categories]) {
    if (!ranks.has(word)) ranks.set(word, KEYWORD_RANKS.indirect);
  }
  return ranks;
}

/** Returns whether the note continues a list of products, as in "dill, parsley, chives". */
function hasListedProducts({ quantity, note }: Ingredient): boolean {
  if (quantity !== null || note === null || !SHORT_ITEM_LIST.test(note)) return false;
  return !splitWords(note).some((word) => NOTE_START_WORDS.has(word) || isVerbForm(word));
}

/** Returns the products that `ingredient` lists. `stepKeys` holds the key of every word in the recipe's steps. */
export function listProductNames(ingredient: Ingredient, stepKeys: ReadonlySet<string>): ProductName[] {
  const namedProducts = splitProducts(getShoppingName(ingredient));
  // A comma between adjectives can leave the product in the note.
  const products =
    namedProducts.length > 0 && !hasListedProducts(ingredient)
      ? namedProducts
      : splitProducts(ingredient.name + formatNote(ingredient.note));
  return products.map((words) => ({
    words,
    keywordRanks: rankKeywords(words, getNounRank(words, products.at(-1) ?? []), stepKeys),
  }));
}
