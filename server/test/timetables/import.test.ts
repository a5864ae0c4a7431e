import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { MINUTE_MS } from '../support/test-time';
import {
  confirmTimetable,
  createTimetableCsv,
  importTimetable,
  listAllClasses,
  previewTimetable,
  TEST_TERM,
  uploadTimetable,
} from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';
import { loadSample } from '../timetable-readers/timetable-files';

const server = await useTestServer({ environment: { LOG_LEVEL: 'silent' } });
const ONE_WEEK = { term: { endDate: '2027-01-17' } };
const MATHS = 'Okafor,Monday,09:00,10:00,Maths,7A,R1';

test('writes nothing before the confirmation, and then notifies each teacher once', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const preview = await previewTimetable(
    admin,
    createTimetableCsv(`${MATHS},,Rulers`, 'Boateng,Friday,09:00,10:00,Art,8A'),
  );
  expect(preview.teachers.map(({ assignment }) => assignment)).toEqual(['new', teacher.staffId]);
  expect(await listAllClasses(admin)).toEqual([]);
  expect((await admin.api.listTerms()).items).toEqual([]);
  expect((await admin.api.listStaff({ query: {} })).items).toHaveLength(2);

  expect(await confirmTimetable(admin, preview)).toMatchObject({ state: 'done', progressPercent: 100 });

  const classes = await listAllClasses(teacher);
  expect(classes).toMatchObject(
    Array(3).fill({ seriesId: classes[0].seriesId, requiredResources: ['Rulers'] }),
  );
  expect(classes[0].seriesId).not.toBeNull();
  expect((await teacher.api.listTerms()).items).toMatchObject([TEST_TERM]);
  const notifications = server.database
    .selectFrom('notifications')
    .select('type')
    .where('userId', '=', teacher.userId);
  expect(await notifications.execute()).toEqual([{ type: 'timetable_changed' }]);
});

test('a failure in the last write leaves nothing, and the import can be confirmed again', async () => {
  const { admin } = await createSchoolFixture(server);
  const preview = await previewTimetable(
    admin,
    createTimetableCsv(MATHS, 'Boateng,Friday,09:00,10:00,Refused,8A'),
  );
  await sql`alter table class_sessions add constraint test_failure check (subject <> 'Refused')`.execute(
    server.database,
  );
  const failedImport = await confirmTimetable(admin, preview);
  await sql`alter table class_sessions drop constraint test_failure`.execute(server.database);

  expect(failedImport.state).toBe('failed');
  expect(await listAllClasses(admin)).toEqual([]);
  expect((await admin.api.listTerms()).items).toEqual([]);
  expect((await admin.api.listStaff({ query: {} })).items).toHaveLength(2);
  const { revision } = await admin.api.getTimetablePreview(preview);
  expect((await confirmTimetable(admin, { ...preview, revision })).counts.createdCount).toBe(6);
});

test('a running import blocks another file until it times out', async () => {
  const { admin } = await createSchoolFixture(server);
  const { params } = await previewTimetable(admin, createTimetableCsv(MATHS));
  await server.database
    .updateTable('timetableImports')
    .set({ state: 'running' })
    .where('id', '=', params.id)
    .execute();
  await expect(uploadTimetable(admin, createTimetableCsv(MATHS))).rejects.toThrow(
    'Another import is running',
  );

  server.clock.advanceTime(6 * MINUTE_MS);

  expect((await admin.api.getCurrentTimetableImport()).timetableImport.state).toBe('failed');
  expect((await importTimetable(admin, createTimetableCsv(MATHS))).counts.createdCount).toBe(3);
});

test('one subject at different times on Sunday, Wednesday and Friday gives three classes', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await importTimetable(
    admin,
    createTimetableCsv(
      'Okafor,Sunday,08:00,09:00,Maths,7A',
      'Okafor,Wednesday,10:00,11:00,Maths,7A',
      'Okafor,Friday,13:00,14:00,Maths,7A',
    ),
    ONE_WEEK,
  );
  expect((await listAllClasses(teacher)).map(({ startAt }) => startAt.slice(5, 16))).toEqual([
    '01-13T10:00',
    '01-15T13:00',
    '01-17T08:00',
  ]);
});

test('when week A starts on 2026-12-28, in ISO week 53, 2027-01-04 is week B', async () => {
  const { admin } = await createSchoolFixture(server);
  await importTimetable(admin, loadSample('timetable_asc_two_weeks.xml'), {
    term: { startDate: '2026-12-28', endDate: '2027-01-17' },
  });
  const classes = await listAllClasses(admin);
  const listWeekIndexes = (subject) =>
    classes
      .filter((row) => row.subject === subject)
      .map(({ startAt }) => Math.floor((Date.parse(startAt) - Date.parse('2026-12-28')) / (7 * 86_400_000)));
  expect(listWeekIndexes('History')).toEqual([0, 2]);
  expect(listWeekIndexes('Music')).toEqual([1]);
});

test("keeps the local time across a clock change and applies the school's plan deadline", async () => {
  const { admin, teacher } = await createSchoolFixture(server, { timeZone: 'Europe/London' });
  await admin.api.updateDeadlineSettings({
    body: {
      ...(await admin.api.getDeadlineSettings()),
      planDeadline: { kind: 'hours_before', hourCount: 24 },
    },
  });
  await importTimetable(admin, createTimetableCsv(MATHS), {
    term: { startDate: '2027-03-22', endDate: '2027-03-29' },
  });
  expect(await listAllClasses(teacher)).toMatchObject([
    { startAt: '2027-03-22T09:00:00.000Z', planDueAt: '2027-03-21T09:00:00.000Z' },
    { startAt: '2027-03-29T08:00:00.000Z' },
  ]);
});

test('leaves out duties and shortens joined groups, and reports both', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const groups = Array.from({ length: 30 }, (_value, index) => `Group ${index}`).join('+');
  const content = createTimetableCsv(
    `Okafor,Monday,09:00,10:00,constructor,${groups}`,
    'Okafor,Monday,12:00,13:00,Lunch duty,Yard',
  );
  const { shortenings, excludedSlotCount } = await importTimetable(admin, content, ONE_WEEK);
  expect(excludedSlotCount).toBe(1);
  expect(shortenings).toMatchObject([{ row: 2, value: groups }]);
  expect(await listAllClasses(teacher)).toMatchObject([
    { group: 'Group 0+Group 1+Group 2+Group 3 +26 more' },
  ]);
});

test.each([
  ['keep_first', 'Maths 7A 09:00 10:00'],
  ['keep_second', 'Physics 8B 09:30 10:30'],
  ['combine', 'Maths+Physics 7A+8B 09:00 10:30'],
])(
  'a conflict within the file names both lessons and is resolved by %s',
  async (resolution, expectedClass) => {
    const { admin, teacher } = await createSchoolFixture(server);
    const content = createTimetableCsv(
      MATHS,
      'Okafor,Monday,09:30,10:30,Physics,8B',
      'Okafor,Friday,09:00,10:00,Art,7A',
    );
    const { conflicts } = (await previewTimetable(admin, content)).outcome;
    expect(conflicts).toMatchObject([
      { first: { subject: 'Maths', row: 2 }, second: { subject: 'Physics', row: 3 } },
    ]);

    await importTimetable(admin, content, { ...ONE_WEEK, resolutions: { [conflicts[0].id]: resolution } });

    const classes = await listAllClasses(teacher);
    expect(
      classes.map((row) =>
        [row.subject, row.group, row.startAt.slice(11, 16), row.endAt.slice(11, 16)].join(' '),
      ),
    ).toEqual([expectedClass, 'Art 7A 09:00 10:00']);
  },
);

test('a conflict with a scheduled class skips only its date, or cancels that class on request', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher, {
    subject: 'Exam',
    startAt: '2027-01-18T09:30:00Z',
  });
  const { counts, conflicts } = await importTimetable(admin, createTimetableCsv(MATHS));
  expect(counts.createdCount).toBe(2);
  expect(conflicts).toMatchObject([{ first: { subject: 'Exam', row: null }, dates: ['2027-01-18'] }]);

  const outcome = await importTimetable(admin, createTimetableCsv(MATHS), {
    resolutions: { [conflicts[0].id]: 'keep_second' },
  });

  expect(outcome.counts).toMatchObject({ createdCount: 1, cancelledCount: 1 });
  expect((await admin.api.getClass({ params: { id } })).cancelled).toBe(true);
});

test('the template imports without a problem', async () => {
  const { admin } = await createSchoolFixture(server);
  const { body } = await admin.sendRequest('GET', '/api/timetable-template.csv');
  expect(await importTimetable(admin, body)).toMatchObject({ counts: { createdCount: 6 }, problems: [] });
});

test('an unreadable or oversized file is refused and leaves the draft', async () => {
  const { admin } = await createSchoolFixture(server);
  const { params } = await uploadTimetable(admin, createTimetableCsv(MATHS));
  await expect(uploadTimetable(admin, loadSample('plan_weekly_grid.pdf'))).rejects.toMatchObject({
    code: 'unreadable_timetable',
  });
  await expect(uploadTimetable(admin, Buffer.alloc(20 * 2 ** 20 + 1))).rejects.toThrow('up to 20 MB');
  expect((await admin.api.getCurrentTimetableImport()).timetableImport.id).toBe(params.id);
});

test("refuses a stale confirmation, and another school's import, term and staff", async () => {
  const { admin } = await createSchoolFixture(server);
  const other = await createSchoolFixture(server);
  const otherTerm = await other.admin.api.createTerm({ body: TEST_TERM });
  const preview = await previewTimetable(admin, createTimetableCsv(MATHS));
  const { params } = preview;
  const saveAnswers = (body) => admin.api.saveTimetableAnswers({ params, body });

  await expect(other.admin.api.getTimetablePreview({ params })).rejects.toMatchObject({ status: 403 });
  await expect(confirmTimetable(other.admin, preview)).rejects.toMatchObject({ status: 403 });
  await expect(
    saveAnswers({ term: { ...preview.answers.term, termId: otherTerm.id } }),
  ).rejects.toMatchObject({ status: 403 });
  const { revision, outcome } = await saveAnswers({ teachers: { Okafor: other.teacher.staffId } });
  expect(outcome).toBeNull();
  await expect(confirmTimetable(admin, preview)).rejects.toMatchObject({ status: 409 });
  expect((await confirmTimetable(admin, { params, revision })).state).toBe('failed');
});
