import { formatIngredientLine } from '@domain/ingredients/format-ingredient';
import type { ForeignRecipe } from '@domain/transfer/foreign-recipe';
import { openZipArchive } from '@infrastructure/archive/zip-reader';
import { createMemoryReader } from '@test/builders/archive-builders';
import { buildForeignZip, encodeText } from '@test/builders/foreign-file-builders';

import { readForeignArchive, readForeignDocument } from '../read-foreign-file';

/** The content of a document, or of each entry of an archive. */
type TestFile = string | Uint8Array | Record<string, string | Uint8Array>;

export function openArchive(bytes: Uint8Array) {
  return openZipArchive(createMemoryReader(bytes), async () => {});
}

export async function openLibrary(file: TestFile) {
  if (typeof file === 'string') return readForeignDocument(encodeText(file));
  if (file instanceof Uint8Array) return readForeignDocument(file);
  return readForeignArchive(await openArchive(buildForeignZip(file)));
}

export async function readResults(file: TestFile) {
  const library = await openLibrary(file);
  if (library === null) throw new Error('The file is in no known format');
  const results = [];
  for (const readRecipes of library) results.push(...(await readRecipes()));
  return results;
}

/** Returns each recipe's title, followed by the reason if it is skipped. */
export async function readTitles(file: TestFile) {
  return (await readResults(file)).map((result) =>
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
      formatSection(title, ingredients.map(formatIngredientLine)),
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
export async function readRecipe(file: TestFile) {
  const results = await readResults(file);
  const [result] = results;
  if (results.length !== 1 || result?.kind !== 'recipe') {
    throw new Error(`Expected one recipe, actual ${JSON.stringify(results)}`);
  }
  return flattenRecipe(result);
}
