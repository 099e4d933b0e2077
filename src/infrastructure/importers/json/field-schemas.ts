import * as v from '@badrap/valita';

import { removeInlineMarkup } from '@domain/recipe-text/lines/inline-markup';
import { assertTextSize } from '@domain/recipe-text/text-limits';
import { splitLines } from '@domain/text/split-lines';
import { addFallback } from '@infrastructure/validation/schemas';

import { listValues } from './json-values';

const ANY_VALUE_SCHEMA = v.unknown().optional();

const SCALAR_SCHEMA = v.union(v.string(), v.number());

/** Rewrites the links with which Paprika and Crouton refer to another recipe or to a photo. */
function replaceAppLinks(text: string): string {
  assertTextSize(text);
  return text.replace(/\[recipe:([^[\]]+)\]/g, '$1 (see recipe)').replace(/\[photo:([^[\]]+)\]/g, '(photo $1)');
}

/** A list of `itemSchema`. A missing list is empty, and a lone item is a list of one. */
export function createListSchema<Item>(itemSchema: v.Type<Item>): v.Type<Item[]> {
  return ANY_VALUE_SCHEMA.map(listValues).chain(v.array(itemSchema));
}

/** A secondary field. A value of another type is ignored, so that the recipe is still imported. */
export const TEXT_SCHEMA = addFallback(
  SCALAR_SCHEMA.map((value) => String(value).trim()),
  '',
);

/** A number, which is 0 where the value is missing or not numeric. */
export const NUMBER_SCHEMA = addFallback(SCALAR_SCHEMA.map(Number).assert(Number.isFinite), 0);

export const FLAG_SCHEMA = ANY_VALUE_SCHEMA.map(
  (value) => value === true || value === 1 || value === 'true' || value === '1',
);

/** The cook's own text. A value of another type fails the recipe, so that none is imported incomplete. */
export const BODY_TEXT_SCHEMA = createListSchema(SCALAR_SCHEMA).map((lines) => replaceAppLinks(lines.join('\n')));

export const LINES_SCHEMA = BODY_TEXT_SCHEMA.map((text) => splitLines(text));

/** Markdown, converted to plain text. */
export const MARKDOWN_SCHEMA = LINES_SCHEMA.map((lines) => lines.map(removeInlineMarkup).join('\n'));
