import { describeSqlConnectionContract } from '@test/contracts/sql-connection-contract';
import { openDatabaseAsync } from '@test/expo-mocks/expo-sqlite';

import { openExpoSqlConnection } from '../expo-sql-connection';

jest.mock('expo-sqlite', () => jest.requireActual('@test/expo-mocks/expo-sqlite'));

describeSqlConnectionContract(openExpoSqlConnection);

it('opens the database under the name that installed apps use', async () => {
  const connection = await openExpoSqlConnection();
  await connection.close();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('hobnote.db');
});
