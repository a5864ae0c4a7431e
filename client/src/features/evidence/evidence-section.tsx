import {
  getEvidenceReviewRefusal,
  getEvidenceSubmissionRefusal,
  hasEvidence,
} from '@lesson-tracker/domain/rules/evidence';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../data/session-context';
import { useNow } from '../../data/use-now';
import { Button, type ButtonProps } from '../../ui/button';
import { formatTime } from '../../ui/format';
import { StepPanel } from '../../ui/step-panel';
import { SecondaryText } from '../../ui/text';
import { layout, useIsWide } from '../../ui/theme';
import { ClassUploads } from '../uploads/class-uploads';
import { EvidenceBadge, isDueAfterCheck } from './evidence-badge';
import { EvidenceNotes } from './evidence-notes';
import { PhotoGrid } from './thumbnails';

function useEvidenceActions(classDetail: ClassDetail): ButtonProps[] {
  const { id, startAt, endAt } = classDetail;
  const member = useMember();
  const now = useNow(endAt);
  const refusal = hasClassPermission(member, classDetail, 'teach')
    ? getEvidenceSubmissionRefusal(classDetail, now)
    : 'forbidden';
  const upload = { label: 'Upload Evidence', onPress: (): void => router.push(`/classes/${id}/evidence`) };

  if (refusal === 'class_not_ended') {
    const disabledUpload = { ...upload, disabledReason: `Available after ${formatTime(endAt)}` };
    return startAt <= now.toISOString()
      ? [disabledUpload, { ...upload, label: 'Take photos' }]
      : [disabledUpload];
  }
  if (refusal === null || refusal === 'resource_check_required') return [upload];
  if (member.role === 'admin' && getEvidenceReviewRefusal(classDetail, true) === null) {
    return [{ label: 'Review Evidence', onPress: () => router.push(`/admin/evidence?classId=${id}`) }];
  }
  return [];
}

interface EvidenceSectionProps {
  classDetail: ClassDetail;
  /** The label of the button that the screen's footer shows instead. */
  omittedAction?: string;
}

export function EvidenceSection({ classDetail, omittedAction }: EvidenceSectionProps): ReactNode {
  const { id, startAt, evidenceStatus, evidencePhotos } = classDetail;
  const isWide = useIsWide();
  const actions = useEvidenceActions(classDetail).filter(({ label }) => label !== omittedAction);
  const needsCheck = isDueAfterCheck(classDetail, useNow(classDetail.endAt));
  const submissionIds = [...new Set(evidencePhotos.map((photo) => photo.evidenceSubmissionId))];
  return (
    <StepPanel
      stepNumber={3}
      title="Evidence"
      isComplete={evidenceStatus === 'Accepted'}
      status={<EvidenceBadge classSession={classDetail} />}
    >
      {!hasEvidence(classDetail) && (
        <SecondaryText>
          {needsCheck
            ? 'The resource check comes first, then photos of the board or the activity.'
            : 'Photos of the board or the activity, sent after the class.'}
        </SecondaryText>
      )}
      {submissionIds.map((submissionId) => (
        <PhotoGrid
          key={submissionId}
          photos={evidencePhotos.filter((photo) => photo.evidenceSubmissionId === submissionId)}
          classStartAt={startAt}
          onOpenPhoto={(photoId) => router.push(`/classes/${id}/photos?view=${photoId}`)}
        />
      ))}
      <EvidenceNotes classDetail={classDetail} />
      <ClassUploads classId={id} purpose="evidence" />
      {actions.length > 0 && (
        <View style={[layout.wrappingRow, styles.actions]}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={!isWide && styles.narrowButton} />
          ))}
        </View>
      )}
    </StepPanel>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'flex-start' }, narrowButton: { flexGrow: 1 } });
