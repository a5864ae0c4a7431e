import { createClassBodySchema, MAX_REPEAT_WEEK_COUNT } from '@lesson-tracker/domain/schemas/classes';
import { idSchema } from '@lesson-tracker/domain/schemas/common';
import { addWeeks } from 'date-fns/addWeeks';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../../data/use-now';
import { Checkbox } from '../../../ui/choices';
import { FormScreen } from '../../../ui/form/containers';
import { formatDateValue } from '../../../ui/form/date-time-value';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { formatDay } from '../../../ui/format';
import { parseDateParameter } from '../calendar/period';
import { useScheduleMutation } from '../queries';
import { ClassFormFields } from './class-fields';
import { type ClassValues, createClassFields } from './values';

interface NewClassValues extends ClassValues {
  isRepeating: boolean;
  repeatWeekCount: string;
}

function formatRepeatHint({ date, repeatWeekCount }: NewClassValues): string {
  const firstDate = parseDateParameter(date);
  const weekCount = createClassBodySchema.shape.repeatWeekCount.safeParse(Number(repeatWeekCount)).data;
  const limitText = `Up to ${MAX_REPEAT_WEEK_COUNT}, counting the first.`;
  return firstDate && weekCount
    ? `${limitText} The last class is on ${formatDay(addWeeks(firstDate, weekCount - 1))}.`
    : limitText;
}

export function NewClassScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const now = useNow();
  const { mutateAsync } = useScheduleMutation('createClasses');
  const filteredTeacherId = idSchema.safeParse(parameters.teacherId).data;
  const initialValues: NewClassValues = {
    teacherId: filteredTeacherId ?? '',
    subject: '',
    group: '',
    room: '',
    date: formatDateValue(parseDateParameter(parameters.date) ?? now),
    startAt: '09:00',
    endAt: '10:00',
    requiredResources: [],
    resourceText: '',
    isRepeating: false,
    repeatWeekCount: '12',
  };
  const form = useForm({
    initialValues,
    schema: createClassBodySchema,
    createBody: (values) => ({
      ...createClassFields(values),
      repeatWeekCount: values.isRepeating ? Number(values.repeatWeekCount) : 1,
    }),
    async onSubmit(body, { date, teacherId }) {
      await mutateAsync({ body });
      router.dismissTo({
        pathname: '/admin/schedule',
        params: filteredTeacherId ? { date, teacherId } : { date },
      });
    },
  });

  return (
    <FormScreen title="New class" form={form} submitLabel="Save">
      <ClassFormFields form={form}>
        <Checkbox
          label="Repeat weekly"
          isChecked={form.values.isRepeating}
          onChange={(isChecked) => void form.setFieldValue('isRepeating', isChecked)}
        />
        {form.values.isRepeating && (
          <TextField
            form={form}
            name="repeatWeekCount"
            label="Number of weeks"
            inputMode="numeric"
            hint={formatRepeatHint(form.values)}
          />
        )}
      </ClassFormFields>
    </FormScreen>
  );
}
