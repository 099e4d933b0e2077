import { DamagedDatabaseError } from '@domain/errors/errors';

import { mapSqlError } from '../sql-errors';

it.each([
  'Error code 11: database disk image is malformed',
  'Error code 11: malformed database schema (recipes)',
  'Error code 26: file is not a database',
  'Error code 1: malformed JSON',
])('maps the native error "%s" to DamagedDatabaseError', async (message) => {
  const error = new Error(
    `Call to function 'NativeStatement.finalizeAsync' has been rejected.\n→ Caused by: ${message}`,
  );

  await expect(mapSqlError(() => Promise.reject(error))).rejects.toThrow(DamagedDatabaseError);
});

it.each(['Error code 5: database is locked', 'Error code 10: disk I/O error'])(
  'does not take "%s" for damage',
  async (message) => {
    const error = new Error(message);

    await expect(mapSqlError(() => Promise.reject(error))).rejects.toBe(error);
  },
);
