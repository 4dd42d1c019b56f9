import { setImmediate } from 'node:timers/promises';

export function flushPromises() {
  return setImmediate();
}

/** Returns a promise that the test resolves or rejects when it chooses. */
export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  let reject!: (error: unknown) => void;
  const promise = new Promise<Value>((onResolve, onReject) => {
    resolve = onResolve;
    reject = onReject;
  });
  return { promise, resolve, reject };
}
