import * as fs from 'node:fs';
import * as os from 'node:os';
import * as path from 'node:path';

import { registerCleanup } from '@test/support/cleanups';

/** Creates an empty directory that `runCleanups` deletes. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hobnote-'));
  registerCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}
