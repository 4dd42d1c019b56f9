import { QueryClient } from '@tanstack/react-query';

const transientRetentionMs = 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Socket events keep data fresh, and catch-up invalidates all of it.
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(['transient'], { gcTime: transientRetentionMs });
  // The writers of these keep unchanged rows identical, without a deep comparison of all rows.
  queryClient.setQueryDefaults(['table'], { structuralSharing: false });
  queryClient.setQueryDefaults(['history'], { structuralSharing: false });
  return queryClient;
}
