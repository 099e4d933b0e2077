import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { generateId } from '@test/builders/recipe-builders';

import { convertVersion1Item, type Version1Item } from '../entries/convert-version-1-item';
import { listRecipeContributions, removeContributions } from '../entries/recipe-contributions';
import { splitUnit } from '../shopping-amount';
import { addContributions, insertItems, type ShoppingList } from '../shopping-list';
import { summarizeItem } from '../summarize-item';
import { addRecipeLines, addTexts, buildAddition, checkItem, editRow, formatRows, NOW } from './list-builders';

const removeRecipe = (list: ShoppingList, id: string) =>
  removeContributions(list, ({ recipeId }) => recipeId === id).items;

function migrateRow(fields: Partial<Version1Item>): ShoppingList {
  const defaults = { name: 'onions', quantity: 3, unit: null, note: null, sourceRecipeIds: ['soup'] };
  const state = { checked: false, addedAt: '2027-01-01T00:00:00.000Z', checkedAt: null };
  return [{ id: 'migrated', ...convertVersion1Item({ ...defaults, ...state, ...fields }) }];
}

const LINE = fc
  .tuple(
    fc.constantFrom(
      '',
      '1',
      '3',
      '½ cup',
      '2 tbsp',
      '125 g',
      '0.1 kg',
      '2 cloves',
      '1 tin',
      '1 large tin',
      '2 400g tins',
      '1 200g tin',
    ),
    fc.constantFrom(
      'onion',
      'onions, sliced',
      'tomatoes',
      'garlic',
      'eggs',
      'egg yolks',
      'egg whites',
      'lemons',
      'lemon juice',
      'stock',
      'broth',
      'zorbs',
      'dill and mint',
    ),
  )
  .map((words) => words.join(' '));
const RECIPE = fc.record({
  id: fc.uuid(),
  lines: fc.array(LINE, { maxLength: 8 }),
  scaleFactor: fc.constantFrom(1, 0.5, 4 / 3),
});
const RECIPES = fc.array(RECIPE, { maxLength: 5 });

function addRecipes(list: ShoppingList, recipes: { id: string; lines: string[]; scaleFactor: number }[]) {
  return recipes.reduce((items, { id, lines, scaleFactor }) => addRecipeLines(items, lines, id, { scaleFactor }), list);
}

function listTotals(list: ShoppingList) {
  const totals = list
    .map(summarizeItem)
    .flatMap(({ identity, amounts }) =>
      amounts.map(({ quantity, unit }) =>
        [identity.key, splitUnit(unit).key, splitUnit(unit).sizeKey, quantity?.toFixed(6)].join(),
      ),
    );
  return sortBy(totals);
}

it('gives the same totals in any order of adding', () => {
  const orders = RECIPES.chain((recipes) =>
    fc.tuple(fc.constant(recipes), fc.shuffledSubarray(recipes, { minLength: recipes.length })),
  );
  const property = fc.property(orders, ([recipes, shuffledRecipes]) => {
    expect(listTotals(addRecipes([], shuffledRecipes))).toEqual(listTotals(addRecipes([], recipes)));
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});

it('restores a list of unchecked rows when a recipe is added and removed', () => {
  const property = fc.property(RECIPES, fc.array(LINE), RECIPE, (recipes, typedLines, recipe) => {
    const list = addTexts(addRecipes([], recipes), ...typedLines);
    expect(removeRecipe(addRecipes(list, [{ ...recipe, id: 'added' }]), 'added')).toEqual(list);
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});

it('restores the rows of recipes that were added together when the removal of the first is undone', () => {
  const property = fc.property(fc.array(RECIPE, { minLength: 2, maxLength: 4 }), (recipes) => {
    const contributions = recipes.flatMap(({ id, lines }) =>
      listRecipeContributions(buildAddition(lines, id), 'asWritten', generateId),
    );
    const list = addContributions([], contributions, NOW);

    const { items, removedItems } = removeContributions(list, ({ recipeId }) => recipeId === recipes[0]!.id);

    expect(insertItems(items, removedItems)).toEqual(list);
  });
  return fc.assert(property, { seed: 1, numRuns: 100 });
});

describe('removeContributions', () => {
  const list = addRecipeLines(addRecipeLines([], ['2 onions', '1 leek'], 'soup'), ['1 onion'], 'stew');

  it('leaves a checked row', () => {
    expect(formatRows(removeRecipe(checkItem(list, 'onions'), 'soup'))).toEqual(['[x] 3 onions']);
  });

  it('leaves an edited amount', () => {
    const editedList = editRow(list, 'onions', { amounts: [{ quantity: 6, unit: null }] });
    expect(formatRows(removeRecipe(editedList, 'soup'))).toEqual(['6 onions']);
  });

  it('subtracts from a row of which only the note was edited', () => {
    expect(formatRows(removeRecipe(editRow(list, 'onions', { remark: 'for Sam' }), 'soup'))).toEqual([
      '1 onion (for Sam)',
    ]);
  });

  it('leaves a migrated amount', () => {
    expect(formatRows(removeRecipe(addRecipeLines(migrateRow({}), ['2 onions'], 'soup'), 'soup'))).toEqual([
      '3 onions',
    ]);
  });
});

it.each<[Partial<Version1Item>, string]>([
  [{ quantity: 800, unit: 'g', note: 'ripe + 2 pcs + some' }, '800 g onions (ripe) + 2 pcs + some'],
  [{ quantity: 1 }, '1 onions'],
  [{ note: '+ 2 pcs' }, '3 onions + 2 pcs'],
  [{ quantity: null, note: '(red) + 0.3333 cup' }, 'onions (red) + ⅓ cup'],
  [{ name: 'egg yolks' }, '3 egg yolks'],
])('shows the version 1 row %j as release 1.0 did', (fields, expected) => {
  expect(formatRows(migrateRow(fields))).toEqual([expected]);
});
