import { removePhotoBodySchema } from '@lesson-tracker/domain/schemas/evidence';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { FormDialog } from '../../ui/form/containers';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useRemovePhotoMutation } from './queries';

export function RemovePhotoDialog({
  photoId,
  onDismiss,
}: {
  photoId: string;
  onDismiss: () => void;
}): ReactNode {
  const mutation = useRemovePhotoMutation();
  const form = useForm({
    initialValues: { reason: '' },
    schema: removePhotoBodySchema,
    async onSubmit(body) {
      await mutation.mutateAsync({ params: { id: photoId }, body });
      onDismiss();
    },
  });
  return (
    <FormDialog
      title="Remove this photo?"
      form={form}
      submitLabel="Remove"
      isDestructive
      onDismiss={onDismiss}
    >
      <Text variant="bodyMedium">
        It is deleted for everyone and cannot be restored. Your name and reason stay on the class.
      </Text>
      <TextField form={form} name="reason" label="Reason" autoFocus />
    </FormDialog>
  );
}
