import { DomainError } from '@lesson-tracker/domain/errors';
import { beforeEach, expect, test } from 'vitest';

import { createHttpClient } from '../../../server/dev/http-client';
import {
  createClassFixture,
  createSchoolFixture,
  TEST_PASSWORD,
} from '../../../server/test/support/school-fixture';
import {
  createTaughtClassFixture,
  getClassDetail,
  getPlanFileNames,
} from '../../../server/test/support/submission-fixture';
import { NetworkError } from '../../src/data/errors';
import { createPhotoFile, createQueueHarness } from '../support/queue-harness';
import { startQueueServer } from '../support/queue-server';

const server = await startQueueServer();
const ONE_WEEK_LATER = '2027-01-18T07:00:00.000Z';
let admin, teacher, firstClass, secondClass, harness;

beforeEach(async () => {
  ({ admin, teacher } = await createSchoolFixture(server));
  firstClass = await createClassFixture(admin, teacher);
  secondClass = await createClassFixture(admin, teacher, { startAt: '2027-01-13T09:00:00.000Z' });
  harness = createQueueHarness(teacher);
});

const submitPlan = (classes, ...fileNames) =>
  harness.submitFiles('plan', classes, fileNames.map(createPhotoFile));
const dropConnection = () => Promise.reject(new NetworkError(false));
const loseResponse = (runStep) => runStep().then(dropConnection);
const cancelClass = ({ id }) => admin.sendRequest('POST', `/api/classes/${id}/cancel`, {});

test('sends five photos once when the connection drops during the third and the app restarts', async () => {
  const taughtClass = await createTaughtClassFixture(admin, teacher);
  await harness.submitFiles(
    'evidence',
    [taughtClass],
    [1, 2, 3, 4, 5].map((number) => createPhotoFile(`${number}.png`)),
  );
  harness.injectFault('putFile', dropConnection, 3);
  await harness.drainQueue();
  expect(harness.countSteps('putFile')).toBe(3);

  harness.restartApp();
  await harness.drainQueue();

  expect((await getClassDetail(admin, taughtClass)).evidencePhotos).toHaveLength(5);
  expect(harness.countSteps('putFile')).toBe(6);
  expect(harness.storage.files.size).toBe(0);
});

test('adds one version and one notification when a commit loses its response and is retried a week later', async () => {
  await submitPlan([firstClass], 'page.png');
  harness.injectFault('submitPlan', loseResponse);
  await harness.drainQueue();
  expect(await harness.queue.loadEntries()).toHaveLength(1);

  await server.setTime(ONE_WEEK_LATER);
  await server.runSql('delete from idempotency_records');
  harness.restartApp();
  await harness.drainQueue();

  expect(await harness.queue.loadEntries()).toEqual([]);
  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['page.png']]);
  expect(harness.countSteps('putFile')).toBe(1);
  expect(
    await server.runSql(
      `select from notifications where user_id = '${admin.userId}' and type = 'plan_submitted'`,
    ),
  ).toHaveLength(1);
});

test('does not repeat a PUT that completed after the app ended', async () => {
  await submitPlan([firstClass], 'page.png');
  harness.injectFault('putFile', (runStep) => runStep().then(harness.restartApp));
  await harness.drainQueue();

  await harness.drainQueue();

  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['page.png']]);
  expect(harness.countSteps('putFile')).toBe(1);
});

test.each([
  ['URL', 'putFile', '2027-01-11T07:16:00.000Z'],
  ['reservation', 'submitPlan', ONE_WEEK_LATER],
])('renews an expired %s', async (_description, stepName, expiryTime) => {
  await submitPlan([firstClass], 'page.png');
  harness.injectFault(stepName, (runStep) => server.setTime(expiryTime).then(runStep));
  await harness.drainQueue();
  expect(await harness.queue.loadEntries()).toMatchObject([{ refusal: null }]);

  await harness.retryUploads();

  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['page.png']]);
});

test('keeps the order within a class while other classes continue', async () => {
  await submitPlan([firstClass], 'first.png');
  await submitPlan([firstClass], 'second.png');
  await submitPlan([secondClass], 'other.png');
  harness.injectFault('putFile', () => ({ status: 502, body: '<h1>Bad Gateway</h1>' }));

  await harness.drainQueue();
  expect(await getPlanFileNames(teacher, firstClass)).toEqual([]);
  expect(await getPlanFileNames(teacher, secondClass)).toEqual([['other.png']]);

  await harness.retryUploads();
  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['first.png'], ['second.png']]);
});

test('doubles the backoff up to five minutes and honours retryAfterSeconds', async () => {
  await submitPlan([firstClass], 'page.png');
  for (const maxDelaySeconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    harness.injectFault('reserveUpload', () => Promise.reject(new DomainError('internal_error')));
    await harness.retryUploads();
    const [delayMs] = harness.clock.getDelays();
    expect(delayMs).toBeGreaterThanOrEqual(maxDelaySeconds * 500);
    expect(delayMs).toBeLessThanOrEqual(maxDelaySeconds * 1000);
  }

  const details = { retryAfterSeconds: 900 };
  harness.injectFault('reserveUpload', () => Promise.reject(new DomainError('rate_limited', { details })));
  await harness.retryUploads();
  expect(harness.clock.getDelays()).toEqual([900_000]);
});

test('aborts a transfer after 90 s without progress, however long it has run', async () => {
  await submitPlan([firstClass], 'page.png');
  const abortStates = [];
  harness.injectFault('putFile', (_runStep, { signal, onProgress }) => {
    for (const [sentBytes, inactiveSeconds] of [80, 80, 80, 90].entries()) {
      onProgress(sentBytes);
      for (let seconds = 0; seconds < inactiveSeconds; seconds += 10) harness.clock.fireTimers();
      abortStates.push(signal.aborted);
    }
    return dropConnection();
  });

  await harness.drainQueue();
  await harness.retryUploads();

  expect(abortStates).toEqual([false, false, false, true]);
  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['page.png']]);
});

test('keeps the reason and the file when the class is cancelled, and sends the other entries', async () => {
  await submitPlan([firstClass], 'cancelled.png');
  await submitPlan([secondClass], 'other.png');
  await cancelClass(firstClass);

  await harness.drainQueue();

  expect(await harness.queue.loadEntries()).toMatchObject([
    { refusal: { message: 'This class was cancelled.' } },
  ]);
  expect(harness.storage.files.size).toBe(1);
  expect(await getPlanFileNames(teacher, secondClass)).toEqual([['other.png']]);
});

test.each([0, 1])('sends a shared plan to its other class when class %i is cancelled', async (index) => {
  const classes = [firstClass, secondClass];
  await submitPlan(classes, 'shared.png');
  await cancelClass(classes[index]);

  await harness.drainQueue();

  expect(await getPlanFileNames(teacher, classes[1 - index])).toEqual([['shared.png']]);
  expect(harness.countSteps('putFile')).toBe(1);
  expect(await harness.queue.loadEntries()).toMatchObject([
    { classes: [{ id: classes[index].id }], refusal: { code: 'classes_skipped' } },
  ]);
});

test('keeps a shared plan for its skipped class over a restart, and sends it once the class is restored', async () => {
  const entryId = await submitPlan([firstClass, secondClass], 'shared.png');
  await cancelClass(firstClass);
  harness.injectFault('submitPlan', (runStep) => runStep().then(harness.restartApp));
  await harness.drainQueue();
  await harness.drainQueue();

  await admin.api.restoreClass({ params: { id: firstClass.id } });
  await harness.queue.retryEntry(entryId);
  await harness.drainQueue();

  for (const classSession of [firstClass, secondClass])
    expect(await getPlanFileNames(teacher, classSession)).toEqual([['shared.png']]);
  expect(harness.storage.files.size).toBe(0);
});

test('identifies the page that the server refused, and sends the rest once it is removed', async () => {
  const damagedFile = { ...createPhotoFile('damaged.png'), content: new Blob(['no image']) };
  const entryId = await harness.submitFiles('plan', [firstClass], [createPhotoFile('page.png'), damagedFile]);
  await harness.drainQueue();
  const [{ files, refusal }] = await harness.queue.loadEntries();
  expect(refusal.fileId).toBe(files[1].id);

  await harness.queue.reopenEntry(entryId, firstClass);
  await harness.queue.removeDraftFile(entryId, refusal.fileId);
  await harness.queue.submitDraft(entryId);
  await harness.drainQueue();

  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['page.png']]);
});

test('pauses on 401 and under the session of another user, and continues when the owner signs in', async () => {
  await submitPlan([firstClass], 'page.png');
  await teacher.sendRequest('POST', '/auth/signout', {});
  await harness.drainQueue();
  expect(harness.clock.getDelays()).toEqual([]);
  harness.api = admin.api;
  harness.restartApp();
  await harness.drainQueue();
  expect(harness.countSteps('reserveUpload')).toBe(0);
  expect(await harness.queue.loadEntries()).toMatchObject([{ refusal: null }]);

  const { token } = await createHttpClient(server.url).signIn({
    body: { email: teacher.email, password: TEST_PASSWORD },
  });
  harness.api = createHttpClient(server.url, token);
  harness.restartApp();
  await harness.drainQueue();

  expect(await getPlanFileNames(admin, firstClass)).toEqual([['page.png']]);
});

test('sends a queued entry while the storage is full', async () => {
  await submitPlan([firstClass], 'page.png');
  harness.storage.isFull = true;
  harness.injectFault('submitPlan', loseResponse);

  await harness.drainQueue();
  await harness.retryUploads();

  expect(await getPlanFileNames(teacher, firstClass)).toEqual([['page.png']]);
  expect(harness.storage.files.size).toBe(0);
});

test('leaves a draft unchanged when the storage fills between the file and the entry', async () => {
  const target = { purpose: 'plan', classSession: firstClass };
  await harness.queue.addDraftFile(target, createPhotoFile('1.png'));
  harness.injectFault('writeEntry', () => Promise.reject(new Error('ENOSPC')));

  await expect(harness.queue.addDraftFile(target, createPhotoFile('2.png'))).rejects.toThrow('ENOSPC');

  expect(await harness.queue.loadEntries()).toMatchObject([{ files: [{ fileName: '1.png' }] }]);
  expect(harness.storage.files.size).toBe(1);
});

test('aborts the transfer of an entry that is discarded', async () => {
  const entryId = await submitPlan([firstClass], 'page.png');
  let isAborted = false;
  harness.injectFault('putFile', async (_runStep, { signal }) => {
    await harness.queue.deleteEntry(entryId);
    isAborted = signal.aborted;
    signal.throwIfAborted();
  });

  const stopWorker = harness.worker.start();
  await harness.drainQueue();
  stopWorker();

  expect(isAborted).toBe(true);
  expect(harness.settledEntries).toEqual([]);
  expect(await getPlanFileNames(teacher, firstClass)).toEqual([]);
});
