import { ERRORS } from '@lesson-tracker/domain/errors';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';

import { useMember } from '../../data/session-context';

/** Returns why the member cannot confirm or request the class's resources, or null when they can. */
export function useResourceRefusal(classDetail: ClassDetail): string | null {
  if (!hasClassPermission(useMember(), classDetail, 'teach')) return "Only the class's teacher can do this.";
  return classDetail.cancelled ? ERRORS.class_cancelled.message : null;
}
