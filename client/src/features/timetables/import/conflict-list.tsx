import type {
  ConflictResolution,
  ConflictSide,
  ImportAnswers,
  ImportConflict,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { type Option, RadioGroup, SwitchRow } from '../../../ui/choices';
import { formatCount } from '../../../ui/format';
import { Panel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { formatClassName } from '../../classes/format';
import { ExpandableList } from '../expandable-list';
import { formatCalendarDate, formatClockRange, formatWeekday } from '../format';

function createOptions({
  first,
  second,
  dates,
  allowedResolutions,
}: ImportConflict): Option<ConflictResolution>[] {
  const createOption = (
    value: ConflictResolution,
    side: ConflictSide,
    note: string | null,
  ): Option<ConflictResolution> => ({
    value,
    label: `Keep ${formatClassName(side)}`,
    description: [
      formatClockRange(side),
      side.room,
      side.row === null ? 'already scheduled' : `row ${side.row}`,
      note,
    ]
      .filter(Boolean)
      .join(' · '),
  });
  const options: Option<ConflictResolution>[] = [
    createOption('keep_first', first, null),
    createOption('keep_second', second, dates.length > 0 ? 'cancels the other' : null),
    { value: 'combine', label: 'Teach both as one class' },
  ];
  return options.filter(({ value }) => allowedResolutions.includes(value));
}

function formatConflictTitle({
  teacherName,
  isoWeekday,
  dates: [firstDate, ...laterDates],
}: ImportConflict): string {
  const title = `${teacherName}, ${formatWeekday(isoWeekday)}`;
  if (firstDate === undefined) return title;
  const suffix = laterDates.length > 0 ? ` and ${formatCount(laterDates.length, 'later date')}` : '';
  return `${title} ${formatCalendarDate(firstDate)}${suffix}`;
}

interface ConflictListProps {
  conflicts: ImportConflict[];
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function ConflictList({ conflicts, answers, onChange }: ConflictListProps): ReactNode {
  return (
    <>
      <SecondaryText>
        A teacher has two lessons at once. The one you don&apos;t keep is skipped; the rest of the timetable
        is not affected.
      </SecondaryText>
      {conflicts.filter(({ dates }) => dates.length === 0).length > 1 && (
        <Panel>
          <SwitchRow
            label="Combine them all"
            description="Except where you choose below"
            isChecked={answers.combinesConflicts ?? false}
            onChange={(combinesConflicts) => onChange({ combinesConflicts })}
          />
        </Panel>
      )}
      <ExpandableList
        items={conflicts}
        initialCount={3}
        renderItem={(conflict) => {
          const { id, second, allowedResolutions } = conflict;
          const title = formatConflictTitle(conflict);
          return (
            <View key={id} style={styles.conflict}>
              <Text variant="titleSmall" style={styles.text}>
                {title}
              </Text>
              <RadioGroup
                label={title}
                options={createOptions(conflict)}
                value={answers.resolutions?.[id] ?? conflict.resolution}
                onChange={(resolution) =>
                  onChange({ resolutions: { ...answers.resolutions, [id]: resolution } })
                }
              />
              {allowedResolutions.length === 1 && (
                <SecondaryText style={styles.text}>
                  {`${formatClassName(second)} (row ${second.row}) is skipped then, because the scheduled class has evidence, cover or a change made by hand.`}
                </SecondaryText>
              )}
            </View>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  conflict: { paddingHorizontal: 4, paddingVertical: 8 },
  text: { paddingHorizontal: 12, paddingVertical: 4 },
});
