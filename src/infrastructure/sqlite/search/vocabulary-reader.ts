import { buildVocabulary, type Vocabulary } from '@domain/search/spelling';

import { queryColumn } from '../connection/query-column';
import type { SqlOperation } from '../connection/run-in-transaction';

/** `knownRow` belongs to a recipe that has not been saved since, so each new ingredient or section has a higher rowid. */
const NEW_TEXT_SQL = `
  WITH knownRow AS (
    SELECT sections.rowid AS sectionRowid, ingredients.rowid AS ingredientRowid
    FROM foldedRecipes CROSS JOIN sections USING (recipeId) CROSS JOIN ingredients ON sectionId = sections.id
    WHERE foldedRecipes.rowid <= ? ORDER BY foldedRecipes.rowid DESC LIMIT 1)
  SELECT concat_ws(' ',
    (SELECT group_concat(title, ' ') FROM foldedRecipes CROSS JOIN recipes ON id = recipeId WHERE foldedRecipes.rowid > ?),
    (SELECT group_concat(title, ' ') FROM sections WHERE rowid > COALESCE((SELECT sectionRowid FROM knownRow), 0)),
    (SELECT group_concat(name, ' ') FROM (
      SELECT DISTINCT name FROM ingredients WHERE rowid > COALESCE((SELECT ingredientRowid FROM knownRow), 0)))) AS text`;

interface FoldedRow {
  readonly rowid: number;
  readonly recipeId: string;
}

const NO_ROW: FoldedRow = { rowid: 0, recipeId: '' };

/**
 * Returns an operation that reads only the recipes saved since its last run, and keeps the earlier words. Each save
 * gives a recipe the highest `rowid` of `foldedRecipes`.
 */
export function createVocabularyReader(): SqlOperation<Vocabulary> {
  let cache: { readonly lastRow: FoldedRow; readonly vocabulary: Vocabulary } = { lastRow: NO_ROW, vocabulary: [] };

  return async (connection) => {
    const [lastRow = NO_ROW] = await connection.queryRows<FoldedRow>(
      'SELECT rowid, recipeId FROM foldedRecipes ORDER BY rowid DESC LIMIT 1',
    );
    const { rowid, recipeId } = cache.lastRow;
    if (lastRow.rowid === rowid && lastRow.recipeId === recipeId) return cache.vocabulary;

    // SQLite reuses the `rowid` of a deleted last row, so all recipes are then read again.
    const keptRowids = await queryColumn<number>(connection, 'SELECT rowid FROM foldedRecipes WHERE recipeId = ?', [
      recipeId,
    ]);
    const isCacheValid = keptRowids.some((keptRowid) => keptRowid >= rowid);
    const knownRowid = isCacheValid ? rowid : 0;
    const [newText = ''] = await queryColumn(connection, NEW_TEXT_SQL, [knownRowid, knownRowid]);
    cache = { lastRow, vocabulary: buildVocabulary(newText).concat(isCacheValid ? cache.vocabulary : []) };
    return cache.vocabulary;
  };
}
