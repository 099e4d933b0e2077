import { DomUtils, ElementType } from 'htmlparser2';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { cleanLine } from '@domain/text/clean-text';
import type { ImageFiles } from '@infrastructure/importers/containers/image-files';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { createSourceNameField } from '@infrastructure/importers/fields/common-fields';
import { convertHtmlToListLines, convertHtmlToText } from '@infrastructure/importers/fields/html-text';
import {
  getElementText,
  listImageSources,
  type MarkupElement,
  parseMarkupRecord,
} from '@infrastructure/importers/fields/markup-record';
import { splitRecords } from '@infrastructure/importers/fields/split-records';

/** The start tag of a `div` that has the class `recipe-details`. */
const RECIPE_START = /<div\s[^<>]{0,200}?class=["']?(?:[\w -]{0,100} )?recipe-details["' >]/gi;

/** Property names that Recipe Keeper has and schema.org lacks. */
const SIGNATURE = /itemprop=["']?recipe(?:Id|IsFavourite|Directions|Ingredients)\b/;

/** A nutrient's `meta` holds a bare number. Its label and unit are in the text around it. */
function formatNutrition(elements: readonly MarkupElement[]): string {
  return elements
    .filter(({ attribs }) => attribs.itemprop?.startsWith('recipeNut') && attribs.content)
    .map(({ attribs: { itemprop = '', content = '' }, prev }) => {
      const caption = prev?.type === ElementType.Text ? cleanLine(prev.data) : '';
      return /\d/.test(caption) ? caption : `${itemprop.replace('recipeNut', '')}: ${content}`;
    })
    .join('\n');
}

async function readFields(html: string, images: ImageFiles): Promise<ForeignFields> {
  const elements = parseMarkupRecord(html);
  const findElements = (property: string): MarkupElement[] =>
    elements.filter(({ attribs }) => attribs.itemprop === property);
  const getText = (property: string): string => findElements(property).map(getElementText)[0] ?? '';
  const getHtml = (property: string): string => DomUtils.getOuterHTML(findElements(property));

  const sourceName = getText('recipeSource');
  const sourceUrl = DomUtils.getElementsByTagName('a', findElements('recipeSource'))[0]?.attribs.href ?? '';
  return {
    identity: { format: 'recipe-keeper', id: getText('recipeId') },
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
      { label: 'nutrition', text: formatNutrition(elements) },
    ],
    isFavourite: getText('recipeIsFavourite').toLowerCase() === 'true',
    rating: Number(getText('recipeRating')),
    tagNames: ['recipeCourse', 'recipeCategory', 'recipeCollection'].flatMap(findElements).map(getElementText),
    images: await images.readImages(listImageSources(elements)),
  };
}

/** Reads the page that holds a whole Recipe Keeper library, or returns null for any other text. */
export function readRecipeKeeper({ text: html, images }: SourceFile): ForeignLibrary | null {
  if (!SIGNATURE.test(html)) return null;
  const records = splitRecords(html, RECIPE_START);
  return records.length === 0
    ? null
    : records.map((record) => createLazyRecipeReader(() => readFields(record, images)));
}
