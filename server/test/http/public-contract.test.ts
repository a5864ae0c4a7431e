import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';

import { openEventSocket } from '../support/event-socket';
import { PHOTO_BYTES } from '../support/evidence-fixture';
import { PDF_BYTES } from '../support/file-fixture';
import { useTestServer } from '../support/use-test-server';

// Outside scripts rely on these paths and fields, so they are spelled out here and not read from the route table.

const server = await useTestServer();
const anyText = expect.any(String);
const range = 'from=2027-01-12T09:00:00Z&to=2027-01-26T09:00:00Z';

function createCaller(token = undefined) {
  return async (request, body = undefined, expectedStatus = 200) => {
    const [method, path] = request.split(' ');
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.status, `${request}: ${text}`).toBe(expectedStatus);
    return response.headers.get('content-type').includes('json') ? JSON.parse(text) : text;
  };
}

async function signUp(email) {
  const credentials = { email, password: 'eight ch' };
  expect(await createCaller()('POST /auth/signup', credentials)).toEqual({ token: anyText });
  return createCaller((await createCaller()('POST /auth/signin', credentials)).token);
}

async function uploadBytes(callApi, fields, bytes) {
  const { id, url, headers } = await callApi('POST /api/uploads', { ...fields, sizeBytes: bytes.length });
  expect((await fetch(url, { method: 'PUT', headers, body: bytes })).status).toBe(200);
  await callApi(`POST /api/uploads/${id}/validate`, {});
  return id;
}

/** Creates a school whose teacher has three weekly classes, of which `range` selects the first two. */
async function createSchool(name) {
  const created = await (
    await signUp(`admin@${name}.example`)
  )('POST /api/schools', { name, timeZone: 'Africa/Nairobi', displayName: 'Grace' });
  const { school } = created;
  const { token } = await (
    await signUp(`teacher@${name}.example`)
  )('POST /api/members', { joinCode: school.joinCode, role: 'teacher', displayName: 'Amina' });
  const [callAsAdmin, callAsTeacher] = [createCaller(created.token), createCaller(token)];
  const account = await callAsTeacher('GET /api/me');
  const { items: classes } = await callAsAdmin('POST /api/classes', {
    teacherId: account.member.staffId,
    subject: 'Mathematics',
    group: '7A',
    startAt: '2027-01-12T09:00Z',
    endAt: '2027-01-12T10:00:00.000000+00:00',
    requiredResources: ['Projector'],
    repeatWeekCount: 3,
  });
  return { school, token, account, classes, classId: classes[0].id, callAsAdmin, callAsTeacher };
}

test('accounts and members', async () => {
  await createCaller()('GET /healthz');
  const { school, account, callAsAdmin, callAsTeacher } = await createSchool('accounts');
  expect(school).toEqual({ id: anyText, name: 'accounts', joinCode: expect.stringMatching(/^\w{8}$/) });
  const member = { staffId: anyText, role: 'teacher', displayName: 'Amina' };
  expect(account).toMatchObject({
    email: 'teacher@accounts.example',
    member: { ...member, schoolId: school.id },
  });

  const callAsDeputy = await signUp('deputy@accounts.example');
  expect((await callAsDeputy('GET /api/me')).member).toBeNull();
  await callAsDeputy('POST /api/members', {
    joinCode: school.joinCode,
    role: 'admin',
    displayName: 'Joseph',
  });
  expect((await callAsDeputy('GET /api/me')).member.role).toBe('admin_pending');
  expect(await callAsAdmin('GET /api/members')).toMatchObject({
    items: [{ ...member, userId: account.userId }, { role: 'admin' }, { role: 'admin_pending' }],
    nextCursor: null,
  });

  await callAsAdmin(`DELETE /api/members/${account.userId}`);
  expect(await callAsTeacher(`GET /api/classes?${range}`, undefined, 403)).toEqual({
    code: anyText,
    message: "You don't have access",
  });
  await callAsTeacher('POST /auth/signout', {});
  await callAsTeacher('GET /api/me', undefined, 401);
});

test('classes and live events', async () => {
  const { school, token, account, classes, classId, callAsAdmin, callAsTeacher } =
    await createSchool('classes');
  expect(await callAsTeacher(`GET /api/classes?${range}`)).toEqual({
    items: classes.slice(0, 2),
    nextCursor: null,
  });
  const { nextCursor } = await callAsTeacher(`GET /api/classes?${range}&limit=1`);
  expect((await callAsTeacher(`GET /api/classes?${range}&cursor=${nextCursor}`)).items).toEqual([classes[1]]);

  const connection = await openEventSocket(server, { token });
  await callAsAdmin(`POST /api/classes/${classId}/cancel`, {});
  await connection.waitForEvent({ classIds: [classId] });
  expect(connection.events[0]).toEqual({ type: 'subscribed' });
  expect(await callAsTeacher(`GET /api/classes/${classId}`)).toMatchObject({
    id: classId,
    schoolId: school.id,
    teacherId: account.member.staffId,
    subject: 'Mathematics',
    group: '7A',
    room: null,
    startAt: '2027-01-12T09:00:00.000Z',
    endAt: '2027-01-12T10:00:00.000Z',
    requiredResources: ['Projector'],
    planStatus: 'Pending',
    resourceCheck: 'NotDone',
    evidenceStatus: 'NotDue',
    cancelled: true,
    seriesId: anyText,
    updatedAt: anyText,
  });
});

test('plans, files, notifications and reports', async () => {
  const { account, classes, classId, callAsAdmin, callAsTeacher } = await createSchool('plans');
  const file = { fileName: 'Week #4.pdf', mimeType: 'application/pdf' };
  const uploadId = await uploadBytes(callAsTeacher, { ...file, classId, purpose: 'plan' }, PDF_BYTES);
  const submission = { classIds: [classId], uploadIds: [uploadId] };
  await callAsTeacher('POST /api/plans', submission);
  await callAsTeacher('POST /api/plans', submission);
  const { planVersions } = await callAsAdmin(`GET /api/classes/${classId}`);
  expect(planVersions).toMatchObject([{ version: 1, files: [{ ...file, sizeBytes: PDF_BYTES.length }] }]);

  const getFile = () => callAsAdmin(`GET /api/files/${planVersions[0].files[0].id}`);
  await vi.waitFor(async () => expect((await getFile()).previewState).toBe('ready'), { timeout: 100_000 });
  const { url, pageUrls } = await getFile();
  expect(PDF_BYTES.equals(Buffer.from(await (await fetch(url)).arrayBuffer()))).toBe(true);
  expect((await (await fetch(pageUrls[0])).blob()).type).toMatch(/^image\//);

  const review = { planVersionIds: [planVersions[0].id], decision: 'approve' };
  await callAsAdmin('POST /api/plan-reviews', review);
  expect(await callAsAdmin('POST /api/plan-reviews', review, 409)).toMatchObject({
    message: 'Already reviewed',
    stalePlanVersionIds: review.planVersionIds,
  });
  expect(await callAsTeacher(`GET /api/classes/${classId}`)).toMatchObject({
    planStatus: 'Approved',
    feedbackMessages: [{ classId, authorId: anyText, kind: 'approval', planVersionId: planVersions[0].id }],
  });
  const { items: notifications } = await callAsTeacher('GET /api/notifications');
  expect(notifications[0]).toMatchObject({
    userId: account.userId,
    type: 'approved',
    refId: classId,
    read: false,
  });

  server.clock.setTime(classes[2].endAt);
  const row = {
    teacherId: account.member.staffId,
    displayName: 'Amina',
    classCount: 2,
    missingPlanCount: 1,
    approvedPlanCount: 1,
  };
  expect(await callAsTeacher(`GET /api/reports/summary?${range}`)).toMatchObject({
    items: [row],
    nextCursor: null,
  });
  const csv = await callAsTeacher(`GET /api/reports/summary.csv?${range}`);
  expect(Papa.parse(csv.trim(), { header: true, dynamicTyping: true }).data).toMatchObject([row]);
});

test('resources and evidence', async () => {
  const { classes, classId, callAsAdmin, callAsTeacher } = await createSchool('evidence');
  const [{ startAt, endAt }] = classes;
  await callAsTeacher(`PUT /api/classes/${classId}/resource-check`, {
    items: [{ name: 'Projector', available: false }],
  });
  const { items: requests } = await callAsAdmin('GET /api/resource-requests?state=Open');
  expect(requests).toMatchObject([
    { classId, item: 'Projector', quantity: 1, neededBy: startAt, state: 'Open' },
  ]);
  const transition = { state: 'Declined', declineReason: 'It is broken' };
  await callAsAdmin(`POST /api/resource-requests/${requests[0].id}/transition`, transition);

  server.clock.setTime(endAt);
  const upload = { classId, purpose: 'evidence', fileName: 'board.png', mimeType: 'image/png' };
  const photo = { caption: 'Board', takenAt: startAt };
  const submission = {
    photos: [{ ...photo, uploadId: await uploadBytes(callAsTeacher, upload, PHOTO_BYTES) }],
  };
  await callAsTeacher(`POST /api/classes/${classId}/evidence`, submission);
  await callAsTeacher(`POST /api/classes/${classId}/evidence`, submission);
  expect(await callAsAdmin(`GET /api/classes/${classId}`)).toMatchObject({
    resourceCheck: 'MissingReported',
    resourceRequests: [transition],
    evidenceStatus: 'Received',
    evidencePhotos: [{ ...photo, id: anyText, fileId: anyText }],
  });
});
