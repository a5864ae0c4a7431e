import { DomainError } from '@lesson-tracker/domain/errors';
import { getEvidenceSubmissionRefusal } from '@lesson-tracker/domain/rules/evidence';
import type { submitEvidenceBodySchema } from '@lesson-tracker/domain/schemas/evidence';
import { Temporal } from 'temporal-polyfill';
import type * as z from 'zod';

import { requireLockedClass } from '../../access';
import type { MemberContext } from '../../context';
import { publishClassChanges } from '../../events';
import { commitUploads, deriveSubmissionId } from '../files/commit';
import { notifyAboutClasses } from '../notifications/notify';
import { getSchoolTimeZone } from '../schools/time-zone';

async function checkSubmissionExists(
  { database }: MemberContext,
  classId: string,
  submissionId: string,
): Promise<boolean> {
  const submission = await database
    .selectFrom('evidenceSubmissions')
    .select('id')
    .where('classId', '=', classId)
    .where('submissionId', '=', submissionId)
    .executeTakeFirst();
  return submission !== undefined;
}

/** Interprets a `takenAt` that has no offset in `timeZone`. */
function resolveCaptureTime(takenAt: string | null | undefined, timeZone: string): string | null | undefined {
  if (!takenAt || takenAt.endsWith('Z')) return takenAt;
  return Temporal.PlainDateTime.from(takenAt).toZonedDateTime(timeZone).toInstant().toString();
}

export async function submitEvidence(
  context: MemberContext,
  classId: string,
  body: z.output<typeof submitEvidenceBodySchema>,
): Promise<void> {
  const { database, actor, now } = context;
  const { photos } = body;
  const uploadIds = photos.map(({ uploadId }) => uploadId);
  const submissionId = body.submissionId ?? deriveSubmissionId([classId], uploadIds);
  const classSession = await requireLockedClass(context, classId, 'teach');
  if (await checkSubmissionExists(context, classId, submissionId)) return;
  const refusal = getEvidenceSubmissionRefusal(classSession, now);
  if (refusal) throw new DomainError(refusal);

  const timeZone = await getSchoolTimeZone(database, actor.schoolId);
  const files = await commitUploads(context, { purpose: 'evidence', classIds: [classId], uploadIds });
  const sharedFields = { schoolId: actor.schoolId, classId, uploadedAt: now.toISOString() };
  const submission = await database
    .insertInto('evidenceSubmissions')
    .values({ ...sharedFields, submissionId, uploadedBy: actor.staffId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('evidencePhotos')
    .values(
      files.map((file, index) => ({
        ...sharedFields,
        id: file.id,
        fileId: file.id,
        evidenceSubmissionId: submission.id,
        caption: photos[index]?.caption,
        takenAt: resolveCaptureTime(photos[index]?.takenAt, timeZone) ?? file.takenAt,
      })),
    )
    .execute();
  await database
    .updateTable('classSessions')
    .set({ evidenceStatus: 'Received', updatedAt: now.toISOString() })
    .where('id', '=', classId)
    .execute();
  await notifyAboutClasses(context, {
    type: 'evidence_received',
    recipients: 'admins',
    classes: [classSession],
  });
  publishClassChanges(context, [classSession]);
}
