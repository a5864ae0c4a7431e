import { expect } from '@playwright/test';

import { reviewPlanFixture, submitPlanFixture } from '../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../server/test/support/school-fixture';
import { DESKTOP, PHONE, test } from './support/fixtures';
import { fillFields, getControl } from './support/schedule';

/** `page.goBack` would wait for a navigation that the app cancels. */
async function pressBrowserBack(page) {
  const devTools = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function openQueriedClass(server, openApp, device = PHONE) {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  await reviewPlanFixture(admin, await submitPlanFixture(teacher, [classSession]), 'Add objectives');
  const page = await openApp(teacher, '/', device);
  await getControl(page, /^Query on/).click();
  return page;
}

for (const [name, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`the browser's Back asks before it discards a form, on a ${name}`, async ({ server, openApp }) => {
    const page = await openQueriedClass(server, openApp, device);
    await getControl(page, 'Request Resource').click();
    await fillFields(page, { Item: 'Chalk' });

    await pressBrowserBack(page);
    await getControl(page, 'Keep editing').click();
    await expect(page.getByLabel('Item', { exact: true })).toHaveValue('Chalk');
    await expect(page).toHaveURL(/\/request$/);
    await pressBrowserBack(page);
    await getControl(page, 'Discard').click();
    await expect(page).toHaveURL(/section=feedback$/);

    await getControl(page, 'Request Resource').click();
    await expect(page).toHaveURL(/\/request$/);
    await pressBrowserBack(page);
    await expect(page).toHaveURL(/section=feedback$/);
  });
}

test("the browser's Back closes a dialog instead of its screen, and asks about typed text", async ({
  server,
  openApp,
}) => {
  const page = await openQueriedClass(server, openApp);
  await getControl(page, 'Reply to Query').click();
  await fillFields(page, { Reply: 'On page 2' });

  await pressBrowserBack(page);
  await getControl(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/section=feedback$/);

  await pressBrowserBack(page);
  await expect(page).toHaveURL('/schedule');
});

test('closing the tab asks about typed text', async ({ server, openApp }) => {
  const page = await openQueriedClass(server, openApp);
  await getControl(page, 'Reply to Query').click();
  await fillFields(page, { Reply: 'On page 2' });

  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await dialog.dismiss();

  await expect(page.getByLabel('Reply', { exact: true })).toHaveValue('On page 2');
});
