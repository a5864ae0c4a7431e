import { MAX_EVENT_CLASS_COUNT } from '@lesson-tracker/domain/events';
import { expect, test } from 'vitest';

import { fetchIncrementally, FULL_FETCH_INTERVAL_MS } from './change-logs';
import { createQueryClient, invalidateTopic } from './query-cache';

/** Caches a list at time 0. `refetchList` returns the ids that it requested, or 'all'. */
async function createListFixture() {
  const queryClient = createQueryClient();
  const queryKey = ['classes', 'list'];
  async function refetchList({ nowMs = 0, sendRequest = async () => [{ id: 'a' }] } = {}) {
    let requestedIds;
    const fetchItems = (ids) => {
      requestedIds = ids;
      return sendRequest();
    };
    const fetchers = { fetchAll: () => fetchItems('all'), fetchChanges: (_items, ids) => fetchItems(ids) };
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: () => fetchIncrementally(queryClient.getQueryData(queryKey), fetchers, nowMs),
      staleTime: 0,
    });
    return requestedIds;
  }
  await refetchList();
  return { refetchList, invalidateList: (ids = undefined) => invalidateTopic(queryClient, 'classes', ids) };
}

test('requests the ids of all events since the last fetch, once', async () => {
  const { refetchList, invalidateList } = await createListFixture();
  await invalidateList(['a', 'b']);
  await invalidateList(['b', 'c']);
  expect(await refetchList({ sendRequest: async () => [{ id: 'b' }] })).toEqual(['a', 'b', 'c']);
  await invalidateList(['d']);
  expect(await refetchList()).toEqual(['d']);
});

test.each([
  ['no event', []],
  ['an earlier invalidation without ids', [undefined, ['a']]],
  ['a later invalidation without ids', [['a'], undefined]],
  ['too many ids', [['a'], Array.from({ length: MAX_EVENT_CLASS_COUNT }, (_, index) => String(index))]],
])('requests the whole list after %s', async (_name, invalidations) => {
  const { refetchList, invalidateList } = await createListFixture();
  for (const ids of invalidations) await invalidateList(ids);
  expect(await refetchList()).toBe('all');
});

test('continuous events do not postpone the periodic full fetch', async () => {
  const { refetchList, invalidateList } = await createListFixture();
  await invalidateList(['a']);
  expect(await refetchList({ nowMs: FULL_FETCH_INTERVAL_MS - 1 })).toEqual(['a']);
  await invalidateList(['a']);
  expect(await refetchList({ nowMs: FULL_FETCH_INTERVAL_MS })).toBe('all');
});

test('keeps the ids of a request that failed or was cancelled', async () => {
  const { refetchList, invalidateList } = await createListFixture();
  await invalidateList(['a']);
  await refetchList({ sendRequest: () => Promise.reject(new Error('Request failed')) });
  const cancelledFetch = refetchList({ sendRequest: () => new Promise(() => undefined) });
  await invalidateList(['b']);
  await cancelledFetch;
  expect(await refetchList()).toEqual(['a', 'b']);
});

test('repeats a full fetch that an event cancelled', async () => {
  const { refetchList, invalidateList } = await createListFixture();
  const cancelledFetch = refetchList({ sendRequest: () => new Promise(() => undefined) });
  await invalidateList(['a']);
  await cancelledFetch;
  expect(await refetchList()).toBe('all');
});
