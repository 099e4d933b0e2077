import chunk from 'lodash/chunk';

/** The recipes that are processed between two calls of a `ProgressReporter`. A larger batch delays rendering. */
export const BATCH_RECIPE_COUNT = 100;

/** The user cancelled a backup or an import. */
export class TransferCancelledError extends Error {
  override readonly name = 'TransferCancelledError';
}

/** Lets the interface draw if a frame is due. Rejects with `TransferCancelledError` after a cancellation. */
export type YieldControl = () => Promise<void>;

/** Reports `progress`, from 0 to 1, and then acts as `YieldControl`. */
export type ProgressReporter = (progress: number) => Promise<void>;

/** Returns the reporter of a step that takes the whole operation from `startProgress` to `endProgress`. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  startProgress: number,
  endProgress: number,
): ProgressReporter {
  return (progress) => reportProgress(startProgress + progress * (endProgress - startProgress));
}

/** Passes `items` to `processBatch` in batches of `BATCH_RECIPE_COUNT`, and reports the progress before each. */
export async function processInBatches<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  const batches = chunk(items, BATCH_RECIPE_COUNT);
  for (const [batchIndex, batch] of batches.entries()) {
    await reportProgress(batchIndex / batches.length);
    await processBatch(batch);
  }
}
