import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';

import type { Clock } from '@domain/device/clock';
import type { DocumentPicker } from '@domain/device/file-exchange';

/** After this time an open picker covers the app, so no press can cause a second call. */
export const PRESENTATION_TIMEOUT_MS = 5000;

export function createExpoDocumentPicker(clock: Pick<Clock, 'getNow'>): DocumentPicker {
  let pendingSince: number | null = null;

  return {
    async pickFile() {
      if (pendingSince !== null) {
        // If iOS drops the picker, its call never settles and the module refuses later ones. A reload replaces the module.
        if (clock.getNow() - pendingSince >= PRESENTATION_TIMEOUT_MS) await reloadAppAsync();
        return null;
      }
      pendingSince = clock.getNow();
      try {
        // Other apps' exports have no reliable MIME type. The picker's own copy would block the main thread.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
        return result.assets?.[0] ?? null;
      } finally {
        pendingSince = null;
      }
    },
  };
}
