import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../server/src/paths';
import { createSchoolFixture } from '../server/test/support/school-fixture';
import { auditPage, openCase } from './accessibility/audit';
import { CASES_BY_USER } from './accessibility/cases';
import { AUDIT_TIME, createAuditedSchools } from './accessibility/schools';
import { DESKTOP, getVisibleText, test as baseTest } from './support/fixtures';
import { fillFields, getControl } from './support/schedule';

const test = baseTest.extend({
  schools: [
    async ({ workerServer }, use) => use(await createAuditedSchools(workerServer)),
    { scope: 'worker', timeout: 300_000 },
  ],
});

test('every route file has a case', () => {
  const routePaths = readdirSync(join(PROJECT_DIRECTORY, 'client/src/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\([\w-]+\)|(\/index)?\.tsx$/g, '') || '/');
  const casePaths = Object.values(CASES_BY_USER)
    .flatMap((cases) => Object.values(cases))
    .flatMap(([url]) => url?.split('?')[0] ?? []);
  const hasCase = (routePath) => {
    const pattern = new RegExp(`^${routePath.replace('+', '').replace(/\[\w+\]/g, '[:\\d][^/]*')}$`);
    return casePaths.some((path) => pattern.test(path));
  };

  expect(routePaths).toContain('/classes/[id]/plan');
  expect(routePaths.filter((routePath) => !hasCase(routePath))).toEqual([]);
});

for (const [userName, cases] of Object.entries(CASES_BY_USER)) {
  test(`the screens of ${userName} have no axe violation, console error or overflow`, async ({
    server,
    schools,
    openApp,
  }) => {
    test.setTimeout(60_000 + Object.keys(cases).length * 30_000);
    await server.setTime(AUDIT_TIME);
    const page = await openApp(schools.users[userName]);
    const consoleErrors = [];
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && consoleErrors.push(`${message.text()} ${message.location().url}`),
    );

    for (const [caseName, steps] of Object.entries(cases)) {
      await test.step(caseName, async () => {
        await openCase(page, steps, schools.classIds);
        await auditPage(page, `${userName}-${caseName}`);
        // Chromium itself logs each request that fails.
        const hasFailingRequests = /(error|offline)$/.test(caseName);
        if (hasFailingRequests) await page.goto('about:blank');
        const unexpectedErrors = consoleErrors
          .splice(0)
          .filter(
            (text) => !(hasFailingRequests && /^(Failed to load resource|WebSocket connection)/.test(text)),
          );
        expect.soft(unexpectedErrors, `${userName}-${caseName}: console errors`).toEqual([]);
      });
    }
  });
}

test('a form dialog works by keyboard and returns the focus to its button', async ({ server, openApp }) => {
  const { admin } = await createSchoolFixture(server);
  const page = await openApp(admin, '/school/terms', DESKTOP);
  const addButton = getControl(page, 'Add term');

  await addButton.press('Enter');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(addButton).toBeFocused();

  await page.keyboard.press('Space');
  await fillFields(page, { Name: 'Spring', 'First day': '2027-01-11', 'Last day': '2027-04-09' });
  await getControl(page, 'Week B', 'radio').press('Space');
  await expect(getControl(page, 'Week B', 'radio')).toBeChecked();
  await page.keyboard.press('Escape');
  await getControl(page, 'Keep editing').press('Enter');
  await expect(getControl(page, 'Week B', 'radio')).toBeFocused();
  await page.getByLabel('Last day').press('Enter');

  await expect(getVisibleText(page, 'Spring')).toBeVisible();
  await expect(addButton).toBeFocused();
});
