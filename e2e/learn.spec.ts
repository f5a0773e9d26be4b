import { expect, type Page } from '@playwright/test';

import { getRhythm } from '@/ecg/rhythmCatalog';

import { test } from './support/fixtures';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { dragTouch, getPaper, getPaperCenterY, readScrollMs } from './support/stripActions';
import { getButton, getHeading, getText, openApp, pressButton } from './support/userActions';

test.use({ hasTouch: true });

/** 250 ms after the R peak, at twice the scale. */
const T_WAVE_OFFSET = 62;

async function openTask(page: Page, topicId: string, partLabel: string) {
  await openApp(page, `/basics/${topicId}`);
  await page.getByRole('radio', { name: partLabel, exact: true }).click();
  await pressButton(page, 'Try it');
  await getButton(page, 'Show me').click({ trial: true });
}

/** The page x of each R peak in view, read from a screenshot and not from the app's geometry. */
async function findPeakXs(page: Page) {
  const paper = await getPaper(page).boundingBox();
  // Below the legend.
  const screenshot = await page.screenshot({
    clip: { ...paper, y: paper.y + 20, height: paper.height - 20 },
  });
  const peakXs = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const rows = [...Array(height).keys()];
    // Only the trace is dark in the blue channel.
    const tops = [...Array(width).keys()].map(
      (column) => rows.find((row) => data[4 * (row * width + column) + 2] < 80) ?? height,
    );
    const baselineY = [...tops].sort((first, second) => first - second)[Math.floor(width / 2)];
    const thresholdY = 0.8 * Math.min(...tops) + 0.2 * baselineY;
    return tops.flatMap((y, column) =>
      y < thresholdY && tops[column - 1] >= thresholdY ? column / devicePixelRatio + 1 : [],
    );
  }, screenshot.toString('base64'));
  return peakXs.map((x) => paper.x + x);
}

test.describe('a lesson task', () => {
  test('names a wrong tap, and accepts a right one', async ({ page }) => {
    await openTask(page, 'waves', 'QRS');
    const peakX = (await findPeakXs(page)).find((x) => x > 30);
    const y = await getPaperCenterY(page);

    await page.touchscreen.tap(peakX + T_WAVE_OFFSET, y);
    await expect(page.getByRole('alert')).toContainText('That is a T wave');
    await page.touchscreen.tap(peakX, y);

    await expect(page.getByRole('alert')).toContainText('Correct. That is a QRS complex');
  });

  test('takes a drag as a scroll, and not as a tap', async ({ page }) => {
    await openTask(page, 'waves', 'QRS');
    const scrollMs = await readScrollMs(page);

    await dragTouch(page, 300, -150);

    await expect.poll(() => readScrollMs(page)).toBeGreaterThan(scrollMs);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('accepts calipers dragged from one peak to the next', async ({ page }) => {
    await openTask(page, 'paper', 'Measure');
    const peakXs = (await findPeakXs(page)).filter((x) => x > 50);

    await dragTouch(page, peakXs[0], peakXs[1] - peakXs[0]);
    await pressButton(page, 'Check');

    await expect(page.getByRole('alert')).toContainText('Correct. That beat lasts');
  });
});

test('Show me moves the focus to the solution', async ({ page }) => {
  await openApp(page, '/basics/waves');
  await pressButton(page, 'Try it');

  await getButton(page, 'Show me').press('Enter');

  await expect(page.locator(':focus')).toContainText('P wave');
});

test('the lesson on the heart shows all of it under the strip on a small phone', async ({
  page,
}) => {
  await emulatePhone(page, PHONES.small);
  await openApp(page, '/basics/waves');

  await page.getByRole('radio', { name: 'Heart' }).click();

  await expectAllInView(page.getByRole('img', { name: 'The heart at the cursor' }));
});

test('New example brings the strip back into view from the end of a rhythm page', async ({
  page,
}) => {
  await openApp(page, '/rhythm/svt');
  await getText(page, 'Source').scrollIntoViewIfNeeded();

  await pressButton(page, 'New example');

  await expectAllInView(getHeading(page, 'SVT'));
});

test.describe('the Enter key', () => {
  test('selects a part of a lesson', async ({ page }) => {
    await openApp(page, '/basics/paper');
    await expect(page.locator(':focus')).toHaveText(/^A small box/);

    await page.getByRole('radio', { name: 'Height' }).press('Enter');

    await expect(getHeading(page, 'Height is voltage')).toBeVisible();
  });

  test('opens the source of a rhythm page', async ({ page }) => {
    await page.addInitScript('window.open = (url) => (window.openedUrl = url)');
    await openApp(page, '/rhythm/svt');
    await expect(page.locator(':focus')).toHaveText(/SVT$/);

    await page.getByRole('link').press('Enter');

    expect(await page.evaluate('window.openedUrl')).toBe(getRhythm('svt').source.url);
  });
});

test.describe('the Learn tab', () => {
  test('keeps the field focused while typing, with the best match above a keyboard', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 375, height: 380 });
    await openApp(page, '/learn');

    await page.getByRole('searchbox').pressSequentially('vtach');

    await expect(page.getByRole('searchbox')).toBeFocused();
    await expect(getButton(page, /^Ventricular tachycardia/)).toBeInViewport({ ratio: 1 });
  });

  test('draws a trace only once its row is near the view', async ({ page }) => {
    await openApp(page, '/learn');
    const row = getButton(page, /^Failure to sense/);
    await getButton(page, /^Normal sinus/)
      .locator('canvas')
      .waitFor();
    await expect(row.locator('canvas')).toHaveCount(0);

    await pressButton(page, /Blood gases/);

    await expect(getHeading(page, 'Blood gases')).toBeInViewport();
    await expect(row.locator('canvas')).toHaveCount(1);
  });

  test('takes the focus along when it jumps to the blood gases', async ({ page }) => {
    await openApp(page, '/learn');

    await pressButton(page, /Blood gases/);

    await expect(getButton(page, /ABG method/)).toBeFocused();
  });

  test('focuses the next step once Basics is skipped', async ({ page }) => {
    await openApp(page, '/learn');

    await getButton(page, /skip Basics$/).press('Enter');

    await expect(getButton(page, 'Start lesson')).toBeFocused();
  });

  test('counts a rhythm page as read at its end', async ({ page }) => {
    await openApp(page, '/learn');
    await pressButton(page, /^SVT.*Not read yet$/);

    await getText(page, 'Source').scrollIntoViewIfNeeded();
    await pressButton(page, 'Back');

    await expect(getButton(page, /^SVT.*Read$/)).toBeVisible();
  });
});
