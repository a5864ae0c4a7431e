import { type ReactNode, useState } from 'react';

import { getUserMessage } from '../../data/errors';
import { useIsOnline, useMember, useSession } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { SwitchRow } from '../../ui/choices';
import { RowPanel } from '../../ui/panel';
import { useUpdateProfileMutation } from '../schools/queries';
import { PreferencesRow } from './preferences-row';
import { PushPermissionRow } from './push-permission';
import { usePushPermissionQuery } from './queries';

function NotificationSwitch(): ReactNode {
  const session = useSession();
  const isOnline = useIsOnline();
  const { toaster } = useDependencies();
  const { mutateAsync } = useUpdateProfileMutation();
  const [unsavedValue, setUnsavedValue] = useState<boolean>();
  const savedValue = useMember().notify;

  async function saveValue(notify: boolean): Promise<void> {
    if (unsavedValue !== undefined) return;
    setUnsavedValue(notify);
    await mutateAsync({ body: { notify } }).then(
      () => session.refreshAccount(),
      (error: unknown) => toaster.showError(getUserMessage(error)),
    );
    setUnsavedValue(undefined);
  }

  return (
    <SwitchRow
      label="Notify me"
      description={
        isOnline ? 'Alerts on your devices. The Notifications list works either way.' : 'Needs a connection'
      }
      isChecked={unsavedValue ?? savedValue}
      disabled={!isOnline}
      onChange={(notify) => void saveValue(notify)}
    />
  );
}

/** The notification panel of Profile. */
export function NotificationSettings(): ReactNode {
  const { notify, role } = useMember();
  const { data: permission } = usePushPermissionQuery();
  return (
    <RowPanel>
      <NotificationSwitch />
      {notify && (permission === 'undetermined' || permission === 'denied') && (
        <PushPermissionRow permission={permission} />
      )}
      {role === 'admin' && <PreferencesRow />}
    </RowPanel>
  );
}
