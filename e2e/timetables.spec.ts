import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SERVER_DIRECTORY } from '../server/src/paths';
import { createMemberFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, test } from './support/fixtures';

test("takes a new school from an aSc file to a teacher's filled calendar", async ({ server, openApp }) => {
  test.slow();
  const { school, admin } = await createSchoolFixture(server);
  const page = await openApp(admin, '/school/timetable', DESKTOP);
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const waitForHeading = (name) => page.getByRole('heading', { name }).waitFor();

  const download = page.waitForEvent('download');
  await clickButton(/Download the template/);
  expect((await download).suggestedFilename()).toBe('timetable-template.csv');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('Choose file');
  await (await fileChooser).setFiles(join(SERVER_DIRECTORY, 'test/fixtures/samples/timetable_asc.xml'));
  await waitForHeading('Which of these are lessons?');
  await clickButton('Continue');
  await waitForHeading('Who are these teachers?');
  await clickButton('Continue');
  await waitForHeading('Which term is it for?');
  await page.reload();
  await page.getByLabel('First day').fill('2027-01-11');
  await page.getByLabel('Last day').fill('2027-04-09');
  await clickButton('Continue');
  await waitForHeading('Check and import');
  await expect(page.getByRole('group', { name: 'New classes: 91' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '2 problems' })).toBeVisible();
  await expect(getVisibleText(page, 'History')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await clickButton('Import');
  await waitForHeading('Timetable imported');

  const teacher = await createMemberFixture(server, school, { displayName: 'Maria Nunez' });
  const teacherPage = await openApp(teacher, '/schedule');
  await clickButton(/Invite teachers/);
  const unjoinedRow = page.getByRole('button', { name: 'Núñez', exact: true });
  await expect(unjoinedRow).toBeVisible();
  await clickButton('Confirm Maria Nunez as Núñez');
  await expect(unjoinedRow).toHaveCount(0);

  await expect(getVisibleText(teacherPage, 'Mathematics · 7A').first()).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Mathematics · 7B').first()).toBeVisible();
});
