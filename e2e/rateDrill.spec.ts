import { expect, type Page } from '@playwright/test';

import { generateStrip } from '@/ecg/generateStrip';

import { test } from './support/fixtures';
import { readQuestion } from './support/savedState';
import { answerRate, getHeading, getText, openApp, startRateDrill } from './support/userActions';

async function readRateBpm(page: Page) {
  const { stripKey } = await readQuestion(page);
  return generateStrip(stripKey).rateBpm;
}

// The strip is random, so each entry keeps the ratio that 72 or 60 has to 75 bpm.
test.describe('Acceptance check 7: Rate Drill tolerance', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await startRateDrill(page, 'Large boxes');
  });

  test('a rate 4% too low is accepted', async ({ page }) => {
    await answerRate(page, Math.round((await readRateBpm(page)) * (72 / 75)));

    await expect(page.getByRole('alert')).toContainText('Correct');
  });

  test('a rate 20% too low is rejected, with the working', async ({ page }) => {
    const rateBpm = await readRateBpm(page);

    await answerRate(page, Math.round(rateBpm * (60 / 75)));

    await expect(page.getByRole('alert')).toContainText('Wrong');
    await expect(getHeading(page, `The rate is ${rateBpm} bpm`)).toBeVisible();
    await expect(getText(page, /^300 ÷ [\d.]+ large boxes = \d+$/)).toBeVisible();
  });
});
