import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { findFreePort } from '../../dev/free-port';
import { runStatement } from '../../dev/local-postgres';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../../src/paths';
import { createTestDatabase } from './test-database';

export const runProgram = promisify(execFile);

/** An empty variable counts as not set, and keeps the developer's `.env` from setting it. */
function createEmptySettings() {
  const names = readFileSync(join(PROJECT_DIRECTORY, '.env.example'), 'utf8').match(/[A-Z][A-Z\d_]+(?==)/g);
  return Object.fromEntries(names.map((name) => [name, '']));
}

/**
 * Creates a database and a storage directory for instances of the production build, which needs `npm run build`.
 * `close` kills the instances and deletes the data.
 */
export async function createDeployment() {
  const database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'lesson-tracker-'));
  const instances = [];
  const settings = {
    DATABASE_URL: database.url,
    STORAGE_DIRECTORY: join(directory, 'storage'),
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
  };
  const baseEnvironment = {
    ...process.env,
    ...createEmptySettings(),
    ...settings,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'lessons@school.example',
    NODE_OPTIONS: '',
    TMPDIR: directory,
  };

  /** Resolves once the instance listens, or rejects with its stderr. `maxFileBlocks` is the `ulimit -f` value. */
  async function startInstance(environment = {}, { maxFileBlocks = 'unlimited' } = {}) {
    const port = environment.PORT ?? (await findFreePort());
    const url = `http://127.0.0.1:${port}`;
    const command = [process.execPath, join(SERVER_DIRECTORY, 'dist/main.js')];
    const child = spawn('sh', ['-c', `ulimit -f ${maxFileBlocks} && exec "$@"`, 'sh', ...command], {
      env: { ...baseEnvironment, PORT: port, PUBLIC_URL: url, ...environment },
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    const instance = {
      url,
      port,
      logEntries: [],
      /** Resolves with the exit code. */
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
      },
    };
    instances.push(instance);
    let errorText = '';
    child.stderr.on('data', (chunk) => (errorText += chunk));
    await new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        instance.logEntries.push(JSON.parse(line));
        if (line.includes('Server listening')) resolve();
      });
      exitCode.then(() => reject(new Error(errorText.trim())));
    });
    exitCode.then(
      () => child.killed || console.error('Instance exited', errorText, instance.logEntries.slice(-3)),
    );
    return instance;
  }

  return {
    directory,
    settings,
    startInstance,
    runSql: (text) => runStatement(database.url, text),
    /** Runs `storage:verify`, which rejects if a file is missing or altered, and returns its output. */
    async verifyStorage() {
      const commandPath = join(SERVER_DIRECTORY, 'dist/commands/verify-storage.js');
      return (await runProgram(process.execPath, [commandPath], { env: baseEnvironment })).stdout;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      await Promise.all([database.drop(), rm(directory, { recursive: true, force: true })]);
    },
  };
}
