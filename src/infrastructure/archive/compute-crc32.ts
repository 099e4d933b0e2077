import { buf as computeSignedCrc32 } from 'crc-32';

import type { YieldControl } from '@domain/transfer/transfer-task';

/** About 6 ms of interpreted work. */
const CHUNK_LENGTH = 256 * 1024;

/** Returns the unsigned CRC-32 of `bytes`. */
export async function computeCrc32(bytes: Uint8Array, yieldControl: YieldControl): Promise<number> {
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    crc32 = computeSignedCrc32(bytes.subarray(offset, offset + CHUNK_LENGTH), crc32);
    await yieldControl();
  }
  return crc32 >>> 0;
}
