import type { QueryClient } from '@tanstack/react-query';

import type { BatonApi } from '@/services/api/generated';
import type { Emitter } from '@/utils/createEmitter';

import type { Purge } from './Purge';

/** One signed-in user's cache, with the API that fills it. */
export interface CacheContext {
  userId: string;
  api: BatonApi;
  queryClient: QueryClient;
  purges: Emitter<Purge>;
}
