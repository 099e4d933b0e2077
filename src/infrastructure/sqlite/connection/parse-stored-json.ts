import { DamagedDatabaseError } from '@domain/errors/errors';

/**
 * Parses the value of a JSON column. SQLite does not detect damage within a long value, so this does.
 * Call it inside the database operation, so that the error starts a recovery.
 */
export function parseStoredJson<Value>(json: string, reviver?: Parameters<typeof JSON.parse>[1]): Value {
  try {
    return JSON.parse(json, reviver) as Value;
  } catch (cause) {
    throw new DamagedDatabaseError('A JSON column holds invalid JSON', { cause });
  }
}
