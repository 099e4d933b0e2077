import * as fs from 'node:fs';
import * as path from 'node:path';

import { DiskFullError } from '@domain/errors/errors';
import { openDatabase } from '@infrastructure/sqlite/database';
import { createRecipeRepository } from '@infrastructure/sqlite/recipe-repository';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { createTestDevice } from '@test/support/test-device';

import { listPageNumbers, zeroPage } from './damage-database';
import { createNotebook, launchServices, launchWithZeroedPage } from './recovery-app';

it('reports nothing and checks no integrity at a healthy launch', async () => {
  const device = createTestDevice();
  (await launchServices(device)).terminateProcess();
  failSql(device.hooks, /integrity_check|quick_check|foreign_key_check/);

  expect((await launchServices(device)).getReport()).toBeNull();
});

describe('a recovery', () => {
  it('deletes its temporary files, and those of a killed recovery', async () => {
    const { device } = await createNotebook();
    zeroPage(device, 1);
    fs.writeFileSync(path.join(device.rootDirectory, 'hobnote-temporary-copy.db'), 'partial');

    (await launchServices(device)).terminateProcess();

    const fileNames = await device.databaseDirectory.listFileNames();
    expect(fileNames.filter((name) => name.startsWith('hobnote'))).toEqual(['hobnote-1.damaged.db', 'hobnote.db']);
  });

  it.each(['recipes', 'sqlite_schema'])('sets a file with a damaged page of %s aside unchanged', async (tableName) => {
    const { device, damagedBytes } = await launchWithZeroedPage(tableName, 1);

    expect(fs.readFileSync(path.join(device.rootDirectory, 'hobnote-1.damaged.db')).equals(damagedBytes)).toBe(true);
  });

  it('keeps the file of an earlier recovery', async () => {
    const { app, device } = await launchWithZeroedPage('recipes', 1);
    app.terminateProcess();
    zeroPage(device, 1);

    await launchServices(device);

    const fileNames = await device.databaseDirectory.listFileNames();
    expect(fileNames).toEqual(expect.arrayContaining(['hobnote-1.damaged.db', 'hobnote-2.damaged.db']));
  });

  it('numbers its file after the highest earlier one', async () => {
    const { device } = await createNotebook();
    zeroPage(device, 1);
    for (const number of [9, 10]) fs.writeFileSync(path.join(device.rootDirectory, `hobnote-${number}.damaged.db`), '');

    await launchServices(device);

    expect(await device.databaseDirectory.listFileNames()).toContain('hobnote-11.damaged.db');
  });

  it('leaves only the current database once the leftovers are deleted', async () => {
    const { app, device } = await launchWithZeroedPage('recipes', 1);
    for (const name of ['hobnote-1.damaged.db-wal', 'hobnote-2.pending.db']) {
      fs.writeFileSync(path.join(device.rootDirectory, name), '');
    }

    await app.leftoverFiles.deleteLeftovers(await app.leftoverFiles.findLeftovers());
    app.terminateProcess();

    const fileNames = await device.databaseDirectory.listFileNames();
    expect(fileNames.filter((name) => name.startsWith('hobnote'))).toEqual(['hobnote.db']);
  });

  it('completes the save that met the damage', async () => {
    const { device, recipes } = await createNotebook();
    zeroPage(device, listPageNumbers(device, 'recipesByQuickest')[0]);
    const app = await launchServices(device);
    expect(app.getReport()).toBeNull();

    await app.recipeService.saveRecipe({ ...recipes[0], title: 'Edited' });

    expect(await app.readRecipes([recipes[0]])).toMatchObject([{ title: 'Edited' }]);
    expect(app.getReport()).toMatchObject({ cause: 'damaged', lostRecipeCount: 0 });
  });

  it.each([/^BEGIN/, /INTO steps/, /^COMMIT/])('starts again after the disk was full at %s', async (pattern) => {
    const { device, recipes } = await createNotebook();
    zeroPage(device, listPageNumbers(device, 'recipesByNewest')[0]);
    failSql(device.hooks, pattern, new DiskFullError());
    await expect(launchServices(device)).rejects.toThrow(DiskFullError);
    resetHooks(device.hooks);

    const app = await launchServices(device);

    expect(await app.readRecipes(recipes)).toEqual(recipes);
  });

  it('starts again at the next operation if it fails while the app runs', async () => {
    const { device, recipes } = await createNotebook();
    zeroPage(device, listPageNumbers(device, 'sectionsByRecipe')[0]);
    const { findRecipe } = createRecipeRepository(await openDatabase(device));
    failSql(device.hooks, /^COMMIT/, new DiskFullError());
    await expect(findRecipe(recipes[0].id)).rejects.toThrow(DiskFullError);

    resetHooks(device.hooks);

    expect(await findRecipe(recipes[0].id)).toEqual(recipes[0]);
  });

  it('is reported at each launch until the report is dismissed', async () => {
    const { app, device } = await launchWithZeroedPage('recipes', 1);
    app.terminateProcess();

    const secondApp = await launchServices(device);
    expect(secondApp.getReport()).toEqual(app.getReport());
    await secondApp.recoveryStore.getState().dismissReport(secondApp.getReport());
    secondApp.terminateProcess();

    expect((await launchServices(device)).getReport()).toBeNull();
  });
});
