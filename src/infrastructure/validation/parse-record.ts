import type * as v from '@badrap/valita';

import { UnreadableFileError, type UnreadableFileReason } from '@domain/errors/errors';

import { validateValue } from './schemas';

/** Returns the validated `record` of a file. Throws `UnreadableFileError`, with `reason` and the first invalid path. */
export function parseRecord<Output>(
  schema: v.Type<Output>,
  record: unknown,
  recordName: string,
  reason: UnreadableFileReason = 'damaged',
): Output {
  const result = validateValue(schema, record);
  if (result.ok) return result.value;
  const [{ message, path }] = result.issues;
  const location = path.length === 0 ? '' : ` at "${path.join('.')}"`;
  throw new UnreadableFileError(`Invalid ${recordName}${location}: ${message}`, { reason });
}
