import { failSql, resetHooks } from '@test/support/storage-hooks';
import { createTestCoreServices } from '@test/support/test-core-services';

const RECIPE_IDS = ['soup', 'pie', 'cake'];

/** Stores the recipes of `RECIPE_IDS`. Each has a cover photo, and a draft with another photo. */
async function createSeededServices() {
  const services = await createTestCoreServices();
  const addPhoto = () =>
    services.photoStorage.addPhotoBytes(Uint8Array.of(1), { width: 4, height: 3, crc32: 1, sha256: null });
  const fileNamesById = {};
  for (const id of RECIPE_IDS) {
    const [coverPhoto, draftPhoto] = [await addPhoto(), await addPhoto()];
    await services.addRecipe({ id, originId: id, coverPhotos: [coverPhoto] });
    await services.draftRepository.saveDraft({ recipeId: id, form: { coverPhotos: [draftPhoto], stepSections: [] } });
    fileNamesById[id] = [coverPhoto.fileName, draftPhoto.fileName].sort();
  }

  async function readColumn(tableName, columnName) {
    const sql = `SELECT ${columnName} AS value FROM ${tableName} ORDER BY value`;
    return (await services.database.runQueries(({ queryRows }) => queryRows(sql))).map(({ value }) => value);
  }
  return { ...services, ...services.recipeService, fileNamesById, readColumn };
}

describe('deleteRecipes', () => {
  it('deletes the rows, drafts and photo files of the given recipes only', async () => {
    const app = await createSeededServices();

    await app.deleteRecipes(['soup', 'pie', 'unknown']);

    expect(await app.readColumn('recipes', 'id')).toEqual(['cake']);
    expect(await app.readColumn('drafts', 'recipeId')).toEqual(['cake']);
    expect((await app.fileStorage.listFileNames('photos')).sort()).toEqual(app.fileNamesById.cake);
  });

  it('records each deletion for Merge', async () => {
    const app = await createSeededServices();

    await app.deleteRecipes(['soup', 'pie']);

    expect(await app.readColumn('recipeDeletions', 'originId')).toEqual(['pie', 'soup']);
  });

  it('deletes nothing if its last statement fails', async () => {
    const app = await createSeededServices();
    failSql(app.device.hooks, /DELETE FROM drafts/);

    await expect(app.deleteRecipes(RECIPE_IDS)).rejects.toThrow('Injected SQL failure');

    resetHooks(app.device.hooks);
    expect(await app.readColumn('recipes', 'id')).toHaveLength(3);
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(6);
  });
});

it('sets and clears the favourite flag of the given recipes only', async () => {
  const app = await createSeededServices();

  await app.setFavourite(['soup', 'pie'], true);
  await app.setFavourite(['soup', 'cake'], false);

  expect(await app.findFavouriteIds(RECIPE_IDS)).toEqual(['pie']);
  expect(await app.findFavouriteIds(['soup', 'cake'])).toEqual([]);
});

it('finds recipes in the order of their ids, and skips an unknown id', async () => {
  const app = await createSeededServices();

  const recipes = await app.findRecipes(['cake', 'unknown', 'soup']);

  expect(recipes.map(({ id }) => id)).toEqual(['cake', 'soup']);
});
