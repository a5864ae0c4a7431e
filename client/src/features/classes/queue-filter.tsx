import type { QueueFilter } from '@lesson-tracker/domain/schemas/queues';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { useNow } from '../../data/use-now';
import { type Preference, usePreference } from '../../data/use-preference';
import { IconButton } from '../../ui/button';
import { FilterButton } from '../../ui/choices';
import { formatDay } from '../../ui/format';
import { layout } from '../../ui/theme';
import { useStaffQuery } from '../schools/queries';
import { useSuggestionsQuery } from './suggestions-query';

const WEEK_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
const WEEK_NAMES: Partial<Record<number, string>> = { [-1]: 'Last week', 0: 'This week', 1: 'Next week' };

/** '' means no filter. The week is relative, so that a remembered "Next week" moves with the calendar. */
const selectionSchema = z.object({ teacherId: z.string(), subject: z.string(), weekOffset: z.string() });
const EMPTY_SELECTION = { teacherId: '', subject: '', weekOffset: '' };

function useSelection(): Preference<z.infer<typeof selectionSchema>> {
  return usePreference('queue-filter', selectionSchema, EMPTY_SELECTION);
}

/** Returns the remembered filter of the review queues as query parameters. */
export function useQueueFilter(): { filter: QueueFilter; isLoaded: boolean; isActive: boolean } {
  const { value, isLoaded } = useSelection();
  const weekStart = addWeeks(startOfWeek(useNow()), Number(value.weekOffset));
  const range =
    value.weekOffset === ''
      ? {}
      : { from: weekStart.toISOString(), to: addWeeks(weekStart, 1).toISOString() };
  const filter = { teacherId: value.teacherId || undefined, subject: value.subject || undefined, ...range };
  return { filter, isLoaded, isActive: Object.values(value).some(Boolean) };
}

export function QueueFilterBar(): ReactNode {
  const { value: selection, setValue: setSelection } = useSelection();
  const currentWeekStart = startOfWeek(useNow());
  const teacherOptions = useStaffQuery().data?.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  const subjectOptions = useSuggestionsQuery().data?.subjects.map((subject) => ({
    value: subject,
    label: subject,
  }));
  const weekOptions = WEEK_OFFSETS.map((offset) => ({
    value: String(offset),
    label: WEEK_NAMES[offset] ?? `From ${formatDay(addWeeks(currentWeekStart, offset))}`,
  }));
  const filters = [
    { name: 'teacherId', label: 'Teacher', options: teacherOptions },
    { name: 'subject', label: 'Subject', options: subjectOptions },
    { name: 'weekOffset', label: 'Week', options: weekOptions },
  ] as const;

  return (
    <View style={[layout.row, styles.bar]}>
      {filters.map(({ name, label, options = [] }) => (
        <FilterButton
          key={name}
          label={label}
          options={[{ value: '', label: 'All' }, ...options]}
          value={selection[name]}
          onChange={(value) => setSelection({ ...selection, [name]: value })}
        />
      ))}
      {Object.values(selection).some(Boolean) && (
        <IconButton
          icon="filter-remove-outline"
          label="Clear filters"
          onPress={() => setSelection(EMPTY_SELECTION)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: 16, paddingVertical: 4 } });
