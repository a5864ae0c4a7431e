import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import type { ReactNode } from 'react';

import { useIsOnline, useMember } from '../../../data/session-context';
import { useDependencies } from '../../../dependencies';
import { type ButtonProps, IconButton, OnlineButton } from '../../../ui/button';
import { formatCount } from '../../../ui/format';
import { useReminderMutation } from '../queries';

function formatReminderResult({ appliedIds, failures }: BulkResult): string {
  const recentCount = failures.filter(({ code }) => code === 'rate_limited').length;
  const outcomes = [
    [appliedIds.length, 'reminded'],
    [recentCount, 'already reminded in the last hour'],
    [failures.length - recentCount, 'without an account not reminded'],
  ] as const;
  return outcomes
    .flatMap(([count, text]) => (count > 0 ? `${formatCount(count, 'teacher')} ${text}.` : []))
    .join(' ');
}

interface RemindButtonProps extends Pick<ButtonProps, 'label' | 'mode' | 'accessibilityLabel'> {
  teacherIds: string[];
}

/** Returns null when there is nobody but the administrator to remind. */
function useReminder(teacherIds: string[]): { isPending: boolean; onPress: () => void } | null {
  const { staffId } = useMember();
  const { toaster } = useDependencies();
  const { mutate, isPending } = useReminderMutation();
  const recipientIds = teacherIds.filter((teacherId) => teacherId !== staffId);
  if (recipientIds.length === 0) return null;

  function showResult(result: BulkResult): void {
    if (result.appliedIds.length > 0) toaster.showSuccess(formatReminderResult(result));
    else toaster.showError(formatReminderResult(result));
  }

  return { isPending, onPress: () => mutate({ body: { teacherIds: recipientIds } }, showResult) };
}

export function RemindButton({ teacherIds, ...buttonProps }: RemindButtonProps): ReactNode {
  const reminder = useReminder(teacherIds);
  return reminder && <OnlineButton {...buttonProps} {...reminder} />;
}

export function RemindIconButton({ teacherIds, label }: RemindButtonProps): ReactNode {
  const reminder = useReminder(teacherIds);
  const isOnline = useIsOnline();
  return (
    reminder && (
      <IconButton
        icon="bell-ring-outline"
        label={label}
        disabled={reminder.isPending || !isOnline}
        onPress={reminder.onPress}
      />
    )
  );
}
