import { UnreadableFileError } from '@domain/errors/errors';
import { TRANSFER_LIMITS } from '@domain/transfer/transfer-limits';
import { gunzipBytes } from '@infrastructure/archive/decompress';

/** In a longer text, the escapes of an embedded image can overflow the stack of `REPAIRABLE_TOKEN`. */
const MAX_REPAIRED_TEXT_LENGTH = 1_000_000;

const GZIP_SIGNATURE = [0x1f, 0x8b];

/** An array, an object, a comment or a code fence. */
const JSON_START = /^\s*(?:[[{]|\/[/*]|```)/;

/**
 * A string, a comment, a code fence, a trailing comma or a non-finite number.
 * Closing delimiters are optional, so that truncated input takes linear time.
 */
const REPAIRABLE_TOKEN =
  /"[^"\\]*(?:\\[^][^"\\]*)*"?|\/\/.*|\/\*[^]*?(?:\*\/|$)|```[\w-]*|,(?=\s*[}\]])|NaN|-?Infinity/g;
const ESCAPE_OR_CONTROL_CHARACTER = /\\(?:["'\\/bfnrt]|u[\da-fA-F]{4})?|[\u0000-\u001f]/g;

function repairToken(token: string): string {
  if (/^(?:NaN|-?Infinity)$/.test(token)) return 'null';
  if (!token.startsWith('"')) return '';
  return token.replace(ESCAPE_OR_CONTROL_CHARACTER, (match) => {
    if (match === "\\'") return "'";
    return match.length === 1 ? JSON.stringify(match).slice(1, -1) : match;
  });
}

function parseStrictJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Returns the object or array in `text`, or null if there is none. Accepts the faults of templated JSON: raw control
 * characters and invalid escapes in strings, comments, trailing commas, NaN and a Markdown code fence.
 */
export function parseLenientJson(text: string): unknown {
  if (!JSON_START.test(text)) return null;
  const json = parseStrictJson(text);
  if (json !== null || text.length > MAX_REPAIRED_TEXT_LENGTH) return json;
  return parseStrictJson(text.trim().replace(REPAIRABLE_TOKEN, repairToken));
}

export function isGzip(bytes: Uint8Array): boolean {
  return GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/**
 * Returns the object or array in `bytes`, which may be gzipped, or null if there is none.
 * Throws `LimitExceededError` if the decompressed size exceeds `documentByteCount`.
 */
export function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    const jsonBytes = isGzip(bytes) ? gunzipBytes(bytes, TRANSFER_LIMITS.documentByteCount) : bytes;
    return parseLenientJson(new TextDecoder().decode(jsonBytes));
  } catch (error) {
    if (error instanceof UnreadableFileError) return null;
    throw error;
  }
}
