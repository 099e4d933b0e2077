import type { ForeignLibrary } from '@domain/transfer/foreign-recipe';
import { validateValue } from '@infrastructure/validation/schemas';

import { createRecipeRead } from '../build-foreign-recipe';
import { TEXT_SCHEMA } from './field-schemas';
import type { JsonFormat } from './json-format';
import { isJsonObject } from './json-values';
import { CROUTON_FORMAT } from './read-crouton';
import { MELA_FORMAT } from './read-mela';
import { PAPRIKA_FORMAT } from './read-paprika';
import { findRecipeNodes } from '../schema-org/find-recipe-nodes';
import { readRecipeNode } from '../schema-org/read-recipe-node';

export const JSON_FORMATS: readonly JsonFormat[] = [PAPRIKA_FORMAT, MELA_FORMAT, CROUTON_FORMAT];

export function findJsonFormat(json: unknown): JsonFormat | undefined {
  if (!isJsonObject(json) || '@type' in json) return undefined;
  return JSON_FORMATS.find(({ signatures }) => signatures.some((signature) => validateValue(signature, json).ok));
}

function getTitle(json: unknown): string {
  return isJsonObject(json) ? TEXT_SCHEMA.parse(json.name ?? json.title) : '';
}

/** Reads one recipe of Paprika, Mela or Crouton, or any number of schema.org Recipes. Returns null for other JSON. */
export function readJsonDocument(json: unknown): ForeignLibrary | null {
  const format = findJsonFormat(json);
  if (format !== undefined) return [createRecipeRead(() => format.readFields(json), getTitle(json))];

  const nodes = findRecipeNodes(json);
  return nodes.length === 0 ? null : nodes.map((node) => createRecipeRead(() => readRecipeNode(node), getTitle(node)));
}
