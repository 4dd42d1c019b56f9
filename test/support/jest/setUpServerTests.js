/* global beforeAll, beforeEach */
const { globalAgent } = require('node:http');

// Loading a test file blocks the worker, which then cannot notice that the server has closed an
// idle connection of the previous file.
beforeAll(() => globalAgent.destroy());

// Responses and socket events of the real server update the app at any time, also while a test
// awaits a request of its own, so they cannot be wrapped in `act`. Testing Library sets the flag
// again for the duration of its own `act` calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
