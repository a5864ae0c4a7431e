import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';

import { expect } from '@playwright/test';

import { findFreePort } from '../server/dev/free-port';
import { PROJECT_DIRECTORY, WEB_APP_DIRECTORY } from '../server/src/paths';
import { forkTestServer } from '../server/test/support/fork-test-server';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { test as baseTest, getVisibleText, submitSignIn } from './support/fixtures';
import { PHONE_WITH_SERVICE_WORKER, submitPlan, waitUntilInstalled } from './support/offline';
import { getControl } from './support/schedule';

const test = baseTest.extend({
  /** Serves a copy of the build through a TCP proxy that counts the bytes sent to the browser. */
  workerServer: [
    async ({ browserName: _browserName }, use) => {
      const webAppDirectory = await mkdtemp(join(tmpdir(), 'web-app-'));
      await cp(WEB_APP_DIRECTORY, webAppDirectory, { recursive: true });
      const traffic = { byteCount: 0, dropsUploads: false };
      const proxy = createServer((socket) => {
        const upstream = connect(port, '127.0.0.1').on(
          'data',
          (bytes) => (traffic.byteCount += bytes.length),
        );
        socket.on(
          'data',
          (bytes) => traffic.dropsUploads && String(bytes).startsWith('PUT ') && upstream.destroy(),
        );
        pipeline(socket, upstream, socket, () => undefined);
      });
      await once(proxy.listen(0, '127.0.0.1'), 'listening');
      const port = await findFreePort();
      const environment = { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${proxy.address().port}` };
      const server = await forkTestServer(PROJECT_DIRECTORY, {
        servesWebApp: true,
        webAppDirectory,
        environment,
      });
      await use({ ...server, webAppDirectory, traffic });
      await server.close();
      proxy.close();
      await rm(webAppDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** Gives every file another content hash and deletes the previous files, as a deployment does. */
async function deployRelease(directory) {
  const replaceHashes = (text) => text.replace(/(?<=[-"])([0-9a-f])([0-9a-f]{31})(?=\.js|")/g, '$2$1');
  for (const name of await readdir(directory, { recursive: true })) {
    if (!/\.(js|html|br|gz)$/.test(name)) continue;
    const content = await readFile(join(directory, name), 'utf8');
    await rm(join(directory, name));
    if (/\.(js|html)$/.test(name))
      await writeFile(join(directory, replaceHashes(name)), replaceHashes(content));
  }
}

const getMainScriptUrl = (page) => page.locator('script[src*="/main-"]').getAttribute('src');

async function listCachedUrls() {
  const requestLists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
  return (await Promise.all(requestLists)).flat().map(({ url }) => url);
}

let admin, teacher;

test.beforeEach(async ({ server }) => {
  ({ admin, teacher } = await createSchoolFixture(server));
});

test.describe('with 25 classes a week', () => {
  test.beforeEach(async () => {
    for (let index = 0; index < 25; index++) {
      const startAt = new Date(Date.UTC(2027, 0, 4 + (index % 5), 8 + Math.floor(index / 5))).toISOString();
      await createClassFixture(admin, teacher, { startAt, repeatWeekCount: 5 });
    }
  });

  test('the first visit, through sign-in to the schedule, transfers under 650 kB', async ({
    openApp,
    server,
  }) => {
    server.traffic.byteCount = 0;
    const page = await openApp(null);
    const offlineResponse = page.waitForResponse('**/api/class-details?*');
    await submitSignIn(page, teacher);
    await offlineResponse;
    await expect(getVisibleText(page, 'Mathematics · 7A').first()).toBeVisible();
    await page.evaluate(() => document.fonts.ready);

    console.log(`First visit: ${server.traffic.byteCount} bytes`);
    expect(server.traffic.byteCount).toBeLessThan(650_000);
  });

  test('returning to an unchanged week transfers under 5 kB', async ({ openApp, server }) => {
    const page = await openApp(teacher, '/', PHONE_WITH_SERVICE_WORKER);
    await waitUntilInstalled(page);
    server.traffic.byteCount = 0;

    await page.reload({ waitUntil: 'networkidle' });

    await expect(getVisibleText(page, 'Mathematics · 7A').first()).toBeVisible();
    console.log(`Return visit: ${server.traffic.byteCount} bytes`);
    expect(server.traffic.byteCount).toBeLessThan(5000);
  });
});

test('the app has a valid manifest, and its service worker leaves the API alone', async ({ openApp }) => {
  const page = await openApp(teacher, '/', PHONE_WITH_SERVICE_WORKER);
  await waitUntilInstalled(page);
  await expect(page).toHaveTitle('Schedule · Lesson Tracker');
  const devTools = await page.context().newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Playwright's contexts are incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await page.goto('/api/to-do-classes')).fromServiceWorker()).toBe(false);
  expect((await page.evaluate(listCachedUrls)).join()).not.toContain('/api/');
});

test('a new release keeps typed text, the queue and open tabs working', async ({ openApp, server }) => {
  const { id } = await createClassFixture(admin, teacher);
  const page = await openApp(teacher, `/classes/${id}`, PHONE_WITH_SERVICE_WORKER);
  const context = page.context();
  await waitUntilInstalled(page);
  const previousScriptUrl = await getMainScriptUrl(page);
  const formTab = await context.newPage();
  await formTab.goto(`/classes/${id}/request`);
  await formTab.getByRole('textbox').first().fill('Graph paper');
  server.traffic.dropsUploads = true;
  await submitPlan(page);
  await getControl(page, 'Done').click();

  await deployRelease(server.webAppDirectory);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await Promise.all([page.waitForEvent('load'), getControl(page, 'Reload').click()]);

  expect(await getMainScriptUrl(page)).not.toBe(previousScriptUrl);
  await expect(getVisibleText(page, /Fractions\.pdf/)).toBeVisible();
  expect((await teacher.api.getClass({ params: { id } })).planStatus).toBe('Pending');
  await expect(formTab.getByRole('textbox').first()).toHaveValue('Graph paper');
  await expect(getControl(formTab, 'Reload')).toBeHidden();
  await (await context.newCDPSession(formTab)).send('Network.clearBrowserCache');
  await getControl(formTab, 'Close').click();
  await getControl(formTab, 'Discard').click();
  await expect(formTab).toHaveTitle('Schedule · Lesson Tracker');

  await Promise.all([page.close(), formTab.close()]);
  server.traffic.dropsUploads = false;
  const nextPage = await context.newPage();
  await nextPage.goto(`/classes/${id}`);
  await expect(getVisibleText(nextPage, 'Submitted')).toBeVisible();
});

test('unvisited screens open when the connection drops before the app is installed', async ({ openApp }) => {
  const page = await openApp(teacher);
  await expect(getVisibleText(page, 'No classes scheduled yet.')).toBeVisible();
  await page.context().setOffline(true);

  await getControl(page, 'Uploads').click();
  await expect(getVisibleText(page, 'Everything is sent.')).toBeVisible();
  await getControl(page, 'Profile').click();
  await expect(getControl(page, 'Sign out')).toBeDisabled();
});

test('reports uncaught errors and rejections', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(page).toHaveTitle('Welcome · Lesson Tracker');

  const body = "Promise.reject(new SyntaxError('Amina')); throw new URIError('Amina');";
  await page.route('**/faulty.js', (route) => route.fulfill({ contentType: 'text/javascript', body }));
  await page.addScriptTag({ url: '/faulty.js' });

  await expect
    .poll(() => server.runSql("select code from telemetry_events where name = 'crash' order by code"))
    .toEqual([{ code: 'SyntaxError' }, { code: 'URIError' }]);
});
