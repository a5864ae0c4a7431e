import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createContext, runTransaction } from '../../src/context';
import { createClasses } from '../../src/features/classes/create';
import { getPlanDueAt } from '../../src/features/plans/deadline';
import { submitPlanFixture } from '../support/plan-fixture';
import { getClass, updateClass } from '../support/schedule-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import { getClassDetails } from './plan-records';

const server = await useTestServer();
const DAY_BEFORE_SETTINGS = { planDeadline: { kind: 'hours_before', hourCount: 24 }, reminderHour: 16 };
const fridayDeadline = { kind: 'weekly', isoWeekday: 5, time: '12:00', firstIsoWeekday: 1 };
const mondayDeadline = { ...fridayDeadline, isoWeekday: 1, time: '08:00' };
const sundayWeekDeadline = { ...fridayDeadline, isoWeekday: 4, firstIsoWeekday: 7 };

test.each([
  ['hours before', { kind: 'hours_before', hourCount: 48 }, 'UTC', '2027-01-20T09:00', '2027-01-18T09:00'],
  ['a Friday afternoon class', fridayDeadline, 'Africa/Lagos', '2027-01-22T14:00', '2027-01-15T11:00'],
  ['the week after a clock change', fridayDeadline, 'Europe/London', '2027-03-30T08:00', '2027-03-26T12:00'],
  [
    'a Monday that is Sunday in UTC',
    fridayDeadline,
    'Pacific/Auckland',
    '2027-01-17T20:00',
    '2027-01-14T23:00',
  ],
  ['a deadline on the first day', mondayDeadline, 'UTC', '2027-01-20T09:00', '2027-01-18T08:00'],
  ['a class before that deadline', mondayDeadline, 'UTC', '2027-01-18T07:30', '2027-01-18T07:30'],
  ['Sunday in a Sunday week', sundayWeekDeadline, 'Asia/Riyadh', '2027-01-17T05:00', '2027-01-14T09:00'],
  ['Thursday in a Sunday week', sundayWeekDeadline, 'Asia/Riyadh', '2027-01-21T10:00', '2027-01-14T09:00'],
])('getPlanDueAt handles %s', (_name, deadline, timeZone, startAt, expectedDueAt) => {
  expect(getPlanDueAt(deadline, timeZone, `${startAt}:00.000Z`)).toBe(`${expectedDueAt}:00.000Z`);
});

test('applies a new deadline to future classes and makes no plan late or overdue', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classes = [];
  for (const day of ['08', '12', '13', '19']) {
    classes.push(await createClassFixture(admin, teacher, { startAt: `2027-01-${day}T09:00:00.000Z` }));
  }
  await submitPlanFixture(teacher, [classes[1]]);
  const settings = { planDeadline: fridayDeadline, reminderHour: 7 };

  await admin.api.updateDeadlineSettings({ body: settings });

  classes.push(await createClassFixture(admin, teacher, { startAt: '2027-01-20T09:00:00.000Z' }));
  expect(await teacher.api.getDeadlineSettings()).toEqual(settings);
  expect((await getClassDetails(teacher, classes)).map(({ planDueAt }) => planDueAt)).toEqual([
    ...classes.slice(0, 3).map(({ startAt }) => startAt),
    ...Array(2).fill('2027-01-15T12:00:00.000Z'),
  ]);

  server.clock.setTime('2027-01-15T12:01:00Z');
  await submitPlanFixture(teacher, [classes[3]]);
  const { items } = await admin.api.listWaitingPlans({ query: { classId: classes[3].id } });
  expect(items).toMatchObject([{ classes: [{ isLate: true }] }]);
});

test('refuses invalid settings with a message that names the field', async () => {
  const { admin } = await createSchoolFixture(server);
  const sendSettings = (planDeadline, reminderHour = 16) =>
    admin.api.updateDeadlineSettings({ body: { planDeadline, reminderHour } });

  await expect(sendSettings({ kind: 'hours_before', hourCount: 0 })).rejects.toThrow('Hours must be');
  await expect(sendSettings({ ...fridayDeadline, time: '24:00' })).rejects.toThrow('Time must be');
  await expect(sendSettings(fridayDeadline, 24)).rejects.toThrow('Reminder hour must be');
  expect((await admin.api.getDeadlineSettings()).planDeadline).toEqual({ kind: 'class_start' });
});

test('moving a class moves its deadline, unless that would make its plan late', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await admin.api.updateDeadlineSettings({ body: DAY_BEFORE_SETTINGS });
  const classSession = await createClassFixture(admin, teacher, { startAt: '2027-01-15T09:00:00Z' });
  await submitPlanFixture(teacher, [classSession]);

  for (const date of ['2027-01-14', '2027-01-11']) {
    await updateClass(admin, classSession, { startAt: `${date}T09:00:00Z`, endAt: `${date}T10:00:00Z` });
    expect((await getClass(admin, classSession)).planDueAt).toBe('2027-01-13T09:00:00.000Z');
  }
});

test('a new deadline applies to a class whose transaction was still open', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const waiterQuery = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

  const { classSession, update } = await runTransaction(
    createContext(server.services, admin),
    async (context) => {
      const [classSession] = await createClasses(context, {
        teacherId: teacher.staffId,
        subject: 'Art',
        group: '7A',
        requiredResources: [],
        repeatWeekCount: 1,
        startAt: '2027-01-15T09:00:00.000Z',
        endAt: '2027-01-15T10:00:00.000Z',
      });
      const update = admin.api.updateDeadlineSettings({ body: DAY_BEFORE_SETTINGS });
      await expect
        .poll(async () => (await waiterQuery.execute(context.database)).rows, { timeout: 60_000 })
        .toHaveLength(1);
      return { classSession, update };
    },
  );
  await update;

  expect((await getClass(admin, classSession)).planDueAt).toBe('2027-01-14T09:00:00.000Z');
});
