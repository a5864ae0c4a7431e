import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMember } from '../../../data/session-context';
import { Button } from '../../../ui/button';
import { formatDay } from '../../../ui/format';
import { EmptyState, LoadingState, QueryView } from '../../../ui/states';
import { layout, useAppTheme, useIsWide } from '../../../ui/theme';
import type { ClassRange } from '../class-range';
import { useClassesQuery, useFirstClassQuery } from '../queries';
import { Agenda } from './agenda';
import { MonthGrid } from './month-grid';
import { getCalendarDays, getPeriod, selectSchoolDays } from './period';
import { TeacherTable } from './teacher-table';
import { TimeGrid } from './time-grid';
import { CalendarToolbar } from './toolbar';
import type { CalendarState } from './use-calendar-state';

/** More teachers' classes would not fit side by side in a day of the time grid. */
const MAX_TIME_GRID_TEACHER_COUNT = 2;
const EPOCH = new Date(0).toISOString();

interface CalendarProps {
  state: CalendarState;
  /** Undefined shows the whole school. */
  teacherId: string | undefined;
  /** Shown above the toolbar. */
  header?: ReactNode;
  /** Shown in the toolbar. */
  controls?: ReactNode;
  /** Shown when there is no class on any date. */
  emptyState: ReactNode;
}

function EmptyPeriod({ state, range, emptyState }: CalendarProps & { range: ClassRange }): ReactNode {
  const firstClassQuery = useFirstClassQuery(EPOCH, range.teacherId);
  const nextClass = useFirstClassQuery(range.to, range.teacherId).data?.items[0];
  if (firstClassQuery.isLoading) return <LoadingState />;
  if (firstClassQuery.data?.items.length === 0) return emptyState;
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={state.view === 'week' ? 'No classes this week.' : `No classes on ${formatDay(state.date)}.`}
      action={
        nextClass && (
          <Button
            label={`Next class: ${formatDay(nextClass.startAt)}`}
            onPress={() => state.setDate(new Date(nextClass.startAt))}
          />
        )
      }
    />
  );
}

/** The day, week and month views. The month view lists the classes of its selected day. */
export function Calendar(props: CalendarProps): ReactNode {
  const { state, teacherId, header, controls } = props;
  const { view, date, now } = state;
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const { staffId } = useMember();
  const period = getPeriod(view === 'week' ? 'week' : 'day', date);
  const range = { from: period.from, to: period.to, teacherId };
  const query = useClassesQuery(range);
  const classes = query.data ?? [];
  const days = getCalendarDays(period.days, classes, now);

  const toolbar = <CalendarToolbar state={state} controls={controls} />;
  const monthGrid = view === 'month' && <MonthGrid state={state} teacherId={teacherId} />;
  const emptyState = <QueryView query={query}>{() => <EmptyPeriod {...props} range={range} />}</QueryView>;

  function renderWideView(): ReactNode {
    if (monthGrid) {
      return (
        <View style={styles.month}>
          <ScrollView style={layout.fill} contentContainerStyle={styles.scrollContent}>
            {monthGrid}
          </ScrollView>
          <View style={[styles.selectedDay, { borderColor: colors.outlineVariant }]}>
            <Agenda state={state} days={days} emptyState={emptyState} />
          </View>
        </View>
      );
    }
    if (classes.length === 0)
      return <ScrollView contentContainerStyle={styles.scrollContent}>{emptyState}</ScrollView>;
    const hasManyTeachers =
      !teacherId && new Set(classes.map(getTeachingStaffId)).size > MAX_TIME_GRID_TEACHER_COUNT;
    if (hasManyTeachers) return <TeacherTable days={selectSchoolDays(days)} now={now} />;
    if (view === 'day') return <Agenda state={state} days={days} emptyState={emptyState} />;
    return (
      <TimeGrid key={period.from} days={selectSchoolDays(days)} staffId={teacherId ?? staffId} now={now} />
    );
  }

  if (isWide) {
    return (
      <View style={layout.fill}>
        <ScrollView style={styles.wideHeader}>{header}</ScrollView>
        {toolbar}
        {renderWideView()}
      </View>
    );
  }
  const listHeader = (
    <>
      {header}
      {toolbar}
      {monthGrid}
    </>
  );
  return <Agenda state={state} days={days} header={listHeader} emptyState={emptyState} />;
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  wideHeader: { flexGrow: 0, flexShrink: 0, maxHeight: '36%' },
  month: { flex: 1, flexDirection: 'row' },
  selectedDay: { width: '32%', minWidth: 280, borderLeftWidth: 1 },
});
