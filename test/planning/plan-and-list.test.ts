import { DiskFullError } from '@domain/errors/errors';
import { formatRows } from '@domain/shopping/__tests__/list-builders';
import { failSql } from '@test/support/storage-hooks';

import { createPlanApp, MONDAY } from './plan-app';

/** Plans a soup and a pilaf, and adds both to the list without the products that have `excludedProductKeys`. */
async function createListedWeek(excludedProductKeys: string[] = []) {
  const app = await createPlanApp();
  const soup = await app.addRecipe('Soup', ['2 leeks', '1 lemon']);
  const soupMealId = await app.planRecipe(soup);
  await app.planRecipe(await app.addRecipe('Pilaf', ['1 leek', '100 g rice']), '2027-01-09', 2);
  const getList = app.shoppingStore.getState;

  async function addWeekToList(): Promise<void> {
    const mealIds = (await app.planService.listWeekMeals(MONDAY)).map(({ id }) => id);
    await getList().addRecipes(await app.planService.loadListAdditions(mealIds), excludedProductKeys);
  }

  await addWeekToList();
  return { ...app, soup, soupMealId, getList, addWeekToList, listRows: () => formatRows(getList().items).sort() };
}

const INITIAL_ROWS = ['1 lemon', '200 g rice', '4 leeks'];

it('adds each meal once, at its planned servings', async () => {
  const app = await createListedWeek();

  await app.addWeekToList();

  expect(app.listRows()).toEqual(INITIAL_ROWS);
});

it("corrects only the unchecked rows when a meal's servings change", async () => {
  const app = await createListedWeek();
  const { items, toggleItem } = app.getList();
  await toggleItem(items[formatRows(items).indexOf('1 lemon')].id);

  await app.planService.setMealScaleFactor(app.soupMealId, 2);

  expect(app.listRows()).toEqual(['200 g rice', '6 leeks', '[x] 1 lemon']);
});

it('brings back no excluded product when the servings change', async () => {
  const app = await createListedWeek(['lemon']);

  await app.planService.setMealScaleFactor(app.soupMealId, 2);

  expect(app.listRows()).toEqual(['200 g rice', '6 leeks']);
});

it('takes the amounts from the edited recipe when the servings change', async () => {
  const app = await createListedWeek();
  await app.addRecipe('Soup', ['4 leeks', '2 lemons'], { id: app.soup.id, servings: app.soup.servings * 2 });

  await app.planService.setMealScaleFactor(app.soupMealId, 1);

  expect(app.listRows()).toEqual(['2 lemons', '200 g rice', '6 leeks']);
});

describe("an edit of a listed meal's recipe", () => {
  it.each([
    ['adds a new product', ['2 leeks', '1 lemon', '3 eggs'], ['1 lemon', '200 g rice', '3 eggs', '4 leeks']],
    ['adds a second line of a product', ['2 leeks', '1 lemon', '1 lemon'], ['2 lemons', '200 g rice', '4 leeks']],
    ['adds no staple', ['2 leeks', '1 lemon', '1 tsp salt'], INITIAL_ROWS],
    ['subtracts a removed product', ['1 lemon'], ['1 lemon', '2 leeks', '200 g rice']],
    ['corrects an amount', ['3 leeks', '1 lemon'], ['1 lemon', '200 g rice', '5 leeks']],
  ])('%s', async (_description, lines, expectedRows) => {
    const app = await createListedWeek();

    await app.addRecipe('Soup', lines, { id: app.soup.id });

    expect(app.listRows()).toEqual(expectedRows);
  });

  it('brings back no excluded product', async () => {
    const app = await createListedWeek(['lemon']);

    await app.addRecipe('Soup', ['2 leeks', '2 lemons'], { id: app.soup.id });

    expect(app.listRows()).toEqual(['200 g rice', '4 leeks']);
  });

  it('adds only the new product after the others have been bought', async () => {
    const app = await createListedWeek();
    await app.getList().deleteItems(app.getList().items.map(({ id }) => id));

    await app.addRecipe('Soup', ['2 leeks', '1 lemon', '3 eggs'], { id: app.soup.id });

    expect(app.listRows()).toEqual(['3 eggs']);
  });

  it('changes nothing for a past meal', async () => {
    const app = await createListedWeek();
    await app.planService.setMealDate(app.soupMealId, MONDAY);

    await app.addRecipe('Soup', ['3 eggs'], { id: app.soup.id });

    expect(app.listRows()).toEqual(INITIAL_ROWS);
  });

  it('is saved, and the error reported, if the write to the list fails', async () => {
    const app = await createListedWeek();
    const error = new DiskFullError();
    failSql(app.device.hooks, /(INTO|DELETE FROM) shopping/, error);

    await app.addRecipe('Egg soup', ['3 eggs'], { id: app.soup.id });

    expect(await app.recipeService.findRecipe(app.soup.id)).toMatchObject({ title: 'Egg soup' });
    expect(app.errorStore.getState().lastReport).toEqual({ error });
  });
});

it('commits a change of the plan and the list once', async () => {
  const { planService, soupMealId, device } = await createListedWeek();
  const statements: string[] = [];
  device.hooks.beforeSql = (sql) => void statements.push(sql);

  await planService.setMealScaleFactor(soupMealId, 2);
  const undoRemoval = await planService.removeMeals([soupMealId]);
  await undoRemoval();

  expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(3);
});

it("subtracts a removed meal's part, and Undo adds it again", async () => {
  const app = await createListedWeek();

  const undoRemoval = await app.planService.removeMeals([app.soupMealId]);
  expect(app.listRows()).toEqual(['2 leeks', '200 g rice']);
  await undoRemoval();

  expect(app.listRows()).toEqual(INITIAL_ROWS);
  expect(app.getList().profile.addedMealIds).toContain(app.soupMealId);
});

it('undoes a removal after the recipe has been deleted', async () => {
  const app = await createListedWeek();
  const undoRemoval = await app.planService.removeMeals([app.soupMealId]);
  await app.recipeService.deleteRecipes([app.soup.id]);

  await undoRemoval();

  expect(app.listRows()).toEqual(INITIAL_ROWS);
});

describe.each([
  ['plan', /DELETE FROM plannedMeals/],
  ['list', /(INTO|DELETE FROM) shopping/],
])('when the write to the %s fails', (_name, failingSql) => {
  it.each(['setMealScaleFactor', 'removeMeals'])('%s changes neither the plan nor the list', async (operationName) => {
    const { planService, soupMealId, device, listRows } = await createListedWeek();
    const expectedMeals = await planService.listWeekMeals(MONDAY);
    failSql(device.hooks, failingSql, new DiskFullError());

    const change =
      operationName === 'removeMeals'
        ? planService.removeMeals([soupMealId])
        : planService.setMealScaleFactor(soupMealId, 2);

    await expect(change).rejects.toThrow(DiskFullError);
    expect(await planService.listWeekMeals(MONDAY)).toEqual(expectedMeals);
    expect(listRows()).toEqual(INITIAL_ROWS);
  });
});
