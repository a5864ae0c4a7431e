import type { BulkResult, Page } from '@lesson-tracker/domain/schemas/common';
import type { EvidenceReview } from '@lesson-tracker/domain/schemas/evidence';
import type { WaitingEvidence } from '@lesson-tracker/domain/schemas/evidence-queue';
import { type InfiniteData, type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { usePagedQuery } from '../../data/queries';
import { useApi } from '../../data/session-context';
import { recordEvent } from '../../data/telemetry';
import { useQueueFilter } from '../classes/queue-filter';

export function useWaitingEvidenceQuery(): UseInfiniteQueryResult<WaitingEvidence[]> {
  const { filter, isLoaded } = useQueueFilter();
  return usePagedQuery('classes', 'listWaitingEvidence', { query: filter }, { enabled: isLoaded });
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
