import { getRate } from '@lesson-tracker/domain/rules/reports';
import type { Overview, Rate, RateName } from '@lesson-tracker/domain/schemas/reports';

import type { Context } from '../../context';
import { loadReport } from './figures';
import { listMissingItems } from './missing-items';
import type { ReportScope } from './report-scope';

export async function loadOverview(context: Context, scope: ReportScope): Promise<Overview> {
  // In sequence, so that one overview holds one database connection.
  const { totals, teachers, weeks, getTeacherWeekFigures } = await loadReport(context, scope);
  const missingItems = await listMissingItems(context, scope);
  return {
    totals,
    weeks,
    missingItems,
    teachers: teachers.map((teacher) => {
      const listRates = (rateName: RateName): Rate[] =>
        weeks.map((_week, index) => getRate(getTeacherWeekFigures(teacher.teacherId, index), rateName));
      return {
        ...teacher,
        weekRates: {
          plans: listRates('plans'),
          checks: listRates('checks'),
          evidence: listRates('evidence'),
        },
      };
    }),
  };
}
