import type { ClassSession } from '../schemas/classes';
import type { Role } from '../schemas/schools';

export interface Membership {
  schoolId: string;
  staffId: string;
  role: Role;
}

export type ClassOwnership = Pick<ClassSession, 'schoolId' | 'teacherId' | 'substituteTeacherId'>;

/**
 * - `view`: read the class and its records.
 * - `plan`: upload its plan and reply to a query.
 * - `teach`: confirm or request its resources and send its evidence.
 * - `manage`: schedule it, review it and handle its requests.
 */
export type ClassPermission = 'view' | 'plan' | 'teach' | 'manage';

export function hasClassPermission(
  member: Membership,
  classSession: ClassOwnership,
  permission: ClassPermission,
): boolean {
  if (member.role === 'admin_pending' || member.schoolId !== classSession.schoolId) return false;
  const isAdmin = member.role === 'admin';
  const isTeacher = member.staffId === classSession.teacherId;
  const isSubstitute = member.staffId === classSession.substituteTeacherId;
  switch (permission) {
    case 'view':
      return isAdmin || isTeacher || isSubstitute;
    case 'plan':
      return isTeacher;
    case 'teach':
      return isTeacher || isSubstitute;
    case 'manage':
      return isAdmin;
  }
}

/** An administrator reviews their own class only when the school has no other administrator. */
export function canReviewClass(
  member: Membership,
  classSession: ClassOwnership,
  hasOtherAdmin: boolean,
): boolean {
  return (
    hasClassPermission(member, classSession, 'manage') &&
    !(hasOtherAdmin && hasClassPermission(member, classSession, 'teach'))
  );
}

/** Returns the staff ids of the class's teacher and, if it has one, its substitute. */
export function getClassStaffIds({ teacherId, substituteTeacherId }: ClassOwnership): string[] {
  return substituteTeacherId === null ? [teacherId] : [teacherId, substituteTeacherId];
}
