import { describe, expect, test } from 'vitest';

import { confirmResourcesFixture } from '../support/evidence-fixture';
import { submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { createTimetableCsv, importTimetable, listAllClasses, TEST_TERM } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const HALF_TERM = { name: 'Half term', startDate: '2027-01-18', endDate: '2027-01-22' };
const JANUARY = { from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z' };
const TIMETABLE = createTimetableCsv('Okafor,Monday,09:00,10:00,Maths,7A');

async function listCancellations(teacher) {
  return (await listAllClasses(teacher)).map(({ cancelled }) => cancelled);
}

async function createSeriesFixture() {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher, { repeatWeekCount: 3 });
  return { admin, teacher, classes: await listAllClasses(teacher) };
}

function moveSeries(admin, origin, date) {
  return admin.api.updateClass({
    params: { id: origin.id },
    body: { ...origin, scope: 'following', startAt: `${date}T11:00:00Z`, endAt: `${date}T12:00:00Z` },
  });
}

describe('terms', () => {
  test('a term has up to 53 weeks and overlaps no other', async () => {
    const { admin } = await createSchoolFixture(server);
    const createTerm = (startDate, endDate) =>
      admin.api.createTerm({ body: { name: 'Year', startDate, endDate } });
    await expect(createTerm('2027-01-04', '2028-01-10')).rejects.toThrow('within 53 weeks');
    await expect(createTerm('2027-01-04', '2027-01-03')).rejects.toThrow('before the first day');
    await expect(createTerm('2027-02-30', '2027-03-03')).rejects.toThrow('First day must be a date');
    const { id } = await createTerm('2027-01-04', '2028-01-09');
    await expect(createTerm('2028-01-09', '2028-02-01')).rejects.toThrow('overlap the term “Year”');

    await admin.api.updateTerm({ params: { id }, body: TEST_TERM });
    expect((await admin.api.listTerms()).items).toEqual([{ ...TEST_TERM, id, firstWeekType: 'A' }]);
    await admin.api.deleteTerm({ params: { id } });
    expect((await admin.api.listTerms()).items).toEqual([]);
  });

  test("a term with imported classes cannot be deleted, nor another school's changed", async () => {
    const { admin } = await createSchoolFixture(server);
    const other = await createSchoolFixture(server);
    await importTimetable(admin, TIMETABLE);
    const params = { id: (await admin.api.listTerms()).items[0].id };
    await expect(admin.api.deleteTerm({ params })).rejects.toMatchObject({ status: 409 });
    await expect(other.admin.api.deleteTerm({ params })).rejects.toMatchObject({ status: 403 });
    await expect(other.admin.api.updateTerm({ params, body: TEST_TERM })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('holidays', () => {
  test('a holiday week inside a series leaves nothing to do that week, and keeps its uploads', async () => {
    const { admin, teacher, classes } = await createSeriesFixture();
    const unprepared = await createClassFixture(admin, teacher, { startAt: '2027-01-20T09:00:00Z' });
    await submitPlanFixture(teacher, [classes[1]]);
    await confirmResourcesFixture(teacher, classes[1], [{ name: 'Projector' }]);
    server.clock.setTime(classes[1].endAt);
    const listHolidayToDos = async () =>
      (await teacher.api.listToDoClasses()).items.filter(({ id }) =>
        [classes[1].id, unprepared.id].includes(id),
      );
    const listWarnings = async () =>
      (await admin.api.listUnconfirmedClasses({ query: { period: 'upcoming' } })).items;
    expect(await listHolidayToDos()).toHaveLength(2);
    expect(await listWarnings()).toHaveLength(1);
    expect(await admin.api.countHolidayClasses({ query: HALF_TERM })).toEqual({ classCount: 2 });

    expect(await admin.api.createHoliday({ body: HALF_TERM })).toMatchObject({ cancelledClassCount: 2 });

    expect(await listCancellations(teacher)).toEqual([false, true, true, false]);
    expect(await listHolidayToDos()).toEqual([]);
    expect(await listWarnings()).toEqual([]);
    expect(await admin.api.getQueueCounts()).toEqual({ planCount: 0, requestCount: 0, evidenceCount: 0 });
    expect(await teacher.api.getClass({ params: { id: classes[1].id } })).toMatchObject({
      evidenceStatus: 'NotDue',
      planVersions: [{ version: 1 }],
    });
  });

  test('removal restores only its classes, reopens their requests and reports an overlap', async () => {
    const { admin, teacher, classes } = await createSeriesFixture();
    await confirmResourcesFixture(teacher, classes[0], [{ name: 'Projector' }]);
    await admin.api.cancelClass({ params: { id: classes[1].id } });
    const { id } = await admin.api.createHoliday({ body: { ...TEST_TERM, name: 'Closure' } });
    const exam = await createClassFixture(admin, teacher, { startAt: '2027-01-26T09:30:00Z' });

    const removal = await admin.api.deleteHoliday({ params: { id } });

    expect(removal).toMatchObject({
      restoredClassCount: 1,
      overlaps: [{ cancelledClass: { id: classes[2].id }, keptClass: { id: exam.id } }],
    });
    expect(await listCancellations(teacher)).toEqual([false, true, true, false]);
    expect((await listAllClasses(teacher))[0].requestStates).toEqual(['Open']);
    await expect(admin.api.deleteHoliday({ params: { id } })).rejects.toMatchObject({ status: 403 });
  });

  test('a class in two holidays is restored when the last of them is removed', async () => {
    const { admin, teacher } = await createSeriesFixture();
    const week = await admin.api.createHoliday({ body: HALF_TERM });
    const day = await admin.api.createHoliday({
      body: { name: 'Feast', startDate: '2027-01-19', endDate: '2027-01-19' },
    });
    await admin.api.deleteHoliday({ params: { id: week.id } });
    expect(await listCancellations(teacher)).toEqual([false, true, false]);
    await admin.api.deleteHoliday({ params: { id: day.id } });
    expect(await listCancellations(teacher)).toEqual([false, false, false]);
  });

  test('a holiday that exists before the import cancels its classes until it is removed', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const { id } = await admin.api.createHoliday({ body: HALF_TERM });
    expect((await importTimetable(admin, TIMETABLE)).counts).toMatchObject({
      createdCount: 2,
      holidayCount: 1,
    });
    expect(await listCancellations(teacher)).toEqual([false, true, false]);
    await admin.api.deleteHoliday({ params: { id } });
    expect(await listCancellations(teacher)).toEqual([false, false, false]);
  });

  test('a series that is created later skips the holiday, but a single class does not', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    await admin.api.createHoliday({ body: HALF_TERM });
    await createClassFixture(admin, teacher, { repeatWeekCount: 3 });
    await createClassFixture(admin, teacher, { startAt: '2027-01-20T09:00:00Z' });
    expect(await listCancellations(teacher)).toEqual([false, true, false, false]);
  });

  test('removal restores a class with the edits that its series received meanwhile', async () => {
    const { admin, teacher, classes } = await createSeriesFixture();
    const { id } = await admin.api.createHoliday({ body: HALF_TERM });
    await moveSeries(admin, classes[0], '2027-01-13');
    expect(await listCancellations(teacher)).toEqual([false, true, false]);

    await admin.api.deleteHoliday({ params: { id } });

    expect((await listAllClasses(teacher))[1]).toMatchObject({
      cancelled: false,
      startAt: '2027-01-20T11:00:00.000Z',
    });
  });

  test('a series that moves cancels the class that enters a holiday and restores the one that leaves', async () => {
    const { admin, teacher, classes } = await createSeriesFixture();
    for (const classSession of classes.slice(1))
      await confirmResourcesFixture(teacher, classSession, [{ name: 'Chalk' }]);
    for (const date of ['2027-01-19', '2027-01-27']) {
      await admin.api.createHoliday({ body: { name: 'Feast', startDate: date, endDate: date } });
    }

    await moveSeries(admin, classes[0], '2027-01-13');

    expect((await listAllClasses(teacher)).slice(1)).toMatchObject([
      { cancelled: false, requestStates: ['Open'] },
      { cancelled: true, requestStates: ['Declined'] },
    ]);
  });

  test('removal restores a class for the teacher to whom its date range was reassigned', async () => {
    const { admin, teacher } = await createSeriesFixture();
    const { id } = await admin.api.createHoliday({ body: HALF_TERM });
    const { appliedIds } = await admin.api.reassignTeacherClasses({
      body: { ...JANUARY, teacherId: teacher.staffId, newTeacherId: admin.staffId },
    });
    expect(appliedIds).toHaveLength(2);

    await admin.api.deleteHoliday({ params: { id } });

    expect(await listAllClasses(teacher)).toEqual([]);
    expect(await listCancellations(admin)).toEqual([false, false, false]);
  });

  test('removal does not restore a class whose date range was cancelled meanwhile', async () => {
    const { admin, teacher } = await createSeriesFixture();
    const { id } = await admin.api.createHoliday({ body: HALF_TERM });
    const { appliedIds } = await admin.api.cancelTeacherClasses({
      body: { ...JANUARY, teacherId: teacher.staffId },
    });
    expect(appliedIds).toHaveLength(2);
    expect(await admin.api.deleteHoliday({ params: { id } })).toMatchObject({ restoredClassCount: 0 });
  });

  test("dates are in the school's time zone", async () => {
    const { admin, teacher } = await createSchoolFixture(server, { timeZone: 'Pacific/Auckland' });
    await createClassFixture(admin, teacher, { startAt: '2027-01-17T20:00:00Z' });
    await createClassFixture(admin, teacher, { startAt: '2027-01-22T20:00:00Z' });
    await admin.api.createHoliday({ body: HALF_TERM });
    expect(await listCancellations(teacher)).toEqual([true, false]);
  });
});
