import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { StaffProfile } from '@lesson-tracker/domain/schemas/schools';

import type { Option } from '../../../ui/choices';
import { groupClasses } from '../calendar/period';
import { formatClassCount, joinDetails } from '../format';

/** Lists first those who teach a subject of `coveredClasses` in `dayClasses`, then those with the fewest classes. */
export function createSubstituteOptions(
  freeStaff: readonly Pick<StaffProfile, 'id' | 'displayName'>[],
  coveredClasses: readonly ClassSession[],
  dayClasses: readonly ClassSession[],
): Option[] {
  const classesByStaffId = groupClasses(
    dayClasses.filter(
      ({ id, cancelled }) => !cancelled && !coveredClasses.some((covered) => covered.id === id),
    ),
    getTeachingStaffId,
  );
  return freeStaff
    .map(({ id, displayName }) => {
      const classes = classesByStaffId.get(id) ?? [];
      const sharedSubject = classes.find(({ subject }) =>
        coveredClasses.some((covered) => covered.subject === subject),
      )?.subject;
      return { id, displayName, sharedSubject, classCount: classes.length };
    })
    .sort(
      (first, second) =>
        Number(!first.sharedSubject) - Number(!second.sharedSubject) || first.classCount - second.classCount,
    )
    .map(({ id, displayName, sharedSubject, classCount }) => ({
      value: id,
      label: displayName,
      description: joinDetails(
        sharedSubject && `Teaches ${sharedSubject}`,
        `${classCount === 0 ? 'No classes' : formatClassCount(classCount)} that day`,
      ),
    }));
}

export function canAssignSubstitute(classSession: ClassSession): boolean {
  return !classSession.cancelled && classSession.notTaughtReason === null && !hasEvidence(classSession);
}
