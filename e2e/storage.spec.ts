import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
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
  const FILLER_KEY = 'filler';

  function fillLocalStorage(key: string) {
    for (let chunkLength = 2 ** 23; chunkLength >= 1; chunkLength /= 2) {
      try {
        localStorage.setItem(key, (localStorage.getItem(key) ?? '') + 'x'.repeat(chunkLength));
      } catch {
        // The chunk exceeds the remaining quota; the next one is half as long.
      }
    }
  }

  /** The right answer is unknown here, because the session could not be saved. */
  async function answerAsystole(page: Page) {
    await page.getByRole('radio', { name: 'Asystole' }).click();
    await pressButton(page, 'Check answer');
  }

  test.beforeEach(async ({ page }) => {
    await page.evaluate(fillLocalStorage, FILLER_KEY);
    await pressButton(page, 'Start quiz');
    await answerAsystole(page);
  });

  test('the app warns, and keeps the answer in memory', async ({ page }) => {
    await expect(getText(page, /^Progress is not being saved/)).toBeVisible();

    await page.goBack();
    await openTab(page, 'Progress');

    await expect(getText(page, '1 strip read')).toBeVisible();
  });

  test('the next answer after space is freed saves both answers', async ({ page }) => {
    await pressButton(page, 'Next strip');
    await page.evaluate((key) => localStorage.removeItem(key), FILLER_KEY);

    await answerAsystole(page);

    await expect(getText(page, /^Progress is not being saved/)).toBeHidden();
    await page.goto('/progress');
    await expect(getText(page, '2 strips read')).toBeVisible();
  });
});
