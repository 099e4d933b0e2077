import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { readDamagedTable, type TableDescription, type TableRow } from './read-damaged-table';
import { rebuildLostRecipes } from './rebuild-lost-recipes';
import { rebuildLostSections } from './rebuild-lost-sections';
import { insertRows } from '../connection/insert-rows';
import type { SqlConnection } from '../connection/sql-connection';
import { findForeignKeyViolation } from '../migrations/migrate-database';
import type { MigrationContext } from '../migrations/migration';

/** The columns, in any table, that hold JSON. */
const JSON_COLUMN_NAME = /json$|^checkedIngredientIds$/i;

export interface CopyResult {
  /** The tables that were not read whole. */
  readonly damagedTables: readonly TableDescription[];
  /** The recipes of which a row was rebuilt from indexes. */
  readonly rebuiltRecipeIds: readonly string[];
}

interface Table extends TableDescription {
  readonly columnNames: readonly string[];
}

/** Leaves out `foldedRecipes`, which is derived again, so that damage to it is no loss. */
async function describeTables(connection: SqlConnection): Promise<Table[]> {
  const tableRows = await connection.queryRows<{ name: string; isWithoutRowid: number }>(
    `SELECT name, wr AS isWithoutRowid FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'foldedRecipes'`,
  );
  const tables: Table[] = [];
  for (const { name, isWithoutRowid } of tableRows) {
    const columns = await connection.queryRows<{ name: string; pk: number }>(`PRAGMA table_info(${name})`);
    const indexes = await connection.queryRows<{ name: string; partial: number }>(`PRAGMA index_list(${name})`);
    tables.push({
      name,
      columnNames: columns.map((column) => column.name),
      keyColumnName: columns.find(({ pk }) => isWithoutRowid === 1 && pk === 1)?.name ?? 'rowid',
      indexNames: indexes.filter(({ partial }) => partial === 0).map((index) => index.name),
    });
  }
  return tables;
}

/** SQLite reads the last overflow page of a row without an error even if it is damaged, but its JSON is then invalid. */
function hasValidJson(row: TableRow, jsonColumnNames: readonly string[]): boolean {
  return jsonColumnNames.every((columnName) => !isError(attempt(JSON.parse, String(row[columnName] ?? null))));
}

/** Treats each row whose parent is lost as the deletion of that parent would. */
async function resolveForeignKeyViolations(connection: SqlConnection): Promise<void> {
  const violation = await findForeignKeyViolation(connection);
  if (violation === null) return;
  const { tableName, columnName, parentName, parentColumnName, deleteAction } = violation;
  const change =
    deleteAction === 'SET NULL' ? `UPDATE ${tableName} SET ${columnName} = NULL` : `DELETE FROM ${tableName}`;
  await connection.runScript(
    `${change} WHERE ${columnName} IS NOT NULL AND ${columnName} NOT IN (SELECT ${parentColumnName} FROM ${parentName})`,
  );
  await resolveForeignKeyViolations(connection);
}

/** Fills the empty tables of a database from the same tables in `source`. */
export async function copyReadableRows(
  { connection, reportProgress }: MigrationContext,
  source: SqlConnection,
): Promise<CopyResult> {
  const tables = await describeTables(connection);
  const damagedTables = new Set<Table>();
  for (const [tableIndex, table] of tables.entries()) {
    const { name, columnNames } = table;
    const jsonColumnNames = columnNames.filter((columnName) => JSON_COLUMN_NAME.test(columnName));
    const isComplete = await readDamagedTable(source, table, (rows) => {
      const validRows = rows.filter((row) => hasValidJson(row, jsonColumnNames));
      if (validRows.length < rows.length) damagedTables.add(table);
      const values = validRows.map((row) => columnNames.map((columnName) => row[columnName] ?? null));
      return insertRows(connection, name, columnNames, values, 'INSERT OR IGNORE');
    });
    if (!isComplete) damagedTables.add(table);
    reportProgress((tableIndex + 1) / tables.length);
  }
  const rebuiltRecipeIds = [
    ...(await rebuildLostRecipes(connection, source)),
    ...(await rebuildLostSections(connection, source)),
  ];
  await resolveForeignKeyViolations(connection);
  return { damagedTables: [...damagedTables], rebuiltRecipeIds };
}
