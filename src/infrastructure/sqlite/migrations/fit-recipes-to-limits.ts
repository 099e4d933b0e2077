import compact from 'lodash/compact';

import { type NumberRange } from '@domain/errors/number-range';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { truncateText } from '@domain/text/clean-text';

import { type Migration, type MigrationContext, runInSequence } from './migration';
import type { SqlConnection, SqlValue } from '../connection/sql-connection';

const SECTION_RECIPE_ID_SQL = '(SELECT recipeId FROM sections WHERE sections.id = sectionId)';

const RECIPE_ID_SQL = {
  recipes: 'id',
  sections: 'recipeId',
  ingredients: SECTION_RECIPE_ID_SQL,
  steps: SECTION_RECIPE_ID_SQL,
} as const;

type TableName = keyof typeof RECIPE_ID_SQL;

async function appendNote(connection: SqlConnection, recipeId: string, note: string): Promise<void> {
  const [row] = await connection.queryRows<{ notes: string | null }>('SELECT notes FROM recipes WHERE id = ?', [
    recipeId,
  ]);
  const notes = truncateText(compact([row?.notes, note]).join('\n\n'), RECIPE_LIMITS.notesLength);
  await connection.runStatement('UPDATE recipes SET notes = ? WHERE id = ?', [notes, recipeId]);
}

/** Passes the values that meet `conditionSql` through `fitValue`. One that changes is kept in its recipe's notes. */
function fitColumn(
  tableName: TableName,
  columnName: string,
  conditionSql: string,
  fitValue: (value: SqlValue) => SqlValue,
): Migration {
  return async ({ connection }) => {
    const rows = await connection.queryRows<{ rowId: number; recipeId: string; value: SqlValue }>(
      `SELECT rowid AS rowId, ${RECIPE_ID_SQL[tableName]} AS recipeId, ${columnName} AS value
       FROM ${tableName} WHERE ${conditionSql}`,
    );
    for (const { rowId, recipeId, value } of rows) {
      const fittedValue = fitValue(value);
      if (fittedValue === value) continue;
      await connection.runStatement(`UPDATE ${tableName} SET ${columnName} = ? WHERE rowid = ?`, [fittedValue, rowId]);
      await appendNote(connection, recipeId, `${columnName}: ${value}`);
    }
  };
}

function fitTextColumn(tableName: TableName, columnName: string, maxLength: number): Migration {
  // SQLite cannot count UTF-16 code units, but text has at least as many bytes.
  const conditionSql = `octet_length(${columnName}) > ${maxLength}`;
  return fitColumn(tableName, columnName, conditionSql, (text) => truncateText(String(text), maxLength));
}

function fitNumberColumn(
  tableName: TableName,
  columnName: string,
  range: NumberRange,
  unsetValue: number | null = null,
): Migration {
  return fitColumn(tableName, columnName, `${columnName} NOT BETWEEN ${range.min} AND ${range.max}`, () => unsetValue);
}

/** Schema 1 was written without validation, and one value past a limit makes a whole backup unreadable. */
export async function fitRecipesToLimits(context: MigrationContext): Promise<void> {
  const { servings, minutes, quantity } = RECIPE_LIMITS;
  await context.connection.runStatement('UPDATE recipes SET hasServingCount = 0 WHERE servings NOT BETWEEN ? AND ?', [
    servings.min,
    servings.max,
  ]);
  await runInSequence(
    [
      fitNumberColumn('recipes', 'servings', servings, 1),
      fitNumberColumn('recipes', 'prepMinutes', minutes),
      fitNumberColumn('recipes', 'cookMinutes', minutes),
      fitNumberColumn('steps', 'timerSeconds', RECIPE_LIMITS.timerSeconds),
      fitNumberColumn('ingredients', 'quantity', quantity),
      fitNumberColumn('ingredients', 'quantityMax', quantity),
      fitColumn('ingredients', 'quantityMax', 'quantityMax <= COALESCE(quantity, quantityMax)', () => null),
      fitTextColumn('recipes', 'title', RECIPE_LIMITS.titleLength),
      fitTextColumn('recipes', 'description', RECIPE_LIMITS.descriptionLength),
      fitTextColumn('recipes', 'source', RECIPE_LIMITS.sourceLength),
      fitTextColumn('recipes', 'yieldText', RECIPE_LIMITS.yieldTextLength),
      fitTextColumn('recipes', 'notes', RECIPE_LIMITS.notesLength),
      fitTextColumn('sections', 'title', RECIPE_LIMITS.sectionTitleLength),
      fitTextColumn('ingredients', 'unit', RECIPE_LIMITS.unitLength),
      fitTextColumn('ingredients', 'name', RECIPE_LIMITS.ingredientNameLength),
      fitTextColumn('ingredients', 'note', RECIPE_LIMITS.ingredientNoteLength),
      fitTextColumn('steps', 'text', RECIPE_LIMITS.stepTextLength),
    ],
    context,
  );
}
