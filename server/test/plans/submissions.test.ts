import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { getPlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { uploadFile } from '../../dev/upload-file';
import { createPlanPdf, reviewPlanFixture, submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { DAY_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';
import { createWeekClasses, getClassDetails, getPlanStatuses, listNotificationRefIds } from './plan-records';

const server = await useTestServer();

function uploadPlanFile(teacher, { id }, fileName = 'Plan.pdf', bytes = createPlanPdf()) {
  return uploadFile(teacher.api, { classId: id, purpose: 'plan', fileName, bytes });
}

describe('submitPlan', () => {
  test('revises one of five approved classes alone, and does not make it late', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classes = await createWeekClasses(admin, teacher);
    const versions = await submitPlanFixture(teacher, classes);
    expect(new Set(versions.map(({ files }) => files[0].id)).size).toBe(1);
    expect(await listNotificationRefIds(server, admin, 'plan_submitted')).toEqual([classes[0].id]);
    await reviewPlanFixture(admin, versions);

    server.clock.setTime('2027-01-21T09:30:00Z');
    await submitPlanFixture(teacher, [classes[3]]);

    const details = await getClassDetails(teacher, classes);
    expect(details.map(({ planStatus }) => planStatus)).toEqual([
      'Approved',
      'Approved',
      'Approved',
      'Submitted',
      'Approved',
    ]);
    expect(details.map(({ planVersions }) => planVersions.length)).toEqual([1, 1, 1, 2, 1]);
    expect(getPlanTimeliness(details[3], server.clock.getNow())).toBe('on_time');
    expect((await admin.api.listWaitingPlans({ query: {} })).items).toMatchObject([
      { classes: [{ id: classes[3].id, version: 2, isLate: false }] },
    ]);
  });

  test('stores photographed pages in the order of uploadIds', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classSession = await createClassFixture(admin, teacher);
    const bytes = await sharp({ create: { width: 40, height: 60, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    const ids = [];
    for (const name of ['a.jpg', 'b.jpg', 'c.jpg'])
      ids.push(await uploadPlanFile(teacher, classSession, name, bytes));

    await teacher.api.submitPlan({
      body: { classIds: [classSession.id], uploadIds: [ids[2], ids[0], ids[1]] },
    });

    const [{ planVersions }] = await getClassDetails(admin, [classSession]);
    expect(planVersions.map(({ files }) => files.map(({ fileName }) => fileName))).toEqual([
      ['c.jpg', 'a.jpg', 'b.jpg'],
    ]);
  });

  test.each([
    ['with a submissionId', randomUUID()],
    ['without a submissionId', undefined],
  ])(
    'adds nothing for a repeat %s, whether concurrent or weeks after a cancellation',
    async (_name, submissionId) => {
      const { admin, teacher } = await createSchoolFixture(server);
      const classSession = await createClassFixture(admin, teacher);
      const body = {
        classIds: [classSession.id],
        uploadIds: [await uploadPlanFile(teacher, classSession)],
        submissionId,
      };

      await Promise.all([1, 2, 3].map(() => teacher.api.submitPlan({ body })));
      expect((await admin.sendRequest('POST', `/api/classes/${classSession.id}/cancel`, {})).status).toBe(
        200,
      );
      server.clock.advanceTime(21 * DAY_MS);
      await teacher.api.submitPlan({ body });

      expect((await getClassDetails(teacher, [classSession]))[0].planVersions).toHaveLength(1);
      expect(await listNotificationRefIds(server, admin, 'plan_submitted')).toHaveLength(1);
    },
  );

  test('stores a plan whose submissionId was used only for another class', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classes = await createWeekClasses(admin, teacher, 2);

    for (const classSession of classes) {
      const uploadIds = [await uploadPlanFile(teacher, classSession)];
      await teacher.api.submitPlan({
        body: { classIds: [classSession.id], uploadIds, submissionId: 'week-2' },
      });
    }

    expect(await getPlanStatuses(teacher, classes)).toEqual(['Submitted', 'Submitted']);
  });

  test('numbers concurrent submissions consecutively', async () => {
    const { admin, teacher } = await createSchoolFixture(server);
    const classes = await createWeekClasses(admin, teacher, 2);

    await Promise.all(
      [classes, [...classes].reverse(), classes].map((order) => submitPlanFixture(teacher, order)),
    );

    for (const { planVersions } of await getClassDetails(teacher, classes)) {
      expect(planVersions.map(({ version }) => version)).toEqual([1, 2, 3]);
    }
  });

  test("changes no class when one is cancelled, unknown or another teacher's, and keeps the upload", async () => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    const [ownClass, cancelledClass] = await createWeekClasses(admin, teacher, 2);
    const otherClass = await createClassFixture(admin, await createMemberFixture(server, school));
    await admin.sendRequest('POST', `/api/classes/${cancelledClass.id}/cancel`, {});
    const uploadIds = [await uploadPlanFile(teacher, ownClass)];
    const submitWith = (...ids) =>
      teacher.api.submitPlan({ body: { classIds: [ownClass.id, ...ids], uploadIds } });

    await expect(submitWith(cancelledClass.id)).rejects.toMatchObject({ code: 'class_cancelled' });
    await expect(submitWith(otherClass.id)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(submitWith(randomUUID())).rejects.toMatchObject({ code: 'forbidden' });
    expect(await getPlanStatuses(admin, [ownClass, cancelledClass, otherClass])).toEqual(
      Array(3).fill('Pending'),
    );

    await submitWith();
    expect(await getPlanStatuses(admin, [ownClass])).toEqual(['Submitted']);
  });

  test('reuses an earlier document only for a teacher who can read it', async () => {
    const { school, admin, teacher } = await createSchoolFixture(server);
    const otherTeacher = await createMemberFixture(server, school);
    const classes = await createWeekClasses(admin, teacher, 3);
    const otherClass = await createClassFixture(admin, otherTeacher);
    const [{ documentId }] = await submitPlanFixture(teacher, [classes[0]], { fileName: 'First.pdf' });
    await submitPlanFixture(teacher, [classes[1]], { fileName: 'Second.pdf' });

    await teacher.api.submitPlan({ body: { classIds: [classes[2].id], documentId } });

    expect(await getClassDetails(teacher, [classes[2]])).toMatchObject([
      { planStatus: 'Submitted', planVersions: [{ documentId }] },
    ]);
    expect(
      await fetchAllPages((cursor) => teacher.api.listPlanDocuments({ query: { cursor, limit: 1 } })),
    ).toMatchObject([
      { files: [{ fileName: 'Second.pdf' }] },
      { files: [{ fileName: 'First.pdf' }], startAt: classes[2].startAt },
    ]);
    expect((await otherTeacher.api.listPlanDocuments({ query: {} })).items).toEqual([]);
    await expect(
      otherTeacher.api.submitPlan({ body: { classIds: [otherClass.id], documentId } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await expect(teacher.api.submitPlan({ body: { classIds: [classes[2].id] } })).rejects.toMatchObject({
      status: 400,
    });
  });
});
