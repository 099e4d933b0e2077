import { spawnSync } from 'node:child_process';
import * as path from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildPhotoRecord,
  buildRecipeRecord,
  flipByte,
  writeExternalFile,
} from '@test/builders/archive-builders';

const PHOTO_BYTES = buildPhotoBytes('cover');

function buildBackup() {
  const recipe = buildRecipeRecord({ tags: ['Soup'], coverPhotos: [buildPhotoRecord('cover.jpg')] });
  return buildHobnoteZip({ recipes: [recipe] }, { 'photos/cover.jpg': PHOTO_BYTES });
}

function inspectFile(bytes: Uint8Array) {
  const scriptPath = path.join(__dirname, '../../scripts/inspect-file.ts');
  const filePath = fileURLToPath(writeExternalFile(bytes));
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, filePath], { encoding: 'utf8' });
}

it('prints the recipes that the app would import', async () => {
  const { status, stdout } = inspectFile(await buildBackup());

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    recipes: [{ title: 'Tomato Soup', tags: ['Soup'], coverPhotos: [{ width: 40, height: 30 }], sections: [] }],
    skippedRecipes: [],
  });
});

it('prints null for the unset fields of a row', async () => {
  const sections = [{ kind: 'ingredient', ingredients: [{ name: 'salt' }] }];

  const { stdout } = inspectFile(await buildHobnoteZip({ recipes: [buildRecipeRecord({ sections })] }));

  expect(JSON.parse(stdout).recipes[0].sections[0].ingredients).toEqual([
    { quantity: null, quantityMax: null, unit: null, name: 'salt', note: null },
  ]);
});

it("prints the user's message and exits with 1 for a damaged photo", async () => {
  const zip = await buildBackup();

  const { status, stdout, stderr } = inspectFile(flipByte(zip, zip.indexOf(PHOTO_BYTES)));

  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toContain("Couldn't read this file.");
});
