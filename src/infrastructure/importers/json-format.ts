import * as v from 'valibot';

import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { removeInlineMarkup } from '@domain/recipe-text/inline-markup';
import { assertTextSize, splitLines } from '@domain/recipe-text/split-lines';

import type { ForeignFields } from './build-foreign-recipe';

/** The format of an app that writes one JSON object for each recipe. */
export interface JsonFormat {
  readonly extension: string;
  /** Combinations of keys that unrelated JSON does not have. There are several, because any key may be missing. */
  readonly signatures: readonly v.GenericSchema[];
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

export function parseRecord<Schema extends v.GenericSchema>(schema: Schema, json: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new UnreadableFileError(v.summarize(result.issues));
  return result.output;
}

/** Rewrites the links with which Paprika and Crouton refer to another recipe or to a photo. */
function replaceAppLinks(text: string): string {
  assertTextSize(text);
  return text.replace(/\[recipe:([^[\]]+)\]/g, '$1 (see recipe)').replace(/\[photo:([^[\]]+)\]/g, '(photo $1)');
}

/** A list of `itemSchema`. A missing list is empty, and a lone item is a list of one. */
export function createListSchema<Item>(itemSchema: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, Item[]> {
  return v.nullish(v.pipe(v.unknown(), v.transform(listValues), v.array(itemSchema)), []);
}

/** A secondary field. A value of another type is ignored, so that it does not cost the whole recipe. */
export const textSchema = v.fallback(v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim()), '');

/** A number, which is 0 where the value is missing or not numeric. */
export const numberSchema = v.fallback(v.pipe(v.union([v.number(), v.string()]), v.transform(Number), v.finite()), 0);

export const flagSchema = v.pipe(
  v.optional(v.unknown(), false),
  v.transform((value) => value === true || value === 1 || value === 'true' || value === '1'),
);

/** The cook's own text. A value of another type fails the recipe, so that none is imported incomplete. */
export const bodyTextSchema = v.pipe(
  createListSchema(v.union([v.string(), v.number()])),
  v.transform((lines) => replaceAppLinks(lines.join('\n'))),
);

export const linesSchema = v.pipe(bodyTextSchema, v.transform(splitLines));

/** Markdown, converted to plain text. */
export const markdownSchema = v.pipe(
  linesSchema,
  v.transform((lines) => lines.map(removeInlineMarkup).join('\n')),
);
