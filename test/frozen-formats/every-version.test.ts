// The fixtures stand for data on users' phones. Never regenerate them: a failure here calls for a migration.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import * as path from 'node:path';

import { FORMAT_VERSION } from '@domain/backup/manifest';
import { SCHEMA_VERSION } from '@infrastructure/sqlite/migrations/migrate-database';
import { buildZip, writeExternalFile } from '@test/builders/archive-builders';
import { createTransferApp, readNotebook, type TransferApp } from '@test/transfer/transfer-app';

import { openFixtureDatabase, restoreFixtureBackup } from './fixture-apps';
import { createFixtureDevice, getFixturePath } from './fixture-files';

const FIXTURES = [
  { version: 1, columnCount: 81, sha256: 'c5750bad9f2a4bb26fa31cbc253b48acbe39bed3b7d7d72efbcaef2d4b38f6e2' },
  { version: 2, columnCount: 129, sha256: '75477567ee11b4cf3a0bda97caf866ac7f19896a7db49df04487a2a71da51731' },
];

function queryRows(app: TransferApp, sql: string) {
  return app.database.runQueries((connection) => connection.queryRows(sql));
}

function hashFixtureFiles(version: number): string {
  const hash = createHash('sha256');
  for (const fileName of fs.globSync('**', { cwd: getFixturePath(version) }).sort()) {
    const filePath = getFixturePath(version, fileName);
    if (fs.statSync(filePath).isFile()) hash.update(fs.readFileSync(filePath));
  }
  return hash.digest('hex');
}

it('has a fixture of the current schema and format versions', () => {
  expect(FIXTURES.at(-1).version).toBe(Math.max(SCHEMA_VERSION, FORMAT_VERSION));
});

describe.each(FIXTURES)('the fixture of version $version', ({ version, columnCount, sha256 }) => {
  it('has the bytes that were released', () => {
    expect(hashFixtureFiles(version)).toBe(sha256);
  });

  it('has a value that is neither empty nor the default in every column of every table', async () => {
    const connection = await (await createFixtureDevice(version)).openSqlConnection();
    const columns = await connection.queryRows<{ tableName: string; name: string; defaultSql: string | null }>(
      `SELECT tables.name AS tableName, columns.name, dflt_value AS defaultSql
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
    );

    const unusedColumnNames = [];
    for (const { tableName, name, defaultSql } of columns) {
      const rows = await connection.queryRows(
        `SELECT 1 FROM ${tableName} WHERE ${name} NOT IN ('', '[]', '{}') AND ${name} IS NOT ${defaultSql}`,
      );
      if (rows.length === 0) unusedColumnNames.push(`${tableName}.${name}`);
    }

    expect(columns).toHaveLength(columnCount);
    expect(unusedColumnNames).toEqual([]);
  });

  it('opens with the schema of a fresh install', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const expectedRows = await queryRows(await createTransferApp(), sql);

    expect(await queryRows(await openFixtureDatabase(version), sql)).toEqual(expectedRows);
  });

  it.each([
    ['recipes', 'titleKey, ingredientText, searchText, totalMinutes'],
    ['foldedRecipes', 'foldedText'],
    ['tags', 'nameKey'],
  ])('opens with the derived columns of %s that the app computes', async (tableName, columnNames) => {
    const sql = `SELECT ${columnNames} FROM ${tableName} ORDER BY 1`;
    const expectedRows = await queryRows(await restoreFixtureBackup(version), sql);

    expect(await queryRows(await openFixtureDatabase(version), sql)).toEqual(expectedRows);
  });
});

it('imports the example in docs/file-formats.md, zipped by another library', async () => {
  const page = fs.readFileSync(path.join(__dirname, '../../docs/file-formats.md'), 'utf8');
  const [, manifestText = ''] = /```json(.*?)```/s.exec(page) ?? [];
  const zip = await buildZip({ 'manifest.json': manifestText, 'photos/cover.jpg': 'bytes' }, 'DEFLATE');
  const app = await createTransferApp();

  await app.openFile(writeExternalFile(zip));

  expect((await readNotebook(app)).recipes).toMatchObject([
    {
      title: 'Tomato Soup',
      hasServingCount: true,
      tagNames: ['vegetable'],
      coverPhotos: [{ width: 2048, byteCount: 5 }],
      ingredientSections: [{ title: null, ingredients: [{ quantity: 1, unit: 'kg', name: 'tomatoes', note: null }] }],
      stepSections: [{ steps: [{ text: 'Simmer.', timerSeconds: null }] }],
    },
  ]);
});
