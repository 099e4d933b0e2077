import { createTransferApp, importFile, type TransferApp } from '@test/transfer/transfer-app';

import { createFixtureDevice, getFixtureUri } from './fixture-files';

export async function openFixtureDatabase(version: number): Promise<TransferApp> {
  const app = await createTransferApp(await createFixtureDevice(version));
  await app.reconcileFiles();
  return app;
}

export async function restoreFixtureBackup(version: number): Promise<TransferApp> {
  const app = await createTransferApp();
  await importFile(app, getFixtureUri(version, 'backup.zip'), 'replace');
  return app;
}
