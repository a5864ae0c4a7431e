import { DomainError, isErrorCode } from '@lesson-tracker/domain/errors';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';

/**
 * Separates the items that a bulk action applies from those that it reports. A member of `requestedIds` that
 * is not among `permittedItems` is `forbidden`.
 */
export function partitionBulkItems<Item extends { id: string }>(
  requestedIds: readonly string[],
  permittedItems: readonly Item[],
  getError: (item: Item) => DomainError | null,
): { applicableItems: Item[]; result: BulkResult } {
  const itemsById = new Map(permittedItems.map((item) => [item.id, item]));
  const applicableItems: Item[] = [];
  const failures: BulkResult['failures'] = [];
  for (const id of requestedIds) {
    const item = itemsById.get(id);
    const error = item ? getError(item) : new DomainError('forbidden');
    if (error) failures.push({ id, code: error.code, message: error.message });
    else if (item) applicableItems.push(item);
  }
  return { applicableItems, result: { appliedIds: applicableItems.map(({ id }) => id), failures } };
}

/** Throws the first failure, for a route that runs a bulk action on one item. */
export function requireBulkSuccess({ failures: [failure] }: BulkResult): void {
  if (failure === undefined) return;
  throw new DomainError(isErrorCode(failure.code) ? failure.code : 'conflict', { message: failure.message });
}
