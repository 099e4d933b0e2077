import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { UnreadableFileError } from '@domain/errors/errors';

import type { SourceFile } from './containers/source-file';
import { readCookmate } from './formats/apps/read-cookmate';
import { readCopyMeThat } from './formats/apps/read-copy-me-that';
import { CROUTON_FORMAT } from './formats/apps/read-crouton';
import { MEALIE_FORMAT } from './formats/apps/read-mealie';
import { readMealieBackup } from './formats/apps/read-mealie-backup';
import { MELA_FORMAT } from './formats/apps/read-mela';
import { MY_RECIPE_BOX_FORMAT } from './formats/apps/read-my-recipe-box';
import { PAPRIKA_FORMAT } from './formats/apps/read-paprika';
import { readRecipeKeeper } from './formats/apps/read-recipe-keeper';
import { readSaffron } from './formats/apps/read-saffron';
import { TANDOOR_FORMAT } from './formats/apps/read-tandoor';
import { COOKLANG_FORMAT } from './formats/read-cooklang';
import { CSV_FORMAT } from './formats/read-csv';
import { readPlainText } from './formats/read-plain-text';
import { SCHEMA_ORG_FORMAT } from './formats/read-schema-org';
import type { RecipeFormat } from './formats/recipe-format';
import { getUnknownFormatReason } from './formats/unknown-format-reason';
import { readSavedPage } from './web-page/read-saved-page';

/** The first format that recognises a file reads it, so the specific ones precede the general ones. */
const RECIPE_FORMATS: readonly RecipeFormat[] = [
  PAPRIKA_FORMAT,
  MY_RECIPE_BOX_FORMAT,
  MELA_FORMAT,
  CROUTON_FORMAT,
  TANDOOR_FORMAT,
  MEALIE_FORMAT,
  { fileNamePattern: /^database\.json$/i, readFile: readMealieBackup },
  SCHEMA_ORG_FORMAT,
  { fileNamePattern: /^recipes\.html$/i, readFile: readRecipeKeeper },
  { readFile: readCopyMeThat },
  { readFile: readCookmate },
  { readFile: readSavedPage },
  COOKLANG_FORMAT,
  CSV_FORMAT,
  { readFile: readSaffron },
  { readFile: readPlainText },
];

export function findFormatByFileName(fileName: string): RecipeFormat | undefined {
  return RECIPE_FORMATS.find(({ fileNamePattern }) => fileNamePattern?.test(fileName));
}

/** Returns the recipes of `file`. Rejects with `UnreadableFileError` if it has none, or with `LimitExceededError`. */
export async function readSourceFile(file: SourceFile): Promise<ForeignLibrary> {
  for (const { readFile } of RECIPE_FORMATS) {
    const library = await readFile(file);
    if (library !== null) return library;
  }
  const namedLibrary = findFormatByFileName(file.fileName)?.readNamedFile?.(file);
  if (namedLibrary) return namedLibrary;
  throw new UnreadableFileError(`File "${file.fileName}" is in no known format`, {
    reason: getUnknownFormatReason(file),
  });
}
