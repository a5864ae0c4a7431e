import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from './icon';
import { CORNER_RADIUS, layout, type Tone, useAppTheme } from './theme';

export interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusChip({ label, icon, tone }: StatusAppearance): ReactNode {
  const { color, backgroundColor } = useAppTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="labelMedium" style={[styles.chipLabel, { color }]}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count }: { count: number | string | undefined }): ReactNode {
  const { colors } = useAppTheme();
  if (!count) return null;
  return (
    <Text
      variant="labelSmall"
      style={[
        styles.badge,
        layout.tabularFigures,
        { backgroundColor: colors.primary, color: colors.onPrimary },
      ]}
    >
      {count}
    </Text>
  );
}

const NOTICE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({ tone, message, icon = NOTICE_ICONS[tone], action }: NoticeProps): ReactNode {
  const { color, backgroundColor } = useAppTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[layout.wrappingRow, styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.noticeText, { color }]}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    minHeight: 24,
    paddingLeft: 6,
    paddingRight: 8,
    borderRadius: 4,
  },
  chipLabel: { flexShrink: 1, letterSpacing: 0.1 },
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
  notice: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: CORNER_RADIUS },
  noticeText: { flex: 1, minWidth: 144 },
});
