import { DomainError } from '../errors';
import type { ClassSession } from '../schemas/classes';
import { hasEvidence } from './evidence';

/** Returns why the class cannot be recorded as not taught, or null. An absence can be recorded in advance. */
export function getNotTaughtError(
  classSession: Pick<ClassSession, 'cancelled' | 'evidenceStatus'>,
): DomainError | null {
  if (classSession.cancelled) return new DomainError('class_cancelled');
  return hasEvidence(classSession)
    ? new DomainError('class_has_evidence', { message: 'This class has evidence, so it was taught.' })
    : null;
}

/** Returns why no make-up class can be scheduled for the class, or null. */
export function getMakeUpError(
  { cancelled, notTaughtReason }: Pick<ClassSession, 'cancelled' | 'notTaughtReason'>,
  hasMakeUpClass: boolean,
): DomainError | null {
  if (cancelled) return new DomainError('class_cancelled');
  if (notTaughtReason === null)
    return new DomainError('conflict', { message: 'Record this class as not taught first.' });
  return hasMakeUpClass
    ? new DomainError('conflict', { message: 'This class already has a make-up class.' })
    : null;
}
