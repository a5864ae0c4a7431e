import { expect } from '@playwright/test';

import { PHONE } from './fixtures';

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
