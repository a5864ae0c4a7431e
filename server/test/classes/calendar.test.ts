import { describe, expect, test } from 'vitest';

import { submitPlanFixture, reviewPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import { listClasses, setSubstitute } from '../support/schedule-fixture';

const server = await useTestServer();

test("day summaries use the days of the caller's time zone and only the classes that they can view", async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, admin, { startAt: '2027-03-27T23:30:00Z' });
  await createClassFixture(admin, admin, { startAt: '2027-03-31T23:30:00Z' });
  await createClassFixture(admin, teacher, { startAt: '2027-03-28T23:30:00Z' });
  await submitPlanFixture(teacher, [
    await createClassFixture(admin, teacher, { startAt: '2027-03-29T09:00:00Z' }),
  ]);
  const { id } = await createClassFixture(admin, teacher, { startAt: '2027-03-29T11:00:00Z' });
  await admin.api.cancelClass({ params: { id } });
  const query = { from: '2027-03-01T00:00:00Z', dayCount: 31, timeZone: 'Europe/London' };

  const expectedSummaries = [
    { date: '2027-03-27', planStatus: 'Pending', classCount: 1 },
    { date: '2027-03-29', planStatus: 'Pending', classCount: 1 },
    { date: '2027-03-29', planStatus: 'Submitted', classCount: 1 },
  ];
  expect((await admin.api.listDaySummaries({ query })).items).toEqual(expectedSummaries);
  expect((await teacher.api.listDaySummaries({ query })).items).toEqual(expectedSummaries.slice(1));
  expect(
    (await teacher.api.listDaySummaries({ query: { ...query, teacherId: admin.staffId } })).items,
  ).toEqual([]);
});

test('To do keeps an old query and an old request for more evidence, and no other history', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher, { startAt: '2026-01-06T09:00:00Z', repeatWeekCount: 3 });
  const [queried, moreRequested] = await listClasses(teacher);
  await reviewPlanFixture(admin, await submitPlanFixture(teacher, [queried]), 'Add objectives');
  await server.database
    .updateTable('classSessions')
    .set({ evidenceStatus: 'MoreRequested' })
    .where('id', '=', moreRequested.id)
    .execute();
  const upcoming = await createClassFixture(admin, teacher);
  await createClassFixture(admin, teacher, { startAt: '2027-06-01T09:00:00Z' });

  expect((await teacher.api.listToDoClasses()).items.map(({ id }) => id)).toEqual([
    queried.id,
    moreRequested.id,
    upcoming.id,
  ]);
  expect((await admin.api.listToDoClasses()).items).toEqual([]);
});

describe('calendar feed', () => {
  test("lists the member's own and covered classes as escaped iCalendar text", async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const cancelled = await createClassFixture(admin, admin, {
      subject: 'Art, craft;\r\nEND:VEVENT',
      room: null,
    });
    await admin.api.cancelClass({ params: { id: cancelled.id } });
    await setSubstitute(admin, [await createClassFixture(admin, teacher, { repeatWeekCount: 2 })], admin);

    const response = await fetch((await admin.api.createCalendarFeed()).url);
    const lines = (await response.text()).split('\r\n');
    expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(2);
    expect(lines).toEqual(
      expect.arrayContaining([
        `UID:${cancelled.id}`,
        'DTSTART:20270112T090000Z',
        'SUMMARY:Cancelled: Art\\, craft\\;\\nEND:VEVENT · 7A',
        'STATUS:CANCELLED',
        'SUMMARY:Cover: Mathematics · 7A',
        'LOCATION:Room 4',
      ]),
    );
  });

  test('stores no token, and ends when it is replaced or revoked or the member is removed', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const getStatus = async ({ url }) => (await fetch(url, { method: 'HEAD' })).status;
    const replaced = await teacher.api.createCalendarFeed();
    const revoked = await teacher.api.createCalendarFeed({}, { headers: { 'idempotency-key': 'feed' } });
    const storedRows = await Promise.all(
      ['calendarFeeds', 'idempotencyRecords'].map((table) =>
        server.database.selectFrom(table).selectAll().execute(),
      ),
    );

    expect(JSON.stringify(storedRows)).not.toContain(new URL(revoked.url).searchParams.get('token'));
    expect([await getStatus(replaced), await getStatus(revoked)]).toEqual([403, 200]);
    await teacher.api.deleteCalendarFeed();
    expect(await getStatus(revoked)).toBe(403);
    expect(await teacher.api.getCalendarFeed()).toEqual({ createdAt: null });
    const latest = await teacher.api.createCalendarFeed();
    await admin.api.removeMember({ params: { userId: teacher.userId } });
    expect(await getStatus(latest)).toBe(403);
  });
});
