import type { ForeignLibrary } from '@domain/backup/foreign-recipe';

import type { SourceFile } from '../containers/source-file';

export interface RecipeFormat {
  /** Matches the file names that only this format uses. Such a file in a ZIP is reported if it cannot be read. */
  readonly fileNamePattern?: RegExp;
  /**
   * Returns the recipes of `file`, or null if its content is in another format. Throws `UnreadableFileError` or
   * `LimitExceededError` if it is in this format but cannot be read as a whole.
   */
  readonly readFile: (file: SourceFile) => ForeignLibrary | null | Promise<ForeignLibrary | null>;
  /** Acts as `readFile` for a file that matches `fileNamePattern`, and whose content no format recognises. */
  readonly readNamedFile?: (file: SourceFile) => ForeignLibrary | null;
}
