import { expect } from '@playwright/test';

import { createPlanPdf, submitPlanFixture } from '../server/test/support/plan-fixture';
import { readSample } from '../server/test/support/sample-files';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, PHONE, test } from './support/fixtures';
import { createQueueFixture, expectOpenPlan, listPlanStatuses } from './support/plan-queue';
import { getControl } from './support/schedule';

test('acceptance check 7: a queried plan returns to Submitted with version 2', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createQueueFixture(server, 1);
  const teacherPage = await openApp(teacher);
  const adminPage = await openApp(admin, '/', DESKTOP);

  await getControl(adminPage, 'Send Query').click();
  await adminPage.getByLabel('Query text').fill('Add objectives');
  await getControl(adminPage, 'Send').click();
  await expect(getVisibleText(adminPage, 'Nothing waiting.')).toBeVisible();

  await getControl(teacherPage, 'Notifications, 2').click();
  await getControl(teacherPage, /^Unread: Query about your plan/).click();
  await expect(getVisibleText(teacherPage, 'Query')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Add objectives')).toBeInViewport();

  await getControl(teacherPage, 'Reply to Query').click();
  await teacherPage.getByLabel('Reply', { exact: true }).fill('Adding them now');
  await getControl(teacherPage, 'Send reply').click();
  await expect(getVisibleText(teacherPage, 'Amina Okafor replied about version 1')).toBeVisible();
  expect(await listPlanStatuses(admin)).toEqual(['Query']);

  await getControl(teacherPage, 'Upload Plan').click();
  const fileChooser = teacherPage.waitForEvent('filechooser');
  await getControl(teacherPage, /^Choose file/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'Revised.pdf', mimeType: 'application/pdf', buffer: createPlanPdf() });
  await getControl(teacherPage, 'Submit plan').click();
  await expect(getVisibleText(teacherPage, 'Version 2')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Submitted')).toBeVisible();

  await getControl(adminPage, 'Previous version').click();
  await expect(getVisibleText(adminPage, 'Add objectives')).toBeVisible();
  await expect(getVisibleText(adminPage, 'Adding them now')).toBeVisible();
  await expect(getControl(adminPage, 'Approve')).toHaveCount(0);
});

test('approves 20 plans covering 100 classes within 22 taps on a phone', async ({ server, openApp }) => {
  const { admin } = await createQueueFixture(server, 20, 5);
  const page = await openApp(admin, '/', PHONE);

  await getControl(page, /^Mathematics · G1 /).tap();
  for (let planNumber = 1; planNumber <= 20; planNumber++) {
    await expectOpenPlan(page, `G${planNumber}`);
    await getControl(page, 'Approve').tap();
  }

  await expect(getVisibleText(page, 'Nothing waiting.')).toBeVisible();
  await expect.poll(() => listPlanStatuses(admin)).toEqual(Array(100).fill('Approved'));
});

test('reviews by keyboard, keeps the open plan over a reload and needs no refetch for the next', async ({
  server,
  openApp,
}) => {
  const { admin } = await createQueueFixture(server, 3);
  const page = await openApp(admin, '/', DESKTOP);
  await expectOpenPlan(page, 'G1');
  await page.keyboard.press('j');
  await expectOpenPlan(page, 'G2');
  await page.reload();
  await expectOpenPlan(page, 'G2');

  await page.keyboard.press('q');
  await expect(page.getByLabel('Query text')).toBeFocused();
  await page.keyboard.type('Add a quick objective');
  await page.keyboard.press('Control+Enter');
  await expectOpenPlan(page, 'G3');

  await page.keyboard.press('q');
  await getControl(page, 'Add a quick objective').click();
  await page.route('**/api/waiting-plans*', () => undefined);
  await getControl(page, 'Send').click();
  await expectOpenPlan(page, 'G1');

  await expect(getControl(page, 'Approve')).toBeEnabled();
  await page.keyboard.press('a');
  await expect(getVisibleText(page, 'Nothing waiting.')).toBeVisible();
  await expect.poll(() => listPlanStatuses(admin)).toEqual(['Approved', 'Query', 'Query']);
});

test('keeps the row of the open plan in view and continues past the first page', async ({
  server,
  openApp,
}) => {
  const { admin, plans } = await createQueueFixture(server, 31);
  const page = await openApp(admin, '/', DESKTOP);

  for (let planNumber = 1; planNumber < 30; planNumber++) {
    await expectOpenPlan(page, `G${planNumber}`);
    await page.keyboard.press('j');
  }
  await expectOpenPlan(page, 'G30');
  await expect(getControl(page, /^Mathematics · G30 /)).toBeInViewport();
  await expect(getControl(page, /^Mathematics · G31 /)).toBeAttached();
  await page.keyboard.press('j');

  await expectOpenPlan(page, 'G31');

  await page.goto(`/admin/plans?classId=${plans[24].classes[0].id}`);
  await expect(getControl(page, /^Mathematics · G25 /)).toBeInViewport();
});

test('keeps a typed query when the window switches between the two layouts', async ({ server, openApp }) => {
  const { admin } = await createQueueFixture(server, 2);
  const page = await openApp(admin, '/', DESKTOP);
  await getControl(page, 'Send Query').click();
  await page.getByLabel('Query text').fill('Add objectives');

  await page.setViewportSize(PHONE.viewport);
  await expect(page.getByRole('tab', { name: /^Plans to Review/ })).toHaveCount(0);
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');

  await getControl(page, 'Cancel').click();
  await getControl(page, 'Discard').click();
  await getControl(page, 'Send Query').click();
  await expect(page.getByLabel('Query text')).toHaveValue('');
});

test('handles shortcuts after a click inside a DOCX', async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const fileName = 'plan_weekly_grid.docx';
  await submitPlanFixture(teacher, [await createClassFixture(admin, teacher)], {
    fileName,
    bytes: readSample(fileName),
  });
  const page = await openApp(admin, '/', DESKTOP);

  await page.getByTitle(fileName).contentFrame().getByText('Fold paper strips').click({ timeout: 90_000 });
  await page.keyboard.press('q');

  await expect(page.getByLabel('Query text')).toBeFocused();
  await expect(page.getByLabel('Query text')).toHaveValue('');
});

test('saves a weekly deadline for a Sunday-to-Thursday school and shows a missed one', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher, { startAt: '2027-01-17T09:00:00.000Z' });
  const adminPage = await openApp(admin, '/school/deadlines');

  await adminPage.getByRole('radio', { name: /Once a week/ }).click();
  for (const [field, weekday] of [
    [/^Due on/, 'Thursday'],
    [/^The school week starts on/, 'Sunday'],
  ]) {
    await getControl(adminPage, field).click();
    await adminPage.getByRole('radio', { name: weekday }).click();
  }
  await getControl(adminPage, 'Save').click();
  await expect(adminPage).not.toHaveURL(/deadlines/);

  await server.setTime('2027-01-14T16:01:00Z');
  const teacherPage = await openApp(teacher, `/classes/${id}`);
  await expect(getVisibleText(teacherPage, /Due Thu,? 14 Jan, 16:00/)).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Overdue')).toBeVisible();
});
