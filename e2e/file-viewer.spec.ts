import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { submitPlanFixture } from '../server/test/support/plan-fixture';
import { createPdf, readSample } from '../server/test/support/sample-files';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { HOUR_MS, TEST_START_TIME } from '../server/test/support/test-time';
import { DESKTOP, PHONE, test } from './support/fixtures';

async function openPlan({ server, openApp }, fileName, bytes = readSample(fileName), contextOptions = PHONE) {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const [{ files }] = await submitPlanFixture(teacher, [classSession], { fileName, bytes });
  await expect
    .poll(() => admin.api.getFile({ params: files[0] }), { timeout: 90_000 })
    .toMatchObject({ previewState: 'ready' });
  return openApp(admin, `/classes/${classSession.id}/versions/1`, contextOptions);
}

async function waitForPageImage(page, pageNumber) {
  const image = page.getByAltText(`Page ${pageNumber}`, { exact: true });
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(1000);
  return image;
}

test('pages zoom by button and pinch, rotate, and download as the original', async ({ server, openApp }) => {
  const page = await openPlan({ server, openApp }, 'plan_weekly_grid.pdf');
  const image = await waitForPageImage(page, 1);
  const pollSize = (side) => expect.poll(async () => (await image.boundingBox())[side]);
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  const { width } = await image.boundingBox();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await pollSize('width').toBeCloseTo(width * 1.5, 0);

  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, ...positions) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((x, id) => ({ id, x, y: 400 })),
    });
  await sendTouches('touchStart', 130, 230);
  await sendTouches('touchMove', 80, 280);
  await sendTouches('touchEnd');
  await pollSize('width').toBeCloseTo(width * 3, 0);

  await page.getByRole('button', { name: 'Rotate' }).click();
  await pollSize('height').toBeGreaterThan(width * 4);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open original' }).click();
  expect((await download).suggestedFilename()).toBe('plan_weekly_grid.pdf');
});

test('a distant page loads only when reached, after its URL expired and after a failure', async ({
  server,
  openApp,
}) => {
  const page = await openPlan({ server, openApp }, 'term.pdf', await createPdf(12), DESKTOP);
  await waitForPageImage(page, 1);
  expect(await page.getByAltText(/^Page /).count()).toBeLessThan(4);

  await server.setTime(new Date(Date.parse(TEST_START_TIME) + HOUR_MS).toISOString());
  const surface = page.getByRole('group', { name: 'Pages' });
  await expect(surface).toBeFocused();
  await page.keyboard.press('End');
  await expect(page.getByText('Page 12 of 12')).toBeVisible();
  await waitForPageImage(page, 12);

  await page.route('**/api/storage?*', (route) => route.abort());
  await surface.evaluate((element) => element.scrollTo(0, element.scrollHeight / 2));
  const failedPage = page.getByText('Page 7 could not be loaded.').locator('..');
  await expect(failedPage).toBeVisible();
  await page.unrouteAll();
  await failedPage.getByRole('button', { name: 'Retry' }).click();
  await waitForPageImage(page, 7);
});

test('a DOCX is shown without scripts, with its table and direction, and says what is missing', async ({
  server,
  openApp,
}) => {
  const page = await openPlan({ server, openApp }, 'plan_weekly_grid.docx');
  const frameElement = page.getByTitle('plan_weekly_grid.docx');
  const frame = frameElement.contentFrame();
  await expect(frame.getByRole('cell', { name: 'Fold paper strips' })).toHaveCSS('border-top-style', 'solid');
  await expect(frame.getByText(/[\u0590-\u06ff]/)).toHaveCSS('direction', 'rtl');
  await expect(page.getByText('Not shown here: equations.')).toBeVisible();
  await expect(frameElement).toHaveAttribute('sandbox', 'allow-same-origin');
});
