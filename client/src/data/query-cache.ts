import { QueryCache, QueryClient } from '@tanstack/react-query';

import { copyChangeLog, FULL_FETCH_INTERVAL_MS, recordChanges } from './change-logs';
import { mergeTaggedData } from './entity-tags';
import { isAccessError, isTransientError } from './errors';

const MAX_RETRY_COUNT = 2;

/**
 * The first element of a query key, which decides the events and writes that invalidate the query.
 * `classes` covers plans, resources, evidence and whatever is derived from them.
 */
export type QueryTopic = 'classes' | 'files' | 'members' | 'school' | 'notifications' | 'exports';

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (!isAccessError(error)) return;
        // The refusal replaces the data and is newer than any copy of it in a pinned query.
        query.setState({ data: undefined, dataUpdatedAt: query.state.errorUpdatedAt });
        if (!query.meta?.isPinned)
          void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.isPinned === true });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: FULL_FETCH_INTERVAL_MS,
        // Cached data must outlive its screen to be available offline.
        gcTime: Infinity,
        refetchInterval: FULL_FETCH_INTERVAL_MS,
        refetchOnWindowFocus: 'always',
        structuralSharing: (oldData, newData) => copyChangeLog(newData, mergeTaggedData(oldData, newData)),
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A write fails while offline; it must not wait and apply later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/**
 * Marks the queries of `topic`, or all queries, as stale and refetches those on screen. Pass `changedIds` only
 * when no other record has changed.
 */
export async function invalidateTopic(
  queryClient: QueryClient,
  topic?: QueryTopic,
  changedIds?: readonly string[],
): Promise<void> {
  const filters = { queryKey: topic ? [topic] : [] };
  // TanStack Query loses an invalidation that arrives during a query's first fetch.
  await queryClient.cancelQueries(filters);
  for (const [, data] of queryClient.getQueriesData(filters)) recordChanges(data, changedIds);
  await queryClient.invalidateQueries(filters);
}
