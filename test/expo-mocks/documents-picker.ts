import type { SaveDocumentsOptions, SaveDocumentsResponse } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createCodedError } from './coded-error';
import { createFile, EXTERNAL_DIRECTORY } from './file-system';
import { createSystemDialog } from './system-dialog';

type DialogAnswer = 'accepted' | 'cancelled' | 'longTermAccessDenied';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  NULL_PRESENTER: 'NULL_PRESENTER',
};

const PICKED_DIRECTORY_URI = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FMy%20Sync';

export const PICKED_DIRECTORY = new Directory(PICKED_DIRECTORY_URI);

/** While this is null, every dialog is accepted at once. */
let installedDialog: ReturnType<typeof createSystemDialog<DialogAnswer>> | null = null;

/** Makes each dialog of the library wait for the test's answer. */
export function installDocumentDialogs() {
  const dialog = createSystemDialog<DialogAnswer>();
  installedDialog = dialog;
  return {
    acceptDialog: () => dialog.deliverResult('accepted'),
    cancelDialog: () => dialog.deliverResult('cancelled'),
    denyLongTermAccess: () => dialog.deliverResult('longTermAccessDenied'),
  };
}

/** Models `PromiseWrapper.kt`, which all dialogs share. */
async function showDialog(): Promise<DialogAnswer> {
  if (installedDialog?.isOpen()) throw createCodedError('ASYNC_OP_IN_PROGRESS');
  const answer = (await installedDialog?.waitForResult()) ?? 'accepted';
  if (answer === 'cancelled') throw createCodedError(errorCodes.OPERATION_CANCELED);
  return answer;
}

/**
 * Models `DocSaver.swift` and `FileOperations.kt` of @react-native-documents/picker, for a user who accepts the
 * suggested name in `EXTERNAL_DIRECTORY` and agrees to overwrite.
 */
export const saveDocuments = jest.fn(async (options: SaveDocumentsOptions): Promise<SaveDocumentsResponse[]> => {
  await showDialog();
  const isAndroid = Platform.OS === 'android';
  const source = new File(options.sourceUris[0]!);
  const target = new File(EXTERNAL_DIRECTORY, isAndroid ? options.fileName! : source.name);
  const bytes = source.bytesSync();
  // `openOutputStream` does not truncate on Android 10 and later.
  const trailingBytes = isAndroid && target.exists ? target.bytesSync().subarray(bytes.length) : new Uint8Array();
  createFile(target.uri, new Uint8Array(Buffer.concat([bytes, trailingBytes])));
  if (!isAndroid && !options.copy) source.delete();

  const error = isAndroid && bytes.length === 0 ? 'No data was copied to the destination file' : null;
  return [{ uri: target.uri, name: target.name, error }];
});

/** Models `processDirectoryPickerResult` of `RNDocumentPickerModule.kt`, for a user who picks Documents/My Sync. */
export const pickDirectory = jest.fn(async ({ requestLongTermAccess }: { requestLongTermAccess: boolean }) => {
  const uri = PICKED_DIRECTORY_URI;
  const answer = await showDialog();
  PICKED_DIRECTORY.create({ intermediates: true, overwrite: true });
  if (!requestLongTermAccess) return { uri };
  return answer === 'accepted'
    ? { uri, bookmarkStatus: 'success', bookmark: 'Y29udGVudA==' }
    : { uri, bookmarkStatus: 'error', bookmarkError: 'No persistable permission grants found' };
});
