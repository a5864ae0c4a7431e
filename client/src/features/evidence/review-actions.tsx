import { DomainError, ERRORS } from '@lesson-tracker/domain/errors';
import { getEvidenceReviewRefusal } from '@lesson-tracker/domain/rules/evidence';
import { canReviewClass } from '@lesson-tracker/domain/rules/permissions';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { EvidenceReview } from '@lesson-tracker/domain/schemas/evidence';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { getUserMessage } from '../../data/errors';
import { useIsOnline, useMember } from '../../data/session-context';
import { useDialogDraft } from '../../data/use-dialog-draft';
import { useDependencies } from '../../dependencies';
import { Button, OnlineButton } from '../../ui/button';
import { Notice } from '../../ui/status';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { DecisionBar, useDecisionButtonStyle } from '../plans/decision-bar';
import { useMembersQuery } from '../schools/queries';
import { EvidenceBadge } from './evidence-badge';
import { useReviewEvidenceMutation } from './queries';
import { RequestMoreDialog } from './request-more-dialog';

function useReviewRefusal(classDetail: ClassDetail): string | null {
  const member = useMember();
  const hasOtherAdmin = useMembersQuery().data?.some(
    ({ role, staffId }) => role === 'admin' && staffId !== member.staffId,
  );
  const refusal = getEvidenceReviewRefusal(classDetail, true);
  if (refusal) return ERRORS[refusal].message;
  return canReviewClass(member, classDetail, hasOtherAdmin ?? false) ? null : ERRORS.own_class_review.message;
}

export interface ReviewNavigation {
  onReviewed: () => void;
  onOpenNext: (() => void) | undefined;
  onOpenPrevious: (() => void) | undefined;
}

interface ReviewActionsProps extends ReviewNavigation {
  classDetail: ClassDetail;
  latestSubmissionId: string;
  /** True while `classDetail` may be an outdated copy from the cache. */
  isFetching: boolean;
}

export function ReviewActions({
  classDetail,
  latestSubmissionId,
  isFetching,
  onReviewed,
  onOpenNext,
  onOpenPrevious,
}: ReviewActionsProps): ReactNode {
  const { toaster } = useDependencies();
  const mutation = useReviewEvidenceMutation();
  const refusal = useReviewRefusal(classDetail);
  const [pinnedSubmissionId, setPinnedSubmissionId] = useState<string>();
  if (pinnedSubmissionId === undefined && !isFetching) setPinnedSubmissionId(latestSubmissionId);
  const seenSubmissionId = pinnedSubmissionId ?? latestSubmissionId;
  const noteDraft = useDialogDraft(`note|${classDetail.id}`);
  const isOnline = useIsOnline();
  const buttonStyle = useDecisionButtonStyle();
  const { isGuarded, restartGuard } = useDoubleTapGuard();

  // An effect, so that a response that arrives after the reviewer has moved on opens nothing.
  const [leaveClass, setLeaveClass] = useState<() => void>();
  useEffect(() => leaveClass?.(), [leaveClass]);

  async function sendReview(review: EvidenceReview): Promise<void> {
    const [failure] = (await mutation.reviewEvidence(review)).failures;
    if (failure) throw new DomainError('conflict', { message: failure.message });
    toaster.showSuccess(review.decision === 'accept' ? 'Evidence accepted' : 'Note sent');
    noteDraft.setIsOpen(false);
    setLeaveClass(() => onReviewed);
  }

  function acceptEvidence(): void {
    if (isGuarded || mutation.isPending || !isOnline) return;
    sendReview({ evidenceSubmissionIds: [seenSubmissionId], decision: 'accept', note: null }).catch(
      (error: unknown) => toaster.showError(getUserMessage(error)),
    );
  }

  const openNoteDialog = (): void => noteDraft.setIsOpen(isOnline && !mutation.isPending);

  function showLatestSubmission(): void {
    restartGuard();
    router.setParams({ view: undefined });
    setPinnedSubmissionId(latestSubmissionId);
  }

  const isOutdated = seenSubmissionId !== latestSubmissionId;
  const canDecide = refusal === null && !isOutdated;
  const shortcuts = [
    { key: 'A', label: 'accept', onPress: canDecide ? acceptEvidence : undefined },
    { key: 'R', label: 'request', onPress: canDecide ? openNoteDialog : undefined },
    { key: 'J', label: 'next', onPress: onOpenNext },
    { key: 'K', label: 'back', onPress: onOpenPrevious },
  ];

  return (
    <>
      {refusal !== null && (
        <Notice tone="neutral" message={refusal} action={<EvidenceBadge classSession={classDetail} />} />
      )}
      {refusal === null && isOutdated && (
        <Notice
          tone="info"
          message="New photos have arrived."
          action={<Button mode="text" label="Show them" onPress={showLatestSubmission} />}
        />
      )}
      <DecisionBar shortcuts={shortcuts}>
        {canDecide && (
          <>
            <OnlineButton label="Request More" onPress={openNoteDialog} style={buttonStyle} />
            <OnlineButton
              mode="contained"
              label="Accept"
              isPending={mutation.isPending}
              isGuarded={isGuarded}
              onPress={acceptEvidence}
              style={buttonStyle}
            />
          </>
        )}
      </DecisionBar>
      {noteDraft.isOpen && (
        <RequestMoreDialog submissionId={seenSubmissionId} onSubmit={sendReview} draft={noteDraft} />
      )}
    </>
  );
}
