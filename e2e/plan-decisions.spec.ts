import { expect } from '@playwright/test';

import { reviewPlanFixture, submitPlanFixture } from '../server/test/support/plan-fixture';
import { createAdminFixture } from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, PHONE, test } from './support/fixtures';
import { createQueueFixture, expectOpenPlan, listPlanStatuses } from './support/plan-queue';
import { getControl } from './support/schedule';

test('ignores a second press that arrives as the next plan opens', async ({ server, openApp }) => {
  const { admin } = await createQueueFixture(server, 2);
  const page = await openApp(admin, '/', DESKTOP);
  await expect(getControl(page, 'Approve')).toBeEnabled();

  await page.evaluate(async () => {
    const pressApprove = () => document.dispatchEvent(new KeyboardEvent('keydown', { key: 'a' }));
    const isNextPlanOpen = () =>
      [...document.querySelectorAll('h2')].some(({ textContent }) => textContent.endsWith('G2'));
    await new Promise((resolve) => {
      new MutationObserver(() => isNextPlanOpen() && resolve()).observe(document.body, {
        childList: true,
        subtree: true,
      });
      pressApprove();
    });
    pressApprove();
  });

  await expect(getControl(page, 'Approve')).toBeEnabled();
  await expectOpenPlan(page, 'G2');
  await expect.poll(() => listPlanStatuses(admin)).toEqual(['Approved', 'Submitted']);
});

test('opens the next plan before the response, and reports a refused approval over typed text', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, plans } = await createQueueFixture(server, 2);
  const page = await openApp(admin, '/', DESKTOP);
  const pausedRoutes = [];
  await page.route('**/api/plan-reviews', (route) => void pausedRoutes.push(route));

  await getControl(page, 'Approve').click();
  await expectOpenPlan(page, 'G2');
  await expect(getControl(page, /^Mathematics · G1 /)).toHaveCount(0);
  await getControl(page, 'Send Query').click();
  await page.getByLabel('Query text').fill('Add objectives');
  await submitPlanFixture(teacher, plans[0].classes);
  await expect.poll(() => pausedRoutes.length).toBe(1);
  await pausedRoutes[0].continue();
  await page.unrouteAll();

  const notice = page.getByText(
    'Not approved: Mathematics · G1, by Amina Okafor. A newer version was uploaded',
  );
  await expect(notice).toBeVisible();
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');
  await getControl(page, 'Cancel').click();
  await getControl(page, 'Discard').click();
  await getControl(page, 'Open plan').click();
  await expectOpenPlan(page, 'G1');
  await expect(notice).toHaveCount(0);
  expect(await listPlanStatuses(admin)).toEqual(['Submitted', 'Submitted']);
});

test('says "Already reviewed" when another approval came first, clear of the next title', async ({
  server,
  openApp,
}) => {
  const { school, admin, plans } = await createQueueFixture(server, 2);
  const otherAdmin = await createAdminFixture(server, school, admin);
  const page = await openApp(admin, '/', PHONE);
  await page.route('**/api/plan-reviews', async (route) => {
    await reviewPlanFixture(otherAdmin, plans[0].versions);
    await route.continue();
  });
  await getControl(page, /^Mathematics · G1 /).tap();

  const [toastTop] = await Promise.all([
    page.waitForFunction(() => document.querySelector('[data-sonner-toaster]')?.getBoundingClientRect().top),
    getControl(page, 'Approve').tap(),
  ]);

  await expect(getVisibleText(page, /^Already reviewed: Mathematics · G1, by/)).toBeVisible();
  await expect(page.getByText('Not approved')).toHaveCount(0);
  const titleBox = await page.getByRole('heading', { name: 'Mathematics · G2' }).boundingBox();
  expect(await toastTop.jsonValue()).toBeGreaterThan(titleBox.y + titleBox.height);
});

test('keeps failed approvals in view on a phone, and Retry repeats them with their keys', async ({
  server,
  openApp,
}) => {
  const { admin } = await createQueueFixture(server, 3);
  const page = await openApp(admin, '/', PHONE);
  const idempotencyKeys = [];
  await page.route('**/api/plan-reviews', (route) =>
    idempotencyKeys.push(route.request().headers()['idempotency-key']) <= 2
      ? route.fulfill({ status: 503, json: {} })
      : route.continue(),
  );

  await getControl(page, /^Mathematics · G1 /).tap();
  await getControl(page, 'Approve').tap();
  await expectOpenPlan(page, 'G2');
  await expect(getVisibleText(page, /^Approval not confirmed: Mathematics · G1, by/)).toBeVisible();
  await getControl(page, 'Approve').tap();
  await expectOpenPlan(page, 'G3');
  await getControl(page, 'Back').tap();
  await expect(getVisibleText(page, /1 other approval also failed/)).toBeVisible();
  await expect(getControl(page, /^Mathematics · G/)).toHaveCount(3);
  await getControl(page, 'Retry').tap();

  await expect.poll(() => listPlanStatuses(admin)).toEqual(['Approved', 'Approved', 'Submitted']);
  await expect(getControl(page, /^Mathematics · G/)).toHaveCount(1);
  expect(idempotencyKeys.slice(2).sort()).toEqual(idempotencyKeys.slice(0, 2).sort());
});

test('keeps the open version and typed text when version 2 arrives, and refuses the decision', async ({
  server,
  openApp,
}) => {
  const { school, admin, teacher, plans } = await createQueueFixture(server, 1);
  const otherAdmin = await createAdminFixture(server, school, admin);
  const page = await openApp(admin, '/', DESKTOP);
  await getControl(page, 'Send Query').click();
  await page.getByLabel('Query text').fill('Add objectives');

  const newVersions = await submitPlanFixture(teacher, plans[0].classes);

  await expect(getVisibleText(page, 'A newer version was uploaded')).toBeVisible();
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');
  await getControl(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('A newer version was uploaded');
  expect(await listPlanStatuses(admin)).toEqual(['Submitted']);

  await getControl(page, 'Refresh').click();
  await expect(getControl(page, 'Previous version')).toBeVisible();
  await getControl(page, 'Send Query').click();
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');
  await getControl(page, 'Cancel').click();

  await reviewPlanFixture(otherAdmin, newVersions, 'Add homework');
  await getControl(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText('Already reviewed');
  expect(await listPlanStatuses(admin)).toEqual(['Query']);
});
