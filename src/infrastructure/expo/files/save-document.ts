import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ProgressReporter } from '@domain/backup/transfer-task';
import type { FileWriter, StoredFile } from '@domain/device/file-storage';

import { catchCancellation } from '../error-code';
import { mapDiskFullError } from './disk-full';
import { expoFileStorage } from './expo-file-storage';
import { openFileWriter } from './file-handles';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Returns the URI of the copy of `sourceUri` that the save dialog creates, or null on cancellation. */
async function openSaveDialog(sourceUri: string, fileName: string, mimeType: string): Promise<string | null> {
  const dialog = saveDocuments({ sourceUris: [sourceUri], fileName, mimeType, copy: true });
  const documents = await catchCancellation(dialog, errorCodes.OPERATION_CANCELED);
  return documents?.[0].uri ?? null;
}

/** `File.copy` cannot fill an existing Android document: it deletes the document before it writes. */
async function copyContent(source: StoredFile, writer: FileWriter, reportProgress: ProgressReporter): Promise<void> {
  const reader = await expoFileStorage.openReader(source);
  try {
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
      await reportProgress(offset / reader.byteCount);
      await writer.writeBytes(await reader.readBytes(offset, CHUNK_BYTE_COUNT));
    }
  } finally {
    await reader.close();
  }
}

/**
 * The dialog saves an empty file, and the content follows. The library's own copy cannot be cancelled, leaves a partial
 * document after a failure, and does not truncate a document that the user chooses to overwrite.
 */
async function saveOnAndroid(source: StoredFile, mimeType: string, reportProgress: ProgressReporter): Promise<boolean> {
  const emptyFile = new File(Paths.cache, 'empty-document');
  emptyFile.create({ overwrite: true });
  const targetUri = await openSaveDialog(emptyFile.uri, source.fileName, mimeType);
  if (targetUri === null) return false;

  const target = new File(targetUri);
  // Outside the `try`, so that an existing document that cannot be opened is not deleted.
  const writer = openFileWriter(target);
  try {
    await copyContent(source, writer, reportProgress).finally(writer.close);
    return true;
  } catch (error) {
    // A partial file would look like a usable backup.
    if (target.exists) target.delete();
    throw error;
  }
}

/** Copies `source` to the location that the user chooses in the system's dialog. Returns false on cancellation. */
export async function saveDocument(
  source: StoredFile,
  mimeType: string,
  reportProgress: ProgressReporter,
): Promise<boolean> {
  if (Platform.OS === 'android') return mapDiskFullError(() => saveOnAndroid(source, mimeType, reportProgress));
  // On iOS the dialog copies the file, and reports its own progress and errors.
  return (await openSaveDialog(expoFileStorage.getFileUri(source), source.fileName, mimeType)) !== null;
}
