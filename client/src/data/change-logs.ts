import { MAX_EVENT_CLASS_COUNT } from '@lesson-tracker/domain/events';

/** After this time a list is refetched whole, which repairs a lost event. */
export const FULL_FETCH_INTERVAL_MS = 5 * 60_000;

/** States that a list is current except for the records of `changedIds`. */
interface ChangeLog {
  changedIds: Set<string>;
  fullFetchTimeMs: number;
}

// Keyed by the data itself, so the ids are kept when a refetch fails or is cancelled.
const changeLogs = new WeakMap<object, ChangeLog>();

/** Records why `data` is stale. Undefined `changedIds` means that any record may have changed. */
export function recordChanges(data: unknown, changedIds: readonly string[] | undefined): void {
  if (changedIds === undefined) changeLogs.delete(data as object);
  else for (const id of changedIds) changeLogs.get(data as object)?.changedIds.add(id);
}

/** Carries the log of `fetchedData` over to the result of structural sharing. */
export function copyChangeLog<Data>(fetchedData: unknown, mergedData: Data): Data {
  const changeLog = changeLogs.get(fetchedData as object);
  if (changeLog) changeLogs.set(mergedData as object, changeLog);
  return mergedData;
}

interface ListFetchers<Item> {
  fetchAll: () => Promise<Item[]>;
  /** Returns a new array with the current state of the records of `changedIds`. */
  fetchChanges: (cachedItems: Item[], changedIds: string[]) => Promise<Item[]>;
}

/** Uses `fetchChanges` if events have named every change since `cachedItems` was fetched, else `fetchAll`. */
export async function fetchIncrementally<Item>(
  cachedItems: Item[] | undefined,
  { fetchAll, fetchChanges }: ListFetchers<Item>,
  nowMs = Date.now(),
): Promise<Item[]> {
  const changeLog = cachedItems && changeLogs.get(cachedItems);
  const isIncremental =
    cachedItems !== undefined &&
    changeLog !== undefined &&
    changeLog.changedIds.size > 0 &&
    changeLog.changedIds.size <= MAX_EVENT_CLASS_COUNT &&
    nowMs - changeLog.fullFetchTimeMs < FULL_FETCH_INTERVAL_MS;
  // An event that interrupts a full fetch must cause another full fetch.
  if (!isIncremental) recordChanges(cachedItems, undefined);
  const items = await (isIncremental ? fetchChanges(cachedItems, [...changeLog.changedIds]) : fetchAll());
  const fullFetchTimeMs = isIncremental ? changeLog.fullFetchTimeMs : nowMs;
  changeLogs.set(items, { changedIds: new Set(), fullFetchTimeMs });
  return items;
}
