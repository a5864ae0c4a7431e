import { deleteAccountBodySchema, passwordChangeSchema } from '@lesson-tracker/domain/schemas/auth';
import { profileChangesSchema } from '@lesson-tracker/domain/schemas/schools';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useAccount, useMember, useSession } from '../../data/session-context';
import { FormDialog } from '../../ui/form/containers';
import { useForm } from '../../ui/form/use-form';
import { DisplayNameField } from '../schools/display-name-field';
import { useUpdateProfileMutation } from '../schools/queries';
import { PasswordField } from './fields';
import { useChangePasswordMutation } from './queries';
import { useAccountExit } from './use-account-exit';

interface ProfileDialogProps {
  onDismiss: () => void;
}

export function ChangeNameDialog({ onDismiss }: ProfileDialogProps): ReactNode {
  const session = useSession();
  const { mutateAsync } = useUpdateProfileMutation();
  const form = useForm({
    initialValues: { displayName: useMember().displayName },
    schema: profileChangesSchema,
    async onSubmit(body) {
      await mutateAsync({ body });
      await session.refreshAccount();
      onDismiss();
    },
  });
  return (
    <FormDialog title="Change name" form={form} submitLabel="Save" onDismiss={onDismiss}>
      <DisplayNameField form={form} />
    </FormDialog>
  );
}

export function ChangePasswordDialog({ onDismiss }: ProfileDialogProps): ReactNode {
  const { mutateAsync } = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    onSubmit: (body) => mutateAsync({ body }).then(onDismiss),
  });
  return (
    <FormDialog
      title="Change password"
      subtitle="Your other devices will be signed out."
      form={form}
      submitLabel="Save"
      onDismiss={onDismiss}
    >
      <PasswordField form={form} name="currentPassword" label="Current password" />
      <PasswordField form={form} name="newPassword" label="New password" isNew />
    </FormDialog>
  );
}

export function DeleteAccountDialog({ onDismiss }: ProfileDialogProps): ReactNode {
  const { email, member } = useAccount();
  const { deleteAccount } = useAccountExit();
  const form = useForm({
    initialValues: { password: '' },
    schema: deleteAccountBodySchema,
    onSubmit: ({ password }) => deleteAccount(password),
  });
  return (
    <FormDialog
      title="Delete your account?"
      form={form}
      submitLabel="Delete"
      isDestructive
      onDismiss={onDismiss}
    >
      <Text variant="bodyLarge">
        You will no longer be able to sign in as {email}. This cannot be undone.
        {member &&
          member.role !== 'admin_pending' &&
          ` Your classes and files stay with ${member.schoolName}, under your name.`}
      </Text>
      <PasswordField form={form} label="Current password" />
    </FormDialog>
  );
}
