import type { ReportFilter } from '@lesson-tracker/domain/schemas/reports';

/** A permitted filter whose `from` and `to` are timestamps. It is plain JSON, so a job can store it. */
export interface ReportScope extends ReportFilter {
  schoolId: string;
  timeZone: string;
}
