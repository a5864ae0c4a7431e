import { MAX_UNREAD_COUNT } from '@lesson-tracker/domain/schemas/notifications';

import { useAccount } from '../../data/session-context';
import type { IconName } from '../../ui/icon';
import { useIsWide } from '../../ui/theme';
import { useUnreadCountQuery } from '../notifications/queries';
import { useUnsentUploads } from '../uploads/use-unsent-uploads';

export interface Destination {
  label: string;
  icon: IconName;
  href: string;
  count?: number | string;
}

/** Returns the account's navigation destinations; a phone has room for five. */
export function useDestinations(): Destination[] {
  const { member } = useAccount();
  const isWide = useIsWide();
  const { unsentCount } = useUnsentUploads();
  const unreadCount = useUnreadCountQuery().data?.unreadCount;
  if (member === null || member.role === 'admin_pending') return [];

  const schedule: Destination = { label: 'Schedule', icon: 'calendar-month-outline', href: '/schedule' };
  const uploads: Destination = {
    label: 'Uploads',
    icon: 'cloud-upload-outline',
    href: '/uploads',
    count: unsentCount,
  };
  const overview: Destination = { label: 'Overview', icon: 'chart-box-outline', href: '/overview' };
  const notifications: Destination = {
    label: 'Notifications',
    icon: 'bell-outline',
    href: '/notifications',
    count: unreadCount === MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT - 1}+` : unreadCount,
  };
  const profile: Destination = { label: 'Profile', icon: 'account-circle-outline', href: '/profile' };
  if (member.role === 'teacher') return [schedule, uploads, overview, notifications, profile];

  return [
    { label: 'Home', icon: 'inbox-outline', href: '/admin/plans' },
    ...(member.hasClasses && isWide ? [{ ...schedule, label: 'My classes' }, uploads] : []),
    overview,
    { label: 'School', icon: 'school-outline', href: '/school' },
    notifications,
    profile,
  ];
}
