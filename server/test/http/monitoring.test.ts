import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { createHttpClient } from '../../dev/http-client';
import { createUserFixture } from '../support/school-fixture';
import { DAY_MS, TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const directory = await mkdtemp(join(tmpdir(), 'feature-flags-'));
const flagsPath = join(directory, 'flags.json');
const server = await useTestServer({ environment: { FEATURE_FLAGS_FILE: flagsPath, LOG_LEVEL: 'silent' } });
const anonymousApi = createHttpClient(server.url);

beforeEach(() => server.database.deleteFrom('telemetryEvents').execute());
afterAll(() => rm(directory, { recursive: true }));

const selectEvents = () => server.database.selectFrom('telemetryEvents').selectAll().execute();
const recordEvent = (fields) =>
  anonymousApi.recordTelemetry({ body: { name: 'crash', platform: 'web', ...fields } });
const setElapsedDays = (dayCount) =>
  server.clock.setTime(new Date(Date.parse(TEST_START_TIME) + dayCount * DAY_MS).toISOString());

test('returns the current content of FEATURE_FLAGS_FILE', async () => {
  const { api } = await createUserFixture(server);
  for (const flags of [{ docx_inline_preview: true }, { docx_inline_preview: false }]) {
    await writeFile(flagsPath, JSON.stringify(flags));
    expect(await api.getFeatureFlags()).toEqual(flags);
  }
});

test.each(['{', '{"docx_inline_preview":"yes"}', null])(
  'returns no flags when the file has the content %s',
  async (content) => {
    const { api } = await createUserFixture(server);
    await (content === null ? rm(flagsPath, { force: true }) : writeFile(flagsPath, content));

    expect(await api.getFeatureFlags()).toEqual({});
  },
);

test('stores a crash report without any identity', async () => {
  const report = { code: 'TypeError', stackFrames: ['main-0f.js:1:20'] };
  await recordEvent({ ...report, message: 'Amina Okafor' });

  expect(await selectEvents()).toEqual([
    { ...report, name: 'crash', platform: 'web', createdAt: expect.any(String) },
  ]);
});

test.each([{ name: 'page_view' }, { code: 'Amina Okafor' }, { stackFrames: ['at readPlan (Amina.pdf)'] }])(
  'refuses an event with %j',
  async (fields) => {
    await expect(recordEvent(fields)).rejects.toMatchObject({ code: 'invalid_input' });
    expect(await selectEvents()).toEqual([]);
  },
);

test('deletes events after 90 days', async () => {
  await recordEvent({ name: 'plan_uploaded' });
  setElapsedDays(2);
  await recordEvent({ name: 'review_done' });
  setElapsedDays(91);

  await server.runJob('delete_expired_telemetry');

  expect(await selectEvents()).toMatchObject([{ name: 'review_done' }]);
});
