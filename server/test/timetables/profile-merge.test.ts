import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { matchNames } from '../../src/features/timetables/name-matching';
import { listStaffReferences } from '../../src/features/timetables/profile-merge';
import { submitEvidenceFixture } from '../support/evidence-fixture';
import { submitPlanFixture } from '../support/plan-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from '../support/school-fixture';
import { createTimetableCsv, importTimetable, listAllClasses } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const TIMETABLE = createTimetableCsv('Müller,Tuesday,09:00,10:00,Science,7A');

async function createMatchFixture() {
  const { school, admin, teacher } = await createSchoolFixture(server);
  await importTimetable(admin, TIMETABLE);
  const member = await createMemberFixture(server, school, { displayName: 'Jonas Mueller' });
  const [match] = (await admin.api.listProfileMatches()).items;
  return { school, admin, teacher, member, match, classes: await listAllClasses(admin) };
}

test.each([
  ['Núñez', ['Maria Nunez', 'Ama Mensah'], 'Maria Nunez'],
  ['OKAFOR, A.', ['Amina Okafor', 'Chidi Okafor'], 'Amina Okafor'],
  ["Mrs O'Neil", ['Kate ONeil'], 'Kate ONeil'],
  ['SPLI', ['Eva Splitter'], 'Eva Splitter'],
  ['Okafor', ['Amina Okafor', 'Chidi Okafor'], undefined],
  ['Amina Bello', ['Amina Okafor'], undefined],
])('matches %s among %j to %s', (name, candidates, expectedName) => {
  const [match] = matchNames(
    [{ displayName: name }],
    candidates.map((displayName) => ({ displayName })),
  );
  expect(match?.[1].displayName).toBe(expectedName);
});

test('an imported teacher gets their classes only when an administrator confirms the match', async () => {
  const { admin, member, match } = await createMatchFixture();
  await expect(member.api.mergeProfiles({ body: match })).rejects.toMatchObject({ status: 403 });
  expect(await listAllClasses(member)).toEqual([]);

  await admin.api.mergeProfiles({ body: match });

  expect(await listAllClasses(member)).toMatchObject(Array(3).fill({ teacherName: 'Jonas Mueller' }));
  expect((await admin.api.listProfileMatches()).items).toEqual([]);
  expect((await importTimetable(admin, TIMETABLE)).counts).toMatchObject({
    unchangedCount: 3,
    createdCount: 0,
    newTeacherCount: 0,
  });
});

test('a removed teacher who rejoins gets every record back', async () => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  await submitPlanFixture(teacher, [classSession]);
  server.clock.setTime(classSession.endAt);
  await submitEvidenceFixture(teacher, classSession);
  await admin.api.removeMember({ params: { userId: teacher.userId } });
  const member = await createMemberFixture(server, school, { displayName: teacher.displayName });

  await admin.api.mergeProfiles({ body: (await admin.api.listProfileMatches()).items[0] });

  const classDetail = await member.api.getClass({ params: { id: classSession.id } });
  expect(classDetail).toMatchObject({
    planStatus: 'Submitted',
    resourceCheck: 'AllAvailable',
    evidenceStatus: 'Received',
  });
  expect(JSON.stringify(classDetail)).not.toContain(teacher.staffId);
});

test('lists an overlap first, and then cancels the class that has no plan', async () => {
  const { admin, member, match, classes } = await createMatchFixture();
  const ownClass = await createClassFixture(admin, member);
  await submitPlanFixture(member, [ownClass]);
  await admin.api.setSubstitute({ body: { classIds: [classes[1].id], substituteTeacherId: member.staffId } });
  await expect(admin.api.mergeProfiles({ body: match })).rejects.toMatchObject({
    code: 'class_overlap',
    details: { overlaps: [{ cancelledClass: { id: classes[0].id }, keptClass: { id: ownClass.id } }] },
  });

  await admin.api.mergeProfiles({ body: { ...match, cancelledClassIds: [classes[0].id] } });

  const mergedClasses = await listAllClasses(member);
  expect(mergedClasses).toMatchObject(
    Array(4).fill({ teacherId: member.staffId, substituteTeacherId: null }),
  );
  expect(mergedClasses.filter(({ cancelled }) => cancelled)).toMatchObject([{ id: classes[0].id }]);
});

test("refuses a member's profile, a pending administrator and another school, and applies a race once", async () => {
  const { school, admin, teacher, match } = await createMatchFixture();
  const other = await createSchoolFixture(server);
  const pending = await createMemberFixture(server, school, { role: 'admin' });
  const getStatus = async (actor, body) =>
    (await actor.sendRequest('POST', '/api/profile-merges', body)).status;
  expect(await getStatus(admin, { ...match, profileId: teacher.staffId })).toBe(409);
  expect(await getStatus(admin, { ...match, memberStaffId: pending.staffId })).toBe(403);
  expect(await getStatus(other.admin, { ...match, memberStaffId: other.teacher.staffId })).toBe(403);
  expect((await Promise.all([getStatus(admin, match), getStatus(admin, match)])).sort()).toEqual([200, 403]);
});

test('a dismissed match is not suggested again, but can be made by hand', async () => {
  const { admin, member, match } = await createMatchFixture();
  await admin.api.dismissProfileMatch({ body: match });
  expect((await admin.api.listProfileMatches()).items).toEqual([]);
  await admin.api.mergeProfiles({ body: match });
  expect(await listAllClasses(member)).toHaveLength(3);
});

test('no unique index on a staff reference can refuse a merge', async () => {
  const { rows } = await sql`
    select indrelid::regclass::text || '.' || attname as name from pg_index
    join pg_attribute on attrelid = indrelid and attnum = any(indkey) where indisunique`.execute(
    server.database,
  );
  const references = (await listStaffReferences(server.database)).map(
    (row) => `${row.tableName}.${row.columnName}`,
  );
  // A merge deletes the profile's dismissals, and the profile has no member row.
  expect(references.filter((reference) => rows.some(({ name }) => name === reference))).toEqual([
    'dismissed_profile_matches.member_staff_id',
    'dismissed_profile_matches.profile_id',
    'members.staff_id',
  ]);
});
