import type { DaySummary } from '@lesson-tracker/domain/schemas/calendar';
import type { Holiday } from '@lesson-tracker/domain/schemas/terms';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDateValue } from '../../../ui/form/date-time-value';
import { createDateFormatter, formatDay } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { SecondaryText } from '../../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useHolidaysQuery } from '../../timetables/queries';
import { containsRange, useOfflineClassesQuery } from '../offline-classes';
import { useClassesQuery, useDaySummariesQuery } from '../queries';
import { getPeriod, summarizeClasses } from './period';
import { formatStatusCount, getStatusCounts, StatusMark } from './status-counts';
import type { CalendarState } from './use-calendar-state';

const formatWeekday = createDateFormatter({ weekday: 'short' });

interface GridProps {
  state: CalendarState;
  summaries: DaySummary[];
  /** Returns whether the classes of `day` are unknown until the connection returns. */
  isUnavailable: (day: Date) => boolean;
}

function DayCell({
  state,
  summaries,
  isUnavailable,
  day,
  holidays,
}: GridProps & { day: Date; holidays: Holiday[] }): ReactNode {
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const dateValue = formatDateValue(day);
  const statusCounts = getStatusCounts(summaries.filter(({ date }) => date === dateValue));
  const holiday = holidays.find(({ startDate, endDate }) => startDate <= dateValue && dateValue <= endDate);
  const isToday = isSameDay(day, state.now);
  const isSelected = isSameDay(day, state.date);
  return (
    <Touchable
      aria-label={[
        formatDay(day),
        ...(isToday ? ['today'] : []),
        ...(holiday ? [holiday.name] : []),
        ...statusCounts.map(formatStatusCount),
        ...(isUnavailable(day) ? ['not saved on this device'] : []),
      ].join(', ')}
      aria-current={isSelected}
      onPress={() => state.setDate(day)}
      style={[
        styles.day,
        isWide && styles.wideDay,
        holiday && { backgroundColor: colors.background },
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.5}
        style={[
          styles.dayNumber,
          layout.tabularFigures,
          isToday && { backgroundColor: colors.primary, color: colors.onPrimary },
        ]}
      >
        {day.getDate()}
      </Text>
      <View style={isWide ? styles.wideMarks : styles.marks}>
        {isUnavailable(day) && <Icon name="cloud-off-outline" size={14} color={colors.outline} />}
        {holiday && (
          <SecondaryText variant="labelSmall" numberOfLines={isWide ? 2 : 1} style={styles.holiday}>
            {isWide ? holiday.name : 'Holiday'}
          </SecondaryText>
        )}
        {statusCounts.map((count) => (
          <StatusMark key={count.label} {...count} label={isWide ? formatStatusCount(count) : null} />
        ))}
      </View>
    </Touchable>
  );
}

function Grid(props: GridProps): ReactNode {
  const { state } = props;
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const { from, days } = getPeriod('month', state.date);
  const holidays = useHolidaysQuery().data?.items ?? [];
  const weekdays = getPeriod('week', state.date).days;
  const leadingCellCount = new Date(from).getDay();
  const weekCount = Math.ceil((leadingCellCount + days.length) / weekdays.length);
  const borderStyle = { borderColor: colors.outlineVariant };
  return (
    <View style={[styles.grid, { backgroundColor: colors.surface }]}>
      <View aria-hidden style={[styles.weekdays, borderStyle]}>
        {weekdays.map((weekday) => (
          <SecondaryText
            key={weekday.getDay()}
            variant="labelMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.weekday}
          >
            {formatWeekday(weekday)}
          </SecondaryText>
        ))}
      </View>
      {Array.from({ length: weekCount }, (_value, weekIndex) => (
        <View key={weekIndex} style={[styles.week, isWide && styles.wideWeek, borderStyle]}>
          {weekdays.map((_weekday, index) => {
            const day = days[weekIndex * weekdays.length + index - leadingCellCount];
            return (
              <View key={index} style={[layout.fill, isWide && index > 0 && styles.wideCell, borderStyle]}>
                {day && <DayCell {...props} day={day} holidays={holidays} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function TeacherMonthGrid({ state, teacherId }: { state: CalendarState; teacherId: string }): ReactNode {
  const { from, to } = getPeriod('month', state.date);
  const { data: classes, isPaused } = useClassesQuery({ from, to, teacherId });
  const offlineClasses = useOfflineClassesQuery().data;
  const ownClasses = offlineClasses?.teacherId === teacherId ? offlineClasses : undefined;
  return (
    <Grid
      state={state}
      summaries={summarizeClasses(classes ?? ownClasses?.classes ?? [])}
      isUnavailable={(day) =>
        isPaused && !classes && !(ownClasses && containsRange(ownClasses, getPeriod('day', day)))
      }
    />
  );
}

/** A school has thousands of classes a month, so the server counts them. */
function SchoolMonthGrid({ state }: { state: CalendarState }): ReactNode {
  const { from, days } = getPeriod('month', state.date);
  const { data, isPaused } = useDaySummariesQuery({ from, dayCount: days.length });
  return <Grid state={state} summaries={data ?? []} isUnavailable={() => isPaused && !data} />;
}

/** The month of the selected day, with each day's plan statuses. */
export function MonthGrid({
  state,
  teacherId,
}: {
  state: CalendarState;
  teacherId: string | undefined;
}): ReactNode {
  return teacherId ? (
    <TeacherMonthGrid state={state} teacherId={teacherId} />
  ) : (
    <SchoolMonthGrid state={state} />
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: 8, borderBottomWidth: 1 },
  weekday: { flex: 1, textAlign: 'center' },
  week: { flexDirection: 'row', borderBottomWidth: 1 },
  wideWeek: { flexGrow: 1, minHeight: 92 },
  wideCell: { borderLeftWidth: 1 },
  day: { flexGrow: 1, alignItems: 'center', minHeight: 52, paddingVertical: 4, outlineOffset: -3 },
  wideDay: { alignItems: 'flex-start', gap: 4, paddingHorizontal: 4 },
  dayNumber: { minWidth: 26, padding: 3, borderRadius: 13, overflow: 'hidden', textAlign: 'center' },
  holiday: { letterSpacing: 0 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  wideMarks: { alignSelf: 'stretch', gap: 2 },
});
