import compact from 'lodash/compact';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import takeRightWhile from 'lodash/takeRightWhile';
import uniqBy from 'lodash/uniqBy';

import { getFoodIndex } from '@domain/foods/food-index';
import { getSingularWord } from '@domain/languages/singular-word';

import { getListedShare, type ListedProduct } from './listed-products';
import { FIT_RANKS, listProductFits, type ProductFit, type ProductIndex } from './product-fit';
import type { MeasurableFood } from '../step-text/amount-subject';
import { findFoodSpans, type FoodSpan, listNameWords } from '../step-text/find-foods';
import { countTokensBetween } from '../step-text/span-context';
import type { AmountGroup } from '../tokens/find-amounts';
import type { TokenLine } from '../tokens/token-line';

export interface ResolvedFood extends MeasurableFood {
  /** Returns the products that the food fits best. `amount` is what the step takes of it, if it says. */
  readonly listFits: (amount?: AmountGroup) => readonly ProductFit[];
}

type SectionTitles = readonly (string | null)[];

const MAX_QUALIFIER_COUNT = 3;
/** The most tokens between two foods of one list: "salt, and pepper". */
const MAX_LIST_GAP = 2;

/** Returns the `items` that satisfy `predicate`, or all of them if none does. */
export function filterWithFallback<T>(items: readonly T[], predicate: (item: T) => boolean): T[] {
  return filterMinimal(items, (item) => (predicate(item) ? 0 : 1));
}

function filterMinimal<T>(items: readonly T[], getCost: (item: T) => number): T[] {
  const costs = items.map(getCost);
  const minCost = Math.min(...costs);
  return items.filter((_, index) => costs[index] === minCost);
}

/** A spice and a vegetable may share a name: "salt and pepper" is no bell pepper, and "the peppers" no black pepper. */
function isHomonym(span: FoodSpan, neighbours: readonly FoodSpan[], { match }: ListedProduct): boolean {
  if (span.food?.aisle === 'produce' && match?.food.aisle === 'spices') return span.isPlural && !match.food.isCountable;
  if (span.food?.aisle !== 'spices' || match?.food.aisle !== 'produce') return false;
  return neighbours.some((other) => other.food?.aisle === 'spices' && countTokensBetween(span, other) <= MAX_LIST_GAP);
}

/** Counts the words of `span`, and those directly before it, that `product` is written with: 2 for "red onion". */
function countSharedWords({ tokens }: TokenLine, { startIndex, endIndex }: FoodSpan, { words }: ListedProduct): number {
  const qualifiers = tokens.slice(Math.max(0, startIndex - MAX_QUALIFIER_COUNT), startIndex);
  const ownWords = listNameWords(tokens.slice(startIndex, endIndex)).filter((word) => words.includes(word));
  return takeRightWhile(qualifiers, ({ key }) => words.includes(key)).length + ownWords.length;
}

/** "The sauce" is not the steak sauce, although the catalogue has no closer food for that. */
function isTooGeneric(step: TokenLine, span: FoodSpan, product: ListedProduct): boolean {
  const { language, getKeys } = step.lexicon;
  if (!getKeys('genericWords').has(span.words.join('')) || countSharedWords(step, span, product) > 1) return false;
  return product.nouns.filter((noun) => getFoodIndex(language).has(noun)).length > 1;
}

/** A step that takes `amount` most likely means a product with that amount, and cannot mean one with less. */
function getAmountCost(product: ListedProduct, amount: AmountGroup | undefined): number {
  const share = (amount && getListedShare(product, amount)) ?? 0;
  return share === 1 ? -1 : Number(share > 1);
}

function selectBestFits(step: TokenLine, span: FoodSpan, allFits: ProductFit[], titles: SectionTitles): ProductFit[] {
  const nextIndex = step.skip(span.endIndex, '-');
  const nextWord = step.hasAt(nextIndex, 'boundaryWords') ? '' : getSingularWord(step.getKey(nextIndex));
  const candidates = uniqBy(sortBy(allFits, 'rank'), 'product');
  // "Broccoli stems" means the listed stems, and not the listed florets.
  const compoundFits = candidates.filter(({ product }) => product.words.includes(nextWord));
  const namedFits = compoundFits.length > 0 || span.role === 'modifier' ? compoundFits : candidates;
  const fits = filterWithFallback(namedFits, ({ product }) => titles.includes(product.sectionTitle));
  // "Sugar" means the ingredient of exactly that name, and "the sugars" every kind.
  const minRank = span.isPlural ? FIT_RANKS.headNoun : FIT_RANKS.sameFood;
  const bestFits = filterMinimal(fits, ({ rank }) => Math.max(rank, minRank));
  return filterMinimal(bestFits, ({ product }) => -countSharedWords(step, span, product));
}

/** Returns the foods of `step`, each resolved on first use. A product under one of `sectionTitles` has priority. */
export function resolveFoodSpans(step: TokenLine, index: ProductIndex, sectionTitles: SectionTitles): ResolvedFood[] {
  return findFoodSpans(step, index).map((span, spanIndex, spans) => {
    const listBestFits = once(() => {
      if (span.role === 'verb' || span.role === 'incidental') return [];
      const neighbours = compact([spans[spanIndex - 1], spans[spanIndex + 1]]);
      const fits = listProductFits(index, span, step.lexicon).filter(
        ({ product }) => !isHomonym(span, neighbours, product) && !isTooGeneric(step, span, product),
      );
      return selectBestFits(step, span, fits, sectionTitles);
    });
    return {
      ...span,
      listFits: (amount) => filterMinimal(listBestFits(), ({ product }) => getAmountCost(product, amount)),
      listShares: (amount) => listBestFits().flatMap(({ product }) => getListedShare(product, amount) ?? []),
    };
  });
}
