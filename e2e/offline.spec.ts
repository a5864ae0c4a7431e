import { expect } from '@playwright/test';

import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../server/test/support/school-fixture';
import { getClassDetail } from '../server/test/support/submission-fixture';
import { HOUR_MS, TEST_START_TIME } from '../server/test/support/test-time';
import { getVisibleText, test } from './support/fixtures';
import { PHONE_WITH_SERVICE_WORKER, submitPlan, waitUntilInstalled } from './support/offline';
import { getControl } from './support/schedule';

let school, admin, teacher, classSession;

test.beforeEach(async ({ server }) => {
  ({ school, admin, teacher } = await createSchoolFixture(server));
  classSession = await createClassFixture(admin, teacher);
});

async function reopenOffline(page, path, elapsedMs = 0) {
  const context = page.context();
  await context.setOffline(true);
  await page.close();
  await context.clock.setSystemTime(Date.now() + elapsedMs);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto(path);
  await expect(getVisibleText(reopenedPage, 'Offline')).toBeVisible();
  return reopenedPage;
}

test('acceptance check 11: a plan picked offline survives closing and reopening the page offline', async ({
  openApp,
}) => {
  let page = await openApp(teacher, '/', PHONE_WITH_SERVICE_WORKER);
  await waitUntilInstalled(page);
  page = await reopenOffline(page, `/classes/${classSession.id}`);
  await expect(getControl(page, 'Confirm Resources')).toBeDisabled();
  await expect(getVisibleText(page, 'Needs a connection').first()).toBeVisible();
  await submitPlan(page);
  await expect(getVisibleText(page, 'Waiting to upload')).toBeVisible();

  page = await reopenOffline(page, `/classes/${classSession.id}`);
  await expect(getVisibleText(page, 'Waiting to upload')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  expect((await getClassDetail(teacher, classSession)).planVersions).toHaveLength(1);
});

test('unopened classes are available on a later day, and dates outside their range are marked', async ({
  openApp,
}) => {
  const pastClass = await createClassFixture(admin, teacher, {
    subject: 'History',
    startAt: '2027-01-04T06:00:00Z',
  });
  await createClassFixture(admin, teacher, { subject: 'Physics', startAt: '2027-01-25T09:00:00Z' });
  let page = await openApp(teacher, '/profile', PHONE_WITH_SERVICE_WORKER);
  await waitUntilInstalled(page);

  page = await reopenOffline(page, '/', 14 * 24 * HOUR_MS);

  for (const view of ['week', 'day', 'month']) {
    await page.goto(`/schedule?view=${view}`);
    await expect(getVisibleText(page, 'Physics · 7A')).toBeVisible();
  }
  await expect(getControl(page, / 4 Jan.*1 pending$/i)).toBeVisible();
  await expect(getControl(page, /not saved on this device$/)).toHaveText([/^1\D/, /^2\D/, /^31\D/]);
  await page.goto('/schedule?view=week&date=2027-02-01');
  await expect(getVisibleText(page, 'Not saved on this device')).toBeVisible();
  await page.goto(`/classes/${pastClass.id}/evidence`);
  await expect(getControl(page, /^Gallery/)).toBeEnabled();
});

test("a device with a wrong date shows the server's week after an offline restart", async ({ openApp }) => {
  const clockErrorMs = Date.parse('2020-06-01T00:00:00Z') - Date.now();
  let page = await openApp(teacher, '/profile', PHONE_WITH_SERVICE_WORKER);
  await waitUntilInstalled(page);
  await page.clock.setSystemTime(Date.now() + clockErrorMs);
  await page.goto('/schedule?view=week', { waitUntil: 'networkidle' });
  await expect(getVisibleText(page, 'Mathematics · 7A')).toBeVisible();

  page = await reopenOffline(page, '/schedule?view=week', clockErrorMs);

  await expect(getVisibleText(page, 'Mathematics · 7A')).toBeVisible();
});

test('a change to a class that is not on screen replaces its older cached detail', async ({ openApp }) => {
  const page = await openApp(teacher);
  await Promise.all([
    page.waitForResponse(`**/api/classes/${classSession.id}`),
    getVisibleText(page, 'Mathematics · 7A').click(),
  ]);
  await getControl(page, 'Back').click();
  const refetch = page.waitForResponse(
    async (response) =>
      response.url().includes('/class-details') &&
      response.ok() &&
      // The body of a cancelled request cannot be read.
      (await response.json().catch(() => undefined))?.items[0].cancelled,
  );
  await admin.api.cancelClass({ params: { id: classSession.id } });
  await refetch;
  await page.route(`**/api/classes/${classSession.id}`, (route) => route.abort());

  await getVisibleText(page, 'Mathematics · 7A').click();

  await expect(page).toHaveTitle('Mathematics · 7A · Lesson Tracker');
  await expect(getVisibleText(page, /cancelled/i).first()).toBeVisible();
});

test('a captive portal counts as offline until the server answers again', async ({ openApp }) => {
  const page = await openApp(teacher);
  await expect(getVisibleText(page, 'Mathematics · 7A')).toBeVisible();
  await page.route(/\/(api\/|healthz)/, (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Buy data' }),
  );

  await page.reload();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await page.unrouteAll();

  await expect(getVisibleText(page, 'Offline')).toBeHidden();
});

test('a 403 hides the cached class, also on a form', async ({ openApp, server }) => {
  const page = await openApp(teacher, `/classes/${classSession.id}/plan`, PHONE_WITH_SERVICE_WORKER);
  await waitUntilInstalled(page);
  const { staffId } = await createMemberFixture(server, school);
  // SQL publishes no event, like a change that was made while the app was closed.
  await server.runSql(`update class_sessions set teacher_id = '${staffId}' where id = '${classSession.id}'`);

  await page.reload();

  await expect(getVisibleText(page, "You don't have access")).toBeVisible();
  await expect(page.getByText('Mathematics')).toHaveCount(0);
});

test('a write times out after 15 s, and Retry does not apply it twice', async ({ openApp }) => {
  const page = await openApp(admin);
  await page.clock.install({ time: TEST_START_TIME });
  await page.goto('/school/members');
  const joinCodes = [];
  await page.route('**/api/**', async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    const response = await route.fetch();
    // The first response is lost.
    if (joinCodes.push((await response.json()).joinCode) > 1) await route.fulfill({ response });
  });
  await getControl(page, 'Regenerate code').click();
  const confirmButton = page.getByRole('dialog').getByRole('button').last();
  await expect(confirmButton).toBeVisible();
  await page.clock.pauseAt('2027-01-11T07:04:00Z');
  await confirmButton.click();
  await expect.poll(() => joinCodes).toHaveLength(1);

  await page.clock.runFor(14_900);
  await expect(
    getControl(page, 'Regenerate code').getByRole('progressbar', { includeHidden: true }),
  ).toBeVisible();
  await expect(getControl(page, 'Retry')).toBeHidden();
  await page.clock.runFor(100);
  await expect(getVisibleText(page, 'The server is taking too long to answer.')).toBeVisible();
  await page.clock.resume();
  await getControl(page, 'Retry').click();

  await expect.poll(() => joinCodes).toEqual([expect.any(String), joinCodes[0]]);
  expect(joinCodes[0]).not.toBe(school.joinCode);
});
