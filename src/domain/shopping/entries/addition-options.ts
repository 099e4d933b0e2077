import groupBy from 'lodash/groupBy';

import type { Aisle } from '@domain/foods/food';
import type { AmountLabels } from '@domain/languages/shared-text-labels';
import type { UnitSystem } from '@domain/measures/amount-view';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { formatIngredientParts, type IngredientParts } from '@domain/parsing/ingredient-line/format-ingredient';
import { getRecipeView } from '@domain/recipes/view/recipe-view';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';

import { listRecipeEntries, listSourcedEntries, type RecipeAddition } from './recipe-contributions';
import { formatEntryParts } from '../format-shopping-item';
import { identifyEntry } from '../identify-product';
import { getProductAisle, type ShoppingProfile } from '../shopping-profile';
import { summarizeContributions } from '../summarize-item';

/** A row that the cook can leave out before recipes are added. */
export interface AdditionOption {
  /** An ingredient id or a product key. */
  readonly key: string;
  readonly sectionTitle: string | null;
  readonly parts: IngredientParts;
  readonly productKeys: readonly string[];
}

/** Returns the lines of one recipe that name a product, keyed by ingredient id. */
export function listIngredientOptions(
  { recipe, scaleFactor }: RecipeAddition,
  unitSystem: UnitSystem,
  decimalMark: DecimalMark,
  unscaledMark: string,
): AdditionOption[] {
  const view = getRecipeView(recipe, { scaleFactor, unitSystem });
  const options = recipe.ingredientSections.flatMap(({ title, ingredients }) =>
    ingredients.map((ingredient) => ({
      key: ingredient.id,
      sectionTitle: title,
      parts: formatIngredientParts(getShownIngredient(ingredient, { ...view, decimalMark, unscaledMark }), decimalMark),
      productKeys: listSourcedEntries({ ingredient, view }).map((entry) => identifyEntry(entry).key),
    })),
  );
  return options.filter(({ productKeys }) => productKeys.length > 0);
}

/** Returns the rows that `additions` make together, keyed by product, in a section for each aisle. */
export function listProductOptions(
  additions: readonly RecipeAddition[],
  unitSystem: UnitSystem,
  profile: ShoppingProfile,
  { amountLabels, aisles }: { readonly amountLabels: AmountLabels; readonly aisles: Readonly<Record<Aisle, string>> },
): AdditionOption[] {
  const entries = additions.flatMap((addition) => listRecipeEntries(addition, unitSystem));
  const summaries = Object.values(groupBy(entries, (entry) => identifyEntry(entry).key)).map(summarizeContributions);
  const summariesByAisle = groupBy(summaries, ({ identity }) => getProductAisle(profile, identity));
  return profile.aisleOrder.flatMap((aisle) =>
    (summariesByAisle[aisle] ?? []).map((summary) => ({
      key: summary.identity.key,
      sectionTitle: aisles[aisle],
      parts: formatEntryParts(summary, amountLabels),
      productKeys: [summary.identity.key],
    })),
  );
}
