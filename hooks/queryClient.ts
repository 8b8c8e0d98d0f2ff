import { QueryClient } from '@tanstack/react-query';

/**
 * The ledger is local: its queries run offline, and stay fresh until a write invalidates them.
 * Network requests also run offline, so that they fail with a message instead of pausing.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
