import { checkPickedFile, isImageMimeType, type UploadPurpose } from '@lesson-tracker/domain/rules/files';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getUserMessage } from '../../data/errors';
import { useMember, useSession } from '../../data/session-context';
import { type PickedFile, useDependencies } from '../../dependencies';
import { addDraftFiles } from './draft-files';
import { getDraftRefusal } from './draft-refusal';
import { FileDropArea } from './file-drop-area';
import type { FileDropAreaProps } from './file-drop-area-props';
import { STORAGE_FAILURE_MESSAGE, useUploadQueue } from './queue-context';

/**
 * On the web, adds dropped or pasted files to a draft of the class and opens its form. Photos are evidence while
 * the class accepts evidence; any other file is its plan.
 */
export function ClassDropTarget({
  classSession,
  ...areaProps
}: Omit<FileDropAreaProps, 'onFiles'> & { classSession: ClassSession }): ReactNode {
  const { images, toaster } = useDependencies();
  const { connection } = useSession();
  const member = useMember();
  const queue = useUploadQueue();
  const getRefusal = (purpose: UploadPurpose): string | null =>
    getDraftRefusal(member, classSession, purpose, connection.getNow());

  async function addFiles(files: PickedFile[]): Promise<void> {
    const arePhotos = files.every((file) =>
      isImageMimeType(checkPickedFile({ ...file, sizeBytes: file.content.size }, 'plan')),
    );
    const purpose = arePhotos && getRefusal('evidence') === null ? 'evidence' : 'plan';
    const refusalMessage = getRefusal(purpose);
    if (refusalMessage !== null) return toaster.showError(refusalMessage);
    const unsavedFiles = await addDraftFiles(queue, images, { purpose, classSession }, files);
    if (unsavedFiles.length > 0) toaster.showError(STORAGE_FAILURE_MESSAGE);
    else router.push(`/classes/${classSession.id}/${purpose}`);
  }

  const acceptsFiles = !classSession.cancelled && hasClassPermission(member, classSession, 'teach');
  const handleFiles = (files: PickedFile[]): Promise<void> =>
    addFiles(files).catch((error: unknown) => toaster.showError(getUserMessage(error)));
  return <FileDropArea {...areaProps} onFiles={acceptsFiles ? handleFiles : undefined} />;
}
