import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FakeClock } from '../../dev/fakes/fake-clock';
import { FakeMailer } from '../../dev/fakes/fake-mailer';
import { FakePushSender } from '../../dev/fakes/fake-push-sender';
import { findFreePort } from '../../dev/free-port';
import { parseConfig } from '../../src/config';
import { createContext } from '../../src/context';
import { jobs } from '../../src/features/jobs';
import { startServer } from '../../src/start-server';
import { createTestDatabase } from './test-database';
import { TEST_START_TIME } from './test-time';

/**
 * Starts the real server on a new database and storage directory, with a fake clock, mailer and push sender.
 * Enqueued jobs run as in production; a scheduled job runs only through `runJob`.
 */
export async function startTestServer({
  environment = {},
  dependencies = {},
  webAppDirectory = undefined,
} = {}) {
  const database = await createTestDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'lesson-tracker-'));
  const port = await findFreePort();
  const config = parseConfig({
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'lessons@school.example',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const fakes = { clock: new FakeClock(), mailer: new FakeMailer(), pushSender: new FakePushSender() };
  fakes.clock.setTime(TEST_START_TIME);
  const server = await startServer(config, {
    dependencies: { ...fakes, ...dependencies },
    jobs: jobs.map((job) => ({ ...job, schedule: undefined })),
    webAppDirectory,
  });

  return {
    ...fakes,
    url: config.publicUrl,
    services: server.services,
    database: server.services.database,
    storageDirectory,
    runJob: (name, payload = {}) =>
      jobs
        .find((job) => job.name === name)
        .runJob(createContext(server.services, null), payload, { isLast: true }),
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(storageDirectory, { recursive: true, force: true })]);
    },
  };
}
