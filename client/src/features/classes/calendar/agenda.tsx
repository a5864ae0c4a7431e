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
import { formatClassCount, formatHour, joinDetails } from '../format';
import { NowLine } from './now-line';
import { type CalendarDay, getStartHour, groupClasses, summarizeClasses } from './period';
import { formatStatusCount, getStatusCounts, StatusMark } from './status-counts';
import type { CalendarState } from './use-calendar-state';

/** With more classes, the current week's past days start collapsed into one row. */
const MAX_SHORT_LIST_CLASS_COUNT = 6;
/** With more classes, all days but the selected one start collapsed. */
const MAX_EXPANDED_CLASS_COUNT = 60;
/** A day with more classes, which only a whole school has, is listed as collapsed hours. */
const MAX_UNGROUPED_DAY_CLASS_COUNT = 40;
const EARLIER_DAYS_KEY = 'earlier';

interface Group {
  title: string;
  classes: ClassSession[];
  isCurrent: boolean;
  isHour?: boolean;
}

type AgendaRow = { key: string } & (
  | { kind: 'heading'; group: Group; isExpanded: boolean }
  | { kind: 'class'; classSession: ClassSession }
  | { kind: 'now' }
);

function createClassRow(classSession: ClassSession): AgendaRow {
  return { kind: 'class', key: classSession.id, classSession };
}

function getHourRows(day: CalendarDay, now: Date, expansionsByKey: Record<string, boolean>): AgendaRow[] {
  const classesByHour = groupClasses(day.classes, (classSession) => String(getStartHour(classSession)));
  return [...classesByHour].flatMap(([hour, classes]): AgendaRow[] => {
    const key = `${day.key}|${hour}`;
    const isCurrent = day.isToday && Number(hour) === now.getHours();
    const group = {
      title: joinDetails(formatHour(Number(hour)), isCurrent && 'Now'),
      isCurrent,
      isHour: true,
      classes,
    };
    const isExpanded = expansionsByKey[key] ?? false;
    const listedClasses = isExpanded
      ? classes.sort((first, second) => first.teacherName.localeCompare(second.teacherName))
      : [];
    return [{ kind: 'heading', key, group, isExpanded }, ...listedClasses.map(createClassRow)];
  });
}

function getClassRows(day: CalendarDay, now: Date, expansionsByKey: Record<string, boolean>): AgendaRow[] {
  const { classes, isToday } = day;
  if (classes.length > MAX_UNGROUPED_DAY_CLASS_COUNT) return getHourRows(day, now, expansionsByKey);
  const rows = classes.map(createClassRow);
  const startedCount = classes.filter(({ startAt }) => Date.parse(startAt) <= now.getTime()).length;
  if (isToday && rows.length > 0) rows.splice(startedCount, 0, { kind: 'now', key: 'now' });
  return rows;
}

function getAgendaRows(
  days: CalendarDay[],
  { view, date, now }: CalendarState,
  expansionsByKey: Record<string, boolean>,
): AgendaRow[] {
  const classCount = days.reduce((sum, { classes }) => sum + classes.length, 0);
  if (view === 'day' || classCount === 0)
    return days.flatMap((day) => getClassRows(day, now, expansionsByKey));

  function getDayRows(day: CalendarDay): AgendaRow[] {
    const { key, isToday, classes } = day;
    if (classes.length === 0 && !isToday) return [];
    const group = {
      title: joinDetails(isToday && 'Today', formatDay(day.date)),
      isCurrent: isToday,
      classes,
    };
    const isExpanded =
      expansionsByKey[key] ?? (classCount <= MAX_EXPANDED_CLASS_COUNT || key === formatDateValue(date));
    return [
      { kind: 'heading', key, group, isExpanded },
      ...(isExpanded ? getClassRows(day, now, expansionsByKey) : []),
    ];
  }

  const todayIndex = Math.max(
    0,
    days.findIndex(({ isToday }) => isToday),
  );
  const earlierClasses = days.slice(0, todayIndex).flatMap(({ classes }) => classes);
  if (classCount <= MAX_SHORT_LIST_CLASS_COUNT || earlierClasses.length === 0)
    return days.flatMap(getDayRows);
  const group = { title: 'Earlier this week', isCurrent: false, classes: earlierClasses };
  const isExpanded = expansionsByKey[EARLIER_DAYS_KEY] ?? formatDateValue(date) < formatDateValue(now);
  return [
    { kind: 'heading', key: EARLIER_DAYS_KEY, group, isExpanded },
    ...days.slice(isExpanded ? 0 : todayIndex).flatMap(getDayRows),
  ];
}

interface GroupHeadingProps {
  group: Group;
  isExpanded: boolean;
  onToggle: () => void;
}

function GroupHeading({
  group: { title, isCurrent, isHour, classes },
  isExpanded,
  onToggle,
}: GroupHeadingProps): ReactNode {
  const { colors } = useAppTheme();
  const statusCounts = getStatusCounts(summarizeClasses(classes));
  const titleText = (
    <Text variant="titleSmall" style={[styles.dayTitle, isCurrent && { color: colors.primary }]}>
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
      style={[layout.wrappingRow, styles.day, isHour && { backgroundColor: colors.surface }]}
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
  const [expansionsByKey, setExpansionsByKey] = useState<Record<string, boolean>>({});
  return (
    <FlatList
      data={getAgendaRows(days, state, expansionsByKey)}
      renderItem={({ item: row }) => (
        <>
          {row.kind === 'class' && <ClassRow classSession={row.classSession} />}
          {row.kind === 'now' && <NowRow now={state.now} />}
          {row.kind === 'heading' && (
            <GroupHeading
              group={row.group}
              isExpanded={row.isExpanded}
              onToggle={() => setExpansionsByKey({ ...expansionsByKey, [row.key]: !row.isExpanded })}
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
