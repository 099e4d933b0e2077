import difference from 'lodash/difference';
import intersectionBy from 'lodash/intersectionBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import type { IdGenerator } from '@domain/ids/id-generator';
import type { UnitSystem } from '@domain/measures/amount-view';
import { listIngredients, type Recipe } from '@domain/recipes/recipe';
import { getRecipeView } from '@domain/recipes/view/recipe-view';
import { getShownIngredient } from '@domain/recipes/view/shown-ingredient';
import { memoizeRecent } from '@domain/text/memoize-recent';

import { createRecipeEntries } from './create-entries';
import type { Contribution, ContributionSource, ShoppingEntry, ShoppingItem } from '../shopping-item';
import { type NewContribution, removeItems, setContributions, type ShoppingList, upsertItems } from '../shopping-list';

export interface RecipeAddition {
  readonly recipe: Recipe;
  readonly scaleFactor: number;
  /** The planned meal that the recipe is added for. */
  readonly mealId: string | null;
  /** The default is every ingredient. */
  readonly ingredientIds?: readonly string[];
}

export type SourcedEntry = ShoppingEntry & { readonly source: ContributionSource };

type ViewedLine = Omit<ContributionSource, 'productIndex'>;

/** Memoised, because a line is read for the add sheet, for the addition and again when its meal changes. */
const readViewedLine = memoizeRecent(
  ({ ingredient, view }: ViewedLine): readonly SourcedEntry[] =>
    createRecipeEntries(getShownIngredient(ingredient, view), view.language).map((entry, productIndex) => ({
      ...entry,
      source: { ingredient, view, productIndex },
    })),
  (line) => JSON.stringify(line),
);

/** Returns an entry for each product of `ingredient`, at the amounts that `view` shows. */
export function listSourcedEntries({ ingredient, view }: ViewedLine): readonly SourcedEntry[] {
  const { quantity, quantityMax, unit, name, note } = ingredient;
  return readViewedLine({ ingredient: { quantity, quantityMax, unit, name, note }, view });
}

export function listRecipeEntries(
  { recipe, scaleFactor, ingredientIds }: RecipeAddition,
  unitSystem: UnitSystem,
): SourcedEntry[] {
  const view = getRecipeView(recipe, { scaleFactor, unitSystem });
  return listIngredients(recipe)
    .filter(({ id }) => ingredientIds?.includes(id) ?? true)
    .flatMap((ingredient) => listSourcedEntries({ ingredient, view }));
}

export function listRecipeContributions(
  addition: RecipeAddition,
  unitSystem: UnitSystem,
  generateId: IdGenerator,
): NewContribution[] {
  const { recipe, mealId } = addition;
  return listRecipeEntries(addition, unitSystem).map((entry) => ({
    ...entry,
    id: generateId(),
    recipeId: recipe.id,
    mealId,
    checked: false,
  }));
}

export function findUncheckedItems(
  list: ShoppingList,
  isAffected: (contribution: Contribution) => boolean,
): ShoppingList {
  return list.filter(({ checked, contributions }) => !checked && contributions.some(isAffected));
}

/** Returns the ids of the recipes for which something is still to buy. */
export function listRecipeIds(
  list: ShoppingList,
  isCounted: (contribution: Contribution) => boolean = () => true,
): string[] {
  const contributions = list.flatMap((item) => (item.checked ? [] : item.contributions));
  return uniq(contributions.filter(isCounted).flatMap(({ recipeId }) => recipeId ?? []));
}

export function listMealIds(records: readonly Pick<Contribution, 'mealId'>[]): string[] {
  return records.flatMap(({ mealId }) => mealId ?? []);
}

/** Returns the ids of the meals that have items, none of them checked. */
export function listUncheckedMealIds(list: ShoppingList): string[] {
  const listIds = (checked: boolean): string[] =>
    listMealIds(list.flatMap((item) => (item.checked === checked ? item.contributions : [])));
  return difference(listIds(false), listIds(true));
}

/**
 * Removes contributions from the unchecked items, and the items that are left without an amount.
 * `removedItems` holds only what was removed, so `insertItems` undoes the removal and keeps later changes.
 */
export function removeContributions(
  list: ShoppingList,
  isRemoved: (contribution: Contribution) => boolean,
): { readonly items: ShoppingList; readonly removedItems: readonly ShoppingItem[] } {
  const keptItems: ShoppingItem[] = [];
  const removedItems = findUncheckedItems(list, isRemoved).map((item) => {
    const [removed, kept] = partition(item.contributions, isRemoved);
    if (kept.every(({ amounts }) => amounts.length === 0)) return item;
    keptItems.push(setContributions(item, kept));
    return setContributions(item, removed);
  });
  return { items: upsertItems(removeItems(list, removedItems), keptItems), removedItems };
}

/** Undoes the addition of `contributions` to `previousList`, and restores the checked items that they replaced. */
export function revertAddition(
  list: ShoppingList,
  contributions: readonly NewContribution[],
  previousList: ShoppingList,
): ShoppingList {
  const addedIds = new Set(contributions.map(({ id }) => id));
  const { items, removedItems } = removeContributions(list, ({ id }) => addedIds.has(id));
  const replacedItems = intersectionBy(previousList, removeItems(removedItems, items), 'id');
  return upsertItems(
    items,
    replacedItems.filter(({ checked }) => checked),
  );
}
