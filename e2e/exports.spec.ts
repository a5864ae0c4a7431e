import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { unpackZip } from '../server/src/features/files/conversion/zip-archive';
import { createPlanPdf, submitPlanFixture } from '../server/test/support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../server/test/support/school-fixture';
import { getPlanFileNames } from '../server/test/support/submission-fixture';
import { DESKTOP, getVisibleText, test } from './support/fixtures';

const EXPORTS_PATH = '/exports?from=2027-01-10&to=2027-01-17';
const PLAN_BYTES = createPlanPdf('Equivalent numerators');

async function createPlanFixture(server) {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher, { subject: 'Mathématiques' });
  await createClassFixture(admin, await createMemberFixture(server, school));
  await submitPlanFixture(teacher, [classSession], { bytes: PLAN_BYTES });
  return { admin, teacher, classSession };
}

async function downloadFile(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.waitFor({ timeout: 90_000 });
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 90_000 }), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('a teacher finds a plan by its text, opens it and reuses it', async ({ server, openApp }) => {
  const { admin, teacher, classSession } = await createPlanFixture(server);
  const otherClass = await createClassFixture(admin, teacher, {
    group: '7B',
    startAt: '2027-01-13T09:00:00Z',
  });
  const page = await openApp(teacher);
  await page.getByRole('button', { name: 'Search plans' }).click();

  await page.getByLabel('Search for').fill('volcano');
  await expect(getVisibleText(page, 'No plans found')).toBeVisible();
  await page.getByLabel('Search for').fill('mathematiques numer');
  await page.getByRole('button', { name: /Fractions\.pdf.*Equivalent numerators/ }).click();
  await expect(page).toHaveURL(`/classes/${classSession.id}/versions/1`);
  await page.goBack();
  await page.getByRole('button', { name: 'Use for another class' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Mathematics · 7B/ })
    .click();
  await page.getByRole('button', { name: 'Submit plan' }).click();

  await expect.poll(() => getPlanFileNames(teacher, otherClass)).toEqual([['Fractions.pdf']]);
});

test('an administrator downloads the summary, the inspection file and a register', async ({
  server,
  openApp,
}) => {
  const { admin } = await createPlanFixture(server);
  const page = await openApp(admin, EXPORTS_PATH, DESKTOP);

  expect((await downloadFile(page, 'Download Excel')).fileName).toBe('Summary 2027-01-10 to 2027-01-16.xlsx');
  expect((await downloadFile(page, 'Download CSV')).bytes.toString()).toMatch(
    /Amina Okafor,1,1.*Daniel Mensah,1,0/s,
  );

  await page.getByRole('button', { name: 'Build inspection file' }).click();
  const entries = await unpackZip((await downloadFile(page, 'Download')).bytes, {});
  expect([...entries.keys()]).toContain('Daniel Mensah/Register.pdf');
  expect([...entries.values()]).toContainEqual(PLAN_BYTES);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(getVisibleText(page, 'Whole school')).toBeHidden();

  await expect(page.getByRole('button', { name: 'Download PDF' })).toBeDisabled();
  await page.getByRole('button', { name: /^Teacher/ }).click();
  await page.getByRole('radio', { name: 'Amina Okafor' }).click();
  const register = await downloadFile(page, 'Download PDF');
  expect(register.fileName).toBe('Register Amina Okafor 2027-01-10 to 2027-01-16.pdf');
  expect(register.bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});

test("a teacher's inspection file has only their classes and is still there after a reload", async ({
  server,
  openApp,
}) => {
  const { teacher } = await createPlanFixture(server);
  const page = await openApp(teacher, EXPORTS_PATH);

  await page.getByRole('button', { name: 'Build inspection file' }).click();
  await expect(page.getByRole('group', { name: 'Amina Okafor' })).toBeVisible();
  await page.reload();

  const { fileName, bytes } = await downloadFile(page, 'Download');
  const paths = [...(await unpackZip(bytes, {})).keys()];
  expect(fileName).toBe('Inspection file Amina Okafor 2027-01-10 to 2027-01-16.zip');
  expect(paths.filter((path) => path.endsWith('Register.pdf'))).toEqual(['Amina Okafor/Register.pdf']);
});
