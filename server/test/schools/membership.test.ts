import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { createHttpClient } from '../../dev/http-client';
import { openEventSocket } from '../support/event-socket';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
  TEST_PASSWORD,
} from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const FORBIDDEN = { status: 403, message: "You don't have access" };

const removeMember = (actor, { userId }) => actor.api.removeMember({ params: { userId } });
const rejectRequest = (actor, { userId }) => actor.api.rejectAdminRequest({ params: { userId } });
const makeAdmin = (actor, { userId }) =>
  actor.api.setMemberRole({ params: { userId }, body: { role: 'admin' } });
const makeTeacher = (actor, { userId }) =>
  actor.api.setMemberRole({ params: { userId }, body: { role: 'teacher' } });
const leaveSchool = (actor) => actor.api.leaveSchool();
const deleteAccount = (actor) => actor.api.deleteAccount({ body: { password: TEST_PASSWORD } });

async function getStaffStatus(admin, { staffId }) {
  return (await admin.api.listStaff({ query: {} })).items.find(({ id }) => id === staffId)?.status;
}

/** Holds the school's lock until every request waits for it, so that all were authorized before any applies. */
async function raceForSchoolLock(school, sendRequests) {
  let results;
  await server.database.transaction().execute(async (transaction) => {
    await sql`select from schools where id = ${school.id} for update`.execute(transaction);
    const requests = sendRequests();
    results = Promise.allSettled(requests);
    const waitingBackends = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(
      async () => (await waitingBackends.execute(server.database)).rows.length >= requests.length,
      { timeout: 20_000, interval: 10 },
    );
  });
  return (await results).map(({ reason }) => reason?.status ?? 200).sort();
}

test('a pending administrator sees no school data until approved', async () => {
  const { school, admin } = await createSchoolFixture(server);
  const applicant = await createMemberFixture(server, school, { role: 'admin' });
  expect(applicant.role).toBe('admin_pending');
  await expect(applicant.api.getSchool()).rejects.toMatchObject(FORBIDDEN);
  await expect(makeAdmin(applicant, applicant)).rejects.toMatchObject(FORBIDDEN);

  const connection = await openEventSocket(server, applicant);
  await makeAdmin(admin, applicant);
  await makeAdmin(admin, applicant);
  await connection.waitForEvent({ type: 'account_changed' });
  expect(await applicant.api.getSchool()).toMatchObject(school);
  const notifications = server.database
    .selectFrom('notifications')
    .select('type')
    .where('userId', '=', applicant.userId);
  expect(await notifications.execute()).toEqual([{ type: 'admin_approved' }]);
});

test('rejection deletes the member and the profile, but not an approved administrator', async () => {
  const { school, admin } = await createSchoolFixture(server);
  const applicant = await createMemberFixture(server, school, { role: 'admin' });
  await expect(createClassFixture(admin, applicant)).rejects.toSatisfy(({ status }) => status < 500);
  await rejectRequest(admin, applicant);
  expect((await applicant.api.getAccount()).member).toBeNull();
  expect(await getStaffStatus(admin, applicant)).toBeUndefined();
  await expect(rejectRequest(admin, await createAdminFixture(server, school, admin))).rejects.toMatchObject({
    status: 409,
  });
});

test.each([
  ['removal', removeMember, 403],
  ['leaving', (_admin, teacher) => leaveSchool(teacher), 403],
  ['account deletion', (_admin, teacher) => deleteAccount(teacher), 401],
])(
  '%s ends access and sockets, and the classes stay with the school',
  async (_name, endMembership, status) => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classUrl = `/api/classes/${(await createClassFixture(admin, teacher)).id}`;
    const connection = await openEventSocket(server, teacher);
    await endMembership(admin, teacher);
    expect(await connection.closeCode).toBe(4401);
    expect(await teacher.sendRequest('GET', classUrl)).toMatchObject({ status });
    expect(await admin.sendRequest('GET', classUrl)).toMatchObject({
      status: 200,
      body: { teacherId: teacher.staffId },
    });
    expect(await getStaffStatus(admin, teacher)).toBe('former');
  },
);

test('a removed teacher who joins again does not regain their classes', async () => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher);
  await removeMember(admin, teacher);
  await teacher.api.joinSchool({
    body: { joinCode: school.joinCode, role: 'teacher', displayName: teacher.displayName },
  });
  expect(await teacher.sendRequest('GET', `/api/classes/${id}`)).toMatchObject({ status: 403 });
});

test('the address of a deleted account can sign up again', async () => {
  const { teacher } = await createSchoolFixture(server);
  await deleteAccount(teacher);
  const { token } = await createHttpClient(server.url).signUp({
    body: { email: teacher.email, password: TEST_PASSWORD },
  });
  expect((await createHttpClient(server.url, token).getAccount()).member).toBeNull();
});

test('counts the future classes of a member, without past and cancelled ones', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const createClass = (day) =>
    createClassFixture(admin, teacher, { startAt: `2027-01-${day}T09:00:00.000Z` });
  const [cancelledClass] = await Promise.all(['14', '08', '12', '13'].map(createClass));
  await admin.sendRequest('POST', `/api/classes/${cancelledClass.id}/cancel`, {});
  expect(await admin.api.getMember({ params: { userId: teacher.userId } })).toMatchObject({
    futureClassCount: 2,
  });
});

test("an unknown member and another school's member get the same 403", async () => {
  const [{ admin }, otherSchool] = await Promise.all([
    createSchoolFixture(server),
    createSchoolFixture(server),
  ]);
  const getMember = (actor, { userId }) => actor.api.getMember({ params: { userId } });
  for (const sendRequest of [getMember, removeMember, rejectRequest, makeAdmin]) {
    await expect(sendRequest(admin, otherSchool.teacher)).rejects.toMatchObject(FORBIDDEN);
    await expect(sendRequest(admin, { userId: randomUUID() })).rejects.toMatchObject(FORBIDDEN);
  }
});

test.each(Object.entries({ leaveSchool, deleteAccount, removeMember, makeTeacher }))(
  'refuses %s for the last administrator',
  async (_name, endRole) => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    await createMemberFixture(server, school, { role: 'admin' });
    await expect(endRole(admin, admin)).rejects.toMatchObject({ status: 409, code: 'last_admin' });
    await makeAdmin(admin, teacher);
    await endRole(admin, admin);
    const { items } = await teacher.api.listMembers({ query: {} });
    expect(items.filter(({ role }) => role === 'admin')).toMatchObject([{ userId: teacher.userId }]);
  },
);

test.each([
  ['remove each other', removeMember, 403],
  ['make each other a teacher', makeTeacher, 403],
  ['both leave', leaveSchool, 409],
  ['both delete their accounts', deleteAccount, 409],
])('one administrator remains when two %s', async (_name, sendRequest, refusalStatus) => {
  const { school, admin } = await createSchoolFixture(server);
  const otherAdmin = await createAdminFixture(server, school, admin);
  expect(
    await raceForSchoolLock(school, () => [sendRequest(admin, otherAdmin), sendRequest(otherAdmin, admin)]),
  ).toEqual([200, refusalStatus]);
  const { rows } = await sql`select from members where school_id = ${school.id} and role = 'admin'`.execute(
    server.database,
  );
  expect(rows).toHaveLength(1);
});

test('a member changes their name and notification toggle independently', async () => {
  const { teacher } = await createSchoolFixture(server);
  await teacher.api.updateProfile({ body: { notify: false } });
  await teacher.api.updateProfile({ body: { displayName: ' Ọlá Adébáyọ̀ ' } });
  expect((await teacher.api.getAccount()).member).toMatchObject({
    displayName: 'Ọlá Adébáyọ̀',
    notify: false,
  });
  await leaveSchool(teacher);
  await expect(teacher.api.updateProfile({ body: { displayName: 'Amina' } })).rejects.toMatchObject(
    FORBIDDEN,
  );
});
