import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { addShoppingText, openTab, pressButtons } from '@test/support/screen-actions';

const RECIPE = {
  title: 'Dal',
  isFavourite: true,
  tags: ['weeknight'],
  photoCount: 2,
  lines: ['200 g lentils, rinsed'],
  steps: [{ text: 'Simmer the lentils.', timerSeconds: 60 }],
};

type Element = ReturnType<typeof screen.getByRole>;

function listControls() {
  const isControl = ({ type, props }: Element) => type === 'TextInput' || props.onClick !== undefined;
  return screen.root!.queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element));
}

function expectNamedControls() {
  const roles = /^(button|checkbox|radio|switch|tab|menuitem)$/;
  const namedControls = [
    ...screen.queryAllByRole(roles, { name: /[\p{L}\d½]/u }),
    ...screen.queryAllByLabelText(/\p{L}/u).filter(({ type }) => type === 'TextInput'),
  ];
  const controls = listControls();

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter((control) => !namedControls.includes(control)).map((control) => control.toJSON())).toEqual([]);
}

it.each([
  ['Recipes', []],
  ['Recipes', ['Recipes menu', 'Sort recipes']],
  ['Recipes', ['Recipes menu', 'New timer']],
  ['Recipes', ['Recipes menu', 'Show as a list', 'Select']],
  ['Recipes', ['All tags']],
  ['Recipes', ['Filters', 'Under 1 hour']],
  ['Recipes', ['Add recipe']],
  ['Recipes', ['Add recipe', 'Paste a recipe']],
  ['Recipes', ['Add recipe', 'Add cover photos']],
  ['Recipes', ['Dal', 'More servings', 'Start 1 min timer']],
  ['Recipes', ['Dal', 'Start 1 min timer', /Dal · step 1/]],
  ['Recipes', ['Dal', 'Add to shopping list']],
  ['Recipes', ['Dal', 'Cover photo 1 of 2']],
  ['Recipes', ['Dal', 'Cook']],
  ['Recipes', ['Dal', 'Cook', 'All ingredients']],
  ['Recipes', ['Dal', 'Cook', 'Dishes and serving time', 'Set a serving time', 'As soon as possible']],
  ['Recipes', ['Dal', 'Recipe menu']],
  ['Recipes', ['Dal', 'Recipe menu', 'Edit']],
  ['Recipes', ['Dal', 'Recipe menu', 'Edit', 'Ingredient 1 menu']],
  ['Recipes', ['Dal', 'Recipe menu', 'Card style']],
  ['Recipes', ['Dal', 'Recipe menu', 'Delete']],
  ['Favourites', []],
  ['Shopping', []],
  ['Shopping', ['Options for milk']],
  ['Shopping', ['Options for milk', 'Edit item']],
  ['Shopping', ['List options', 'Reorder aisles']],
  ['Shopping', ['List options', 'Always have']],
  ['Settings', []],
  ['Settings', ['Tags']],
  ['Settings', ['Tags', 'Rename weeknight']],
  ['Settings', ['About']],
  ['Settings', ['About', 'Open-source licences']],
])('gives every control a role and a name in %s after %p', async (tabName, buttonNames) => {
  await launchWithRecipes(RECIPE);
  await openTab('Shopping');
  await addShoppingText('milk');
  await openTab(tabName);

  await pressButtons(...buttonNames);

  expectNamedControls();
});

it('gives every control of the meal plan and its sheets a role and a name', async () => {
  await launchWithRecipes(RECIPE);
  await openTab('Shopping');
  await openTab('Meal plan');

  for (const buttonName of [/^Add a meal on Sunday/, /^Dal, A favourite/, 'Change Dal', 'Move to another day']) {
    await pressButtons(buttonName);
    expectNamedControls();
  }
});

it('limits the font scale in the timer banner and not in the content', async () => {
  await launchWithRecipes(RECIPE);

  await pressButtons('Dal', 'Start 1 min timer');

  expect(screen.getByText('Dal · step 1')).toHaveProp('maxFontSizeMultiplier', 1.3);
  expect(screen.getByText('Simmer the lentils.').props.maxFontSizeMultiplier).toBeUndefined();
});

it('gives every control a role and a name in the Import preview', async () => {
  const { device } = await launchWithRecipes(RECIPE);
  await openTab('Settings');
  await pressButtons('Back up to ZIP');
  await screen.findByText('Backup prepared');
  device.documentPicker.pickedUri = device.sharing.sharedFileUris[0];

  await pressButtons('Restore from ZIP');
  await screen.findByRole('button', { name: 'Merge' });

  expectNamedControls();
});

it('announces the error of a field', async () => {
  await launchWithRecipes(RECIPE);

  await pressButtons('Add recipe', 'Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Give your recipe a title.');
});
