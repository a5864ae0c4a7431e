import { systemClock } from '../src/adapters/system-clock';
import { parseConfig } from '../src/config';
import { jobs } from '../src/features/jobs';
import { startServer } from '../src/start-server';
import { runEntryPoint } from '../src/startup-error';
import { FakeMailer } from './fakes/fake-mailer';
import { FakePushSender } from './fakes/fake-push-sender';

// The process that `main.ts` restarts when a source file changes.
await runEntryPoint(async () => {
  await startServer(parseConfig(process.env), {
    dependencies: {
      clock: systemClock,
      mailer: new FakeMailer(console.log),
      pushSender: new FakePushSender(console.log),
    },
    jobs,
  });
});
