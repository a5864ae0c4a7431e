import { replyBodySchema } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';

import { FormDialog } from '../../ui/form/containers';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/status';
import { PLAN_STATUS_APPEARANCES } from './plan-status';
import { useReplyMutation } from './queries';

interface ReplyDialogProps {
  classId: string;
  queryText: string;
  onDismiss: () => void;
}

export function ReplyDialog({ classId, queryText, onDismiss }: ReplyDialogProps): ReactNode {
  const mutation = useReplyMutation();
  const form = useForm({
    initialValues: { text: '' },
    schema: replyBodySchema,
    onSubmit: (body) => mutation.mutateAsync({ params: { id: classId }, body }).then(onDismiss),
  });
  return (
    <FormDialog title="Reply to Query" form={form} submitLabel="Send reply" onDismiss={onDismiss}>
      <Notice {...PLAN_STATUS_APPEARANCES.Query} message={queryText} />
      <TextField
        form={form}
        name="text"
        label="Reply"
        hint="One reply answers this query for all of its classes."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
