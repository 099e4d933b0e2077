import groupBy from 'lodash/groupBy';
import unescapeHtml from 'lodash/unescape';

import { foldText } from '@domain/text/fold-text';
import type { JsonObject } from '@infrastructure/validation/schemas';

import { readMicrodata } from './read-microdata';
import { createWordSet, getOverlapRatio, type WordSet } from './visible/word-overlap';
import { assertJsonSize, parseLenientJson } from '../containers/parse-json';
import { findRecipeNodes } from '../schema-org/find-recipe-nodes';
import { countListValues, listIngredientValues } from '../schema-org/read-lists';
import { readText } from '../schema-org/read-values';

const MICRODATA_RECIPE = /itemtype=[^<>=]{0,200}recipe/i;
/** A page repeats a recipe a few times at most, so a node is compared with no more than this many of its name. */
const MAX_COMPARISON_COUNT = 8;
const MAX_COMPARED_LENGTH = 2_000;

/** Ignores what templates do to the JSON: HTML escaping, a CDATA section, an HTML comment or a semicolon. */
function parseScript(script: string): unknown {
  const text = (script.includes('"') ? script : unescapeHtml(script)).replace(/<!\[CDATA\[|\]\]>/g, '');
  const endIndex = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1;
  return parseLenientJson(`[${text.slice(text.search(/[[{]/), endIndex)}]`);
}

/** Returns true unless each of the two lists has a word that the other lacks. */
function isSameList(words: WordSet, otherWords: WordSet): boolean {
  const [smallerSet, largerSet] = words.size < otherWords.size ? [words, otherWords] : [otherWords, words];
  return smallerSet.size === 0 || getOverlapRatio(smallerSet, largerSet) === 1;
}

/** Merges the nodes of one name that have the same ingredients. The one with the longer lists takes precedence. */
function mergeRepeatedNodes(nodes: readonly JsonObject[]): JsonObject[] {
  const recipes: { node: JsonObject; words: WordSet }[] = [];
  for (const node of nodes) {
    const words = createWordSet(JSON.stringify(listIngredientValues(node)).slice(0, MAX_COMPARED_LENGTH));
    const recipe = recipes.slice(-MAX_COMPARISON_COUNT).find((other) => isSameList(words, other.words));
    if (recipe === undefined) recipes.push({ node, words });
    else if (countListValues(node) <= countListValues(recipe.node)) recipe.node = { ...node, ...recipe.node };
    else Object.assign(recipe, { node: { ...recipe.node, ...node }, words });
  }
  return recipes.map(({ node }) => node);
}

/** Plug-ins repeat a recipe, and a node without ingredients and steps is only a link to another page. */
function selectPageRecipes(json: unknown): JsonObject[] {
  return Object.values(groupBy(findRecipeNodes(json), (node) => `name:${foldText(readText(node.name))}`))
    .flatMap(mergeRepeatedNodes)
    .filter((node) => countListValues(node) > 0);
}

/** Returns one schema.org node for each recipe in a page's JSON-LD, or else in its microdata. */
export function readStructuredRecipes(html: string, jsonLdScripts: readonly string[]): JsonObject[] {
  assertJsonSize(jsonLdScripts.join(''));
  const nodes = selectPageRecipes(jsonLdScripts.map(parseScript));
  return nodes.length > 0 || !MICRODATA_RECIPE.test(html) ? nodes : selectPageRecipes(readMicrodata(html));
}
