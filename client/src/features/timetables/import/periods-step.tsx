import { fillPeriodTimes, type PeriodPattern } from '@lesson-tracker/domain/rules/clock-times';
import { periodTimesSchema } from '@lesson-tracker/domain/schemas/timetable-imports';
import type { TimetablePeriod } from '@lesson-tracker/domain/schemas/timetable-slots';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import * as z from 'zod';

import { DateTimeInput } from '../../../ui/form/date-time-field';
import { FieldFrame } from '../../../ui/form/field-frame';
import { TextInput } from '../../../ui/form/text-field';
import { getFieldError, useForm } from '../../../ui/form/use-form';
import { Panel } from '../../../ui/panel';
import { ExpandableList } from '../expandable-list';
import { formatClockTime } from '../format';
import { type StepProps, StepScreen } from './step-screen';

const formSchema = z.object({ periods: z.array(periodTimesSchema) });

interface PeriodValues extends Record<keyof PeriodPattern, string> {
  /** A null time follows from the pattern and the previous period. */
  periods: TimetablePeriod[];
}

function computeTimes({
  periods,
  firstStartTime,
  lengthMinutes,
  gapMinutes,
}: PeriodValues): ReturnType<typeof fillPeriodTimes> {
  return fillPeriodTimes(periods, {
    firstStartTime,
    lengthMinutes: Number(lengthMinutes),
    gapMinutes: Number(gapMinutes),
  });
}

export function PeriodsStep(step: StepProps): ReactNode {
  const { untimedPeriods, answers } = step.preview;
  const savedTimes = new Map(Object.entries(answers.periodTimes ?? {}));
  const form = useForm<PeriodValues, z.infer<typeof formSchema>>({
    initialValues: {
      firstStartTime: '08:00',
      lengthMinutes: '45',
      gapMinutes: '5',
      periods: untimedPeriods.map(({ label, startTime, endTime }) => ({
        label,
        startTime: startTime ?? savedTimes.get(label)?.startTime ?? null,
        endTime: endTime ?? savedTimes.get(label)?.endTime ?? null,
      })),
    },
    schema: formSchema,
    createBody: (values) => ({ periods: computeTimes(values) }),
    onSubmit: (_body, values) =>
      step.onSubmit({
        periodTimes: Object.fromEntries([
          ...savedTimes,
          ...computeTimes(values).map(({ label, ...times }) => [label, times] as const),
        ]),
      }),
  });
  const setPattern = (pattern: Partial<PeriodValues>): void =>
    void form.setValues({ ...form.values, ...pattern, periods: untimedPeriods });
  return (
    <StepScreen
      step={step}
      form={form}
      heading="When are the periods?"
      hint="The file doesn't say. Set the usual pattern, then correct the period after a longer break: the later ones move with it."
    >
      <Panel style={styles.fields}>
        {untimedPeriods[0]?.startTime === null && (
          <DateTimeInput
            value={form.values.firstStartTime}
            mode="time"
            label="First period starts"
            onChange={(firstStartTime) => setPattern({ firstStartTime })}
            style={styles.firstStart}
          />
        )}
        {(['lengthMinutes', 'gapMinutes'] as const).map((name) => (
          <TextInput
            key={name}
            value={form.values[name]}
            label={name === 'lengthMinutes' ? 'Minutes each' : 'Minutes between'}
            inputMode="numeric"
            maxLength={3}
            onChangeText={(text) => setPattern({ [name]: text.replace(/\D/g, '') })}
            style={styles.field}
          />
        ))}
      </Panel>
      <ExpandableList
        items={computeTimes(form.values)}
        initialCount={50}
        renderItem={(period, index) => (
          <View key={period.label} style={styles.fields}>
            {(['startTime', 'endTime'] as const).map((field) => {
              const name = `periods.${index}.${field}`;
              const periodName = /^\d+$/.test(period.label) ? `Period ${period.label}` : period.label;
              const frameProps = {
                label: `${periodName} ${field === 'startTime' ? 'starts' : 'ends'}`,
                style: styles.field,
              };
              return untimedPeriods[index]?.[field] ? (
                <FieldFrame key={field} {...frameProps}>
                  <Text variant="bodyLarge" style={styles.fixedTime}>
                    {formatClockTime(period[field])}
                  </Text>
                </FieldFrame>
              ) : (
                <DateTimeInput
                  key={field}
                  {...frameProps}
                  error={getFieldError(form, name)}
                  onChange={(time) => void form.setFieldValue(name, time)}
                  mode="time"
                  value={period[field]}
                />
              );
            })}
          </View>
        )}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  firstStart: { flexGrow: 1, flexBasis: 160 },
  field: { flexGrow: 1, flexBasis: 136 },
  fixedTime: { paddingVertical: 12 },
});
