import { AMOUNT_LABELS } from '@domain/languages/shared-text-labels';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { buildRecipe, generateId } from '@test/builders/recipe-builders';

import { editItem } from '../edit-item';
import { parseShoppingText } from '../entries/parse-shopping-text';
import { listRecipeContributions, type RecipeAddition } from '../entries/recipe-contributions';
import { addTypedEntries } from '../entries/typed-text';
import { formatShoppingItem } from '../format-shopping-item';
import type { ShoppingEntry } from '../shopping-item';
import { addContributions, replaceItems, type ShoppingList, toggleItem } from '../shopping-list';
import { summarizeItem } from '../summarize-item';

export const NOW = Date.parse('2027-01-07T12:00:00.000Z');

export const LABELS = AMOUNT_LABELS.en;

/** Adds each of `texts` in a call of its own. */
export function addTexts(list: ShoppingList, ...texts: string[]) {
  return texts.reduce((items, text) => addTypedEntries(items, parseShoppingText(text), NOW, generateId), list);
}

export function buildAddition(
  lines: string[],
  recipeId = 'soup',
  fields: Partial<RecipeAddition> = {},
): RecipeAddition {
  const recipe = buildRecipe({
    id: recipeId,
    title: recipeId,
    ingredients: lines.map((line) => parseIngredientLine(line)),
  });
  return { recipe, scaleFactor: 1, mealId: null, ...fields };
}

export function addRecipeLines(list: ShoppingList, ...addition: Parameters<typeof buildAddition>) {
  return addContributions(list, listRecipeContributions(buildAddition(...addition), 'asWritten', generateId), NOW);
}

export const findItem = (list: ShoppingList, name: string) => list.find((item) => summarizeItem(item).name === name)!;

export const checkItem = (list: ShoppingList, name: string) => toggleItem(list, findItem(list, name).id, NOW);

export function editRow(list: ShoppingList, name: string, fields: Partial<ShoppingEntry>) {
  const item = findItem(list, name);
  return replaceItems(list, [editItem(item, { ...summarizeItem(item), ...fields }, generateId())]);
}

export const formatRows = (list: ShoppingList) =>
  list.map((item) => `${item.checked ? '[x] ' : ''}${formatShoppingItem(item, LABELS)}`);
