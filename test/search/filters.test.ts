import { PAGE_SIZE } from '@application/recipes/recipe-list-store';
import { createShoppingStore } from '@application/shopping/shopping-store';
import { DERIVED_FOOD_IDS, FOOD_GROUP_WORDS } from '@domain/foods/catalogue/derived-foods';
import { getFood } from '@domain/foods/food-catalogue';
import { parseAvoidedFoods } from '@domain/search/avoided-foods';
import { parseFilterFoods } from '@domain/search/filter-food';

import { createSearchNotebook } from './search-notebook';

const parseFoods = (text) => parseFilterFoods(text, 'en');

it.each([
  [{ maxMinutes: 30 }, { prepMinutes: 10, cookMinutes: 20 }, { cookMinutes: 31 }],
  [{ maxMinutes: 30 }, { prepMinutes: 10, waitingMinutes: 20 }, { prepMinutes: 10, waitingMinutes: 480 }],
  [{ maxMinutes: 30 }, { prepMinutes: 0 }, { prepMinutes: null, cookMinutes: null }],
  [{ minRating: 4 }, { rating: 4 }, { rating: 3 }],
  [{ minRating: 3 }, { rating: 5 }, { rating: null }],
  [{ isNeverCooked: true }, {}, { lastCookedAt: '2027-01-02T12:00:00.000Z' }],
  [{ isUntagged: true }, {}, { tagNames: ['pasta'] }],
])('the filter %j keeps %j and hides %j', async (filters, keptFields, hiddenFields) => {
  const { filterTitles } = await createSearchNotebook([
    { title: 'Kept', ...keptFields },
    { title: 'Hidden', ...hiddenFields },
  ]);

  expect(await filterTitles(filters)).toEqual(['Kept']);
});

it('lists a recipe as untagged once its only tag is deleted', async () => {
  const { filterTitles, listTitles, tagStore, findTag } = await createSearchNotebook([
    { title: 'Quiche', tagNames: ['picnic'] },
  ]);
  await filterTitles({ isUntagged: true });

  await tagStore.getState().deleteTag(findTag('picnic').id);

  expect(listTitles()).toEqual(['Quiche']);
});

it('lists possible duplicates next to each other', async () => {
  const lines = ['200 g flour', '2 eggs', '300 ml milk'];
  const { filterTitles } = await createSearchNotebook([
    { title: 'Crêpes', lines },
    { title: 'Egg, boiled', lines: ['1 egg'] },
    { title: 'Egg, fried', lines: ['1 egg'] },
    { title: 'Lo mein' },
    { title: 'Lo-Mein (imported)' },
    { title: 'Pancakes', lines },
  ]);

  expect(await filterTitles({ isPossibleDuplicate: true })).toEqual([
    'Crêpes',
    'Pancakes',
    'Lo mein',
    'Lo-Mein (imported)',
  ]);
});

it('accepts the broadest foods in the search and as the most foods to have', async () => {
  const { getState, filterTitles, searchTitles } = await createSearchNotebook([{ title: 'Toast', lines: ['bread'] }]);
  const names = `meat, cheese, fish, pasta, liqueur, herbs, seasoning, pork, seafood, wine, beef, bread, beans, chilli, oil,
    berries, nuts, mushrooms, vinegar, sugar, sausage, rice, chicken, stock, biscuits, seeds, noodles, tomato, lamb, salt`;
  await filterTitles({ availableFoods: parseFoods(names) });

  await searchTitles(names);

  expect(getState()).toMatchObject({ status: 'ready', summaries: [] });
});

describe('foods to avoid', () => {
  it.each([
    ['peanuts', '2 tbsp peanut butter', '2 tbsp butter'],
    ['peanuts', '2 EL Erdnussbutter', '2 EL Butter'],
    ['peanuts', '50 g cashews (or peanuts)', '50 g cashews'],
    ['nuts', '100 g ground almonds', '1 pinch nutmeg'],
    ['peanuts', '2 tbsp groundnut oil', '2 tbsp olive oil'],
    ['walnuts', '2 EL Walnussöl', '2 EL Olivenöl'],
    ['pine nuts', '50 g pinenuts', '50 g walnuts'],
    ['sesame', '2 tbsp tahini', '2 tbsp poppy seeds'],
    ['dairy', '50 g parmesan', '2 eggs'],
    ['gluten', '200 g spaghetti', '200 g rice'],
    ['soy', '200 g tofu', '200 g paneer'],
    ['eggs', '2 tbsp mayo', '2 tbsp mustard'],
    ['eggs', '2 yolks', '1 eggplant'],
    ['milk', '1 cup buttermilk', '1 cup water'],
    ['peas', '100 g petits pois', '2 pears'],
    ['apples', '1 cup applesauce', '1 pineapple'],
    ['pork', '4 rashers bacon', '200 g beef'],
    ['meat', '500 ml chicken stock', '500 ml vegetable stock'],
    ['fish', '4 anchovies', '4 olives'],
    ['coriander', '1 bunch cilantro', '1 bunch parsley'],
    ['peppers', '1 pepper, diced', '1 tsp pepper'],
    ['Knoblauch', '1 TL Knoblauchpulver', '1 Stange Lauch'],
    ['quandongs', '1 quandong', '1 quince'],
  ])('%j hides %j and keeps %j', async (foodName, hiddenLine, keptLine) => {
    const { filterTitles } = await createSearchNotebook([
      { title: 'Hidden', lines: [hiddenLine] },
      { title: 'Kept', lines: [keptLine] },
    ]);

    expect(await filterTitles({ avoidedFoods: parseAvoidedFoods(foodName, 'en') })).toEqual(['Kept']);
  });

  it('refer to foods of the catalogue only', () => {
    const foodIds = [...Object.entries(DERIVED_FOOD_IDS).flat(), ...Object.keys(FOOD_GROUP_WORDS)].flatMap((text) =>
      text.split(/\s+/),
    );

    expect(foodIds.filter((foodId) => getFood(foodId) === null)).toEqual([]);
  });

  it.each([
    ['nuts', 'Top with peanuts.', 'Cook for 5 minutes.'],
    ['dairy', 'Grease the tin with butter.', 'Grease the tin.'],
    ['meat', 'Add some bacon.', 'Mince the garlic.'],
  ])('%j hides the step %j and keeps %j', async (foodName, hiddenText, keptText) => {
    const { filterTitles } = await createSearchNotebook([
      { title: 'Hidden', steps: [{ text: hiddenText }] },
      { title: 'Kept', steps: [{ text: keptText }] },
    ]);

    expect(await filterTitles({ avoidedFoods: parseAvoidedFoods(foodName, 'en') })).toEqual(['Kept']);
  });
});

describe('foods to have', () => {
  const fieldsList = [
    { title: 'Cake', lines: ['2 eggs', '200 g flour', '100 g butter', '100 g sugar', 'butter, for the tin'] },
    { title: 'Omelette', lines: ['3 eggs', '10 g butter', 'salt and pepper'] },
    { title: 'Pasta', lines: ['200 g plain flour', '2 egg yolks', '2 tbsp warm water', '1 pinch of fine salt'] },
    { title: 'Ratatouille', lines: ['1 eggplant'] },
  ];
  const availableFoods = parseFoods('eggs, flour');
  const listMissingNames = ({ summaries }) => summaries.map(({ title, match }) => [title, match.missingNames]);

  it.each([
    ['chicken', '4 chicken thighs', '500 ml chicken stock'],
    ['cheese', '50 g parmesan', '1 cheesecloth'],
    ['lemons', '2 tbsp lemon juice', '1 stalk lemongrass'],
    ['carrots', 'peas and carrots', '1 slice carrot cake'],
    ['quandongs', '1 quandong', '1 quince'],
  ])('%j keeps %j and hides %j', async (foodName, keptLine, hiddenLine) => {
    const { filterTitles } = await createSearchNotebook([
      { title: 'Hidden', lines: [hiddenLine] },
      { title: 'Kept', lines: [keptLine] },
    ]);

    expect(await filterTitles({ availableFoods: parseFoods(foodName) })).toEqual(['Kept']);
  });

  it('order recipes by what is missing, staples aside', async () => {
    const { getState, filterTitles } = await createSearchNotebook(fieldsList);

    await filterTitles({ availableFoods });

    expect(listMissingNames(getState())).toEqual([
      ['Pasta', []],
      ['Omelette', ['butter']],
      ['Cake', ['butter', 'sugar']],
    ]);
  });

  it.each([
    [['2 tbsp lemon juice', '1 tsp lemon zest'], ['lemon juice']],
    [['4 boneless, skinless chicken thighs'], ['boneless skinless chicken thighs']],
  ])('list %j as missing %j', async (lines, expectedNames) => {
    const { getState, filterTitles } = await createSearchNotebook([{ title: 'Dish', lines: ['1 egg', ...lines] }]);

    await filterTitles({ availableFoods });

    expect(listMissingNames(getState())).toEqual([['Dish', expectedNames]]);
  });

  it('rank a recipe by its distinct foods, however many lines repeat them', async () => {
    const purposes = ['dough', 'filling', 'topping', 'tin', 'glaze', 'pan'];
    const { filterTitles } = await createSearchNotebook([
      ...Array.from({ length: 2 * PAGE_SIZE }, () => ({ title: 'Frittata', lines: ['1 egg', 'leeks', 'feta'] })),
      { title: 'Tart', lines: ['1 egg', ...purposes.map((purpose) => `butter, for the ${purpose}`)] },
    ]);

    expect((await filterTitles({ availableFoods }))[0]).toBe('Tart');
  });

  it('leave out a food as soon as it becomes a staple', async () => {
    const { getState, filterTitles, ...services } = await createSearchNotebook(fieldsList);
    const { updateProductChoice } = createShoppingStore(services).getState();
    await filterTitles({ availableFoods });

    await updateProductChoice({ productKey: 'butter', name: 'butter', isStaple: true });

    expect(listMissingNames(getState())).toContainEqual(['Cake', ['sugar']]);
  });

  it('must all be used if requiresAllFoods is set', async () => {
    const { filterTitles } = await createSearchNotebook(fieldsList);

    expect(await filterTitles({ availableFoods, requiresAllFoods: true })).toEqual(['Pasta', 'Cake']);
  });

  it('combine with the search and the foods to avoid', async () => {
    const { filterTitles, searchTitles } = await createSearchNotebook(fieldsList);
    await filterTitles({ availableFoods, avoidedFoods: parseFoods('sugar') });

    expect(await searchTitles('butter')).toEqual(['Omelette']);
  });

  it('list a recipe once although its estimate counts two synonyms as two foods', async () => {
    const { listTitles, filterTitles, loadAllPages } = await createSearchNotebook([
      ...Array.from({ length: 2 * PAGE_SIZE }, () => ({ title: 'Frittata', lines: ['1 egg', 'leeks', 'feta'] })),
      { title: 'Tart', lines: ['1 egg', '2 spring onions', '1 scallion'] },
    ]);
    await filterTitles({ availableFoods });

    await loadAllPages();

    expect(listTitles().filter((title) => title === 'Tart')).toHaveLength(1);
  });

  it('stop being parsed when the signal of listAllIds is aborted', async () => {
    const { getState, filterTitles } = await createSearchNotebook(fieldsList);
    await filterTitles({ availableFoods });
    const controller = new AbortController();

    const pendingIds = getState().listAllIds(controller.signal);
    controller.abort();

    await expect(pendingIds).rejects.toThrow('aborted');
  });

  it('page in the order of listAllIds', async () => {
    const otherLines = ['rice', 'leeks', 'feta', 'mint', 'honey', 'oats', 'tofu', 'capers'];
    const { getState, filterTitles, loadAllPages } = await createSearchNotebook(
      Array.from({ length: 5 * PAGE_SIZE }, (_, index) => ({
        title: `Recipe ${index}`,
        lines: ['1 egg', ...otherLines.slice(0, index % 9), ...Array(index % 7).fill('butter')],
      })),
    );
    await filterTitles({ availableFoods });
    const allIds = await getState().listAllIds();

    await loadAllPages();

    expect(getState().summaries.map(({ id }) => id)).toEqual(allIds);
    expect(new Set(allIds).size).toBe(5 * PAGE_SIZE);
  });
});
