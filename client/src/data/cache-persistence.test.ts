import { randomUUID } from 'node:crypto';

import { SERVER_TIME_HEADER } from '@lesson-tracker/domain/routes/headers';
import { expect, test } from 'vitest';

import { createPersistOptions } from './cache-persistence';
import { Session } from './session';

test('a tab does not store its cache after another tab has signed out', async () => {
  const account = { userId: randomUUID(), email: 'amina@hillside.example', member: null };
  const values = new Map();
  const keyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
  const dependencies = {
    keyValueStore,
    network: { fetch: async () => Response.json(account, { headers: { [SERVER_TIME_HEADER]: '0' } }) },
    tokenStore: { getToken: async () => null, setToken: async () => undefined },
  };
  const [session, otherSession] = [new Session(dependencies, ''), new Session(dependencies, '')];
  await Promise.all([session.refreshAccount(), otherSession.refreshAccount()]);
  const storeCache = () =>
    createPersistOptions(session, keyValueStore, account).persister.persistClient({
      clientState: { queries: [] },
    });

  await storeCache();
  expect(values.has(session.getCacheKey(account.userId))).toBe(true);

  await otherSession.eraseAccount(account.userId);
  await storeCache();
  expect([...values.keys()]).toEqual([]);
});
