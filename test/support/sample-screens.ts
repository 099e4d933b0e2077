import { launchApp, launchWithRecipes } from './render-app';
import { addShoppingText, openTab, pressButtons } from './screen-actions';

export const RICE = {
  title: 'Rice',
  servings: 2,
  lines: ['200 g rice', '1 onion'],
  steps: [
    { text: 'Boil for 9 minutes.', timerSeconds: 540 },
    { text: 'Rest for 10 minutes.', timerSeconds: 600 },
    { text: 'Serve.' },
  ],
};

export async function openRice() {
  const app = await launchWithRecipes(RICE);
  await pressButtons('Rice');
  return app;
}

export async function openShoppingList(text: string) {
  await launchApp();
  await openTab('Shopping');
  await addShoppingText(text);
}
