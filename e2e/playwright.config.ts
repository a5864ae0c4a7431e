import { defineConfig } from '@playwright/test';

import { getWorkerCount } from '../server/test/support/worker-count';
import { findChromium } from './support/chromium';

// Long enough for a loaded machine, and shorter than the 45 s after which the app replaces a silent WebSocket.
const STEP_TIMEOUT_MS = 40_000;

export default defineConfig({
  workers: getWorkerCount(0.75),
  timeout: 300_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: STEP_TIMEOUT_MS,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
