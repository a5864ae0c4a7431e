import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';

import { createContext } from '../../src/context';
import { limitGuesses } from '../../src/rate-limits';
import { openEventSocket } from '../support/event-socket';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
  createUserFixture,
} from '../support/school-fixture';
import { MINUTE_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const SCHOOL_FIELDS = { name: 'Lakeside School', timeZone: 'Africa/Nairobi', displayName: 'Grace Wanjiru' };
const KEY_OPTIONS = { headers: { 'idempotency-key': 'first-attempt' } };

function joinSchool(user, joinCode, options) {
  return user.api.joinSchool({ body: { joinCode, role: 'teacher', displayName: 'Priya Raman' } }, options);
}

test('the creator of a school is its administrator, and only administrators receive its code', async () => {
  const admin = await createUserFixture(server);
  const { token, school } = await admin.api.createSchool({ body: SCHOOL_FIELDS });
  expect(school.joinCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  expect(decodeJwt(token)).toMatchObject({ schoolId: school.id, role: 'admin' });
  expect(await admin.api.getSchool()).toEqual({ ...school, timeZone: 'Africa/Nairobi' });
  const teacher = await createMemberFixture(server, school);
  expect(await teacher.api.getSchool()).toMatchObject({ name: 'Lakeside School', joinCode: null });
});

test.each([
  [{ name: ' A ' }, 'School name needs at least 2 characters.'],
  [{ name: '🏫' }, 'School name needs at least 2 characters.'],
  [{ name: 'A'.repeat(81) }, 'School name can have up to 80 characters.'],
  [{ timeZone: 'Mars/Olympus' }, 'Time zone must be a name such as Africa/Lagos.'],
  [{ timeZone: 'IST' }, 'Time zone must be a name such as Africa/Lagos.'],
  [{ timeZone: '+01:00' }, 'Time zone must be a name such as Africa/Lagos.'],
  [{ displayName: ' ' }, 'Name is required.'],
])('refuses a school with %j', async (fields, message) => {
  const { api } = await createUserFixture(server);
  await expect(api.createSchool({ body: { ...SCHOOL_FIELDS, ...fields } })).rejects.toMatchObject({
    status: 400,
    message,
  });
});

test('a teacher joins with a code in any letter case, and the administrator is told', async () => {
  const { school, admin } = await createSchoolFixture(server);
  const connection = await openEventSocket(server, admin);
  const user = await createUserFixture(server);
  await joinSchool(user, ` ${school.joinCode.toLowerCase()} `);
  await connection.waitForEvent({ type: 'members_changed' });
  await connection.waitForEvent({ type: 'notifications_changed' });
  expect((await admin.api.listMembers({ query: {} })).items).toMatchObject([
    { displayName: 'Amina Okafor', role: 'teacher' },
    { displayName: 'Grace Wanjiru', role: 'admin' },
    { displayName: 'Priya Raman', role: 'teacher', userId: user.userId, email: user.email },
  ]);
});

test('an account gets one school from concurrent requests', async () => {
  const { school } = await createSchoolFixture(server);
  const user = await createUserFixture(server);
  const results = await Promise.allSettled([
    user.api.createSchool({ body: SCHOOL_FIELDS }),
    joinSchool(user, school.joinCode),
    joinSchool(user, school.joinCode),
  ]);
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_member', 'already_member']);
});

test('a repeated Idempotency-Key creates, joins and leaves once', async () => {
  const [admin, user] = await Promise.all([createUserFixture(server), createUserFixture(server)]);
  const response = await admin.api.createSchool({ body: SCHOOL_FIELDS }, KEY_OPTIONS);
  expect(await admin.api.createSchool({ body: SCHOOL_FIELDS }, KEY_OPTIONS)).toEqual(response);
  const { joinCode } = response.school;
  expect(await joinSchool(user, joinCode, KEY_OPTIONS)).toEqual(
    await joinSchool(user, joinCode, KEY_OPTIONS),
  );

  const leaveSchool = () => user.api.leaveSchool({}, { headers: { 'idempotency-key': 'leave' } });
  await leaveSchool();
  await joinSchool(user, joinCode);
  await leaveSchool();
  expect((await user.api.getAccount()).member).toMatchObject({ role: 'teacher' });
  expect(
    JSON.stringify(await server.database.selectFrom('idempotencyRecords').selectAll().execute()),
  ).not.toContain(response.token);
});

test('a regenerated code replaces the old one', async () => {
  const { school, admin } = await createSchoolFixture(server);
  const { joinCode } = await admin.api.regenerateJoinCode();
  const user = await createUserFixture(server);
  await expect(joinSchool(user, school.joinCode)).rejects.toMatchObject({ code: 'invalid_join_code' });
  expect(await joinSchool(user, joinCode)).toHaveProperty('token');
});

test('10 wrong codes stop that account for 15 minutes, and no other', async () => {
  const { school } = await createSchoolFixture(server);
  const user = await createUserFixture(server);
  for (let index = 0; index < 10; index++)
    await expect(joinSchool(user, `0000000${index}`)).rejects.toMatchObject({ status: 400 });
  await expect(joinSchool(user, school.joinCode)).rejects.toMatchObject({ status: 429 });
  expect(await createMemberFixture(server, school)).toMatchObject({ role: 'teacher' });
  server.clock.advanceTime(15 * MINUTE_MS);
  expect(await joinSchool(user, school.joinCode)).toHaveProperty('token');
});

test('refuses a right guess if concurrent wrong ones exhausted the limit', async () => {
  const context = createContext(server.services, null);
  const counters = [[{ name: 'test', maxAttemptCount: 1, windowMinutes: 1 }, 'subject']];
  const rightGuess = limitGuesses(context, counters, async () => {
    await limitGuesses(context, counters, async () => undefined);
    return 'secret';
  });
  await expect(rightGuess).rejects.toMatchObject({
    status: 429,
    message: 'Too many attempts. Try again in a minute.',
  });
});

test(
  '200 teachers sign up and join from one address at once, each after a mistyped code',
  { timeout: 5 * MINUTE_MS },
  async () => {
    const { school, admin } = await createSchoolFixture(server);
    async function addTeachers() {
      for (let index = 0; index < 20; index++) {
        const user = await createUserFixture(server);
        await expect(joinSchool(user, '00000000')).rejects.toMatchObject({ code: 'invalid_join_code' });
        await joinSchool(user, school.joinCode);
      }
    }
    await Promise.all(Array.from({ length: 10 }, addTeachers));
    const members = await fetchAllPages((cursor) => admin.api.listMembers({ query: { cursor, limit: 60 } }));
    expect(members).toHaveLength(202);
    expect(new Set(members.map(({ userId }) => userId)).size).toBe(202);
  },
);

test("a change of the school's name and time zone reaches its teachers", async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const connection = await openEventSocket(server, teacher);
  const body = { name: 'Hilltop Academy', timeZone: 'Africa/Lagos' };
  await admin.api.updateSchool({ body });
  await connection.waitForEvent({ type: 'account_changed' });
  expect(await teacher.api.getSchool()).toMatchObject(body);
  expect((await admin.api.listTimeZones()).items).toEqual(expect.arrayContaining(['Africa/Lagos', 'UTC']));
});

test('a change of time zone moves a weekly plan deadline and not the class', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const planDeadline = { kind: 'weekly', isoWeekday: 5, firstIsoWeekday: 1, time: '16:00' };
  await admin.api.updateDeadlineSettings({ body: { planDeadline, reminderHour: 7 } });
  const { id, startAt } = await createClassFixture(admin, teacher, { startAt: '2027-01-19T09:00:00.000Z' });
  await admin.api.updateSchool({ body: { name: 'Hillside School', timeZone: 'Africa/Nairobi' } });
  expect(await admin.api.getClass({ params: { id } })).toMatchObject({
    startAt,
    planDueAt: '2027-01-15T13:00:00.000Z',
  });
});
