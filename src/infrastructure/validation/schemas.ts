import * as v from '@badrap/valita';

import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { assertTimestamp, isHexColor, parseTimestamp } from '@domain/validation/field-assertions';

export type JsonObject = Readonly<Record<string, unknown>>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Validates `value`, and drops the keys that `schema` does not name. */
export function validateValue<Output>(schema: v.Type<Output>, value: unknown): v.ValitaResult<Output> {
  return schema.try(value, { mode: 'strip' });
}

export function isRecordError(error: unknown): error is InvalidRecordError | LimitExceededError {
  return error instanceof InvalidRecordError || error instanceof LimitExceededError;
}

/** Maps the values of `schema` with `parseValue`. An error that `isRecordError` accepts becomes an issue. */
export function addParser<Input, Output>(schema: v.Type<Input>, parseValue: (value: Input) => Output): v.Type<Output> {
  return schema.chain((value) => {
    try {
      return v.ok(parseValue(value));
    } catch (error) {
      if (isRecordError(error)) return v.err(error.message);
      throw error;
    }
  });
}

/** Adds the domain's rules to `schema`, which checks only types. Arrays also have a maximum length, to fail early. */
export function addRules<Output>(schema: v.Type<Output>, assertValid: (value: Output) => void): v.Type<Output> {
  return addParser(schema, (value) => {
    assertValid(value);
    return value;
  });
}

/** A field that may be null may also be absent. */
export function allowNull<Output>(schema: v.Type<Output>): v.Type<Output | null> {
  return schema.nullable().optional(() => null);
}

/** Replaces a missing or invalid value with `fallback`. */
export function addFallback<Output>(schema: v.Type<Output>, fallback: Output): v.Type<Output> {
  return v
    .unknown()
    .optional()
    .map((value) => {
      const result = validateValue(schema, value);
      return result.ok ? result.value : fallback;
    });
}

/** Returns the first issue of `error` as one of the record that holds its value at `key`. */
function nestFirstIssue(error: v.Err, key: string | number): v.Err {
  const [{ message, path }] = error.issues;
  return v.err({ message, path: [key, ...path] });
}

/** Stops at the first invalid item. `v.array` collects an issue for each, which a large file could use to fill memory. */
export function createArraySchema<Item>(itemSchema: v.Type<Item>, maxCount = Infinity): v.Type<Item[]> {
  return v.array().chain((values) => {
    if (values.length > maxCount) return v.err(`Expected at most ${maxCount} items, actual ${values.length}`);
    const items: Item[] = [];
    for (const value of values) {
      const result = validateValue(itemSchema, value);
      if (!result.ok) return nestFirstIssue(result, items.length);
      items.push(result.value);
    }
    return v.ok(items);
  });
}

export function createEnumSchema<const Value extends string>(values: readonly Value[]): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}

export const HEX_COLOR_SCHEMA = v.string().assert(isHexColor, 'Expected a #RRGGBB colour');

export const TIMESTAMP_SCHEMA = addRules(
  addParser(v.string(), (text) => parseTimestamp('value', text)),
  (timestamp) => assertTimestamp('value', timestamp),
);
