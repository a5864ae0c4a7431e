import type * as z from 'zod';

/**
 * - `public`: no session.
 * - `user`: any session, with or without a school.
 * - `member`: a teacher or an approved administrator.
 * - `admin`: an approved administrator.
 */
export type AccessLevel = 'public' | 'user' | 'member' | 'admin';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: AccessLevel;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Replaces the default limit of 1 MB on the JSON body. */
  maxBodyBytes?: number;
  /** The JSON response; a route with neither this nor `responseMediaType` responds with `{}`. */
  response?: z.ZodType;
  /** Set when the request body is a byte stream instead of JSON. The handler limits its size. */
  requestMediaType?: string;
  /** Set when the response body is a file instead of JSON. */
  responseMediaType?: string;
  /**
   * A `member` or `admin` write runs in one transaction that also stores its response under the
   * Idempotency-Key. False is for a write that is idempotent by itself and does slow I/O or returns a
   * secret; its handler opens its own transactions.
   */
  transactional?: false;
}

export type RouteTable = Record<string, RouteDefinition>;

type InputPart = 'params' | 'query' | 'body';

/** What a caller passes, before parsing. */
export type RouteInput<Route> = { [Part in InputPart & keyof Route]: z.input<Route[Part]> };

/** What a handler receives, after parsing. */
export type ParsedRouteInput<Route> = { [Part in InputPart & keyof Route]: z.output<Route[Part]> };

export type RouteResponse<Route> = Route extends { response: infer Schema } ? z.output<Schema> : undefined;

/** Returns whether `url`, a path with an optional query string, belongs to the API and not to the web app. */
export function isApiUrl(url: string): boolean {
  return /^\/(api|auth|healthz)([/?]|$)/.test(url);
}
