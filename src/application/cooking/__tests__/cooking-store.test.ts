import { DiskFullError } from '@domain/errors/errors';
import { createCookingRepository } from '@infrastructure/sqlite/cooking-repository';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { createTestCoreServices, flushPromises } from '@test/support/test-core-services';

import { createCookingStore } from '../cooking-store';

const DAY_MS = 24 * 60 * 60 * 1000;

async function launchCooking(device?) {
  const services = await createTestCoreServices(device);
  const cookingRepository = createCookingRepository(services.database);
  const cookingStore = createCookingStore({ ...services, cookingRepository, isRecipeScheduled: () => false });
  const { progressList, ...actions } = cookingStore.getState();
  await actions.loadProgress();
  return { ...services, ...actions, cookingRepository, getProgressList: () => cookingStore.getState().progressList };
}

function relaunchCooking(app) {
  app.terminateProcess();
  return launchCooking(app.device);
}

async function launchWithRecipes() {
  const app = await launchCooking();
  return { app, soup: await app.addRecipe({ title: 'Soup' }), bread: await app.addRecipe({ title: 'Bread' }) };
}

const listTitles = (app) => app.getProgressList().map(({ recipeTitle }) => recipeTitle);

describe('changing progress', () => {
  it('shows a change before it is stored', async () => {
    const { app, soup } = await launchWithRecipes();

    const pendingWrite = app.toggleIngredient(soup, 'salt');

    expect(app.getProgressList()).toEqual([
      {
        recipeId: soup.id,
        recipeTitle: 'Soup',
        scaleFactor: 1,
        checkedIngredientIds: ['salt'],
        stepId: null,
        updatedAt: '2027-01-07T12:00:00.000Z',
      },
    ]);
    await pendingWrite;
  });

  it('restores each recipe after a relaunch, in the order started', async () => {
    const { app, soup, bread } = await launchWithRecipes();
    await app.setScaleFactor(soup, 1 / 3);
    await app.setCurrentStep(bread, 'knead');
    app.device.clock.advanceTime(1000);
    await app.toggleIngredient(soup, 'salt');

    const progressList = (await relaunchCooking(app)).getProgressList();

    expect(progressList).toEqual(app.getProgressList());
    expect(progressList).toMatchObject([
      { recipeId: soup.id, scaleFactor: 1 / 3, checkedIngredientIds: ['salt'], stepId: null },
      { recipeId: bread.id, scaleFactor: 1, checkedIngredientIds: [], stepId: 'knead' },
    ]);
  });

  it('stores the result of overlapping toggles', async () => {
    const { app, soup } = await launchWithRecipes();

    await Promise.all(['salt', 'salt', 'leek', 'oil', 'leek'].map((id) => app.toggleIngredient(soup, id)));

    expect(await app.cookingRepository.listProgress()).toMatchObject([{ checkedIngredientIds: ['oil'] }]);
  });

  it('keeps a change that is made during a reload', async () => {
    const { app, soup } = await launchWithRecipes();

    await Promise.all([app.notebookEvents.publish('recipeSaved'), app.toggleIngredient(soup, 'salt')]);

    expect(app.getProgressList()).toMatchObject([{ checkedIngredientIds: ['salt'] }]);
  });

  it('keeps the identity of the progress of other recipes', async () => {
    const { app, soup, bread } = await launchWithRecipes();
    await app.setScaleFactor(soup, 2);
    const [soupProgress] = app.getProgressList();

    await app.setScaleFactor(bread, 2);
    await app.recipeService.saveRecipe({ ...bread, title: 'Rolls' });

    expect(app.getProgressList()[0]).toBe(soupProgress);
  });

  it('removes an entry whose fields are all back at their initial values', async () => {
    const { app, soup } = await launchWithRecipes();
    await app.setScaleFactor(soup, 2);

    await app.setScaleFactor(soup, 1);

    expect(app.getProgressList()).toEqual([]);
    expect(await app.cookingRepository.listProgress()).toEqual([]);
  });

  it.each([0, -1, NaN, Infinity])('rejects the scale factor %d', async (scaleFactor) => {
    const { app, soup } = await launchWithRecipes();

    await expect(app.setScaleFactor(soup, scaleFactor)).rejects.toThrow(RangeError);

    expect(app.getProgressList()).toEqual([]);
  });

  it('rejects a failed write, and stores its change with the next one', async () => {
    const { app, soup } = await launchWithRecipes();
    failSql(app.device.hooks, /COMMIT/, new DiskFullError());
    await expect(app.setCurrentStep(soup, 'simmer')).rejects.toThrow(DiskFullError);

    resetHooks(app.device.hooks);
    await app.setScaleFactor(soup, 2);

    expect(await app.cookingRepository.listProgress()).toMatchObject([{ stepId: 'simmer', scaleFactor: 2 }]);
  });
});

it.each([null, '2026-12-24T18:00:00.000Z'])(
  'undoing finishCooking restores the progress and a lastCookedAt of %s',
  async (lastCookedAt) => {
    const app = await launchCooking();
    const soup = await app.addRecipe({ title: 'Soup', lastCookedAt });
    await app.setCurrentStep(soup, 'serve');
    await app.setScaleFactor(soup, 2);
    await app.toggleIngredient(soup, 'salt');
    const { undoFinish } = await app.finishCooking(soup);

    await undoFinish();

    expect(await app.recipeService.findRecipe(soup.id)).toMatchObject({ lastCookedAt });
    expect((await relaunchCooking(app)).getProgressList()).toMatchObject([
      { stepId: 'serve', scaleFactor: 2, checkedIngredientIds: ['salt'] },
    ]);
  },
);

it('keeps one note if a review is saved twice', async () => {
  const { app, soup } = await launchWithRecipes();
  const { saveReview } = await app.finishCooking(soup);

  await saveReview(3, 'More salt');
  await saveReview(3, 'More pepper');

  const recipe = await app.recipeService.findRecipe(soup.id);
  expect(recipe?.cookingLog.filter(({ isDeleted }) => !isDeleted)).toMatchObject([{ note: 'More pepper' }]);
});

it('keeps the progress if finishCooking cannot store its entry', async () => {
  const { app, soup } = await launchWithRecipes();
  await app.setCurrentStep(soup, 'serve');
  failSql(app.device.hooks, /(?:INTO|UPDATE) recipes/, new DiskFullError());

  await expect(app.finishCooking(soup)).rejects.toThrow(DiskFullError);

  expect(app.getProgressList()).toMatchObject([{ stepId: 'serve' }]);
});

it.each([
  ['finishCooking', '2027-01-07T12:00:00.000Z'],
  ['stopCooking', null],
])('%s clears one recipe, whose lastCookedAt is then %s', async (actionName, lastCookedAt) => {
  const { app, soup, bread } = await launchWithRecipes();
  await app.setCurrentStep(soup, 'serve');
  await app.setCurrentStep(bread, 'knead');

  await app[actionName](soup);

  expect(await app.recipeService.findRecipe(soup.id)).toMatchObject({ lastCookedAt });
  expect(listTitles(app)).toEqual(['Bread']);
  expect(listTitles(await relaunchCooking(app))).toEqual(['Bread']);
});

describe('expiry', () => {
  /** The soup was last changed exactly two days ago, and the bread 1 ms later. */
  async function launchWithOldProgress() {
    const { app, soup, bread } = await launchWithRecipes();
    await app.setCurrentStep(bread, 'knead');
    await app.setCurrentStep(soup, 'simmer');
    app.device.clock.skipTime(1);
    await app.setCurrentStep(bread, 'prove');
    app.device.clock.skipTime(2 * DAY_MS - 1);
    return app;
  }

  it('applies at launch', async () => {
    const app = await relaunchCooking(await launchWithOldProgress());

    expect(listTitles(app)).toEqual(['Bread']);
    expect(await app.cookingRepository.listProgress()).toHaveLength(1);
  });

  it('applies on return to the foreground', async () => {
    const app = await launchWithOldProgress();

    app.device.appLifecycle.setInForeground(true);

    expect(listTitles(app)).toEqual(['Bread']);
  });

  it('does not prevent a launch on a full disk', async () => {
    const firstApp = await launchWithOldProgress();
    failSql(firstApp.device.hooks, /DELETE/, new DiskFullError());

    const app = await relaunchCooking(firstApp);
    await flushPromises();

    expect(listTitles(app)).toEqual(['Bread']);
    expect(app.errorStore.getState().lastReport).toEqual({ error: expect.any(DiskFullError) });
  });
});

describe('changes to the recipe', () => {
  async function launchWithScaledRecipes() {
    const { app, soup, bread } = await launchWithRecipes();
    await app.setScaleFactor(soup, 2);
    await app.toggleIngredient(soup, 'salt');
    await app.setScaleFactor(bread, 3);
    return { app, soup };
  }

  it('keeps the scale and shows the new title after an edit', async () => {
    const { app, soup } = await launchWithScaledRecipes();

    await app.recipeService.saveRecipe({ ...soup, title: 'Broth' });

    expect(app.getProgressList()[0]).toMatchObject({ recipeTitle: 'Broth', scaleFactor: 2 });
  });

  it('resets only the scale when the servings are edited', async () => {
    const { app, soup } = await launchWithScaledRecipes();

    await app.recipeService.saveRecipe({ ...soup, servings: 8 });

    expect(app.getProgressList()).toMatchObject([
      { scaleFactor: 1, checkedIngredientIds: ['salt'] },
      { scaleFactor: 3 },
    ]);
  });

  it('removes an entry that held only a scale when the servings are edited', async () => {
    const { app, soup } = await launchWithRecipes();
    await app.setScaleFactor(soup, 2);

    await app.recipeService.saveRecipe({ ...soup, servings: 8 });

    expect(app.getProgressList()).toEqual([]);
  });

  it('deletes the progress of a deleted recipe', async () => {
    const { app, soup } = await launchWithScaledRecipes();

    await app.recipeService.deleteRecipes([soup.id]);

    expect(listTitles(app)).toEqual(['Bread']);
  });

  it('deletes all progress when a restore replaces the notebook', async () => {
    const { app } = await launchWithScaledRecipes();

    await app.database.runTransaction((connection) => connection.runScript('DELETE FROM recipes'));
    await app.notebookEvents.publish('notebookImported');

    expect(app.getProgressList()).toEqual([]);
  });
});
