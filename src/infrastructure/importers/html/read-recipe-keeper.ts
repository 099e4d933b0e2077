import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { assertTextSize } from '@domain/recipe-text/text-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';
import type { ForeignLibrary } from '@domain/transfer/foreign-recipe';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/transfer/transfer-limits';
import type { ZipArchive } from '@infrastructure/archive/zip-reader';

import { createArchiveImages, getFileName, sampleEntries } from '../archive-entries';
import { createRecipeRead, type ForeignFields } from '../build-foreign-recipe';
import { createRatingField, createSourceNameField, NOTE_LABELS } from '../common-fields';
import { convertHtmlToListLines, convertHtmlToText } from './html-text';

type HtmlElement = ReturnType<typeof DomUtils.findAll>[number];
type ImageReader = (relativePath: string) => Promise<Uint8Array | null>;

const PAGE_FILE_NAME = 'recipes.html';
/** The start tag of a `div` that has the class `recipe-details`. */
const RECIPE_START = /<div\s[^<>]{0,200}?class=["']?(?:[\w -]{0,100} )?recipe-details["' >]/gi;

/** Property names that Recipe Keeper has and schema.org lacks. */
const SIGNATURE = /itemprop=["']?recipe(?:Id|IsFavourite|Directions|Ingredients)\b/;

function getElementText(element: HtmlElement): string {
  return cleanLine(element.attribs.content ?? DomUtils.textContent(element));
}

/** A nutrient's `meta` holds a bare number. Its label and unit are in the text around it. */
function formatNutrition(elements: readonly HtmlElement[]): string {
  return elements
    .filter(({ attribs }) => attribs.itemprop?.startsWith('recipeNut') && attribs.content)
    .map(({ attribs: { itemprop = '', content = '' }, prev }) => {
      const caption = prev?.type === ElementType.Text ? cleanLine(prev.data) : '';
      return /\d/.test(caption) ? caption : `${itemprop.replace('recipeNut', '')}: ${content}`;
    })
    .join('\n');
}

/** The cover appears a second time among the photos. Images past a recipe's limit are not loaded, but are counted. */
async function readImages(elements: readonly HtmlElement[], readImage: ImageReader): Promise<(Uint8Array | null)[]> {
  const paths = uniq(elements.flatMap(({ name, attribs }) => (name === 'img' && attribs.src ? attribs.src : [])));
  const images: (Uint8Array | null)[] = [];
  for (const path of paths) images.push(images.length < RECIPE_LIMITS.photoCount ? await readImage(path) : null);
  return images;
}

async function readFields(html: string, readImage: ImageReader): Promise<ForeignFields> {
  assertTextSize(html);
  const elements = DomUtils.findAll(() => true, parseDocument(html).children);
  const findElements = (property: string): HtmlElement[] =>
    elements.filter(({ attribs }) => attribs.itemprop === property);
  const getText = (property: string): string => findElements(property).map(getElementText)[0] ?? '';
  const getHtml = (property: string): string => DomUtils.getOuterHTML(findElements(property));

  const sourceName = getText('recipeSource');
  const sourceUrl = DomUtils.getElementsByTagName('a', findElements('recipeSource'))[0]?.attribs.href ?? '';
  return {
    title: getText('name'),
    source: sourceUrl || sourceName,
    notes: convertHtmlToText(getHtml('recipeNotes')),
    yieldText: getText('recipeYield'),
    prepTime: getText('prepTime'),
    cookTime: getText('cookTime'),
    ingredientLines: convertHtmlToListLines(getHtml('recipeIngredients')),
    stepLines: convertHtmlToListLines(getHtml('recipeDirections')),
    extraFields: [
      createSourceNameField(sourceName, sourceUrl),
      createRatingField(Number(getText('recipeRating'))),
      { label: NOTE_LABELS.nutrition, text: formatNutrition(elements) },
    ],
    isFavourite: getText('recipeIsFavourite').toLowerCase() === 'true',
    tagNames: ['recipeCourse', 'recipeCategory', 'recipeCollection'].flatMap(findElements).map(getElementText),
    images: await readImages(elements, readImage),
  };
}

/**
 * Reads the page that holds a whole Recipe Keeper library, or returns null for any other text. The page is split at
 * each recipe's start tag, so that only one recipe's tree is in memory and broken markup affects only its own recipe.
 */
export function readRecipeKeeperPage(html: string, readImage: ImageReader = async () => null): ForeignLibrary | null {
  if (!SIGNATURE.test(html)) return null;
  const offsets = Array.from(html.matchAll(RECIPE_START), (match) => match.index);
  assertTransferLimit('recipeCount', offsets.length);
  if (offsets.length === 0) return null;
  return offsets.map((offset, index) =>
    createRecipeRead(() => readFields(html.slice(offset, offsets[index + 1]), readImage)),
  );
}

export async function readRecipeKeeperArchive(archive: ZipArchive): Promise<ForeignLibrary | null> {
  const [namedPages, otherPages] = partition(
    archive.entries.filter(({ name }) => /\.html?$/i.test(name)),
    (entry) => getFileName(entry).toLowerCase() === PAGE_FILE_NAME,
  );
  const images = createArchiveImages(archive);
  for (const page of [...namedPages.slice(0, 1), ...sampleEntries(otherPages)]) {
    const html = new TextDecoder().decode(await archive.readEntry(page, TRANSFER_LIMITS.documentByteCount));
    const library = readRecipeKeeperPage(html, (path) => images.readImage(images.findEntry(page, path)));
    if (library !== null) return library;
  }
  return null;
}
