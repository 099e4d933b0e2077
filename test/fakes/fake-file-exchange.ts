import * as fs from 'node:fs';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { DocumentPicker, IncomingItem, IncomingItems, Sharing } from '@domain/device/file-exchange';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import { createTemporaryDirectory } from '@test/node/temporary-directory';

import { createListenerSet } from './listener-set';

export interface FakeSharing extends Sharing {
  /** URIs of copies of the files that were shared, as a receiving app would hold them. */
  readonly sharedFileUris: string[];
  readonly savedFileUris: string[];
  readonly sharedTexts: string[];
  readonly printedDocuments: string[];
  isSaveDialogCancelled: boolean;
}

export function createFakeSharing(fileStorage: FileStorage): FakeSharing {
  function copyOutOfApp(file: StoredFile): string {
    const targetPath = path.join(createTemporaryDirectory(), file.fileName);
    fs.copyFileSync(fileURLToPath(fileStorage.getFileUri(file)), targetPath);
    return pathToFileURL(targetPath).href;
  }

  const fake: FakeSharing = {
    sharedFileUris: [],
    savedFileUris: [],
    sharedTexts: [],
    printedDocuments: [],
    isSaveDialogCancelled: false,

    async shareZipFile(file) {
      fake.sharedFileUris.push(copyOutOfApp(file));
    },

    async shareText(text) {
      fake.sharedTexts.push(text);
    },

    async saveZipFile(file, reportProgress) {
      if (fake.isSaveDialogCancelled) return false;
      await reportProgress(0);
      fake.savedFileUris.push(copyOutOfApp(file));
      return true;
    },

    async printHtml(html) {
      fake.printedDocuments.push(html);
    },
  };
  return fake;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file that the user picks, or null to cancel. */
  pickedUri: string | null;
  pickedName?: string;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const fake: FakeDocumentPicker = {
    pickedUri: null,
    pickFile: async () => (fake.pickedUri === null ? null : { uri: fake.pickedUri, name: fake.pickedName }),
  };
  return fake;
}

export interface FakeIncomingItems extends IncomingItems {
  launchItem: IncomingItem | null;
  readonly deliverItem: (item: IncomingItem) => void;
}

export function createFakeIncomingItems(): FakeIncomingItems {
  const { subscribe, emit } = createListenerSet<IncomingItem>();
  const fake: FakeIncomingItems = {
    launchItem: null,
    consumeLaunchItem() {
      const { launchItem } = fake;
      fake.launchItem = null;
      return launchItem;
    },
    subscribe,
    deliverItem: emit,
  };
  return fake;
}
