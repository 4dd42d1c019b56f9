import type { UseQueryResult } from '@tanstack/react-query';

import { isAccessError } from '@/services/api/requestFailure';

export interface RequestState {
  /** The resource does not exist or is closed to the user. */
  isDenied: boolean;
  error: Error | null;
  retry: () => void;
}

export function getRequestState({ error, refetch }: UseQueryResult): RequestState {
  return { isDenied: isAccessError(error), error, retry: () => void refetch() };
}
