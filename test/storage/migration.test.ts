import { spawnSync } from 'node:child_process';
import * as path from 'node:path';

import sortBy from 'lodash/sortBy';

import { openDatabase } from '@infrastructure/sqlite/database';
import { runMigrations } from '@infrastructure/sqlite/migrations/migrate-database';
import { createFixtureDevice } from '@test/frozen-formats/fixture-files';
import { EXPECTED_NOTEBOOK } from '@test/frozen-formats/version-1-content';
import { resetHooks } from '@test/support/storage-hooks';
import type { TestDevice } from '@test/support/test-device';
import { interruptStorageCall, recordStorageCalls } from '@test/transfer/storage-calls';
import { createTransferApp, readNotebook } from '@test/transfer/transfer-app';

import { listPageNumbers, zeroPage } from './damage-database';

async function dumpDatabase(device: TestDevice) {
  resetHooks(device.hooks);
  const connection = await device.openSqlConnection();
  const tables = await connection.queryRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const names = ['pragma_user_version', 'sqlite_schema', ...tables.map(({ name }) => name)];
  return Promise.all(names.map((name) => connection.queryRows(`SELECT * FROM ${name}`))).finally(connection.close);
}

async function findCommitIndex(): Promise<number> {
  const device = await createFixtureDevice(1);
  const calls = recordStorageCalls(device.hooks);
  await openDatabase(device);
  return calls.indexOf('COMMIT');
}

it('leaves schema 1 whole after a failure at any statement', async () => {
  const commitIndex = await findCommitIndex();
  const device = await createFixtureDevice(1);
  const expectedDump = await dumpDatabase(device);

  for (let callIndex = 0; callIndex <= commitIndex; callIndex++) {
    interruptStorageCall(device.hooks, callIndex, () => {
      throw new Error('Injected failure');
    });
    await expect(openDatabase(device)).rejects.toThrow('Injected failure');
    expect(await dumpDatabase(device)).toEqual(expectedDump);
  }

  expect(await readNotebook(await createTransferApp(device))).toEqual(EXPECTED_NOTEBOOK);
});

it.each([0.5, 1])('leaves schema 1 whole after a process kill at %d of its statements', async (fraction) => {
  const callIndex = Math.round((await findCommitIndex()) * fraction);
  const device = await createFixtureDevice(1);
  const expectedDump = await dumpDatabase(device);

  const scriptArguments = [path.join(__dirname, 'migrate-until-killed.ts'), device.databasePath, String(callIndex)];
  const { signal } = spawnSync(process.execPath, ['--import', 'tsx', ...scriptArguments]);

  expect(signal).toBe('SIGKILL');
  expect(await dumpDatabase(device)).toEqual(expectedDump);
});

it('rolls back a migration that violates a foreign key', async () => {
  const device = await createFixtureDevice(1);
  const expectedDump = await dumpDatabase(device);
  const connection = await device.openSqlConnection();

  const migration = runMigrations({ connection, reportProgress() {} }, [
    () => connection.runScript('DELETE FROM tags'),
  ]);

  await expect(migration).rejects.toThrow('recipeTags.tagId');
  expect(await dumpDatabase(device)).toEqual(expectedDump);
});

it('reports rising progress and then its end', async () => {
  const reportMaintenance = jest.fn();

  await openDatabase(await createFixtureDevice(1), reportMaintenance);

  const reports = reportMaintenance.mock.calls.flat().slice(0, -1);
  expect(reports[0]).toEqual({ kind: 'migration', progress: 0 });
  expect(reports.at(-1)).toEqual({ kind: 'migration', progress: 1 });
  expect(reports).toEqual(sortBy(reports, 'progress'));
  expect(reportMaintenance).toHaveBeenLastCalledWith(null);
});

it('recovers and migrates a damaged database of schema 1', async () => {
  const device = await createFixtureDevice(1);
  zeroPage(device, listPageNumbers(device, 'sqlite_autoindex_sections_1')[0]);

  const app = await createTransferApp(device);

  expect(await app.recoveryRepository.findReport()).toMatchObject({ cause: 'damaged', keptRecipeCount: 2 });
  expect(await readNotebook(app)).toEqual(EXPECTED_NOTEBOOK);
});

it.each(['internal', 'leaf'] as const)(
  'recovers all of schema 1 without the first %s page of sqlite_schema',
  async (pageType) => {
    const device = await createFixtureDevice(1);
    zeroPage(device, listPageNumbers(device, 'sqlite_schema', pageType)[0]);

    const app = await createTransferApp(device);

    expect(await app.recoveryRepository.findReport()).toMatchObject({ keptRecipeCount: 2, hasOtherLoss: false });
    expect(await readNotebook(app)).toEqual(EXPECTED_NOTEBOOK);
  },
);

it('recovers the recipes and tags of a migrated database without its first page', async () => {
  const device = await createFixtureDevice(1);
  await (await openDatabase(device)).close();
  zeroPage(device, 1);

  expect(await readNotebook(await createTransferApp(device))).toEqual({ ...EXPECTED_NOTEBOOK, shoppingItems: [] });
});

it('opens a database of schema 1 that has a row without a parent', async () => {
  const device = await createFixtureDevice(1, "INSERT INTO sections VALUES ('orphan', 'missing', 'step', NULL, 0)");

  expect(await readNotebook(await createTransferApp(device))).toEqual(EXPECTED_NOTEBOOK);
});

it('opens a database of schema 1 whose draft is damaged', async () => {
  const device = await createFixtureDevice(1, 'UPDATE drafts SET json = substr(json, 1, 20)');

  expect(await readNotebook(await createTransferApp(device))).toEqual(EXPECTED_NOTEBOOK);
});
