import type { ClassSession } from '../schemas/classes';

/** Returns the staff id of the person whose time the class occupies. */
export function getTeachingStaffId(
  classSession: Pick<ClassSession, 'teacherId' | 'substituteTeacherId'>,
): string {
  return classSession.substituteTeacherId ?? classSession.teacherId;
}
