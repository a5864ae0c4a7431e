import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../ui/button';
import { type Option, SegmentedControl } from '../../../ui/choices';
import { createDateFormatter, formatDay } from '../../../ui/format';
import { Heading } from '../../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../../ui/theme';
import { type CalendarView, getPeriod, shiftDate } from './period';
import type { CalendarState } from './use-calendar-state';

const VIEW_OPTIONS: Option<CalendarView>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });
const formatDayOfMonth = createDateFormatter({ day: 'numeric', month: 'short' });

function formatPeriod({ view, date, now }: CalendarState): string {
  if (view === 'month') return formatMonth(date);
  const { from, to } = getPeriod(view, date);
  const lastDay = new Date(Date.parse(to) - 1);
  const text = view === 'day' ? formatDay(date) : `${formatDayOfMonth(from)} – ${formatDayOfMonth(lastDay)}`;
  return lastDay.getFullYear() === now.getFullYear() ? text : `${text} ${lastDay.getFullYear()}`;
}

interface CalendarToolbarProps {
  state: CalendarState;
  /** Shown after the view toggle. */
  controls?: ReactNode;
}

export function CalendarToolbar({ state, controls }: CalendarToolbarProps): ReactNode {
  const { view, date, setView, setDate } = state;
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const title = (
    <Heading
      aria-live="polite"
      variant={isWide ? 'titleLarge' : 'titleMedium'}
      style={[styles.title, isWide && styles.wideTitle]}
    >
      {formatPeriod(state)}
    </Heading>
  );
  return (
    <View
      style={[
        styles.toolbar,
        isWide && styles.wideToolbar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.navigation}>
        {!isWide && title}
        <Button mode={isWide ? 'outlined' : 'text'} label="Today" onPress={() => setDate(undefined)} />
        <IconButton
          icon="chevron-left"
          label={`Previous ${view}`}
          onPress={() => setDate(shiftDate(view, date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${view}`}
          onPress={() => setDate(shiftDate(view, date, 1))}
        />
        {isWide && title}
      </View>
      <View style={layout.wrappingRow}>
        <View style={styles.viewToggle}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
        {isWide ? controls : controls && <View style={styles.narrowControls}>{controls}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: 16, paddingBottom: 8, borderBottomWidth: 1 },
  wideToolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8 },
  navigation: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flexGrow: 1, flexShrink: 1 },
  wideTitle: { paddingLeft: 8, paddingRight: 24 },
  narrowControls: { flexGrow: 1, flexBasis: 92, minWidth: 0 },
  viewToggle: { flexGrow: 1, maxWidth: '100%' },
});
