import * as fs from 'node:fs';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { IncomingItem } from '@domain/device/file-exchange';
import { DiskFullError } from '@domain/errors/errors';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildRecipeRecord,
  writeExternalFile,
} from '@test/builders/archive-builders';
import { createTemporaryDirectory } from '@test/node/temporary-directory';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { flushPromises } from '@test/support/test-core-services';

import {
  addPhoto,
  createFilledApp,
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
  const shownStatuses = new Set();
  app.importStore.subscribe(({ phase }) => phase.status !== 'idle' && shownStatuses.add(phase.status));
  app.device.incomingItems.launchItem = launchItem;
  const stopIncomingItems = app.startIncomingItems((text) => texts.push(text));
  await flushPromises();
  return { ...app, texts, shownStatuses, stopIncomingItems };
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

  it.each(['readable', 'expired'])('shows and imports nothing when a %s launch file is redelivered', async (grant) => {
    const item = await createFileItem();
    const firstApp = await launchApp(item);
    if (grant === 'expired') fs.rmSync(fileURLToPath(item.uri));

    const app = await launchApp(item, await launchApp(item, firstApp));

    expect([...app.shownStatuses]).toEqual([]);
    expect(app.errorStore.getState().lastReport).toBeNull();
    expect(await listTitles(app)).toEqual(['Stew']);
    expect(await app.fileStorage.listFileNames('imports')).toEqual([]);
  });

  it.each([
    ['unreadable', () => writeExternalFile('')],
    ['inaccessible', () => `${writeExternalFile('')}-missing`],
  ])('shows the error of an %s launch file only once', async (_problem, createUri) => {
    const item = { kind: 'file', uri: createUri() } as const;

    const firstApp = await launchApp(item);
    const secondApp = await launchApp(item, firstApp);

    expect([getStatus(firstApp), ...secondApp.shownStatuses]).toEqual(['failed']);
  });

  it('opens a launch file again after its preview was cancelled', async () => {
    const item = { kind: 'file', uri: writeExternalFile(await buildHobnoteZip()) } as const;
    const firstApp = await launchApp(item);
    await firstApp.closeImport();

    expect(getStatus(await launchApp(item, firstApp))).toBe('preview');
  });

  it('shows no error when a launch file that was only previewed has expired', async () => {
    const item = { kind: 'file', uri: writeExternalFile(await buildHobnoteZip()) } as const;
    const firstApp = await launchApp(item);
    fs.rmSync(fileURLToPath(item.uri));

    expect([...(await launchApp(item, firstApp)).shownStatuses]).toEqual([]);
  });

  it('ignores a redelivered backup after it was restored', async () => {
    const item = { kind: 'file', uri: writeExternalFile(await buildHobnoteZip()) } as const;
    const firstApp = await launchApp(item);
    await firstApp.confirmImport({ mode: 'replace', recipeIndexes: [] });

    expect([...(await launchApp(item, firstApp)).shownStatuses]).toEqual([]);
  });

  it('imports a launch file whose first import failed on a full disk', async () => {
    const item = await createFileItem();
    const installedApp = await createTransferApp();
    failSql(installedApp.device.hooks, /INSERT INTO recipes/, new DiskFullError());
    const failedApp = await launchApp(item, installedApp);
    expect(getStatus(failedApp)).toBe('failed');
    resetHooks(failedApp.device.hooks);

    expect(await listTitles(await launchApp(item, failedApp))).toEqual(['Stew']);
  });

  it('reads a launch file of a newer version again, because the app may have been updated', async () => {
    const item = { kind: 'file', uri: writeExternalFile(await buildHobnoteZip({ formatVersion: 2 })) } as const;

    expect(getStatus(await launchApp(item, await launchApp(item)))).toBe('failed');
  });

  it('imports a new launch item when the app is mounted again in the same process', async () => {
    const app = await launchApp(null);
    app.stopIncomingItems();
    app.device.incomingItems.launchItem = await createFileItem();

    app.startIncomingItems(() => {});
    await flushPromises();

    expect(await listTitles(app)).toEqual(['Stew']);
  });

  it('remembers the launch file when a second start finds it consumed', async () => {
    const item = await createFileItem();
    const firstApp = await launchApp(item);
    firstApp.device.incomingItems.launchItem = null;
    firstApp.startIncomingItems(() => {});
    await flushPromises();

    expect(await listTitles(await launchApp(item, firstApp))).toEqual(['Stew']);
  });

  it("ignores the task's first file after another file has started the app", async () => {
    const [firstItem, secondItem] = [await createFileItem('Stew'), await createFileItem('Flan')];

    const app = await launchApp(firstItem, await launchApp(secondItem, await launchApp(firstItem)));

    expect(await listTitles(app)).toEqual(['Stew', 'Flan']);
  });

  it('imports a different file that starts the app from the same URI', async () => {
    const item = await createFileItem('Stew');
    const firstApp = await launchApp(item);
    fs.writeFileSync(fileURLToPath(item.uri), await buildSharedRecipe('Flan'));

    expect(await listTitles(await launchApp(item, firstApp))).toEqual(['Stew', 'Flan']);
  });

  it('imports the launch file again when it is opened in the running app', async () => {
    const item = await createFileItem();
    const app = await launchApp(item);
    await app.closeImport();

    await deliverItem(app, item);

    expect(await listTitles(app)).toEqual(['Stew', 'Stew (imported)']);
  });

  it('imports the launch file again after a launch without it', async () => {
    const item = await createFileItem();

    const app = await launchApp(item, await launchApp(null, await launchApp(item)));

    expect(await listTitles(app)).toEqual(['Stew', 'Stew (imported)']);
  });

  it('imports each new copy in the iOS Inbox', async () => {
    const filePath = path.join(createTemporaryDirectory(), 'Inbox', 'Stew.zip');
    fs.mkdirSync(path.dirname(filePath));
    fs.writeFileSync(filePath, await buildSharedRecipe('Stew'));
    const item = { kind: 'file', uri: pathToFileURL(filePath).href } as const;

    const app = await launchApp(item, await launchApp(item));

    expect(await listTitles(app)).toEqual(['Stew', 'Stew (imported)']);
  });

  it('ignores redelivered launch text, but not different text', async () => {
    const firstApp = await launchApp({ kind: 'text', text: 'Stew' });
    const secondApp = await launchApp({ kind: 'text', text: 'Stew' }, firstApp);
    const thirdApp = await launchApp({ kind: 'text', text: 'Flan' }, secondApp);

    expect([firstApp.texts, secondApp.texts, thirdApp.texts]).toEqual([['Stew'], [], ['Flan']]);
  });
});

describe('deleteStaleFiles', () => {
  it("deletes an earlier launch's orphaned photos and import files", async () => {
    const firstApp = await createFilledApp('Leek');
    await addPhoto(firstApp, buildPhotoBytes('orphan'));
    await firstApp.openFile(await shareBackup(firstApp));
    const app = await relaunchApp(firstApp);
    expect(await app.fileStorage.listFileNames('imports')).toHaveLength(1);

    await app.deleteStaleFiles();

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

    await app.deleteStaleFiles();

    expect(await app.fileStorage.listFileNames('exports')).toEqual(['23.zip']);
  });

  it('deletes nothing that a running import needs', async () => {
    const source = await createFilledApp('Leek');
    const app = await createTransferApp();
    const importFileCounts: number[] = [];
    app.device.hooks.beforeFileWrite = async () => {
      await app.deleteStaleFiles();
      importFileCounts.push((await app.fileStorage.listFileNames('imports')).length);
    };

    await importFile(app, await shareBackup(source), 'replace');

    expect(importFileCounts).toEqual([0, 1, 1, 1]);
    expect(await readNotebook(app)).toEqual(await readNotebook(source));
  });
});
