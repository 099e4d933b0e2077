import { countOccurrences } from '@domain/text/count-occurrences';

/** What `JSON.parse` allocates for an object, for an array and for any further value, however short its text is. */
const CONTAINER_BYTE_COUNT = 80;
const VALUE_BYTE_COUNT = 16;

/**
 * Estimates the memory that the values of the JSON `text` take once parsed. Real recipes take about their file's size,
 * but a list of empty records takes 25 times that, so a size limit on JSON applies to this estimate too.
 * Counting stops once the result is above `maxByteCount`. Punctuation within strings counts, which overestimates.
 */
export function estimateParsedByteCount(text: string, maxByteCount = Infinity): number {
  const measureCharacter = (character: string, byteCount: number): number =>
    countOccurrences(text, character, maxByteCount / byteCount) * byteCount;

  const containerByteCount = measureCharacter('{', CONTAINER_BYTE_COUNT) + measureCharacter('[', CONTAINER_BYTE_COUNT);
  if (containerByteCount > maxByteCount) return containerByteCount;
  return Math.max(containerByteCount, measureCharacter(',', VALUE_BYTE_COUNT));
}

/** Returns `text` in UTF-8, and the size with which it counts towards a limit. */
export function encodeJsonText(text: string): { bytes: Uint8Array; countedByteCount: number } {
  const bytes = new TextEncoder().encode(text);
  return { bytes, countedByteCount: Math.max(bytes.length, estimateParsedByteCount(text)) };
}
