import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { loadSharp } from '@test/node/load-sharp';
import { createTemporaryDirectory } from '@test/node/temporary-directory';

/** Writes a JPEG of one colour outside the app's storage, and returns its URI. */
export async function createImageFile({ width = 40, height = 30, color = '#E4644F' } = {}): Promise<string> {
  const filePath = path.join(createTemporaryDirectory(), 'image.jpg');
  await loadSharp()({ create: { width, height, channels: 3, background: color } }).toFile(filePath);
  return pathToFileURL(filePath).href;
}
