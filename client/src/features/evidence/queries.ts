import type { BulkResult, Page } from '@lesson-tracker/domain/schemas/common';
import type { EvidenceReview } from '@lesson-tracker/domain/schemas/evidence';
import type { WaitingEvidence } from '@lesson-tracker/domain/schemas/evidence-queue';
import { type InfiniteData, type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { createQueryOptions, usePagedQuery } from '../../data/queries';
import { useApi } from '../../data/session-context';
import { recordEvent } from '../../data/telemetry';
import { useQueueFilter } from '../classes/queue-filter';
import { usePrefetchFiles } from '../files/queries';
import { getPhotoFile } from './thumbnails';

export function useWaitingEvidenceQuery(): UseInfiniteQueryResult<WaitingEvidence[]> {
  const { filter, isLoaded } = useQueueFilter();
  return usePagedQuery('classes', 'listWaitingEvidence', { query: filter }, { enabled: isLoaded });
}

/** Loads what Evidence Review shows first for `item`. */
export function useEvidencePrefetch(item: WaitingEvidence | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const prefetchFiles = usePrefetchFiles();
  useEffect(() => {
    if (item === undefined) return;
    void queryClient.prefetchQuery(
      createQueryOptions(api, 'classes', 'getClass', { params: { id: item.id } }),
    );
    prefetchFiles(item.photos.slice(0, 1).map(getPhotoFile));
  }, [api, queryClient, prefetchFiles, item]);
}

interface ReviewEvidenceMutation {
  isPending: boolean;
  reviewEvidence: (review: EvidenceReview) => Promise<BulkResult>;
}

/** Reviewed submissions leave the queue at once, before its refetch. */
export function useReviewEvidenceMutation(): ReviewEvidenceMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isPending, mutateAsync } = useApiMutation('reviewEvidence', { topics: ['classes'] });
  return {
    isPending,
    async reviewEvidence(body) {
      const result = await mutateAsync({ body });
      if (result.appliedIds.length > 0)
        recordEvent(api, { name: 'review_done', code: `evidence_${body.decision}` });
      const removeReviewedItems = (page: Page<WaitingEvidence>): Page<WaitingEvidence> => ({
        ...page,
        items: page.items.filter((item) => !result.appliedIds.includes(item.evidenceSubmissionId)),
      });
      queryClient.setQueriesData<InfiniteData<Page<WaitingEvidence>>>(
        { queryKey: ['classes', 'listWaitingEvidence'], type: 'active' },
        (data) => data && { ...data, pages: data.pages.map(removeReviewedItems) },
      );
      return result;
    },
  };
}

export function useRemovePhotoMutation(): ApiMutation<'removeEvidencePhoto'> {
  return useApiMutation('removeEvidencePhoto', { topics: ['classes'], successMessage: 'Photo removed' });
}
