import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';

import {
  findUncheckedItems,
  listRecipeEntries,
  listSourcedEntries,
  type RecipeAddition,
  type SourcedEntry,
} from './recipe-contributions';
import { identifyEntry } from '../identify-product';
import type { Contribution } from '../shopping-item';
import { type ShoppingList, upsertItems } from '../shopping-list';

const LINE_FIELDS = ['quantity', 'unit', 'name', 'note'] as const;

function countEqualFields(first: IngredientContent, second: IngredientContent): number {
  return LINE_FIELDS.filter((field) => first[field] === second[field]).length;
}

/** Returns the product key of the recipe's line, because an edit of the row may clear what identifies the product. */
export function getSourceKey(contribution: Contribution): string {
  const { source } = contribution;
  return identifyEntry((source && listSourcedEntries(source)[source.productIndex]) ?? contribution).key;
}

/**
 * Gives each contribution of the meal the most similar of `entries` for its product, one to one. One whose product the
 * recipe no longer names stays unchanged, as after the recipe's deletion.
 */
function replaceAmounts(
  contributions: readonly Contribution[],
  mealId: string | null,
  entries: readonly SourcedEntry[],
): Contribution[] {
  const unusedEntriesByKey = groupBy(entries, (entry) => identifyEntry(entry).key);
  return contributions.flatMap((contribution) => {
    const { source, amounts } = contribution;
    if (contribution.mealId !== mealId || source === null) return contribution;
    const candidates = unusedEntriesByKey[getSourceKey(contribution)];
    if (candidates === undefined) return contribution;
    const entry = maxBy(candidates, (candidate) => countEqualFields(candidate.source.ingredient, source.ingredient));
    if (entry === undefined) return [];
    // Equal lines share one entry object, so only one occurrence is removed.
    candidates.splice(candidates.indexOf(entry), 1);
    return {
      ...contribution,
      source: entry.source,
      name: entry.name,
      remark: contribution.remark && entry.remark,
      amounts: amounts.length === 0 ? [] : entry.amounts,
    };
  });
}

/**
 * Recomputes the contributions of `meal` to the unchecked items from its recipe, which may have been edited since they
 * were added. No product is added, and an amount that the cook has edited stays.
 */
export function rescaleMeal(list: ShoppingList, meal: RecipeAddition): ShoppingList {
  const isOfMeal = ({ mealId }: Contribution): boolean => mealId === meal.mealId;
  const items = findUncheckedItems(list, isOfMeal);
  const unitSystem = items[0]?.contributions.find(isOfMeal)?.source?.view.unitSystem;
  if (unitSystem === undefined) return list;
  const entries = listRecipeEntries(meal, unitSystem);
  return upsertItems(
    list,
    items.map((item) => ({ ...item, contributions: replaceAmounts(item.contributions, meal.mealId, entries) })),
  );
}
