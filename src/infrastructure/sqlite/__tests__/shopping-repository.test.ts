import { buildRecipe } from '@test/builders/recipe-builders';
import { failSql } from '@test/support/storage-hooks';
import { createTestDevice } from '@test/support/test-device';

import { openDatabase } from '../database';
import { createRecipeRepository } from '../recipe-repository';
import { createShoppingRepository } from '../shopping-repository';

const ITEM = {
  id: 'item',
  name: `Sam's "豆腐"; --`,
  normalizedName: 'tofu',
  quantity: 1 / 3,
  unit: 'kg',
  note: '+ 2 pcs',
  checked: true,
  addedAt: '2027-01-02T10:00:00.000Z',
  checkedAt: '2027-01-03T10:00:00.000Z',
  sourceRecipeIds: ['stew', 'soup'],
};

async function createRepositoryWithItem() {
  const device = createTestDevice();
  const database = await openDatabase(await device.openSqlConnection());
  const { saveRecipe } = createRecipeRepository(database);
  await saveRecipe(buildRecipe({ id: 'soup', title: 'Soup' }));
  await saveRecipe(buildRecipe({ id: 'stew', title: 'Stew' }));
  const repository = createShoppingRepository(database);
  await repository.saveChanges({ savedItems: [ITEM], deletedItemIds: [] });
  return { repository, hooks: device.hooks };
}

describe('createShoppingRepository', () => {
  it('reads back every field, with the sources in order', async () => {
    const { repository } = await createRepositoryWithItem();
    expect(await repository.listItems()).toEqual([ITEM]);
  });

  it('replaces a saved item and ignores a source that does not exist', async () => {
    const { repository } = await createRepositoryWithItem();

    const savedItems = [{ ...ITEM, quantity: 2, sourceRecipeIds: ['missing', 'soup'] }];
    await repository.saveChanges({ savedItems, deletedItemIds: [] });

    expect(await repository.listItems()).toEqual([{ ...ITEM, quantity: 2, sourceRecipeIds: ['soup'] }]);
  });

  it('rolls a deletion back when an insertion fails', async () => {
    const { repository, hooks } = await createRepositoryWithItem();
    failSql(hooks, /^INSERT/);

    const changes = { savedItems: [{ ...ITEM, id: 'other' }], deletedItemIds: [ITEM.id] };
    await expect(repository.saveChanges(changes)).rejects.toThrow('Injected');

    expect(await repository.listItems()).toEqual([ITEM]);
  });

  it('finds the titles of the recipes that exist', async () => {
    const { repository } = await createRepositoryWithItem();
    expect(await repository.findRecipeTitles(['soup', 'missing'])).toEqual(new Map([['soup', 'Soup']]));
  });
});
