import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';

import { isQueued } from '../../data/upload-queue/upload-entry';
import { useQueueContents } from './queue-context';

/** Returns the ids of the classes whose upload for `purpose` needs no further action from the teacher. */
export function useQueuedClassIds(purpose: UploadPurpose): Set<string> {
  const queuedEntries = useQueueContents().entries.filter(
    (entry) => isQueued(entry) && entry.purpose === purpose,
  );
  return new Set(queuedEntries.flatMap(({ classes }) => classes.map(({ id }) => id)));
}
