import difference from 'lodash/difference';

import { addRecipeLines, addTexts, checkItem, editRow, formatRows } from '@domain/shopping/__tests__/list-builders';
import { removeContributions } from '@domain/shopping/entries/recipe-contributions';
import type { ShoppingList } from '@domain/shopping/shopping-list';
import { DEFAULT_SHOPPING_PROFILE } from '@domain/shopping/shopping-profile';

import { mergeShoppingLists, mergeShoppingProfiles } from '../merge-shopping-lists';

const TYPED_LIST = addTexts([], '200 g flour');
const RECIPE_LIST = addRecipeLines([], ['200 g flour'], 'soup', { mealId: 'meal' });
const MIXED_LIST = addRecipeLines(TYPED_LIST, ['100 g flour']);

const listIds = (list: ShoppingList) => list.flatMap((item) => item.contributions.map(({ id }) => id));

const editAmount = (list: ShoppingList) => editRow(list, 'flour', { amounts: [{ quantity: 500, unit: 'g' }] });

/** Returns a notebook whose list has changed from `baseList` to `shoppingItems`. */
function buildSide(baseList: ShoppingList, shoppingItems: ShoppingList, addedMealIds: string[] = []) {
  return {
    shoppingItems,
    shoppingProfile: { ...DEFAULT_SHOPPING_PROFILE, addedMealIds },
    deletedEntryIds: { meal: [], contribution: difference(listIds(baseList), listIds(shoppingItems)) },
  };
}

it.each<[string, ShoppingList, ShoppingList, ShoppingList, string[]]>([
  ['keeps what was added to a row that the file has cleared', TYPED_LIST, MIXED_LIST, [], ['100 g flour']],
  [
    'subtracts a recipe that the file has subtracted',
    MIXED_LIST,
    MIXED_LIST,
    removeContributions(MIXED_LIST, ({ recipeId }) => recipeId !== null).items,
    ['200 g flour'],
  ],
  [
    'replaces an amount that was bought with the one added since',
    TYPED_LIST,
    TYPED_LIST,
    addTexts(checkItem(TYPED_LIST, 'flour'), '50 g flour'),
    ['50 g flour'],
  ],
  ['replaces a typed row with its edit', TYPED_LIST, TYPED_LIST, editAmount(TYPED_LIST), ['500 g flour']],
  ['keeps a local edit', TYPED_LIST, editAmount(TYPED_LIST), TYPED_LIST, ['500 g flour']],
  [
    'does not add an edit to a contribution that it covers',
    MIXED_LIST,
    MIXED_LIST,
    editAmount(MIXED_LIST),
    ['300 g flour'],
  ],
  ["does not restore a recipe's cleared row from its edit", RECIPE_LIST, [], editAmount(RECIPE_LIST), []],
  ['does not restore a mixed cleared row from its edit', MIXED_LIST, [], editAmount(MIXED_LIST), []],
])('%s', (_behaviour, baseList, localList, remoteList, expectedRows) => {
  const list = mergeShoppingLists(buildSide(baseList, localList), buildSide(baseList, remoteList));

  expect(formatRows(list)).toEqual(expectedRows);
});

it.each([
  ['withdrawn', []],
  ['bought', ['meal']],
])('gives both notebooks the added meals of the one where the items were %s', (_removal, addedMealIds) => {
  const unchangedSide = buildSide(RECIPE_LIST, RECIPE_LIST, ['meal']);
  const clearedSide = buildSide(RECIPE_LIST, [], addedMealIds);

  expect(mergeShoppingProfiles(unchangedSide, clearedSide).addedMealIds).toEqual(addedMealIds);
  expect(mergeShoppingProfiles(clearedSide, unchangedSide).addedMealIds).toEqual(addedMealIds);
});
