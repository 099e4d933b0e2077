import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from '@test/support/render-app';
import { listCheckboxLabels, pressButtons, typeText } from '@test/support/screen-actions';

async function openSponge(stepText: string, ...buttonNames: string[]): Promise<void> {
  await launchWithRecipes({ title: 'Sponge', lines: ['4 eggs', '200 g sugar'], steps: [{ text: stepText }] });
  await pressButtons('Sponge', ...buttonNames);
}

describe('a typed factor', () => {
  it.each(['1,25', '1 1/4x'])('scales by "%s"', async (factorText) => {
    await openSponge('Bake.', 'Scale');

    await typeText('Or multiply by', factorText);
    await pressButtons('Apply');

    expect(listCheckboxLabels()).toEqual(['5 eggs', '250 g sugar']);
  });

  it.each(['', '101'])('rejects "%s"', async (factorText) => {
    await openSponge('Bake.', 'Scale');

    await typeText('Or multiply by', factorText);
    await pressButtons('Apply');

    expect(screen.getByText(/Use one number from 0.01 to 100/)).toBeOnTheScreen();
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
