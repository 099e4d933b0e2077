import { estimateParsedByteCount } from '@domain/backup/measure-json';
import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/backup/transfer-limits';

/** In a longer text, the escapes of an embedded image can overflow the stack of `REPAIRABLE_TOKEN`. */
const MAX_REPAIRED_TEXT_LENGTH = 1_000_000;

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

/** Throws `LimitExceededError` if parsing `text` would take more memory than a document may. */
export function assertJsonSize(text: string): void {
  assertTransferLimit('documentByteCount', estimateParsedByteCount(text, TRANSFER_LIMITS.documentByteCount));
}

/**
 * Returns the object or array in `text`, or null if there is none. Accepts the faults of templated JSON: raw control
 * characters and invalid escapes in strings, comments, trailing commas, NaN and a Markdown code fence.
 * Throws `LimitExceededError` if `text` fails `assertJsonSize`.
 */
export function parseLenientJson(text: string): unknown {
  if (!JSON_START.test(text)) return null;
  assertJsonSize(text);
  const json = parseStrictJson(text);
  if (json !== null || text.length > MAX_REPAIRED_TEXT_LENGTH) return json;
  return parseStrictJson(text.trim().replace(REPAIRABLE_TOKEN, repairToken));
}
