type Cleanup = () => void | Promise<void>;

const cleanups: Cleanup[] = [];

/** Registers `cleanup` to run after the current test, benchmark suite or script. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs the registered cleanups in reverse order of registration. */
export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
