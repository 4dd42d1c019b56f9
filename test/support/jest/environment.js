const { runInContext } = require('node:vm');

const PresetEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Globals that libraries read often, and that no test replaces. */
const globalNames = `Array, Boolean, Error, JSON, Map, Math, Number, Object, Promise, Reflect, RegExp,
  Set, String, Symbol, WeakMap, WeakSet, process`;

module.exports = class TestEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    // The browser build of joi reads `self`, which React Native defines and Node.js does not.
    this.global.self = this.global;
    // In a `vm` context, each read of a global property calls a native interceptor. A top-level
    // constant of the same name takes precedence, and is read directly.
    runInContext(`const { ${globalNames} } = globalThis;`, this.getVmContext());
  }

  // A worker sends each failure as JSON, and would crash on the circular request of an axios error.
  handleTestEvent({ error }) {
    if (error?.isAxiosError) {
      delete error.request;
      delete error.response?.request;
    }
  }
};
