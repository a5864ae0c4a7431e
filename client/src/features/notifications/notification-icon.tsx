import type { NotificationChange, NotificationType } from '@lesson-tracker/domain/schemas/notifications';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import type { StatusAppearance } from '../../ui/status';
import { CORNER_RADIUS, useAppTheme } from '../../ui/theme';
import { PLAN_STATUS_APPEARANCES } from '../plans/plan-status';
import { REQUEST_APPEARANCES } from '../resources/resource-badge';

type Appearance = Pick<StatusAppearance, 'icon' | 'tone'>;

const TYPE_APPEARANCES: Record<NotificationType, Appearance> = {
  plan_submitted: PLAN_STATUS_APPEARANCES.Submitted,
  query: PLAN_STATUS_APPEARANCES.Query,
  approved: PLAN_STATUS_APPEARANCES.Approved,
  reply: { icon: 'reply-outline', tone: 'info' },
  resource_requested: REQUEST_APPEARANCES.Open,
  resource_updated: REQUEST_APPEARANCES.Acknowledged,
  evidence_received: { icon: 'image-outline', tone: 'info' },
  evidence_more: { icon: 'camera-retake-outline', tone: 'warning' },
  schedule_changed: { icon: 'calendar-edit', tone: 'neutral' },
  timetable_changed: { icon: 'calendar-month-outline', tone: 'neutral' },
  class_not_taught: { icon: 'calendar-alert', tone: 'warning' },
  member_joined: { icon: 'account-plus-outline', tone: 'neutral' },
  admin_requested: { icon: 'account-clock-outline', tone: 'warning' },
  admin_approved: { icon: 'account-check-outline', tone: 'success' },
  reminder: { icon: 'bell-ring-outline', tone: 'warning' },
};

const REMOVAL_APPEARANCE: Appearance = { icon: 'calendar-remove-outline', tone: 'neutral' };

const CHANGE_APPEARANCES: Partial<Record<NotificationChange, Appearance>> = {
  ...REQUEST_APPEARANCES,
  added: { icon: 'calendar-plus', tone: 'neutral' },
  substituted: { icon: 'account-switch-outline', tone: 'neutral' },
  cancelled: REMOVAL_APPEARANCE,
  deleted: REMOVAL_APPEARANCE,
  removed: REMOVAL_APPEARANCE,
};

export function NotificationIcon({
  type,
  change,
}: {
  type: NotificationType;
  change?: NotificationChange;
}): ReactNode {
  const { icon, tone } = (change && CHANGE_APPEARANCES[change]) ?? TYPE_APPEARANCES[type];
  const { color, backgroundColor } = useAppTheme().tones[tone];
  return (
    <View style={[styles.icon, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ icon: { padding: 8, borderRadius: CORNER_RADIUS } });
