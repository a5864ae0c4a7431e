import { sql } from 'kysely';

import type { LockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { matchAnyId } from '../../database/expressions';
import type { CancellationCause } from '../../database/tables/classes';
import { declineClassRequests, reopenClassRequests } from '../resources/cancellation';
import { findOverlaps, type Overlap } from './overlap';

export interface RestoreResult {
  restoredClasses: LockedClass[];
  /** Their candidates stay cancelled. */
  overlaps: Overlap<LockedClass>[];
}

/** A change to a series or a date range also applies to a holiday's classes, which its removal restores. */
export function isActiveOrOnHoliday({ cancellationCause }: LockedClass): boolean {
  return cancellationCause === null || cancellationCause === 'holiday';
}

async function setCancellationCause(
  { database, now }: MemberContext,
  classIds: string[],
  cancellationCause: CancellationCause | null,
): Promise<void> {
  await database
    .updateTable('classSessions')
    .set({
      cancellationCause,
      evidenceStatus: sql`case evidence_status when 'Due' then 'NotDue' else evidence_status end`,
      revision: sql`revision + 1`,
      updatedAt: now.toISOString(),
    })
    .where('id', '=', matchAnyId(classIds))
    .execute();
}

/** Cancels the locked classes `classIds`, or replaces their cause, and declines their active requests. */
export async function storeCancellations(
  context: MemberContext,
  classIds: string[],
  cause: CancellationCause,
): Promise<void> {
  await setCancellationCause(context, classIds, cause);
  await declineClassRequests(context, classIds);
}

/**
 * Cancels those of `lockedClasses` that are not cancelled and returns them. `cause` also replaces `holiday`, so
 * that the holiday's removal does not restore the class. The caller notifies and publishes the change.
 */
export async function cancelClasses(
  context: MemberContext,
  lockedClasses: readonly LockedClass[],
  cause: CancellationCause,
): Promise<LockedClass[]> {
  const changedClasses = lockedClasses.filter(
    (row) => isActiveOrOnHoliday(row) && row.cancellationCause !== cause,
  );
  await storeCancellations(
    context,
    changedClasses.map(({ id }) => id),
    cause,
  );
  return changedClasses.filter(({ cancelled }) => !cancelled);
}

/**
 * Restores those of `lockedClasses` that are cancelled and overlap nothing, and reopens the requests that the
 * cancellation declined. Requires `acquireScheduleLock`. The caller notifies and publishes the change.
 */
export async function restoreClasses(
  context: MemberContext,
  lockedClasses: readonly LockedClass[],
): Promise<RestoreResult> {
  const cancelledClasses = lockedClasses.filter(({ cancelled }) => cancelled);
  const overlaps = await findOverlaps(context, cancelledClasses);
  const overlappingClasses = new Set(overlaps.map(({ candidate }) => candidate));
  const restoredClasses = cancelledClasses.filter((classSession) => !overlappingClasses.has(classSession));
  const classIds = restoredClasses.map(({ id }) => id);
  await setCancellationCause(context, classIds, null);
  await reopenClassRequests(context, classIds);
  return { restoredClasses, overlaps };
}
