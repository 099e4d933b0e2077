import * as v from 'valibot';

import { NewerFileVersionError, UnreadableFileError } from '@domain/errors/errors';
import { FORMAT_VERSION, type Manifest, type ManifestRecipe } from '@domain/transfer/manifest';
import { assertWithinLimit } from '@domain/transfer/transfer-limits';
import type { YieldControl } from '@domain/transfer/transfer-task';

import { MANIFEST_SCHEMA, RECIPE_SCHEMA } from './manifest-schema';

const VERSIONED_DOCUMENT = v.looseObject({ formatVersion: v.unknown() });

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

function parseRecord<Output>(schema: v.GenericSchema<unknown, Output>, record: unknown, recordName: string): Output {
  const result = v.safeParse(schema, record, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new UnreadableFileError(`Invalid ${recordName} at "${v.getDotPath(issue) ?? ''}": ${issue.message}`, {
    reason: 'invalidManifest',
  });
}

function countElements(value: unknown): number {
  return Array.isArray(value) ? value.length : 0;
}

/** Returns the validated manifest, or null if the JSON in `bytes` has no `formatVersion` and so is not Hobnote's. */
export async function parseManifest(bytes: Uint8Array, yieldControl: YieldControl): Promise<Manifest | null> {
  const json = parseJson(bytes);
  if (!v.is(VERSIONED_DOCUMENT, json)) return null;
  if (json.formatVersion !== FORMAT_VERSION) {
    throw new NewerFileVersionError(
      `formatVersion is ${JSON.stringify(json.formatVersion)}, expected ${FORMAT_VERSION}`,
    );
  }
  assertWithinLimit('recipeCount', countElements(json.recipes));
  assertWithinLimit('tagCount', countElements(json.tags));
  assertWithinLimit('shoppingItemCount', countElements(json.shoppingItems));

  const manifest = parseRecord(MANIFEST_SCHEMA, json, 'manifest');
  const recipes: ManifestRecipe[] = [];
  for (const record of manifest.recipes) {
    await yieldControl();
    recipes.push(parseRecord(RECIPE_SCHEMA, record, `recipe ${recipes.length}`));
  }
  return { ...manifest, recipes };
}
