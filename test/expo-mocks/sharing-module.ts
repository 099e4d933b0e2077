import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync, type SharePayload } from 'expo-sharing';
import { Platform } from 'react-native';

import { createCodedError } from './coded-error';
import { createSystemDialog } from './system-dialog';

/** Gives the mock of expo-sharing the behaviour of `SharingModule.kt` and `SharingModule.swift`. */
export function installSharingModule() {
  const shareSheet = createSystemDialog<void>();
  let sharedUri = '';
  let payloads: SharePayload[] = [];

  const shareMock = jest.mocked(shareAsync).mockImplementation(async (uri) => {
    if (Platform.OS === 'android' && shareSheet.isOpen()) throw createCodedError('ERR_SHARING_IN_PROGRESS');
    if (!uri.startsWith('file:')) throw createCodedError('ERR_SHARING_INVALID_ARGS');
    sharedUri = uri;
    return shareSheet.waitForResult();
  });

  jest.mocked(getSharedPayloads).mockImplementation(() => {
    // The app does not use this library's share extension.
    if (Platform.OS === 'ios') throw createCodedError('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID');
    return payloads;
  });
  jest.mocked(clearSharedPayloads).mockImplementation(() => (payloads = []));

  return {
    /** Closes the share sheet, and returns the file that the receiver may read later. */
    chooseReceiver(): File {
      shareSheet.deliverResult();
      return new File(sharedUri);
    },

    /** The call resolves as it does for a success. */
    cancelSheet: () => shareSheet.deliverResult(),

    denyNextShare(): void {
      const code = Platform.OS === 'ios' ? 'ERR_FILE_PERMISSION' : 'ERR_SHARING_INVALID_ARGS';
      shareMock.mockRejectedValueOnce(createCodedError(code));
    },

    /** Stores what another app shares on Android. */
    storePayload: (payload: SharePayload) => void (payloads = [payload]),
  };
}
