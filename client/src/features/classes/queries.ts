import type { DaySummary } from '@lesson-tracker/domain/schemas/calendar';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { type InputOf, type ResponseOf, useAllItemsQuery, useApiQuery } from '../../data/queries';
import { useApi } from '../../data/session-context';
import { type ClassRange, fetchClassRange } from './class-range';
import { selectOfflineClasses, useOfflineFallback } from './offline-classes';

const MAX_TIMESTAMP = '9999-01-01T00:00:00.000Z';

export function useClassesQuery(range: ClassRange): UseQueryResult<ClassSession[]> {
  const api = useApi();
  const query = useQuery<ClassSession[]>({
    queryKey: ['classes', 'listClasses', { query: range }, 'all'],
    queryFn: ({ client, queryKey, signal }) =>
      fetchClassRange(api, range, client.getQueryData(queryKey), signal),
    subscribed: useIsFocused(),
  });
  return useOfflineFallback(query, (offlineClasses) =>
    selectOfflineClasses(offlineClasses, range, query.data),
  );
}

export function useClassDetailQuery(classId: string): UseQueryResult<ClassDetail> {
  const query = useApiQuery('classes', 'getClass', { params: { id: classId } });
  return useOfflineFallback(query, ({ classes }) => classes.find(({ id }) => id === classId));
}

/** Queries the first class that starts at or after `from`. */
export function useFirstClassQuery(
  from: string,
  teacherId: string | undefined,
): UseQueryResult<ResponseOf<'listClasses'>> {
  return useApiQuery('classes', 'listClasses', { query: { from, to: MAX_TIMESTAMP, teacherId, limit: 1 } });
}

export function useDaySummariesQuery(
  query: Omit<InputOf<'listDaySummaries'>['query'], 'timeZone'>,
): UseQueryResult<DaySummary[]> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return useAllItemsQuery('classes', 'listDaySummaries', { query: { ...query, timeZone } });
}

export function useToDoClassesQuery(): UseQueryResult<ClassSession[]> {
  return useAllItemsQuery('classes', 'listToDoClasses', {}, { meta: { isPinned: true } });
}

export function useFollowingClassesQuery(classId: string): UseQueryResult<ClassSession[]> {
  return useAllItemsQuery('classes', 'listFollowingClasses', { params: { id: classId } });
}

export function useCalendarFeedQuery(): UseQueryResult<ResponseOf<'getCalendarFeed'>> {
  return useApiQuery('members', 'getCalendarFeed', {}, { staleTime: 0 });
}

export function useCreateCalendarFeedMutation(): ApiMutation<'createCalendarFeed'> {
  return useApiMutation('createCalendarFeed', { topics: ['members'] });
}

export function useDeleteCalendarFeedMutation(): ApiMutation<'deleteCalendarFeed'> {
  return useApiMutation('deleteCalendarFeed', { topics: ['members'], successMessage: 'Link turned off' });
}

const SUCCESS_MESSAGES = {
  createClasses: 'Added to the schedule',
  updateClass: 'Changes saved',
  deleteClass: 'Class deleted',
  deleteFollowingClasses: 'Classes removed',
  cancelClass: 'Class cancelled',
  restoreClass: 'Class restored',
  setSubstitute: 'Cover updated',
  cancelTeacherClasses: undefined,
  reassignTeacherClasses: undefined,
};

export function useScheduleMutation<Name extends keyof typeof SUCCESS_MESSAGES>(
  name: Name,
): ApiMutation<Name> {
  return useApiMutation(name, { topics: ['classes'], successMessage: SUCCESS_MESSAGES[name] });
}
