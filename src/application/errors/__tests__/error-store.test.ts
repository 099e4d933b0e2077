import { createErrorStore } from '../error-store';

it('creates a new report for a repeated error', () => {
  const { getState } = createErrorStore();
  const error = new Error('Repeated failure');
  getState().reportError(error);
  const firstReport = getState().lastReport;

  getState().reportError(error);

  expect(getState().lastReport).toEqual({ error });
  expect(getState().lastReport).not.toBe(firstReport);
});
