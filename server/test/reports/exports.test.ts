import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { unpackZip } from '../../src/features/files/conversion/zip-archive';
import { splitTextRuns } from '../../src/features/reports/exports/rendering/pdf-fonts';
import { confirmResourcesFixture } from '../support/evidence-fixture';
import { readCsv, readPdf } from '../support/export-readers';
import { sendFileRequest } from '../support/file-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { getExpectedFigures, TERM_TEACHER_NAMES, TERM_WEEK_KEYS } from '../support/term-answers';
import { createTermFixture, TERM_RANGE } from '../support/term-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const term = await createTermFixture(server);
const { admin, amina, daniel, zoe } = term;

// prettier-ignore
const LABELS = {
  classCount: 'Classes', onTimePlanCount: 'Plans on time', latePlanCount: 'Plans late',
  missingPlanCount: 'Plans missing', approvedPlanCount: 'Plans approved', reviewedPlanCount: 'Plans reviewed',
  meanReviewSeconds: 'Time to review', doneCheckCount: 'Checks done', missingCheckCount: 'Checks missing',
  provisionedClassCount: 'Classes provisioned', meanProvisionSeconds: 'Time to provision',
  evidencedLessonCount: 'Lessons evidenced', missingEvidenceCount: 'Evidence missing',
  taughtLessonCount: 'Lessons taught', missedLessonCount: 'Lessons missed',
  recoveredLessonCount: 'Lessons recovered', missingMakeUpCount: 'Need a make-up',
};

function download({ token }, fileName, query = {}) {
  const url = `${server.url}/api/reports/${fileName}?${new URLSearchParams({ ...TERM_RANGE, ...query })}`;
  return sendFileRequest(url, { headers: { authorization: `Bearer ${token}` } });
}

async function readWorkbook({ bytes }) {
  return Object.fromEntries((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));
}

async function readRegister(member, { staffId }) {
  return readPdf((await download(member, 'register.pdf', { teacherId: staffId })).bytes);
}

function createExpectedCells(heading, filter = {}) {
  const figures = getExpectedFigures(filter);
  const getValue = (name) =>
    name.endsWith('Seconds') ? figures[name] && figures[name] / 3600 : figures[name];
  return [heading, ...Object.keys(LABELS).map(getValue)];
}

describe('summary', () => {
  test('the CSV has the expected figures of each teacher', async () => {
    const { bytes, headers } = await download(admin, 'summary.csv');

    expect(readCsv(bytes)).toEqual(
      TERM_TEACHER_NAMES.map((teacherName) => ({
        teacherId: term[teacherName].staffId,
        displayName: term[teacherName].displayName,
        ...getExpectedFigures({ teacherName }),
      })),
    );
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="Summary 2026-12-28 to 2027-01-15.csv"',
    );
  });

  test('the XLSX has the expected figures of each teacher, each week and the school', async () => {
    const { Teachers, Weeks, About } = await readWorkbook(await download(admin, 'summary.xlsx'));

    expect(Teachers).toEqual([
      ['Teacher', ...Object.values(LABELS).map((label) => label.replace(/^Time.*/, '$& (hours)'))],
      ...TERM_TEACHER_NAMES.map((teacherName) =>
        createExpectedCells(term[teacherName].displayName, { teacherName }),
      ),
      createExpectedCells('Total'),
    ]);
    expect(Weeks.slice(1)).toEqual([
      ...Object.entries(TERM_WEEK_KEYS).map(([date, classKeys]) =>
        createExpectedCells(new Date(date), { classKeys }),
      ),
      createExpectedCells('Total'),
    ]);
    expect(Object.fromEntries(About)).toMatchObject({
      School: 'Hillside School',
      'Last day': new Date('2027-01-15'),
    });
  });

  test('a teacher gets only their own row, within the subject', async () => {
    const query = { subject: 'Physics' };
    const filter = { teacherName: 'amina', classKeys: ['a3'] };
    const { Teachers } = await readWorkbook(await download(amina, 'summary.xlsx', query));

    expect(Teachers.slice(1)).toEqual(
      ['Amina Okafor', 'Total'].map((name) => createExpectedCells(name, filter)),
    );
    expect(readCsv((await download(amina, 'summary.csv', query)).bytes)).toMatchObject([
      getExpectedFigures(filter),
    ]);
  });

  test.each([
    ['=SUM(1,2)', "'=SUM(1,2)"],
    ['+1 "Ọlá" <b>', `'+1 "Ọlá" <b>`],
    ['-2\n=3', "'-2 =3"],
    ['@A1;=B1', "'@A1;'=B1"],
  ])('the name %j stays text', async (displayName, csvText) => {
    const fixture = await createSchoolFixture(server);
    await fixture.teacher.api.updateProfile({ body: { displayName } });
    await createClassFixture(fixture.admin, fixture.teacher);
    const workbook = await download(fixture.admin, 'summary.xlsx');
    const parts = await unpackZip(workbook.bytes, {});

    expect(readCsv((await download(fixture.admin, 'summary.csv')).bytes)).toMatchObject([
      { displayName: csvText },
    ]);
    expect((await readWorkbook(workbook)).Teachers[1][0]).toBe(displayName);
    expect(parts.get('xl/worksheets/sheet1.xml').toString()).not.toMatch(/<f[ >]/);
  });
});

describe('register', () => {
  test.each([
    ['amina', 7, 3],
    ['daniel', 6, 1],
    ['zoe', 2, 1],
  ])(
    'of %s has the expected figures, %i classes and %i thumbnails',
    async (teacherName, classCount, photoCount) => {
      const { text, imageCount } = await readRegister(admin, term[teacherName]);
      const [, ...values] = createExpectedCells('', { teacherName });
      const figureTexts = Object.values(LABELS).map((label, index) => {
        const value = values[index];
        return `${value === null ? '–' : label.startsWith('Time') ? `${value.toFixed(1)} h` : value} ${label}`;
      });

      expect(text).toContain(
        `${term[teacherName].displayName} 28 December 2026 – 15 January 2027 ${figureTexts.join(' ')}`,
      );
      expect(text.match(/\d\d:00–\d\d:00/g)).toHaveLength(classCount);
      expect(imageCount).toBe(photoCount);
    },
  );

  test("has each class's review, resources, cover and missed lesson in the school's time zone", async () => {
    const { text } = await readRegister(amina, amina);

    expect(text).toContain('Approved By Grace Wanjiru, 27 Dec 2026, 11:00 Version 1 sent 27 Dec 2026, 09:00');
    expect(text).toContain('Approved · Late By Grace Wanjiru, 3 Jan 2027, 10:00 Version 2');
    expect(text).toContain('Missing reported Available: Projector Provisioned: Chalk Received');
    expect(text).toContain('Covered by Zoë Nguyễn');
    expect((await readRegister(daniel, daniel)).text).toContain('Not taught Sports day');
  });

  test('keeps the letters of names, and continues a week on further pages', async () => {
    const fixture = await createSchoolFixture(server);
    const teacher = await createMemberFixture(server, fixture.school, {
      displayName: 'Ọlá Ɗanjuma Łukasz Ирина Ελένη',
    });
    for (let hour = 10; hour < 16; hour += 1) {
      const classSession = await createClassFixture(fixture.admin, teacher, {
        startAt: `2027-01-12T${hour}:00:00Z`,
      });
      const missingItems = [...Array(20).keys()].map((index) => ({ name: `${index} ${'W'.repeat(70)}` }));
      await confirmResourcesFixture(teacher, classSession, missingItems);
    }

    const { text, pageCount } = await readRegister(fixture.admin, teacher);

    expect(pageCount).toBeGreaterThan(1);
    expect(text).toContain(teacher.displayName);
    expect(text).toContain(`Page ${pageCount} of ${pageCount}`);
    expect(text.match(/Week of 10 January 2027, continued/g)).toHaveLength(pageCount - 1);
    expect(text.match(/and 15 more/g)).toHaveLength(6);
    expect((await readRegister(fixture.admin, fixture.teacher)).text).toContain('No classes on these dates.');
  });

  test('keeps the letters of other scripts, and the order of right-to-left words and their numbers', async () => {
    const fixture = await createSchoolFixture(server);
    const displayName = '王小明 陳 山﨑 さくら 김민준 አበበ สมชาย';
    const room = 'דוד בן גוריון';
    const otherNames = 'سلمہ प्रिया রহমান கமல் రమణ નયન ਅਮਨ ಕಮಲ അമല කමල ନୟନ សុខ မင်း';
    const teacher = await createMemberFixture(server, fixture.school, { displayName });
    const params = await createClassFixture(fixture.admin, teacher, {
      startAt: '2027-01-12T10:00:00Z',
      room,
    });
    await teacher.api.recordNotTaught({ params, body: { reason: otherNames } });

    const { text } = await readRegister(fixture.admin, teacher);

    // A missing glyph has no text. Shaping reorders vowel signs, so `otherNames` are compared by letter.
    for (const expected of [displayName, room, ...otherNames.match(/\p{L}/gu)])
      expect(text).toContain(expected);
    expect(splitTextRuns('الصف ١٢', 400)).toMatchObject([{ text: 'الصف ٢١', isRightToLeft: true }]);
  });

  test('names the class that a make-up class replaces only while that one is missed', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const missedClass = await createClassFixture(admin, teacher, { startAt: '2027-01-12T10:00:00Z' });
    const body = { reason: 'Exams' };
    await admin.api.recordNotTaught({ params: missedClass, body });
    const makeUpClass = await admin.api.scheduleMakeUpClass({
      params: missedClass,
      body: { ...missedClass, startAt: '2027-01-13T10:00:00Z', endAt: '2027-01-13T11:00:00Z' },
    });
    expect((await readRegister(admin, teacher)).text).toContain('Make-up for Tue 12 Jan');

    await admin.api.recordNotTaught({ params: makeUpClass, body });
    await admin.api.undoNotTaught({ params: missedClass });

    expect((await readRegister(admin, teacher)).text).not.toContain('Make-up for');
  });

  test.each([
    [{}, 'teacherId is required.'],
    [{ teacherId: amina.staffId, to: '2026-12-01' }, 'To must be after From.'],
    [{ teacherId: amina.staffId, to: '2030-01-01' }, 'Choose a range of up to 400 days.'],
  ])('refuses %j', async (query, message) => {
    const { status, bytes } = await download(admin, 'register.pdf', query);
    expect({ status, ...JSON.parse(bytes) }).toMatchObject({ status: 400, message });
  });

  test("is refused for another school's teacher", async () => {
    const otherSchool = await createSchoolFixture(server);
    expect((await download(otherSchool.admin, 'register.pdf', { teacherId: amina.staffId })).status).toBe(
      403,
    );
  });
});

test.each(['summary.csv', 'summary.xlsx', 'register.pdf'])(
  "a teacher cannot get another's %s",
  async (fileName) => {
    expect((await download(zoe, fileName, { teacherId: amina.staffId })).status).toBe(403);
  },
);
