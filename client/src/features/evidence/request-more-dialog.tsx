import { type EvidenceReview, evidenceReviewBodySchema } from '@lesson-tracker/domain/schemas/evidence';
import type { ReactNode } from 'react';

import type { DialogDraft } from '../../data/use-dialog-draft';
import { FormDialog } from '../../ui/form/containers';
import { useForm } from '../../ui/form/use-form';
import { FeedbackField } from '../plans/feedback-field';

interface RequestMoreDialogProps {
  submissionId: string;
  draft: DialogDraft;
  onSubmit: (review: EvidenceReview) => Promise<void>;
}

export function RequestMoreDialog({ submissionId, draft, onSubmit }: RequestMoreDialogProps): ReactNode {
  const form = useForm({
    initialValues: { evidenceSubmissionIds: [submissionId], decision: 'request_more', note: draft.getText() },
    schema: evidenceReviewBodySchema,
    onSubmit,
  });
  return (
    <FormDialog
      title="Request More"
      form={{ ...form, dirty: form.values.note !== '' }}
      submitLabel="Send"
      onDismiss={() => draft.setIsOpen(false)}
    >
      <FeedbackField
        form={form}
        draft={draft}
        name="note"
        label="Note"
        hint="Say what the next photos should show."
      />
    </FormDialog>
  );
}
