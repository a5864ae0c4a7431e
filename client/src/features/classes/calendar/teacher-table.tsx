import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDateValue } from '../../../ui/form/date-time-value';
import { formatDay } from '../../../ui/format';
import { SecondaryText } from '../../../ui/text';
import { useAppTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { formatClassCount, formatHour } from '../format';
import { ClassBlock, ClassLine } from './class-block';
import { ColumnHeadings, type GridColumn } from './column-headings';
import { type CalendarDay, getStartHour, groupClasses, summarizeClasses } from './period';
import { formatStatusCount, getStatusCounts, StatusMark } from './status-counts';

const NAME_COLUMN_WIDTH = 160;

// An event changes a few of the hundreds of rendered classes.
const MemoizedClassBlock = memo(ClassBlock);
const MemoizedClassLine = memo(ClassLine);

interface TeacherRow {
  key: string;
  displayName: string;
  classes: ClassSession[];
}

function getTeacherRows(classes: ClassSession[]): TeacherRow[] {
  return [...groupClasses(classes, getTeachingStaffId)]
    .map(([key, teacherClasses]) => ({
      key,
      displayName: teacherClasses[0]?.substituteTeacherName ?? teacherClasses[0]?.teacherName ?? '',
      classes: teacherClasses,
    }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

function getHourColumns({ classes, isToday }: CalendarDay, now: Date): GridColumn[] {
  return [...new Set(classes.map(getStartHour))].map((hour) => ({
    key: String(hour),
    label: formatHour(hour),
    isCurrent: isToday && hour === now.getHours(),
  }));
}

/** A school's timetable with a row for each teacher. Its columns are `days`, or the hours of a single day. */
export function TeacherTable({ days, now }: { days: CalendarDay[]; now: Date }): ReactNode {
  const { colors } = useAppTheme();
  const borderStyle = { borderColor: colors.outlineVariant };
  const onlyDay = days.length === 1 ? days[0] : undefined;
  const columns = onlyDay
    ? getHourColumns(onlyDay, now)
    : days.map(({ key, date, isToday }) => ({ key, label: formatDay(date), isCurrent: isToday }));
  const ClassCell = onlyDay ? MemoizedClassBlock : MemoizedClassLine;

  function renderRow({ key: staffId, displayName, classes }: TeacherRow): ReactNode {
    const classesByColumn = groupClasses(classes, (classSession) =>
      onlyDay ? String(getStartHour(classSession)) : formatDateValue(classSession.startAt),
    );
    return (
      <>
        <Touchable onPress={() => router.setParams({ teacherId: staffId })} style={styles.name}>
          <Text variant="titleSmall" style={{ color: colors.primary }}>
            {displayName}
          </Text>
          <SecondaryText variant="bodySmall">{formatClassCount(classes.length)}</SecondaryText>
          {!onlyDay &&
            getStatusCounts(summarizeClasses(classes)).map((count) => (
              <StatusMark key={count.label} {...count} label={formatStatusCount(count)} />
            ))}
        </Touchable>
        {columns.map(({ key }) => (
          <View key={key} style={[styles.cell, borderStyle]}>
            {classesByColumn.get(key)?.map((classSession) => (
              <ClassCell key={classSession.id} classSession={classSession} staffId={staffId} now={now} />
            ))}
          </View>
        ))}
      </>
    );
  }

  return (
    <FlatList
      data={getTeacherRows(days.flatMap((day) => day.classes))}
      renderItem={({ item }) => (
        <View style={[styles.row, borderStyle, { backgroundColor: colors.surface }]}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={<ColumnHeadings columns={columns} inset={NAME_COLUMN_WIDTH} />}
      stickyHeaderIndices={[0]}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  name: {
    width: NAME_COLUMN_WIDTH,
    gap: 2,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
    outlineOffset: -3,
  },
  cell: { flex: 1, minWidth: 0, gap: 2, padding: 4, borderLeftWidth: 1 },
});
