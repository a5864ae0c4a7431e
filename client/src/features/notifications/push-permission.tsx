import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { useMember } from '../../data/session-context';
import { usePreference } from '../../data/use-preference';
import { useDependencies } from '../../dependencies';
import { Button, OnlineButton } from '../../ui/button';
import { ListRow, Panel } from '../../ui/panel';
import { layout } from '../../ui/theme';
import { usePushPermissionQuery } from './queries';

const INVITATION = 'Get alerts when the app is closed';

/** The system prompt appears only from this button, after the user has read what it is for. */
function EnableAlertsButton(): ReactNode {
  const { pushReceiver, toaster } = useDependencies();
  const { refetch } = usePushPermissionQuery();
  const enableAlerts = (): Promise<unknown> =>
    pushReceiver
      .requestPermission()
      .then(() => refetch({ throwOnError: true }))
      .catch(() => toaster.showError('Alerts could not be turned on. The Notifications list still works.'));
  return <OnlineButton mode="contained-tonal" label="Turn on" onPress={enableAlerts} />;
}

/** Offers system alerts until the user answers. */
export function PushInvitation(): ReactNode {
  const { notify, role } = useMember();
  const { data: permission } = usePushPermissionQuery();
  const isDismissed = usePreference('isPushInvitationDismissed', z.boolean(), false);
  if (!notify || permission !== 'undetermined' || !isDismissed.isLoaded || isDismissed.value) return null;
  return (
    <Panel style={styles.invitation}>
      <ListRow
        icon="bell-ring-outline"
        title={INVITATION}
        description={
          role === 'admin'
            ? 'Urgent requests come at once, and the rest as a summary.'
            : 'Hear at once about queries, approvals and changes to your classes.'
        }
      />
      <View style={[layout.wrappingRow, styles.actions]}>
        <Button mode="text" label="Not now" onPress={() => isDismissed.setValue(true)} />
        <EnableAlertsButton />
      </View>
    </Panel>
  );
}

/** Says how to get system alerts on a device that lacks the permission. */
export function PushPermissionRow({ permission }: { permission: 'undetermined' | 'denied' }): ReactNode {
  const { openSettings } = useDependencies();
  if (permission === 'undetermined') return <ListRow title={INVITATION} trailing={<EnableAlertsButton />} />;
  const isBrowser = Platform.OS === 'web';
  return (
    <ListRow
      icon="bell-off-outline"
      title="No alerts while the app is closed"
      description={`To get them, allow notifications in ${isBrowser ? "the browser's site settings" : 'Settings'}.`}
      onPress={isBrowser ? undefined : openSettings}
    />
  );
}

const styles = StyleSheet.create({
  invitation: { marginHorizontal: 16, marginTop: 16, paddingTop: 4 },
  actions: { justifyContent: 'flex-end', paddingHorizontal: 16, paddingBottom: 12 },
});
