import type { RouteName } from '@lesson-tracker/domain/routes/table';
import type { Account } from '@lesson-tracker/domain/schemas/auth';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../dependencies';
import { attachEntityTag, getEntityTag } from './entity-tags';
import { isAccessError } from './errors';
import type { QueryTopic } from './query-cache';
import type { Session } from './session';

/** Increment it when a response gains a field that screens need; the stored cache is then discarded. */
const CACHE_FORMAT_VERSION = 1;
// Android cannot read a stored value of more than 2 MB.
const MAX_CACHE_LENGTH = 1_300_000;
// Signed URLs expire, so `files` and `exports` are not stored.
const PERSISTED_TOPICS: unknown[] = ['classes', 'members', 'school', 'notifications'] satisfies QueryTopic[];
// A preview is large enough to displace the schedule, and cannot be confirmed offline.
const EXCLUDED_ROUTES: unknown[] = ['getTimetablePreview'] satisfies RouteName[];

interface TaggedData {
  data: unknown;
  entityTag: string | undefined;
}

/** Serializes as many queries as fit: first those with `meta.isPinned`, then the most recently fetched. */
function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .sort(
      (first, second) =>
        Number(second.meta?.isPinned ?? 0) - Number(first.meta?.isPinned ?? 0) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    // Events that arrive while the app is closed are lost, so restored data is stale.
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Identifies what an account may read. Data that was cached under another key must not be shown. */
export function getAccessKey({ userId, member }: Account): string {
  return [userId, member?.staffId, member?.role].join('|');
}

export function createPersistOptions(
  session: Session,
  keyValueStore: KeyValueStore,
  account: Account,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const accessKey = getAccessKey(account);
  return {
    buster: `${CACHE_FORMAT_VERSION}|${accessKey}`,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: session.getCacheKey(account.userId),
      serialize: serializeCache,
      storage: {
        getItem: (key) => keyValueStore.getItem(key),
        removeItem: (key) => keyValueStore.removeItem(key),
        async setItem(key, value) {
          // Writes are throttled, and one that runs after a sign-out must not restore the erased cache.
          if (!(await session.hasStoredAccount())) return;
          const currentAccount = session.account.getValue();
          if (currentAccount && getAccessKey(currentAccount) === accessKey)
            await keyValueStore.setItem(key, value);
        },
      },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        PERSISTED_TOPICS.includes(queryKey[0]) &&
        !EXCLUDED_ROUTES.includes(queryKey[1]) &&
        state.data !== undefined &&
        !isAccessError(state.error),
      serializeData: (data: unknown): TaggedData => ({ data, entityTag: getEntityTag(data) }),
    },
    hydrateOptions: {
      defaultOptions: {
        deserializeData: ({ data, entityTag }: TaggedData) => attachEntityTag(data, entityTag),
      },
    },
  };
}
