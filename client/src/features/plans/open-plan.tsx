import { ERRORS } from '@lesson-tracker/domain/errors';
import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useCurrentData } from '../../data/use-current-data';
import { Button } from '../../ui/button';
import { EmptyState, QueryView } from '../../ui/states';
import { formatClassName, formatClassTime } from '../classes/format';
import { useClassDetailQuery } from '../classes/queries';
import { PlanReview } from './plan-review';
import { useClassWaitingPlanQuery } from './queries';
import { ReviewFrame } from './review-frame';
import { getAdjacentPlans, getPlanKey, includesClass } from './waiting-plans';

const NOT_WAITING_REASONS = {
  Pending: 'No plan has been uploaded yet.',
  Submitted: ERRORS.own_class_review.message,
  Query: ERRORS.already_reviewed.message,
  Approved: ERRORS.already_reviewed.message,
};

function NotWaitingState({ classId }: { classId: string }): ReactNode {
  const query = useClassDetailQuery(classId);
  const data = useCurrentData(query);
  return (
    <QueryView query={{ ...query, data }}>
      {(classDetail) => (
        <EmptyState
          icon="file-check-outline"
          title={
            classDetail.cancelled
              ? ERRORS.class_cancelled.message
              : NOT_WAITING_REASONS[classDetail.planStatus]
          }
          hint={`${formatClassName(classDetail)} · ${formatClassTime(classDetail)}`}
          action={<Button label="Open class" onPress={() => router.push(`/classes/${classId}`)} />}
        />
      )}
    </QueryView>
  );
}

function getChangeMessage(openedPlan: WaitingPlan, currentPlan: WaitingPlan | undefined): string | undefined {
  if (currentPlan === undefined) return 'This plan is no longer waiting for review.';
  if (currentPlan.documentId !== openedPlan.documentId) return ERRORS.newer_plan_version.message;
  return getPlanKey(currentPlan) === getPlanKey(openedPlan)
    ? undefined
    : 'The classes of this plan have changed.';
}

interface OpenPlanProps {
  classId: string;
  /** The loaded part of the queue. */
  plans: WaitingPlan[];
  onOpenPlan: (plan: WaitingPlan | undefined) => void;
}

/** Keeps the plan of `classId` as it was when it opened; only the reviewer replaces it. Key it by `classId`. */
export function OpenPlan({ classId, plans, onOpenPlan }: OpenPlanProps): ReactNode {
  const query = useClassWaitingPlanQuery(classId);
  const currentPage = useCurrentData(query);
  const currentPlan = currentPage ? currentPage.items[0] : plans.find((item) => includesClass(item, classId));
  const [plan, setPlan] = useState(currentPlan);
  const [refusedQueryText, setRefusedQueryText] = useState('');
  if (plan === undefined && currentPlan !== undefined) setPlan(currentPlan);

  if (plan === undefined) {
    return (
      <ReviewFrame title="Plan Review">
        <QueryView query={{ ...query, data: currentPage }}>
          {() => <NotWaitingState classId={classId} />}
        </QueryView>
      </ReviewFrame>
    );
  }

  const adjacentPlans = getAdjacentPlans(
    plans.filter((item) => !includesClass(item, classId)),
    plan,
  );
  async function refreshPlan(): Promise<void> {
    const refreshedPlan = (await query.refetch()).data?.items[0];
    if (refreshedPlan) setPlan(refreshedPlan);
    else onOpenPlan(adjacentPlans.nextPlan);
  }

  return (
    <PlanReview
      key={getPlanKey(plan)}
      plan={plan}
      {...adjacentPlans}
      changeMessage={currentPage && getChangeMessage(plan, currentPlan)}
      initialQueryText={refusedQueryText}
      onQueryRefused={setRefusedQueryText}
      onRefresh={refreshPlan}
      onOpenPlan={onOpenPlan}
    />
  );
}
