import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { loadEnvironmentFile, parseConfig } from '../src/config';
import { PROJECT_DIRECTORY } from '../src/paths';
import { runEntryPoint } from '../src/startup-error';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/accounts';
import { seedDemoSchool } from './demo/seed';
import { markDatabaseSeeded, prepareDevelopmentDatabase } from './development-database';
import { findFreePort } from './free-port';
import { getLocalDatabaseUrl } from './local-postgres';
import { prefetchWebBundle, startProxy, waitForUrl } from './proxy';

const CLIENT_DIRECTORY = join(PROJECT_DIRECTORY, 'client');
const require = createRequire(import.meta.url);

function getDevelopmentEnvironment(): NodeJS.ProcessEnv {
  loadEnvironmentFile();
  return {
    PUBLIC_URL: `http://localhost:${process.env.PORT || 3000}`,
    SIGNING_SECRET: 'development-signing-secret-not-for-production',
    STORAGE_DIRECTORY: join(PROJECT_DIRECTORY, '.data', 'files'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'lessons@localhost',
    LOG_LEVEL: 'warn',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    DATABASE_URL: getLocalDatabaseUrl(),
  };
}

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
  const environment = getDevelopmentEnvironment();
  const config = parseConfig(environment);
  const { isSeeded } = await prepareDevelopmentDatabase(config.databaseUrl);
  const [apiPort, bundlerPort] = await Promise.all([findFreePort(), findFreePort()]);
  const targets = { apiUrl: `http://127.0.0.1:${apiPort}`, bundlerUrl: `http://localhost:${bundlerPort}` };

  startNodeProcess(
    [require.resolve('expo/bin/cli'), 'start', '--port', String(bundlerPort)],
    CLIENT_DIRECTORY,
    { EXPO_PUBLIC_SERVER_URL: config.publicUrl, EXPO_PACKAGER_PROXY_URL: config.publicUrl, ...environment },
    'ignore',
  );
  prefetchWebBundle(targets.bundlerUrl).catch(console.error);
  if (!isSeeded) {
    console.log('Creating the demo school (first start only)...');
    await seedDemoSchool(config);
    await markDatabaseSeeded(config.databaseUrl);
  }
  startNodeProcess(
    [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', 'server/dev/api-process.ts'],
    PROJECT_DIRECTORY,
    { ...environment, HOST: '127.0.0.1', PORT: String(apiPort) },
    'inherit',
  );

  await Promise.all([waitForUrl(`${targets.apiUrl}/healthz`), waitForUrl(`${targets.bundlerUrl}/status`)]);
  await startProxy(config, targets);
  console.log(`\nOpen ${config.publicUrl}\n\nDemo accounts, all with the password ${DEMO_PASSWORD}:`);
  for (const { role, email, displayName } of DEMO_ACCOUNTS)
    console.log(`  ${role.padEnd(14)} ${email.padEnd(30)} ${displayName}`);
});
