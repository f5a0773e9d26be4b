import { expect, type Locator, type Page } from '@playwright/test';

import { createHistory } from '@test/standIns/createHistory';

import { test } from './support/fixtures';
import { failOneQuiz } from './support/routes';
import { writeSavedItems } from './support/savedState';
import { answerStrip, getButton, getText, openApp } from './support/userActions';

const MISS_ROW = / You /;
const SESSION_ROW = /^(?!Delete).* \d{1,2}:\d\d/;

/** The text and position of every mounted row, from the top. */
function listRows(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .map((element) => ({ text: element.textContent, y: element.getBoundingClientRect().y }))
      .sort((first, second) => first.y - second.y),
  );
}

async function listRowsInView(rows: Locator) {
  return (await listRows(rows)).filter(({ y }) => y > 100 && y < 600);
}

async function scrollList(page: Page, distancePx: number) {
  await page.getByRole('heading', { level: 1 }).hover();
  await page.mouse.wheel(0, distancePx);
  // Recycled rows are measured, and then placed, over the next frames.
  await page.waitForTimeout(1000);
}

for (const [url, rowName] of [
  ['/misses', MISS_ROW],
  ['/progress?part=history', SESSION_ROW],
] as const) {
  test(`${url} with 10,000 answers is as it was left after a row is opened`, async ({ page }) => {
    await writeSavedItems(page, await createHistory(10_000));
    await page.goto(url);
    const rows = getButton(page, rowName);
    await scrollList(page, 4000);
    const rowsBefore = await listRowsInView(rows);

    await page.mouse.click(150, rowsBefore[0].y + 20);
    await page.waitForURL(/\/session\//);
    await page.waitForTimeout(500);
    await page.goBack();

    await expect.poll(() => listRowsInView(rows)).toEqual(rowsBefore);
    expect(await rows.count()).toBeLessThan(30);
  });
}

test('Resolved lists a miss straight after its retry', async ({ page }) => {
  await openApp(page, '/misses', failOneQuiz);
  await getButton(page, MISS_ROW).first().click();
  await answerStrip(page, true);
  await page.goBack();
  await expect(getText(page, '9 to retry · 1 resolved')).toBeVisible();

  await page.getByRole('radio', { name: 'Resolved' }).click();

  await expect(getButton(page, MISS_ROW)).toHaveCount(1);
  await expect(getButton(page, MISS_ROW)).toBeInViewport({ ratio: 1 });
});
