import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import { getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import { isWorkOpen } from '@lesson-tracker/domain/rules/to-do';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { createContext } from '../../src/context';
import { loadReport } from '../../src/features/reports/figures';
import { resolveReportScope } from '../../src/features/reports/scope';
import { createGeneratedTermSql, GENERATED_TERM_RANGE } from '../support/generated-term';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import {
  getExpectedClassKeys,
  getExpectedFigures,
  TERM_COUNT_NAMES,
  TERM_TEACHER_NAMES,
  TERM_WEEK_KEYS,
} from '../support/term-answers';
import { createTermFixture, TERM_RANGE, TERM_TIME_ZONE } from '../support/term-fixture';
import { createTimetableCsv, importTimetable } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const term = await createTermFixture(server);
const { admin, amina, daniel, zoe, classes } = term;

const PHYSICS_KEYS = ['a3', 'd1', 'd2', 'd3', 'd5', 'd6', 'd7'];

function getClassKey({ id }) {
  return Object.keys(classes).find((key) => classes[key].id === id);
}

async function listClassKeys(member, query) {
  const items = await fetchAllPages((cursor) =>
    member.api.listReportClasses({ query: { ...TERM_RANGE, ...query, cursor, limit: 5 } }),
  );
  return items.map(getClassKey).sort();
}

function createExpectedRow(teacherName, classKeys = undefined) {
  const { staffId, displayName } = term[teacherName];
  return { teacherId: staffId, displayName, ...getExpectedFigures({ teacherName, classKeys }) };
}

describe('summary', () => {
  test.each([
    ['timestamps', TERM_RANGE],
    ['dates', { from: '2026-12-28', to: '2027-01-16' }],
    ['the widest range', { from: '1970-01-01T00:00:00Z', to: '9999-01-01T00:00:00Z' }],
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

  test.each([
    ['to=2027-01-01', 'From must be a valid date and time.'],
    ['from=2027-02-30&to=2027-03-01', 'From must be a valid date and time.'],
    ['from=2027-01-01&to=9999-12-31', 'To must be a valid date and time.'],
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

describe('readiness', () => {
  test("counts and lists the classes of the school's today and tomorrow by problem", async () => {
    const { today, tomorrow, nextClasses } = await admin.api.getReadiness();
    expect(today).toMatchObject({ date: '2027-01-11', classCount: 2 });
    expect(tomorrow).toMatchObject({ date: '2027-01-12', classCount: 2, teacherIds: [amina.staffId] });
    expect(today.teacherIds.sort()).toEqual([amina.staffId, daniel.staffId].sort());
    const expectedDays = [
      [
        today,
        '2027-01-12',
        {
          notReady: ['a7', 'd5'],
          noPlan: ['d5'],
          openQuery: ['a7'],
          resourcesUnconfirmed: ['d5'],
          requestNotProvisioned: ['a7'],
        },
      ],
      [
        tomorrow,
        '2027-01-13',
        {
          notReady: ['a8'],
          noPlan: ['a8'],
          openQuery: [],
          resourcesUnconfirmed: ['a8'],
          requestNotProvisioned: [],
        },
      ],
    ];
    for (const [day, to, expectedKeys] of expectedDays) {
      for (const [figure, keys] of Object.entries(expectedKeys)) {
        expect(day.problemCounts[figure] ?? day.notReadyCount, figure).toBe(keys.length);
        expect(await listClassKeys(admin, { from: day.date, to, figure }), figure).toEqual(keys);
      }
    }
    expect(nextClasses.map((item) => [getClassKey(item), item.readinessProblems])).toEqual([
      ['a7', ['openQuery', 'requestNotProvisioned']],
      ['a8', ['noPlan', 'resourcesUnconfirmed']],
    ]);
  });

  test('shows a teacher only their own classes, and another school none', async () => {
    const expected = {
      today: { notReadyCount: 1, teacherIds: [daniel.staffId] },
      tomorrow: { notReadyCount: 0, teacherIds: [] },
      nextClasses: [],
    };
    expect(await daniel.api.getReadiness()).toMatchObject(expected);
    const otherAdmin = (await createSchoolFixture(server, { timeZone: TERM_TIME_ZONE })).admin;
    expect(await otherAdmin.api.getReadiness()).toMatchObject({ today: { classCount: 0 }, nextClasses: [] });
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

test('slow whole-school reports hold three connections and leave the others to other requests', async () => {
  const context = createContext(server.services, { ...admin, role: 'admin' });
  const scope = await resolveReportScope(context, TERM_RANGE);
  const reportCount = 2 * server.services.config.databasePoolSize;
  const waiterQuery = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

  const reports = await server.database.transaction().execute(async (transaction) => {
    const countWaiters = async () => (await waiterQuery.execute(transaction)).rows.length;
    await sql`lock table feedback_messages`.execute(transaction);
    const blockedReports = Array.from({ length: reportCount }, () => loadReport(context, scope));
    await expect.poll(countWaiters, { timeout: 20_000 }).toBeGreaterThanOrEqual(3);
    await amina.api.getAccount();
    expect(await countWaiters()).toBe(3);
    return blockedReports;
  });

  for (const { totals } of await Promise.all(reports)) expect(totals).toEqual(getExpectedFigures({}));
});

test('a large import updates the statistics that the planner uses for reports', async () => {
  const school = await createSchoolFixture(server);
  await sql`alter table class_sessions set (autovacuum_enabled = false)`.execute(server.database);
  const rows = Array.from({ length: 400 }, (_, index) => `T${index},Friday,09:00,10:00,Maths,G${index}`);
  const estimateQuery = sql`select reltuples from pg_class where oid = 'class_sessions'::regclass`;

  await importTimetable(school.admin, createTimetableCsv(...rows));

  await expect
    .poll(async () => (await estimateQuery.execute(server.database)).rows[0].reltuples, { timeout: 20_000 })
    .toBeGreaterThanOrEqual(3 * rows.length);
});

test('the summary of a generated term matches the domain rules applied to each class', async () => {
  const school = await createSchoolFixture(server);
  await sql.raw(createGeneratedTermSql(school.admin, 6)).execute(server.database);
  const query = { from: '2026-01-01T00:00:00Z', to: '2028-01-01T00:00:00Z' };
  const allClasses = await fetchAllPages((cursor) =>
    school.admin.api.listClasses({ query: { ...query, cursor } }),
  );
  const { items } = await school.admin.api.getReportSummary({ query: GENERATED_TERM_RANGE });
  const now = server.clock.getNow();
  expect(items).toHaveLength(6);
  for (const row of items) {
    const countClasses = (predicate) =>
      allClasses.filter((item) => item.teacherId === row.teacherId && !item.cancelled && predicate(item))
        .length;
    expect(row).toMatchObject({
      classCount: countClasses(() => true),
      onTimePlanCount: countClasses((item) => getPlanTimeliness(item, now) === 'on_time'),
      latePlanCount: countClasses((item) => getPlanTimeliness(item, now) === 'late'),
      missingPlanCount: countClasses((item) => getPlanTimeliness(item, now) === 'missing'),
      evidencedLessonCount: countClasses(hasEvidence),
      missingEvidenceCount: countClasses((item) => isWorkOpen('evidence', item, now)),
    });
  }
});
