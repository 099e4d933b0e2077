import { buildRecipe } from '@test/builders/recipe-builders';
import { failSql } from '@test/support/storage-hooks';
import { createTestDevice } from '@test/support/test-device';

import { openDatabase } from '../database';
import { createRecipeRepository } from '../recipe-repository';
import { createShoppingRepository } from '../shopping-repository';

const CONTRIBUTION = {
  id: 'first',
  name: `Sam's "豆腐"; --`,
  remark: 'firm',
  amounts: [{ quantity: 1 / 3, unit: 'kg' }],
  addedAt: '2027-01-02T10:00:00.000Z',
  recipeId: 'stew',
  mealId: 'monday',
  source: null,
};

const ITEM = {
  id: 'item',
  checked: true,
  addedAt: '2027-01-02T10:00:00.000Z',
  checkedAt: '2027-01-03T10:00:00.000Z',
  contributions: [CONTRIBUTION, { ...CONTRIBUTION, id: 'second', recipeId: null }],
};

async function createRepositoryWithItem() {
  const device = createTestDevice();
  const database = await openDatabase(device);
  const { saveRecipe } = createRecipeRepository(database);
  await saveRecipe(buildRecipe({ id: 'soup', title: 'Soup' }));
  await saveRecipe(buildRecipe({ id: 'stew', title: 'Stew' }));
  const repository = createShoppingRepository(database);
  await repository.saveChanges({ savedItems: [ITEM], deletedItemIds: [] });
  return { repository, hooks: device.hooks };
}

describe('createShoppingRepository', () => {
  it('reads back every field, with the contributions in order', async () => {
    const { repository } = await createRepositoryWithItem();
    expect(await repository.listItems()).toEqual([ITEM]);
  });

  it('replaces a saved item and ignores a source that does not exist', async () => {
    const { repository } = await createRepositoryWithItem();

    const savedItems = [{ ...ITEM, contributions: [{ ...CONTRIBUTION, recipeId: 'missing' }] }];
    await repository.saveChanges({ savedItems, deletedItemIds: [] });

    expect(await repository.listItems()).toEqual([{ ...ITEM, contributions: [{ ...CONTRIBUTION, recipeId: null }] }]);
  });

  it('rolls a deletion back when an insertion fails', async () => {
    const { repository, hooks } = await createRepositoryWithItem();
    failSql(hooks, /^INSERT/);

    const changes = { savedItems: [{ ...ITEM, id: 'other' }], deletedItemIds: [ITEM.id] };
    await expect(repository.saveChanges(changes)).rejects.toThrow('Injected');

    expect(await repository.listItems()).toEqual([ITEM]);
  });

  it('lists the titles of the recipes that contribute', async () => {
    const { repository } = await createRepositoryWithItem();
    expect(await repository.listSourceTitles()).toEqual(new Map([['stew', 'Stew']]));
  });
});
