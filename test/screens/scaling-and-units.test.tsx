import { screen } from '@testing-library/react-native';

import { CAKE, expectTexts, openCake, RICE } from '@test/support/cooking-actions';
import { launchWithRecipes } from '@test/support/render-app';
import { listCheckboxLabels, openTab, pressButtons, pressControl, typeText } from '@test/support/screen-actions';

describe('scaling', () => {
  it.each([
    ['½×', 2, ['2 eggs', '100 g sugar', '½ cup milk']],
    ['3×', 12, ['12 eggs', '600 g sugar', '3 cups milk']],
  ])('applies and marks %s', async (multiple, expectedServings, expectedLines) => {
    await openCake('Scale', multiple);

    expectTexts(`Scaled to ${multiple}`);
    expect(screen.getByLabelText(`Servings: ${expectedServings}`)).toBeOnTheScreen();
    expect(listCheckboxLabels()).toEqual(expectedLines);
  });

  it('resets with one tap', async () => {
    await openCake('Scale', '3×');

    await pressButtons('Reset');

    expect(screen.queryByText(/Scaled to/)).toBeNull();
    expect(listCheckboxLabels()).toEqual(CAKE.lines);
  });

  it('marks an unread amount as not scaled on Recipe detail and before it is added to the shopping list', async () => {
    await launchWithRecipes({ title: 'Pie', lines: ['9 inch pie crust'] });
    await pressButtons('Pie', 'Scale', '2×');
    expect(listCheckboxLabels()).toEqual(['9 inch pie crust (not scaled)']);

    await pressButtons('Add to shopping list');

    expect(listCheckboxLabels()).toEqual(['9 inch pie crust (not scaled)']);
  });

  it('refuses an available amount that is not one number', async () => {
    await openCake('Scale', 'I have…', '4 eggs');

    await typeText('How many do you have?', 'some');
    await pressButtons('Scale recipe');

    expectTexts(/Use one number/);
  });

  it('scales by an ingredient', async () => {
    await openCake('Scale', 'I have…', '4 eggs');

    await typeText('How many do you have?', '3');
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['3 eggs', '150 g sugar', '¾ cup milk']);
  });

  it('scales by the whole of an amount in pounds and ounces', async () => {
    await launchWithRecipes({ title: 'Mash', lines: ['1 lb 12 oz potatoes', '1 egg'] });
    await pressButtons('Mash', 'Scale', 'I have…', '1 lb 12 oz potatoes');

    await typeText('How much do you have (lb)?', '3.5');
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['3 lb 8 oz potatoes', '2 eggs']);
  });

  it('offers preset factors and no stepper for a recipe without a serving count', async () => {
    await launchWithRecipes({ ...RICE, servings: 1, hasServingCount: false, yieldText: '1 pot' });

    await pressButtons('Rice', 'Scale', '2×');

    expect(screen.queryByRole('button', { name: 'More servings' })).toBeNull();
    expectTexts('Yield: 2 × 1 pot', '600 g rice');
  });
});

describe('units', () => {
  it('converts amounts and oven temperatures, and returns to the written ones', async () => {
    await openCake('Units: As written');
    await pressControl('radio', 'Metric');
    expect(listCheckboxLabels()).toEqual(['4 eggs', '200 g sugar', '240 ml milk']);
    expectTexts(/at 350°F \(180°C\) for/);

    await pressButtons('Units: Metric');
    await pressControl('radio', 'As written');
    expect(listCheckboxLabels()).toEqual(CAKE.lines);
  });

  it('shows the same amount on Recipe detail, in cook mode and on the shopping list', async () => {
    await openCake('Scale', '2×', 'Units: As written');
    await pressControl('radio', 'US');
    expectTexts(/^≈ 2 cups sugar/);

    await pressButtons('Cook');
    expectTexts(/^≈ 2 cups sugar/);

    await pressButtons('Close cook mode', 'Add to shopping list', /^Add 3/, 'Back');
    await openTab('Shopping');
    expectTexts(/^≈ 2 cups sugar/);
  });
});

it('prevents a line break inside a mixed number of an ingredient or a step', async () => {
  await launchWithRecipes({
    title: 'Buns',
    lines: ['100 g flour (3 1/2 oz)'],
    steps: [{ text: 'Add 3 1/2 oz flour.' }],
  });

  await pressButtons('Buns');

  expect(screen.getByText(/^ \(3\u00a01\/2 oz/, { normalizer: (text) => text })).toBeOnTheScreen();
  expect(screen.getByText(/^Add 3\u00a01\/2 oz/, { normalizer: (text) => text })).toBeOnTheScreen();
});
