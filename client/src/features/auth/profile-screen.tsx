import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/session-context';
import { Avatar } from '../../ui/avatar';
import { Button, OnlineButton } from '../../ui/button';
import { ListRow, Panel, RowPanel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status';
import { Heading, SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { NotificationSettings } from '../notifications/notification-settings';
import { LeaveSchoolButton } from '../schools/leave-school-button';
import { ROLE_APPEARANCES } from '../schools/roles';
import { useUnsentUploads } from '../uploads/use-unsent-uploads';
import { ChangeNameDialog, ChangePasswordDialog, DeleteAccountDialog } from './profile-dialogs';
import { useAccountExit } from './use-account-exit';

function IdentityPanel(): ReactNode {
  const { email, member } = useAccount();
  const name = member?.displayName ?? email;
  return (
    <Panel style={styles.identity}>
      <Avatar name={name} size={64} />
      <View style={[layout.fill, layout.tightStack]}>
        <View>
          <Heading variant={member ? 'titleLarge' : 'titleMedium'}>{name}</Heading>
          {member && <SecondaryText>{email}</SecondaryText>}
          <SecondaryText>{member?.schoolName ?? 'No school yet'}</SecondaryText>
        </View>
        {member && <StatusChip {...ROLE_APPEARANCES[member.role]} />}
      </View>
    </Panel>
  );
}

/** Links to screens that the navigation bar can lack. */
function WorkLinks(): ReactNode {
  const { member } = useAccount();
  const { unsentCount } = useUnsentUploads();
  const isTeachingAdmin = member?.role === 'admin' && member.hasClasses;
  if (!isTeachingAdmin && unsentCount === 0) return null;
  return (
    <RowPanel>
      {isTeachingAdmin && (
        <ListRow
          icon="calendar-month-outline"
          title="Classes I teach"
          onPress={() => router.push('/schedule')}
        />
      )}
      {unsentCount > 0 && (
        <ListRow
          icon="cloud-upload-outline"
          title={`Unsent uploads (${unsentCount})`}
          onPress={() => router.push('/uploads')}
        />
      )}
    </RowPanel>
  );
}

export function ProfileScreen(): ReactNode {
  const { member } = useAccount();
  const { signOut, isSigningOut } = useAccountExit();
  const [openDialog, setOpenDialog] = useState<'name' | 'password' | 'deletion'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const hasNavigationBar = member !== null && member.role !== 'admin_pending';

  return (
    <Screen title="Profile" navigation={hasNavigationBar ? 'none' : 'back'} maxWidth={640}>
      <IdentityPanel />
      <WorkLinks />
      {member && <NotificationSettings />}
      <RowPanel>
        {member && (
          <ListRow icon="account-edit-outline" title="Change name" onPress={() => setOpenDialog('name')} />
        )}
        <ListRow icon="lock-outline" title="Change password" onPress={() => setOpenDialog('password')} />
      </RowPanel>
      <OnlineButton icon="logout" label="Sign out" isPending={isSigningOut} onPress={signOut} />
      <View style={styles.destructiveActions}>
        {member && <LeaveSchoolButton />}
        <Button mode="text" label="Delete account" isDestructive onPress={() => setOpenDialog('deletion')} />
      </View>
      {openDialog === 'name' && <ChangeNameDialog onDismiss={closeDialog} />}
      {openDialog === 'password' && <ChangePasswordDialog onDismiss={closeDialog} />}
      {openDialog === 'deletion' && <DeleteAccountDialog onDismiss={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: 16, padding: 16 },
  destructiveActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});
