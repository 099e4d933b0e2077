import * as v from '@badrap/valita';

import { NewerFileVersionError, UnreadableFileError } from '@domain/errors/errors';
import { FORMAT_VERSION, type Manifest, type ManifestRecipe } from '@domain/transfer/manifest';
import { assertTransferLimit } from '@domain/transfer/transfer-limits';
import type { YieldControl } from '@domain/transfer/transfer-task';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { validateValue } from '@infrastructure/validation/schemas';

import { MANIFEST_SCHEMA, RECIPE_SCHEMA } from './manifest-schema';

const VERSIONED_DOCUMENT_SCHEMA = v.object({ formatVersion: v.unknown() }).rest(v.unknown());

/** iOS truncates SQLite text at U+0000. */
function removeNullCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder drops a byte-order mark. `fatal` refuses another encoding instead of garbling its accents.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return JSON.parse(text, text.includes('\\u0000') ? removeNullCharacters : undefined);
  } catch (cause) {
    throw new UnreadableFileError('The manifest is not JSON in UTF-8', { cause, reason: 'invalidManifest' });
  }
}

function countElements(value: unknown): number {
  return Array.isArray(value) ? value.length : 0;
}

/** Returns the validated manifest, or null if the JSON in `bytes` has no `formatVersion` and so is not Hobnote's. */
export async function parseManifest(bytes: Uint8Array, yieldControl: YieldControl): Promise<Manifest | null> {
  const result = validateValue(VERSIONED_DOCUMENT_SCHEMA, parseJson(bytes));
  if (!result.ok) return null;
  const json = result.value;
  if (json.formatVersion !== FORMAT_VERSION) {
    throw new NewerFileVersionError(
      `formatVersion is ${JSON.stringify(json.formatVersion)}, expected ${FORMAT_VERSION}`,
    );
  }
  assertTransferLimit('recipeCount', countElements(json.recipes));
  assertTransferLimit('tagCount', countElements(json.tags));
  assertTransferLimit('shoppingItemCount', countElements(json.shoppingItems));

  const manifest = parseRecord(MANIFEST_SCHEMA, json, 'manifest', 'invalidManifest');
  const recipes: ManifestRecipe[] = [];
  for (const record of manifest.recipes) {
    await yieldControl();
    recipes.push(parseRecord(RECIPE_SCHEMA, record, `recipe ${recipes.length}`, 'invalidManifest'));
  }
  return { ...manifest, recipes };
}
