import type { PushData } from '@lesson-tracker/domain/schemas/notifications';
import { router } from 'expo-router';

import { useMarkReadMutation } from './queries';

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification(): (data: Pick<PushData, 'path' | 'notificationId'>) => void {
  const { mutateAsync } = useMarkReadMutation();
  return ({ path, notificationId }) => {
    router.navigate(path);
    // Offline, the screen opens from the cache and the notification stays unread.
    if (notificationId) mutateAsync({ params: { id: notificationId } }).catch(() => undefined);
  };
}
