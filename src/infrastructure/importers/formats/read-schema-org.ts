import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import type { JsonObject } from '@infrastructure/validation/schemas';

import type { RecipeFormat } from './recipe-format';
import type { ImageFiles } from '../containers/image-files';
import type { SourceFile } from '../containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '../fields/build-foreign-recipe';
import { parseTimestamp } from '../fields/common-fields';
import { NAME_SCHEMA } from '../fields/field-schemas';
import { findRecipeNodes } from '../schema-org/find-recipe-nodes';
import { readRecipeNode } from '../schema-org/read-recipe-node';
import { readNames, readText } from '../schema-org/read-values';

const NEXTCLOUD_FILE_NAME = /^recipe\.json$/i;

/** Unlike those of a web page, the keywords and the creation date of Nextcloud Cookbook are the cook's own. */
async function readNextcloudFields(node: JsonObject, images: ImageFiles, labels: RecipeLabels): Promise<ForeignFields> {
  const { keywords, ...otherProperties } = node;
  const fields = readRecipeNode(otherProperties, labels);
  const imagePaths = images.findImagePaths('full', 'thumb');
  return {
    ...fields,
    identity: { format: 'nextcloud', id: readText(node.id) },
    tagNames: [...fields.tagNames, ...readNames(keywords)],
    createdAt: parseTimestamp(readText(node.dateCreated)),
    images: imagePaths.length === 0 ? fields.images : await images.readImages(imagePaths),
  };
}

function readFile({ fileName, getJson, images }: SourceFile): ForeignLibrary | null {
  const nodes = findRecipeNodes(getJson());
  if (nodes.length === 0) return null;
  const isNextcloud = nodes.length === 1 && NEXTCLOUD_FILE_NAME.test(fileName);
  return nodes.map((node) =>
    createLazyRecipeReader(
      (labels) => (isNextcloud ? readNextcloudFields(node, images, labels) : readRecipeNode(node, labels)),
      NAME_SCHEMA.parse(node),
    ),
  );
}

/** Any number of schema.org Recipes in JSON, which is also the format of Nextcloud Cookbook. */
export const SCHEMA_ORG_FORMAT: RecipeFormat = { fileNamePattern: NEXTCLOUD_FILE_NAME, readFile };
