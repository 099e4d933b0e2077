// A manifest ends with the SHA-256 of each part of the text before it. They let a reader skip the CRC-32, which runs
// interpreted and takes as long as the parsing.
import * as v from '@badrap/valita';

import type { YieldControl } from '@domain/backup/transfer-task';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import { addFallback, createArraySchema } from '@infrastructure/validation/schemas';

export interface PartDigest {
  readonly byteCount: number;
  readonly sha256: string;
}

/** More than the batches of the largest notebook. */
const MAX_PART_COUNT = 2000;

export const PART_DIGESTS_SCHEMA: v.Type<readonly PartDigest[]> = addFallback(
  createArraySchema(
    v.object({ byteCount: v.number().assert((count) => count > 0), sha256: v.string() }),
    MAX_PART_COUNT,
  ),
  [],
);

/** Returns the ASCII text that follows the parts of `digests` and closes the manifest. */
export function formatManifestEnd(digests: readonly PartDigest[]): string {
  return `],"digests":${JSON.stringify(digests)}}`;
}

/** Returns false if `bytes` are damaged or edited, or if `digests` do not cover them. */
export async function matchesDigests(
  bytes: Uint8Array,
  digests: readonly PartDigest[],
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
): Promise<boolean> {
  let offset = 0;
  for (const { byteCount, sha256 } of digests) {
    await yieldControl();
    if ((await computeSha256(bytes.slice(offset, offset + byteCount))) !== sha256) return false;
    offset += byteCount;
  }
  return bytes.length === offset + formatManifestEnd(digests).length;
}
