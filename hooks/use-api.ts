// Reads and changes server data from a screen. Events keep what is read here fresh.
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { type AnyInput, type Input, type InputThen, send } from '@/lib/api/api';
import { ApiError } from '@/lib/api/api-error';
import { refresh } from '@/lib/api/query-client';
import { flashError } from '@/lib/flash';
import type { Reply, Route } from '@/shared/api';
import type { Page } from '@/shared/model';

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last answer while a new search or filter loads. */
  keepPrevious?: boolean;
  staleTime?: number;
}

const queryOptions = ({ keepPrevious, ...rest }: ReadOptions = {}) => ({
  ...rest,
  ...(keepPrevious && { placeholderData: keepPreviousData }),
});

export const useApi = <R extends Route>(route: R, ...[input, options]: InputThen<R, ReadOptions>) =>
  useQuery({
    queryKey: [route, input ?? {}],
    queryFn: ({ signal }) => send(route, input as AnyInput, { signal }) as Promise<Reply<R>>,
    ...queryOptions(options),
  });

export type PagedQuery<Answer> = UseInfiniteQueryResult<InfiniteData<Answer, unknown>>;
type PagedRoute = { [R in Route]: Reply<R> extends Page<unknown> ? R : never }[Route];
type ItemOf<R extends Route> = Reply<R> extends Page<infer Item> ? Item : never;

/** Gives `{ query, items }`, which `PagedList` takes as they are. */
export function usePagedApi<R extends PagedRoute>(route: R, ...[given, options]: InputThen<R, ReadOptions>) {
  const input = (given ?? {}) as AnyInput;
  const query = useInfiniteQuery({
    queryKey: [route, input, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      send(route, { ...input, query: { ...input.query, cursor } }, { signal }) as Promise<Reply<R> & Page<ItemOf<R>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    ...queryOptions(options),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page): ItemOf<R>[] => page.items) ?? [], [query.data]);
  return { query, items };
}

interface ChangeOptions<R extends Route> {
  onSuccess?: (reply: Reply<R>, input: Input<R>) => unknown;
  /** Paths to reload besides the route's own first segment. */
  refresh?: string[];
  /** The caller shows `fields` and `problem`. Otherwise a failure is flashed, with a retry for a 5xx. */
  form?: boolean;
}

export function useChange<R extends Route>(route: R, options: ChangeOptions<R> = {}) {
  const mutation = useMutation<Reply<R>, Error, Input<R>>({
    mutationFn: (input) => send(route, input as AnyInput) as Promise<Reply<R>>,
    onSuccess: (reply, input) => {
      void refresh(`/${route.split('/')[1]}`, ...(options.refresh ?? []));
      return options.onSuccess?.(reply, input);
    },
    onError: (error, input) => {
      if (!options.form) flashError(error, () => mutation.mutate(input));
    },
  });
  const fields: Partial<Record<string, string>> = mutation.error instanceof ApiError ? mutation.error.fields : {};
  return {
    ...mutation,
    /** The server's message for each refused field. */
    fields,
    /** The message when no field is to blame. */
    problem: mutation.error && Object.keys(fields).length === 0 ? mutation.error.message : null,
  };
}
