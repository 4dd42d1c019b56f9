/* global afterEach, expect */
const { format } = require('node:util');

const consoleErrors = [];

// A test that expects an error or a warning replaces the method with `jest.spyOn`.
for (const methodName of ['error', 'warn']) {
  const printMessage = console[methodName];
  console[methodName] = (...parameters) => {
    consoleErrors.push(format(...parameters));
    printMessage(...parameters);
  };
}

afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});
