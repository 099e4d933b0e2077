import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import type { Food } from '@domain/foods/food';
import { listAncestorIds } from '@domain/foods/food-catalogue';
import { getFoodIndex } from '@domain/foods/food-index';
import type { Language } from '@domain/languages/language';
import type { Lexicon } from '@domain/languages/lexicon';
import type { Term } from '@domain/languages/word-lists';
import { removeSeparators } from '@domain/text/lookup-key';

import { type ListedProduct, listSynonyms, type NameWords, orderHeadLast } from './listed-products';
import type { FoodSpan } from '../step-text/find-foods';

/** How directly a step names a product. A lower rank has priority. */
export const FIT_RANKS = {
  sameFood: 0,
  /** "The oil" for olive oil. */
  headNoun: 1,
  /** "The chicken" for chicken thighs. */
  withoutForm: 2,
  /** "The pasta" for spaghetti. */
  generalFood: 3,
  /** "The lemon juice" for lemons, and "the olive oil" for oil. The rank of the related food adds to it. */
  relatedFood: 4,
} as const;

export interface ProductFit {
  readonly product: ListedProduct;
  readonly rank: number;
}

/**
 * The products of a recipe, by each key under which a step may name them: one of `listFoodKeys`, or the joined words
 * of a name, so that "bread crumbs" and "breadcrumbs" are one key.
 */
export type ProductIndex = ReadonlyMap<string, readonly ProductFit[]>;

function isTerm(word: string, { getKeys }: Lexicon, ...terms: Term[]): boolean {
  return terms.some((term) => getKeys(term).has(removeSeparators(word)));
}

function listFoodKeys(...foodIds: readonly (string | undefined)[]): string[] {
  return foodIds.flatMap((foodId) => (foodId === undefined ? [] : `#${foodId}`));
}

/** Returns "extra virgin olive oil", "virgin olive oil", "olive oil" and "oil", and the "öl" of "Olivenöl". */
function listHeadKeys(name: NameWords, lexicon: Lexicon): string[] {
  const { language, words } = lexicon;
  const head = words.hasCompounds ? (name.at(-1) ?? '') : '';
  // The words of `name` have lost a final "s", even that of "Kürbis".
  const compoundHeads = Array.from(head, (_, index) => head.slice(index + 1)).filter(
    (key) =>
      !isTerm(key, lexicon, 'excludedHeads') && [key, `${key}s`].some((word) => getFoodIndex(language).has(word)),
  );
  const keys = [...name.map((_, index) => name.slice(index).join('')), ...compoundHeads];
  // In a script without spaces a word is one character, which names no product.
  return keys.filter((key, index) => index === 0 || (key.length > 1 && !isTerm(key, lexicon, 'genericWords')));
}

/** Returns "chicken" for "chicken thigh fillet", and "chipotle" for "chipotles in adobo". */
function listFormlessKeys(name: NameWords, lexicon: Lexicon): string[] {
  const linkIndex = name.findIndex((word) => isTerm(word, lexicon, 'boundaryWords'));
  const formIndex = name.findLastIndex((word) => !isTerm(word, lexicon, 'formWords', 'partitives')) + 1;
  const endIndex = linkIndex > 0 ? linkIndex : formIndex;
  return endIndex < name.length ? listHeadKeys(name.slice(0, endIndex), lexicon) : [];
}

/**
 * Returns whether `word` of a synonym stands for `food`, as "beans" does for chickpeas and "mustard" for mustard
 * powder. "Meat" is no walnut, "garlic" no garlic powder, and "tender" no coriander.
 */
function standsForFood(word: string, food: Food, language: Language): boolean {
  const aisle = getFoodIndex(language).get(word)?.food.aisle;
  if (aisle === undefined) return false;
  return aisle === food.aisle || (aisle !== 'produce' && listSynonyms(food, language)[0]?.includes(word) === true);
}

const listSynonymKeys = memoize(
  (food: Food, lexicon: Lexicon): string[] =>
    listSynonyms(food, lexicon.language).flatMap((name) =>
      [...listHeadKeys(name, lexicon), ...listFormlessKeys(name, lexicon)].filter(
        (key) => !name.includes(key) || standsForFood(key, food, lexicon.language),
      ),
    ),
  ({ id }, { language }) => `${language} ${id}`,
);

/** Returns the "dulse" of "dulse seaweed". "Chicken stock" is never "chicken". */
function listModifierKeys({ nouns, match }: ListedProduct, lexicon: Lexicon): string[] {
  const [usualWords = []] = match === null ? [nouns.slice(-1)] : listSynonyms(match.food, lexicon.language);
  const isDerived = usualWords.length > 1 || isTerm(usualWords.join(''), lexicon, 'derivedWords');
  return nouns
    .slice(0, -1)
    .filter((noun) => noun.length > 2 && !isTerm(noun, lexicon, 'genericWords', 'statementWords', 'adverbs'))
    .filter((noun) => !isDerived || !getFoodIndex(lexicon.language).has(noun));
}

/** Returns the keys of `product` in the order of `FIT_RANKS`. */
function listKeysByRank(product: ListedProduct, lexicon: Lexicon, stepWords: ReadonlySet<string>): string[][] {
  const { names, nouns, match, hasUnknownHead } = product;
  const foodKeys = match === null ? [nouns.join('')] : listFoodKeys(match.food.id);
  const headKeys = names.flatMap((name) => listHeadKeys(name, lexicon));
  const formlessKeys = [...names, nouns].flatMap((name) => listFormlessKeys(name, lexicon));
  const synonymKeys = match === null || hasUnknownHead ? [] : listSynonymKeys(match.food, lexicon);
  // If no step says "seaweed", the steps call "dulse seaweed" by its other word.
  const isNamed = [...headKeys, ...formlessKeys].some((key) => stepWords.has(key));
  const modifierKeys = isNamed ? [] : listModifierKeys(product, lexicon);
  return [
    match !== null && hasUnknownHead ? [] : foodKeys,
    headKeys,
    [...foodKeys, ...formlessKeys, ...listFoodKeys(match?.food.purchaseFoodId)],
    [...synonymKeys, ...modifierKeys, ...listFoodKeys(...listAncestorIds(match && match.food))],
  ];
}

/** `stepWords` holds the singular of every word in the recipe's steps. */
export function indexProducts(products: ListedProduct[], lexicon: Lexicon, stepWords: Set<string>): ProductIndex {
  const fits = products.flatMap((product) =>
    listKeysByRank(product, lexicon, stepWords).flatMap((keys, rank) => keys.map((key) => ({ key, product, rank }))),
  );
  return new Map(Object.entries(groupBy(fits, 'key')));
}

/** Returns every product that the food or the words of `span` may mean. A product may occur with several ranks. */
export function listProductFits(index: ProductIndex, { food, words }: FoodSpan, lexicon: Lexicon): ProductFit[] {
  const listFits = (keys: readonly string[]): ProductFit[] => keys.flatMap((key) => index.get(key) ?? []);
  const name = orderHeadLast(words, lexicon.language);
  const fits = listFits([...listFoodKeys(food?.id), name.join('')]);
  const hasHead = (term: Term): boolean => isTerm(name.at(-1) ?? '', lexicon, term);
  // "Chicken pieces" are chicken, but "tomato paste" is no tomato.
  if (fits.length > 0 || (hasHead('genericWords') && !hasHead('pieceWords'))) return fits;

  // Olive oil is an oil, but a spring onion is no onion.
  const headKeys = food?.aisle === 'produce' ? [] : listHeadKeys(name, lexicon);
  const headFoodIds = headKeys.map((key) => getFoodIndex(lexicon.language).get(key)?.food.id);
  return [
    ...listFits(listFoodKeys(food?.purchaseFoodId, food?.parentFoodId, ...headFoodIds)),
    // The first word of "kosher/sea salt" is a product of its own.
    ...listFits(name).filter(({ product }) => product.match === null),
    ...listFits(listFormlessKeys(name, lexicon).slice(0, 1)),
  ].flatMap(({ product, rank }) =>
    rank <= FIT_RANKS.withoutForm ? [{ product, rank: FIT_RANKS.relatedFood + rank }] : [],
  );
}
