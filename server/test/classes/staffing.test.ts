import { describe, expect, test } from 'vitest';

import { confirmResourcesFixture, submitEvidenceFixture } from '../support/evidence-fixture';
import { submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';
import { getClass, listClasses, listScheduleNotifications, setSubstitute } from '../support/schedule-fixture';

const server = await useTestServer();

async function createStaffFixture() {
  const fixture = await createSchoolFixture(server);
  return { ...fixture, colleague: await createMemberFixture(server, fixture.school) };
}

describe('substitution', () => {
  test('the substitute reads the plan, sends the evidence and sees no other class of the teacher', async () => {
    const { admin, teacher, colleague } = await createStaffFixture();
    const covered = await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
    const [planVersion] = await submitPlanFixture(teacher, [covered]);
    await confirmResourcesFixture(teacher, covered);
    await setSubstitute(admin, [covered], colleague);

    expect(await listClasses(colleague)).toMatchObject([
      { id: covered.id, teacherId: teacher.staffId, resourceCheck: 'AllAvailable' },
    ]);
    const { url } = await colleague.api.getFile({ params: { id: planVersion.files[0].id } });
    expect((await fetch(url)).status).toBe(200);
    await expect(submitPlanFixture(colleague, [covered])).rejects.toMatchObject({ status: 403 });
    server.clock.setTime(covered.endAt);
    expect((await submitEvidenceFixture(colleague, covered)).evidenceStatus).toBe('Received');
  });

  test('offers and accepts only staff who are free for every class', async () => {
    const { school, admin, teacher, colleague } = await createStaffFixture();
    await createMemberFixture(server, school, { role: 'admin', displayName: 'Pending Administrator' });
    const first = await createClassFixture(admin, teacher);
    const second = await createClassFixture(admin, teacher, { startAt: '2027-01-12T11:00:00Z' });
    await createClassFixture(admin, colleague, {
      startAt: '2027-01-12T10:00:00Z',
      endAt: '2027-01-12T11:30:00Z',
      subject: 'Physics',
    });
    async function listFreeNames(classes) {
      const { items } = await admin.api.listFreeStaff({
        query: { classIds: classes.map(({ id }) => id).join() },
      });
      return items.map(({ displayName }) => displayName);
    }

    expect(await listFreeNames([first])).toEqual(['Daniel Mensah', 'Grace Wanjiru']);
    expect(await listFreeNames([first, second])).toEqual(['Grace Wanjiru']);
    await expect(setSubstitute(admin, [first, second], colleague)).rejects.toThrow('Physics');
    await expect(setSubstitute(admin, [first], teacher)).rejects.toThrow('their own class');
    expect((await getClass(admin, first)).substituteTeacherId).toBeNull();
  });

  test('is refused while the class is recorded as not taught, but can be ended', async () => {
    const { admin, teacher, colleague } = await createStaffFixture();
    const classSession = await createClassFixture(admin, teacher);
    await setSubstitute(admin, [classSession], colleague);
    await teacher.api.recordNotTaught({ params: classSession, body: { reason: 'Ill' } });
    await setSubstitute(admin, [classSession], null);

    await expect(setSubstitute(admin, [classSession], colleague)).rejects.toMatchObject({
      code: 'class_not_taught',
      message: 'Mathematics (7A) is recorded as not taught. Undo that before you arrange cover.',
    });
    await admin.api.undoNotTaught({ params: classSession });
    await setSubstitute(admin, [classSession], colleague);
    expect((await getClass(colleague, classSession)).substituteTeacherId).toBe(colleague.staffId);
  });

  test('ending it needs the teacher to be free, and each change notifies each person once', async () => {
    const { admin, teacher, colleague } = await createStaffFixture();
    const classes = [
      await createClassFixture(admin, teacher),
      await createClassFixture(admin, teacher, { startAt: '2027-01-12T11:00:00Z' }),
    ];
    await setSubstitute(admin, classes, colleague);
    const trip = await createClassFixture(admin, teacher, { subject: 'Field trip' });

    await expect(setSubstitute(admin, classes, null)).rejects.toThrow('Field trip');
    await admin.api.deleteClass({ params: { id: trip.id } });
    await setSubstitute(admin, classes, null);
    expect(await listClasses(colleague)).toEqual([]);
    expect(await listScheduleNotifications(server, colleague)).toEqual(['substituted:2', 'removed:2']);
    expect((await listScheduleNotifications(server, teacher)).slice(2)).toEqual([
      'substituted:2',
      'added:1',
      'deleted:1',
      'substitution_ended:2',
    ]);
  });
});

describe('changes by teacher and date range', () => {
  test('cancels the counted classes and leaves those that have a substitute', async () => {
    const { admin, teacher, colleague } = await createStaffFixture();
    const covered = await createClassFixture(admin, teacher, { repeatWeekCount: 4 });
    await setSubstitute(admin, [covered], colleague);
    const range = { teacherId: teacher.staffId, from: TEST_START_TIME, to: '2027-02-02T09:00:00Z' };

    const counts = await admin.api.listCourseCounts({ query: { ...range, action: 'cancel' } });
    expect(counts.items).toEqual([{ subject: 'Mathematics', group: '7A', classCount: 2 }]);
    expect((await admin.api.cancelTeacherClasses({ body: range })).appliedIds).toHaveLength(2);
    expect((await listClasses(teacher)).map(({ cancelled }) => cancelled)).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect((await listScheduleNotifications(server, teacher)).slice(2)).toEqual(['cancelled:2']);
  });

  test('reassigns the chosen courses and reports each class that has evidence or overlaps', async () => {
    const { admin, teacher, colleague } = await createStaffFixture();
    await createClassFixture(admin, teacher, { startAt: '2027-01-05T09:00:00Z', repeatWeekCount: 4 });
    const [taught, overlapping, covered, free] = await listClasses(teacher);
    const otherCourse = await createClassFixture(admin, teacher, {
      startAt: '2027-01-13T09:00:00Z',
      group: '8B',
    });
    await submitEvidenceFixture(teacher, taught);
    await createClassFixture(admin, colleague, { subject: 'Physics' });
    await setSubstitute(admin, [covered], colleague);

    const { appliedIds, failures } = await admin.api.reassignTeacherClasses({
      body: {
        teacherId: teacher.staffId,
        newTeacherId: colleague.staffId,
        from: taught.startAt,
        courses: [{ subject: 'Mathematics', group: '7A' }],
      },
    });
    expect(appliedIds.sort()).toEqual([covered.id, free.id].sort());
    expect(failures).toMatchObject([
      { id: taught.id, code: 'class_has_evidence' },
      { id: overlapping.id, code: 'class_overlap', message: expect.stringContaining('Physics') },
    ]);
    expect(await getClass(colleague, covered)).toMatchObject({
      teacherId: colleague.staffId,
      substituteTeacherId: null,
    });
    expect((await listClasses(teacher)).map(({ id }) => id)).toEqual([
      taught.id,
      overlapping.id,
      otherCourse.id,
    ]);
    expect((await listScheduleNotifications(server, teacher)).at(-1)).toBe('removed:2');
  });

  test("a removed teacher's future classes and substitutions need a teacher until reassigned", async () => {
    const { admin, teacher, colleague } = await createStaffFixture();
    const past = await createClassFixture(admin, teacher, {
      startAt: '2027-01-05T09:00:00Z',
      repeatWeekCount: 3,
    });
    const covered = await createClassFixture(admin, admin, { startAt: '2027-01-13T09:00:00Z' });
    await setSubstitute(admin, [covered], teacher);
    expect((await admin.api.listVacancies()).items).toEqual([]);
    await admin.api.removeMember({ params: { userId: teacher.userId } });

    const from = '2027-01-12T09:00:00.000Z';
    expect((await admin.api.listVacancies()).items).toEqual([
      { teacherId: teacher.staffId, displayName: 'Amina Okafor', classCount: 3, firstStartAt: from },
    ]);
    await admin.api.reassignTeacherClasses({
      body: { teacherId: teacher.staffId, newTeacherId: colleague.staffId, from },
    });
    expect((await admin.api.listVacancies()).items).toEqual([]);
    expect((await getClass(admin, past)).teacherId).toBe(teacher.staffId);
    expect(await getClass(admin, covered)).toMatchObject({
      teacherId: admin.staffId,
      substituteTeacherId: colleague.staffId,
    });
  });

  test("another school's administrator counts and changes nothing", async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const { admin: otherAdmin } = await createSchoolFixture(server);
    const classSession = await createClassFixture(admin, teacher);
    const range = { teacherId: teacher.staffId, from: TEST_START_TIME };

    for (const sendRequest of [
      () => otherAdmin.api.listCourseCounts({ query: { ...range, action: 'cancel' } }),
      () => otherAdmin.api.cancelTeacherClasses({ body: range }),
      () => otherAdmin.api.reassignTeacherClasses({ body: { ...range, newTeacherId: otherAdmin.staffId } }),
      () => otherAdmin.api.listFreeStaff({ query: { classIds: classSession.id } }),
      () => otherAdmin.api.deleteFollowingClasses({ params: { id: classSession.id } }),
    ]) {
      await expect(sendRequest()).rejects.toMatchObject({ status: 403 });
    }
    expect(await listClasses(teacher)).toEqual([classSession]);
  });
});
