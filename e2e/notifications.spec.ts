import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { confirmResourcesFixture, submitEvidenceFixture } from '../server/test/support/evidence-fixture';
import { reviewPlanFixture, submitPlanFixture } from '../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { createTaughtClassFixture } from '../server/test/support/submission-fixture';
import { DESKTOP, getVisibleText, test } from './support/fixtures';

test('a query shows one alert, which opens its feedback thread and marks it as read', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const page = await openApp(teacher, '/notifications');
  await expect(getVisibleText(page, 'No notifications yet')).toBeVisible();
  const versions = await submitPlanFixture(teacher, [await createClassFixture(admin, teacher)]);
  await expect(page.getByRole('button', { name: 'Notifications, 1' })).toBeVisible();

  await reviewPlanFixture(admin, versions, 'Add objectives');

  await page.getByRole('button', { name: /^Query about your plan/ }).tap();
  await expect(getVisibleText(page, 'Add objectives')).toBeInViewport();
  await page.getByRole('button', { name: 'Notifications, 1' }).tap();
  await expect(page.getByRole('button', { name: /^Query about your plan/ })).toHaveCount(1);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.getByRole('button', { name: 'Mark all read' }).tap();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
});

test("an administrator's entries open their screens", async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const nextClass = await createClassFixture(admin, teacher);
  const taughtClass = await createTaughtClassFixture(admin, teacher);
  await submitPlanFixture(teacher, [nextClass]);
  await confirmResourcesFixture(teacher, nextClass, [{ name: 'Projector' }]);
  await submitEvidenceFixture(teacher, taughtClass);
  const page = await openApp(admin, '/notifications', DESKTOP);

  for (const [title, path] of [
    ['New plan to review', `/admin/plans?classId=${nextClass.id}`],
    ['New resource request', '/admin/resources'],
    ['New evidence to review', `/admin/evidence?classId=${taughtClass.id}`],
    ['A teacher joined', '/school/members'],
  ]) {
    await page.getByRole('button', { name: `Unread: ${title}` }).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('an administrator chooses subjects and kinds of work in Profile', async ({ server, openApp }) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  const page = await openApp(admin, '/profile');

  await page.getByRole('button', { name: 'All work · All subjects' }).tap();
  for (const name of ['Evidence', 'Classes not taught', 'New members', 'All subjects'])
    await page.getByRole('checkbox', { name }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(getVisibleText(page, 'Choose at least one subject.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Mathematics' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(getVisibleText(page, 'Plans, Resource requests · Mathematics')).toBeVisible();
  expect(await admin.api.getNotificationPreferences()).toEqual({
    kinds: ['plans', 'resources'],
    subjects: ['Mathematics'],
  });
});
