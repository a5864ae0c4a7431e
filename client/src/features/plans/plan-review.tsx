import { DomainError } from '@lesson-tracker/domain/errors';
import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { getUserMessage } from '../../data/errors';
import { useIsOnline } from '../../data/session-context';
import { useDialogDraft } from '../../data/use-dialog-draft';
import { useDependencies } from '../../dependencies';
import { Button, type IconButtonProps, OnlineButton } from '../../ui/button';
import { Notice } from '../../ui/status';
import { useIsWide } from '../../ui/theme';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { FileViewer } from '../files/file-viewer';
import { usePrefetchFiles } from '../files/queries';
import { ApprovalFailureNotice } from './approval-failure-notice';
import { DecisionBar, useDecisionButtonStyle } from './decision-bar';
import { APPROVAL, usePlanDecisions } from './decisions';
import { formatPlanTitle } from './format';
import { PlanClassesButton } from './plan-summary';
import { PreviousVersion } from './previous-version';
import type { PlanDecision } from './queries';
import { QueryDialog } from './query-dialog';
import { ReviewFrame } from './review-frame';

interface PlanReviewProps {
  plan: WaitingPlan;
  previousPlan?: WaitingPlan;
  nextPlan?: WaitingPlan;
  /** Says how the plan has changed on the server since it was opened. */
  changeMessage: string | undefined;
  initialQueryText: string;
  /** Receives the text of a query that got a 409, so that it can be offered again after `onRefresh`. */
  onQueryRefused: (text: string) => void;
  /** Replaces `plan` with its current state. */
  onRefresh: () => Promise<void>;
  /** Opens another plan, or closes Plan Review when it is undefined. */
  onOpenPlan: (plan: WaitingPlan | undefined) => void;
}

export function PlanReview({
  plan,
  previousPlan,
  nextPlan,
  changeMessage,
  initialQueryText,
  onQueryRefused,
  onRefresh,
  onOpenPlan,
}: PlanReviewProps): ReactNode {
  const { toaster } = useDependencies();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const buttonStyle = useDecisionButtonStyle();
  const { isPending, sendDecision, approveInBackground } = usePlanDecisions(plan);
  const { isGuarded, restartGuard } = useDoubleTapGuard();
  const [isDecided, setIsDecided] = useState(false);
  const queryDraft = useDialogDraft(`query|${plan.classes[0].id}`);
  const [isPreviousShown, setIsPreviousShown] = useState(false);
  const [conflictMessage, setConflictMessage] = useState<string>();
  const prefetchFiles = usePrefetchFiles();

  useEffect(() => {
    if (nextPlan) prefetchFiles(nextPlan.files);
  }, [prefetchFiles, nextPlan]);

  // An effect, so that a response that arrives after the reviewer has moved on opens nothing.
  const leavePlan = useEffectEvent(() => onOpenPlan(nextPlan));
  useEffect(() => {
    if (isDecided) leavePlan();
  }, [isDecided]);

  async function decidePlan(decision: PlanDecision): Promise<void> {
    try {
      await sendDecision(decision);
      setIsDecided(true);
    } catch (error) {
      if (!(error instanceof DomainError && error.status === 409)) throw error;
      setConflictMessage(error.message);
      if (decision.text !== null) onQueryRefused(decision.text);
    }
    queryDraft.setIsOpen(false);
  }

  const isBusy = isDecided || isPending;
  const noticeMessage = conflictMessage ?? (isBusy ? undefined : changeMessage);
  function approvePlan(): void {
    if (isGuarded || isBusy || !isOnline) return;
    if (noticeMessage === undefined) {
      restartGuard();
      void approveInBackground();
      onOpenPlan(nextPlan);
    } else {
      // The server will probably refuse a plan that has changed, so it stays open until the response.
      decidePlan(APPROVAL).catch((error: unknown) => toaster.showError(getUserMessage(error)));
    }
  }

  function togglePreviousVersion(): void {
    setIsPreviousShown(!isPreviousShown);
    // Approve appears where the button that returns to the new version was.
    restartGuard();
  }

  const openQueryDialog = (): void => queryDraft.setIsOpen(isOnline && !isPending);
  const revisedClasses = plan.classes.filter(({ version }) => version > 1);
  const [firstRevisedClass] = revisedClasses;
  const openNextPlan = nextPlan && (() => onOpenPlan(nextPlan));
  const actions: IconButtonProps[] = [];
  if (firstRevisedClass && !isPreviousShown)
    actions.push({ icon: 'history', label: 'Previous version', onPress: togglePreviousVersion });
  if (openNextPlan) actions.push({ icon: 'skip-next-outline', label: 'Next plan', onPress: openNextPlan });
  const shortcuts = [
    { key: 'A', label: 'approve', onPress: isPreviousShown ? undefined : approvePlan },
    { key: 'Q', label: 'query', onPress: isPreviousShown ? undefined : openQueryDialog },
    { key: 'J', label: 'next', onPress: openNextPlan },
    { key: 'K', label: 'back', onPress: previousPlan && (() => onOpenPlan(previousPlan)) },
    { key: 'V', label: 'switch version', onPress: firstRevisedClass && togglePreviousVersion },
  ];

  const footer = (
    <>
      {!isWide && <ApprovalFailureNotice onOpenPlan={onOpenPlan} />}
      {noticeMessage !== undefined && (
        <Notice
          tone={conflictMessage === undefined ? 'warning' : 'danger'}
          message={noticeMessage}
          action={<OnlineButton mode="text" label="Refresh" onPress={onRefresh} />}
        />
      )}
      <DecisionBar shortcuts={shortcuts}>
        {isPreviousShown ? (
          <Button
            mode="contained-tonal"
            label="Back to the new version"
            onPress={togglePreviousVersion}
            style={buttonStyle}
          />
        ) : (
          <>
            <OnlineButton label="Send Query" onPress={openQueryDialog} style={buttonStyle} />
            <OnlineButton
              mode="contained"
              label="Approve"
              isPending={isBusy}
              isGuarded={isGuarded}
              onPress={approvePlan}
              style={buttonStyle}
            />
          </>
        )}
      </DecisionBar>
    </>
  );

  return (
    <>
      <ReviewFrame
        title={formatPlanTitle(plan)}
        subtitle={plan.teacherName}
        actions={actions}
        summary={<PlanClassesButton plan={plan} />}
        footer={footer}
      >
        {isPreviousShown && firstRevisedClass ? (
          <PreviousVersion initialClass={firstRevisedClass} revisedClasses={revisedClasses} />
        ) : (
          <FileViewer files={plan.files} />
        )}
      </ReviewFrame>
      {queryDraft.isOpen && (
        <QueryDialog plan={plan} initialText={initialQueryText} onSubmit={decidePlan} draft={queryDraft} />
      )}
    </>
  );
}
