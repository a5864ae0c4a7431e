import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
  createUserFixture,
  TEST_PASSWORD,
} from '../server/test/support/school-fixture';
import { DESKTOP, getVisibleText, submitSignIn, test } from './support/fixtures';

const NEW_PASSWORD = 'a brand new password';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).and(page.locator(':not([inert] *)'));
}

async function submitForm(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await page.getByLabel(label, { exact: true }).fill(value);
  await getButton(page, buttonName).click();
}

async function submitSignUp(page) {
  await getButton(page, 'Create an account').click();
  await expect(getButton(page, 'Sign up')).toBeVisible();
  await submitForm(page, { 'E-mail': `${randomUUID()}@school.example`, Password: TEST_PASSWORD }, 'Sign up');
}

/** Lets the next request to `path` reach the server, and drops its response. */
function dropNextResponse(page, path) {
  return page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('acceptance check 1: a new school starts on an empty Schedule tab with its code', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await submitSignUp(page);
  await page.getByRole('radio', { name: 'New school' }).click();
  await submitForm(page, { 'School name': 'Hillside School', 'Your name': 'Grace Wanjiru' }, 'Create school');

  await expect(page.getByRole('heading', { name: 'Hillside School' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
  await expect(getVisibleText(page, 'Nothing waiting.')).toBeVisible();
  await expect(getVisibleText(page, /^[A-Z2-9]{8}$/)).toBeVisible();
});

test("acceptance check 2: a teacher who enters the code appears on the administrator's Members screen", async ({
  server,
  openApp,
}) => {
  const { school, admin } = await createSchoolFixture(server);
  const adminPage = await openApp(admin, '/school', DESKTOP);
  await getButton(adminPage, 'Members 2 people').click();
  await expect(getVisibleText(adminPage, 'Teachers (1)')).toBeVisible();

  const teacherPage = await openApp(await createUserFixture(server));
  await submitForm(teacherPage, { 'Join code': '00000000', 'Your name': 'Priya Raman' }, 'Join school');
  await expect(teacherPage.getByText('No school has that join code.')).toBeVisible();
  await submitForm(teacherPage, { 'Join code': school.joinCode.toLowerCase() }, 'Join school');
  await expect(teacherPage).toHaveURL('/schedule');
  await expect(getVisibleText(adminPage, 'Priya Raman')).toBeVisible();
});

test('the link of a regenerated code continues at Join after sign-up', async ({ server, openApp }) => {
  const { school, admin } = await createSchoolFixture(server);
  const adminPage = await openApp(admin, '/school/members', {
    ...DESKTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(adminPage, 'Regenerate code').click();
  await getButton(adminPage, 'Regenerate').click();
  await expect(
    getVisibleText(adminPage, /^[A-Z2-9]{8}$/).filter({ hasNotText: school.joinCode }),
  ).toBeVisible();
  await getButton(adminPage, 'Copy code').click();
  await expect(adminPage.getByText('Code copied')).toBeVisible();
  const joinCode = await adminPage.evaluate('navigator.clipboard.readText()');

  const page = await openApp(null, `/join?code=${joinCode}`);
  await expect(page.getByRole('heading', { name: "You're invited" })).toBeVisible();
  await getButton(page, 'I already have an account').click();
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Back to sign-in').click();
  await submitSignUp(page);
  await expect(page.getByLabel('Join code')).toHaveValue(joinCode);
  await submitForm(page, { 'Your name': 'Priya Raman' }, 'Join school');
  await expect(page).toHaveURL('/schedule');
});

test('an administrator request waits until it is rejected or approved', async ({ server, openApp }) => {
  const { school, admin } = await createSchoolFixture(server);
  const applicant = await createMemberFixture(server, school, { role: 'admin' });
  const page = await openApp(applicant, '/school/members');
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  const adminPage = await openApp(admin, '/school/members');
  await getButton(adminPage, 'Reject Daniel Mensah').click();

  await page.getByRole('radio', { name: 'Administrator' }).click();
  await submitForm(page, { 'Join code': school.joinCode, 'Your name': 'Joseph Otieno' }, 'Join school');
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  await getButton(adminPage, 'Approve Joseph Otieno').click();
  await expect(page.getByRole('tab', { name: 'Plans to Review' })).toBeVisible();
});

test('a removal names the future classes and takes the teacher out of the school at once', async ({
  server,
  openApp,
}) => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  const teacherPage = await openApp(teacher);
  const page = await openApp(admin, '/school/members');
  await getButton(page, /^Amina Okafor/).click();
  await getButton(page, 'Remove from school').click();
  await expect(page.getByText('1 future class will need a teacher.')).toBeVisible();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(teacherPage, 'Join your school')).toBeVisible();
  await getButton(page, 'Reassign').click();
  await expect(page).toHaveURL('/school/unassigned');
});

test('the last administrator leaves only after making another', async ({ server, openApp }) => {
  const { admin } = await createSchoolFixture(server);
  const page = await openApp(admin, '/profile', DESKTOP);
  await getButton(page, 'Leave school').click();
  await getButton(page, 'Leave').click();
  await expect(page.getByText('A school needs an administrator.')).toBeVisible();

  for (const name of ['School', /^Members/, /^Amina Okafor/, 'Make administrator', 'Change role'])
    await getButton(page, name).click();
  await expect(getVisibleText(page, 'Administrators (2)')).toBeVisible();
  for (const name of ['Profile', 'Leave school', 'Leave']) await getButton(page, name).click();
  await expect(getVisibleText(page, 'Join your school')).toBeVisible();
});

test("an administrator changes the school's name and time zone", async ({ server, openApp }) => {
  const page = await openApp((await createSchoolFixture(server)).admin, '/school', DESKTOP);
  await getButton(page, /^Name and time zone/).click();
  await getButton(page, 'Time zone: UTC').click();
  await page.getByLabel('Search', { exact: true }).fill('dar es');
  await page.getByRole('radio', { name: 'Africa/Dar es Salaam' }).click();
  await submitForm(page, { 'School name': 'Hilltop Academy' }, 'Save');
  await expect(getVisibleText(page, 'Hilltop Academy')).toBeVisible();
  await expect(getButton(page, 'Name and time zone Africa/Dar es Salaam')).toBeVisible();
});

test('Profile changes the name, notification toggle and password, and signs out', async ({
  server,
  openApp,
}) => {
  const { teacher } = await createSchoolFixture(server);
  const page = await openApp(teacher, '/profile');
  await page.getByRole('switch', { name: 'Notify me' }).uncheck();
  await getButton(page, 'Change name').click();
  await submitForm(page, { 'Your name': 'Amina Bello' }, 'Save');
  await expect(page.getByRole('heading', { name: 'Amina Bello' })).toBeVisible();
  await expect.poll(async () => (await teacher.api.getAccount()).member.notify).toBe(false);
  await getButton(page, 'Change password').click();
  await submitForm(page, { 'Current password': TEST_PASSWORD, 'New password': NEW_PASSWORD }, 'Save');
  await getButton(page, 'Sign out').click();

  await submitForm(page, { 'E-mail': teacher.email, Password: TEST_PASSWORD }, 'Sign in');
  await expect(getVisibleText(page, 'E-mail or password incorrect')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
  await submitSignIn(page, { email: teacher.email, password: NEW_PASSWORD });
});

test('a password reset survives a reload and a lost response', async ({ server, openApp }) => {
  const { email } = await createUserFixture(server);
  const page = await openApp(null, '/reset-password');
  await submitForm(page, { 'E-mail': email }, 'Send code');
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
  const findMessage = async () => (await server.getMailMessages()).find(({ to }) => to === email);
  await expect.poll(findMessage).toBeDefined();
  const [code] = /\d{8}/.exec((await findMessage()).text);

  await page.reload();
  await submitForm(page, { 'E-mail': email }, 'I have a code');
  await dropNextResponse(page, '/auth/reset-password');
  await submitForm(page, { Code: code, 'New password': NEW_PASSWORD }, 'Set password');
  await expect(getVisibleText(page, "Can't reach sign-in, try again")).toBeVisible();
  await getButton(page, 'Set password').click();
  await expect(page).toHaveURL('/join');
});

test('sign-up and account deletion succeed on a retry after a lost response', async ({ openApp }) => {
  const page = await openApp(null);
  await dropNextResponse(page, '/auth/signup');
  await submitSignUp(page);
  await expect(getVisibleText(page, "Can't reach sign-in, try again")).toBeVisible();
  const email = await page.getByLabel('E-mail').inputValue();
  for (const name of ['Sign up', 'Profile', 'Delete account']) await getButton(page, name).click();

  await dropNextResponse(page, '/api/me/delete');
  await submitForm(page, { 'Current password': TEST_PASSWORD }, 'Delete');
  await getButton(page, 'Retry').click();
  await submitForm(page, { 'E-mail': email, Password: TEST_PASSWORD }, 'Sign in');
  await expect(getVisibleText(page, 'E-mail or password incorrect')).toBeVisible();
});
