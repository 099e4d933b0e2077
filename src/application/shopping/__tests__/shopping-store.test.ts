import { LimitExceededError } from '@domain/errors/errors';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { findItem, formatRows } from '@domain/shopping/__tests__/list-builders';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { sortItems } from '@domain/shopping/shopping-list';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import { buildRecipe } from '@test/builders/recipe-builders';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { createTestCoreServices } from '@test/support/test-core-services';

import { createShoppingStore } from '../shopping-store';

async function createFixture(initialText = '') {
  const { device, ...services } = await createTestCoreServices();
  const dependencies = { ...services, shoppingRepository: createShoppingRepository(services.database) };
  await services.recipeRepository.saveRecipe(buildRecipe({ id: 'soup', title: 'Soup' }));
  await services.recipeRepository.saveRecipe(buildRecipe({ id: 'stew', title: 'Stew' }));
  const store = createShoppingStore(dependencies);
  await store.getState().loadItems();
  await store.getState().addText(initialText);

  return {
    ...dependencies,
    store,
    hooks: device.hooks,
    getState: store.getState,
    getItem: (name: string) => findItem(store.getState().items, name),

    /** Asserts the rows that are shown, and that the database holds the same items. */
    async expectRows(expected: string[]) {
      expect(formatRows(store.getState().items)).toEqual(expected);
      expect(sortItems(await dependencies.shoppingRepository.listItems())).toEqual(store.getState().items);
    },

    failNextCommit() {
      device.hooks.beforeSql = (sql) => {
        if (sql !== 'COMMIT') return;
        resetHooks(device.hooks);
        throw new Error('Injected COMMIT failure');
      };
    },
  };
}

describe('actions', () => {
  it('merges the ingredients of two recipes and names both', async () => {
    const { getState, expectRows } = await createFixture();

    await getState().addIngredients([parseIngredientLine('2 onions')], 'soup');
    await getState().addIngredients([parseIngredientLine('1 large onion, sliced')], 'stew');

    await expectRows(['3 onions']);
    expect(Object.fromEntries(getState().sourceTitles)).toEqual({ soup: 'Soup', stew: 'Stew' });
  });

  it('shows a tick before it is written', async () => {
    const { getState, getItem } = await createFixture('milk\nbread');

    const write = getState().toggleItem(getItem('milk').id);

    expect(formatRows(getState().items)).toEqual(['bread', '[x] milk']);
    await write;
  });

  it('keeps the identity of the shown list when its write finishes', async () => {
    const { getState, getItem } = await createFixture('milk\nbread');

    const write = getState().toggleItem(getItem('milk').id);
    const shownItems = getState().items;
    await write;

    expect(getState().items).toBe(shownItems);
  });

  it('keeps the identity of an unchanged item through actions and a reload', async () => {
    const { getState, getItem } = await createFixture('milk\nbread');
    const bread = getItem('bread');

    await getState().toggleItem(getItem('milk').id);
    await getState().addText('tea');
    await getState().loadItems();

    expect(getItem('bread')).toBe(bread);
  });

  it('stores an edit', async () => {
    const { getState, getItem, expectRows } = await createFixture('milk');
    await getState().editItem(getItem('milk').id, { quantity: 2, unit: 'l', name: 'oat milk', note: 'chilled' });
    await expectRows(['2 l oat milk (chilled)']);
  });

  it('restores a deleted item into the same product that was added in between', async () => {
    const { getState, getItem, expectRows } = await createFixture('2 onions');
    const onions = getItem('onions');

    await getState().deleteItems([onions.id]);
    await getState().addText('1 onion');
    await getState().restoreItems([onions]);

    await expectRows(['3 onions']);
  });

  it('merges with the stored list when it has not been loaded', async () => {
    const fixture = await createFixture('2 onions');
    const { getState } = createShoppingStore(fixture);

    await getState().addText('1 onion');

    expect(formatRows(getState().items)).toEqual(['3 onions']);
  });

  it('applies concurrent actions and reloads in order', async () => {
    const { getState, getItem, expectRows } = await createFixture('milk\nbread\ntea');
    const { addText, toggleItem, deleteItems, loadItems } = getState();

    await Promise.all([
      ...Array.from({ length: 20 }, () => addText('1 egg')),
      toggleItem(getItem('milk').id),
      loadItems(),
      toggleItem(getItem('bread').id),
      toggleItem(getItem('milk').id),
      deleteItems([getItem('tea').id]),
    ]);

    await expectRows(['20 eggs', 'milk', '[x] bread']);
  });

  it('keeps showing a pending change while an earlier reload finishes', async () => {
    const { store, getState } = await createFixture();
    const itemCounts = new Set<number>();
    store.subscribe(({ items }) => itemCounts.add(items.length));

    await Promise.all([getState().loadItems(), getState().addText('milk')]);

    expect(itemCounts).toEqual(new Set([1]));
  });
});

describe('failures', () => {
  it('rejects and shows the stored list when a write fails', async () => {
    const { getState, getItem, hooks, expectRows } = await createFixture('milk');
    failSql(hooks, /./);

    await expect(getState().deleteItems([getItem('milk').id])).rejects.toThrow('Injected');

    resetHooks(hooks);
    await expectRows(['milk']);
  });

  it('undoes only the failed one of several pending changes', async () => {
    const { getState, failNextCommit, expectRows } = await createFixture('1 egg');
    failNextCommit();

    const results = await Promise.allSettled([getState().addText('10 eggs'), getState().addText('2 eggs')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    await expectRows(['3 eggs']);
  });

  it('rejects a pending change that a failed write puts past a limit', async () => {
    const { getState, getItem, failNextCommit, expectRows } = await createFixture('1000000 g rice');
    failNextCommit();

    const results = await Promise.allSettled([
      getState().deleteItems([getItem('rice').id]),
      getState().addText('5 g rice'),
    ]);

    expect(results[1]).toEqual({ status: 'rejected', reason: expect.any(LimitExceededError) });
    await expectRows(['1000000 g rice']);
  });

  it('adds nothing from a pasted list that has a line past a limit', async () => {
    const { getState, expectRows } = await createFixture('milk');

    const text = `bread\n${'a'.repeat(SHOPPING_LIMITS.nameLength + 1)}`;
    await expect(getState().addText(text)).rejects.toThrow(LimitExceededError);

    await expectRows(['milk']);
  });
});

describe('notebook events', () => {
  it('shows the new title of a renamed recipe', async () => {
    const { getState, recipeRepository, notebookEvents } = await createFixture();
    await getState().addIngredients([parseIngredientLine('2 onions')], 'soup');

    await recipeRepository.saveRecipe(buildRecipe({ id: 'soup', title: 'Broth' }));
    await notebookEvents.publish('recipeSaved');

    expect(getState().sourceTitles.get('soup')).toBe('Broth');
  });

  it('keeps the items of a deleted recipe without their link', async () => {
    const { getState, recipeRepository, notebookEvents } = await createFixture();
    await getState().addIngredients([parseIngredientLine('2 onions')], 'soup');

    await recipeRepository.deleteRecipe('soup');
    await notebookEvents.publish('recipeDeleted');

    expect(getState().items).toMatchObject([{ name: 'onions', sourceRecipeIds: [] }]);
    expect(getState().sourceTitles.size).toBe(0);
  });

  it('reloads after an import', async () => {
    const { getItem, shoppingRepository, notebookEvents, expectRows } = await createFixture('milk\nbread');

    await shoppingRepository.saveChanges({ savedItems: [], deletedItemIds: [getItem('milk').id] });
    await notebookEvents.publish('notebookImported');

    await expectRows(['bread']);
  });
});
