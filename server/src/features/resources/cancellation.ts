import { ACTIVE_REQUEST_STATES } from '@lesson-tracker/domain/rules/resources';

import type { Context } from '../../context';
import { matchAnyId } from '../../database/expressions';

/** Declines the active requests of cancelled classes. The caller holds their locks, notifies and publishes. */
export async function declineClassRequests(
  { database, actor, now }: Context,
  classIds: readonly string[],
): Promise<void> {
  await database
    .updateTable('resourceRequests')
    .set({
      state: 'Declined',
      declineReason: 'The class was cancelled.',
      declinedByCancellation: true,
      handledBy: actor?.membership?.staffId ?? null,
      updatedAt: now.toISOString(),
    })
    .where('classId', '=', matchAnyId(classIds))
    .where('state', 'in', ACTIVE_REQUEST_STATES)
    .execute();
}

/** Returns to Open the requests that `declineClassRequests` declined. */
export async function reopenClassRequests(
  { database, now }: Context,
  classIds: readonly string[],
): Promise<void> {
  await database
    .updateTable('resourceRequests')
    .set({
      state: 'Open',
      declineReason: null,
      declinedByCancellation: false,
      handledBy: null,
      updatedAt: now.toISOString(),
    })
    .where('classId', '=', matchAnyId(classIds))
    .where('declinedByCancellation', 'is', true)
    .execute();
}
