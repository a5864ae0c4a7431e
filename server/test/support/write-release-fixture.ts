import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SERVER_DIRECTORY } from '../../src/paths';
import { createDeployment, runProgram } from './deployment';
import { populateSchool } from './populated-school';
import { startTestServer } from './test-server';

const [version = ''] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(version)) throw new Error('Usage: npm run fixture:release -- VERSION');
const outputDirectory = join(SERVER_DIRECTORY, 'test/fixtures/releases', version);

const deployment = await createDeployment();
try {
  const { DATABASE_URL, STORAGE_DIRECTORY } = deployment.settings;
  const server = await startTestServer({ environment: deployment.settings });
  const manifest = await populateSchool(server).finally(() => server.close());
  const { stdout: dump } = await runProgram('pg_dump', ['--no-owner', '--no-privileges', DATABASE_URL]);

  await rm(outputDirectory, { recursive: true, force: true });
  await cp(STORAGE_DIRECTORY, join(outputDirectory, 'storage'), { recursive: true });
  // Older releases of psql do not have the \restrict command.
  await writeFile(join(outputDirectory, 'database.sql'), dump.replace(/^\\(un)?restrict .*\n/gm, ''));
  await writeFile(join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
} finally {
  await deployment.close();
}
