import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getPaper } from './support/stripActions';
import { expectStripDrawn } from './support/stripImage';
import { answerStrips, getButton, openApp, pressButton } from './support/userActions';

const PORTRAIT_INSETS = { top: 47, bottom: 34 };
const LANDSCAPE_INSETS = { left: 47, right: 47, bottom: 21 };

async function startQuiz(page: Page, insets = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await openApp(page);
  await pressButton(page, 'Start quiz');
}

async function capturePaper(page: Page) {
  await expectStripDrawn(page);
  return getPaper(page).screenshot();
}

test('the strip and all fifteen answers fit a 390 x 844 phone with a notch', async ({ page }) => {
  await startQuiz(page, PORTRAIT_INSETS);

  await expect(getPaper(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Complete heart block' })).toBeInViewport({
    ratio: 1,
  });
});

test('the header and the main action stay inside the safe area', async ({ page }) => {
  await startQuiz(page, PORTRAIT_INSETS);

  const quitBox = await getButton(page, 'Quit').boundingBox();
  const checkBox = await getButton(page, 'Check answer').boundingBox();

  expect(quitBox.y).toBeGreaterThanOrEqual(PORTRAIT_INSETS.top);
  expect(checkBox.y + checkBox.height).toBeLessThanOrEqual(844 - PORTRAIT_INSETS.bottom);
});

test('a landscape phone shows all six seconds between its insets', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await startQuiz(page, LANDSCAPE_INSETS);

  await expect.poll(() => getPaper(page).boundingBox()).toMatchObject({ x: 47, width: 750 });
  await expect(page.getByRole('slider', { name: 'Position on the strip' })).toHaveCount(0);
});

test('a strip that was drawn ahead matches the same question after a reload', async ({ page }) => {
  await startQuiz(page);
  await answerStrips(page, [true]);
  const preparedImage = await capturePaper(page);

  await page.reload();

  expect((await capturePaper(page)).equals(preparedImage)).toBe(true);
});
