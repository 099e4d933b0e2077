import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ProgressReporter } from '@domain/backup/transfer-task';
import { SaveDialogUnavailableError } from '@domain/device/file-exchange';
import type { FileWriter, StoredFile } from '@domain/device/file-storage';

import { catchCancellation, hasErrorCode } from '../error-code';
import { mapDiskFullError } from './disk-full';
import { expoFileStorage } from './expo-file-storage';
import { openFileWriter } from './file-handles';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** An earlier call has never settled, Android has no app for the dialog, or there is no window to present it in. */
const UNAVAILABLE_CODES = [errorCodes.IN_PROGRESS, errorCodes.UNABLE_TO_OPEN_FILE_TYPE, errorCodes.NULL_PRESENTER];

/** Returns the URI of the copy of `sourceUri` that the save dialog creates, or null on cancellation. */
async function openSaveDialog(sourceUri: string, fileName: string, mimeType: string): Promise<string | null> {
  try {
    const dialog = saveDocuments({ sourceUris: [sourceUri], fileName, mimeType, copy: true });
    const documents = await catchCancellation(dialog, errorCodes.OPERATION_CANCELED);
    return documents?.[0].uri ?? null;
  } catch (cause) {
    const isUnavailable = UNAVAILABLE_CODES.some((code) => hasErrorCode(cause, code));
    throw isUnavailable ? new SaveDialogUnavailableError('The save dialog cannot open', { cause }) : cause;
  }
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
  let writer: FileWriter | undefined;
  try {
    // Rejects if the export was cancelled behind the dialog, before an existing document is truncated.
    await reportProgress(0);
    writer = openFileWriter(target);
    await copyContent(source, writer, reportProgress).finally(writer.close);
    return true;
  } catch (error) {
    // An empty or partial file would look like a usable backup.
    const isIntact = writer === undefined && target.size > 0;
    if (target.exists && !isIntact) target.delete();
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
