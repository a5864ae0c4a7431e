import { randomUUID } from 'node:crypto';

import { createApiClient } from '@lesson-tracker/domain/routes/api-client';
import { test as baseTest, expect } from '@playwright/test';

import { findFreePort } from '../server/dev/free-port';
import { createCertificate } from '../server/test/support/certificate';
import { createDeployment } from '../server/test/support/deployment';
import { confirmResourcesFixture } from '../server/test/support/evidence-fixture';
import { createDocx, readSample } from '../server/test/support/sample-files';
import { createClassFixture, TEST_PASSWORD } from '../server/test/support/school-fixture';
import { createPdfOfSize } from '../server/test/support/submission-fixture';
import { createTestBucket } from '../server/test/support/test-bucket';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../server/test/support/test-time';
import { chooseFiles } from './support/file-chooser';
import { DESKTOP, getVisibleText, PHONE, recordPageErrors } from './support/fixtures';
import { chooseOption, fillFields, getControl } from './support/schedule';

const PLAN = createFile('Fractions.pdf', createPdfOfSize(800 * 2 ** 10));

function createFile(name, buffer = readSample(name)) {
  return { name, mimeType: '', buffer };
}

function getTimeFromNow(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

const test = baseTest.extend({
  storageKind: ['disk', { option: true }],

  /** Opens the production build over HTTPS in a new context, with its service worker. */
  async openApp({ playwright, launchOptions, storageKind }, use) {
    const deployment = await createDeployment();
    const port = await findFreePort();
    const baseURL = `https://127.0.0.1:${port}`;
    const bucket = storageKind === 'S3' ? await createTestBucket(baseURL) : undefined;
    const { settings, publicKeyHash } = await createCertificate(deployment.directory);
    await deployment.startInstance({ ...settings, ...bucket?.environment, PORT: port, PUBLIC_URL: baseURL });
    const browser = await playwright.chromium.launch({
      ...launchOptions,
      args: [`--ignore-certificate-errors-spki-list=${publicKeyHash}`],
    });
    const pageErrors = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext({ baseURL, ...contextOptions });
      await recordPageErrors(context, pageErrors);
      const page = await context.newPage();
      expect((await page.goto('/')).headers()).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age'),
        'content-security-policy': expect.stringContaining("default-src 'self';"),
      });
      return page;
    });
    await browser.close();
    await deployment.close();
    await bucket?.drop();
    expect(pageErrors).toEqual([]);
  },
});

async function signUp(page) {
  await getControl(page, 'Create an account').click();
  await expect(getControl(page, 'Sign up')).toBeVisible();
  await fillFields(page, { 'E-mail': `${randomUUID()}@school.example`, Password: TEST_PASSWORD });
  await getControl(page, 'Sign up').click();
}

/** Returns the page's member, with an API client that uses the page's cookie. */
async function getMember(page) {
  const api = createApiClient((request) =>
    page.evaluate(async ({ method, url, body }) => {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
      return { status: response.status, body: await response.json() };
    }, request),
  );
  return { api, ...(await api.getAccount()).member };
}

async function joinSchool(page, joinCode, displayName) {
  await signUp(page);
  await fillFields(page, { 'Join code': joinCode, 'Your name': displayName });
  await getControl(page, 'Join school').click();
  await expect(page).toHaveURL('/schedule');
  return getMember(page);
}

async function submitClassForm(page, fields) {
  await getControl(page, 'New class').click();
  await chooseOption(page, 'Teacher', 'Amina Okafor');
  await fillFields(page, {
    Subject: 'Mathematics',
    Group: '7A',
    ...fields,
    'Required resources': 'Projector',
  });
  await page.keyboard.press('Enter');
  await getControl(page, 'Save').click();
}

async function choosePlan(page, file) {
  await getControl(page, 'Upload Plan').click();
  await chooseFiles(getControl(page, /^Choose file/), file);
}

function expectLoadedImages(images, count) {
  return expect
    .poll(
      () => images.evaluateAll((elements) => elements.filter(({ naturalWidth }) => naturalWidth > 0).length),
      {
        timeout: 60_000,
      },
    )
    .toBe(count);
}

async function runAcceptanceChecks({ openApp }) {
  test.slow();
  const [adminPage, page, otherPage] = await Promise.all([DESKTOP, PHONE, PHONE].map(openApp));
  const expectText = (text) => expect(getVisibleText(page, text)).toBeVisible();
  const tomorrow = getTimeFromNow(DAY_MS).slice(0, 10);
  const socketUrls = [];
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  let joinCode, admin, teacher, otherClass;

  await test.step('acceptance check 1: new school', async () => {
    await signUp(adminPage);
    await getControl(adminPage, 'New school', 'radio').click();
    await fillFields(adminPage, { 'School name': 'Hillside School', 'Your name': 'Grace Wanjiru' });
    await getControl(adminPage, 'Create school').click();
    await expect(adminPage.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
    await expect(getVisibleText(adminPage, 'Nothing waiting.')).toBeVisible();
    joinCode = await getVisibleText(adminPage, /^[A-Z2-9]{8}$/).textContent();
    expect(await adminPage.context().cookies()).toMatchObject([{ secure: true, httpOnly: true }]);
    admin = await getMember(adminPage);
  });

  await test.step('acceptance check 2: teacher joins', async () => {
    await adminPage.goto('/school/members');
    teacher = await joinSchool(page, joinCode, 'Amina Okafor');
    await expect(getVisibleText(adminPage, 'Amina Okafor')).toBeVisible();
  });

  await test.step('acceptance check 3: class creation', async () => {
    await page.goto(`/schedule?date=${tomorrow}`);
    await expectText('No classes scheduled yet.');
    await adminPage.goto('/admin/schedule');
    await submitClassForm(adminPage, { Date: tomorrow, Start: '09:00', End: '10:00' });
    await expect(getControl(adminPage, 'Save')).toBeHidden();
    await expect(getControl(page, /^09:00 10:00 Mathematics · 7A/)).toContainText('Pending', {
      timeout: 5000,
    });
    expect(socketUrls.at(-1)).toMatch(/^wss:/);
  });

  await test.step('acceptance check 4: overlap', async () => {
    await submitClassForm(adminPage, { Date: tomorrow, Start: '09:30', End: '10:30' });
    await expect(getVisibleText(adminPage, /^This overlaps the teacher's class Mathematics/)).toBeVisible();
    await adminPage.goto('/admin/plans');
  });

  await test.step('acceptance check 5: plan upload', async () => {
    await getControl(page, /^09:00 10:00 Mathematics · 7A/).click();
    await choosePlan(page, PLAN);
    await getControl(page, 'Submit plan').click();
    await expectText('Submitted');
    await expect(getControl(adminPage, 'Plans to Review, 1', 'tab')).toBeVisible();
    await expectLoadedImages(adminPage.getByAltText('Page 1', { exact: true }), 1);
  });

  await test.step('acceptance check 6: oversized file', async () => {
    await choosePlan(page, createFile('Scheme of work.docx', Buffer.alloc(25 * 2 ** 20)));
    await expectText('Only PDF, DOCX or image files up to 20 MB.');
    await getControl(page, 'Close').click();
    await expectText('Submitted');
    await expectText('Version 1');
  });

  await test.step('acceptance check 7: query and resubmit', async () => {
    await getControl(adminPage, 'Send Query').click();
    await fillFields(adminPage, { 'Query text': 'Add objectives' });
    await getControl(adminPage, 'Send').click();
    await expectText('Query');
    // A scheduled job can add a newer notification at any time.
    const { items: notifications } = await teacher.api.listNotifications({ query: {} });
    expect(notifications.map(({ type }) => type)).toContain('query');
    await choosePlan(
      page,
      createFile('Revised.docx', await createDocx('<w:p><w:r><w:t>Objectives</w:t></w:r></w:p>')),
    );
    await getControl(page, 'Submit plan').click();
    await expectText('Version 2');
    await expectText('Submitted');
    await expect(adminPage.frameLocator('iframe').getByText('Objectives')).toBeVisible();
  });

  await test.step('acceptance check 8: resource request', async () => {
    await adminPage.goto('/admin/resources');
    await getControl(page, 'Confirm Resources').click();
    await page.getByRole('radiogroup', { name: 'Projector' }).getByRole('radio', { name: 'Missing' }).click();
    await getControl(page, 'Submit').click();
    await expect(getControl(adminPage, 'Projector for Mathematics · 7A', 'group')).toContainText('Open');
    await getControl(adminPage, 'Mark Provisioned').click();
    await expectText('Provisioned');
  });

  await test.step('acceptance check 9: unconfirmed warning', async () => {
    const otherTeacher = await joinSchool(otherPage, joinCode, 'Daniel Mensah');
    otherClass = await createClassFixture(admin, otherTeacher, { startAt: getTimeFromNow(12 * HOUR_MS) });
    await otherPage.goto(`/schedule?date=${otherClass.startAt.slice(0, 10)}`);
    await expect(getVisibleText(otherPage, 'Resources unconfirmed')).toBeVisible();
    await expect(getControl(adminPage, 'Resources unconfirmed 1 class within 24 h')).toBeVisible();
  });

  await test.step('acceptance check 10: evidence timing', async () => {
    const runningClass = await createClassFixture(admin, teacher, {
      group: '8B',
      startAt: getTimeFromNow(-30 * MINUTE_MS),
    });
    await confirmResourcesFixture(teacher, runningClass);
    await page.goto(`/classes/${runningClass.id}`);
    await expect(getControl(page, 'Upload Evidence')).toBeDisabled();
    // The end is set only now, so that a slow page load cannot pass it.
    await admin.api.updateClass({
      params: runningClass,
      body: { ...runningClass, endAt: getTimeFromNow(4000) },
    });
    await getControl(page, 'Upload Evidence').click();
    await chooseFiles(getControl(page, /^Gallery/), [
      createFile('photo_gps_rotated.jpg'),
      createFile('plan_transparent.png'),
    ]);
    await expectLoadedImages(page.getByRole('button', { name: /^View photo \d/ }).locator('img'), 2);
    await getControl(page, 'Send evidence').click();
    await expectText('Received');
    await adminPage.goto(`/admin/evidence?classId=${runningClass.id}`);
    await expectLoadedImages(adminPage.getByRole('tab', { name: /^Photo \d/ }).locator('img'), 2);
  });

  await test.step('acceptance check 11: offline queue', async () => {
    await getControl(page, 'Upload Plan').click();
    await expect(getControl(page, /^Choose file/)).toBeVisible();
    await page.context().setOffline(true);
    await chooseFiles(getControl(page, /^Choose file/), PLAN);
    await getControl(page, 'Submit plan').click();
    await expectText('Waiting to upload');
    await page.context().setOffline(false);
    await expectText('Submitted');
  });

  await test.step('acceptance check 12: teacher isolation', async () => {
    await page.goto(`/classes/${otherClass.id}`);
    await expectText("You don't have access");
  });
}

for (const storageKind of process.env.TEST_S3_ENDPOINT ? ['disk', 'S3'] : ['disk']) {
  test.describe(`${storageKind} storage`, () => {
    test.use({ storageKind });
    test('the production build passes the 12 acceptance checks over HTTPS', runAcceptanceChecks);
  });
}
