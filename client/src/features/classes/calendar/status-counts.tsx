import type { DaySummary } from '@lesson-tracker/domain/schemas/calendar';
import { planStatusSchema } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../../ui/icon';
import type { StatusAppearance } from '../../../ui/status';
import { layout, useAppTheme } from '../../../ui/theme';
import { PLAN_STATUS_APPEARANCES } from '../../plans/plan-status';

type StatusCount = StatusAppearance & { classCount: number };

export function getStatusCounts(summaries: readonly DaySummary[]): StatusCount[] {
  return planStatusSchema.options.flatMap((status) => {
    const classCount = summaries.reduce(
      (sum, entry) => sum + (entry.planStatus === status ? entry.classCount : 0),
      0,
    );
    return classCount === 0 ? [] : { ...PLAN_STATUS_APPEARANCES[status], classCount };
  });
}

export function formatStatusCount({ classCount, label }: StatusCount): string {
  return `${classCount} ${label}`;
}

/** A status as a coloured icon and one line of text, for where a chip does not fit. */
export function StatusMark({
  icon,
  tone,
  label,
}: Omit<StatusAppearance, 'label'> & { label: string | null }): ReactNode {
  const { color } = useAppTheme().tones[tone];
  return (
    <View style={[styles.mark, label !== null && styles.shrinking]}>
      <Icon name={icon} size={14} color={color} />
      {label !== null && (
        <Text variant="labelSmall" numberOfLines={1} style={[styles.label, layout.tabularFigures, { color }]}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinking: { flexShrink: 1, minWidth: 14 },
  label: { flexShrink: 1, letterSpacing: 0 },
});
