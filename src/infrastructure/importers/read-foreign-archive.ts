import partition from 'lodash/partition';

import type { ForeignLibrary, ForeignRecipe, SkippedRecipe } from '@domain/backup/foreign-recipe';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import type { ZipArchive, ZipEntry } from '@infrastructure/zip/zip-reader';

import { getExtension, getFileName, removeExtension } from './containers/file-paths';
import { IMAGE_EXTENSIONS, type ImageFiles, indexImageFiles } from './containers/image-files';
import { createSourceFile } from './containers/source-file';
import { isZip, openZipBytes } from './containers/zip-bytes';
import { createSkippedRecipe, getSkipReason } from './fields/build-foreign-recipe';
import { findFormatByFileName, readSourceFile } from './format-registry';

interface ArchiveContext {
  readonly archive: ZipArchive;
  readonly getImageFiles: (documentPath: string) => ImageFiles;
  /** The file names of the nested ZIP files that lead to `archive`, which is the last. Empty for the outermost ZIP. */
  readonly archiveNames: readonly string[];
  readonly yieldControl: YieldControl;
}

/** Tandoor's export is a ZIP of ZIP files, and may be zipped once more. */
const MAX_NESTING_DEPTH = 2;

/** Bounds on what is read to find a first recipe, so that an unrelated archive is refused quickly. */
const MAX_SAMPLE_COUNT = 50;
const MAX_SAMPLE_BYTE_COUNT = TRANSFER_LIMITS.documentByteCount;

/** Files that are often large and never hold a recipe that the app reads. */
const IGNORED_EXTENSIONS = new Set([...IMAGE_EXTENSIONS, '.svg', '.mp3', '.mp4', '.mov', '.css', '.js']);

/** The entry by which a ZIP is a Word, Excel or OpenDocument file. */
const OFFICE_ENTRY_NAME = /^(?:\[Content_Types\]\.xml|META-INF\/manifest\.xml)$/;

/** The extensions of the general formats. Unlike those of one app, they do not show that a file holds a recipe. */
const DOCUMENT_EXTENSION =
  /\.(?:txt|text|md|markdown|html?|mht|mhtml|webarchive|[ct]sv|pdf|docx?|odt|rtf|zip|\w+recipes|mcb|rtk)$/i;
/** The directory in which a browser saves the frames and images of a page. */
const PAGE_RESOURCE_PATH = /_files\//;

function hasFormatFileName({ name }: ZipEntry): boolean {
  return findFormatByFileName(getFileName(name)) !== undefined;
}

function isDocument({ name }: ZipEntry): boolean {
  return DOCUMENT_EXTENSION.test(name) && !PAGE_RESOURCE_PATH.test(name);
}

/** A text file beside an app's own files is a README, whereas one beside other documents is probably a recipe. */
function isLikelyRecipe(entry: ZipEntry, recipeEntry: ZipEntry): boolean {
  if (hasFormatFileName(entry)) return true;
  if (hasFormatFileName(recipeEntry)) return false;
  return isDocument(recipeEntry) ? isDocument(entry) : getExtension(entry.name) === getExtension(recipeEntry.name);
}

/** Apps name a recipe's file after its title or, if the file is always "recipe.json", its directory. */
function getEntryTitle({ name }: ZipEntry): string {
  const fileStem = removeExtension(getFileName(name));
  return fileStem === 'recipe' ? (name.split('/').at(-2) ?? '') : fileStem;
}

/** Returns the first of `entries` that fit the bounds on a sample. */
function sampleEntries(entries: readonly ZipEntry[]): ZipEntry[] {
  const sample: ZipEntry[] = [];
  let remainingByteCount = MAX_SAMPLE_BYTE_COUNT;
  for (const entry of entries) {
    if (entry.byteCount > remainingByteCount) continue;
    remainingByteCount -= entry.byteCount;
    sample.push(entry);
    if (sample.length === MAX_SAMPLE_COUNT) break;
  }
  return sample;
}

/** Returns the recipes of `entry`, or rejects with `UnreadableFileError` or `LimitExceededError`. */
async function openEntry(context: ArchiveContext, entry: ZipEntry): Promise<ForeignLibrary> {
  const { archive, getImageFiles, archiveNames, yieldControl } = context;
  const bytes = await archive.readGunzippedEntry(entry, TRANSFER_LIMITS.documentByteCount);
  if (isZip(bytes)) {
    const nestedArchive = await openZipBytes(bytes, archive.getExpansionLimit(entry), yieldControl);
    return readForeignArchive(nestedArchive, yieldControl, [...archiveNames, getFileName(entry.name)]);
  }
  return readSourceFile(
    createSourceFile(entry.name, bytes, getImageFiles(entry.name), yieldControl, archiveNames.at(-1)),
  );
}

/**
 * Returns true if `error` tells the cook more about a ZIP without a readable recipe than that it has none.
 * Rethrows any error that is not a fault of the file, such as a cancellation.
 */
function isSpecificFailure(entry: ZipEntry, error: unknown): boolean {
  const reason = getSkipReason(error);
  return reason !== 'noRecipe' && reason !== 'empty' && (hasFormatFileName(entry) || isDocument(entry));
}

/** Returns the first of `entries` that holds a recipe, or rejects with the first specific failure. */
async function findRecipeEntry(
  context: ArchiveContext,
  entries: readonly ZipEntry[],
): Promise<{ entry: ZipEntry; library: ForeignLibrary }> {
  let specificError: Error | undefined;
  for (const entry of entries) {
    try {
      return { entry, library: await openEntry(context, entry) };
    } catch (error) {
      if (isSpecificFailure(entry, error) && error instanceof Error) specificError ??= error;
    }
  }
  throw (
    specificError ??
    new UnreadableFileError(`None of ${entries.length} entries holds a recipe`, { reason: 'unknownFormat' })
  );
}

/** An entry that cannot be read is a skipped recipe if `isRecipeExpected`, and otherwise an unrelated file. */
async function readEntryRecipes(
  context: ArchiveContext,
  entry: ZipEntry,
  isRecipeExpected: boolean,
  labels: RecipeLabels,
): Promise<(ForeignRecipe | SkippedRecipe)[]> {
  try {
    const results: (ForeignRecipe | SkippedRecipe)[] = [];
    for (const readRecipes of await openEntry(context, entry)) {
      results.push(...(await readRecipes(labels)));
      await context.yieldControl();
    }
    return results;
  } catch (error) {
    const reason = getSkipReason(error);
    return isRecipeExpected ? [createSkippedRecipe(getEntryTitle(entry), reason, labels)] : [];
  }
}

/**
 * Returns the recipes of every entry of `archive`, in any format. Rejects with `UnreadableFileError` or
 * `LimitExceededError` if none can be read. `archive` must stay open until the last read of the library.
 */
export async function readForeignArchive(
  archive: ZipArchive,
  yieldControl: YieldControl,
  archiveNames: readonly string[] = [],
): Promise<ForeignLibrary> {
  assertAtMost('ZIP nesting depth', archiveNames.length, MAX_NESTING_DEPTH);
  if (archive.entries.some(({ name }) => OFFICE_ENTRY_NAME.test(name))) {
    throw new UnreadableFileError('The ZIP is an office document', { reason: 'unsupportedType' });
  }
  const entries = archive.entries.filter(({ name }) => !IGNORED_EXTENSIONS.has(getExtension(name)));
  const [namedEntries, otherEntries] = partition(entries, hasFormatFileName);
  assertTransferLimit('recipeCount', namedEntries.length);

  const context: ArchiveContext = { archive, getImageFiles: indexImageFiles(archive), archiveNames, yieldControl };
  const sample = sampleEntries(partition(otherEntries, isDocument).flat());
  const { entry: firstEntry, library } = await findRecipeEntry(context, [...namedEntries, ...sample]);
  return entries.flatMap((entry) =>
    entry === firstEntry
      ? library
      : (labels: RecipeLabels) => readEntryRecipes(context, entry, isLikelyRecipe(entry, firstEntry), labels),
  );
}
