import { systemClock } from '../system-clock';

/** Models React Native's `RuntimeScheduler`: an idle callback runs after the queued tasks, and no timeout runs. */
function installPausedScheduler() {
  const idleCallbacks: (() => void)[] = [];
  jest.useFakeTimers();
  Object.assign(globalThis, { requestIdleCallback: (callback: () => void) => idleCallbacks.push(callback) });
  return { runIdleCallbacks: () => idleCallbacks.splice(0).forEach((callback) => callback()) };
}

afterEach(() => jest.useRealTimers());

it('yields until the scheduler is idle, so that a press and a render run first', async () => {
  installPausedScheduler();
  const onResume = jest.fn();

  void systemClock.yieldToEventLoop().then(onResume);
  await jest.runAllTimersAsync();

  expect(onResume).not.toHaveBeenCalled();
});

it('resumes while timeouts are paused, as in the background on Android', async () => {
  const { runIdleCallbacks } = installPausedScheduler();

  const resumption = systemClock.yieldToEventLoop();
  runIdleCallbacks();

  await expect(resumption).resolves.toBeUndefined();
});
