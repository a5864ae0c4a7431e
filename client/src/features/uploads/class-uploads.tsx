import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';
import type { ReactNode } from 'react';

import { hasClass } from '../../data/upload-queue/upload-entry';
import { RowPanel } from '../../ui/panel';
import { EntryRow } from './entry-row';
import { useQueueContents } from './queue-context';

interface ClassUploadsProps {
  classId: string;
  purpose: UploadPurpose;
  showsDraft?: boolean;
}

/** Renders the class's unsent items, or nothing. */
export function ClassUploads({ classId, purpose, showsDraft = true }: ClassUploadsProps): ReactNode {
  const entries = useQueueContents().entries.filter(
    (entry) =>
      entry.purpose === purpose && hasClass(entry, classId) && (showsDraft || entry.stage !== 'draft'),
  );
  if (entries.length === 0) return null;
  return (
    <RowPanel>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </RowPanel>
  );
}
