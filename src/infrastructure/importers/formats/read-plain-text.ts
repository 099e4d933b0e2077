import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { NO_FOREIGN_IDENTITY } from '@domain/backup/foreign-recipe';
import { LimitExceededError } from '@domain/errors/errors';
import { parseMarkup, splitMessageLines } from '@domain/parsing/document/layout/parse-markup';
import { assertTextLength } from '@domain/parsing/document/lines/text-limits';
import type { RecipeDocument } from '@domain/parsing/document/read-document';
import { createChunk, splitCollection } from '@domain/parsing/document/split-collection';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { buildTextRecipe, keepLeftOutLines, type TextRecipe } from '@domain/recipes/text/build-text-recipe';
import { parseSharedText } from '@domain/recipes/text/parse-shared-text';
import { isMetadataLine } from '@domain/recipes/text/shared-text-layout';

import { groupImagePaths } from './markdown-images';
import { removeExtension } from '../containers/file-paths';
import type { SourceFile } from '../containers/source-file';
import { selectReadableImages } from '../fields/build-foreign-recipe';
import { convertFileNameToTitle } from '../fields/common-fields';

/** Binary data, HTML, XML, RTF, PDF or damaged JSON. Their syntax would be read as ingredients and steps. */
const OTHER_FORMAT = /\u0000{2}|<(?:!doctype|html|body|\?xml)\b|^\s*(?:\[\s*)?\{\s*["\\]|^%PDF/i;
const TEXT_FILE_NAME = /\.(?:txt|text|md|markdown)$/i;

function readDocuments(text: string): (RecipeDocument & { readonly imagePaths: readonly string[] })[] {
  try {
    assertTextLength(text);
    const recipes = splitCollection(text, createChunk(parseMarkup(text)));
    const imagePathsByRecipe = groupImagePaths(text, recipes);
    return recipes.map((chunk, index) => ({ ...chunk.getDocument(), imagePaths: imagePathsByRecipe[index] ?? [] }));
  } catch (error) {
    // Text beyond the parser's limits is a log or a book, not a recipe that is too large.
    if (error instanceof LimitExceededError) return [];
    throw error;
  }
}

/**
 * Reads one or more recipes in plain text or Markdown, or returns null if `text` holds none.
 * A recipe without a title is named after `fileName`, if that has the extension of a text file. Its photos are the
 * image of the same name and those that its text embeds.
 */
export function readPlainText({ text, fileName, images }: SourceFile): ForeignLibrary | null {
  const documents = OTHER_FORMAT.test(text) ? [] : readDocuments(text);
  if (!documents.some(({ isRecipe }) => isRecipe)) return null;
  const defaultTitle = TEXT_FILE_NAME.test(fileName) ? convertFileNameToTitle(fileName) : undefined;
  const coverPaths = documents.length === 1 ? images.findImagePaths(removeExtension(fileName)) : [];

  function buildRecipe({ lines }: RecipeDocument, labels: RecipeLabels): TextRecipe {
    const content = documents.length === 1 ? parseSharedText(splitMessageLines(text), labels) : null;
    if (content !== null) return { content, tagNames: [] };
    const contentLines = lines.filter((line) => !isMetadataLine(line.text));
    return buildTextRecipe(keepLeftOutLines(contentLines, labels), labels, defaultTitle);
  }

  return documents.map((recipeDocument) => async (labels) => [
    {
      kind: 'recipe',
      ...buildRecipe(recipeDocument, labels),
      ...NO_FOREIGN_IDENTITY,
      isFavourite: false,
      rating: null,
      createdAt: null,
      ...selectReadableImages(await images.readImages([...coverPaths, ...recipeDocument.imagePaths])),
    },
  ]);
}
