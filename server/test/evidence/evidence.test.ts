import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';

import { describe, expect, test } from 'vitest';

import { openEventSocket } from '../support/event-socket';
import {
  confirmResourcesFixture,
  submitEvidenceFixture,
  uploadPhotoFixture,
} from '../support/evidence-fixture';
import { createAdminFixture, createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { DAY_MS, TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const PAST_START = '2027-01-08T09:00:00.000Z';

async function createEvidenceClass(startAt = PAST_START, timeZone = 'UTC') {
  const fixture = await createSchoolFixture(server, { timeZone });
  const { admin, teacher } = fixture;
  const classSession = await createClassFixture(admin, teacher, { startAt });
  return {
    ...fixture,
    classSession,
    getClass: () => teacher.api.getClass({ params: { id: classSession.id } }),
    sendEvidence: (body, user = teacher) =>
      user.sendRequest('POST', `/api/classes/${classSession.id}/evidence`, body),
  };
}

function reviewClasses(admin, classes, decision = 'accept', note = undefined) {
  const evidenceSubmissionIds = classes.map((classDetail) => classDetail.latestEvidenceSubmissionId);
  return admin.api.reviewEvidence({ body: { evidenceSubmissionIds, decision, note } });
}

function listNotifications({ userId }, type) {
  return server.database
    .selectFrom('notifications')
    .select('id')
    .where((builder) => builder.and({ userId, type }))
    .execute();
}

describe('submission', () => {
  test('needs the end of the class and its resource check, without waiting for the job', async () => {
    const { admin, teacher, classSession, getClass, sendEvidence } =
      await createEvidenceClass(TEST_START_TIME);
    const body = { photos: [{ uploadId: await uploadPhotoFixture(teacher, classSession) }] };
    expect((await sendEvidence(body)).body.code).toBe('class_not_ended');
    server.clock.setTime(classSession.endAt);
    expect((await sendEvidence(body)).body.code).toBe('resource_check_required');
    await confirmResourcesFixture(teacher, classSession);
    expect((await getClass()).evidenceStatus).toBe('Due');
    expect((await sendEvidence(body, admin)).status).toBe(403);
    expect((await sendEvidence(body)).status).toBe(200);
    const photos = [{ uploadId: await uploadPhotoFixture(teacher, classSession) }];
    expect((await sendEvidence({ photos })).body.code).toBe('evidence_already_received');
    expect(await getClass()).toMatchObject({
      evidenceStatus: 'Received',
      evidencePhotos: [{ caption: null, takenAt: null }],
    });
  });

  test("keeps the photos' order, and prefers the request's takenAt to EXIF", async () => {
    const { teacher, classSession, getClass, sendEvidence } = await createEvidenceClass();
    await confirmResourcesFixture(teacher, classSession);
    const bytes = await readFile(new URL('../fixtures/samples/photo_gps_rotated.jpg', import.meta.url));
    await sendEvidence({
      photos: [
        {
          uploadId: await uploadPhotoFixture(teacher, classSession, bytes),
          caption: 'Warm-up',
          takenAt: PAST_START,
        },
        { uploadId: await uploadPhotoFixture(teacher, classSession, bytes), caption: 'Board' },
      ],
    });
    expect((await getClass()).evidencePhotos).toMatchObject([
      { caption: 'Warm-up', takenAt: PAST_START, uploadedAt: TEST_START_TIME },
      { caption: 'Board', takenAt: expect.stringContaining(':02:') },
    ]);
  });

  test("reads a takenAt without an offset in the school's time zone", async () => {
    const { teacher, classSession, getClass, sendEvidence } = await createEvidenceClass(
      PAST_START,
      'Africa/Nairobi',
    );
    await confirmResourcesFixture(teacher, classSession);
    const uploadId = await uploadPhotoFixture(teacher, classSession);

    await sendEvidence({ photos: [{ uploadId, takenAt: '2027-01-08T12:02:00' }] });

    expect((await getClass()).evidencePhotos).toMatchObject([{ takenAt: '2027-01-08T09:02:00.000Z' }]);
  });

  test('refuses an invalid list of photos', async () => {
    const { sendEvidence } = await createEvidenceClass();
    const photos = Array.from({ length: 6 }, () => ({ uploadId: randomUUID() }));
    for (const [invalidPhotos, message] of [
      [[], 'Send between 1 and 5 photos.'],
      [photos, 'Send between 1 and 5 photos.'],
      [[photos[0], photos[0]], 'The list of photos has the same one twice.'],
      [[{ ...photos[0], caption: 'x'.repeat(141) }], 'Caption can have up to 140 characters.'],
      [[{ ...photos[0], takenAt: '2027-02-30T12:02:00' }], 'takenAt must be a valid date and time.'],
      [[{ ...photos[0], takenAt: '0000-01-01T00:00:00' }], 'takenAt must be a valid date and time.'],
    ]) {
      expect(await sendEvidence({ photos: invalidPhotos })).toMatchObject({ status: 400, body: { message } });
    }
  });

  test.each(['accept', 'request_more'])(
    'a submissionId repeated weeks after %s adds nothing',
    async (decision) => {
      const { admin, teacher, classSession, getClass, sendEvidence } = await createEvidenceClass();
      await confirmResourcesFixture(teacher, classSession);
      const body = {
        submissionId: randomUUID(),
        photos: [{ uploadId: await uploadPhotoFixture(teacher, classSession) }],
      };
      expect(await Promise.all([sendEvidence(body), sendEvidence(body)])).toMatchObject([
        { status: 200 },
        { status: 200 },
      ]);
      await reviewClasses(admin, [await getClass()], decision, 'Show the whole board');
      const expected = await getClass();
      server.clock.advanceTime(21 * DAY_MS);
      await server.runJob('expire_uploads');
      expect((await sendEvidence(body)).status).toBe(200);
      expect(await getClass()).toEqual(expected);
      expect(expected.evidencePhotos).toHaveLength(1);
      expect(await listNotifications(admin, 'evidence_received')).toHaveLength(1);
    },
  );
});

describe('review', () => {
  test('Request More needs a note, and a decision on the earlier submission leaves the next one Received', async () => {
    const { admin, teacher, classSession, getClass } = await createEvidenceClass();
    const firstDetail = await submitEvidenceFixture(teacher, classSession, ['First']);
    await expect(reviewClasses(admin, [firstDetail], 'request_more', ' ')).rejects.toThrow(
      'Note is required.',
    );
    await reviewClasses(admin, [firstDetail], 'request_more', 'Show the whole board');
    expect(await getClass()).toMatchObject({
      evidenceStatus: 'MoreRequested',
      feedbackMessages: [{ kind: 'evidence_note', text: 'Show the whole board' }],
    });
    expect(await listNotifications(teacher, 'evidence_more')).toHaveLength(1);

    const secondDetail = await submitEvidenceFixture(teacher, classSession, ['Second']);
    expect((await reviewClasses(admin, [firstDetail])).failures).toMatchObject([
      { message: 'Already reviewed' },
    ]);
    const { items } = await admin.api.listWaitingEvidence({ query: {} });
    expect(items).toMatchObject([{ earlierPhotoCount: 1, photos: [{ caption: 'Second' }] }]);
    expect((await fetch(items[0].photos[0].thumbnailUrl)).headers.get('content-type')).toBe('image/webp');
    expect((await admin.api.listWaitingEvidence({ query: { subject: 'Music' } })).items).toEqual([]);

    await reviewClasses(admin, [secondDetail]);
    expect(await getClass()).toMatchObject({
      evidenceStatus: 'Accepted',
      evidencePhotos: [{ caption: 'First' }, { caption: 'Second' }],
    });
  });

  test('of two concurrent reviews, the second is "Already reviewed"', async () => {
    const { school, admin, teacher, classSession, getClass } = await createEvidenceClass();
    const secondAdmin = await createAdminFixture(server, school, admin);
    const classDetail = await submitEvidenceFixture(teacher, classSession);
    const results = await Promise.all([
      reviewClasses(admin, [classDetail]),
      reviewClasses(secondAdmin, [classDetail], 'request_more', 'Too dark'),
    ]);
    expect(results.flatMap(({ failures }) => failures)).toMatchObject([{ message: 'Already reviewed' }]);
    expect((await getClass()).evidenceStatus).toBe(
      results[0].appliedIds.length === 1 ? 'Accepted' : 'MoreRequested',
    );
  });

  test("an administrator's own class leaves their queue once the school has another, and a bulk review reports it", async () => {
    const { school, admin, teacher, classSession } = await createEvidenceClass();
    const otherSchool = await createEvidenceClass();
    const classes = [
      await submitEvidenceFixture(teacher, classSession),
      await submitEvidenceFixture(admin, await createClassFixture(admin, admin, { startAt: PAST_START })),
      await submitEvidenceFixture(otherSchool.teacher, otherSchool.classSession),
    ];
    expect(await admin.api.getQueueCounts()).toMatchObject({ evidenceCount: 2 });
    await createAdminFixture(server, school, admin);
    expect(await admin.api.getQueueCounts()).toMatchObject({ evidenceCount: 1 });
    expect((await admin.api.listWaitingEvidence({ query: {} })).items).toMatchObject([
      { id: classSession.id },
    ]);
    expect(await reviewClasses(admin, classes)).toMatchObject({
      appliedIds: [classes[0].latestEvidenceSubmissionId],
      failures: [{ code: 'own_class_review' }, { code: 'forbidden' }],
    });
  });

  test('the only administrator reviews their own class', async () => {
    const { admin } = await createSchoolFixture(server);
    const classDetail = await submitEvidenceFixture(
      admin,
      await createClassFixture(admin, admin, { startAt: PAST_START }),
    );
    expect((await reviewClasses(admin, [classDetail])).appliedIds).toHaveLength(1);
  });
});

test('removing a photo deletes its bytes and records who, when and why', async () => {
  const { admin, teacher, classSession, getClass } = await createEvidenceClass();
  const [photo] = (await submitEvidenceFixture(teacher, classSession, ['Pupils', 'Board'])).evidencePhotos;
  const { url } = await admin.api.getFile({ params: { id: photo.fileId } });
  const listStoredPaths = async () =>
    (await readdir(server.storageDirectory, { recursive: true })).filter((path) =>
      path.includes(photo.fileId),
    );
  const removePhoto = (user, reason) =>
    user.sendRequest('POST', `/api/evidence-photos/${photo.id}/remove`, { reason });
  expect((await removePhoto(admin, '')).body.message).toBe('Reason is required.');
  expect((await removePhoto(teacher, 'Faces')).status).toBe(403);
  expect((await removePhoto((await createSchoolFixture(server)).admin, 'Faces')).status).toBe(403);
  expect(await listStoredPaths()).toContain(`${admin.schoolId}/${classSession.id}/evidence/${photo.id}.jpg`);

  expect((await removePhoto(admin, 'Faces')).status).toBe(200);
  expect(await listStoredPaths()).toEqual([]);
  expect((await fetch(url)).ok).toBe(false);
  expect(await getClass()).toMatchObject({
    evidenceStatus: 'Received',
    evidencePhotos: [{ caption: 'Board' }],
    photoRemovals: [
      { id: photo.id, removedByName: 'Grace Wanjiru', removedAt: TEST_START_TIME, reason: 'Faces' },
    ],
  });
});

test('the job persists Due and flags each class that ended unconfirmed once', async () => {
  const { admin, teacher, classSession } = await createEvidenceClass();
  const unconfirmedClass = await createClassFixture(admin, teacher, { startAt: '2027-01-11T06:00:00Z' });
  await confirmResourcesFixture(teacher, classSession);
  await confirmResourcesFixture(teacher, await createClassFixture(admin, teacher));
  const connection = await openEventSocket(server, admin);
  await server.runJob('process_ended_classes');
  await connection.waitForEvent({ type: 'class_changed', classIds: [unconfirmedClass.id] });
  server.clock.advanceTime(DAY_MS);
  await server.runJob('process_ended_classes');

  const rows = await server.database
    .selectFrom('classSessions')
    .select(['evidenceStatus', 'resourceCheckFlaggedAt'])
    .where('schoolId', '=', admin.schoolId)
    .orderBy('startAt')
    .execute();
  expect(rows.map(Object.values)).toEqual([
    ['Due', null],
    ['NotDue', TEST_START_TIME],
    ['NotDue', null],
  ]);
});
