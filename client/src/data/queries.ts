import type { RouteInput, RouteResponse } from '@lesson-tracker/domain/routes/route';
import type { RouteName, Routes } from '@lesson-tracker/domain/routes/table';
import type { Page } from '@lesson-tracker/domain/schemas/common';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchUnlessCached } from './entity-tags';
import type { QueryTopic } from './query-cache';
import type { Api, RequestOptions } from './server-connection';
import { useApi } from './session-context';
import { fetchChangedPages } from './tagged-pages';

export type InputOf<Name extends RouteName> = RouteInput<Routes[Name]>;
export type ResponseOf<Name extends RouteName> = RouteResponse<Routes[Name]>;

type ListRouteName = {
  [Name in RouteName]: ResponseOf<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type ItemOf<Name extends ListRouteName> = ResponseOf<Name> extends Page<infer Item> ? Item : never;
type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

export function callRoute<Name extends RouteName>(
  api: Api,
  name: Name,
  input: InputOf<Name>,
  options?: RequestOptions,
): Promise<ResponseOf<Name>> {
  return (api[name] as (input: unknown, options?: RequestOptions) => Promise<ResponseOf<Name>>)(
    input,
    options,
  );
}

function fetchPage<Name extends ListRouteName>(
  api: Api,
  name: Name,
  input: InputOf<Name>,
  cursor: string | undefined,
  options: RequestOptions,
): Promise<Page<ItemOf<Name>>> {
  const pageInput = { ...input, query: { ...(input as { query?: object }).query, cursor } };
  return callRoute(api, name, pageInput, options) as Promise<Page<ItemOf<Name>>>;
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The key and function of `useApiQuery`, for prefetching or for writing to the cache. */
export function createQueryOptions<Name extends RouteName>(
  api: Api,
  topic: QueryTopic,
  name: Name,
  input: InputOf<Name>,
): Pick<UseQueryOptions<ResponseOf<Name>>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: [topic, name, input],
    queryFn: ({ client, queryKey, signal }) =>
      fetchUnlessCached(client.getQueryData<ResponseOf<Name>>(queryKey), (options) =>
        callRoute(api, name, input, { ...options, signal }),
      ),
  };
}

/** Queries a route. A screen that is covered by another does not refetch until it is shown again. */
export function useApiQuery<Name extends RouteName>(
  topic: QueryTopic,
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions<ResponseOf<Name>>,
): UseQueryResult<ResponseOf<Name>> {
  return useQuery({
    ...createQueryOptions(useApi(), topic, name, input),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Queries every page of a list of bounded length. */
export function useAllItemsQuery<Name extends ListRouteName>(
  topic: QueryTopic,
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions<ItemOf<Name>[]>,
): UseQueryResult<ItemOf<Name>[]> {
  const api = useApi();
  return useQuery({
    queryKey: [topic, name, input, 'all'],
    queryFn: ({ client, queryKey, signal }) =>
      fetchChangedPages(client.getQueryData<ItemOf<Name>[]>(queryKey), (cursor, requestOptions) =>
        fetchPage(api, name, input, cursor, { ...requestOptions, signal }),
      ),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Queries a list page by page, for `PagedList`. Its data is the items loaded so far. */
export function usePagedQuery<Name extends ListRouteName>(
  topic: QueryTopic,
  name: Name,
  input: InputOf<Name>,
  options?: { enabled?: boolean; staleTime?: number },
): UseInfiniteQueryResult<ItemOf<Name>[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [topic, name, input, 'pages'],
    queryFn: ({ pageParam, signal }) => fetchPage(api, name, input, pageParam ?? undefined, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<ItemOf<Name>>,
    subscribed: useIsFocused(),
    ...options,
  });
}
