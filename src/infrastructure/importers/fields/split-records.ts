import { assertTransferLimit } from '@domain/backup/transfer-limits';

/**
 * Splits a file of many recipes before each match of `recordStart`, a global pattern, so that only one recipe is parsed
 * at a time and broken syntax affects only its own recipe.
 */
export function splitRecords(text: string, recordStart: RegExp): string[] {
  const offsets: number[] = [];
  for (const match of text.matchAll(recordStart)) {
    offsets.push(match.index);
    assertTransferLimit('recipeCount', offsets.length);
  }
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]));
}
