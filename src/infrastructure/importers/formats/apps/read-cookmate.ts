import { DomUtils } from 'htmlparser2';
import compact from 'lodash/compact';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { UnreadableFileError } from '@domain/errors/errors';
import { splitLines } from '@domain/text/split-lines';
import type { ImageFiles } from '@infrastructure/importers/containers/image-files';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { createSourceNameField } from '@infrastructure/importers/fields/common-fields';
import { type MarkupElement, parseMarkupRecord } from '@infrastructure/importers/fields/markup-record';
import { splitRecords } from '@infrastructure/importers/fields/split-records';

const SIGNATURE = /^\s*(?:<\?xml[^<>]*>\s*)?<cookbook[\s>]/;
const RECIPE_START = /<recipe[\s>]/g;
/** Group 1 is the text of the first `title` element. */
const TITLE = /<title>([^<]*)/;

/** An element holds either text or one `li` for each line. */
function listElementLines(element: MarkupElement): string[] {
  const items = DomUtils.getElementsByTagName('li', element);
  return (items.length > 0 ? items : [element]).flatMap((item) => splitLines(DomUtils.textContent(item)));
}

async function readFields(xml: string, images: ImageFiles): Promise<ForeignFields> {
  if (!xml.includes('</recipe>')) throw new UnreadableFileError('Cookmate recipe has no end tag');
  const elements = parseMarkupRecord(xml, { xmlMode: true });
  const listLines = (tagName: string): string[] =>
    elements.filter(({ name }) => name === tagName).flatMap(listElementLines);
  const getText = (tagName: string): string => listLines(tagName).join('\n').trim();

  return {
    title: getText('title'),
    description: getText('description'),
    source: getText('url') || getText('source'),
    notes: getText('comments'),
    yieldText: getText('quantity'),
    prepTime: getText('preptime'),
    cookTime: getText('cooktime'),
    totalTime: getText('totaltime'),
    ingredientLines: listLines('ingredient'),
    stepLines: listLines('recipetext'),
    extraFields: [
      createSourceNameField(getText('source'), getText('url')),
      { label: 'video', text: getText('video') },
      { label: 'nutrition', text: getText('nutrition') },
    ],
    rating: Number(getText('rating')),
    tagNames: [...listLines('category'), ...listLines('tag')],
    images: await images.readImages(compact(listLines('imagepath'))),
  };
}

/** Reads the XML file of Cookmate, which was called My CookBook, or returns null for any other text. */
export function readCookmate({ text, images }: SourceFile): ForeignLibrary | null {
  if (!SIGNATURE.test(text)) return null;
  return splitRecords(text, RECIPE_START).map((xml) =>
    createLazyRecipeReader(() => readFields(xml, images), TITLE.exec(xml)?.[1]),
  );
}
