/** The user cancelled a backup or an import. */
export class TransferCancelledError extends Error {
  override readonly name = 'TransferCancelledError';
}

/** Lets the interface draw if a frame is due. Rejects with `TransferCancelledError` after a cancellation. */
export type YieldControl = () => Promise<void>;
