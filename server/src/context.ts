import type { Membership } from '@lesson-tracker/domain/rules/permissions';

import type { Config } from './config';
import type { Database } from './database/database';
import type { Dependencies } from './dependencies';

export interface Services extends Dependencies {
  config: Config;
}

/** A signed-in user, as the session and member rows describe them now. */
export interface UserActor {
  userId: string;
  sessionId: string;
  membership: Membership | null;
}

/** A teacher or an approved administrator. */
export interface MemberActor extends UserActor, Membership {}

/** The state of one request or job. A job and a public route have a null `actor`. */
export interface Context<Actor extends UserActor | null = UserActor | null> {
  services: Services;
  /** The current transaction, or the pool outside one. */
  database: Database;
  now: Date;
  actor: Actor;
  /** Runs `task` once the current transaction has committed, or at once outside one. A failure is logged. */
  runAfterCommit: (task: () => unknown) => void;
}

export type MemberContext = Context<MemberActor>;

async function runLoggedTask(services: Services, task: () => unknown): Promise<void> {
  try {
    await task();
  } catch (error) {
    services.logger.error(error, 'After-commit task failed');
  }
}

export function createContext<Actor extends UserActor | null>(
  services: Services,
  actor: Actor,
): Context<Actor> {
  return {
    services,
    database: services.database,
    now: services.clock.getNow(),
    actor,
    runAfterCommit: (task) => void runLoggedTask(services, task),
  };
}

/** Runs `operation` in a transaction and then its after-commit tasks. A nested call joins the outer one. */
export async function runTransaction<CallerContext extends Context, Result>(
  context: CallerContext,
  operation: (context: CallerContext) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return operation(context);
  const tasks: (() => unknown)[] = [];
  const runAfterCommit: Context['runAfterCommit'] = (task) => tasks.push(task);
  const result = await context.database
    .transaction()
    .execute((database) => operation({ ...context, database, runAfterCommit }));
  await Promise.all(tasks.map((task) => runLoggedTask(context.services, task)));
  return result;
}
