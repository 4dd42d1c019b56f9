/* global afterEach, beforeEach, expect, jest */

// React reads the time for every fiber, and the preset's `jest.fn` would retain each call.
globalThis.performance.now = Date.now;

const consoleSpies = [];

beforeEach(() => {
  // Responses and socket events of the real server update the app at any time, also while a test
  // awaits a request of its own, so they cannot be wrapped in `act`. Testing Library sets the flag
  // again for the duration of its own `act` calls.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleSpies.push(jest.spyOn(console, 'error'), jest.spyOn(console, 'warn'));
});

// A console error or warning fails the test.
afterEach(() => {
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.splice(0).forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});
