/* global expect */
const { timeoutManager } = require('@tanstack/react-query');

// Unmounting starts the one-minute `gcTime` of transient queries, which must not delay Jest's exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Testing Library loads React Native, which unit tests without JSX do not need.
if (/\.tsx$|\/test\/integration\//.test(expect.getState().testPath)) {
  // The default of one second is too short for real requests, and for a busy machine.
  require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
}
