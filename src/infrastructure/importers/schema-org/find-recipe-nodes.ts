import mapValues from 'lodash/mapValues';

import { assertWithinLimit } from '@domain/transfer/transfer-limits';

import { isJsonObject, type JsonObject } from '../json-format';
import { hasType } from './read-values';

/** Bounds the recursion. A recipe in a list, in a page, in a graph is about 10 levels deep. */
const MAX_DEPTH = 32;

function isRecipeNode(node: JsonObject): boolean {
  return hasType(node, 'Recipe') || ('recipeIngredient' in node && 'recipeInstructions' in node);
}

/**
 * Returns the schema.org Recipes anywhere in `json`, in document order. A property that refers to another node by
 * `@id`, as an author often does, is completed with that node.
 */
export function findRecipeNodes(json: unknown): JsonObject[] {
  const recipeNodes: JsonObject[] = [];
  const nodesById = new Map<unknown, JsonObject>();

  function visitValue(value: unknown, depth: number, isInRecipe: boolean): void {
    if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return;
    const isRecipe = !isInRecipe && isJsonObject(value) && isRecipeNode(value);
    if (isRecipe) recipeNodes.push(value);
    if (isJsonObject(value) && value['@id'] && Object.keys(value).some((key) => !key.startsWith('@'))) {
      nodesById.set(value['@id'], value);
    }
    for (const child of Object.values(value)) visitValue(child, depth + 1, isInRecipe || isRecipe);
  }

  function resolveReference(value: unknown): unknown {
    const isReference = isJsonObject(value) && Object.keys(value).every((key) => key.startsWith('@'));
    return isReference ? (nodesById.get(value['@id']) ?? value) : value;
  }

  visitValue(json, 0, false);
  assertWithinLimit('recipeCount', recipeNodes.length);
  return recipeNodes.map((node) =>
    mapValues(node, (value) => (Array.isArray(value) ? value.map(resolveReference) : resolveReference(value))),
  );
}
