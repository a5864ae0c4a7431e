import { getPercentage, getRate } from '@lesson-tracker/domain/rules/reports';
import type { OverviewTeacher, RateName } from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { layout, type Tone, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { createRateLink, formatRateCounts, getRateLabel } from '../figures';
import { type FiguresRow, formatWeekHeading, type WeekRow } from './figure-rows';
import { FigureTable, type TableCell } from './figure-table';
import { OverviewSection } from './layout';

const TITLE = 'Teachers by week';

const LEVELS: { minPercentage: number; label: string; tone: Tone }[] = [
  { minPercentage: 90, label: '90% or more', tone: 'success' },
  { minPercentage: 70, label: '70–89%', tone: 'warning' },
  { minPercentage: 0, label: 'Under 70%', tone: 'danger' },
];

interface HeatMapProps {
  teacherRows: FiguresRow<OverviewTeacher>[];
  weekRows: WeekRow[];
  rateName: RateName;
  /** Shows each cell's counts instead of its percentage and colour. */
  showsCounts: boolean;
}

function Legend(): ReactNode {
  const { tones } = useAppTheme();
  return (
    <View style={layout.wrappingRow}>
      {LEVELS.map(({ label, tone }) => (
        <Text key={tone} variant="labelMedium" style={[styles.legendItem, tones[tone]]}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function HeatMap({ teacherRows, weekRows, rateName, showsCounts }: HeatMapProps): ReactNode {
  const getSortKey = ({ figures }: FiguresRow): number =>
    getPercentage(getRate(figures, rateName)) ?? Number.MAX_SAFE_INTEGER;

  function createCell({ figures, filter }: FiguresRow<OverviewTeacher>, week: WeekRow): TableCell {
    const rate = figures.weekRates[rateName][week.weekIndex] ?? [0, 0];
    const link = createRateLink(rate, rateName, { ...week.filter, teacherId: filter.teacherId });
    const percentage = getPercentage(rate);
    if (percentage === null) return link;
    const cell = { ...link, label: `week of ${week.label}, ${link.label}` };
    return showsCounts
      ? { ...cell, text: formatRateCounts(rate) }
      : { ...cell, tone: LEVELS.find(({ minPercentage }) => percentage >= minPercentage)?.tone };
  }

  return (
    <OverviewSection
      title={TITLE}
      description={`${getRateLabel(rateName)}, lowest first`}
      controls={!showsCounts && <Legend />}
    >
      <FigureTable<FiguresRow<OverviewTeacher>>
        hasWeekColumns
        label={TITLE}
        rowHeading="Week of"
        rows={[...teacherRows].sort((first, second) => getSortKey(first) - getSortKey(second))}
        columns={weekRows.map((week) => ({
          label: formatWeekHeading(week),
          getCell: (teacher) => createCell(teacher, week),
        }))}
        minColumnWidth={showsCounts ? 70 : TOUCH_TARGET_SIZE + 4}
      />
    </OverviewSection>
  );
}

const styles = StyleSheet.create({
  legendItem: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: 4, overflow: 'hidden' },
});
