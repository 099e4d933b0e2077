import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { generateId } from '@test/builders/recipe-builders';

import { formatShoppingItem } from '../format-shopping-item';
import { parseShoppingText } from '../parse-shopping-text';
import { createRecipeEntry, type ShoppingEntry } from '../shopping-entry';
import { addEntries, setItemChecked, type ShoppingList } from '../shopping-list';

export const NOW = Date.parse('2027-01-07T12:00:00.000Z');

const assignId = (entry: ShoppingEntry) => ({ ...entry, id: generateId() });

/** Adds each of `texts` in a call of its own. */
export function addTexts(list: ShoppingList, ...texts: string[]) {
  return texts.reduce((items, text) => addEntries(items, parseShoppingText(text).map(assignId), NOW), list);
}

export function addRecipeLines(list: ShoppingList, lines: string[], recipeId = 'soup') {
  const entries = lines.map((line) => createRecipeEntry(parseIngredientLine(line), recipeId));
  return addEntries(list, entries.map(assignId), NOW);
}

export const findItem = (list: ShoppingList, name: string) => list.find((item) => item.name === name)!;

export const checkItem = (list: ShoppingList, name: string) => setItemChecked(list, findItem(list, name).id, true, NOW);

export const formatRows = (list: ShoppingList) =>
  list.map((item) => `${item.checked ? '[x] ' : ''}${formatShoppingItem(item)}`);
