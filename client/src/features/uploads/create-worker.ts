import { loadServerUrl } from '../../data/server-url';
import { Session } from '../../data/session';
import { recordEvent } from '../../data/telemetry';
import type { QueueClock } from '../../data/upload-queue/ports';
import { isQueued, needsResourceCheck, type UploadEntry } from '../../data/upload-queue/upload-entry';
import { UploadQueue } from '../../data/upload-queue/upload-queue';
import { UploadWorker } from '../../data/upload-queue/upload-worker';
import type { Dependencies } from '../../dependencies';

const systemClock: QueueClock = {
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

interface QueueOwner {
  dependencies: Dependencies;
  session: Session;
  userId: string;
}

export function openQueue({ dependencies, session, userId }: QueueOwner): UploadQueue {
  return new UploadQueue(
    dependencies.openUploadStorage(session.getStoragePrefix(userId)),
    dependencies.createUuid,
  );
}

export function createWorker(
  { dependencies: { putFile }, session, userId }: QueueOwner,
  queue: UploadQueue,
  onSettled?: (entry: UploadEntry) => void,
): UploadWorker {
  const { api, isOnline } = session.connection;
  return new UploadWorker({
    queue,
    api,
    putFile,
    clock: systemClock,
    userId,
    isOnline,
    onSettled(entry) {
      if (entry.refusal && !needsResourceCheck(entry))
        recordEvent(api, { name: 'upload_failed', code: entry.refusal.code });
      if (!entry.refusal && entry.purpose === 'plan') recordEvent(api, { name: 'plan_uploaded' });
      onSettled?.(entry);
    },
  });
}

/** Sends the signed-in account's queue once, without any screen. */
export async function uploadInBackground(dependencies: Dependencies): Promise<void> {
  const session = new Session(dependencies, await loadServerUrl(dependencies));
  await session.restoreAccount();
  const userId = session.account.getValue()?.userId;
  if (userId === undefined) return dependencies.backgroundUploads.setEnabled(false);
  const owner = { dependencies, session, userId };
  const queue = openQueue(owner);
  const worker = createWorker(owner, queue);
  await worker.drainQueue().finally(() => worker.stop());
  await dependencies.backgroundUploads.setEnabled((await queue.loadEntries()).some(isQueued));
}
