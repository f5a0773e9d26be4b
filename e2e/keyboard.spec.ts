import { expect, type Locator } from '@playwright/test';

import { test } from './support/fixtures';
import { startQuiz } from './support/stripActions';
import { answerStrip, getButton } from './support/userActions';

/** More than the number of controls on a question screen or in the Learn sheet. */
const MAX_TAB_COUNT = 40;

async function activateByKeyboard(control: Locator, key: 'Enter' | 'Space') {
  const { keyboard } = control.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test.beforeEach(({ page }) => startQuiz(page));

test('a strip can be named by keyboard alone', async ({ page }) => {
  await activateByKeyboard(page.getByRole('radio', { name: 'Normal sinus' }), 'Space');
  await activateByKeyboard(getButton(page, 'Check answer'), 'Enter');

  await expect(page.getByRole('alert')).toContainText(/Correct|Wrong/);
});

test('focus moves to each new question', async ({ page }) => {
  await answerStrip(page, true);

  await activateByKeyboard(getButton(page, 'Next strip'), 'Enter');

  await expect(page.locator(':focus')).toHaveText(/^Rhythm Quiz\s*2 \/ 10$/);
});

test('Back returns focus to the control that opened the screen', async ({ page }) => {
  await answerStrip(page, true);
  await activateByKeyboard(getButton(page, /^See it in the heart/), 'Enter');

  await activateByKeyboard(getButton(page, 'Back'), 'Enter');

  await expect(getButton(page, /^See it in the heart/)).toBeFocused();
});

test('Tab skips the next strip and the answers, which an explanation hides', async ({ page }) => {
  await answerStrip(page, true);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
});

test('the tab bar never covers the focused setting', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: '6 seconds' }).focus();
  const tabBar = await page.getByRole('tablist').boundingBox();
  const focused = page.locator(':focus');

  while (!(await focused.textContent()).includes('About Marchout')) {
    await page.keyboard.press('Tab');
    const { y, height } = await focused.boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabBar.y);
  }
});

test.describe('the Learn sheet', () => {
  test.beforeEach(async ({ page }) => {
    await activateByKeyboard(getButton(page, 'Learn'), 'Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('keeps focus inside itself', async ({ page }) => {
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test('renders its last card as Tab nears it', async ({ page }) => {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.locator(':focus').getAttribute('aria-label')).toMatch(/: Complete/);
    }).toPass({ intervals: [100], timeout: 30_000 });
  });

  test('returns focus to its button on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Learn')).toBeFocused();
  });
});
