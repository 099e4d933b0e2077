import type * as v from '@badrap/valita';

import type { ForeignFields } from '../build-foreign-recipe';

/** The format of an app that writes one JSON object for each recipe. */
export interface JsonFormat {
  readonly extension: string;
  /** Combinations of keys that unrelated JSON does not have. There are several, because any key may be missing. */
  readonly signatures: readonly v.Type[];
  /** Throws `UnreadableFileError` if `json` does not fit the format, and `LimitExceededError` if a text is too long. */
  readonly readFields: (json: unknown) => ForeignFields;
}
