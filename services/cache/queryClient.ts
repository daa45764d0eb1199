import { QueryClient } from '@tanstack/react-query';
import { isRetryable } from '../api/ApiError';

/** Live updates invalidate changed data sooner. */
const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A screen that was opened once must stay available offline.
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && isRetryable(error),
      },
      // A direct write fails at once when offline; only the write queue waits for a network.
      mutations: { networkMode: 'always' },
    },
  });
}
