import { openNodeSqlConnection } from '@test/node/node-sql-connection';

import { rewriteRows } from '../rewrite-rows';

/** Rewrites a table whose rowids have gaps, and whose `value` is three times the row's number. */
async function rewriteNumbers(rowCount: number) {
  const connection = openNodeSqlConnection(':memory:');
  await connection.runScript('CREATE TABLE numbers (value INTEGER, inverse REAL, label TEXT)');
  for (let value = 3; value <= rowCount * 3; value += 3) {
    await connection.runStatement('INSERT INTO numbers (rowid, value) VALUES (?, ?)', [value, value]);
  }
  const reportProgress = jest.fn();

  await rewriteRows(
    { connection, reportProgress },
    {
      tableName: 'numbers',
      selectedColumnsSql: 'value',
      updatedColumnNames: ['inverse', 'label'],
      computeValues: ({ value }: { value: number }) => ({ inverse: 1 / value, label: `'${value}` }),
    },
  );
  return {
    rows: await connection.queryRows('SELECT * FROM numbers'),
    progressValues: reportProgress.mock.calls.flat(),
  };
}

it('stores the exact computed values in every row', async () => {
  const { rows } = await rewriteNumbers(1250);

  expect(rows).toHaveLength(1250);
  expect(rows).toEqual(rows.map(({ value }) => ({ value, inverse: 1 / value, label: `'${value}` })));
});

it.each([
  [0, []],
  [1000, [0.5, 1]],
  [1250, [0.4, 0.8, 1]],
])('reports the progress of %d rows as %j', async (rowCount, expectedValues) => {
  expect((await rewriteNumbers(rowCount)).progressValues).toEqual(expectedValues);
});
