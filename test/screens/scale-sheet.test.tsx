import { screen } from '@testing-library/react-native';

import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { launchWithRecipes } from '@test/support/render-app';
import { listCheckboxLabels, openTab, pressButtons, pressControl, typeText } from '@test/support/screen-actions';

async function openSponge(stepText: string, ...buttonNames: string[]): Promise<void> {
  await launchWithRecipes({ title: 'Sponge', lines: ['4 eggs', '200 g sugar'], steps: [{ text: stepText }] });
  await pressButtons('Sponge', ...buttonNames);
}

async function chooseMetric(): Promise<void> {
  await pressButtons('Units: As written');
  await pressControl('radio', 'Metric');
}

describe('a typed factor', () => {
  it.each(['1,25', '1 1/4x'])('scales by "%s"', async (factorText) => {
    await openSponge('Bake.', 'Scale');

    await typeText('Or multiply by', factorText);
    await pressButtons('Apply');

    expect(listCheckboxLabels()).toEqual(['5 eggs', '250 g sugar']);
  });

  it('accepts three decimals where the decimal mark is a comma', async () => {
    await launchWithRecipes({ title: 'Sponge', lines: ['200 g sugar'] });
    await openTab('Settings');
    await pressButtons(/^Language/);
    await pressControl('radio', 'Deutsch');
    await openTab('Rezepte');
    await pressButtons('Sponge', 'Umrechnen');

    await typeText('Oder multiplizieren mit', '1,125');
    await pressButtons('OK');

    expect(listCheckboxLabels()).toEqual(['225 g sugar']);
  });

  it.each(['', '0', '1/0', '101', '1,000'])('rejects "%s"', async (factorText) => {
    await openSponge('Bake.', 'Scale');

    await typeText('Or multiply by', factorText);
    await pressButtons('Apply');

    expect(screen.getByText(/Use one number from 0.01 to 100/)).toBeOnTheScreen();
  });
});

describe('I have…', () => {
  it.each([
    ['1 kg plums', 'kg', '2kg', '2 kg plums'],
    ['1 kg plums', 'kg', '1,500 g', '1½ kg plums'],
    ['2 cups oats', 'cups', '1 cup', '1 cup oats'],
  ])('scales "%s", which is asked for in %s, to "%s"', async (line, unit, typedText, expectedLine) => {
    await launchWithRecipes({ title: 'Crumble', lines: [line] });
    await pressButtons('Crumble', 'Scale', 'I have…', line);

    await typeText(`How much do you have (${unit})?`, typedText);
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual([expectedLine]);
  });

  it.each(['50 g', '1 pint'])('rejects "%s", which has no exact size in cups', async (typedText) => {
    await launchWithRecipes({ title: 'Crumble', lines: ['2 cups oats'] });
    await pressButtons('Crumble', 'Scale', 'I have…', '2 cups oats');

    await typeText('How much do you have (cups)?', typedText);
    await pressButtons('Scale recipe');

    expect(screen.getByText(/Use one number/)).toBeOnTheScreen();
  });

  it('stays within the available amount when the converted amount is rounded down', async () => {
    await launchWithRecipes({ title: 'Shortbread', lines: ['12.5 oz butter'] });
    await pressButtons('Shortbread');
    await chooseMetric();
    await pressButtons('Scale', 'I have…', '350 g butter');

    await typeText('How much do you have (g)?', '200');
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['200 g butter']);
  });

  it('omits a rate, which does not scale', async () => {
    await launchWithRecipes({ title: 'Supper', lines: ['75 g rice per person', '2 eggs'] });

    await pressButtons('Supper', 'Scale', 'I have…');

    expect(screen.getByRole('button', { name: '2 eggs' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /rice/ })).toBeNull();
  });

  it('lists the ingredients under their section titles', async () => {
    const ingredientSections = ['Pastry', 'Filling'].map((title) => ({
      id: title,
      title,
      ingredients: [{ id: `${title}-butter`, ...parseIngredientLine('100 g butter') }],
    }));
    await launchWithRecipes({ title: 'Tart', ingredientSections });

    await pressButtons('Tart', 'Scale', 'I have…');

    expect(screen.getAllByText(/^(Pastry|Filling)$/)).toHaveLength(2);
  });
});

describe('My tin is…', () => {
  it('scales by area across shapes and units, and warns about the baking time', async () => {
    await openSponge(
      'Bake.',
      'Scale',
      'My tin is…',
      'The recipe’s tin: Square',
      'My tin: Rectangular',
      'My tin: inches',
    );

    await typeText('The recipe’s tin: Width', '20');
    await typeText('My tin: Width', '8');
    await typeText('My tin: Length', '12');
    expect(screen.getByText(/The baking time may change/)).toBeOnTheScreen();
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['6 eggs', '300 g sugar']);
  });

  it('starts from the tins that the recipe names', async () => {
    await openSponge('Line two 20 cm round tins.', 'Scale', 'My tin is…');

    await typeText('My tin: Diameter', '20');
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['2 eggs', '100 g sugar']);
  });

  it('asks for my tin in centimetres in metric, although the recipe names inches', async () => {
    await openSponge('Line an 8-inch square tin.');
    await chooseMetric();

    await pressButtons('Scale', 'My tin is…');

    expect(screen.getByRole('button', { name: 'The recipe’s tin: inches' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'My tin: cm' })).toBeSelected();
  });

  it.each(['30 cm', '12"'])('accepts the size "%s" with its unit', async (sizeText) => {
    await openSponge('Line a 20 cm round tin.', 'Scale', 'My tin is…');

    await typeText('My tin: Diameter', sizeText);
    await pressButtons('Scale recipe');

    expect(listCheckboxLabels()).toEqual(['9 eggs', '450 g sugar']);
  });

  it.each([
    ['Recipe detail', []],
    ['cook mode', ['Cook', 'All ingredients']],
  ])('repeats the baking-time warning after scaling in %s', async (_screenName, buttonNames) => {
    await openSponge('Line a 20 cm round tin.', ...buttonNames, 'Scale', 'My tin is…');

    await typeText('My tin: Diameter', '30');
    await pressButtons('Scale recipe');

    expect(screen.getByText(/The baking time may change/)).toBeOnTheScreen();
  });

  it('asks before it discards a typed size', async () => {
    await openSponge('Bake.', 'Scale', 'My tin is…');
    await typeText('The recipe’s tin: Diameter', '20');

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('The recipe’s tin: Diameter')).toHaveDisplayValue('20');
  });

  it('shows an error and no factor for tins whose ratio is out of range', async () => {
    await openSponge('Line a 66 cm square tin.', 'Scale', 'My tin is…');

    await typeText('The recipe’s tin: How many', '6');
    await typeText('My tin: Width', '9');

    expect(screen.getByText(/too far apart in size/)).toBeOnTheScreen();
    expect(screen.queryByText(/Your tin takes/)).toBeNull();
  });

  it('rejects a size that no tin has', async () => {
    await openSponge('Bake.', 'Scale', 'My tin is…');

    await typeText('The recipe’s tin: Diameter', '20');
    await typeText('My tin: Diameter', '200');
    await pressButtons('Scale recipe');

    expect(screen.getByText('Use a size from 9 to 66 cm.')).toBeOnTheScreen();
  });
});

it('opens from cook mode and returns to the scaled ingredients', async () => {
  await openSponge('Bake.', 'Cook', 'All ingredients', 'Scale', '2×');

  expect(listCheckboxLabels()).toEqual(['8 eggs', '400 g sugar']);
  expect(screen.getByRole('button', { name: 'Stop cooking' })).toBeOnTheScreen();
});

it('returns to cook mode’s ingredients after a change of units', async () => {
  await openSponge('Bake.', 'Cook', 'All ingredients');

  await chooseMetric();

  expect(screen.getByRole('button', { name: 'Units: Metric' })).toBeOnTheScreen();
});

it('reserves the height of the scale notice in cook mode’s ingredients until the notice appears', async () => {
  await openSponge('Bake.', 'Cook', 'All ingredients');
  expect(screen.getByTestId('scale-notice-spacer')).toBeOnTheScreen();

  await pressButtons('More servings');

  expect(screen.queryByTestId('scale-notice-spacer')).toBeNull();
});
