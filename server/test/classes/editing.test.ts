import { expect, test } from 'vitest';

import { openEventSocket } from '../support/event-socket';
import { confirmResourcesFixture, submitEvidenceFixture } from '../support/evidence-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import {
  getClass,
  listClasses,
  listScheduleNotifications,
  setSubstitute,
  updateClass,
} from '../support/schedule-fixture';

const server = await useTestServer();

test('moving a class moves its plan deadline and the default neededBy of its request', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
  await confirmResourcesFixture(teacher, classSession, [{ name: 'Projector' }]);
  const startAt = '2027-01-12T09:30:00.000Z';
  await updateClass(admin, classSession, { startAt, endAt: '2027-01-12T10:30:00Z', room: '' });

  expect(await getClass(teacher, classSession)).toMatchObject({
    startAt,
    planDueAt: startAt,
    room: null,
    revision: 2,
    resourceCheck: 'MissingReported',
    resourceRequests: [{ neededBy: startAt }],
  });
  expect((await listClasses(teacher))[1]).toMatchObject({ room: 'Room 4', revision: 1 });
});

test('returns 409 to the second of two edits of one revision', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const responses = await Promise.all(
    ['Lab 1', 'Lab 2'].map((room) =>
      admin.sendRequest('PUT', `/api/classes/${classSession.id}`, { ...classSession, room }),
    ),
  );
  expect(responses.map(({ status, body }) => [status, body.code]).sort()).toEqual([
    [200, undefined],
    [409, 'stale_revision'],
  ]);
});

test('an edit without changes keeps the revision and notifies nobody', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  await updateClass(admin, classSession, {});

  expect((await getClass(admin, classSession)).revision).toBe(1);
  expect(await listScheduleNotifications(server, teacher)).toEqual(['added:1']);
});

test('the following classes get the changed fields and local time, and keep their other differences', async () => {
  const { admin, teacher } = await createSchoolFixture(server, { timeZone: 'Europe/London' });
  await createClassFixture(admin, teacher, { startAt: '2027-03-16T09:00:00Z', repeatWeekCount: 4 });
  const [, second, third, fourth] = await listClasses(admin);
  await updateClass(admin, third, { room: 'Hall' });
  await admin.api.cancelClass({ params: { id: fourth.id } });
  await updateClass(admin, second, {
    scope: 'following',
    group: '7B',
    startAt: '2027-03-24T11:00:00Z',
    endAt: '2027-03-24T11:40:00Z',
  });

  expect(await listClasses(teacher)).toMatchObject([
    { group: '7A', startAt: '2027-03-16T09:00:00.000Z' },
    { group: '7B', startAt: '2027-03-24T11:00:00.000Z', room: 'Room 4' },
    { group: '7B', startAt: '2027-03-31T10:00:00.000Z', endAt: '2027-03-31T10:40:00.000Z', room: 'Hall' },
    { group: '7A', cancelled: true },
  ]);
  expect((await listScheduleNotifications(server, teacher)).slice(3)).toEqual(['edited:2']);
});

test('a series can move onto its own times, but not onto another class', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const first = await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
  await createClassFixture(admin, teacher, { startAt: '2027-02-02T09:00:00Z', subject: 'Physics' });
  const moveSeries = (date) =>
    updateClass(admin, first, {
      scope: 'following',
      startAt: `${date}T09:00:00Z`,
      endAt: `${date}T10:00:00Z`,
    });

  await moveSeries('2027-01-19');
  await expect(moveSeries('2027-01-26')).rejects.toThrow('Physics');
  expect((await listClasses(admin)).map(({ startAt }) => startAt.slice(0, 10))).toEqual([
    '2027-01-19',
    '2027-01-26',
    '2027-02-02',
  ]);
});

test('a new teacher resets the check, and the previous one is told and loses access', async () => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const newTeacher = await createMemberFixture(server, school);
  const classSession = await createClassFixture(admin, teacher);
  await confirmResourcesFixture(teacher, classSession);
  const socket = await openEventSocket(server, teacher);
  await updateClass(admin, classSession, { teacherId: newTeacher.staffId });

  expect(await getClass(newTeacher, classSession)).toMatchObject({
    resourceCheck: 'NotDone',
    resourceConfirmation: null,
  });
  await expect(getClass(teacher, classSession)).rejects.toMatchObject({ status: 403 });
  await socket.waitForEvent({ type: 'class_changed', classIds: [classSession.id] });
  expect(await listScheduleNotifications(server, teacher)).toEqual(['added:1', 'removed:1']);
  expect(await listScheduleNotifications(server, newTeacher)).toEqual(['added:1']);
});

test('only a resource added before the start resets the check', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher, {
    requiredResources: ['Projector', 'Chalk'],
  });
  async function getCheckAfterEdit(requiredResources) {
    await confirmResourcesFixture(teacher, await getClass(teacher, classSession));
    await updateClass(admin, classSession, { requiredResources });
    return (await getClass(teacher, classSession)).resourceCheck;
  }

  expect(await getCheckAfterEdit(['projector'])).toBe('AllAvailable');
  expect(await getCheckAfterEdit(['projector', 'Globe'])).toBe('NotDone');
  server.clock.setTime(classSession.startAt);
  expect(await getCheckAfterEdit(['projector', 'Globe', 'Atlas'])).toBe('AllAvailable');
});

test('evidence fixes the time and teacher, and cancellation fixes every field', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher, { startAt: '2027-01-08T09:00:00Z' });
  await submitEvidenceFixture(teacher, classSession);
  const expectedError = { code: 'class_has_evidence' };

  await expect(updateClass(admin, classSession, { endAt: '2027-01-08T10:30:00Z' })).rejects.toMatchObject(
    expectedError,
  );
  await expect(updateClass(admin, classSession, { teacherId: admin.staffId })).rejects.toMatchObject(
    expectedError,
  );
  await expect(setSubstitute(admin, [classSession], admin)).rejects.toMatchObject(expectedError);
  await updateClass(admin, classSession, { room: 'Hall' });
  await admin.api.cancelClass({ params: { id: classSession.id } });
  await expect(updateClass(admin, classSession, { room: 'Lab' })).rejects.toMatchObject({
    code: 'class_cancelled',
  });
  expect(await getClass(admin, classSession)).toMatchObject({ room: 'Hall', evidenceStatus: 'Received' });
});
