import { findItem, formatRows } from '@domain/shopping/__tests__/list-builders';
import { sortItems } from '@domain/shopping/shopping-list';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import { buildRecipe } from '@test/builders/recipe-builders';
import { resetHooks } from '@test/support/storage-hooks';
import { createTestCoreServices } from '@test/support/test-core-services';

import { createShoppingStore } from '../shopping-store';

export async function createFixture(initialText = '') {
  const { device, ...services } = await createTestCoreServices();
  const dependencies = { ...services, shoppingRepository: createShoppingRepository(services.database) };
  await services.recipeRepository.saveRecipe(buildRecipe({ id: 'soup', title: 'soup' }));
  await services.recipeRepository.saveRecipe(buildRecipe({ id: 'stew', title: 'stew' }));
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
