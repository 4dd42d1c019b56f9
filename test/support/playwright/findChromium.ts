import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .flatMap((name) => directories.map((directory) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of: ${executableNames.join(', ')}`,
    );
  }
  return executablePath;
}
