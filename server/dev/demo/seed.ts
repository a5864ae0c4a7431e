import type { Config } from '../../src/config';
import { startServer } from '../../src/start-server';
import { FakeClock } from '../fakes/fake-clock';
import { FakeMailer } from '../fakes/fake-mailer';
import { FakePushSender } from '../fakes/fake-push-sender';
import { findFreePort } from '../free-port';
import { createDemoSchool } from './school';

/** Creates the demo school through the API of a temporary server whose clock can be set to the past. */
export async function seedDemoSchool(config: Config): Promise<void> {
  const clock = new FakeClock();
  const port = await findFreePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const server = await startServer(
    { ...config, host: '127.0.0.1', port, publicUrl },
    { dependencies: { clock, mailer: new FakeMailer(), pushSender: new FakePushSender() }, jobs: [] },
  );
  try {
    await createDemoSchool(publicUrl, clock, Intl.DateTimeFormat().resolvedOptions().timeZone);
  } finally {
    await server.close();
  }
}
