import { expect } from '@playwright/test';

import { listClasses, updateClass } from '../server/test/support/schedule-fixture';
import { submitPlanFixture } from '../server/test/support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, test } from './support/fixtures';
import { chooseOption, fillFields, getControl } from './support/schedule';

test("acceptance check 3: a new class appears on the teacher's open calendar as Pending", async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const teacherPage = await openApp(teacher);
  await expect(getVisibleText(teacherPage, 'No classes scheduled yet.')).toBeVisible();
  const page = await openApp(admin, '/admin/schedule', DESKTOP);

  await getControl(page, 'New class').click();
  await getControl(page, 'Save').click();
  await expect(getVisibleText(page, 'Subject is required.')).toBeVisible();
  await chooseOption(page, 'Teacher', 'Amina Okafor');
  await fillFields(page, {
    Subject: 'Mathematics',
    Group: '7A',
    Date: '2027-01-12',
    Start: '09:00',
    End: '10:00',
  });
  await fillFields(page, { 'Required resources': 'Projector' });
  await page.keyboard.press('Enter');
  await getControl(page, 'Repeat weekly', 'checkbox').click();
  await fillFields(page, { 'Number of weeks': '2' });
  await getControl(page, 'Save').click();

  await expect(getControl(teacherPage, /^09:00 10:00 Mathematics · 7A/)).toContainText('Pending');
  await expect(getControl(page, /09:00–10:00 · Mathematics · 7A/)).toContainText('Pending');
  expect(await listClasses(teacher)).toMatchObject([
    { startAt: '2027-01-12T09:00:00.000Z', requiredResources: ['Projector'] },
    { startAt: '2027-01-19T09:00:00.000Z' },
  ]);
});

test('acceptance check 4: an overlapping class is refused, and the form keeps its values', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  const page = await openApp(admin, '/classes/new');

  await chooseOption(page, 'Teacher', 'Amina Okafor');
  await fillFields(page, { Subject: 'mat' });
  await getControl(page, 'Mathematics').click();
  await fillFields(page, { Group: '8B', Date: '2027-01-12', Start: '09:30', End: '10:30' });
  await getControl(page, 'Save').click();
  await expect(
    getVisibleText(
      page,
      "This overlaps the teacher's class Mathematics (7A) on 12 January 2027, 09:00–10:00.",
    ),
  ).toBeVisible();
  expect(await listClasses(admin)).toHaveLength(1);

  await fillFields(page, { Start: '10:00' });
  await getControl(page, 'Save').click();
  await expect(getControl(page, /^10:00 11:00 Mathematics · 8B/)).toBeVisible();
});

test('an edit of a series that someone else changed keeps both changes', async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const first = await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
  const page = await openApp(admin, `/classes/${first.id}`, DESKTOP);

  await getControl(page, 'Edit').click();
  await getControl(page, /^This and the following/, 'radio').click();
  await fillFields(page, { Room: 'Hall' });
  await updateClass(admin, first, { group: '7B' });
  await getControl(page, 'Save').click();
  await expect(page.getByText('Someone else changed this class.')).toBeVisible();
  await getControl(page, 'Load the changes').click();
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Hall')).toBeVisible();
  expect(await listClasses(admin)).toMatchObject([
    { room: 'Hall', group: '7B' },
    { room: 'Hall', group: '7A' },
  ]);
});

test('an administrator cancels and restores a class, and deletes the rest of its series', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher, { repeatWeekCount: 3 });
  await submitPlanFixture(teacher, (await listClasses(teacher)).slice(2));
  const teacherPage = await openApp(teacher);
  const className = getVisibleText(teacherPage, 'Mathematics · 7A');
  const page = await openApp(admin, '/admin/schedule');

  await getControl(page, /Mathematics · 7A/).click();
  await getControl(page, 'Cancel class').click();
  await getControl(page, 'Cancel 1 class').click();
  await expect(className).toHaveCSS('text-decoration-line', 'line-through');
  await getControl(page, 'Restore class').click();
  await expect(className).toHaveCSS('text-decoration-line', 'none');

  await getControl(page, 'Delete').click();
  await getControl(page, /^This and the following/, 'radio').click();
  await expect(page.getByText('1 class with uploads will be cancelled instead.')).toBeVisible();
  await getControl(page, 'Delete 2 classes').click();
  await expect(page).toHaveURL(/\/admin\/schedule/);
  await getControl(teacherPage, 'Next class: Tue 26 Jan').click();
  await expect(className).toHaveCSS('text-decoration-line', 'line-through');
});

test("an administrator gives a teacher's day to someone who is free, and ends the cover of one class", async ({
  server,
  openApp,
}) => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
  for (const member of [teacher, admin])
    await createClassFixture(admin, member, { startAt: '2027-01-12T11:00:00Z' });
  const substitutePage = await openApp(await createMemberFixture(server, school));
  const coveredClasses = getControl(substitutePage, /Cover for Amina Okafor/);
  const page = await openApp(admin, `/classes/${id}`);

  await getControl(page, 'Cover').click();
  await getControl(page, /^Grace Wanjiru/, 'radio').click();
  await getControl(page, 'Whole day', 'radio').click();
  await expect(getControl(page, 'Save')).toBeDisabled();
  await getControl(page, 'Daniel Mensah No classes that day', 'radio').click();
  await getControl(page, 'Save').click();
  await expect(coveredClasses).toHaveCount(2);

  await getControl(page, 'Change cover').click();
  await getControl(page, /^End cover/, 'radio').click();
  await getControl(page, 'Save').click();
  await expect(coveredClasses).toHaveCount(1);
});

test('cover leaves out a class that is recorded as not taught', async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const [missedClass, nextClass] = await Promise.all(
    ['10', '11', '12'].map((hour) =>
      createClassFixture(admin, teacher, { startAt: `2027-01-12T${hour}:00:00Z` }),
    ),
  );
  await teacher.api.recordNotTaught({ params: { id: missedClass.id }, body: { reason: 'Sports day' } });
  const page = await openApp(admin, `/classes/${missedClass.id}`);
  await expect(getControl(page, 'Edit')).toBeVisible();
  await expect(getControl(page, 'Cover')).toHaveCount(0);

  await page.goto(`/classes/${nextClass.id}`);
  await getControl(page, 'Cover').click();
  await getControl(page, 'Whole day', 'radio').click();
  await getControl(page, /^Grace Wanjiru/, 'radio').click();
  await getControl(page, 'Save').click();

  await expect(getControl(page, 'Change cover')).toBeVisible();
  const substituteIds = (await listClasses(admin)).map(({ substituteTeacherId }) => substituteTeacherId);
  expect(substituteIds).toEqual([null, admin.staffId, admin.staffId]);
});

test("a removed teacher's classes are reassigned together, and the one that overlaps is cancelled", async ({
  server,
  openApp,
}) => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const colleague = await createMemberFixture(server, school);
  await createClassFixture(admin, teacher, { repeatWeekCount: 3 });
  await createClassFixture(admin, colleague, { subject: 'Physics' });
  await admin.api.removeMember({ params: { userId: teacher.userId } });
  const page = await openApp(admin, '/admin/schedule', DESKTOP);

  await getControl(page, 'Needs a teacher 3 classes').click();
  await getControl(page, 'Reassign the classes of Amina Okafor').click();
  await chooseOption(page, 'New teacher', 'Daniel Mensah');
  await getControl(page, 'Reassign 3 classes').click();
  await expect(page.getByRole('dialog', { name: '2 classes reassigned, 1 left' })).toContainText(
    'Physics (7A)',
  );
  await getControl(page, 'Choose another teacher').click();
  await getControl(page, 'Cancel classes', 'radio').click();
  await getControl(page, 'Cancel 1 class').click();

  await expect(getVisibleText(page, 'Every class has a teacher.')).toBeVisible();
  expect(await listClasses(colleague)).toHaveLength(3);
});
