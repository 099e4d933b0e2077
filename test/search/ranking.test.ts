import { addCookingEntry } from '@domain/recipes/cooking-log';
import { buildIngredient } from '@test/builders/recipe-builders';
import { flushPromises } from '@test/support/test-core-services';

import { createSearchNotebook } from './search-notebook';

describe('word forms', () => {
  it.each([
    ['celery stalks', '2 stalks celery', '1 tsp celery salt'],
    ['celery stalks', '1 celery stalk', '2 rhubarb stalks'],
    ['garlic cloves', '1 clove garlic', '1 tsp garlic powder'],
    ['leeks', '1 leek', '1 sleek fish'],
    ['peas', '1 pea pod', '2 pears'],
    ['cherry', '200 g cherries', '1 tbsp sherry'],
    ['crusts', '1 pie crust', '1 crusty loaf'],
    ['aubergine', '2 eggplants', '2 eggs'],
    ['eggplants', '1 aubergine', '2 eggs'],
    ['spring onions', '3 scallions', '1 onion'],
    ['scallion', '2 spring-onions', '1 green pepper and 1 onion'],
    ['Möhren', '1 Karotte', '1 Kartoffel'],
    ['chicken, rice', 'rice with chicken', 'chicken'],
    ['chicken,rice', 'rice with chicken', 'chicken'],
    ['salt & pepper', 'salt and pepper', 'salt'],
    ['sun-dried', 'sun dried tomatoes', 'dried tomatoes'],
  ])('%j finds %j and not %j', async (searchText, matchingLine, otherLine) => {
    const { searchTitles } = await createSearchNotebook([
      { title: 'Match', lines: [matchingLine] },
      { title: 'Other', lines: [otherLine] },
    ]);

    expect(await searchTitles(searchText)).toEqual(['Match']);
  });

  it.each([
    ['scallions', { steps: [{ text: 'Top with Spring Onions.' }] }],
    ['scallions', { description: 'A spring-onion pancake' }],
    ['scallions', { notes: 'Try spring\nonions.' }],
    ['cébette', { notes: 'Avec un OIGNON DE PRINTEMPS' }],
  ])('%j finds its synonym of several words in %j', async (searchText, fields) => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Match', ...fields }]);

    expect(await searchTitles(searchText)).toEqual(['Match']);
  });

  it.each([
    { notes: 'In spring, add onions.' },
    { steps: [{ text: 'Cook in spring' }, { text: 'Onions go first.' }] },
    { notes: 'For spring', source: 'Onions Weekly' },
  ])('a synonym of several words does not match the separate words of %j', async (fields) => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Other', ...fields }]);

    expect(await searchTitles('scallions')).toEqual([]);
  });

  it('takes synonyms from the interface language only, if that has the word', async () => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Pastry', lines: ['50 g lard'] }]);

    expect(await searchTitles('bacon')).toEqual([]);
  });
});

describe('ranking', () => {
  it('orders by title, whole words in ingredients and tags, other whole words, and parts of words', async () => {
    const fieldsList = [
      { title: 'F pea soup' },
      { title: 'D risotto', lines: ['100 g frozen peas'] },
      { title: 'E salad', tagNames: ['pea season'] },
      { title: 'G pie', steps: [{ text: 'Serve with peas.' }] },
      { title: 'C peanut biscuits' },
      { title: 'B crumble', lines: ['4 pears'] },
      { title: 'A pancakes', steps: [{ text: 'Repeat.' }] },
    ];
    const { searchTitles } = await createSearchNotebook(fieldsList);

    expect(await searchTitles('pea')).toEqual(fieldsList.map(({ title }) => title));
  });

  it('puts a half-typed title first', async () => {
    const { searchTitles } = await createSearchNotebook([
      { title: 'Hummus', lines: ['1 tin chick peas'] },
      { title: 'Roast chicken' },
    ]);

    expect(await searchTitles('chick')).toEqual(['Roast chicken', 'Hummus']);
  });

  it('puts a food of two words before its words in separate ingredients', async () => {
    const { searchTitles } = await createSearchNotebook([
      { title: 'Risotto', lines: ['1 red onion', '100 ml white wine'] },
      { title: 'Stew', lines: ['200 ml red wine'] },
    ]);

    expect(await searchTitles('red wine')).toEqual(['Stew', 'Risotto']);
  });

  it('puts the food before another that shares its singular', async () => {
    const { searchTitles } = await createSearchNotebook([
      { title: 'Omelette', lines: ['salt and pepper'] },
      { title: 'Stew', lines: ['1 red pepper'] },
    ]);

    expect(await searchTitles('peppers')).toEqual(['Stew', 'Omelette']);
  });

  it('puts a German compound in a title first', async () => {
    const { getState, searchTitles } = await createSearchNotebook([
      { title: 'Gulasch', lines: ['1 Tomate'] },
      { title: 'Tomatensuppe' },
    ]);
    await getState().setLocale({ language: 'de', getTagName: ({ name }) => name });

    expect(await searchTitles('Tomate')).toEqual(['Tomatensuppe', 'Gulasch']);
  });
});

describe('tags', () => {
  const fieldsList = [
    { title: 'Dal', tagNames: ['Vegetarian'] },
    { title: 'Flan', tagNames: ['dessert'] },
    { title: 'Hash' },
  ];

  it('match together with words of the recipe', async () => {
    const { searchTitles } = await createSearchNotebook(fieldsList);

    expect(await searchTitles('veget dal')).toEqual(['Dal']);
  });

  it('match under their translated names', async () => {
    const { getState, searchTitles } = await createSearchNotebook(fieldsList);
    await getState().setLocale({ language: 'de', getTagName: ({ name }) => (name === 'dessert' ? 'Nachtisch' : name) });

    expect(await searchTitles('nachtisch')).toEqual(['Flan']);
  });

  it.each([
    ['rename', (tags, { findTag }) => tags.renameTag(findTag('Vegetarian').id, 'Meat-free'), []],
    ['deletion', (tags, { findTag }) => tags.deleteTag(findTag('Vegetarian').id), []],
    ['merge', (tags, { findTag }) => tags.mergeTag(findTag('Vegetarian').id, findTag('dessert').id), []],
    [
      'bulk tagging',
      (tags, { findTag, recipes }) =>
        tags.updateRecipeTags([recipes[2].id], { addedTags: [findTag('Vegetarian')], removedTagIds: [] }),
      ['Dal', 'Hash'],
    ],
  ])('update the current results after a %s', async (_name, changeTags, expectedTitles) => {
    const notebook = await createSearchNotebook(fieldsList);
    await notebook.searchTitles('vegetarian');

    await changeTags(notebook.tagStore.getState(), notebook);
    await flushPromises();

    expect(notebook.listTitles()).toEqual(expectedTitles);
  });
});

describe('the matched fields', () => {
  it.each([
    [{ title: 'Basil oil', lines: ['basil'] }, []],
    [{ lines: ['1 tsp basilico', '1 bunch basil'] }, [{ kind: 'ingredient', value: { name: 'basil' } }]],
    [{ tagNames: ['basil'], notes: 'basil' }, [{ kind: 'tag' }]],
    [{ steps: [{ text: 'Boil.' }, { text: 'Add basil.' }] }, [{ kind: 'step', value: 'Add basil.' }]],
    [{ steps: [{ text: 'Boil.\nDrain.' }, { text: 'Basil!' }] }, [{ kind: 'step', value: 'Basil!' }]],
    [{ source: 'Uncle Basil' }, [{ kind: 'source', value: 'Uncle Basil' }]],
  ])('of %j are %j', async (fields, expectedFields) => {
    const { getState, searchTitles } = await createSearchNotebook([{ title: 'Pesto', ...fields }]);

    await searchTitles('basil');

    expect(getState().summaries[0].match.fields).toMatchObject(expectedFields);
  });

  it('include an ingredient of a later section', async () => {
    const ingredientSections = [['flour', 'eggs'], [], ['garlic', 'basil', 'oil']].map((names, index) => ({
      id: `section-${9 - index}`,
      title: `Part ${index}`,
      ingredients: names.map((name) => buildIngredient({ name })),
    }));
    const { getState, searchTitles } = await createSearchNotebook([{ title: 'Pasta', ingredientSections }]);

    await searchTitles('basil');

    expect(getState().summaries[0].match.fields).toMatchObject([{ value: { name: 'basil' } }]);
  });

  it('follow an edit of the recipe', async () => {
    const notebook = await createSearchNotebook([{ title: 'Pesto', notes: 'Less basil' }]);
    await notebook.searchTitles('basil');

    await notebook.recipeService.saveRecipe({ ...notebook.recipes[0], notes: 'More basil' });

    expect(notebook.getState().summaries[0].match.fields).toMatchObject([{ value: 'More basil' }]);
  });

  it('name a line once if it has two terms', async () => {
    const { getState, searchTitles } = await createSearchNotebook([{ title: 'Aioli', lines: ['2 cloves garlic'] }]);

    await searchTitles('garlic cloves');

    expect(getState().summaries[0].match.fields).toHaveLength(1);
  });

  it('include a cooking note that was added later', async () => {
    const { getState, searchTitles, recipeRepository, recipes } = await createSearchNotebook([{ title: 'Muffins' }]);
    const entry = { id: 'entry', cookedAt: '2027-01-02T12:00:00.000Z', note: 'Too sweet.', isDeleted: false };
    await recipeRepository.updateCookingHistory(recipes[0].id, (history) => addCookingEntry(history, entry));

    await searchTitles('sweet');

    expect(getState().summaries[0].match.fields).toMatchObject([{ kind: 'cookingNote', value: 'Too sweet.' }]);
  });
});

describe('the spelling suggestion', () => {
  const fieldsList = [
    { title: 'Summer chicken', lines: ['200 g flour', 'Gruyère', 'broccoli', 'beef'], steps: [{ text: 'Simmer.' }] },
    { title: 'Dal', tagNames: ['vegetarian'] },
  ];

  it.each([
    ['chiken', 'chicken'],
    ['fluor', 'flour'],
    ['brocolli', 'broccoli'],
    ['gruyre', 'gruyère'],
    ['vegitarian', 'vegetarian'],
    ['simmer chiken', 'simmer chicken'],
    ['chiken, fluor', 'chicken flour'],
    ['dal chiken', null],
    ['sauerkraut', null],
    ['beer', null],
    ['chicken', null],
  ])('for %j is %j', async (searchText, expectedText) => {
    const { getState, searchTitles } = await createSearchNotebook(fieldsList);

    await searchTitles(searchText);

    expect(getState().suggestedText).toBe(expectedText);
  });

  it('knows a recipe that was saved after an earlier suggestion', async () => {
    const { getState, searchTitles, addRecipe } = await createSearchNotebook(fieldsList);
    await searchTitles('lasange');

    await addRecipe({ title: 'Lasagne' });

    expect(getState().suggestedText).toBe('lasagne');
  });

  it('knows an edit of the latest recipe', async () => {
    const { getState, searchTitles, recipes, recipeRepository } = await createSearchNotebook(fieldsList);
    await searchTitles('chiken');
    await recipeRepository.saveRecipe({ ...recipes.at(-1), title: 'Lasagne' });

    await searchTitles('lasange');

    expect(getState().suggestedText).toBe('lasagne');
  });

  it('knows a recipe that was saved after the latest one was deleted', async () => {
    const { getState, searchTitles, recipes, recipeRepository, addRecipe } = await createSearchNotebook(fieldsList);
    await searchTitles('chiken');
    await searchTitles('');
    await recipeRepository.deleteRecipes([recipes.at(-1).id]);
    await addRecipe({ title: 'Lasagne' });

    await searchTitles('lasange');

    expect(getState().suggestedText).toBe('lasagne');
  });

  it('is not a word that an edit has removed', async () => {
    const { getState, searchTitles, recipes, recipeRepository } = await createSearchNotebook(fieldsList);
    await searchTitles('fluor');
    await recipeRepository.saveRecipe({ ...recipes[0], title: 'Summer pie' });

    await searchTitles('chiken');

    expect(getState().suggestedText).toBeNull();
  });
});
