import { crc32 as computeCrc32 } from 'node:zlib';

import type { Photo } from '@domain/photos/photo';
import { buildPhotoBytes, buildZip, readZip, writeExternalFile } from '@test/builders/archive-builders';
import { createImageFile } from '@test/builders/image-builders';
import { computeSha256 } from '@test/node/node-digest';

import {
  confirmAllRecipes,
  createSeededApp,
  createTransferApp,
  getPhase,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from './transfer-app';

function corruptPhoto(app: TransferApp, { fileName, byteCount }: Photo) {
  return app.fileStorage.writeFile({ directory: 'photos', fileName }, new Uint8Array(byteCount));
}

function clearDigests(app: TransferApp) {
  return app.database.runTransaction((connection) => connection.runScript('UPDATE photos SET sha256 = NULL'));
}

async function listDigests(app: TransferApp) {
  const rows = await app.database.runQueries((connection) =>
    connection.queryRows<Pick<Photo, 'sha256'>>('SELECT sha256 FROM photos ORDER BY sha256'),
  );
  return rows.map(({ sha256 }) => sha256);
}

/** Returns the URI of a backup of `app` whose manifest has passed through `reviver`. */
async function writeEditedBackup(app: TransferApp, reviver: (key: string, value: unknown) => unknown) {
  const files = await readZip(await shareBackup(app));
  const manifestText = JSON.stringify(JSON.parse(String(files['manifest.json']), reviver));
  return writeExternalFile(await buildZip({ ...files, 'manifest.json': manifestText }));
}

it('records the digest of a new photo', async () => {
  const { photoStorage } = await createTransferApp();

  const photo = await photoStorage.addImage(await createImageFile());

  expect(photo.sha256).toBe(await computeSha256((await photoStorage.readPhoto(photo.fileName))!));
});

describe.each([
  ['with digests', async () => {}],
  ['of schema 1', clearDigests],
])('a backup of photos %s', (_description, prepareApp) => {
  it('names the recipe of a corrupt photo of the right size, and saves everything else', async () => {
    const source = await createSeededApp('Leek');
    const [soup, pie] = (await readNotebook(source)).recipes;
    await prepareApp(source);
    await corruptPhoto(source, source.soup.coverPhotos[0]!);
    const target = await createTransferApp();

    const result = await source.exportBackup('share');
    await importFile(target, source.device.sharing.sharedFileUris[0]!, 'replace');

    expect(result.missingPhotoRecipeTitles).toEqual(['Leek soup']);
    expect((await readNotebook(target)).recipes).toEqual([{ ...soup, coverPhotos: [] }, pie]);
  });

  it('has both checksums in its manifest', async () => {
    const app = await createSeededApp('Leek');
    await prepareApp(app);
    const bytes = buildPhotoBytes('Leek cover');

    const files = await readZip(await shareBackup(app));

    expect(JSON.parse(String(files['manifest.json'])).recipes[0].coverPhotos).toMatchObject([
      { crc32: computeCrc32(bytes), sha256: await computeSha256(bytes) },
    ]);
  });
});

it('records the digest of a photo of schema 1 during a backup, only if its CRC-32 matches', async () => {
  const app = await createSeededApp('Leek');
  const corruptedPhoto = app.pie.coverPhotos[0]!;
  const intactDigests = (await listDigests(app)).filter((sha256) => sha256 !== corruptedPhoto.sha256);
  await clearDigests(app);
  await corruptPhoto(app, corruptedPhoto);

  await shareBackup(app);

  expect(await listDigests(app)).toEqual([null, ...intactDigests]);
});

describe('a restore', () => {
  it('finds a photo that was corrupted before the backup was zipped again', async () => {
    const source = await createSeededApp('Leek');
    const files = await readZip(await shareBackup(source));
    const zip = await buildZip({ ...files, [`photos/${source.pie.coverPhotos[0]!.fileName}`]: new Uint8Array(64) });
    const app = await createTransferApp();
    await app.openFile(writeExternalFile(zip));

    await confirmAllRecipes(app, 'replace');

    expect(getPhase(app, 'preview').preview.damagedPhotoCount).toBe(1);
  });

  it('stores the actual CRC-32 if the manifest gives another', async () => {
    const source = await createSeededApp('Leek');
    const app = await createTransferApp();

    await importFile(app, await writeEditedBackup(source, (key, value) => (key === 'crc32' ? 1 : value)), 'replace');

    expect(await readNotebook(app)).toEqual(await readNotebook(source));
  });

  it('computes the digests that a manifest of version 1 lacks', async () => {
    const source = await createSeededApp('Leek');
    const uri = await writeEditedBackup(source, (key, value) => {
      if (key === 'formatVersion') return 1;
      return ['crc32', 'sha256', 'shoppingItems'].includes(key) ? undefined : value;
    });
    const app = await createTransferApp();

    await importFile(app, uri, 'replace');

    expect(await listDigests(app)).toEqual(await listDigests(source));
  });
});
