import type { ReactNode } from 'react';

import { useIsOnline } from '../../data/session-context';
import {
  isQueued,
  needsResourceCheck,
  SKIPPED_CLASSES_CODE,
  type UploadEntry,
} from '../../data/upload-queue/upload-entry';
import { type StatusAppearance, StatusChip } from '../../ui/status';
import { useEntryActivity } from './queue-context';

/** Returns the fraction of `entry` that has been sent, or undefined while it is not being sent. */
export function useEntryProgress(entry: UploadEntry): number | undefined {
  const activity = useEntryActivity(entry.id);
  if (!useIsOnline() || !isQueued(entry)) return undefined;
  if (activity?.type === 'sent') return 1;
  return activity?.type === 'uploading' ? activity.progress : undefined;
}

function getAppearance(entry: UploadEntry, progress: number | undefined): StatusAppearance {
  if (entry.stage === 'draft') return { label: 'Draft', icon: 'pencil-outline', tone: 'neutral' };
  if (needsResourceCheck(entry))
    return { label: 'Needs resource check', icon: 'alert-outline', tone: 'warning' };
  if (entry.refusal?.code === SKIPPED_CLASSES_CODE)
    return { label: 'Not sent', icon: 'alert-outline', tone: 'warning' };
  if (entry.refusal) return { label: 'Upload failed', icon: 'alert-circle-outline', tone: 'danger' };
  if (progress === undefined)
    return { label: 'Waiting to upload', icon: 'cloud-clock-outline', tone: 'neutral' };
  const label = progress < 1 ? `Uploading ${Math.floor(progress * 100)}%` : 'Finishing upload';
  return { label, icon: 'cloud-upload-outline', tone: 'info' };
}

export function EntryStatusChip({ entry }: { entry: UploadEntry }): ReactNode {
  return <StatusChip {...getAppearance(entry, useEntryProgress(entry))} />;
}
