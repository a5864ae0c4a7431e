import type { ReactNode } from 'react';

import { useDependencies } from '../../dependencies';
import type { DateTimeInputProps } from './date-time-value';
import { type Form, getFieldError, getFieldText } from './use-form';

/** The platform's date or time picker. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { PlatformDateTimeInput } = useDependencies();
  return <PlatformDateTimeInput {...props} />;
}

export function DateTimeField({
  form,
  name,
  ...props
}: Omit<DateTimeInputProps, 'value' | 'onChange'> & { form: Form; name: string }): ReactNode {
  return (
    <DateTimeInput
      value={getFieldText(form, name)}
      error={getFieldError(form, name)}
      onChange={(value) => void form.setFieldValue(name, value)}
      onSubmit={form.isSubmitting ? undefined : () => void form.submitForm()}
      {...props}
    />
  );
}
