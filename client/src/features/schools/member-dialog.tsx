import type { Member, MemberDetail } from '@lesson-tracker/domain/schemas/schools';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/session-context';
import { Button, OnlineButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { formatCount, formatDate } from '../../ui/format';
import { useConfirm } from '../../ui/prompt';
import { QueryView } from '../../ui/states';
import { StatusChip } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { useMemberDetailQuery, useRemoveMemberMutation, useSetMemberRoleMutation } from './queries';
import { ADMIN_RIGHTS_TEXT, ROLE_APPEARANCES } from './roles';

interface MemberDialogProps {
  member: Member;
  onDismiss: () => void;
  onRemoved: (member: MemberDetail) => void;
}

function RoleButton({
  member: { userId, displayName, role },
  onChanged,
}: {
  member: Member;
  onChanged: () => void;
}): ReactNode {
  const confirmAction = useConfirm();
  const { mutate, isPending } = useSetMemberRoleMutation();
  const isAdmin = role === 'admin';
  async function changeRole(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${displayName} ${isAdmin ? 'a teacher' : 'an administrator'}?`,
      message: isAdmin ? 'A teacher sees only their own classes.' : ADMIN_RIGHTS_TEXT,
      confirmLabel: 'Change role',
    });
    if (isConfirmed) mutate({ params: { userId }, body: { role: isAdmin ? 'teacher' : 'admin' } }, onChanged);
  }
  return (
    <OnlineButton
      label={isAdmin ? 'Make teacher' : 'Make administrator'}
      isPending={isPending}
      onPress={changeRole}
    />
  );
}

function RemoveButton({
  member,
  onRemoved,
}: { member: MemberDetail } & Pick<MemberDialogProps, 'onRemoved'>): ReactNode {
  const confirmAction = useConfirm();
  const { mutate, isPending } = useRemoveMemberMutation();
  const { userId, displayName, futureClassCount } = member;
  async function removeMember(): Promise<void> {
    const effect =
      futureClassCount > 0
        ? `${formatCount(futureClassCount, 'future class', 'future classes')} will need a teacher.`
        : 'They have no future classes.';
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: `${effect} They lose access at once, and their classes and files stay with the school.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ params: { userId } }, () => onRemoved(member));
  }
  return (
    <OnlineButton label="Remove from school" isDestructive isPending={isPending} onPress={removeMember} />
  );
}

export function MemberDialog({ member, onDismiss, onRemoved }: MemberDialogProps): ReactNode {
  const isSelf = useAccount().userId === member.userId;
  const query = useMemberDetailQuery(member.userId);
  function openSchedule(): void {
    onDismiss();
    router.push(`/admin/schedule?teacherId=${member.staffId}`);
  }
  return (
    <Dialog
      title={member.displayName}
      subtitle={member.email}
      maxWidth={400}
      onDismiss={onDismiss}
      actions={<Button mode="text" label="Close" onPress={onDismiss} />}
    >
      <View style={layout.wrappingRow}>
        <StatusChip {...ROLE_APPEARANCES[member.role]} />
        <SecondaryText>Joined {formatDate(member.joinedAt)}</SecondaryText>
      </View>
      <QueryView query={query}>
        {(memberDetail) => (
          <View style={layout.tightStack}>
            <Button label="Open schedule" onPress={openSchedule} />
            <RoleButton member={member} onChanged={onDismiss} />
            {isSelf ? (
              <SecondaryText>You can leave the school from your Profile.</SecondaryText>
            ) : (
              <RemoveButton member={memberDetail} onRemoved={onRemoved} />
            )}
          </View>
        )}
      </QueryView>
    </Dialog>
  );
}
