import type { ImportFileReader } from '@domain/backup/archive-ports';
import { listPhotoReferences } from '@domain/backup/manifest';
import type { YieldControl } from '@domain/backup/transfer-task';
import type { FileReader } from '@domain/device/file-storage';
import { UnreadableFileError } from '@domain/errors/errors';
import type { Sha256Hasher } from '@domain/photos/photo-ports';

export interface VerifyBackupDependencies {
  readonly readImportFile: ImportFileReader;
  readonly computeSha256: Sha256Hasher;
}

/**
 * Reads the manifest and every photo as a restore does, and returns the manifest's size in bytes.
 * Rejects with `UnreadableFileError` unless all are intact.
 */
export async function verifyBackup(
  { readImportFile, computeSha256 }: VerifyBackupDependencies,
  reader: FileReader,
  yieldControl: YieldControl,
): Promise<number> {
  const archive = await readImportFile(reader, computeSha256, yieldControl);
  if (archive.format !== 'hobnote') throw new UnreadableFileError(`format is "${archive.format}", expected "hobnote"`);

  for (const { fileName } of archive.manifest.recipes.flatMap(listPhotoReferences)) {
    const photo = archive.photosByFileName.get(fileName);
    if (photo === undefined) throw new UnreadableFileError(`Photo "${fileName}" has no entry in the archive`);
    await photo.readContent();
    await yieldControl();
  }
  return archive.manifestByteCount;
}
