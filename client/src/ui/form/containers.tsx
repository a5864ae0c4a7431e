import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { useBrowserBack, useUnloadWarning } from '../browser-navigation';
import { Button, OnlineButton } from '../button';
import { Dialog } from '../dialog';
import { ModalScreen, type ModalScreenProps } from '../modal-screen';
import { navigateBack } from '../navigation';
import { useConfirm } from '../prompt';
import type { Form } from './use-form';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface FormContainerProps extends Pick<ModalScreenProps, 'title' | 'subtitle' | 'maxWidth' | 'children'> {
  form: Form;
  submitLabel: string;
  isDestructive?: boolean;
  disabledReason?: string | null;
}

function SubmitButton({ form, submitLabel, isDestructive, disabledReason }: FormContainerProps): ReactNode {
  return (
    <OnlineButton
      mode="contained"
      label={submitLabel}
      isDestructive={isDestructive}
      disabledReason={disabledReason}
      isPending={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
}

/**
 * Asks before a navigation discards the form's changes, unless `onSubmit` is what navigates away. Returns a
 * function that asks the same before another way of leaving the form.
 */
export function useDiscardGuard(form: Form): () => Promise<boolean> {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const hasChanges = form.dirty && !form.isSubmitting;
  useBrowserBack(hasChanges, navigateBack);
  useUnloadWarning(form.dirty);
  usePreventRemove(hasChanges, ({ data }) => {
    void confirmAction(DISCARD_PROMPT).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  return async () => !form.dirty || confirmAction(DISCARD_PROMPT);
}

/** A form with its own URL. */
export function FormScreen(props: FormContainerProps): ReactNode {
  const { form } = props;
  useDiscardGuard(form);
  return <ModalScreen {...props} errorMessage={form.submitError} footer={<SubmitButton {...props} />} />;
}

/** A short form over the current screen. It asks before changes are discarded. */
export function FormDialog({
  onDismiss,
  ...props
}: FormContainerProps & { onDismiss: () => void }): ReactNode {
  const confirmAction = useConfirm();
  useUnloadWarning(props.form.dirty);
  async function dismissDialog(): Promise<void> {
    if (!props.form.dirty || (await confirmAction(DISCARD_PROMPT))) onDismiss();
  }
  return (
    <Dialog
      {...props}
      errorMessage={props.form.submitError}
      onDismiss={() => void dismissDialog()}
      actions={
        <>
          <Button mode="text" label="Cancel" onPress={dismissDialog} />
          <SubmitButton {...props} />
        </>
      }
    />
  );
}
