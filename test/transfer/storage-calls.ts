import type { StorageHooks } from '@test/support/storage-hooks';

/**
 * Calls `interrupt` before the file write or SQL statement at `targetIndex`.
 * Returns the log of those calls, which grows as they are made.
 */
export function interruptStorageCall(hooks: StorageHooks, targetIndex: number, interrupt: () => void): string[] {
  const calls: string[] = [];
  function recordCall(description: string): void {
    calls.push(description);
    if (calls.length - 1 === targetIndex) interrupt();
  }
  hooks.beforeSql = recordCall;
  hooks.beforeFileWrite = ({ directory }) => recordCall(`write ${directory}`);
  return calls;
}

export function recordStorageCalls(hooks: StorageHooks): string[] {
  return interruptStorageCall(hooks, -1, () => {});
}
