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

/**
 * Cancels those of `lockedClasses` that are not cancelled, declines their active requests and returns them.
 * The caller notifies and publishes the change.
 */
export async function cancelClasses<Row extends Pick<LockedClass, 'id' | 'cancelled'>>(
  context: MemberContext,
  lockedClasses: readonly Row[],
  cause: CancellationCause,
): Promise<Row[]> {
  const activeClasses = lockedClasses.filter(({ cancelled }) => !cancelled);
  const classIds = activeClasses.map(({ id }) => id);
  await setCancellationCause(context, classIds, cause);
  await declineClassRequests(context, classIds);
  return activeClasses;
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
