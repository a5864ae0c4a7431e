import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

import { Store } from '../data/store';
import type { PushReceiver } from '../dependencies';

// The server names this channel in each message.
const CHANNEL_ID = 'default';

/** Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'School updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushReceiver(): PushReceiver {
  const projectId = (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)?.projectId;
  const tapData = new Store<unknown>(null);

  function recordTap(response: Notifications.NotificationResponse | null): void {
    if (response === null) return;
    tapData.setValue(response.notification.request.content.data);
    Notifications.clearLastNotificationResponse();
  }

  recordTap(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(recordTap);
  // A subscribed device gets no alert over the WebSocket, so the system also shows these in the open app.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    tapData,
    async getState({ isExpoEnabled }) {
      if (!isExpoEnabled || !projectId) return { permission: 'unsupported' };
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted) return { permission: canAskAgain ? 'undetermined' : 'denied' };
      await createChannel();
      const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
      return { permission: 'granted', target: { service: 'expo', token } };
    },
    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },
    clearAlerts: Notifications.dismissAllNotificationsAsync,
  };
}
