import { getEventListeners } from 'node:events';

import { SERVER_TIME_HEADER } from '@lesson-tracker/domain/routes/headers';
import { expect, test } from 'vitest';

import { NetworkError, NotModifiedError } from './errors';
import { ServerConnection } from './server-connection';

test('only a request that was sent after a failure marks the server as reachable', async () => {
  const network = {
    fetch: async (url) =>
      url.endsWith('/healthz')
        ? Response.json({}, { headers: { [SERVER_TIME_HEADER]: '0' } })
        : Promise.reject(new TypeError('Network request failed')),
  };
  const tokenStore = { getToken: async () => null };
  const { api, isOnline } = new ServerConnection({ network, tokenStore }, '', () => undefined);

  await Promise.allSettled([api.getAccount(), api.checkHealth()]);
  expect(isOnline.getValue()).toBe(false);

  await Promise.allSettled([api.checkHealth()]);
  expect(isOnline.getValue()).toBe(true);
});

function createConnection(status, body) {
  const headers = { 'content-type': 'application/json', [SERVER_TIME_HEADER]: '0' };
  const dependencies = {
    network: { fetch: async () => new Response(body, { status, headers }) },
    tokenStore: { getToken: async () => null },
  };
  return new ServerConnection(dependencies, 'https://school.example', () => undefined);
}

test.each(['', '{"unreadCount":'])('treats the truncated body %j as a network failure', async (body) => {
  const { api, isOnline } = createConnection(200, body);

  await expect(api.getUnreadCount()).rejects.toThrow(NetworkError);
  expect(isOnline.getValue()).toBe(false);
});

test("leaves no listener on the caller's signal", async () => {
  const { signal } = new AbortController();

  await createConnection(200, '{"unreadCount":0}').api.getUnreadCount({}, { signal });

  expect(getEventListeners(signal, 'abort')).toEqual([]);
});

test('accepts the empty body of a 304 response', async () => {
  const { api, isOnline } = createConnection(304, null);

  await expect(api.getUnreadCount()).rejects.toThrow(NotModifiedError);
  expect(isOnline.getValue()).toBe(true);
});
