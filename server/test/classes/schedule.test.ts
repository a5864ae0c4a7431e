import { describe, expect, test } from 'vitest';

import { uploadFile } from '../../dev/upload-file';
import { openEventSocket } from '../support/event-socket';
import { confirmResourcesFixture } from '../support/evidence-fixture';
import { createPlanPdf, submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { MINUTE_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';
import { getClass, listClasses, listScheduleNotifications } from '../support/schedule-fixture';

const server = await useTestServer();

describe('create', () => {
  test('a weekly class keeps its local time across a clock change, with one notification', async () => {
    const { admin, teacher } = await createSchoolFixture(server, { timeZone: 'Europe/London' });
    const socket = await openEventSocket(server, teacher);
    await createClassFixture(admin, teacher, { startAt: '2027-03-23T09:00:00Z', repeatWeekCount: 2 });

    expect(await listClasses(teacher)).toMatchObject([
      { startAt: '2027-03-23T09:00:00.000Z', endAt: '2027-03-23T10:00:00.000Z', planStatus: 'Pending' },
      { startAt: '2027-03-30T08:00:00.000Z', endAt: '2027-03-30T09:00:00.000Z', planStatus: 'Pending' },
    ]);
    expect(await listScheduleNotifications(server, teacher)).toEqual(['added:2']);
    await socket.waitForEvent({ type: 'class_changed' });
  });

  test("accepts adjacent classes and names an overlapped one in the school's time zone", async () => {
    const { admin, teacher } = await createSchoolFixture(server, { timeZone: 'Africa/Nairobi' });
    await createClassFixture(admin, teacher, { startAt: '2027-01-12T09:00:00+03:00' });
    const second = await createClassFixture(admin, teacher, {
      startAt: '2027-01-12T10:00:00+03:00',
      subject: 'Physics',
    });

    await expect(
      createClassFixture(admin, teacher, {
        startAt: '2027-01-12T10:59:00+03:00',
        endAt: '2027-01-12T11:30:00+03:00',
      }),
    ).rejects.toMatchObject({
      status: 409,
      message: "This overlaps the teacher's class Physics (7A) on 12 January 2027, 10:00–11:00.",
      details: { conflictingClassId: second.id },
    });
    expect(await listClasses(admin)).toHaveLength(2);
  });

  test('creates none of a series whose last class overlaps', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    await createClassFixture(admin, teacher, { startAt: '2027-01-26T09:30:00Z' });

    await expect(createClassFixture(admin, teacher, { repeatWeekCount: 3 })).rejects.toThrow(
      '26 January 2027',
    );
    expect(await listClasses(admin)).toHaveLength(1);
  });

  test('exactly one of 50 concurrent overlapping creates succeeds', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const outcomes = await Promise.all(
      Array.from({ length: 50 }, (_value, index) => {
        const startAt = new Date(Date.parse('2027-01-12T09:00:00Z') + index * MINUTE_MS).toISOString();
        return createClassFixture(admin, teacher, { startAt }).then(
          () => 'created',
          ({ code }) => code,
        );
      }),
    );

    expect(outcomes.sort()).toEqual([...Array(49).fill('class_overlap'), 'created']);
    expect(await listClasses(admin)).toHaveLength(1);
  });

  test('names the invalid field and creates nothing', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    for (const [fields, message] of [
      [{ endAt: '2027-01-12T09:00:00Z' }, 'End must be after start.'],
      [{ endAt: '2027-01-12T17:01:00Z' }, 'End must be within 8 hours of start.'],
      [{ subject: ' ' }, 'Subject is required.'],
      [{ group: 'x'.repeat(41) }, 'Group can have up to 40 characters.'],
      [{ repeatWeekCount: 21 }, 'Repeat must be between 1 and 20 weeks.'],
      [{ requiredResources: Array(21).fill('Chalk') }, 'up to 20 required resources'],
    ]) {
      await expect(createClassFixture(admin, teacher, fields)).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining(message),
      });
    }
    expect(await listClasses(admin)).toEqual([]);
  });

  test('stores a resource that is listed twice once', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const created = await createClassFixture(admin, teacher, {
      requiredResources: ['Graph paper', 'graph  PAPER'],
    });
    expect(created.requiredResources).toEqual(['Graph paper']);
  });

  test("refuses a pending administrator, a former member and another school's teacher", async () => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    const pendingAdmin = await createMemberFixture(server, school, { role: 'admin' });
    const otherSchool = await createSchoolFixture(server);
    await admin.api.removeMember({ params: { userId: teacher.userId } });

    await expect(createClassFixture(admin, pendingAdmin)).rejects.toThrow('Daniel Mensah is still waiting');
    await expect(createClassFixture(admin, teacher)).rejects.toThrow('Amina Okafor has left the school');
    await expect(createClassFixture(admin, otherSchool.teacher)).rejects.toMatchObject({ status: 403 });
  });
});

test('classIds selects only those of its classes that are in the range and visible to the caller', async () => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const selectedClass = await createClassFixture(admin, teacher, { startAt: '2027-01-12T09:00:00Z' });
  await createClassFixture(admin, teacher, { startAt: '2027-01-13T09:00:00Z' });
  const laterClass = await createClassFixture(admin, teacher, { startAt: '2027-02-02T09:00:00Z' });
  const otherTeacherClass = await createClassFixture(admin, await createMemberFixture(server, school));
  const classIds = [selectedClass.id, laterClass.id, otherTeacherClass.id].join();

  const { items } = await teacher.api.listClasses({
    query: { from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z', classIds },
  });

  expect(items.map(({ id }) => id)).toEqual([selectedClass.id]);
});

describe('cancel and restore', () => {
  test('a cancelled class stays listed, frees its time and is restored only while that is free', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const params = { id: (await createClassFixture(admin, teacher)).id };
    await admin.api.cancelClass({ params });
    const replacement = await createClassFixture(admin, teacher, { subject: 'Physics' });

    expect((await listClasses(teacher)).map(({ subject, cancelled }) => [subject, cancelled]).sort()).toEqual(
      [
        ['Mathematics', true],
        ['Physics', false],
      ],
    );
    await expect(admin.api.restoreClass({ params })).rejects.toThrow('Physics (7A)');
    await admin.api.deleteClass({ params: { id: replacement.id } });
    await admin.api.restoreClass({ params });
    expect(await listClasses(teacher)).toMatchObject([{ ...params, cancelled: false }]);
  });

  test('cancelling declines the Open request and notifies once; restoring reopens it', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classSession = await createClassFixture(admin, teacher);
    const params = { id: classSession.id };
    await confirmResourcesFixture(teacher, classSession, [{ name: 'Projector' }]);
    await submitPlanFixture(teacher, [classSession]);
    await admin.api.cancelClass({ params });
    await admin.api.cancelClass({ params });

    expect(await admin.api.getQueueCounts()).toMatchObject({ planCount: 0, requestCount: 0 });
    expect((await getClass(teacher, params)).requestStates).toEqual(['Declined']);
    await admin.api.restoreClass({ params });
    expect(await admin.api.getQueueCounts()).toMatchObject({ planCount: 1, requestCount: 1 });
    expect(await listScheduleNotifications(server, teacher)).toEqual([
      'added:1',
      'cancelled:1',
      'restored:1',
    ]);
  });

  test('cancelling removes the unconfirmed warning', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const initialCounts = await admin.api.getUnconfirmedCounts();
    const { id } = await createClassFixture(admin, teacher, { startAt: '2027-01-11T19:00:00Z' });
    expect(await admin.api.getUnconfirmedCounts()).not.toEqual(initialCounts);

    await admin.api.cancelClass({ params: { id } });
    expect(await admin.api.getUnconfirmedCounts()).toEqual(initialCounts);
  });
});

describe('delete', () => {
  test('deletes a class with its check and request, and refuses one with a plan', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
    const [checked, planned] = await listClasses(admin);
    await confirmResourcesFixture(teacher, checked, [{ name: 'Projector' }]);
    await submitPlanFixture(teacher, [planned]);

    await admin.api.deleteClass({ params: { id: checked.id } });
    await expect(admin.api.deleteClass({ params: { id: planned.id } })).rejects.toMatchObject({
      code: 'class_has_uploads',
    });
    expect(await listClasses(teacher)).toMatchObject([{ id: planned.id }]);
  });

  test('deleting the following classes cancels those with uploads and keeps earlier ones', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    await createClassFixture(admin, teacher, { repeatWeekCount: 4 });
    const [first, second, third] = await listClasses(admin);
    await submitPlanFixture(teacher, [third]);
    const params = { id: second.id };

    expect((await admin.api.listFollowingClasses({ params })).items).toHaveLength(3);
    await admin.api.deleteFollowingClasses({ params });
    expect(await listClasses(teacher)).toMatchObject([
      { id: first.id, cancelled: false },
      { id: third.id, cancelled: true },
    ]);
    expect(await listScheduleNotifications(server, teacher)).toEqual(['added:4', 'deleted:3']);
  });

  test('exactly one of a concurrent delete and plan submission succeeds', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    await createClassFixture(admin, teacher, { repeatWeekCount: 6 });
    for (const { id } of await listClasses(admin)) {
      const file = { classId: id, purpose: 'plan', fileName: 'Plan.pdf' };
      const uploadId = await uploadFile(teacher.api, { ...file, bytes: createPlanPdf() });
      const [submission, deletion, reservation] = await Promise.all([
        teacher.sendRequest('POST', '/api/plans', { classIds: [id], uploadIds: [uploadId] }),
        admin.sendRequest('DELETE', `/api/classes/${id}`),
        teacher.sendRequest('POST', '/api/uploads', { ...file, sizeBytes: 100 }),
      ]);
      const detail = await admin.sendRequest('GET', `/api/classes/${id}`);

      expect([
        [200, 409, 200],
        [403, 200, 403],
      ]).toContainEqual([submission.status, deletion.status, detail.status]);
      expect([200, 403]).toContain(reservation.status);
    }
  });
});
