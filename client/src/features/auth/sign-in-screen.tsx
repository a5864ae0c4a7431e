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
import { ServerRow } from './server-links';

export function SignInScreen(): ReactNode {
  const session = useSession();
  const { isJoining, openScreen } = useEntryNavigation();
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
      title="Welcome"
      description={isJoining ? 'Sign in to join your school.' : 'Sign in to see your classes.'}
    >
      <EmailField form={form} />
      <PasswordField form={form} />
      <SubmitSection form={form} label="Sign in" />
      <View style={layout.tightStack}>
        <Button label="Create an account" onPress={() => openScreen('/sign-up')} />
        <Button mode="text" label="Forgot your password?" onPress={() => openScreen('/reset-password')} />
      </View>
      <ServerRow />
    </EntryScreen>
  );
}
