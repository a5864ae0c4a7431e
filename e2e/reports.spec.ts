import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { submitPlanFixture } from '../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { getExpectedClassKeys } from '../server/test/support/term-answers';
import { createTermFixture, TERM_TIME_ZONE } from '../server/test/support/term-fixture';
import { DESKTOP, getVisibleText, PHONE, test } from './support/fixtures';

const COUNT_NAMES_BY_LABEL = {
  Classes: 'classCount',
  'Plans on time': 'onTimePlanCount',
  'Plans late': 'latePlanCount',
  'Plans missing': 'missingPlanCount',
  'Plans approved': 'approvedPlanCount',
  'Checks done': 'doneCheckCount',
  'Checks missing': 'missingCheckCount',
  'Lessons evidenced': 'evidencedLessonCount',
  'Evidence missing': 'missingEvidenceCount',
  'All teachers, Lessons taught': 'taughtLessonCount',
  'All teachers, Lessons missed': 'missedLessonCount',
  'All teachers, Lessons recovered': 'recoveredLessonCount',
  'All teachers, Need a make-up': 'missingMakeUpCount',
};

const CLASS_KEYS_BY_BUTTON_NAME = {
  'Not ready, Today: 2': ['d5', 'a7'],
  'No plan, Tomorrow: 1': ['a8'],
  'Time to review: 4 h': ['a1', 'a3', 'a5', 'a7'],
  'Time to provision: 5.5 h': ['a2', 'a5'],
  'Lessons evidenced: 57%, 4 of 7': ['a1', 'a2', 'a3', 'a4', 'a5', 'd2', 'd5'],
  'Daniel Mensah, Plans missing: 2': ['d1', 'd5'],
  'Chalk: 3': ['a2', 'a5', 'a7'],
  'Week of 27 Dec, Plans on time: 50%, 2 of 4': ['a1', 'a2', 'a3', 'd1'],
  'Amina Okafor, week of 3 Jan, Plans on time: 50%, 1 of 2': ['a4', 'a5'],
  ...Object.fromEntries(
    Object.entries(COUNT_NAMES_BY_LABEL).map(([label, countName]) => {
      const classKeys = getExpectedClassKeys(countName);
      return [`${label}: ${classKeys.length}`, classKeys];
    }),
  ),
};

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).and(page.locator(':not([inert] *)'));
}

async function chooseOption(page, buttonName, optionName) {
  await getButton(page, buttonName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

function createRowPattern({ startAt, subject }) {
  const formatStart = (options) =>
    new Date(startAt).toLocaleString('en-GB', { timeZone: TERM_TIME_ZONE, ...options });
  return new RegExp(
    `^${formatStart({ timeStyle: 'short' })}.*${subject}.* ${formatStart({ day: 'numeric', month: 'short' })}`,
  );
}

test('each number of the Overview matches the known answer and opens its classes', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { admin, classes } = await createTermFixture(server);
  const page = await openApp(admin, '/overview', { ...DESKTOP, timezoneId: TERM_TIME_ZONE });
  await expect(getButton(page, /^21:00/)).toContainText(/Open query.*Request not provisioned/);
  for (const [name, classKeys] of Object.entries(CLASS_KEYS_BY_BUTTON_NAME)) {
    await expect(getButton(page, name)).toContainText(name.match(/: ([^,]+)/)[1]);
    await getButton(page, name).click();
    const expectedClasses = classKeys
      .map((key) => classes[key])
      .sort((first, second) => first.startAt.localeCompare(second.startAt));
    await expect(getButton(page, /^\d\d:\d\d/), name).toHaveText(expectedClasses.map(createRowPattern));
    await getButton(page, 'Back').click();
  }
});

test('an administrator filters the Overview, reads its tables and reminds teachers on a phone', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTermFixture(server);
  const page = await openApp(admin, '/overview');
  await getButton(page, 'Remind Daniel Mensah').click();
  await expect(page.getByText('1 teacher reminded.', { exact: true })).toBeVisible();
  await getButton(page, 'Remind all').click();
  await expect(
    page.getByText('1 teacher reminded. 1 teacher already reminded in the last hour.'),
  ).toBeVisible();
  expect((await new AxeBuilder({ page }).include('main').analyze()).violations).toEqual([]);

  await page.getByRole('radio', { name: 'Evidence' }).click();
  await getButton(page, 'Show as tables').click();
  const heatMapRow = page
    .getByRole('table', { name: 'Teachers by week' })
    .getByRole('row', { name: 'Amina' });
  await expect(heatMapRow.getByRole('cell')).toHaveText(['2 of 3', '0 of 1', '–']);
  const register = page.getByRole('table', { name: 'Lesson register' });
  await register.getByRole('button', { name: 'Next columns' }).click();
  await expect(getButton(page, 'Daniel Mensah, Need a make-up: 1')).toBeVisible();

  await chooseOption(page, 'Subject: All', 'Physics');
  await expect(getButton(page, 'Classes: 7')).toBeVisible();
  await chooseOption(page, 'Teacher: All', 'Daniel Mensah');
  await expect(getButton(page, 'Classes: 6')).toBeVisible();
  await chooseOption(page, 'Dates: Summer term', 'This week');
  await expect(getButton(page, 'Classes: 3')).toBeVisible();
  await getButton(page, 'Previous week').click();
  await expect(getButton(page, 'Classes: 2')).toBeVisible();
  await chooseOption(page, 'Dates: Last week', 'Other dates');
  await page.getByLabel('First day').fill('2027-02-01');
  await getButton(page, 'Show').click();
  await expect(page.getByText('Last day cannot be before the first day.')).toBeVisible();
  await page.getByLabel('First day').fill('2020-01-01');
  await getButton(page, 'Show').click();
  await expect(getVisibleText(page, 'Choose up to a year to see each week.')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Classes: 3')).toBeVisible();
});

test('a teacher sees only their own figures, which follow their work', async ({ server, openApp }) => {
  const { amina, daniel, classes } = await createTermFixture(server);
  const page = await openApp(amina, '/overview', { ...PHONE, timezoneId: TERM_TIME_ZONE });
  await expect(getButton(page, 'Plans on time: 67%, 4 of 6')).toBeVisible();
  await expect(page.getByText(/Daniel|Zoë|Remind/)).toHaveCount(0);
  await submitPlanFixture(amina, [classes.a4]);
  await expect(getButton(page, 'Plans late: 2')).toBeVisible();
  await page.goto(`/overview?teacherId=${daniel.staffId}`);
  await expect(getVisibleText(page, "You don't have access")).toBeVisible();
});

test('a missed lesson gets a make-up class and is recovered once that has been taught', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher, { startAt: '2027-01-08T09:00:00Z' });
  const adminPage = await openApp(admin, '/overview', DESKTOP);
  const teacherPage = await openApp(teacher, `/classes/${id}`);
  await getButton(teacherPage, 'Record as not taught').click();
  await getButton(teacherPage, 'School event').click();
  await getButton(teacherPage, 'Save').click();
  await expect(getVisibleText(teacherPage, 'Not taught: School event')).toBeVisible();
  await expect(getButton(teacherPage, 'Upload Evidence')).toHaveCount(0);

  await getButton(adminPage, 'Amina Okafor, Need a make-up: 1').click();
  await getButton(adminPage, /^09:00/).click();
  await getButton(adminPage, 'Schedule make-up class').click();
  await adminPage.getByLabel('Date', { exact: true }).fill('2027-01-13');
  await getButton(adminPage, 'Save').click();
  await expect(getVisibleText(adminPage, 'Make-up class: Wed 13 Jan, 09:00')).toBeVisible();
  await getButton(teacherPage, 'View').click();
  await expect(getVisibleText(teacherPage, 'Makes up for Fri 8 Jan, 09:00')).toBeVisible();

  await server.setTime('2027-01-13T10:00:00Z');
  await adminPage.goto('/overview');
  await expect(adminPage.getByRole('table', { name: 'Lesson register' }).getByRole('cell')).toHaveText([
    '1',
    '1',
    '1',
    '0',
  ]);
});
