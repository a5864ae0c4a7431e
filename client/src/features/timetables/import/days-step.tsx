import { mapNumberedDays, parseDayNumber } from '@lesson-tracker/domain/rules/timetable-days';
import { type TimetableDay, weekTypeSchema } from '@lesson-tracker/domain/schemas/timetable-slots';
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
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ROTATION_HINT =
  'The file numbers its days. Match them to one week, or to weeks A and B. A rotation whose first day falls on a different weekday each time cannot be imported.';

const formSchema = z.object({
  days: z.array(
    z.object({ name: z.string(), weekday: z.string().min(1, 'Choose a day.'), weekType: weekTypeSchema }),
  ),
});

type DayValues = z.infer<typeof formSchema>['days'];

function createWeekdayOption(isoWeekday: number): { value: string; label: string } {
  return { value: String(isoWeekday), label: formatWeekday(isoWeekday) };
}

function createDayValue(name: string, day: TimetableDay | null | undefined): DayValues[number] {
  const weekday = day === null ? EXCLUDED : String(day?.isoWeekday ?? '');
  return { name, weekday, weekType: day?.weekType ?? 'all' };
}

function createInitialDays({ unknownDayNames, numberedDayNames, answers }: StepProps['preview']): DayValues {
  const days = new Map<string, TimetableDay | null>([
    ...numberedDayNames
      .filter((name) => !unknownDayNames.includes(name) && ISO_WEEKDAYS.includes(Number(name)))
      .map((name) => [name, { isoWeekday: Number(name), weekType: 'all' }] as const),
    ...Object.entries(answers.readerOptions?.days ?? {}),
  ]);
  const names = new Set([...numberedDayNames, ...unknownDayNames, ...days.keys()]);
  return [...names].map((name) => createDayValue(name, days.get(name)));
}

function formatDayName(name: string): string {
  return /^\d+$/.test(name) ? `Day ${name}` : name;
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
  const weekdayOptions = [...ISO_WEEKDAYS.map(createWeekdayOption), { value: EXCLUDED, label: 'Leave out' }];

  const [firstNumberedName = ''] = numberedDayNames;

  function numberDaysFrom(firstWeekday: string): void {
    const mappedDays = mapNumberedDays(numberedDayNames, Number(firstWeekday));
    void form.setValues({
      days: days.map((day) =>
        mappedDays?.has(day.name) ? createDayValue(day.name, mappedDays.get(day.name)) : day,
      ),
    });
  }

  return (
    <StepScreen
      step={step}
      form={form}
      heading="Which days are these?"
      hint={
        numberedDayNames.some((name) => parseDayNumber(name) > 5)
          ? ROTATION_HINT
          : "Match the file's days to the days of the week."
      }
    >
      {mapNumberedDays(numberedDayNames, 1) && (
        <FieldFrame label={`${formatDayName(firstNumberedName)} is`}>
          <SegmentedControl
            label={`${formatDayName(firstNumberedName)} is`}
            options={[1, 7, 6].map(createWeekdayOption)}
            value={days[0]?.weekday}
            onChange={numberDaysFrom}
          />
        </FieldFrame>
      )}
      {days.map(({ name }, index) => (
        <View key={name} style={styles.day}>
          <SelectField
            form={form}
            name={`days.${index}.weekday`}
            label={formatDayName(name)}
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
