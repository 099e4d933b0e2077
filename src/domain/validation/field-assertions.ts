import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { assertInRange } from '@domain/errors/limit-assertions';
import type { NumberRange } from '@domain/errors/number-range';

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:?\d\d)$/;

function isTimestamp(text: string): boolean {
  return ISO_TIMESTAMP.test(text) && !Number.isNaN(Date.parse(text));
}

/** Converts to UTC with milliseconds, because the database sorts timestamps as text. Throws `InvalidRecordError`. */
export function parseTimestamp(fieldName: string, value: unknown): string {
  if (typeof value === 'string' && isTimestamp(value)) return new Date(value).toISOString();
  throw new InvalidRecordError(`${fieldName} is not an ISO 8601 timestamp`);
}

export function isHexColor(text: string): boolean {
  return /^#[\da-f]{6}$/i.test(text);
}

/** U+0000 counts as blank, because the backup reader removes it. */
export function assertNotBlank(fieldName: string, text: string): void {
  if (!/[^\s\0]/.test(text)) throw new InvalidRecordError(`${fieldName} is blank`);
}

// Each assertion below accepts null, the value of a field that is unset.

export function assertLength(fieldName: string, text: string | null, maxLength: number): void {
  if (text === null || text.length <= maxLength) return;
  throw new LimitExceededError(`${fieldName} has length ${text.length}, expected at most ${maxLength}`);
}

export function assertNumber(fieldName: string, value: number | null, range: NumberRange): void {
  if (value !== null) assertInRange(fieldName, value, range);
}

export function assertInteger(fieldName: string, value: number | null, range: NumberRange): void {
  if (value === null) return;
  if (!Number.isInteger(value)) throw new InvalidRecordError(`${fieldName} is ${value}, expected an integer`);
  assertInRange(fieldName, value, range);
}

export function assertTimestamp(fieldName: string, text: string | null): void {
  if (text === null || (isTimestamp(text) && text.endsWith('Z'))) return;
  throw new InvalidRecordError(`${fieldName} is "${text}", expected an ISO 8601 timestamp in UTC`);
}
