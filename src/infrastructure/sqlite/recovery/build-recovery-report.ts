import countBy from 'lodash/countBy';

import type { RecoveryReport } from '@domain/recovery/recovery-report';

import type { CopyResult } from './copy-readable-rows';
import { readColumnValues, type TableDescription } from './read-damaged-table';
import { queryNumber } from '../connection/query-column';
import type { SqlConnection } from '../connection/sql-connection';

/** The indexed column that ties a row to its recipe: it holds the id of the recipe, or of one of its sections. */
const OWNER_COLUMN_NAMES: Readonly<Partial<Record<string, string>>> = {
  recipes: 'id',
  sections: 'recipeId',
  photos: 'recipeId',
  ingredients: 'sectionId',
  steps: 'sectionId',
};

/** Returns the ids of the owners of the rows that `connection` lacks, or null if they are unknown. */
async function findLostRowOwners(
  connection: SqlConnection,
  source: SqlConnection,
  table: TableDescription,
): Promise<string[] | null> {
  const columnName = OWNER_COLUMN_NAMES[table.name];
  if (columnName === undefined) return null;
  // An index still lists the rows of a damaged table page.
  const expectedOwnerIds = await readColumnValues(source, table, columnName);
  if (expectedOwnerIds === null) return null;
  const expectedCounts = countBy(expectedOwnerIds);
  const actualCounts = countBy(await readColumnValues(connection, table, columnName));
  return Object.keys(expectedCounts).filter((ownerId) => actualCounts[ownerId] !== expectedCounts[ownerId]);
}

/** Compares the copy behind `connection` with its `source`. `incompleteRecipeIds` is null if they are not all known. */
export async function buildRecoveryReport(
  connection: SqlConnection,
  source: SqlConnection,
  { damagedTables, rebuiltRecipeIds }: CopyResult,
): Promise<{ report: RecoveryReport; incompleteRecipeIds: string[] | null }> {
  const ownerIdLists = [rebuiltRecipeIds];
  let lostRecipeCount: number | null = 0;
  const unattributedTableNames: string[] = [];
  for (const table of damagedTables) {
    const ownerIds = await findLostRowOwners(connection, source, table);
    if (table.name === 'recipes') lostRecipeCount = ownerIds?.length ?? null;
    else if (ownerIds === null) unattributedTableNames.push(table.name);
    else ownerIdLists.push(ownerIds);
  }

  const keptRecipeCount = await queryNumber(connection, 'SELECT COUNT(*) FROM recipes');
  const incompleteRecipes = await connection.queryRows<{ id: string; title: string }>(
    `WITH owners AS (SELECT value FROM json_each(?))
     SELECT id, title FROM recipes WHERE id IN owners OR id IN (SELECT recipeId FROM sections WHERE id IN owners)
     ORDER BY titleKey`,
    [JSON.stringify(ownerIdLists.flat())],
  );
  const report: RecoveryReport = {
    cause: 'damaged',
    keptRecipeCount,
    lostRecipeCount,
    incompleteRecipeTitles: incompleteRecipes.map(({ title }) => title),
    hasOtherLoss: unattributedTableNames.length > 0,
  };
  const hasUnknownOwners = unattributedTableNames.some((name) => name in OWNER_COLUMN_NAMES);
  return { report, incompleteRecipeIds: hasUnknownOwners ? null : incompleteRecipes.map(({ id }) => id) };
}
