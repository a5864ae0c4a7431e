import { expect, test } from 'vitest';

import { createSchoolFixture } from '../support/school-fixture';
import { importTimetable, listAllClasses, uploadTimetable } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';
import { loadSample } from '../timetable-readers/timetable-files';

const server = await useTestServer();

function listOpenSteps({ steps }) {
  return steps.filter(({ isAnswered }) => !isAnswered).map(({ name }) => name);
}

test.each([
  ['timetable_asc.xml', []],
  ['timetable_fet.csv', ['periods']],
  ['timetable_fet.fet', []],
  ['timetable_untis_GPU001.TXT', ['periods']],
  ['timetable_rows.csv', []],
  ['timetable_grid.csv', ['subjects', 'periods']],
])('%s asks only for what it lacks, once, and gives 7 classes a week', async (fileName, expectedSteps) => {
  const { admin } = await createSchoolFixture(server);
  const content = loadSample(fileName);
  expect(listOpenSteps(await uploadTimetable(admin, content))).toEqual([
    'exclusions',
    'teachers',
    ...expectedSteps,
    'term',
  ]);

  const { counts, conflicts } = await importTimetable(admin, content);

  expect(counts).toMatchObject({ createdCount: 21, newTeacherCount: 4 });
  expect(conflicts).toEqual([]);
  const firstWeek = (await listAllClasses(admin)).filter(({ startAt }) => startAt < '2027-01-18');
  expect(
    firstWeek.map((row) => `${row.startAt.slice(8, 10)} ${row.teacherName} ${row.group}`).sort(),
  ).toEqual([
    '11 Núñez 7A',
    '11 Núñez 7B',
    '12 Müller 7A+7B',
    '13 Müller 8A',
    "13 O'Neil 8A",
    "14 O'Neil 7A",
    '15 Boateng 8A',
  ]);
  expect(listOpenSteps(await uploadTimetable(admin, content))).toEqual(['term']);
});

test('matches columns after an extra first one, parses MONDAY and Mon, and names an invalid row', async () => {
  const { admin } = await createSchoolFixture(server);
  const content = [
    'No.\tTeacher\tDay\tStart\tEnd\tSubject\tClass',
    '1\tOkafor\tMONDAY\t09:00\t10:00\tMaths\t7A',
    '2\tOkafor\tMon\t11:00\t12:00\tMaths\t7B',
    '3\tOkafor\tMon\t25:70\t14:00\tMaths\t7C',
  ].join('\n');
  const { lessons, problems } = await importTimetable(admin, content);
  expect(lessons).toMatchObject([
    { isoWeekday: 1, group: '7A' },
    { isoWeekday: 1, group: '7B' },
  ]);
  expect(problems).toMatchObject([{ row: 4, value: expect.stringContaining('25:70') }]);
});

test('asks for unrecognized columns and days, and remembers the answers', async () => {
  const { admin } = await createSchoolFixture(server);
  const content = 'Qx,Day,Start,End,Subject,Class\nOkafor,Zorb,09:00,10:00,Maths,7A';
  const { params, missingFields } = await uploadTimetable(admin, content);
  expect(missingFields).toEqual(['teacherName']);
  const columns = { teacherName: 'Qx' };
  const preview = await admin.api.saveTimetableAnswers({ params, body: { readerOptions: { columns } } });
  expect(listOpenSteps(preview)[0]).toBe('days');
  const days = { Zorb: { isoWeekday: 2, weekType: 'all' } };
  await admin.api.saveTimetableAnswers({ params, body: { readerOptions: { columns, days } } });

  expect((await importTimetable(admin, content)).lessons).toMatchObject([
    { teacherName: 'Okafor', isoWeekday: 2 },
  ]);
});
