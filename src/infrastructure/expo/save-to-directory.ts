import { Directory, type File, Paths } from 'expo-file-system';

import type { FileReader, FileWriter, StoredFile } from '@domain/device/file-storage';
import type { ProgressReporter } from '@domain/transfer/transfer-task';

import { mapDiskFullError } from './disk-full';
import { hasErrorCode } from './error-code';
import { expoFileStorage } from './expo-file-storage';
import { openFileWriter } from './file-handles';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Android's code, then iOS's. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** If `fileName` exists, an Android document provider numbers the new file itself, and iOS throws. */
function createUniqueFile(directory: Directory, fileName: string, mimeType: string): File {
  const { name, ext } = Paths.parse(fileName);
  for (let copyNumber = 1; ; copyNumber += 1) {
    try {
      return directory.createFile(copyNumber === 1 ? fileName : `${name} (${copyNumber})${ext}`, mimeType);
    } catch (error) {
      if (!hasErrorCode(error, ['ERR_FILE_ALREADY_EXISTS'])) throw error;
    }
  }
}

/** `File.copy` cannot fill an existing Android document: it deletes the document before it writes. */
async function copyContent(reader: FileReader, writer: FileWriter, reportProgress: ProgressReporter): Promise<void> {
  try {
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
      await reportProgress(offset / reader.byteCount);
      await writer.writeBytes(await reader.readBytes(offset, CHUNK_BYTE_COUNT));
    }
  } finally {
    await writer.close();
  }
}

async function copyToDirectory(
  source: StoredFile,
  directory: Directory,
  mimeType: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const reader = await expoFileStorage.openReader(source);
  let target: File | undefined;
  try {
    target = createUniqueFile(directory, source.fileName, mimeType);
    await copyContent(reader, openFileWriter(target), reportProgress);
  } catch (error) {
    // A partial file would look like a usable backup.
    if (target?.exists) target.delete();
    throw error;
  } finally {
    await reader.close();
  }
}

/** Copies `source` to a new file in a directory that the user picks. Returns false on cancellation. */
export async function saveToDirectory(
  source: StoredFile,
  mimeType: string,
  reportProgress: ProgressReporter,
): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) return false;
  await mapDiskFullError(() => copyToDirectory(source, directory, mimeType, reportProgress));
  return true;
}
