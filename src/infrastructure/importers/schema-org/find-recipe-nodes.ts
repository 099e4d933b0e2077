import lowerFirst from 'lodash/lowerFirst';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';

import { assertTransferLimit } from '@domain/backup/transfer-limits';
import { isJsonObject, type JsonObject } from '@infrastructure/validation/schemas';

import { hasType } from './read-values';

/** Bounds the recursion. A recipe in a list, in a page, in a graph is about 10 levels deep. */
const MAX_DEPTH = 32;

function isReference(node: JsonObject): boolean {
  return Object.keys(node).every((key) => key.startsWith('@'));
}

function isRecipeNode(node: JsonObject): boolean {
  return hasType(node, 'Recipe') || ('recipeIngredient' in node && 'recipeInstructions' in node);
}

/** Renames properties such as "RecipeInstructions" and "schema:name". */
function normaliseKeys(node: JsonObject): JsonObject {
  return { ...mapKeys(node, (_value, key) => lowerFirst(key.split(/[:/]/).at(-1)?.trim())), ...node };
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
    if (isJsonObject(value) && value['@id'] && !isReference(value)) {
      nodesById.set(value['@id'], value);
    }
    for (const child of Object.values(value)) visitValue(child, depth + 1, isInRecipe || isRecipe);
  }

  /** Resolves each id once, so that repeated references cannot multiply a long text. */
  function resolveReferences(property: unknown): unknown {
    const resolvedIds = new Set<unknown>();
    const resolveValue = (value: unknown): unknown => {
      if (!isJsonObject(value) || !isReference(value) || resolvedIds.has(value['@id'])) return value;
      resolvedIds.add(value['@id']);
      return nodesById.get(value['@id']) ?? value;
    };
    return Array.isArray(property) ? property.map(resolveValue) : resolveValue(property);
  }

  visitValue(json, 0, false);
  assertTransferLimit('recipeCount', recipeNodes.length);
  return recipeNodes.map((node) => mapValues(normaliseKeys(node), resolveReferences));
}
