import type { RecognisedFile } from '@domain/backup/archive-ports';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import type { FileReader } from '@domain/device/file-storage';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import { readHobnoteArchive } from '@infrastructure/backup-format/read-hobnote-archive';
import { readRange } from '@infrastructure/zip/read-range';
import { openZipArchive } from '@infrastructure/zip/zip-reader';

import { isZip, ZIP_SIGNATURE_LENGTH } from './containers/zip-bytes';
import { readForeignArchive } from './read-foreign-archive';
import { readForeignDocument } from './read-foreign-file';

/** Implements `ImportFileReader`. */
export async function readImportFile(
  reader: FileReader,
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
  fileName = '',
): Promise<RecognisedFile> {
  if (isZip(await reader.readBytes(0, ZIP_SIGNATURE_LENGTH))) {
    const archive = await openZipArchive(reader, yieldControl);
    const hobnoteArchive = await readHobnoteArchive(archive, reader.byteCount, computeSha256, yieldControl);
    return hobnoteArchive ?? { format: 'foreign', library: await readForeignArchive(archive, yieldControl) };
  }
  assertTransferLimit('documentByteCount', reader.byteCount);
  const bytes = await readRange(reader, 0, reader.byteCount);
  return { format: 'foreign', library: await readForeignDocument(bytes, fileName, yieldControl) };
}
