import * as fs from 'node:fs';

import { NewerDatabaseVersionError } from '@domain/errors/errors';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { flushPromises } from '@test/support/test-core-services';
import { createTestDevice } from '@test/support/test-device';

import { openDatabase } from '../database';
import { SCHEMA_VERSION } from '../migrations/migrate-database';

const openTestDatabase = async (device = createTestDevice()) => openDatabase(device);
const queryRows = (database, sql) => database.runQueries((connection) => connection.queryRows(sql));
const listDraftRows = (database) => queryRows(database, 'SELECT recipeId FROM drafts');
const insertDraft = (connection, recipeId) => connection.runStatement("INSERT INTO drafts VALUES (?, '')", [recipeId]);

describe('openDatabase', () => {
  it('migrates a new database to the latest version', async () => {
    const database = await openTestDatabase();

    expect(await queryRows(database, 'PRAGMA user_version')).toEqual([{ user_version: SCHEMA_VERSION }]);
  });

  it('keeps the data of an earlier launch', async () => {
    const device = createTestDevice();
    const database = await openTestDatabase(device);
    await database.runTransaction((connection) => insertDraft(connection, 'kept'));
    await database.close();

    expect(await listDraftRows(await openTestDatabase(device))).toEqual([{ recipeId: 'kept' }]);
  });

  it('rejects a database from a newer version and leaves its file unchanged', async () => {
    const device = createTestDevice();
    const connection = await device.openSqlConnection();
    await connection.runScript(`CREATE TABLE future (id); PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    await connection.close();
    const expectedBytes = fs.readFileSync(device.databasePath);

    await expect(openTestDatabase(device)).rejects.toThrow(NewerDatabaseVersionError);

    expect(fs.readFileSync(device.databasePath)).toEqual(expectedBytes);
  });

  it('sets a file that is no database aside unchanged', async () => {
    const device = createTestDevice();
    const content = 'Not a SQLite file. '.repeat(100);
    fs.writeFileSync(device.databasePath, content);

    await openTestDatabase(device);

    expect(fs.readFileSync(`${device.rootDirectory}/hobnote-1.damaged.db`, 'utf8')).toBe(content);
  });

  it('rolls back a failed migration, so that a retry succeeds', async () => {
    const device = createTestDevice();
    failSql(device.hooks, /^COMMIT/);
    await expect(openTestDatabase(device)).rejects.toThrow('Injected SQL failure');

    resetHooks(device.hooks);

    expect(await listDraftRows(await openTestDatabase(device))).toEqual([]);
  });

  it('enforces foreign keys on a database that needs no migration', async () => {
    const device = createTestDevice();
    await (await openTestDatabase(device)).close();
    const database = await openTestDatabase(device);

    const insertion = database.runTransaction((connection) =>
      connection.runScript("INSERT INTO recipeTags VALUES ('missingRecipe', 'missingTag', 0)"),
    );

    await expect(insertion).rejects.toThrow('FOREIGN KEY');
  });
});

describe('runTransaction', () => {
  it('rolls back a failed operation without affecting concurrent reads and writes', async () => {
    const database = await openTestDatabase();
    const error = new Error('Injected failure');

    const [failedWrite, concurrentRead] = await Promise.allSettled([
      database.runTransaction(async (connection) => {
        await insertDraft(connection, 'rolledBack');
        await flushPromises();
        throw error;
      }),
      listDraftRows(database),
      database.runTransaction((connection) => insertDraft(connection, 'kept')),
    ]);

    expect(failedWrite).toEqual({ status: 'rejected', reason: error });
    expect(concurrentRead).toEqual({ status: 'fulfilled', value: [] });
    expect(await listDraftRows(database)).toEqual([{ recipeId: 'kept' }]);
  });

  it('rejects with the original error if SQLite has already rolled back', async () => {
    const database = await openTestDatabase();

    const transaction = database.runTransaction((connection) =>
      connection.runScript('INSERT OR ROLLBACK INTO drafts VALUES (NULL, NULL)'),
    );

    await expect(transaction).rejects.toThrow('NOT NULL');
  });
});
