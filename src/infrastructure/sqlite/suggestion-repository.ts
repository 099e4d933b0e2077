import type { SuggestionRepository } from '@domain/planning/plan-repository';

import { queryColumn } from './connection/query-column';
import type { Database } from './database';
import { readRecipes } from './read-recipes';

/** Returns an expression that counts the groups with a term in the column `names`. It has one parameter a term. */
function buildMatchCountSql(termGroups: readonly (readonly string[])[]): string {
  return termGroups.map((terms) => `(${terms.map(() => 'instr(names, ?) > 0').join(' OR ')})`).join(' + ');
}

export function createSuggestionRepository(database: Database): SuggestionRepository {
  return {
    findRecipes: (recipeIds) => database.runQueries((connection) => readRecipes(connection, recipeIds)),

    listStaleFavourites: (cutoff, excludedIds, limit) =>
      database.queryRows(
        `SELECT id, lastCookedAt FROM recipes
         WHERE isFavourite = 1 AND COALESCE(lastCookedAt, '') < ? AND id NOT IN (SELECT value FROM json_each(?))
         ORDER BY MAX(
           COALESCE(lastCookedAt, ''),
           COALESCE((SELECT MAX(date) FROM plannedMeals WHERE recipeId = recipes.id), '')
         ), titleKey
         LIMIT ?`,
        [cutoff, JSON.stringify(excludedIds), limit],
      ),

    // The order divides by ingredientCount, because a long recipe matches many groups by chance.
    listCandidateIds: (termGroups, excludedIds, limit) =>
      queryColumn(
        database,
        `WITH ingredientLists AS MATERIALIZED (
           SELECT recipeId, COUNT(*) AS ingredientCount, lower(group_concat(name)) AS names
           FROM sections CROSS JOIN ingredients ON sectionId = sections.id GROUP BY recipeId
         ), matches AS MATERIALIZED (
           SELECT recipeId, ingredientCount, ${buildMatchCountSql(termGroups)} AS matchCount FROM ingredientLists
         )
         SELECT recipeId FROM matches WHERE matchCount > 0 AND recipeId NOT IN (SELECT value FROM json_each(?))
         ORDER BY 1.0 * matchCount * matchCount / ingredientCount DESC, recipeId LIMIT ?`,
        [...termGroups.flat(), JSON.stringify(excludedIds), limit],
      ),
  };
}
