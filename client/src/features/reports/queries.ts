import type {
  Overview,
  Readiness,
  ReportClass,
  ReportClassFilter,
  ReportFilter,
} from '@lesson-tracker/domain/schemas/reports';
import type { MakeUpLinks } from '@lesson-tracker/domain/schemas/missed-lessons';
import { type UseInfiniteQueryResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useLiveEventListener } from '../../data/live-events';
import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { useApiQuery, usePagedQuery } from '../../data/queries';

const CLASS_PAGE_SIZE = 100;
const MIN_REFETCH_DELAY_MS = 500;
const MAX_REFETCH_DELAY_MS = 60_000;
const REFETCH_DELAY_MS_PER_CLASS = 0.5;

/**
 * An overview reads every class of its range, and a large school's classes change every few seconds. It is
 * therefore outside the topic `classes`, and follows their changes after a delay that grows with its cost.
 */
export function useOverviewQuery(filter: ReportFilter, isEnabled: boolean): UseQueryResult<Overview> {
  const query = useApiQuery('school', 'getOverview', { query: filter }, { enabled: isEnabled, staleTime: 0 });
  const queryClient = useQueryClient();
  const [isOutdated, setIsOutdated] = useState(false);
  const classCount = query.data?.totals.classCount ?? 0;
  const delayMs = Math.min(
    MIN_REFETCH_DELAY_MS + classCount * REFETCH_DELAY_MS_PER_CLASS,
    MAX_REFETCH_DELAY_MS,
  );

  useLiveEventListener(
    useCallback(({ type }) => {
      if (type === 'class_changed' || type === 'schedule_changed') setIsOutdated(true);
    }, []),
  );
  useEffect(() => {
    if (!isOutdated) return undefined;
    const timer = setTimeout(() => {
      setIsOutdated(false);
      void queryClient.invalidateQueries({ queryKey: ['school', 'getOverview'] });
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isOutdated, delayMs, queryClient]);
  return query;
}

export function useReadinessQuery(): UseQueryResult<Readiness> {
  return useApiQuery('classes', 'getReadiness', {});
}

export function useReportClassesQuery(
  filter: ReportClassFilter,
  isEnabled: boolean,
): UseInfiniteQueryResult<ReportClass[]> {
  return usePagedQuery(
    'classes',
    'listReportClasses',
    { query: { ...filter, limit: CLASS_PAGE_SIZE } },
    { enabled: isEnabled },
  );
}

export function useReminderMutation(): ApiMutation<'remindTeachers'> {
  return useApiMutation('remindTeachers', { topics: [] });
}

export function useMakeUpLinksQuery(classId: string): UseQueryResult<MakeUpLinks> {
  return useApiQuery('classes', 'getMakeUpLinks', { params: { id: classId } });
}

export function useNotTaughtMutation(): ApiMutation<'recordNotTaught'> {
  return useApiMutation('recordNotTaught', { topics: ['classes'], successMessage: 'Recorded as not taught' });
}

export function useUndoNotTaughtMutation(): ApiMutation<'undoNotTaught'> {
  return useApiMutation('undoNotTaught', {
    topics: ['classes'],
    successMessage: 'No longer recorded as not taught',
  });
}

export function useMakeUpMutation(): ApiMutation<'scheduleMakeUpClass'> {
  return useApiMutation('scheduleMakeUpClass', {
    topics: ['classes'],
    successMessage: 'Make-up class scheduled',
  });
}
