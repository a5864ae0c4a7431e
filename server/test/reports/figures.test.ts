import { describe, expect, test } from 'vitest';

import { reviewPlanFixture, submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import {
  getExpectedClassKeys,
  getExpectedFigures,
  TERM_COUNT_NAMES,
  TERM_TEACHER_NAMES,
  TERM_WEEK_KEYS,
} from '../support/term-answers';
import { createTermFixture, TERM_RANGE } from '../support/term-fixture';
import { useTestServer } from '../support/use-test-server';
import { createClassKeyReaders } from './term-classes';

const server = await useTestServer();
const term = await createTermFixture(server);
const { admin, amina, daniel, zoe, classes } = term;
const { listClassKeys } = createClassKeyReaders(term);

const PHYSICS_KEYS = ['a3', 'd1', 'd2', 'd3', 'd5', 'd6', 'd7'];

function createExpectedRow(teacherName, classKeys = undefined) {
  const { staffId, displayName } = term[teacherName];
  return { teacherId: staffId, displayName, ...getExpectedFigures({ teacherName, classKeys }) };
}

describe('summary', () => {
  test.each([
    ['timestamps', TERM_RANGE],
    ['dates', { from: '2026-12-28', to: '2027-01-16' }],
    ['the widest range', { from: '0001-01-01T00:00:00Z', to: '9999-12-31T23:59:59Z' }],
    ['the widest range of dates', { from: '1970-01-01', to: '9998-12-31' }],
  ])('lists the figures of each teacher by name, given %s', async (_name, query) => {
    expect(await admin.api.getReportSummary({ query })).toEqual({
      items: TERM_TEACHER_NAMES.map((name) => createExpectedRow(name)),
      nextCursor: null,
    });
  });

  test.each(TERM_TEACHER_NAMES)('gives %s only their own row, as the teacher filter does', async (name) => {
    const expected = [createExpectedRow(name)];
    expect((await term[name].api.getReportSummary({ query: TERM_RANGE })).items).toEqual(expected);
    const query = { ...TERM_RANGE, teacherId: term[name].staffId };
    expect((await admin.api.getReportSummary({ query })).items).toEqual(expected);
  });

  test('filters by subject', async () => {
    const { items } = await admin.api.getReportSummary({ query: { ...TERM_RANGE, subject: 'Physics' } });
    expect(items).toEqual([
      createExpectedRow('amina', PHYSICS_KEYS),
      createExpectedRow('daniel', PHYSICS_KEYS),
    ]);
  });

  test('includes a class that starts at from and excludes one that starts at to', async () => {
    const query = { from: classes.a3.startAt, to: classes.a4.startAt };
    expect((await admin.api.getReportSummary({ query })).items).toEqual([createExpectedRow('amina', ['a3'])]);
  });

  test('counts a plan as missing only after its deadline, and evidence from the end of the class', async () => {
    const { startAt, endAt } = classes.a8;
    const getRowAt = async (timeMs) => {
      server.clock.setTime(new Date(timeMs));
      return (await amina.api.getReportSummary({ query: { from: startAt, to: endAt } })).items[0];
    };
    expect(await getRowAt(Date.parse(startAt))).toMatchObject({ missingPlanCount: 0 });
    expect(await getRowAt(Date.parse(startAt) + 1)).toMatchObject({ missingPlanCount: 1 });
    expect(await getRowAt(Date.parse(endAt) - 1)).toMatchObject({
      missingCheckCount: 0,
      missingEvidenceCount: 0,
    });
    expect(await getRowAt(Date.parse(endAt))).toMatchObject({
      missingCheckCount: 1,
      missingEvidenceCount: 1,
    });
  });

  test('counts a class as reviewed once if any of its versions was', async () => {
    const school = await createSchoolFixture(server);
    const classSession = await createClassFixture(school.admin, school.teacher);
    const submitVersion = () => submitPlanFixture(school.teacher, [classSession]);
    const getReviewedCount = async () =>
      (await school.admin.api.getReportSummary({ query: TERM_RANGE })).items[0].reviewedPlanCount;
    await submitVersion();
    const secondVersions = await submitVersion();
    expect(await getReviewedCount()).toBe(0);
    await reviewPlanFixture(school.admin, secondVersions, 'Add objectives');
    const thirdVersions = await submitVersion();
    expect(await getReviewedCount()).toBe(1);
    await reviewPlanFixture(school.admin, thirdVersions);
    await school.teacher.api.recordNotTaught({ params: classSession, body: { reason: 'Sports day' } });
    expect(await getReviewedCount()).toBe(1);
  });

  test.each([
    ['to=2027-01-01', expect.stringMatching(/^From must be a date such as/)],
    ['from=2027-02-30&to=2027-03-01', expect.stringMatching(/^From must be a date such as/)],
    ['from=2027-01-01&to=9999-12-31', 'To must be in the years 1970 to 9998.'],
  ])('refuses %s', async (queryString, message) => {
    expect(await admin.sendRequest('GET', `/api/reports/summary?${queryString}`)).toMatchObject({
      status: 400,
      body: { message },
    });
  });
});

describe('overview', () => {
  test.each([undefined, ...TERM_TEACHER_NAMES])(
    'matches every total and weekly figure, and its classes, for the teacher %s',
    async (teacherName) => {
      const member = term[teacherName] ?? admin;
      const { totals, weeks } = await member.api.getOverview({ query: TERM_RANGE });
      expect(weeks.map(({ startDate }) => startDate)).toEqual(Object.keys(TERM_WEEK_KEYS));
      for (const { startDate, from, to, ...figures } of [{ ...TERM_RANGE, ...totals }, ...weeks]) {
        const selection = { teacherName, classKeys: TERM_WEEK_KEYS[startDate] };
        expect(figures).toEqual(getExpectedFigures(selection));
        for (const figure of TERM_COUNT_NAMES) {
          expect(await listClassKeys(member, { from, to, figure }), figure).toEqual(
            getExpectedClassKeys(figure, selection),
          );
        }
      }
    },
  );

  test('has a rate for each teacher and week, which lists the classes of its denominator', async () => {
    const { teachers, weeks } = await admin.api.getOverview({ query: TERM_RANGE });
    const formatRates = (name) =>
      teachers.map(({ weekRates }) => weekRates[name].map((rate) => rate.join('/')).join(' '));
    expect(formatRates('plans')).toEqual(['2/3 1/2 1/1', '0/1 2/2 0/1', '0/0 0/0 1/1']);
    expect(formatRates('checks')).toEqual(['2/3 1/1 1/1', '0/0 1/1 0/1', '0/0 1/1 1/1']);
    expect(formatRates('evidence')).toEqual(['2/3 0/1 0/0', '0/0 1/1 0/1', '0/0 1/1 0/0']);
    const cell = { from: weeks[1].from, to: weeks[1].to, teacherId: amina.staffId };
    expect(await listClassKeys(admin, { ...cell, figure: 'plans' })).toEqual(['a4', 'a5']);
    expect(await listClassKeys(admin, { ...cell, figure: 'evidence' })).toEqual(['a4']);
  });

  test('ranks missing items whatever their spelling, without cancelled classes', async () => {
    expect((await admin.api.getOverview({ query: TERM_RANGE })).missingItems).toEqual([
      { item: 'Chalk', classCount: 3 },
      { item: 'Rulers', classCount: 1 },
    ]);
    expect(await listClassKeys(admin, { figure: 'requested', item: 'Chalk' })).toEqual(['a2', 'a5', 'a7']);
    expect((await zoe.api.getOverview({ query: TERM_RANGE })).missingItems).toEqual([
      { item: 'chalk', classCount: 1 },
    ]);
    expect(await listClassKeys(amina, { figure: 'requested', item: 'Chalk' })).toEqual(['a2', 'a7']);
  });

  test('omits only the weeks from a range of many years, and is empty for a reversed range', async () => {
    expect(await admin.api.getOverview({ query: { from: '1970-01-01', to: '9998-01-01' } })).toMatchObject({
      totals: getExpectedFigures(),
      weeks: [],
    });
    expect(await admin.api.getOverview({ query: { from: TERM_RANGE.to, to: TERM_RANGE.from } })).toEqual({
      totals: getExpectedFigures({ classKeys: [] }),
      teachers: [],
      weeks: [],
      missingItems: [],
    });
  });

  test("starts weeks on Sunday in the school's time zone, through a change of daylight saving time", async () => {
    const school = await createSchoolFixture(server, { timeZone: 'America/New_York' });
    await createClassFixture(school.admin, school.teacher, { startAt: '2027-03-21T04:00:00.000Z' });
    const { weeks } = await school.admin.api.getOverview({ query: { from: '2027-03-10', to: '2027-03-23' } });
    expect(weeks).toMatchObject([
      { startDate: '2027-03-07', from: '2027-03-10T05:00:00.000Z', classCount: 0 },
      { startDate: '2027-03-14', from: '2027-03-14T05:00:00.000Z', classCount: 0 },
      {
        startDate: '2027-03-21',
        from: '2027-03-21T04:00:00.000Z',
        to: '2027-03-23T04:00:00.000Z',
        classCount: 1,
      },
    ]);
  });
});

describe('permissions', () => {
  const paths = ['summary', 'overview', 'classes'].map(
    (name) => `/api/reports/${name}?${new URLSearchParams({ ...TERM_RANGE, figure: 'classCount' })}`,
  );

  test.each(paths)("%s refuses a teacher another's figures and shows another school none", async (path) => {
    const filteredPath = `${path}&teacherId=${amina.staffId}`;
    expect((await daniel.sendRequest('GET', filteredPath)).status).toBe(403);
    const otherAdmin = (await createSchoolFixture(server)).admin;
    for (const url of [path, filteredPath]) {
      const { status, body } = await otherAdmin.sendRequest('GET', url);
      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`${amina.staffId}|Count":[1-9]`));
    }
  });
});
