import * as v from '@badrap/valita';

import type { Manifest } from '@domain/backup/manifest';
import { estimateParsedByteCount } from '@domain/backup/measure-json';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { UnreadableFileError } from '@domain/errors/errors';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { validateValue } from '@infrastructure/validation/schemas';

import { PART_DIGESTS_SCHEMA, type PartDigest } from './manifest-digests';
import { MANIFEST_SCHEMA } from './manifest-schema';
import { upgradeManifest } from './upgrade-manifest';

const VERSIONED_DOCUMENT_SCHEMA = v.object({ formatVersion: v.unknown() }).rest(v.unknown());

/** iOS truncates SQLite text at U+0000. */
function removeNullCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    // TextDecoder drops a byte-order mark. `fatal` refuses another encoding instead of garbling its accents.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UnreadableFileError('The manifest is not in UTF-8', { cause, reason: 'invalidManifest' });
  }
}

interface DecodedManifest {
  readonly text: string;
  /** The larger of its size in the file and its estimated size once parsed. */
  readonly countedByteCount: number;
}

/** Throws `LimitExceededError` if parsing `bytes` would take more memory than a manifest may. */
export function decodeManifest(bytes: Uint8Array): DecodedManifest {
  const text = decodeUtf8(bytes);
  const countedByteCount = Math.max(bytes.length, estimateParsedByteCount(text, TRANSFER_LIMITS.manifestByteCount));
  assertTransferLimit('manifestByteCount', countedByteCount);
  return { text, countedByteCount };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, text.includes('\\u0000') ? removeNullCharacters : undefined);
  } catch (cause) {
    throw new UnreadableFileError('The manifest is not JSON', { cause, reason: 'invalidManifest' });
  }
}

function countElements(value: unknown): number {
  return Array.isArray(value) ? value.length : 0;
}

/** Validates all but the recipes. Returns null if the JSON `text` has no `formatVersion` and so is not Hobnote's. */
export function parseManifest(text: string): (Manifest<unknown> & { readonly digests: readonly PartDigest[] }) | null {
  const result = validateValue(VERSIONED_DOCUMENT_SCHEMA, parseJson(text));
  if (!result.ok) return null;
  const json = upgradeManifest(result.value);
  assertTransferLimit('recipeCount', countElements(json.recipes));
  assertTransferLimit('tagCount', countElements(json.tags));
  assertTransferLimit('shoppingItemCount', countElements(json.shoppingItems));

  const digests = PART_DIGESTS_SCHEMA.parse(json.digests);
  return { ...parseRecord(MANIFEST_SCHEMA, json, 'manifest', 'invalidManifest'), digests };
}
