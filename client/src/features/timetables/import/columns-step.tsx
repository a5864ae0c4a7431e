import {
  type ColumnField,
  columnFieldSchema,
  readerOptionsSchema,
} from '@lesson-tracker/domain/schemas/timetable-slots';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectInput } from '../../../ui/form/select-field';
import { useForm } from '../../../ui/form/use-form';
import { type StepProps, StepScreen } from './step-screen';

const FIELD_LABELS: Record<ColumnField, string> = {
  teacherName: 'Teacher',
  weekType: 'Week A or B',
  weekday: 'Day',
  periodLabel: 'Period',
  startTime: 'Start time',
  endTime: 'End time',
  subject: 'Subject',
  group: 'Class or group',
  room: 'Room',
  resources: 'Resources',
};

const ROWS_TEXT = {
  heading: 'Which column is which?',
  hint: 'Each lesson needs a teacher, a day, and a period or a start time.',
};
const GRID_TEXT = {
  heading: 'What does the grid show?',
  hint: `${ROWS_TEXT.hint} If one is not listed, add a line such as “Teacher: Ana Li” or “Monday” above each grid and choose the file again.`,
};

export function ColumnsStep(step: StepProps): ReactNode {
  const { format, columns, columnMapping, missingFields, answers } = step.preview;
  const form = useForm({
    initialValues: { ...answers.readerOptions, columns: { ...answers.readerOptions?.columns } },
    schema: readerOptionsSchema,
    onSubmit: (readerOptions) => step.onSubmit({ readerOptions }),
  });
  const options = [
    ...columns.map(({ header, sampleValues }) => ({
      value: header,
      label: header,
      description: sampleValues.join(', '),
    })),
    { value: '', label: 'Not in the file' },
  ];
  const getHeader = (field: ColumnField): string | null | undefined =>
    form.values.columns[field] === form.initialValues.columns[field]
      ? columnMapping[field]
      : form.values.columns[field];
  return (
    <StepScreen step={step} form={form} {...(format === 'grid' ? GRID_TEXT : ROWS_TEXT)}>
      <View style={styles.fields}>
        {[...new Set([...missingFields, ...columnFieldSchema.options])].map((field) => {
          const isMissing =
            missingFields.includes(field) &&
            !getHeader(field) &&
            !(field === 'periodLabel' && getHeader('startTime'));
          return (
            <SelectInput
              key={field}
              label={FIELD_LABELS[field]}
              options={options}
              value={isMissing ? undefined : (getHeader(field) ?? '')}
              error={isMissing && form.submitCount > 0 ? 'Choose a column.' : undefined}
              onChange={(header) => void form.setFieldValue(`columns.${field}`, header || null)}
              style={styles.field}
            />
          );
        })}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
