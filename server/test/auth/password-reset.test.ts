import { sql } from 'kysely';
import { createTransport } from 'nodemailer';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createHttpClient, createHttpTransport } from '../../dev/http-client';
import { createConnectionUrl, createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { createContext } from '../../src/context';
import { createSession } from '../../src/features/auth/sessions';
import { openEventSocket } from '../support/event-socket';
import { createUserFixture, TEST_PASSWORD } from '../support/school-fixture';
import { startSmtpServer } from '../support/smtp-server';
import { DAY_MS, MINUTE_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const NEW_PASSWORD = 'a brand new password';
const INVALID_CODE = { status: 400, code: 'invalid_reset_code' };
const WAIT_OPTIONS = { timeout: 25_000, interval: 10 };

const smtp = await startSmtpServer();
afterAll(() => smtp.close());
const logLines = [];
const server = await useTestServer({
  dependencies: {
    mailer: createSmtpMailer({ smtpUrl: smtp.url, mailFrom: 'lessons@school.example' }),
    logger: pino({ level: 'trace', timestamp: false }, { write: (line) => logLines.push(line) }),
  },
});
const anonymous = createHttpClient(server.url);

const getMessages = (email) => smtp.messages.filter(({ recipients }) => recipients.includes(email));
const resetPassword = (email, code, password = NEW_PASSWORD) =>
  anonymous.resetPassword({ body: { email, code, password } });
const getWrongCode = (code) => (code === '00000000' ? '11111111' : '00000000');

async function requestCode(email) {
  const messageIndex = getMessages(email).length;
  await anonymous.requestPasswordReset({ body: { email } });
  const { source } = await vi.waitUntil(() => getMessages(email)[messageIndex], WAIT_OPTIONS);
  return /Your code is (\d{8})/.exec(source)[1];
}

test('a code from SMTP sets the password once, signs in and ends the earlier sessions', async () => {
  const user = await createUserFixture(server);
  const { email } = user;
  const connection = await openEventSocket(server, user);
  const code = await requestCode(email);
  expect(getMessages(email)).toMatchObject([{ from: 'lessons@school.example', recipients: [email] }]);
  expect(
    JSON.stringify(await server.database.selectFrom('passwordResetCodes').selectAll().execute()),
  ).not.toContain(code);

  const { token } = await resetPassword(email, code);
  expect(await connection.closeCode).toBe(4401);
  await expect(user.api.getAccount()).rejects.toMatchObject({ status: 401 });
  expect(await createHttpClient(server.url, token).getAccount()).toMatchObject({ email });
  await expect(anonymous.signIn({ body: { email, password: TEST_PASSWORD } })).rejects.toMatchObject({
    status: 401,
  });
  expect(await anonymous.signIn({ body: { email, password: NEW_PASSWORD } })).toHaveProperty('token');
  await expect(resetPassword(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('one of two concurrent resets with the same code succeeds', async () => {
  const { email } = await createUserFixture(server);
  const code = await requestCode(email);
  const results = await Promise.allSettled([resetPassword(email, code), resetPassword(email, code)]);
  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([INVALID_CODE]);
});

test('a sign-in that verified the old password gets no session after a reset', async () => {
  const { email } = await createUserFixture(server);
  const verifiedUser = await server.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  await resetPassword(email, await requestCode(email));
  await expect(createSession(createContext(server.services, null), verifiedUser)).rejects.toMatchObject({
    status: 401,
  });
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong codes, a reset with the right one is %s', async (wrongCodeCount, status) => {
  const { email } = await createUserFixture(server);
  const code = await requestCode(email);
  await expect(resetPassword(email, code, 'short')).rejects.toMatchObject({ code: 'invalid_input' });
  for (let index = 0; index < wrongCodeCount; index++)
    await expect(resetPassword(email, getWrongCode(code))).rejects.toMatchObject(INVALID_CODE);
  expect(await Promise.allSettled([resetPassword(email, code)])).toMatchObject([{ status }]);
});

test('refuses a code that was replaced, belongs to another account or is 15 minutes old', async () => {
  const [{ email }, otherUser] = await Promise.all([createUserFixture(server), createUserFixture(server)]);
  const replacedCode = await requestCode(email);
  const code = await requestCode(email);
  await expect(resetPassword(email, replacedCode)).rejects.toMatchObject(INVALID_CODE);
  await expect(resetPassword(email, await requestCode(otherUser.email))).rejects.toMatchObject(INVALID_CODE);
  server.clock.advanceTime(15 * MINUTE_MS);
  await expect(resetPassword(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('a reset lifts the limit on wrong passwords', async () => {
  const { email } = await createUserFixture(server);
  const signIn = () => anonymous.signIn({ body: { email, password: NEW_PASSWORD } });
  await Promise.allSettled(Array.from({ length: 10 }, signIn));
  await expect(signIn()).rejects.toMatchObject({ status: 429 });
  await resetPassword(email, await requestCode(email));
  expect(await signIn()).toHaveProperty('token');
});

test('an unknown address gets the responses and limit of a known one, and no mail', async () => {
  async function recordResponses(email) {
    const sendRequest = (url, body) => createHttpTransport(server.url)({ method: 'POST', url, body });
    const responses = [];
    for (let index = 0; index < 6; index++) responses.push(await sendRequest('/auth/reset-code', { email }));
    return [
      ...responses,
      await sendRequest('/auth/reset-password', { email, code: '00000000', password: NEW_PASSWORD }),
    ];
  }
  const responses = await recordResponses('unknown@school.example');
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429, 400]);
  expect(await recordResponses((await createUserFixture(server)).email)).toEqual(responses);
  await vi.waitUntil(
    async () => (await sql`select from graphile_worker.jobs`.execute(server.database)).rows.length === 0,
    WAIT_OPTIONS,
  );
  expect(getMessages('unknown@school.example')).toEqual([]);
});

test('sends the code once the SMTP server is available again', async () => {
  const { email } = await createUserFixture(server);
  smtp.refusalCount = 1;
  expect(await resetPassword(email, await requestCode(email))).toHaveProperty('token');
  expect(logLines.join('')).toContain('Service not available');
});

test('with the options of a remote host, sends nothing to a server without TLS', async () => {
  const plainServer = await startSmtpServer();
  onTestFinished(plainServer.close);
  const { search } = createConnectionUrl(
    'smtp://mail.school.example?requireTLS=false&ignoreTLS=true&opportunisticTLS=true',
  );
  const message = { from: 'lessons@school.example', to: 'amina@school.example', text: 'Code' };
  await expect(createTransport(plainServer.url + search).sendMail(message)).rejects.toMatchObject({
    code: 'ETLS',
  });
  expect(plainServer.messages).toEqual([]);
});

test('times out on a server that sends no greeting', async () => {
  const silentServer = await startSmtpServer({ onConnect: () => undefined, closeTimeout: 1 });
  onTestFinished(silentServer.close);
  const mailer = createSmtpMailer({
    smtpUrl: `${silentServer.url}?greetingTimeout=50`,
    mailFrom: 'lessons@school.example',
  });
  await expect(
    mailer.sendMail({ to: 'amina@school.example', subject: 'Code', text: 'Code' }),
  ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  expect(createConnectionUrl(silentServer.url).searchParams.get('greetingTimeout')).toBe('10000');
});

test('logs hold no password, token, reset code or join code', async () => {
  const user = await createUserFixture(server);
  const { school } = await user.api.createSchool({
    body: { name: 'Hillside School', timeZone: 'UTC', displayName: 'Grace' },
  });
  await user.sendRequest('GET', `/healthz?code=${school.joinCode}`);
  await openEventSocket(server, user);
  await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', cookie: `session=${user.token}` },
    body: `{"password": "${TEST_PASSWORD}"`,
  });
  const code = await requestCode(user.email);
  const { token } = await anonymous.resetPassword(
    { body: { email: user.email, code, password: NEW_PASSWORD } },
    { headers: { origin: server.url } },
  );

  const log = logLines.join('');
  expect(log).toContain('/auth/reset-password');
  for (const secret of [TEST_PASSWORD, NEW_PASSWORD, user.token, token, code, school.joinCode])
    expect(log.includes(secret), secret).toBe(false);
});

test('the scheduled job deletes expired records and keeps current ones', async () => {
  async function createRecords() {
    const { email, api } = await createUserFixture(server);
    await requestCode(email);
    await api.leaveSchool({}, { headers: { 'idempotency-key': 'key' } });
  }
  await createRecords();
  server.clock.advanceTime(91 * DAY_MS);
  await createRecords();
  await server.runJob('delete_expired_auth_records');
  const expectedRowCounts = {
    authSessions: 1,
    passwordResetCodes: 1,
    idempotencyRecords: 1,
    rateCounters: 3,
  };
  for (const [table, rowCount] of Object.entries(expectedRowCounts)) {
    expect(await server.database.selectFrom(table).selectAll().execute(), table).toHaveLength(rowCount);
  }
});
