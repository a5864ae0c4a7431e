import type { ErrorCode } from '../errors';
import type { ClassSession } from '../schemas/classes';
import type { EvidenceReview, EvidenceStatus } from '../schemas/evidence';

export type EvidenceState = Pick<
  ClassSession,
  'evidenceStatus' | 'endAt' | 'resourceCheck' | 'cancelled' | 'notTaughtReason'
>;

export function hasEvidence({ evidenceStatus }: Pick<ClassSession, 'evidenceStatus'>): boolean {
  return evidenceStatus !== 'NotDue' && evidenceStatus !== 'Due';
}

export function hasClassEnded({ endAt }: Pick<ClassSession, 'endAt'>, now: Date): boolean {
  return Date.parse(endAt) <= now.getTime();
}

/** Returns the stored status once evidence exists; otherwise derives `Due` or `NotDue` at `now`. */
export function getEvidenceStatus(classSession: EvidenceState, now: Date): EvidenceStatus {
  if (hasEvidence(classSession)) return classSession.evidenceStatus;
  const isDue =
    classSession.resourceCheck !== 'NotDone' &&
    !classSession.cancelled &&
    classSession.notTaughtReason === null &&
    hasClassEnded(classSession, now);
  return isDue ? 'Due' : 'NotDue';
}

/** Returns why the class accepts no evidence at `now`, or null when it does. */
export function getEvidenceSubmissionRefusal(classSession: EvidenceState, now: Date): ErrorCode | null {
  const { cancelled, notTaughtReason, evidenceStatus } = classSession;
  if (cancelled) return 'class_cancelled';
  if (notTaughtReason !== null) return 'class_not_taught';
  if (evidenceStatus === 'Received' || evidenceStatus === 'Accepted') return 'evidence_already_received';
  if (!hasClassEnded(classSession, now)) return 'class_not_ended';
  return getEvidenceStatus(classSession, now) === 'NotDue' ? 'resource_check_required' : null;
}

export const EVIDENCE_STATUS_BY_DECISION: Record<EvidenceReview['decision'], EvidenceStatus> = {
  accept: 'Accepted',
  request_more: 'MoreRequested',
};

/** Returns why a submission cannot be reviewed, or null. Only a review lets a later submission follow it. */
export function getEvidenceReviewRefusal(
  { cancelled, evidenceStatus }: Pick<ClassSession, 'cancelled' | 'evidenceStatus'>,
  isLatestSubmission: boolean,
): ErrorCode | null {
  if (cancelled) return 'class_cancelled';
  return evidenceStatus === 'Received' && isLatestSubmission ? null : 'already_reviewed';
}
