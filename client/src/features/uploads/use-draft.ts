import { ACCEPTED_MIME_TYPES } from '@lesson-tracker/domain/rules/files';
import { useState } from 'react';
import { Platform } from 'react-native';

import { getUserMessage } from '../../data/errors';
import { type DraftTarget, findDraft, type UploadEntry } from '../../data/upload-queue/upload-entry';
import { type PickedFile, useDependencies } from '../../dependencies';
import { addDraftFiles, MAX_FILE_COUNTS } from './draft-files';
import { useQueueContents, useUploadQueue } from './queue-context';
import { usePendingPhotos } from './use-pending-photos';

// Some Android providers report a DOCX with one of these types, and the picker would not offer it.
const GENERIC_MIME_TYPES = ['application/zip', 'application/octet-stream'];

type DraftFailure =
  | { type: 'camera_denied' }
  | { type: 'rejected'; message: string }
  | { type: 'unsaved'; files: PickedFile[] };

export interface Draft {
  /** Undefined while the draft has no file. */
  entry: UploadEntry | undefined;
  remainingPhotoCount: number;
  isAdding: boolean;
  failure: DraftFailure | null;
  addFiles: (files: PickedFile[]) => Promise<void>;
  pickDocuments: () => Promise<void>;
  pickPhotos: () => Promise<void>;
  takePhoto: () => Promise<void>;
}

/** The stored draft of `target`, and the pickers that add to it. */
export function useDraft(target: DraftTarget): Draft {
  const { purpose, classSession } = target;
  const { filePicker, images } = useDependencies();
  const queue = useUploadQueue();
  const { saveTarget } = usePendingPhotos();
  const entry = findDraft(useQueueContents().entries, classSession.id, purpose);
  const remainingPhotoCount = MAX_FILE_COUNTS[purpose] - (entry?.files.length ?? 0);
  const [isAdding, setIsAdding] = useState(false);
  const [failure, setFailure] = useState<DraftFailure | null>(null);

  async function addPickerResult(result: Promise<PickedFile[] | 'denied'>): Promise<void> {
    saveTarget(target);
    try {
      const files = await result;
      if (files === 'denied') return setFailure({ type: 'camera_denied' });
      if (files.length === 0) return;
      setIsAdding(true);
      const unsavedFiles = await addDraftFiles(queue, images, target, files);
      setFailure(unsavedFiles.length > 0 ? { type: 'unsaved', files: unsavedFiles } : null);
    } catch (error) {
      setFailure({ type: 'rejected', message: getUserMessage(error) });
    } finally {
      setIsAdding(false);
    }
  }

  const mimeTypes = [
    ...ACCEPTED_MIME_TYPES[purpose],
    ...(Platform.OS === 'android' ? GENERIC_MIME_TYPES : []),
  ];
  return {
    entry,
    remainingPhotoCount,
    isAdding,
    failure,
    addFiles: (files) => addPickerResult(Promise.resolve(files)),
    pickDocuments: () => addPickerResult(filePicker.pickDocuments({ mimeTypes, allowsMultiple: true })),
    pickPhotos: () => addPickerResult(filePicker.pickPhotos(remainingPhotoCount)),
    takePhoto: () => addPickerResult(filePicker.takePhoto()),
  };
}
