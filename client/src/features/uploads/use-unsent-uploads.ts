import { useQueueContents, useUploadQueue } from './queue-context';

interface UnsentUploads {
  /** The number of drafts and of waiting and refused items. */
  unsentCount: number;
  /** Deletes them all, with their files. It can be called after the component has unmounted. */
  eraseUploads: () => Promise<void>;
}

export function useUnsentUploads(): UnsentUploads {
  const queue = useUploadQueue();
  const { entries, unreadableIds } = useQueueContents();
  return { unsentCount: entries.length + unreadableIds.length, eraseUploads: () => queue.deleteAllEntries() };
}
