import { dateRangeSchema } from '@lesson-tracker/domain/schemas/terms';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { useNow } from '../../data/use-now';
import { IconButton } from '../../ui/button';
import { FilterButton } from '../../ui/choices';
import { FormDialog } from '../../ui/form/containers';
import { DateTimeField } from '../../ui/form/date-time-field';
import { useForm } from '../../ui/form/use-form';
import { layout } from '../../ui/theme';
import { useTermsQuery } from '../timetables/queries';
import {
  addDaysToDate,
  createDateRange,
  createReportRange,
  formatReportRange,
  listNamedRanges,
  type ReportRange,
} from './ranges';

const CUSTOM_OPTION = { value: 'custom', label: 'Other dates' };

/** Unlike a term, a report's range has no maximum length. */
const datesSchema = z.object(dateRangeSchema.shape).refine(({ startDate, endDate }) => startDate <= endDate, {
  path: ['endDate'],
  error: 'Last day cannot be before the first day.',
});

function setRange({ from, to }: ReportRange): void {
  router.setParams({ from, to });
}

function DatesDialog({ range, onDismiss }: { range: ReportRange; onDismiss: () => void }): ReactNode {
  const form = useForm({
    initialValues: createDateRange(range),
    schema: datesSchema,
    onSubmit(dates) {
      setRange(createReportRange(dates));
      onDismiss();
      return Promise.resolve();
    },
  });
  return (
    <FormDialog
      title={CUSTOM_OPTION.label}
      form={form}
      submitLabel="Show"
      maxWidth={400}
      onDismiss={onDismiss}
    >
      <DateTimeField form={form} name="startDate" mode="date" label="First day" />
      <DateTimeField form={form} name="endDate" mode="date" label="Last day" />
    </FormDialog>
  );
}

/** Chooses a week, a term or any dates, and writes them to the URL parameters `from` and `to`. */
export function RangePicker({ range }: { range: ReportRange }): ReactNode {
  const namedRanges = listNamedRanges(useTermsQuery().data?.items ?? [], useNow());
  const [isEditingDates, setIsEditingDates] = useState(false);
  const selectedIndex = namedRanges.findIndex(({ from, to }) => from === range.from && to === range.to);
  const options = namedRanges.map((namedRange, index) => ({
    value: String(index),
    label: namedRange.name,
    description: formatReportRange(namedRange),
  }));

  function selectOption(value: string): void {
    const namedRange = namedRanges[Number(value)];
    if (namedRange) setRange(namedRange);
    else setIsEditingDates(true);
  }

  function shiftRange(dayCount: number): void {
    setRange({ from: addDaysToDate(range.from, dayCount), to: addDaysToDate(range.to, dayCount) });
  }

  return (
    <View style={layout.row}>
      <FilterButton
        label="Dates"
        options={[...options, CUSTOM_OPTION]}
        value={(options[selectedIndex] ?? CUSTOM_OPTION).value}
        onChange={selectOption}
      />
      {addDaysToDate(range.from, 7) === range.to && (
        <>
          <IconButton icon="chevron-left" label="Previous week" onPress={() => shiftRange(-7)} />
          <IconButton icon="chevron-right" label="Next week" onPress={() => shiftRange(7)} />
        </>
      )}
      {isEditingDates && <DatesDialog range={range} onDismiss={() => setIsEditingDates(false)} />}
    </View>
  );
}
