import partition from 'lodash/partition';

import { UnreadableFileError } from '@domain/errors/errors';
import type { ForeignLibrary, ForeignRecipe, SkippedRecipe } from '@domain/transfer/foreign-recipe';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/transfer/transfer-limits';
import type { ZipArchive, ZipEntry } from '@infrastructure/archive/zip-reader';

import {
  type ArchiveImages,
  createArchiveImages,
  getFileName,
  ignoreEntryError,
  sampleEntries,
} from '../archive-entries';
import { createRecipeRead, createSkippedRecipe, type ForeignFields, getSkipReason } from '../build-foreign-recipe';
import type { JsonFormat } from './json-format';
import { isJsonObject, type JsonObject } from './json-values';
import { parseJsonBytes } from './parse-json';
import { findJsonFormat, JSON_FORMATS } from './read-json-document';
import { NEXTCLOUD_FILE_NAME, readNextcloudFields } from './read-nextcloud';
import { findRecipeNodes } from '../schema-org/find-recipe-nodes';
import { readRecipeNode } from '../schema-org/read-recipe-node';

/** Files that are often large and are never JSON, so reading them would only take time. */
const NON_JSON_ENTRY_NAME = /\.(?:jpe?g|png|gif|webp|hei[cf]|avif|mp[34]|mov|pdf|zip|html?|xml)$/i;

function findFormatByName({ name }: ZipEntry): JsonFormat | undefined {
  return JSON_FORMATS.find(({ extension }) => name.toLowerCase().endsWith(extension));
}

function hasRecipeFileName(entry: ZipEntry): boolean {
  return getFileName(entry) === NEXTCLOUD_FILE_NAME || findFormatByName(entry) !== undefined;
}

/** Apps name a recipe's file, or its directory, after its title. */
function getEntryTitle(entry: ZipEntry): string {
  const fileName = getFileName(entry);
  return fileName === NEXTCLOUD_FILE_NAME ? (entry.name.split('/').at(-2) ?? '') : fileName.replace(/\.\w+$/, '');
}

/** Returns the recipes of `entry`, or rejects with `UnreadableFileError` if it has none. */
async function openEntry(archive: ZipArchive, entry: ZipEntry, images: ArchiveImages): Promise<ForeignLibrary> {
  const json = parseJsonBytes(await archive.readEntry(entry, TRANSFER_LIMITS.documentByteCount));
  const title = getEntryTitle(entry);
  const contentFormat = findJsonFormat(json);
  const nodes = contentFormat === undefined ? findRecipeNodes(json) : [];
  const readNode = (node: JsonObject): ForeignFields | Promise<ForeignFields> =>
    nodes.length === 1 ? readNextcloudFields(node, entry, images) : readRecipeNode(node);
  if (nodes.length > 0) return nodes.map((node) => createRecipeRead(() => readNode(node), title));

  // The extension decides only for a recipe that has too few keys for a signature.
  const hasTitle = isJsonObject(json) && ('name' in json || 'title' in json);
  const format = contentFormat ?? (hasTitle ? findFormatByName(entry) : undefined);
  if (format === undefined) throw new UnreadableFileError(`Entry "${entry.name}" is in no known recipe format`);
  return [createRecipeRead(() => format.readFields(json), title)];
}

/** A failure is reported only for an entry that is named like a recipe: any other is an unrelated file. */
async function readEntryRecipes(
  archive: ZipArchive,
  entry: ZipEntry,
  images: ArchiveImages,
): Promise<(ForeignRecipe | SkippedRecipe)[]> {
  try {
    const results: (ForeignRecipe | SkippedRecipe)[] = [];
    for (const readRecipes of await openEntry(archive, entry, images)) results.push(...(await readRecipes()));
    return results;
  } catch (error) {
    const reason = getSkipReason(error);
    return hasRecipeFileName(entry) ? [createSkippedRecipe(getEntryTitle(entry), reason)] : [];
  }
}

/** Reads an export of Paprika, Mela, Crouton or Nextcloud Cookbook. Returns null if no entry holds a recipe. */
export async function readJsonArchive(archive: ZipArchive): Promise<ForeignLibrary | null> {
  const entries = archive.entries.filter(({ name }) => !NON_JSON_ENTRY_NAME.test(name));
  const [namedEntries, otherEntries] = partition(entries, hasRecipeFileName);
  assertTransferLimit('recipeCount', namedEntries.length);
  if (namedEntries.length > 0 && namedEntries.every(({ isEncrypted }) => isEncrypted)) {
    throw new UnreadableFileError(`All ${namedEntries.length} recipe entries are encrypted`, { reason: 'encrypted' });
  }
  const images = createArchiveImages(archive);

  for (const sampleEntry of [...namedEntries, ...sampleEntries(otherEntries)]) {
    const library = await openEntry(archive, sampleEntry, images).catch(ignoreEntryError);
    if (library !== null) return entries.map((entry) => () => readEntryRecipes(archive, entry, images));
  }
  return null;
}
