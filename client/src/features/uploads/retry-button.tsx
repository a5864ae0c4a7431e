import { type ReactNode, useState } from 'react';

import { getUserMessage, isAccessError } from '../../data/errors';
import { useApi } from '../../data/session-context';
import type { EntryClass, UploadEntry } from '../../data/upload-queue/upload-entry';
import { useDependencies } from '../../dependencies';
import { OnlineButton } from '../../ui/button';
import { useConfirm } from '../../ui/prompt';
import { formatClassCount } from '../classes/format';
import { formatEntryContent } from './format';
import { useQueueChange } from './queue-context';
import { useQueuedClassIds } from './use-queued-class-ids';

/** Queues a refused entry again. Later plans have not waited for it, so it asks before it replaces one. */
export function RetryButton({ entry }: { entry: UploadEntry }): ReactNode {
  const api = useApi();
  const { toaster } = useDependencies();
  const confirmAction = useConfirm();
  const changeQueue = useQueueChange();
  const queuedClassIds = useQueuedClassIds('plan');
  const [isPending, setIsPending] = useState(false);

  async function checkPlanExists({ id }: EntryClass): Promise<boolean> {
    try {
      return queuedClassIds.has(id) || (await api.getClass({ params: { id } })).planStatus !== 'Pending';
    } catch (error) {
      if (isAccessError(error)) return false;
      throw error;
    }
  }

  async function confirmReplacement(): Promise<boolean> {
    const classCount = (await Promise.all(entry.classes.map(checkPlanExists))).filter(Boolean).length;
    return (
      classCount === 0 ||
      confirmAction({
        title: 'Replace the current plan?',
        message: `There is already a plan for ${formatClassCount(classCount)}. ${formatEntryContent(entry)} will become the newest version and need a review.`,
        confirmLabel: 'Replace plan',
      })
    );
  }

  async function retryEntry(): Promise<void> {
    setIsPending(true);
    try {
      if (entry.purpose === 'evidence' || (await confirmReplacement()))
        await changeQueue((queue) => queue.retryEntry(entry.id));
    } catch (error) {
      toaster.showError(getUserMessage(error));
    }
    setIsPending(false);
  }

  return <OnlineButton label="Retry" isPending={isPending} onPress={retryEntry} />;
}
