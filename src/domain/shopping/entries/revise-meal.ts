import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { IdGenerator } from '@domain/ids/id-generator';
import type { UnitSystem } from '@domain/measures/amount-view';
import type { Recipe } from '@domain/recipes/recipe';

import { listRecipeContributions, type RecipeAddition, removeContributions } from './recipe-contributions';
import { getSourceKey, rescaleMeal } from './rescale-meal';
import { identifyEntry } from '../identify-product';
import { addContributions, type NewContribution, type ShoppingList } from '../shopping-list';
import { isStaple, type ShoppingProfile } from '../shopping-profile';

interface RevisionContext {
  /** The meal's recipe before the edit. */
  readonly previousRecipe: Recipe;
  readonly profile: ShoppingProfile;
  readonly unitSystem: UnitSystem;
  readonly now: number;
  readonly generateId: IdGenerator;
}

/**
 * Applies an edit of the recipe of a listed `meal`: it adds the new lines apart from staples, and corrects or subtracts
 * the others in the unchecked items. A line that the cook has left out or bought is not added again.
 */
export function reviseMeal(list: ShoppingList, meal: RecipeAddition, context: RevisionContext): ShoppingList {
  const { previousRecipe, profile, unitSystem, now, generateId } = context;
  const groupLines = (recipe: Recipe): Record<string, NewContribution[]> =>
    groupBy(listRecipeContributions({ ...meal, recipe }, unitSystem, generateId), (line) => identifyEntry(line).key);
  const linesByKey = new Map(Object.entries(groupLines(meal.recipe)));
  const previousLinesByKey = new Map(Object.entries(groupLines(previousRecipe)));

  const newLines = [...linesByKey].flatMap(([key, lines]) => {
    const previousLines = previousLinesByKey.get(key) ?? [];
    if (lines.length <= previousLines.length || isStaple(profile, key)) return [];
    const isUnchanged = ({ source }: NewContribution): boolean =>
      previousLines.some((previousLine) => isEqual(previousLine.source?.ingredient, source?.ingredient));
    return sortBy(lines, isUnchanged).slice(0, lines.length - previousLines.length);
  });
  const { items } = removeContributions(
    list,
    (contribution) => contribution.mealId === meal.mealId && !linesByKey.has(getSourceKey(contribution)),
  );
  return rescaleMeal(addContributions(items, newLines, now), meal);
}
