import * as v from '@badrap/valita';

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:?\d\d)$/;

/** Validates `value`, and drops the keys that `schema` does not name. */
export function validateValue<Output>(schema: v.Type<Output>, value: unknown): v.ValitaResult<Output> {
  return schema.try(value, { mode: 'strip' });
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

/** Stops at the first invalid item. `v.array` collects an issue for each, which a large file could use to fill memory. */
export function createArraySchema<Item>(itemSchema: v.Type<Item>, maxCount = Infinity): v.Type<Item[]> {
  return v.array().chain((values) => {
    if (values.length > maxCount) return v.err(`Expected at most ${maxCount} items, actual ${values.length}`);
    const items: Item[] = [];
    for (const value of values) {
      const result = validateValue(itemSchema, value);
      if (!result.ok) {
        const [{ message, path }] = result.issues;
        return v.err({ message, path: [items.length, ...path] });
      }
      items.push(result.value);
    }
    return v.ok(items);
  });
}

export function createEnumSchema<const Value extends string>(values: readonly Value[]): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}

export const HEX_COLOR_SCHEMA = v.string().assert((text) => /^#[\da-f]{6}$/i.test(text), 'Expected a #RRGGBB colour');

/** The database sorts timestamps as text, so each is converted to UTC with milliseconds. */
export const TIMESTAMP_SCHEMA = v
  .string()
  .assert((text) => ISO_TIMESTAMP.test(text) && !Number.isNaN(Date.parse(text)), 'Expected an ISO 8601 timestamp')
  .map((text) => new Date(text).toISOString())
  .assert((text) => ISO_TIMESTAMP.test(text), 'Expected a four-digit year in UTC');
