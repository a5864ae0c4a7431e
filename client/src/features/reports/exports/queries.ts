import { buildRouteUrl } from '@lesson-tracker/domain/routes/api-client';
import { exportRoutes } from '@lesson-tracker/domain/routes/exports';
import type { Page } from '@lesson-tracker/domain/schemas/common';
import type { InspectionFile } from '@lesson-tracker/domain/schemas/exports';
import type { ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getUserMessage } from '../../../data/errors';
import { type ApiMutation, useApiMutation } from '../../../data/mutations';
import { useApiQuery } from '../../../data/queries';
import { invalidateTopic } from '../../../data/query-cache';
import { useApi, useSession } from '../../../data/session-context';
import { type RemoteFile, useDependencies } from '../../../dependencies';

const PROGRESS_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 60_000;

export type DocumentRouteName = 'getSummaryCsv' | 'getSummaryWorkbook' | 'getRegister';
type DownloadMutation = UseMutationResult<void, Error, void>;

export function isUnfinished({ state }: InspectionFile): boolean {
  return state === 'queued' || state === 'building';
}

export function useInspectionFilesQuery(): UseQueryResult<Page<InspectionFile>> {
  return useApiQuery(
    'exports',
    'listInspectionFiles',
    {},
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.items.some(isUnfinished) ? PROGRESS_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
    },
  );
}

export function useCreateInspectionFileMutation(): ApiMutation<'createInspectionFile'> {
  return useApiMutation('createInspectionFile', { topics: ['exports'] });
}

export function useDeleteInspectionFileMutation(): ApiMutation<'deleteInspectionFile'> {
  return useApiMutation('deleteInspectionFile', { topics: ['exports'] });
}

function useDownloadMutation(getFile: () => Promise<RemoteFile>): DownloadMutation {
  const { fileOpener, toaster } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => fileOpener.openUrl(await getFile()),
    onError(error) {
      toaster.showError(getUserMessage(error));
      void invalidateTopic(queryClient, 'exports');
    },
  });
}

export function useDocumentDownloadMutation(
  routeName: DocumentRouteName,
  filter: ReportFilter,
  fileName: string,
): DownloadMutation {
  const { connection } = useSession();
  const route = exportRoutes[routeName];
  return useDownloadMutation(async () => ({
    url: connection.serverUrl + buildRouteUrl(route, { query: filter }),
    fileName,
    mimeType: route.responseMediaType.replace(/;.*/, ''),
    headers: await connection.getAuthHeaders(),
  }));
}

export function useInspectionFileDownloadMutation(id: string): DownloadMutation {
  const api = useApi();
  return useDownloadMutation(() => api.getInspectionFileDownload({ params: { id } }));
}
