import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { notTaughtBodySchema } from '@lesson-tracker/domain/schemas/missed-lessons';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { FormDialog } from '../../../ui/form/containers';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { useNotTaughtMutation } from '../queries';

const COMMON_REASONS = ['Teacher absent', 'School event', 'Exams', 'School closed'];

export function NotTaughtDialog({
  classSession,
  onDismiss,
}: {
  classSession: ClassSession;
  onDismiss: () => void;
}): ReactNode {
  const { mutateAsync } = useNotTaughtMutation();
  const form = useForm({
    initialValues: { reason: classSession.notTaughtReason ?? '' },
    schema: notTaughtBodySchema,
    onSubmit: (body) => mutateAsync({ params: { id: classSession.id }, body }).then(onDismiss),
  });
  return (
    <FormDialog title="Record as not taught" form={form} submitLabel="Save" onDismiss={onDismiss}>
      <Text variant="bodyMedium">
        The class will need no evidence and will count as a missed lesson. You can undo this.
      </Text>
      <TextField form={form} name="reason" label="Reason" suggestions={COMMON_REASONS} autoFocus />
    </FormDialog>
  );
}
