import { DomainError, ERRORS } from '@lesson-tracker/domain/errors';
import { getEvidenceReviewRefusal } from '@lesson-tracker/domain/rules/evidence';
import { canReviewClass } from '@lesson-tracker/domain/rules/permissions';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { type EvidenceReview, evidenceReviewBodySchema } from '@lesson-tracker/domain/schemas/evidence';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUserMessage } from '../../data/errors';
import { useMember } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { Button, OnlineButton } from '../../ui/button';
import { FormDialog } from '../../ui/form/containers';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/status';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { useMembersQuery } from '../schools/queries';
import { useIsWide } from '../../ui/theme';
import { EvidenceBadge } from './evidence-badge';
import { useReviewEvidenceMutation } from './queries';

interface RequestMoreDialogProps {
  submissionId: string;
  onSubmit: (review: EvidenceReview) => Promise<void>;
  onDismiss: () => void;
}

function RequestMoreDialog({ submissionId, onSubmit, onDismiss }: RequestMoreDialogProps): ReactNode {
  const form = useForm({
    initialValues: { evidenceSubmissionIds: [submissionId], decision: 'request_more', note: '' },
    schema: evidenceReviewBodySchema,
    onSubmit,
  });
  return (
    <FormDialog title="Request More" form={form} submitLabel="Send" onDismiss={onDismiss}>
      <TextField
        form={form}
        name="note"
        label="Note"
        hint="Say what the next photos should show."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

function useReviewRefusal(classDetail: ClassDetail): string | null {
  const member = useMember();
  const hasOtherAdmin = useMembersQuery().data?.some(
    ({ role, staffId }) => role === 'admin' && staffId !== member.staffId,
  );
  const refusal = getEvidenceReviewRefusal(classDetail, true);
  if (refusal) return ERRORS[refusal].message;
  return canReviewClass(member, classDetail, hasOtherAdmin ?? false) ? null : ERRORS.own_class_review.message;
}

interface ReviewActionsProps {
  classDetail: ClassDetail;
  latestSubmissionId: string;
  /** True while `classDetail` may be an outdated copy from the cache. */
  isFetching: boolean;
  onReviewed: () => void;
}

export function ReviewActions({
  classDetail,
  latestSubmissionId,
  isFetching,
  onReviewed,
}: ReviewActionsProps): ReactNode {
  const { toaster } = useDependencies();
  const mutation = useReviewEvidenceMutation();
  const refusal = useReviewRefusal(classDetail);
  const [pinnedSubmissionId, setPinnedSubmissionId] = useState<string>();
  if (pinnedSubmissionId === undefined && !isFetching) setPinnedSubmissionId(latestSubmissionId);
  const seenSubmissionId = pinnedSubmissionId ?? latestSubmissionId;
  const [isRequestingMore, setIsRequestingMore] = useState(false);
  const { isGuarded, restartGuard } = useDoubleTapGuard();

  async function sendReview(review: EvidenceReview): Promise<void> {
    const [failure] = (await mutation.reviewEvidence(review)).failures;
    if (failure) throw new DomainError('conflict', { message: failure.message });
    toaster.showSuccess(review.decision === 'accept' ? 'Evidence accepted' : 'Note sent');
    setIsRequestingMore(false);
    onReviewed();
  }

  const buttonStyle = useIsWide() ? styles.wideButton : styles.narrowButton;

  function acceptEvidence(): Promise<void> {
    return sendReview({ evidenceSubmissionIds: [seenSubmissionId], decision: 'accept', note: null }).catch(
      (error: unknown) => toaster.showError(getUserMessage(error)),
    );
  }

  function showLatestSubmission(): void {
    restartGuard();
    router.setParams({ view: undefined });
    setPinnedSubmissionId(latestSubmissionId);
  }

  function renderControls(): ReactNode {
    if (refusal !== null)
      return (
        <Notice tone="neutral" message={refusal} action={<EvidenceBadge classSession={classDetail} />} />
      );
    if (seenSubmissionId !== latestSubmissionId) {
      const action = <Button mode="text" label="Show them" onPress={showLatestSubmission} />;
      return <Notice tone="info" message="New photos have arrived." action={action} />;
    }
    return (
      <View style={styles.buttons}>
        <OnlineButton label="Request More" onPress={() => setIsRequestingMore(true)} style={buttonStyle} />
        <OnlineButton
          mode="contained"
          label="Accept"
          isPending={mutation.isPending}
          isGuarded={isGuarded}
          onPress={acceptEvidence}
          style={buttonStyle}
        />
      </View>
    );
  }

  return (
    <>
      {renderControls()}
      {isRequestingMore && (
        <RequestMoreDialog
          submissionId={seenSubmissionId}
          onSubmit={sendReview}
          onDismiss={() => setIsRequestingMore(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
  wideButton: { minWidth: 144 },
  narrowButton: { flexGrow: 1, minWidth: 152 },
});
