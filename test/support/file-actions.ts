import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';

import { runAndFlush } from './screen-actions';
import { type TestDevice } from './test-device';

export function buildArchive(kind: 'full' | 'recipe', ...titles: string[]) {
  return buildHobnoteZip({ kind, recipes: titles.map((title) => buildRecipeRecord({ title })) });
}

export function deliverFile(device: TestDevice, content: Uint8Array) {
  return runAndFlush(() => device.incomingItems.deliverItem({ kind: 'file', uri: writeExternalFile(content) }));
}

/** Suspends every file write until the returned function is called. */
export function suspendFileWrites(device: TestDevice) {
  const { promise, resolve } = Promise.withResolvers<void>();
  device.hooks.beforeFileWrite = () => promise;
  return () => runAndFlush(resolve);
}
