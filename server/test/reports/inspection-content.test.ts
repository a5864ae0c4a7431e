import { createHash } from 'node:crypto';

import { expect, test } from 'vitest';

import { readPdf } from '../support/export-readers';
import { sendFileRequest } from '../support/file-fixture';
import { createPlanPdf, submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { getExpectedClassKeys, getExpectedFigures, TERM_TEACHER_NAMES } from '../support/term-answers';
import { createTermFixture, TERM_RANGE } from '../support/term-fixture';
import { useTestServer } from '../support/use-test-server';
import { createArchive, createPhotoFixture } from './inspection-fixture';

const server = await useTestServer();
const term = await createTermFixture(server);
const { fileStorage } = server.services;

test("a school's file has each register, plan and photo by teacher and week, and the records", async () => {
  const { entries, paths, readTable, fileName } = await createArchive(term.admin);

  expect(fileName).toBe('Inspection file 2026-12-28 to 2027-01-15.zip');
  expect(paths).toEqual([
    'Amina Okafor/Register.pdf',
    'Amina Okafor/Week of 2026-12-27/2026-12-28 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2026-12-27/2026-12-28 0900 Mathematics 7A - photo 1.jpg',
    'Amina Okafor/Week of 2026-12-27/2026-12-29 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2026-12-27/2026-12-29 0900 Mathematics 7A - photo 1.jpg',
    'Amina Okafor/Week of 2026-12-27/2027-01-02 2300 Physics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2026-12-27/2027-01-02 2300 Physics 7A - plan v2 Fractions.pdf',
    'Amina Okafor/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - photo 1.jpg',
    'Amina Okafor/Week of 2027-01-10/2027-01-11 2100 Mathematics 7A - plan v1 Fractions.pdf',
    'Daniel Mensah/Register.pdf',
    'Daniel Mensah/Week of 2027-01-03/2027-01-04 1100 Physics 7A - plan v1 Fractions.pdf',
    'Daniel Mensah/Week of 2027-01-03/2027-01-04 1100 Physics 7A - photo 1.jpg',
    'Daniel Mensah/Week of 2027-01-03/2027-01-07 1100 Physics 7A - plan v1 Fractions.pdf',
    'Zoë Nguyễn/Register.pdf',
    'Zoë Nguyễn/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Zoë Nguyễn/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - photo 1.jpg',
    'Zoë Nguyễn/Week of 2027-01-10/2027-01-12 1000 Français 7A - plan v1 Fractions.pdf',
    ...['Summary', 'Classes', 'Feedback', 'Requests', 'Files'].map((name) => `Records/${name}.csv`),
  ]);
  expect(entries.get(paths[1])).toEqual(createPlanPdf('Equivalent fractions'));
  expect(readTable('Files')).toHaveLength(13);
  for (const row of readTable('Files'))
    expect(createHash('sha256').update(entries.get(row.Path)).digest('hex')).toBe(row['SHA-256']);

  const getKey = (row) => Object.keys(term.classes).find((key) => term.classes[key].id === row['Class ID']);
  const listKeys = (column, value) =>
    readTable('Classes')
      .filter((row) => row[column] === value)
      .map(getKey);
  expect(readTable('Summary')).toMatchObject(
    TERM_TEACHER_NAMES.map((teacherName) => getExpectedFigures({ teacherName })),
  );
  expect(readTable('Classes').map(getKey)).toEqual(getExpectedClassKeys('classCount'));
  expect(listKeys('Plan status', 'Approved')).toEqual(getExpectedClassKeys('approvedPlanCount'));
  expect(listKeys('Plan timeliness', 'late')).toEqual(getExpectedClassKeys('latePlanCount'));
  expect(listKeys('Plan timeliness', 'missing')).toEqual(getExpectedClassKeys('missingPlanCount'));
  expect(listKeys('Reviewed by', 'Grace Wanjiru')).toEqual(getExpectedClassKeys('reviewedPlanCount'));
  expect(listKeys('Photos', 1)).toEqual(getExpectedClassKeys('evidencedLessonCount'));
  expect(readTable('Requests').map(({ Item }) => Item)).toEqual(['Chalk', 'chalk', 'Chalk', 'Rulers']);
  expect(readTable('Feedback')).toContainEqual(
    expect.objectContaining({ Kind: 'query', Sent: '2027-01-03 03:00', Text: 'Add the objectives.' }),
  );
});

test("a teacher's file has only their classes, with the register that they can download alone", async () => {
  const { entries, paths, readTable } = await createArchive(term.zoe);
  const register = await sendFileRequest(
    `${server.url}/api/reports/register.pdf?${new URLSearchParams(TERM_RANGE)}`,
    {
      headers: { authorization: `Bearer ${term.zoe.token}` },
    },
  );

  expect(new Set(paths.map((path) => path.split('/')[0]))).toEqual(new Set(['Zoë Nguyễn', 'Records']));
  expect(readTable('Classes').map((row) => row['Class ID'])).toEqual([
    term.classes.a5.id,
    term.classes.z1.id,
  ]);
  expect(await readPdf(entries.get(paths[0]))).toEqual(await readPdf(register.bytes));
  await expect(createArchive(term.zoe, { teacherId: term.amina.staffId })).rejects.toMatchObject({
    status: 403,
  });
  await expect(createArchive(term.zoe, { subject: 'Physics' })).rejects.toThrow(
    'There are no classes to export.',
  );
});

test('entry names are portable and unique, and a shared plan is stored once', async () => {
  const { school, admin } = await createSchoolFixture(server);
  for (const displayName of ['../A:B\\', 'a b', 'CON', 'records', '...', '教'.repeat(60)]) {
    const teacher = await createMemberFixture(server, school, { displayName });
    const classes = [
      await createClassFixture(admin, teacher, { subject: 'Art/Design?' }),
      await createClassFixture(admin, teacher, { startAt: '2027-01-13T09:00:00Z' }),
    ];
    if (displayName === 'CON')
      await submitPlanFixture(teacher, classes, { fileName: '..\\..\\"Week 1*".pdf' });
  }

  const { paths, readTable } = await createArchive(admin);

  const planPath = '_CON/Week of 2027-01-10/2027-01-12 0900 Art Design 7A - plan v1 Week 1.pdf';
  const directories = paths
    .filter((path) => path.endsWith('/Register.pdf'))
    .map((path) => path.split('/')[0].toLowerCase());
  expect(directories.sort()).toEqual(['_', '_con', 'a b', 'a b (2)', 'records (2)', '教'.repeat(16)]);
  expect(paths.filter((path) => path.includes('plan'))).toEqual([planPath]);
  expect(readTable('Files')).toMatchObject([{ Path: planPath }, { Path: planPath }]);
});

test('lists a file that the storage has lost instead of failing', async () => {
  const { school, admin } = await createPhotoFixture(server);
  const file = await server.database
    .selectFrom('storedFiles')
    .selectAll()
    .where('schoolId', '=', school.id)
    .executeTakeFirstOrThrow();
  await fileStorage.deleteFile(file.storagePath);
  await fileStorage.deleteDirectory(`previews/${file.id}`);

  const { paths, readTable } = await createArchive(admin);

  expect(readTable('Missing files')).toEqual([{ Path: expect.stringMatching(/photo \d\.jpg$/) }]);
  expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(1);
});
