import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';
import { crc32 } from 'node:zlib';

import { DiskFullError, UnreadableImageError } from '@domain/errors/errors';
import { listFileNames } from '@domain/photos/photo';
import { createImageFile } from '@test/builders/image-builders';
import { loadSharp } from '@test/node/load-sharp';
import { failSql } from '@test/support/storage-hooks';
import { createTestCoreServices } from '@test/support/test-core-services';

async function launchPhotos(device?) {
  const services = await createTestCoreServices(device);
  return {
    ...services,
    addPhoto: () =>
      services.photoStorage.addPhotoBytes(Uint8Array.of(1), { width: 4, height: 3, crc32: 1, sha256: null }),
    listFiles: (directory = 'photos') =>
      [...fs.readdirSync(path.join(services.device.rootDirectory, directory))].sort(),
  };
}

describe('addImage', () => {
  it('stores the converted image with its size and checksum', async () => {
    const { photoStorage } = await launchPhotos();

    const photo = await photoStorage.addImage(await createImageFile({ width: 4096, height: 64 }));

    const bytes = await photoStorage.readPhoto(photo.fileName);
    expect(photo).toMatchObject({ width: 2048, height: 32, byteCount: bytes.length, crc32: crc32(bytes) });
  });

  it("deletes the converter's temporary file", async () => {
    const { photoStorage, listFiles } = await launchPhotos();

    await photoStorage.addImage(await createImageFile());

    expect(listFiles('cache')).toEqual([]);
  });

  it('rejects a file that is not an image', async () => {
    const { photoStorage, listFiles, device } = await launchPhotos();

    await expect(photoStorage.addImage(pathToFileURL(device.databasePath).href)).rejects.toThrow(UnreadableImageError);

    expect(listFiles()).toEqual([]);
  });

  it('leaves no partial file on a full disk', async () => {
    const { photoStorage, listFiles, device } = await launchPhotos();
    device.hooks.beforeFileWrite = (file) => {
      fs.writeFileSync(path.join(device.rootDirectory, file.directory, file.fileName), 'partial');
      throw new DiskFullError();
    };

    await expect(photoStorage.addImage(await createImageFile())).rejects.toThrow(DiskFullError);

    expect([...listFiles(), ...listFiles('cache')]).toEqual([]);
  });
});

describe('deleteUnreferencedFiles', () => {
  it('keeps a file until its last retention is released', async () => {
    const { photoStorage, addPhoto, listFiles } = await launchPhotos();
    const photos = [await addPhoto()];
    const [releaseFirst, releaseSecond] = [photoStorage.retainPhotos(photos), photoStorage.retainPhotos(photos)];

    releaseFirst();
    await photoStorage.deleteUnreferencedFiles(listFileNames(photos));
    expect(listFiles()).toEqual(listFileNames(photos));
    releaseSecond();
    await photoStorage.deleteUnreferencedFiles(listFileNames(photos));
    expect(listFiles()).toEqual([]);
  });

  it('reports the error and deletes nothing if the references cannot be read', async () => {
    const { photoStorage, addPhoto, listFiles, errorStore, device } = await launchPhotos();
    const { fileName } = await addPhoto();
    const error = new Error('Injected read failure');
    failSql(device.hooks, /FROM photos/, error);

    await photoStorage.deleteUnreferencedFiles([fileName]);

    expect(listFiles()).toEqual([fileName]);
    expect(errorStore.getState().lastReport).toEqual({ error });
  });
});

describe('deleteOrphanedFiles', () => {
  it('deletes the files of an earlier launch that no recipe or draft refers to', async () => {
    const { addPhoto, addRecipe, draftRepository, listFiles, device } = await launchPhotos();
    const photos = await Promise.all(Array.from({ length: 5 }, addPhoto));
    await addRecipe({ coverPhotos: [photos[0]], steps: [{ photos: [photos[1]] }] });
    const form = { coverPhotos: [photos[2]], stepSections: [{ rows: [{ photos: [photos[3]] }] }] };
    await draftRepository.saveDraft({ recipeId: 'newRecipe', form });

    await (await launchPhotos(device)).photoStorage.deleteOrphanedFiles();

    expect(listFiles()).toEqual(listFileNames(photos.slice(0, 4)).sort());
  });

  it('keeps a file of this launch, whose commit may be pending', async () => {
    const { photoStorage, addPhoto, listFiles } = await launchPhotos();
    const { fileName } = await addPhoto();

    await photoStorage.deleteOrphanedFiles();

    expect(listFiles()).toEqual([fileName]);
  });
});

describe('readResizedPhoto', () => {
  it('returns a JPEG within maxDimension', async () => {
    const { photoStorage } = await launchPhotos();
    const photo = await photoStorage.addImage(await createImageFile());

    const bytes = await photoStorage.readResizedPhoto(photo, 20);

    expect(await loadSharp()(Buffer.from(bytes!)).metadata()).toMatchObject({ format: 'jpeg', width: 20, height: 15 });
  });

  it('leaves no temporary file', async () => {
    const { photoStorage, listFiles } = await launchPhotos();

    await photoStorage.readResizedPhoto(await photoStorage.addImage(await createImageFile()), 20);

    expect([...listFiles('exports'), ...listFiles('cache')]).toEqual([]);
  });

  it('returns null for an undecodable file', async () => {
    const { photoStorage, addPhoto } = await launchPhotos();

    expect(await photoStorage.readResizedPhoto(await addPhoto(), 20)).toBeNull();
  });
});
