import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import type { HeadingLine } from '@domain/recipes/content/raw-recipe';
import type { ImageFiles } from '@infrastructure/importers/containers/image-files';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import {
  getElementText,
  listImageSources,
  type MarkupElement,
  parseMarkupRecord,
} from '@infrastructure/importers/fields/markup-record';
import { splitRecords } from '@infrastructure/importers/fields/split-records';

const SIGNATURE = /copymethat_class_id_version|id ?= ?"recipeIngredient_header"/;
const RECIPE_START = /<div class ?= ?"recipe"/g;

/** The export names an element by its id or its class, and repeats the ids in every recipe. */
function getElementName({ attribs }: MarkupElement): string {
  return attribs.id ?? attribs.class ?? '';
}

async function readFields(html: string, images: ImageFiles): Promise<ForeignFields> {
  const elements = parseMarkupRecord(html);
  const findElements = (...names: string[]): MarkupElement[] =>
    elements.filter((element) => names.includes(getElementName(element)));
  const listTexts = (name: string): string[] => findElements(name).map(getElementText);
  const getText = (name: string): string => listTexts(name).join('\n');
  const listLines = (name: string): (string | HeadingLine)[] =>
    findElements(name, `${name}_subheader`).map((element) =>
      getElementName(element) === name ? getElementText(element) : { heading: getElementText(element) },
    );

  return {
    title: getText('name'),
    description: getText('description'),
    source: findElements('original_link')[0]?.attribs.href ?? getText('link'),
    notes: getText('recipeNote'),
    yieldText: getText('recipeYield'),
    ingredientLines: listLines('recipeIngredient'),
    stepLines: listLines('instruction'),
    isFavourite: findElements('starred').length > 0,
    rating: Number(getText('ratingValue')),
    tagNames: [...listTexts('recipeCategory'), getText('made_this').replace(/\.$/, '')],
    images: await images.readImages(listImageSources(elements)),
  };
}

/** Reads the page that holds a whole Copy Me That library, or returns null for any other text. */
export function readCopyMeThat({ text, images }: SourceFile): ForeignLibrary | null {
  if (!SIGNATURE.test(text)) return null;
  return splitRecords(text, RECIPE_START).map((html) => createLazyRecipeReader(() => readFields(html, images)));
}
