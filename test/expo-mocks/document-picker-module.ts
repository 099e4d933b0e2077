import { type DocumentPickerResult, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createCodedError } from './coded-error';
import { createSystemDialog } from './system-dialog';

/** Gives the mock of expo-document-picker the behaviour of `DocumentPickerModule.kt` and its Swift counterpart. */
export function installDocumentPickerModule() {
  const picker = createSystemDialog<DocumentPickerResult>();

  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    if (picker.isOpen()) throw createCodedError('ERR_PICKING_IN_PROGRESS');
    return picker.waitForResult();
  });

  return {
    pickFile: (uri: string) =>
      picker.deliverResult({ canceled: false, assets: [{ uri, name: new File(uri).name, lastModified: 0 }] }),

    cancelPicker: () => picker.deliverResult({ canceled: true, assets: null }),
  };
}
