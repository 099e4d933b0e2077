import { TransferCancelledError } from '@domain/transfer/transfer-task';
import { createFakeClock } from '@test/fakes/fake-clock';
import { createFakeSystem } from '@test/fakes/fake-system';

import { createTransferTask } from '../transfer-task';

function createTask() {
  const clock = createFakeClock();
  return { clock, task: createTransferTask({ clock, system: createFakeSystem() }) };
}

it.each([
  [10, 0],
  [60, 1],
  [-60_000, 1],
])('after the clock has moved by %i ms, waits for %i timeout', (elapsedMs, timeoutCount) => {
  const { clock, task } = createTask();
  clock.skipTime(elapsedMs);

  void task.yieldControl();

  expect(clock.getTimeoutCount()).toBe(timeoutCount);
});

it('rejects if it is cancelled during a pause', async () => {
  const { clock, task } = createTask();
  clock.skipTime(60);
  const pause = task.yieldControl();

  task.cancel();
  clock.advanceTime(0);

  await expect(pause).rejects.toThrow(TransferCancelledError);
});
