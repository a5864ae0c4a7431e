import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { getDevelopmentEnvironment } from '../../dev/development-environment';
import { findFreePort } from '../../dev/free-port';
import { runStatement } from '../../dev/local-postgres';
import { parseConfig } from '../../src/config';
import { PROJECT_DIRECTORY } from '../../src/paths';
import { runProgram } from '../support/deployment';
import { createTestDatabase } from '../support/test-database';

function runDevelopmentServer(settings) {
  return runProgram(process.execPath, ['--import', 'tsx', 'server/dev/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', NODE_NO_WARNINGS: '1', ...settings },
    timeout: 100_000,
  });
}

test('an unchanged copy of .env.example keeps the development defaults', () => {
  const environment = parseEnv(readFileSync(join(PROJECT_DIRECTORY, '.env.example'), 'utf8'));
  expect(parseConfig(getDevelopmentEnvironment(environment))).toEqual(
    parseConfig(getDevelopmentEnvironment({})),
  );
});

test('a port in use stops the start with one line, before the database changes', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const otherServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => otherServer.close());
  await once(otherServer, 'listening');

  await expect(
    runDevelopmentServer({ DATABASE_URL: database.url, PORT: otherServer.address().port }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot listen on HOST 127.0.0.1 and PORT \d+: .*EADDRINUSE.*\n$/),
  });
  expect(await runStatement(database.url, `select from pg_tables where schemaname = 'public'`)).toEqual([]);
});

test('without DATABASE_URL, an unreachable PostgreSQL stops the start with one line of advice', async () => {
  const [port, databasePort] = await Promise.all([findFreePort(), findFreePort()]);
  const settings = {
    PORT: port,
    DATABASE_URL: '',
    PGHOST: '127.0.0.1',
    PGPORT: databasePort,
    PGUSER: 'amina',
  };

  await expect(runDevelopmentServer(settings)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Cannot connect to the local PostgreSQL as "amina".* set DATABASE_URL=.*\n$/,
    ),
  });
});
