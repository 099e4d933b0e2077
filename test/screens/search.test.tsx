import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@application/recipes/recipe-list-store';
import { launchWithRecipes } from '@test/support/render-app';
import { listCardTitles, pressButtons, pressReturn, typeText } from '@test/support/screen-actions';

const RECIPES = [
  { title: 'Paella', lines: ['2 chicken thighs', '200 g rice', '1 pinch saffron'], cookMinutes: 50 },
  { title: 'Satay', lines: ['1 chicken breast', '2 tbsp peanut butter'], cookMinutes: 20 },
  { title: 'Scones', lines: ['200 g flour'], cookMinutes: 15 },
];

it('offers a respelling, whose results say where they matched', async () => {
  await launchWithRecipes(...RECIPES);

  await typeText('Search recipes', 'chiken');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
  await pressButtons('Did you mean chicken?');

  expect(screen.getByText('2 chicken thighs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('chicken');
});

it('does not truncate the title of a result', async () => {
  await launchWithRecipes(...RECIPES);

  await typeText('Search recipes', 'paella');
  await screen.findByText('1 recipe found');

  expect(screen.container.queryAll(({ props }) => props.numberOfLines === 2)).toEqual([]);
});

it('shows a filter as a chip that removes it', async () => {
  await launchWithRecipes(...RECIPES);
  await pressButtons('Filters', 'Under 15 min', 'Show 1 recipe');
  expect(listCardTitles()).toEqual(['Scones']);

  await pressButtons('Remove filter: Under 15 min');

  expect(listCardTitles()).toHaveLength(3);
});

it('filters by foods, including one that was typed but not added', async () => {
  await launchWithRecipes(...RECIPES);
  await pressButtons('Filters');
  await typeText('Foods I have', 'chicken, rice');
  await pressReturn('Foods I have');
  await typeText('Foods to avoid', 'peanuts');

  await pressButtons('Done');

  expect(listCardTitles()).toEqual(['Paella']);
  expect(screen.getByText('Missing 1: saffron')).toBeOnTheScreen();
});

it('has no floating button over the buttons of "No matches"', async () => {
  await launchWithRecipes(...RECIPES);

  await typeText('Search recipes', 'sauerkraut');
  await screen.findByText('No matches');

  expect(screen.queryByRole('button', { name: 'Add recipe' })).toBeNull();
});

describe('with more results than are loaded', () => {
  beforeEach(() => launchWithRecipes(...RECIPES, ...Array(5 * PAGE_SIZE).fill(RECIPES[2])));

  it('counts them all in the filter sheet', async () => {
    await pressButtons('Filters', 'Under 30 min');

    expect(screen.getByText('Show 202 recipes')).toBeOnTheScreen();
  });

  it('counts them all under a food filter', async () => {
    await pressButtons('Filters');

    await typeText('Foods I have', 'flour');
    await pressReturn('Foods I have');

    expect(await screen.findByText('Show 201 recipes')).toBeOnTheScreen();
  });
});
