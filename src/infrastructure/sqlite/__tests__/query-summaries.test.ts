import * as fc from 'fast-check';

import { buildSearchText, parseSearchTerms, SORT_ORDERS } from '@domain/recipes/recipe-search';
import { buildRecipe } from '@test/builders/recipe-builders';
import { createTestCoreServices } from '@test/support/test-core-services';

import { insertRecipes } from '../write-recipes';

/** Stores a recipe for each of `fieldsList`, in which `isTagged` adds the tag that `listTitles` can filter by. */
async function createNotebook(fieldsList) {
  const { database, recipeRepository, tagStore, addRecipe } = await createTestCoreServices();
  const tagId = tagStore.getState().tags[0].id;
  const recipes = fieldsList.map(({ isTagged, ...fields }) =>
    buildRecipe({ ...fields, tagIds: isTagged ? [tagId] : [] }),
  );
  await database.runTransaction((connection) => insertRecipes(connection, recipes));

  async function listTitles(searchText, queryFields = {}, page = { offset: 0, limit: 1000 }) {
    const searchTerms = parseSearchTerms(searchText);
    const query = { searchTerms, tagId: null, isFavouritesOnly: false, sortOrder: 'title', ...queryFields };
    return (await recipeRepository.listSummaries(query, page)).map(({ title }) => title);
  }

  return { recipes, tagId, listTitles, addRecipe };
}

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
    ['*', '5* chilli', 'Chilli'],
    ['[', 'Pie [old]', 'Pie'],
    ['[a-z]', 'Soups [a-z]', 'Soups'],
    ['?', 'Best pie?', 'Best pie'],
    ['_', 'pie_2', 'pie 2'],
    ['\\', 'Sweet\\sour', 'Sweet/sour'],
    ["shepherd's", 'Shepherd’s pie', 'Shepherds pie'],
    ['shepherd’s', "Shepherd's pie", 'Shepherds pie'],
    ["' OR 1=1 --", "' or 1=1 --", 'Pie'],
    ['  soup\u3000tomato ', 'Tomato Soup', 'Tomato Salad'],
  ])('%j finds %j and not %j', async (searchText, matchingTitle, otherTitle) => {
    const { listTitles } = await createNotebook([{ title: matchingTitle }, { title: otherTitle }]);

    expect(await listTitles(searchText)).toEqual([matchingTitle]);
  });

  it.each([
    { description: 'With basil' },
    { ingredients: [{ name: 'basil' }] },
    { ingredients: [{ note: 'or basil' }] },
    { steps: [{ text: 'Tear the basil.' }] },
    { notes: 'More basil next time' },
    { source: 'Uncle Basil' },
  ])('covers %j', async (fields) => {
    const { listTitles } = await createNotebook([{ title: 'Match', ...fields }, { title: 'Other' }]);

    expect(await listTitles('basil')).toEqual(['Match']);
  });

  it('matches terms in different fields', async () => {
    const { listTitles } = await createNotebook([{ title: 'Pea', description: 'Nut free' }]);

    expect(await listTitles('pea nut')).toEqual(['Pea']);
  });

  it('matches no term across two fields', async () => {
    const { listTitles } = await createNotebook([{ title: 'Pea', description: 'Nut free' }]);

    expect(await listTitles('peanut')).toEqual([]);
  });

  it('returns title matches first, and each group in the sort order', async () => {
    const { listTitles } = await createNotebook([
      { title: 'Pizza', notes: 'basil' },
      { title: 'Thai basil beef', notes: 'basil' },
      { title: 'Caprese', notes: 'basil' },
      { title: 'Lemon and basil sorbet' },
    ]);

    expect(await listTitles('basil')).toEqual(['Lemon and basil sorbet', 'Thai basil beef', 'Caprese', 'Pizza']);
  });

  it('equals a substring search at each keystroke of text that is dense in pattern characters', async () => {
    const unit = fc.constantFrom(...'aÉß豆🍅 *?[]^-%_\\\'"');
    const notes = await fc.sample(fc.string({ unit, minLength: 20, maxLength: 30 }), { seed: 1, numRuns: 50 });
    const { recipes, listTitles } = await createNotebook(
      notes.map((text, index) => ({ title: `${index}`, notes: text })),
    );

    const property = fc.asyncProperty(fc.string({ unit, maxLength: 4 }), async (searchText) => {
      let typedText = '';
      for (const character of searchText) {
        typedText += character;
        const terms = parseSearchTerms(typedText);
        const matches = recipes.filter((recipe) => terms.every((term) => buildSearchText(recipe).includes(term)));
        expect(await listTitles(typedText)).toEqual(matches.map(({ title }) => title).sort());
      }
    });

    await fc.assert(property, { seed: 2, numRuns: 300 });
  });
});

it.each([
  ['newest', ['Zabaglione', 'apple pie', 'Flan', 'Éclairs']],
  ['title', ['apple pie', 'Éclairs', 'Flan', 'Zabaglione']],
  ['quickest', ['Flan', 'Zabaglione', 'Éclairs', 'apple pie']],
  ['lastCooked', ['Éclairs', 'Zabaglione', 'apple pie', 'Flan']],
])('sorts by %s, with missing values last', async (sortOrder, expectedTitles) => {
  const getDate = (day) => `2027-01-0${day}T00:00:00.000Z`;
  const { listTitles } = await createNotebook([
    { title: 'Flan', createdAt: getDate(2), prepMinutes: 0 },
    { title: 'Éclairs', createdAt: getDate(1), prepMinutes: 5, cookMinutes: 95, lastCookedAt: getDate(6) },
    { title: 'Zabaglione', createdAt: getDate(4), cookMinutes: 20, lastCookedAt: getDate(5) },
    { title: 'apple pie', createdAt: getDate(3) },
  ]);

  expect(await listTitles('', { sortOrder })).toEqual(expectedTitles);
});

describe('a search that extends the previous one', () => {
  const fieldsList = [{ title: 'Pea soup', isTagged: true, isFavourite: true }, { title: 'Pear tart' }];

  it('finds a recipe that was saved in between', async () => {
    const { listTitles, addRecipe } = await createNotebook(fieldsList);
    await listTitles('pea');

    await addRecipe({ title: 'Poached pears' });

    expect(await listTitles('pear')).toEqual(['Pear tart', 'Poached pears']);
  });

  it.each([
    ['the tag filter', ({ listTitles, tagId }) => listTitles('pea', { tagId })],
    ['the favourites filter', ({ listTitles }) => listTitles('pea', { isFavouritesOnly: true })],
    ['the page limit', ({ listTitles }) => listTitles('pea', {}, { offset: 0, limit: 1 })],
    ['the page offset', ({ listTitles }) => listTitles('pea', {}, { offset: 2, limit: 2 })],
  ])('finds a recipe that %s had excluded', async (_name, runPreviousSearch) => {
    const notebook = await createNotebook(fieldsList);
    await runPreviousSearch(notebook);

    expect(await notebook.listTitles('pear')).toEqual(['Pear tart']);
  });
});

// The two sizes use the two query plans of the tag filter.
describe.each([60, 600])('in a notebook of %i recipes', (recipeCount) => {
  const fieldsList = Array.from({ length: recipeCount }, (_, index) => ({
    title: `${index % 7 === 0 ? 'Soup' : 'Pie'} ${1000 + index}`,
    notes: index % 5 === 0 ? null : 'Serve with soup.',
    isTagged: index % 2 === 0,
    isFavourite: index % 3 === 0,
  }));

  it.each(SORT_ORDERS)('pages a search of tagged favourites by %s without gaps or repeats', async (sortOrder) => {
    const { tagId, listTitles } = await createNotebook(fieldsList);
    const candidates = fieldsList.filter(({ isTagged, isFavourite }) => isTagged && isFavourite);
    const expectedTitles = [
      ...candidates.filter(({ title }) => title.startsWith('Soup')),
      ...candidates.filter(({ title, notes }) => title.startsWith('Pie') && notes !== null),
    ].map(({ title }) => title);

    const titles = [];
    for (let offset = 0; offset <= candidates.length; offset += 4) {
      titles.push(...(await listTitles('soup', { tagId, isFavouritesOnly: true, sortOrder }, { offset, limit: 4 })));
    }

    expect(titles).toEqual(expectedTitles);
  });
});
