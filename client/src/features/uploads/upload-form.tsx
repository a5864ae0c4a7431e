import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useMember } from '../../data/session-context';
import type { UploadQueue } from '../../data/upload-queue/upload-queue';
import { hasClass, isQueued, needsResourceCheck } from '../../data/upload-queue/upload-entry';
import { useNow } from '../../data/use-now';
import type { PickedFile } from '../../dependencies';
import { Button } from '../../ui/button';
import { ModalScreen } from '../../ui/modal-screen';
import { navigateBack } from '../../ui/navigation';
import { EmptyState } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { formatClassName, formatClassTime } from '../classes/format';
import { ClassUploads } from './class-uploads';
import { getDraftRefusal } from './draft-refusal';
import { FileDropArea } from './file-drop-area';
import { useEntryActivity, useQueueChange, useQueueContents } from './queue-context';

interface UploadFormProps {
  title: string;
  classSession: ClassSession;
  purpose: UploadPurpose;
  submitLabel: string;
  disabledReason: string | null;
  /** Offers to close the form, for a draft that cannot be submitted yet. */
  canKeepDraft?: boolean;
  /** Resolves to the id of the queued entry, or to undefined when the user cancelled. */
  onSubmit: (queue: UploadQueue) => Promise<string | undefined>;
  onDropFiles: (files: PickedFile[]) => unknown;
  children: ReactNode;
}

/** Shows `children` until they are submitted, then the upload's progress. It closes once the server has committed. */
export function UploadForm({
  title,
  classSession,
  purpose,
  submitLabel,
  disabledReason,
  canKeepDraft,
  onSubmit,
  onDropFiles,
  children,
}: UploadFormProps): ReactNode {
  const changeQueue = useQueueChange();
  const isFocused = useIsFocused();
  const refusalMessage = getDraftRefusal(useMember(), classSession, purpose, useNow(classSession.startAt));
  const entries = useQueueContents().entries.filter(
    (entry) => entry.purpose === purpose && hasClass(entry, classSession.id),
  );
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submittedId, setSubmittedId] = useState<string>();
  const submittedEntry = entries.find(({ id, stage }) => id === submittedId && stage !== 'draft');
  const isSent = useEntryActivity(submittedId)?.type === 'sent';

  // The server would refuse more evidence behind the waiting one.
  const waitingEntry = entries.find((entry) => isQueued(entry) || needsResourceCheck(entry));
  if (purpose === 'evidence' && waitingEntry && !submittedEntry && !isSent) setSubmittedId(waitingEntry.id);

  useEffect(() => {
    if (isSent && isFocused) navigateBack();
  }, [isSent, isFocused]);

  async function submitForm(): Promise<void> {
    setIsSubmitting(true);
    await changeQueue(async (queue) => setSubmittedId(await onSubmit(queue)));
    setIsSubmitting(false);
  }

  const header = { title, subtitle: `${formatClassName(classSession)} · ${formatClassTime(classSession)}` };
  const uploads = (
    <ClassUploads classId={classSession.id} purpose={purpose} showsDraft={refusalMessage !== null} />
  );
  if (submittedEntry || isSent)
    return (
      <ModalScreen {...header} footer={<Button mode="contained" label="Done" onPress={navigateBack} />}>
        {uploads}
        {!submittedEntry?.refusal && (
          <SecondaryText>You can leave this screen and follow it in Uploads.</SecondaryText>
        )}
      </ModalScreen>
    );
  if (refusalMessage !== null)
    return (
      <ModalScreen {...header}>
        {uploads}
        <EmptyState icon="cloud-off-outline" title={refusalMessage} />
      </ModalScreen>
    );
  return (
    <ModalScreen
      {...header}
      footer={
        <>
          {canKeepDraft && <Button mode="contained-tonal" label="Keep as draft" onPress={navigateBack} />}
          <Button
            mode="contained"
            label={submitLabel}
            disabledReason={disabledReason}
            isPending={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {uploads}
      <FileDropArea isWholeScreen onFiles={onDropFiles} style={layout.stack}>
        {children}
      </FileDropArea>
    </ModalScreen>
  );
}
