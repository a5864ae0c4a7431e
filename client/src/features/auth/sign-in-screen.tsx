import { signInBodySchema } from '@lesson-tracker/domain/schemas/auth';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/status';

export function SignInScreen(): ReactNode {
  const session = useSession();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInBodySchema,
    onSubmit: async (body) => session.applyToken((await session.connection.api.signIn({ body })).token),
  });
  return (
    <Screen title="Lesson Tracker" navigation="none" maxWidth={400}>
      <TextField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <TextField
        form={form}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
      />
      {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
      <Button mode="contained" label="Sign in" isPending={form.isSubmitting} onPress={form.submitForm} />
    </Screen>
  );
}
