// The fixtures stand for data on users' phones. Never regenerate them: a failure here calls for a migration.
import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import { createCookingRepository } from '@infrastructure/sqlite/cooking-repository';
import { createTimerRepository } from '@infrastructure/sqlite/timer-repository';
import { buildZip, writeExternalFile } from '@test/builders/archive-builders';
import { createTestDevice } from '@test/support/test-device';

import { createTransferApp, importFile, readNotebook, type TransferApp } from './transfer-app';
import {
  EXPECTED_DRAFT,
  EXPECTED_NOTEBOOK,
  EXPECTED_PROGRESS,
  EXPECTED_SETTINGS,
  EXPECTED_TIMERS,
  FIXTURE_DIRECTORY,
} from './version-1-content';

async function createVersion1Device() {
  const device = createTestDevice();
  fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'hobnote.db'), device.databasePath);
  fs.cpSync(path.join(FIXTURE_DIRECTORY, 'photos'), path.join(device.rootDirectory, 'photos'), { recursive: true });
  const settingsText = fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'settings.json'), 'utf8');
  await device.keyValueStorage.setItem('settings', settingsText);
  return device;
}

async function openVersion1Database() {
  const app = await createTransferApp(await createVersion1Device());
  await app.deleteStaleFiles();
  return app;
}

async function restoreVersion1Backup() {
  const app = await createTransferApp();
  await importFile(app, pathToFileURL(path.join(FIXTURE_DIRECTORY, 'backup.zip')).href, 'replace');
  return app;
}

function queryRows(app: TransferApp, sql: string) {
  return app.database.runQueries((connection) => connection.queryRows(sql));
}

describe('a database of schema 1', () => {
  it('has a value in every column of every table', async () => {
    const connection = await (await createVersion1Device()).openSqlConnection();
    const columns = await connection.queryRows<{ tableName: string; name: string }>(
      `SELECT tables.name AS tableName, columns.name
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
    );

    const emptyColumns = [];
    for (const column of columns) {
      const rows = await connection.queryRows(`SELECT 1 FROM ${column.tableName} WHERE ${column.name} IS NOT NULL`);
      if (rows.length === 0) emptyColumns.push(column);
    }

    expect(columns).toHaveLength(81);
    expect(emptyColumns).toEqual([]);
  });

  it('migrates to the schema of a fresh install', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

    expect(await queryRows(await openVersion1Database(), sql)).toEqual(await queryRows(await createTransferApp(), sql));
  });

  it('opens with its recipes, photos, tags and shopping list', async () => {
    expect(await readNotebook(await openVersion1Database())).toEqual(EXPECTED_NOTEBOOK);
  });

  it('opens with its timers', async () => {
    const { database } = await openVersion1Database();

    expect(await createTimerRepository(database).listTimers()).toEqual(EXPECTED_TIMERS);
  });

  it('opens with its cooking progress', async () => {
    const { database } = await openVersion1Database();

    expect(await createCookingRepository(database).listProgress()).toEqual([EXPECTED_PROGRESS]);
  });

  it('opens with its draft', async () => {
    const { draftRepository } = await openVersion1Database();

    expect(await draftRepository.listDrafts()).toEqual([EXPECTED_DRAFT]);
  });

  it('opens with its settings', async () => {
    const { settingsStore } = await openVersion1Database();

    expect(settingsStore.getState().settings).toEqual(EXPECTED_SETTINGS);
  });

  it("keeps every photo file, including the draft's", async () => {
    const { fileStorage } = await openVersion1Database();

    expect(await fileStorage.listFileNames('photos')).toHaveLength(5);
  });

  it.each([
    ['recipes', 'titleKey, searchText, totalMinutes'],
    ['tags', 'nameKey'],
  ])('has the derived columns of %s that this version computes', async (tableName, columnNames) => {
    const sql = `SELECT ${columnNames} FROM ${tableName} ORDER BY 1`;
    const expectedRows = await queryRows(await restoreVersion1Backup(), sql);

    expect(await queryRows(await openVersion1Database(), sql)).toEqual(expectedRows);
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

describe('a backup of format version 1', () => {
  it('restores its recipes, photos, tags and shopping list', async () => {
    expect(await readNotebook(await restoreVersion1Backup())).toEqual(EXPECTED_NOTEBOOK);
  });

  // A lower limit refuses existing backups. A higher one writes backups that released versions report as damaged.
  it('is validated with the record limits of that version', () => {
    expect(RECIPE_LIMITS).toMatchObject({
      servings: { min: 1, max: 99 },
      minutes: { min: 0, max: 1440 },
      timerSeconds: { min: 5, max: 86_400 },
      quantity: { min: 0.0001, max: 1_000_000 },
      titleLength: 120,
      descriptionLength: 10_000,
      sourceLength: 2_000,
      notesLength: 200_000,
      yieldTextLength: 200,
      sectionTitleLength: 200,
      unitLength: 40,
      ingredientNameLength: 1_000,
      ingredientNoteLength: 2_000,
      stepTextLength: 20_000,
      tagNameLength: 60,
      photoCount: 20,
      rowCount: 500,
    });
    expect(SHOPPING_LIMITS).toMatchObject({
      itemCount: 10_000,
      quantity: { min: 0.0001, max: 1_000_000 },
      nameLength: 1_000,
      unitLength: 40,
      noteLength: 2_000,
      sourceRecipeCount: 1_000,
    });
  });
});
