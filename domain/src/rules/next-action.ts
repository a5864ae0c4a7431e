import type { ClassSession } from '../schemas/classes';
import { getEvidenceSubmissionRefusal } from './evidence';
import { hasClassPermission, type Membership } from './permissions';
import { isWorkOpen } from './to-do';

export type NextAction =
  'upload_plan' | 'confirm_resources' | 'upload_evidence' | 'review_plan' | 'review_evidence';

/** What waits in the device's upload queue for the class. */
export interface QueuedUploads {
  isPlanQueued: boolean;
  isEvidenceQueued: boolean;
}

/** Returns the next thing for `member` to do. When only evidence remains, that is returned also before `endAt`. */
export function getNextAction(
  member: Membership,
  classSession: ClassSession,
  now: Date,
  { isPlanQueued, isEvidenceQueued }: QueuedUploads,
): NextAction | null {
  if (classSession.cancelled) return null;
  if (!hasClassPermission(member, classSession, 'teach')) {
    if (!hasClassPermission(member, classSession, 'manage')) return null;
    if (classSession.planStatus === 'Submitted') return 'review_plan';
    return classSession.evidenceStatus === 'Received' ? 'review_evidence' : null;
  }
  if (isWorkOpen('evidence', classSession, now) && !isEvidenceQueued) return 'upload_evidence';
  const isPlanOpen = isWorkOpen('plan', classSession, now) || isWorkOpen('query', classSession, now);
  if (isPlanOpen && !isPlanQueued && hasClassPermission(member, classSession, 'plan')) return 'upload_plan';
  const refusal = getEvidenceSubmissionRefusal(classSession, now);
  if (isWorkOpen('resources', classSession, now) || refusal === 'resource_check_required')
    return 'confirm_resources';
  return refusal === 'class_not_ended' ? 'upload_evidence' : null;
}
