import type { ReactNode } from 'react';

import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-form';

export function DisplayNameField({ form }: { form: Form }): ReactNode {
  return (
    <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" autoComplete="name" />
  );
}
