import * as fs from 'node:fs';
import * as path from 'node:path';
import { crc32 as computeCrc32 } from 'node:zlib';

import omit from 'lodash/omit';

import type { ImportPhase } from '@application/import/import-store';
import { createTransferServices } from '@bootstrap/create-transfer-services';
import type { ImportMode } from '@domain/backup/import-preview';
import type { Photo } from '@domain/photos/photo';
import type { PlannedMeal } from '@domain/planning/planned-meal';
import { convertVersion1Item, type Version1Item } from '@domain/shopping/entries/convert-version-1-item';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import { createNotebookRepository } from '@infrastructure/sqlite/transfer/notebook-repository';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import { buildMeal } from '@test/builders/meal-builders';
import { generateId } from '@test/builders/recipe-builders';
import { registerCleanup } from '@test/support/cleanups';
import { readStoredRecipes } from '@test/support/stored-recipes';
import { createTestCoreServices, flushPromises } from '@test/support/test-core-services';
import type { TestDevice } from '@test/support/test-device';

/** Launches the core and transfer services on `device`. */
export async function createTransferApp(device?: TestDevice) {
  const core = await createTestCoreServices(device);
  const transfer = createTransferServices(core);
  const { openFile, pickFile, confirmImport, closeImport } = transfer.importStore.getState();
  const { exportBackup, exportRecipes, cancelExport } = transfer.exportStore.getState();
  // The SQL calls of a terminated process never settle.
  registerCleanup(() => Promise.race([closeImport(), flushPromises()]));
  return {
    ...core,
    ...transfer,
    openFile,
    pickFile,
    confirmImport,
    closeImport,
    exportBackup,
    exportRecipes,
    cancelExport,
  };
}

export type TransferApp = Awaited<ReturnType<typeof createTransferApp>>;

export function relaunchApp(app: TransferApp): Promise<TransferApp> {
  app.terminateProcess();
  return createTransferApp(app.device);
}

export function getStatus(app: TransferApp): ImportPhase['status'] {
  return app.importStore.getState().phase.status;
}

/** Returns the import's phase, and throws if it has another status. */
export function getPhase<Status extends ImportPhase['status']>(app: TransferApp, expectedStatus: Status) {
  const { phase } = app.importStore.getState();
  if (phase.status === expectedStatus) return phase as Extract<ImportPhase, { status: Status }>;
  throw phase.status === 'failed'
    ? phase.error
    : new Error(`status is "${phase.status}", expected "${expectedStatus}"`);
}

export async function addPhoto(app: TransferApp, bytes: Uint8Array, size = { width: 40, height: 30 }): Promise<Photo> {
  return app.photoStorage.addPhotoBytes(bytes, {
    ...size,
    crc32: computeCrc32(bytes),
    sha256: await app.computeSha256(bytes),
  });
}

export async function addTags(app: TransferApp, names: readonly string[]): Promise<string[]> {
  return (await app.tagStore.getState().findOrCreateTags(names)).map(({ id }) => id);
}

export function addShoppingItem(app: TransferApp, fields: Partial<Version1Item> & { name: string }): Promise<void> {
  const item = convertVersion1Item({
    quantity: null,
    unit: null,
    note: null,
    checked: false,
    addedAt: '2027-01-03T09:00:00.000Z',
    checkedAt: null,
    sourceRecipeIds: [],
    ...fields,
  });
  return createShoppingRepository(app.database).saveChanges({
    savedItems: [{ ...item, id: generateId() }],
    deletedItemIds: [],
  });
}

export function addMeal(app: TransferApp, fields: Partial<PlannedMeal>): Promise<void> {
  return createPlanRepository(app.database).saveMeals([buildMeal(fields)]);
}

/** Creates a notebook of two recipes, three photos, two custom tags and a shopping item, all named after `food`. */
export async function createSeededApp(food: string, hiddenTagNames: string[] = []) {
  const app = await createTransferApp();
  const soup = await app.addRecipe({
    title: `${food} soup`,
    isFavourite: true,
    lastCookedAt: '2027-01-05T19:00:00.000Z',
    cookingLog: [{ id: 'entry-1', cookedAt: '2027-01-05T19:00:00.000Z', note: 'More salt.', isDeleted: false }],
    tagIds: await addTags(app, ['dinner', food]),
    coverPhotos: [await addPhoto(app, buildPhotoBytes(`${food} cover`))],
    ingredients: [{ quantity: 1 / 3, unit: 'kg', name: food }],
    steps: [{ text: 'Simmer.', timerSeconds: 600, photos: [await addPhoto(app, buildPhotoBytes(`${food} step`))] }],
  });
  const pie = await app.addRecipe({
    title: `${food} pie`,
    coverPhotos: [await addPhoto(app, buildPhotoBytes(`${food} pie`))],
  });
  await addTags(app, [`Unused ${food}`]);
  await addShoppingItem(app, { name: food, quantity: 2, sourceRecipeIds: [pie.id, soup.id] });
  await app.settingsStore.getState().updateSettings({ hiddenTagNames });
  // A change of the settings reloads the backup reminder.
  await flushPromises();
  return { ...app, soup, pie };
}

/** Returns the URI of the receiver's copy. */
export async function shareBackup(app: TransferApp): Promise<string> {
  await app.exportBackup('share');
  return app.device.sharing.sharedFileUris.at(-1)!;
}

/** Returns the URI of the receiver's copy. */
export async function shareRecipe(app: TransferApp, recipeId: string): Promise<string> {
  await app.exportRecipes([recipeId]);
  return app.device.sharing.sharedFileUris.at(-1)!;
}

export function confirmAllRecipes(app: TransferApp, mode: ImportMode): Promise<void> {
  return app.confirmImport({ mode, recipeIndexes: [...getPhase(app, 'preview').preview.recipes.keys()] });
}

/** Takes the file at `uri` through its preview to its result, and closes the import. */
export async function importFile(app: TransferApp, uri: string, mode: ImportMode) {
  await app.openFile(uri);
  await confirmAllRecipes(app, mode);
  const { result } = getPhase(app, 'done');
  await app.closeImport();
  return result;
}

/** Returns what a backup must preserve. Ids are replaced by what they refer to, and file names by the files' bytes. */
export async function readNotebook(app: TransferApp) {
  const recipes = await readStoredRecipes(app.database);
  const { tags, shoppingItems, plannedMeals } = await createNotebookRepository(app.database).readSnapshot(
    async () => {},
  );
  const readPhoto = ({ fileName, width, height, byteCount, crc32 }: Photo) => {
    const bytes = fs.readFileSync(path.join(app.device.rootDirectory, 'photos', fileName));
    return { width, height, byteCount, crc32, content: bytes.toString('hex') };
  };

  return {
    recipes: recipes.map((recipe) => ({
      ...omit(recipe, 'id', 'tagIds'),
      tagNames: recipe.tagIds.map((tagId) => tags.find(({ id }) => id === tagId)?.name),
      coverPhotos: recipe.coverPhotos.map(readPhoto),
      ingredientSections: recipe.ingredientSections.map(({ title, ingredients }) => ({
        title,
        ingredients: ingredients.map((ingredient) => omit(ingredient, 'id')),
      })),
      stepSections: recipe.stepSections.map(({ title, steps }) => ({
        title,
        steps: steps.map((step) => ({ ...omit(step, 'id'), photos: step.photos.map(readPhoto) })),
      })),
    })),
    tags: tags.map((tag) => omit(tag, 'id')),
    plannedMeals: plannedMeals.map(({ recipeId, ...fields }) => ({
      ...fields,
      recipeIndex: recipes.findIndex(({ id }) => id === recipeId),
    })),
    hiddenTagNames: app.settingsStore.getState().settings.hiddenTagNames,
    shoppingItems: shoppingItems.map((item) => ({
      ...omit(item, 'id'),
      contributions: item.contributions.map(({ recipeId, ...fields }) => ({
        ...fields,
        recipeIndex: recipes.findIndex(({ id }) => id === recipeId),
      })),
    })),
  };
}

export async function listTitles(app: TransferApp): Promise<string[]> {
  return (await readNotebook(app)).recipes.map(({ title }) => title);
}

/** Returns every database row, file and setting exactly as it is stored. */
export async function dumpStorage(app: TransferApp) {
  const rowsByTable = await app.database.runQueries(async (connection) => {
    const tables = await connection.queryRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Promise.all(tables.map(async ({ name }) => [name, await connection.queryRows(`SELECT * FROM ${name}`)]));
  });
  const files = ['photos', 'imports', 'exports', 'cache'].flatMap((directoryName) => {
    const directory = path.join(app.device.rootDirectory, directoryName);
    return fs
      .readdirSync(directory)
      .map((name) => [directoryName, name, fs.readFileSync(path.join(directory, name), 'hex')]);
  });
  return { rowsByTable, files, settings: app.settingsStore.getState().settings };
}
