import { Mutex } from 'async-mutex';
import { buf as computeBytesCrc32, str as computeTextCrc32 } from 'crc-32';

import type { ErrorReporter } from '@application/errors/error-store';
import type { SettingsStore } from '@application/settings/settings-store';
import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';
import type { FileReader } from '@domain/device/file-storage';

import type { ImportStore } from './import-store';

type TextListener = (text: string) => void;

/** Delivers the launch item and later items: files to the import store, text to `onText`. The result stops it. */
export type IncomingItemsStarter = (onText: TextListener) => () => void;

interface Dependencies {
  readonly incomingItems: IncomingItems;
  readonly importStore: ImportStore;
  readonly settingsStore: SettingsStore;
  readonly reportError: ErrorReporter;
}

/** The end of a ZIP file holds the checksums of its entries, so it identifies a file of any size. */
const CHECKSUM_TAIL_LENGTH = 256 * 1024;

/** iOS makes a new Inbox copy each time that the user opens a file, and never delivers one twice. */
const IOS_INBOX_URI = /^file:.*[/-]Inbox\//;

const KEY_SEPARATOR = ' ';
const MAX_KEY_COUNT = 20;

async function readContentKey(reader: FileReader): Promise<string> {
  const length = Math.min(reader.byteCount, CHECKSUM_TAIL_LENGTH);
  return `${reader.byteCount}:${computeBytesCrc32(await reader.readBytes(reader.byteCount - length, length))}`;
}

function getLaunchKeys(settingsStore: SettingsStore): string[] {
  return settingsStore.getState().settings.lastLaunchItemKey?.split(KEY_SEPARATOR) ?? [];
}

/**
 * When the app is reopened from Recents, Android delivers the item that first started its task, even if other items
 * have started it since. So `lastLaunchItemKey` lists the items since the last launch without one, which are ignored.
 */
async function deliverLaunchItem(dependencies: Dependencies, item: IncomingItem, onText: TextListener): Promise<void> {
  const { importStore, settingsStore, reportError } = dependencies;

  /** Returns whether `key` is new. */
  async function recordKey(key: string): Promise<boolean> {
    const keys = getLaunchKeys(settingsStore);
    if (keys.includes(key)) return false;
    const lastLaunchItemKey = [...keys, key].slice(-MAX_KEY_COUNT).join(KEY_SEPARATOR);
    await settingsStore.getState().updateSettings({ lastLaunchItemKey }).catch(reportError);
    return true;
  }

  if (item.kind === 'text') {
    if (await recordKey(`text:${item.text.length}:${computeTextCrc32(item.text)}`)) onText(item.text);
  } else if (IOS_INBOX_URI.test(item.uri)) {
    await importStore.getState().openFile(item.uri);
  } else {
    const uriKey = `file:${computeTextCrc32(item.uri)}:`;
    const isKnownUri = getLaunchKeys(settingsStore).some((key) => key.startsWith(uriKey));
    await importStore.getState().openFile(item.uri, {
      isRedeliveryPossible: isKnownUri,
      async isRedelivery(reader) {
        // The read grant of a redelivered URI may have expired.
        if (reader === null && isKnownUri) return true;
        return !(await recordKey(reader === null ? uriKey : uriKey + (await readContentKey(reader))));
      },
    });
  }
}

export function createIncomingItemsStarter(dependencies: Dependencies): IncomingItemsStarter {
  const { incomingItems, importStore, settingsStore, reportError } = dependencies;
  const launchMutex = new Mutex();
  let isFirstStart = true;

  /** Runs on every start, because Android can mount the app again, with a new launch item, in the same process. */
  async function checkLaunchItem(onText: TextListener): Promise<void> {
    const item = await incomingItems.getLaunchItem();
    // On a later start, the absence of an item may mean only that the first start has consumed it.
    const isNewTask = isFirstStart && item === null;
    isFirstStart = false;
    if (item !== null) await deliverLaunchItem(dependencies, item, onText);
    if (isNewTask && getLaunchKeys(settingsStore).length > 0) {
      await settingsStore.getState().updateSettings({ lastLaunchItemKey: null });
    }
  }

  return (onText) => {
    launchMutex.runExclusive(() => checkLaunchItem(onText)).catch(reportError);
    return incomingItems.subscribe((item) => {
      if (item.kind === 'text') onText(item.text);
      else void importStore.getState().openFile(item.uri);
    });
  };
}
