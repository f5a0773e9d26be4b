import { readFileSync } from 'node:fs';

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

const IDB_KEYVAL_SOURCE = readFileSync(require.resolve('idb-keyval/dist/umd.js'), 'utf8');

/** Defines the global `idbKeyval` in the page. */
async function loadIdbKeyval(page: Page) {
  await page.evaluate(`if (!window.idbKeyval) { ${IDB_KEYVAL_SOURCE} }`);
}

/** Opens a document on the app's origin that does not run the app. */
export function openBlankDocument(page: Page) {
  return page.goto('/manifest.json');
}

/** Replaces all that the app has saved with `items`. */
export async function writeSavedItems(page: Page, items: Map<string, string>) {
  await openBlankDocument(page);
  await loadIdbKeyval(page);
  await page.evaluate(
    (entries) => idbKeyval.clear().then(() => idbKeyval.setMany(entries)),
    [...items],
  );
}

/** Reads until two reads agree, since the app may be partway through its queue of writes. */
export async function readSavedItems(page: Page): Promise<Map<string, string>> {
  await loadIdbKeyval(page);
  const entries = await page.evaluate(async () => {
    let previousText;
    for (;;) {
      const text = JSON.stringify(await idbKeyval.entries());
      if (text === previousText) return text;
      previousText = text;
    }
  });
  return new Map(JSON.parse(entries));
}

async function copyStorage(page: Page) {
  return createMemoryStorage(await readSavedItems(page));
}

export async function readSession(page: Page) {
  await page.waitForURL(/\/session\//);
  return readSessionAtUrl(await copyStorage(page), page.url());
}

export async function readQuestion(page: Page) {
  await page.waitForURL(/\/session\//);
  return readQuestionAtUrl(await copyStorage(page), page.url());
}
