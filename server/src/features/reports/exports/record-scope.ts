import { DomainError } from '@lesson-tracker/domain/errors';
import type { ReportFilter } from '@lesson-tracker/domain/schemas/reports';

import type { MemberContext } from '../../../context';
import type { ReportScope } from '../report-scope';
import { resolveReportScope } from '../scope';

const DAY_MS = 24 * 3_600_000;
const MAX_RANGE_DAY_COUNT = 400;

/** Resolves the scope of an export that lists each class, and the name of its teacher if it has one. */
export async function resolveRecordScope(
  context: MemberContext,
  filter: ReportFilter,
): Promise<{ scope: ReportScope; teacherName: string | null }> {
  const scope = await resolveReportScope(context, filter);
  const dayCount = (Date.parse(scope.to) - Date.parse(scope.from)) / DAY_MS;
  if (dayCount <= 0) throw new DomainError('invalid_input', { message: 'To must be after From.' });
  if (Math.round(dayCount) > MAX_RANGE_DAY_COUNT)
    throw new DomainError('invalid_input', {
      message: `Choose a range of up to ${MAX_RANGE_DAY_COUNT} days.`,
    });
  if (scope.teacherId === undefined) return { scope, teacherName: null };
  // In a transaction, the lock keeps a merge from deleting the profile.
  const { displayName } = await context.database
    .selectFrom('staffProfiles')
    .select('displayName')
    .where('schoolId', '=', scope.schoolId)
    .where('id', '=', scope.teacherId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  return { scope, teacherName: displayName };
}
