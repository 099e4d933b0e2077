import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Ingredient, IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { FIT_RANKS, type ProductFit } from '@domain/parsing/step-ingredients/product-fit';
import { filterWithFallback, resolveFoodSpan } from '@domain/parsing/step-ingredients/resolve-food-span';
import type { StepAmountSpan } from '@domain/parsing/step-text/find-amounts';
import type { FoodSpan } from '@domain/parsing/step-text/find-foods';
import { isListSeparator } from '@domain/parsing/step-text/span-context';

import type { Recipe, Step } from '../recipe';
import { readRecipeStep, type RecipeStep } from './recipe-steps';

export interface StepIngredient {
  readonly ingredient: Ingredient;
  /** The title of the ingredient's section where several ingredients fit one mention; otherwise null. */
  readonly sectionTitle: string | null;
}

interface ListedLine extends StepIngredient {
  /** Among all ingredients of the recipe. */
  readonly index: number;
}

/** In lines of the ingredient list. */
const MAX_NEIGHBOUR_DISTANCE = 3;

/** Returns the caster sugar of "caster and brown sugar", where `span` is the brown sugar. */
function resolveSharedHead(step: RecipeStep, { startIndex, words }: FoodSpan): readonly ProductFit[] {
  if (words.length < 2 || !isListSeparator(step.line, startIndex - 1)) return [];
  return step.productIndex.get(`${step.line.getKey(startIndex - 2)}${words.at(-1)}`) ?? [];
}

/** Returns the products that each mention in `step` may mean. */
function listMentions(step: RecipeStep): (readonly ProductFit[])[] {
  const amountsByFood = new Map<FoodSpan | null, StepAmountSpan>(
    step.amounts.map((amount) => [amount.subject.food, amount]),
  );
  return step.foods.flatMap((span, spanIndex) => {
    const amount = amountsByFood.get(span);
    const fits = resolveFoodSpan(step, spanIndex, amount?.role === 'total' ? amount : undefined);
    // "The chillies" and "the meat" mean each of their kinds.
    const isCollective = span.isPlural || fits[0]?.rank === FIT_RANKS.generalFood;
    const kinds = isCollective ? Object.values(groupBy(fits, ({ product }) => product.words.join())) : [fits];
    return [resolveSharedHead(step, span), ...kinds];
  });
}

/** A list keeps together what is used together, so a line with few of the other `mentions` near it is for another step. */
function filterByNeighbours(candidates: readonly ListedLine[], mentions: readonly ListedLine[][]): ListedLine[] {
  const counts = candidates.map((line) => {
    const isNear = ({ index, sectionTitle }: ListedLine): boolean =>
      sectionTitle === line.sectionTitle && Math.abs(index - line.index) <= MAX_NEIGHBOUR_DISTANCE;
    return mentions.filter((lines) => !lines.includes(line) && lines.some(isNear)).length;
  });
  const maxCount = Math.max(...counts);
  return candidates.filter((_, index) => maxCount === 0 || 2 * (counts[index] ?? 0) > maxCount);
}

/** Returns the ingredients that `step` mentions, in order of first mention. */
export function listStepIngredients(recipe: Recipe, step: Step): StepIngredient[] {
  const listedLines = recipe.ingredientSections
    .flatMap(({ title, ingredients }) => ingredients.map((ingredient) => ({ ingredient, sectionTitle: title })))
    .map((line, index) => ({ ...line, index }));
  const linesByIngredient = new Map<IngredientContent, ListedLine>(listedLines.map((line) => [line.ingredient, line]));
  const mentions = uniqBy(
    listMentions(readRecipeStep(recipe, step)).map((fits) =>
      uniq(fits.flatMap(({ product }) => linesByIngredient.get(product.ingredient) ?? [])),
    ),
    (lines) => lines.map(({ index }) => index).join(),
  );
  const certainLines = new Set(mentions.filter(({ length }) => length === 1).flat());
  const shownLines = new Map<ListedLine, StepIngredient>();
  for (const candidates of mentions) {
    // After "heat the olive oil", "the oil" is that one and not the recipe's other oil.
    if (candidates.some((line) => shownLines.has(line))) continue;
    const lines = filterByNeighbours(
      filterWithFallback(candidates, (line) => !certainLines.has(line)),
      mentions,
    );
    for (const line of lines)
      shownLines.set(line, { ingredient: line.ingredient, sectionTitle: lines.length > 1 ? line.sectionTitle : null });
  }
  return [...shownLines.values()];
}
