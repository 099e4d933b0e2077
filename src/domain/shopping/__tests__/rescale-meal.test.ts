import { rescaleMeal } from '../entries/rescale-meal';
import type { ShoppingList } from '../shopping-list';
import { addRecipeLines, buildAddition, editRow, formatRows } from './list-builders';

const addMeal = (lines: string[]) => addRecipeLines([], lines, 'soup', { mealId: 'monday' });

const doubleMeal = (list: ShoppingList, lines: string[]) =>
  formatRows(rescaleMeal(list, buildAddition(lines, 'soup', { mealId: 'monday', scaleFactor: 2 })));

it('does not rescale an edited amount', () => {
  const lines = ['2 onions', '1 leek'];
  const list = editRow(addMeal(lines), 'onions', { amounts: [{ quantity: 3, unit: null }] });
  expect(doubleMeal(list, lines)).toEqual(['3 onions', '2 leeks']);
});

it.each([
  ['takes an edited quantity', ['100 g rice'], ['150 g rice'], ['300 g rice']],
  ['rescales a substitute', ['1 leek (or 2 onions)'], ['1 leek (or 2 onions)'], ['2 leeks (or 4 onions)']],
  ['adds no product', ['100 g rice'], ['1 leek', '100 g rice'], ['200 g rice']],
  ['keeps a product that the recipe no longer names', ['100 g rice', '1 leek'], ['1 leek'], ['100 g rice', '2 leeks']],
  ['adds no second line of a product', ['20 g butter'], ['100 g butter', '20 g butter'], ['40 g butter']],
  ['rescales both of two equal lines', ['1 leek', '1 leek'], ['1 leek', '1 leek'], ['4 leeks']],
  ['counts two lines that became one once', ['100 g butter', '20 g butter'], ['120 g butter'], ['240 g butter']],
])('%s', (_name, listedLines, recipeLines, expected) => {
  expect(doubleMeal(addMeal(listedLines), recipeLines)).toEqual(expected);
});
