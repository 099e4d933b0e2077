import * as v from '@badrap/valita';

import { removeInlineMarkup } from '@domain/parsing/document/lines/inline-markup';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import { formatIdentifier } from '@domain/text/letter-case';
import { splitLines } from '@domain/text/split-lines';
import { addFallback, isJsonObject } from '@infrastructure/validation/schemas';

import { convertHtmlToText } from './html-text';
import { listValues } from './json-values';

const ANY_VALUE_SCHEMA = v.unknown().optional();

const SCALAR_SCHEMA = v.union(v.string(), v.number());

/** The keys of a database row that are not nutrients. */
const ROW_METADATA_KEY = /^(?:id|source)$|_(?:id|at)$/;

function joinLines(lines: readonly (string | number)[]): string {
  const text = lines.join('\n');
  assertTextSize(text);
  return text;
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
export const BODY_TEXT_SCHEMA = createListSchema(SCALAR_SCHEMA).map(joinLines);

export const LINES_SCHEMA = BODY_TEXT_SCHEMA.map((text) => splitLines(text));

/** Markdown, converted to plain text. */
export const MARKDOWN_SCHEMA = LINES_SCHEMA.map((lines) => lines.map(removeInlineMarkup).join('\n'));

/** Markdown that may contain HTML, converted to plain text. */
export const RICH_TEXT_SCHEMA = MARKDOWN_SCHEMA.map(convertHtmlToText);

/** A name, or an object that has a name or a title, such as a tag or a unit. */
export const NAME_SCHEMA = ANY_VALUE_SCHEMA.map((value) =>
  TEXT_SCHEMA.parse(isJsonObject(value) ? (value.name ?? value.title) : value),
);

/** An object of amounts by nutrient, converted to one line for each. */
export const NUTRITION_SCHEMA = addFallback(v.record(TEXT_SCHEMA), {}).map((amounts) =>
  Object.entries(amounts)
    .filter(([key, amount]) => amount !== '' && !ROW_METADATA_KEY.test(key))
    .map(([key, amount]) => `${formatIdentifier(key.replace(/_?content$/i, ''))}: ${Number(amount) || amount}`)
    .join('\n'),
);
