import { DomainError, type ErrorCode } from '@lesson-tracker/domain/errors';
import { hasClassPermission } from '@lesson-tracker/domain/rules/permissions';

import { getUserMessage, isAccessError, isTransientError } from '../errors';
import type { Store } from '../store';
import type { EntryActivity, QueueClock } from './ports';
import { sendEntry, type Transport } from './send-entry';
import { type EntryClass, hasClass, isQueued, type UploadEntry } from './upload-entry';
import type { UploadQueue } from './upload-queue';

const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;
/** The 4xx errors that end without the user's action. */
const RETRYABLE_CODES: ErrorCode[] = [
  'rate_limited',
  'upload_expired',
  'upload_incomplete',
  'class_not_ended',
  'app_outdated',
];

export interface WorkerOptions extends Transport {
  queue: UploadQueue;
  clock: QueueClock;
  /** The owner of the queue. */
  userId: string;
  isOnline: Store<boolean>;
  /** Called when the server has committed `entry`, or has refused it with `entry.refusal`. */
  onSettled: (entry: UploadEntry) => void;
}

function isRefusal(error: unknown): error is DomainError {
  return error instanceof DomainError && !isTransientError(error) && !RETRYABLE_CODES.includes(error.code);
}

/** Sends queued entries one at a time. Each tab has a worker; the one that holds the lock sends. */
export class UploadWorker {
  private readonly failureCountsByEntryId = new Map<string, number>();
  /** Holds the function that cancels the timer of each entry in backoff. */
  private readonly backoffsByEntryId = new Map<string, () => void>();
  private activeAttempt: { entryId: string; controller: AbortController } | undefined;
  private isDrainScheduled = false;
  private isUnauthenticated = false;
  private isStopped = false;

  constructor(private readonly options: WorkerOptions) {}

  /** Sends entries whenever there are any. Returns the function that ends the worker. */
  start(): () => void {
    const { queue, isOnline } = this.options;
    const subscriptions = [
      isOnline.subscribe(() => this.resumeUploads()),
      queue.contents.subscribe(() => this.abortDiscardedEntry()),
      queue.storage.addMessageListener((message) => {
        if (message.type === 'retry') this.resumeUploads([message.entryId]);
        if (message.type === 'changed') this.scheduleDrain();
      }),
    ];
    this.scheduleDrain();
    return () => {
      this.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  stop(): void {
    this.isStopped = true;
    this.activeAttempt?.controller.abort();
    for (const cancelTimer of this.backoffsByEntryId.values()) cancelTimer();
  }

  /** Ends the backoff of `entryIds`, and the pause that follows a 401. */
  resumeUploads(entryIds = [...this.backoffsByEntryId.keys()]): void {
    this.isUnauthenticated = false;
    for (const entryId of entryIds) {
      this.backoffsByEntryId.get(entryId)?.();
      this.backoffsByEntryId.delete(entryId);
    }
    this.scheduleDrain();
  }

  /** Waits for the lock, then sends entries until none is ready. */
  drainQueue(): Promise<void> {
    const { queue, isOnline } = this.options;
    return queue.storage.runExclusive('worker', async () => {
      this.isDrainScheduled = false;
      for (;;) {
        const entry = this.selectEntry(await queue.loadEntries());
        if (!entry || this.isStopped || this.isUnauthenticated || !isOnline.getValue()) return;
        this.postActivity(
          entry,
          await this.attemptEntry(entry).catch((error: unknown) => this.startBackoff(entry, error)),
        );
      }
    });
  }

  private scheduleDrain(): void {
    if (this.isDrainScheduled) return;
    this.isDrainScheduled = true;
    this.drainQueue().catch(console.warn);
  }

  /** Selects, of the entries that are first in line for all their classes, the one that has failed least. */
  private selectEntry(entries: UploadEntry[]): UploadEntry | undefined {
    const getFailureCount = ({ id }: UploadEntry): number => this.failureCountsByEntryId.get(id) ?? 0;
    const queuedEntries = entries.filter(isQueued);
    return queuedEntries
      .filter(({ id }) => !this.backoffsByEntryId.has(id))
      .filter((entry) =>
        entry.classes.every(({ id }) => queuedEntries.find((other) => hasClass(other, id)) === entry),
      )
      .sort((first, second) => getFailureCount(first) - getFailureCount(second))[0];
  }

  /** Returns the entry's new activity, or throws when the entry must be retried. */
  private async attemptEntry(entry: UploadEntry): Promise<EntryActivity> {
    const { api, queue, userId, onSettled } = this.options;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => this.postActivity(entry, { type: 'uploading', progress });
    this.activeAttempt = { entryId: entry.id, controller };
    try {
      // Tabs share the cookie, so another user can have signed in since this tab loaded.
      if ((await api.getAccount({}, { signal })).userId !== userId) throw new DomainError('unauthenticated');
      onProgress(0);
      await sendEntry({ ...this.options, entry, signal, onProgress });
    } catch (error) {
      this.isUnauthenticated = error instanceof DomainError && error.status === 401;
      if (this.isUnauthenticated || signal.aborted) return { type: 'idle' };
      if (!isRefusal(error)) throw error;
      const { code, message, details } = error;
      if (await this.skipUnavailableClasses(entry)) return { type: 'idle' };
      const refusal = { code, message, fileId: typeof details.fileId === 'string' ? details.fileId : null };
      await queue.updateEntry(entry.id, () => ({ refusal }));
      onSettled({ ...entry, refusal });
      return { type: 'idle' };
    } finally {
      this.activeAttempt = undefined;
    }
    this.postActivity(entry, { type: 'sent' });
    await queue.completeEntry(entry);
    onSettled(entry);
    return { type: 'sent' };
  }

  /** Lets a plan reach its other classes when some were cancelled, deleted or reassigned. Returns whether any were. */
  private async skipUnavailableClasses({
    id: entryId,
    classes,
    skippedClasses,
  }: UploadEntry): Promise<boolean> {
    const { api, queue, userId } = this.options;
    if (classes.length === 1) return false;
    const { member, ...account } = await api.getAccount();
    if (member === null || account.userId !== userId) return false;
    const availableClasses: EntryClass[] = [];
    for (const entryClass of classes) {
      try {
        const classSession = await api.getClass({ params: { id: entryClass.id } });
        if (!classSession.cancelled && hasClassPermission(member, classSession, 'plan'))
          availableClasses.push(entryClass);
      } catch (error) {
        if (!isAccessError(error)) throw error;
      }
    }
    const [firstClass, ...otherClasses] = availableClasses;
    if (firstClass === undefined || availableClasses.length === classes.length) return false;
    await queue.updateEntry(entryId, () => ({
      classes: [firstClass, ...otherClasses],
      skippedClasses: [
        ...skippedClasses,
        ...classes.filter((entryClass) => !availableClasses.includes(entryClass)),
      ],
      stage: 'transferring',
    }));
    return true;
  }

  private startBackoff({ id }: UploadEntry, error: unknown): EntryActivity {
    const failureCount = this.failureCountsByEntryId.get(id) ?? 0;
    const backoffMs =
      Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
    const retryAfterMs =
      error instanceof DomainError ? Number(error.details.retryAfterSeconds ?? 0) * 1000 : 0;
    this.failureCountsByEntryId.set(id, failureCount + 1);
    this.backoffsByEntryId.set(
      id,
      this.options.clock.startTimer(() => this.resumeUploads([id]), Math.max(backoffMs, retryAfterMs)),
    );
    return { type: 'retrying', message: getUserMessage(error) };
  }

  private abortDiscardedEntry(): void {
    const isStored = this.options.queue.contents
      .getValue()
      ?.entries.some(({ id }) => id === this.activeAttempt?.entryId);
    if (!isStored) this.activeAttempt?.controller.abort();
  }

  private postActivity({ id }: UploadEntry, activity: EntryActivity): void {
    this.options.queue.storage.postMessage({ type: 'activity', entryId: id, activity });
  }
}
