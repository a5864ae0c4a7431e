import { holidayBodySchema, type Term, termBodySchema } from '@lesson-tracker/domain/schemas/terms';
import type { ReactNode } from 'react';

import { useApi } from '../../data/session-context';
import { OnlineButton } from '../../ui/button';
import { FormDialog } from '../../ui/form/containers';
import { useForm } from '../../ui/form/use-form';
import { useConfirm } from '../../ui/prompt';
import { formatClassCount } from '../classes/format';
import { formatDateRange } from './format';
import {
  useCreateHolidayMutation,
  useCreateTermMutation,
  useDeleteTermMutation,
  useUpdateTermMutation,
} from './queries';
import { FirstWeekField, NameAndDateFields } from './term-fields';

/** Edits `term`, or adds one when it is null. */
export function TermDialog({ term, onDismiss }: { term: Term | null; onDismiss: () => void }): ReactNode {
  const confirmAction = useConfirm();
  const creation = useCreateTermMutation();
  const update = useUpdateTermMutation();
  const deletion = useDeleteTermMutation();
  const form = useForm({
    initialValues: term ?? { name: '', startDate: '', endDate: '', firstWeekType: 'A' },
    schema: termBodySchema,
    onSubmit: (body) =>
      (term ? update.mutateAsync({ params: { id: term.id }, body }) : creation.mutateAsync({ body })).then(
        onDismiss,
      ),
  });

  async function deleteTerm({ id, name }: Term): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'No class is deleted with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ params: { id } }, onDismiss);
  }

  return (
    <FormDialog
      title={term ? 'Edit term' : 'New term'}
      subtitle={term ? 'Its classes change when you import the timetable again.' : undefined}
      form={form}
      submitLabel="Save"
      onDismiss={onDismiss}
    >
      <NameAndDateFields form={form} exampleName="Spring term" />
      <FirstWeekField form={form} hint="Only matters for a two-week timetable." />
      {term && (
        <OnlineButton
          label="Delete term"
          isDestructive
          isPending={deletion.isPending}
          onPress={() => deleteTerm(term)}
        />
      )}
    </FormDialog>
  );
}

export function HolidayDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const api = useApi();
  const confirmAction = useConfirm();
  const { mutateAsync } = useCreateHolidayMutation();
  const form = useForm({
    initialValues: { name: '', startDate: '', endDate: '' },
    schema: holidayBodySchema,
    createBody: (values) => ({ ...values, endDate: values.endDate || values.startDate }),
    async onSubmit(body) {
      const { startDate, endDate } = body;
      const { classCount } = await api.countHolidayClasses({ query: { startDate, endDate } });
      const prompt = {
        title: `Cancel ${formatClassCount(classCount)}?`,
        message: `${body.name}: ${formatDateRange(body)}. Teachers are told and their uploads are kept. Removing the holiday brings the classes back.`,
        confirmLabel: `Cancel ${formatClassCount(classCount)}`,
        cancelLabel: 'Back',
        isDestructive: true,
      };
      if (classCount > 0 && !(await confirmAction(prompt))) return;
      await mutateAsync({ body });
      onDismiss();
    },
  });
  return (
    <FormDialog
      title="New holiday"
      subtitle="For a single day, leave the last day empty."
      form={form}
      submitLabel="Save"
      onDismiss={onDismiss}
    >
      <NameAndDateFields form={form} exampleName="Half term" />
    </FormDialog>
  );
}
