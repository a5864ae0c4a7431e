import { hasUploads } from '@lesson-tracker/domain/rules/classes';
import { ACTIVE_REQUEST_STATES } from '@lesson-tracker/domain/rules/resources';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnlineButton } from '../../../ui/button';
import { formatCount } from '../../../ui/format';
import { useConfirm } from '../../../ui/prompt';
import { formatClassName, formatClassTime } from '../format';
import { useScheduleMutation } from '../queries';
import { canAssignSubstitute } from '../staffing/substitute-options';
import { DeleteClassDialog } from './delete-class-dialog';

function formatCancellationEffect(classDetail: ClassDetail): string {
  const requestCount = classDetail.requestStates.filter((state) =>
    ACTIVE_REQUEST_STATES.includes(state),
  ).length;
  const requestText =
    requestCount > 0 ? ` ${formatCount(requestCount, 'resource request')} will be declined.` : '';
  return `The class on ${formatClassTime(classDetail)} stays on the calendar, struck through, and takes no more uploads.${requestText} You can restore it later.`;
}

export function AdminActions({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { id, cancelled, substituteTeacherId, seriesId } = classDetail;
  const confirmAction = useConfirm();
  const cancellation = useScheduleMutation('cancelClass');
  const restoration = useScheduleMutation('restoreClass');
  const [isDeleting, setIsDeleting] = useState(false);

  async function cancelClass(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Cancel ${formatClassName(classDetail)}?`,
      message: formatCancellationEffect(classDetail),
      confirmLabel: 'Cancel 1 class',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ params: { id } });
  }

  return (
    <View style={styles.actions}>
      {cancelled ? (
        <OnlineButton
          label="Restore class"
          isPending={restoration.isPending}
          onPress={() => restoration.mutate({ params: { id } })}
          style={styles.action}
        />
      ) : (
        <>
          <OnlineButton
            label="Edit"
            onPress={() => router.push(`/classes/${id}/edit`)}
            style={styles.action}
          />
          {canAssignSubstitute(classDetail) && (
            <OnlineButton
              label={substituteTeacherId ? 'Change cover' : 'Cover'}
              onPress={() => router.push(`/classes/${id}/cover`)}
              style={styles.action}
            />
          )}
          <OnlineButton
            label="Cancel class"
            isPending={cancellation.isPending}
            onPress={cancelClass}
            style={styles.action}
          />
        </>
      )}
      <OnlineButton
        isDestructive
        label="Delete"
        disabledReason={hasUploads(classDetail) && seriesId === null ? 'Has uploads' : null}
        onPress={() => setIsDeleting(true)}
        style={styles.action}
      />
      {isDeleting && <DeleteClassDialog classSession={classDetail} onDismiss={() => setIsDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '48%' },
});
