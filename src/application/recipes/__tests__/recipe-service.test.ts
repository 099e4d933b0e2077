import cloneDeepWith from 'lodash/cloneDeepWith';

import { DiskFullError } from '@domain/errors/errors';
import { listFileNames } from '@domain/photos/photo';
import { listIngredients, listPhotos, listSteps } from '@domain/recipes/recipe';
import { buildIngredient, buildIngredientSection, buildRecipe } from '@test/builders/recipe-builders';
import { failSql } from '@test/support/storage-hooks';
import { createTestCoreServices } from '@test/support/test-core-services';

const NOW = '2027-01-07T12:00:00.000Z';

/** Stores a recipe that sets every field and has a cover photo and a step photo. */
async function createServicesWithRecipe() {
  const services = await createTestCoreServices();
  const addPhoto = (byte) =>
    services.photoStorage.addPhotoBytes(Uint8Array.of(byte), { width: 4, height: 3, crc32: 1, sha256: null });
  const [firstTag, secondTag] = services.tagStore.getState().tags;
  const recipe = await services.addRecipe({
    description: 'Mum’s "best"; 100% 🍅',
    source: "O'Brien",
    notes: 'Freezes.\nReheats.',
    prepMinutes: 0,
    cookMinutes: 30,
    yieldText: 'Serves 4-6',
    isFavourite: true,
    cardPattern: 'waves',
    lastCookedAt: '2027-01-03T18:00:00.000Z',
    tagIds: [secondTag.id, firstTag.id],
    coverPhotos: [await addPhoto(1)],
    ingredientSections: [
      buildIngredientSection(
        [buildIngredient({ quantity: 1 / 3, quantityMax: 0.5, unit: 'tsp', note: 'fine' })],
        'Soup',
      ),
      buildIngredientSection([buildIngredient({ name: 'basil' }), buildIngredient({ name: '00' })]),
    ],
    steps: [{ text: 'Chop.' }, { text: 'Simmer.', timerSeconds: 600, photos: [await addPhoto(2)] }],
  });

  async function countRows(tableName) {
    return (await services.database.runQueries(({ queryRows }) => queryRows(`SELECT 1 FROM ${tableName}`))).length;
  }
  const listPhotoFiles = async () => (await services.fileStorage.listFileNames('photos')).sort();
  return { ...services, ...services.recipeService, recipe, countRows, listPhotoFiles };
}

const getPhotoFileNames = (recipe) => listFileNames(listPhotos(recipe)).sort();

describe('saveRecipe', () => {
  const buildDraft = (recipeId) => ({ recipeId, form: { coverPhotos: [], stepSections: [] } });

  it('stores every field exactly, across a relaunch', async () => {
    const { recipe, saveRecipe, terminateProcess, device } = await createServicesWithRecipe();

    await saveRecipe(recipe);
    terminateProcess();

    const { recipeService } = await createTestCoreServices(device);
    expect(await recipeService.findRecipe(recipe.id)).toEqual({ ...recipe, updatedAt: NOW });
  });

  it('keeps the ids of rows that an edit reorders or moves to another section', async () => {
    const { recipe, saveRecipe, findRecipe } = await createServicesWithRecipe();
    const sections = {
      ingredientSections: [{ ...recipe.ingredientSections[1], ingredients: listIngredients(recipe).reverse() }],
      stepSections: [{ ...recipe.stepSections[0], steps: listSteps(recipe).reverse() }],
    };

    await saveRecipe({ ...recipe, ...sections });

    expect(await findRecipe(recipe.id)).toMatchObject(sections);
  });

  it('keeps the fields that the editor does not set', async () => {
    const { recipe, saveRecipe, findRecipe } = await createServicesWithRecipe();
    const { isFavourite, cardColor, cardPattern, createdAt, updatedAt, lastCookedAt, cookingLog, ...recipeInput } =
      recipe;

    await saveRecipe({ ...recipeInput, title: 'Broth' });

    expect(await findRecipe(recipe.id)).toEqual({
      ...recipe,
      title: 'Broth',
      updatedAt: NOW,
      revisionId: expect.not.stringContaining(recipe.revisionId),
      ancestorIds: [recipe.revisionId],
      earlierVersions: [expect.objectContaining({ savedAt: recipe.updatedAt })],
    });
  });

  it('varies the colour of new recipes until a card style is chosen', async () => {
    const { saveRecipe, findRecipe } = await createServicesWithRecipe();
    const colors = new Set();

    for (const title of ['Lemon potatoes', 'Chicken kebabs with tzatziki', 'Tagine']) {
      const { cardColor, cardPattern, ...newRecipe } = buildRecipe({ title });
      await saveRecipe(newRecipe);
      colors.add((await findRecipe(newRecipe.id))?.cardColor);
    }

    expect(colors.size).toBe(3);
  });

  it('gives a new recipe the last card style', async () => {
    const { recipe, saveRecipe, findRecipe, setCardStyle } = await createServicesWithRecipe();
    const cardStyle = { cardColor: '#6BA9DC', cardPattern: 'dots' };
    await setCardStyle(recipe.id, cardStyle);
    const { cardColor, cardPattern, ...newRecipe } = buildRecipe();

    await saveRecipe(newRecipe);

    expect(await findRecipe(recipe.id)).toEqual({ ...recipe, ...cardStyle });
    expect(await findRecipe(newRecipe.id)).toMatchObject(cardStyle);
  });

  it('creates one recipe for two overlapping calls', async () => {
    const { saveRecipe, countRows } = await createServicesWithRecipe();
    const newRecipe = buildRecipe({ steps: [{}] });

    await Promise.all([saveRecipe(newRecipe), saveRecipe(newRecipe)]);

    expect(await countRows('recipes')).toBe(2);
  });

  it('ignores repeated and unknown tag ids', async () => {
    const { recipe, saveRecipe, findRecipe } = await createServicesWithRecipe();

    await saveRecipe({ ...recipe, tagIds: ['deletedTag', ...recipe.tagIds, ...recipe.tagIds] });

    expect((await findRecipe(recipe.id)).tagIds).toEqual(recipe.tagIds);
  });

  it('deletes the draft', async () => {
    const { recipe, saveRecipe, draftRepository } = await createServicesWithRecipe();
    await draftRepository.saveDraft(buildDraft(recipe.id));

    await saveRecipe(recipe);

    expect(await draftRepository.listDrafts()).toEqual([]);
  });

  it('deletes the files of removed photos', async () => {
    const { recipe, saveRecipe, listPhotoFiles } = await createServicesWithRecipe();

    await saveRecipe({ ...recipe, stepSections: [] });

    expect(await listPhotoFiles()).toEqual(listFileNames(recipe.coverPhotos));
  });

  it('keeps the recipe, its draft and its files if the last insert fails', async () => {
    const { recipe, saveRecipe, findRecipe, draftRepository, listPhotoFiles, device } =
      await createServicesWithRecipe();
    await draftRepository.saveDraft(buildDraft(recipe.id));
    failSql(device.hooks, /INSERT INTO recipeTags/, new DiskFullError());

    await expect(saveRecipe({ ...recipe, title: 'Broth', stepSections: [] })).rejects.toThrow(DiskFullError);

    expect(await findRecipe(recipe.id)).toEqual(recipe);
    expect(await draftRepository.listDrafts()).toHaveLength(1);
    expect(await listPhotoFiles()).toEqual(getPhotoFileNames(recipe));
  });
});

describe('duplicateRecipe', () => {
  it('copies the content under new ids, without the favourite mark or lastCookedAt', async () => {
    const { recipe, duplicateRecipe, findRecipe } = await createServicesWithRecipe();
    const expectedCopy = cloneDeepWith(recipe, (value, key) => {
      if (['id', 'originId', 'revisionId', 'fileName'].includes(key)) return expect.not.stringContaining(value);
      return key === 'createdAt' || key === 'updatedAt' ? NOW : undefined;
    });

    const copy = await findRecipe(await duplicateRecipe(recipe, ' (copy)'));

    expect(copy).toEqual({ ...expectedCopy, title: 'Tomato Soup (copy)', isFavourite: false, lastCookedAt: null });
  });

  it('gives the copy photos that outlast the original', async () => {
    const { recipe, duplicateRecipe, deleteRecipes, findRecipe, photoStorage } = await createServicesWithRecipe();
    const copy = await findRecipe(await duplicateRecipe(recipe, ' (copy)'));

    await deleteRecipes([recipe.id]);

    const contents = await Promise.all(listFileNames(listPhotos(copy)).map(photoStorage.readPhoto));
    expect(contents).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
  });

  it('omits a photo whose file is missing', async () => {
    const { recipe, duplicateRecipe, findRecipe, fileStorage } = await createServicesWithRecipe();
    await fileStorage.deleteFile({ directory: 'photos', fileName: recipe.coverPhotos[0].fileName });

    expect(listPhotos(await findRecipe(await duplicateRecipe(recipe, ' (copy)')))).toHaveLength(1);
  });

  it.each([
    ['the commit', (hooks) => failSql(hooks, /COMMIT/, new DiskFullError())],
    [
      'the second file',
      (hooks) => jest.spyOn(hooks, 'beforeFileWrite').mockResolvedValueOnce().mockRejectedValue(new DiskFullError()),
    ],
  ])('leaves no row and no file if %s fails', async (_name, injectFailure) => {
    const { recipe, duplicateRecipe, countRows, listPhotoFiles, device } = await createServicesWithRecipe();
    injectFailure(device.hooks);

    await expect(duplicateRecipe(recipe, ' (copy)')).rejects.toThrow(DiskFullError);

    expect(await countRows('recipes')).toBe(1);
    expect(await listPhotoFiles()).toEqual(getPhotoFileNames(recipe));
  });
});

describe('deleteRecipes', () => {
  it('deletes all rows and files of the recipe', async () => {
    const { recipe, deleteRecipes, findRecipe, countRows, listPhotoFiles } = await createServicesWithRecipe();

    await deleteRecipes([recipe.id]);

    const rowCounts = await Promise.all(['sections', 'ingredients', 'steps', 'photos', 'recipeTags'].map(countRows));
    expect(rowCounts).toEqual([0, 0, 0, 0, 0]);
    expect(await findRecipe(recipe.id)).toBeNull();
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('keeps the files if the transaction fails', async () => {
    const { recipe, deleteRecipes, listPhotoFiles, device } = await createServicesWithRecipe();
    failSql(device.hooks, /COMMIT/);

    await expect(deleteRecipes([recipe.id])).rejects.toThrow('Injected SQL failure');

    expect(await listPhotoFiles()).toEqual(getPhotoFileNames(recipe));
  });
});
