import { weekTypeSchema } from '@lesson-tracker/domain/schemas/timetable-slots';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { SegmentedControl } from '../../../ui/choices';
import { FieldFrame } from '../../../ui/form/field-frame';
import { SelectField } from '../../../ui/form/select-field';
import { useForm } from '../../../ui/form/use-form';
import { layout } from '../../../ui/theme';
import { formatWeekday } from '../format';
import { WEEK_TYPE_OPTIONS } from '../term-fields';
import { type StepProps, StepScreen } from './step-screen';

const EXCLUDED = 'excluded';

const formSchema = z.object({
  days: z.array(
    z.object({ name: z.string(), weekday: z.string().min(1, 'Choose a day.'), weekType: weekTypeSchema }),
  ),
});

type DayValues = z.infer<typeof formSchema>['days'];

function createWeekdayOption(isoWeekday: number): { value: string; label: string } {
  return { value: String(isoWeekday), label: formatWeekday(isoWeekday) };
}

function createInitialDays({ unknownDayNames, numberedDayNames, answers }: StepProps['preview']): DayValues {
  const answeredDays = new Map(Object.entries(answers.readerOptions?.days ?? {}));
  return [...new Set([...unknownDayNames, ...[...numberedDayNames].sort(), ...answeredDays.keys()])].map(
    (name) => {
      const day = answeredDays.get(name);
      const defaultWeekday = numberedDayNames.includes(name) ? Number(name) : '';
      const weekday = day === null ? EXCLUDED : String(day?.isoWeekday ?? defaultWeekday);
      return { name, weekday, weekType: day?.weekType ?? 'all' };
    },
  );
}

export function DaysStep(step: StepProps): ReactNode {
  const { numberedDayNames, answers } = step.preview;
  const form = useForm({
    initialValues: { days: createInitialDays(step.preview) },
    schema: formSchema,
    onSubmit({ days }) {
      const entries = days.map(
        ({ name, weekday, weekType }) =>
          [name, weekday === EXCLUDED ? null : { isoWeekday: Number(weekday), weekType }] as const,
      );
      return step.onSubmit({
        readerOptions: { ...answers.readerOptions, days: Object.fromEntries(entries) },
      });
    },
  });
  const { days } = form.values;
  const weekdayOptions = [
    ...[1, 2, 3, 4, 5, 6, 7].map(createWeekdayOption),
    { value: EXCLUDED, label: 'Leave out' },
  ];

  function numberDaysFrom(firstWeekday: string): void {
    const getWeekday = (name: string): string => String(((Number(firstWeekday) + Number(name) - 2) % 7) + 1);
    void form.setValues({
      days: days.map((day) =>
        numberedDayNames.includes(day.name) ? { ...day, weekday: getWeekday(day.name) } : day,
      ),
    });
  }

  return (
    <StepScreen
      step={step}
      form={form}
      heading="Which days are these?"
      hint="Match the file's days to the days of the week."
    >
      {numberedDayNames.length > 0 && (
        <FieldFrame label="Day 1 is">
          <SegmentedControl
            label="Day 1 is"
            options={[1, 7, 6].map(createWeekdayOption)}
            value={days.find(({ name }) => Number(name) === 1)?.weekday}
            onChange={numberDaysFrom}
          />
        </FieldFrame>
      )}
      {days.map(({ name }, index) => (
        <View key={name} style={styles.day}>
          <SelectField
            form={form}
            name={`days.${index}.weekday`}
            label={`Day “${name}”`}
            options={weekdayOptions}
            style={layout.fill}
          />
          <SelectField
            form={form}
            name={`days.${index}.weekType`}
            label="Week"
            options={[{ value: 'all', label: 'Every week' }, ...WEEK_TYPE_OPTIONS]}
            style={layout.fill}
          />
        </View>
      ))}
    </StepScreen>
  );
}

const styles = StyleSheet.create({ day: { flexDirection: 'row', gap: 8 } });
