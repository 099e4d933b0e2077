import { createTestCoreServices } from '@test/support/test-core-services';

it('logs only the tables whose changes call for a backup', async () => {
  const { database } = await createTestCoreServices();

  const rows = await database.runQueries((connection) =>
    connection.queryRows<{ name: string }>(
      "SELECT tbl_name AS name FROM sqlite_schema AS entry WHERE entry.name GLOB '*InsertLog' ORDER BY tbl_name",
    ),
  );

  expect(rows.map(({ name }) => name)).toEqual([
    'entryDeletions',
    'plannedMeals',
    'recipeDeletions',
    'recipeTags',
    'recipes',
    'shoppingContributions',
    'shoppingItems',
    'shoppingProfile',
    'tags',
  ]);
});
