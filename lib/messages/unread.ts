// The count on the Messages tab.
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';

const LINK_POLL_MS = 10_000;

/** Nothing announces the carrier link's return, so it is asked after while it is down. */
export const useMessageSummary = () =>
  useQuery({
    queryKey: ['GET /threads/summary', {}],
    queryFn: () => api('GET /threads/summary'),
    refetchInterval: ({ state }) => state.data?.link === 'down' && LINK_POLL_MS,
  }).data;

export const useUnreadThreads = (): number => useMessageSummary()?.unread ?? 0;
