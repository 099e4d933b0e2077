import * as v from '@badrap/valita';

import { UnreadableFileError } from '@domain/errors/errors';
import { validateValue } from '@infrastructure/validation/schemas';

import type { ForeignFields } from '../build-foreign-recipe';

/** The format of an app that writes one JSON object for each recipe. */
export interface JsonFormat {
  readonly extension: string;
  /** Combinations of keys that unrelated JSON does not have. There are several, because any key may be missing. */
  readonly signatures: readonly v.Type[];
  /** Throws `UnreadableFileError` if `json` does not fit the format, and `LimitExceededError` if a text is too long. */
  readonly readFields: (json: unknown) => ForeignFields;
}

export function parseRecord<Output>(schema: v.Type<Output>, json: unknown): Output {
  const result = validateValue(schema, json);
  if (!result.ok) throw new UnreadableFileError(result.message);
  return result.value;
}
