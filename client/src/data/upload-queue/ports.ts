export type QueueMessage =
  | { type: 'changed' }
  | { type: 'activity'; entryId: string; activity: EntryActivity }
  | { type: 'retry'; entryId: string };

/** What the worker is doing with a queued entry. It is not stored. */
export type EntryActivity =
  | { type: 'idle' }
  | { type: 'uploading'; progress: number }
  | { type: 'retrying'; message: string }
  | { type: 'sent' };

/** Connects the queues that share one storage: the tabs of a browser, or the app and its background task. */
export interface QueueCoordinator {
  runExclusive<Result>(lockName: 'entries' | 'worker', task: () => Promise<Result>): Promise<Result>;
  /** Delivers `message` to every listener, including those of the sender. */
  postMessage(message: QueueMessage): void;
  addMessageListener(listener: (message: QueueMessage) => void): () => void;
}

/** The queue of one account on one server. A write is durable when its promise resolves. */
export interface UploadStorage extends QueueCoordinator {
  readEntries(): Promise<{ id: string; json: string }[]>;
  /** Replaces the entry atomically. */
  writeEntry(entryId: string, json: string): Promise<void>;
  /** Deletes the entry and its files atomically. */
  deleteEntry(entryId: string): Promise<void>;
  readFile(entryId: string, fileId: string): Promise<Blob | undefined>;
  writeFile(entryId: string, fileId: string, content: Blob): Promise<void>;
  deleteFile(entryId: string, fileId: string): Promise<void>;
  deleteAll(): Promise<void>;
}

export interface PutRequest {
  url: string;
  headers: Record<string, string>;
  content: Blob;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** Resolves for any HTTP status. Rejects on a network failure, and when `signal` aborts. */
export type PutFile = (request: PutRequest) => Promise<{ status: number; body: string }>;

export interface QueueClock {
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
