import { getDocumentAsync } from 'expo-document-picker';

import type { Clock } from '@domain/device/clock';
import type { DocumentPicker } from '@domain/device/file-exchange';

import { guardPicker } from './guard-picker';

export function createExpoDocumentPicker(clock: Pick<Clock, 'getNow'>): DocumentPicker {
  return {
    pickFile: guardPicker(clock, async () => {
      // Other apps' exports have no reliable MIME type. The picker's own copy would block the main thread.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
      return result.assets?.[0] ?? null;
    }),
  };
}
