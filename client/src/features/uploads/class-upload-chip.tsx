import type { ReactNode } from 'react';

import { hasClass, isQueued } from '../../data/upload-queue/upload-entry';
import { EntryStatusChip } from './entry-status';
import { useQueueContents } from './queue-context';

/** Renders the state of the class's most urgent unsent item, or nothing. */
export function ClassUploadChip({ classId }: { classId: string }): ReactNode {
  const entries = useQueueContents().entries.filter((entry) => hasClass(entry, classId));
  const entry = entries.find(({ refusal }) => refusal !== null) ?? entries.find(isQueued) ?? entries[0];
  return entry && <EntryStatusChip entry={entry} />;
}
