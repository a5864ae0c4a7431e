import { type School, schoolDetailsSchema } from '@lesson-tracker/domain/schemas/schools';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context';
import { FormScreen } from '../../ui/form/containers';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { ModalScreen } from '../../ui/modal-screen';
import { navigateBack } from '../../ui/navigation';
import { QueryView } from '../../ui/states';
import { formatTimeZone } from './format';
import { useSchoolQuery, useTimeZonesQuery, useUpdateSchoolMutation } from './queries';

const TITLE = 'Name and time zone';

function SchoolDetailsForm({ school: { name, timeZone } }: { school: School }): ReactNode {
  const session = useSession();
  const { mutateAsync } = useUpdateSchoolMutation();
  // The list has one name for each zone, and the school's may be an alias.
  const timeZones = new Set([timeZone, ...(useTimeZonesQuery().data?.items ?? [])]);
  const form = useForm({
    initialValues: { name, timeZone },
    schema: schoolDetailsSchema,
    async onSubmit(body) {
      await mutateAsync({ body });
      await session.refreshAccount();
      navigateBack();
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <TextField form={form} name="name" label="School name" autoCapitalize="words" />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="Used for weekly repeats, timetables and plan deadlines. Classes that are already scheduled do not move."
        options={[...timeZones].map((value) => ({ value, label: formatTimeZone(value) }))}
      />
    </FormScreen>
  );
}

export function SchoolDetailsScreen(): ReactNode {
  const query = useSchoolQuery();
  if (query.data) return <SchoolDetailsForm school={query.data} />;
  return (
    <ModalScreen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </ModalScreen>
  );
}
