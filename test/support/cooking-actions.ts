import { screen } from '@testing-library/react-native';

import { launchWithRecipes } from './render-app';
import { pressButtons } from './screen-actions';

export const CAKE = {
  title: 'Cake',
  lines: ['4 eggs', '200 g sugar', '1 cup milk'],
  steps: [
    { text: 'Whisk the eggs with 100 g of the sugar.' },
    { text: 'Bake in a 20 cm tin at 350°F for 30 to 35 minutes.' },
    { text: 'Turn out.' },
  ],
};
export const RICE = { title: 'Rice', lines: ['300 g rice'], steps: [{ text: 'Steam for twelve minutes.' }] };

export function expectTexts(...texts: (string | RegExp)[]): void {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

export async function openCake(...buttonNames: string[]) {
  const app = await launchWithRecipes(CAKE, RICE);
  await pressButtons('Cake', ...buttonNames);
  return app;
}
