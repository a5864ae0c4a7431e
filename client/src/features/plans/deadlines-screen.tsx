import {
  type DeadlineSettings,
  deadlineSettingsSchema,
  type PlanDeadline,
} from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentData } from '../../data/use-current-data';
import { type Option, RadioGroup } from '../../ui/choices';
import { FormScreen } from '../../ui/form/containers';
import { DateTimeField } from '../../ui/form/date-time-field';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { formatTime } from '../../ui/format';
import { ModalScreen } from '../../ui/modal-screen';
import { navigateBack } from '../../ui/navigation';
import { QueryView } from '../../ui/states';
import { Notice } from '../../ui/status';
import { Heading, SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { useSchoolQuery } from '../schools/queries';
import { formatWeekday } from '../timetables/format';
import { useDeadlineSettingsMutation, useDeadlineSettingsQuery } from './queries';

const TITLE = 'Deadline and reminders';

const KIND_OPTIONS: Option<PlanDeadline['kind']>[] = [
  { value: 'class_start', label: 'When the class starts' },
  { value: 'hours_before', label: 'Some hours before the class' },
  { value: 'weekly', label: 'Once a week, for the whole week' },
];

/** The initial values of the fields that the saved kind of deadline does not have. */
const DEADLINE_DEFAULTS = { hourCount: 24, isoWeekday: 5, time: '16:00', firstIsoWeekday: 1 };

function DeadlinesForm({ settings }: { settings: DeadlineSettings }): ReactNode {
  const timeZone = useSchoolQuery().data?.timeZone;
  const mutation = useDeadlineSettingsMutation();
  const deadline = { ...DEADLINE_DEFAULTS, ...settings.planDeadline };
  const form = useForm({
    initialValues: {
      planDeadline: {
        kind: deadline.kind,
        hourCount: String(deadline.hourCount),
        isoWeekday: String(deadline.isoWeekday),
        time: deadline.time,
        firstIsoWeekday: String(deadline.firstIsoWeekday),
      },
      reminderHour: String(settings.reminderHour),
    },
    schema: deadlineSettingsSchema,
    createBody: ({ planDeadline, reminderHour }) => ({
      planDeadline: {
        ...planDeadline,
        hourCount: Number(planDeadline.hourCount),
        isoWeekday: Number(planDeadline.isoWeekday),
        firstIsoWeekday: Number(planDeadline.firstIsoWeekday),
      },
      reminderHour: Number(reminderHour),
    }),
    onSubmit: (body) => mutation.mutateAsync({ body }).then(navigateBack),
  });
  const { kind, isoWeekday, firstIsoWeekday } = form.values.planDeadline;
  const weekdayOptions = [...'1234567'].map((value) => ({ value, label: formatWeekday(Number(value)) }));
  const hourOptions = Array.from({ length: 24 }, (_value, hour) => ({
    value: String(hour),
    label: formatTime(new Date(2024, 0, 1, hour)),
  }));
  const weekStartText =
    isoWeekday === firstIsoWeekday ? 'that day' : `the next ${formatWeekday(Number(firstIsoWeekday))}`;

  return (
    <FormScreen title={TITLE} subtitle={timeZone && `Time zone: ${timeZone}`} form={form} submitLabel="Save">
      <View style={layout.tightStack}>
        <Heading>Plans are due</Heading>
        <RadioGroup
          label="Plans are due"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => void form.setFieldValue('planDeadline.kind', value)}
        />
      </View>
      {kind === 'hours_before' && (
        <TextField
          form={form}
          name="planDeadline.hourCount"
          label="Hours before the class"
          inputMode="numeric"
        />
      )}
      {kind === 'weekly' && (
        <>
          <View style={styles.fieldRow}>
            <SelectField
              form={form}
              name="planDeadline.isoWeekday"
              label="Due on"
              options={weekdayOptions}
              style={layout.fill}
            />
            <DateTimeField
              form={form}
              name="planDeadline.time"
              mode="time"
              label="Time"
              style={layout.fill}
            />
          </View>
          <SelectField
            form={form}
            name="planDeadline.firstIsoWeekday"
            label="The school week starts on"
            options={weekdayOptions}
          />
          <Notice
            tone="neutral"
            message={`Each ${formatWeekday(Number(isoWeekday))}, plans are due for the week that starts ${weekStartText}.`}
          />
        </>
      )}
      <SecondaryText>
        A change applies to future classes and never makes a plan late afterwards.
      </SecondaryText>
      <Heading>Daily reminder</Heading>
      <SelectField
        form={form}
        name="reminderHour"
        label="Remind teachers at"
        hint="Only teachers with something outstanding are reminded."
        options={hourOptions}
      />
    </FormScreen>
  );
}

export function DeadlinesScreen(): ReactNode {
  const query = useDeadlineSettingsQuery();
  const settings = useCurrentData(query);
  if (settings) return <DeadlinesForm settings={settings} />;
  return (
    <ModalScreen title={TITLE}>
      <QueryView query={{ ...query, data: settings }}>{() => null}</QueryView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ fieldRow: { flexDirection: 'row', gap: 16 } });
