import mapKeys from 'lodash/mapKeys';

import { listPhotoReferences } from '@domain/backup/manifest';
import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { readImportFile } from '@infrastructure/importers/read-import-file';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildPhotoRecord,
  buildRecipeRecord,
  buildZip,
  createMemoryReader,
  flipByte,
  readExternalFile,
  readZip,
  writeExternalFile,
  type ZipFiles,
} from '@test/builders/archive-builders';
import { computeSha256 } from '@test/node/node-digest';

import {
  confirmAllRecipes,
  createSeededApp,
  createTransferApp,
  dumpStorage,
  getPhase,
  importFile,
  listTitles,
  readNotebook,
  shareBackup,
  shareRecipe,
} from './transfer-app';

function damagePhotos(uri: string, ...seeds: string[]): string {
  const zip = readExternalFile(uri);
  return writeExternalFile(seeds.reduce((bytes, seed) => flipByte(bytes, zip.indexOf(buildPhotoBytes(seed))), zip));
}

describe('damaged photos', () => {
  it('returns to the preview with their count and commits nothing', async () => {
    const app = await createSeededApp('Bean');
    const expectedStorage = await dumpStorage(app);
    await app.openFile(damagePhotos(await shareBackup(await createSeededApp('Leek')), 'Leek cover', 'Leek pie'));

    await confirmAllRecipes(app, 'replace');

    expect(getPhase(app, 'preview').preview.damagedPhotoCount).toBe(2);
    await app.closeImport();
    expect(await dumpStorage(app)).toEqual(expectedStorage);
  });

  it('imports everything else after a second confirmation', async () => {
    const source = await createSeededApp('Leek');
    const [soup, pie] = (await readNotebook(source)).recipes;
    const app = await createTransferApp();
    await app.openFile(damagePhotos(await shareBackup(source), 'Leek cover'));

    await confirmAllRecipes(app, 'merge');
    await confirmAllRecipes(app, 'merge');

    expect(getPhase(app, 'done').result.lostPhotos).toEqual([{ recipeTitle: 'Leek soup', photoCount: 1 }]);
    expect((await readNotebook(app)).recipes).toEqual([{ ...soup, coverPhotos: [] }, pie]);
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(2);
  });

  it('asks again if a wider choice finds more damage', async () => {
    const app = await createTransferApp();
    await app.openFile(damagePhotos(await shareBackup(await createSeededApp('Leek')), 'Leek cover', 'Leek pie'));
    await app.confirmImport({ mode: 'merge', recipeIndexes: [0] });

    await confirmAllRecipes(app, 'replace');

    expect(getPhase(app, 'preview').preview.damagedPhotoCount).toBe(2);
  });

  it('shows the preview of a shared recipe instead of importing it', async () => {
    const sender = await createSeededApp('Leek');
    const app = await createTransferApp();

    await app.openFile(damagePhotos(await shareRecipe(sender, sender.soup.id), 'Leek step'));

    expect(getPhase(app, 'preview').preview).toMatchObject({ kind: 'recipe', damagedPhotoCount: 1 });
    expect(await listTitles(app)).toEqual([]);
  });

  it('counts a missing photo in the first preview', async () => {
    const app = await createTransferApp();
    const recipes = [buildRecipeRecord({ coverPhotos: ['first.jpg', 'second.jpg'].map(buildPhotoRecord) })];

    await app.openFile(writeExternalFile(await buildHobnoteZip({ recipes })));

    expect(getPhase(app, 'preview').preview.damagedPhotoCount).toBe(2);
  });

  it("never reads a photo's name as a path", async () => {
    const app = await createTransferApp();
    const recipes = [buildRecipeRecord({ coverPhotos: ['../hobnote.db', '../manifest.json'].map(buildPhotoRecord) })];
    await app.openFile(writeExternalFile(await buildHobnoteZip({ recipes })));

    await confirmAllRecipes(app, 'replace');

    expect(getPhase(app, 'done').result.lostPhotos).toEqual([{ recipeTitle: 'Tomato Soup', photoCount: 2 }]);
    expect(await app.fileStorage.listFileNames('photos')).toEqual([]);
  });
});

describe('a backup that was unzipped and zipped again', () => {
  const addPrefix = (files: ZipFiles, prefix: string) => mapKeys(files, (_, name) => prefix + name);

  it.each<[string, (files: ZipFiles) => ZipFiles]>([
    ['compression', (files) => files],
    ['top directories', (files) => addPrefix(files, 'Téléchargements/Hobnote backup/')],
    [
      'macOS metadata',
      (files) => ({ '__MACOSX/manifest.json': '', 'b/._manifest.json': '', ...addPrefix(files, 'b/') }),
    ],
    ['backslashes', (files) => mapKeys(addPrefix(files, 'backup/'), (_, name) => name.replaceAll('/', '\\'))],
    ['a byte-order mark', (files) => ({ ...files, 'manifest.json': `\ufeff${files['manifest.json']}` })],
    ['unrelated files', (files) => ({ ...files, 'photos/Thumbs.db': 'x', 'site/manifest.json': '{}' })],
  ])('restores with %s', async (_variation, changeFiles) => {
    const source = await createSeededApp('Crème');
    const files = changeFiles(await readZip(await shareBackup(source)));
    const app = await createTransferApp();

    await importFile(app, writeExternalFile(await buildZip(files, 'DEFLATE')), 'replace');

    expect(await readNotebook(app)).toEqual(await readNotebook(source));
  });
});

describe.each(['stored', 'deflated'])('a %s archive', (compression) => {
  const REFUSED = 'refused';

  async function buildArchive() {
    const source = await createSeededApp('Leek');
    const uri = await shareBackup(source);
    return compression === 'stored' ? readExternalFile(uri) : buildZip(await readZip(uri), 'DEFLATE');
  }

  /** Returns everything that an import takes from `zip`, or `REFUSED` if the user would be told of any damage. */
  async function readContent(zip: Uint8Array): Promise<string> {
    try {
      const file = await readImportFile(createMemoryReader(zip), computeSha256, async () => {});
      if (file.format !== 'hobnote') throw new Error('The archive was read as a foreign file');
      const photos = [];
      for (const { fileName } of file.manifest.recipes.flatMap(listPhotoReferences)) {
        const photo = file.photosByFileName.get(fileName);
        if (photo === undefined) return REFUSED;
        photos.push(Buffer.from((await photo.readContent()).bytes).toString('hex'));
      }
      return JSON.stringify([file.manifest, photos]);
    } catch (error) {
      if (error instanceof UnreadableFileError || error instanceof LimitExceededError) return REFUSED;
      throw error;
    }
  }

  it('is refused after every truncation', async () => {
    const zip = await buildArchive();
    const outcomes = new Set();

    for (let length = 0; length < zip.length; length++) outcomes.add(await readContent(zip.subarray(0, length)));

    expect(outcomes).toEqual(new Set([REFUSED]));
  });

  it.each([0x01, 0xff])('is refused or unchanged after any byte is flipped with mask %i', async (mask) => {
    const zip = await buildArchive();
    const outcomes = new Set();

    for (let offset = 0; offset < zip.length; offset++) outcomes.add(await readContent(flipByte(zip, offset, mask)));

    expect([...outcomes]).toEqual([REFUSED, await readContent(zip)]);
  });
});

it('refuses an invalid recipe before the preview, also if the notebook has its revision', async () => {
  const app = await createSeededApp('Leek');
  const { originId, revisionId } = app.soup;
  const recipes = [buildRecipeRecord({ originId, revisionId, servings: 100 })];

  await app.openFile(writeExternalFile(await buildHobnoteZip({ recipes })));

  expect(getPhase(app, 'failed').error).toMatchObject({ reason: 'invalidManifest' });
});
