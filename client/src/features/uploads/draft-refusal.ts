import { ERRORS } from '@lesson-tracker/domain/errors';
import { getEvidenceSubmissionRefusal } from '@lesson-tracker/domain/rules/evidence';
import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';
import { hasClassPermission, type Membership } from '@lesson-tracker/domain/rules/permissions';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

/** Returns why `member` cannot prepare an upload for the class, or null. Evidence can be prepared before it is due. */
export function getDraftRefusal(
  member: Membership,
  classSession: ClassSession,
  purpose: UploadPurpose,
  now: Date,
): string | null {
  if (!hasClassPermission(member, classSession, purpose === 'plan' ? 'plan' : 'teach'))
    return ERRORS.forbidden.message;
  if (classSession.cancelled) return ERRORS.class_cancelled.message;
  if (purpose === 'plan') return null;
  if (now.getTime() < Date.parse(classSession.startAt))
    return 'You can take photos once the class has started.';
  const code = getEvidenceSubmissionRefusal(classSession, now);
  return code === null || code === 'class_not_ended' || code === 'resource_check_required'
    ? null
    : ERRORS[code].message;
}
