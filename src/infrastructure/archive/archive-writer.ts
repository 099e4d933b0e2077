import chunk from 'lodash/chunk';

import type { FileWriter } from '@domain/device/file-storage';
import type { ArchiveWriter } from '@domain/transfer/archive-ports';
import { FORMAT_VERSION, type Manifest } from '@domain/transfer/manifest';
import { assertTransferLimit } from '@domain/transfer/transfer-limits';
import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/transfer/transfer-task';

import { MANIFEST_NAME, PHOTO_DIRECTORY } from './hobnote-format';
import { createZipWriter, type ZipWriter } from './zip-writer';

/** Serialises the recipes in batches, so that the interface draws and the whole text is never in memory. */
async function writeManifest(
  zipWriter: ZipWriter,
  manifest: Manifest,
  reportProgress: ProgressReporter,
): Promise<void> {
  const entryWriter = zipWriter.startEntry(MANIFEST_NAME);
  const encoder = new TextEncoder();
  let byteCount = 0;

  async function writeText(text: string): Promise<void> {
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    assertTransferLimit('manifestByteCount', byteCount);
    await entryWriter.writeBytes(bytes);
  }

  const { recipes, ...header } = manifest;
  const headerMembers = JSON.stringify({ formatVersion: FORMAT_VERSION, ...header }).slice(1, -1);
  await writeText(`{${headerMembers},"recipes":[`);
  const batches = chunk(recipes, BATCH_RECIPE_COUNT);
  for (const [batchIndex, batch] of batches.entries()) {
    const elements = JSON.stringify(batch).slice(1, -1);
    await writeText(batchIndex === 0 ? elements : `,${elements}`);
    await reportProgress((batchIndex + 1) / batches.length);
  }
  await writeText(']}');
  await entryWriter.finishEntry();
}

/** Implements `ArchiveWriterFactory`. */
export function createArchiveWriter(fileWriter: FileWriter, modificationTime: number): ArchiveWriter {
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
      await writeManifest(zipWriter, manifest, reportProgress);
      await zipWriter.finishArchive();
    },
  };
}
