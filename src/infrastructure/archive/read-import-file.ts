import type { FileReader } from '@domain/device/file-storage';
import { UnreadableFileError } from '@domain/errors/errors';
import type { ImportFile } from '@domain/transfer/archive-ports';
import type { ForeignLibrary } from '@domain/transfer/foreign-recipe';
import { assertTransferLimit } from '@domain/transfer/transfer-limits';
import type { YieldControl } from '@domain/transfer/transfer-task';
import { readForeignArchive, readForeignDocument } from '@infrastructure/importers/read-foreign-file';

import { readHobnoteArchive } from './read-hobnote-archive';
import { readRange } from './read-range';
import { createDataView, END_RECORD, LOCAL_HEADER } from './zip-format';
import { openZipArchive } from './zip-reader';

const SIGNATURE_LENGTH = 4;

/** A ZIP file starts with its first entry or, if it has none, with its end record. */
async function isZipFile(reader: FileReader): Promise<boolean> {
  if (reader.byteCount < SIGNATURE_LENGTH) return false;
  const signature = createDataView(await reader.readBytes(0, SIGNATURE_LENGTH)).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

function createForeignFile(library: ForeignLibrary | null): ImportFile {
  if (library === null) throw new UnreadableFileError('The file is in no known format', { reason: 'unknownFormat' });
  return { format: 'foreign', library };
}

/** Implements `ImportFileReader`. */
export async function readImportFile(reader: FileReader, yieldControl: YieldControl): Promise<ImportFile> {
  if (await isZipFile(reader)) {
    const archive = await openZipArchive(reader, yieldControl);
    const hobnoteArchive = await readHobnoteArchive(archive, reader.byteCount, yieldControl);
    return hobnoteArchive ?? createForeignFile(await readForeignArchive(archive));
  }
  assertTransferLimit('documentByteCount', reader.byteCount);
  return createForeignFile(readForeignDocument(await readRange(reader, 0, reader.byteCount)));
}
