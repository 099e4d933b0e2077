import { gzipSync } from 'node:zlib';

import { countRecipeRows } from '@domain/backup/row-counts';
import { UnreadableFileError } from '@domain/errors/errors';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { buildZip, readExternalFile, writeExternalFile, type ZipFiles } from '@test/builders/archive-builders';
import { buildMelaFile } from '@test/builders/foreign-file-builders';
import { createImageFile } from '@test/builders/image-builders';

import {
  confirmAllRecipes,
  createTransferApp,
  getPhase,
  importFile,
  listTitles,
  readNotebook,
  shareBackup,
} from './transfer-app';

function buildMelaRecipe(title: string, fields: object = {}) {
  return buildMelaFile({ id: title, title, ingredients: '2 eggs', instructions: 'Whisk the eggs.', ...fields });
}

async function encodeImage(size?: { width: number; height: number }) {
  return readExternalFile(await createImageFile(size)).toString('base64');
}

async function writeLibrary(files: ZipFiles) {
  return writeExternalFile(await buildZip(files, 'DEFLATE'));
}

it('imports the content, tags, favourite mark and resized photo', async () => {
  const app = await createTransferApp();
  const images = [await encodeImage({ width: 4096, height: 64 })];
  const recipe = buildMelaRecipe('Omelette', { categories: ['Breakfast', 'Eggs'], favorite: true, images });

  const result = await importFile(app, await writeLibrary({ 'a.melarecipe': recipe }), 'merge');

  expect(result).toMatchObject({ kind: 'foreign', skippedRecipes: [], lostPhotos: [] });
  expect((await readNotebook(app)).recipes).toMatchObject([
    {
      title: 'Omelette',
      isFavourite: true,
      tagNames: ['breakfast', 'Eggs'],
      coverPhotos: [{ width: 2048, height: 32 }],
      ingredientSections: [{ ingredients: [{ quantity: 2, name: 'eggs' }] }],
      stepSections: [{ steps: [{ text: 'Whisk the eggs.' }] }],
    },
  ]);
});

it('gives consecutive recipes different card colours', async () => {
  const app = await createTransferApp();
  const files = { 'a.melarecipe': buildMelaRecipe('Omelette'), 'b.melarecipe': buildMelaRecipe('Quiche') };

  await importFile(app, await writeLibrary(files), 'merge');

  expect((await readNotebook(app)).recipes).toMatchObject([{ cardColor: '#9A6BBF' }, { cardColor: '#DE6C98' }]);
});

it('leaves no temporary file but the copy from which photos can be repaired', async () => {
  const app = await createTransferApp();
  const recipe = buildMelaRecipe('Omelette', { images: [await encodeImage()] });

  await importFile(app, await writeLibrary({ 'a.melarecipe': recipe }), 'merge');

  expect(await app.fileStorage.listFileNames('imports')).toHaveLength(1);
});

it('reports a damaged recipe and imports the others', async () => {
  const app = await createTransferApp();
  const uri = await writeLibrary({
    'Broken.melarecipe': '{"title": "Bro',
    'Custard.melarecipe': buildMelaRecipe('Custard'),
  });

  const result = await importFile(app, uri, 'merge');

  expect(result.skippedRecipes).toEqual([{ title: 'Broken', reason: 'unreadable' }]);
  expect(await listTitles(app)).toEqual(['Custard']);
});

it('reports an undecodable image and imports the others', async () => {
  const app = await createTransferApp();
  const image = await encodeImage();
  const uri = await writeLibrary({
    'Omelette.melarecipe': buildMelaRecipe('Omelette', { images: [image.slice(0, 40), image] }),
  });

  const result = await importFile(app, uri, 'merge');

  expect(result.lostPhotos).toEqual([{ recipeTitle: 'Omelette', photoCount: 1 }]);
  expect(await app.fileStorage.listFileNames('photos')).toHaveLength(1);
});

it('marks the recipes of a file that is imported again as unchanged', async () => {
  const app = await createTransferApp();
  const uri = await writeLibrary({
    'a.melarecipe': buildMelaRecipe('Omelette', { images: [await encodeImage()] }),
    'b.melarecipe': buildMelaRecipe('Custard'),
  });
  await app.openFile(uri);
  await app.confirmImport({ mode: 'merge', recipeIndexes: [0] });
  await app.closeImport();

  await app.openFile(uri);

  expect(getPhase(app, 'preview').preview.recipes).toMatchObject([{ status: 'unchanged' }, { status: 'new' }]);
});

it('previews a document that is not a ZIP', async () => {
  const app = await createTransferApp();
  const recipe = { uid: '1', name: 'Toast', ingredients: '1 slice bread', directions: 'Toast it.' };

  await app.openFile(writeExternalFile(gzipSync(JSON.stringify(recipe))));
  await confirmAllRecipes(app, 'merge');

  expect(await listTitles(app)).toEqual(['Toast']);
});

it('refuses a file in which every recipe is skipped', async () => {
  const app = await createTransferApp();

  await app.openFile(
    await writeLibrary({ 'a.melarecipe': buildMelaRecipe('', { ingredients: '', instructions: '' }) }),
  );

  expect(getPhase(app, 'failed').error).toBeInstanceOf(UnreadableFileError);
});

it('stores a recipe with too many images and a distant date so that its backup restores', async () => {
  const app = await createTransferApp();
  const images = Array(RECIPE_LIMITS.photoCount + 2).fill(await encodeImage());
  const uri = writeExternalFile(buildMelaRecipe('Omelette', { images, date: 8e11 }));
  expect((await importFile(app, uri, 'merge')).lostPhotos).toEqual([{ recipeTitle: 'Omelette', photoCount: 2 }]);

  const target = await createTransferApp();
  await importFile(target, await shareBackup(app), 'replace');

  expect(await readNotebook(target)).toEqual(await readNotebook(app));
});

it("counts each recipe's ingredients and steps in the preview", async () => {
  const app = await createTransferApp();

  await app.openFile(
    writeExternalFile('Title,Ingredients,Steps\nOmelette,2 eggs; salt,Fry the eggs.\nSalad,1 lettuce,'),
  );

  expect(getPhase(app, 'preview').preview.recipes.map(({ remoteRecipe }) => countRecipeRows(remoteRecipe))).toEqual([
    { ingredientCount: 2, stepCount: 1 },
    { ingredientCount: 1, stepCount: 0 },
  ]);
});
