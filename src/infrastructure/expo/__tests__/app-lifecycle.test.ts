import { AppState } from 'react-native';

import { appLifecycle } from '../app-lifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('counts the %s state as foreground: %s', (currentState, expected) => {
  Object.assign(AppState, { currentState });

  expect(appLifecycle.isInForeground()).toBe(expected);
});

it('reports changes other than to the inactive state', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = (AppState.addEventListener as jest.Mock).mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes its listener on unsubscribing', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });

  appLifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
