import { DomainError } from '../errors';
import type { ClassSession } from '../schemas/classes';
import type { CheckItem, RequestState, ResourceCheckStatus, ResourceRequest } from '../schemas/resources';

export const UNCONFIRMED_WARNING_MS = 24 * 3_600_000;

export const ACTIVE_REQUEST_STATES: readonly RequestState[] = ['Open', 'Acknowledged'];

const NEXT_REQUEST_STATES: Record<RequestState, readonly RequestState[]> = {
  // Provisioning an Open request also acknowledges it.
  Open: ['Acknowledged', 'Provisioned', 'Declined'],
  Acknowledged: ['Provisioned', 'Declined'],
  Provisioned: [],
  Declined: [],
};

export type ResourceState = Pick<ClassSession, 'resourceCheck' | 'startAt' | 'cancelled' | 'notTaughtReason'>;

/** Returns whether the class shows "Resources unconfirmed". The warning stays after the class has started. */
export function hasUnconfirmedWarning(classSession: ResourceState, now: Date): boolean {
  return (
    classSession.resourceCheck === 'NotDone' &&
    !classSession.cancelled &&
    classSession.notTaughtReason === null &&
    Date.parse(classSession.startAt) - now.getTime() < UNCONFIRMED_WARNING_MS
  );
}

export function canTransitionRequest(currentState: RequestState, nextState: RequestState): boolean {
  return NEXT_REQUEST_STATES[currentState].includes(nextState);
}

/** Names with the same key are one item. The key ignores letter case, spacing and Unicode composition. */
export function getResourceKey(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

export function findCheckItem<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const key = getResourceKey(name);
  return items.find((item) => getResourceKey(item.name) === key);
}

type RequestSummary = Pick<ResourceRequest, 'item' | 'state'>;

/** Returns the Open or Acknowledged request for `name`; a class has at most one. */
export function findActiveRequest<Request extends RequestSummary>(
  requests: readonly Request[],
  name: string,
): Request | undefined {
  const key = getResourceKey(name);
  return requests.find(
    ({ item, state }) => ACTIVE_REQUEST_STATES.includes(state) && getResourceKey(item) === key,
  );
}

export function getResourceCheckStatus(items: readonly CheckItem[]): ResourceCheckStatus {
  return items.every(({ available }) => available) ? 'AllAvailable' : 'MissingReported';
}

/** Returns why `items` cannot be recorded as the check of the class, or null when they can. */
export function getResourceCheckError(
  { cancelled, requiredResources }: Pick<ClassSession, 'cancelled' | 'requiredResources'>,
  items: readonly CheckItem[],
): DomainError | null {
  if (cancelled) return new DomainError('class_cancelled');
  const keys = new Set<string>();
  for (const { name } of items) {
    const key = getResourceKey(name);
    if (keys.has(key))
      return new DomainError('invalid_input', { message: `The item “${name}” is listed twice.` });
    keys.add(key);
  }
  const unmarkedName = requiredResources.find((name) => !keys.has(getResourceKey(name)));
  if (unmarkedName === undefined) return null;
  return new DomainError('invalid_input', {
    message: `Mark the item “${unmarkedName}” Available or Missing.`,
  });
}

export type RequestChange<Request> =
  { kind: 'none' | 'create' } | { kind: 'update' | 'withdraw'; request: Request };

/** Returns the effect of confirming `item` on a class with the check `previousItems` and with `requests`. */
export function getRequestChange<Request extends RequestSummary>(
  item: CheckItem,
  previousItems: readonly CheckItem[],
  requests: readonly Request[],
): RequestChange<Request> {
  const hasChanged = findCheckItem(previousItems, item.name)?.available !== item.available;
  const request = findActiveRequest(requests, item.name);
  if (request === undefined) return { kind: hasChanged && !item.available ? 'create' : 'none' };
  if (request.state !== 'Open') return { kind: 'none' };
  if (!item.available) return { kind: 'update', request };
  return hasChanged ? { kind: 'withdraw', request } : { kind: 'none' };
}
