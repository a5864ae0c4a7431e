import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { describe, expect, test } from 'vitest';

import { createContext } from '../../src/context';
import { declineClassRequests, reopenClassRequests } from '../../src/features/resources/cancellation';
import { confirmResourcesFixture } from '../support/evidence-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const PROJECTOR = { name: 'Projector' };

/** Creates a class whose teacher has reported `missingItems`. */
async function createCheckedClass(missingItems = [PROJECTOR]) {
  const fixture = await createSchoolFixture(server);
  const classSession = await createClassFixture(fixture.admin, fixture.teacher);
  const getClass = () => fixture.teacher.api.getClass({ params: { id: classSession.id } });
  await confirmResourcesFixture(fixture.teacher, classSession, missingItems);
  return { ...fixture, classSession, getClass, requests: (await getClass()).resourceRequests };
}

function sendTransition(admin, { id }, state, declineReason = undefined) {
  return admin.sendRequest('POST', `/api/resource-requests/${id}/transition`, { state, declineReason });
}

function listNotifications({ userId }, type) {
  return server.database
    .selectFrom('notifications')
    .select('id')
    .where((builder) => builder.and({ userId, type }))
    .execute();
}

describe('resource check', () => {
  test('the same Missing item confirmed twice gives one request and one notification per administrator', async () => {
    const { school, admin, teacher, classSession, getClass } = await createCheckedClass([]);
    const secondAdmin = await createAdminFixture(server, school, admin);
    await Promise.all([1, 2].map(() => confirmResourcesFixture(teacher, classSession, [PROJECTOR])));
    expect(await getClass()).toMatchObject({
      resourceCheck: 'MissingReported',
      resourceRequests: [
        { item: 'Projector', state: 'Open', quantity: 1, note: null, neededBy: classSession.startAt },
      ],
    });
    expect(await listNotifications(admin, 'resource_requested')).toHaveLength(1);
    expect(await listNotifications(secondAdmin, 'resource_requested')).toHaveLength(1);
  });

  test('a repeated check updates only the given details of an Open request', async () => {
    const { teacher, classSession, getClass, requests } = await createCheckedClass([
      { ...PROJECTOR, note: 'HDMI' },
    ]);
    await confirmResourcesFixture(teacher, classSession, [{ ...PROJECTOR, quantity: 3 }]);
    expect((await getClass()).resourceRequests).toMatchObject([
      { id: requests[0].id, quantity: 3, note: 'HDMI' },
    ]);
  });

  test('Available withdraws an Open request and keeps an Acknowledged one', async () => {
    const { admin, teacher, classSession, getClass, requests } = await createCheckedClass([
      { name: 'Chalk' },
      PROJECTOR,
    ]);
    await sendTransition(admin, requests[0], 'Acknowledged');
    await confirmResourcesFixture(teacher, { ...classSession, requiredResources: ['chalk', 'PROJECTOR'] });
    expect(await getClass()).toMatchObject({
      resourceCheck: 'AllAvailable',
      resourceRequests: [{ item: 'Chalk', state: 'Acknowledged' }],
    });
  });

  test('refuses an invalid check with a message that names the cause', async () => {
    const { teacher, classSession, getClass } = await createCheckedClass([]);
    const missingItem = { ...PROJECTOR, available: false };
    for (const [items, expected] of [
      [[], 'Mark the item “Projector”'],
      [[PROJECTOR], 'Mark each item'],
      [[missingItem, { name: 'projector', available: true }], 'listed twice'],
      ...[0, 1000, 1.5, '2'].map((quantity) => [[{ ...missingItem, quantity }], 'Quantity must be']),
      [[{ ...missingItem, note: 'x'.repeat(301) }], 'Note can have up to 300'],
      [[{ ...missingItem, neededBy: 'soon' }], 'Needed by'],
      [[missingItem, { name: 'a\0', available: true }], 'Item has a character'],
    ]) {
      const response = await teacher.sendRequest('PUT', `/api/classes/${classSession.id}/resource-check`, {
        items,
      });
      expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(expected) } });
    }
    expect(await getClass()).toMatchObject({ resourceCheck: 'AllAvailable', resourceRequests: [] });
  });

  test('a bulk check reports each class that it does not record, and notifies once', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classIds = [];
    for (const hour of [10, 11, 12]) {
      classIds.push((await createClassFixture(admin, teacher, { startAt: `2027-01-12T${hour}:00:00Z` })).id);
    }
    classIds.push((await createClassFixture(admin, admin)).id);
    await admin.sendRequest('POST', `/api/classes/${classIds[2]}/cancel`, {});
    const checks = classIds.map((classId) => ({ classId, items: [{ ...PROJECTOR, available: false }] }));
    expect(await teacher.api.confirmResourceChecks({ body: { checks } })).toMatchObject({
      appliedIds: classIds.slice(0, 2),
      failures: [
        { id: classIds[2], code: 'class_cancelled' },
        { id: classIds[3], code: 'forbidden' },
      ],
    });
    expect(await admin.api.getQueueCounts()).toMatchObject({ requestCount: 2 });
    expect(await listNotifications(admin, 'resource_requested')).toHaveLength(1);
  });

  test('lists unconfirmed classes within 24 hours apart from those that ended', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classes = [];
    for (const time of ['04T09:00', '11T06:00', '11T07:00', '11T09:00', '12T05:59', '12T07:00']) {
      classes.push(await createClassFixture(admin, teacher, { startAt: `2027-01-${time}:00Z` }));
    }
    await confirmResourcesFixture(teacher, classes[3]);
    const listClasses = (period) =>
      fetchAllPages((cursor) => admin.api.listUnconfirmedClasses({ query: { period, cursor, limit: 1 } }));
    expect(await admin.api.getUnconfirmedCounts()).toEqual({ endedCount: 2, upcomingCount: 2 });
    expect(await listClasses('ended')).toEqual([classes[1], classes[0]]);
    expect(await listClasses('upcoming')).toEqual([classes[2], classes[4]]);
  });
});

describe('resource requests', () => {
  test('Request Resource keeps the check, and refuses an item that has an active request', async () => {
    const { teacher, classSession, getClass } = await createCheckedClass([]);
    const sendRequest = (item) =>
      teacher.sendRequest('POST', `/api/classes/${classSession.id}/resource-requests`, { item });
    const responses = await Promise.all(['Chalk', 'chalk'].map(sendRequest));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getClass()).toMatchObject({ resourceCheck: 'AllAvailable', requestStates: ['Open'] });
  });

  test('provisions an Open request in one step, after which it is final', async () => {
    const { admin, teacher, classSession, getClass, requests } = await createCheckedClass();
    expect((await sendTransition(teacher, requests[0], 'Provisioned')).status).toBe(403);
    expect((await sendTransition(admin, requests[0], 'Provisioned')).status).toBe(200);
    for (const state of ['Open', 'Acknowledged', 'Provisioned', 'Declined']) {
      expect((await sendTransition(admin, requests[0], state, 'None left')).status).toBe(409);
    }
    await confirmResourcesFixture(teacher, classSession, [PROJECTOR]);
    expect(await getClass()).toMatchObject({
      resourceCheck: 'MissingReported',
      resourceRequests: [{ state: 'Provisioned', handledBy: admin.staffId }],
    });
    expect(await listNotifications(teacher, 'resource_updated')).toHaveLength(1);
  });

  test('declining requires a reason', async () => {
    const { admin, getClass, requests } = await createCheckedClass();
    expect(await sendTransition(admin, requests[0], 'Declined', ' ')).toMatchObject({
      status: 400,
      body: { message: 'Reason is required.' },
    });
    await sendTransition(admin, requests[0], 'Declined', 'In repair');
    expect((await getClass()).resourceRequests).toMatchObject([
      { state: 'Declined', declineReason: 'In repair' },
    ]);
  });

  test('only the requesting teacher can list or withdraw a request', async () => {
    const { school, admin, teacher, getClass, requests } = await createCheckedClass();
    const url = `/api/resource-requests/${requests[0].id}`;
    for (const user of [
      await createMemberFixture(server, school),
      (await createSchoolFixture(server)).admin,
    ]) {
      expect((await user.api.listResourceRequests({ query: {} })).items).toEqual([]);
      expect((await user.sendRequest('DELETE', url)).status).toBe(403);
      expect((await sendTransition(user, requests[0], 'Provisioned')).status).toBe(403);
    }
    expect((await admin.sendRequest('DELETE', url)).status).toBe(403);
    expect((await teacher.api.listResourceRequests({ query: {} })).items).toMatchObject(requests);
    expect((await teacher.sendRequest('DELETE', url)).status).toBe(200);
    expect((await getClass()).resourceRequests).toEqual([]);
  });

  test('withdraw against acknowledge has exactly one successful write', async () => {
    const items = Array.from({ length: 12 }, (_value, index) => ({ name: `Item ${index}` }));
    const { admin, teacher, getClass, requests } = await createCheckedClass(items);
    for (const request of requests) {
      const responses = await Promise.all([
        teacher.sendRequest('DELETE', `/api/resource-requests/${request.id}`),
        sendTransition(admin, request, 'Acknowledged'),
      ]);
      const state = (await getClass()).resourceRequests.find(({ id }) => id === request.id)?.state;
      expect([
        [200, 403, undefined],
        [409, 200, 'Acknowledged'],
      ]).toContainEqual([...responses.map(({ status }) => status), state]);
    }
  });

  test('a bulk transition reports each request that it does not change, and notifies once', async () => {
    const { admin, teacher, requests } = await createCheckedClass([
      { name: 'Chalk' },
      { name: 'Globe' },
      PROJECTOR,
    ]);
    await sendTransition(admin, requests[0], 'Declined', 'None left');
    const requestIds = [...requests.map(({ id }) => id), randomUUID()];
    expect(
      await admin.api.transitionResourceRequests({ body: { requestIds, state: 'Provisioned' } }),
    ).toMatchObject({
      appliedIds: requestIds.slice(1, 3),
      failures: [
        { id: requestIds[0], message: 'This request is already declined.' },
        { id: requestIds[3], code: 'forbidden' },
      ],
    });
    expect(await listNotifications(teacher, 'resource_updated')).toHaveLength(2);
  });

  test('lists by neededBy across states and pages, and totals a day by item', async () => {
    const { admin, teacher, requests } = await createCheckedClass([
      { name: 'Chalk', quantity: 2, neededBy: '2027-01-12T10:00:00Z' },
      { name: 'Globe', neededBy: '2027-01-13T00:00:00Z' },
      PROJECTOR,
    ]);
    const scienceClass = await createClassFixture(admin, teacher, {
      startAt: '2027-01-12T08:00:00Z',
      subject: 'Science',
      room: 'Lab',
    });
    await confirmResourcesFixture(teacher, scienceClass, [{ name: 'chalk', quantity: 5 }]);
    await sendTransition(admin, requests[0], 'Acknowledged');
    await sendTransition(admin, requests[2], 'Provisioned');
    const listItems = async (filter) =>
      (
        await fetchAllPages((cursor) =>
          admin.api.listResourceRequests({ query: { ...filter, cursor, limit: 2 } }),
        )
      ).map(({ item }) => item);

    expect(await listItems({ state: 'Active' })).toEqual(['chalk', 'Chalk', 'Globe']);
    expect(await listItems({ order: 'desc' })).toEqual(['Globe', 'Chalk', 'Projector', 'chalk']);
    expect(await listItems({ state: 'Open', subject: 'Mathematics' })).toEqual(['Globe']);
    const query = { neededFrom: '2027-01-12T00:00:00Z', neededTo: '2027-01-13T00:00:00Z' };
    expect((await admin.api.listResourceTotals({ query })).items).toEqual([
      { item: 'chalk', quantity: 7, requestCount: 2, rooms: ['Lab', 'Room 4'] },
    ]);
  });

  test('restoring a class reopens only the requests that its cancellation declined', async () => {
    const { admin, classSession, getClass, requests } = await createCheckedClass([
      { name: 'Chalk' },
      { name: 'Globe' },
      PROJECTOR,
    ]);
    const getStates = async () => (await getClass()).resourceRequests.map(({ state }) => state);
    await sendTransition(admin, requests[0], 'Declined', 'The class was cancelled.');
    await sendTransition(admin, requests[1], 'Provisioned');
    const context = createContext(server.services, null);
    await declineClassRequests(context, [classSession.id]);
    expect(await getStates()).toEqual(['Declined', 'Provisioned', 'Declined']);
    await reopenClassRequests(context, [classSession.id]);
    expect(await getStates()).toEqual(['Declined', 'Provisioned', 'Open']);
  });
});
