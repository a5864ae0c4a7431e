import closeWithGrace from 'close-with-grace';

import { requireWritableDirectory } from './adapters/disk-file-storage';
import { requireUsableDatabase } from './adapters/postgres-requirements';
import { createPushSender } from './adapters/push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { loadEnvironmentFile, parseConfig } from './config';
import { jobs } from './features/jobs';
import { WEB_APP_DIRECTORY } from './paths';
import { startServer } from './start-server';
import { runEntryPoint } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 30_000;

await runEntryPoint(async () => {
  loadEnvironmentFile();
  const config = parseConfig(process.env);
  if (config.storage.kind === 'disk') await requireWritableDirectory(config.storage.directory);
  await requireUsableDatabase(config.databaseUrl);
  const server = await startServer(config, {
    dependencies: {
      clock: systemClock,
      mailer: createSmtpMailer(config),
      pushSender: createPushSender(config),
    },
    jobs,
    webAppDirectory: WEB_APP_DIRECTORY,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) server.services.logger.fatal(error, 'Uncaught error');
    await server.close();
  });
});
