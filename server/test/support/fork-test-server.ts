import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';

/**
 * Runs `startTestServer` in a child process, for Jest and Playwright. The result has `url`, `close` and an
 * asynchronous function for each command of server-process.ts.
 */
export async function forkTestServer(projectDirectory, options = {}) {
  const child = fork(
    join(projectDirectory, 'server/test/support/server-process.ts'),
    [JSON.stringify(options)],
    {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, NODE_OPTIONS: '' },
    },
  );
  const exit = once(child, 'exit');
  const [startMessage] = await Promise.race([once(child, 'message'), exit]);
  if (!startMessage?.url)
    throw new Error(`The test server exited with code ${child.exitCode} before it listened`);
  let callCount = 0;

  async function runCommand(name, ...parameters) {
    const callId = callCount++;
    child.send({ callId, name, parameters });
    for await (const [message] of on(child, 'message')) {
      if (message.callId !== callId) continue;
      if (message.errorText) throw new Error(message.errorText);
      return message.result;
    }
  }

  return {
    ...Object.fromEntries(startMessage.commandNames.map((name) => [name, runCommand.bind(null, name)])),
    url: startMessage.url,
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
