import { hash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createHttpClient } from '../../dev/http-client';
import { SERVER_DIRECTORY } from '../../src/paths';
import { runProgram } from '../support/deployment';
import { sendFileRequest } from '../support/file-fixture';
import { populateSchool, readSchoolRecords } from '../support/populated-school';
import { TEST_PASSWORD } from '../support/school-fixture';
import { startTestServer } from '../support/test-server';
import { createTestDeployment, runDocumentedCommands } from './fault-fixture';

const RELEASES_DIRECTORY = join(SERVER_DIRECTORY, 'test/fixtures/releases');

/** Returns every row of every table, every sequence's value and the SHA-256 of every file. */
async function readContents({ runSql, settings: { STORAGE_DIRECTORY } }) {
  const tables = await runSql(`select relid::regclass::text as name from pg_stat_user_tables`);
  const rowQueries = tables.map(
    ({ name }) => `select '${name}' as name, to_jsonb(record)::text from ${name} record`,
  );
  return {
    rows: await runSql(`${rowQueries.join(' union all ')} order by 1, 2`),
    sequences: await runSql('select sequencename, last_value from pg_sequences order by 1'),
    files: readdirSync(STORAGE_DIRECTORY, { recursive: true })
      .filter((path) => statSync(join(STORAGE_DIRECTORY, path)).isFile())
      .map((path) => `${path} ${hash('sha256', readFileSync(join(STORAGE_DIRECTORY, path)))}`)
      .sort(),
  };
}

/** Starts the current code on `deployment`, and checks it against the result of `populateSchool`. */
async function expectCompleteSchool(deployment, { adminToken, teacherEmail, uncommittedPlan, records }) {
  const server = await startTestServer({ environment: deployment.settings });
  onTestFinished(() => server.close());
  expect(await readSchoolRecords(server, adminToken)).toMatchObject(records);
  expect(await deployment.verifyStorage()).toContain(' 0 missing, 0 altered, 0 unreferenced');

  const { token } = await createHttpClient(server.url).signIn({
    body: { email: teacherEmail, password: TEST_PASSWORD },
  });
  const api = createHttpClient(server.url, token);
  const fileIds = records.classes.flatMap(({ planVersions, evidencePhotos }) => [
    ...planVersions.flatMap(({ files }) => files.map(({ id }) => id)),
    ...evidencePhotos.map(({ fileId }) => fileId),
  ]);
  expect(fileIds).not.toEqual([]);
  for (const id of fileIds) {
    const { url, pageUrls, previewState } = await api.getFile({ params: { id } });
    expect(previewState).toBe('ready');
    for (const fileUrl of [url, ...pageUrls]) expect((await sendFileRequest(fileUrl)).status).toBe(200);
  }
  await api.submitPlan({ body: uncommittedPlan });
  expect(await api.getClass({ params: { id: uncommittedPlan.classIds[0] } })).toMatchObject({
    planStatus: 'Submitted',
  });
}

test('the documented backup and restore reproduce every record and file', async () => {
  const [source, target] = await Promise.all([createTestDeployment(), createTestDeployment()]);
  const server = await startTestServer({ environment: source.settings });
  const manifest = await populateSchool(server).finally(() => server.close());
  const backupDirectory = join(source.directory, 'backup');

  await runDocumentedCommands('Backup', source, backupDirectory);
  await runDocumentedCommands('Restore', target, backupDirectory);

  const contents = await readContents(target);
  expect(contents.rows.length).toBeGreaterThan(50);
  expect(contents).toEqual(await readContents(source));
  await expectCompleteSchool(target, manifest);
});

test.each(readdirSync(RELEASES_DIRECTORY))(
  'the current code opens the data of release %s',
  async (version) => {
    const directory = join(RELEASES_DIRECTORY, version);
    const deployment = await createTestDeployment();
    const { DATABASE_URL, STORAGE_DIRECTORY } = deployment.settings;
    await runProgram('psql', [
      '--no-psqlrc',
      '--set=ON_ERROR_STOP=1',
      '--file',
      join(directory, 'database.sql'),
      DATABASE_URL,
    ]);
    cpSync(join(directory, 'storage'), STORAGE_DIRECTORY, { recursive: true });

    await expectCompleteSchool(
      deployment,
      JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')),
    );
  },
);
