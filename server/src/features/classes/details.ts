import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import type { Context } from '../../context';
import { loadEvidenceRecords } from '../evidence/records';
import { loadPlanRecords } from '../plans/records';
import { loadResourceRecords } from '../resources/records';

/** Adds their records to `classes`, with a query count that does not depend on the class count. */
export async function loadClassDetails(context: Context, classes: ClassSession[]): Promise<ClassDetail[]> {
  const classIds = classes.map(({ id }) => id);
  const [getPlanRecords, getResourceRecords, getEvidenceRecords] = await Promise.all([
    loadPlanRecords(context, classIds),
    loadResourceRecords(context, classIds),
    loadEvidenceRecords(context, classIds),
  ]);
  return classes.map((classSession) => ({
    ...classSession,
    ...getPlanRecords(classSession.id),
    ...getResourceRecords(classSession.id),
    ...getEvidenceRecords(classSession.id),
  }));
}
