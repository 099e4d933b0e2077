import { readRecipe } from './read-test-file';

it('reads the joined labels and the missing amounts that Tandoor writes', async () => {
  const text = [
    'Title: Leek soupDescription: Warming.Source: ',
    'Original URL: https://example.com/soup',
    'Yield: 4',
    'Cookbook: ',
    'Ingredients: ',
    '2.0 None leeks',
    '0.0 None salt',
    '600.0 ml stock',
    'Instructions: ',
    'Simmer the leeks.',
  ].join('\n');

  expect(await readRecipe(text)).toMatchObject({
    title: 'Leek soup',
    description: 'Warming.',
    source: 'https://example.com/soup',
    servings: 4,
    ingredients: ['2 leeks', 'salt', '600 ml stock'],
    steps: ['Simmer the leeks.'],
    notes: null,
  });
});
