import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { createContext, runTransaction } from '../../src/context';
import { submitPlan } from '../../src/features/plans/submit';
import { openEventSocket } from '../support/event-socket';
import { reviewPlanFixture, submitPlanFixture } from '../support/plan-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import { createWeekClasses, getClassDetails, getPlanStatuses, listNotificationRefIds } from './plan-records';

const server = await useTestServer();

async function createSubmittedFixture(classCount = 3) {
  const fixture = await createSchoolFixture(server);
  const classes = await createWeekClasses(fixture.admin, fixture.teacher, classCount);
  return { ...fixture, classes, versions: await submitPlanFixture(fixture.teacher, classes) };
}

describe('reviewPlans', () => {
  test('records one decision in every class and notifies the teacher once', async () => {
    const { admin, teacher, classes, versions } = await createSubmittedFixture();
    const connection = await openEventSocket(server, teacher);

    await reviewPlanFixture(admin, versions, ' Add objectives ');

    expect(await getClassDetails(teacher, classes)).toMatchObject(
      versions.map(({ id }) => ({
        planStatus: 'Query',
        feedbackMessages: [
          { kind: 'query', text: 'Add objectives', planVersionId: id, authorName: 'Grace Wanjiru' },
        ],
      })),
    );
    expect(await listNotificationRefIds(server, teacher, 'query')).toEqual([classes[0].id]);
    await connection.waitForEvent({
      type: 'class_changed',
      classIds: expect.arrayContaining([classes[2].id]),
    });
  });

  test('refuses the whole review when a newer version was uploaded, and lists the stale version', async () => {
    const { admin, teacher, classes, versions } = await createSubmittedFixture();
    await submitPlanFixture(teacher, [classes[1]]);

    await expect(reviewPlanFixture(admin, versions)).rejects.toMatchObject({
      status: 409,
      message: 'A newer version was uploaded',
      details: { stalePlanVersionIds: [versions[1].id] },
    });
    expect(await getClassDetails(admin, classes)).toMatchObject(
      Array(3).fill({ planStatus: 'Submitted', feedbackMessages: [] }),
    );
    expect(await listNotificationRefIds(server, teacher, 'approved')).toEqual([]);
  });

  test('refuses a review that waited on the class lock of a newer version', async () => {
    const { admin, teacher, classes, versions } = await createSubmittedFixture(1);
    let outcome;

    await runTransaction(createContext(server.services, teacher), async (context) => {
      await submitPlan(context, { classIds: [classes[0].id], documentId: versions[0].documentId });
      outcome = reviewPlanFixture(admin, versions).catch((error) => error);
      const blockedQuery = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await vi.waitUntil(async () => (await blockedQuery.execute(server.database)).rows.length > 0, 20_000);
    });

    expect(await outcome).toMatchObject({ code: 'newer_plan_version' });
    expect(await getPlanStatuses(admin, classes)).toEqual(['Submitted']);
  });

  test('applies the first of two concurrent reviews and answers the other with "Already reviewed"', async () => {
    const { school, admin, teacher, classes, versions } = await createSubmittedFixture();
    const otherAdmin = await createAdminFixture(server, school, admin);

    const results = await Promise.allSettled([
      reviewPlanFixture(admin, versions),
      reviewPlanFixture(otherAdmin, [...versions].reverse(), 'Add objectives'),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      {
        reason: {
          status: 409,
          message: 'Already reviewed',
          details: { stalePlanVersionIds: expect.arrayContaining(versions.map(({ id }) => id)) },
        },
      },
    ]);
    const planStatus = results[0].status === 'fulfilled' ? 'Approved' : 'Query';
    expect(await getClassDetails(admin, classes)).toMatchObject(
      Array(3).fill({ planStatus, feedbackMessages: [{}] }),
    );

    await submitPlanFixture(teacher, classes);
    await expect(reviewPlanFixture(admin, versions)).rejects.toThrow('Already reviewed');
  });

  test("refuses a cancelled class, an unknown version, another school's version and invalid query text", async () => {
    const { admin, classes, versions } = await createSubmittedFixture(2);
    const otherSchool = await createSchoolFixture(server);
    await admin.sendRequest('POST', `/api/classes/${classes[1].id}/cancel`, {});

    await expect(reviewPlanFixture(admin, versions)).rejects.toMatchObject({
      code: 'class_cancelled',
      details: { stalePlanVersionIds: [versions[1].id] },
    });
    await expect(reviewPlanFixture(admin, [versions[0], { id: randomUUID() }])).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(reviewPlanFixture(otherSchool.admin, [versions[0]])).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(reviewPlanFixture(admin, [versions[0]], ' ')).rejects.toThrow('Query text is required.');
    await expect(reviewPlanFixture(admin, [versions[0]], 'x'.repeat(1001))).rejects.toThrow(
      'up to 1000 characters',
    );
    expect(await getPlanStatuses(admin, classes)).toEqual(['Submitted', 'Submitted']);
  });

  test('lets an administrator review their own class only while there is no other administrator', async () => {
    const { school, admin } = await createSchoolFixture(server);
    const versions = await submitPlanFixture(admin, await createWeekClasses(admin, admin, 2));
    await reviewPlanFixture(admin, [versions[0]]);
    expect((await admin.api.getQueueCounts()).planCount).toBe(1);

    const otherAdmin = await createAdminFixture(server, school, admin);

    await expect(reviewPlanFixture(admin, [versions[1]])).rejects.toMatchObject({ code: 'own_class_review' });
    expect((await admin.api.listWaitingPlans({ query: {} })).items).toEqual([]);
    expect((await admin.api.getQueueCounts()).planCount).toBe(0);
    expect((await otherAdmin.api.getQueueCounts()).planCount).toBe(1);
  });

  test("lists the reviewer's distinct query texts, latest first", async () => {
    const { admin, versions } = await createSubmittedFixture();
    for (const [index, text] of ['Add objectives', 'Add homework', 'Add objectives'].entries()) {
      await reviewPlanFixture(admin, [versions[index]], text);
    }

    expect(await admin.api.getRecentQueries()).toEqual({ texts: ['Add objectives', 'Add homework'] });
  });
});

describe('replyToQuery', () => {
  const sendReply = (user, { id }) => user.api.replyToQuery({ params: { id }, body: { text: 'See page 2' } });

  test("answers the query wherever it is open, keeps the status and notifies only the query's author", async () => {
    const { school, admin, teacher, classes, versions } = await createSubmittedFixture(4);
    const otherAdmin = await createAdminFixture(server, school, admin);
    await reviewPlanFixture(admin, versions.slice(0, 3), 'Add objectives');
    await reviewPlanFixture(otherAdmin, [versions[3]], 'Add homework');
    await submitPlanFixture(teacher, [classes[2]]);

    await sendReply(teacher, classes[1]);

    const details = await getClassDetails(admin, classes);
    expect(
      details.map(({ planStatus, feedbackMessages }) => [planStatus, feedbackMessages.at(-1).kind]),
    ).toEqual([
      ['Query', 'reply'],
      ['Query', 'reply'],
      ['Submitted', 'query'],
      ['Query', 'query'],
    ]);
    expect(await listNotificationRefIds(server, admin, 'reply')).toEqual([classes[0].id]);
    expect(await listNotificationRefIds(server, otherAdmin, 'reply')).toEqual([]);
  });

  test("notifies the administrators when the query's author has left", async () => {
    const { school, admin, teacher, classes, versions } = await createSubmittedFixture(1);
    const otherAdmin = await createAdminFixture(server, school, admin);
    await reviewPlanFixture(otherAdmin, versions, 'Add objectives');
    await admin.sendRequest('DELETE', `/api/members/${otherAdmin.userId}`);

    await sendReply(teacher, classes[0]);

    expect(await listNotificationRefIds(server, admin, 'reply')).toEqual([classes[0].id]);
  });

  test("refuses a reply without an open query, and one from anyone but the class's teacher", async () => {
    const { school, admin, teacher, classes, versions } = await createSubmittedFixture(1);
    await expect(sendReply(teacher, classes[0])).rejects.toMatchObject({ code: 'no_open_query' });

    await reviewPlanFixture(admin, versions, 'Add objectives');

    for (const user of [admin, await createMemberFixture(server, school)]) {
      await expect(sendReply(user, classes[0])).rejects.toMatchObject({ code: 'forbidden' });
    }
  });
});

test('listWaitingPlans has one entry per document, earliest class first, for each filter', async () => {
  const { school, admin, classes } = await createSubmittedFixture();
  const otherTeacher = await createMemberFixture(server, school);
  const artClass = await createClassFixture(admin, otherTeacher, { subject: 'Art' });
  await submitPlanFixture(otherTeacher, [artClass]);
  await admin.sendRequest('POST', `/api/classes/${classes[0].id}/cancel`, {});
  const weekClassIds = [classes[1].id, classes[2].id];
  async function listClassIds(filter) {
    const plans = await fetchAllPages((cursor) =>
      admin.api.listWaitingPlans({ query: { ...filter, cursor, limit: 1 } }),
    );
    return plans.map((plan) => plan.classes.map(({ id }) => id));
  }

  expect(await listClassIds({})).toEqual([[artClass.id], weekClassIds]);
  expect((await admin.api.getQueueCounts()).planCount).toBe(2);
  expect(await listClassIds({ subject: 'Art' })).toEqual([[artClass.id]]);
  expect(await listClassIds({ teacherId: otherTeacher.staffId })).toEqual([[artClass.id]]);
  expect(await listClassIds({ from: classes[2].startAt })).toEqual([weekClassIds]);
  expect(await listClassIds({ classId: classes[2].id })).toEqual([weekClassIds]);
});
