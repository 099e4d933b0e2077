import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Clock } from '@domain/device/clock';
import type { Sharing } from '@domain/device/file-exchange';

import { catchCancellation } from '../error-code';
import { expoFileStorage } from './expo-file-storage';
import { saveDocument } from './save-document';

const ZIP_MIME_TYPE = 'application/zip';

/** A4 in points, for iOS. Android takes the paper size from its dialog and the margins from the CSS `@page` rule. */
const PAGE_LAYOUT = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

export const SHARE_SHEET_TIMEOUT_MS = 10_000;

export function createExpoSharing(clock: Clock): Sharing {
  /** iOS never settles `call` if it drops the sheet. The call has no result to wait for, so a timeout resolves too. */
  function waitForShareSheet(call: Promise<unknown>): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.startTimeout(resolve, SHARE_SHEET_TIMEOUT_MS);
      call.finally(cancelTimeout).then(() => resolve(), reject);
    });
  }

  return {
    shareZipFile: (file) =>
      waitForShareSheet(
        shareAsync(expoFileStorage.getFileUri(file), { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' }),
      ),

    shareText: (text) => waitForShareSheet(Share.share({ message: text })),

    saveZipFile: (file, reportProgress) => saveDocument(file, ZIP_MIME_TYPE, reportProgress),

    async printHtml(html) {
      // iOS rejects with this code when the user closes the dialog.
      await catchCancellation(printAsync({ html, ...PAGE_LAYOUT }), 'ERR_PRINT_INCOMPLETE');
    },
  };
}
