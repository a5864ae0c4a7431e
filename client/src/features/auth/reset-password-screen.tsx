import {
  passwordResetSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  resetRequestBodySchema,
} from '@lesson-tracker/domain/schemas/auth';
import { type ReactNode, useState } from 'react';

import { useApi } from '../../data/session-context';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { EntryScreen } from './entry-screen';
import { EmailField, PasswordField, SubmitSection } from './fields';
import { useEntryNavigation } from './navigation';
import { throwSignInError, useNewPasswordMutation } from './queries';

function CodeRequestStep({
  email,
  onContinue,
}: {
  email: string;
  onContinue: (email: string) => void;
}): ReactNode {
  const api = useApi();
  const { openScreen } = useEntryNavigation();
  const form = useForm({
    initialValues: { email },
    schema: resetRequestBodySchema,
    async onSubmit(body) {
      await api.requestPasswordReset({ body }).catch(throwSignInError);
      onContinue(body.email);
    },
  });
  return (
    <EntryScreen
      role="main"
      title="Reset your password"
      description="We will send a code to your e-mail address."
    >
      <EmailField form={form} />
      <SubmitSection form={form} label="Send code" />
      {/* A phone can end the app while its user reads the mail, and a second request would replace the code. */}
      <Button label="I have a code" onPress={() => onContinue(form.values.email)} />
      <Button mode="text" label="Back to sign-in" onPress={() => openScreen('/sign-in')} />
    </EntryScreen>
  );
}

function NewPasswordStep({ email, onBack }: { email: string; onBack: (email: string) => void }): ReactNode {
  const resetPassword = useNewPasswordMutation(useApi().resetPassword);
  const form = useForm({
    initialValues: { email, code: '', password: '' },
    schema: passwordResetSchema,
    onSubmit: resetPassword,
  });
  return (
    <EntryScreen
      role="main"
      title="Check your e-mail"
      description="If this address has an account, a code is on its way. Look in your spam folder too."
    >
      <EmailField form={form} />
      <TextField
        form={form}
        name="code"
        label="Code"
        hint={`${RESET_CODE_LENGTH} digits. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField form={form} label="New password" isNew />
      <SubmitSection form={form} label="Set password" />
      <Button mode="text" label="Ask for a new code" onPress={() => onBack(form.values.email)} />
    </EntryScreen>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const [{ email, hasCode }, setStep] = useState({ email: '', hasCode: false });
  return hasCode ? (
    <NewPasswordStep email={email} onBack={(email) => setStep({ email, hasCode: false })} />
  ) : (
    <CodeRequestStep email={email} onContinue={(email) => setStep({ email, hasCode: true })} />
  );
}
