import type { ForeignLibrary } from '@domain/transfer/foreign-recipe';
import type { ZipArchive } from '@infrastructure/archive/zip-reader';

import { readRecipeKeeperArchive, readRecipeKeeperPage } from './html/read-recipe-keeper';
import { readWebPage } from './html/read-web-page';
import { isGzip, parseJsonBytes, parseLenientJson } from './json/parse-json';
import { readJsonArchive } from './json/read-json-archive';
import { readJsonDocument } from './json/read-json-document';
import { readPlainText } from './read-plain-text';

/** Returns null unless `bytes` is valid UTF-8. A misread "½" would silently lose a quantity. */
function decodeUtf8(bytes: Uint8Array): string | null {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return null;
  }
}

/**
 * Returns the recipes of another app's export, or null if `archive` is in no known format.
 * Rejects with `UnreadableFileError` or `LimitExceededError` if the export as a whole is damaged, encrypted or too large.
 * `archive` must stay open until the last read of the library.
 */
export async function readForeignArchive(archive: ZipArchive): Promise<ForeignLibrary | null> {
  return (await readJsonArchive(archive)) ?? readRecipeKeeperArchive(archive);
}

/**
 * Returns the recipes of a file that is not a ZIP, or null if `bytes` is in no known format.
 * Throws `LimitExceededError` if a gzipped document expands beyond `documentByteCount`.
 */
export function readForeignDocument(bytes: Uint8Array): ForeignLibrary | null {
  if (isGzip(bytes)) return readJsonDocument(parseJsonBytes(bytes));

  const text = decodeUtf8(bytes);
  if (text === null) return null;
  const json = parseLenientJson(text);
  if (json !== null) return readJsonDocument(json);
  return readWebPage(text) ?? readRecipeKeeperPage(text) ?? readPlainText(text);
}
