import { parseClockTime } from '@lesson-tracker/domain/rules/clock-times';
import type { ImportOutcome, PreviewLesson } from '@lesson-tracker/domain/schemas/timetable-imports';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconButton } from '../../../ui/button';
import { FilterButton, SegmentedControl } from '../../../ui/choices';
import { Panel, RowPanel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../../ui/theme';
import { formatClockRange, formatWeekday } from '../format';
import { WEEK_TYPE_OPTIONS } from '../term-fields';

const MINUTE_HEIGHT = 1.6;

type WeekProps = Pick<ImportOutcome, 'lessons' | 'isoWeekdays'>;

function LessonCell({ lesson }: { lesson: PreviewLesson }): ReactNode {
  const { primaryContainer: backgroundColor, onPrimaryContainer: color } = useAppTheme().colors;
  return (
    <View style={[styles.lesson, { backgroundColor }]}>
      <Text variant="bodySmall" style={[layout.tabularFigures, { color }]}>
        {formatClockRange(lesson)}
      </Text>
      <Text variant="titleSmall" style={{ color }}>
        {lesson.subject}
      </Text>
      <Text variant="bodySmall" style={{ color }}>
        {[lesson.group, lesson.room].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function DayColumns({ lessons, isoWeekdays }: WeekProps): ReactNode {
  const borderColor = useAppTheme().colors.outlineVariant;
  const minuteHeight = MINUTE_HEIGHT * useWindowDimensions().fontScale;
  const firstStartTime = lessons[0]?.startTime ?? '';
  const getHeight = (startTime: string, endTime: string): number =>
    (parseClockTime(endTime) - parseClockTime(startTime)) * minuteHeight;
  return (
    <Panel style={styles.columns}>
      {isoWeekdays.map((isoWeekday, dayIndex) => (
        <View
          key={isoWeekday}
          style={[layout.fill, styles.column, { borderColor }, dayIndex > 0 && styles.laterColumn]}
        >
          <Text variant="titleSmall" style={styles.weekday}>
            {formatWeekday(isoWeekday)}
          </Text>
          {lessons
            .filter((lesson) => lesson.isoWeekday === isoWeekday)
            .map((lesson, index, dayLessons) => (
              <View
                key={lesson.startTime}
                style={[
                  styles.columnLesson,
                  {
                    marginTop: getHeight(dayLessons[index - 1]?.endTime ?? firstStartTime, lesson.startTime),
                    minHeight: getHeight(lesson.startTime, lesson.endTime),
                  },
                ]}
              >
                <LessonCell lesson={lesson} />
              </View>
            ))}
        </View>
      ))}
    </Panel>
  );
}

function DayRows({ lessons, isoWeekdays }: WeekProps): ReactNode {
  return (
    <RowPanel>
      {isoWeekdays.map((isoWeekday) => {
        const dayLessons = lessons.filter((lesson) => lesson.isoWeekday === isoWeekday);
        return (
          <View key={isoWeekday} style={styles.day}>
            <View style={[layout.row, styles.dayHeader]}>
              <Text variant="titleSmall" style={layout.fill}>
                {formatWeekday(isoWeekday)}
              </Text>
              {dayLessons.length === 0 && <SecondaryText>No lessons</SecondaryText>}
            </View>
            {dayLessons.map((lesson) => (
              <View key={lesson.startTime} style={styles.dayLesson}>
                <LessonCell lesson={lesson} />
              </View>
            ))}
          </View>
        );
      })}
    </RowPanel>
  );
}

/** One teacher's week, as the import would create it. */
export function WeekGrid({ lessons, isoWeekdays }: WeekProps): ReactNode {
  const Week = useIsWide() ? DayColumns : DayRows;
  const [teacherIndex, setTeacherIndex] = useState(0);
  const [weekType, setWeekType] = useState<'A' | 'B'>('A');
  const names = [...new Set(lessons.map(({ teacherName }) => teacherName))].sort((first, second) =>
    first.localeCompare(second),
  );
  const teacherName = names.at(teacherIndex % names.length);
  const weekLessons = lessons
    .filter((lesson) => lesson.teacherName === teacherName && ['all', weekType].includes(lesson.weekType))
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
  return (
    <>
      <View style={[layout.wrappingRow, styles.controls]}>
        <View style={[layout.row, styles.teacherControls]}>
          <IconButton
            icon="chevron-left"
            label="Previous teacher"
            onPress={() => setTeacherIndex(teacherIndex - 1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next teacher"
            onPress={() => setTeacherIndex(teacherIndex + 1)}
          />
          <FilterButton
            label="Teacher"
            options={names.map((name) => ({ value: name, label: name }))}
            value={teacherName}
            onChange={(name) => setTeacherIndex(names.indexOf(name))}
          />
        </View>
        {lessons.some((lesson) => lesson.weekType !== 'all') && (
          <SegmentedControl
            label="Week"
            options={WEEK_TYPE_OPTIONS}
            value={weekType}
            onChange={setWeekType}
          />
        )}
      </View>
      <Week lessons={weekLessons} isoWeekdays={isoWeekdays} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
  teacherControls: { flexShrink: 1 },
  lesson: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 4, borderRadius: 4 },
  columns: { flexDirection: 'row' },
  column: { padding: 4 },
  laterColumn: { borderLeftWidth: 1 },
  columnLesson: { paddingBottom: 2 },
  weekday: { padding: 8 },
  day: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  dayHeader: { width: '100%', paddingHorizontal: 10, paddingVertical: 4 },
  dayLesson: { width: '50%', padding: 2 },
});
