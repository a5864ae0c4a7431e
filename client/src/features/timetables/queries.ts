import type { Page } from '@lesson-tracker/domain/schemas/common';
import type { ProfileMatch } from '@lesson-tracker/domain/schemas/profile-matches';
import type { Holiday, Term } from '@lesson-tracker/domain/schemas/terms';
import type { ImportAnswers, ImportPreview } from '@lesson-tracker/domain/schemas/timetable-imports';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { createQueryOptions, type ResponseOf, useApiQuery } from '../../data/queries';
import { useApi } from '../../data/session-context';

const PROGRESS_INTERVAL_MS = 750;
const PROCESSING_TIMEOUT_MS = 180_000;

export function useTermsQuery(): UseQueryResult<Page<Term>> {
  return useApiQuery('school', 'listTerms', {});
}

export function useHolidaysQuery(): UseQueryResult<Page<Holiday>> {
  return useApiQuery('school', 'listHolidays', {});
}

export function useCreateTermMutation(): ApiMutation<'createTerm'> {
  return useApiMutation('createTerm', { topics: ['school'], successMessage: 'Term added' });
}

export function useUpdateTermMutation(): ApiMutation<'updateTerm'> {
  return useApiMutation('updateTerm', { topics: ['school'], successMessage: 'Term saved' });
}

export function useDeleteTermMutation(): ApiMutation<'deleteTerm'> {
  return useApiMutation('deleteTerm', { topics: ['school'], successMessage: 'Term deleted' });
}

export function useCreateHolidayMutation(): ApiMutation<'createHoliday'> {
  return useApiMutation('createHoliday', { topics: ['school', 'classes'], successMessage: 'Holiday added' });
}

export function useDeleteHolidayMutation(): ApiMutation<'deleteHoliday'> {
  return useApiMutation('deleteHoliday', { topics: ['school', 'classes'] });
}

export function useCurrentImportQuery(): UseQueryResult<ResponseOf<'getCurrentTimetableImport'>> {
  return useApiQuery(
    'school',
    'getCurrentTimetableImport',
    {},
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.timetableImport?.state === 'running' && PROGRESS_INTERVAL_MS,
    },
  );
}

export function useImportPreviewQuery(id: string): UseQueryResult<ImportPreview> {
  // A preview is large and costly to compute, and any schedule change makes it stale.
  return useApiQuery(
    'school',
    'getTimetablePreview',
    { params: { id } },
    { gcTime: 0, staleTime: 0, refetchInterval: false },
  );
}

export function useCreateImportMutation(): ApiMutation<'createTimetableImport'> {
  return useApiMutation('createTimetableImport', { topics: [], timeoutMs: PROCESSING_TIMEOUT_MS });
}

/** Returns a function that saves answers and resolves once the cached preview reflects them. */
export function useSaveAnswersMutation(id: string): (answers: ImportAnswers) => Promise<void> {
  const queryClient = useQueryClient();
  const { queryKey } = createQueryOptions(useApi(), 'school', 'getTimetablePreview', { params: { id } });
  const { mutateAsync } = useApiMutation('saveTimetableAnswers', {
    topics: [],
    timeoutMs: PROCESSING_TIMEOUT_MS,
  });
  return async (body) => {
    const preview = await mutateAsync({ params: { id }, body });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, preview);
  };
}

export function useConfirmImportMutation(): ApiMutation<'confirmTimetableImport'> {
  return useApiMutation('confirmTimetableImport', { topics: [] });
}

export function useProfileMatchesQuery(): UseQueryResult<Page<ProfileMatch>> {
  return useApiQuery('members', 'listProfileMatches', {});
}

export function useDismissProfileMatchMutation(): ApiMutation<'dismissProfileMatch'> {
  return useApiMutation('dismissProfileMatch', { topics: ['members'] });
}

export function useMergeProfilesMutation(): ApiMutation<'mergeProfiles'> {
  return useApiMutation('mergeProfiles', {
    topics: ['members', 'classes'],
    successMessage: 'Match confirmed',
  });
}
