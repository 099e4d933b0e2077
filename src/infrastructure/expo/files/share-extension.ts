import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';

import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';
import { UnreadableFileError } from '@domain/errors/errors';

/** The URL with which the iOS share extension opens the app, once it has stored what was shared. */
const SHARE_URL_PATTERN = /^[\w-]+:\/\/dataUrl=[^#]+#(?:weburl|text|file|media)$/;

/** Returns a location in the cache, from which an import deletes its file. */
function allocateCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** `app.config.ts` has Safari put the loaded page in `pageHtml`. Other browsers share only the link. */
async function consumeShare(payload: Parameters<typeof parseShareIntent>[0]): Promise<IncomingItem> {
  const { files, meta, text } = parseShareIntent(payload, {});
  await ShareIntentModule?.clearShareIntent(getShareExtensionKey());

  if (meta?.pageHtml !== undefined) {
    const pageFile = allocateCacheFile('page.html');
    pageFile.create();
    await pageFile.write(meta.pageHtml);
    return { kind: 'file', uri: pageFile.uri };
  }
  if (files?.[0] === undefined) return { kind: 'text', text: text ?? '' };
  // The extension's copy is in the App Group's container, which the system never clears.
  const sharedFile = new File(files[0].path);
  const cacheFile = allocateCacheFile(Paths.basename(files[0].fileName || sharedFile.name));
  await sharedFile.move(cacheFile);
  return { kind: 'file', uri: cacheFile.uri };
}

/** If `url` comes from the share extension, has its item delivered to the listener of `subscribeToShares`. */
export function requestShare(url: string): void {
  if (SHARE_URL_PATTERN.test(url)) ShareIntentModule?.getShareIntent(url);
}

/** Does nothing on Android, where the native module is not linked. */
export const subscribeToShares: IncomingItems['subscribe'] = (listener, onError) => {
  const reportFailure = (cause: unknown): void =>
    onError(new UnreadableFileError('Cannot receive the shared item', { cause, reason: 'inaccessible' }));
  const subscriptions = [
    ShareIntentModule?.addListener('onChange', ({ value }) => void consumeShare(value).then(listener, reportFailure)),
    ShareIntentModule?.addListener('onError', ({ value }) => reportFailure(value)),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
};
