import type { Ingredient, IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { ProductFit } from '@domain/parsing/step-ingredients/product-fit';
import {
  filterWithFallback,
  type RecipeStep,
  resolveFoodSpan,
} from '@domain/parsing/step-ingredients/resolve-food-span';
import type { FoodSpan } from '@domain/parsing/step-text/find-foods';
import { isListSeparator } from '@domain/parsing/step-text/span-context';

import type { Recipe, Step } from '../recipe';
import { readRecipeStep } from './recipe-steps';

export interface StepIngredient {
  readonly ingredient: Ingredient;
  /** The title of the ingredient's section where several ingredients fit one mention; otherwise null. */
  readonly sectionTitle: string | null;
}

/** Returns the caster sugar of "caster and brown sugar", where `span` is the brown sugar. */
function resolveSharedHead(step: RecipeStep, { startIndex, words }: FoodSpan): readonly ProductFit[] {
  if (words.length < 2 || !isListSeparator(step.line, startIndex - 1)) return [];
  return step.productIndex.get(`${step.line.getKey(startIndex - 2)}${words.at(-1)}`) ?? [];
}

/** Returns the ingredients that each mention in `step` may mean. */
function listCandidateGroups(step: RecipeStep): IngredientContent[][] {
  return step.foods
    .flatMap((span, spanIndex) => [resolveSharedHead(step, span), resolveFoodSpan(step, spanIndex)])
    .map((fits) => [...new Set(fits.map(({ product }) => product.ingredient))]);
}

/** Returns the ingredients that `step` mentions, in order of first mention. */
export function listStepIngredients(recipe: Recipe, step: Step): StepIngredient[] {
  const groups = listCandidateGroups(readRecipeStep(recipe, step));
  const certainIngredients = new Set(groups.filter((group) => group.length === 1).flat());
  const ambiguityByIngredient = new Map<IngredientContent, boolean>();
  for (const group of groups) {
    // After "heat the olive oil", "the oil" is that one and not the recipe's other oil.
    if (group.some((ingredient) => ambiguityByIngredient.has(ingredient))) continue;
    const ingredients = filterWithFallback(group, (ingredient) => !certainIngredients.has(ingredient));
    for (const ingredient of ingredients) ambiguityByIngredient.set(ingredient, ingredients.length > 1);
  }

  return [...ambiguityByIngredient].flatMap(([content, isAmbiguous]) =>
    recipe.ingredientSections.flatMap(({ title, ingredients }) => {
      const ingredient = ingredients.find((candidate) => candidate === content);
      return ingredient === undefined ? [] : { ingredient, sectionTitle: isAmbiguous ? title : null };
    }),
  );
}
