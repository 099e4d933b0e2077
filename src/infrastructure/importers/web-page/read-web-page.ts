import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import { keepLeftOutLines } from '@domain/recipes/text/build-text-recipe';

import { completeFields } from './complete-fields';
import { findPhoto, type ImageReader } from './find-photo';
import { parsePage } from './markup/parse-page';
import { readStructuredRecipes } from './read-structured-recipes';
import { convertLinesToFields, readVisibleRecipe, type VisibleRecipe } from './visible/read-visible-recipe';
import { createLazyRecipeReader, type ForeignFields } from '../fields/build-foreign-recipe';
import { isWebUrl, listUrls, readRecipeNode } from '../schema-org/read-recipe-node';
import { readText } from '../schema-org/read-values';

/**
 * Reads the recipes of a page that was saved from `pageUrl`, which may be empty. Its structured data is completed from
 * its visible text, which otherwise is read alone. Returns null if `html` has no recipe.
 */
export function readWebPage(html: string, pageUrl: string, readImage: ImageReader): ForeignLibrary | null {
  const page = parsePage(html);
  const nodes = readStructuredRecipes(html, page.jsonLdScripts);
  const visibleRecipe = readVisibleRecipe(page);
  const urls = [pageUrl, ...page.urls].filter(isWebUrl);

  async function addPhoto(fields: ForeignFields, imageUrls: readonly string[]): Promise<ForeignFields> {
    // The page's own photo cannot be told to belong to one of several recipes.
    const photoPage = nodes.length > 1 ? { ...page, images: [], imageUrls: [], lines: [] } : page;
    const photo =
      fields.images.length > 0 ? null : await findPhoto(photoPage, fields.title ?? '', imageUrls, readImage);
    return photo === null ? fields : { ...fields, images: [photo] };
  }

  /** A weak guess keeps its left-out lines in the notes until the cook has reviewed them. */
  function createVisibleLibrary({ recipeLines, pageLines, isWeak }: VisibleRecipe): ForeignLibrary {
    const applyRoles = (lines: readonly DocumentLine[]): ForeignLibrary =>
      createVisibleLibrary({ recipeLines: lines, pageLines: lines, isWeak: false });
    const roleGuess = { lines: pageLines, isWeak, applyRoles };
    const readRecipe = createLazyRecipeReader((labels) => {
      const fields = convertLinesToFields(isWeak ? keepLeftOutLines(recipeLines, labels) : recipeLines);
      return addPhoto({ ...fields, source: urls[0] ?? fields.source, roleGuess }, []);
    }, page.titles[0]);
    return [readRecipe];
  }

  if (nodes.length === 0) return visibleRecipe && createVisibleLibrary(visibleRecipe);
  const visibleFields = visibleRecipe && convertLinesToFields(visibleRecipe.recipeLines);
  return nodes.map((node) =>
    createLazyRecipeReader((labels) => {
      const fields = readRecipeNode(node, labels, urls);
      return addPhoto(visibleFields === null ? fields : completeFields(fields, visibleFields), listUrls(node.image));
    }, readText(node.name)),
  );
}
