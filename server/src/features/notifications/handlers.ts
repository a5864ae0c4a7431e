import type { notificationRoutes } from '@lesson-tracker/domain/routes/notifications';

import type { Handlers } from '../../http/handler';
import { getPreferences, updatePreferences } from './preferences';
import { countUnread, listNotifications, markAllRead, markRead } from './records';
import { deleteSubscription, saveSubscription } from './subscriptions';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: (context, { query }) => listNotifications(context, query),
  getUnreadCount: countUnread,
  markNotificationRead: async (context, { params }) => void (await markRead(context, params.id)),
  markAllNotificationsRead: (context, { body }) => markAllRead(context, body.newestId),
  getNotificationPreferences: getPreferences,
  updateNotificationPreferences: (context, { body }) => updatePreferences(context, body),
  getPushServices: ({ services: { config } }) =>
    Promise.resolve({
      isExpoEnabled: config.expoPush !== null,
      vapidPublicKey: config.webPush?.publicKey ?? null,
    }),
  savePushSubscription: (context, { body }) => saveSubscription(context, body),
  deletePushSubscription: deleteSubscription,
};
