import { expect } from '@playwright/test';

import { generateStrip } from '@/ecg/generateStrip';
import { getMidpointMs } from '@/ecg/waveSpan';

import { test } from './support/fixtures';
import { dragTouch, getPaperCenterY, readScrollMs, startMouseDrag } from './support/stripActions';
import { getButton, getText, openApp, pressButton } from './support/userActions';

const MS_PER_PT = 8;
const SINUS_URL = '/heart/normalSinus?seed=1&durationS=6&level=textbook';
const { beats } = generateStrip({
  rhythmId: 'normalSinus',
  seed: 1,
  durationS: 6,
  level: 'textbook',
});

test.use({ deviceScaleFactor: 3, hasTouch: true });

function getCursor(page) {
  return page.getByRole('slider', { name: 'Cursor' });
}

async function getCursorX(page) {
  const { x, width } = await getCursor(page).boundingBox();
  return x + width / 2;
}

test('a finger drags the cursor to an ST segment, which lights the ventricles', async ({
  page,
}) => {
  await openApp(page, SINUS_URL);
  const ventricles = page.getByTestId('wavefront-ventricles');
  await expect(ventricles).toHaveCSS('opacity', '0');
  const { qrs, tWave } = beats[2];
  const segmentX = getMidpointMs({ onsetMs: qrs.endMs, endMs: tWave.onsetMs }) / MS_PER_PT;
  const cursorX = await getCursorX(page);
  await dragTouch(page, cursorX, segmentX - cursorX);
  await expect(getText(page, 'The ventricles contract')).toBeVisible();
  await expect(ventricles).toHaveCSS('opacity', '1');
  expect(await readScrollMs(page)).toBe(0);
});

for (const distance of [15, 120]) {
  test(`a tap ${distance} pt from the cursor moves it there`, async ({ page }) => {
    await openApp(page, SINUS_URL);
    const tapX = (await getCursorX(page)) + distance;
    await page.touchscreen.tap(tapX, await getPaperCenterY(page));
    await expect.poll(async () => Math.abs((await getCursorX(page)) - tapX)).toBeLessThan(1);
  });
}

test('a cursor held at the edge scrolls the paper', async ({ page }) => {
  await openApp(page, SINUS_URL);
  await startMouseDrag(page, await getCursorX(page), 389);
  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', /At [45]\.\d+ seconds/);
});

test('an arrow key steps the cursor', async ({ page }) => {
  await openApp(page, SINUS_URL);
  await getCursor(page).press('ArrowRight');
  await expect(getText(page, 'Through the AV node')).toBeVisible();
});

test('playback redraws no canvas', async ({ page }) => {
  await openApp(page, '/rhythm/normalSinus');
  await pressButton(page, 'Play slowly');
  const counter = await page.evaluateHandle(() => {
    const redraws = { count: 0 };
    CanvasRenderingContext2D.prototype.clearRect = () => void (redraws.count += 1);
    return redraws;
  });
  await getText(page, 'The ventricles repolarise').waitFor();
  expect(await counter.jsonValue()).toEqual({ count: 0 });
});

test.describe('under reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a step button replaces playback', async ({ page }) => {
    await openApp(page, SINUS_URL);
    await pressButton(page, 'Step forward');
    await expect(getText(page, 'Through the AV node')).toBeVisible();
    await expect(getButton(page, 'Play slowly')).toHaveCount(0);
  });
});
