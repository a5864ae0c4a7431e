import { pushTargetSchema } from '@lesson-tracker/domain/schemas/notifications';

import { Store } from '../data/store';
import type { PushReceiver } from '../dependencies';

function encodeBase64Url(bytes: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(bytes)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function createSubscription(vapidPublicKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const subscription = await pushManager.getSubscription();
  const currentKey = subscription?.options.applicationServerKey;
  // `subscribe` rejects while there is a subscription with another key.
  if (currentKey && encodeBase64Url(currentKey) !== vapidPublicKey) await subscription.unsubscribe();
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: vapidPublicKey });
}

export function createPushReceiver(): PushReceiver {
  // Safari on iOS has PushManager only in an app that was added to the Home Screen.
  const isSupported = 'serviceWorker' in navigator && 'PushManager' in window;
  const tapData = new Store<unknown>(null);
  if (isSupported) {
    navigator.serviceWorker.addEventListener('message', ({ data }: MessageEvent<{ tapData?: unknown }>) => {
      if (data.tapData) tapData.setValue(data.tapData);
    });
  }

  return {
    tapData,
    async getState({ vapidPublicKey }) {
      if (!isSupported || vapidPublicKey === null) return { permission: 'unsupported' };
      const { permission } = Notification;
      if (permission !== 'granted')
        return { permission: permission === 'default' ? 'undetermined' : permission };
      const subscription = await createSubscription(vapidPublicKey);
      return { permission, target: pushTargetSchema.parse({ service: 'web', ...subscription.toJSON() }) };
    },
    requestPermission: async () => void (await Notification.requestPermission()),
    async clearAlerts() {
      const registration = isSupported ? await navigator.serviceWorker.getRegistration() : undefined;
      for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
    },
  };
}
