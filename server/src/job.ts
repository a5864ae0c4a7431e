import type { Context } from './context';
import type { JobRequest } from './dependencies';

/** Background work. It can run more than once, so its effect must be idempotent. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A cron expression in UTC, for a job that recurs. */
  schedule?: string;
  runJob(context: Context<null>, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

/** Enqueues `job` in the current transaction. */
export function enqueueJob<Payload extends object>(
  context: Context,
  job: Job<Payload>,
  payload: Payload,
  options: Omit<JobRequest, 'name' | 'payload'> = {},
): Promise<void> {
  return context.services.jobQueue.enqueueJob(context.database, { name: job.name, payload, ...options });
}
