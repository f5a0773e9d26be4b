import { expect, type Page } from '@playwright/test';

import { repeatResult } from '@test/standIns/storeDriver';

import { test } from './support/fixtures';
import { getButton, getText, openApp } from './support/userActions';

test.use({ allowsDoubleTaps: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, '/misses', (driver) =>
    driver.playSession({ mode: 'rhythm' }, repeatResult(false, 3)),
  );
});

async function swipeFirstRow(page: Page, distancePx: number) {
  const { x, y, width, height } = await getButton(page, /You chose/)
    .first()
    .boundingBox();
  const start = { x: x + width - 10, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - distancePx, start.y, { steps: 20 });
  await page.mouse.up();
}

test('a long swipe deletes a miss without opening it', async ({ page }) => {
  await swipeFirstRow(page, 250);

  await expect(getText(page, '2 to retry · 0 resolved')).toBeVisible();
});

test('a short swipe leaves a miss as it was', async ({ page }) => {
  await swipeFirstRow(page, 40);

  await expect(getButton(page, /You chose/).first()).toBeEnabled();
  await expect(getText(page, '3 to retry · 0 resolved')).toBeVisible();
});

test('a double click on a delete button deletes one miss', async ({ page }) => {
  await getButton(page, /^Delete/)
    .first()
    .dblclick();

  await expect(getText(page, '2 to retry · 0 resolved')).toBeVisible();
});
