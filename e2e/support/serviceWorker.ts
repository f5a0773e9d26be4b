import type { Page } from '@playwright/test';

/** The first worker claims the page only once it has cached every file. */
export async function waitForPrecache(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
