import type { Page } from '@playwright/test';

import { generateStrip } from '@/ecg/generateStrip';
import { findBeatInterval } from '@/ecg/intervals/beatIntervals';
import { LARGE_BOX_MS } from '@/ecg/paperScale';

import { readQuestion } from './savedState';
import { dragTouch, findLargeBoxLineXs } from './stripActions';

export async function readBeat(page: Page) {
  const { stripKey, beatIndex, intervalId } = await readQuestion(page);
  const beat = generateStrip(stripKey).beats[beatIndex];
  return { beat, interval: findBeatInterval(beat, intervalId) };
}

/** Takes the scale from the grid as drawn, and the origin from the middle of the calipers. */
export async function convertToXs(page: Page, timesMs: number[]) {
  const [firstX, secondX] = await findLargeBoxLineXs(page);
  const bar = page.getByRole('slider', { name: 'Caliper bar' });
  const { x, width } = await bar.boundingBox();
  const barMs = Number(await bar.getAttribute('aria-valuenow'));
  return timesMs.map(
    (timeMs) => x + width / 2 + ((timeMs - barMs) * (secondX - firstX)) / LARGE_BOX_MS,
  );
}

/** Sets the calipers on the true interval by touch. */
export async function measureByDragging(page: Page) {
  const { interval } = await readBeat(page);
  if (interval) {
    const [fromX, toX] = await convertToXs(page, [interval.fromMs, interval.toMs]);
    await dragTouch(page, fromX, toX - fromX);
  } else {
    await page.getByRole('checkbox', { name: 'No PR to measure' }).click();
  }
}
