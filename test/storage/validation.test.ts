import * as fc from 'fast-check';
import range from 'lodash/range';
import set from 'lodash/set';

import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import { buildRecipe, type RecipeFields } from '@test/builders/recipe-builders';
import { createFixtureDevice } from '@test/frozen-formats/fixture-files';
import { runCleanups } from '@test/support/cleanups';
import {
  addMeal,
  addPhoto,
  addShoppingItem,
  addTags,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from '@test/transfer/transfer-app';

const BOUNDARIES = Object.values(RECIPE_LIMITS)
  .flatMap((limit) => (typeof limit === 'number' ? limit : [limit.min, limit.max]))
  .flatMap((limit) => [limit - 1, limit, limit + 1]);
const NUMBER = fc.constantFrom(...BOUNDARIES, 2.5, 1e-9, NaN, Infinity);
const TEXT = fc.oneof(
  fc.constantFrom('', ' ', '\u0001', '#12abEF', 'red', 'dots', '2027-01-02', '2027-01-02T10:00:00.000Z'),
  fc.constantFrom('2027-13-02T10:00:00.000Z', '+012027-01-02T10:00:00.000Z', '9999-12-31T23:00:00.000-05:00'),
  fc.constantFrom(...BOUNDARIES.filter((length) => length > 0)).map((length) => 'é'.repeat(length)),
);

const INGREDIENT = 'ingredientSections.0.ingredients.0';
const STEP = 'stepSections.0.steps.0';

/** For each kind of write: its number fields, its text fields, and a function that writes one value. */
const WRITERS = {
  recipe: {
    numberPaths: [
      'servings',
      'prepMinutes',
      'cookMinutes',
      'waitingMinutes',
      'rating',
      'changeCounts.rating',
      'coverPhotos.0.width',
      `${INGREDIENT}.quantity`,
      `${INGREDIENT}.quantityMax`,
      `${STEP}.timerSeconds`,
    ],
    textPaths: [
      ...['title', 'description', 'source', 'notes', 'yieldText', 'stepSections.0.title', `${STEP}.text`],
      ...['cardColor', 'cardPattern', 'createdAt', 'updatedAt', 'lastCookedAt', 'originId', 'revisionId'],
      ...[`${INGREDIENT}.unit`, `${INGREDIENT}.name`, `${INGREDIENT}.note`],
      ...['cookingLog.0.id', 'cookingLog.0.cookedAt', 'cookingLog.0.note'],
    ],
    async writeValue(app: TransferApp, path: string, value: unknown) {
      const cookingLog = [{ id: 'entry', cookedAt: '2027-01-02T18:00:00.000Z', note: null, isDeleted: false }];
      const coverPhotos = [await addPhoto(app, buildPhotoBytes('cover'))];
      const recipe = buildRecipe({ coverPhotos, cookingLog, ingredients: [{ quantity: 20 }], steps: [{}] });
      await app.recipeRepository.saveRecipe(set(recipe, path, value));
    },
  },
  patch: {
    numberPaths: [],
    textPaths: ['cardColor', 'cardPattern'],
    writeValue: async (app: TransferApp, path: string, value: unknown) =>
      app.recipeRepository.patchRecipes([(await app.addRecipe()).id], { [path]: value }),
  },
  meal: {
    numberPaths: ['position', 'servings', 'scaleFactor'],
    textPaths: ['id', 'date', 'title', 'recipeId'],
    writeValue: (app: TransferApp, path: string, value: unknown) => addMeal(app, { [path]: value }),
  },
  tag: {
    numberPaths: [],
    textPaths: ['name'],
    writeValue: (app: TransferApp, _path: string, value: unknown) => addTags(app, [String(value)]),
  },
  shoppingItem: {
    numberPaths: ['quantity'],
    textPaths: ['name', 'unit', 'note', 'addedAt', 'checkedAt'],
    writeValue: (app: TransferApp, path: string, value: unknown) =>
      addShoppingItem(app, { name: 'leek', [path]: value }),
  },
};

const WRITE = fc.oneof(
  ...Object.entries(WRITERS).flatMap(([kind, { numberPaths, textPaths }]) => [
    ...numberPaths.map((path) => NUMBER.map((value) => ({ kind, path, value }))),
    ...textPaths.map((path) => TEXT.map((value) => ({ kind, path, value }))),
  ]),
);

function ignoreValidationError(error: unknown): void {
  if (!(error instanceof LimitExceededError || error instanceof InvalidRecordError)) throw error;
}

async function restoreBackup(source: TransferApp) {
  const target = await createTransferApp();
  await importFile(target, await shareBackup(source), 'replace');
  return readNotebook(target);
}

it('backs up and restores every record that can be saved', async () => {
  // No write is repeated, because an `originId` is unique within a notebook.
  const writeLists = fc.uniqueArray(WRITE, { maxLength: 100, size: 'max', selector: (write) => JSON.stringify(write) });
  const property = fc.asyncProperty(writeLists, async (writes) => {
    const app = await createTransferApp();
    for (const { kind, path, value } of writes)
      await WRITERS[kind].writeValue(app, path, value).catch(ignoreValidationError);

    expect(await restoreBackup(app)).toEqual(await readNotebook(app));
    await runCleanups();
  });

  await fc.assert(property, { seed: 20270108, numRuns: 15 });
}, 120_000);

it.each<[string, RecipeFields, unknown]>([
  ['100 servings', { servings: 100 }, LimitExceededError],
  ['501 steps', { steps: range(501).map(() => ({})) }, LimitExceededError],
  ['501 ingredients', { ingredients: range(501).map(() => ({})) }, LimitExceededError],
  ['a blank title', { title: ' \0' }, InvalidRecordError],
  ['a range without a start', { ingredients: [{ quantityMax: 2 }] }, InvalidRecordError],
])('refuses to save %s, and keeps the stored recipe', async (_description, fields, expectedError) => {
  const app = await createTransferApp();
  const recipe = await app.addRecipe();

  await expect(app.recipeService.saveRecipe(buildRecipe({ ...fields, id: recipe.id }))).rejects.toThrow(expectedError);

  expect(await app.recipeService.findRecipe(recipe.id)).toEqual(recipe);
});

describe('a database of schema 1 with a value past a limit', () => {
  it.each([
    ['UPDATE recipes SET servings = 100', 'servings: 100'],
    ['UPDATE recipes SET cookMinutes = 2880', 'cookMinutes: 2880'],
    [`UPDATE recipes SET title = '${'🍅'.repeat(61)}'`, '🍅'.repeat(61)],
    ['UPDATE steps SET timerSeconds = 2', 'timerSeconds: 2'],
    ['UPDATE ingredients SET quantity = 0, quantityMax = 7', 'quantityMax: 7'],
    [`UPDATE ingredients SET unit = '${'g'.repeat(41)}'`, 'g'.repeat(41)],
  ])('is backed up and restored with the value in its notes (%#)', async (script, expectedNote) => {
    const app = await createTransferApp(await createFixtureDevice(1, script));

    expect((await restoreBackup(app)).recipes[0].notes).toContain(expectedNote);
  });
});

it('backs up and restores a photo that Undo has returned to a full cover', async () => {
  const app = await createTransferApp();
  const photos = range(RECIPE_LIMITS.photoCount + 1).map((index) => addPhoto(app, buildPhotoBytes(`cover ${index}`)));
  await app.addRecipe({ coverPhotos: await Promise.all(photos) });

  expect((await restoreBackup(app)).recipes[0].coverPhotos).toHaveLength(photos.length);
});
