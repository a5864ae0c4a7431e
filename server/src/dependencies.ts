import type { LiveEvent } from '@lesson-tracker/domain/events';
import type { PushContent, PushTarget } from '@lesson-tracker/domain/schemas/notifications';
import type { Logger } from 'pino';

import type { Database } from './database/database';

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
  to: PushTarget;
}

export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<void>;
}

/** The recipients of an event: some users, or the members of a school with one of `roles` or `staffIds`. */
export type Audience =
  { userIds: string[] } | { schoolId: string; roles: ('teacher' | 'admin')[]; staffIds: string[] };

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

export interface Dependencies {
  logger: Logger;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  eventBus: EventBus;
  jobQueue: JobQueue;
}
