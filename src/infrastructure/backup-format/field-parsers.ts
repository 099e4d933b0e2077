// Each parser throws `InvalidRecordError` or `LimitExceededError`, with a message that starts with the field's path.
import { InvalidRecordError, LimitExceededError } from '@domain/errors/errors';
import { parseTimestamp } from '@domain/validation/field-assertions';
import { isJsonObject, isRecordError, type JsonObject } from '@infrastructure/validation/schemas';

export function createFieldError(fieldName: string, expectedValue: string): InvalidRecordError {
  return new InvalidRecordError(`${fieldName} is not ${expectedValue}`);
}

export function parseString(fieldName: string, value: unknown): string {
  if (typeof value !== 'string') throw createFieldError(fieldName, 'a string');
  return value;
}

export function parseNumber(fieldName: string, value: unknown): number {
  if (typeof value !== 'number') throw createFieldError(fieldName, 'a number');
  return value;
}

export function parseBoolean(fieldName: string, value: unknown): boolean {
  if (typeof value !== 'boolean') throw createFieldError(fieldName, 'a boolean');
  return value;
}

export function parseEnum<Member>(fieldName: string, value: unknown, members: readonly Member[]): Member {
  const member = members.find((candidate) => candidate === value);
  if (member === undefined) throw createFieldError(fieldName, `one of ${members.join(', ')}`);
  return member;
}

export function parseNullableString(fieldName: string, value: unknown = null): string | null {
  if (value !== null && typeof value !== 'string') throw createFieldError(fieldName, 'a string or null');
  return value;
}

export function parseNullableNumber(fieldName: string, value: unknown = null): number | null {
  if (value !== null && typeof value !== 'number') throw createFieldError(fieldName, 'a number or null');
  return value;
}

export function parseNullableTimestamp(fieldName: string, value: unknown = null): string | null {
  return value === null ? null : parseTimestamp(fieldName, value);
}

/** `maxCount` refuses a long array before any of its items is parsed. */
function parseArray(fieldName: string, value: unknown, maxCount = Infinity): readonly unknown[] {
  if (!Array.isArray(value)) throw createFieldError(fieldName, 'an array');
  if (value.length <= maxCount) return value;
  throw new LimitExceededError(`${fieldName} has length ${value.length}, expected at most ${maxCount}`);
}

export function parseStrings(fieldName: string, value: unknown, maxCount?: number): string[] {
  return parseArray(fieldName, value, maxCount).map((item, index) => parseString(`${fieldName}.${index}`, item));
}

export function parseObjects<Item>(
  fieldName: string,
  value: unknown,
  parseItem: (item: JsonObject) => Item,
  maxCount?: number,
): Item[] {
  return parseArray(fieldName, value, maxCount).map((item, index) => {
    if (!isJsonObject(item)) throw createFieldError(`${fieldName}.${index}`, 'an object');
    try {
      return parseItem(item);
    } catch (error) {
      throw isRecordError(error) ? new InvalidRecordError(`${fieldName}.${index}.${error.message}`) : error;
    }
  });
}
