import { signUpBodySchema } from '@lesson-tracker/domain/schemas/auth';
import type { ReactNode } from 'react';

import { useApi } from '../../data/session-context';
import { Button } from '../../ui/button';
import { useForm } from '../../ui/form/use-form';
import { EntryScreen } from './entry-screen';
import { EmailField, PasswordField, SubmitSection } from './fields';
import { useEntryNavigation } from './navigation';
import { useNewPasswordMutation } from './queries';
import { OpenInAppButton, ServerRow } from './server-links';

export function SignUpScreen(): ReactNode {
  const { isJoining, joinCode, openScreen } = useEntryNavigation();
  const signUp = useNewPasswordMutation(useApi().signUp);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signUpBodySchema,
    onSubmit: signUp,
  });
  return (
    <EntryScreen
      role="main"
      title={isJoining ? "You're invited" : 'Create your account'}
      description={
        isJoining
          ? 'Create an account to join your school.'
          : 'Next you will join your school, or create one.'
      }
    >
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      <SubmitSection form={form} label="Sign up" />
      <Button mode="text" label="I already have an account" onPress={() => openScreen('/sign-in')} />
      <OpenInAppButton joinCode={joinCode} />
      <ServerRow />
    </EntryScreen>
  );
}
