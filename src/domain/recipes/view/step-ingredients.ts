import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import some from 'lodash/some';
import uniqBy from 'lodash/uniqBy';

import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import type { ListedProduct } from '@domain/parsing/step-ingredients/listed-products';
import { FIT_RANKS, type ProductFit } from '@domain/parsing/step-ingredients/product-fit';
import { filterWithFallback } from '@domain/parsing/step-ingredients/resolve-foods';
import type { FoodSpan } from '@domain/parsing/step-text/find-foods';
import { isListSeparator } from '@domain/parsing/step-text/span-context';

import { listIngredients, type Recipe, type Step } from '../recipe';
import { readRecipeStep, type RecipeStep } from './recipe-steps';

export interface StepIngredient {
  readonly ingredient: Ingredient;
  /** The title of the ingredient's section where several ingredients fit one mention; otherwise null. */
  readonly sectionTitle: string | null;
}

/** In lines of the ingredient list. */
const MAX_NEIGHBOUR_DISTANCE = 3;

/** Returns the caster sugar of "caster and brown sugar", where `span` is the brown sugar. */
function resolveSharedHead(step: RecipeStep, { startIndex, words }: FoodSpan): readonly ProductFit[] {
  if (words.length < 2 || !isListSeparator(step.line, startIndex - 1)) return [];
  return step.productIndex.get(`${step.line.getKey(startIndex - 2)}${words.at(-1)}`) ?? [];
}

/** Returns the products that each mention in `step` may mean, one for each line. A repeated mention counts once. */
function listMentions(step: RecipeStep): ListedProduct[][] {
  const totalsByFood = new Map(step.amounts.filter(({ isTotal }) => isTotal).map((amount) => [amount.food, amount]));
  const fitLists = step.foods.flatMap((span) => {
    const fits = span.listFits(totalsByFood.get(span));
    // "The sugars" and "the meat" mean each of their kinds.
    const isCollective = (span.isPlural && !span.food?.isCountable) || fits[0]?.rank === FIT_RANKS.generalFood;
    const kinds = isCollective ? Object.values(groupBy(fits, ({ product }) => product.words.join())) : [fits];
    return [resolveSharedHead(step, span), ...kinds];
  });
  const mentions = fitLists.map((fits) => uniqBy(map(fits, 'product'), 'lineIndex'));
  return uniqBy(mentions, (products) => map(products, 'lineIndex').join());
}

/** A list keeps together what is used together, so a line with few of the other `mentions` near it is for another step. */
function filterByNeighbours(candidates: ListedProduct[], mentions: ListedProduct[][]): ListedProduct[] {
  const counts = candidates.map(({ lineIndex, sectionTitle }) => {
    const isNear = (other: ListedProduct): boolean =>
      other.sectionTitle === sectionTitle && Math.abs(other.lineIndex - lineIndex) <= MAX_NEIGHBOUR_DISTANCE;
    return mentions.filter((products) => !some(products, { lineIndex }) && products.some(isNear)).length;
  });
  const maxCount = Math.max(...counts);
  const nearest = candidates.filter((_, index) => maxCount === 0 || 2 * (counts[index] ?? 0) > maxCount);
  // Adjacent lines, such as a red and a yellow onion, are used together.
  return candidates.filter(({ lineIndex, sectionTitle }) =>
    nearest.some((other) => other.sectionTitle === sectionTitle && Math.abs(other.lineIndex - lineIndex) <= 1),
  );
}

/** Returns the ingredients that `step` mentions, in order of first mention. */
export function listStepIngredients(recipe: Recipe, step: Step): StepIngredient[] {
  const mentions = listMentions(readRecipeStep(recipe, step));
  const certainIndexes = new Set(map(mentions.filter(({ length }) => length === 1).flat(), 'lineIndex'));
  const titlesByIndex = new Map<number, string | null>();
  for (const mention of mentions) {
    // After "heat the olive oil", "the oil" is that one and not the recipe's other oil.
    if (mention.some(({ lineIndex }) => titlesByIndex.has(lineIndex))) continue;
    const candidates = filterWithFallback(mention, ({ lineIndex }) => !certainIndexes.has(lineIndex));
    const products = filterByNeighbours(candidates, mentions);
    for (const product of products)
      titlesByIndex.set(product.lineIndex, products.length > 1 ? product.sectionTitle : null);
  }
  const ingredients = listIngredients(recipe);
  return [...titlesByIndex].flatMap(([lineIndex, sectionTitle]) => {
    const ingredient = ingredients[lineIndex];
    return ingredient === undefined ? [] : { ingredient, sectionTitle };
  });
}
