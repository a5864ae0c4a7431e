import { MIN_PASSWORD_LENGTH } from '@lesson-tracker/domain/schemas/auth';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-form';
import { Notice } from '../../ui/status';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';

export function EmailField({ form }: { form: Form }): ReactNode {
  return (
    <TextField
      form={form}
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
    />
  );
}

interface PasswordFieldProps {
  form: Form;
  name?: string;
  label?: string;
  isNew?: boolean;
}

export function PasswordField({
  form,
  name = 'password',
  label = 'Password',
  isNew,
}: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      form={form}
      name={name}
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.visibilityButton}
        />
      }
    />
  );
}

/** The error and the button of a form on an `EntryScreen`. */
export function SubmitSection({ form, label }: { form: Form; label: string }): ReactNode {
  return (
    <>
      {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
      <Button mode="contained" label={label} isPending={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  visibilityButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
});
