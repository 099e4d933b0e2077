import type * as v from '@badrap/valita';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { removeExtension } from '@infrastructure/importers/containers/file-paths';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { NAME_SCHEMA } from '@infrastructure/importers/fields/field-schemas';
import { isJsonObject, validateValue } from '@infrastructure/validation/schemas';

import type { RecipeFormat } from '../recipe-format';

interface JsonFormat extends Pick<RecipeFormat, 'fileNamePattern'> {
  /** Combinations of keys that unrelated JSON does not have. There are several, because any key may be missing. */
  readonly signatures: readonly v.Type[];
  /** Throws `UnreadableFileError` if `json` does not fit the format, and `LimitExceededError` if a text is too long. */
  readonly readFields: (
    json: unknown,
    file: SourceFile,
    labels: RecipeLabels,
  ) => ForeignFields | Promise<ForeignFields>;
}

/** Returns the format of an app that writes one JSON object for each recipe. A file holds one, or an array of them. */
export function createJsonFormat({ fileNamePattern, signatures, readFields }: JsonFormat): RecipeFormat {
  const hasSignature = (record: unknown): boolean =>
    isJsonObject(record) && !('@type' in record) && signatures.some((schema) => validateValue(schema, record).ok);

  function readRecords(file: SourceFile, isRecipe: (record: unknown) => boolean): ForeignLibrary | null {
    const records = [file.getJson()].flat();
    if (!records.some(isRecipe)) return null;
    assertTransferLimit('recipeCount', records.length);
    const fileTitle = records.length === 1 ? removeExtension(file.fileName) : '';
    return records.map((record) =>
      createLazyRecipeReader((labels) => readFields(record, file, labels), NAME_SCHEMA.parse(record) || fileTitle),
    );
  }

  return {
    fileNamePattern,
    readFile: (file) => readRecords(file, hasSignature),
    readNamedFile: (file) => readRecords(file, (record) => NAME_SCHEMA.parse(record) !== ''),
  };
}
