import { buf as computeBytesCrc32, str as computeTextCrc32 } from 'crc-32';

import type { ErrorReporter } from '@application/errors/error-store';
import type { SettingsStore } from '@application/settings/settings-store';
import type { IncomingItems } from '@domain/device/file-exchange';
import type { FileReader } from '@domain/device/file-storage';

import type { ImportStore } from './import-store';

interface Dependencies {
  readonly incomingItems: IncomingItems;
  readonly importStore: ImportStore;
  readonly settingsStore: SettingsStore;
  readonly reportError: ErrorReporter;
}

type TextListener = (text: string) => void;

/** The end of a ZIP file holds the checksums of its entries, so it identifies a file of any size. */
const CHECKSUM_TAIL_LENGTH = 256 * 1024;

/** iOS makes a new Inbox copy each time that the user opens a file, and never delivers one twice. */
const IOS_INBOX_URI = /^file:.*[/-]Inbox\//;

async function readFileKey(reader: FileReader): Promise<string> {
  const length = Math.min(reader.byteCount, CHECKSUM_TAIL_LENGTH);
  return `${reader.byteCount}:${computeBytesCrc32(await reader.readBytes(reader.byteCount - length, length))}`;
}

/**
 * Android delivers the launch item again when the app is reopened from Recents, so an item that also started the
 * previous launch is ignored. A launch without an item shows that the old one is gone, and resets the key.
 */
async function deliverLaunchItem(dependencies: Dependencies, onText: TextListener): Promise<void> {
  const { incomingItems, importStore, settingsStore, reportError } = dependencies;
  const item = await incomingItems.getLaunchItem();
  const previousKey = settingsStore.getState().settings.lastLaunchItemKey;

  async function storeKey(key: string | null): Promise<void> {
    if (key !== previousKey)
      await settingsStore.getState().updateSettings({ lastLaunchItemKey: key }).catch(reportError);
  }

  if (item === null) return storeKey(null);

  if (item.kind === 'text') {
    const key = `text:${item.text.length}:${computeTextCrc32(item.text)}`;
    if (key !== previousKey) onText(item.text);
    return storeKey(key);
  }

  if (IOS_INBOX_URI.test(item.uri)) return importStore.getState().openFile(item.uri);

  const keyPrefix = `file:${computeTextCrc32(item.uri)}:`;
  const isSameUri = previousKey?.startsWith(keyPrefix) ?? false;
  return importStore.getState().openFile(item.uri, {
    isRedeliveryPossible: isSameUri,
    async isRedelivery(reader) {
      // The read grant of a redelivered URI may have expired.
      if (reader === null && isSameUri) return true;
      const key = reader === null ? keyPrefix : keyPrefix + (await readFileKey(reader));
      await storeKey(key);
      return key === previousKey;
    },
  });
}

/** Delivers the launch item and later items: files to `importStore`, text to `onText`. Returns a function that stops. */
export function startIncomingItems(dependencies: Dependencies, onText: TextListener): () => void {
  const { incomingItems, importStore, reportError } = dependencies;
  deliverLaunchItem(dependencies, onText).catch(reportError);
  return incomingItems.subscribe((item) => {
    if (item.kind === 'text') onText(item.text);
    else void importStore.getState().openFile(item.uri);
  });
}
