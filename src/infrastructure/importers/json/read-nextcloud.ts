import type { ZipEntry } from '@infrastructure/archive/zip-reader';

import type { ArchiveImages } from '../archive-entries';
import type { ForeignFields } from '../build-foreign-recipe';
import { parseTimestamp } from '../common-fields';
import type { JsonObject } from './json-values';
import { readRecipeNode } from '../schema-org/read-recipe-node';
import { readNames, readText } from '../schema-org/read-values';

export const NEXTCLOUD_FILE_NAME = 'recipe.json';

/**
 * Reads `node`, the schema.org Recipe in `entry`, with the photo beside it.
 * Unlike those of a web page, its keywords and its creation date are the cook's own.
 */
export async function readNextcloudFields(
  node: JsonObject,
  entry: ZipEntry,
  images: ArchiveImages,
): Promise<ForeignFields> {
  const { keywords, ...otherProperties } = node;
  const fields = readRecipeNode(otherProperties);
  const imageEntry = images.findEntry(entry, 'full.jpg') ?? images.findEntry(entry, 'thumb.jpg');
  return {
    ...fields,
    tagNames: [...fields.tagNames, ...readNames(keywords)],
    createdAt: parseTimestamp(readText(node.dateCreated)),
    images: imageEntry === undefined ? fields.images : [await images.readImage(imageEntry)],
  };
}
