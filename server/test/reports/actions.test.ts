import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { openEventSocket } from '../support/event-socket';
import { confirmResourcesFixture, submitEvidenceFixture } from '../support/evidence-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../support/school-fixture';
import { HOUR_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

async function countNotifications({ userId }, type) {
  const rows = await server.database
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('type', '=', type)
    .execute();
  return rows.length;
}

describe('missed lessons', () => {
  async function createEndedClass() {
    const fixture = await createSchoolFixture(server);
    const classSession = await createClassFixture(fixture.admin, fixture.teacher, {
      startAt: '2027-01-08T09:00:00.000Z',
    });
    return { ...fixture, classSession, params: { id: classSession.id } };
  }

  function recordNotTaught(member, { id }, reason = 'Sports day') {
    return member.api.recordNotTaught({ params: { id }, body: { reason } });
  }

  function scheduleMakeUp(member, missedClass, date, fields = {}) {
    const body = { ...missedClass, startAt: `${date}T09:00:00Z`, endAt: `${date}T10:00:00Z`, ...fields };
    return member.api.scheduleMakeUpClass({ params: { id: missedClass.id }, body });
  }

  async function getRegisterCounts(admin) {
    const { totals } = await admin.api.getOverview({ query: { from: '2027-01-01', to: '2027-02-01' } });
    return {
      taught: totals.taughtLessonCount,
      missed: totals.missedLessonCount,
      recovered: totals.recoveredLessonCount,
      unscheduled: totals.missingMakeUpCount,
    };
  }

  test('a class that was not taught needs no evidence until the record is undone', async () => {
    const { admin, teacher, classSession, params } = await createEndedClass();
    await confirmResourcesFixture(teacher, classSession);
    const connection = await openEventSocket(server, admin);
    await recordNotTaught(teacher, classSession, 'Ill');
    await recordNotTaught(teacher, classSession, ' Sports day ');
    expect(await admin.api.getClass({ params })).toMatchObject({
      notTaughtReason: 'Sports day',
      evidenceStatus: 'NotDue',
    });
    await connection.waitForEvent({ type: 'class_changed', classIds: [classSession.id] });
    expect(await countNotifications(admin, 'class_not_taught')).toBe(1);

    await teacher.api.undoNotTaught({ params });
    expect(await admin.api.getClass({ params })).toMatchObject({
      notTaughtReason: null,
      evidenceStatus: 'Due',
    });
    await recordNotTaught(admin, classSession);
    expect(await countNotifications(teacher, 'class_not_taught')).toBe(1);
  });

  test('refuses a blank reason, a class with evidence and a cancelled class', async () => {
    const { admin, teacher, classSession, params } = await createEndedClass();
    await expect(recordNotTaught(teacher, classSession, ' ')).rejects.toThrow('Reason is required.');
    await submitEvidenceFixture(teacher, classSession);
    await expect(recordNotTaught(teacher, classSession)).rejects.toMatchObject({
      code: 'class_has_evidence',
    });
    await teacher.api.undoNotTaught({ params });
    expect((await admin.api.getClass({ params })).evidenceStatus).toBe('Received');
    await admin.api.cancelClass({ params });
    await expect(recordNotTaught(admin, classSession)).rejects.toMatchObject({ code: 'class_cancelled' });
  });

  test('only those who can view a class record it, and only an administrator schedules its make-up', async () => {
    const { school, teacher, classSession, params } = await createEndedClass();
    await recordNotTaught(teacher, classSession);
    const forbidden = { status: 403 };
    await expect(scheduleMakeUp(teacher, classSession, '2027-01-12')).rejects.toMatchObject(forbidden);
    for (const other of [
      await createMemberFixture(server, school),
      (await createSchoolFixture(server)).admin,
    ]) {
      await expect(recordNotTaught(other, classSession)).rejects.toMatchObject(forbidden);
      await expect(other.api.undoNotTaught({ params })).rejects.toMatchObject(forbidden);
      await expect(other.api.getMakeUpLinks({ params })).rejects.toMatchObject(forbidden);
      await expect(scheduleMakeUp(other, classSession, '2027-01-12')).rejects.toMatchObject(forbidden);
    }
  });

  test('a missed class gets one make-up class, also under concurrent requests', async () => {
    const { admin, teacher, classSession, params } = await createEndedClass();
    await expect(scheduleMakeUp(admin, classSession, '2027-01-12')).rejects.toThrow('not taught first');
    await recordNotTaught(teacher, classSession);
    await expect(scheduleMakeUp(admin, classSession, '2027-01-08')).rejects.toMatchObject({
      code: 'class_overlap',
    });
    await expect(scheduleMakeUp(admin, classSession, '2027-01-12', { repeatWeekCount: 2 })).rejects.toThrow(
      'cannot repeat',
    );
    const results = await Promise.allSettled(
      ['2027-01-12', '2027-01-13'].map((date) => scheduleMakeUp(admin, classSession, date)),
    );
    expect(results.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 409]);
    await expect(teacher.api.undoNotTaught({ params })).rejects.toThrow('has a make-up class');
  });

  test('a lesson is recovered once a make-up class is taught, after cancelled and missed ones', async () => {
    const { admin, teacher, classSession, params } = await createEndedClass();
    await recordNotTaught(teacher, classSession);
    const cancelledClass = await scheduleMakeUp(admin, classSession, '2027-01-12');
    expect(await getRegisterCounts(admin)).toEqual({ taught: 0, missed: 1, recovered: 0, unscheduled: 0 });
    await admin.api.cancelClass({ params: { id: cancelledClass.id } });
    expect(await getRegisterCounts(admin)).toEqual({ taught: 0, missed: 1, recovered: 0, unscheduled: 1 });

    const missedMakeUpClass = await scheduleMakeUp(admin, classSession, '2027-01-13');
    await recordNotTaught(teacher, missedMakeUpClass);
    const { id, startAt, endAt } = await scheduleMakeUp(admin, missedMakeUpClass, '2027-01-14');
    expect(await teacher.api.getMakeUpLinks({ params })).toEqual({
      missedClass: null,
      makeUpClass: { id, startAt },
    });
    server.clock.setTime(endAt);
    expect(await getRegisterCounts(admin)).toEqual({ taught: 1, missed: 2, recovered: 2, unscheduled: 0 });
  });

  test('a cancelled make-up class is restored only while no other replaces it', async () => {
    const { admin, teacher, classSession } = await createEndedClass();
    await recordNotTaught(teacher, classSession);
    const firstClass = await scheduleMakeUp(admin, classSession, '2027-01-12');
    await admin.api.cancelClass({ params: firstClass });
    const secondClass = await scheduleMakeUp(admin, classSession, '2027-01-13');

    await expect(admin.api.restoreClass({ params: firstClass })).rejects.toThrow('Another make-up class');
    await admin.api.cancelClass({ params: secondClass });
    await admin.api.restoreClass({ params: firstClass });
    expect((await admin.api.getMakeUpLinks({ params: classSession })).makeUpClass.id).toBe(firstClass.id);
  });

  test("a holiday's removal leaves a replaced make-up class cancelled", async () => {
    const { admin, teacher, classSession } = await createEndedClass();
    await recordNotTaught(teacher, classSession);
    const firstClass = await scheduleMakeUp(admin, classSession, '2027-01-12');
    const holiday = await admin.api.createHoliday({
      body: { name: 'Sports day', startDate: '2027-01-12', endDate: '2027-01-12' },
    });
    await scheduleMakeUp(admin, classSession, '2027-01-13');

    expect(await admin.api.deleteHoliday({ params: holiday })).toMatchObject({ restoredClassCount: 0 });
    expect(await admin.api.getClass({ params: firstClass })).toMatchObject({ cancelled: true });
  });

  test('a missed make-up class stays recovered when the first missed class is deleted', async () => {
    const { admin, teacher, classSession, params } = await createEndedClass();
    await recordNotTaught(teacher, classSession);
    const missedMakeUpClass = await scheduleMakeUp(admin, classSession, '2027-01-09');
    await recordNotTaught(teacher, missedMakeUpClass);
    await scheduleMakeUp(admin, missedMakeUpClass, '2027-01-10');

    await admin.api.deleteClass({ params });

    expect(await getRegisterCounts(admin)).toEqual({ taught: 1, missed: 1, recovered: 1, unscheduled: 0 });
  });

  test("a link omits the id of another teacher's class, and ends when the missed class is deleted", async () => {
    const { school, admin, teacher, classSession, params } = await createEndedClass();
    const colleague = await createMemberFixture(server, school);
    await recordNotTaught(teacher, classSession);
    const { id } = await scheduleMakeUp(admin, classSession, '2027-01-12', { teacherId: colleague.staffId });
    expect((await colleague.api.getMakeUpLinks({ params: { id } })).missedClass).toEqual({
      id: null,
      startAt: classSession.startAt,
    });
    await admin.api.deleteClass({ params });
    expect((await colleague.api.getMakeUpLinks({ params: { id } })).missedClass).toBeNull();
  });
});

describe('reminders', () => {
  test('each teacher gets one reminder an hour, whoever sends how many', async () => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    const colleague = await createMemberFixture(server, school);
    const otherAdmin = await createAdminFixture(server, school, admin);
    const teacherIds = [teacher.staffId, colleague.staffId];
    const results = await Promise.all([
      admin.api.remindTeachers({ body: { teacherIds } }),
      admin.api.remindTeachers({ body: { teacherIds } }),
      otherAdmin.api.remindTeachers({ body: { teacherIds: teacherIds.toReversed() } }),
    ]);
    expect(results.flatMap(({ appliedIds }) => appliedIds).sort()).toEqual(teacherIds.toSorted());
    expect(results.flatMap(({ failures }) => failures.map(({ code }) => code))).toEqual(
      Array(4).fill('rate_limited'),
    );

    server.clock.advanceTime(HOUR_MS);
    await admin.api.remindTeachers({ body: { teacherIds: [teacher.staffId] } });
    expect(await countNotifications(teacher, 'reminder')).toBe(2);
    expect(await countNotifications(colleague, 'reminder')).toBe(1);
  });

  test('reports those who cannot be reminded, and refuses a teacher', async () => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    const formerMember = await createMemberFixture(server, school);
    await admin.api.removeMember({ params: { userId: formerMember.userId } });
    const otherTeacher = (await createSchoolFixture(server)).teacher;
    const body = { teacherIds: [otherTeacher.staffId, randomUUID(), formerMember.staffId, admin.staffId] };
    expect(await admin.api.remindTeachers({ body })).toMatchObject({
      appliedIds: [],
      failures: [{ code: 'forbidden' }, { code: 'forbidden' }, { code: 'conflict' }, { code: 'conflict' }],
    });
    expect(await countNotifications(otherTeacher, 'reminder')).toBe(0);
    await expect(teacher.api.remindTeachers({ body })).rejects.toMatchObject({ status: 403 });
  });
});
