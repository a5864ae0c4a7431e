import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { formatDateValue } from '../../../ui/form/date-time-value';
import { formatDay, formatTime } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { SecondaryText } from '../../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { ClassRow } from '../class-row';
import { formatClassCount, joinDetails } from '../format';
import { NowLine } from './now-line';
import { type CalendarDay, summarizeClasses } from './period';
import { formatStatusCount, getStatusCounts, StatusMark } from './status-counts';
import type { CalendarState } from './use-calendar-state';

/** With more classes, the current week's past days start collapsed. */
const MAX_SHORT_LIST_CLASS_COUNT = 6;
/** With more classes, all days but the selected one start collapsed. */
const MAX_EXPANDED_CLASS_COUNT = 60;

type AgendaRow = { key: string } & (
  | { kind: 'day'; day: CalendarDay; isExpanded: boolean }
  | { kind: 'class'; classSession: ClassSession }
  | { kind: 'now' }
);

function isInitiallyExpanded(day: CalendarDay, days: CalendarDay[], { date, now }: CalendarState): boolean {
  const classCount = days.reduce((sum, { classes }) => sum + classes.length, 0);
  if (classCount <= MAX_SHORT_LIST_CLASS_COUNT || day.key === formatDateValue(date)) return true;
  const isEarlierThisWeek = days.some(({ isToday }) => isToday) && day.key < formatDateValue(now);
  return classCount <= MAX_EXPANDED_CLASS_COUNT && !isEarlierThisWeek;
}

function getClassRows({ classes, isToday }: CalendarDay, now: Date): AgendaRow[] {
  const rows = classes.map((classSession): AgendaRow => ({
    kind: 'class',
    key: classSession.id,
    classSession,
  }));
  const startedCount = classes.filter(({ startAt }) => Date.parse(startAt) <= now.getTime()).length;
  if (isToday && rows.length > 0) rows.splice(startedCount, 0, { kind: 'now', key: 'now' });
  return rows;
}

interface DayHeadingProps {
  day: CalendarDay;
  isExpanded: boolean;
  onToggle: () => void;
}

function DayHeading({ day: { date, isToday, classes }, isExpanded, onToggle }: DayHeadingProps): ReactNode {
  const { colors } = useAppTheme();
  const title = joinDetails(isToday && 'Today', formatDay(date));
  const statusCounts = getStatusCounts(summarizeClasses(classes));
  const titleText = (
    <Text variant="titleSmall" style={[styles.dayTitle, isToday && { color: colors.primary }]}>
      {title}
    </Text>
  );
  if (classes.length === 0) {
    return (
      <View style={[layout.wrappingRow, styles.day]}>
        {titleText}
        <SecondaryText variant="bodySmall">No classes</SecondaryText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, formatClassCount(classes.length), ...statusCounts.map(formatStatusCount)].join(
        ', ',
      )}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={[layout.wrappingRow, styles.day]}
    >
      {titleText}
      {isExpanded ? (
        <SecondaryText variant="bodySmall">{formatClassCount(classes.length)}</SecondaryText>
      ) : (
        statusCounts.map((count) => (
          <StatusMark key={count.label} {...count} label={String(count.classCount)} />
        ))
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
    </Touchable>
  );
}

function NowRow({ now }: { now: Date }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[layout.row, styles.now, { backgroundColor: colors.surface }]}>
      <Text variant="labelMedium" style={[layout.tabularFigures, { color: colors.primary }]}>
        Now {formatTime(now)}
      </Text>
      <NowLine style={layout.fill} />
    </View>
  );
}

interface AgendaProps {
  state: CalendarState;
  days: CalendarDay[];
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Shown when no day has a class. */
  emptyState: ReactElement;
}

/** A virtualized list of classes by day. */
export function Agenda({ state, days, header, emptyState }: AgendaProps): ReactNode {
  const [expansionsByDay, setExpansionsByDay] = useState<Record<string, boolean>>({});
  const hasClasses = days.some(({ classes }) => classes.length > 0);
  const rows = days.flatMap((day): AgendaRow[] => {
    if (state.view === 'day') return getClassRows(day, state.now);
    if (day.classes.length === 0 && !(day.isToday && hasClasses)) return [];
    const isExpanded = expansionsByDay[day.key] ?? isInitiallyExpanded(day, days, state);
    return [
      { kind: 'day', key: day.key, day, isExpanded },
      ...(isExpanded ? getClassRows(day, state.now) : []),
    ];
  });

  return (
    <FlatList
      data={rows}
      renderItem={({ item: row }) => (
        <>
          {row.kind === 'class' && <ClassRow classSession={row.classSession} />}
          {row.kind === 'now' && <NowRow now={state.now} />}
          {row.kind === 'day' && (
            <DayHeading
              day={row.day}
              isExpanded={row.isExpanded}
              onToggle={() => setExpansionsByDay({ ...expansionsByDay, [row.key]: !row.isExpanded })}
            />
          )}
          {row.kind !== 'now' && <Divider />}
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  day: { alignContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, outlineOffset: -3 },
  dayTitle: { flexGrow: 1 },
  now: { paddingLeft: 16, paddingVertical: 4 },
});
