import { SERVER_TIME_HEADER } from '@lesson-tracker/domain/routes/headers';
import { expect, test } from 'vitest';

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
