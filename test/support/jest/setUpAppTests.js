/* global afterEach, expect */
const { timeoutManager } = require('@tanstack/react-query');

// React reads the time for every fiber, and the preset's `jest.fn` would retain each call.
globalThis.performance.now = Date.now;

// React captures a stack for every element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Unmounting starts the one-minute `gcTime` of transient queries, which must not delay Jest's exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Testing Library loads React Native, which tests that render nothing do not need.
if (/\.tsx$|\/(src\/hooks|test\/integration)\//.test(expect.getState().testPath)) {
  const { cleanupAsync, configure } = require('@testing-library/react-native/pure');
  // This bounds only a failing test. A first render also transforms modules, on a busy machine.
  configure({ asyncUtilTimeout: 30_000 });
  // The library's own cleanup first lets due timers run, which update components outside `act`.
  afterEach(cleanupAsync);
}
