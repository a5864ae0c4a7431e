import { randomUUID } from 'node:crypto';

import { createHttpClient, createHttpTransport } from '../../dev/http-client';

export const TEST_PASSWORD = 'correct horse battery';

/** Signs up a user. `api` is the typed client; `sendRequest` returns `{ status, body }` and never throws. */
export async function createUserFixture(server) {
  const email = `${randomUUID()}@school.example`;
  const { token } = await createHttpClient(server.url).signUp({ body: { email, password: TEST_PASSWORD } });
  const api = createHttpClient(server.url, token);
  const transport = createHttpTransport(server.url, token);
  const { userId } = await api.getAccount();
  return {
    email,
    token,
    userId,
    api,
    sendRequest: (method, url, body = undefined, headers = {}) =>
      transport({ method, url, body }, { headers }),
  };
}

export async function createMemberFixture(
  server,
  school,
  { role = 'teacher', displayName = 'Daniel Mensah' } = {},
) {
  const user = await createUserFixture(server);
  await user.api.joinSchool({ body: { joinCode: school.joinCode, role, displayName } });
  return { ...user, ...(await user.api.getAccount()).member };
}

/** Adds another administrator, whose request `admin` approves. */
export async function createAdminFixture(server, school, admin, { displayName = 'Joseph Otieno' } = {}) {
  const member = await createMemberFixture(server, school, { role: 'admin', displayName });
  await admin.api.setMemberRole({ params: { userId: member.userId }, body: { role: 'admin' } });
  return { ...member, role: 'admin' };
}

/** Creates a school with one administrator and one teacher. */
export async function createSchoolFixture(server, { timeZone = 'UTC' } = {}) {
  const user = await createUserFixture(server);
  const { school } = await user.api.createSchool({
    body: { name: 'Hillside School', timeZone, displayName: 'Grace Wanjiru' },
  });
  const admin = { ...user, ...(await user.api.getAccount()).member };
  const teacher = await createMemberFixture(server, school, { displayName: 'Amina Okafor' });
  return { school, admin, teacher };
}

/** Creates a one-hour class, by default at 09:00 UTC on the day after TEST_START_TIME. */
export async function createClassFixture(
  admin,
  teacher,
  { startAt = '2027-01-12T09:00:00.000Z', ...fields } = {},
) {
  const { items } = await admin.api.createClasses({
    body: {
      teacherId: teacher.staffId,
      subject: 'Mathematics',
      group: '7A',
      room: 'Room 4',
      requiredResources: ['Projector'],
      startAt,
      endAt: new Date(Date.parse(startAt) + 3_600_000).toISOString(),
      ...fields,
    },
  });
  return items[0];
}
