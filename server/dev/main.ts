import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { loadEnvironmentFile, parseConfig } from '../src/config';
import { PROJECT_DIRECTORY } from '../src/paths';
import { runEntryPoint } from '../src/startup-error';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/accounts';
import { seedDemoSchool } from './demo/seed';
import { markDatabaseSeeded, prepareDevelopmentDatabase } from './development-database';
import { getDevelopmentEnvironment } from './development-environment';
import { findFreePort } from './free-port';
import { prefetchWebBundle, startProxy } from './proxy';

const CLIENT_DIRECTORY = join(PROJECT_DIRECTORY, 'client');
const require = createRequire(import.meta.url);

/** Starts Node in its own process group, which is killed when this process exits. */
function startNodeProcess(
  parameters: string[],
  cwd: string,
  env: NodeJS.ProcessEnv,
  stdout: 'inherit' | 'ignore',
): void {
  const detached = process.platform !== 'win32';
  const child = spawn(process.execPath, parameters, {
    cwd,
    env,
    detached,
    stdio: ['ignore', stdout, 'inherit'],
  });
  process.once('exit', () => {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (isRunning && child.pid) process.kill(detached ? -child.pid : child.pid, 'SIGKILL');
  });
  child.once('exit', (exitCode) => {
    process.exit(exitCode ?? 1);
  });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

await runEntryPoint(async () => {
  loadEnvironmentFile();
  const environment = getDevelopmentEnvironment(process.env);
  const config = parseConfig(environment);
  const [apiPort, bundlerPort] = await Promise.all([findFreePort(), findFreePort()]);
  const targets = { apiUrl: `http://127.0.0.1:${apiPort}`, bundlerUrl: `http://127.0.0.1:${bundlerPort}` };
  // Listening first stops a second `npm run dev` before it resets a database that the first is seeding.
  const proxy = await startProxy(config, targets);
  const { isSeeded } = await prepareDevelopmentDatabase(config.databaseUrl);

  startNodeProcess(
    [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(bundlerPort)],
    CLIENT_DIRECTORY,
    { EXPO_PUBLIC_SERVER_URL: config.publicUrl, EXPO_PACKAGER_PROXY_URL: config.publicUrl, ...environment },
    'ignore',
  );
  prefetchWebBundle(targets.bundlerUrl).catch(console.error);
  if (!isSeeded) {
    console.log('Creating the demo school (first start only; this can take a minute)...');
    await seedDemoSchool(config);
    await markDatabaseSeeded(config.databaseUrl);
  }
  startNodeProcess(
    [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', 'server/dev/api-process.ts'],
    PROJECT_DIRECTORY,
    { ...environment, HOST: '127.0.0.1', PORT: String(apiPort) },
    'inherit',
  );

  await proxy.readiness;
  console.log(`\nOpen ${config.publicUrl}\n\nDemo accounts, all with the password ${DEMO_PASSWORD}:`);
  for (const { role, email, displayName } of DEMO_ACCOUNTS)
    console.log(`  ${role.padEnd(14)} ${email.padEnd(30)} ${displayName}`);
});
