import * as fs from 'node:fs';
import * as path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { createTestDevice, type TestDevice } from '@test/support/test-device';

export const PAGE_BYTE_COUNT = 4096;

export function countPages(device: TestDevice): number {
  return fs.statSync(device.databasePath).size / PAGE_BYTE_COUNT;
}

/** Returns the numbers of the pages of a table or index in the closed database, in key order. */
export function listPageNumbers(
  device: TestDevice,
  name: string,
  pageType: 'internal' | 'leaf' | 'overflow' = 'leaf',
): number[] {
  const database = new DatabaseSync(device.databasePath);
  const rows = database.prepare('SELECT pageno FROM dbstat WHERE name = ? AND pagetype = ?').all(name, pageType);
  database.close();
  return rows.map(({ pageno }) => Number(pageno));
}

/** `pageNumber` counts from 1. */
export function zeroPage(device: TestDevice, pageNumber: number): void {
  const bytes = fs.readFileSync(device.databasePath);
  fs.writeFileSync(
    device.databasePath,
    bytes.fill(0, (pageNumber - 1) * PAGE_BYTE_COUNT, pageNumber * PAGE_BYTE_COUNT),
  );
}

/** The content of each file of a device, by its path relative to the root directory. */
type DeviceSnapshot = ReadonlyMap<string, Uint8Array>;

export function captureSnapshot({ rootDirectory }: TestDevice): DeviceSnapshot {
  const filePaths = fs
    .readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));
  return new Map(filePaths.map((filePath) => [path.relative(rootDirectory, filePath), fs.readFileSync(filePath)]));
}

/** Returns a new device with the files of `snapshot`. */
export function restoreSnapshot(snapshot: DeviceSnapshot): TestDevice {
  const device = createTestDevice();
  for (const [filePath, bytes] of snapshot) fs.writeFileSync(path.join(device.rootDirectory, filePath), bytes);
  return device;
}
