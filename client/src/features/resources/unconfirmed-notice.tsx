import { MAX_UNCONFIRMED_COUNT } from '@lesson-tracker/domain/schemas/resource-queue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../ui/icon';
import { layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClassCount } from '../classes/format';
import { useUnconfirmedCountsQuery } from './queries';
import { UNCONFIRMED_APPEARANCE } from './resource-badge';

function formatUnconfirmedCount(classCount: number): string {
  return classCount < MAX_UNCONFIRMED_COUNT
    ? formatClassCount(classCount)
    : `${MAX_UNCONFIRMED_COUNT - 1}+ classes`;
}

/** The flag on Admin Home. It renders nothing while no class has the warning. */
export function UnconfirmedNotice(): ReactNode {
  const { label, icon, tone } = UNCONFIRMED_APPEARANCE;
  const { color, backgroundColor } = useAppTheme().tones[tone];
  const { upcomingCount = 0, endedCount = 0 } = useUnconfirmedCountsQuery().data ?? {};
  const counts = [
    upcomingCount > 0 && `${formatUnconfirmedCount(upcomingCount)} within 24 h`,
    endedCount > 0 && `${formatUnconfirmedCount(endedCount)} ended`,
  ].filter(Boolean);
  if (counts.length === 0) return null;
  return (
    <Touchable
      onPress={() => router.push(`/admin/unconfirmed?period=${upcomingCount > 0 ? 'upcoming' : 'ended'}`)}
      style={[layout.row, styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={[layout.fill, layout.wrappingRow, styles.text]}>
        <Text variant="labelLarge" style={{ color }}>
          {label}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          {counts.join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, paddingVertical: 4, outlineOffset: -3 },
  text: { rowGap: 0 },
});
