import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { isJsonObject, type JsonObject } from '@infrastructure/validation/schemas';

import { convertHtmlToText } from '../fields/html-text';
import { listValues } from '../fields/json-values';

/** Accepts a type with a prefix, such as "schema:Recipe" or "https://schema.org/Recipe", in any letter case. */
export function hasType(node: JsonObject, typeName: string): boolean {
  return listValues(node['@type']).some(
    (type) => typeof type === 'string' && type.split(/[:/]/).at(-1)?.trim().toLowerCase() === typeName.toLowerCase(),
  );
}

/** Returns the first of `values` that is a non-blank string or a number, with its markup, or an empty string. */
export function findLiteral(...values: unknown[]): string {
  const literals = listValues(values).filter((value) => typeof value === 'string' || typeof value === 'number');
  return literals.map(String).find((literal) => literal.trim() !== '') ?? '';
}

/** Returns a literal as it is, and a QuantitativeValue as text such as "4-6 servings". */
export function formatQuantitativeValue(value: unknown): string {
  if (!isJsonObject(value)) return findLiteral(value);
  const bounds = uniq([findLiteral(value.minValue), findLiteral(value.maxValue)]).filter((bound) => bound !== '');
  const amount = findLiteral(value.value, value['@value'], value.amount, value.quantity) || bounds.join('-');
  return `${amount} ${findLiteral(value.unitText, value.unit, value.currency)}`.trim();
}

/** Returns each value of `property` as plain text. A node stands for its quantity, its name or its text. */
export function readTexts(property: unknown): string[] {
  return listValues(property)
    .map((value) => formatQuantitativeValue(value) || (isJsonObject(value) ? findLiteral(value.name, value.text) : ''))
    .map(convertHtmlToText)
    .filter((text) => text !== '');
}

export function readText(property: unknown): string {
  return readTexts(property)[0] ?? '';
}

/** Returns the names in `property`, whose values may be comma-separated lists. */
export function readNames(property: unknown): string[] {
  return compact(readTexts(property).flatMap((text) => text.split(/[,;\n、，]/).map((name) => name.trim())));
}
