/** Returns whether `error` is a native module's error with `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Returns the result of a system `dialog`, or null if it rejects with `cancellationCode`. */
export async function catchCancellation<Result>(
  dialog: Promise<Result>,
  cancellationCode: string,
): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (hasErrorCode(error, cancellationCode)) return null;
    throw error;
  }
}
