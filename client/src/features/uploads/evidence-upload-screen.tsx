import { getEvidenceSubmissionRefusal, hasClassEnded } from '@lesson-tracker/domain/rules/evidence';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { MAX_CAPTION_LENGTH, MAX_EVIDENCE_PHOTO_COUNT } from '@lesson-tracker/domain/schemas/evidence';
import { Redirect } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';

import { useIsOnline, useMember } from '../../data/session-context';
import type { UploadQueue } from '../../data/upload-queue/upload-queue';
import { useNow } from '../../data/use-now';
import { TextInput } from '../../ui/form/text-field';
import { formatTime } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { Notice } from '../../ui/status';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { ClassLoader } from '../classes/class-loader';
import { useClassDetailQuery } from '../classes/queries';
import { AddPhotoButtons, DraftNotice } from './draft-controls';
import { DraftPhotoRow } from './draft-photo-row';
import { useQueueChange } from './queue-context';
import { UploadForm } from './upload-form';
import { useDraft } from './use-draft';

const TITLE = 'Upload Evidence';
const CAPTION_SAVE_DELAY_MS = 300;

function EvidenceForm({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const draft = useDraft({ purpose: 'evidence', classSession: classDetail });
  const { entry } = draft;
  const changeQueue = useQueueChange();
  const hasEnded = hasClassEnded(classDetail, useNow(classDetail.endAt));
  const endTime = formatTime(classDetail.endAt);
  const [captionsByFileId, setCaptionsByFileId] = useState<Partial<Record<string, string>>>({});
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const request =
    classDetail.evidenceStatus === 'MoreRequested' &&
    classDetail.feedbackMessages.findLast(({ kind }) => kind === 'evidence_note');

  function changeCaption(entryId: string, fileId: string, caption: string): void {
    const captions = { ...captionsByFileId, [fileId]: caption };
    setCaptionsByFileId(captions);
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(
      () => void changeQueue((queue) => queue.setDraftCaptions(entryId, captions)),
      CAPTION_SAVE_DELAY_MS,
    );
  }

  async function submitEvidence(queue: UploadQueue): Promise<string | undefined> {
    if (!entry) return undefined;
    await queue.setDraftCaptions(entry.id, captionsByFileId);
    await queue.submitDraft(entry.id);
    return entry.id;
  }

  const missingReason = entry && !draft.isAdding ? null : 'Add a photo first';
  return (
    <UploadForm
      title={TITLE}
      classSession={classDetail}
      purpose="evidence"
      submitLabel="Send evidence"
      disabledReason={hasEnded ? missingReason : `Available after ${endTime}`}
      canKeepDraft={!hasEnded && missingReason === null}
      onSubmit={submitEvidence}
      onDropFiles={draft.addFiles}
    >
      {request && (
        <Notice
          tone="warning"
          icon="comment-question-outline"
          message={`${request.authorName}: ${request.text}`}
        />
      )}
      {!hasEnded && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={`This is a private draft. The photos stay on this device until you send them after ${endTime}.`}
        />
      )}
      <SecondaryText>
        Photograph the board or the work, not faces. You can send up to {MAX_EVIDENCE_PHOTO_COUNT} photos.
      </SecondaryText>
      {entry && (
        <RowPanel>
          {entry.files.map((file, index) => (
            <DraftPhotoRow key={file.id} entry={entry} file={file}>
              <TextInput
                label={`Caption ${index + 1} (optional)`}
                value={captionsByFileId[file.id] ?? file.caption}
                multiline
                maxLength={MAX_CAPTION_LENGTH}
                onChangeText={(caption) => changeCaption(entry.id, file.id, caption)}
                style={layout.fill}
              />
            </DraftPhotoRow>
          ))}
        </RowPanel>
      )}
      <DraftNotice draft={draft} />
      {entry && <AddPhotoButtons draft={draft} />}
      {!entry && !draft.isAdding && (
        <RowPanel>
          <ListRow
            icon="camera-outline"
            title="Take photo"
            description="It is not saved to your gallery"
            onPress={draft.takePhoto}
          />
          <ListRow
            icon="image-multiple-outline"
            title="Gallery"
            description="Photos you already took"
            onPress={draft.pickPhotos}
          />
        </RowPanel>
      )}
    </UploadForm>
  );
}

/** Starts an unconfirmed class with its resource check. Offline, the queued entry asks for the check later. */
function ResourceCheckGuard({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const isOnline = useIsOnline();
  const canConfirm = hasClassPermission(useMember(), classDetail, 'teach') && isOnline;
  const needsCheck =
    getEvidenceSubmissionRefusal(classDetail, useNow()) === 'resource_check_required' && canConfirm;
  // A connection or the class's end that comes later does not interrupt the teacher.
  const [neededCheckAtOpen] = useState(needsCheck);
  // Directly after the check, the cache still holds the unconfirmed class.
  const { isFetching } = useClassDetailQuery(classDetail.id);
  if (neededCheckAtOpen && needsCheck && !isFetching)
    return <Redirect href={`/classes/${classDetail.id}/resources?next=evidence`} />;
  return <EvidenceForm classDetail={classDetail} />;
}

export function EvidenceUploadScreen(): ReactNode {
  return (
    <ClassLoader title={TITLE}>
      {(classDetail) => <ResourceCheckGuard classDetail={classDetail} />}
    </ClassLoader>
  );
}
