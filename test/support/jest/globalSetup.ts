import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { buildTestServer, startTestServer, type TestServer } from '../testServer';

declare global {
  var testServer: TestServer;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Jest calls this once per run, and only if the run has a test of a project that lists it. */
export default async function setUpServer(): Promise<void> {
  buildTestServer();
  globalThis.testServer = await startTestServer({
    port: await findFreePort(),
    hasDemoContent: false,
    logFileName: 'jest-server.log',
  });
  process.env.TEST_API_URL = globalThis.testServer.url;
}
