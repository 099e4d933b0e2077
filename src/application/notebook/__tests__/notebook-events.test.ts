import { flushPromises } from '@test/support/test-core-services';

import { createNotebookEvents } from '../notebook-events';

it('calls a listener for its events until it unsubscribes', async () => {
  const { subscribe, publish } = createNotebookEvents(jest.fn());
  const listener = jest.fn(async () => {});
  const unsubscribe = subscribe(['recipeSaved'], listener);

  await publish('recipeSaved');
  await publish('tagDeleted');
  unsubscribe();
  await publish('recipeSaved');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a failed listener and still waits for the others', async () => {
  const [reportError, onReload] = [jest.fn(), jest.fn()];
  const { subscribe, publish } = createNotebookEvents(reportError);
  const error = new Error('Injected listener failure');
  subscribe(['recipeSaved'], () => Promise.reject(error));
  subscribe(['recipeSaved'], () => flushPromises().then(onReload));

  await publish('recipeSaved');

  expect(reportError).toHaveBeenCalledWith(error);
  expect(onReload).toHaveBeenCalled();
});
