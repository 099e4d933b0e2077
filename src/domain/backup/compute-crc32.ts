import { buf as updateSignedCrc32 } from 'crc-32';

import type { YieldControl } from './transfer-task';

/** About 6 ms of interpreted work. */
const CHUNK_LENGTH = 256 * 1024;

/** Continues the unsigned checksum `crc32` over `bytes`. */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  return updateSignedCrc32(bytes, crc32) >>> 0;
}

/** Returns the unsigned CRC-32 of `bytes`. */
export async function computeCrc32(bytes: Uint8Array, yieldControl: YieldControl): Promise<number> {
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    crc32 = updateCrc32(crc32, bytes.subarray(offset, offset + CHUNK_LENGTH));
    await yieldControl();
  }
  return crc32;
}
