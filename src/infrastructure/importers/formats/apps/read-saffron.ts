import chunk from 'lodash/chunk';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import type { ImageFiles } from '@infrastructure/importers/containers/image-files';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { parseFieldLabel } from '@infrastructure/importers/fields/field-labels';
import { RICH_TEXT_SCHEMA } from '@infrastructure/importers/fields/field-schemas';
import { readLabelledValues } from '@infrastructure/importers/fields/labelled-values';
import { splitRecords } from '@infrastructure/importers/fields/split-records';

const SIGNATURES = [/^Title:/, /^Original URL:/m, /^Cookbook:/m, /^Ingredients:/m];
const RECIPE_START = /^Title:/gm;
const LABEL =
  /^(Title|Description|Source|Original URL|Yield|Prep|Cook|Total|Cookbook|Section|Image|Ingredients|Instructions|Notes):/m;
/** Tandoor also writes this format, without a line break before the first of each of these labels. */
const JOINED_LABELS = ['Description:', 'Source:'];
/** How Tandoor writes an ingredient's missing amount, and its missing unit after the amount in group 1. */
const MISSING_AMOUNT = /^0\.0 (?:None )?|^([\d.]+ )None /gm;

async function readFields(recipeText: string, images: ImageFiles): Promise<ForeignFields> {
  assertTextSize(recipeText);
  const repairedText = JOINED_LABELS.reduce((text, label) => text.replace(label, '\n$&'), recipeText);
  const entries = chunk(repairedText.replace(MISSING_AMOUNT, '$1').split(LABEL).slice(1), 2);
  const values = entries.map(([label = '', text = '']) => ({ label: parseFieldLabel(label), text }));
  const fields = await readLabelledValues(values, images);
  return { ...fields, description: RICH_TEXT_SCHEMA.parse(fields.description) };
}

/** Reads the text files of Saffron, whose labels are fixed, or returns null for any other text. */
export function readSaffron({ text, images }: SourceFile): ForeignLibrary | null {
  if (!SIGNATURES.every((signature) => signature.test(text))) return null;
  return splitRecords(text, RECIPE_START).map((record) => createLazyRecipeReader(() => readFields(record, images)));
}
