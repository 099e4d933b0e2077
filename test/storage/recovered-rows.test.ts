import * as fs from 'node:fs';

import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { flushPromises } from '@test/support/test-core-services';
import { createTransferApp, readNotebook } from '@test/transfer/transfer-app';

import {
  captureSnapshot,
  countPages,
  listPageNumbers,
  PAGE_BYTE_COUNT,
  restoreSnapshot,
  zeroPage,
} from './damage-database';
import {
  createNotebook,
  launchServices,
  launchWithZeroedPage,
  LONG_RECIPES,
  MANY_RECIPES,
  RECIPE_COUNT,
} from './recovery-app';

describe('a recovery', () => {
  it('loses nothing to a damaged index', async () => {
    const { app, device, content } = await launchWithZeroedPage('recipesByNewest', 0);

    expect(app.getReport()).toEqual({
      cause: 'damaged',
      keptRecipeCount: RECIPE_COUNT,
      lostRecipeCount: 0,
      incompleteRecipeTitles: [],
      hasOtherLoss: false,
    });
    expect(app.draftStore.getState().drafts).toHaveLength(1);
    expect(await readNotebook(await createTransferApp(device))).toEqual(content);
  });

  it('derives damaged search text again, and reports no loss', async () => {
    const { device } = await createNotebook(MANY_RECIPES);
    zeroPage(device, listPageNumbers(device, 'foldedRecipes')[0]);
    const { recipeListStore, getReport } = await launchServices(device);

    await recipeListStore.getState().setSearchText('simmer');
    await flushPromises();

    const matchedKinds = recipeListStore.getState().summaries.map(({ match }) => match.fields[0].kind);
    expect(matchedKinds).toEqual(Array(RECIPE_COUNT).fill('step'));
    expect(getReport()).toMatchObject({ lostRecipeCount: 0, incompleteRecipeTitles: [], hasOtherLoss: false });
  });

  it.each([
    ['recipes', 0],
    ['recipes', 1],
    ['recipes', -1],
    ['ingredients', 1],
    ['steps', 1],
    ['photos', 1],
  ])('keeps every recipe, and names those that had %s rows on leaf page %d', async (tableName, leafIndex) => {
    const { app, recipes, keptRecipes } = await launchWithZeroedPage(tableName, leafIndex);

    const changedRecipes = keptRecipes.filter((recipe, index) => !isEqual(recipe, recipes[index]));

    expect(changedRecipes).not.toEqual([]);
    expect(changedRecipes.length).toBeLessThan(RECIPE_COUNT * 0.6);
    expect(app.getReport()).toMatchObject({
      keptRecipeCount: RECIPE_COUNT,
      incompleteRecipeTitles: changedRecipes.map(({ title }) => title),
    });
  });

  it.each([
    ['internal', 0],
    ['leaf', 0],
    ['leaf', 1],
    ['leaf', -1],
  ] as const)('keeps every recipe whole without %s page %d of the schema', async (pageType, pageIndex) => {
    const { device, recipes } = await createNotebook();
    zeroPage(device, listPageNumbers(device, 'sqlite_schema', pageType).at(pageIndex));

    const app = await launchServices(device);

    expect(await app.readRecipes(recipes)).toEqual(recipes);
    expect(app.getReport()).toMatchObject({ keptRecipeCount: RECIPE_COUNT, lostRecipeCount: 0 });
  });

  it.each([
    ['only', LONG_RECIPES],
    ['first', { ...LONG_RECIPES, descriptionLength: 9000 }],
  ])("keeps a recipe's title, servings and rows without its %s overflow page", async (_position, size) => {
    const { device, recipes } = await createNotebook(size);
    zeroPage(device, listPageNumbers(device, 'recipes', 'overflow')[0]);
    const app = await launchServices(device);

    const [keptRecipe] = await app.readRecipes(recipes);

    expect(keptRecipe).toMatchObject(pick(recipes[0], 'title', 'servings', 'ingredientSections', 'stepSections'));
    expect(app.getReport()).toMatchObject({ incompleteRecipeTitles: [recipes[0].title] });
  });

  it.each(['internal', 'leaf'] as const)(
    'keeps every ingredient and step without the first %s page of sections',
    async (pageType) => {
      const { device, recipes } = await createNotebook();
      zeroPage(device, listPageNumbers(device, 'sections', pageType)[0]);
      const app = await launchServices(device);

      expect(await app.readRecipes(recipes)).toMatchObject(
        recipes.map((recipe) => pick(recipe, 'ingredientSections', 'stepSections')),
      );
      expect(app.getReport().incompleteRecipeTitles).toContain(recipes[0].title);
    },
  );

  it('counts the recipes that neither their table nor the title index holds', async () => {
    const { device, recipes } = await createNotebook();
    const pageNumbers = [listPageNumbers(device, 'recipes')[1], listPageNumbers(device, 'recipesByNewest')[0]];
    for (const pageNumber of pageNumbers) zeroPage(device, pageNumber);

    const app = await launchServices(device);

    const keptRecipeCount = (await app.readRecipes(recipes)).length;
    expect(keptRecipeCount).toBeLessThan(RECIPE_COUNT);
    expect(app.getReport()).toMatchObject({ keptRecipeCount, lostRecipeCount: RECIPE_COUNT - keptRecipeCount });
  });

  it('seeds the built-in tags again if they are lost', async () => {
    const { app } = await launchWithZeroedPage('tags', 0);

    expect(app.tagStore.getState().tags.filter(({ builtIn }) => builtIn)).toHaveLength(15);
    expect(app.getReport()).toMatchObject({ keptRecipeCount: RECIPE_COUNT, hasOtherLoss: true });
  });

  it('drops a draft whose damage SQLite does not detect', async () => {
    const { device } = await createNotebook();
    zeroPage(device, listPageNumbers(device, 'drafts', 'overflow').at(-1));

    const app = await launchServices(device);

    expect(app.getReport()).toMatchObject({ keptRecipeCount: RECIPE_COUNT, hasOtherLoss: true });
  });

  it('reads a truncated file', async () => {
    const { device } = await createNotebook();
    fs.truncateSync(device.databasePath, (countPages(device) - 4) * PAGE_BYTE_COUNT);

    const app = await launchServices(device);

    expect(app.getReport().keptRecipeCount).toBeGreaterThan(RECIPE_COUNT * 0.7);
  });

  it('keeps a recipe that is only in the write-ahead log', async () => {
    const notebook = await createNotebook();
    const [pageNumber] = listPageNumbers(notebook.device, 'shoppingItems');
    const recipe = await (await createTransferApp(notebook.device)).addRecipe();
    const device = restoreSnapshot(captureSnapshot(notebook.device));
    zeroPage(device, pageNumber);

    const app = await launchServices(device);

    expect(app.getReport()).toMatchObject({ keptRecipeCount: RECIPE_COUNT + 1 });
    expect(await app.readRecipes([recipe])).toEqual([recipe]);
  });
});
