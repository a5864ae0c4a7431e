import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatHost } from '../../data/server-url';
import { useSession } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { Button } from '../../ui/button';
import { ListRow, RowPanel } from '../../ui/panel';
import { useIsWide } from '../../ui/theme';

/** Shows, in the phone app, the host that receives the password. */
export function ServerRow(): ReactNode {
  const { serverUrl } = useSession().connection;
  if (!useDependencies().canChangeServer) return null;
  return (
    <RowPanel>
      <ListRow
        icon="server-outline"
        title="Change server"
        description={formatHost(serverUrl)}
        onPress={() => router.push('/server')}
      />
    </RowPanel>
  );
}

/** Passes a join link from a phone's browser to the app. One build cannot claim every school's domain. */
export function OpenInAppButton({ joinCode }: { joinCode: string | undefined }): ReactNode {
  const { serverUrl } = useSession().connection;
  const { canChangeServer } = useDependencies();
  if (useIsWide() || canChangeServer || !joinCode) return null;
  const query = new URLSearchParams({ origin: serverUrl, code: joinCode }).toString();
  return (
    <Button
      mode="text"
      icon="cellphone"
      label="Have the app? Open it"
      onPress={() => router.navigate(`lessontracker://server?${query}`)}
    />
  );
}
