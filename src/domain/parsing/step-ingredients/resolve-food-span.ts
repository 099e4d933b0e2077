import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getFoodIndex } from '@domain/foods/food-index';
import { getSingularWord } from '@domain/languages/singular-word';

import { getListedShare, type ListedProduct } from './listed-products';
import { FIT_RANKS, listProductFits, type ProductFit, type ProductIndex } from './product-fit';
import type { IngredientContent } from '../ingredient-line/ingredient';
import { type FoodSpan, listNameWords } from '../step-text/find-foods';
import type { AmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

/** The foods of a step in text order, with what its recipe lists. */
export interface StepFoods {
  readonly line: TokenLine;
  readonly foods: readonly FoodSpan[];
  readonly productIndex: ProductIndex;
  /** The ingredients of the sections that are named like the step's own section. */
  readonly preferredIngredients: ReadonlySet<IngredientContent>;
}

const MAX_QUALIFIER_COUNT = 3;
/** The most tokens between two foods of one list: "salt, and pepper". */
const MAX_LIST_GAP = 2;

/** Returns the `items` that satisfy `predicate`, or all of them if none does. */
export function filterWithFallback<T>(items: readonly T[], predicate: (item: T) => boolean): readonly T[] {
  return filterMinimal(items, (item) => (predicate(item) ? 0 : 1));
}

function filterMinimal<T>(items: readonly T[], getCost: (item: T) => number): readonly T[] {
  const costs = items.map(getCost);
  const minCost = Math.min(...costs);
  return items.filter((_, index) => costs[index] === minCost);
}

/** A spice and a vegetable may share a name: "salt and pepper" is no bell pepper, and "the peppers" no black pepper. */
function isHomonym({ foods }: StepFoods, spanIndex: number, { match }: ListedProduct): boolean {
  const span = foods[spanIndex];
  if (span?.food?.aisle === 'produce' && match?.food.aisle === 'spices')
    return span.isPlural && !match.food.isCountable;
  if (span?.food?.aisle !== 'spices' || match?.food.aisle !== 'produce') return false;
  return [foods[spanIndex - 1], foods[spanIndex + 1]].some(
    (other) =>
      other?.food?.aisle === 'spices' &&
      Math.max(other.startIndex - span.endIndex, span.startIndex - other.endIndex) <= MAX_LIST_GAP,
  );
}

/** Counts the words of `span`, and those directly before it, that `product` is written with: 2 for "red onion". */
function countSharedWords({ tokens }: TokenLine, { startIndex, endIndex }: FoodSpan, product: ListedProduct): number {
  const qualifiers = tokens.slice(Math.max(0, startIndex - MAX_QUALIFIER_COUNT), startIndex);
  const qualifierCount = qualifiers.length - 1 - qualifiers.findLastIndex(({ key }) => !product.words.includes(key));
  return (
    qualifierCount +
    listNameWords(tokens.slice(startIndex, endIndex)).filter((word) => product.words.includes(word)).length
  );
}

/** "The sauce" is not the steak sauce, although the catalogue has no closer food for that. */
function isTooGeneric(step: TokenLine, span: FoodSpan, product: ListedProduct): boolean {
  const { language, getPhrases } = step.lexicon;
  if (!getPhrases('genericWords').has(span.words.join('')) || countSharedWords(step, span, product) > 1) return false;
  return product.nouns.filter((noun) => getFoodIndex(language).has(noun)).length > 1;
}

/** A step that takes `amount` most likely means a product with that amount, and cannot mean one with less. */
function getAmountCost(product: ListedProduct, amount: AmountGroup | undefined): number {
  const share = (amount && getListedShare(product, amount)) ?? 0;
  return share === 1 ? -1 : Number(share > 1);
}

/** Returns the products that `step.foods[spanIndex]` fits best. `amount` is what the step takes of it, if it says. */
export function resolveFoodSpan(step: StepFoods, spanIndex: number, amount?: AmountGroup): readonly ProductFit[] {
  const span = step.foods[spanIndex];
  if (span === undefined || span.role === 'verb' || span.role === 'incidental') return [];
  const nextIndex = step.line.skip(span.endIndex, '-');
  const nextWord = step.line.hasAt(nextIndex, 'boundaryWords') ? '' : getSingularWord(step.line.getKey(nextIndex));
  const allFits = listProductFits(step.productIndex, span, step.line.lexicon);
  const candidates = uniqBy(sortBy(allFits, 'rank'), 'product').filter(
    ({ product }) =>
      (span.role !== 'modifier' || product.words.includes(nextWord)) &&
      !isHomonym(step, spanIndex, product) &&
      !isTooGeneric(step.line, span, product),
  );
  // "Broccoli stems" means the listed stems, and not the listed florets.
  const compoundFits = filterWithFallback(candidates, ({ product }) => product.words.includes(nextWord));
  const fits = filterWithFallback(compoundFits, ({ product }) => step.preferredIngredients.has(product.ingredient));
  // "Sugar" means the ingredient of exactly that name, and "the sugars" every kind.
  const minRank = span.isPlural ? FIT_RANKS.headNoun : FIT_RANKS.sameFood;
  const bestFits = filterMinimal(fits, ({ rank }) => Math.max(rank, minRank));
  const namedFits = filterMinimal(bestFits, ({ product }) => -countSharedWords(step.line, span, product));
  return filterMinimal(namedFits, ({ product }) => getAmountCost(product, amount));
}
