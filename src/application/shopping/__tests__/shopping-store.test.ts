import { LimitExceededError } from '@domain/errors/errors';
import { buildAddition, formatRows } from '@domain/shopping/__tests__/list-builders';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { buildRecipe } from '@test/builders/recipe-builders';
import { failSql, resetHooks } from '@test/support/storage-hooks';

import { createShoppingStore } from '../shopping-store';
import { createFixture } from './store-fixture';

describe('actions', () => {
  it('merges the ingredients of two recipes and names both', async () => {
    const { getState, expectRows } = await createFixture();

    await getState().addRecipes([buildAddition(['2 onions'], 'soup')]);
    await getState().addRecipes([buildAddition(['1 large onion, sliced'], 'stew')]);

    await expectRows(['3 onions']);
    expect(Object.fromEntries(getState().sourceTitles)).toEqual({ soup: 'soup', stew: 'stew' });
  });

  it('shows a tick before it is written', async () => {
    const { getState, getItem, hooks } = await createFixture('milk\nbread');
    let rowsAtFirstStatement: string[] | undefined;
    hooks.beforeSql = () => void (rowsAtFirstStatement ??= formatRows(getState().items));

    await getState().toggleItem(getItem('milk').id);

    expect(rowsAtFirstStatement).toEqual(['bread', '[x] milk']);
  });

  it('stores a tick without writing the contributions', async () => {
    const { getState, getItem, hooks, expectRows } = await createFixture('milk');
    failSql(hooks, /shoppingContributions/);

    await getState().toggleItem(getItem('milk').id);

    resetHooks(hooks);
    await expectRows(['[x] milk']);
  });

  it('undoes an addition, and restores the checked item that it replaced', async () => {
    const { getState, expectRows } = await createFixture('1 onion\n[x] 6 eggs');
    const undoAddition = await getState().addRecipes([buildAddition(['2 onions', '1 egg', '1 leek'], 'soup')]);

    await undoAddition();

    await expectRows(['1 onion', '[x] 6 eggs']);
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
    await getState().editItem(getItem('milk').id, {
      amounts: [{ quantity: 2, unit: 'l' }],
      name: 'oat milk',
      remark: 'chilled',
    });
    await expectRows(['2 l oat milk (chilled)']);
  });

  it('restores a deleted item into the same product that was added in between', async () => {
    const { getState, getItem, expectRows } = await createFixture('2 onions');
    const onions = getItem('onions');

    const removal = await getState().deleteItems([onions.id]);
    await getState().addText('1 onion');
    await getState().undoRemoval(removal);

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
    await getState().addRecipes([buildAddition(['2 onions'], 'soup')]);

    await recipeRepository.saveRecipe(buildRecipe({ id: 'soup', title: 'Broth' }));
    await notebookEvents.publish('recipeSaved');

    expect(getState().sourceTitles.get('soup')).toBe('Broth');
  });

  it('names the recipe of items that are restored after a reload', async () => {
    const { getState } = await createFixture();
    await getState().addRecipes([buildAddition(['2 onions'], 'soup')]);
    const removal = await getState().clearList();
    await getState().loadItems();

    await getState().undoRemoval(removal);

    expect(getState().sourceTitles.get('soup')).toBe('soup');
  });

  it('keeps the items of a deleted recipe without their link', async () => {
    const { getState, recipeRepository, notebookEvents } = await createFixture();
    await getState().addRecipes([buildAddition(['2 onions'], 'soup')]);

    await recipeRepository.deleteRecipes(['soup']);
    await notebookEvents.publish('recipeDeleted');

    expect(getState().items).toMatchObject([{ contributions: [{ name: 'onions', recipeId: null }] }]);
    expect(getState().sourceTitles.size).toBe(0);
  });

  it('reloads after an import', async () => {
    const { getItem, shoppingRepository, notebookEvents, expectRows } = await createFixture('milk\nbread');

    await shoppingRepository.saveChanges({ savedItems: [], deletedItemIds: [getItem('milk').id] });
    await notebookEvents.publish('notebookImported');

    await expectRows(['bread']);
  });
});
