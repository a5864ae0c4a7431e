import { sql } from 'kysely';

import { createDemoSchool } from '../../dev/demo/school';
import { WEB_APP_DIRECTORY } from '../../src/paths';
import { startTestServer } from './test-server';

// The child process of `forkTestServer`.
const { servesWebApp, webAppDirectory = WEB_APP_DIRECTORY, environment } = JSON.parse(process.argv[2]);
const server = await startTestServer({
  environment,
  webAppDirectory: servesWebApp ? webAppDirectory : undefined,
});

const commands = {
  /** Open apps learn the new time from the refetch that `resync` causes. */
  setTime(time) {
    server.clock.setTime(time);
    server.services.eventBus.publishMessage({ kind: 'resync' });
  },
  runJob: server.runJob,
  runSql: async (text) => (await sql.raw(text).execute(server.database)).rows,
  getMailMessages: () => server.mailer.messages,
  getPushMessages: () => server.pushSender.messages,
  createDemoSchool: () => createDemoSchool(server.url, server.clock, 'UTC'),
};

process.on('message', async ({ callId, name, parameters }) => {
  try {
    process.send({ callId, result: await commands[name](...parameters) });
  } catch (error) {
    process.send({ callId, errorText: error.stack });
  }
});
process.once('disconnect', () => server.close().finally(() => process.exit()));
process.send({ url: server.url, commandNames: Object.keys(commands) });
