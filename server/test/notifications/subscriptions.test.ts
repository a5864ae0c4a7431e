import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { createHttpClient } from '../../dev/http-client';
import { openEventSocket } from '../support/event-socket';
import { reviewPlanFixture, submitPlanFixture } from '../support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
  createUserFixture,
  TEST_PASSWORD,
} from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import {
  createExpoTarget,
  createWebTarget,
  listNotifications,
  listPushMessages,
  PUSH_ENVIRONMENT,
} from './notification-fixture';

// The push sender is the fake, so no endpoint in this file is contacted.
const server = await useTestServer({ environment: PUSH_ENVIRONMENT });

async function createSession({ email }) {
  const { token } = await createHttpClient(server.url).signIn({ body: { email, password: TEST_PASSWORD } });
  return { token, api: createHttpClient(server.url, token) };
}

async function createSubscribedFixture() {
  const fixture = await createSchoolFixture(server);
  const target = createExpoTarget();
  await fixture.teacher.api.savePushSubscription({ body: target });
  return { ...fixture, target };
}

function listSubscriptions({ token }) {
  return server.database
    .selectFrom('pushSubscriptions')
    .select('userId')
    .where('address', '=', token)
    .execute();
}

const listTargets = (member) => listPushMessages(server, member).flatMap(({ to }) => to.targets);

/** Events arrive in order, so the list is complete once `class_changed`, which follows `push`, has arrived. */
async function listPushEvents(connection) {
  await connection.waitForEvent({ type: 'class_changed' });
  return connection.events.filter(({ type }) => type === 'push');
}

test('alerts each device through one channel, without the text of the query', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const versions = await submitPlanFixture(teacher, [classSession]);
  const target = createExpoTarget();
  await teacher.api.savePushSubscription({ body: target });
  const subscribedDevice = await openEventSocket(server, teacher);
  const otherDevice = await openEventSocket(server, await createSession(teacher));
  const adminDevice = await openEventSocket(server, admin);

  await reviewPlanFixture(admin, versions, 'Add objectives');

  const [{ id: notificationId }] = await listNotifications(teacher, 'query');
  const content = {
    title: 'Query about your plan',
    body: expect.stringMatching(/^Mathematics · Tue,? 12 Jan, 09:00$/),
    data: {
      type: 'query',
      refId: classSession.id,
      path: `/classes/${classSession.id}?section=feedback`,
      notificationId,
    },
  };
  expect(listPushMessages(server, teacher).at(-1)).toEqual({
    ...content,
    to: { userId: teacher.userId, targets: [target] },
  });
  expect(await listPushEvents(otherDevice)).toEqual([{ type: 'push', content }]);
  expect(await listPushEvents(subscribedDevice)).toEqual([]);
  expect(await listPushEvents(adminDevice)).toEqual([]);
});

test.each([true, false])(
  'three sign-ins and a reconnect give one entry and one alert (subscribed: %s)',
  async (isSubscribed) => {
    const { admin, teacher } = await createSchoolFixture(server);
    const versions = await submitPlanFixture(teacher, [await createClassFixture(admin, teacher)]);
    const target = createExpoTarget();
    let session;
    for (let signInCount = 0; signInCount < 3; signInCount++) {
      session = await createSession(teacher);
      if (isSubscribed) await session.api.savePushSubscription({ body: target });
    }
    (await openEventSocket(server, session)).socket.terminate();
    const connection = await openEventSocket(server, session);

    await reviewPlanFixture(admin, versions);

    expect(await listNotifications(teacher, 'approved')).toHaveLength(1);
    expect([...listTargets(teacher), ...(await listPushEvents(connection))]).toHaveLength(1);
  },
);

test('moves a device to the user who signs in on it, also under concurrent requests', async () => {
  const { school, admin, teacher, target } = await createSubscribedFixture();
  const nextTeacher = await createMemberFixture(server, school);
  await Promise.all(
    [admin, teacher, nextTeacher, admin, teacher].map(({ api }) =>
      api.savePushSubscription({ body: target }),
    ),
  );
  await nextTeacher.api.savePushSubscription({ body: target });

  await createClassFixture(admin, teacher);
  await createClassFixture(admin, nextTeacher);
  expect([listTargets(teacher), listTargets(nextTeacher)]).toEqual([[], [target]]);
});

test("replaces a session's address", async () => {
  const { admin, teacher } = await createSubscribedFixture();
  const newTarget = createExpoTarget();
  await teacher.api.savePushSubscription({ body: newTarget });
  await createClassFixture(admin, teacher);
  expect(listTargets(teacher)).toEqual([newTarget]);
});

test.each([
  ['sign-out', ({ teacher }) => teacher.api.signOut()],
  ['leaving the school', ({ teacher }) => teacher.api.leaveSchool()],
  ['removal', ({ admin, teacher }) => admin.sendRequest('DELETE', `/api/members/${teacher.userId}`)],
  ['account deletion', ({ teacher }) => teacher.api.deleteAccount({ body: { password: TEST_PASSWORD } })],
  ['a withdrawn permission', ({ teacher }) => teacher.api.deletePushSubscription()],
])('%s deletes the subscription', async (_description, endAccess) => {
  const fixture = await createSubscribedFixture();
  expect(await listSubscriptions(fixture.target)).toHaveLength(1);
  await endAccess(fixture);
  expect(await listSubscriptions(fixture.target)).toEqual([]);
});

test('sends nothing to a session that has expired but is still stored', async () => {
  const { admin, teacher, target } = await createSubscribedFixture();
  server.clock.setTime('2027-04-12T07:00:00.000Z');
  await createClassFixture(await createSession(admin), teacher);
  expect(await listSubscriptions(target)).toHaveLength(1);
  expect(listPushMessages(server, teacher)).toMatchObject([{ to: { targets: [] } }]);
});

test('the Profile toggle stops every channel and the digest, but not the list', async () => {
  const { admin, teacher } = await createSubscribedFixture();
  for (const { api } of [admin, teacher]) await api.updateProfile({ body: { notify: false } });
  const connection = await openEventSocket(server, await createSession(teacher));

  await createClassFixture(admin, teacher);
  await server.runJob('send_push_digests');

  expect(await listPushEvents(connection)).toEqual([]);
  expect([...listPushMessages(server, teacher), ...listPushMessages(server, admin)]).toEqual([]);
  expect(await listNotifications(teacher, 'schedule_changed')).toHaveLength(1);
});

test('a write succeeds while the sender hangs or rejects, and the rejection is logged', async () => {
  const { admin, teacher } = await createSubscribedFixture();
  const error = new Error('Simulated sender failure');
  const logError = vi.spyOn(server.services.logger, 'error').mockReturnValueOnce();
  vi.spyOn(server.pushSender, 'sendMessages')
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockRejectedValueOnce(error);

  const { id } = await createClassFixture(admin, teacher);
  expect((await admin.sendRequest('POST', `/api/classes/${id}/cancel`, {})).status).toBe(200);

  expect(await listNotifications(teacher, 'schedule_changed')).toHaveLength(2);
  expect(logError).toHaveBeenCalledWith(error, 'Push delivery failed');
});

test('accepts only well-formed targets at known push hosts, from members', async () => {
  const { teacher } = await createSchoolFixture(server);
  const sendTarget = async (user, target) =>
    (await user.sendRequest('PUT', '/api/push-subscription', target)).body.code;
  const sendOrigin = (origin) => sendTarget(teacher, createWebTarget(`${origin}/${randomUUID()}`));

  for (const host of [
    'fcm.googleapis.com',
    'updates.push.services.mozilla.com',
    'web.push.apple.com',
    'wns2-par02p.notify.windows.com',
  ])
    expect(await sendOrigin(`https://${host}`), host).toBeUndefined();
  for (const origin of [
    server.url,
    'https://push.example',
    'http://fcm.googleapis.com',
    'https://fcm.googleapis.com:8443',
    'https://fcm.googleapis.com.push.example',
    'https://fcm.googleapis.com@push.example',
    'https://push.example/web.push.apple.com',
    'https://fcm.googleapis.com/\0',
  ])
    expect(await sendOrigin(origin), origin).toBe('invalid_input');
  expect(await sendTarget(teacher, { service: 'expo', token: 'x' })).toBe('invalid_input');
  expect(await sendTarget(await createUserFixture(server), createExpoTarget())).toBe('forbidden');
});
