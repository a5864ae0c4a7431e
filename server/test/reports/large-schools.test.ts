import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import { getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import { isWorkOpen } from '@lesson-tracker/domain/rules/to-do';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createContext } from '../../src/context';
import { loadReport } from '../../src/features/reports/figures';
import { resolveReportScope } from '../../src/features/reports/scope';
import { createGeneratedTermSql, GENERATED_TERM_RANGE } from '../support/generated-term';
import { createSchoolFixture } from '../support/school-fixture';
import { getExpectedFigures } from '../support/term-answers';
import { createTermFixture, TERM_RANGE } from '../support/term-fixture';
import { createTimetableCsv, importTimetable } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

test('slow whole-school reports hold three connections and leave the others to other requests', async () => {
  const { admin, amina } = await createTermFixture(server);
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
