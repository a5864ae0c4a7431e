import type { Page } from '@lesson-tracker/domain/schemas/common';
import type { DeadlineSettings, PlanReview, WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import type { QueueFilter } from '@lesson-tracker/domain/schemas/queues';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { useApiQuery, usePagedQuery } from '../../data/queries';
import { useApi } from '../../data/session-context';
import { recordEvent } from '../../data/telemetry';
import { useDependencies } from '../../dependencies';
import { formatPlanTitle } from './format';
import { getPlanKey } from './waiting-plans';

export function useWaitingPlansQuery(
  filter: QueueFilter,
  enabled: boolean,
): UseInfiniteQueryResult<WaitingPlan[]> {
  return usePagedQuery('classes', 'listWaitingPlans', { query: filter }, { enabled });
}

/** The page has the plan that `classId` waits with, or no item. */
export function useClassWaitingPlanQuery(classId: string): UseQueryResult<Page<WaitingPlan>> {
  return useApiQuery('classes', 'listWaitingPlans', { query: { classId } }, { gcTime: 0 });
}

export function useRecentQueriesQuery(): UseQueryResult<{ texts: string[] }> {
  return useApiQuery('classes', 'getRecentQueries', {});
}

export type PlanDecision = Omit<PlanReview, 'planVersionIds'>;

/** Decides exactly the versions of `plan`, which then leaves the cached queues before they are refetched. */
export function useReviewMutation(
  plan: WaitingPlan,
  { offersRetry }: { offersRetry: boolean },
): {
  isPending: boolean;
  sendDecision: (decision: PlanDecision) => Promise<void>;
} {
  const api = useApi();
  const { toaster } = useDependencies();
  const queryClient = useQueryClient();
  const { isPending, mutateAsync } = useApiMutation('reviewPlans', { topics: ['classes'], offersRetry });
  const removePlan = (page: Page<WaitingPlan>): Page<WaitingPlan> => ({
    items: page.items.filter((item) => getPlanKey(item) !== getPlanKey(plan)),
    nextCursor: page.nextCursor,
  });

  return {
    isPending,
    async sendDecision({ decision, text }) {
      const planVersionIds = plan.classes.map(({ planVersionId }) => planVersionId);
      await mutateAsync({ body: { planVersionIds, decision, text } });
      toaster.showSuccess(`${decision === 'approve' ? 'Approved' : 'Query sent'}: ${formatPlanTitle(plan)}`);
      recordEvent(api, { name: 'review_done' });
      queryClient.setQueriesData<InfiniteData<Page<WaitingPlan>>>(
        { queryKey: ['classes', 'listWaitingPlans', {}, 'pages'] },
        (data) => data && { ...data, pages: data.pages.map(removePlan) },
        // The queues stay stale, so one that is not on screen still refetches when it is shown.
        { updatedAt: 1 },
      );
    },
  };
}

export function useReplyMutation(): ApiMutation<'replyToQuery'> {
  return useApiMutation('replyToQuery', { topics: ['classes'], successMessage: 'Reply sent' });
}

export function useDeadlineSettingsQuery(): UseQueryResult<DeadlineSettings> {
  return useApiQuery('school', 'getDeadlineSettings', {});
}

export function useDeadlineSettingsMutation(): ApiMutation<'updateDeadlineSettings'> {
  return useApiMutation('updateDeadlineSettings', {
    topics: ['school', 'classes'],
    successMessage: 'Deadlines saved',
  });
}
