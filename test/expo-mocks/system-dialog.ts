/** A screen of the system, whose native call stays pending until the test answers for the user. */
export function createSystemDialog<Result>() {
  let resolveCall: ((result: Result) => void) | null = null;

  return {
    isOpen: () => resolveCall !== null,

    waitForResult: () => new Promise<Result>((resolve) => (resolveCall = resolve)),

    deliverResult(result: Result): void {
      if (resolveCall === null) throw new Error('deliverResult was called, but the dialog is not open');
      resolveCall(result);
      resolveCall = null;
    },
  };
}
