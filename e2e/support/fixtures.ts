import { test as baseTest, expect } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../server/src/paths';
import { forkTestServer } from '../../server/test/support/fork-test-server';
import { TEST_PASSWORD } from '../../server/test/support/school-fixture';
import { TEST_START_TIME } from '../../server/test/support/test-time';

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export async function submitSignIn(page, { email, password = TEST_PASSWORD }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/\/sign-in/);
}

/** Locates text on the current screen; earlier screens of the back stack stay in the DOM. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([inert] *)')).filter({ visible: true });
}

/** Adds the context's uncaught errors and content security policy violations to `pageErrors`. */
export async function recordPageErrors(context, pageErrors) {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) =>
      reportError(new Error(`${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`)),
    ),
  );
}

export const test = baseTest.extend({
  workerServer: [
    async ({ browserName: _browserName }, use) => {
      const server = await forkTestServer(PROJECT_DIRECTORY, { servesWebApp: true });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ workerServer }, use) {
    await workerServer.setTime(TEST_START_TIME);
    await use(workerServer);
  },

  /** Opens `path` in a new browser context, signing in as `user` unless it is null. A page error fails the test. */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, path = '/', contextOptions = PHONE) => {
      const context = await browser.newContext({
        baseURL: server.url,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      await recordPageErrors(context, pageErrors);
      const page = await context.newPage();
      await page.goto(path);
      if (user) await submitSignIn(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
