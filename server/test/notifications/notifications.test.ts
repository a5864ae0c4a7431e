import { describe, expect, test } from 'vitest';

import { confirmResourcesFixture } from '../support/evidence-fixture';
import { reviewPlanFixture, submitPlanFixture } from '../support/plan-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../support/school-fixture';
import { DAY_MS, MINUTE_MS, TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';
import { listNotifications, listPushMessages } from './notification-fixture';

const server = await useTestServer();

const getUnreadCount = async (member) => (await member.api.getUnreadCount()).unreadCount;
const listPushTexts = (member) =>
  listPushMessages(server, member).map(({ title, body }) => `${title}: ${body}`);
const runConcurrentJobs = (name) => Promise.all([1, 2, 3].map(() => server.runJob(name)));

describe('list', () => {
  test('pages newest first, and marks one or all as read', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classSession = await createClassFixture(admin, teacher);
    await reviewPlanFixture(admin, await submitPlanFixture(teacher, [classSession]), 'Add objectives');
    await reviewPlanFixture(admin, await submitPlanFixture(teacher, [classSession]));

    const { items, nextCursor } = await teacher.api.listNotifications({ query: { limit: 2 } });
    expect(items).toMatchObject([
      { type: 'approved', userId: teacher.userId, refId: classSession.id, read: false },
      { type: 'query', details: { subject: 'Mathematics', group: '7A', classCount: 1 } },
    ]);
    const lastPage = await teacher.api.listNotifications({ query: { limit: 2, cursor: nextCursor } });
    expect(lastPage).toMatchObject({ items: [{ type: 'schedule_changed' }], nextCursor: null });

    await teacher.api.markNotificationRead({ params: { id: items[1].id } });
    expect(await getUnreadCount(teacher)).toBe(2);
    await teacher.api.markAllNotificationsRead({ body: { newestId: items[1].id } });
    expect(await getUnreadCount(teacher)).toBe(1);
    await teacher.api.markAllNotificationsRead({ body: {} });
    expect([await getUnreadCount(teacher), await getUnreadCount(admin)]).toEqual([0, 3]);
  });

  test("refuses another member's notification and an invalid cursor", async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const [{ id }] = await listNotifications(admin, 'member_joined');

    expect((await teacher.sendRequest('POST', `/api/notifications/${id}/read`, {})).status).toBe(403);
    expect((await teacher.sendRequest('POST', '/api/notifications/read', { newestId: id })).status).toBe(403);
    expect((await teacher.sendRequest('GET', '/api/notifications?cursor=x')).body.code).toBe('invalid_input');
    expect(await getUnreadCount(admin)).toBe(1);
  });

  test('deletes notifications after 90 days', async () => {
    const { school, admin } = await createSchoolFixture(server);
    server.clock.setTime(new Date(Date.parse(TEST_START_TIME) + 2 * DAY_MS).toISOString());
    const member = await createMemberFixture(server, school);
    expect(await getUnreadCount(admin)).toBe(2);

    server.clock.setTime(new Date(Date.parse(TEST_START_TIME) + 91 * DAY_MS).toISOString());
    await server.runJob('delete_old_notifications');
    expect(await listNotifications(admin, 'member_joined')).toMatchObject([{ refId: member.staffId }]);
  });
});

describe('administrators', () => {
  test('are notified of their chosen subjects and kinds of work, and of their own classes', async () => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    const head = await createAdminFixture(server, school, admin);
    expect(await head.api.getNotificationPreferences()).toEqual({
      kinds: ['plans', 'resources', 'evidence', 'missed_lessons', 'members'],
      subjects: null,
    });
    await head.api.updateNotificationPreferences({
      body: { kinds: ['plans', 'members'], subjects: ['Science'] },
    });
    const mathematics = await createClassFixture(admin, teacher);
    const science = await createClassFixture(admin, teacher, {
      subject: 'Science',
      startAt: '2027-01-13T09:00:00.000Z',
    });

    await submitPlanFixture(teacher, [mathematics]);
    await submitPlanFixture(teacher, [mathematics, science]);
    await confirmResourcesFixture(teacher, science, [{ name: 'Projector' }]);
    await createMemberFixture(server, school);
    await createClassFixture(admin, head);

    expect((await head.api.listNotifications({ query: {} })).items).toMatchObject([
      { type: 'schedule_changed' },
      { type: 'member_joined' },
      { type: 'plan_submitted', refId: science.id, details: { classCount: 1 } },
      { type: 'admin_approved' },
    ]);
    expect(await listNotifications(admin, 'plan_submitted')).toMatchObject([
      { refId: mathematics.id, details: { classCount: 2 } },
      { refId: mathematics.id, details: { classCount: 1 } },
    ]);
  });

  test('get a request needed within 24 hours at once, and the rest in one digest', async () => {
    const { admin, teacher } = await createSchoolFixture(server, { timeZone: 'Africa/Nairobi' });
    const laterClass = await createClassFixture(admin, teacher);
    const urgentClass = await createClassFixture(admin, teacher, { startAt: '2027-01-12T06:00:00.000Z' });
    await submitPlanFixture(teacher, [laterClass]);
    await submitPlanFixture(teacher, [urgentClass]);
    await confirmResourcesFixture(teacher, laterClass, [{ name: 'Projector' }]);
    expect(listPushTexts(admin)).toEqual([]);

    await confirmResourcesFixture(teacher, urgentClass, [{ name: 'Projector' }]);
    expect(listPushTexts(admin)).toEqual([
      expect.stringMatching(/^New resource request: Mathematics · Tue,? 12 Jan, 09:00$/),
    ]);

    await runConcurrentJobs('send_push_digests');
    await server.runJob('send_push_digests');
    expect(listPushTexts(admin).slice(1)).toEqual([
      '4 new notifications: 2 plans, 1 resource request, 1 new teacher',
    ]);
  });

  test('get no digest of what they have read, and a single item as itself', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    await admin.api.markAllNotificationsRead({ body: {} });
    const classSession = await createClassFixture(admin, teacher);
    await submitPlanFixture(teacher, [classSession]);

    await server.runJob('send_push_digests');
    expect(listPushMessages(server, admin)).toMatchObject([
      { title: 'New plan to review', data: { path: `/admin/plans?classId=${classSession.id}` } },
    ]);
  });
});

describe('daily reminder', () => {
  async function createReminderFixture(timeZone, reminderHour) {
    const fixture = await createSchoolFixture(server, { timeZone });
    const settings = await fixture.admin.api.getDeadlineSettings();
    await fixture.admin.api.updateDeadlineSettings({ body: { ...settings, reminderHour } });
    return fixture;
  }

  test('counts the To do list, once across concurrent runs, and skips members with nothing to do', async () => {
    const { school, admin, teacher } = await createReminderFixture('UTC', 8);
    const preparedTeacher = await createMemberFixture(server, school);
    const preparedClass = await createClassFixture(admin, preparedTeacher);
    await submitPlanFixture(preparedTeacher, [preparedClass]);
    await confirmResourcesFixture(preparedTeacher, preparedClass);
    await createClassFixture(admin, teacher);

    server.clock.setTime('2027-01-11T10:30:00.000Z');
    await runConcurrentJobs('send_daily_reminders');

    expect(listPushTexts(teacher).slice(1)).toEqual([
      "Reminder: 1 plan to send, 1 day's resources to confirm",
    ]);
    expect(await listNotifications(teacher, 'reminder')).toHaveLength(1);
    expect(await listNotifications(preparedTeacher, 'reminder')).toEqual([]);
    expect(await listNotifications(admin, 'reminder')).toEqual([]);
  });

  test("counts Sunday's and Monday's classes as one plan, as the To do list does", async () => {
    const { admin, teacher } = await createReminderFixture('Asia/Riyadh', 16);
    for (const startAt of ['2027-01-17T06:00:00Z', '2027-01-18T06:00:00Z'])
      await createClassFixture(admin, teacher, { startAt });

    server.clock.setTime('2027-01-11T13:00:00.000Z');
    await server.runJob('send_daily_reminders');

    expect(listPushTexts(teacher).at(-1)).toBe('Reminder: 1 plan to send');
  });

  test.each([
    ['a half-hour zone', 'Asia/Kolkata', 16, ['2027-01-12T10:30', '2027-01-13T10:30']],
    ['a quarter-hour zone', 'Asia/Kathmandu', 0, ['2027-01-12T18:15', '2027-01-13T18:15']],
    ['a skipped hour', 'Europe/London', 1, ['2027-03-28T01:00', '2027-03-29T00:00']],
    ['a repeated hour', 'Europe/London', 1, ['2027-10-31T00:00', '2027-11-01T01:00']],
    ['a skipped last hour of the day', 'America/Nuuk', 23, ['2027-03-28T01:00', '2027-03-29T00:00']],
  ])('is written once a day with %s', async (_description, timeZone, reminderHour, expectedTimes) => {
    const { admin, teacher } = await createReminderFixture(timeZone, reminderHour);
    await createClassFixture(admin, teacher, { startAt: `${expectedTimes[0]}:00.000Z` });

    for (const expectedTime of expectedTimes) {
      for (const offsetMinutes of [-60, -15, 0, 15, 60, 120, 600]) {
        server.clock.setTime(
          new Date(Date.parse(`${expectedTime}Z`) + offsetMinutes * MINUTE_MS).toISOString(),
        );
        await server.runJob('send_daily_reminders');
      }
    }

    const reminders = await server.database
      .selectFrom('notifications')
      .select('createdAt')
      .where('userId', '=', teacher.userId)
      .where('type', '=', 'reminder')
      .orderBy('createdAt')
      .execute();
    expect(reminders.map(({ createdAt }) => createdAt.slice(0, 16))).toEqual(expectedTimes);
  });
});
