import { type ReactNode, useEffect } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

import type { DialogDraft } from '../../data/use-dialog-draft';
import { TextField } from '../../ui/form/text-field';
import { type Form, getFieldText } from '../../ui/form/use-form';
import { useIsWide } from '../../ui/theme';

interface FeedbackFieldProps {
  form: Form;
  draft: DialogDraft;
  name: string;
  label: string;
  hint?: string;
}

/** A reviewer's message to a teacher, which is copied to `draft` as it changes. */
export function FeedbackField({ draft: { saveText }, hint, ...props }: FeedbackFieldProps): ReactNode {
  const { form, name } = props;
  const text = getFieldText(form, name);
  useEffect(() => saveText(text), [saveText, text]);

  function submitOnControlEnter({ nativeEvent }: TextInputKeyPressEvent): void {
    const { key, ctrlKey, metaKey } = nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey) && !form.isSubmitting) void form.submitForm();
  }

  return (
    <TextField
      {...props}
      hint={useIsWide() ? `${hint ?? ''} Ctrl+Enter sends it.`.trim() : hint}
      multiline
      autoFocus
      onKeyPress={submitOnControlEnter}
    />
  );
}
