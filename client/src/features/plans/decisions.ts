import { DomainError } from '@lesson-tracker/domain/errors';
import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { getUserMessage, isTransientError } from '../../data/errors';
import { Store } from '../../data/store';
import { useDependencies } from '../../dependencies';
import { formatPlanTitle } from './format';
import { type PlanDecision, useReviewMutation } from './queries';
import { includesClass } from './waiting-plans';

export const APPROVAL: PlanDecision = { decision: 'approve', text: null };

/** An approval that the reviewer has moved on from, and that is still being sent or has failed. */
export interface UnsavedApproval {
  plan: WaitingPlan;
  errorMessage?: string;
  /** Set after a transient failure. It repeats the request with the same Idempotency-Key. */
  retryApproval?: () => Promise<void>;
}

const storesByQueryClient = new WeakMap<QueryClient, Store<UnsavedApproval[]>>();

/** The store outlives the screens and is discarded with the account's cache. */
export function useUnsavedApprovalStore(): Store<UnsavedApproval[]> {
  const queryClient = useQueryClient();
  const store = storesByQueryClient.get(queryClient) ?? new Store<UnsavedApproval[]>([]);
  storesByQueryClient.set(queryClient, store);
  return store;
}

const skipSubscription = () => (): void => undefined;

/** A covered screen does not render for a change, which would delay the next plan. */
export function useUnsavedApprovals(): UnsavedApproval[] {
  const store = useUnsavedApprovalStore();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getValue);
}

function describeFailure(error: unknown): { outcome: string; reason: string } {
  // The earlier review may have approved the plan, so "Not approved" could be false.
  if (error instanceof DomainError && error.code === 'already_reviewed')
    return { outcome: error.message, reason: 'The earlier decision stands.' };
  const outcome = isTransientError(error) ? 'Approval not confirmed' : 'Not approved';
  return { outcome, reason: getUserMessage(error) };
}

interface PlanDecisions {
  isPending: boolean;
  /** Rejects on failure. */
  sendDecision: (decision: PlanDecision) => Promise<void>;
  /** Records its progress and its failure in the store of unsaved approvals. */
  approveInBackground: () => Promise<void>;
}

export function usePlanDecisions(plan: WaitingPlan): PlanDecisions {
  const { toaster } = useDependencies();
  const store = useUnsavedApprovalStore();
  const mutation = useReviewMutation(plan, { offersRetry: true });
  const backgroundMutation = useReviewMutation(plan, { offersRetry: false });

  function listOtherApprovals(): UnsavedApproval[] {
    return store.getValue().filter((other) => !plan.classes.some(({ id }) => includesClass(other.plan, id)));
  }

  async function sendDecision(decision: PlanDecision): Promise<void> {
    await mutation.sendDecision(decision);
    store.setValue(listOtherApprovals());
  }

  async function approveInBackground(): Promise<void> {
    store.setValue([...listOtherApprovals(), { plan }]);
    try {
      await backgroundMutation.sendDecision(APPROVAL);
      store.setValue(listOtherApprovals());
    } catch (error) {
      const retryApproval = isTransientError(error) ? approveInBackground : undefined;
      const { outcome, reason } = describeFailure(error);
      const title = `${outcome}: ${formatPlanTitle(plan)}`;
      const errorMessage = `${title}, by ${plan.teacherName}. ${reason}`;
      store.setValue([...listOtherApprovals(), { plan, errorMessage, retryApproval }]);
      // The reviewer may have left Plans to Review.
      toaster.showError(title);
    }
  }

  return { isPending: mutation.isPending, sendDecision, approveInBackground };
}
