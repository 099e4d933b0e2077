import { assertAtMost } from '@domain/errors/limit-assertions';

const MAX_ARRAY_DEPTH = 4;
const MAX_VALUE_COUNT = 5_000;

/**
 * Returns the non-empty values of a property, which may hold one value or an array.
 * Throws `LimitExceededError` if there are more than `MAX_VALUE_COUNT`.
 */
export function listValues(property: unknown): unknown[] {
  const values = [property].flat(MAX_ARRAY_DEPTH);
  assertAtMost('Property value count', values.length, MAX_VALUE_COUNT);
  return values.filter((value) => value !== undefined && value !== null && value !== '');
}
