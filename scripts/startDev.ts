import concurrently from 'concurrently';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

import { isReachable } from './isReachable';

const ports = { api: 8080, metro: 8081, preview: 8082 };
const pollIntervalMs = 500;
// A development build needs no Expo account, so Expo's CLI has no reason to use the internet.
const expoEnvironment = { EXPO_OFFLINE: '1', BROWSER: 'none' };

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await isReachable(url))) {
    await delay(pollIntervalMs);
  }
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? 'localhost';
}

function printSummary(): void {
  console.log(`
Baton is running.
  Browser preview    http://localhost:${ports.preview}  (each tab is its own phone)
  Development build  http://${getLanAddress()}:${ports.metro}
  API                http://localhost:${ports.api}

Demo logins:`);
  console.table(JSON.parse(readFileSync('dev/demo-users.json', 'utf8')));
}

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: { PORT: ports.api } },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${ports.metro}`,
      env: expoEnvironment,
      // Expo shows its QR code and reads its keyboard shortcuts only on a terminal.
      raw: true,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${ports.preview}`,
      env: expoEnvironment,
    },
  ],
  { prefix: 'name', prefixColors: 'auto', killOthersOn: ['failure', 'success'] },
);

result.then(
  () => process.exit(0),
  () => process.exit(1),
);

void Promise.all([
  waitUntilReachable(`http://localhost:${ports.api}/health`),
  waitUntilReachable(`http://localhost:${ports.metro}/status`),
  waitUntilReachable(`http://localhost:${ports.preview}/status`),
]).then(printSummary);
