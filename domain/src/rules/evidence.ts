import type { ClassSession } from '../schemas/classes';
import type { EvidenceStatus } from '../schemas/evidence';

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
