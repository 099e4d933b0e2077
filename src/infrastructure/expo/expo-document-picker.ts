import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@domain/device/file-exchange';

export const expoDocumentPicker: DocumentPicker = {
  async pickFile() {
    // Other apps' exports have no reliable MIME type. The picker's own copy would block the main thread.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
    return result.assets?.[0]?.uri ?? null;
  },
};
