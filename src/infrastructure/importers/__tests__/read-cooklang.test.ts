import { encodeText } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

const FILE_NAME = 'leek-soup.cook';

it.each([
  ['Add @salt, then @black pepper{}.', ['salt', 'black pepper'], 'Add salt, then black pepper.'],
  ['Add @milk{1/2%cup} and @eggs{2-3}.', ['½ cup milk', '2–3 eggs'], 'Add milk and eggs.'],
  ['Add @00 flour{=250%g}(sifted).', ['250 g 00 flour, sifted'], 'Add 00 flour.'],
  ['Add @butter{50g} and @salt{to taste}.', ['50 g butter', 'salt, to taste'], 'Add butter and salt.'],
  ['Add @milk{01/2%cup} and @peas{1-2 handfuls}.', ['milk, 01/2 cup', 'peas, 1-2 handfuls'], 'Add milk and peas.'],
  ['Add @white wine|wine{1%cup} and @-water.', ['1 cup white wine'], 'Add white wine and water.'],
  ['Top with @?chives.', ['chives, optional'], 'Top with chives.'],
  ['Add @oil{1%tbsp}, more @oil and the @&oil.', ['1 tbsp oil'], 'Add oil, more oil and the oil.'],
  ['Add @./sauces/Pesto{50%g}.', ['50 g Pesto'], 'Add Pesto.'],
  ['Heat a #frying pan{} -- or @oil\nto mark \\#4 [- @salt -]now.', [], 'Heat a frying pan to mark #4 now.'],
])('reads %j', async (text, ingredients, step) => {
  expect(await readRecipe(text, FILE_NAME)).toMatchObject({ title: 'Leek soup', ingredients, steps: [step] });
});

it.each([
  ['Boil for ~eggs{1.5%minutes}.', 'Boil for 1.5 minutes.', 90],
  ['Bake for ~{1/2%hour}, then ~{5%min}.', 'Bake for 1/2 hour, then 5 min.', 1800],
  ['Chill for ~{3%days}.', 'Chill for 3 days.', null],
  ['Let it ~rest.', 'Let it rest.', null],
])('reads the timer of %j', async (source, text, timerSeconds) => {
  expect((await readRecipe(source, FILE_NAME)).stepSections).toEqual([
    { title: null, steps: [{ text, timerSeconds }] },
  ]);
});

it.each([
  ['front matter', '---\ntitle: Potage\nservings: 4\ntags: [soup, winter]\ntime:\n  prep: 10 min\n---\n'],
  ['front matter that is not YAML', '---\ntitle:Potage\nservings: 4\ntags: soup, winter\nprep time: 10 min\n---\n'],
  ['metadata lines', '>> title: Potage\n>> servings: 4\n>> tags: soup, winter\n>> time.prep: 10 min\n'],
])('reads %s', async (_name, metadata) => {
  expect(await readRecipe(`${metadata}Simmer the @leeks{200%g}.`)).toMatchObject({
    title: 'Potage',
    servings: 4,
    tagNames: ['soup', 'winter'],
    prepMinutes: 10,
    steps: ['Simmer the leeks.'],
  });
});

it('reads sections and notes', async () => {
  const text = '= Soup\nSimmer the @leeks{2}.\n> Freezes\n> *well*.\n\n== Croutons ==\nFry the @bread.';

  expect(await readRecipe(text, FILE_NAME)).toMatchObject({
    ingredients: ['# Soup', '2 leeks', '# Croutons', 'bread'],
    steps: ['# Soup', 'Simmer the leeks.', '# Croutons', 'Fry the bread.'],
    notes: 'Freezes well.',
  });
});

it('takes the image of the same name as the cover', async () => {
  const recipe = await readRecipe({ 'Soups/Leek.cook': 'Simmer the @leeks{2}.', 'Soups/Leek.jpg': 'photo' });

  expect(recipe.images).toEqual([encodeText('photo')]);
});

it.each([
  [
    ['Leek.jpg', 'Leek.2.png'],
    [null, 1],
  ],
  [
    ['Leek.0.jpg', 'Leek.2.jpg'],
    [0, 2],
  ],
  [['Leek.2.1.jpg'], [2]],
])('assigns the images %j to their steps', async (imageNames, expectedStepIndexes) => {
  const recipe = await readRecipe({
    'Leek.cook': '= Soup\nSlice the @leeks{2}.\n\nSimmer.\n\n= Croutons\nFry the @bread.',
    ...Object.fromEntries(imageNames.map((name) => [name, name])),
  });

  expect(recipe).toMatchObject({ images: imageNames.map(encodeText), imageStepIndexes: expectedStepIndexes });
});
