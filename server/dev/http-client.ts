import { type ApiClient, type ApiTransport, createApiClient } from '@lesson-tracker/domain/routes/api-client';

export interface RequestOptions {
  headers?: Record<string, string>;
}

export type HttpClient = ApiClient<RequestOptions>;

export function createHttpTransport(serverUrl: string, token?: string): ApiTransport<RequestOptions> {
  return async ({ method, url, body }, options) => {
    const response = await fetch(serverUrl + url, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...options?.headers,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  };
}

/** Creates a typed client that authenticates with a bearer `token`. */
export function createHttpClient(serverUrl: string, token?: string): HttpClient {
  return createApiClient(createHttpTransport(serverUrl, token));
}
