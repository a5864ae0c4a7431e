import type { Notification, NotificationType, PushContent, WorkKind } from '../schemas/notifications';
import { describeNotification, type TimeFormatter } from './notification-text';

const URGENT_REQUEST_LEAD_TIME_MS = 24 * 3_600_000;

/** The types that report work for administrators. */
export const WORK_KINDS_BY_TYPE: Partial<Record<NotificationType, WorkKind>> = {
  plan_submitted: 'plans',
  reply: 'plans',
  resource_requested: 'resources',
  evidence_received: 'evidence',
  class_not_taught: 'missed_lessons',
  member_joined: 'members',
  admin_requested: 'members',
};

export type NotificationContent = Pick<Notification, 'id' | 'type' | 'refId' | 'details'>;

/** Returns whether an administrator gets this notification in the next digest instead of at once. */
export function isDigestItem(type: NotificationType, neededBy: string | undefined, now: Date): boolean {
  const isUrgent =
    neededBy !== undefined && Date.parse(neededBy) - now.getTime() <= URGENT_REQUEST_LEAD_TIME_MS;
  return type in WORK_KINDS_BY_TYPE && !isUrgent;
}

/** Returns the app's URL path for the screen that a notification opens. */
export function getNotificationPath({ type, refId, details: { change } }: NotificationContent): string {
  switch (type) {
    case 'query':
    case 'reply':
      return `/classes/${refId}?section=feedback`;
    case 'resource_updated':
      return `/classes/${refId}?section=resources`;
    case 'evidence_more':
      return `/classes/${refId}?section=evidence`;
    case 'approved':
    case 'class_not_taught':
      return `/classes/${refId}`;
    case 'schedule_changed':
      return change === 'deleted' || change === 'removed' ? '/schedule' : `/classes/${refId}`;
    case 'timetable_changed':
    case 'reminder':
      return '/schedule';
    case 'plan_submitted':
      return `/admin/plans?classId=${refId}`;
    case 'evidence_received':
      return `/admin/evidence?classId=${refId}`;
    case 'resource_requested':
      return '/admin/resources';
    case 'member_joined':
    case 'admin_requested':
      return '/school/members';
    case 'admin_approved':
      return '/admin/plans';
  }
}

/** A push message passes through other companies' servers and shows on a lock screen, so it names no one. */
export function createPushContent(notification: NotificationContent, formatTime: TimeFormatter): PushContent {
  const { id, type, refId } = notification;
  const details = { ...notification.details, group: undefined, personName: undefined };
  return {
    ...describeNotification({ type, details }, formatTime),
    data: { type, refId, path: getNotificationPath(notification), notificationId: id },
  };
}
