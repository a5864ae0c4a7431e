import fc from 'fast-check';
import { expect, test } from 'vitest';

import { confirmResourcesFixture, submitEvidenceFixture } from '../support/evidence-fixture';
import { submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { createTimetableCsv, importTimetable, listAllClasses } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const MATHS = 'Okafor,Monday,09:00,10:00,Maths,7A,R1';
const ART = 'Boateng,Friday,09:00,10:00,Art,8A,R2';
const NO_CHANGE = { createdCount: 0, changedCount: 0, removedCount: 0, holidayCount: 0, newTeacherCount: 0 };

async function createImportedSchool(...rows) {
  const { admin, teacher } = await createSchoolFixture(server);
  const importRows = (...newRows) => importTimetable(admin, createTimetableCsv(...newRows));
  await importRows(...rows);
  const getClass = ({ id }) => admin.api.getClass({ params: { id } });
  return { admin, teacher, importRows, getClass, classes: await listAllClasses(teacher) };
}

function substituteByAdmin(admin, { id }) {
  return admin.api.setSubstitute({ body: { classIds: [id], substituteTeacherId: admin.staffId } });
}

test('the same file twice changes nothing, also after manual edits, and notifies nobody', async () => {
  const { admin, importRows, classes } = await createImportedSchool(
    MATHS,
    'Okafor,Friday,09:00,10:00,Art,8A',
  );
  await admin.api.cancelClass({ params: { id: classes[0].id } });
  await admin.api.deleteClass({ params: { id: classes[1].id } });
  await substituteByAdmin(admin, classes[2]);
  await admin.api.updateClass({
    params: { id: classes[3].id },
    body: { ...classes[3], room: 'Hall', startAt: '2027-02-10T09:00:00Z', endAt: '2027-02-10T10:00:00Z' },
  });
  const getSnapshot = () =>
    Promise.all([
      listAllClasses(admin),
      server.database.selectFrom('notifications').select('id').orderBy('id').execute(),
    ]);
  const snapshot = await getSnapshot();

  const { counts, problems } = await importRows(MATHS, 'Okafor,Friday,09:00,10:00,Art,8A');

  expect(counts).toMatchObject({ ...NO_CHANGE, unchangedCount: 5 });
  expect(problems).toMatchObject([{ row: 3, message: expect.stringContaining('deleted') }]);
  expect(await getSnapshot()).toEqual(snapshot);
});

test('a revised timetable moves classes in place from the chosen date, with their plans', async () => {
  const { admin, teacher, classes } = await createImportedSchool(MATHS);
  await submitPlanFixture(teacher, [classes[1]]);

  const { counts } = await importTimetable(
    admin,
    createTimetableCsv('Okafor,Thursday,11:00,12:00,Maths,7A,R9'),
    { term: { fromDate: '2027-01-18', endDate: '2027-02-07' } },
  );

  expect(counts).toMatchObject({ createdCount: 1, changedCount: 2, removedCount: 0 });
  expect(await listAllClasses(teacher)).toMatchObject([
    classes[0],
    {
      id: classes[1].id,
      startAt: '2027-01-21T11:00:00.000Z',
      planDueAt: '2027-01-21T11:00:00.000Z',
      planStatus: 'Submitted',
    },
    { id: classes[2].id, room: 'R9', revision: 2 },
    { seriesId: classes[0].seriesId },
  ]);
});

test('a removed lesson keeps each class with records, and restores them when it returns', async () => {
  const { teacher, importRows, getClass, classes } = await createImportedSchool(
    MATHS,
    'Okafor,Friday,09:00,10:00,Maths,7A',
    ART,
  );
  await submitPlanFixture(teacher, [classes[1]]);
  await confirmResourcesFixture(teacher, classes[2], [{ name: 'Chalk' }]);
  await confirmResourcesFixture(teacher, classes[0]);
  server.clock.setTime(classes[0].endAt);
  await submitEvidenceFixture(teacher, classes[0]);

  const { counts, problems } = await importRows(ART);

  expect(counts).toMatchObject({ removedCount: 5, cancelledCount: 2 });
  expect(problems).toMatchObject([{ message: 'Not removed: this class has evidence.' }]);
  expect(await listAllClasses(teacher)).toMatchObject([
    { cancelled: false, evidenceStatus: 'Received' },
    { cancelled: true, planStatus: 'Submitted' },
    { cancelled: true, requestStates: ['Declined'] },
  ]);
  await importRows(MATHS, ART);
  expect(await getClass(classes[2])).toMatchObject({ cancelled: false, requestStates: ['Open'] });
});

test('a moved lesson keeps its substitution and cancellation, and the time of a class with evidence', async () => {
  const { admin, teacher, importRows, classes } = await createImportedSchool(MATHS);
  await confirmResourcesFixture(teacher, classes[0]);
  server.clock.setTime(classes[0].endAt);
  await submitEvidenceFixture(teacher, classes[0]);
  await substituteByAdmin(admin, classes[1]);
  await admin.api.cancelClass({ params: { id: classes[2].id } });

  await importRows('Okafor,Monday,13:00,14:00,Maths,7A,R1');

  expect(await listAllClasses(teacher)).toMatchObject([
    { startAt: classes[0].startAt },
    { startAt: '2027-01-18T13:00:00.000Z', substituteTeacherId: admin.staffId },
    { id: classes[2].id, cancelled: true },
  ]);
});

test('a class that cannot move keeps its time, and blocks the lesson that would take it', async () => {
  const { admin, teacher, importRows, getClass, classes } = await createImportedSchool(
    MATHS,
    'Okafor,Monday,08:00,09:00,Art,8A',
  );
  await createClassFixture(admin, teacher, { startAt: '2027-01-11T10:00:00Z' });

  const { counts, conflicts } = await importRows(
    'Okafor,Monday,09:00,10:00,Art,8A',
    'Okafor,Monday,10:00,11:00,Maths,7A,R1',
  );

  expect(counts.changedCount).toBe(4);
  expect(conflicts.map(({ dates }) => dates)).toEqual([['2027-01-11'], ['2027-01-11']]);
  expect(await getClass(classes[0])).toMatchObject(classes[0]);
});

test('a new teacher takes the same classes, whose resource check is reset', async () => {
  const { teacher, importRows, getClass, classes } = await createImportedSchool(MATHS);
  await confirmResourcesFixture(teacher, classes[0]);
  await importRows(MATHS.replace('Okafor', 'Boateng'));
  expect(await getClass(classes[0])).toMatchObject({ teacherName: 'Boateng', resourceCheck: 'NotDone' });
});

test('a renamed subject keeps its classes, but a replaced period does not inherit a plan', async () => {
  const { teacher, importRows, getClass, classes } = await createImportedSchool(
    MATHS,
    'Okafor,Friday,09:00,10:00,Maths,7A',
  );
  await submitPlanFixture(teacher, [classes[1]]);

  await importRows('Okafor,Monday,09:00,10:00,Algebra,7A', 'Okafor,Friday,09:00,10:00,Algebra,7A');
  expect(await getClass(classes[1])).toMatchObject({ subject: 'Algebra', cancelled: false });

  await importRows('Okafor,Monday,09:00,10:00,Algebra,7A', 'Okafor,Friday,09:00,10:00,Physics,7A');
  expect(await getClass(classes[1])).toMatchObject({ subject: 'Algebra', cancelled: true });
});

test('a lesson that moves onto or off a holiday is cancelled or restored', async () => {
  const { admin, teacher, importRows } = await createImportedSchool(MATHS);
  for (const date of ['2027-01-11', '2027-01-19']) {
    await admin.api.createHoliday({ body: { name: 'Holiday', startDate: date, endDate: date } });
  }
  await importRows(MATHS.replace('Monday', 'Tuesday'));
  expect((await listAllClasses(teacher)).map(({ cancelled }) => cancelled)).toEqual([false, true, false]);
});

test('of two classes that fit one moved lesson, the cancelled one does not displace the planned one', async () => {
  const { admin, teacher, importRows, getClass, classes } = await createImportedSchool(
    MATHS,
    MATHS.replace('Monday', 'Friday'),
  );
  await admin.api.cancelClass({ params: { id: classes[0].id } });
  await submitPlanFixture(teacher, [classes[3]]);

  await importRows(MATHS.replace('Monday', 'Thursday'));

  expect(await getClass(classes[1])).toMatchObject({ cancelled: false, startAt: '2027-01-14T09:00:00.000Z' });
  expect(await getClass(classes[3])).toMatchObject({ cancelled: false, startAt: '2027-01-21T09:00:00.000Z' });
});

test('a new room does not create the deleted classes of a lesson again', async () => {
  const { admin, teacher, importRows, classes } = await createImportedSchool(MATHS);
  await admin.api.deleteFollowingClasses({ params: { id: classes[1].id } });
  await importRows(MATHS.replace('R1', 'R9'));
  expect(await listAllClasses(teacher)).toMatchObject([{ id: classes[0].id, room: 'R9' }]);
});

test('a class that was moved by hand into a holiday is restored when its lesson moves it back', async () => {
  const { admin, importRows, getClass, classes } = await createImportedSchool(MATHS);
  await admin.api.updateClass({
    params: { id: classes[0].id },
    body: { ...classes[0], startAt: '2027-01-12T09:00:00Z', endAt: '2027-01-12T10:00:00Z' },
  });
  await admin.api.createHoliday({ body: { name: 'Feast', startDate: '2027-01-12', endDate: '2027-01-12' } });
  await importRows('Okafor,Monday,13:00,14:00,Maths,7A,R1');
  expect(await getClass(classes[0])).toMatchObject({ cancelled: false, startAt: '2027-01-11T13:00:00.000Z' });
});

const rowArbitrary = fc
  .tuple(
    fc.constantFrom('Okafor', 'Boateng'),
    fc.constantFrom('Sunday', 'Monday', 'Tuesday'),
    fc.constantFrom('08:00,09:00', '09:00,10:00', '09:30,10:30', '11:00,12:00'),
    fc.constantFrom('Maths', 'Art'),
    fc.constantFrom('7A', '7B'),
    fc.constantFrom('R1', ''),
    fc.constantFrom('', '', 'A', 'B'),
  )
  .map((cells) => cells.join());
const timetableArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 12 });
const PROPERTY_OPTIONS = { seed: 6, numRuns: 12 };

async function describeSchedule(admin) {
  const classes = await listAllClasses(admin);
  return classes
    .map((row) =>
      [row.teacherName, row.subject, row.group, row.room, row.startAt, row.endAt, row.cancelled].join(),
    )
    .sort();
}

test('any revision gives the schedule that a first import of it gives', async () => {
  const { admin, importRows } = await createImportedSchool(MATHS);
  const property = fc.asyncProperty(timetableArbitrary, async (rows) => {
    const [fresh] = await Promise.all([createImportedSchool(...rows), importRows(...rows)]);
    expect(await describeSchedule(admin)).toEqual(await describeSchedule(fresh.admin));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}, 180_000);

test('any revision is idempotent and keeps each check, substitution and cancellation', async () => {
  const { admin, teacher, importRows, getClass } = await createImportedSchool(MATHS);
  await admin.api.createHoliday({
    body: { name: 'Holiday', startDate: '2027-01-19', endDate: '2027-01-19' },
  });
  await createClassFixture(admin, teacher, { startAt: '2027-01-26T08:30:00Z' });
  const [checked, substituted, cancelled] = await listAllClasses(teacher);
  await confirmResourcesFixture(teacher, checked, [{ name: 'Chalk' }]);
  await substituteByAdmin(admin, substituted);
  await admin.api.cancelClass({ params: { id: cancelled.id } });
  const property = fc.asyncProperty(timetableArbitrary, async (rows) => {
    await importRows(...rows);
    expect((await importRows(...rows)).counts).toMatchObject(NO_CHANGE);
    expect((await getClass(checked)).resourceRequests).toHaveLength(1);
    expect((await getClass(substituted)).substituteTeacherId).toBe(admin.staffId);
    expect((await getClass(cancelled)).cancelled).toBe(true);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}, 180_000);
