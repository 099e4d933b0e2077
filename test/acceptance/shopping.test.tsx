import { launchApp, launchWithRecipes } from '@test/support/render-app';
import { addShoppingText, listCheckboxLabels, openTab, pressButtons, pressControl } from '@test/support/screen-actions';

it('check 7: "2 onions" and "1 onion" from two recipes make one unchecked "3 onions" row above the checked items', async () => {
  await launchWithRecipes({ title: 'Curry', lines: ['2 onions'] }, { title: 'Stew', lines: ['1 onion'] });
  await openTab('Shopping');
  await addShoppingText('milk');
  await pressControl('checkbox', 'milk');
  await openTab('Recipes');

  await pressButtons('Curry', 'Add to shopping list', 'Add 1 item', 'Back');
  await pressButtons('Stew', 'Add to shopping list', 'Add 1 item', 'Back');

  await openTab('Shopping');
  expect(listCheckboxLabels()).toEqual(['3 onions', 'milk']);
  expect(listCheckboxLabels({ checked: true })).toEqual(['milk']);
});

it('check 8: with "milk" checked, a typed "bread" appears above it', async () => {
  await launchApp();
  await openTab('Shopping');
  await addShoppingText('milk');
  await pressControl('checkbox', 'milk');

  await addShoppingText('bread');

  expect(listCheckboxLabels()).toEqual(['bread', 'milk']);
});
