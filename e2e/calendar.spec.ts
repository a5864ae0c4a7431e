import { expect } from '@playwright/test';

import { confirmResourcesFixture } from '../server/test/support/evidence-fixture';
import { reviewPlanFixture, submitPlanFixture } from '../server/test/support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, test } from './support/fixtures';
import { chooseOption, getControl } from './support/schedule';

test("acceptance check 12: a link to another teacher's class is denied", async ({ server, openApp }) => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher);
  const page = await openApp(await createMemberFixture(server, school), `/classes/${id}`);

  await expect(getVisibleText(page, "You don't have access")).toBeVisible();
  await expect(page.getByText('Mathematics')).toHaveCount(0);
});

test("the views show a Sunday-to-Thursday week in the device's zone and survive a reload", async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher, { startAt: '2027-01-17T08:00:00+03:00' });
  await createClassFixture(admin, teacher, { startAt: '2027-01-21T11:00:00+03:00', subject: 'Physics' });
  const page = await openApp(teacher, '/', { ...DESKTOP, timezoneId: 'Asia/Riyadh' });

  await getControl(page, 'Next week').click();
  await expect(getControl(page, /^Sun 17 Jan, 08:00–09:00 · Mathematics/)).toBeVisible();
  await expect(getControl(page, /^Thu 21 Jan, 11:00–12:00 · Physics/)).toBeVisible();
  await getControl(page, 'Month', 'radio').click();
  await expect(getControl(page, 'Mon 11 Jan, today')).toBeVisible();
  await getControl(page, 'Thu 21 Jan, 1 Pending').click();
  await getControl(page, 'Day', 'radio').click();
  await expect(page).toHaveURL(/view=day/);
  await page.reload();

  await expect(getControl(page, 'Day', 'radio')).toBeChecked();
  await expect(getControl(page, /^11:00 12:00 Physics/)).toBeVisible();
  await getControl(page, 'Today').click();
  await expect(getVisibleText(page, 'No classes on Mon 11 Jan.')).toBeVisible();
});

test('To do lists work by urgency, and each item opens its form in one tap', async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const queried = await createClassFixture(admin, teacher, { startAt: '2026-09-01T09:00:00Z', group: '9C' });
  const ended = await createClassFixture(admin, teacher, { startAt: '2027-01-08T09:00:00Z', group: '8B' });
  const upcoming = await createClassFixture(admin, teacher);
  await createClassFixture(admin, teacher, { startAt: '2027-01-12T11:00:00Z' });
  await reviewPlanFixture(admin, await submitPlanFixture(teacher, [queried]), 'Add objectives');
  await submitPlanFixture(teacher, [ended]);
  const page = await openApp(teacher);

  const expectedItems = [
    ['Query on Mathematics · 9C', `/classes/${queried.id}?section=feedback`],
    ['Plan for Mathematics · 7A', `/classes/${upcoming.id}/plan`],
    ['Resources for tomorrow', '/resources/2027-01-12'],
    ['Evidence for Mathematics · 8B', `/classes/${ended.id}/evidence`],
  ];
  await confirmResourcesFixture(teacher, ended);
  const items = getControl(page, /^(Query on|Plan for|Resources for|Evidence for) /);
  await expect(items).toContainText(expectedItems.map(([title]) => title));
  await expect(items).toHaveCount(expectedItems.length);
  for (const [title, path] of expectedItems) {
    await items.filter({ hasText: title }).click();
    await expect(page).toHaveURL(path);
    await getControl(page, /^(Back|Close)$/).click();
  }
});

test('the next action follows the class, and Upload Evidence is enabled at its end', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const page = await openApp(teacher, `/classes/${classSession.id}`);
  const footerButton = page.getByRole('main').getByRole('button').last();

  await expect(footerButton).toContainText('Upload Plan');
  await submitPlanFixture(teacher, [classSession]);
  await expect(footerButton).toContainText('Confirm Resources');
  await confirmResourcesFixture(teacher, classSession);
  await expect(footerButton).toContainText('Upload Evidence');
  await expect(getControl(page, 'Upload Evidence')).toBeDisabled();
  await expect(getVisibleText(page, 'Available after 10:00')).toBeVisible();
  await server.setTime(classSession.endAt);
  await expect(getControl(page, 'Upload Evidence')).toBeEnabled();
});

test("the school's schedule filters by teacher, and its month view downloads only one day", async ({
  server,
  openApp,
}) => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  for (const member of [admin, teacher, await createMemberFixture(server, school)]) {
    await createClassFixture(admin, member, { repeatWeekCount: 3 });
  }
  const page = await openApp(admin, '/admin/schedule', DESKTOP);
  const classButtons = getControl(page, /Mathematics · 7A/);
  await expect(classButtons).toHaveCount(3);
  await getControl(page, /^Daniel Mensah 1 class/).click();
  await expect(classButtons).toHaveCount(1);
  await chooseOption(page, 'Teacher', 'All teachers');
  await expect(classButtons).toHaveCount(3);

  const requestedDayCounts = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname !== '/api/classes' || searchParams.has('limit') || searchParams.has('teacherId')) return;
    requestedDayCounts.push(
      (Date.parse(searchParams.get('to')) - Date.parse(searchParams.get('from'))) / 86_400_000,
    );
  });
  await getControl(page, 'Month', 'radio').click();
  await getControl(page, 'Tue 26 Jan, 3 Pending').click();
  await expect(classButtons).toHaveCount(3);
  expect(requestedDayCounts).toContain(1);
  expect(Math.max(...requestedDayCounts)).toBeLessThanOrEqual(7);
});

test('the month view names each day of a holiday', async ({ server, openApp }) => {
  const { admin } = await createSchoolFixture(server);
  await admin.api.createHoliday({
    body: { name: 'Half term', startDate: '2027-01-20', endDate: '2027-01-22' },
  });
  const page = await openApp(admin, '/admin/schedule?view=month', DESKTOP);

  await expect(getControl(page, /, Half term$/)).toHaveText([/^20Half term/, /^21/, /^22/]);
});

test("the school's week follows added, changed and deleted classes by downloading only those", async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher, { startAt: '2027-01-12T11:00:00Z' });
  const page = await openApp(admin, '/admin/schedule?view=week');
  const rows = getControl(page, / · 7A/);
  await expect(rows).toContainText(['Pending']);
  // The whole week is refetched once, when the socket opens.
  await expect(async () => {
    const response = page.waitForResponse(/classIds=/, { timeout: 5000 });
    await submitPlanFixture(teacher, [classSession]);
    await response;
  }).toPass();
  await expect(rows).toContainText(['Submitted']);
  await page.route(
    ({ pathname, searchParams }) => pathname === '/api/classes' && !searchParams.has('classIds'),
    (route) => route.abort(),
  );

  await createClassFixture(admin, teacher, { startAt: '2027-01-12T09:00:00Z', subject: 'Physics' });
  await expect(rows).toContainText(['Physics', 'Mathematics']);
  const { id } = await createClassFixture(admin, teacher, {
    startAt: '2027-01-12T10:00:00Z',
    subject: 'Art',
  });
  await expect(rows).toContainText(['Physics', 'Art', 'Mathematics']);
  await admin.api.deleteClass({ params: { id } });
  await expect(rows).toHaveText([/Physics/, /Mathematics/]);
});

test("a phone lists a large school's day by hour", async ({ server, openApp }) => {
  const { school, admin } = await createSchoolFixture(server);
  const displayNames = ['Ada', 'Ben', 'Chen', 'Dina', 'Emeka'];
  for (const displayName of displayNames.toReversed()) {
    const teacher = await createMemberFixture(server, school, { displayName });
    for (let hour = 8; hour <= 16; hour++)
      await createClassFixture(admin, teacher, {
        startAt: new Date(Date.UTC(2027, 0, 11, hour)).toISOString(),
      });
  }
  const page = await openApp(admin, '/admin/schedule?view=day');

  await expect(getControl(page, /:00, 5 classes, 5 Pending$/)).toHaveCount(9);
  await getControl(page, /^09:00, 5 classes/).click();

  await expect(getControl(page, /Mathematics · 7A/)).toHaveText(
    displayNames.map((name) => new RegExp(`^09:00.*${name}`)),
  );
});

test('a teacher creates a calendar link and turns it off', async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  const page = await openApp(teacher);

  await getControl(page, 'Add to my calendar').click();
  await getControl(page, 'Create link').click();
  const url = await page.getByLabel('Your link').inputValue();
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Mathematics · 7A');
  await getControl(page, 'Turn off link').click();
  await expect(getControl(page, 'Create link')).toBeVisible();
  expect((await fetch(url)).status).toBe(403);
});
