import { once } from 'node:events';

import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { createHttpClient } from '../../dev/http-client';
import { openEventSocket } from '../support/event-socket';
import { createSchoolFixture, createUserFixture, TEST_PASSWORD } from '../support/school-fixture';
import { DAY_MS, MINUTE_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const anonymous = createHttpClient(server.url);
const INCORRECT = { status: 401, message: 'E-mail or password incorrect' };

async function signIn(email, password = TEST_PASSWORD) {
  const { token } = await anonymous.signIn({ body: { email, password } });
  return { token, api: createHttpClient(server.url, token) };
}

function getStatuses(promises) {
  return Promise.all(
    promises.map((promise) =>
      promise.then(
        () => 200,
        (error) => error.status,
      ),
    ),
  );
}

describe('sign-up and sign-in', () => {
  test('ignores letter case and surrounding spaces in the e-mail address', async () => {
    await anonymous.signUp({ body: { email: ' Amina@School.Example ', password: TEST_PASSWORD } });
    const { api } = await signIn('AMINA@school.example  ');
    expect(await api.getAccount()).toMatchObject({ email: 'amina@school.example', member: null });
  });

  test('creates one account for concurrent sign-ups with one address', async () => {
    const body = { email: 'twice@school.example', password: TEST_PASSWORD };
    expect((await getStatuses([anonymous.signUp({ body }), anonymous.signUp({ body })])).sort()).toEqual([
      200, 409,
    ]);
  });

  test.each([
    [{ email: 'amina', password: TEST_PASSWORD }, 'Enter a valid e-mail address.'],
    [{ email: 'a@b.example\r\nBcc: c@d.example', password: TEST_PASSWORD }, 'Enter a valid e-mail address.'],
    [{ email: 'a\0@b.example', password: TEST_PASSWORD }, 'E-mail has a character that cannot be saved.'],
    [{ email: 'a@b.example', password: '1234567' }, 'Password needs at least 8 characters.'],
    [{ email: 'a@b.example' }, 'Password is required.'],
  ])('refuses the sign-up %j', async (body, message) => {
    await expect(anonymous.signUp({ body })).rejects.toMatchObject({ status: 400, message });
  });

  test('gives a wrong password and an unknown address the same error', async () => {
    const { email } = await createUserFixture(server);
    await expect(signIn(email, 'wrong password')).rejects.toMatchObject(INCORRECT);
    await expect(signIn('unknown@school.example')).rejects.toMatchObject(INCORRECT);
  });

  test('stores a bcrypt hash in which bytes after a NUL and after the 72nd count', async () => {
    const email = 'long@school.example';
    const prefix = `\0${'é'.repeat(80)}`;
    await anonymous.signUp({ body: { email, password: `${prefix}a` } });
    expect(await getStatuses([signIn(email, `${prefix}b`), signIn(email, `${prefix}a`)])).toEqual([401, 200]);
    const user = await server.database
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    expect(user.passwordHash).toMatch(/^\$2b\$10\$/);
  });

  test('returns a token with the user id, school id and role', async () => {
    const { school, teacher } = await createSchoolFixture(server);
    const { token } = await signIn(teacher.email);
    expect(decodeJwt(token)).toMatchObject({ userId: teacher.userId, schoolId: school.id, role: 'teacher' });
  });

  test('refuses a token that is unsigned or signed with another secret', async () => {
    const claims = decodeJwt((await createUserFixture(server)).token);
    const tokens = [
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32, 1)),
    ];
    expect(
      await getStatuses(tokens.map((token) => createHttpClient(server.url, token).getAccount())),
    ).toEqual([401, 401]);
  });

  test.each([true, false])(
    'answers 10 of 14 concurrent wrong passwords (account exists: %s)',
    async (exists) => {
      const email = exists ? (await createUserFixture(server)).email : 'nobody@school.example';
      const statuses = await getStatuses(Array.from({ length: 14 }, () => signIn(email, 'wrong password')));
      expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
      await expect(signIn(email)).rejects.toMatchObject({
        message: 'Too many attempts. Try again in 15 minutes.',
        details: { retryAfterSeconds: 900 },
      });
      server.clock.advanceTime(15 * MINUTE_MS);
      expect(await getStatuses([signIn(email)])).toEqual([exists ? 200 : 401]);
    },
  );

  test('does not count successful sign-ins', async () => {
    const { email } = await createUserFixture(server);
    expect(await getStatuses(Array.from({ length: 12 }, () => signIn(email)))).toEqual(Array(12).fill(200));
  });
});

describe('sessions', () => {
  test('sign-out ends its own session and socket, and no other', async () => {
    const user = await createUserFixture(server);
    const otherDevice = await signIn(user.email);
    const connection = await openEventSocket(server, user);
    await user.api.signOut();
    expect(await connection.closeCode).toBe(4401);
    expect(await getStatuses([user.api.getAccount(), otherDevice.api.getAccount()])).toEqual([401, 200]);
  });

  test('expires a session after 90 idle days', async () => {
    const idleDevice = await createUserFixture(server);
    const activeDevice = await signIn(idleDevice.email);
    server.clock.advanceTime(89 * DAY_MS);
    await activeDevice.api.getAccount();
    server.clock.advanceTime(DAY_MS);
    expect(await getStatuses([idleDevice.api.getAccount(), activeDevice.api.getAccount()])).toEqual([
      401, 200,
    ]);
  });

  test('a password change ends the other sessions, and its repeat succeeds', async () => {
    const user = await createUserFixture(server);
    const connection = await openEventSocket(server, await signIn(user.email));
    const body = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };
    await user.api.changePassword({ body });
    expect(await connection.closeCode).toBe(4401);
    await user.api.changePassword({ body });
    expect(await getStatuses([signIn(user.email), signIn(user.email, body.newPassword)])).toEqual([401, 200]);
  });

  test('a password change and a deletion need the password, and share a limit on guesses', async () => {
    const { api, email } = await createUserFixture(server);
    for (let index = 0; index < 5; index++) {
      await expect(
        api.changePassword({ body: { currentPassword: 'wrong', newPassword: 'a new password' } }),
      ).rejects.toMatchObject({ code: 'wrong_password' });
      await expect(api.deleteAccount({ body: { password: 'wrong' } })).rejects.toMatchObject({
        code: 'wrong_password',
      });
    }
    expect(
      await getStatuses([api.deleteAccount({ body: { password: TEST_PASSWORD } }), signIn(email)]),
    ).toEqual([429, 200]);
  });
});

describe('the session cookie', () => {
  const OTHER_ORIGIN = 'https://other.example';

  async function fetchCookieHeader(headers) {
    const { email } = await createUserFixture(server);
    const response = await fetch(`${server.url}/auth/signin`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ email, password: TEST_PASSWORD }),
    });
    return response.headers.get('set-cookie');
  }

  const fetchCookie = async () => (await fetchCookieHeader({ origin: server.url })).split(';')[0];

  test('is HttpOnly and SameSite, and is set only for the origin of the web app', async () => {
    expect(await fetchCookieHeader({ origin: server.url })).toMatch(/HttpOnly; SameSite=Lax/);
    expect(await fetchCookieHeader({ origin: OTHER_ORIGIN })).toBeNull();
    expect(await fetchCookieHeader({})).toBeNull();
  });

  test('authenticates a write only with that origin, and is deleted by sign-out', async () => {
    const cookie = await fetchCookie();
    const signOut = (headers) =>
      fetch(`${server.url}/auth/signout`, { method: 'POST', headers: { cookie, ...headers } });
    const getAccountStatus = async () =>
      (await fetch(`${server.url}/api/me`, { headers: { cookie } })).status;
    for (const headers of [{}, { origin: OTHER_ORIGIN }, { origin: 'null' }])
      expect((await signOut(headers)).status).toBe(403);
    expect(await getAccountStatus()).toBe(200);
    expect((await signOut({ origin: server.url })).headers.get('set-cookie')).toMatch(/^session=; Max-Age=0/);
    expect(await getAccountStatus()).toBe(401);
  });

  test('authenticates a WebSocket only with that origin', async () => {
    const cookie = await fetchCookie();
    const openSocket = (origin) =>
      new WebSocket(`${server.url.replace('http', 'ws')}/api/events`, { origin, headers: { cookie } });
    await expect(once(openSocket(OTHER_ORIGIN), 'open')).rejects.toThrow('403');
    const socket = openSocket(server.url);
    expect(JSON.parse((await once(socket, 'message'))[0])).toEqual({ type: 'subscribed' });
    socket.terminate();
  });
});
