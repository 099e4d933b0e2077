import type { ForeignRecipe } from '@domain/backup/foreign-recipe';
import { UnreadableFileError } from '@domain/errors/errors';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { openZipArchive } from '@infrastructure/zip/zip-reader';
import { createMemoryReader } from '@test/builders/archive-builders';
import { buildForeignZip, encodeText } from '@test/builders/foreign-file-builders';
import { LABELS } from '@test/support/recipe-text';

import { readForeignArchive } from '../read-foreign-archive';
import { readForeignDocument } from '../read-foreign-file';

/** The content of a document, or of each entry of an archive. */
type TestFile = string | Uint8Array | Record<string, string | Uint8Array>;

export const skipYield = async () => {};

export function openArchive(bytes: Uint8Array) {
  return openZipArchive(createMemoryReader(bytes), skipYield);
}

export async function openFile(file: TestFile, fileName = '') {
  if (typeof file === 'string') return readForeignDocument(encodeText(file), fileName, skipYield);
  if (file instanceof Uint8Array) return readForeignDocument(file, fileName, skipYield);
  return readForeignArchive(await openArchive(buildForeignZip(file)), skipYield);
}

/** Acts as `openFile`, but returns null if `file` is refused as unreadable. */
export function openLibrary(file: TestFile) {
  return openFile(file).catch((error) => {
    if (error instanceof UnreadableFileError) return null;
    throw error;
  });
}

export async function readResults(file: TestFile, fileName = '') {
  const library = await openFile(file, fileName);
  const results = [];
  for (const readRecipes of library) results.push(...(await readRecipes(LABELS)));
  return results;
}

/** Returns each recipe's title, followed by the reason if it is skipped. */
export async function readTitles(file: TestFile, fileName = '') {
  return (await readResults(file, fileName)).map((result) =>
    result.kind === 'recipe' ? result.content.title : `${result.title} (${result.reason})`,
  );
}

function formatSection(title: string | null, lines: string[]) {
  return title === null ? lines : [`# ${title}`, ...lines];
}

function flattenRecipe({ content, ...recipe }: ForeignRecipe) {
  return {
    ...recipe,
    ...content,
    ingredients: content.ingredientSections.flatMap(({ title, ingredients }) =>
      formatSection(
        title,
        ingredients.map((ingredient) => formatIngredientLine(ingredient)),
      ),
    ),
    steps: content.stepSections.flatMap(({ title, steps }) =>
      formatSection(
        title,
        steps.map(({ text }) => text),
      ),
    ),
  };
}

/** Returns the only recipe of `file`, with its lists as lines in which "# " marks a section. */
export async function readRecipe(file: TestFile, fileName = '') {
  const results = await readResults(file, fileName);
  const [result] = results;
  if (results.length !== 1 || result?.kind !== 'recipe') {
    throw new Error(`Expected one recipe, actual ${JSON.stringify(results)}`);
  }
  return flattenRecipe(result);
}
