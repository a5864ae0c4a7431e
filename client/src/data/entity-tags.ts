import { replaceEqualDeep } from '@tanstack/react-query';

import { NotModifiedError } from './errors';
import type { RequestOptions } from './server-connection';

// Keyed by the data itself, so a tag can never describe data that was replaced or edited in the cache.
const entityTags = new WeakMap<object, string>();

export function getEntityTag(data: unknown): string | undefined {
  return entityTags.get(data as object);
}

export function attachEntityTag<Data>(data: Data, entityTag: string | undefined): Data {
  if (entityTag !== undefined && typeof data === 'object' && data !== null) entityTags.set(data, entityTag);
  return data;
}

/** TanStack Query's structural sharing, which also carries the tag over to the merged data. */
export function mergeTaggedData(oldData: unknown, newData: unknown): unknown {
  return attachEntityTag(replaceEqualDeep(oldData, newData), getEntityTag(newData));
}

/**
 * Sends the tag of `cachedData` as If-None-Match, so that unchanged data is not downloaded again.
 * Data that took several requests gets no tag.
 */
export async function fetchUnlessCached<Data>(
  cachedData: Data | undefined,
  fetchData: (options: RequestOptions) => Promise<Data>,
): Promise<Data> {
  const receivedTags: (string | undefined)[] = [];
  try {
    const data = await fetchData({
      get cachedEntityTag() {
        return receivedTags.length === 0 ? getEntityTag(cachedData) : undefined;
      },
      onEntityTag: (entityTag) => receivedTags.push(entityTag),
    });
    return attachEntityTag(data, receivedTags.length === 1 ? receivedTags[0] : undefined);
  } catch (error) {
    if (error instanceof NotModifiedError && cachedData !== undefined) return cachedData;
    throw error;
  }
}
