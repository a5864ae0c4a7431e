import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import { canApplyPlanAction, getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { PlanRecords } from '@lesson-tracker/domain/schemas/plans';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useMember } from '../../data/session-context';
import { useNow } from '../../data/use-now';
import { Button, OnlineButton } from '../../ui/button';
import { formatCount, formatDayAndTime } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { StepActions, StepPanel } from '../../ui/step-panel';
import { Heading, SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { ClassUploads } from '../uploads/class-uploads';
import { useQueuedClassIds } from '../uploads/use-queued-class-ids';
import { FeedbackThread } from './feedback-thread';
import { formatDocumentName } from './format';
import { PlanStatusChip } from './plan-status';
import { ReplyDialog } from './reply-dialog';

function VersionHistory({ planVersions }: PlanRecords): ReactNode {
  if (planVersions.length === 0) return null;
  return (
    <RowPanel>
      {[...planVersions].reverse().map(({ id, classId, version, files, uploadedAt }) => (
        <ListRow
          key={id}
          icon={files[0]?.mimeType.startsWith('image/') ? 'image-multiple-outline' : 'file-document-outline'}
          title={`Version ${version}`}
          description={formatDocumentName(files)}
          onPress={() => router.push(`/classes/${classId}/versions/${version}`)}
        >
          <SecondaryText variant="bodySmall">{formatDayAndTime(uploadedAt)}</SecondaryText>
        </ListRow>
      ))}
    </RowPanel>
  );
}

/** With `startsAtLatestReview`, the messages before the latest query or approval are collapsed. */
function Feedback({
  feedbackMessages,
  planVersions,
  startsAtLatestReview = false,
}: PlanRecords & { startsAtLatestReview?: boolean }): ReactNode {
  const [isCollapsed, setIsCollapsed] = useState(startsAtLatestReview);
  const messages = feedbackMessages.filter(({ kind }) => kind !== 'evidence_note');
  if (messages.length === 0) return null;
  const hiddenCount = isCollapsed ? messages.findLastIndex(({ kind }) => kind !== 'reply') : 0;
  return (
    <View style={layout.tightStack}>
      <Heading level={3}>Feedback</Heading>
      {hiddenCount > 0 && (
        <Button
          mode="text"
          label={`Show ${formatCount(hiddenCount, 'earlier message')}`}
          onPress={() => setIsCollapsed(false)}
        />
      )}
      <FeedbackThread messages={messages.slice(hiddenCount)} versions={planVersions} />
    </View>
  );
}

interface PlanSectionProps {
  classDetail: ClassDetail;
  /** The label of an action that the screen shows elsewhere. */
  omittedAction?: string;
}

/** `?section=feedback` moves the latest feedback to the top, where it is in view when the screen opens. */
export function PlanSection({ classDetail, omittedAction }: PlanSectionProps): ReactNode {
  const { id: classId, planStatus, planDueAt, planVersions, feedbackMessages, cancelled } = classDetail;
  const member = useMember();
  const isFeedbackFirst = useLocalSearchParams().section === 'feedback';
  const [isReplying, setIsReplying] = useState(false);
  const isApproved = planStatus === 'Approved';
  const isTeacher = hasClassPermission(member, classDetail, 'plan');
  const canReply = isTeacher && canApplyPlanAction(classDetail, 'reply');
  const hasUploadAction =
    isTeacher && canApplyPlanAction(classDetail, 'upload') && omittedAction !== 'Upload Plan';
  const hasReviewAction =
    hasClassPermission(member, classDetail, 'manage') &&
    canApplyPlanAction(classDetail, 'approve') &&
    omittedAction !== 'Review Plan';
  const latestQuery = feedbackMessages.findLast(({ kind }) => kind === 'query');
  const isQueued = useQueuedClassIds('plan').has(classId);
  const isLate = getPlanTimeliness(classDetail, useNow()) === 'late';
  const summary = [
    planVersions.length === 0 && !isQueued && 'No plan yet.',
    canReply && !isQueued && 'Upload a new version for approval.',
    !cancelled && planStatus === 'Pending' && `Due ${formatDayAndTime(planDueAt)}.`,
    !cancelled && planStatus === 'Submitted' && 'Waiting for review.',
    isLate && `Was due ${formatDayAndTime(planDueAt)}.`,
  ].filter(Boolean);

  return (
    <StepPanel
      stepNumber={1}
      title="Plan"
      isComplete={isApproved}
      status={<PlanStatusChip classSession={classDetail} />}
    >
      {isFeedbackFirst && <Feedback {...classDetail} startsAtLatestReview />}
      {summary.length > 0 && <SecondaryText>{summary.join(' ')}</SecondaryText>}
      <ClassUploads classId={classId} purpose="plan" />
      {!isFeedbackFirst && <VersionHistory {...classDetail} />}
      {!isFeedbackFirst && <Feedback {...classDetail} />}
      {(canReply || hasUploadAction || hasReviewAction) && (
        <StepActions hasTextButtons={isApproved}>
          {canReply && <OnlineButton label="Reply to Query" onPress={() => setIsReplying(true)} />}
          {hasUploadAction && (
            <Button
              mode={isApproved ? 'text' : 'outlined'}
              label="Upload Plan"
              onPress={() => router.push(`/classes/${classId}/plan`)}
            />
          )}
          {hasReviewAction && (
            <Button
              label="Review Plan"
              onPress={() => router.push({ pathname: '/admin/plans', params: { classId } })}
            />
          )}
        </StepActions>
      )}
      {isFeedbackFirst && <VersionHistory {...classDetail} />}
      {isReplying && latestQuery && (
        <ReplyDialog classId={classId} queryText={latestQuery.text} onDismiss={() => setIsReplying(false)} />
      )}
    </StepPanel>
  );
}
