import { createHash } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getPaper } from './stripActions';

/** The flattest trace, asystole, still covers more than this across a phone's width. */
const MIN_TRACE_PIXEL_COUNT = 200;

function getFirstTile(page: Page) {
  return getPaper(page).locator('canvas').first();
}

/** In the light theme, only the trace is opaque with a red channel this low. */
function countTracePixels(canvas: HTMLCanvasElement) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 120 && data[index + 3] === 255)
    .length;
}

export async function expectStripDrawn(page: Page) {
  await expect
    .poll(() => getFirstTile(page).evaluate(countTracePixels))
    .toBeGreaterThan(MIN_TRACE_PIXEL_COUNT);
}

export async function hashStripPixels(page: Page) {
  await expectStripDrawn(page);
  const dataUrl = await getFirstTile(page).evaluate((canvas) => canvas.toDataURL());
  return createHash('sha256').update(dataUrl).digest('hex');
}
