import { expect } from '@playwright/test';

import { uploadFile } from '../server/dev/upload-file';
import { PHOTO_BYTES, submitEvidenceFixture } from '../server/test/support/evidence-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createSchoolFixture,
} from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, PHONE, test } from './support/fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

async function createReceivedClasses(server, classCount) {
  const fixture = await createSchoolFixture(server);
  const classes = [];
  for (let index = 0; index < classCount; index++) {
    const fields = { startAt: new Date(Date.UTC(2027, 0, 8, index)).toISOString(), group: `G${index}` };
    classes.push(
      await submitEvidenceFixture(
        fixture.teacher,
        await createClassFixture(fixture.admin, fixture.teacher, fields),
      ),
    );
  }
  return { ...fixture, classes };
}

test('the evidence of 20 classes is accepted within 4 taps', async ({ server, openApp }) => {
  const { admin } = await createReceivedClasses(server, 20);
  const page = await openApp(admin);

  await page.getByRole('tab', { name: 'Evidence, 20' }).tap();
  await page.getByRole('checkbox', { name: 'Select all' }).tap();
  await getButton(page, 'Accept selected').tap();

  await expect(getVisibleText(page, 'Nothing waiting.')).toBeVisible();
  const { items } = await admin.api.listClasses({
    query: { from: '2027-01-08T00:00:00Z', to: '2027-01-09T00:00:00Z' },
  });
  expect(items.map(({ evidenceStatus }) => evidenceStatus)).toEqual(Array(20).fill('Accepted'));
});

test('each decision opens the next class, and the teacher sees the note', async ({ server, openApp }) => {
  const { admin, teacher, classes } = await createReceivedClasses(server, 2);
  const teacherPage = await openApp(teacher, `/classes/${classes[0].id}`);
  const page = await openApp(admin, '/admin/evidence');
  await getButton(page, /^Photo 1/)
    .first()
    .click();
  await getButton(page, 'Request More').click();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Note is required.')).toBeVisible();
  await page.getByLabel('Note', { exact: true }).fill('Show the whole board');
  await getButton(page, 'Send').click();
  await expect(getVisibleText(teacherPage, 'Show the whole board')).toBeVisible();
  await expect(getButton(teacherPage, 'Upload Evidence')).toBeEnabled();

  await expect(page.getByRole('heading', { name: 'Mathematics · G1' })).toBeVisible();
  const telemetry = page.waitForRequest((request) => request.postData()?.includes('evidence_accept'));
  await getButton(page, 'Accept').click();
  await expect(getVisibleText(page, 'Nothing waiting.')).toBeVisible();
  expect((await telemetry).postDataJSON().name).toBe('review_done');
});

test('reviews by keyboard, continues after the decided class and keeps a note over a resize', async ({
  server,
  openApp,
}) => {
  const { admin, classes } = await createReceivedClasses(server, 4);
  const page = await openApp(admin, '/admin/evidence', DESKTOP);
  async function expectOpenClass(group) {
    await expect(page.getByRole('heading', { name: `Mathematics · ${group}` })).toBeVisible();
    await expect(getButton(page, 'Accept')).toBeEnabled();
  }

  await expectOpenClass('G0');
  for (const [key, group] of [
    ['j', 'G1'],
    ['j', 'G2'],
    ['k', 'G1'],
    ['a', 'G2'],
  ]) {
    await page.keyboard.press(key);
    await expectOpenClass(group);
  }
  await page.keyboard.press('r');
  const noteField = page.getByLabel('Note', { exact: true });
  await noteField.fill('Too dark');
  await page.setViewportSize(PHONE.viewport);
  await expect(page.getByRole('checkbox', { name: 'Select all' })).toHaveCount(0);
  await noteField.press('Control+Enter');
  await expectOpenClass('G3');

  const classDetails = await Promise.all(classes.map(({ id }) => admin.api.getClass({ params: { id } })));
  expect(classDetails.map(({ evidenceStatus }) => evidenceStatus)).toEqual([
    'Received',
    'Accepted',
    'MoreRequested',
    'Received',
  ]);
  expect(classDetails[2].feedbackMessages).toMatchObject([{ text: 'Too dark' }]);
});

test('ignores a second press of Accept that arrives as the next class opens', async ({ server, openApp }) => {
  const { admin, classes } = await createReceivedClasses(server, 2);
  const page = await openApp(admin, '/admin/evidence', DESKTOP);
  await expect(getButton(page, 'Accept')).toBeEnabled();

  await page.evaluate(async () => {
    const findElement = (selector, pattern) =>
      [...document.querySelectorAll(selector)].find(({ textContent }) => pattern.test(textContent));
    const pressAccept = () => findElement('button', /^Accept$/).click();
    await new Promise((resolve) => {
      new MutationObserver(() => findElement('h2', /G1$/) && resolve()).observe(document.body, {
        childList: true,
        characterData: true,
        subtree: true,
      });
      pressAccept();
    });
    pressAccept();
  });

  await expect(getButton(page, 'Accept')).toBeEnabled();
  expect(await admin.api.getClass({ params: { id: classes[1].id } })).toMatchObject({
    evidenceStatus: 'Received',
  });
});

test('a submission that arrives during a review cannot be accepted unseen', async ({ server, openApp }) => {
  const { school, admin, teacher, classes } = await createReceivedClasses(server, 1);
  const secondAdmin = await createAdminFixture(server, school, admin);
  const page = await openApp(admin, '/admin/evidence', DESKTOP);
  await expect(getButton(page, 'Accept')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await secondAdmin.api.reviewEvidence({
    body: {
      evidenceSubmissionIds: [classes[0].latestEvidenceSubmissionId],
      decision: 'request_more',
      note: 'Too dark',
    },
  });
  await expect(getVisibleText(page, 'Already reviewed')).toBeVisible();
  await submitEvidenceFixture(teacher, classes[0], ['Brighter']);
  await expect(page.getByRole('checkbox', { name: 'Select all' })).not.toBeChecked();
  await expect(getButton(page, 'Show them')).toBeVisible();
  await expect(getButton(page, /^Accept/)).toHaveCount(0);

  await getButton(page, 'Show them').click();
  await expect(page.getByRole('region', { name: 'Evidence Review' })).toContainText('Brighter');
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('region', { name: 'Evidence Review' })).toBeHidden();
});

test("the review shows the class's plan, and a removed photo leaves its record on the class", async ({
  server,
  openApp,
}) => {
  const { admin, teacher, classes } = await createReceivedClasses(server, 1);
  const classId = classes[0].id;
  const uploadId = await uploadFile(teacher.api, {
    classId,
    purpose: 'plan',
    fileName: 'plan.png',
    bytes: PHOTO_BYTES,
  });
  await teacher.sendRequest('POST', '/api/plans', { classIds: [classId], uploadIds: [uploadId] });
  const teacherPage = await openApp(teacher, `/classes/${classId}`);
  await expect(getButton(teacherPage, /^Photo 1, Board/)).toBeVisible();

  const page = await openApp(admin, '/admin/evidence', DESKTOP);
  await getButton(page, 'Open plan').click();
  await expect(page.getByText('Plan, version 1')).toBeVisible();
  await page.getByRole('tab', { name: 'Photo 1' }).click();
  await getButton(page, 'Remove photo').click();
  await page.getByLabel('Reason').fill("Pupils' faces");
  await getButton(page, 'Remove').click();

  await expect(teacherPage.getByText(/^Grace Wanjiru removed a photo/)).toBeVisible();
  await expect(getVisibleText(teacherPage, "Pupils' faces")).toBeVisible();
  await expect(getButton(teacherPage, /^Photo 1/)).toBeHidden();
});
