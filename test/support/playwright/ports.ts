export const previewPort = Number(process.env.TEST_PORT ?? 8090);

/** Each Playwright worker runs its own API server, on the ports after `previewPort`. */
export function getApiPort(parallelIndex: number): number {
  return previewPort + 1 + parallelIndex;
}
