import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import { getMaxExpandedByteCount, gunzipBytes, isGzip } from '@infrastructure/zip/decompress';

import { NO_IMAGE_FILES } from './containers/image-files';
import { createSourceFile } from './containers/source-file';
import { isZip, openZipBytes } from './containers/zip-bytes';
import { readSourceFile } from './format-registry';
import { readForeignArchive } from './read-foreign-archive';

/**
 * Returns the recipes of a file that is in memory.
 * Rejects with `LimitExceededError` if it expands beyond a limit, and with `UnreadableFileError` if it is corrupt
 * or holds no recipe.
 */
export async function readForeignDocument(
  bytes: Uint8Array,
  fileName: string,
  yieldControl: YieldControl,
): Promise<ForeignLibrary> {
  const content = isGzip(bytes) ? await gunzipBytes(bytes, TRANSFER_LIMITS.documentByteCount, yieldControl) : bytes;
  if (!isZip(content)) return readSourceFile(createSourceFile(fileName, content, NO_IMAGE_FILES, yieldControl));
  const archive = await openZipBytes(content, getMaxExpandedByteCount(bytes.length), yieldControl);
  return readForeignArchive(archive, yieldControl);
}
