import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getHeading, pressButton } from './support/userActions';

test.describe('Acceptance check 1: Disclaimer on first launch', () => {
  for (const url of ['/', '/start/mock']) {
    test(`from ${url}, Practice opens only after acceptance`, async ({ page }) => {
      await page.goto(url);
      await expect(getHeading(page, 'For education only')).toBeVisible();
      await expect(page.getByRole('button')).toHaveText(['I understand']);
      await expect(page.getByRole('tab')).toHaveCount(0);

      await pressButton(page, 'I understand');

      await expect(getHeading(page, 'Read a strip')).toBeVisible();
    });
  }

  test('acceptance survives a reload', async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'I understand');

    await page.reload();

    await expect(getHeading(page, 'Read a strip')).toBeVisible();
  });
});
