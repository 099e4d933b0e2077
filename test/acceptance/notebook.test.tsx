import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  listCheckboxLabels,
  listShownPhotoPaths,
  openTab,
  pickLibraryPhoto,
  pressButtons,
  typeText,
} from '@test/support/screen-actions';

const BUILT_IN_TAGS =
  'pasta salad vegetable meat chicken seafood bakery sauce sandwich breakfast lunch dinner dessert snack drink'.split(
    ' ',
  );

it('check 1: a fresh install shows "No recipes yet", and the tag manager has all 15 built-in tags', async () => {
  await launchApp();
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();

  await openTab('Settings');
  await pressButtons('Tags');

  for (const name of BUILT_IN_TAGS) {
    await typeText('Search or add a tag', name);
    expect(screen.getByRole('button', { name: `Hide ${name}` })).toBeOnTheScreen();
  }
});

async function createTomatoSoup() {
  const { device } = await launchApp();
  await pressButtons('Add recipe');
  await typeText('Title', 'Tomato Soup');
  await typeText('Ingredient section 1 name', 'Soup');
  await typeText('Ingredient 1 quantity', '1');
  await typeText('Ingredient 1 unit', 'kg');
  await typeText('Ingredient 1 name', 'tomatoes');
  await pressButtons('Add section of ingredients');
  await typeText('Ingredient section 2 name', 'To serve');
  await typeText('Ingredient 2 name', 'basil');
  await pressButtons('Add step', 'Add step');
  await typeText('Step 1', 'Roast.');
  await typeText('Step 2', 'Simmer.');
  await typeText('Step 3', 'Blend.');
  await pickLibraryPhoto(device);
  await pressButtons('Save');
}

it('check 2: the detail screen of a new recipe with 2 ingredient sections, 3 steps and 1 photo matches what was entered', async () => {
  await createTomatoSoup();

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Tomato Soup', 'Ingredients', 'Soup', 'To serve', 'Steps']);
  expect(listCheckboxLabels()).toEqual(['1 kg tomatoes', 'basil']);
  expect(screen.getAllByText(/^\w+\.$/).flatMap((text) => text.children)).toEqual(['Roast.', 'Simmer.', 'Blend.']);
  expect(listShownPhotoPaths()).toHaveLength(1);
});

it('check 2: a recipe that is created and saved in an empty notebook appears in the grid', async () => {
  await createTomatoSoup();

  await pressButtons('Back');

  expect(listCardTitles()).toEqual(['Tomato Soup']);
});

it('check 3: tapping "pasta" shows only the pasta recipes, and tapping it again shows all recipes', async () => {
  await launchWithRecipes({ title: 'Carbonara', tags: ['pasta'] }, { title: 'Coleslaw', tags: ['salad'] });

  await pressButtons('pasta');
  expect(listCardTitles()).toEqual(['Carbonara']);

  await pressButtons('pasta');
  expect(listCardTitles()).toEqual(['Carbonara', 'Coleslaw']);
});

it('check 4: searching "basil" shows exactly the recipe whose step mentions it', async () => {
  await launchWithRecipes(
    { title: 'Bruschetta', steps: [{ text: 'Tear the basil over it.' }] },
    { title: 'Porridge', steps: [{ text: 'Stir.' }] },
  );

  await typeText('Search recipes', 'basil');

  await waitFor(() => expect(listCardTitles()).toEqual(['Bruschetta']));
});

it('check 5: a favourite appears on the Favourites tab, and un-hearting removes it', async () => {
  await launchWithRecipes({ title: 'Dal' }, { title: 'Porridge' });

  await pressButtons('Add Dal to favourites');
  await openTab('Favourites');
  expect(listCardTitles()).toEqual(['Dal']);

  await pressButtons('Remove Dal from favourites');
  expect(listCardTitles()).toEqual([]);
  expect(screen.getByText('Tap the heart on a recipe to keep it here.')).toBeOnTheScreen();
});

it('check 6: "200 g flour" in a recipe for 2 servings shows as "300 g flour" when the servings are set to 3', async () => {
  await launchWithRecipes({ title: 'Scones', servings: 2, lines: ['200 g flour'] });

  await pressButtons('Scones', 'More servings');

  expect(screen.getByText('300 g flour')).toBeOnTheScreen();
});

it('check 10: the duplicate of a recipe still shows all its photos after the original is deleted', async () => {
  await launchWithRecipes({ title: 'Focaccia', photoCount: 2 });
  await pressButtons('Focaccia', 'Recipe menu', 'Duplicate');
  await screen.findByRole('heading', { name: 'Focaccia (copy)' });

  await pressButtons('Back', 'Focaccia', 'Recipe menu', 'Delete', 'Delete recipe');

  expect(listCardTitles()).toEqual(['Focaccia (copy)']);
  await pressButtons('Focaccia (copy)', 'Cover photo 1 of 2');
  const firstPaths = listShownPhotoPaths();
  await pressButtons('Next photo');
  expect(new Set([...firstPaths, ...listShownPhotoPaths()]).size).toBe(2);
});
