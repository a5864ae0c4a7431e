import { getMakeUpError } from '@lesson-tracker/domain/rules/missed-lessons';
import { type ClassSession, createClassBodySchema } from '@lesson-tracker/domain/schemas/classes';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../../data/use-now';
import { FormScreen } from '../../../ui/form/containers';
import { formatDateValue } from '../../../ui/form/date-time-value';
import { useForm } from '../../../ui/form/use-form';
import { formatDayAndTime } from '../../../ui/format';
import { ClassLoader } from '../../classes/class-loader';
import { ClassFormFields } from '../../classes/editor/class-fields';
import { createClassFields, createClassValues } from '../../classes/editor/values';
import { useMakeUpMutation } from '../queries';

const TITLE = 'Make-up class';

function MakeUpForm({ missedClass }: { missedClass: ClassSession }): ReactNode {
  const { id, startAt } = missedClass;
  const { mutateAsync } = useMakeUpMutation();
  const nextDay = addDays(Math.max(useNow().getTime(), Date.parse(startAt)), 1);
  const form = useForm({
    initialValues: { ...createClassValues(missedClass), date: formatDateValue(nextDay) },
    schema: createClassBodySchema,
    createBody: (values) => createClassFields(values),
    async onSubmit(body) {
      await mutateAsync({ params: { id }, body });
      router.dismissTo(`/classes/${id}`);
    },
  });
  return (
    <FormScreen
      title={TITLE}
      subtitle={`For the class of ${formatDayAndTime(startAt)}`}
      form={form}
      submitLabel="Save"
      disabledReason={getMakeUpError(missedClass, false)?.message}
    >
      <ClassFormFields form={form} />
    </FormScreen>
  );
}

export function MakeUpScreen(): ReactNode {
  return <ClassLoader title={TITLE}>{(classDetail) => <MakeUpForm missedClass={classDetail} />}</ClassLoader>;
}
