import { TransferCancelledError } from '@domain/backup/transfer-task';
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
])('after the clock has moved by %i ms, yields %i times', async (elapsedMs, expectedCount) => {
  const { clock, task } = createTask();
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');
  clock.skipTime(elapsedMs);

  await task.yieldControl();

  expect(yieldToEventLoop).toHaveBeenCalledTimes(expectedCount);
});

it('continues while no timeout runs, as in the background on Android', async () => {
  const { clock, task } = createTask();
  clock.skipTime(60);

  await expect(task.yieldControl()).resolves.toBeUndefined();
});

it('rejects if it is cancelled during a pause', async () => {
  const { clock, task } = createTask();
  clock.skipTime(60);
  const pause = task.yieldControl();

  task.cancel();

  await expect(pause).rejects.toThrow(TransferCancelledError);
});
