import { ERRORS } from '@lesson-tracker/domain/errors';
import { hasUploads } from '@lesson-tracker/domain/rules/classes';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { type ReactNode, useState } from 'react';
import { Text } from 'react-native-paper';

import { Button, OnlineButton } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { navigateBack } from '../../../ui/navigation';
import { type Scope, ScopeChoice } from '../editor/scope-choice';
import { formatClassCount, formatClassName, formatClassTime } from '../format';
import { useFollowingClassesQuery, useScheduleMutation } from '../queries';

function formatEffect(deletedCount: number, keptCount: number): string {
  if (deletedCount === 0) return ERRORS.class_has_uploads.message;
  const deletionText = `${formatClassCount(deletedCount)} will be deleted, with any resource requests. This cannot be undone.`;
  return keptCount === 0
    ? deletionText
    : `${deletionText} ${formatClassCount(keptCount)} with uploads will be cancelled instead.`;
}

export function DeleteClassDialog({
  classSession,
  onDismiss,
}: {
  classSession: ClassSession;
  onDismiss: () => void;
}): ReactNode {
  const { id } = classSession;
  const [scope, setScope] = useState<Scope>('class');
  const followingClasses = useFollowingClassesQuery(id).data ?? [];
  const { mutate, isPending } = useScheduleMutation(
    scope === 'class' ? 'deleteClass' : 'deleteFollowingClasses',
  );
  const classes = scope === 'class' ? [classSession] : followingClasses;
  const keptCount = classes.filter(hasUploads).length;
  const deletedCount = classes.length - keptCount;

  function deleteClasses(): void {
    mutate({ params: { id } }, () => {
      onDismiss();
      navigateBack();
    });
  }

  return (
    <Dialog
      title={`Delete ${formatClassName(classSession)}?`}
      subtitle={formatClassTime(classSession)}
      onDismiss={onDismiss}
      actions={
        <>
          <Button mode="text" label="Keep" onPress={onDismiss} />
          {deletedCount > 0 && (
            <OnlineButton
              mode="contained"
              isDestructive
              label={`Delete ${formatClassCount(deletedCount)}`}
              isPending={isPending}
              onPress={deleteClasses}
            />
          )}
        </>
      }
    >
      <ScopeChoice followingCount={followingClasses.length} value={scope} onChange={setScope} />
      <Text variant="bodyLarge">{formatEffect(deletedCount, keptCount)}</Text>
    </Dialog>
  );
}
