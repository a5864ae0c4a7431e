import type { Readable } from 'node:stream';

import type { LiveEvent } from '@lesson-tracker/domain/events';
import type { UploadPurpose } from '@lesson-tracker/domain/rules/files';
import type { PushContent, PushTarget } from '@lesson-tracker/domain/schemas/notifications';
import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { ValidatedFile } from './database/tables/files';
import type { ExportRenderer } from './features/reports/exports/renderer';
import type { TimetableProcessor } from './features/timetables/processor';

export interface Clock {
  getNow(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface PushMessage extends PushContent {
  /** `targets` is empty when all of the user's devices rely on the WebSocket. */
  to: { userId: string; targets: PushTarget[] };
}

/** A message that Expo has accepted for the token `address`. */
export interface PushTicket {
  id: string;
  address: string;
}

export interface PushReport {
  /** Descriptions for the log. */
  failures: string[];
  /** The tokens and endpoints that their service no longer accepts. */
  endedAddresses: string[];
  /** The tickets that have no receipt yet. */
  pendingTickets: PushTicket[];
}

export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<PushReport>;
  checkReceipts(tickets: PushTicket[]): Promise<PushReport>;
}

/** The recipients of an event: some users, or the members of a school with one of `roles` or `staffIds`. */
export type Audience =
  | { userIds: string[]; excludedSessionIds?: string[] }
  | { schoolId: string; roles: ('teacher' | 'admin')[]; staffIds: string[] };

export type BusMessage =
  | { kind: 'event'; audience: Audience; event: LiveEvent }
  /** A session or the membership of these users changed; their sockets are authorized again. */
  | { kind: 'access_changed'; userIds: string[] }
  /** Messages may have been lost. */
  | { kind: 'resync' };

/** Delivers each message to the listeners of every server instance. */
export interface EventBus {
  publishMessage(message: BusMessage): void;
  addListener(listener: (message: BusMessage) => void): void;
}

export interface JobRequest {
  name: string;
  payload: object;
  delayMs?: number;
  /** A job with this key that has not started is replaced. */
  key?: string;
  maxAttempts?: number;
  /** Jobs with a lower number start first; the default is 0. */
  priority?: number;
}

export interface JobWorker {
  name: string;
  /** A cron expression in UTC. */
  schedule?: string;
  runJob(payload: unknown, attempt: { isLast: boolean }): Promise<void>;
}

export interface JobQueue {
  /** Inserts through `database`, so that a job is enqueued only if its transaction commits. */
  enqueueJob(database: Database, request: JobRequest): Promise<void>;
  startWorkers(workers: JobWorker[]): Promise<void>;
}

export interface WriteGrant {
  path: string;
  sizeBytes: number;
}

export interface ReadGrant {
  path: string;
  mimeType: string;
  /** The name to save the download under. */
  fileName?: string;
}

/** Files by `/`-separated path. A failure of the storage itself rejects with `service_unavailable`. */
export interface FileStorage {
  /** Replaces `path` atomically with a stream of any length. An error of `content` is rethrown unchanged. */
  writeFile(path: string, content: Readable): Promise<void>;
  /** Resolves to null if there is no such file. The caller consumes or destroys `content`. */
  readFile(path: string): Promise<{ content: Readable; sizeBytes: number } | null>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Like `deleteDirectory`, it succeeds if there is nothing to delete. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  /** Lists the files at any depth under `directory`; '' is the root. */
  listFiles(directory: string): AsyncIterable<{ path: string; modifiedAt: Date }>;
  /** Both kinds of URL expire SIGNED_URL_LIFETIME_MS after `signedAt`. Equal arguments give equal URLs. */
  createWriteUrl(grant: WriteGrant, signedAt: Date): Promise<string>;
  createReadUrl(grant: ReadGrant, signedAt: Date): Promise<string>;
  checkHealth(): Promise<void>;
}

/** Local paths: files pass to and from the converter on disk, and never through the server's memory. */
export interface ConversionPaths {
  inputPath: string;
  outputDirectory: string;
}

export interface ValidationRequest extends ConversionPaths {
  purpose: UploadPurpose;
  /** Applies to an EXIF time without an offset. */
  timeZone: string;
}

/** `endIndex` is exclusive and may exceed the page count. */
export interface PageRange {
  startIndex: number;
  endIndex: number;
}

export interface PreviewRequest extends ConversionPaths {
  mimeType: string;
  pageRange?: PageRange;
}

export interface PreviewResult {
  /** Of the whole PDF; the other fields cover only the requested pages. A DOCX has 0. */
  pageCount: number;
  pageAspectRatios: number[];
  textContent: string;
}

/** A refused file rejects with a 4xx `DomainError`; a crash or a timeout with `service_unavailable`. */
export interface FileConverter {
  /** Checks the content. An image is replaced by its normalized form, and its thumbnail is the output. */
  validateFile(request: ValidationRequest): Promise<ValidatedFile>;
  /** Outputs the page images and thumbnail of a PDF, or the HTML of a DOCX. */
  renderPreview(request: PreviewRequest): Promise<PreviewResult>;
}

export interface Dependencies {
  logger: Logger;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  eventBus: EventBus;
  jobQueue: JobQueue;
  fileStorage: FileStorage;
  fileConverter: FileConverter;
  timetableProcessor: TimetableProcessor;
  exportRenderer: ExportRenderer;
}
