import { findActiveRequest, findCheckItem } from '@lesson-tracker/domain/rules/resources';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';

import { createRequestValues, type RequestValues } from './request-fields';

export interface ItemValues extends RequestValues {
  name: string;
  /** Null until the teacher marks the item. */
  available: boolean | null;
  /** `new` is an item that the teacher is adding, and `added` one that they added in an earlier check. */
  source: 'required' | 'added' | 'new';
}

export interface CheckValues {
  classId: string;
  items: ItemValues[];
}

/** Starts from the class's previous check. Without one, an item that is already requested starts as Missing. */
export function createCheckValues(classDetail: ClassDetail): CheckValues {
  const { id, startAt, requiredResources, resourceConfirmation, resourceRequests } = classDetail;
  const previousItems = resourceConfirmation?.items ?? [];
  const items: ItemValues[] = [];
  for (const name of [...requiredResources, ...previousItems.map((item) => item.name)]) {
    if (findCheckItem(items, name)) continue;
    const request = findActiveRequest(resourceRequests, name);
    items.push({
      name,
      available: findCheckItem(previousItems, name)?.available ?? (request ? false : null),
      source: requiredResources.includes(name) ? 'required' : 'added',
      ...createRequestValues(startAt, request),
    });
  }
  return { classId: id, items };
}

/** Returns the classes and required items of `latestChecks`, with what the teacher entered in `editedChecks`. */
export function mergeCheckValues(latestChecks: CheckValues[], editedChecks: CheckValues[]): CheckValues[] {
  return latestChecks.map(({ classId, items }) => {
    const editedItems = editedChecks.find((check) => check.classId === classId)?.items ?? items;
    const newItems = items.filter(
      ({ name, source }) => source === 'required' && !findCheckItem(editedItems, name),
    );
    return { classId, items: [...editedItems, ...newItems] };
  });
}

export function markRemainingAvailable(checks: CheckValues[]): CheckValues[] {
  return checks.map((check) => ({
    ...check,
    items: check.items.map((item) => ({ ...item, available: item.available ?? true })),
  }));
}
