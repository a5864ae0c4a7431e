import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import { getToDoItems } from '@lesson-tracker/domain/rules/to-do';
import { evidenceStatusSchema } from '@lesson-tracker/domain/schemas/evidence';
import { feedbackMessageSchema, planStatusSchema } from '@lesson-tracker/domain/schemas/plans';
import { requestStateSchema, resourceCheckStatusSchema } from '@lesson-tracker/domain/schemas/resources';
import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';

import { DEMO_ACCOUNTS, DEMO_ADMIN, DEMO_PASSWORD, DEMO_TEACHERS } from '../../dev/demo/accounts';
import { createDemoSchool } from '../../dev/demo/school';
import { createHttpClient } from '../../dev/http-client';
import { sendFileRequest } from '../support/file-fixture';
import { TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const now = new Date(TEST_START_TIME);
let admin, classes, timeAfterSeeding;

async function signIn({ email }) {
  const { token } = await createHttpClient(server.url).signIn({ body: { email, password: DEMO_PASSWORD } });
  return createHttpClient(server.url, token);
}

function collectValues(getValues) {
  return new Set(classes.flatMap(getValues));
}

beforeAll(async () => {
  // TEST_START_TIME is Monday 00:00 in this time zone, when the fewest of the demo's actions are in the past.
  await createDemoSchool(server.url, server.clock, 'America/Denver');
  timeAfterSeeding = server.clock.getNow();
  admin = await signIn(DEMO_ADMIN);
  const range = { from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z' };
  classes = await fetchAllPages((cursor) => admin.listClassDetails({ query: { ...range, cursor } }));
}, 600_000);

test('seeding restores the clock', () => {
  expect(timeAfterSeeding).toEqual(now);
});

test('each printed account is a member with its printed role', async () => {
  const { items } = await admin.listMembers({ query: {} });
  const formatAccount = ({ displayName, role }) => `${displayName}: ${role}`;
  expect(items.map(formatAccount).sort()).toEqual(DEMO_ACCOUNTS.map(formatAccount).sort());
});

test.each([
  ['plan status', planStatusSchema.options, (row) => row.planStatus],
  ['plan timeliness', ['not_due', 'on_time', 'late', 'missing'], (row) => getPlanTimeliness(row, now)],
  ['plan version count', [0, 1, 2], (row) => row.planVersions.length],
  [
    'feedback kind',
    feedbackMessageSchema.shape.kind.options,
    (row) => row.feedbackMessages.map(({ kind }) => kind),
  ],
  ['resource check status', resourceCheckStatusSchema.options, (row) => row.resourceCheck],
  ['request state', requestStateSchema.options, (row) => row.requestStates],
  ['evidence status', evidenceStatusSchema.options, (row) => row.evidenceStatus],
])('the demo has every %s', (_name, expectedValues, getValues) => {
  expect(collectValues(getValues)).toEqual(new Set(expectedValues));
});

test.each(['cancelled', 'substituteTeacherId', 'notTaughtReason'])('one class has %s set', (fieldName) => {
  expect(classes.filter((row) => row[fieldName])).toHaveLength(1);
});

test('no group has two classes at once', () => {
  expect(collectValues(({ group, startAt }) => `${group} ${startAt}`).size).toBe(classes.length);
});

test('the first teacher has a query to answer, resources to confirm and evidence to send', async () => {
  const teacher = await signIn(DEMO_TEACHERS[0]);
  const { staffId } = (await teacher.getAccount()).member;
  const { items } = await teacher.listToDoClasses();
  const toDoItems = getToDoItems(items, { staffId, now, keys: { getDayKey: String, getWeekKey: String } });
  expect(toDoItems.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['query', 'resources', 'evidence']),
  );
});

test('each kind of generated file has a preview', async () => {
  const planFiles = classes.flatMap(({ planVersions }) => planVersions.flatMap(({ files }) => files));
  const [pdfId, pageId, docxId] = ['.pdf', '.jpg', '.docx'].map(
    (extension) => planFiles.find(({ fileName }) => fileName.endsWith(extension)).id,
  );
  const [{ fileId: photoId }] = classes.flatMap(({ evidencePhotos }) => evidencePhotos);
  const waitForPreview = (id) =>
    vi.waitFor(
      async () => {
        const access = await admin.getFile({ params: { id } });
        expect(access.previewState).toBe('ready');
        return access;
      },
      { timeout: 100_000, interval: 100 },
    );
  for (const id of [pdfId, pageId, photoId]) {
    const { bytes } = await sendFileRequest((await waitForPreview(id)).pageUrls[0]);
    expect((await sharp(bytes).stats()).entropy).toBeGreaterThan(0.1);
  }
  await waitForPreview(docxId);
  expect((await admin.getDocxPreview({ params: { id: docxId } })).html).toMatch(/<table>.*Starter/s);
});
