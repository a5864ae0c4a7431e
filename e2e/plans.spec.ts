import { expect } from '@playwright/test';

import { createPlanPdf, reviewPlanFixture, submitPlanFixture } from '../server/test/support/plan-fixture';
import { readSample } from '../server/test/support/sample-files';
import {
  createAdminFixture,
  createClassFixture,
  createSchoolFixture,
} from '../server/test/support/school-fixture';
import { HOUR_MS } from '../server/test/support/test-time';
import { DESKTOP, getVisibleText, PHONE, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).and(page.locator(':not([inert] *)'));
}

/** Submits one plan for each of the groups G1, G2 and so on, in the order of their classes. */
async function createQueueFixture(server, planCount, classesPerPlan = 1) {
  const fixture = await createSchoolFixture(server);
  const plans = [];
  let startMs = Date.parse('2027-01-18T00:00:00Z');
  while (plans.length < planCount) {
    const classes = [];
    for (; classes.length < classesPerPlan; startMs += HOUR_MS) {
      const fields = { group: `G${plans.length + 1}`, startAt: new Date(startMs).toISOString() };
      classes.push(await createClassFixture(fixture.admin, fixture.teacher, fields));
    }
    plans.push({ classes, versions: await submitPlanFixture(fixture.teacher, classes) });
  }
  return { ...fixture, plans };
}

async function listPlanStatuses(admin) {
  const query = { from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z' };
  return (await admin.api.listClasses({ query })).items.map(({ planStatus }) => planStatus);
}

function expectOpenPlan(page, group) {
  return expect(page.getByRole('heading', { name: `Mathematics · ${group}`, exact: true })).toBeVisible();
}

test('acceptance check 7: a queried plan returns to Submitted with version 2', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createQueueFixture(server, 1);
  const teacherPage = await openApp(teacher);
  const adminPage = await openApp(admin, '/', DESKTOP);

  await getButton(adminPage, 'Send Query').click();
  await adminPage.getByLabel('Query text').fill('Add objectives');
  await getButton(adminPage, 'Send').click();
  await expect(getVisibleText(adminPage, 'Nothing waiting.')).toBeVisible();

  await getButton(teacherPage, 'Notifications, 2').click();
  await getButton(teacherPage, /^Unread: Query about your plan/).click();
  await expect(getVisibleText(teacherPage, 'Query')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Add objectives')).toBeInViewport();

  await getButton(teacherPage, 'Reply to Query').click();
  await teacherPage.getByLabel('Reply', { exact: true }).fill('Adding them now');
  await getButton(teacherPage, 'Send reply').click();
  await expect(getVisibleText(teacherPage, 'Amina Okafor replied about version 1')).toBeVisible();
  expect(await listPlanStatuses(admin)).toEqual(['Query']);

  await getButton(teacherPage, 'Upload Plan').click();
  const fileChooser = teacherPage.waitForEvent('filechooser');
  await getButton(teacherPage, /^Choose file/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'Revised.pdf', mimeType: 'application/pdf', buffer: createPlanPdf() });
  await getButton(teacherPage, 'Submit plan').click();
  await expect(getVisibleText(teacherPage, 'Version 2')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Submitted')).toBeVisible();

  await getButton(adminPage, 'Previous version').click();
  await expect(getVisibleText(adminPage, 'Add objectives')).toBeVisible();
  await expect(getVisibleText(adminPage, 'Adding them now')).toBeVisible();
  await expect(getButton(adminPage, 'Approve')).toHaveCount(0);
});

test('approves 20 plans covering 100 classes within 22 taps on a phone', async ({ server, openApp }) => {
  const { admin } = await createQueueFixture(server, 20, 5);
  const page = await openApp(admin, '/', PHONE);

  await getButton(page, /^Mathematics · G1 /).tap();
  for (let planNumber = 1; planNumber <= 20; planNumber++) {
    await expectOpenPlan(page, `G${planNumber}`);
    await getButton(page, 'Approve').tap();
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
  await getButton(page, 'Add a quick objective').click();
  await page.route('**/api/waiting-plans*', () => undefined);
  await getButton(page, 'Send').click();
  await expectOpenPlan(page, 'G1');

  await expect(getButton(page, 'Approve')).toBeEnabled();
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
  await expect(getButton(page, /^Mathematics · G30 /)).toBeInViewport();
  await expect(getButton(page, /^Mathematics · G31 /)).toBeAttached();
  await page.keyboard.press('j');

  await expectOpenPlan(page, 'G31');

  await page.goto(`/admin/plans?classId=${plans[24].classes[0].id}`);
  await expect(getButton(page, /^Mathematics · G25 /)).toBeInViewport();
});

test('keeps a typed query when the window switches between the two layouts', async ({ server, openApp }) => {
  const { admin } = await createQueueFixture(server, 2);
  const page = await openApp(admin, '/', DESKTOP);
  await getButton(page, 'Send Query').click();
  await page.getByLabel('Query text').fill('Add objectives');

  await page.setViewportSize(PHONE.viewport);
  await expect(page.getByRole('tab', { name: /^Plans to Review/ })).toHaveCount(0);
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Send Query').click();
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

test('ignores a second press that arrives as the next plan opens', async ({ server, openApp }) => {
  const { admin } = await createQueueFixture(server, 2);
  const page = await openApp(admin, '/', DESKTOP);
  await expect(getButton(page, 'Approve')).toBeEnabled();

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

  await expect(getButton(page, 'Approve')).toBeEnabled();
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

  await getButton(page, 'Approve').click();
  await expectOpenPlan(page, 'G2');
  await expect(getButton(page, /^Mathematics · G1 /)).toHaveCount(0);
  await getButton(page, 'Send Query').click();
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
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Open plan').click();
  await expectOpenPlan(page, 'G1');
  await expect(notice).toHaveCount(0);
  expect(await listPlanStatuses(admin)).toEqual(['Submitted', 'Submitted']);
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

  await getButton(page, /^Mathematics · G1 /).tap();
  await getButton(page, 'Approve').tap();
  await expectOpenPlan(page, 'G2');
  await expect(getVisibleText(page, /^Approval not confirmed: Mathematics · G1, by/)).toBeVisible();
  await getButton(page, 'Approve').tap();
  await expectOpenPlan(page, 'G3');
  await getButton(page, 'Back').tap();
  await expect(getVisibleText(page, /1 other approval also failed/)).toBeVisible();
  await expect(getButton(page, /^Mathematics · G/)).toHaveCount(3);
  await getButton(page, 'Retry').tap();

  await expect.poll(() => listPlanStatuses(admin)).toEqual(['Approved', 'Approved', 'Submitted']);
  await expect(getButton(page, /^Mathematics · G/)).toHaveCount(1);
  expect(idempotencyKeys.slice(2).sort()).toEqual(idempotencyKeys.slice(0, 2).sort());
});

test('keeps the open version and typed text when version 2 arrives, and refuses the decision', async ({
  server,
  openApp,
}) => {
  const { school, admin, teacher, plans } = await createQueueFixture(server, 1);
  const otherAdmin = await createAdminFixture(server, school, admin);
  const page = await openApp(admin, '/', DESKTOP);
  await getButton(page, 'Send Query').click();
  await page.getByLabel('Query text').fill('Add objectives');

  const newVersions = await submitPlanFixture(teacher, plans[0].classes);

  await expect(getVisibleText(page, 'A newer version was uploaded')).toBeVisible();
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('A newer version was uploaded');
  expect(await listPlanStatuses(admin)).toEqual(['Submitted']);

  await getButton(page, 'Refresh').click();
  await expect(getButton(page, 'Previous version')).toBeVisible();
  await getButton(page, 'Send Query').click();
  await expect(page.getByLabel('Query text')).toHaveValue('Add objectives');
  await getButton(page, 'Cancel').click();

  await reviewPlanFixture(otherAdmin, newVersions, 'Add homework');
  await getButton(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText('Already reviewed');
  expect(await listPlanStatuses(admin)).toEqual(['Query']);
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
    await getButton(adminPage, field).click();
    await adminPage.getByRole('radio', { name: weekday }).click();
  }
  await getButton(adminPage, 'Save').click();
  await expect(adminPage).not.toHaveURL(/deadlines/);

  await server.setTime('2027-01-14T16:01:00Z');
  const teacherPage = await openApp(teacher, `/classes/${id}`);
  await expect(getVisibleText(teacherPage, /Due Thu,? 14 Jan, 16:00/)).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Overdue')).toBeVisible();
});
