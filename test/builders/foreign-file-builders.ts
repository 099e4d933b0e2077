import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate/browser';
import mapValues from 'lodash/mapValues';

type JsonFields = Readonly<Record<string, unknown>>;

export function encodeText(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text));
}

export function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

/** Returns a deflated ZIP with the given content at each path. */
export function buildForeignZip(contentsByPath: Readonly<Record<string, Uint8Array | string>>): Uint8Array {
  return zipSync(mapValues(contentsByPath, (content) => (typeof content === 'string' ? encodeText(content) : content)));
}

export function buildPaprikaFile(fields: JsonFields = {}): Uint8Array {
  const recipe = { uid: 'A1', name: 'Leek soup', ingredients: '2 leeks', directions: 'Simmer the leeks.', ...fields };
  return Uint8Array.from(gzipSync(JSON.stringify(recipe)));
}

export function buildMelaFile(fields: JsonFields = {}): string {
  return JSON.stringify({
    id: 'A1',
    title: 'Leek soup',
    ingredients: '2 leeks',
    instructions: 'Simmer the leeks.',
    ...fields,
  });
}

export function buildCroutonFile(fields: JsonFields = {}): string {
  return JSON.stringify({
    uuid: 'A1',
    name: 'Leek soup',
    ingredients: [{ order: 0, ingredient: { name: 'leeks' }, quantity: { amount: 2, quantityType: 'ITEM' } }],
    steps: [{ order: 0, step: 'Simmer the leeks.', isSection: false }],
    ...fields,
  });
}

export function buildSchemaRecipe(fields: JsonFields = {}): JsonFields {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: 'Leek soup',
    recipeIngredient: ['2 leeks'],
    recipeInstructions: ['Simmer the leeks.'],
    ...fields,
  };
}

/** Returns a page with one JSON-LD script for each of `scripts`. A string is inserted as it is. */
export function buildWebPage(scripts: readonly unknown[], headHtml = ''): string {
  const scriptHtml = scripts
    .map((script) => (typeof script === 'string' ? script : JSON.stringify(script)))
    .map((json) => `<script type="application/ld+json">${json}</script>`)
    .join('\n');
  return `<!DOCTYPE html>\n<html><head>${headHtml}${scriptHtml}</head><body><p>Welcome</p></body></html>`;
}

/** Returns one recipe of a Recipe Keeper page. Each argument is HTML. */
export function buildRecipeKeeperRecipe({
  title = 'Leek soup',
  ingredients = ['2 leeks'],
  directions = ['Simmer the leeks.'],
  extraHtml = '',
} = {}): string {
  const formatLines = (lines: readonly string[]): string => lines.map((line) => `<p>${line}</p>`).join('\r\n');
  return `<div class="recipe-details">
    <h2 itemprop="name">${title}</h2>
    <div class="recipe-ingredients" itemprop="recipeIngredients">${formatLines(ingredients)}</div>
    <div itemprop="recipeDirections">${formatLines(directions)}</div>
    ${extraHtml}
  </div>`;
}

export function buildRecipeKeeperPage(recipes: readonly string[]): string {
  return `<!DOCTYPE html><html><head><style>.recipe-details h2 {}</style></head><body>${recipes.join('\n')}</body></html>`;
}
