import { Mutex } from 'async-mutex';
import { buf as computeBytesCrc32, str as computeTextCrc32 } from 'crc-32';

import type { ErrorReporter } from '@application/errors/error-store';
import type { SettingsStore } from '@application/settings/settings-store';
import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';
import type { FileReader } from '@domain/device/file-storage';

import type { RedeliveryCheck } from './import-session';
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
const MAX_KEY_COUNT = 100;

async function readContentKey(reader: FileReader): Promise<string> {
  const length = Math.min(reader.byteCount, CHECKSUM_TAIL_LENGTH);
  return `${reader.byteCount}:${computeBytesCrc32(await reader.readBytes(reader.byteCount - length, length))}`;
}

function getLaunchKeys(settingsStore: SettingsStore): string[] {
  return settingsStore.getState().settings.lastLaunchItemKey?.split(KEY_SEPARATOR) ?? [];
}

/** Returns whether `key` is new. */
async function recordLaunchKey({ settingsStore, reportError }: Dependencies, key: string): Promise<boolean> {
  const keys = getLaunchKeys(settingsStore);
  if (keys.includes(key)) return false;
  const lastLaunchItemKey = [...keys, key].slice(-MAX_KEY_COUNT).join(KEY_SEPARATOR);
  await settingsStore.getState().updateSettings({ lastLaunchItemKey }).catch(reportError);
  return true;
}

/**
 * A redelivery is indistinguishable from the user opening the file again. So the content is recorded only after a final
 * outcome, and the file opens again after a cancellation, a full disk, an app update or the end of the process.
 */
function createRedeliveryCheck(dependencies: Dependencies, uri: string): RedeliveryCheck {
  const { settingsStore } = dependencies;
  const uriKey = `file:${computeTextCrc32(uri)}`;
  let fileKey = uriKey;

  return {
    isRedeliveryPossible: getLaunchKeys(settingsStore).includes(uriKey),

    async isRedelivery(reader) {
      const isNewUri = await recordLaunchKey(dependencies, uriKey);
      // The read grant of a redelivered URI may have expired.
      if (reader === null) return !isNewUri;
      fileKey = `${uriKey}:${await readContentKey(reader)}`;
      return getLaunchKeys(settingsStore).includes(fileKey);
    },

    async recordFile() {
      await recordLaunchKey(dependencies, fileKey);
    },
  };
}

/**
 * When the app is reopened from Recents, Android delivers the item that first started its task, even if other items
 * have started it since. So `lastLaunchItemKey` lists the items since the last launch without one, which are ignored.
 */
async function deliverLaunchItem(dependencies: Dependencies, item: IncomingItem, onText: TextListener): Promise<void> {
  if (item.kind === 'text') {
    const textKey = `text:${item.text.length}:${computeTextCrc32(item.text)}`;
    if (await recordLaunchKey(dependencies, textKey)) onText(item.text);
  } else {
    const redeliveryCheck = IOS_INBOX_URI.test(item.uri) ? undefined : createRedeliveryCheck(dependencies, item.uri);
    await dependencies.importStore.getState().openFile(item.uri, redeliveryCheck);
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
