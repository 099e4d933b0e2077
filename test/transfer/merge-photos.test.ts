import { listSteps } from '@domain/recipes/recipe';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import type { RecipeFields } from '@test/builders/recipe-builders';

import { createDevicePair, editRecipe, getRecipe, listStatuses, mergeFile } from './merge-actions';
import { addPhoto, createSeededApp, createTransferApp, importFile, readNotebook, shareBackup } from './transfer-app';

const SOUP = 'Leek soup';

describe('a Merge', () => {
  async function createAppWithCover(photoName: string, width: number, fields: RecipeFields) {
    const app = await createTransferApp();
    const coverPhotos = [await addPhoto(app, buildPhotoBytes(photoName), { width, height: 400 })];
    await app.addRecipe({ title: SOUP, originId: 'soup', coverPhotos, ...fields });
    return app;
  }

  it('restores a missing and a corrupt file, also after a local edit', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(local, SOUP, { notes: 'Local' });
    const expectedNotebook = await readNotebook(local);
    const soup = await getRecipe(local, SOUP);
    await local.fileStorage.deleteFile({ directory: 'photos', fileName: soup.coverPhotos[0]!.fileName });
    await local.fileStorage.writeFile(
      { directory: 'photos', fileName: listSteps(soup)[0]!.photos[0]!.fileName },
      new Uint8Array(3),
    );

    await mergeFile(local, await shareBackup(remote));

    expect(await readNotebook(local)).toEqual(expectedNotebook);
    expect(await local.fileStorage.listFileNames('photos')).toHaveLength(3);
  });

  it('adds a photo that an earlier backup left out', async () => {
    const remote = await createSeededApp('Leek');
    const expectedNotebook = await readNotebook(remote);
    const completeUri = await shareBackup(remote);
    await remote.fileStorage.deleteFile({
      directory: 'photos',
      fileName: listSteps(remote.soup)[0]!.photos[0]!.fileName,
    });
    const local = await createTransferApp();
    await importFile(local, await shareBackup(remote), 'replace');

    await mergeFile(local, completeUri);

    expect(await readNotebook(local)).toEqual(expectedNotebook);
  });

  it.each([
    [500, 'other', 1],
    [2048, 'base', 1],
    [2048, 'other', 2],
  ])(
    'with different files of width %i in the revisions "base" and "%s" ends with %i',
    async (width, revisionId, expectedCount) => {
      const local = await createAppWithCover('local', width, { revisionId: 'base' });
      const remote = await createAppWithCover('remote', width, { revisionId });

      await mergeFile(local, await shareBackup(remote));

      expect((await getRecipe(local, SOUP)).coverPhotos).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['sha256:import', 'remotelyChanged'],
    ['edit', 'conflict'],
  ])(
    'counts an update of the revision "%s" with another file of the same size as %s',
    async (revisionId, expectedStatus) => {
      const local = await createAppWithCover('local', 500, { revisionId });
      const remote = await createAppWithCover('remote', 500, { ancestorIds: [revisionId], notes: 'Less salt.' });

      expect(await listStatuses(local, await shareBackup(remote))).toEqual([expectedStatus]);
    },
  );

  it('does not restore a photo that a local edit removed', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(local, SOUP, { coverPhotos: [] });

    await mergeFile(local, await shareBackup(remote));

    expect((await getRecipe(local, SOUP)).coverPhotos).toEqual([]);
  });
});
