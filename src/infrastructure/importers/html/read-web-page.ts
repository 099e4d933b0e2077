import { Parser } from 'htmlparser2';

import { foldText } from '@domain/text/fold-text';
import type { ForeignLibrary } from '@domain/transfer/foreign-recipe';

import { createRecipeRead } from '../build-foreign-recipe';
import type { JsonObject } from '../json/json-values';
import { parseLenientJson } from '../json/parse-json';
import { findRecipeNodes } from '../schema-org/find-recipe-nodes';
import { countListValues } from '../schema-org/read-lists';
import { readMicrodata } from '../schema-org/read-microdata';
import { readRecipeNode } from '../schema-org/read-recipe-node';
import { readText } from '../schema-org/read-values';

interface PageMetadata {
  readonly jsonLdScripts: readonly string[];
  /** The addresses that the page gives for itself, the canonical one first. */
  readonly urls: readonly string[];
}

const JSON_LD_TYPE = /ld(?:\+|&#?\w+;)json/i;
const MICRODATA_RECIPE = /itemtype=[^<>=]{0,200}recipe/i;

function readPageMetadata(html: string): PageMetadata {
  const jsonLdScripts: string[] = [];
  const urls: string[] = [];
  let script: string | null = null;
  new Parser({
    onopentag(name, { type = '', rel, href = '', property, content = '' }) {
      if (name === 'script' && JSON_LD_TYPE.test(type)) script = '';
      if (name === 'link' && rel === 'canonical') urls.unshift(href);
      if (name === 'meta' && property === 'og:url') urls.push(content);
    },
    ontext(text) {
      if (script !== null) script += text;
    },
    onclosetag() {
      if (script !== null) jsonLdScripts.push(script);
      script = null;
    },
  }).end(html);
  return { jsonLdScripts, urls };
}

/** Ignores what templates put around the JSON: a CDATA section, an HTML comment or a semicolon. */
function parseScript(script: string): unknown {
  const text = script.replace(/<!\[CDATA\[|\]\]>/g, '');
  const endIndex = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1;
  return parseLenientJson(`[${text.slice(text.search(/[[{]/), endIndex)}]`);
}

/**
 * Returns one node for each recipe of a page. Plug-ins repeat a recipe, so nodes of one name are merged, with the
 * longest taking precedence. A node without ingredients and steps is only a link to another page.
 */
function selectPageRecipes(nodes: readonly JsonObject[]): JsonObject[] {
  const recipesByName = new Map<string, { node: JsonObject; valueCount: number }>();
  for (const node of nodes) {
    const name = foldText(readText(node.name));
    const valueCount = countListValues(node);
    const previous = recipesByName.get(name) ?? { node, valueCount };
    recipesByName.set(name, {
      node: valueCount > previous.valueCount ? { ...previous.node, ...node } : { ...node, ...previous.node },
      valueCount: Math.max(valueCount, previous.valueCount),
    });
  }
  return [...recipesByName.values()].filter(({ valueCount }) => valueCount > 0).map(({ node }) => node);
}

/** Reads the schema.org Recipes in a saved page's JSON-LD, or else its microdata. Returns null if `html` has none. */
export function readWebPage(html: string): ForeignLibrary | null {
  if (!JSON_LD_TYPE.test(html) && !MICRODATA_RECIPE.test(html)) return null;
  const { jsonLdScripts, urls } = readPageMetadata(html);
  const jsonLdNodes = selectPageRecipes(findRecipeNodes(jsonLdScripts.map(parseScript)));
  const nodes = jsonLdNodes.length > 0 ? jsonLdNodes : selectPageRecipes(findRecipeNodes(readMicrodata(html)));
  if (nodes.length === 0) return null;
  return nodes.map((node) => createRecipeRead(() => readRecipeNode(node, urls), readText(node.name)));
}
