import * as v from '@badrap/valita';

import { removeInlineMarkup } from '@domain/recipe-text/lines/inline-markup';
import { assertTextSize } from '@domain/recipe-text/text-limits';
import { splitLines } from '@domain/text/split-lines';
import { addFallback } from '@infrastructure/validation/schemas';

import { listValues } from './json-values';

const anyValueSchema = v.unknown().optional();

const scalarSchema = v.union(v.string(), v.number());

/** Rewrites the links with which Paprika and Crouton refer to another recipe or to a photo. */
function replaceAppLinks(text: string): string {
  assertTextSize(text);
  return text.replace(/\[recipe:([^[\]]+)\]/g, '$1 (see recipe)').replace(/\[photo:([^[\]]+)\]/g, '(photo $1)');
}

/** A list of `itemSchema`. A missing list is empty, and a lone item is a list of one. */
export function createListSchema<Item>(itemSchema: v.Type<Item>): v.Type<Item[]> {
  return anyValueSchema.map(listValues).chain(v.array(itemSchema));
}

/** A secondary field. A value of another type is ignored, so that it does not cost the whole recipe. */
export const textSchema = addFallback(
  scalarSchema.map((value) => String(value).trim()),
  '',
);

/** A number, which is 0 where the value is missing or not numeric. */
export const numberSchema = addFallback(scalarSchema.map(Number).assert(Number.isFinite), 0);

export const flagSchema = anyValueSchema.map(
  (value) => value === true || value === 1 || value === 'true' || value === '1',
);

/** The cook's own text. A value of another type fails the recipe, so that none is imported incomplete. */
export const bodyTextSchema = createListSchema(scalarSchema).map((lines) => replaceAppLinks(lines.join('\n')));

export const linesSchema = bodyTextSchema.map((text) => splitLines(text));

/** Markdown, converted to plain text. */
export const markdownSchema = linesSchema.map((lines) => lines.map(removeInlineMarkup).join('\n'));
