import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Fault = 'loseRequest' | 'loseResponse' | 'holdResponse';

/**
 * Starts an HTTP proxy in front of the test server. Each write consumes one entry of `faults`,
 * except the push token's registration, whose moment no test controls.
 */
export async function startFaultProxy() {
  const faults: Fault[] = [];
  /** One function per `holdResponse` fault whose response has arrived. It delivers the response. */
  const heldResponses: (() => Promise<unknown>)[] = [];
  // Closing an idle connection could reset a request that is just reusing it.
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const { method, headers, url } = request;
    const fault =
      method === 'GET' || url?.startsWith('/me/push-token') ? undefined : faults.shift();
    if (fault === 'loseRequest') {
      response.destroy();
      return;
    }
    const upstream = sendRequest(
      `${process.env.TEST_API_URL}${url}`,
      { method, headers },
      (answer) => {
        const forwardResponse = () =>
          answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
        if (fault === 'loseResponse') {
          answer.resume();
          response.destroy();
        } else if (fault === 'holdResponse') {
          heldResponses.push(() => once(forwardResponse(), 'finish'));
        } else {
          forwardResponse();
        }
      },
    );
    upstream.on('error', (error) => response.destroy(error));
    request.pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    faults,
    heldResponses,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
