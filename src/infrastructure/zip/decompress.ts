import { Gunzip, Inflate } from 'fflate/browser';
import clamp from 'lodash/clamp';

import { computeCrc32 } from '@domain/backup/compute-crc32';
import type { YieldControl } from '@domain/backup/transfer-task';
import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';

import { concatenateBytes } from './concatenate-bytes';
import { createDataView } from './zip-format';

/** The most that the DEFLATE format can expand. */
const MAX_DEFLATE_RATIO = 1032;

/** Bounds the work between two size checks and yields. */
const CHUNK_OUTPUT_BYTE_COUNT = { min: 64 * 1024, max: 1024 * 1024 };

/** Recipes compress by at most about 50 times. Only a short pattern that repeats compresses by more than this. */
const MAX_COMPRESSION_RATIO = 300;

/** What one file may expand to on top of that ratio, so that no small file is refused. */
const EXEMPT_BYTE_COUNT = 2 * 2 ** 20;

/** Above the longest stored block. fflate buffers input that follows the final block, in quadratic time. */
const MAX_INPUT_WITHOUT_OUTPUT = 256 * 1024;

const GZIP_SIGNATURE = [0x1f, 0x8b];
const GZIP_TRAILER_LENGTH = 8;

/** Returns the most that `compressedByteCount` bytes may expand to, as one of a file's `streamCount` streams. */
export function getMaxExpandedByteCount(compressedByteCount: number, streamCount = 1): number {
  return compressedByteCount * MAX_COMPRESSION_RATIO + Math.floor(EXEMPT_BYTE_COUNT / streamCount);
}

export function isGzip(bytes: Uint8Array): boolean {
  return GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Yields the output of each input chunk, so that the caller can stop before the whole stream is decompressed. */
function* decompressChunks(
  Decompressor: typeof Inflate | typeof Gunzip,
  input: Uint8Array,
  maxByteCount: number,
): Generator<{ chunk: Uint8Array; consumedByteCount: number }> {
  const outputChunks: Uint8Array[] = [];
  const decompressor = new Decompressor((chunk) => outputChunks.push(chunk));
  // A small stream gets small chunks, so that it overshoots `maxByteCount` by little.
  const chunkOutputByteCount = clamp(maxByteCount, CHUNK_OUTPUT_BYTE_COUNT.min, CHUNK_OUTPUT_BYTE_COUNT.max);
  const chunkLength = Math.ceil(chunkOutputByteCount / MAX_DEFLATE_RATIO);
  let lastOutputOffset = 0;

  for (let offset = 0; offset < input.length; offset += chunkLength) {
    const endOffset = offset + chunkLength;
    try {
      decompressor.push(input.subarray(offset, endOffset), endOffset >= input.length);
    } catch (cause) {
      throw new UnreadableFileError(`Invalid compressed data after offset ${offset}`, { cause });
    }
    if (outputChunks.some((chunk) => chunk.length > 0)) lastOutputOffset = offset;
    if (offset - lastOutputOffset > MAX_INPUT_WITHOUT_OUTPUT) {
      throw new UnreadableFileError(`Compressed data produces no output after offset ${lastOutputOffset}`);
    }
    for (const chunk of outputChunks.splice(0)) yield { chunk, consumedByteCount: endOffset };
  }
}

/** Inflates raw DEFLATE data. Rejects with `UnreadableFileError` as soon as it differs from `expectedByteCount`. */
export async function inflateBytes(
  input: Uint8Array,
  expectedByteCount: number,
  yieldControl: YieldControl,
): Promise<Uint8Array> {
  const output = new Uint8Array(expectedByteCount);
  let byteCount = 0;
  for (const { chunk } of decompressChunks(Inflate, input, input.length * MAX_COMPRESSION_RATIO)) {
    byteCount += chunk.length;
    if (byteCount > expectedByteCount) break;
    output.set(chunk, byteCount - chunk.length);
    await yieldControl();
  }
  if (byteCount !== expectedByteCount) {
    throw new UnreadableFileError(`Inflated ${byteCount} bytes, expected ${expectedByteCount}`);
  }
  return output;
}

/**
 * Decompresses a gzip file of one member and verifies its CRC-32.
 * Rejects with `LimitExceededError` as soon as the output exceeds `maxByteCount` or `getMaxExpandedByteCount`, and
 * with `UnreadableFileError` if it is corrupt.
 */
export async function gunzipBytes(
  input: Uint8Array,
  maxByteCount: number,
  yieldControl: YieldControl,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (const { chunk, consumedByteCount } of decompressChunks(Gunzip, input, maxByteCount)) {
    byteCount += chunk.length;
    assertAtMost(
      'gzip output byteCount',
      byteCount,
      Math.min(maxByteCount, getMaxExpandedByteCount(consumedByteCount)),
    );
    chunks.push(chunk);
    await yieldControl();
  }

  const output = concatenateBytes(chunks);
  const crc32 = await computeCrc32(output, yieldControl);
  const trailerOffset = input.length - GZIP_TRAILER_LENGTH;
  if (trailerOffset < 0 || createDataView(input).getUint32(trailerOffset, true) !== crc32) {
    throw new UnreadableFileError('CRC-32 mismatch in gzip data');
  }
  return output;
}
