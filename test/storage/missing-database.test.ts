import * as fs from 'node:fs';

import { failSql, resetHooks } from '@test/support/storage-hooks';

import { countPhotoFiles, createNotebook, launchServices, RECIPE_COUNT } from './recovery-app';

describe.each<[string, (databasePath: string) => void]>([
  ['removed', (databasePath) => fs.rmSync(databasePath)],
  ['emptied', (databasePath) => fs.truncateSync(databasePath)],
])('a database that was %s', (_state, destroyDatabase) => {
  async function createDevice() {
    const { device } = await createNotebook();
    destroyDatabase(device.databasePath);
    return device;
  }

  it('costs no photo at this launch or a later one', async () => {
    const device = await createDevice();
    const app = await launchServices(device);
    await app.recoveryStore.getState().dismissReport(app.getReport());
    app.terminateProcess();

    await launchServices(device);

    expect(await countPhotoFiles(device)).toBe(RECIPE_COUNT);
  });

  it('costs no photo if the first launch fails while it creates the database', async () => {
    const device = await createDevice();
    failSql(device.hooks, /INTO inheritedPhotoFiles/);
    await expect(launchServices(device)).rejects.toThrow('Injected');
    resetHooks(device.hooks);

    await launchServices(device);

    expect(await countPhotoFiles(device)).toBe(RECIPE_COUNT);
  });

  it('is reported', async () => {
    expect((await launchServices(await createDevice())).getReport()).toEqual({ cause: 'missing' });
  });

  it('does not protect an orphan that is newer than the new database', async () => {
    const device = await createDevice();
    (await launchServices(device)).terminateProcess();
    await device.fileStorage.writeFile({ directory: 'photos', fileName: 'orphan.jpg' }, Uint8Array.of(1));

    await launchServices(device);

    expect(await device.fileStorage.listFileNames('photos')).not.toContain('orphan.jpg');
  });
});
