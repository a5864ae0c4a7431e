import { createContext, useContext, useSyncExternalStore } from 'react';

import { useStore } from '../../data/store';
import type { EntryActivity } from '../../data/upload-queue/ports';
import type { QueueContents, UploadQueue } from '../../data/upload-queue/upload-queue';
import { useDependencies } from '../../dependencies';

export const STORAGE_FAILURE_MESSAGE =
  'This could not be saved on this device. Free some space and try again.';

const EMPTY_CONTENTS: QueueContents = { entries: [], unreadableIds: [] };

export const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  const queue = useContext(UploadQueueContext);
  if (queue === null) throw new Error('useUploadQueue was called outside UploadQueueProvider');
  return queue;
}

export function useQueueContents(): QueueContents {
  return useStore(useUploadQueue().contents) ?? EMPTY_CONTENTS;
}

/** The component renders again for the progress of this entry only. */
export function useEntryActivity(entryId: string | undefined): EntryActivity | undefined {
  const { activities } = useUploadQueue();
  return useSyncExternalStore(activities.subscribe, () => activities.getValue()[entryId ?? '']);
}

/** Returns a function that changes the queue and shows a storage failure as a toast. */
export function useQueueChange(): (applyChange: (queue: UploadQueue) => Promise<void>) => Promise<void> {
  const queue = useUploadQueue();
  const { toaster } = useDependencies();
  return (applyChange) => applyChange(queue).catch(() => toaster.showError(STORAGE_FAILURE_MESSAGE));
}
