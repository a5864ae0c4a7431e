import { randomUUID } from 'node:crypto';

import { DomainError } from '@lesson-tracker/domain/errors';
import { checkPickedFile } from '@lesson-tracker/domain/rules/files';
import type { UploadRequest, UploadReservation } from '@lesson-tracker/domain/schemas/files';
import { sql } from 'kysely';

import { requireLockedClass } from '../../access';
import { type MemberContext, runTransaction } from '../../context';
import { getStagingPath } from './storage-paths';

export const RESERVATION_LIFETIME_MS = 24 * 3_600_000;
const MAX_OPEN_RESERVATIONS_PER_USER = 1000;

/** Open reservations count as used, so that the quota also bounds bytes that are never committed. */
async function requireCapacity(
  { database, actor, now, services }: MemberContext,
  uploadId: string,
  sizeBytes: number,
): Promise<void> {
  const { usedBytes, reservedBytes, ownCount } = await database
    .selectFrom('uploadReservations')
    .select([
      sql<number>`coalesce((select used_bytes from storage_usage where school_id = ${actor.schoolId}), 0)`.as(
        'usedBytes',
      ),
      sql<number>`coalesce(sum(size_bytes), 0)`.as('reservedBytes'),
      sql<number>`count(*) filter (where user_id = ${actor.userId})`.as('ownCount'),
    ])
    .where('schoolId', '=', actor.schoolId)
    .where(sql<boolean>`not is_committed`)
    .where('expiresAt', '>', now.toISOString())
    .where('id', '!=', uploadId)
    .executeTakeFirstOrThrow();
  if (usedBytes + reservedBytes + sizeBytes > services.config.schoolStorageQuotaBytes) {
    throw new DomainError('storage_quota_exceeded');
  }
  if (ownCount >= MAX_OPEN_RESERVATIONS_PER_USER) throw new DomainError('rate_limited');
}

/** Inserts or renews the reservation, and returns whether it has validated bytes. */
async function saveReservation(
  { database, actor, now }: MemberContext,
  id: string,
  { classId, purpose, fileName, sizeBytes }: UploadRequest,
): Promise<boolean> {
  const { schoolId, userId } = actor;
  const expiresAt = new Date(now.getTime() + RESERVATION_LIFETIME_MS).toISOString();
  const fields = { classId, purpose, fileName, sizeBytes, expiresAt };
  // A reservation that expired or describes other bytes starts again.
  await database
    .deleteFrom('uploadReservations')
    .where((builder) => builder.and({ id, userId }))
    .where((builder) =>
      builder.or([
        builder('expiresAt', '<=', now.toISOString()),
        builder.not(builder.and({ schoolId, purpose, sizeBytes })),
      ]),
    )
    .execute();
  const { validatedFile } = await database
    .insertInto('uploadReservations')
    .values({ id, schoolId, userId, ...fields })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(fields).where('uploadReservations.userId', '=', userId),
    )
    .returning('validatedFile')
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  return validatedFile !== null;
}

export async function reserveUpload(
  context: MemberContext,
  request: UploadRequest,
): Promise<UploadReservation> {
  const { id = randomUUID(), classId, purpose, sizeBytes } = request;
  const mimeType = checkPickedFile(request, purpose);
  const isValidated = await runTransaction(context, async (writeContext) => {
    const classSession = await requireLockedClass(
      writeContext,
      classId,
      purpose === 'plan' ? 'plan' : 'teach',
    );
    if (classSession.cancelled) throw new DomainError('class_cancelled');
    const hasValidatedBytes = await saveReservation(writeContext, id, request);
    if (!hasValidatedBytes) await requireCapacity(writeContext, id, sizeBytes);
    return hasValidatedBytes;
  });
  const url = await context.services.fileStorage.createWriteUrl(
    { path: getStagingPath(id), sizeBytes },
    context.now,
  );
  return { id, url, headers: { 'content-type': mimeType }, isValidated };
}
