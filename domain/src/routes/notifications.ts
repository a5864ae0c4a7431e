import * as z from 'zod';

import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '../schemas/common';
import {
  MAX_UNREAD_COUNT,
  notificationPreferencesSchema,
  notificationSchema,
  pushServicesSchema,
  pushTargetSchema,
} from '../schemas/notifications';
import type { RouteTable } from './route';

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/api/notifications',
    access: 'member',
    summary: "List the caller's notifications, newest first",
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/api/notifications/unread-count',
    access: 'member',
    summary: `Count the caller's unread notifications, up to ${MAX_UNREAD_COUNT}`,
    response: z.object({ unreadCount: z.int() }),
  },
  markNotificationRead: {
    method: 'POST',
    path: '/api/notifications/:id/read',
    access: 'member',
    summary: 'Mark a notification as read',
    params: idParamsSchema,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/api/notifications/read',
    access: 'member',
    summary: 'Mark all notifications as read, except those newer than `newestId`',
    body: z.object({ newestId: idSchema.optional() }),
  },
  getNotificationPreferences: {
    method: 'GET',
    path: '/api/notification-preferences',
    access: 'admin',
    summary: 'Get the subjects and kinds of work that the caller is notified of',
    response: notificationPreferencesSchema,
  },
  updateNotificationPreferences: {
    method: 'PUT',
    path: '/api/notification-preferences',
    access: 'admin',
    summary: 'Choose the subjects and kinds of work that the caller is notified of',
    body: notificationPreferencesSchema,
  },
  getPushServices: {
    method: 'GET',
    path: '/api/push-services',
    access: 'user',
    summary: 'Get the push services that a device can subscribe to',
    response: pushServicesSchema,
  },
  savePushSubscription: {
    method: 'PUT',
    path: '/api/push-subscription',
    access: 'user',
    summary: "Set the push address of a member's session, taking it from any other session",
    body: pushTargetSchema,
  },
  deletePushSubscription: {
    method: 'DELETE',
    path: '/api/push-subscription',
    access: 'user',
    summary: "Remove this session's push address, so that its alerts use the WebSocket",
  },
} as const satisfies RouteTable;
