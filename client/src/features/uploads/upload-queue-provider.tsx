import { focusManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { getUserMessage } from '../../data/errors';
import { useLiveEventListener } from '../../data/live-events';
import { invalidateTopic } from '../../data/query-cache';
import { useAccount, useSession } from '../../data/session-context';
import { useStore } from '../../data/store';
import { hasClass, isQueued, needsResourceCheck } from '../../data/upload-queue/upload-entry';
import { useDependencies } from '../../dependencies';
import { formatClassName } from '../classes/format';
import { createWorker, openQueue } from './create-worker';
import { addDraftFiles } from './draft-files';
import { STORAGE_FAILURE_MESSAGE, UploadQueueContext } from './queue-context';
import { usePendingPhotos } from './use-pending-photos';

/** Opens the account's queue and runs its worker while the account is signed in. */
export function UploadQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { toaster, images, backgroundUploads } = dependencies;
  const session = useSession();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const { recoverPhotos } = usePendingPhotos();
  const [queue] = useState(() => openQueue({ dependencies, session, userId }));
  const entries = useStore(queue.contents)?.entries;
  const hasQueuedEntries = entries?.some(isQueued);

  useEffect(() => queue.watchStorage(), [queue]);

  useEffect(() => {
    const worker = createWorker({ dependencies, session, userId }, queue, (entry) => {
      void invalidateTopic(queryClient, 'classes');
      if (needsResourceCheck(entry)) toaster.showError('Confirm resources to send your evidence');
      else if (entry.refusal) toaster.showError('Upload failed. It is kept in Uploads.');
      else if (entry.skippedClasses.length > 0)
        toaster.showError('Plan submitted, but not for every class. See Uploads.');
      else toaster.showSuccess(entry.purpose === 'plan' ? 'Plan submitted' : 'Evidence sent');
    });
    const stopWorker = worker.start();
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && worker.resumeUploads());
    return () => {
      unsubscribeFromFocus();
      stopWorker();
    };
  }, [dependencies, session, userId, queue, queryClient, toaster]);

  useEffect(() => {
    if (hasQueuedEntries !== undefined) backgroundUploads.setEnabled(hasQueuedEntries).catch(console.warn);
  }, [backgroundUploads, hasQueuedEntries]);

  useEffect(() => {
    async function addPendingPhotos(): Promise<void> {
      const pending = await recoverPhotos();
      if (pending === null) return;
      const unsavedFiles = await addDraftFiles(queue, images, pending.target, pending.photos);
      if (unsavedFiles.length > 0) toaster.showError(STORAGE_FAILURE_MESSAGE);
      else toaster.showSuccess(`Added to your draft for ${formatClassName(pending.target.classSession)}`);
    }
    addPendingPhotos().catch((error: unknown) => toaster.showError(getUserMessage(error)));
  }, [queue, images, toaster, recoverPhotos]);

  // The resource check that an entry waits for can be made on any device.
  useLiveEventListener((event) => {
    for (const entry of entries?.filter(needsResourceCheck) ?? []) {
      const mayBeConfirmed =
        event.type === 'subscribed' ||
        (event.type === 'class_changed' && event.classIds.some((classId) => hasClass(entry, classId)));
      if (mayBeConfirmed) queue.retryEntry(entry.id).catch(console.warn);
    }
  });

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
