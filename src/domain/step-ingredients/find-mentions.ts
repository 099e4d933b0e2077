import type { Ingredient } from '@domain/ingredients/ingredient';
import { CONJUNCTIONS } from '@domain/ingredients/ingredient-words';
import type { IngredientSection } from '@domain/recipes/recipe';
import { createWordSet } from '@domain/text/word-lists';

import { KEYWORD_RANKS, listProductNames, type ProductName } from './product-names';
import type { StepWords } from './split-words';
import { hasOtherMeaning, type WordRun } from './word-sense';

interface Product extends ProductName {
  readonly ingredient: Ingredient;
  readonly section: IngredientSection;
}

/** The products of a recipe, by each of their keywords and by their last word. */
type ProductIndex = ReadonlyMap<string, readonly Product[]>;

/** A run of words in a step that fits a product. */
export interface Mention extends WordRun {
  readonly product: Product;
  /** One of `KEYWORD_RANKS`. */
  readonly rank: number;
}

/** Later occurrences of a word in one step are skipped, which bounds the work at any step length. */
const MAX_OCCURRENCE_COUNT = 16;
const FUNCTION_WORDS = createWordSet('of the a');

export function indexProducts(sections: readonly IngredientSection[], stepKeys: ReadonlySet<string>): ProductIndex {
  const productsByWord = new Map<string, Product[]>();
  for (const section of sections) {
    for (const ingredient of section.ingredients) {
      for (const name of listProductNames(ingredient, stepKeys)) {
        const product = { ...name, ingredient, section };
        for (const word of new Set([...name.keywordRanks.keys(), ...name.words.slice(-1)])) {
          const products = productsByWord.get(word) ?? [];
          products.push(product);
          productsByWord.set(word, products);
        }
      }
    }
  }
  return productsByWord;
}

/** Returns the bounds of the longest run of distinct `productWords` around `keys[index]`. */
function extendRun(keys: readonly string[], index: number, productWords: readonly string[]): [number, number] {
  let [start, end] = [index, index + 1];
  const isUnusedWord = (key = ''): boolean => productWords.includes(key) && !keys.slice(start, end).includes(key);
  while (isUnusedWord(keys[start - 1])) start--;
  while (isUnusedWord(keys[end])) end++;
  while (start < index && FUNCTION_WORDS.has(keys[start] ?? '')) start++;
  while (end > index + 1 && FUNCTION_WORDS.has(keys[end - 1] ?? '')) end--;
  return [start, end];
}

function isModifier(key: string, { words, keywordRanks }: Product): boolean {
  return words.includes(key) && !keywordRanks.has(key);
}

/** Returns `step` with "bread crumbs" as one word where an ingredient spells it so. */
function joinSplitNouns(step: StepWords, productIndex: ProductIndex): StepWords {
  const words: string[] = [];
  const keys: string[] = [];
  step.keys.forEach((key, index) => {
    const joinedKey = (keys[keys.length - 1] ?? '.') + key;
    const isSplitNoun = productIndex.get(joinedKey)?.[0]?.words.includes(joinedKey) === true;
    const targetIndex = isSplitNoun ? keys.length - 1 : keys.length;
    words[targetIndex] = step.words[index] ?? key;
    keys[targetIndex] = isSplitNoun ? joinedKey : key;
  });
  return { words, keys };
}

function findMentions({ words, keys }: StepWords, productIndex: ProductIndex): Mention[] {
  const mentions: Mention[] = [];
  const occurrenceCounts = new Map<string, number>();
  keys.forEach((key, index) => {
    const products = productIndex.get(key);
    if (products === undefined) return;
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    if (occurrenceCount > MAX_OCCURRENCE_COUNT) return;
    occurrenceCounts.set(key, occurrenceCount);

    for (const product of products) {
      const [start, end] = extendRun(keys, index, product.words);
      const hasNoun = end - start > 1 && keys.slice(start, end).includes(product.words.at(-1) ?? '');
      const rank = hasNoun ? KEYWORD_RANKS.noun : product.keywordRanks.get(key);
      if (rank === undefined) continue;
      const mention = { product, start, end, rank, isPlural: words[end - 1]?.endsWith('s') === true };
      if (!hasOtherMeaning(product.words, keys, mention)) mentions.push(mention);
    }
  });
  return mentions.sort((first, second) => first.start - second.start || second.end - first.end);
}

/**
 * Returns the mentions in `stepWords` in order, grouped by the words that they compete for.
 * A mention within a longer one is dropped: "brown sugar" does not also mention "sugar".
 */
export function findMentionGroups(stepWords: StepWords, productIndex: ProductIndex): Mention[][] {
  const step = joinSplitNouns(stepWords, productIndex);
  const groups: Mention[][] = [];
  for (const mention of findMentions(step, productIndex)) {
    const group = groups.at(-1) ?? [];
    const { start = -1, end = -1 } = group[0] ?? {};
    if (mention.end > end) {
      groups.push([mention]);
    } else if (mention.start === start && mention.end === end) {
      group.push(mention);
    } else if (
      CONJUNCTIONS.has(step.keys[start - 1] ?? '') &&
      isModifier(step.keys[start - 2] ?? '', mention.product)
    ) {
      // "White and brown sugar" mentions the white sugar first.
      groups.splice(-1, 0, [mention]);
    }
  }
  return groups;
}
