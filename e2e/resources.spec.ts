import { expect } from '@playwright/test';

import { confirmResourcesFixture } from '../server/test/support/evidence-fixture';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, test } from './support/fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getItemOption = (page, item, name) =>
  page.getByRole('radiogroup', { name: item }).getByRole('radio', { name });

test('acceptance check 8: a Missing item becomes an Open request, and the teacher sees it Provisioned', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const adminPage = await openApp(admin, '/admin/resources', DESKTOP);
  await expect(getVisibleText(adminPage, 'Nothing waiting.')).toBeVisible();

  const teacherPage = await openApp(teacher, `/classes/${classSession.id}`);
  await getButton(teacherPage, 'Confirm Resources').click();
  await getItemOption(teacherPage, 'Projector', 'Missing').click();
  await teacherPage.getByLabel('Quantity').fill('0');
  await getButton(teacherPage, 'Submit').click();
  await expect(teacherPage.getByText('Quantity must be a whole number between 1 and 999.')).toBeVisible();
  await teacherPage.getByLabel('Quantity').fill('2');
  await teacherPage.getByLabel('Note', { exact: true }).fill('With HDMI');
  await getButton(teacherPage, 'Submit').click();

  const row = adminPage.getByRole('group', { name: 'Projector for Mathematics · 7A' });
  await expect(row).toContainText(/Projector × 2.*Open.*12 Jan, 09:00.*Room 4 · Amina Okafor.*With HDMI/);
  await getButton(row, 'Mark Provisioned').click();
  await expect(getVisibleText(adminPage, 'Nothing waiting.')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Provisioned')).toBeVisible();
});

test('acceptance check 9: both roles see the warning 12 hours before an unconfirmed class', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher, {
    startAt: '2027-01-11T19:00:00Z',
    requiredResources: [],
  });
  const teacherPage = await openApp(teacher);
  const adminPage = await openApp(admin, '/', DESKTOP);
  await expect(getVisibleText(teacherPage, 'Resources unconfirmed')).toBeVisible();
  await expect(getButton(adminPage, 'Resources unconfirmed 1 class within 24 h')).toBeVisible();

  await server.setTime(classSession.endAt);
  await getButton(adminPage, 'Resources unconfirmed 1 class ended').click();
  await expect(getVisibleText(adminPage, 'Mathematics · 7A')).toBeVisible();
  await getButton(adminPage, 'Remind 1 teacher').click();
  await expect
    .poll(async () => (await teacher.api.listNotifications({ query: {} })).items.map(({ type }) => type))
    .toContain('reminder');

  await getVisibleText(teacherPage, 'Resources unconfirmed').click();
  await getButton(teacherPage, 'Upload Evidence').click();
  await getButton(teacherPage, 'Submit').click();
  await expect(getButton(teacherPage, 'Send evidence')).toBeVisible();
  await expect(getVisibleText(adminPage, 'Nothing waiting.')).toBeVisible();
});

test("tomorrow's 5 classes are confirmed as all available in 3 taps", async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  for (const hour of [10, 11, 12, 13, 14]) {
    await createClassFixture(admin, teacher, { startAt: `2027-01-12T${hour}:00:00Z` });
  }
  const page = await openApp(teacher);

  await getButton(page, /^Resources for tomorrow/).tap();
  await getButton(page, 'All available').tap();
  await getButton(page, 'Confirm 5 classes').tap();

  await expect(page).toHaveURL(/\/schedule/);
  const { items } = await teacher.api.listClassDetails({
    query: { from: '2027-01-12T00:00:00Z', to: '2027-01-13T00:00:00Z' },
  });
  expect(items).toMatchObject(
    Array(5).fill({
      resourceCheck: 'AllAvailable',
      resourceConfirmation: { items: [{ name: 'Projector', available: true }] },
    }),
  );
});

test("a day's check keeps its exceptions through a live update", async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  const page = await openApp(teacher, '/resources/2027-01-12');
  await getItemOption(page, 'Projector', 'Missing').click();
  await page.getByLabel('Note', { exact: true }).fill('With HDMI');

  await createClassFixture(admin, teacher, { startAt: '2027-01-12T08:00:00Z', requiredResources: ['Globe'] });
  await expect(getItemOption(page, 'Globe', 'Available')).not.toBeChecked();
  await getButton(page, 'All others available').click();
  await getButton(page, 'Confirm 2 classes').click();

  await expect(page).toHaveURL(/\/schedule/);
  expect((await admin.api.listResourceRequests({ query: {} })).items).toMatchObject([
    { item: 'Projector', note: 'With HDMI' },
  ]);
});

test("the request list shows a day's totals and reports what a bulk action left unchanged", async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  for (const hour of [10, 11, 12]) {
    const classSession = await createClassFixture(admin, teacher, { startAt: `2027-01-12T${hour}:00:00Z` });
    await confirmResourcesFixture(teacher, classSession, [{ name: 'Rulers', quantity: hour }]);
  }
  const page = await openApp(admin, '/admin/resources');
  await getButton(page, /^Totals for/).click();
  await expect(page.getByRole('dialog')).toContainText(/Rulers.*3 requests · Room 4.*33/);
  await getButton(page, 'Close').click();

  await getButton(page, 'Acknowledge').first().click();
  await expect(getVisibleText(page, 'Acknowledged')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Select all for/ }).click();
  await getButton(page.getByRole('toolbar'), 'Acknowledge').click();
  await expect(page.getByRole('dialog')).toContainText(
    /1 of 3 not changed.*Rulers × 10.*already acknowledged/,
  );
  await getButton(page, 'OK').click();

  await getButton(page.getByRole('toolbar'), 'Decline').click();
  await page.getByLabel('Reason').fill('None in stock');
  await page.keyboard.press('Enter');
  await getButton(page, 'State: Waiting').click();
  await page.getByRole('radio', { name: 'Declined' }).click();
  await expect(page.getByRole('group')).toHaveText([/Rulers × 10.*Reason: None in stock/]);
});

test("ignores the second click of a double click on the next request's Mark Provisioned", async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id, startAt } = await createClassFixture(admin, teacher);
  for (const item of ['Atlas', 'Globe'])
    await teacher.api.createResourceRequest({
      params: { id },
      body: { item, quantity: 1, neededBy: startAt },
    });
  const page = await openApp(admin, '/admin/resources', DESKTOP);
  const provisionButtons = getButton(page, 'Mark Provisioned');
  await expect(provisionButtons).toHaveCount(2);

  await provisionButtons.evaluateAll((buttons) => buttons.forEach((button) => button.click()));

  await expect(provisionButtons).toHaveCount(1);
  await getButton(page, 'Acknowledge').click();
  await expect(getVisibleText(page, 'Acknowledged')).toBeVisible();
});
