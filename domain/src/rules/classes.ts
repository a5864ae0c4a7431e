import { DomainError } from '../errors';
import type { ClassSession } from '../schemas/classes';
import { hasEvidence } from './evidence';
import { getResourceKey } from './resources';

export type ClassStaffing = Pick<ClassSession, 'teacherId' | 'substituteTeacherId'>;

type ScheduledClass = ClassStaffing &
  Pick<ClassSession, 'startAt' | 'endAt' | 'requiredResources' | 'evidenceStatus' | 'cancelled'>;

const FIELDS_FIXED_BY_EVIDENCE = ['teacherId', 'substituteTeacherId', 'startAt', 'endAt'] as const;

/** Returns the staff id of the person whose time the class occupies. */
export function getTeachingStaffId(classSession: ClassStaffing): string {
  return classSession.substituteTeacherId ?? classSession.teacherId;
}

/** A class with uploads can be cancelled but not deleted. */
export function hasUploads(classSession: Pick<ClassSession, 'planStatus' | 'evidenceStatus'>): boolean {
  return classSession.planStatus !== 'Pending' || hasEvidence(classSession);
}

/** Returns the reason why `current` cannot be changed to `edited`, or null if it can. */
export function getEditError(current: ScheduledClass, edited: ScheduledClass): DomainError | null {
  if (current.cancelled) return new DomainError('class_cancelled');
  const changesFixedField = FIELDS_FIXED_BY_EVIDENCE.some((name) => current[name] !== edited[name]);
  return changesFixedField && hasEvidence(current) ? new DomainError('class_has_evidence') : null;
}

/** A new teacher resets the check, and so does a resource added before the start. A substitute does not. */
export function shouldResetResourceCheck(
  current: ScheduledClass,
  edited: ScheduledClass,
  now: Date,
): boolean {
  if (current.teacherId !== edited.teacherId) return true;
  const currentKeys = current.requiredResources.map(getResourceKey);
  const hasNewResource = edited.requiredResources.some((name) => !currentKeys.includes(getResourceKey(name)));
  return hasNewResource && Date.parse(edited.startAt) > now.getTime();
}

/** Gives `newStaffId` the role that `staffId` has in the class. Nobody substitutes in their own class. */
export function replaceStaff(
  classSession: ClassStaffing,
  staffId: string,
  newStaffId: string,
): ClassStaffing {
  const { teacherId, substituteTeacherId } =
    classSession.teacherId === staffId
      ? { ...classSession, teacherId: newStaffId }
      : { ...classSession, substituteTeacherId: newStaffId };
  return { teacherId, substituteTeacherId: substituteTeacherId === teacherId ? null : substituteTeacherId };
}

/** Keeps the first spelling of each item. */
export function removeRepeatedResources(names: readonly string[]): string[] {
  const keys = names.map(getResourceKey);
  return names.filter((name, index) => keys.indexOf(getResourceKey(name)) === index);
}
