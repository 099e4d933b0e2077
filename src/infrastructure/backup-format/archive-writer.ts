import chunk from 'lodash/chunk';

import type { ArchiveWriter } from '@domain/backup/archive-ports';
import { FORMAT_VERSION, type Manifest } from '@domain/backup/manifest';
import { encodeJsonText } from '@domain/backup/measure-json';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/backup/transfer-task';
import type { FileWriter } from '@domain/device/file-storage';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import { createZipWriter, type ZipWriter } from '@infrastructure/zip/zip-writer';

import { MANIFEST_NAME, PHOTO_DIRECTORY } from './hobnote-format';
import { formatManifestEnd, type PartDigest } from './manifest-digests';

/** Encodes the recipes in batches, so that the interface draws and the manifest's bytes are never all in memory. */
async function writeManifest(
  zipWriter: ZipWriter,
  manifest: Manifest<string>,
  computeSha256: Sha256Hasher,
  reportProgress: ProgressReporter,
): Promise<void> {
  const entryWriter = zipWriter.startEntry(MANIFEST_NAME);
  const digests: PartDigest[] = [];
  let byteCount = 0;

  async function writeText(text: string): Promise<void> {
    const { bytes, countedByteCount } = encodeJsonText(text);
    byteCount += countedByteCount;
    assertTransferLimit('manifestByteCount', byteCount);
    digests.push({ byteCount: bytes.length, sha256: await computeSha256(bytes) });
    await entryWriter.writeBytes(bytes);
  }

  const { recipes, ...header } = manifest;
  const headerMembers = JSON.stringify({ formatVersion: FORMAT_VERSION, ...header }).slice(1, -1);
  await writeText(`{${headerMembers},"recipes":[`);
  const batches = chunk(recipes, BATCH_RECIPE_COUNT);
  for (const [batchIndex, batch] of batches.entries()) {
    const elements = batch.join();
    await writeText(batchIndex === 0 ? elements : `,${elements}`);
    await reportProgress((batchIndex + 1) / batches.length);
  }
  await writeText(formatManifestEnd(digests));
  await entryWriter.finishEntry();
}

/** Implements `ArchiveWriterFactory`. */
export function createArchiveWriter(
  fileWriter: FileWriter,
  modificationTime: number,
  computeSha256: Sha256Hasher,
): ArchiveWriter {
  const zipWriter = createZipWriter(fileWriter, modificationTime);
  let photoCount = 0;

  return {
    async writePhoto({ fileName, crc32 }, bytes) {
      photoCount += 1;
      // The manifest takes one more entry.
      assertTransferLimit('entryCount', photoCount + 1);
      assertTransferLimit('photoByteCount', bytes.length);
      await zipWriter.writeEntry(PHOTO_DIRECTORY + fileName, bytes, crc32);
    },

    async finishArchive(manifest, reportProgress) {
      assertTransferLimit('recipeCount', manifest.recipes.length);
      if (manifest.kind === 'full') assertTransferLimit('tagCount', manifest.tags.length);
      await writeManifest(zipWriter, manifest, computeSha256, reportProgress);
      await zipWriter.finishArchive();
    },
  };
}
