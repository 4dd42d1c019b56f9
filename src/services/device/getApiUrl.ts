interface ApiConfig {
  /** Metro's host and port. Only a development build has it. */
  hostUri?: string;
  extra?: { apiUrl?: string };
}

const devServerPort = 8080;

/** Returns the build's `API_URL`, or else the address of the dev server beside Metro. */
export function getApiUrl(config: ApiConfig | null): string {
  if (config?.extra?.apiUrl) {
    return config.extra.apiUrl.replace(/\/+$/, '');
  }
  if (config?.hostUri) {
    const { hostname } = new URL(`http://${config.hostUri}`);
    return `http://${hostname}:${devServerPort}`;
  }
  throw new Error('API_URL must be set when the app is built for release');
}
