import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { ERRORS } from '@lesson-tracker/domain/errors';
import { routes } from '@lesson-tracker/domain/routes/table';
import readWorkbook from 'read-excel-file/node';
import { afterEach, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { openEventSocket } from '../support/event-socket';
import { readPdf } from '../support/export-readers';
import { MINUTE_MS } from '../support/test-time';
import { createAccessFixture, ROLES, UUID_PATTERN } from './access-fixture';
import { createSnapshot, useServerWithoutWorkers } from './restorable-server';
import { getRouteCase, ROUTE_CASES } from './route-cases';
import { listFields, replaceField, sendRouteRequest } from './route-requests';

const server = await useServerWithoutWorkers();
const { records, otherRecords, usersByRole, hiddenValuesByRole } = await createAccessFixture(server);
const snapshot = await createSnapshot(server);
const routeEntries = Object.entries(routes);
const sessionRouteEntries = routeEntries.filter(([, route]) => route.access !== 'public');

async function restoreChangedState() {
  if ((await snapshot.listChanges()).length > 0) await snapshot.restoreState();
}

afterEach(restoreChangedState);

function sendAs(role, route, input) {
  return sendRouteRequest(server, usersByRole[role], route, input);
}

function findHiddenValues(role, text) {
  return hiddenValuesByRole[role].filter((value) => text.includes(value));
}

async function readResponseText({ headers, bytes }) {
  const mediaType = headers.get('content-type');
  if (mediaType === 'application/pdf') return (await readPdf(bytes)).text;
  return mediaType.includes('spreadsheetml') ? JSON.stringify(await readWorkbook(bytes)) : bytes.toString();
}

/** A bulk route refuses by responding 200 with a failure for each item. */
async function expectRefusal({ status, body }, code, label) {
  const { status: expectedStatus, message } = ERRORS[code];
  const expected = body?.appliedIds
    ? { status: 200, body: { appliedIds: [], failures: [{ id: expect.any(String), code, message }] } }
    : { status: expectedStatus, body: { code, message } };
  expect({ status, body }, label).toEqual(expected);
  expect(await snapshot.listChanges(), label).toEqual([]);
}

function listIdFields(input) {
  return listFields(input).filter(
    ({ value }) => typeof value === 'string' && value.match(UUID_PATTERN)?.[0] === value,
  );
}

test('every route has an access case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(Object.keys(routes).sort());
});

test("the leak check finds the owner's records in the administrator's responses", async () => {
  for (const routeName of [
    'listClassDetails',
    'searchPlans',
    'getSummaryCsv',
    'getSummaryWorkbook',
    'getRegister',
  ]) {
    const response = await sendAs('admin', routes[routeName], getRouteCase(routeName).createInput(records));
    expect(findHiddenValues('otherTeacher', await readResponseText(response)), routeName).toContain(
      records.owner.displayName,
    );
  }
});

test.each(routeEntries)('%s serves only its roles, and only their own data', async (routeName, route) => {
  const { permittedRoles, createInput, refusalCode } = getRouteCase(routeName);
  for (const role of ROLES) {
    const response = await sendAs(role, route, createInput(records));
    if (!permittedRoles.includes(role)) {
      await expectRefusal(response, role === 'anonymous' ? 'unauthenticated' : refusalCode, role);
      continue;
    }
    expect(response.status, `${role}: ${response.body?.message}`).toBe(200);
    expect(response.body?.appliedIds, role).not.toEqual([]);
    // The token in the URL is the owner's credential.
    if (!route.query?.shape.token)
      expect(findHiddenValues(role, await readResponseText(response)), role).toEqual([]);
    await restoreChangedState();
  }
});

describe.each(
  sessionRouteEntries.filter(
    ([name]) => name in ROUTE_CASES && listIdFields(getRouteCase(name).createInput(records)).length > 0,
  ),
)('%s', (routeName, route) => {
  const { permittedRoles, createInput } = getRouteCase(routeName);
  const input = createInput(records);

  test('refuses unknown ids with the same 403', async () => {
    const unknownInput = JSON.parse(JSON.stringify(input).replace(UUID_PATTERN, () => randomUUID()));
    for (const role of permittedRoles)
      await expectRefusal(await sendAs(role, route, unknownInput), 'forbidden', role);
  });

  test("refuses one id of another school among the caller's own", async () => {
    for (const { path, value } of listIdFields(createInput(otherRecords))) {
      const response = await sendAs(permittedRoles[0], route, replaceField(input, path, value));
      await expectRefusal(response, 'forbidden', path.join('.'));
    }
  });
});

test.each(routeEntries.filter(([, route]) => route.query?.shape.teacherId))(
  '%s answers a filter on an inaccessible teacherId as it does an unknown one',
  async (routeName, route) => {
    const input = getRouteCase(routeName).createInput(records);
    for (const role of ['otherTeacher', 'otherSchoolAdmin']) {
      const filterByTeacher = async (teacherId) =>
        readResponseText(await sendAs(role, route, replaceField(input, ['query', 'teacherId'], teacherId)));
      expect(await filterByTeacher(records.owner.staffId), role).toBe(await filterByTeacher(randomUUID()));
    }
  },
);

describe('live events', () => {
  const signedInRoles = ROLES.filter((role) => role !== 'anonymous');
  const schoolRoles = ['owner', 'otherTeacher', 'admin'];

  /** Returns the events that each role receives for a request. */
  async function collectEvents(sendRequest) {
    const connections = await Promise.all(
      signedInRoles.map((role) => openEventSocket(server, usersByRole[role])),
    );
    expect((await sendRequest()).status).toBe(200);
    for (const { socket, closeCode } of connections) {
      // The server sends events before the response, so they arrive before the end of the closing handshake.
      socket.close();
      await closeCode;
    }
    return Object.fromEntries(signedInRoles.map((role, index) => [role, connections[index].events.slice(1)]));
  }

  test('need a session', async () => {
    const [error] = await once(new WebSocket(`${server.url}/api/events`), 'error');
    expect(error.message).toContain('401');
  });

  test.each(sessionRouteEntries.filter(([, route]) => route.method !== 'GET'))(
    'of %s reach only those who have access',
    async (routeName, route) => {
      const {
        permittedRoles: [callerRole],
        createInput,
      } = getRouteCase(routeName);
      const input = createInput(records);
      const eventsByRole = await collectEvents(() => sendAs(callerRole, route, input));
      for (const [role, events] of Object.entries(eventsByRole)) {
        expect(findHiddenValues(role, JSON.stringify(events)), role).toEqual([]);
        const isInvolved = role === callerRole || input.params?.userId === usersByRole[role].userId;
        if (!isInvolved && !schoolRoles.includes(role)) expect(events, role).toEqual([]);
      }
      for (const { id } of Object.values(records.owner.classes)) {
        if (routeName === 'reserveUpload' || !JSON.stringify(input).includes(id)) continue;
        const expectedEvent = { type: 'class_changed', classIds: expect.arrayContaining([id]) };
        expect(eventsByRole.owner).toContainEqual(expectedEvent);
        expect(eventsByRole.admin).toContainEqual(expectedEvent);
      }
    },
  );
});

describe('signed URLs', () => {
  const { owner } = records;
  const { readSignedFile, writeSignedFile } = routes;
  const readInput = getRouteCase('readSignedFile').createInput(records);
  const writeInput = getRouteCase('writeSignedFile').createInput(records);
  const alterToken = (input) =>
    replaceField(
      input,
      ['query', 'token'],
      input.query.token.replace(/(?<=^.{30})./, (character) => (character === 'A' ? 'B' : 'A')),
    );
  const expireUrls = () => server.clock.advanceTime(15 * MINUTE_MS);

  async function commitUpload() {
    await owner.api.validateUpload({ params: { id: owner.reservation.id } });
    await owner.api.submitPlan({
      body: { classIds: [owner.classes.pending.id], uploadIds: [owner.reservation.id] },
    });
  }

  test.each([
    ['an expired read URL', readSignedFile, readInput, expireUrls],
    ['an expired write URL', writeSignedFile, writeInput, expireUrls],
    ['an altered read URL', readSignedFile, alterToken(readInput), undefined],
    ['an altered write URL', writeSignedFile, alterToken(writeInput), undefined],
    ['a read URL used to write', writeSignedFile, { ...writeInput, ...readInput }, undefined],
    ['a write URL used to read', readSignedFile, { query: writeInput.query }, undefined],
    ['a write URL reused after the commit', writeSignedFile, writeInput, commitUpload],
  ])('%s is refused for every role', async (_name, route, input, prepareState) => {
    await prepareState?.();
    for (const role of ROLES) {
      expect(await sendAs(role, route, input), role).toMatchObject({
        status: 403,
        body: { code: 'invalid_signed_url' },
      });
    }
  });
});

test('a removed teacher loses each route to their own records', async () => {
  await records.admin.api.removeMember({ params: { userId: records.owner.userId } });
  for (const [routeName, route] of routeEntries.filter(([, { access }]) => access === 'member')) {
    expect(
      (await sendAs('owner', route, getRouteCase(routeName).createInput(records))).status,
      routeName,
    ).toBe(403);
  }
});

test("an administrator who becomes a teacher can read none of the teachers' records", async () => {
  const { admin, secondAdmin, owner } = records;
  await admin.api.setMemberRole({ params: { userId: secondAdmin.userId }, body: { role: 'teacher' } });
  for (const [routeName, route] of sessionRouteEntries.filter(([, { method }]) => method === 'GET')) {
    const response = await sendAs('secondAdmin', route, getRouteCase(routeName).createInput(records));
    expect(await readResponseText(response), routeName).not.toContain(owner.displayName);
  }
});

test.each(routeEntries.filter(([, route]) => route.maxBodyBytes))(
  '%s refuses an anonymous caller before it parses the body',
  async (_routeName, route) => {
    await expectRefusal(await sendAs('anonymous', route, { bytes: '{' }), 'unauthenticated');
  },
);

test("a timetable import ignores the assignment of another school's teacher", async () => {
  const { admin, owner, timetableImport } = records;
  const body = { teachers: { [owner.displayName]: otherRecords.owner.staffId } };
  expect(await admin.api.saveTimetableAnswers({ params: timetableImport.params, body })).toMatchObject({
    teachers: [{ assignment: owner.staffId, isConfirmed: false }],
    outcome: null,
  });
});
