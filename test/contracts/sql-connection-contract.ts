import { DiskFullError } from '@domain/errors/errors';
import type { SqlConnection } from '@infrastructure/sqlite/connection/sql-connection';

/** Declares the tests that every `SqlConnection` passes. `openConnection` opens an empty database. */
export function describeSqlConnectionContract(openConnection: () => Promise<SqlConnection>): void {
  describe('SqlConnection contract', () => {
    let connection: SqlConnection;

    beforeEach(async () => {
      connection = await openConnection();
      await connection.runScript('CREATE TABLE item (value UNIQUE)');
    });

    afterEach(() => connection.close());

    it.each(["Gruyère's 豆腐 🍅; --", '', 1 / 3, 0xffffffff, 1_799_323_200_000, null])(
      'reads back the parameter %p',
      async (value) => {
        await connection.runStatement('INSERT INTO item VALUES (?)', [value]);

        expect(await connection.queryRows('SELECT value FROM item')).toEqual([{ value }]);
      },
    );

    it('binds the parameters of a query in order', async () => {
      const rows = await connection.queryRows('SELECT ? AS first, ? AS second', ['a', 'b']);

      expect(rows).toEqual([{ first: 'a', second: 'b' }]);
    });

    it('runs every statement of a script', async () => {
      await connection.runScript('INSERT INTO item VALUES (1); INSERT INTO item VALUES (2)');

      expect(await connection.queryRows('SELECT value FROM item')).toHaveLength(2);
    });

    it('keeps a transaction open across calls', async () => {
      await connection.runScript('BEGIN');
      await connection.runStatement('INSERT INTO item VALUES (?)', [1]);

      await connection.runScript('ROLLBACK');

      expect(await connection.queryRows('SELECT value FROM item')).toEqual([]);
    });

    it("rejects a failed statement with SQLite's message", async () => {
      const insertion = connection.runStatement('INSERT INTO item VALUES (?), (?)', [1, 1]);

      await expect(insertion).rejects.toThrow('UNIQUE constraint failed');
    });

    it.each(['runScript', 'runStatement', 'queryRows'] as const)(
      'rejects %s with DiskFullError for SQLITE_FULL',
      async (methodName) => {
        await connection.runScript('PRAGMA max_page_count = 5');

        const insertion = connection[methodName]('INSERT INTO item VALUES (zeroblob(100000))', []);

        await expect(insertion).rejects.toThrow(DiskFullError);
      },
    );
  });
}
