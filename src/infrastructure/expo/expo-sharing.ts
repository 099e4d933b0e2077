import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@domain/device/file-exchange';

import { hasErrorCode } from './error-code';
import { expoFileStorage } from './expo-file-storage';
import { saveToDirectory } from './save-to-directory';

const ZIP_MIME_TYPE = 'application/zip';

/** A4 in points, for iOS. Android takes the paper size from its dialog and the margins from the CSS `@page` rule. */
const PAGE_LAYOUT = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

export const expoSharing: Sharing = {
  shareZipFile: (file) =>
    shareAsync(expoFileStorage.getFileUri(file), { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  saveZipFileToDirectory: (file, reportProgress) => saveToDirectory(file, ZIP_MIME_TYPE, reportProgress),

  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_LAYOUT });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if (!hasErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) throw error;
    }
  },
};
