import { BatonApi } from './generated';
import { createClient } from './generated/client';
import { getFailure } from './requestFailure';

const requestTimeoutMs = 15_000;

interface Authentication {
  sessionToken: string;
  onSessionExpired: () => void;
}

export function createApi(apiUrl: string, authentication?: Authentication): BatonApi {
  const client = createClient({
    baseURL: apiUrl,
    auth: authentication?.sessionToken,
    timeout: requestTimeoutMs,
    transitional: { clarifyTimeoutError: true, forcedJSONParsing: true, silentJSONParsing: true },
    throwOnError: true,
  });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getFailure(error).status === 401) {
      authentication?.onSessionExpired();
    }
    throw error;
  });
  return new BatonApi({ client });
}
