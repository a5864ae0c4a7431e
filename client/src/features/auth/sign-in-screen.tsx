import { signInBodySchema } from '@lesson-tracker/domain/schemas/auth';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSession } from '../../data/session-context';
import { Button } from '../../ui/button';
import { useForm } from '../../ui/form/use-form';
import { layout } from '../../ui/theme';
import { EntryScreen } from './entry-screen';
import { EmailField, PasswordField, SubmitSection } from './fields';
import { useEntryNavigation } from './navigation';
import { throwSignInError } from './queries';
import { OpenInAppButton, ServerRow } from './server-links';

export function SignInScreen(): ReactNode {
  const session = useSession();
  const { isJoining, joinCode, openScreen } = useEntryNavigation();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInBodySchema,
    onSubmit: (body) =>
      session.connection.api
        .signIn({ body })
        .then(({ token }) => session.applyToken(token))
        .catch(throwSignInError),
  });
  return (
    <EntryScreen
      role="main"
      title={isJoining ? "You're invited" : 'Welcome'}
      description={
        isJoining
          ? 'Create an account to join your school, or sign in if you have one.'
          : 'Sign in to see your classes.'
      }
    >
      <EmailField form={form} />
      <PasswordField form={form} />
      <SubmitSection form={form} label="Sign in" />
      <View style={layout.tightStack}>
        <Button label="Create an account" onPress={() => openScreen('/sign-up')} />
        <Button mode="text" label="Forgot your password?" onPress={() => openScreen('/reset-password')} />
        <OpenInAppButton joinCode={joinCode} />
      </View>
      <ServerRow />
    </EntryScreen>
  );
}
