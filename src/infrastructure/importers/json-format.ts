import * as v from '@badrap/valita';

import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { removeInlineMarkup } from '@domain/recipe-text/inline-markup';
import { assertTextSize, splitLines } from '@domain/recipe-text/split-lines';
import { addFallback, validateValue } from '@infrastructure/validation/schemas';

import type { ForeignFields } from './build-foreign-recipe';

/** The format of an app that writes one JSON object for each recipe. */
export interface JsonFormat {
  readonly extension: string;
  /** Combinations of keys that unrelated JSON does not have. There are several, because any key may be missing. */
  readonly signatures: readonly v.Type[];
  /** Throws `UnreadableFileError` if `json` does not fit the format, and `LimitExceededError` if a text is too long. */
  readonly readFields: (json: unknown) => ForeignFields;
}

export type JsonObject = Readonly<Record<string, unknown>>;

const MAX_ARRAY_DEPTH = 4;
const MAX_VALUE_COUNT = 5_000;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Returns the non-empty values of a property, which may hold one value or an array.
 * Throws `LimitExceededError` if there are more than `MAX_VALUE_COUNT`.
 */
export function listValues(property: unknown): unknown[] {
  const values = [property].flat(MAX_ARRAY_DEPTH);
  if (values.length > MAX_VALUE_COUNT) {
    throw new LimitExceededError(`The property has ${values.length} values, expected at most ${MAX_VALUE_COUNT}`);
  }
  return values.filter((value) => value !== undefined && value !== null && value !== '');
}

export function parseRecord<Output>(schema: v.Type<Output>, json: unknown): Output {
  const result = validateValue(schema, json);
  if (!result.ok) throw new UnreadableFileError(result.message);
  return result.value;
}

/** Rewrites the links with which Paprika and Crouton refer to another recipe or to a photo. */
function replaceAppLinks(text: string): string {
  assertTextSize(text);
  return text.replace(/\[recipe:([^[\]]+)\]/g, '$1 (see recipe)').replace(/\[photo:([^[\]]+)\]/g, '(photo $1)');
}

const anyValueSchema = v.unknown().optional();
const scalarSchema = v.union(v.string(), v.number());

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
