import { assertAtMost } from '@domain/errors/limit-assertions';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';

const MEBIBYTE = 2 ** 20;
const GIBIBYTE = 2 ** 30;

/** The limits on a file that the app reads. Sizes are after decompression. */
export const TRANSFER_LIMITS = {
  recipeCount: 50_000,
  tagCount: 50_000,
  shoppingItemCount: SHOPPING_LIMITS.itemCount,
  /** The tombstones of meals and shopping contributions. The database drops the oldest. */
  entryDeletionCount: 10_000,
  entryCount: 500_000,
  centralDirectoryByteCount: 64 * MEBIBYTE,
  manifestByteCount: 192 * MEBIBYTE,
  /** The recipes' part of the manifest after a Merge. The rest is left for the tags, the shopping list and edits. */
  mergedRecipeByteCount: 160 * MEBIBYTE,
  photoByteCount: 32 * MEBIBYTE,
  /** One JSON, HTML or text document of another app, alone or in an archive, with its embedded images. */
  documentByteCount: 64 * MEBIBYTE,
  /** The start and end tags of a saved web page. */
  htmlTagCount: 250_000,
  /** How much the total inflated size may exceed the archive's own size. A backup is stored, so any size passes. */
  expansionByteCount: 2 * GIBIBYTE,
} as const;

export function assertTransferLimit(limitName: keyof typeof TRANSFER_LIMITS, value: number): void {
  assertAtMost(limitName, value, TRANSFER_LIMITS[limitName]);
}
