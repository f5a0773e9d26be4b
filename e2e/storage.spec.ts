import { expect, type Page } from '@playwright/test';

import version1Fixture from '@test/fixtures/history-v1.saved.json';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { readSessions } from '@test/support/savedSessions';

import { test } from './support/fixtures';
import { readSavedItems, writeSavedItems } from './support/savedState';
import { hashStripPixels } from './support/stripImage';
import {
  answerStrip,
  answerStrips,
  getButton,
  getHeading,
  getText,
  openApp,
  openTab,
  pressButton,
} from './support/userActions';

/** Aborts each write's transaction, as the browser does when the quota is reached. */
function abortWrites() {
  const { put } = IDBObjectStore.prototype;
  window.isAbortingWrites = true;
  IDBObjectStore.prototype.put = function (...parameters) {
    const request = put.apply(this, parameters);
    if (window.isAbortingWrites) this.transaction.abort();
    return request;
  };
}

test.beforeEach(({ page }) => openApp(page));

test('a reload mid-quiz resumes on the same strip', async ({ page }) => {
  await pressButton(page, 'Start quiz');
  await answerStrips(page, [true, false]);
  const stripHash = await hashStripPixels(page);

  await page.reload();

  await expect(getText(page, '3 / 10')).toBeVisible();
  expect(await hashStripPixels(page)).toBe(stripHash);
});

test('a reload on an explanation offers no second try', async ({ page }) => {
  await pressButton(page, 'Start quiz');
  await answerStrip(page, false);

  await page.reload();

  await expect(page.getByRole('alert')).toContainText('Wrong');
  await expect(getButton(page, 'Check answer')).toBeHidden();
});

test('a second tab waits, then continues with every answer from the first', async ({
  page,
  context,
}) => {
  await pressButton(page, 'Start quiz');
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getHeading(secondTab, 'Marchout is open elsewhere')).toBeVisible();
  await answerStrips(page, [true, true]);

  await page.close();
  await pressButton(secondTab, 'Resume quiz');
  await answerStrip(secondTab, true);
  await secondTab.goto('/progress');

  await expect(getText(secondTab, '3 strips read')).toBeVisible();
});

test.describe('with a full store', () => {
  /** The right answer is unknown here, because the session could not be saved. */
  async function answerAsystole(page: Page) {
    await page.getByRole('radio', { name: 'Asystole' }).click();
    await pressButton(page, 'Check answer');
  }

  test.beforeEach(async ({ page }) => {
    await page.evaluate(abortWrites);
    await pressButton(page, 'Start quiz');
    await answerAsystole(page);
  });

  test('the app warns, and keeps the answer in memory', async ({ page }) => {
    await expect(getText(page, /^Progress is not being saved.*deleting sessions/)).toBeVisible();

    await page.goBack();
    await openTab(page, 'Progress');

    await expect(getText(page, '1 strip read')).toBeVisible();
  });

  test('the next answer after space is freed saves both answers', async ({ page }) => {
    await pressButton(page, 'Next strip');
    await page.evaluate(() => (window.isAbortingWrites = false));

    await answerAsystole(page);

    await expect(getText(page, /^Progress is not being saved/)).toBeHidden();
    await page.goto('/progress');
    await expect(getText(page, '2 strips read')).toBeVisible();
  });
});

test('a chosen theme applies before the bundle has loaded', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.route('**/*.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test.describe("version 1's localStorage", () => {
  const SESSION_COUNT = 12;

  const writeLocalStorage = (page: Page) =>
    page.evaluate((items) => void Object.assign(localStorage, items), version1Fixture.items);

  const countLocalKeys = (page: Page) =>
    page.evaluate(
      (keys) => keys.filter((key) => key in localStorage).length,
      Object.keys(version1Fixture.items),
    );

  async function launchAndCountSessions(page: Page) {
    await page.goto('/settings');
    await expect(getHeading(page, 'Settings')).toBeVisible();
    return (await readSessions(createMemoryStorage(await readSavedItems(page)))).length;
  }

  test.beforeEach(async ({ page }) => {
    await writeSavedItems(page, new Map());
    await writeLocalStorage(page);
  });

  test('moves to IndexedDB', async ({ page }) => {
    expect(await launchAndCountSessions(page)).toBe(SESSION_COUNT);
    expect(await countLocalKeys(page)).toBe(0);
  });

  test('moves at the next launch if the copy is interrupted', async ({ page, context }) => {
    await page.addInitScript(abortWrites);
    await page.goto('/');
    await expect(getText(page, /^Progress is not being saved/)).toBeVisible();
    await page.close();

    expect(await launchAndCountSessions(await context.newPage())).toBe(SESSION_COUNT);
  });

  test('does not undo a reset if a kill brought it back', async ({ page }) => {
    await page.goto('/settings');
    await pressButton(page, 'Reset all progress');
    await pressButton(page, 'Reset everything');
    await expect(getText(page, 'Your progress has been reset')).toBeVisible();

    await writeLocalStorage(page);

    expect(await launchAndCountSessions(page)).toBe(0);
  });
});
