import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { IncomingItem } from '@domain/device/file-exchange';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildRecipeRecord,
  writeExternalFile,
} from '@test/builders/archive-builders';
import { flushPromises } from '@test/support/test-core-services';

import {
  addPhoto,
  createSeededApp,
  createTransferApp,
  getStatus,
  importFile,
  listTitles,
  readNotebook,
  relaunchApp,
  shareBackup,
  type TransferApp,
} from './transfer-app';

const HOUR_MS = 60 * 60 * 1000;

function buildSharedRecipe(title: string) {
  return buildHobnoteZip({ kind: 'recipe', recipes: [buildRecipeRecord({ title })] });
}

async function createFileItem(title = 'Stew') {
  return { kind: 'file', uri: writeExternalFile(await buildSharedRecipe(title)) } as const;
}

/** Starts the app with `launchItem`, on the device of `previousApp` if there is one. */
async function launchApp(launchItem: IncomingItem | null, previousApp?: TransferApp) {
  const app = await (previousApp ? relaunchApp(previousApp) : createTransferApp());
  const texts: string[] = [];
  app.device.incomingItems.launchItem = launchItem;
  const stopIncomingItems = app.startIncomingItems((text) => texts.push(text));
  await flushPromises();
  return { ...app, texts, stopIncomingItems };
}

async function deliverItem(app: TransferApp, item: IncomingItem) {
  app.device.incomingItems.deliverItem(item);
  await flushPromises();
}

describe('startIncomingItems', () => {
  it('imports the file that starts the app', async () => {
    const app = await launchApp(await createFileItem());

    expect([getStatus(app), await listTitles(app)]).toEqual(['done', ['Stew']]);
  });

  it('reports a launch item that cannot be read, and still delivers later items', async () => {
    const app = await createTransferApp();
    const error = new Error('Injected failure');
    jest.spyOn(app.device.incomingItems, 'consumeLaunchItem').mockImplementation(() => {
      throw error;
    });
    const onText = jest.fn();

    app.startIncomingItems(onText);
    await deliverItem(app, { kind: 'text', text: 'Stew' });

    expect([app.errorStore.getState().lastReport, onText.mock.calls]).toEqual([{ error }, [['Stew']]]);
  });

  it('delivers files and text while the app runs, until it is stopped', async () => {
    const app = await launchApp(null);

    await deliverItem(app, await createFileItem());
    await deliverItem(app, { kind: 'text', text: 'First' });
    app.stopIncomingItems();
    await deliverItem(app, { kind: 'text', text: 'Second' });

    expect([await listTitles(app), app.texts]).toEqual([['Stew'], ['First']]);
  });

  it('delivers the launch item once if it is stopped and started again', async () => {
    const app = await createTransferApp();
    app.device.incomingItems.launchItem = await createFileItem();

    app.startIncomingItems(() => {})();
    app.startIncomingItems(() => {});
    await flushPromises();
    await app.closeImport();

    expect([getStatus(app), await listTitles(app)]).toEqual(['idle', ['Stew']]);
  });

  it('imports a new launch item when the app is mounted again in the same process', async () => {
    const app = await launchApp(null);
    app.stopIncomingItems();
    app.device.incomingItems.launchItem = await createFileItem();

    app.startIncomingItems(() => {});
    await flushPromises();

    expect(await listTitles(app)).toEqual(['Stew']);
  });

  it('imports the launch file again when it is opened in the running app', async () => {
    const item = await createFileItem();
    const app = await launchApp(item);
    await app.closeImport();

    await deliverItem(app, item);

    expect(await listTitles(app)).toEqual(['Stew', 'Stew (imported)']);
  });

  it('imports a file that starts the app twice in a row both times', async () => {
    const item = await createFileItem();

    const app = await launchApp(item, await launchApp(item));

    expect(await listTitles(app)).toEqual(['Stew', 'Stew (imported)']);
  });

  it('shows the error of an unreadable launch file each time', async () => {
    const item = { kind: 'file', uri: writeExternalFile('') } as const;

    expect(getStatus(await launchApp(item, await launchApp(item)))).toBe('failed');
  });

  it('delivers text that starts the app twice in a row both times', async () => {
    const firstApp = await launchApp({ kind: 'text', text: 'Stew' });
    const secondApp = await launchApp({ kind: 'text', text: 'Stew' }, firstApp);

    expect([firstApp.texts, secondApp.texts]).toEqual([['Stew'], ['Stew']]);
  });
});

describe('reconcileFiles', () => {
  it("deletes an earlier launch's orphaned photos and import files", async () => {
    const firstApp = await createSeededApp('Leek');
    await addPhoto(firstApp, buildPhotoBytes('orphan'));
    await firstApp.openFile(await shareBackup(firstApp));
    const app = await relaunchApp(firstApp);
    expect(await app.fileStorage.listFileNames('imports')).toHaveLength(1);

    await app.reconcileFiles();

    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(3);
    expect(await app.fileStorage.listFileNames('imports')).toEqual([]);
  });

  it('deletes only the exports that are older than a day', async () => {
    const app = await createTransferApp();
    for (const ageHours of [23, 25]) {
      const file = { directory: 'exports', fileName: `${ageHours}.zip` } as const;
      const modificationSeconds = (app.clock.getNow() - ageHours * HOUR_MS) / 1000;
      await app.fileStorage.writeFile(file, new Uint8Array(1));
      fs.utimesSync(fileURLToPath(app.fileStorage.getFileUri(file)), modificationSeconds, modificationSeconds);
    }

    await app.reconcileFiles();

    expect(await app.fileStorage.listFileNames('exports')).toEqual(['23.zip']);
  });

  it('deletes nothing that a running import needs', async () => {
    const source = await createSeededApp('Leek');
    const app = await createTransferApp();
    const importFileCounts: number[] = [];
    app.device.hooks.beforeFileWrite = async () => {
      await app.reconcileFiles();
      importFileCounts.push((await app.fileStorage.listFileNames('imports')).length);
    };

    await importFile(app, await shareBackup(source), 'replace');

    expect(importFileCounts).toEqual([0, 1, 1, 1]);
    expect(await readNotebook(app)).toEqual(await readNotebook(source));
  });
});
