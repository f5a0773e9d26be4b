import { expect, type Page } from '@playwright/test';

import { generateStrip } from '@/ecg/generateStrip';
import { findBeatInterval } from '@/ecg/intervals/beatIntervals';
import { LARGE_BOX_MS } from '@/ecg/paperScale';

import { test } from './support/fixtures';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { readQuestion } from './support/savedState';
import {
  dragMouse,
  dragTouch,
  findLargeBoxLineXs,
  getPaper,
} from './support/stripActions';
import {
  answerInterval,
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
} from './support/userActions';

test.use({ deviceScaleFactor: 2, hasTouch: true });

async function startDrill(page: Page, settings = {}) {
  await openApp(page, '/', ({ getState }) => getState().updateSettings(settings));
  await pressButton(page, /^Interval Drill/);
  await getButton(page, 'Nudge left').click({ trial: true });
}

async function readBeat(page: Page) {
  const { stripKey, beatIndex, intervalId } = await readQuestion(page);
  const beat = generateStrip(stripKey).beats[beatIndex];
  return { beat, interval: findBeatInterval(beat, intervalId) };
}

/** Takes the scale from the grid as drawn, and the origin from the middle of the calipers. */
async function convertToXs(page: Page, timesMs: number[]) {
  const [firstX, secondX] = await findLargeBoxLineXs(page);
  const bar = page.getByRole('slider', { name: 'Caliper bar' });
  const { x, width } = await bar.boundingBox();
  const barMs = Number(await bar.getAttribute('aria-valuenow'));
  return timesMs.map((timeMs) => x + width / 2 + ((timeMs - barMs) * (secondX - firstX)) / LARGE_BOX_MS);
}

test('a whole drill is answered by dragging, with no scrolling', async ({ page }) => {
  await startDrill(page);

  for (let index = 0; index < 15; index += 1) {
    const { interval } = await readBeat(page);
    if (interval) {
      const [fromX, toX] = await convertToXs(page, [interval.fromMs, interval.toMs]);
      await dragTouch(page, fromX, toX - fromX);
    } else {
      await page.getByRole('checkbox', { name: 'No PR to measure' }).click();
    }
    await pressButton(page, 'Check answer');
    await expect(page.getByRole('alert')).toContainText('Correct');
    await pressButton(page, /^(Measure the|Next strip|See results)/);
  }

  await expect(getHeading(page, 'All correct')).toBeVisible();
});

test('a PR dragged to the end of the QRS is told which end was off', async ({ page }) => {
  await startDrill(page, { offeredRhythmIds: ['normalSinus', 'firstDegreeBlock'] });
  const { beat, interval } = await readBeat(page);
  const [fromX, toX] = await convertToXs(page, [interval.fromMs, beat.qrs.endMs]);

  await dragMouse(page, fromX, toX);
  await pressButton(page, 'Check answer');

  await expect(page.getByRole('alert')).toContainText('too long');
  await expect(getText(page, /^You stopped late, at the end of the QRS\./)).toBeVisible();
});

for (const [phoneName, phone] of Object.entries(PHONES)) {
  test(`the question and its feedback fit a ${phoneName} phone`, async ({ page }) => {
    await emulatePhone(page, phone);
    await startDrill(page, { offeredRhythmIds: ['normalSinus', 'firstDegreeBlock'] });
    await expectAllInView(
      getPaper(page).or(page.getByRole('checkbox')).or(getButton(page, 'Decimal point')),
    );

    await answerInterval(page, '0,60');

    await expectAllInView(getText(page, /first movement of the QRS|leaves the baseline/));
  });
}
