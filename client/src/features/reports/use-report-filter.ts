import { type ReportFilter, reportFilterSchema } from '@lesson-tracker/domain/schemas/reports';
import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

import { useNow } from '../../data/use-now';
import { useTermsQuery } from '../timetables/queries';
import { getDefaultRange } from './ranges';

const rangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() }).refine(({ from, to }) => from < to);

/** Reads the URL parameters `from`, `to`, `teacherId` and `subject`, and ignores an invalid one. */
export function useReportFilter(): { filter: ReportFilter; isLoaded: boolean } {
  const parameters = useLocalSearchParams();
  const termsQuery = useTermsQuery();
  const now = useNow();
  const range = rangeSchema.safeParse(parameters).data;
  return {
    filter: {
      ...(range ?? getDefaultRange(termsQuery.data?.items ?? [], now)),
      teacherId: reportFilterSchema.shape.teacherId.safeParse(parameters.teacherId).data,
      subject: reportFilterSchema.shape.subject.safeParse(parameters.subject).data,
    },
    isLoaded: range !== undefined || !termsQuery.isLoading,
  };
}
