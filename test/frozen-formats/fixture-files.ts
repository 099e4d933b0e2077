import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createTestDevice, type TestDevice } from '@test/support/test-device';

export function getFixturePath(version: number, fileName = ''): string {
  return path.join(__dirname, `../fixtures/version-${version}`, fileName);
}

export function getFixtureUri(version: number, fileName: string): string {
  return pathToFileURL(getFixturePath(version, fileName)).href;
}

/** Returns the bytes in hexadecimal, as `readNotebook` does. */
export function readFixturePhoto(version: number, fileName: string): string {
  return fs.readFileSync(getFixturePath(version, `photos/${fileName}`), 'hex');
}

/** Returns a device with the stored data of `version`. `script` changes its copy of the database first. */
export async function createFixtureDevice(version: number, script = ''): Promise<TestDevice> {
  const device = createTestDevice();
  fs.cpSync(getFixturePath(version), device.rootDirectory, { recursive: true });
  await device.keyValueStorage.setItem('settings', fs.readFileSync(getFixturePath(version, 'settings.json'), 'utf8'));
  const connection = await device.openSqlConnection();
  await connection.runScript(script).finally(connection.close);
  return device;
}
