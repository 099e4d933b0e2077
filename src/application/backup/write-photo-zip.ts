import type { PhotoStorage } from '@application/photos/photo-storage';
import { computeCrc32 } from '@domain/backup/compute-crc32';
import type { ProgressReporter } from '@domain/backup/transfer-task';
import type { Clock } from '@domain/device/clock';
import type { FileWriter } from '@domain/device/file-storage';

import type { FileWriterOpener } from './write-archive';

interface ZipWriter {
  readonly writeEntry: (name: string, bytes: Uint8Array, crc32: number) => Promise<void>;
  readonly finishArchive: () => Promise<void>;
}

export interface WritePhotoZipDependencies {
  readonly photoStorage: PhotoStorage;
  readonly createZipWriter: (fileWriter: FileWriter, modificationTime: number) => ZipWriter;
  readonly clock: Clock;
}

/** Writes the photo files `fileNames` as a ZIP without a manifest. The caller deletes the file after a failure. */
export async function writePhotoZip(
  { photoStorage, createZipWriter, clock }: WritePhotoZipDependencies,
  openWriter: FileWriterOpener,
  fileNames: readonly string[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const fileWriter = await openWriter();
  try {
    const zipWriter = createZipWriter(fileWriter, clock.getNow());
    for (const [index, fileName] of fileNames.entries()) {
      const bytes = await photoStorage.readPhoto(fileName);
      if (bytes === null) continue;
      const crc32 = await computeCrc32(bytes, () => reportProgress(index / fileNames.length));
      await zipWriter.writeEntry(fileName, bytes, crc32);
    }
    await zipWriter.finishArchive();
  } finally {
    await fileWriter.close();
  }
}
