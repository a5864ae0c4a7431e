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
export function CountBadge({
  count,
  isOnFrame,
}: {
  count: number | string | undefined;
  isOnFrame?: boolean;
}): ReactNode {
  const { colors, frame } = useAppTheme();
  if (!count) return null;
  return (
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={1.2}
      style={[
        styles.badge,
        layout.tabularFigures,
        isOnFrame
          ? { backgroundColor: frame.color, color: frame.backgroundColor }
          : { backgroundColor: colors.primary, color: colors.onPrimary },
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
      <View style={styles.noticeMessage}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="bodyMedium" style={[layout.fill, { color }]}>
          {message}
        </Text>
      </View>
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
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    letterSpacing: 0,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
  notice: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: CORNER_RADIUS },
  noticeMessage: { flex: 1, flexDirection: 'row', gap: 8, minWidth: 172 },
});
