import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { readQuestion, readSession } from './support/savedState';
import { hashStripPixels } from './support/stripImage';
import {
  answerStrip,
  answerStrips,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
} from './support/userActions';

test('Acceptance check 4: Review redraws the same strip', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start quiz');
  const missedStripHash = await hashStripPixels(page);
  await answerStrip(page, false);
  await page.goto('/');

  await pressButton(page, /^Review Misses/);
  await pressButton(page, /You chose/);

  expect(await hashStripPixels(page)).toBe(missedStripHash);

  await answerStrip(page, true);
  await page.goBack();

  await expect(getText(page, '0 to retry · 1 resolved')).toBeVisible();
});

/** Quizzes two rhythms until sinus bradycardia has appeared, and been missed, `missCount` times. */
async function missSinusBradycardia(page: Page, missCount: number) {
  let remainingCount = missCount;
  while (remainingCount > 0) {
    await page.goto('/');
    await pressButton(page, /^(Start|Resume) quiz$/);
    for (const {
      stripKey: { rhythmId },
    } of (await readSession(page)).pendingQuestions) {
      await answerStrips(page, [rhythmId !== 'sinusBradycardia']);
      if (rhythmId === 'sinusBradycardia') remainingCount -= 1;
      if (remainingCount === 0) return;
    }
  }
}

test('Acceptance check 10: Weak Areas unlock', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Choose your strips/);
  await page.getByRole('radio', { name: 'Your own pick' }).click();
  await page.getByRole('checkbox', { name: 'Sinus bradycardia' }).click();
  await page.getByRole('checkbox', { name: 'Asystole' }).click();
  await pressButton(page, 'Done');
  await missSinusBradycardia(page, 4);
  await page.goto('/');
  await expect(getButton(page, /^Weak Areas/)).toBeDisabled();

  await missSinusBradycardia(page, 1);

  await page.goto('/progress');
  await expect(getButton(page, /^Sinus bradycardia\. Weak/)).toBeVisible();
  await openTab(page, 'Practice');
  await pressButton(page, /^Weak Areas/);
  expect((await readQuestion(page)).stripKey.rhythmId).toBe('sinusBradycardia');
});
