import * as fc from 'fast-check';

import { PAGE_SIZE } from '@application/recipes/recipe-list-store';
import { getFoodIndex } from '@domain/foods/food-index';
import { LANGUAGES } from '@domain/languages/language';
import { SORT_ORDERS } from '@domain/recipes/sort-order';
import { foldText } from '@domain/text/fold-text';
import { createSearchRepository } from '@infrastructure/sqlite/search/search-repository';

import { createSearchNotebook } from './search-notebook';

describe('search', () => {
  it.each([
    ['gruyere', 'Gruyère tart', 'Gouda tart'],
    ['GRUYÈRE', 'gruyere tart', 'Gouda tart'],
    ['gruye\u0300re', 'Gruyère tart', 'Gouda tart'],
    ['sosse', 'Grüne Soße', 'Sose'],
    ['suppe', 'Tomatensuppe', 'Tomatensalat'],
    ['豆腐', '麻婆豆腐', '豆乳'],
    ['борщ', 'БОРЩ', 'Щи'],
    ['9" tart', 'Tart for a 9” tin', 'Tart for 9'],
    ['1/2', '1/2 moon biscuits', '12 biscuits'],
    ['1/2', '½ moon biscuits', '12 biscuits'],
    ['50%', '50% rye', '500 g rye'],
    ['-', 'Stir-fry', 'Stir fry'],
    ['*', '5* chilli', 'Chilli'],
    ['[', 'Pie [old]', 'Pie'],
    ['[a-z]', 'Soups [a-z]', 'Soups'],
    ['?', 'Best pie?', 'Best pie'],
    ['_', 'pie_2', 'pie 2'],
    ['\\', 'Sweet\\sour', 'Sweet/sour'],
    ["shepherd's", 'Shepherd’s pie', 'Cottage pie'],
    ['shepherd’s', "Shepherd's pie", 'Cottage pie'],
    ["' OR 1=1 --", "' or 1=1 --", 'Pie'],
    ['  soup\u3000tomato ', 'Tomato Soup', 'Tomato Salad'],
  ])('%j finds %j and not %j', async (searchText, matchingTitle, otherTitle) => {
    const { searchTitles } = await createSearchNotebook([{ title: matchingTitle }, { title: otherTitle }]);

    expect(await searchTitles(searchText)).toEqual([matchingTitle]);
  });

  it.each([
    { description: 'With basil' },
    { ingredients: [{ name: 'basil' }] },
    { ingredients: [{ note: 'or basil' }] },
    { steps: [{ text: 'Tear the basil.' }] },
    { notes: 'More basil next time' },
    { source: 'Uncle Basil' },
    { ingredients: [{ unit: 'basil leaves', name: 'Genovese' }] },
    { ingredientSections: [{ id: 'section', title: 'Basil oil', ingredients: [] }] },
    { stepSections: [{ id: 'section', title: 'Basil oil', steps: [] }] },
  ])('covers %j', async (fields) => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Match', ...fields }, { title: 'Other' }]);

    expect(await searchTitles('basil')).toEqual(['Match']);
  });

  it('matches terms in different fields', async () => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Pea', description: 'Nut free' }]);

    expect(await searchTitles('pea nut')).toEqual(['Pea']);
  });

  it('matches no term across two fields', async () => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Pea', description: 'Nut free' }]);

    expect(await searchTitles('peanut')).toEqual([]);
  });

  it('returns title matches first, and each group in the sort order', async () => {
    const { searchTitles } = await createSearchNotebook([
      { title: 'Pizza', notes: 'basil' },
      { title: 'Thai basil beef', notes: 'basil' },
      { title: 'Caprese', notes: 'basil' },
      { title: 'Lemon and basil sorbet' },
    ]);

    expect(await searchTitles('basil')).toEqual(['Lemon and basil sorbet', 'Thai basil beef', 'Caprese', 'Pizza']);
  });

  it.each([
    ['pattern characters', [...'aÉß豆🍅1 *?[]^-%_,./\\\'"']],
    ['food names', ['pea', 's', 'nut', 'egg', 'plant', 'aubergine', 'spring ', 'onion', 'scallion', ' ', ', ', '-']],
  ])('includes each substring match at each keystroke of text that is dense in %s', async (_name, units) => {
    const unit = fc.constantFrom(...units);
    const text = fc.string({ unit, minLength: 3, maxLength: 10 });
    const samples = await fc.sample(fc.tuple(text, text, text), { seed: 1, numRuns: 60 });
    const { recipes, getState } = await createSearchNotebook(
      samples.map(([title, name, notes]) => ({ title: `x${title}x`, ingredients: [{ name: `x${name}x` }], notes })),
    );

    const property = fc.asyncProperty(fc.string({ unit, maxLength: 4 }), async (searchText) => {
      let typedText = '';
      for (const character of searchText) {
        typedText += character;
        const terms = foldText(typedText).split(' ');
        const expectedIds = recipes
          .filter((_recipe, index) => terms.every((term) => foldText(samples[index].join('\n')).includes(term)))
          .map(({ id }) => id);
        await getState().setSearchText(typedText);
        expect(await getState().listAllIds()).toEqual(expect.arrayContaining(expectedIds));
      }
    });

    await fc.assert(property, { seed: 2, numRuns: 100 });
  });
});

it.each([
  ['newest', ['Zabaglione', 'apple pie', 'Flan', 'Éclairs']],
  ['title', ['apple pie', 'Éclairs', 'Flan', 'Zabaglione']],
  ['quickest', ['Flan', 'Zabaglione', 'Éclairs', 'apple pie']],
  ['lastCooked', ['Éclairs', 'Zabaglione', 'apple pie', 'Flan']],
])('sorts by %s, with missing values last', async (sortOrder, expectedTitles) => {
  const getDate = (day) => `2027-01-0${day}T00:00:00.000Z`;
  const { searchTitles } = await createSearchNotebook(
    [
      { title: 'Flan', createdAt: getDate(2), prepMinutes: 0 },
      { title: 'Éclairs', createdAt: getDate(1), prepMinutes: 5, cookMinutes: 95, lastCookedAt: getDate(6) },
      { title: 'Zabaglione', createdAt: getDate(4), cookMinutes: 20, lastCookedAt: getDate(5) },
      { title: 'apple pie', createdAt: getDate(3) },
    ],
    { sortOrder },
  );

  expect(await searchTitles('')).toEqual(expectedTitles);
});

describe('a search that extends the previous one', () => {
  const fieldsList = [{ title: 'Pea soup', tagNames: ['pasta'], isFavourite: true }, { title: 'Pear tart' }];
  const buildFillers = (count) => Array.from({ length: count }, (_, index) => ({ title: `Apple pie ${index}` }));

  it('finds a recipe that was saved in between', async () => {
    const { searchTitles, addRecipe } = await createSearchNotebook(fieldsList);
    await searchTitles('pea');

    await addRecipe({ title: 'Poached pears' });

    expect(await searchTitles('pear')).toEqual(['Pear tart', 'Poached pears']);
  });

  it('finds a recipe that the tag filter had excluded', async () => {
    const { getState, findTag, searchTitles } = await createSearchNotebook(fieldsList);
    await getState().toggleTag(findTag('pasta').id);
    await searchTitles('pea');

    await getState().toggleTag(findTag('pasta').id);

    expect(await searchTitles('pear')).toEqual(['Pear tart']);
  });

  it('finds a synonym once the word is complete', async () => {
    const { searchTitles } = await createSearchNotebook([...buildFillers(PAGE_SIZE), { title: 'Eggplant dip' }]);
    await searchTitles('aubergin');

    expect(await searchTitles('aubergine')).toEqual(['Eggplant dip']);
  });

  it('gives the results of a first search at each keystroke', async () => {
    const unit = fc.constantFrom(
      'pea',
      's',
      'r',
      'egg',
      'plant',
      'aubergine',
      'spring onion',
      'scallion',
      ' ',
      ' ',
      '-',
    );
    const text = fc.string({ unit, minLength: 1, maxLength: 4 });
    const samples = await fc.sample(fc.tuple(text, text, text), { seed: 3, numRuns: 120 });
    const notebook = await createSearchNotebook(
      samples.map(([title, name, notes]) => ({
        title: `x ${title} x`,
        ingredients: [{ name: `x ${name} x` }],
        notes: `x ${notes} x`,
      })),
    );

    const property = fc.asyncProperty(text, async (searchText) => {
      for (let length = 1; length <= searchText.length; length++) {
        await notebook.getState().setSearchText(searchText.slice(0, length));
        const { query, summaries } = notebook.getState();
        const expectedIds = await createSearchRepository(notebook.database).listCandidateIds(query, Infinity);
        expect(summaries.map(({ id }) => id)).toEqual(expectedIds.slice(0, PAGE_SIZE));
      }
    });

    await fc.assert(property, { seed: 4, numRuns: 40 });
  });

  it('finds a recipe that the page limit had excluded', async () => {
    const { searchTitles } = await createSearchNotebook([...buildFillers(PAGE_SIZE + 1), { title: 'Pierogi' }]);
    await searchTitles('pie');

    expect(await searchTitles('pier')).toEqual(['Pierogi']);
  });
});

// The two sizes use the two query plans of the tag filter.
describe.each([360, 1200])('in a notebook of %i recipes', (recipeCount) => {
  const fieldsList = Array.from({ length: recipeCount }, (_, index) => ({
    title: `${index % 7 === 0 ? 'Soup' : 'Pie'} ${1000 + index}`,
    notes: index % 5 === 0 ? null : 'Serve with soup.',
    tagNames: index % 2 === 0 ? ['pasta'] : [],
    isFavourite: index % 3 === 0,
  }));

  it.each(SORT_ORDERS)('pages a search of tagged favourites by %s without gaps or repeats', async (sortOrder) => {
    const notebook = await createSearchNotebook(fieldsList, { sortOrder, isFavouritesOnly: true });
    const candidates = fieldsList.filter(({ tagNames, isFavourite }) => tagNames.length > 0 && isFavourite);
    const expectedTitles = [
      ...candidates.filter(({ title }) => title.startsWith('Soup')),
      ...candidates.filter(({ title, notes }) => title.startsWith('Pie') && notes !== null),
    ].map(({ title }) => title);
    await notebook.getState().toggleTag(notebook.findTag('pasta').id);
    await notebook.searchTitles('soup');

    await notebook.loadAllPages();

    expect(notebook.listTitles()).toEqual(expectedTitles);
  });
});

it.each(["confectioners' sugar", 'confectioner’s sugar', 'confectioners sugar'])(
  'finds "%s" by its synonym',
  async (name) => {
    const { searchTitles } = await createSearchNotebook([{ title: 'Glaze', lines: [`1 cup ${name}`] }]);

    expect(await searchTitles('icing sugar')).toEqual(['Glaze']);
  },
);

it('indexes the food names of every language in preparation for a search', async () => {
  const { getState } = await createSearchNotebook([{ title: 'Soup' }]);
  getFoodIndex.cache.clear();

  await getState().prepareSearch();

  expect(LANGUAGES.filter((language) => getFoodIndex.cache.has(language))).toEqual(LANGUAGES);
});
