import { buf as computeSignedCrc32 } from 'crc-32';
import { Gunzip, Inflate } from 'fflate/browser';

import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';
import type { YieldControl } from '@domain/transfer/transfer-task';

import { concatenateBytes } from './concatenate-bytes';
import { createDataView } from './zip-format';

/** DEFLATE expands by at most 1,032 times, so one chunk produces at most 17 MB before the size is checked. */
const INPUT_CHUNK_LENGTH = 16 * 1024;

/** Above the longest stored block. fflate buffers input that follows the final block, in quadratic time. */
const MAX_INPUT_WITHOUT_OUTPUT = 256 * 1024;

const GZIP_TRAILER_LENGTH = 8;

/** Yields the output of each input chunk, so that the caller can stop before the whole stream is decompressed. */
function* decompressChunks(Decompressor: typeof Inflate | typeof Gunzip, input: Uint8Array): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const decompressor = new Decompressor((chunk) => outputChunks.push(chunk));
  let lastOutputOffset = 0;

  for (let offset = 0; offset < input.length; offset += INPUT_CHUNK_LENGTH) {
    const endOffset = offset + INPUT_CHUNK_LENGTH;
    try {
      decompressor.push(input.subarray(offset, endOffset), endOffset >= input.length);
    } catch (cause) {
      throw new UnreadableFileError(`Invalid compressed data after offset ${offset}`, { cause });
    }
    if (outputChunks.some((chunk) => chunk.length > 0)) lastOutputOffset = offset;
    if (offset - lastOutputOffset > MAX_INPUT_WITHOUT_OUTPUT) {
      throw new UnreadableFileError(`Compressed data produces no output after offset ${lastOutputOffset}`);
    }
    yield* outputChunks.splice(0);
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
  for (const chunk of decompressChunks(Inflate, input)) {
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
 * Throws `LimitExceededError` as soon as the output exceeds `maxByteCount`, and `UnreadableFileError` if it is corrupt.
 */
export function gunzipBytes(input: Uint8Array, maxByteCount: number): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (const chunk of decompressChunks(Gunzip, input)) {
    byteCount += chunk.length;
    assertAtMost('gzip output byteCount', byteCount, maxByteCount);
    chunks.push(chunk);
  }

  const output = concatenateBytes(chunks);
  const trailerOffset = input.length - GZIP_TRAILER_LENGTH;
  if (trailerOffset < 0 || createDataView(input).getInt32(trailerOffset, true) !== computeSignedCrc32(output)) {
    throw new UnreadableFileError('CRC-32 mismatch in gzip data');
  }
  return output;
}
