import { buf as updateByBytes } from 'crc-32';
import once from 'lodash/once';

import type { YieldControl } from '@domain/transfer/transfer-task';

/** About 4 ms of interpreted work. */
const CHUNK_LENGTH = 256 * 1024;

const WORD_LENGTH = Int32Array.BYTES_PER_ELEMENT;

/** Maps the low and the high half of the CRC register to their contribution after one word of zeros. */
const getHalfWordTables = once(() => {
  const zeroWord = new Uint8Array(WORD_LENGTH);
  const buildTable = (shift: number): Int32Array =>
    new Int32Array(2 ** 16).map((_, halfWord) => ~updateByBytes(zeroWord, ~(halfWord << shift)));
  return { lowTable: buildTable(0), highTable: buildTable(16) };
});

/**
 * Continues the unsigned checksum `crc32` over `bytes`.
 * CRC-32 is most of the work of a restore, and an interpreter's cost is per array read. This loop makes three reads for
 * each 32-bit word where `crc-32` makes eight. It assumes little-endian words, which every supported processor has.
 */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  const { lowTable, highTable } = getHalfWordTables();
  const { buffer, byteOffset } = bytes.byteOffset % WORD_LENGTH === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(bytes.length / WORD_LENGTH);
  const words = new Int32Array(buffer, byteOffset, wordCount);

  let register = ~crc32;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index] as number;
    register = (lowTable[register & 0xffff] as number) ^ (highTable[register >>> 16] as number);
  }
  return updateByBytes(bytes.subarray(wordCount * WORD_LENGTH), ~register) >>> 0;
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
