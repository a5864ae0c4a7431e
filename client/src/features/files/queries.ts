import { DOCX_MIME_TYPE, READ_URL_INTERVAL_MS } from '@lesson-tracker/domain/rules/files';
import type { DocxPreview, FileAccess, StoredFile } from '@lesson-tracker/domain/schemas/files';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { Image } from 'react-native';

import { useFeatureFlag } from '../../data/feature-flags';
import { createQueryOptions } from '../../data/queries';
import type { Api } from '../../data/server-connection';
import { useApi } from '../../data/session-context';

// `file_changed` normally arrives first; polling covers a network that blocks WebSockets.
const PENDING_POLL_INTERVAL_MS = 5000;
const PREFETCHED_PAGE_COUNT = 2;

function createFileQueryOptions(api: Api, id: string): UseQueryOptions<FileAccess> {
  return {
    ...createQueryOptions(api, 'files', 'getFile', { params: { id } }),
    gcTime: READ_URL_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      state.data?.previewState === 'pending' ? PENDING_POLL_INTERVAL_MS : READ_URL_INTERVAL_MS,
  };
}

function createDocxQueryOptions(api: Api, id: string): UseQueryOptions<DocxPreview> {
  return {
    ...createQueryOptions(api, 'files', 'getDocxPreview', { params: { id } }),
    gcTime: READ_URL_INTERVAL_MS,
    staleTime: 'static',
    refetchInterval: false,
  };
}

type FilesQuery = Pick<UseQueryResult<FileAccess[]>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => Promise<unknown>;
};

/** Has data once every one of `files` is loaded. */
export function useFilesQuery(files: readonly StoredFile[]): FilesQuery {
  const api = useApi();
  const queryClient = useQueryClient();
  const results = useQueries({
    queries: files.map(({ id }) => createFileQueryOptions(api, id)),
    subscribed: useIsFocused(),
  });
  const loadedFiles = results.flatMap(({ data }) => data ?? []);
  return {
    data: loadedFiles.length === files.length ? loadedFiles : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    isPaused: results.some(({ isPaused }) => isPaused),
    refetch: useCallback(
      () => queryClient.invalidateQueries({ queryKey: ['files', 'getFile'] }, { cancelRefetch: false }),
      [queryClient],
    ),
  };
}

export function useDocxPreviewQuery(fileId: string): UseQueryResult<DocxPreview> {
  return useQuery(createDocxQueryOptions(useApi(), fileId));
}

/** Returns a function that loads what `FileViewer` shows first for `files`. */
export function usePrefetchFiles(): (files: readonly StoredFile[]) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isDocxInline = useFeatureFlag('docx_inline_preview');
  return useCallback(
    (files) => {
      async function prefetchFile({ id, mimeType }: StoredFile): Promise<void> {
        const { pageUrls, previewState } = await queryClient.fetchQuery(createFileQueryOptions(api, id));
        await Promise.all(pageUrls.slice(0, PREFETCHED_PAGE_COUNT).map((url) => Image.prefetch(url)));
        if (mimeType === DOCX_MIME_TYPE && isDocxInline && previewState === 'ready') {
          await queryClient.prefetchQuery(createDocxQueryOptions(api, id));
        }
      }
      // The viewer repeats a failed request and shows its error.
      void Promise.allSettled(files.slice(0, PREFETCHED_PAGE_COUNT).map(prefetchFile));
    },
    [api, queryClient, isDocxInline],
  );
}
