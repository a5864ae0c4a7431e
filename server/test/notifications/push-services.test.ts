import { createECDH, randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import { createExpoTarget, createWebTarget, PUSH_ENVIRONMENT, VAPID_KEYS } from './notification-fixture';
import { decryptWebPushBody, startPushServiceSimulator } from './push-service-simulator';

const simulator = await startPushServiceSimulator();
// expo-server-sdk reads this variable when it is imported.
vi.stubEnv('EXPO_BASE_URL', `http://${simulator.host}`);
const { createPushSender } = await import('../../src/adapters/push-sender');

const CONFIG = {
  expoPush: { accessToken: 'expo-secret' },
  webPush: VAPID_KEYS,
  publicUrl: 'https://school.example',
};
const CONTENT = {
  title: 'Your plan was approved',
  body: 'Èdè Yorùbá',
  data: { type: 'approved', refId: randomUUID(), path: '/schedule' },
};
const EMPTY_REPORT = { failures: [], endedAddresses: [], pendingTickets: [] };
const POLL_OPTIONS = { timeout: 20_000 };

const createSender = (options = {}, config = CONFIG) =>
  createPushSender(config, { webPushAgent: simulator.webPushAgent, ...options });
const createMessage = (targets, fields = {}) => ({
  ...CONTENT,
  ...fields,
  to: { userId: randomUUID(), targets },
});
const createLocalWebTarget = (keyPair) =>
  createWebTarget(`https://${simulator.host}/${randomUUID()}`, keyPair);
const listStatuses = () => simulator.requests.map(({ status }) => status);

const server = await useTestServer({
  environment: PUSH_ENVIRONMENT,
  dependencies: { pushSender: createSender() },
});
beforeEach(simulator.resetState);
afterAll(simulator.close);

async function countRows(table, address) {
  return (await server.database.selectFrom(table).select('address').where('address', '=', address).execute())
    .length;
}

async function notifyDevice(target) {
  const { admin, teacher } = await createSchoolFixture(server);
  const registeredTarget = target.service === 'expo' ? target : createExpoTarget();
  await teacher.api.savePushSubscription({ body: registeredTarget });
  // The API refuses the simulator's host as a Web Push endpoint.
  await server.database
    .updateTable('pushSubscriptions')
    .set({ address: target.token ?? target.endpoint, target: JSON.stringify(target) })
    .where('userId', '=', teacher.userId)
    .execute();
  await createClassFixture(admin, teacher);
}

describe('Expo', () => {
  test('sends 1,250 messages within the limits per request and per second', async () => {
    const messages = Array.from({ length: 1250 }, () => createMessage([createExpoTarget()]));
    const sender = createSender();

    const { failures, pendingTickets } = await sender.sendMessages(messages);

    expect(failures).toEqual([]);
    expect(listStatuses()).toEqual(Array(13).fill(200));
    expect(pendingTickets).toEqual(simulator.expoMessages.map(({ id, to }) => ({ id, address: to })));
    expect(pendingTickets).toHaveLength(1250);
    expect(simulator.expoMessages[0]).toMatchObject({ ...CONTENT, channelId: 'default' });
    expect(simulator.requests[0].headers.authorization).toBe('Bearer expo-secret');
    expect(await sender.checkReceipts(pendingTickets)).toEqual(EMPTY_REPORT);
  });

  test('reports the error tickets of a 200 response without their tokens', async () => {
    const targets = [createExpoTarget(), createExpoTarget(), createExpoTarget()];
    simulator.ticketErrorsByToken.set(targets[0].token, 'DeviceNotRegistered');
    const messages = [
      createMessage(targets.slice(0, 2)),
      createMessage([targets[2]], { body: 'x'.repeat(4096) }),
    ];

    expect(await createSender().sendMessages(messages)).toEqual({
      failures: ['Expo reported MessageTooBig'],
      endedAddresses: [targets[0].token],
      pendingTickets: [{ id: expect.any(String), address: targets[1].token }],
    });
  });

  test('retries after 429, and continues with the next chunk after 500', async () => {
    simulator.forcedResponses.push({ status: 429 }, { status: 500 });
    const report = await createSender().sendMessages([
      createMessage(Array.from({ length: 101 }, createExpoTarget)),
    ]);

    expect(listStatuses()).toEqual([429, 500, 200]);
    expect(report).toMatchObject({ failures: [expect.stringContaining('500')], pendingTickets: [{}] });
  });

  test('DeviceNotRegistered in a ticket deletes the subscription', async () => {
    const target = createExpoTarget();
    simulator.ticketErrorsByToken.set(target.token, 'DeviceNotRegistered');
    await notifyDevice(target);
    await expect.poll(() => countRows('pushSubscriptions', target.token), POLL_OPTIONS).toBe(0);
  });

  async function createTicket() {
    const target = createExpoTarget();
    simulator.receiptErrorsByToken.set(target.token, 'DeviceNotRegistered');
    await notifyDevice(target);
    await expect.poll(() => countRows('pushTickets', target.token), POLL_OPTIONS).toBe(1);
    return async function checkReceiptsAt(time) {
      server.clock.setTime(time);
      await server.runJob('check_push_receipts');
      return {
        ticketCount: await countRows('pushTickets', target.token),
        subscriptionCount: await countRows('pushSubscriptions', target.token),
      };
    };
  }

  test('asks for a receipt from 15 minutes on until it has one, and then applies it', async () => {
    const checkReceiptsAt = await createTicket();
    const unchangedCounts = { ticketCount: 1, subscriptionCount: 1 };
    expect(await checkReceiptsAt('2027-01-11T07:14:00.000Z')).toEqual(unchangedCounts);

    simulator.areReceiptsReady = false;
    expect(await checkReceiptsAt('2027-01-11T07:20:00.000Z')).toEqual(unchangedCounts);
    simulator.areReceiptsReady = true;
    simulator.forcedResponses.push({ status: 503 });
    expect(await checkReceiptsAt('2027-01-11T07:35:00.000Z')).toEqual(unchangedCounts);

    expect(await checkReceiptsAt('2027-01-11T07:50:00.000Z')).toEqual({
      ticketCount: 0,
      subscriptionCount: 0,
    });
  });

  test('deletes a ticket after 24 hours without asking for its receipt', async () => {
    const checkReceiptsAt = await createTicket();
    expect(await checkReceiptsAt('2027-01-12T07:10:00.000Z')).toEqual({
      ticketCount: 0,
      subscriptionCount: 1,
    });
  });
});

describe('Web Push', () => {
  test("signs with the VAPID key and encrypts for the browser's key", async () => {
    const keyPair = createECDH('prime256v1');
    const target = createLocalWebTarget(keyPair);

    expect(await createSender().sendMessages([createMessage([target])])).toEqual(EMPTY_REPORT);

    const [{ headers, body }] = simulator.requests;
    expect(headers).toMatchObject({
      authorization: expect.stringContaining(`k=${VAPID_KEYS.publicKey}`),
      ttl: '259200',
    });
    expect(decryptWebPushBody(body, keyPair, target.keys.auth)).toEqual(CONTENT);
  });

  test.each([404, 410])('%i deletes the subscription', async (status) => {
    const target = createLocalWebTarget();
    simulator.forcedResponses.push({ status });
    await notifyDevice(target);
    await expect.poll(() => countRows('pushSubscriptions', target.endpoint), POLL_OPTIONS).toBe(0);
  });

  test('waits for Retry-After before it retries', async () => {
    simulator.forcedResponses.push({ status: 429, headers: { 'retry-after': '1' } });
    expect(await createSender().sendMessages([createMessage([createLocalWebTarget()])])).toEqual(
      EMPTY_REPORT,
    );
    const [refusal, retry] = simulator.requests;
    // A lower bound, which load cannot break.
    expect(retry.receivedAtMs - refusal.receivedAtMs).toBeGreaterThan(900);
  });

  test.each([
    ['0', 3],
    ['Thu, 01 Jan 2015 00:00:00 GMT', 3],
    ['86400', 1],
  ])('with a constant Retry-After of %s, stops after %i attempts', async (retryAfter, attemptCount) => {
    simulator.forcedResponses.push(...Array(4).fill({ status: 429, headers: { 'retry-after': retryAfter } }));
    const report = await createSender().sendMessages([createMessage([createLocalWebTarget()])]);
    expect(report).toEqual({ ...EMPTY_REPORT, failures: [`${simulator.host} responded with status 429`] });
    expect(simulator.requests).toHaveLength(attemptCount);
  });

  test('an oversized payload or an invalid key fails only its own message', async () => {
    const invalidTarget = createLocalWebTarget();
    invalidTarget.keys.p256dh = 'B'.repeat(87);
    const report = await createSender().sendMessages([
      createMessage([createLocalWebTarget()], { body: 'x'.repeat(3993) }),
      createMessage([invalidTarget, createLocalWebTarget()]),
    ]);
    expect(report).toEqual({
      ...EMPTY_REPORT,
      failures: [expect.stringContaining('413'), expect.stringContaining('key')],
    });
    expect(listStatuses().sort()).toEqual([201, 413]);
  });
});

test('makes no request to a service that is not configured', async () => {
  const sender = createSender({}, { ...CONFIG, expoPush: null, webPush: null });
  expect(await sender.sendMessages([createMessage([createExpoTarget(), createLocalWebTarget()])])).toEqual(
    EMPTY_REPORT,
  );
  expect(simulator.requests).toEqual([]);
});

test('times out when a service does not answer', async () => {
  simulator.forcedResponses.push(null, null);
  const report = await createSender({ timeoutMs: 200 }).sendMessages([
    createMessage([createExpoTarget(), createLocalWebTarget()]),
  ]);
  expect(report).toEqual({ ...EMPTY_REPORT, failures: Array(2).fill(expect.stringMatching(/timeout/i)) });
});
