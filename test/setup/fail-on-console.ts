import { format } from 'node:util';

const unexpectedCalls: Error[] = [];

// These are not spies, which `jest.restoreAllMocks` would remove. A test that expects a message spies on them.
for (const methodName of ['error', 'warn'] as const) {
  console[methodName] = (...values) => {
    unexpectedCalls.push(new Error(`Unexpected console.${methodName}: ${format(...values)}`));
  };
}

afterEach(() => {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall !== undefined) throw firstCall;
});
