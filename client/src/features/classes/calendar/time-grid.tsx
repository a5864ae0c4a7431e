import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDay, formatTime } from '../../../ui/format';
import { SecondaryText } from '../../../ui/text';
import { layout, useAppTheme } from '../../../ui/theme';
import { formatHour } from '../format';
import { ClassBlock } from './class-block';
import { ColumnHeadings } from './column-headings';
import { NowLine } from './now-line';
import type { CalendarDay } from './period';
import { assignColumns, createTimeAxis, getDurationHours } from './time-grid-layout';

const AXIS_WIDTH = 64;

interface TimeGridProps {
  days: CalendarDay[];
  staffId: string;
  now: Date;
}

/** Days as columns on a time axis. It opens at the earliest class if that would be out of view. */
export function TimeGrid({ days, staffId, now }: TimeGridProps): ReactNode {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const classes = days.flatMap((day) => day.classes);
  const { hours, hourHeight, getOffset } = createTimeAxis(classes, fontScale);
  const axisWidth = AXIS_WIDTH * fontScale;
  const nowOffset = getOffset(now);
  const isNowShown =
    days.some(({ isToday }) => isToday) && nowOffset >= 0 && nowOffset < hours.length * hourHeight;
  const borderStyle = { borderColor: colors.outlineVariant };

  function revealEarliestClass(viewportHeight: number): void {
    const offset = Math.min(...classes.map(({ startAt }) => getOffset(startAt)));
    if (offset > viewportHeight / 2)
      scrollView.current?.scrollTo({ y: offset - hourHeight, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      stickyHeaderIndices={[0]}
      onLayout={({ nativeEvent }) => revealEarliestClass(nativeEvent.layout.height)}
    >
      <ColumnHeadings
        inset={axisWidth}
        columns={days.map(({ key, date, isToday }) => ({ key, label: formatDay(date), isCurrent: isToday }))}
      />
      <View>
        {hours.map((hour) => (
          <View key={hour} aria-hidden style={[styles.hour, borderStyle, { height: hourHeight }]}>
            <SecondaryText
              variant="bodySmall"
              style={[styles.hourLabel, layout.tabularFigures, { width: axisWidth }]}
            >
              {formatHour(hour)}
            </SecondaryText>
          </View>
        ))}
        {isNowShown && (
          <Text
            variant="labelMedium"
            style={[
              styles.nowLabel,
              {
                top: Math.max(0, nowOffset - 10),
                width: axisWidth - 4,
                backgroundColor: colors.primary,
                color: colors.onPrimary,
              },
            ]}
          >
            {formatTime(now)}
          </Text>
        )}
        <View style={[styles.days, { left: axisWidth }]}>
          {days.map((day) => (
            <View key={day.key} style={[styles.day, borderStyle]}>
              {isNowShown && day.isToday && <NowLine style={{ top: nowOffset - 1 }} />}
              {assignColumns(day.classes).map(({ range: classSession, columnIndex, columnCount }) => (
                <View
                  key={classSession.id}
                  style={[
                    styles.slot,
                    {
                      top: getOffset(classSession.startAt),
                      height: getDurationHours(classSession) * hourHeight,
                      left: `${(100 * columnIndex) / columnCount}%`,
                      width: `${100 / columnCount}%`,
                    },
                  ]}
                >
                  <ClassBlock classSession={classSession} staffId={staffId} now={now} style={layout.fill} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hour: { borderBottomWidth: 1 },
  hourLabel: { paddingTop: 4, textAlign: 'center', letterSpacing: 0 },
  nowLabel: {
    position: 'absolute',
    left: 2,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
    letterSpacing: 0,
  },
  days: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  day: { flex: 1, borderLeftWidth: 1 },
  slot: { position: 'absolute', minHeight: 32, paddingHorizontal: 2, paddingTop: 1, paddingBottom: 2 },
});
