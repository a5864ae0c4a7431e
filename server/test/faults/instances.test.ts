import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { WEBSOCKET_CLOSE_CODES } from '@lesson-tracker/domain/events';
import { expect, onTestFinished, test } from 'vitest';

import { createHttpClient } from '../../dev/http-client';
import { openEventSocket } from '../support/event-socket';
import { sendFileRequest } from '../support/file-fixture';
import { createPlanPdf } from '../support/plan-fixture';
import { createClassFixture, createSchoolFixture, TEST_PASSWORD } from '../support/school-fixture';
import { startSmtpServer } from '../support/smtp-server';
import {
  createTestDeployment,
  expectSingleImport,
  expireJobHeartbeats,
  lockTable,
  runDocumentedCommands,
  startBlockedImport,
  waitUntil,
} from './fault-fixture';
import { listWorkloadClasses, runLessonWorkflow, startLiveClient } from './workload';

/** The number of steps that the instance acknowledges before each SIGKILL. */
const STEP_COUNTS_BEFORE_KILL = [30, 11, 47, 23];
const MAX_LESSON_COUNT = 1000;
const LESSON_INTERVAL_MS = 100;

test('events, revocation and rate limits cross two instances, and a job runs on only one', async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(() => smtpServer.close());
  const deployment = await createTestDeployment();
  // Both migrate the empty database at the same time.
  const [first, second] = await Promise.all(
    [1, 2].map(() => deployment.startInstance({ SMTP_URL: smtpServer.url })),
  );
  const { admin, teacher } = await createSchoolFixture(first);
  const apis = [first, second].map(({ url }) => createHttpClient(url, teacher.token));
  const connection = await openEventSocket(second, teacher);

  const { id } = await createClassFixture(admin, teacher);
  await connection.waitForEvent({ type: 'class_changed', classIds: [id] });

  await apis[0].signOut();
  await expect(apis[1].getAccount()).rejects.toMatchObject({ status: 401 });
  expect(await connection.closeCode).toBe(WEBSOCKET_CLOSE_CODES.sessionEnded);

  const signIn = (api, password) => api.signIn({ body: { email: teacher.email, password } });
  for (let index = 0; index < 10; index++) {
    await expect(signIn(apis[index % 2], 'wrong password')).rejects.toMatchObject({ status: 401 });
  }
  for (const api of apis) await expect(signIn(api, TEST_PASSWORD)).rejects.toMatchObject({ status: 429 });

  await apis[0].requestPasswordReset({ body: { email: teacher.email } });
  await waitUntil(() => expect(smtpServer.messages).not.toEqual([]));
  expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
  expect(smtpServer.messages).toMatchObject([{ recipients: [teacher.email] }]);
});

test('repeated SIGKILL under a mixed workload loses and repeats nothing', { timeout: 400_000 }, async () => {
  const deployment = await createTestDeployment();
  const backupDirectory = join(deployment.directory, 'backup');
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  const stableInstance = instances[1];
  const school = await createSchoolFixture(stableInstance);
  const { api } = school.admin;
  const liveClients = [
    startLiveClient(instances[0], school.teacher),
    startLiveClient(stableInstance, school.admin),
  ];
  const counts = { acknowledged: 0, interrupted: 0 };
  const lessons = [];
  let lessonCount = 0;
  let restart;
  let isFinished = false;

  async function runLessons(targets, targetCounts) {
    while (!isFinished && lessonCount < MAX_LESSON_COUNT) {
      lessons.push(await runLessonWorkflow(school, targets, lessonCount++, targetCounts));
      // Lessons in progress fail over; new ones wait, which bounds the work on a slow machine.
      await Promise.all([restart, sleep(LESSON_INTERVAL_MS)]);
    }
  }
  async function killRepeatedly() {
    for (const stepCount of STEP_COUNTS_BEFORE_KILL) {
      counts.acknowledged = 0;
      await waitUntil(() => expect(counts.acknowledged).toBeGreaterThan(stepCount));
      const { port, stop } = instances[0];
      restart = stop('SIGKILL').then(async () => {
        await expireJobHeartbeats(deployment);
        instances[0] = await deployment.startInstance({ PORT: port });
      });
      await restart;
    }
    await runDocumentedCommands('Backup', deployment, backupDirectory).catch(({ stderr }) =>
      expect(stderr).toMatch(/^(cp: .*No such file or directory\n)+$/),
    );
  }
  await Promise.all([
    killRepeatedly().finally(() => (isFinished = true)),
    runLessons([stableInstance], { ...counts }),
    ...Array.from({ length: 5 }, () => runLessons(instances, counts)),
  ]);

  expect(counts.interrupted).toBeGreaterThan(0);
  expect(await listWorkloadClasses(api)).toHaveLength(lessonCount);
  for (const client of liveClients) {
    await waitUntil(async () => expect(await listWorkloadClasses(api)).toEqual(client.classes));
  }
  for (const { classId, group } of lessons) {
    const classDetail = await api.getClass({ params: { id: classId } });
    expect(classDetail).toMatchObject({
      planStatus: 'Query',
      evidenceStatus: 'Received',
      planVersions: [{ version: 1 }],
      feedbackMessages: [{ text: 'Add aims' }, { text: 'On page 2' }],
      resourceRequests: [{ state: 'Provisioned' }],
      evidencePhotos: [{ caption: group }],
    });
    const getFile = () => api.getFile({ params: classDetail.planVersions[0].files[0] });
    expect((await sendFileRequest((await getFile()).url)).bytes).toEqual(createPlanPdf(group));
    await waitUntil(async () => expect((await getFile()).pageUrls).toHaveLength(1));
  }
  expect(await deployment.runSql(`select from notifications where type = 'query'`)).toHaveLength(lessonCount);
  expect(await deployment.runSql('select from stored_files')).toHaveLength(2 * lessonCount);
  expect(await deployment.verifyStorage()).toContain(' 0 missing, 0 altered');

  // The backup was taken under the workload.
  const restoredDeployment = await createTestDeployment();
  await runDocumentedCommands('Restore', restoredDeployment, backupDirectory);
  expect(await restoredDeployment.verifyStorage()).toMatch(/[1-9]\d* intact, 0 missing, 0 altered/);
});

test('another instance repeats the job of a killed instance, and its effect happens once', async () => {
  const deployment = await createTestDeployment();
  const instance = await deployment.startInstance();
  const lock = await startBlockedImport(deployment, await createSchoolFixture(instance));
  await instance.stop('SIGKILL');
  await lock.release();
  expect(await deployment.runSql('select from class_sessions')).toEqual([]);

  await expireJobHeartbeats(deployment);
  await deployment.startInstance();

  await expectSingleImport(deployment);
});

test('SIGTERM finishes a running request, tells sockets to reconnect and exits with 0', async () => {
  const deployment = await createTestDeployment();
  const instance = await deployment.startInstance();
  const { admin, teacher } = await createSchoolFixture(instance);
  const connection = await openEventSocket(instance, teacher);
  // This client never answers the close frame.
  (await openEventSocket(instance, admin)).socket.pause();
  const lock = await lockTable(deployment, 'idempotency_records');
  const headers = { 'idempotency-key': 'before-shutdown' };
  const { id } = await createClassFixture(admin, teacher);
  const response = admin.sendRequest('POST', `/api/classes/${id}/cancel`, {}, headers);
  await lock.waitForWriter();

  const exitCode = instance.stop();
  expect(await connection.closeCode).toBe(WEBSOCKET_CLOSE_CODES.serviceRestart);
  await lock.release();

  expect(await response).toMatchObject({ status: 200 });
  expect(await exitCode).toBe(0);
  expect(await deployment.runSql('select cancelled from class_sessions')).toEqual([{ cancelled: true }]);
});
