import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { isReachable } from '../../scripts/isReachable';

const serverDirectory = path.resolve(__dirname, '../../server');
const buildDirectory = path.resolve(__dirname, '../../build');
const executablePath = path.join(buildDirectory, 'baton-dev');
const startTimeoutMs = 60_000;
const pollIntervalMs = 50;

const serverEnvironment = {
  // Servers that shared one Redis would take each other's jobs, so each uses its in-process queue.
  REDIS_URL: '',
  // The database is temporary, so a commit need not wait for the disk.
  PGOPTIONS: '-c synchronous_commit=off',
  // All tests share one IP address, and factories write faster than a user.
  RATE_LIMIT_SIGN_INS_PER_IP: '100000',
  RATE_LIMIT_WRITES_PER_SECOND: '10000',
};

interface TestServerOptions {
  port: number;
  hasDemoContent: boolean;
  /** The file in build/ that receives the server's output. */
  logFileName: string;
}

export interface TestServer {
  url: string;
  /** Resolves after the server has dropped its database and exited. */
  stop: () => Promise<void>;
}

export function buildTestServer(): void {
  execFileSync(
    'go',
    ['build', '-buildvcs=false', '-ldflags=-s -w', '-o', executablePath, './dev'],
    {
      cwd: serverDirectory,
      stdio: 'inherit',
    },
  );
}

/** Starts the output of `buildTestServer` on a new database and waits until it is healthy. */
export async function startTestServer(options: TestServerOptions): Promise<TestServer> {
  const url = `http://127.0.0.1:${options.port}`;
  if (await isReachable(`${url}/health`)) {
    throw new Error(`another server is listening: url=${url}`);
  }

  const logPath = path.join(buildDirectory, options.logFileName);
  const logFile = openSync(logPath, 'w');
  const server = spawn(executablePath, ['-temporary-database', `-demo=${options.hasDemoContent}`], {
    cwd: serverDirectory,
    env: { ...process.env, ...serverEnvironment, PORT: String(options.port) },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exitEvent = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill('SIGTERM');
    await exitEvent;
  }

  const deadline = Date.now() + startTimeoutMs;
  while (!(await isReachable(`${url}/health`))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`the server did not start: url=${url}\n${readFileSync(logPath, 'utf8')}`);
    }
    await delay(pollIntervalMs);
  }
  return { url, stop };
}
