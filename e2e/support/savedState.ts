import type { Page } from '@playwright/test';

import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore, type StoreDriver } from '@test/standIns/storeDriver';
import { readQuestionAtUrl, readSessionAtUrl } from '@test/support/savedSessions';

/** The keys that the app saves once the disclaimer is accepted and `prepare` has run. */
export async function createSavedItems(prepare?: (driver: StoreDriver) => void) {
  const driver = await launchStore();
  driver.getState().acceptDisclaimer();
  prepare?.(driver);
  await driver.getState().flushWrites();
  return driver.storage.items;
}

export async function writeLocalStorage(page: Page, items: Map<string, string>) {
  // A document on the app's origin that does not run the app.
  await page.goto('/manifest.json');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...items],
  );
}

/** A copy of the page's localStorage, behind the app's storage interface. */
export async function copyLocalStorage(page: Page) {
  return createMemoryStorage(new Map(await page.evaluate(() => Object.entries(localStorage))));
}

export async function readSession(page: Page) {
  await page.waitForURL(/\/session\//);
  return readSessionAtUrl(await copyLocalStorage(page), page.url());
}

export async function readQuestion(page: Page) {
  await page.waitForURL(/\/session\//);
  return readQuestionAtUrl(await copyLocalStorage(page), page.url());
}
