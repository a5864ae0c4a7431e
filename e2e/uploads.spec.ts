import { join } from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { PROJECT_DIRECTORY } from '../server/src/paths';
import { createPlanPdf } from '../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import {
  createPdfOfSize,
  createTaughtClassFixture,
  getClassDetail,
  getPlanFileNames,
} from '../server/test/support/submission-fixture';
import { chooseFiles } from './support/file-chooser';
import { DESKTOP, getVisibleText, test } from './support/fixtures';

const PLAN = { name: 'Fractions.pdf', mimeType: 'application/pdf', buffer: createPdfOfSize(800 * 2 ** 10) };
let admin, teacher, classSession;

test.beforeEach(async ({ server }) => {
  ({ admin, teacher } = await createSchoolFixture(server));
  classSession = await createClassFixture(admin, teacher);
});

const getSamplePath = (fileName) => join(PROJECT_DIRECTORY, 'server/test/fixtures/samples', fileName);
const getButton = (page, name) => page.getByRole('button', { name }).and(page.locator(':not([inert] *)'));

function recordPutUrls(page) {
  const urls = [];
  page.context().on('response', (response) => {
    if (response.request().method() === 'PUT' && response.url().includes('/api/storage'))
      urls.push(response.url());
  });
  return urls;
}

async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function queuePlanOffline(page) {
  await getButton(page, 'Upload Plan').click();
  // Without the service worker, the form's code must load before the connection ends.
  await expect(getButton(page, 'Choose file')).toBeVisible();
  await page.context().setOffline(true);
  await chooseFiles(getButton(page, 'Choose file'), PLAN);
  await getButton(page, 'Submit plan').click();
  await expect(getVisibleText(page, 'Waiting to upload')).toBeVisible();
}

async function downloadImage(fileId) {
  const { url } = await admin.api.getFile({ params: { id: fileId } });
  return sharp(await (await fetch(url)).arrayBuffer());
}

test('acceptance check 5: an 800 KB PDF makes the class Submitted and Plans to Review shows 1', async ({
  openApp,
}) => {
  const adminPage = await openApp(admin, '/', DESKTOP);
  const page = await openApp(teacher, `/classes/${classSession.id}`);

  await getButton(page, 'Upload Plan').click();
  await chooseFiles(getButton(page, 'Choose file'), PLAN);
  await getButton(page, 'Submit plan').click();

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  await expect(adminPage.getByRole('tab', { name: 'Plans to Review, 1' })).toBeVisible();
});

test('acceptance check 6: a 25 MB DOCX is rejected before upload', async ({ openApp, server }) => {
  const page = await openApp(teacher, `/classes/${classSession.id}`);

  await getButton(page, 'Upload Plan').click();
  await chooseFiles(getButton(page, 'Choose file'), {
    name: 'Scheme of work.docx',
    mimeType: 'application/zip',
    buffer: Buffer.alloc(25 * 2 ** 20),
  });

  await expect(getVisibleText(page, 'Only PDF, DOCX or image files up to 20 MB.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect(
    await server.runSql(`select from upload_reservations where class_id = '${classSession.id}'`),
  ).toEqual([]);
});

test('acceptance check 10: evidence is disabled before endAt; two photos after it reach the administrator', async ({
  openApp,
  server,
}) => {
  const runningClass = await createTaughtClassFixture(admin, teacher, {
    startAt: '2027-01-11T06:30:00.000Z',
  });
  const page = await openApp(teacher, `/classes/${runningClass.id}`);
  await expect(getButton(page, 'Upload Evidence')).toBeDisabled();

  await server.setTime(runningClass.endAt);
  await getButton(page, 'Upload Evidence').click();
  await chooseFiles(
    getButton(page, /^Gallery/),
    ['photo_gps_rotated.jpg', 'plan_transparent.png'].map(getSamplePath),
  );
  await page.getByLabel('Caption 2').fill('Worked example');
  await getButton(page, 'Send evidence').click();
  await expect(getVisibleText(page, /received/i)).toBeVisible();

  const adminPage = await openApp(admin, `/admin/evidence?classId=${runningClass.id}`);
  await expect(adminPage.getByRole('tab', { name: /^Photo \d/ }).locator('img')).toHaveCount(2);
  const [rotatedPhoto, transparentPhoto] = (await getClassDetail(admin, runningClass)).evidencePhotos;
  expect(rotatedPhoto.takenAt).toBe('2027-01-05T07:02:00.000Z');
  expect(await (await downloadImage(rotatedPhoto.fileId)).metadata()).toMatchObject({
    width: 2048,
    height: 1536,
  });
  expect(transparentPhoto.caption).toBe('Worked example');
  expect((await (await downloadImage(transparentPhoto.fileId)).stats()).dominant.r).toBeGreaterThan(240);
});

test('acceptance check 11: a plan picked offline waits, and uploads when the connection returns', async ({
  openApp,
}) => {
  const page = await openApp(teacher, `/classes/${classSession.id}`);
  await queuePlanOffline(page);
  expect((await getClassDetail(teacher, classSession)).planStatus).toBe('Pending');

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  await expect(getVisibleText(page, 'Waiting to upload')).toBeHidden();
});

test('a queued plan uploads after its page is closed and reopened', async ({ openApp }) => {
  const page = await openApp(teacher, `/classes/${classSession.id}`);
  await queuePlanOffline(page);
  await page.close();
  await page.context().setOffline(false);

  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto(`/classes/${classSession.id}`);

  await expect(getVisibleText(reopenedPage, 'Submitted')).toBeVisible();
});

test('two tabs show one queue and send its file once', async ({ openApp }) => {
  const page = await openApp(teacher, `/classes/${classSession.id}`);
  const putUrls = recordPutUrls(page);
  const secondPage = await page.context().newPage();
  await secondPage.goto('/uploads');
  await expect(getVisibleText(secondPage, 'Everything is sent.')).toBeVisible();
  await queuePlanOffline(page);
  await expect(getVisibleText(secondPage, 'Waiting to upload')).toBeVisible();
  await expect(getButton(secondPage, 'Uploads, 1')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(secondPage, 'Everything is sent.')).toBeVisible();
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  expect(putUrls).toHaveLength(1);
  expect(await getPlanFileNames(teacher, classSession)).toEqual([[PLAN.name]]);
});

test('one PDF is submitted for 5 classes within 5 taps and uploaded once', async ({ openApp }) => {
  const classes = [classSession];
  for (const day of [11, 13, 14, 15])
    classes.push(await createClassFixture(admin, teacher, { startAt: `2027-01-${day}T09:00:00.000Z` }));
  const page = await openApp(teacher);
  const putUrls = recordPutUrls(page);
  const getTapCount = await startCountingTaps(page);

  await getButton(page, /^Plan for Mathematics · 7A/).click();
  await chooseFiles(getButton(page, 'Choose file'), PLAN);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Submit plan for 5 classes').click();

  await expect(getVisibleText(page, 'Plan submitted')).toBeVisible();
  expect(await getTapCount()).toBe(4);
  expect(putUrls).toHaveLength(1);
  for (const submittedClass of classes)
    expect(await getPlanFileNames(teacher, submittedClass)).toEqual([[PLAN.name]]);
});

test('one evidence photo is sent within 4 taps', async ({ openApp }) => {
  const taughtClass = await createTaughtClassFixture(admin, teacher);
  const page = await openApp(teacher);
  const getTapCount = await startCountingTaps(page);

  await getButton(page, /^Evidence for Mathematics · 7A/).click();
  await chooseFiles(getButton(page, 'Take photo'), getSamplePath('photo_gps_rotated.jpg'));
  await getButton(page, 'Send evidence').click();

  await expect(getVisibleText(page, 'Evidence sent')).toBeVisible();
  expect(await getTapCount()).toBe(3);
  expect((await getClassDetail(admin, taughtClass)).evidenceStatus).toBe('Received');
});

test('evidence of an unconfirmed class starts with the resource check, and its draft survives a reload', async ({
  openApp,
  server,
}) => {
  await server.setTime(classSession.endAt);
  const page = await openApp(teacher, `/classes/${classSession.id}/evidence`);

  await page.getByRole('radio', { name: 'Available' }).click();
  await getButton(page, /^Submit/).click();
  await chooseFiles(getButton(page, 'Take photo'), getSamplePath('photo_gps_rotated.jpg'));
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'View photo 1').locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('a refused file shows the cause and can be saved as a copy and discarded', async ({ openApp }) => {
  const page = await openApp(teacher, `/classes/${classSession.id}/plan`);
  await chooseFiles(getButton(page, 'Choose file'), getSamplePath('plan_user_password.pdf'));
  await getButton(page, 'Submit plan').click();
  await expect(getVisibleText(page, /^This file needs a password/)).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save a copy').click(),
  ]);
  expect(download.suggestedFilename()).toBe('plan_user_password.pdf');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard upload').click();
  await expect(getButton(page, 'Choose file')).toBeVisible();
});

for (const eventType of ['drop', 'paste']) {
  test(`a ${eventType} of a file on a class opens Upload Plan with that file`, async ({ openApp }) => {
    const page = await openApp(teacher, '/schedule?view=week', DESKTOP);
    const classCard = getButton(page, /09:00.*Mathematics/);

    await classCard.hover();
    await classCard.evaluate(
      (element, [type, text]) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([text], 'Dropped.pdf'));
        const options = { bubbles: true, cancelable: true, dataTransfer: transfer, clipboardData: transfer };
        element.dispatchEvent(new (type === 'drop' ? DragEvent : ClipboardEvent)(type, options));
      },
      [eventType, createPlanPdf().toString()],
    );
    await getButton(page, 'Submit plan').click();

    await expect.poll(() => getPlanFileNames(teacher, classSession)).toEqual([['Dropped.pdf']]);
  });
}
