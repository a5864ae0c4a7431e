import { DomainError, errorBodySchema, isErrorCode } from '../errors';
import type { Page } from '../schemas/common';
import type { RouteDefinition, RouteInput, RouteResponse } from './route';
import { type RouteName, type Routes, routes } from './table';

type UrlValues = Record<string, string | number | boolean | undefined>;

interface UntypedInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface ApiRequest {
  method: RouteDefinition['method'];
  /** Path and query string. */
  url: string;
  /** The value to send as JSON; undefined when the request has no body. */
  body: unknown;
}

export interface ApiResponse {
  status: number;
  /** The parsed JSON body. */
  body: unknown;
}

export type ApiTransport<Options> = (request: ApiRequest, options?: Options) => Promise<ApiResponse>;

/** One function per route. `options` is passed to the transport unchanged. */
export type ApiClient<Options = never> = {
  [Name in RouteName]: (
    ...parameters: keyof RouteInput<Routes[Name]> extends never
      ? [input?: RouteInput<Routes[Name]>, options?: Options]
      : [input: RouteInput<Routes[Name]>, options?: Options]
  ) => Promise<RouteResponse<Routes[Name]>>;
};

/** Returns the path and query string of `route`, with every value percent-encoded. */
export function buildRouteUrl(route: RouteDefinition, { params = {}, query = {} }: UntypedInput): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent((params as UrlValues)[name] ?? ''),
  );
  const queryString = Object.entries(query as UrlValues)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}

/** Rebuilds the error of a response. A body that is not the API's comes from a proxy in front of it. */
export function parseErrorResponse({ status, body }: ApiResponse): DomainError {
  const result = errorBodySchema.safeParse(body);
  if (!result.success) return new DomainError(status === 413 ? 'payload_too_large' : 'service_unavailable');
  const { code, message, ...details } = result.data;
  return new DomainError(isErrorCode(code) ? code : 'conflict', { status, message, details });
}

/** Creates a client whose functions parse each response and throw `DomainError` for an error status. */
export function createApiClient<Options = never>(sendRequest: ApiTransport<Options>): ApiClient<Options> {
  async function callRoute(
    route: RouteDefinition,
    input: UntypedInput = {},
    options?: Options,
  ): Promise<unknown> {
    const { method } = route;
    const body = input.body ?? (method === 'GET' || method === 'DELETE' ? undefined : {});
    const response = await sendRequest({ method, url: buildRouteUrl(route, input), body }, options);
    if (response.status >= 400) throw parseErrorResponse(response);
    return route.response?.parse(response.body);
  }
  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, callRoute.bind(null, route)]),
  ) as ApiClient<Options>;
}

/** Follows `nextCursor` and returns the items of every page. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
