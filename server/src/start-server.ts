import type { FastifyInstance } from 'fastify';
import { destination, type Logger, pino } from 'pino';

import { createFileStorage } from './adapters/file-storage';
import { createGraphileJobQueue } from './adapters/graphile-job-queue';
import { createPostgresEventBus } from './adapters/postgres-event-bus';
import { createProcessExportRenderer } from './adapters/process-export-renderer';
import { createProcessFileConverter } from './adapters/process-file-converter';
import { createProcessTimetableProcessor } from './adapters/process-timetable-processor';
import type { Config } from './config';
import { createContext, type Services } from './context';
import { createServer } from './create-server';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { throwNotFound } from './http/errors';
import { registerWebApp } from './http/web-app';
import type { Job } from './job';
import { createDatabaseStartupError, StartupError } from './startup-error';

const QUERY_TIMEOUT_MS = 60_000;
const MAX_BUFFERED_LOG_BYTES = 16 * 2 ** 20;

export interface StartOptions {
  /** The dependencies that reach outside the machine, and replacements for any of the others. */
  dependencies: Pick<Dependencies, 'clock' | 'mailer' | 'pushSender'> & Partial<Dependencies>;
  jobs: Job[];
  /** The built web app; without it the server has only the API. */
  webAppDirectory?: string;
}

export interface RunningServer {
  httpServer: FastifyInstance;
  services: Services;
  close(): Promise<void>;
}

/** Writes asynchronously, so that a slow reader of stdout does not block requests. */
function createLogger({ logLevel }: Config): Logger {
  return pino({ level: logLevel }, destination({ sync: false, maxLength: MAX_BUFFERED_LOG_BYTES }));
}

/** Migrates on a connection without the query timeout. */
async function prepareDatabase({ databaseUrl }: Config, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  await pool.query('select').catch((error: Error) => Promise.reject(createDatabaseStartupError(error)));
  await migrateDatabase(createDatabase(pool)).finally(() => pool.end());
}

/** Connects to PostgreSQL, migrates it, starts the job workers and listens. Every entry point calls it. */
export async function startServer(config: Config, options: StartOptions): Promise<RunningServer> {
  const logger = options.dependencies.logger ?? createLogger(config);
  const fileStorage = await createFileStorage(config);
  const fileConverter = createProcessFileConverter();
  const timetableProcessor = createProcessTimetableProcessor(config.databaseUrl);
  const exportRenderer = createProcessExportRenderer(config);
  await prepareDatabase(config, logger);
  const pool = createPool(config.databaseUrl, logger, {
    size: config.databasePoolSize,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const database = createDatabase(pool);
  const eventBus = await createPostgresEventBus(pool, config.databaseUrl, logger);
  const jobQueue = await createGraphileJobQueue(pool, logger);
  const dependencies: Dependencies = {
    logger,
    database,
    eventBus,
    jobQueue,
    fileStorage,
    fileConverter,
    timetableProcessor,
    exportRenderer,
    ...options.dependencies,
  };
  const services: Services = { ...dependencies, config };

  const httpServer = await createServer(config, dependencies);
  if (options.webAppDirectory === undefined) httpServer.setNotFoundHandler(throwNotFound);
  else await registerWebApp(httpServer, options.webAppDirectory);
  if (config.metrics) await (await import('./metrics')).serveMetrics(httpServer, pool, config.metrics);
  await dependencies.jobQueue.startWorkers(
    options.jobs.map((job) => ({
      ...job,
      runJob: (payload, attempt) => job.runJob(createContext(services, null), payload as object, attempt),
    })),
  );
  await httpServer.listen({ host: config.host, port: config.port }).catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST ${config.host} and PORT ${config.port}: ${error.message}`);
  });
  // The previous process may have ended between a commit and its NOTIFY.
  eventBus.publishMessage({ kind: 'resync' });

  return {
    httpServer,
    services,
    async close() {
      await httpServer.close();
      // The queue waits for its running jobs, so an inspection file's build is interrupted.
      await Promise.all([jobQueue.close(), exportRenderer.close()]);
      await fileConverter.close();
      await timetableProcessor.close();
      await eventBus.close();
      await database.destroy();
    },
  };
}
