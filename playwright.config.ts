import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    // Precaching copies the whole export, so only the offline tests allow it.
    serviceWorkers: 'block',
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run preview -- --listen tcp://127.0.0.1:${port} --no-request-logging --no-compression`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
