// The cache of what the server said. Each entry is keyed by its route and input.
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { ApiError } from './api-error';

export const CACHE_AGE_MS = 14 * 24 * 3600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The browser's idea of being online is wrong on loopback and on a LAN, so every request is tried.
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: CACHE_AGE_MS,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

export const queriesUnder = (paths: string[]): QueryFilters => ({
  predicate: ({ queryKey }) => paths.some((path) => String(queryKey[0]).startsWith(`GET ${path}`)),
});

/** Reloads everything held from below these paths, as in `refresh('/calls', '/stats')`. */
export const refresh = (...paths: string[]): Promise<void> => queryClient.invalidateQueries(queriesUnder(paths));
