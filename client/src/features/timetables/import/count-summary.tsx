import type { ImportCounts } from '@lesson-tracker/domain/schemas/timetable-imports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount } from '../../../ui/format';
import { Panel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { layout } from '../../../ui/theme';
import { formatClassCount } from '../../classes/format';

export function CountSummary({
  counts,
  excludedSlotCount = 0,
}: {
  counts: ImportCounts;
  excludedSlotCount?: number;
}): ReactNode {
  const {
    createdCount,
    changedCount,
    removedCount,
    cancelledCount,
    unchangedCount,
    holidayCount,
    newTeacherCount,
  } = counts;
  const notes = [
    unchangedCount > 0 && `${formatClassCount(unchangedCount)} unchanged.`,
    cancelledCount > 0 &&
      `${formatCount(cancelledCount, 'removed class stays', 'removed classes stay')} in the schedule as cancelled, with any uploads.`,
    holidayCount > 0 &&
      `${formatCount(holidayCount, 'more class is', 'more classes are')} cancelled for holidays.`,
    newTeacherCount > 0 && `${formatCount(newTeacherCount, 'new teacher')} without an account.`,
    excludedSlotCount > 0 && `${formatCount(excludedSlotCount, 'period')} left out, as you chose.`,
  ].filter(Boolean);
  return (
    <Panel style={[layout.padded, layout.tightStack]}>
      <View style={layout.wrappingRow}>
        {Object.entries({ 'New classes': createdCount, Changed: changedCount, Removed: removedCount }).map(
          ([label, count]) => (
            <View key={label} role="group" accessible aria-label={`${label}: ${count}`} style={styles.count}>
              <Text variant="headlineSmall" style={layout.tabularFigures}>
                {count.toLocaleString()}
              </Text>
              <SecondaryText>{label}</SecondaryText>
            </View>
          ),
        )}
      </View>
      {notes.length > 0 && <SecondaryText>{notes.join(' ')}</SecondaryText>}
    </Panel>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
