import type { ReactNode } from 'react';

import { useMember } from '../../data/session-context';
import { OnlineButton } from '../../ui/button';
import { useConfirm } from '../../ui/prompt';
import { useAccountExit } from '../auth/use-account-exit';

/** For a pending administrator, it withdraws the request. */
export function LeaveSchoolButton(): ReactNode {
  const { role, schoolName } = useMember();
  const { leaveSchool, isLeaving } = useAccountExit();
  const confirmAction = useConfirm();
  const { label, ...prompt } =
    role === 'admin_pending'
      ? {
          label: 'Withdraw request',
          title: 'Withdraw your request?',
          message: 'You can use the join code again afterwards, also as a teacher.',
          confirmLabel: 'Withdraw',
        }
      : {
          label: 'Leave school',
          title: `Leave ${schoolName}?`,
          message:
            'You will lose access to your classes and files, which stay with the school. You keep your account.',
          confirmLabel: 'Leave',
        };
  async function confirmLeaving(): Promise<void> {
    if (await confirmAction({ ...prompt, isDestructive: true })) await leaveSchool();
  }
  return (
    <OnlineButton mode="text" label={label} isDestructive isPending={isLeaving} onPress={confirmLeaving} />
  );
}
