import { expect } from '@playwright/test';

import { createPdfOfSize } from '../../server/test/support/submission-fixture';
import { chooseFiles } from './file-chooser';
import { PHONE } from './fixtures';
import { getControl } from './schedule';

export const PHONE_WITH_SERVICE_WORKER = { ...PHONE, serviceWorkers: 'allow' };

function readStoredValues() {
  return new Promise((resolve) => {
    indexedDB.open('lesson-tracker').onsuccess = ({ target: { result: database } }) => {
      const request = database.transaction('values').objectStore('values').getAll();
      request.onsuccess = () => resolve(request.result.join());
    };
  });
}

/** Waits until the service worker has the app and the stored query cache has the offline classes. */
export async function waitUntilInstalled(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await expect.poll(() => page.evaluate(readStoredValues)).toContain('["classes","offline"]');
}

/** Queues Fractions.pdf from Class Detail. */
export async function submitPlan(page) {
  await getControl(page, 'Upload Plan').click();
  await chooseFiles(getControl(page, /Choose file/), {
    name: 'Fractions.pdf',
    mimeType: 'application/pdf',
    buffer: createPdfOfSize(2 ** 16),
  });
  await getControl(page, 'Submit plan').click();
}
