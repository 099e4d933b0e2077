// Tab transitions, sheets, toasts and searches set state in timeouts, which can expire while a test prepares a file.
// This restarts such a timeout, so that it fires in `act` or `waitFor`. Fake timers would not wait for real files.

declare const IS_REACT_ACT_ENVIRONMENT: boolean | undefined;

const react = jest.requireActual<{ act: (callback: () => unknown) => unknown }>('react');
const runInAct = react.act;
const startTimeout = globalThis.setTimeout;
const timeouts: NodeJS.Timeout[] = [];
let pendingActCount = 0;

react.act = async (callback) => {
  pendingActCount += 1;
  try {
    return await runInAct(callback);
  } finally {
    pendingActCount -= 1;
  }
};

globalThis.setTimeout = ((callback: (...parameters: unknown[]) => void, delayMs?: number, ...parameters: unknown[]) => {
  const timeout = startTimeout(() => {
    // `waitFor` turns the act environment off.
    if (IS_REACT_ACT_ENVIRONMENT && pendingActCount === 0) timeout.refresh();
    else callback(...parameters);
  }, delayMs);
  timeouts.push(timeout);
  return timeout;
}) as typeof setTimeout;

// A timeout that is still pending would restart forever, and keep the worker and the file's modules alive.
afterAll(() => {
  for (const timeout of timeouts) clearTimeout(timeout);
});
